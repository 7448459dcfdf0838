import { wordKeys } from '../lexicon/keys';
import { lazy, remembered } from '../lexicon/memo';
import { respell } from '../lexicon/spelling';
import { everydayNames } from './kinship';
import { productAt } from './products';
import { closesItem, opensItem } from './slips';
import { closestSound, soundOf, voice, type Likeness, type Voiced } from './sounds';
import { talkAt } from './talk';
import { rewrite, startsNumber, wordAt, type Token } from './tokens';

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
function isStrange({ role, lower, traits }: Token): boolean {
  if (role !== 'word' || traits.grammar || traits.startsNumber || traits.unit) return false;
  return !traits.form && !traits.modifier && SPELLED.test(lower);
}

const isWhole = (tokens: readonly Token[], from: number, to: number): boolean =>
  (opensItem(tokens, from) || startsNumber(tokens, from - 1)) && closesItem(tokens, to);

function limitFor(tokens: readonly Token[], from: number, to: number, close: Likeness): number {
  const span = tokens.slice(from, to);
  const words = wordKeys(close.phrase);
  const kept = span.filter(({ key }) => words.includes(key));
  // A stranger beside a product that was heard right is a kind of it, not a slip.
  if (kept.length === words.length) return -1;
  const changed = span.filter((token) => !kept.includes(token));
  const swallows = changed.some(({ traits, branch }) => (traits.talk ? !traits.glue : branch?.value));
  const whole = isWhole(tokens, from, to);
  if (kept.length > 0) {
    // The words that were heard right must not pay for the one that wasn't: "foam milk" is no "oat milk".
    const share = 1 - soundOf(kept.map(({ lower }) => lower)).length / close.sound.length;
    if (changed.some(isStrange) && !swallows) return LIMIT.strangeRest * share;
    return (whole && span.length === words.length ? LIMIT.knownRest : LIMIT.same) * share;
  }
  if (swallows || !changed.some(isStrange)) return whole ? LIMIT.near : LIMIT.same;
  if (whole && span.length > 1) return LIMIT.pieces;
  // Part of a foreign name ("carne seca") and another product's misspelling ("cherrios") are not everyday words.
  const beside = [tokens[from - 1], tokens[to]].some((token) => token && !token.branch && isStrange(token));
  const [spelled] = respell(span[0]!.key);
  return beside || (spelled !== span[0]!.key && spelled !== words[0]) ? LIMIT.same : LIMIT.near;
}

interface Repair extends Likeness {
  from: number;
  to: number;
}

/** The everyday product that some words sound like, if it is near enough. */
function repairOf(tokens: readonly Token[], from: number, to: number): Repair | undefined {
  const words: string[] = [];
  for (let at = from; at < to; at++) words.push(wordAt(tokens, at));
  if (!words.every((word) => SPELLED.test(word)) || (talkAt(tokens, from)?.end ?? 0) > from + 1) return undefined;
  // "The same one" is no salmon.
  if (wordAt(tokens, from - 1) === 'the' && tokens[from + 1]?.traits.cue === 'variant') return undefined;
  const sound = soundOf(words);
  const span = tokens.slice(from, to);
  const inPieces = span.length > 1 && isWhole(tokens, from, to) && span.some(isStrange);
  const alike = span.length > 1 ? span.flatMap(({ key }) => sharing().get(key) ?? []) : [];
  const close = (inPieces ? closestInPieces : closestNear)(sound) ?? closestSound(sound, alike, LIMIT.knownRest);
  return close && close.distance <= limitFor(tokens, from, to, close) ? { ...close, from, to } : undefined;
}

/** The best repair of the few words around `at`. */
function repairAround(tokens: readonly Token[], at: number): Repair | undefined {
  let best: Repair | undefined;
  for (let from = Math.max(0, at + 1 - MOST_WORDS); from <= at; from++) {
    for (let to = at + 1; to <= from + MOST_WORDS; to++) {
      const repair = repairOf(tokens, from, to);
      if (repair && repair.distance < (best?.distance ?? 1)) best = repair;
    }
  }
  return best;
}

/** A short item of known words that is no known product: "let us", "brown turkey". */
function repairItem(tokens: readonly Token[], from: number): Repair | undefined {
  if (!opensItem(tokens, from) || startsNumber(tokens, from)) return undefined;
  let to = from + 1;
  while (!closesItem(tokens, to)) if (++to > from + MOST_WORDS) return undefined;
  const makesSense = productAt(tokens, from)?.end === to || tokens.slice(from, to).every(({ branch }) => branch?.value);
  return to > from + 1 && !makesSense ? repairOf(tokens, from, to) : undefined;
}

/** Replaces words that make no sense with the everyday product that they sound like, and leaves them when in doubt. */
export function repairMishearings(tokens: Token[]): void {
  let knownUntil = 0;
  for (let at = 0; at < tokens.length; at++) {
    const inPhrase = at < knownUntil;
    knownUntil = Math.max(knownUntil, productAt(tokens, at)?.end ?? 0, talkAt(tokens, at)?.end ?? 0);
    if (inPhrase) continue;
    const repair =
      repairItem(tokens, at) ?? (at >= knownUntil && isStrange(tokens[at]!) ? repairAround(tokens, at) : undefined);
    if (!repair) continue;
    rewrite(tokens, repair.from, repair.to, repair.phrase);
    knownUntil = repair.from + repair.phrase.split(' ').length;
    at = knownUntil - 1;
  }
}
