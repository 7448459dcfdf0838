import { FRAME_LENGTH, join, SAMPLE_RATE } from '../audio';

/** Each "word" is a tone of its own pitch, so that a stand-in for the model can say which ones a clip holds. */
const pitchOf = (word: number): number => 500 + 125 * word;

export const quiet = (seconds: number): Float32Array => new Float32Array(Math.round(seconds * SAMPLE_RATE));

export const tone = (hertz: number, seconds: number, volume = 0.2, rate = SAMPLE_RATE): Float32Array =>
  Float32Array.from(
    { length: Math.round(seconds * rate) },
    (_, i) => volume * Math.sin((2 * Math.PI * hertz * i) / rate),
  );

export const word = (index: number, seconds = 0.4, volume = 0.2): Float32Array => tone(pitchOf(index), seconds, volume);

/** The parts one after another, over a room's hiss, cut into frames. */
export function inRoom(parts: Float32Array[], hiss = 0.001): Float32Array[] {
  const samples = join(parts);
  let seed = 1;
  for (let i = 0; i < samples.length; i++) {
    seed = (seed * 48271) % 2147483647;
    samples[i]! += hiss * (seed / 2 ** 30 - 1);
  }
  return Array.from({ length: Math.floor(samples.length / FRAME_LENGTH) }, (_, i) =>
    samples.subarray(i * FRAME_LENGTH, (i + 1) * FRAME_LENGTH),
  );
}

/** The words in a clip, in order, by counting each loud frame's waves. */
export function wordsIn(clip: Float32Array): number[] {
  const words: number[] = [];
  for (let start = 0; start < clip.length; start += FRAME_LENGTH) {
    const frame = clip.subarray(start, start + FRAME_LENGTH);
    // A frame that holds only the edge of a word has too few waves.
    const edges = [frame.subarray(0, 32), frame.subarray(-32)];
    if (!edges.every((edge) => edge.some((sample) => sample > 0.2))) continue;
    const waves = frame.filter((sample, i) => i > 0 && sample > 0.1 !== frame[i - 1]! > 0.1).length / 2;
    const heard = Math.round(((waves * SAMPLE_RATE) / FRAME_LENGTH - pitchOf(0)) / 125);
    if (heard !== words.at(-1)) words.push(heard);
  }
  return words;
}
