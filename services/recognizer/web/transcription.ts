import { framesIn } from './audio';
import { Recording } from './recording';
import { finishedPart, splitAtLongestPause, type Stretch } from './stretch';

export interface Heard {
  text: string;
  /** The model repeated itself, so whatever followed is missing. */
  looped: boolean;
}

/** Runs the model on a clip. Gives null, early, once the result is no longer wanted. */
export type Transcribe = (clip: Float32Array, isWanted: () => boolean) => Promise<Heard | null>;

export interface TranscriptionListener {
  onPartial(transcript: string): void;
  onFinal(transcript: string, failed: boolean): void;
}

/** After this much quiet the last word is whole, and a transcript made now can serve as the final one. */
const WORD_END = framesIn(0.16);
/** New sound that is worth another partial in mid-sentence. */
const PARTIAL_EVERY = framesIn(0.6);
/** A cut in a shorter pause than this is probably inside an item. */
const ITEM_PAUSE = framesIn(0.2);

const speechEnd = ({ spans }: Stretch): number => spans.at(-1)!.end;

/** The model punctuates each clip as a sentence, which must not split an item that a cut went through. */
function join(before: string, after: string, pause: number): string {
  if (!before || !after) return before || after;
  if (pause >= ITEM_PAUSE) return `${before} ${after}`;
  return `${before.replace(/[.,?!]+$/, '')} ${after.replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase())}`;
}

/**
 * Transcribes one capture while it is spoken. Older speech is settled a stretch at a time, and the rest is drafted
 * again as it grows, so that at `stop` the work is usually done or under way.
 */
export class Transcription {
  private readonly recording = new Recording();
  private settled = { text: '', end: 0, speechEnd: 0 };
  private drafted: Stretch | null = null;
  private transcript = '';
  private state: 'recording' | 'stopped' | 'over' = 'recording';
  private isWorking = false;

  constructor(
    private readonly transcribe: Transcribe,
    private readonly listener: TranscriptionListener,
  ) {}

  push(frame: Float32Array): void {
    if (this.state !== 'recording') return;
    this.recording.push(frame);
    void this.work();
  }

  stop(): void {
    if (this.state !== 'recording') return;
    this.state = 'stopped';
    void this.work();
  }

  cancel(): void {
    this.state = 'over';
  }

  private async work(): Promise<void> {
    if (this.isWorking) return;
    this.isWorking = true;
    try {
      for (let job = this.nextJob(); job; job = this.nextJob()) await job;
      if (this.state === 'stopped') this.finish(false);
    } catch {
      this.finish(true);
    }
    this.isWorking = false;
  }

  private nextJob(): Promise<void> | null {
    const rest = this.rest();
    if (this.state === 'over' || rest.spans.length === 0) return null;
    const finished = finishedPart(rest, this.recording);
    if (finished) return this.settle(finished);
    if (this.drafted && this.isComplete(this.drafted)) return null;
    const newSound = speechEnd(rest) - (this.drafted?.end ?? rest.spans[0]!.start);
    return this.isComplete(rest) || newSound >= PARTIAL_EVERY ? this.redraft(rest) : null;
  }

  /** Everything that is not settled yet. */
  private rest(): Stretch {
    return { start: this.settled.end, end: this.recording.length, spans: this.recording.spansFrom(this.settled.end) };
  }

  /** Whether the stretch holds all of every word that is not settled yet. */
  private isComplete(stretch: Stretch): boolean {
    if (this.state === 'stopped' && stretch.end === this.recording.length) return true;
    const rest = this.rest();
    return rest.spans.length === 0 || stretch.end >= speechEnd(rest) + WORD_END;
  }

  private async settle(stretch: Stretch): Promise<void> {
    const text = await this.hear(stretch, () => this.state !== 'over');
    if (text === null) return;
    this.settled = { text: this.afterSettled(text, stretch), end: stretch.end, speechEnd: speechEnd(stretch) };
    this.drafted = null;
    // The words after the cut stay on show until they are drafted again.
    if (this.settled.text.length > this.transcript.length) this.show(this.settled.text);
  }

  private async redraft(stretch: Stretch): Promise<void> {
    const endsAtPause = this.isComplete(stretch);
    const isWanted = (): boolean => {
      if (this.state !== 'recording') return this.state === 'stopped' && this.isComplete(stretch);
      // A draft that ends in mid-word gives way at a pause. One that ends at a pause never does, or a slow device
      // would show nothing.
      return endsAtPause || this.isComplete(stretch) || !this.isComplete(this.rest());
    };
    const text = await this.hear(stretch, isWanted);
    if (text === null) return;
    this.drafted = stretch;
    this.show(this.afterSettled(text, stretch));
  }

  /** A noise before the words can make the model return nothing, or loop. The words are still found in the halves. */
  private async hear(stretch: Stretch, isWanted: () => boolean): Promise<string | null> {
    const heard = await this.transcribe(this.recording.clip(stretch.spans, stretch), isWanted);
    if (!heard) return null;
    const halves = heard.looped || !heard.text ? splitAtLongestPause(stretch) : null;
    if (!halves) return heard.text;
    const [first, second] = halves;
    const before = await this.hear(first, isWanted);
    if (before === null) return null;
    const after = await this.hear(second, isWanted);
    return after === null ? null : join(before, after, second.spans[0]!.start - speechEnd(first));
  }

  private afterSettled(text: string, { spans }: Stretch): string {
    return join(this.settled.text, text, spans[0]!.start - this.settled.speechEnd);
  }

  private show(transcript: string): void {
    if (!transcript || transcript === this.transcript) return;
    this.transcript = transcript;
    if (this.state === 'recording') this.listener.onPartial(transcript);
  }

  private finish(failed: boolean): void {
    if (this.state === 'over') return;
    this.state = 'over';
    this.listener.onFinal(this.transcript, failed);
  }
}
