import type { Entry } from '../lexicon/phrase-tree';
import { flavourPairs, takesFlavour } from './kinship';
import { matchPhrase } from './phrases';
import { claim, isNamePart, wordAt, type Token } from './tokens';

interface Product {
  entry: Entry;
  end: number;
}

/** Keys fold plurals, but "strawberries yogurt" is not the entry "strawberry yogurt". */
function agrees(tokens: readonly Token[], from: number, to: number, entry: Entry): boolean {
  for (let at = from; at < to - 1; at++) {
    const token = tokens[at]!;
    if (token.traits.plural && !/s'? /i.test(entry.phrase)) return false;
  }
  return true;
}

/** The lexicon's longest phrase that starts at `at` and ends by `limit`. */
export function productAt(tokens: readonly Token[], at: number, limit = tokens.length): Product | undefined {
  if (at >= limit || !isNamePart(tokens[at])) return undefined;
  let product: Product | undefined;
  let node = tokens[at]!.branch;
  for (let end = at + 1; node; end++) {
    if (node.value && agrees(tokens, at, end, node.value)) product = { entry: node.value, end };
    node = end < limit && isNamePart(tokens[end]) ? node.next?.get(tokens[end]!.key) : undefined;
  }
  return product;
}

const isFragile = ({ traits }: Token): boolean => traits.startsNumber || traits.grammar;

/** Fixes a note in brackets to the name before it, with its commas and its "and". */
export function fixNotes(tokens: Token[]): void {
  for (let at = 1; at < tokens.length; at++) {
    if (wordAt(tokens, at) !== '(' || !isNamePart(tokens[at - 1])) continue;
    let end = at + 1;
    while (tokens[end]?.lower !== ')' && (isNamePart(tokens[end]) || tokens[end]?.lower === ',')) end++;
    if (wordAt(tokens, end) === ')') claim(tokens, at, end + 1, 'fixed');
  }
}

/** Fixes the products that have a number or a word of grammar in them, so that no later stage takes them apart. */
export function fixProducts(tokens: Token[]): void {
  for (let at = 0; at < tokens.length - 1; at++) {
    const paired = at + 3 < tokens.length && (tokens[at + 1]!.key === 'and' || tokens[at + 2]!.key === 'and');
    const pair = paired ? matchPhrase(flavourPairs(), tokens, at) : undefined;
    if (pair && takesFlavour(tokens[pair.end]?.key ?? '')) claim(tokens, at, pair.end + 1, 'fixed');
    const end = productAt(tokens, at)?.end ?? at;
    if (end - at < 2) continue;
    if (!tokens.slice(at, end).some(isFragile)) continue;
    // In "chips and salsa verde", the two sides win over the product.
    if (tokens[end - 2]!.key === 'and' && tokens[at]!.traits.plural && (productAt(tokens, end - 1)?.end ?? 0) > end)
      continue;
    claim(tokens, at, end, 'fixed');
    at = end - 1;
  }
}
