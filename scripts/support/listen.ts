import { pathToFileURL } from 'node:url';
import { env } from 'onnxruntime-web/wasm';
import type { Transcript } from '../../core/speech/transcript';
import { startEngine } from '../../services/recognizer/web/engine';
import { createFramer } from '../../services/recognizer/web/framer';
import { fetchModel } from '../web/model.mjs';
import { readWav } from './wav';

// The browser's build of the runtime cannot start threads in Node.
env.wasm.numThreads = 1;
const threadScript = pathToFileURL(require.resolve('onnxruntime-web/ort-wasm-simd-threaded.mjs')).href;
const engine = startEngine(
  fetchModel().then(({ files }) => files),
  threadScript,
  async () => {},
);

/** Plays a WAV file to the web app's recognizer, in place of a microphone. */
export async function listenTo(file: string, hints: readonly string[]): Promise<Transcript> {
  const { samples, rate } = readWav(file);
  await engine.loaded;
  return new Promise((resolve, reject) => {
    const transcription = engine.transcribe(hints, {
      onPartial: () => {},
      onFinal: (transcript, failed) => (failed ? reject(new Error('the model failed')) : resolve(transcript)),
    });
    createFramer(rate, (frame) => transcription.push(frame))(samples);
    transcription.stop();
  });
}
