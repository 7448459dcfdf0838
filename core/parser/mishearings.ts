import { wordKeys } from '../lexicon/keys';
import { lazy, remembered } from '../lexicon/memo';
import { respell } from '../lexicon/spelling';
import { everydayNames, isForm, modifierKind } from './kinship';
import { mayStartNumber } from './numbers';
import { isPlural, productAt } from './products';
import { closesItem, opensItem } from './slips';
import { closestSound, soundOf, voice, type Likeness } from './sounds';
import { isGlue, isGrammarWord, isTalkWord, talkAt } from './talk';
import { rewrite, wordAt, type Token } from './tokens';
import { UNIT_SPELLINGS } from './words/units';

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
const FURTHEST = 0.3;
const MOST_WORDS = 3;

const everyday = lazy(() => voice([...everydayNames()]));
const closest = remembered((sound) => closestSound(sound, everyday(), FURTHEST) ?? null);

/** Neither a modifier, a number nor grammar. */
function isStrange(token: Token): boolean {
  const { role, lower, key } = token;
  if (role !== 'word' || isGrammarWord(key) || mayStartNumber(lower) || UNIT_SPELLINGS.has(lower)) return false;
  return !isForm(key) && !modifierKind(token) && /^[a-z']+$/.test(lower);
}

const isWhole = (tokens: readonly Token[], from: number, to: number): boolean =>
  (opensItem(tokens, from) || mayStartNumber(wordAt(tokens, from - 1))) && closesItem(tokens, to);

function limitFor(tokens: readonly Token[], from: number, to: number, close: Likeness): number {
  const span = tokens.slice(from, to);
  const words = wordKeys(close.phrase);
  const kept = span.filter(({ key }) => words.includes(key));
  // A stranger beside a product that was heard right is a kind of it, not a slip.
  if (kept.length === words.length) return -1;
  const changed = span.filter((token) => !kept.includes(token));
  const swallows = changed.some(({ key, branch }) => (isTalkWord(key) ? !isGlue(key) : branch?.value));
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
  if (words.includes('') || (talkAt(tokens, from)?.end ?? 0) > from + 1) return undefined;
  const close = closest(soundOf(words));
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
  if (!opensItem(tokens, from) || mayStartNumber(wordAt(tokens, from))) return undefined;
  let to = from + 1;
  while (!closesItem(tokens, to)) if (++to > from + MOST_WORDS) return undefined;
  return to > from + 1 && productAt(tokens, from)?.end !== to ? repairOf(tokens, from, to) : undefined;
}

/** "Half in half", "mac, and cheese" and "straw berries": a product that the recognizer broke up. */
function rejoin(tokens: Token[], at: number): void {
  const [first, second, third] = [tokens[at]!, tokens[at + 1], tokens[at + 2]];
  if (first.role !== 'word' || !second) return;
  const known = productAt(tokens, at)?.end ?? 0;
  const joined = first.lower + second.lower;
  if (known < at + 2 && everydayNames().has(joined)) return rewrite(tokens, at, at + 2, joined);
  if (!third || known > at + 2) return;
  if (second.lower !== ',' && !/^(?:in|n|'n'|an)$/.test(second.lower)) return;
  const mended = tokens.slice(at, at + 6);
  if (second.lower === ',') mended.splice(1, 1);
  else rewrite(mended, 1, 2, 'and');
  const product = productAt(mended, 0);
  if (!product || product.end < 2) return;
  if (second.lower !== ',') return product.end > 2 ? rewrite(tokens, at + 1, at + 2, 'and') : undefined;
  // Two products with a comma between them are two, unless the first is seldom bought alone: "tortilla, chips".
  const isRest = everydayNames().has(product.entry.phrase) && (productAt(tokens, at + 2)?.end ?? 0) <= at + 3;
  const seldomAlone =
    !first.branch?.value || (!everydayNames().has(first.lower) && !isPlural(first) && isPlural(third));
  if (third.key === 'and' ? !first.branch?.value : isRest && seldomAlone && opensItem(tokens, at))
    tokens.splice(at + 1, 1);
}

/** Replaces words that make no sense with the everyday product that they sound like, and leaves them when in doubt. */
export function repairMishearings(tokens: Token[]): void {
  for (let at = 0; at < tokens.length; at++) rejoin(tokens, at);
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
