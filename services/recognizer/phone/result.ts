import type { ExpoSpeechRecognitionResult, ExpoSpeechRecognitionResultSegment } from 'expo-speech-recognition';
import { doubtsFrom, type Transcript } from '../../../core/speech/transcript';

/** The system's readings of one piece of speech, the best first. */
export type Result = readonly ExpoSpeechRecognitionResult[];

const PAUSE_MS = 250;
const UNSURE_BELOW = 0.5;

/** A confidence of 0 or -1 means that the system gave none. */
export const isRated = ({ confidence }: { confidence: number }): boolean => confidence > 0;

/** On Android a word lasts until the next one starts, so its length is capped at that of slow speech. */
const endOf = ({ segment, startTimeMillis, endTimeMillis }: ExpoSpeechRecognitionResultSegment): number =>
  Math.min(endTimeMillis, startTimeMillis + 200 + 60 * segment.length);

/** Pauses come from the words' times, and doubts from their confidences and from the other readings. */
export function transcriptOf([best, ...others]: Result): Transcript {
  const text = best?.transcript.trim() ?? '';
  const chance = best && isRated(best) ? (1 - best.confidence) / (others.length + 1) : 0;
  const doubts = doubtsFrom(
    text,
    others.map(({ transcript }) => ({ text: transcript, chance })),
  );
  const pauses: number[] = [];
  let end = 0;
  best?.segments.forEach((word, index, words) => {
    const start = text.indexOf(word.segment.trim(), end);
    if (start < 0) return;
    end = start + word.segment.trim().length;
    if (index > 0 && word.startTimeMillis - endOf(words[index - 1]!) >= PAUSE_MS) pauses.push(start);
    if (isRated(word) && word.confidence < UNSURE_BELOW)
      doubts.push({ start, end, instead: null, chance: 1 - word.confidence });
  });
  return { text, pauses, doubts };
}
