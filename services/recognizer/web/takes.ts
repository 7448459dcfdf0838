import { join, SAMPLE_RATE } from './audio';
import type { Take } from './moonshine';

/** The WAV files in lead-ins/, which a synthesizer spoke. */
export type LeadInFiles = Record<'sentence' | 'list', Uint8Array>;

/** Longer speech is mostly its own context, and is heard once. */
const LONGEST_TWICE = 1.6 * SAMPLE_RATE;
const WAV_HEADER = 44;
const FULL_SCALE = 2 ** 15;
/** The model loses the edges of words with no quiet around them. */
const QUIET_BEFORE = new Float32Array(0.1 * SAMPLE_RATE);
const QUIET_AFTER = new Float32Array(0.35 * SAMPLE_RATE);
const NO_LEAD_IN: Take = { sound: new Float32Array(), leadIn: '' };

function samplesOf(file: Uint8Array): Float32Array {
  const { buffer } = new Uint8Array(file.subarray(WAV_HEADER));
  return Float32Array.from(new Int16Array(buffer), (sample) => sample / FULL_SCALE);
}

type LeadIns = Record<keyof LeadInFiles, Take>;

export function readLeadIns(files: LeadInFiles): LeadIns {
  return {
    sentence: { sound: samplesOf(files.sentence), leadIn: 'We need to buy some' },
    list: { sound: samplesOf(files.list), leadIn: 'Bread, soap,' },
  };
}

/**
 * The model was trained on sentences, and takes a word alone for a bit of conversation: "comb" for "Come!". Played
 * after words that make it a thing to buy, a word in noise is misheard less than half as often. Each lead-in leads to other
 * mistakes, so a word is heard after two. The best second one is what the same voice has just said.
 */
export function takesOf(clip: Float32Array, { sentence, list }: LeadIns, before: Take | null): Take[] {
  const leadIns = clip.length < LONGEST_TWICE ? [sentence, before ?? list] : [before ?? NO_LEAD_IN];
  return leadIns.map(({ sound, leadIn }) => ({ sound: join([QUIET_BEFORE, sound, clip, QUIET_AFTER]), leadIn }));
}
