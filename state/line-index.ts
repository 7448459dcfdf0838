import { createAtom, observable, type IAtom } from 'mobx';
import { lineKey, placeKey } from '../core/model/line';
import type { Item, Place } from '../core/model/types';
import { Line, type Strike } from './line';

/** The lines of one place, observed as a whole. */
class Shelf {
  readonly lines = new Set<Line>();
  readonly changes: IAtom = createAtom('shelf');
}

/** Files rows into lines, and lines into places, so that a change touches only its own line. */
export class LineIndex {
  private readonly byItem = new Map<string, Line>();
  private readonly openByKey = observable.map<string, Line>(undefined, { deep: false });
  private readonly shelves = new Map<string, Shelf>();

  /** Struck lines are among them until they are removed. */
  linesAt(place: Place): Line[] {
    const shelf = this.shelf(place);
    shelf.changes.reportObserved();
    return [...shelf.lines];
  }

  lineOf(itemId: string): Line | undefined {
    return this.byItem.get(itemId);
  }

  openLine(place: Place, name: string): Line | undefined {
    return this.openByKey.get(lineKey(place, name));
  }

  /** Files an open row that is new, changed or open again. */
  put(item: Item): void {
    const current = this.byItem.get(item.id);
    const key = lineKey(item, item.name);
    const target = this.openByKey.get(key);
    if (target) {
      if (current && current !== target) this.drop(item.id);
      target.setRows([...target.rows.filter((row) => row.id !== item.id), item]);
      this.byItem.set(item.id, target);
      return;
    }
    // A line outlives a rename, a move or an untick, so that its controls stay the same ones.
    const others = current && !current.strike ? current.rows.filter((row) => row.id !== item.id) : [];
    if (current) this.remove(current);
    const line = current ?? new Line(item);
    line.setRows([item]);
    line.setStrike(null);
    line.setGone(false);
    this.byItem.set(item.id, line);
    this.openByKey.set(key, line);
    this.shelf(item).lines.add(line);
    this.shelf(item).changes.reportChanged();
    others.forEach((row) => this.put(row));
  }

  /** Takes one row off its line, and the line off the page if that was its last. */
  drop(itemId: string): void {
    const line = this.byItem.get(itemId);
    if (!line) return;
    if (line.rows.length === 1) return this.remove(line);
    this.byItem.delete(itemId);
    line.setRows(line.rows.filter((row) => row.id !== itemId));
  }

  /** A struck line takes no more rows: asking for the same thing again makes a new line. */
  strike(line: Line, strike: Strike): void {
    line.setStrike(strike);
    this.unkey(line);
  }

  remove(line: Line): void {
    line.setGone(true);
    this.unkey(line);
    for (const { id } of line.rows) if (this.byItem.get(id) === line) this.byItem.delete(id);
    const shelf = this.shelf(line.face);
    if (shelf.lines.delete(line)) shelf.changes.reportChanged();
  }

  private unkey(line: Line): void {
    const key = lineKey(line.face, line.face.name);
    if (this.openByKey.get(key) === line) this.openByKey.delete(key);
  }

  private shelf(place: Place): Shelf {
    const key = placeKey(place);
    const shelf = this.shelves.get(key) ?? new Shelf();
    this.shelves.set(key, shelf);
    return shelf;
  }
}
