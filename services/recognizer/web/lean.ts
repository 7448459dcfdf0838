import type { Bias } from './vocabulary';

/** Decibels above the room from which speech is clear, and up to which it is noisy. */
const [CLEAR, NOISY] = [22, 16];
const SENTENCE_LEAN = 1.4;
const WORD_CREDIT = 1.8;
const WORD = /\p{L}[\p{L}']*/gu;

/** How many times the bias counts. In noise the sound says less, so an unusual word is likelier a mishearing. */
export const leanAt = (clarity: number): number => 1 + Math.min(1, Math.max(0, (CLEAR - clarity) / (CLEAR - NOISY)));

/** Every word has a cost, so in a sentence each also earns a little. Otherwise "300" would beat three items. */
export function forSentence(bias: Bias): Bias {
  return (text, isComplete) => SENTENCE_LEAN * bias(text, isComplete) + WORD_CREDIT * (text.match(WORD)?.length ?? 0);
}
