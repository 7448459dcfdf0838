// Words that a recognizer is known to take for others, put right where their place shows it.
import { lazy } from '../../lexicon/memo';
import { addPhrase, emptyNode, type PhraseNode } from '../../lexicon/phrase-tree';
import type { Words } from '../tokens';
import { isEveryday } from '../tokens/kinship';
import { entries, pairsOf } from '../words/format';
import { ADD_ALIKES, AMOUNT_ALIKES, COMMON_UNITS, NUMBER_ALIKES, OPENING_ALIKES, SOUND_ALIKES } from '../words/heard';
import { closesItem, oneWord, opensItem, type Repair, type Rule } from './rule';
import { closestSound, soundOf, voice } from './sounds';

/** Finds the `heard` side of a list of pairs. */
function finder(pairs: string): Rule {
  const tree = lazy((): PhraseNode<string> => {
    const root = emptyNode<string>();
    pairsOf(pairs).forEach((meant, heard) => addPhrase(root, heard.split(' '), meant));
    return root;
  });
  return (words, at) => {
    const match = words.phrase(tree(), at);
    return match && { from: at, to: match.end, phrase: match.value };
  };
}

const [openingAt, addAt, amountAt, numberAt, productAt] = [
  OPENING_ALIKES,
  ADD_ALIKES,
  AMOUNT_ALIKES,
  NUMBER_ALIKES,
  SOUND_ALIKES,
].map(finder) as [Rule, Rule, Rule, Rule, Rule];
const commonUnits = lazy(() => voice(entries(COMMON_UNITS)));
const GOES_WITH_PRODUCE = new Set(['dairy', 'deli', 'pantry', 'baking']);
const NEAR_A_UNIT = 0.36;

/** "By milk" and "at eggs to my list". */
export const repairOpening: Rule = (words, at) => {
  if (at > 0 || (words.product(0)?.end ?? 0) > 1 || words.lower(1) === 'the') return undefined;
  const has = (pattern: RegExp): boolean => words.some(0, words.length, ({ lower }) => pattern.test(lower));
  const add = addAt(words, 0);
  return add && has(/^to$/) && has(/^list$/) && !has(/^(?:add|put|added)$/) ? add : openingAt(words, 0);
};

/** Whether "for" in mid-run is a number: in "beer for apples" it is, but not in "dip for carrots". */
function mayBeFour(words: Words, at: number): boolean {
  const before = words.at(at - 1).products?.value;
  return (
    words.some(0, at, ({ is }) => is.number) ||
    (!!before && isEveryday(before) && !GOES_WITH_PRODUCE.has(before.category))
  );
}

/** "For tomatoes" counts them. In mid-run it does so only before produce, unlike "candles for cupcakes". */
function repairNumber(words: Words, at: number): Repair | undefined {
  const repair = numberAt(words, at);
  if (!repair || words.is(at - 1).number || words.is(at - 1).article) return undefined;
  const [word, opens] = [words.lower(at), opensItem(words, at)];
  if (!opens && (word === 'free' || words.is(at - 1).grammar || (word === 'for' && !mayBeFour(words, at))))
    return undefined;
  const isSure = opens && word !== 'free';
  const { is, unit } = words.at(at + 1);
  const counted = words.product(at + 1) ?? (is.describing || is.further ? words.product(at + 2) : undefined);
  const isSeveral = counted && words.is(counted.end - 1).plural && (isSure || counted.value.category === 'produce');
  // "For tacos we need…" gives a reason.
  if (counted && /^(?:subject|add)$/.test(words.cue(words.skip(counted.end, ','))?.value ?? '')) return undefined;
  return isSeveral || (unit && (isSure || words.lower(at + 2) === 'of')) ? repair : undefined;
}

/** "A bank of rice". */
function repairUnit(words: Words, at: number): Repair | undefined {
  const { lower, is, unit } = words.at(at);
  if (words.lower(at + 1) !== 'of' || !/^(?:a|the|two|three)$/.test(words.lower(at - 1))) return undefined;
  const product =
    unit || is.form || is.grammar || words.product(at) || words.cue(at - 1) ? undefined : words.product(at + 2);
  return oneWord(
    at,
    product && isEveryday(product.value) && closestSound(soundOf([lower]), commonUnits(), NEAR_A_UNIT)?.phrase,
  );
}

export const repairAmount: Rule = (words, at) => {
  const isPercent =
    words.at(at).key === 'person' && words.is(at - 1).number && /^(?:one|1|milk)$/.test(words.lower(at + 1));
  const mayOpen = opensItem(words, at) || words.at(at - 1).products?.value;
  return (
    oneWord(at, isPercent && 'percent') ??
    repairNumber(words, at) ??
    repairUnit(words, at) ??
    (mayOpen ? amountAt(words, at) : undefined)
  );
};

/** "Serial" and "two leaks", where they are a whole item. */
export const repairSoundAlike: Rule = (words, at) => {
  const word = words.lower(at);
  const product = words.product(at);
  if (product && product.end > at + 1) return undefined;
  // People buy flowers, but hardly one flower.
  if (word === 'flower' && opensItem(words, at)) return oneWord(at, 'flour');
  if (product && word.endsWith("'s") && isEveryday(product.value)) return oneWord(at, product.value.phrase);
  const repair = productAt(words, at);
  if (!repair || (product && repair.to === at + 1) || !closesItem(words, repair.to)) return undefined;
  const isCounted = words.is(at - 1).number || numberAt(words, at - 1);
  return opensItem(words, at) || repair.to > at + 1 || (isCounted && word.length > 2) ? repair : undefined;
};
