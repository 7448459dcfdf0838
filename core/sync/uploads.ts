import { pullBackRow } from '../model/future';
import { packItem } from '../model/packed';
import { isOpen, stubOf, wasErased, type ItemRow } from '../model/rows';
import { covers, type Scope } from '../model/scope';
import type { Draft } from './draft';
import { shareItem } from './item-writes';
import { hiddenIds, liveStores, openItems, sharedScope, unalias } from './places';

/** Far longer than a line is struck through. */
const UNTICKABLE_MS = 60_000;

/** Queues what a new share covers. Finished and just deleted items stay behind, and follow if they come back. */
export function uploadNewlyShared(draft: Draft, notebookId: string, before: Scope): void {
  const scope = sharedScope(draft, notebookId);
  for (const store of liveStores(draft, notebookId)) {
    if (!covers(scope, store.id) || covers(before, store.id)) continue;
    const row = pullBackRow(store, draft.now());
    draft.stores.set(row.id, { notebookId, row });
    draft.enqueue(notebookId, { op: 'restore-store', store: row });
  }
  const hidden = hiddenIds(draft);
  for (const item of openItems(draft, notebookId)) if (!hidden.has(item.row.id)) shareItem(draft, item);
}

function mayReopen(draft: Draft, row: ItemRow): boolean {
  const recently = draft.now() - UNTICKABLE_MS;
  return !row.deleted && !wasErased(row) && row.ticks.some(([by, at]) => by === draft.device.memberId && at > recently);
}

/** Queues every shared row for a server that was restored from a backup. Of a finished item, the marks are enough. */
export async function uploadEverything(draft: Draft, notebookId: string): Promise<void> {
  const scope = sharedScope(draft, notebookId);
  for (const entry of draft.queued(notebookId)) if (entry.change.op.startsWith('restore')) draft.dequeue(entry);

  // Oldest first, so that a name is free again before a later store takes it, and aliases after their stores.
  const stores = draft.stores
    .values()
    .filter((store) => store.notebookId === notebookId && covers(scope, store.row.id))
    .map(({ row }) => row)
    .sort((a, b) => Number(a.mergedInto !== null) - Number(b.mergedInto !== null) || a.createdAt - b.createdAt);
  for (const store of stores) draft.enqueue(notebookId, { op: 'restore-store', store });

  for (const row of await draft.recallShared(notebookId)) {
    const isWhole = (isOpen(row) || mayReopen(draft, row)) && covers(scope, unalias(draft, row.fields.storeId));
    draft.enqueue(notebookId, { op: 'restore-item', item: packItem(isWhole ? row : stubOf(row)) });
  }
}
