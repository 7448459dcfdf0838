import { env } from 'onnxruntime-web/wasm';
import { SAMPLE_RATE } from './audio';
import { loadMoonshine } from './moonshine';
import { Transcription, type TranscriptionListener } from './transcription';
import { biasTowards } from './vocabulary';

export type EngineFiles = Record<'runtime' | 'encoder' | 'decoder', Uint8Array>;

/** Starts to transcribe one capture. */
export type Engine = (hints: readonly string[], listener: TranscriptionListener) => Transcription;

/**
 * Everything between the microphone's frames and a transcript, for the speech worker and for `npm run hear`. Captures
 * can start while it loads. `readMessages` is awaited between the model's steps, so that a stop is not kept waiting.
 */
export function startEngine(
  files: Promise<EngineFiles>,
  threadScript: string,
  readMessages: () => Promise<unknown>,
): { transcribe: Engine; loaded: Promise<unknown> } {
  const loaded = files.then(async ({ runtime, encoder, decoder }) => {
    env.wasm.wasmBinary = runtime;
    // Left to itself, the runtime would start its threads from the whole worker.
    env.wasm.wasmPaths = { mjs: threadScript };
    const moonshine = await loadMoonshine(encoder, decoder);
    // The first run is twice as slow as the rest, so it is spent on silence.
    await moonshine(new Float32Array(SAMPLE_RATE), biasTowards([]), async () => true);
    return moonshine;
  });
  let lastClip: Promise<unknown> = loaded;

  const transcribe: Engine = (hints, listener) => {
    const bias = biasTowards(hints);
    return new Transcription((clip, isWanted) => {
      const heard = lastClip.then(async () => (await loaded)(clip, bias, () => readMessages().then(isWanted)));
      lastClip = heard.catch(() => {});
      return heard;
    }, listener);
  };
  return { transcribe, loaded };
}
