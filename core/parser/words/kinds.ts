// Whether words name a product, or only say which kind of it is meant.
import { wordKey } from '../../lexicon/keys';
import { lazy } from '../../lexicon/memo';
import { isBrand, type Entry } from '../../lexicon/phrase-tree';
import { entries, listsByWord, pairsOf, singleWords } from '../vocabulary/format';
import { COMMON, EVERYDAY } from '../vocabulary/heard';
import { HEADS, KINDS } from '../vocabulary/kinship';
import { Words, type Span } from './sequence';

export const everydayNames = lazy(() => new Set(entries(EVERYDAY)));
export const isEveryday = (entry: Entry): boolean => everydayNames().has(entry.phrase);
export const commonNames = lazy(() => new Set([...everydayNames(), ...entries(COMMON)]));
export const isCommon = (entry: Entry): boolean => commonNames().has(entry.phrase);

const kindsByPicture = lazy(() => listsByWord<string>(KINDS));
/** For each head word, the kinds of product that can come before it. */
export const heads = lazy(() => {
  const table = new Map<string, string[]>();
  for (const [names, kinds] of pairsOf(HEADS))
    for (const key of singleWords(names).map(wordKey)) table.set(key, (table.get(key) ?? []).concat(kinds.split(' ')));
  return table;
});

/** Whether a product can be the flavour, ingredient or variety of the word `head`. */
export function bondOf({ iconKey }: Entry, head: string): 'likely' | 'doubtful' | undefined {
  const [own, taken] = [['any', iconKey, ...(kindsByPicture().get(iconKey) ?? [])], heads().get(head)];
  const kind = taken?.find((each) => own.includes(each.replace('?', '')));
  return kind === undefined ? undefined : kind[0] === '?' ? 'doubtful' : 'likely';
}

/** Whether the words from `from` say which kind of the earlier `name` is meant: "yogurt strawberry", "ink Canon". */
export function narrows(words: Words, name: Span, from: number, to: number): boolean {
  const entry = words.product(from, to)?.value;
  if (!entry) return !words.hasProduct(from, to);
  if (isBrand(entry)) return entry.category === words.lastProduct(name.from, name.to)?.category;
  if (words.is(to - 1).plural) return false;
  const head = words.at(name.to - 1);
  const turned = new Words([...words.list.slice(from, to), head], words.source);
  return turned.product(0)?.end === turned.length || bondOf(entry, head.key) === 'likely';
}

/** Part of a figure such as "2x12", "size five", "sixty watt" or "big bottle". */
function isFigure(words: Words, at: number, from: number, to: number): boolean {
  const [{ lower, is }, last] = [words.at(at), words.is(at - 1)];
  if (is.number) return to > from + 1 || /^\d/.test(lower);
  return is.container ? !is.plural && last.modifier : is.article || (last.number && (is.rating || is.unit));
}

/** Whether some words say what a product is like without naming one: "free range", "size 4", "cut into wedges". */
export function onlyDescribes(words: Words, from: number, to: number): boolean {
  for (let at = from; at < to; at++) {
    const { lower, is } = words.at(at);
    if (at > from && at < to - 1 && is.listPreposition) return !words.product(from) && !words.product(to - 1);
    if (is.describing || lower === ',' || (at === to - 2 && words.lower(at + 1) === 'free')) continue;
    const end = words.modifierEnd(at) ?? Infinity;
    if (end <= to) at = end - 1;
    else if (!is.specific && !isFigure(words, at, from, to)) return false;
  }
  const product = words.product(from, to);
  // Keys fold "crunchy" and "Crunchie" together.
  return product?.end !== to || (to === from + 1 && product.value.phrase.toLowerCase() !== words.lower(from));
}
