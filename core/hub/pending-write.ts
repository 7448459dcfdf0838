import { isItemChange, isStoreChange, targetOf, timeToBeat, type Change } from '../model/reducer';
import { isFarFuture, pullBackRow, type ItemRow, type Stamped, type StoreRow } from '../model/rows';
import type { Access } from './access';
import { nextVersion, readItem, readStore, withShare, writeItem, writeStore, type Stored } from './records';
import type { Commit, ExistingHead, NotebookWriter, ShareRecord } from './repository';

const REMEMBERED_EDITS = 50;

/** A full server still takes these changes, since they hardly make a row longer. */
export function needsNoRoom({ op }: Change): boolean {
  return op === 'tick' || op === 'untick' || op === 'delete-item' || op === 'delete-store';
}

/** What one push is about to write. The rows that it names are read at once, changed in memory, and saved at once. */
export class PendingWrite {
  /** Only those that the push names. */
  readonly items = new Map<string, Stored<ItemRow> | undefined>();
  /** All of them, if any change involves a store. */
  readonly stores = new Map<string, Stored<StoreRow>>();
  shares: readonly ShareRecord[];
  itemRows: number;
  /** Counted only if the push can add or reopen an item. */
  openItems = 0;
  /** Checked only if the push needs room. */
  isServerFull = false;

  private itemsPulledBack = 0;
  private readonly changedItems = new Map<string, Stored<ItemRow>>();
  private readonly changedStores = new Map<string, Stored<StoreRow>>();
  private readonly changedShares = new Map<string, ShareRecord>();

  constructor(
    private readonly writer: NotebookWriter,
    private readonly head: ExistingHead,
    readonly access: Access,
    readonly now: number,
  ) {
    this.shares = head.shares;
    this.itemRows = head.notebook.itemRows;
  }

  async load(changes: readonly Change[]): Promise<void> {
    const { writer } = this;
    for (const change of changes.filter(isItemChange)) this.items.set(targetOf(change), undefined);
    for (const record of await writer.itemsById([...this.items.keys()])) this.items.set(record.id, readItem(record));

    if (!changes.every(needsNoRoom)) this.isServerFull = await writer.isServerFull();
    const addsItems = changes.some((change) => 'item' in change);
    if (addsItems || changes.some(({ op }) => op === 'untick')) this.openItems = await writer.countOpenItems();
    const movesItems = changes.some((change) => change.op === 'edit-item' && change.fields.storeId);
    if (!addsItems && !movesItems && !changes.some(isStoreChange)) return;
    for (const record of await writer.storesSince(0)) this.stores.set(record.id, readStore(record));
  }

  /** An alias always points straight at a store that is not one. */
  unalias(storeId: string): string {
    return this.stores.get(storeId)?.row.mergedInto ?? storeId;
  }

  /**
   * The time that an edit gets: its own, or the server's if that is far in the future. `held` then remembers the edit,
   * and a repeat gives null, since it would otherwise beat every edit made in between.
   */
  timeEdit<Fields extends object, Row extends Stamped<Fields>>(
    held: Stored<Row>,
    edit: { fields: Partial<Fields>; at: number },
  ): { at: number; held: Stored<Row> } | null {
    const key = [this.access.caller.memberId, edit.at, ...Object.keys(edit.fields)].join();
    const { pulledBack = [] } = held;
    if (pulledBack.includes(key)) return null;
    if (!isFarFuture(edit.at, this.now)) return { at: edit.at, held };
    return {
      at: timeToBeat(held.row, edit.fields, this.now),
      held: { ...held, pulledBack: [...pulledBack, key].slice(-REMEMBERED_EDITS) },
    };
  }

  /** Each far-future row gets a later time than the last, so that "two more" still follows the amount it adds to. */
  pullBackItem(row: ItemRow): ItemRow {
    const pulled = pullBackRow(row, this.now + this.itemsPulledBack);
    if (pulled !== row) this.itemsPulledBack += 1;
    return pulled;
  }

  putItem(item: Stored<ItemRow>): void {
    if (!this.items.get(item.row.id)) this.itemRows += 1;
    this.items.set(item.row.id, item);
    this.changedItems.set(item.row.id, item);
  }

  putStore(store: Stored<StoreRow>): void {
    this.stores.set(store.row.id, store);
    this.changedStores.set(store.row.id, store);
  }

  putShare(share: ShareRecord): void {
    this.shares = withShare(this.shares, share);
    this.changedShares.set(share.id, share);
  }

  /** Resolves to undefined if nothing changed. */
  async save(): Promise<Commit | undefined> {
    const { writer, changedItems, changedStores, changedShares } = this;
    if (changedItems.size + changedStores.size + changedShares.size === 0) return undefined;
    const notebook = { ...nextVersion(this.head, { roster: changedShares.size > 0 }), itemRows: this.itemRows };
    const stores = [...changedStores.values()].map((store) => writeStore(store, notebook.version));
    const items = [...changedItems.values()].map((item) => writeItem(item, notebook.version));
    await writer.putNotebook(notebook);
    for (const share of changedShares.values()) await writer.putShare(share);
    await writer.putStores(stores);
    await writer.putItems(items);
    return { head: { ...this.head, notebook, shares: this.shares }, stores, items };
  }
}
