import type { Cue, Words } from '../tokens';

export type PhraseKind =
  /** `name`, among these, is a run of words that holds one item or several. */
  | Cue
  /** The name of exactly one item. */
  | 'title'
  /** More of the name before it: "for Tom". */
  | 'tail'
  | 'amount'
  /** An amount that adds to the listed one. */
  | 'more'
  /** A detail that is shown with the amount: "the 2% one". */
  | 'note'
  /** "From Costco". */
  | 'store'
  /** "To my list", "on the Costco list". */
  | 'list'
  /** A word of grammar that is no cue. */
  | 'small'
  | 'break';

/** Some words of a line, up to but not including `to`, and what they are. */
export interface Phrase {
  kind: PhraseKind;
  from: number;
  to: number;
  /** The amount, note or store, as it is to be shown. */
  text: string;
}

export const phrase = (kind: PhraseKind, from: number, to: number, text = ''): Phrase => ({ kind, from, to, text });

/** A test of whether a phrase, or a cue, is of one of some kinds. */
export function kindIn(...kinds: PhraseKind[]): (kind: PhraseKind | undefined) => boolean {
  const set = new Set<PhraseKind | undefined>(kinds);
  return (kind) => set.has(kind);
}

const VERBS: PhraseKind[] = [
  'add',
  'short',
  'remove',
  'retract',
  'replace',
  'bought',
  'enough',
  'cancel',
  'other',
  'verb',
];
export const isVerb = kindIn(...VERBS);
export const opensClause = kindIn(...VERBS, 'subject', 'auxiliary', 'question');
export const isName = (kind: PhraseKind | undefined): boolean => kind === 'name' || kind === 'title';
export const isAmount = (kind: PhraseKind | undefined): boolean => kind === 'amount' || kind === 'more';
export const isSeparator = kindIn('break', 'and', 'turn');
export const isPadding = kindIn('filler', 'small');

/** Finds the phrase that starts at `at`, given those before it. */
export type Reader = (words: Words, at: number, before: readonly Phrase[]) => Phrase | undefined;

/** The last phrase that is not of a skipped kind. */
export function lastBut(phrases: readonly Phrase[], isSkipped: (kind: PhraseKind) => boolean): Phrase | undefined {
  return phrases.findLast(({ kind }) => !isSkipped(kind));
}

export const lastName = (phrases: readonly Phrase[]): Phrase | undefined =>
  phrases.findLast(({ kind }) => isName(kind));
