import { isStoreChange, isItemChange, targetOf, type Change } from '../model/changes';
import type { ItemRow, StoreRow } from '../model/rows';
import { nextVersion, withShare, type Access, type ExistingHead } from './access';
import { readItem, readStore, writeItem, writeStore, type Kept } from './records';
import type { NotebookWriter, ShareRecord } from './types';

/** One push at work: the rows that it names are read at once, changed in memory, and written at once. */
export class Batch {
  /** Only those that the push names. */
  readonly items = new Map<string, Kept<ItemRow> | undefined>();
  /** All of them, if any change involves a store. */
  readonly stores = new Map<string, Kept<StoreRow>>();
  /** Counted only if the push adds items. */
  openItems = 0;
  shares: readonly ShareRecord[];

  private readonly changedItems = new Map<string, Kept<ItemRow>>();
  private readonly changedStores = new Map<string, Kept<StoreRow>>();
  private readonly changedShares = new Map<string, ShareRecord>();

  constructor(
    private readonly writer: NotebookWriter,
    private readonly head: ExistingHead,
    readonly access: Access,
    readonly now: number,
  ) {
    this.shares = head.shares;
  }

  async load(changes: readonly Change[]): Promise<void> {
    for (const change of changes.filter(isItemChange)) this.items.set(targetOf(change), undefined);
    for (const record of await this.writer.itemsById([...this.items.keys()]))
      this.items.set(record.id, readItem(record));

    const addsItems = changes.some((change) => 'item' in change);
    if (addsItems) this.openItems = await this.writer.countOpenItems(null);
    const movesItems = changes.some((change) => change.op === 'edit-item' && change.fields.storeId);
    if (!addsItems && !movesItems && !changes.some(isStoreChange)) return;
    for (const record of await this.writer.storesSince(0)) this.stores.set(record.id, readStore(record));
  }

  /** An alias always points straight at a store that is not one. */
  unalias(storeId: string): string {
    return this.stores.get(storeId)?.row.mergedInto ?? storeId;
  }

  putItem(item: Kept<ItemRow>): void {
    this.items.set(item.row.id, item);
    this.changedItems.set(item.row.id, item);
  }

  putStore(store: Kept<StoreRow>): void {
    this.stores.set(store.row.id, store);
    this.changedStores.set(store.row.id, store);
  }

  putShare(share: ShareRecord): void {
    this.shares = withShare(this.shares, share);
    this.changedShares.set(share.id, share);
  }

  /** Resolves to the notebook's new head, which is the old one if nothing changed. */
  async save(): Promise<ExistingHead> {
    const { writer, changedItems, changedStores, changedShares } = this;
    if (changedItems.size + changedStores.size + changedShares.size === 0) return this.head;
    const notebook = nextVersion(this.head, { roster: changedShares.size > 0 });
    await writer.putNotebook(notebook);
    for (const share of changedShares.values()) await writer.putShare(share);
    await writer.putStores([...changedStores.values()].map((store) => writeStore(store, notebook.version)));
    await writer.putItems([...changedItems.values()].map((item) => writeItem(item, notebook.version)));
    return { ...this.head, notebook, shares: this.shares };
  }
}
