import { BRANDS, GENERAL_BRANDS } from './clues/brands';
import { TELLING_WORDS } from './clues/telling-words';
import { CLUE_WORDS } from './clues/words';
import { wordKeys } from './keys';
import { lazy } from './memo';
import { isBrand, PhraseTree, products, type Entry } from './phrase-tree';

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

/** Makers that keep to one aisle. */
export const brands = lazy(() => new PhraseTree(BRANDS));
export const generalBrands = lazy(() => new PhraseTree(GENERAL_BRANDS));
const tellingWords = lazy(() => new PhraseTree(TELLING_WORDS));
const clueWords = lazy(() => new PhraseTree(CLUE_WORDS));

/** The longest phrase of `tree` that begins at `start`. */
export function longestAt(tree: PhraseTree, keys: string[], start: number, kind: Mention['kind']): Mention | undefined {
  let longest: Mention | undefined;
  let node = tree.branch(keys[start] ?? '');
  for (let end = start + 1; node; end++) {
    if (node.value) longest = { entry: node.value, kind, start, end };
    node = node.next?.get(keys[end] ?? '');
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
  const brand = longestAt(brands(), keys, 0, 'brand');
  if (brand?.end !== 1) return brand;
  // Keys fold "Young's" and "young" together, and "young spinach" is no frozen fish.
  if (brand.entry.phrase.endsWith('s') && !/^\s*\S+s\b/i.test(name)) return undefined;
  // Without a label's capitals, the word may have its plain meaning: "native oysters".
  return isShort(keys) && !/\s[A-Z]/.test(name) ? { ...brand, kind: 'clue' } : brand;
}

function openingMention(name: string, keys: string[]): Mention | undefined {
  const product = longestAt(products(), keys, 0, 'product');
  if (product && isBrand(product.entry)) product.kind = 'brand';
  const brand = openingBrand(name, keys);
  return brand?.kind === 'brand' ? longer(brand, product) : longer(product, brand);
}

/** The known phrases of a name, left to right, taking the longest at each word. */
export function findMentions(name: string, keys: string[]): Mention[] {
  const mentions: Mention[] = [];
  let at = longestAt(generalBrands(), keys, 0, 'brand')?.end ?? 0;
  while (at < keys.length) {
    const known = at === 0 ? openingMention(name, keys) : longestAt(products(), keys, at, 'product');
    const hint = longer(longestAt(tellingWords(), keys, at, 'telling'), longestAt(clueWords(), keys, at, 'clue'));
    const mention = longer(known, hint);
    if (mention) mentions.push(mention);
    at = mention?.end ?? at + 1;
  }
  return mentions;
}
