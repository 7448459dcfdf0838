// A word that makes no sense where it stands is replaced by the common product that it sounds like.
import { wordKeys } from '../../lexicon/keys';
import { lazy, remembered } from '../../lexicon/memo';
import { respell } from '../../lexicon/spelling';
import { entries } from '../vocabulary/format';
import { COMMON, EVERYDAY } from '../vocabulary/heard';
import { ALLOWANCE } from '../vocabulary/sounds';
import type { Words } from '../words';
import { isEveryday } from '../words/kinds';
import { closest, soundOf, voice, wordSound, type Repair } from './sounds';

const MOST_WORDS = 4;
const [everyday, common] = [lazy(() => voice(entries(EVERYDAY))), lazy(() => voice(entries(COMMON)))];

const oneWordNames = lazy(() => new Set(entries(`${EVERYDAY}, ${COMMON}`)));

const closestProduct = remembered((sound) => {
  const first = closest(sound, everyday(), ALLOWANCE.most * sound.length);
  const second = closest(sound, common(), first.edits + ALLOWANCE.lessCommon);
  return second.phrase ? { ...second, edits: second.edits - ALLOWANCE.lessCommon } : first;
});

/** How many edits a word can stand, by how little sense it makes. */
function doubtOf(words: Words, at: number): number {
  const { is, lower, products } = words.at(at);
  if (is.break || is.and || is.number) return is.break ? ALLOWANCE.comma : ALLOWANCE.and;
  if (products?.value) return isEveryday(products.value) ? ALLOWANCE.everyday : ALLOWANCE.product;
  const isKnown = !is.stranger || is.form || is.tool || products || words.brandEnd(at);
  return wordSound(lower).length * (is.grammar ? ALLOWANCE.grammar : isKnown ? ALLOWANCE.known : ALLOWANCE.stranger);
}

/** A whole item can stand more edits than a part of one: the "seca" of "carne seca". */
function edgeOf(words: Words, outside: number, at: number): number {
  const is = words.is(outside);
  const isWhole = is.break || is.number || words.at(at).afterPause || (outside < at ? is.beforeItem : is.afterItem);
  if (words.some(at - 2, at, (_, start) => (words.product(start)?.end ?? 0) > at)) return -Infinity;
  const product = outside < at ? words.lastProduct(at - 3, at) : words.product(at);
  return isWhole ? ALLOWANCE.edge : product ? ALLOWANCE.besideProduct : ALLOWANCE.besideWord;
}

/** What a repair to `phrase` leaves of the edits that some words allow, or nothing if they make sense as they are. */
function allowanceFor(words: Words, from: number, to: number, phrase: string): number {
  const keys = wordKeys(phrase);
  const heard = words.list.slice(from, to);
  const kept = heard.filter(({ key }) => keys.includes(key));
  // A stranger beside a product that was heard right is a kind of it, and "cherrios" is another product misspelled.
  const isKind = kept.length === keys.length && heard.some((word) => !kept.includes(word) && !word.is.break);
  const isOther = to === from + 1 && ![heard[0]!.key, keys[0]].includes(respell(heard[0]!.key).join(''));
  if (isKind || isOther) return -Infinity;
  return heard.reduce((sum, word, at) => {
    const isWhole = word.products?.value && isEveryday(word.products.value);
    return sum + (kept.includes(word) ? (isWhole ? ALLOWANCE.keptProduct : ALLOWANCE.kept) : doubtOf(words, from + at));
  }, 0);
}

export function repairProduct(words: Words, from: number): Repair[] {
  const repairs: Repair[] = [];
  const opening = edgeOf(words, from - 1, from);
  if (opening === -Infinity) return repairs;
  const end = words.find(from, from + MOST_WORDS, ({ lower }) => !/^(?:[a-z']+|,)$/.test(lower));
  for (let to = from + 1; to <= end; to++) {
    if (words.is(to - 1).break || words.product(from, to)?.end === to) continue;
    const edges = opening + edgeOf(words, to, to);
    const isStrange = words.some(from, to, ({ is }) => is.stranger);
    if (edges === -Infinity || !(isStrange || edges === 2 * ALLOWANCE.edge)) continue;
    const { phrase, edits } = closestProduct(soundOf(words, from, to));
    if (!phrase) continue;
    const bonus = (isStrange ? ALLOWANCE.strange : 0) + (to > from + 1 ? ALLOWANCE.pieces : 0);
    const gain = allowanceFor(words, from, to, phrase) + edges + bonus - edits;
    if (gain > 0) repairs.push({ from, to, phrase, gain });
  }
  return repairs;
}

/** A product that was written another way: "straw berries", "tortilla, chips", "blueberry's". */
export function repairSpelling(words: Words, from: number): Repair[] {
  const [first, product] = [words.at(from), words.product(from)];
  if (product && product.end > from + 1) return [];
  if (product && first.lower.endsWith("'s") && /^[a-z]+s$/.test(product.value.phrase) && !words.is(from + 1).stranger)
    return [{ from, to: from + 1, phrase: product.value.phrase, gain: 1 }];
  const hasComma = words.lower(from + 1) === ',';
  const [second, to] = hasComma ? [words.at(from + 2), from + 3] : [words.at(from + 1), from + 2];
  const phrase = first.lower + second.lower;
  const isSplit = first.is.content && second.is.content && !first.is.plural && (words.product(to - 1)?.end ?? 0) <= to;
  return isSplit && oneWordNames().has(phrase) ? [{ from, to, phrase, gain: 1 }] : [];
}
