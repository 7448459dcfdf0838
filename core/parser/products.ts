import { phraseTree, type PhraseNode } from '../lexicon';
import type { Entry } from '../lexicon/phrase-tree';
import { mayStartNumber } from './numbers';
import { isGrammarWord } from './talk';
import { claim, isNamePart, type Token } from './tokens';

export interface Product {
  entry: Entry;
  end: number;
}

export const isPlural = (token: Token): boolean => token.lower.endsWith('s') && !/(?:ss|us|is|'s)$/.test(token.lower);

/** Keys fold plurals, but "strawberries yogurt" is not the entry "strawberry yogurt". */
function agrees(tokens: readonly Token[], from: number, to: number, entry: Entry): boolean {
  for (let at = from; at < to - 1; at++) {
    const token = tokens[at]!;
    if (isPlural(token) && !/s'? /i.test(entry.phrase)) return false;
  }
  return true;
}

/** The lexicon's phrases that start at `at`, shortest first. */
export function productsAt(tokens: readonly Token[], at: number, limit = tokens.length): Product[] {
  const products: Product[] = [];
  let node: PhraseNode | undefined = phraseTree();
  for (let end = at; node && end < limit && isNamePart(tokens[end]); end++) {
    node = node.next?.get(tokens[end]!.key);
    if (node?.entry && agrees(tokens, at, end + 1, node.entry)) products.push({ entry: node.entry, end: end + 1 });
  }
  return products;
}

export function productAt(tokens: readonly Token[], at: number): Product | undefined {
  return productsAt(tokens, at).pop();
}

/** Fixes the products that have a number or a word of grammar in them, so that no later stage takes them apart. */
export function fixProducts(tokens: Token[]): void {
  for (let at = 0; at < tokens.length - 1; at++) {
    const end = productAt(tokens, at)?.end ?? at;
    if (end - at < 2) continue;
    const inner = tokens.slice(at, end);
    if (!inner.some(({ lower, key }) => mayStartNumber(lower) || isGrammarWord(key))) continue;
    // In "chips and salsa verde", the two sides win over the product.
    if (tokens[end - 2]!.key === 'and' && isPlural(tokens[at]!) && (productAt(tokens, end - 1)?.end ?? 0) > end)
      continue;
    claim(tokens, at, end, 'fixed');
    at = end - 1;
  }
}
