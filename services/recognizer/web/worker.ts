// The speech worker. Bundled by scripts/web/speech.mjs.
import { env } from 'onnxruntime-web/wasm';
import { SAMPLE_RATE } from './audio';
import type { FromWorker, ToWorker } from './messages';
import { loadModelFiles } from './model-files';
import { loadMoonshine, type Moonshine } from './moonshine';
import { Transcription, type Transcribe } from './transcription';
import { biasTowards } from './vocabulary';

declare const SPEECH_FILES: { threads: string; runtime: string; encoder: string; decoder: string };

async function load(): Promise<Moonshine> {
  const [runtime, encoder, decoder] = await loadModelFiles([
    SPEECH_FILES.runtime,
    SPEECH_FILES.encoder,
    SPEECH_FILES.decoder,
  ]);
  env.wasm.wasmBinary = runtime;
  // The runtime starts its threads from this script. Left to itself, it would start them from the whole worker.
  env.wasm.wasmPaths = { mjs: SPEECH_FILES.threads };
  const moonshine = await loadMoonshine(encoder!, decoder!);
  // The first run is twice as slow as the rest, so it is spent on silence.
  await moonshine(new Float32Array(SAMPLE_RATE), biasTowards([]), async () => true);
  return moonshine;
}

/** Lets waiting messages in, without the 4 ms that a timer would add to every token. */
const tick = new MessageChannel();
const readMessages = (): Promise<unknown> =>
  new Promise((resolve) => {
    tick.port1.onmessage = resolve;
    tick.port2.postMessage(null);
  });

const model = load();
// The page hears of it as an error event, and starts a new worker for the next capture.
model.catch(reportError);
let lastClip: Promise<unknown> = model;

function transcriber(hints: readonly string[]): Transcribe {
  const bias = biasTowards(hints);
  return (clip, isWanted) => {
    const heard = lastClip.then(async () => (await model)(clip, bias, () => readMessages().then(isWanted)));
    lastClip = heard.catch(() => {});
    return heard;
  };
}

self.onmessage = ({ data: hints, ports }: MessageEvent<readonly string[]>) => {
  const port = ports[0]!;
  const reply = (message: FromWorker): void => port.postMessage(message);
  const transcription = new Transcription(transcriber(hints), {
    onPartial: (transcript) => reply({ kind: 'partial', transcript }),
    onFinal: (transcript, failed) => reply({ kind: failed ? 'failed' : 'final', transcript }),
  });
  port.onmessage = ({ data }: MessageEvent<ToWorker>) => {
    if (data === 'stop') transcription.stop();
    else if (data === 'cancel') transcription.cancel();
    else transcription.push(data);
  };
};
