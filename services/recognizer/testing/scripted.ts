import { plainTranscript, type Transcript } from '../../../core/speech/transcript';
import type { Recognizer, RecognizerFault, RecognizerListener } from '../types';

export interface Script {
  /** Replayed a word at a time as partials. */
  said: string;
  /** The final transcript, if it is not what was said. */
  final?: Transcript;
  /** Ends the capture by itself after the words. With nothing said, the microphone never opens. */
  fault?: RecognizerFault;
  /** Keeps the microphone closed until `open()`, as a permission prompt does. */
  waitsToOpen?: boolean;
}

export interface ScriptedRecognizer extends Recognizer {
  /** Queues what the next capture hears. A capture with no script hears silence. */
  willHear(script: string | Script): void;
  /** Opens the microphone of a capture that `waitsToOpen`. */
  open(): void;
  /** Goes on speaking in the current capture. */
  say(words: string): void;
  level(level: number): void;
  /** Ends the current capture, keeping what was heard. */
  fail(fault: RecognizerFault): void;
  readonly isListening: boolean;
  /** The hints of each capture so far. */
  readonly hints: (readonly string[])[];
  readonly calls: { warmUp: number; downloadLanguage: number };
}

interface Capture {
  script: Script;
  listener: RecognizerListener;
  words: string[];
  isOpen: boolean;
}

/** Replays scripts. Like the real ones it never calls back from inside `listen` or `stop`; it needs no timers. */
export function createScriptedRecognizer(...scripts: (string | Script)[]): ScriptedRecognizer {
  let current: Capture | null = null;

  const finish = (capture: Capture | null, fault: RecognizerFault | null): void => {
    if (!capture || capture !== current) return;
    current = null;
    capture.listener.onFinal(capture.script.final ?? plainTranscript(capture.words.join(' ')), fault);
  };

  const recognizer: ScriptedRecognizer = {
    hints: [],
    calls: { warmUp: 0, downloadLanguage: 0 },
    get isListening() {
      return current?.isOpen ?? false;
    },
    willHear: (script) => void scripts.push(script),
    warmUp: () => void recognizer.calls.warmUp++,
    downloadLanguage: async () => void recognizer.calls.downloadLanguage++,
    level: (level) => current?.listener.onLevel(level),
    fail: (fault) => finish(current, fault),
    say(words) {
      for (const word of words.split(' ').filter(Boolean)) {
        current?.words.push(word);
        current?.listener.onLevel(0.6);
        current?.listener.onPartial(plainTranscript(current.words.join(' ')));
      }
    },
    open() {
      if (!current) return;
      const { said, fault } = current.script;
      if (said || !fault) {
        current.isOpen = true;
        current.listener.onListening();
        recognizer.say(said);
      }
      if (fault) recognizer.fail(fault);
    },
    listen(hints, listener) {
      const next = scripts.shift() ?? '';
      const script = typeof next === 'string' ? { said: next } : next;
      const capture: Capture = { script, listener, words: [], isOpen: false };
      current = capture;
      recognizer.hints.push(hints);
      Promise.resolve().then(() => current === capture && !script.waitsToOpen && recognizer.open());
      return {
        stop: () => void Promise.resolve().then(() => finish(capture, null)),
        cancel() {
          if (current === capture) current = null;
        },
      };
    },
  };
  return recognizer;
}
