import { TIMING } from '../consts/timing';

/** Louder than a quiet room. */
const VOICE_LEVEL = 0.2;

/** Tells when a hands-free speaker has finished. */
export class SilenceWatch {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastWordsAt = Date.now();
  private hasWords: boolean;

  constructor(
    hasWords: boolean,
    private readonly onSilence: () => void,
  ) {
    this.hasWords = hasWords;
    this.wait();
  }

  heardWords(): void {
    this.hasWords = true;
    this.lastWordsAt = Date.now();
    this.wait();
  }

  heardLevel(level: number): void {
    if (level > VOICE_LEVEL && Date.now() - this.lastWordsAt < TIMING.noise) this.wait();
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private wait(): void {
    this.stop();
    this.timer = setTimeout(this.onSilence, this.hasWords ? TIMING.silenceAfterSpeech : TIMING.silenceBeforeSpeech);
  }
}
