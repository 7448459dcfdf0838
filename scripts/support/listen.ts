import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { env } from 'onnxruntime-web/wasm';
import { plainTranscript, type Transcript } from '../../core/speech/transcript';
import { startEngine } from '../../services/recognizer/web/engine';
import { createFramer } from '../../services/recognizer/web/framer';
import { fetchModel } from '../web/model.mjs';
import { readWav } from './wav';

const runtime = (kind: string): string => require.resolve(`onnxruntime-web/ort-wasm-simd-threaded.${kind}`);

// The browser's build of the runtime cannot start threads in Node.
env.wasm.numThreads = 1;
const files = fetchModel().then(async (model) => ({ ...model, runtime: await readFile(runtime('wasm')) }));
const engine = startEngine(files, pathToFileURL(runtime('mjs')).href, async () => {});

/** Plays a WAV file to the web app's recognizer, in place of a microphone. */
export async function listenTo(file: string, hints: readonly string[]): Promise<Transcript> {
  const { samples, rate } = readWav(file);
  await engine.loaded;
  return new Promise((resolve, reject) => {
    const transcription = engine.transcribe(hints, {
      onPartial: () => {},
      onFinal: (text, failed) => (failed ? reject(new Error('the model failed')) : resolve(plainTranscript(text))),
    });
    createFramer(rate, (frame) => transcription.push(frame))(samples);
    transcription.stop();
  });
}
