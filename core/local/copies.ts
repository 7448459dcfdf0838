import { groupBy } from '../model/collections';
import { LIMITS } from '../model/limits';
import { Problem } from '../model/problem';
import { covers } from '../model/scope';
import type { Place } from '../model/types';
import { copyItem, deleteItem } from './item-rows';
import { keepBothAmounts } from './line-amounts';
import { addNotebook, hiddenIds, isShared, liveStores, openItems, placeOf, requireRoom, sharedScope } from './places';
import type { ItemRecord, NotebookRecord } from './records';
import { deleteStore, ensureStore, storeNamed } from './stores';
import type { Transaction } from './transaction';

function copyItems(tx: Transaction, items: readonly ItemRecord[], homeOf: (storeId: string | null) => Place): void {
  const byStore = [...groupBy(items, (item) => placeOf(tx, item).storeId)];
  keepBothAmounts(tx, ...byStore.map(([storeId, group]) => group.map(({ row }) => copyItem(tx, row, homeOf(storeId)))));
}

/** Copies the stores that `takes` picks, and with null All, into another notebook. Returns what it copied from. */
export function copyLists(
  tx: Transaction,
  fromId: string,
  intoId: string,
  takes: (storeId: string | null) => boolean = () => true,
): { storeIds: string[]; items: ItemRecord[] } {
  const homes = new Map<string | null, string>();
  const stores = liveStores(tx, fromId).filter(({ id }) => takes(id));
  for (const { id, fields } of stores) {
    const home = ensureStore(tx, intoId, fields.name, fields.aisleOrder);
    homes.set(id, home);
    tx.notices.push({ kind: 'store-merged', fromId: id, intoId: home });
  }
  const hidden = hiddenIds(tx);
  const items = openItems(tx, fromId).filter((item) => takes(placeOf(tx, item).storeId) && !hidden.has(item.row.id));
  copyItems(tx, items, (storeId) => ({ notebookId: intoId, storeId: homes.get(storeId) ?? null }));
  return { storeIds: stores.map(({ id }) => id), items };
}

/** Moves the phone's unshared lists into a joined notebook. What the server has no room for comes back refused. */
export function bringOwnLists(tx: Transaction, intoId: string): void {
  const { ownId } = tx.device;
  const shared = sharedScope(tx, ownId);
  const { storeIds, items } = copyLists(tx, ownId, intoId, (storeId) => !covers(shared, storeId));
  for (const item of items) deleteItem(tx, item);
  for (const id of storeIds) deleteStore(tx, id);
  const into = tx.notebooks.get(intoId);
  if (into && storeIds.length + items.length > 0) tx.notebooks.set(intoId, { ...into, broughtOwn: true });
}

/** Copies lists into the phone's own notebook, or into a read-only copy if others would see them there. */
export function copyPrivately(tx: Transaction, from: NotebookRecord, takes: (storeId: string | null) => boolean): void {
  const { ownId } = tx.device;
  const shared = sharedScope(tx, ownId);
  const sharedStores = liveStores(tx, ownId).filter(({ id }) => shared.has(id));
  const wouldShare =
    shared.has(null) ||
    liveStores(tx, from.id).some(({ id, fields }) => takes(id) && storeNamed(sharedStores, fields.name));
  copyLists(tx, from.id, wouldShare ? addNotebook(tx, tx.newId(), 'copy', from.ownerName) : ownId, takes);
}

/** There is only one, however many adds are refused. */
function copyForUnsentItems(tx: Transaction): string {
  const existing = tx.notebooks.values().find(({ holdsUnsentItems }) => holdsUnsentItems);
  if (existing) return existing.id;
  const id = addNotebook(tx, tx.newId(), 'copy', null);
  tx.notebooks.set(id, { ...tx.notebooks.get(id)!, holdsUnsentItems: true });
  return id;
}

/** Keeps items that the server will not have: in the phone's own All, or in a copy if others can see that. */
export function keepPrivately(tx: Transaction, items: readonly ItemRecord[]): void {
  if (items.length === 0) return;
  const { ownId } = tx.device;
  const isPrivate = !isShared(tx, { notebookId: ownId, storeId: null });
  const notebookId = isPrivate ? ownId : copyForUnsentItems(tx);
  copyItems(tx, items, () => ({ notebookId, storeId: null }));
}

export function discardCopy(tx: Transaction, notebookId: string): void {
  if (tx.notebooks.get(notebookId)?.kind !== 'copy') throw new Problem('not-allowed');
  tx.eraseNotebook(notebookId);
}

export function adoptCopy(tx: Transaction, notebookId: string): void {
  const { ownId } = tx.device;
  copyLists(tx, notebookId, ownId);
  discardCopy(tx, notebookId);
  requireRoom(tx, ownId);
  if (liveStores(tx, ownId).length > LIMITS.stores) throw new Problem('too-many-stores');
}
