import { lazy, remembered } from '../lexicon/memo';
import { keySet } from '../lexicon/keys';
import { entries, matchPhrase, phrasesOf } from './phrases';
import type { Token } from './tokens';
import { GLUE, LOOSE, TALK } from './words/talk';

export type TalkKind = keyof typeof TALK;

const talk = lazy(() => phrasesOf(TALK));
const glue = lazy(() => keySet(entries(GLUE).join(' ')));
const loose = lazy(() => keySet(entries(LOOSE).join(' ')));

export const isGlue = (key: string): boolean => glue().has(key);
export const isLoose = (key: string): boolean => loose().has(key);

/** Whether a word could open talk, or join it. */
export const isTalkWord = (key: string): boolean => isGlue(key) || talk().next!.get(key)?.value !== undefined;

export const isGrammarWord = remembered((key) => isTalkWord(key) || isLoose(key));

export function talkAt(tokens: readonly Token[], at: number): { value: TalkKind; end: number } | undefined {
  return matchPhrase(talk(), tokens, at);
}
