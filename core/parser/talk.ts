import { lazy } from '../lexicon/memo';
import { matchPhrase, phrasesOf, type Match } from './phrases';
import type { Token } from './tokens';
import { TALK } from './words/talk';

export type TalkKind = keyof typeof TALK;

export const talkPhrases = lazy(() => phrasesOf(TALK));

export function talkAt(tokens: readonly Token[], at: number): Match<TalkKind> | undefined {
  return at < tokens.length && tokens[at]?.traits.opensTalk ? matchPhrase(talkPhrases(), tokens, at) : undefined;
}
