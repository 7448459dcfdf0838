import { plainTranscript } from '../../core/speech/transcript';
import type { Listening, Recognizer, RecognizerFault, RecognizerListener } from './types';
import { framesIn } from './web/audio';
import { Loudness } from './web/loudness';
import type { FromWorker, Progress, ToWorker } from './web/messages';
import { openMicrophone } from './web/microphone';

const LEVEL_EVERY = framesIn(0.08);

let worker: Worker | null = null;
let download: Progress = null;

/** The build names its scripts in the page. Null on the development server, and where a page gets no microphone. */
function findScripts(): { worker: string; worklet: string } | null {
  const find = (name: string) => document.querySelector<HTMLMetaElement>(`meta[name="speech-${name}"]`)?.content;
  const [worker, worklet] = [find('worker'), find('worklet')];
  return worker && worklet && navigator.mediaDevices && 'AudioWorklet' in window ? { worker, worklet } : null;
}

/** The model could not be fetched, or ran out of memory. The next capture starts afresh. */
function discard(broken: Worker): void {
  broken.terminate();
  if (worker === broken) worker = null;
}

function startWorker(url: string): Worker {
  if (worker) return worker;
  const started = new Worker(url, { type: 'module' });
  started.addEventListener('error', (event) => {
    event.preventDefault();
    discard(started);
  });
  started.addEventListener('message', ({ data }: MessageEvent<Progress>) => (download = data));
  download = null;
  worker = started;
  return started;
}

function refuse(listener: RecognizerListener): Listening {
  const timer = setTimeout(() => listener.onFinal(plainTranscript(''), 'unavailable'));
  return { stop: () => {}, cancel: () => clearTimeout(timer) };
}

function listen(hints: readonly string[], listener: RecognizerListener): Listening {
  const scripts = findScripts();
  if (!scripts) return refuse(listener);

  const { port1: port, port2: workerPort } = new MessageChannel();
  const send = (message: ToWorker): void => port.postMessage(message);
  const transcriber = startWorker(scripts.worker);
  const loudness = new Loudness();
  let frames = 0;
  let peak = 0;
  let transcript = plainTranscript('');
  let fault: RecognizerFault | null = null;
  let isOver = false;

  const closeMicrophone = openMicrophone(scripts.worklet, {
    onFrame(frame) {
      send(frame);
      loudness.push(frame);
      peak = Math.max(peak, loudness.level);
      if (++frames === 1) {
        listener.onListening();
        showDownload();
      }
      if (frames % LEVEL_EVERY !== 0) return;
      listener.onLevel(peak);
      peak = 0;
    },
    onFault(reason) {
      fault = reason;
      stop();
    },
  });

  function stop(): void {
    closeMicrophone();
    // With no sound to transcribe, there is no reason to wait for a worker that may still be loading.
    if (frames === 0) queueMicrotask(finish);
    else send('stop');
  }

  function cancel(): void {
    isOver = true;
    closeMicrophone();
    send('cancel');
    port.onmessage = null;
    port.close();
    transcriber.removeEventListener('error', fail);
    transcriber.removeEventListener('message', showDownload);
  }

  function finish(): void {
    if (isOver) return;
    cancel();
    listener.onFinal(transcript, fault);
  }

  function showDownload(): void {
    listener.onDownload(download);
  }

  function fail(): void {
    discard(transcriber);
    fault ??= download === null ? 'failed' : 'download-failed';
    finish();
  }

  port.onmessage = ({ data }: MessageEvent<FromWorker>) => {
    transcript = data.transcript;
    if (data.kind === 'partial') listener.onPartial(transcript);
    else if (data.kind === 'final') finish();
    else fail();
  };
  transcriber.addEventListener('error', fail);
  transcriber.addEventListener('message', showDownload);
  transcriber.postMessage(hints, [workerPort]);
  return { stop, cancel };
}

/** Moonshine, in a worker. The browser's own speech API is not used, since it may upload the sound. */
export const recognizer: Recognizer = {
  warmUp() {
    const scripts = findScripts();
    if (scripts) startWorker(scripts.worker);
  },
  listen,
  downloadLanguage: async () => recognizer.warmUp(),
};
