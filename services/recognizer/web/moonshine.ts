import tokenizer from 'llama-tokenizer-js';
import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { SAMPLE_RATE } from './audio';
import { beamSearch, type Guess } from './beam-search';
import type { Heard } from './transcription';
import type { Bias } from './vocabulary';

/** Moonshine tiny has 8 attention heads, 36 wide. */
const EMPTY_MEMORY = [0, 8, 1, 36];
/** Twice the rate of ordinary speech. */
const TOKENS_PER_SECOND = 10;
/** The model's last tokens are markers that have no text. */
const textOf = (tokens: number[]): string => tokenizer.decode(tokens.filter((id) => id < tokenizer.vocabById.length));

/** Asks `goOn` before each step, and gives null at the first no. Only one clip may be under way at a time. */
export type Moonshine = (clip: Float32Array, bias: Bias, goOn: () => Promise<boolean>) => Promise<Heard | null>;

function rowOf({ data, dims, size }: Tensor, row: number): Float32Array {
  const length = size / dims[0]!;
  return (data as Float32Array).subarray(row * length, (row + 1) * length);
}

function pickRows(tensor: Tensor, rows: number[]): Tensor {
  const { length } = rowOf(tensor, 0);
  const data = new Float32Array(rows.length * length);
  rows.forEach((row, index) => data.set(rowOf(tensor, row), index * length));
  return new Tensor('float32', data, [rows.length, ...tensor.dims.slice(1)]);
}

/** Runs the decoder a token at a time over one clip, carrying its memory from each step to the next. */
function startDecoding(
  decoder: InferenceSession,
  sound: Tensor,
): (guesses: readonly Guess[]) => Promise<Float32Array[]> {
  const memories = decoder.inputNames.filter((name) => name.startsWith('past_key_values'));
  let first: InferenceSession.ReturnType | undefined;
  let latest: InferenceSession.ReturnType | undefined;

  return async (guesses) => {
    const parents = guesses.map(({ parent }) => parent);
    const lastTokens = guesses.map(({ tokens }) => tokens.at(-1)!);
    const inputs: Record<string, Tensor> = {
      encoder_hidden_states: sound,
      input_ids: new Tensor('int64', lastTokens, [guesses.length, 1]),
      use_cache_branch: new Tensor('bool', [first !== undefined]),
    };
    for (const name of memories) {
      const output = name.replace('past_key_values', 'present');
      if (!first || !latest) inputs[name] = new Tensor('float32', [], EMPTY_MEMORY);
      // The memory of the sound comes only from the first step, and all guesses share it.
      else inputs[name] = name.includes('.encoder.') ? first[output]! : pickRows(latest[output]!, parents);
    }
    latest = await decoder.run(inputs);
    first ??= latest;
    const logits = latest.logits!;
    return guesses.map((_, row) => rowOf(logits, row));
  };
}

export async function loadMoonshine(encoderFile: Uint8Array, decoderFile: Uint8Array): Promise<Moonshine> {
  // Without disable_quant_qdq, the output layer's weights are unpacked again for every token.
  const options = { logSeverityLevel: 3, extra: { session: { disable_quant_qdq: '1' } } } as const;
  const encoder = await InferenceSession.create(encoderFile, options);
  const decoder = await InferenceSession.create(decoderFile, options);

  return async (clip, bias, goOn) => {
    if (!(await goOn())) return null;
    const sound = await encoder.run({ input_values: new Tensor('float32', clip, [1, clip.length]) });
    const decode = startDecoding(decoder, sound.last_hidden_state!);
    const found = await beamSearch({
      predict: async (guesses) => ((await goOn()) ? decode(guesses) : null),
      bias: (tokens, isComplete) => bias(textOf(tokens), isComplete),
      mostTokens: (1 + clip.length / SAMPLE_RATE) * TOKENS_PER_SECOND,
    });
    return found && { text: textOf(found.tokens).trim(), looped: found.looped };
  };
}
