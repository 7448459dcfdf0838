import { computed, comparer, observable, runInAction, type IComputedValue } from 'mobx';
import { TIMING } from '../consts/timing';
import { byWalkingOrder, placeKey } from '../core/model/line';
import type { Place } from '../core/model/types';
import { UNDO_MS, type ClosedItem, type Replica, type Update } from '../core/replica';
import { t } from '../translations';
import type { Line } from './line';
import { LineIndex } from './line-index';
import type { NoticesState } from './notices';
import type { OutlineState } from './outline';

/** The lines on the pages, and ticking and deleting them. */
export class ListsState {
  readonly index = new LineIndex();
  private readonly sorted = new Map<string, IComputedValue<Line[]>>();
  private readonly saving = observable.set<Line>(undefined, { deep: false });

  constructor(
    private readonly replica: Replica,
    private readonly outline: OutlineState,
    private readonly notices: NoticesState,
  ) {
    this.apply({ items: replica.snapshot().items, closed: [] });
  }

  /** In walking order, with those being struck through. */
  linesAt(place: Place): Line[] {
    const key = placeKey(place);
    const lines = this.sorted.get(key) ?? computed(() => this.sort(place), { equals: comparer.shallow });
    this.sorted.set(key, lines);
    return lines.get();
  }

  /** Struck here, and not yet on disk. */
  isSaving(line: Line): boolean {
    return this.saving.has(line);
  }

  apply({ items, closed }: Pick<Update, 'items' | 'closed'>): void {
    runInAction(() => {
      const closedIds = new Set(closed.map(({ id }) => id));
      for (const item of closed) this.close(item, closedIds);
      for (const item of items) {
        const line = this.index.lineOf(item.id);
        if (line && this.saving.has(line)) continue;
        this.index.put(item);
      }
    });
  }

  /** Draws the strike-through at once, and takes it back if the tick cannot be saved. */
  async tick(line: Line): Promise<void> {
    if (line.strike) return;
    const { itemIds } = line;
    const struckAt = Date.now();
    runInAction(() => {
      this.saving.add(line);
      this.index.strike(line, { isMine: true, by: null });
    });
    const saved = await this.notices.attempt(this.replica.tick(itemIds));
    runInAction(() => {
      this.saving.delete(line);
      if (saved) return this.removeAfter(line, TIMING.strike - (Date.now() - struckAt));
      this.apply({ items: this.replica.snapshot().items.filter(({ id }) => itemIds.includes(id)), closed: [] });
      if (line.strike) this.index.remove(line);
    });
  }

  /** The checkbox: a tick, or the withdrawal of one's own. */
  async toggle(line: Line): Promise<void> {
    if (!line.strike) return this.tick(line);
    if (line.strike.isMine) await this.notices.attempt(this.replica.untick(line.itemIds));
  }

  async delete(line: Line): Promise<void> {
    const text = t('item.deleted', { name: line.face.name });
    const offerUndo = (undoId: string): void => this.offerUndo(text, () => this.replica.undoDelete(undoId));
    await this.notices.attempt(this.replica.deleteItems(line.itemIds).then(offerUndo));
  }

  /** Takes a line off by a spoken or typed command, and offers Undo. */
  async takeOff(line: Line, reason: 'got' | 'unwanted'): Promise<void> {
    if (reason === 'unwanted') return this.delete(line);
    await this.tick(line);
    if (line.strike) this.offerUndo(t('item.ticked', { name: line.face.name }), () => this.putBack(line));
  }

  /**
   * Mends a tick that was a slip, and resolves to the open line. Once the struck line has gone, its items are finished
   * for everyone, so this adds a new one. Rejects if that cannot be saved.
   */
  async putBack(line: Line): Promise<Line | undefined> {
    const { name, amount, category, iconKey, notebookId, storeId } = line.face;
    const destination = { notebookId, storeId };
    if (line.strike?.isMine && !line.isGone) await this.replica.untick(line.itemIds);
    else if (!this.index.openLine(destination, name))
      await this.replica.addItems([{ name, amount, category, iconKey, destination }]);
    return this.index.openLine(destination, name);
  }

  private offerUndo(text: string, undo: () => Promise<unknown>): void {
    const run = (): void => void this.notices.attempt(undo());
    this.notices.show({ text, duration: UNDO_MS, action: { label: t('item.undo'), run } });
  }

  private sort(place: Place): Line[] {
    const compare = byWalkingOrder(this.outline.store(place.storeId)?.aisleOrder);
    const faces = this.index.linesAt(place).map((line) => ({ line, face: line.face }));
    return faces.sort((a, b) => compare(a.face, b.face)).map(({ line }) => line);
  }

  private close({ id, tickedBy }: ClosedItem, closedIds: ReadonlySet<string>): void {
    const line = this.index.lineOf(id);
    if (!line || line.strike) return;
    if (!tickedBy || !line.itemIds.every((other) => closedIds.has(other))) return this.index.drop(id);
    this.index.strike(line, { isMine: tickedBy.isMe, by: tickedBy.isMe ? null : tickedBy.name });
    this.removeAfter(line, TIMING.strike);
  }

  private removeAfter(line: Line, delay: number): void {
    const { strike } = line;
    // An untick ends this strike, and a second tick starts another with a timer of its own.
    setTimeout(() => runInAction(() => strike && line.strike === strike && this.index.remove(line)), delay);
  }
}
