import { lazy } from '../lexicon/memo';
import { keySet, nameKey, wordKey } from '../lexicon/keys';
import type { Entry } from '../lexicon/phrase-tree';
import { entries, phrasesOf } from './phrases';
import { EVERYDAY } from './words/heard';
import { FLAVOUR_PAIRS, FLAVOURED_HEADS, FORMS, HEADS, KINDS, LINKS, MODIFIERS, WEAK_PHRASES } from './words/kinship';

const words = (list: string): string[] => list.trim().split(/\s+/);
const modifiers = lazy(() => keySet(words(MODIFIERS).join(' ')));
const forms = lazy(() => keySet(words(FORMS).join(' ')));
const weak = lazy(() => new Set(entries(WEAK_PHRASES)));
const everyday = lazy(() => new Set(entries(EVERYDAY).map(nameKey)));

const LINK_WORDS = keySet(LINKS);
const FLAVOURED = keySet(FLAVOURED_HEADS);

type Bond = 'likely' | 'doubtful';

/** For each head word, the pictures of the products that can come before it. */
const heads = lazy(() => {
  const table = new Map<string, Map<string, Bond>>();
  for (const line of entries(HEADS)) {
    const [names = '', kinds = ''] = line.split(':');
    const bonds = new Map<string, Bond>();
    for (const kind of words(kinds).reverse()) {
      const icons = KINDS[kind.replace('?', '') as keyof typeof KINDS];
      for (const icon of words(icons)) bonds.set(icon, kind[0] === '?' ? 'doubtful' : 'likely');
    }
    for (const name of words(names)) table.set(wordKey(name), bonds);
  }
  return table;
});

export const modifies = (key: string): boolean => modifiers().has(key) || (key.length > 4 && /[^e]ed$|less$/.test(key));
export const flavourPairs = lazy(() => phrasesOf({ pair: FLAVOUR_PAIRS }));
export const takesFlavour = (key: string): boolean => FLAVOURED.has(key);
export const isLink = (key: string): boolean => LINK_WORDS.has(key);
export const isForm = (key: string): boolean => forms().has(key);
export const isWeak = (entry: Entry): boolean => weak().has(entry.phrase);
export const isEveryday = (key: string): boolean => everyday().has(key);

/** Whether `product` can be the flavour, ingredient or variety of the word `head`. */
export function bondOf(product: Entry, head: string): Bond | undefined {
  return heads().get(head)?.get(product.iconKey);
}
