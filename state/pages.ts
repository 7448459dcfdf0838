import { comparer, computed, makeAutoObservable, observable } from 'mobx';
import { TIMING } from '../consts/timing';
import { placeKey, placeOf } from '../core/model/line';
import type { Place, Store } from '../core/model/types';
import { t } from '../translations';
import type { LabelsState } from './labels';
import type { Line } from './line';
import type { ListsState } from './lists';
import type { OutlineState } from './outline';

export type Tab = { id: string; label: string; isShared: boolean } & (
  | { kind: 'all' }
  | { kind: 'store'; store: Store }
  /** A read-only copy. Its id is its notebook's. */
  | { kind: 'copy' }
);

export interface Heading {
  id: string;
  title: string;
  isShared: boolean;
}

export type Row = Line | Heading;

const ALL = 'all';

/** The tabs, the page that shows, and its rows. */
export class PagesState {
  private chosenId = ALL;
  private heldRows: readonly Row[] | null = null;
  private holdTimer: ReturnType<typeof setTimeout> | undefined = undefined;
  private isInRun = false;
  isTouched = false;

  constructor(
    private readonly outline: OutlineState,
    private readonly lists: ListsState,
    private readonly labels: LabelsState,
  ) {
    makeAutoObservable<this, 'heldRows' | 'holdTimer'>(
      this,
      { heldRows: observable.ref, holdTimer: false, rows: computed({ equals: comparer.shallow }) },
      { autoBind: true },
    );
  }

  get tabs(): Tab[] {
    const { outline, labels } = this;
    return [
      { kind: 'all', id: ALL, label: t('place.all'), isShared: outline.isShared({ notebookId: outline.intakeId }) },
      ...outline.stores.map((store): Tab => {
        // Where the whole notebook is shared and there is no other, the mark on All says it for every tab.
        const place = placeOf(store);
        const isShared = labels.isMixed ? outline.isShared(place) : outline.shareOf(place) !== undefined;
        return { kind: 'store', id: store.id, label: labels.store(store), isShared, store };
      }),
      ...outline.copies.map(({ id }): Tab => ({ kind: 'copy', id, label: labels.copy(id), isShared: false })),
    ];
  }

  get showingIndex(): number {
    return Math.max(
      0,
      this.tabs.findIndex(({ id }) => id === this.chosenId),
    );
  }

  get showing(): Tab {
    return this.tabs[this.showingIndex]!;
  }

  get showingStoreId(): string | null {
    return this.showing.kind === 'store' ? this.showing.id : null;
  }

  /** They stand still while a finger is down, and through a run of ticks. */
  get rows(): readonly Row[] {
    // Read even while held, so that letting go does not sort every place afresh.
    const { liveRows } = this;
    return this.heldRows ?? liveRows;
  }

  /** The places of a store's page, or with null, of All. */
  placesOn(storeId: string | null): Place[] {
    const stores = this.outline.stores.filter(({ id }) => storeId === null || id === storeId).map(placeOf);
    if (storeId !== null) return stores;
    return [...this.outline.wholeNotebooks.map(({ id }) => ({ notebookId: id, storeId: null })), ...stores];
  }

  show(tabId: string | null): void {
    this.chosenId = tabId ?? ALL;
    this.letRowsMove();
  }

  /** Returns whether there was a page to turn to. */
  turn(step: 1 | -1): boolean {
    const next = this.tabs[this.showingIndex + step];
    if (next) this.show(next.id);
    return next !== undefined;
  }

  followMerge(fromId: string, intoId: string): void {
    if (this.chosenId === fromId) this.chosenId = intoId;
  }

  setTouched(isTouched: boolean): void {
    this.isTouched = isTouched;
    this.holdRows();
  }

  /** After a tick, the finger is already on its way to the next row. */
  holdRowsWhileTicking(): void {
    this.isInRun = true;
    this.holdRows();
  }

  letRowsMove(): void {
    clearTimeout(this.holdTimer);
    this.isInRun = this.isTouched = false;
    this.heldRows = null;
  }

  private holdRows(): void {
    clearTimeout(this.holdTimer);
    this.heldRows = this.rows;
    if (!this.isTouched) this.holdTimer = setTimeout(this.letRowsMove, this.isInRun ? TIMING.run : TIMING.afterLift);
  }

  private get liveRows(): Row[] {
    const { kind, id } = this.showing;
    const places =
      kind === 'copy'
        ? [{ notebookId: id, storeId: null }, ...this.outline.storesOf(id).map(placeOf)]
        : this.placesOn(this.showingStoreId);
    return places.flatMap((place): Row[] => {
      const lines = this.lists.linesAt(place);
      const heading = kind !== 'store' && lines.length > 0 && this.headingOf(place);
      return heading ? [heading, ...lines] : lines;
    });
  }

  private headingOf(place: Place): Heading | null {
    const { isMixed } = this.labels;
    const store = this.outline.store(place.storeId);
    if (!store && !isMixed) return null;
    const title = store ? this.labels.store(store) : this.labels.notebook(place.notebookId);
    return { id: placeKey(place), title, isShared: isMixed && this.outline.isShared(place) };
  }
}
