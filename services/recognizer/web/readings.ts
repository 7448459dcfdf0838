import { doubtsFrom } from '../../../core/speech/transcript';
import type { Reading } from './beam-search';
import type { Heard } from './transcription';
import { isProduct } from './vocabulary';

const MOST_OTHERS = 6;
/** The share of the chances that goes by the sound alone, so that a rare word which lost to a product is offered. */
const BY_SOUND = 0.2;

/** The model punctuates by habit: each clip as a sentence, and "cream, cheese" where nobody paused. */
const tidy = (text: string): string =>
  text
    .replace(/^[\s.,:?!-]+|[\s.,?!]+$/g, '')
    .replace(/(?<=(\p{L}+)),(?= (\p{L}+))/gu, (comma, before, after) => (isProduct(`${before} ${after}`) ? '' : comma));

function chancesOf(logs: number[]): number[] {
  const weights = logs.map((log) => Math.exp(log - Math.max(...logs)));
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / total);
}

/** The best of a clip's readings, with the others as doubts. */
export function heardFrom(readings: readonly Reading[]): Heard {
  const byScore = chancesOf(readings.map(({ score }) => score));
  const bySound = chancesOf(readings.map(({ logProbability }) => logProbability));
  const [best, ...others] = readings.map(({ text }, at) => ({
    text: tidy(text),
    chance: (1 - BY_SOUND) * byScore[at]! + BY_SOUND * bySound[at]!,
  }));
  const likeliest = others.sort((a, b) => b.chance - a.chance).slice(0, MOST_OTHERS);
  const { text } = best!;
  return { transcript: { text, pauses: [], doubts: doubtsFrom(text, likeliest) }, score: readings[0]!.score };
}
