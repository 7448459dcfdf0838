/** The words from `start` up to `end` may have been something else. */
export interface Doubt {
  start: number;
  end: number;
  /** What else they may have been, or null if the recognizer is only unsure. */
  instead: string | null;
  /** From 0 to 1. */
  chance: number;
}

/** What a recognizer heard. */
export interface Transcript {
  text: string;
  /** Offsets in the text before which the speaker paused. */
  pauses: readonly number[];
  doubts: readonly Doubt[];
}

export const plainTranscript = (text: string): Transcript => ({ text, pauses: [], doubts: [] });
