import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { join, peakOf, SAMPLE_RATE } from './audio';

/** Takes one capture's sound, 32 ms at a time, and gives the chance that someone is speaking. */
export type VoiceDetector = (window: Float32Array) => Promise<number>;

/** Samples that the model hears again from the window before. */
const OVERLAP = 64;
const STATE_SHAPE = [2, 1, 128];
/** The model misses a very soft voice, so a capture that has never been this loud is turned up to it. */
const SOFT_PEAK = 0.06;
const MOST_GAIN = 10;

/** Silero VAD. Loudness cannot tell a word from a dish, and Moonshine makes a word of either. */
export async function loadVoiceDetector(file: Uint8Array): Promise<() => VoiceDetector> {
  const session = await InferenceSession.create(file, { logSeverityLevel: 3 });
  const sr = new Tensor('int64', [SAMPLE_RATE], []);
  return () => {
    let state: Tensor = new Tensor('float32', new Float32Array(STATE_SHAPE.reduce((a, b) => a * b)), STATE_SHAPE);
    let samples: Float32Array = new Float32Array(OVERLAP);
    let peak = SOFT_PEAK / MOST_GAIN;
    return async (window) => {
      peak = Math.max(peak, peakOf(window));
      const gain = Math.max(1, SOFT_PEAK / peak);
      samples = join([samples.subarray(-OVERLAP), window.map((sample) => sample * gain)]);
      const input = new Tensor('float32', samples, [1, samples.length]);
      const { output, stateN } = await session.run({ input, state, sr });
      state = stateN!;
      return output!.data[0] as number;
    };
  };
}
