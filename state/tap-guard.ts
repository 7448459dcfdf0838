import { makeAutoObservable, observable } from 'mobx';
import { TIMING } from '../consts/timing';

export interface Point {
  x: number;
  y: number;
}

/** A part of the screen. An edge that is left out is the screen's own. */
export type Area = Partial<Record<'top' | 'bottom' | 'left' | 'width' | 'height', number>>;

interface Shielded {
  id: number;
  area: Area;
}

/** How far the second half of a double tap may land from the first. */
const SPREAD = 40;

/**
 * Lets a tap act only on what the person saw. Whatever comes under a finger too late to have been aimed at is shielded
 * from touches for a moment. Keyboards and screen readers name their target, so no shield stops them.
 */
class TapGuard {
  /** What the person has just done, which explains a change that follows it. A key has no point. */
  action: { id: number; point: Point | null } | null = null;
  private uncovered: readonly Shielded[] = [];
  private lastId = 0;

  constructor() {
    makeAutoObservable<this, 'uncovered'>(
      this,
      { uncovered: observable.ref, action: observable.ref },
      { autoBind: true },
    );
  }

  /** Only the last press can be half of a double tap. */
  get shields(): readonly Shielded[] {
    if (!this.action?.point) return this.uncovered;
    const { id, point } = this.action;
    const area = { left: point.x - SPREAD, top: point.y - SPREAD, width: SPREAD * 2, height: SPREAD * 2 };
    return [...this.uncovered, { id, area }];
  }

  /** For how long a change that happens now may be hit by a tap meant for what was there before. */
  get settleTime(): number {
    if (!this.action) return TIMING.reaction;
    return this.action.point ? TIMING.doubleTap : 0;
  }

  /** A button was pressed at this point, or with null, a key. */
  acted(point: Point | null): void {
    this.action = { id: this.idFor(TIMING.doubleTap), point };
  }

  shield(area: Area, duration = this.settleTime): void {
    if (duration > 0) this.uncovered = [...this.uncovered, { id: this.idFor(duration), area }];
  }

  /** Names something that is forgotten after this long. */
  private idFor(duration: number): number {
    const id = ++this.lastId;
    setTimeout(() => this.forget(id), duration);
    return id;
  }

  private forget(id: number): void {
    if (this.action?.id === id) this.action = null;
    else this.uncovered = this.uncovered.filter((shielded) => shielded.id !== id);
  }
}

/** There is one screen, and its controls also show before the rest of the state exists. */
export const tapGuard = new TapGuard();
