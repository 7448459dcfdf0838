import { makeAutoObservable, observable } from 'mobx';
import { TIMING } from '../consts/timing';
import { plainTranscript, type Transcript } from '../core/speech/transcript';
import type { Presence } from '../services/presence/types';
import type { Listening, Recognizer, RecognizerFault } from '../services/recognizer/types';
import { t } from '../translations';
import type { Batch } from './batch';
import type { IntakeState } from './intake';
import type { NoticesState } from './notices';
import type { ReviewState } from './review';
import { SilenceWatch } from './silence-watch';

/** `tail` is the moment after release in which the last word is still being caught. */
export type CapturePhase = 'idle' | 'starting' | 'listening' | 'tail' | 'finishing';

/** Holding the bag: from touch-down to a transcript, which goes to the review strip. */
export class CaptureState {
  phase: CapturePhase = 'idle';
  isHandsFree = false;
  transcript = plainTranscript('');
  level = 0;
  /** How much of the speech model has arrived, while it is being fetched. */
  downloadPercent: number | null = null;
  /** Why the last capture heard nothing. */
  blocker: RecognizerFault | null = null;

  private listening: Listening | null = null;
  private silence: SilenceWatch | null = null;
  private tailTimer: ReturnType<typeof setTimeout> | undefined = undefined;
  /** When the press that is holding this capture open began. */
  private pressedAt: number | null = null;
  private releasedAt = -Infinity;
  /** The last press ended a hands-free capture. */
  private wasEndedByTap = false;
  /** The bag was pressed again before the last transcript arrived. */
  private isRestarting = false;
  /** False when the capture began outside the app, where the person could not see which page is open. */
  private isOnPage = true;

  constructor(
    private readonly recognizer: Recognizer,
    private readonly presence: Presence,
    private readonly intake: IntakeState,
    private readonly review: ReviewState,
    private readonly notices: NoticesState,
  ) {
    makeAutoObservable(this, { transcript: observable.struct }, { autoBind: true });
    presence.onFrontChange((inFront) => inFront || this.leaveApp());
  }

  get isOpen(): boolean {
    return this.phase !== 'idle' || this.blocker !== null || this.review.isOpen;
  }

  /** The items forming under the live transcript. */
  get forming(): Batch {
    return this.intake.understandSpeech(this.transcript, { onPage: this.isOnPage });
  }

  warmUp(): void {
    this.recognizer.warmUp();
  }

  press(): void {
    // The second half of a double tap means what the first did.
    if (Date.now() - this.releasedAt >= TIMING.doubleTap) this.wasEndedByTap = this.isHandsFree;
    if (this.wasEndedByTap) return this.finish();
    this.endHandsFree();
    this.pressedAt = Date.now();
    this.isOnPage = true;
    if (this.phase === 'idle') this.begin();
    else if (this.phase === 'finishing') this.isRestarting = true;
    else if (this.phase === 'tail') this.resume();
  }

  /** A tap, or a touch that a permission prompt cut short, carries on hands-free. */
  release(): void {
    this.releasedAt = Date.now();
    if (this.pressedAt === null) return;
    const isTap = Date.now() - this.pressedAt < TIMING.tap;
    this.pressedAt = null;
    if (this.phase === 'starting' || (this.phase === 'listening' && isTap)) this.goHandsFree();
    else this.finish();
  }

  /** A screen reader's activation, which comes with no touch. */
  activate(): void {
    this.press();
    this.release();
  }

  /** The action button and the assistant never end a capture that is running. */
  startHandsFree(): void {
    if (this.isHandsFree || this.pressedAt !== null) return;
    this.activate();
    this.isOnPage = false;
  }

  cancel(): void {
    this.listening?.cancel();
    this.isRestarting = false;
    this.reset();
    this.transcript = plainTranscript('');
    this.blocker = null;
    this.review.cancel();
  }

  async downloadLanguage(): Promise<void> {
    this.cancel();
    await this.notices.attempt(this.recognizer.downloadLanguage());
  }

  private begin(): void {
    void this.review.commit();
    this.phase = 'starting';
    this.transcript = plainTranscript('');
    this.blocker = null;
    if (this.pressedAt === null) this.goHandsFree();
    const { onListening, onDownload, onLevel, onPartial, onFinal } = this;
    this.listening = this.recognizer.listen(this.intake.hints, {
      onListening,
      onDownload,
      onLevel,
      onPartial,
      onFinal,
    });
  }

  private onListening(): void {
    if (this.phase !== 'starting') return;
    this.phase = 'listening';
    // A prompt can swallow the touch's end, which would leave the bag stuck down.
    if (this.pressedAt === null || Date.now() - this.pressedAt > TIMING.prompt) this.goHandsFree();
  }

  private onDownload(progress: number | null): void {
    this.downloadPercent = progress && Math.floor(100 * progress);
  }

  private onLevel(level: number): void {
    this.level = level;
    this.silence?.heardLevel(level);
  }

  private onPartial(transcript: Transcript): void {
    if (transcript.text !== this.transcript.text) this.silence?.heardWords();
    this.transcript = transcript;
  }

  private onFinal(transcript: Transcript, fault: RecognizerFault | null): void {
    const { isRestarting, pressedAt } = this;
    this.isRestarting = false;
    this.reset();
    this.transcript = transcript;
    if (!this.review.hear(this.forming)) {
      if (fault) this.blocker = fault;
      else
        this.notices.show({ text: t(transcript.text ? 'capture.noItems' : 'capture.silence'), quote: transcript.text });
    }

    // Timers stop in the background, so the strip cannot wait there.
    if (!this.presence.inFront()) return void this.review.commit();
    if (!isRestarting) return;
    this.pressedAt = pressedAt;
    this.begin();
  }

  private goHandsFree(): void {
    this.isHandsFree = true;
    if (this.phase === 'listening') this.silence ??= new SilenceWatch(this.transcript.text !== '', this.finish);
  }

  private resume(): void {
    clearTimeout(this.tailTimer);
    this.phase = 'listening';
  }

  private finish(): void {
    if (this.phase === 'starting') return this.stop();
    if (this.phase !== 'listening') return;
    this.endHandsFree();
    this.phase = 'tail';
    this.tailTimer = setTimeout(this.stop, TIMING.releaseTail);
  }

  private stop(): void {
    clearTimeout(this.tailTimer);
    this.endHandsFree();
    this.phase = 'finishing';
    this.level = 0;
    this.listening?.stop();
  }

  /** Android's permission prompt also counts as leaving, so a capture that is still starting is left alone. */
  private leaveApp(): void {
    if (this.phase === 'listening' || this.phase === 'tail') this.stop();
    if (this.review.isCountingDown) void this.review.commit();
  }

  private endHandsFree(): void {
    this.silence?.stop();
    this.silence = null;
    this.isHandsFree = false;
    this.pressedAt = null;
  }

  private reset(): void {
    clearTimeout(this.tailTimer);
    this.endHandsFree();
    this.listening = null;
    this.downloadPercent = null;
    this.phase = 'idle';
    this.level = 0;
  }
}
