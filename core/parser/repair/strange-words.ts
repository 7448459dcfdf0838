import { wordKeys } from '../../lexicon/keys';
import { lazy, remembered } from '../../lexicon/memo';
import { respell } from '../../lexicon/spelling';
import type { Word, Words } from '../tokens';
import { everydayNames } from '../tokens/kinship';
import { closesItem, opensItem, type Repair, type Rule } from './rule';
import { closestSound, soundOf, voice, type Likeness, type Voiced } from './sounds';

/** How far a repair may go, in edits for each sound. */
const LIMIT = {
  /** Words that mean something as they are. */
  same: 0.07,
  near: 0.15,
  /** A whole item of several words that make no sense together, which is seldom a rare product. */
  pieces: 0.28,
  /** The rest of a phrase that was partly heard right: known words, and strange ones. */
  knownRest: 0.3,
  strangeRest: 0.5,
};
const MOST_WORDS = 3;
const SPELLED = /^[a-z']+$/;

const everyday = lazy(() => voice([...everydayNames()]));
const closestTo = (limit: number) => remembered((sound) => closestSound(sound, everyday(), limit) ?? null);
const [closestNear, closestInPieces] = [closestTo(LIMIT.near), closestTo(LIMIT.pieces)];

/** The everyday phrases that have a word. */
const sharing = lazy(() => {
  const byKey = new Map<string, Voiced[]>();
  for (const voiced of everyday()) {
    if (voiced.phrase.includes(' '))
      for (const key of wordKeys(voiced.phrase)) byKey.set(key, [...(byKey.get(key) ?? []), voiced]);
  }
  return byKey;
});

/** Neither a modifier, a number nor grammar. */
const isStrange = ({ lower, is, unit }: Word): boolean =>
  !!is.content &&
  !(is.number || unit || is.form || is.tool || is.modifier || is.maybeVerb || is.variantEnd) &&
  SPELLED.test(lower);

const isWhole = (words: Words, from: number, to: number): boolean =>
  (opensItem(words, from) || !!words.is(from - 1).number) && closesItem(words, to);

function limitFor(words: Words, from: number, span: Word[], close: Likeness): number {
  const to = from + span.length;
  const keys = wordKeys(close.phrase);
  const kept = span.filter(({ key }) => keys.includes(key));
  // A stranger beside a product that was heard right is a kind of it, not a slip.
  if (kept.length === keys.length) return -1;
  const changed = span.filter((word) => !kept.includes(word));
  const swallows = changed.some(({ is, cues, products }) => !is.glue && (cues?.value ?? products?.value));
  const whole = isWhole(words, from, to);
  if (kept.length > 0) {
    // The words that were heard right must not pay for the one that wasn't: "foam milk" is no "oat milk".
    const share = 1 - soundOf(kept.map(({ lower }) => lower)).length / close.sound.length;
    if (changed.some(isStrange) && !swallows) return LIMIT.strangeRest * share;
    return (whole && span.length === keys.length ? LIMIT.knownRest : LIMIT.same) * share;
  }
  if (swallows || !changed.some(isStrange)) return whole ? LIMIT.near : LIMIT.same;
  if (whole && span.length > 1) return LIMIT.pieces;
  // Part of a foreign name ("carne seca") and another product's misspelling ("cherrios") are not everyday words.
  const beside = [words.at(from - 1), words.at(to)].some((word) => !word.products && isStrange(word));
  const [spelled] = respell(span[0]!.key);
  return beside || (spelled !== span[0]!.key && spelled !== keys[0]) ? LIMIT.same : LIMIT.near;
}

/** The everyday product that some words sound like, if it is near enough. */
function repairOf(words: Words, from: number, to: number): (Repair & Likeness) | undefined {
  if (
    words.some(
      from,
      to,
      ({ lower }, at) => !SPELLED.test(lower) || (words.knownEnd(at) === at + 1 && !words.product(at)),
    )
  )
    return undefined;
  // "The same one" is no salmon.
  if ((words.cue(from)?.end ?? 0) > from + 1 || (words.lower(from - 1) === 'the' && words.is(from + 1).variantEnd))
    return undefined;
  const span = Array.from({ length: to - from }, (_, at) => words.at(from + at));
  const sound = soundOf(span.map(({ lower }) => lower));
  const inPieces = span.length > 1 && isWhole(words, from, to) && span.some(isStrange);
  const alike = span.length > 1 ? span.flatMap(({ key }) => sharing().get(key) ?? []) : [];
  const close = (inPieces ? closestInPieces : closestNear)(sound) ?? closestSound(sound, alike, LIMIT.knownRest);
  return close && close.distance <= limitFor(words, from, span, close) ? { ...close, from, to } : undefined;
}

/** The best repair of the few words around `at`. */
function repairAround(words: Words, at: number): Repair | undefined {
  let best: (Repair & Likeness) | undefined;
  for (let from = Math.max(0, at + 1 - MOST_WORDS); from <= at; from++) {
    for (let to = at + 1; to <= from + MOST_WORDS; to++) {
      const repair = repairOf(words, from, to);
      if (repair && repair.distance < (best?.distance ?? 1)) best = repair;
    }
  }
  return best;
}

/** A short item of known words that is no known product: "let us", "brown turkey". */
function repairItem(words: Words, from: number): Repair | undefined {
  if (!opensItem(words, from) || words.is(from).number || words.is(from).article) return undefined;
  const to = words.find(from + 1, from + MOST_WORDS + 1, (_, at) => closesItem(words, at));
  const makesSense = words.product(from)?.end === to || !words.some(from, to, ({ products }) => !products?.value);
  return to > from + 1 && to <= from + MOST_WORDS && !makesSense ? repairOf(words, from, to) : undefined;
}

/** Replaces words that make no sense with the everyday product that they sound like, and leaves them when in doubt. */
export const repairStrangeWords: Rule = (words, at) =>
  repairItem(words, at) ??
  (isStrange(words.at(at)) && !words.product(at) && !words.cue(at) ? repairAround(words, at) : undefined);
