import { shareItem } from '../local/item-rows';
import { hiddenIds, liveStores, openItems, sharedScope, unalias } from '../local/places';
import type { Transaction } from '../local/transaction';
import { pullBackRow } from '../model/future';
import { packItem } from '../model/packed';
import { isOpen, stubOf, wasErased, type ItemRow } from '../model/rows';
import { covers, type Scope } from '../model/scope';

/** Far longer than a line is struck through. */
const UNTICKABLE_MS = 60_000;

/** Queues what a new share covers. Finished and just deleted items stay behind, and follow if they come back. */
export function uploadNewlyShared(tx: Transaction, notebookId: string, before: Scope): void {
  const scope = sharedScope(tx, notebookId);
  for (const store of liveStores(tx, notebookId)) {
    if (!covers(scope, store.id) || covers(before, store.id)) continue;
    const row = pullBackRow(store, tx.now());
    tx.stores.set(row.id, { notebookId, row });
    tx.enqueue(notebookId, { op: 'restore-store', store: row });
  }
  const hidden = hiddenIds(tx);
  for (const item of openItems(tx, notebookId)) if (!hidden.has(item.row.id)) shareItem(tx, item);
}

function mayReopen(tx: Transaction, row: ItemRow): boolean {
  const recently = tx.now() - UNTICKABLE_MS;
  return !row.deleted && !wasErased(row) && row.ticks.some(([by, at]) => by === tx.device.memberId && at > recently);
}

/** Queues every shared row for a server that was restored from a backup. Of a finished item, the marks are enough. */
export async function uploadEverything(tx: Transaction, notebookId: string): Promise<void> {
  const scope = sharedScope(tx, notebookId);
  for (const entry of tx.queued(notebookId)) if (entry.change.op.startsWith('restore')) tx.dequeue(entry);

  // Oldest first, so that a name is free again before a later store takes it, and aliases after their stores.
  const stores = tx.stores
    .values()
    .filter((store) => store.notebookId === notebookId && covers(scope, store.row.id))
    .map(({ row }) => row)
    .sort((a, b) => Number(a.mergedInto !== null) - Number(b.mergedInto !== null) || a.createdAt - b.createdAt);
  for (const store of stores) tx.enqueue(notebookId, { op: 'restore-store', store });

  for (const row of await tx.loadSharedItems(notebookId)) {
    const isWhole = (isOpen(row) || mayReopen(tx, row)) && covers(scope, unalias(tx, row.fields.storeId));
    tx.enqueue(notebookId, { op: 'restore-item', item: packItem(isWhole ? row : stubOf(row)) });
  }
}
