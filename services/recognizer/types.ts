import type { Transcript } from '../../core/speech/transcript';

export type RecognizerFault =
  /** The microphone permission was refused. */
  | 'denied'
  /** Recognition cannot be kept on this device, or there is no microphone. */
  | 'unavailable'
  /** The system can recognise on the device once it has downloaded the language. */
  | 'language-missing'
  /** On iOS, the recognizer is switched off with Dictation. */
  | 'dictation-off'
  /** The browser could not fetch the speech model. */
  | 'download-failed'
  /** A call or another app has the microphone. */
  | 'interrupted'
  | 'failed';

export interface RecognizerListener {
  /** The microphone is live, so from now on no word is missed. */
  onListening(): void;
  /** The speech model is being fetched, and no words come until it is here. From 0 to 1, then null. */
  onDownload(progress: number | null): void;
  /** Loudness from 0 to 1, several times a second. */
  onLevel(level: number): void;
  /** Everything heard so far in this capture, across pauses. */
  onPartial(transcript: Transcript): void;
  /**
   * Called exactly once, and last, unless cancelled. The transcript is the best that there is: after a fault or an
   * empty final result, the last good partial.
   */
  onFinal(transcript: Transcript, fault: RecognizerFault | null): void;
}

export interface Listening {
  /** Closes the microphone now and asks for the final transcript. Safe at any time, also before `onListening`. */
  stop(): void;
  /** Closes the microphone and reports nothing more. */
  cancel(): void;
}

/** Speech to text that never leaves the device. */
export interface Recognizer {
  /** Loads what the first capture needs, without asking for any permission. */
  warmUp(): void;
  /** Asks for the permission if need be. `hints` are words to expect, the most useful first. */
  listen(hints: readonly string[], listener: RecognizerListener): Listening;
  /** Offers the system's download after `language-missing`. */
  downloadLanguage(): Promise<void>;
}
