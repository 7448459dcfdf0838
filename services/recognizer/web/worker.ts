// The speech worker. Bundled by scripts/web/speech.mjs.
import { startEngine, type EngineFiles } from './engine';
import type { FromWorker, ToWorker } from './messages';
import { loadModelFiles, type ModelFile } from './model-files';

declare const SPEECH_FILES: Record<keyof EngineFiles, ModelFile>;
declare const THREAD_SCRIPT: string;

/** Lets waiting messages in, without the 4 ms that a timer would add to every token. */
const tick = new MessageChannel();
const readMessages = (): Promise<unknown> =>
  new Promise((resolve) => {
    tick.port1.onmessage = resolve;
    tick.port2.postMessage(null);
  });

// No variable holds the files, so that they are freed once the runtime has its own copy.
const { transcribe, loaded } = startEngine(
  loadModelFiles(SPEECH_FILES, (progress) => postMessage(progress)),
  THREAD_SCRIPT,
  readMessages,
);
// The page hears of it as an error event, and starts a new worker for the next capture.
loaded.catch(reportError);

self.onmessage = ({ data: hints, ports }: MessageEvent<readonly string[]>) => {
  const port = ports[0]!;
  const reply = (message: FromWorker): void => port.postMessage(message);
  const transcription = transcribe(hints, {
    onPartial: (transcript) => reply({ kind: 'partial', transcript }),
    onFinal: (transcript, failed) => reply({ kind: failed ? 'failed' : 'final', transcript }),
  });
  port.onmessage = ({ data }: MessageEvent<ToWorker>) => {
    if (data === 'stop') transcription.stop();
    else if (data === 'cancel') transcription.cancel();
    else transcription.push(data);
  };
};
