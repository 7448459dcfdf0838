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

type Span = Pick<Doubt, 'start' | 'end'>;

export const overlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const plainTranscript = (text: string): Transcript => ({ text, pauses: [], doubts: [] });

/** One after the other, with a pause between them unless `isRunOn`. */
export function joinTranscripts(first: Transcript, second: Transcript, isRunOn = false): Transcript {
  if (!first.text || !second.text) return first.text ? first : second;
  const shift = first.text.length + 1;
  return {
    text: `${first.text} ${second.text}`,
    pauses: [...first.pauses, ...(isRunOn ? [] : [shift]), ...second.pauses.map((offset) => offset + shift)],
    doubts: [
      ...first.doubts,
      ...second.doubts.map((doubt) => ({ ...doubt, start: doubt.start + shift, end: doubt.end + shift })),
    ],
  };
}

interface Word {
  lower: string;
  start: number;
  end: number;
}

/** Without the capitals and punctuation, on which two readings of the same words often differ. */
export const wordsIn = (text: string): Word[] =>
  Array.from(text.matchAll(/\S*[^\s.,?!]/g), ({ 0: word, index }) => ({
    lower: word.toLowerCase(),
    start: index,
    end: index + word.length,
  }));

/** Where another reading of some speech departs from the text, or null if it has the same words. */
export function departure(text: string, other: string): Omit<Doubt, 'chance'> | null {
  const [ours, theirs] = [wordsIn(text), wordsIn(other)];
  // One word stays on each side, so that a word that is added or left out belongs to its neighbour.
  const agreeAt = (at: number): boolean =>
    ours.length > 1 && theirs.length > 1 && ours.at(at)!.lower === theirs.at(at)!.lower;
  while (agreeAt(0)) for (const words of [ours, theirs]) words.shift();
  while (agreeAt(-1)) for (const words of [ours, theirs]) words.pop();
  if (!ours[0] || !theirs[0] || (ours.length === theirs.length && ours[0].lower === theirs[0].lower)) return null;
  return { start: ours[0].start, end: ours.at(-1)!.end, instead: other.slice(theirs[0].start, theirs.at(-1)!.end) };
}

/** For readings whose chances are known already. */
export function doubtsFrom(text: string, others: readonly { text: string; chance: number }[]): Doubt[] {
  return others.flatMap((other) => {
    const doubt = departure(text, other.text);
    return doubt ? { ...doubt, chance: other.chance } : [];
  });
}
