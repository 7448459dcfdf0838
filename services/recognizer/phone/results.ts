import { Platform } from 'react-native';
import { joinTranscripts, plainTranscript, wordsIn, type Transcript } from '../../../core/speech/transcript';
import { isRated, transcriptOf, type Result } from './result';

/** A partial that comes this long after the one before follows a pause. */
const LULL_MS = 1000;

/** The share of the earlier words that the later ones repeat in place. None, if the later ones are fewer. */
function shareKept(earlier: Transcript, later: Transcript): number {
  const [before, after] = [wordsIn(earlier.text), wordsIn(later.text)];
  if (after.length < before.length) return 0;
  return before.filter(({ lower }, index) => lower === after[index]!.lower).length / before.length;
}

/** Joins a recognizer's results. It starts afresh after each pause, mostly with a final result for the words before it. */
export class Results {
  private readonly finished: Transcript[] = [];
  private partial: { transcript: Transcript; heardAt: number; isRated: boolean } | null = null;

  get transcript(): Transcript {
    const parts = this.partial ? [...this.finished, this.partial.transcript] : this.finished;
    return parts.reduce((joined, part) => joinTranscripts(joined, part), plainTranscript(''));
  }

  hear(result: Result, isFinal: boolean): void {
    const transcript = transcriptOf(result);
    const previous = this.finished.at(-1);
    // At the end, iOS can give the last pause's result again. Words that are said twice come with partials between.
    if (isFinal && !this.partial && previous && shareKept(previous, transcript) === 1) this.finished.pop();
    if (transcript.text) {
      const next = { transcript, heardAt: Date.now(), isRated: isRated(result[0]!) };
      if (!isFinal && !next.isRated && this.startsAfresh(transcript)) this.keepPartial();
      this.partial = next;
    }
    if (isFinal) this.keepPartial();
  }

  /** For a pause that ends with no result of its own. */
  keepPartial(): void {
    if (this.partial) this.finished.push(this.partial.transcript);
    this.partial = null;
  }

  /** iOS 16 and early 17 drop the words before a pause with no final result. iOS rates only words that it is done with. */
  private startsAfresh(next: Transcript): boolean {
    if (Platform.OS !== 'ios' || parseInt(Platform.Version, 10) >= 18 || !this.partial) return false;
    const hasPaused = this.partial.isRated || Date.now() - this.partial.heardAt >= LULL_MS;
    return hasPaused && shareKept(this.partial.transcript, next) <= 0.5;
  }
}
