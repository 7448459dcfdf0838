/** How long things take, in milliseconds. */
export const TIMING = {
  /** A ticked line stays, struck through, for this long. */
  strike: 1500,
  /** Chips commit by themselves after this. */
  review: 2000,
  /** People let go on their last syllable, so the microphone stays open a little longer. */
  releaseTail: 300,
  /** A shorter press is a tap, which starts hands-free capture. */
  tap: 350,
  /** Two taps closer than this were one intention. */
  doubleTap: 350,
  /** A finger that is on its way cannot be stopped sooner than this after a change that nobody expected. */
  reaction: 500,
  /** Ticks closer than this are one run, through which no row moves. */
  run: 2400,
  /** A microphone that took longer than this to open was probably behind a permission prompt. */
  prompt: 1500,
  /** Hands-free capture ends after this much quiet. */
  silenceAfterSpeech: 2500,
  silenceBeforeSpeech: 8000,
  /** Noise that yields no words keeps hands-free capture open for no longer than this. */
  noise: 12_000,
  notice: 3500,
  /** A long notice stays for this much for each of its letters. */
  perLetter: 70,
  /** A warning, or a notice that offers something. */
  longNotice: 10_000,
  /** A notice that holds the only copy of the person's words. */
  lastChance: 30_000,
  /** A push that is answered sooner never shows the cloud-off icon. */
  pendingGrace: 700,
  /** How long a finger stays down in a quick tap. */
  lift: 120,
  /** A tap is reported just after the finger lifts, and must still find its row in place. */
  afterLift: 120,
} as const;
