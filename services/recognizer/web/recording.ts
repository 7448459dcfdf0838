import { framesIn, join, peakOf } from './audio';
import { Loudness } from './loudness';
import type { VoiceDetector } from './voice-detector';

/** Frames from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Anything shorter is inside a word. */
export const PAUSE = framesIn(0.13);
/** The detector gives a word over 0.9, and kitchen noise up to 0.6. */
const VOICE = 0.8;
/** Anything shorter is a click. */
const SHORTEST = framesIn(0.06);
/** Soft speech is misheard twice as often unless it is brought up to this. */
const PEAK = 0.5;

/** One capture's sound, and where in it someone is speaking. */
export class Recording {
  private readonly frames: Float32Array[] = [];
  private readonly loudness = new Loudness();
  /** For each frame, the chance that someone is speaking. */
  private readonly voice: number[] = [];

  constructor(private readonly detectVoice: VoiceDetector) {}

  /** The frames that have been examined. */
  get length(): number {
    return this.voice.length;
  }

  get isExamined(): boolean {
    return this.frames.length - this.length < 2;
  }

  push(frame: Float32Array): void {
    this.frames.push(frame);
  }

  async examine(): Promise<void> {
    while (!this.isExamined) {
      const pair = this.frames.slice(this.length, this.length + 2);
      const chance = await this.detectVoice(join(pair));
      for (const frame of pair) this.loudness.push(frame);
      this.voice.push(chance, chance);
    }
  }

  /** The first speech between pauses from frame `from` on. It may be still growing. */
  speechFrom(from: number): Span | null {
    let [start, end, voiced] = [-1, -1, 0];
    for (let index = from; index < this.length; index++) {
      // The detector lingers after a word, so in a quiet room it is loudness that finds the short pauses.
      if (this.voice[index]! >= VOICE && this.loudness.at(index) > 0) {
        if (start < 0) start = index;
        end = index + 1;
        voiced++;
      } else if (start >= 0 && index + 1 - end >= PAUSE) {
        if (voiced >= SHORTEST) break;
        [start, voiced] = [-1, 0];
      }
    }
    return voiced >= SHORTEST ? { start, end } : null;
  }

  /** Where speech that is too long is best cut: the middle of its quietest few frames. */
  quietestIn({ start, end }: Span): number {
    const around = (index: number): number => [-2, 0, 2].reduce((sum, by) => sum + this.loudness.at(index + by), 0);
    let quietest = start;
    for (let index = start; index < end; index++) if (around(index) < around(quietest)) quietest = index;
    return quietest;
  }

  /** Decibels by which the louder part of some speech stands above the room. */
  clarityOf({ start, end }: Span): number {
    const levels = Array.from({ length: end - start }, (_, index) => this.loudness.at(start + index));
    return levels.sort((a, b) => b - a)[levels.length >> 2]!;
  }

  clip({ start, end }: Span): Float32Array {
    const samples = join(this.frames.slice(start, end));
    const peak = peakOf(samples);
    return samples.map((sample) => (sample * PEAK) / peak);
  }
}
