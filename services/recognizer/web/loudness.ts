import { framesIn } from './audio';

/** In decibels: how far a sound must stand above the room, and the softest that counts, below full scale. */
interface Threshold {
  margin: number;
  softest: number;
}

/** Eager, since a word that is missed is lost, and the voice detector refuses noise. */
const VOICE: Threshold = { margin: 2, softest: -70 };
/** Wary, since hands-free capture ends only when the meter falls. */
const METER: Threshold = { margin: 7, softest: -62 };
/** Decibels above its threshold that fill the level meter. */
const METER_RANGE = 28;
/** The room is the quietest moment this near: even fast speech has a dip that often. */
const ROOM_WINDOW = framesIn(1.5);
/** A sound this many decibels below the loudest one just before it is only that one's echo. */
const FADED = 30;
const ECHO_WINDOW = framesIn(1);
const SMOOTHING = 2;
/** Zeros that last longer than this come from a noise gate, and are the room. */
const START_UP = framesIn(0.3);
/** Cuts rumble below about 250 Hz, where most of a shop's or a car's noise is. */
const HIGH_PASS = 0.9;

function powerOf(frame: Float32Array): number {
  let filtered = 0;
  let sum = 0;
  for (let index = 1; index < frame.length; index++) {
    filtered = HIGH_PASS * (filtered + frame[index]! - frame[index - 1]!);
    sum += filtered * filtered;
  }
  return sum / frame.length;
}

/** How far each frame stands out from the room around it, so that a loud shop reads as quiet as a kitchen. */
export class Loudness {
  private readonly powers: number[] = [];
  private readonly decibels: number[] = [];
  private readonly room: number[] = [];
  private liveFrames = 0;

  push(frame: Float32Array): void {
    this.powers.push(powerOf(frame));
    if (this.powers.length > SMOOTHING) this.powers.shift();
    const decibels = 10 * Math.log10(this.powers.reduce((sum, power) => sum + power) / this.powers.length);
    this.decibels.push(decibels);
    // A microphone starts with zeros, next to which the room itself would pass for a voice.
    if (this.liveFrames > 0 || decibels > -Infinity || this.room.length >= START_UP) this.liveFrames++;
    this.room.push(Infinity);
    if (this.liveFrames <= SMOOTHING) return;

    const now = this.room.length - 1;
    this.room[now] = Math.min(...this.decibels.slice(-Math.min(ROOM_WINDOW, this.liveFrames - SMOOTHING)));
    // Looking back as well finds the words of someone who spoke before the room was ever heard.
    for (let index = Math.max(0, now - ROOM_WINDOW); index < now; index++) {
      this.room[index] = Math.min(this.room[index]!, decibels);
    }
  }

  /** Decibels above the least that counts as a voice: negative in a pause. */
  at(index: number): number {
    const loudest = Math.max(...this.decibels.slice(Math.max(0, index - ECHO_WINDOW), index + 1));
    return Math.min(this.above(VOICE, index), this.decibels[index]! - loudest + FADED);
  }

  /** The latest frame, from 0 to 1. */
  get level(): number {
    return Math.min(1, Math.max(0, this.above(METER, this.decibels.length - 1) / METER_RANGE));
  }

  private above({ margin, softest }: Threshold, index: number): number {
    return this.decibels[index]! - Math.max(this.room[index]! + margin, softest);
  }
}
