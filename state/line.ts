import { makeAutoObservable, observable } from 'mobx';
import { faceOf } from '../core/model/line';
import type { Item } from '../core/model/types';

export interface Strike {
  isMine: boolean;
  /** Who ticked it, when that was someone else. */
  by: string | null;
}

let lastId = 0;

/** One handwritten line: the open rows of one place and name. A line that has gone keeps its last rows. */
export class Line {
  readonly id = `line-${++lastId}`;
  rows: readonly Item[] = [];
  /** What the line shows: its oldest row, with the amount of them all. */
  face: Item;
  strike: Strike | null = null;
  /** It has left the list, though a page may still be keeping its place. */
  isGone = false;

  constructor(first: Item) {
    this.rows = [first];
    this.face = first;
    makeAutoObservable(this, { id: false, rows: observable.ref, face: observable.ref, strike: observable.ref });
  }

  get itemIds(): string[] {
    return this.rows.map((row) => row.id);
  }

  setRows(rows: readonly Item[]): void {
    this.rows = rows;
    this.face = faceOf(rows);
  }

  setGone(isGone: boolean): void {
    this.isGone = isGone;
  }

  setStrike(strike: Strike | null): void {
    this.strike = strike;
  }
}
