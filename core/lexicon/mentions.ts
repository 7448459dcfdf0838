import { BRANDS, GENERAL_BRANDS } from './clues/brands';
import { TELLING_WORDS } from './clues/telling-words';
import { CLUE_WORDS } from './clues/words';
import { wordKeys } from './keys';
import { buildTree, phraseTree, type Entry, type PhraseNode } from './phrase-tree';

/** Stands among a name's keys wherever a comma, bracket or dash starts a new clause. */
export const CLAUSE_BREAK = ',';

/** A known phrase within a name: its keys run from `start` up to, but not including, `end`. */
export interface Mention {
  entry: Entry;
  kind: 'product' | 'brand' | 'telling' | 'clue';
  start: number;
  end: number;
}

export function covers({ start, end }: Mention, at: number): boolean {
  return at >= start && at < end;
}

let trees: Record<'brand' | 'general' | 'telling' | 'clue', PhraseNode> | undefined;

function clueTrees(): NonNullable<typeof trees> {
  return (trees ??= {
    brand: buildTree(BRANDS),
    general: buildTree({ other: `aisle: ${GENERAL_BRANDS.join(', ')}` }),
    telling: buildTree(TELLING_WORDS),
    clue: buildTree(CLUE_WORDS),
  });
}

/** The longest phrase of `tree` that begins at `start`. */
export function longestAt(tree: PhraseNode, keys: string[], start: number, kind: Mention['kind']): Mention | undefined {
  let longest: Mention | undefined;
  let node: PhraseNode | undefined = tree;
  for (let at = start; node && at < keys.length; at++) {
    node = node.next?.get(keys[at]!);
    if (node?.entry) longest = { entry: node.entry, kind, start, end: at + 1 };
  }
  return longest;
}

function longer(first: Mention | undefined, second: Mention | undefined): Mention | undefined {
  return second && (!first || second.end > first.end) ? second : first;
}

const CLAUSE_PUNCTUATION = /,(?!\d)|[(|:;]|\s[-–—]\s/;

export function clauseKeys(name: string): string[] {
  const [first = '', ...rest] = name.replace(/\//g, ' ').split(CLAUSE_PUNCTUATION);
  return wordKeys(first).concat(...rest.map((clause) => [CLAUSE_BREAK, ...wordKeys(clause)]));
}

const SHORT_NAME_WORDS = 3;

/** A name as someone would say it, and not as a label would print it. */
export function isShort(keys: string[]): boolean {
  return keys.length <= SHORT_NAME_WORDS && !keys.some((key) => /\d/.test(key));
}

function openingBrand(name: string, keys: string[]): Mention | undefined {
  const brand = longestAt(clueTrees().brand, keys, 0, 'brand');
  if (brand?.end !== 1) return brand;
  // Keys fold "Young's" and "young" together, and "young spinach" is no frozen fish.
  if (brand.entry.phrase.endsWith('s') && !/^\s*\S+s\b/i.test(name)) return undefined;
  // Without a label's capitals, the word may have its plain meaning: "native oysters".
  return isShort(keys) && !/\s[A-Z]/.test(name) ? { ...brand, kind: 'clue' } : brand;
}

function openingMention(name: string, keys: string[]): Mention | undefined {
  const product = longestAt(phraseTree(), keys, 0, 'product');
  if (product && /^[A-Z]/.test(product.entry.phrase)) product.kind = 'brand';
  const brand = openingBrand(name, keys);
  return brand?.kind === 'brand' ? longer(brand, product) : longer(product, brand);
}

/** The known phrases of a name, left to right, taking the longest at each word. */
export function findMentions(name: string, keys: string[]): Mention[] {
  const { general, telling, clue } = clueTrees();
  const mentions: Mention[] = [];
  let at = longestAt(general, keys, 0, 'brand')?.end ?? 0;
  while (at < keys.length) {
    const known = at === 0 ? openingMention(name, keys) : longestAt(phraseTree(), keys, at, 'product');
    const mention = longer(known, longer(longestAt(telling, keys, at, 'telling'), longestAt(clue, keys, at, 'clue')));
    if (mention) mentions.push(mention);
    at = mention?.end ?? at + 1;
  }
  return mentions;
}
