import { lazy } from '../lexicon/memo';
import { isEveryday } from './kinship';
import { isArticle } from './numbers';
import { entries, pairsOf } from './phrases';
import { productAt } from './products';
import { closestSound, soundOf, voice } from './sounds';
import { rewrite, startsNumber, wordAt, type Token } from './tokens';
import {
  ADD_ALIKES,
  AMOUNT_ALIKES,
  BEFORE_AN_ITEM,
  COMMON_UNITS,
  NUMBER_ALIKES,
  OPENING_ALIKES,
  SOUND_ALIKES,
} from './words/heard';

const alikes = lazy(() => ({
  opening: pairsOf(OPENING_ALIKES),
  add: new Set(entries(ADD_ALIKES)),
  amount: pairsOf(AMOUNT_ALIKES),
  number: pairsOf(NUMBER_ALIKES),
  product: pairsOf(SOUND_ALIKES),
}));
const commonUnits = lazy(() => voice(entries(COMMON_UNITS)));
const OPENERS = new Set(entries(BEFORE_AN_ITEM));
const GOES_WITH_PRODUCE = new Set(['dairy', 'deli', 'pantry', 'baking']);
const NEAR_A_UNIT = 0.36;

/** Whether nothing of a name comes before `at`. */
export function opensItem(tokens: readonly Token[], at: number): boolean {
  const before = wordAt(tokens, at - 1);
  return !before || OPENERS.has(before);
}

export function closesItem(tokens: readonly Token[], at: number): boolean {
  return (
    /^(?:|and|then|from|please)$/.test(wordAt(tokens, at)) ||
    (wordAt(tokens, at) === 'to' && /^(?:my|the)$/.test(wordAt(tokens, at + 1)))
  );
}

/** Replaces the phrase of up to three words at `at` that `pairs` has. */
function swap(tokens: Token[], at: number, pairs: ReadonlyMap<string, string>): void {
  let heard = '';
  for (let end = at + 1; end <= at + 3 && wordAt(tokens, end - 1); end++) {
    heard += (heard && ' ') + tokens[end - 1]!.lower;
    const meant = pairs.get(heard);
    if (meant) return rewrite(tokens, at, end, meant);
  }
}

function repairOpening(tokens: Token[]): void {
  if ((productAt(tokens, 0)?.end ?? 0) > 1 || wordAt(tokens, 1) === 'the') return;
  swap(tokens, 0, alikes().opening);
  const has = (word: string): boolean => tokens.some(({ lower }) => lower === word);
  const namesList = has('to') && has('list');
  const hasVerb = has('add') || has('put') || has('added');
  if (namesList && !hasVerb && alikes().add.has(wordAt(tokens, 0))) rewrite(tokens, 0, 1, 'add');
}

/** Whether "for" in mid-run is a number: in "beer for apples" it is, but not in "dip for carrots". */
function mayBeFour(tokens: readonly Token[], at: number): boolean {
  const before = tokens[at - 1]!.branch?.value;
  const counting = tokens.slice(0, at).some(({ lower, traits }) => traits.startsNumber && !isArticle(lower));
  return counting || (!!before && isEveryday(before) && !GOES_WITH_PRODUCE.has(before.category));
}

/** "For tomatoes" counts them. In mid-run it does so only before produce, unlike "candles for cupcakes". */
function repairNumber(tokens: Token[], at: number): void {
  const word = wordAt(tokens, at);
  const number = alikes().number.get(word);
  if (!number || !wordAt(tokens, at + 1) || startsNumber(tokens, at - 1)) return;
  const opens = opensItem(tokens, at);
  if (!opens && (word === 'free' || tokens[at - 1]!.traits.grammar || (word === 'for' && !mayBeFour(tokens, at))))
    return;
  const isSure = opens && word !== 'free';
  const { describes, unit } = tokens[at + 1]!.traits;
  const counted = productAt(tokens, at + 1) ?? (describes ? productAt(tokens, at + 2) : undefined);
  const several = counted && tokens[counted.end - 1]!.traits.plural && (isSure || counted.entry.category === 'produce');
  if (several || (unit && (isSure || wordAt(tokens, at + 2) === 'of'))) rewrite(tokens, at, at + 1, number);
}

/** "A bank of rice". */
function repairUnit(tokens: Token[], at: number): void {
  const { lower, traits } = tokens[at]!;
  if (wordAt(tokens, at + 1) !== 'of' || !/^(?:a|the|two|three)$/.test(wordAt(tokens, at - 1))) return;
  if (traits.unit || traits.form || traits.grammar || productAt(tokens, at)) return;
  const product = productAt(tokens, at + 2);
  const close = product && isEveryday(product.entry) && closestSound(soundOf([lower]), commonUnits(), NEAR_A_UNIT);
  if (close) rewrite(tokens, at, at + 1, close.phrase);
}

function repairProduct(tokens: Token[], at: number): void {
  const word = wordAt(tokens, at);
  const before = wordAt(tokens, at - 1);
  const product = productAt(tokens, at);
  if (product && product.end > at + 1) return;
  // People buy flowers, but hardly one flower.
  if (word === 'flower' && opensItem(tokens, at)) return rewrite(tokens, at, at + 1, 'flour');
  if (product && word.endsWith("'s") && isEveryday(product.entry))
    return rewrite(tokens, at, at + 1, product.entry.phrase);
  if (/^persons?$/.test(word) && startsNumber(tokens, at - 1) && /^(?:one|1|milk)$/.test(wordAt(tokens, at + 1)))
    return rewrite(tokens, at, at + 1, 'percent');
  const meant = alikes().product.get(word);
  if (!meant || product || !closesItem(tokens, at + 1)) return;
  const counted = startsNumber(tokens, at - 1) || alikes().number.has(before);
  if (opensItem(tokens, at) || (counted && word.length > 2)) rewrite(tokens, at, at + 1, meant);
}

/** Puts right the words that a recognizer is known to take for others, where their place shows it. */
export function repairSlips(tokens: Token[]): void {
  repairOpening(tokens);
  for (let at = tokens.length - 1; at >= 0; at--) {
    if (tokens[at]!.role !== 'word') continue;
    repairProduct(tokens, at);
    repairNumber(tokens, at);
    repairUnit(tokens, at);
    if (opensItem(tokens, at) || tokens[at - 1]!.branch?.value) swap(tokens, at, alikes().amount);
  }
}
