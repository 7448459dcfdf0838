import { makeAutoObservable, observable } from 'mobx';
import type { GestureResponderEvent, ViewStyle } from 'react-native';
import { TIMING } from '../../consts/timing';

export interface Point {
  x: number;
  y: number;
}

/** A part of the screen. An edge that is left out is the screen's own. */
export type Area = Pick<ViewStyle, 'top' | 'bottom' | 'left' | 'width' | 'height'>;

/** How far the second half of a double tap may land from the first. */
const SPREAD = 40;

/** Where the finger or mouse was, or null for a press by the keyboard or a screen reader. */
export function pointOf(event?: GestureResponderEvent): Point | null {
  const { pageX: x, pageY: y = 0, detail }: Partial<MouseEvent> = (event?.nativeEvent ?? {}) as object;
  return x === undefined || (event?.type === 'click' && detail === 0) ? null : { x, y };
}

/**
 * Lets a tap act only on what the person saw. Whatever comes under a finger too late to have been aimed at is shielded
 * from touches for a moment. Keyboards and screen readers name their target, so no shield stops them.
 */
class TapGuard {
  shields: readonly { id: number; area: Area }[] = [];
  /** What the person has just done, which explains a change that follows it. */
  action: { isTouch: boolean } | null = null;
  private lastId = 0;

  constructor() {
    makeAutoObservable(this, { shields: observable.ref, action: observable.ref }, { autoBind: true });
  }

  /** For how long a change that happens now may be hit by a tap meant for what was there before. */
  get settleTime(): number {
    if (!this.action) return TIMING.reaction;
    return this.action.isTouch ? TIMING.doubleTap : 0;
  }

  /** A button was pressed at this point, or with null, a key. */
  acted(point: Point | null): void {
    const action = (this.action = { isTouch: point !== null });
    setTimeout(() => this.forget(action), TIMING.doubleTap);
    if (point) this.shield({ left: point.x - SPREAD, top: point.y - SPREAD, width: SPREAD * 2, height: SPREAD * 2 });
  }

  shield(area: Area, duration = this.settleTime): void {
    if (duration === 0) return;
    const id = ++this.lastId;
    this.shields = [...this.shields, { id, area }];
    setTimeout(() => this.lift(id), duration);
  }

  private forget(action: TapGuard['action']): void {
    if (this.action === action) this.action = null;
  }

  private lift(id: number): void {
    this.shields = this.shields.filter((shield) => shield.id !== id);
  }
}

export const tapGuard = new TapGuard();
