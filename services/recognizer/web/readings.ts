import { departure, overlap, type Transcript } from '../../../core/speech/transcript';
import type { Reading } from './beam-search';
import { isProduct } from './vocabulary';

const MOST_DOUBTS = 8;
/** The runner-up is right more often than its score says. */
const OVERCONFIDENCE = 1.25;
/** The chance of a reading that the sound alone is sure of, so that a rare word which lost to a product is offered. */
const BY_SOUND = 0.25;

/** The model punctuates by habit: each clip as a sentence, and "cream, cheese" where nobody paused. */
const tidy = (text: string): string =>
  text
    .replace(/^[\s.,:?!-]+|[\s.,?!]+$/g, '')
    .replace(/(?<=(\p{L}+)),(?= (\p{L}+))/gu, (comma, before, after) => (isProduct(`${before} ${after}`) ? '' : comma));

/** The best of a clip's readings, with the others as doubts. Readings compete only where they change the same words. */
export function transcriptOf([best, ...others]: readonly Reading[]): Transcript {
  const text = tidy(best!.text);
  const rivals = others.flatMap((other) => {
    const odds = Math.exp((other.score - best!.score) / OVERCONFIDENCE);
    const oddsBySound = Math.exp(other.logProbability - best!.logProbability);
    const doubt = departure(text, tidy(other.text));
    return doubt ? { doubt, odds, oddsBySound } : [];
  });
  const doubts = rivals.map((rival) => {
    const near = rivals.filter(({ doubt }) => overlap(doubt, rival.doubt));
    const share = (by: 'odds' | 'oddsBySound'): number => rival[by] / near.reduce((sum, each) => sum + each[by], 1);
    return { ...rival.doubt, chance: Math.max(share('odds'), BY_SOUND * share('oddsBySound') ** 2) };
  });
  return { text, pauses: [], doubts: doubts.sort((a, b) => b.chance - a.chance).slice(0, MOST_DOUBTS) };
}
