import { brands, generalBrands } from '../lexicon/mentions';
import type { Entry, PhraseTree } from '../lexicon/phrase-tree';
import { flavourPairs, takesFlavour } from './kinship';
import { matchPhrase } from './phrases';
import { talkAt } from './talk';
import { bind, claim, isNamePart, type Token } from './tokens';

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

export function hasProduct(tokens: readonly Token[], from: number, to: number): boolean {
  for (let at = from; at < to; at++) if (productAt(tokens, at)) return true;
  return false;
}

function phraseEnd(tree: PhraseTree, tokens: readonly Token[], from: number, limit: number): number | undefined {
  let end: number | undefined;
  let node = tree.branch(tokens[from]!.key);
  for (let at = from + 1; node && at <= limit; node = node.next?.get(tokens[at++]?.key ?? '')) if (node.value) end = at;
  return end;
}

/** Where a maker's name that starts at `from` ends, by `limit`: "Pillsbury", "Hidden Valley". */
export function brandEnd(tokens: readonly Token[], from: number, limit: number): number | undefined {
  return phraseEnd(brands(), tokens, from, limit) ?? phraseEnd(generalBrands(), tokens, from, limit);
}

const isFragile = ({ traits }: Token): boolean => traits.startsNumber || traits.grammar;

/** Fixes the products that have a number or a word of grammar in them, so that no later stage takes them apart. */
export function fixProducts(tokens: Token[]): void {
  for (let at = 0; at < tokens.length - 1; at++) {
    const paired = at + 2 < tokens.length && (tokens[at + 1]!.key === 'and' || tokens[at + 2]!.key === 'and');
    const pair = paired ? matchPhrase(flavourPairs(), tokens, at) : undefined;
    if (pair && takesFlavour(tokens[pair.end]?.key ?? '')) claim(tokens, at, pair.end + 1, 'fixed');
    else if (pair && !isNamePart(tokens[pair.end]) && isNamePart(tokens[at - 1]) && takesFlavour(tokens[at - 1]!.key))
      bind(tokens, at - 1, pair.end);
    const { role, branch, traits } = tokens[at]!;
    const talk = talkAt(tokens, at);
    if (talk?.value === 'name') claim(tokens, at, talk.end, 'fixed');
    // A maker's name holds together too: "Tate and Lyle".
    const mayBeMaker = paired && role === 'word' && !branch?.value && !traits.grammar;
    if (!branch?.next && !mayBeMaker) continue;
    const end = productAt(tokens, at)?.end ?? (mayBeMaker ? brandEnd(tokens, at, tokens.length) : at) ?? at;
    if (end - at < 2) continue;
    if (!tokens.slice(at, end).some(isFragile)) continue;
    // In "chips and salsa verde", the two sides win over the product.
    if (tokens[end - 2]!.key === 'and' && tokens[at]!.traits.plural && (productAt(tokens, end - 1)?.end ?? 0) > end)
      continue;
    claim(tokens, at, end, 'fixed');
    at = end - 1;
  }
}
