import tokenizer from 'llama-tokenizer-js';
import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { SAMPLE_RATE } from './audio';
import { beamSearch, type Guess, type Reading } from './beam-search';
import type { Bias } from './vocabulary';

/** Moonshine tiny has 8 attention heads, 36 wide. */
const EMPTY_MEMORY = [0, 8, 1, 36];
/** Twice the rate of ordinary speech. */
const TOKENS_PER_SECOND = 10;
const texts = new Map<number, string>();

/** The model's last tokens are markers that have no text. */
function textOf(token: number): string {
  if (!texts.has(token))
    texts.set(token, token < tokenizer.vocabById.length ? tokenizer.decode([token], false, false) : '');
  return texts.get(token)!;
}

export interface Take {
  sound: Float32Array;
  /** The words that the sound is known to start with. They are not part of any reading. */
  leadIn: string;
}

/**
 * Reads one or more takes of the same words together. Asks `goOn` before each step, and gives null at the first no.
 * Only one call may be under way at a time.
 */
export type Moonshine = (
  takes: readonly Take[],
  search: { bias: Bias; width: number; goOn(): Promise<boolean> },
) => Promise<Reading[] | null>;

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
  leadIn: number[],
): (guesses: readonly Guess[]) => Promise<Float32Array[]> {
  const memories = decoder.inputNames.filter((name) => name.startsWith('past_key_values'));
  let first: InferenceSession.ReturnType | undefined;
  let latest: InferenceSession.ReturnType | undefined;

  return async (guesses) => {
    const parents = guesses.map(({ parent }) => parent);
    const newTokens = guesses.flatMap(({ tokens }) => (first ? tokens.at(-1)! : [...tokens, ...leadIn]));
    const inputs: Record<string, Tensor> = {
      encoder_hidden_states: sound,
      input_ids: new Tensor('int64', newTokens, [guesses.length, newTokens.length / guesses.length]),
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
    return guesses.map((_, row) => rowOf(logits, row).subarray(-logits.dims[2]!));
  };
}

/** The mean of several takes' scores, in place of the first. */
function average([means, ...others]: Float32Array[][]): Float32Array[] {
  for (const [taken, rows] of others.entries()) {
    const share = 1 / (taken + 2);
    for (const [row, scores] of rows.entries()) {
      const mean = means![row]!;
      for (let token = 0; token < mean.length; token++) mean[token]! += (scores[token]! - mean[token]!) * share;
    }
  }
  return means!;
}

export async function loadMoonshine(encoderFile: Uint8Array, decoderFile: Uint8Array): Promise<Moonshine> {
  // Without disable_quant_qdq, the output layer's weights are unpacked again for every token.
  const options = { logSeverityLevel: 3, extra: { session: { disable_quant_qdq: '1' } } } as const;
  const encoder = await InferenceSession.create(encoderFile, options);
  const decoder = await InferenceSession.create(decoderFile, options);

  return async (takes, { bias, width, goOn }) => {
    const decoders: ReturnType<typeof startDecoding>[] = [];
    for (const { sound, leadIn } of takes) {
      if (!(await goOn())) return null;
      const encoded = await encoder.run({ input_values: new Tensor('float32', sound, [1, sound.length]) });
      decoders.push(startDecoding(decoder, encoded.last_hidden_state!, tokenizer.encode(leadIn, false, true)));
    }
    async function predict(guesses: readonly Guess[]): Promise<Float32Array[] | null> {
      if (!(await goOn())) return null;
      const scores = [];
      for (const decode of decoders) scores.push(await decode(guesses));
      return average(scores);
    }
    const mostTokens = (1 + takes[0]!.sound.length / SAMPLE_RATE) * TOKENS_PER_SECOND;
    return beamSearch({ predict, textOf, bias, width, mostTokens });
  };
}
