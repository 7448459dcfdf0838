import type { Bias } from './vocabulary';

/** Decibels above the room from which speech is clear, and up to which it is noisy. */
const [CLEAR, NOISY] = [22, 16];
/** A third of the rate of ordinary speech, counted after the clip's first second. */
const FEWEST_LETTERS_A_SECOND = 5;

/** How many times the bias counts. In noise the sound says less, so an unusual word is likelier a mishearing. */
export const leanAt = (clarity: number): number => 1 + Math.min(1, Math.max(0, (CLEAR - clarity) / (CLEAR - NOISY)));

/** The bias for one clip. Every word has a cost, so without one for saying too little, "300" would beat a sentence. */
export function biasForClip(bias: Bias, lean: number, seconds: number): Bias {
  const fewestLetters = FEWEST_LETTERS_A_SECOND * (seconds - 1);
  return (text, isComplete) => {
    const lacking = isComplete ? Math.max(0, fewestLetters - text.length) : 0;
    return lean * bias(text, isComplete) - lacking;
  };
}
