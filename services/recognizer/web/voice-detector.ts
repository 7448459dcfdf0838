import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { join, SAMPLE_RATE } from './audio';

/** Takes one capture's sound, 32 ms at a time, and gives the chance that someone is speaking. */
export type VoiceDetector = (window: Float32Array) => Promise<number>;

/** Samples that the model hears again from the window before. */
const OVERLAP = 64;
const STATE_SHAPE = [2, 1, 128];

/** Silero VAD. Loudness cannot tell a word from a dish, and Moonshine makes a word of either. */
export async function loadVoiceDetector(file: Uint8Array): Promise<() => VoiceDetector> {
  const session = await InferenceSession.create(file, { logSeverityLevel: 3 });
  const sr = new Tensor('int64', [SAMPLE_RATE], []);
  return () => {
    let state: Tensor = new Tensor('float32', new Float32Array(STATE_SHAPE.reduce((a, b) => a * b)), STATE_SHAPE);
    let samples: Float32Array = new Float32Array(OVERLAP);
    return async (window) => {
      samples = join([samples.subarray(-OVERLAP), window]);
      const input = new Tensor('float32', samples, [1, samples.length]);
      const { output, stateN } = await session.run({ input, state, sr });
      state = stateN!;
      return output!.data[0] as number;
    };
  };
}
