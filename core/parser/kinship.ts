import { keySet, wordKey } from '../lexicon/keys';
import { lazy } from '../lexicon/memo';
import type { Entry } from '../lexicon/phrase-tree';
import { entries, phrasesOf, words } from './phrases';
import { EVERYDAY } from './words/heard';
import { ANIMALS, FLAVOUR_PAIRS, FLAVOURED_HEADS, HEADS, KINDS, NEVER_ONE } from './words/kinship';
import { MODIFIER_PHRASES } from './words/modifiers';

const flavoured = lazy(() => keySet(FLAVOURED_HEADS));
const animals = lazy(() => new Set(words(ANIMALS)));
const neverOne = lazy(() => new Set(words(NEVER_ONE)));
export const everydayNames = lazy(() => new Set(entries(EVERYDAY)));

export const flavourPairs = lazy(() => phrasesOf({ pair: FLAVOUR_PAIRS }));
export const modifierPhrases = lazy(() => phrasesOf({ modifier: MODIFIER_PHRASES }));

/** For each head word, what its lines say can come before it. */
const heads = lazy(() => {
  const table = new Map<string, string[]>();
  for (const line of entries(HEADS)) {
    const [names = '', kinds = ''] = line.split(':');
    for (const key of words(names).map(wordKey)) table.set(key, [...(table.get(key) ?? []), ...words(kinds)]);
  }
  return table;
});
const kinds = lazy(() => new Map(Object.entries(KINDS).map(([kind, icons]) => [kind, words(icons)])));

export const takesFlavour = (key: string): boolean => flavoured().has(key);
export const isHead = (key: string): boolean => heads().has(key);
export const isAnimal = (entry: Entry): boolean => animals().has(entry.phrase);
export const isCut = (entry: Entry): boolean =>
  !isEveryday(entry) && entry.phrase.includes(' ') && !words(entry.phrase).some((word) => animals().has(word));
export const comesInNumbers = (word: string): boolean => neverOne().has(word);
export const isEveryday = (entry: Entry): boolean => everydayNames().has(entry.phrase);

const isOfKind = ({ iconKey }: Entry, kind: string): boolean =>
  kind === 'any' || (kinds().get(kind)?.includes(iconKey) ?? kind === iconKey);

/** Whether `product` can be the flavour, ingredient or variety of the word `head`. */
export function bondOf(product: Entry, head: string): 'likely' | 'doubtful' | undefined {
  const kind = heads()
    .get(head)
    ?.find((each) => isOfKind(product, each.replace('?', '')));
  return kind === undefined ? undefined : kind[0] === '?' ? 'doubtful' : 'likely';
}
