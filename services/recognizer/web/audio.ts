/** What the model was trained on. */
export const SAMPLE_RATE = 16_000;
/** Sound travels from the microphone to the model in frames of 16 ms: half of what the voice detector takes. */
export const FRAME_LENGTH = 256;
export const PROCESSOR_NAME = 'frames';

export const framesIn = (seconds: number): number => Math.round((seconds * SAMPLE_RATE) / FRAME_LENGTH);

export function join(parts: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((offset, part) => (samples.set(part, offset), offset + part.length), 0);
  return samples;
}

export const peakOf = (samples: Float32Array): number =>
  samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
