import type { Span, Words } from '../words';
import type { Cue } from '../words/spelling';

export type PhraseKind =
  | Cue // Among these, `name` is a run of words that holds one item or several.
  | 'title' // The name of exactly one item.
  | 'tail' // More of the name before it: "for Tom".
  | 'amount'
  | 'more' // An amount that adds to the listed one.
  | 'note' // A detail that is shown with the amount: "the 2% one".
  | 'store' // "From Costco".
  | 'list' // "To my list", "on the Costco list".
  | 'small' // A word of grammar that is no cue.
  | 'break';

export interface Phrase extends Span {
  kind: PhraseKind;
  /** The amount, note or store, as it is to be shown. */
  text: string;
}

export const phrase = (kind: PhraseKind, from: number, to: number, text = ''): Phrase => ({ kind, from, to, text });

type KindTest = (kind: PhraseKind | undefined) => boolean;

/** A test of whether a phrase, or a cue, is of one of some kinds. */
export function kindIn(...kinds: (PhraseKind | undefined)[]): KindTest {
  return (kind) => kinds.includes(kind);
}

const VERBS = ['add', 'short', 'remove', 'retract', 'replace', 'bought', 'enough', 'cancel', 'other', 'verb'] as const;
export const isVerb = kindIn(...VERBS);
export const isSentenceWord = kindIn('subject', 'auxiliary', 'question');
export const opensClause: KindTest = (kind) => isVerb(kind) || isSentenceWord(kind);
export const isName: KindTest = (kind) => kind === 'name' || kind === 'title';
export const isAmount: KindTest = (kind) => kind === 'amount' || kind === 'more';
export const isPlace = kindIn('store', 'list');
export const isSeparator = kindIn('break', 'and', 'turn');
export const isPadding = kindIn('filler', 'small');

type Phrases = readonly Phrase[];
export const lastOf = (all: Phrases, test: KindTest): Phrase | undefined => all.findLast(({ kind }) => test(kind));
export const lastBut = (all: Phrases, test: KindTest): Phrase | undefined => all.findLast(({ kind }) => !test(kind));
export const hasName = (all: Phrases): boolean => all.some(({ kind }) => isName(kind));

/** Someone who types a line with no request in it is writing entries, not talking, so none of its words may be lost. */
export const isOnlyEntries = (words: Words): boolean =>
  !words.spoken &&
  words.source.style !== 'message' &&
  !words.some(0, words.length, ({ is }, at) => is.list || isVerb(words.cue(at)?.value));
