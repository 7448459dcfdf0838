// A word that makes no sense where it stands is replaced by the common product that it sounds like.
import { wordKeys } from '../../lexicon/keys';
import { lazy, remembered } from '../../lexicon/memo';
import { respell } from '../../lexicon/spelling';
import { entries, singleWords } from '../vocabulary/format';
import { COMMON, EVERYDAY } from '../vocabulary/heard';
import { ALLOWANCE } from '../vocabulary/sounds';
import { RARE_THINGS } from '../vocabulary/things';
import type { Word, Words } from '../words';
import { commonNames, everydayNames, isEveryday } from '../words/kinds';
import { closest, soundOf, voice, wordSound, type Repair } from './sounds';

const MOST_WORDS = 4;
const [everyday, common] = [lazy(() => voice(entries(EVERYDAY))), lazy(() => voice(entries(COMMON)))];

const closestProduct = remembered((sound) => {
  const first = closest(sound, everyday(), ALLOWANCE.most * sound.length);
  const second = closest(sound, common(), first.edits + ALLOWANCE.lessCommon);
  return second.phrase ? { ...second, edits: second.edits - ALLOWANCE.lessCommon } : first;
});

const rareThings = lazy(() => new Set(singleWords(RARE_THINGS).flatMap(wordKeys)));

const isStrange = ({ is, key }: Word): boolean =>
  is.stranger && !(is.form || is.tool || is.maybeVerb || is.endearment || rareThings().has(key));

/** How many edits a word can stand, by how little sense it makes. */
function doubtOf(words: Words, at: number): number {
  const { is, lower, products } = words.at(at);
  // "Tortilla, chips" has a stray comma, but "cream, cheese" has not.
  if (is.break && (words.is(at - 1).plural || everydayNames().has(words.lower(at - 1)))) return -Infinity;
  if (is.break || is.and || is.number) return is.break ? ALLOWANCE.comma : ALLOWANCE.and;
  if (products?.value) return isEveryday(products.value) ? ALLOWANCE.everyday : ALLOWANCE.product;
  const isKnown = !isStrange(words.at(at)) || products || words.brandEnd(at);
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
  const changed = heard.filter((word) => !kept.includes(word));
  // A stranger beside a product that was heard right is a kind of it, and "cherrios" is another product misspelled.
  const isKind = kept.length === keys.length && changed.some(({ is }) => !is.break);
  const isOther = to === from + 1 && ![heard[0]!.key, keys[0]].includes(respell(heard[0]!.key).join(''));
  // "Add item milk" is no oat milk.
  const isTalk = kept.length > 0 && changed.some(({ is }) => is.grammar) && !changed.some(isStrange);
  // A product that was said by itself is no part of the word before it.
  const isApart = heard.slice(1).some(({ afterPause, products }) => afterPause && products?.value);
  if (isKind || isOther || isTalk || isApart) return -Infinity;
  const isSound = ({ is, lower }: Word): boolean => is.break || everydayNames().has(lower);
  const isInPieces = heard.length > 1 && changed.some(isStrange) && !changed.some(isSound);
  const allowed = heard.map((word, at) => (kept.includes(word) ? ALLOWANCE.kept : doubtOf(words, from + at)));
  return allowed.reduce((sum, each) => sum + each, isInPieces ? ALLOWANCE.pieces : 0);
}

export function repairProduct(words: Words, from: number): Repair[] {
  const repairs: Repair[] = [];
  const opening = edgeOf(words, from - 1, from);
  if (opening === -Infinity) return repairs;
  const end = words.find(from, from + MOST_WORDS, ({ lower }) => !/^(?:[a-z']+|,)$/.test(lower));
  for (let to = from + 1; to <= end; to++) {
    if (words.is(to - 1).break || words.product(from, to)?.end === to) continue;
    const edges = opening + edgeOf(words, to, to);
    const hasStranger = words.some(from, to, isStrange);
    if (edges === -Infinity || !(hasStranger || edges === 2 * ALLOWANCE.edge)) continue;
    const sound = soundOf(words, from, to);
    const { phrase, edits } = closestProduct(sound);
    if (!phrase || (!hasStranger && edits > ALLOWANCE.mostIfKnown * sound.length)) continue;
    const gain = allowanceFor(words, from, to, phrase) + edges - edits;
    if (gain > 0) repairs.push({ from, to, phrase, gain });
  }
  return repairs;
}

/** A product that was written another way: "straw berries", "tortilla, chips", "blueberry's". */
export function repairSpelling(words: Words, from: number): Repair[] {
  const [first, product] = [words.at(from), words.product(from)];
  if (product && first.lower.endsWith("'s") && /^[a-z]+s$/.test(product.value.phrase) && !words.is(from + 1).stranger)
    return [{ from, to: from + 1, phrase: product.value.phrase, gain: 1 }];
  const hasComma = words.lower(from + 1) === ',';
  const [second, to] = hasComma ? [words.at(from + 2), from + 3] : [words.at(from + 1), from + 2];
  const phrase = first.lower + second.lower;
  const isSplit = first.is.content && second.is.content && !first.is.plural && (words.product(to - 1)?.end ?? 0) <= to;
  // "Butter milk" is more often two items.
  const names = first.is.product && second.is.product ? everydayNames() : commonNames();
  return isSplit && names.has(phrase) ? [{ from, to, phrase, gain: 1 }] : [];
}
