import tokenizer from 'llama-tokenizer-js';
import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { SAMPLE_RATE } from './audio';
import { withoutLoop } from './repetition';
import type { Heard } from './transcription';

const START = 1;
const END = 2;
/** Moonshine tiny has 8 attention heads, 36 wide. */
const EMPTY_MEMORY = [0, 8, 1, 36];
/** Twice the rate of ordinary speech. */
const TOKENS_PER_SECOND = 10;

/** Asks `goOn` before each step, and gives null at the first no. Only one clip may be under way at a time. */
export type Moonshine = (clip: Float32Array, goOn: () => Promise<boolean>) => Promise<Heard | null>;

function likeliest(scores: Float32Array): number {
  let best = 0;
  for (let token = 1; token < scores.length; token++) if (scores[token]! > scores[best]!) best = token;
  return best;
}

export async function loadMoonshine(encoderFile: Uint8Array, decoderFile: Uint8Array): Promise<Moonshine> {
  const options = { logSeverityLevel: 3 } as const;
  const encoder = await InferenceSession.create(encoderFile, options);
  const decoder = await InferenceSession.create(decoderFile, options);
  const memories = decoder.inputNames.filter((name) => name.startsWith('past_key_values'));
  const heard = (tokens: number[], looped: boolean): Heard => ({ text: tokenizer.decode(tokens).trim(), looped });

  return async (clip, goOn) => {
    if (!(await goOn())) return null;
    const sound = await encoder.run({ input_values: new Tensor('float32', clip, [1, clip.length]) });
    const inputs: Record<string, Tensor> = { encoder_hidden_states: sound.last_hidden_state! };
    for (const name of memories) inputs[name] = new Tensor('float32', [], EMPTY_MEMORY);

    const tokens = [START];
    while (tokens.length < (1 + clip.length / SAMPLE_RATE) * TOKENS_PER_SECOND) {
      if (!(await goOn())) return null;
      const isFirst = tokens.length === 1;
      inputs.input_ids = new Tensor('int64', tokens.slice(-1), [1, 1]);
      inputs.use_cache_branch = new Tensor('bool', [!isFirst]);
      const outputs = await decoder.run(inputs);

      const token = likeliest(outputs.logits!.data as Float32Array);
      if (token === END) return heard(tokens, false);
      tokens.push(token);
      const beforeLoop = withoutLoop(tokens);
      if (beforeLoop) return heard(beforeLoop, true);

      // Only the first step works out the memory of the sound. Later ones return it empty.
      for (const name of memories) {
        if (isFirst || name.includes('.decoder.')) inputs[name] = outputs[name.replace('past_key_values', 'present')]!;
      }
    }
    return heard(tokens, true);
  };
}
