import { shareItem } from '../local/item-rows';
import { hiddenIds, liveStores, openItems, sharedScope, unalias } from '../local/places';
import type { PendingChange } from '../local/records';
import type { Transaction } from '../local/transaction';
import { isItemChange, isStoreChange, targetOf, targetsOf } from '../model/reducer';
import { isOpen, isStub, pullBackRow, stubOf, wasErased, type ItemFields, type ItemRow } from '../model/rows';
import { covers, scopeOf, type Scope } from '../model/scope';

/** For this long a ticked item is uploaded with its text, in case it is unticked. The screen allows 1.5 s. */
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

/** A row sent as a stub may come back as one, without the text that an untick or a list of unsent ticks needs. */
function needsText(tx: Transaction, row: ItemRow, unsentTicks: ReadonlySet<string>): boolean {
  if (isOpen(row)) return true;
  if (row.deleted || isStub(row) || wasErased(row)) return false;
  const recently = tx.now() - UNTICKABLE_MS;
  return unsentTicks.has(row.id) || row.ticks.some(([by, at]) => by === tx.device.memberId && at > recently);
}

/** Queues every shared row for a server that was restored from a backup. A finished item goes as a stub. */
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

  const queued = tx.queued(notebookId).map(({ change }) => change);
  const unsentTicks = new Set(targetsOf(queued, 'tick'));
  const isSomeDenied = tx.notebooks.get(notebookId)?.shares.some(({ denial }) => denial);
  for (const row of await tx.loadSharedItems(notebookId)) {
    const isWhole = needsText(tx, row, unsentTicks) && covers(scope, unalias(tx, row.fields.storeId));
    if (isWhole) tx.enqueue(notebookId, { op: 'restore-item', item: row });
    // A moved row may have to wait for a denied share. Its stub does not, and brings back the ticks of its old place.
    const mayWait = isSomeDenied && row.formerStoreIds.length > 0;
    if (!isWhole || mayWait) tx.enqueue(notebookId, { op: 'restore-item', item: stubOf(row) });
  }
}

/** The queue without the changes that only a denied share covers. The server would refuse those, so they wait. */
export async function sendableQueue(tx: Transaction, notebookId: string): Promise<PendingChange[]> {
  const shares = tx.notebooks.get(notebookId)?.shares ?? [];
  const [held, inForce] = [scopeOf(shares), scopeOf(shares.filter(({ denial }) => !denial))];
  if (inForce.size === 0) return [];
  const waits = (storeId: string | null | undefined): boolean =>
    storeId !== undefined && !covers(inForce, storeId) && covers(held, storeId);

  const queue = tx.queued(notebookId);
  await tx.loadItems(
    queue
      .map(({ change }) => change)
      .filter(isItemChange)
      .map(targetOf),
  );
  // All of an item's changes wait together, so that they stay in order.
  const waitingIds = new Set<string>();
  for (const { change, from } of queue) {
    if (!isItemChange(change)) continue;
    const { fields }: { fields?: Partial<ItemFields> } =
      'item' in change ? change.item : 'fields' in change ? change : {};
    const places = [from, fields?.storeId, tx.items.get(targetOf(change))?.row.fields.storeId];
    if (places.some(waits)) waitingIds.add(targetOf(change));
  }
  return queue.filter(({ change }) => {
    if (isStoreChange(change)) return !waits(targetOf(change));
    // A stub has no text to leak, and a restored server may have its item in a share that is in force, so it never
    // waits.
    return !isItemChange(change) || !waitingIds.has(targetOf(change)) || ('item' in change && isStub(change.item));
  });
}
