import { joinTranscripts, plainTranscript, wordsIn, type Transcript } from '../../../core/speech/transcript';
import { framesIn } from './audio';
import type { Take } from './moonshine';
import { PAUSE, Recording, type Span } from './recording';
import type { VoiceDetector } from './voice-detector';

interface Heard {
  transcript: Transcript;
  /** How likely the words are, by the sound and as part of a shopping list, as a log probability. */
  score: number;
}

/** Runs the model on a clip. Gives null, early, once the result is no longer wanted. */
export type Transcribe = (
  speech: { clip: Float32Array; clarity: number; before: Take | null; isDraft: boolean },
  isWanted: () => Promise<boolean>,
) => Promise<Heard | null>;

export interface TranscriptionListener {
  onPartial(transcript: Transcript): void;
  onFinal(transcript: Transcript, failed: boolean): void;
}

/** What was said between two pauses, or up to a cut. */
type Piece = Span & Heard;

/** New sound that is worth another partial in mid-sentence. */
const PARTIAL_EVERY = framesIn(0.8);
/** The voice detector is late for a soft first sound. */
const LEAD = framesIn(0.25);
/** Longer clips are slow, and the model starts to skip words. */
const LONGEST = framesIn(7);
/** A cut in long speech leaves this much on each side. */
const SHORTEST = framesIn(2);
/** In noise, a soft sound inside a word can pass for a pause of up to this. */
const FALSE_PAUSE = framesIn(0.25);
const LONGEST_JOINED = framesIn(3);
/** Longer than a stray syllable. */
const WORD = framesIn(0.35);
/** About one item's worth. */
const SHORT = framesIn(2);
/** A piece with a lower score may be misheard. */
const SURE = -3;
/** What it costs a score to give up a pause. */
const LOST_PAUSE = 2;

const lengthOf = ({ start, end }: Span): number => end - start;

/** Transcribes one capture while it is spoken, a piece between pauses at a time, so that little is left at `stop`. */
export class Transcription {
  private readonly recording: Recording;
  private pieces: Piece[] = [];
  private drafted = 0;
  private transcript = plainTranscript('');
  private state: 'recording' | 'stopped' | 'over' = 'recording';
  private isWorking = false;

  constructor(
    detectVoice: VoiceDetector,
    private readonly transcribe: Transcribe,
    private readonly listener: TranscriptionListener,
  ) {
    this.recording = new Recording(detectVoice);
  }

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
    if (this.state === 'over') return null;
    if (!this.recording.isExamined) return this.recording.examine();
    const speech = this.nextSpeech();
    if (!speech) return null;
    const { start, end } = speech;
    if (lengthOf(speech) > LONGEST) {
      const cut = this.recording.quietestIn({ start: start + SHORTEST, end: start + LONGEST - SHORTEST });
      return this.settle({ start, end: cut }, cut);
    }
    if (this.hasEnded(speech)) return this.settle(speech, Math.min(end + PAUSE, this.recording.length));
    return end - Math.max(start, this.drafted) >= PARTIAL_EVERY ? this.draft(speech) : null;
  }

  private nextSpeech(): Span | null {
    return this.recording.speechFrom(this.pieces.at(-1)?.end ?? 0);
  }

  private hasEnded({ end }: Span): boolean {
    return this.state !== 'recording' || this.recording.length - end >= PAUSE;
  }

  /** `clipEnd` takes in the quiet after the speech, if there is any. */
  private async settle(speech: Span, clipEnd: number): Promise<void> {
    const isWanted = async (): Promise<boolean> => this.state !== 'over';
    const piece = await this.hear(this.pieces, speech, { clipEnd, isDraft: false }, isWanted);
    if (!piece) return;
    const [earlier, last] = [this.pieces.slice(0, -1), this.pieces.at(-1)];
    this.pieces.push(piece);
    if (last && mayBeOne(last, piece)) {
      const both = await this.hear(
        earlier,
        { start: last.start, end: piece.end },
        { clipEnd, isDraft: false },
        isWanted,
      );
      if (both && isBetter(both, last, piece)) this.pieces = [...earlier, both];
    }
    this.show(this.pieces);
  }

  /** Shows the words of speech that is still going on. It gives way as soon as the speech ends. */
  private async draft(speech: Span): Promise<void> {
    this.drafted = speech.end;
    const piece = await this.hear(this.pieces, speech, { clipEnd: speech.end, isDraft: true }, async () => {
      await this.recording.examine();
      return !this.hasEnded(this.nextSpeech() ?? speech);
    });
    if (piece) this.show([...this.pieces, piece]);
  }

  private async hear(
    earlier: readonly Piece[],
    speech: Span,
    { clipEnd, isDraft }: { clipEnd: number; isDraft: boolean },
    isWanted: () => Promise<boolean>,
  ): Promise<Piece | null> {
    const last = earlier.at(-1);
    const clip = this.recording.clip({ start: Math.max(last?.end ?? 0, speech.start - LEAD), end: clipEnd });
    const [clarity, before] = [this.recording.clarityOf(speech), last ? this.asLeadIn(last) : null];
    const heard = await this.transcribe({ clip, clarity, before, isDraft }, isWanted);
    return heard && { ...heard, start: speech.start, end: speech.end };
  }

  private asLeadIn(piece: Piece): Take | null {
    if (piece.score < SURE || lengthOf(piece) > SHORT) return null;
    const sound = this.recording.clip({ start: Math.max(0, piece.start - PAUSE), end: piece.end + PAUSE / 2 });
    return { sound, leadIn: `${piece.transcript.text.replace(/^./, (letter) => letter.toUpperCase())},` };
  }

  private show(pieces: readonly Piece[]): void {
    const before = this.transcript.text;
    this.transcript = pieces.reduce(
      (joined, { transcript, start }, at) =>
        joinTranscripts(joined, transcript, start - (pieces[at - 1]?.end ?? 0) < PAUSE),
      plainTranscript(''),
    );
    if (this.state === 'recording' && this.transcript.text !== before) this.listener.onPartial(this.transcript);
  }

  private finish(failed: boolean): void {
    if (this.state === 'over') return;
    this.state = 'over';
    this.listener.onFinal(this.transcript, failed);
  }
}

function mayBeOne(first: Piece, second: Piece): boolean {
  const isNear = second.start - first.end < FALSE_PAUSE && second.end - first.start < LONGEST_JOINED;
  return isNear && Math.min(first.score, second.score) < SURE;
}

/** Joining loses a pause, so it must either mend a word or be clearly likelier. It may not just leave words out. */
function isBetter(both: Piece, first: Piece, second: Piece): boolean {
  const [joined, ...apart] = [both, first, second].map(({ transcript }) => transcript.text.toLowerCase());
  if (apart.includes(joined!) && Math.min(lengthOf(first), lengthOf(second)) >= WORD) return false;
  const count = ({ transcript }: Piece): number => wordsIn(transcript.text).length;
  const isMended = count(both) < count(first) + count(second);
  return both.score - (isMended ? 0 : LOST_PAUSE) > first.score + second.score;
}
