import { FRAME_LENGTH, framesIn } from './audio';
import { Loudness } from './loudness';

/** Frames from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Anything shorter is a click. */
const SHORTEST_SOUND = framesIn(0.1);
/** Anything shorter is inside a word. */
const SHORTEST_PAUSE = framesIn(0.1);
/** The model loses the edges of words with less quiet than this around them, and returns nothing after much more. */
const EDGE = framesIn(0.3);
/** Quiet kept on each side of a pause: enough for a comma. */
const PAUSE_EDGE = framesIn(0.2);
/** Soft speech is misheard twice as often unless it is brought up to this. */
const PEAK = 0.5;

/** The spans with their edges of quiet, which is what the model hears. */
function withEdges(spans: readonly Span[]): Span[] {
  let previousEnd = -Infinity;
  return spans.map(({ start, end }, index) => {
    const from = Math.max(previousEnd, start - (index === 0 ? EDGE : PAUSE_EDGE));
    previousEnd = Math.min(end + (index === spans.length - 1 ? EDGE : PAUSE_EDGE), spans[index + 1]?.start ?? Infinity);
    return { start: from, end: previousEnd };
  });
}

/** How many frames the model would hear for these spans. */
export const clipLength = (spans: readonly Span[]): number =>
  withEdges(spans).reduce((sum, { start, end }) => sum + end - start, 0);

/** One capture's sound, and where in it someone may be speaking. */
export class Recording {
  private readonly frames: Float32Array[] = [];
  private readonly loudness = new Loudness();

  get length(): number {
    return this.frames.length;
  }

  push(frame: Float32Array): void {
    this.frames.push(frame);
    this.loudness.push(frame);
  }

  /** The sounds between pauses, from frame `from` on. */
  spansFrom(from: number): Span[] {
    const spans: Span[] = [];
    for (let index = from; index < this.length; index++) {
      if (this.loudness.at(index) <= 0) continue;
      const last = spans.at(-1);
      if (last && index - last.end < SHORTEST_PAUSE) last.end = index + 1;
      else spans.push({ start: index, end: index + 1 });
    }
    return spans.filter(({ start, end }) => end - start >= SHORTEST_SOUND);
  }

  quietestIn({ start, end }: Span): number {
    let quietest = start;
    for (let index = start; index < end; index++) {
      if (this.loudness.at(index) < this.loudness.at(quietest)) quietest = index;
    }
    return quietest;
  }

  /** The spans as one clip, with long pauses shortened. Edges outside `bounds` are silent, so no word is heard twice. */
  clip(spans: readonly Span[], bounds: Span): Float32Array {
    const samples = new Float32Array(clipLength(spans) * FRAME_LENGTH);
    let offset = 0;
    for (const { start, end } of withEdges(spans)) {
      for (let index = start; index < end; index++, offset += FRAME_LENGTH) {
        if (index >= bounds.start && index < bounds.end) samples.set(this.frames[index]!, offset);
      }
    }
    const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
    return samples.map((sample) => (sample * PEAK) / peak);
  }
}
