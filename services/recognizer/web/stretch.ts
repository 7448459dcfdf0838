import { framesIn } from './audio';
import { clipLength, type Recording, type Span } from './recording';

/** A part of a recording that the model hears in one go. */
export interface Stretch extends Span {
  spans: Span[];
}

/** Longer clips are slow, and the model starts to skip words. */
const LONGEST = framesIn(7);
/** A word or two alone are often misheard, so a cut leaves this much on each side. */
const SHORTEST = framesIn(2);

const pauseBefore = (spans: readonly Span[], index: number): number => spans[index]!.start - spans[index - 1]!.end;

/** Halves a stretch at the longest of the pauses that come before the spans at `candidates`. */
function splitAtPause({ start, end, spans }: Stretch, candidates: number[]): [Stretch, Stretch] | null {
  if (candidates.length === 0) return null;
  const index = candidates.reduce((best, next) => (pauseBefore(spans, next) >= pauseBefore(spans, best) ? next : best));
  const cut = spans[index]!.start - Math.ceil(pauseBefore(spans, index) / 2);
  return [
    { start, end: cut, spans: spans.slice(0, index) },
    { start: cut, end, spans: spans.slice(index) },
  ];
}

const pausesOf = (spans: readonly Span[]): number[] => [...spans.keys()].slice(1);

export const splitAtLongestPause = (stretch: Stretch): [Stretch, Stretch] | null =>
  splitAtPause(stretch, pausesOf(stretch.spans));

/** The start of a stretch that has grown too long, to be transcribed for good. Null while it can still grow. */
export function finishedPart(stretch: Stretch, recording: Recording): Stretch | null {
  const { spans } = stretch;
  if (clipLength(spans) <= LONGEST) return null;

  const fitting = pausesOf(spans).filter((index) => clipLength(spans.slice(0, index)) <= LONGEST);
  const balanced = fitting.filter(
    (index) => clipLength(spans.slice(0, index)) >= SHORTEST && clipLength(spans.slice(index)) >= SHORTEST,
  );
  const halves = splitAtPause(stretch, balanced) ?? splitAtPause(stretch, fitting);
  if (halves) return halves[0];

  const { start, end } = spans[0]!;
  const cut = recording.quietestIn({ start: start + SHORTEST, end: Math.min(end, start + LONGEST) - SHORTEST });
  return { start: stretch.start, end: cut, spans: [{ start, end: cut }] };
}
