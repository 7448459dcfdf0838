import type { Words } from '../tokens';

/** The words from `from` up to `to` were `phrase` when they were said. */
export interface Repair {
  from: number;
  to: number;
  phrase: string;
}

export type Rule = (words: Words, at: number) => Repair | undefined;

export const oneWord = (at: number, phrase: string | false | undefined): Repair | undefined =>
  phrase ? { from: at, to: at + 1, phrase } : undefined;

/** Whether nothing of a name comes before `at`. */
export const opensItem = (words: Words, at: number): boolean =>
  !!(words.is(at - 1).break || words.is(at - 1).beforeItem || words.at(at).afterPause);

/** Whether nothing of a name comes from `at` on. */
export function closesItem(words: Words, at: number): boolean {
  const { is, lower, afterPause } = words.at(at);
  return !!(is.break || is.afterItem || afterPause || (/^(?:to|on)$/.test(lower) && words.is(at + 1).determiner));
}
