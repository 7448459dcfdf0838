import { wordKey } from '../../lexicon/keys';
import { lazy } from '../../lexicon/memo';
import { isBrand, type Entry } from '../../lexicon/phrase-tree';
import { entries, singleWords } from '../words/format';
import { EVERYDAY } from '../words/heard';
import { ANIMALS, HEADS, KINDS } from '../words/kinship';
import type { Words } from './words';

const animals = lazy(() => new Set(singleWords(ANIMALS)));
export const everydayNames = lazy(() => new Set(entries(EVERYDAY)));

/** For each head word, what its lines say can come before it. */
const heads = lazy(() => {
  const table = new Map<string, string[]>();
  for (const line of entries(HEADS)) {
    const [names = '', kinds = ''] = line.split(':');
    for (const key of singleWords(names).map(wordKey))
      table.set(key, [...(table.get(key) ?? []), ...singleWords(kinds)]);
  }
  return table;
});
const kinds = lazy(() => new Map(Object.entries(KINDS).map(([kind, icons]) => [kind, singleWords(icons)])));

export const isHead = (key: string): boolean => heads().has(key);
export const isAnimal = (entry: Entry): boolean => animals().has(entry.phrase);
export const isCut = (entry: Entry): boolean =>
  !isEveryday(entry) && entry.phrase.includes(' ') && !singleWords(entry.phrase).some((word) => animals().has(word));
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

/** Whether the words from `from` say which kind of the earlier `name` is meant: "yogurt strawberry", "ink Canon". */
export function narrows(words: Words, name: { from: number; to: number }, from: number, to: number): boolean {
  const head = words.at(name.to - 1);
  const entry = words.product(from, to)?.value;
  if (!entry) return !words.hasProduct(from, to);
  if (isBrand(entry)) return entry.category === words.lastProduct(name.from, name.to)?.category;
  if (words.some(from, to, ({ is }) => is.plural)) return false;
  const turnsRound = (start: number): boolean => {
    const turned = words.replace(0, words.length, `${words.text(from, to)} ${words.text(start, name.to)}`);
    return turned.product(0)?.end === turned.length;
  };
  return turnsRound(name.to - 1) || turnsRound(name.from) || bondOf(entry, head.key) === 'likely';
}
