import { makeAutoObservable } from 'mobx';
import { LIMITS } from '../core/model/limits';
import { destinationFor, destinationKey } from '../core/model/destination';
import { placeOf } from '../core/model/line';
import { parseList } from '../core/parser';
import type { ParsedList } from '../core/parser/types';
import type { Destination, NewItem, Replica } from '../core/replica';
import { t } from '../translations';
import type { AisleMemory } from './aisle-memory';
import type { LabelsState } from './labels';
import type { ListsState } from './lists';
import type { NoticesState } from './notices';
import type { OutlineState } from './outline';
import type { PagesState } from './pages';

/** Items that are understood and placed, but not yet saved. */
export interface Batch extends Pick<ParsedList, 'leftOut' | 'clipped'> {
  items: readonly NewItem[];
}

export const EMPTY_BATCH: Batch = { items: [], leftOut: '', clipped: [] };

/** Turns words into items and saves them, whether they were spoken, typed or sent by the assistant. */
export class IntakeState {
  /** What is in the typing sheet. It stays when the sheet is closed without adding. */
  typed = '';

  constructor(
    private readonly replica: Replica,
    private readonly outline: OutlineState,
    private readonly lists: ListsState,
    private readonly pages: PagesState,
    private readonly labels: LabelsState,
    private readonly aisles: AisleMemory,
    private readonly notices: NoticesState,
  ) {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  /** Every place that an item can be sent to. */
  get places(): Destination[] {
    const storeless = this.outline.wholeNotebooks.map(({ id }) => ({ notebookId: id, storeId: null }));
    const inUse = storeless.filter(({ notebookId }) => this.labels.notebooksInUse.some(({ id }) => id === notebookId));
    return [...inUse, ...this.outline.stores.map(placeOf)];
  }

  get typedBatch(): Batch {
    return this.understand(this.typed, { spoken: false });
  }

  understand(text: string, { spoken }: { spoken: boolean }): Batch {
    const { stores, intakeId } = this.outline;
    const { items, leftOut, clipped } = parseList(text, { spoken, stores: stores.map(({ name }) => name) });
    const surroundings = { stores, intakeId, showingId: this.pages.showingStoreId };
    const placed = items.map(({ name, amount, store, ...guess }) => ({
      name,
      amount,
      ...this.aisles.place(name, guess),
      destination: destinationFor(store, surroundings),
    }));
    return { items: placed, leftOut, clipped };
  }

  isListed({ name, destination }: NewItem): boolean {
    return 'storeId' in destination && this.lists.index.openLine(destination, name) !== undefined;
  }

  setTyped(text: string): void {
    this.typed = text;
  }

  /** Rejects, keeping the text, if the items cannot be saved. */
  async addTyped(): Promise<void> {
    const { typed, typedBatch } = this;
    this.setTyped('');
    try {
      await this.add(typedBatch);
    } catch (error) {
      this.setTyped(typed);
      throw error;
    }
  }

  /** Rejects if the items cannot be saved. */
  async add({ items, leftOut, clipped }: Batch, onceKey?: string): Promise<void> {
    if (items.length > 0) {
      const text = this.summary(items);
      await this.replica.addItems(items, onceKey);
      this.notices.show({ text });
    }
    if (clipped.length > 0) this.notices.warn(t('add.clipped'), { quote: clipped.map((end) => `…${end}`).join('  ') });
    if (leftOut === '') return;
    const run = (): void => void this.notices.attempt(this.add(this.understand(leftOut, { spoken: false })));
    this.notices.warn(t('add.leftOut', LIMITS), { quote: leftOut, action: { label: t('add.addRest'), run } });
  }

  private summary(items: readonly NewItem[]): string {
    const places = new Map(items.map(({ destination }) => [destinationKey(destination), destination]));
    const names = [...places.values()].map((place) => this.labels.name(place));
    return names.length > 3 ? t('add.toMany', { count: names.length }) : t('add.to', { places: names.join(', ') });
  }
}
