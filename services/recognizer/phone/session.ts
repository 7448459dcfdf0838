import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import type { Listening, RecognizerFault } from '../types';
import { faultOf } from './faults';
import type { Result } from './result';

interface SessionListener {
  onStart(): void;
  onLevel(level: number): void;
  onResult(result: Result, isFinal: boolean): void;
}

export interface Session extends Listening {
  /** Settles once the system's recognizer is free again. */
  ended: Promise<RecognizerFault | null>;
}

const MOST_HINTS = 100;
/** The library reports volume from -2 to 10, and below 0 is inaudible. */
const FULL_VOLUME = 10;
const START_MS = 5000;
const END_MS = 1500;

/** One run of the system's recognizer. It has one stream of events for all runs, so two must never overlap. */
export function startSession(locale: string, hints: readonly string[], listener: SessionListener): Session {
  let hasStarted = false;
  let hasEnded = false;
  let closing: 'stop' | 'abort' | null = null;
  let error: { fault: RecognizerFault | null } | null = null;
  let resolve: (fault: RecognizerFault | null) => void;
  const ended = new Promise<RecognizerFault | null>((settle) => (resolve = settle));
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function end(): void {
    hasEnded = true;
    clearTimeout(deadline);
    for (const subscription of subscriptions) subscription.remove();
    resolve(error?.fault ?? null);
  }

  /** The library does not always send the event that is due, and the microphone must not stay open for it. */
  function giveUpAfter(milliseconds: number): void {
    clearTimeout(deadline);
    deadline = setTimeout(() => {
      if (!hasStarted) error ??= { fault: 'failed' };
      end();
      speech.abort();
    }, milliseconds);
  }

  function close(how: 'stop' | 'abort'): void {
    if (hasEnded || closing === how || closing === 'abort') return;
    closing = how;
    // On iOS, a stop that overtakes the start ends nothing, and the microphone then opens for good.
    if (hasStarted) sendClose(how);
  }

  function sendClose(how: 'stop' | 'abort'): void {
    giveUpAfter(END_MS);
    speech[how]();
  }

  const subscriptions = [
    speech.addListener('start', () => {
      if (hasStarted) return;
      hasStarted = true;
      clearTimeout(deadline);
      if (closing) sendClose(closing);
      else listener.onStart();
    }),
    speech.addListener('volumechange', ({ value }) => listener.onLevel(Math.min(1, Math.max(0, value / FULL_VOLUME)))),
    speech.addListener('result', ({ results, isFinal }) => {
      if (hasStarted) listener.onResult(results, isFinal);
    }),
    speech.addListener('nomatch', () => listener.onResult([], true)),
    speech.addListener('error', (event) => {
      if (event.error === 'aborted') return;
      error ??= { fault: faultOf(event, closing !== null) };
      giveUpAfter(END_MS);
    }),
    speech.addListener('end', () => {
      // The run before this one can end twice.
      if (hasStarted || error) end();
    }),
  ];

  giveUpAfter(START_MS);
  speech.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 5,
    contextualStrings: hints.slice(0, MOST_HINTS),
    iosTaskHint: 'dictation',
    volumeChangeEventOptions: { enabled: true, intervalMillis: 80 },
  });

  return { ended, stop: () => close('stop'), cancel: () => close('abort') };
}
