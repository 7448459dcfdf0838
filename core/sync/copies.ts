import { LIMITS } from '../model/limits';
import { covers } from '../model/scope';
import type { ItemRecord } from '../storage/records';
import type { Draft } from './draft';
import { requireRoom } from './item-actions';
import { copyItem, deleteItem } from './item-writes';
import { addNotebook, hiddenIds, isShared, liveStores, openItems, placeOf, sharedScope } from './places';
import { Problem } from './problem';
import { deleteStore, ensureStore } from './store-actions';

/** Copies the stores that `takes` picks, and with null All, into another notebook. Returns what it copied from. */
export function copyLists(
  draft: Draft,
  fromId: string,
  intoId: string,
  takes: (storeId: string | null) => boolean = () => true,
): { storeIds: string[]; items: ItemRecord[] } {
  const homes = new Map<string | null, string>();
  const stores = liveStores(draft, fromId).filter(({ id }) => takes(id));
  for (const { id, fields } of stores) {
    const home = ensureStore(draft, intoId, fields.name, fields.aisleOrder);
    homes.set(id, home);
    draft.notices.push({ kind: 'store-merged', fromId: id, intoId: home });
  }
  const hidden = hiddenIds(draft);
  const items = openItems(draft, fromId).filter(
    (item) => takes(placeOf(draft, item).storeId) && !hidden.has(item.row.id),
  );
  for (const item of items) {
    copyItem(draft, item.row, { notebookId: intoId, storeId: homes.get(placeOf(draft, item).storeId) ?? null });
  }
  return { storeIds: stores.map(({ id }) => id), items };
}

/** Moves the phone's unshared lists into a joined notebook. What the server has no room for comes back refused. */
export function bringOwnLists(draft: Draft, intoId: string): void {
  const { ownId } = draft.device;
  const shared = sharedScope(draft, ownId);
  const { storeIds, items } = copyLists(draft, ownId, intoId, (storeId) => !covers(shared, storeId));
  for (const item of items) deleteItem(draft, item);
  for (const id of storeIds) deleteStore(draft, id);
}

/** Keeps items that the server will not have: in the phone's own All, or in a copy if others can see that. */
export function keepPrivately(draft: Draft, items: readonly ItemRecord[]): void {
  if (items.length === 0) return;
  const { ownId } = draft.device;
  const isPrivate = !isShared(draft, { notebookId: ownId, storeId: null });
  const notebookId = isPrivate ? ownId : addNotebook(draft, draft.newId(), 'copy', null);
  for (const { row } of items) copyItem(draft, row, { notebookId, storeId: null });
}

export function discardCopy(draft: Draft, notebookId: string): void {
  if (draft.notebooks.get(notebookId)?.kind !== 'copy') throw new Problem('not-allowed');
  draft.eraseNotebook(notebookId);
}

export function adoptCopy(draft: Draft, notebookId: string): void {
  const { ownId } = draft.device;
  copyLists(draft, notebookId, ownId);
  discardCopy(draft, notebookId);
  requireRoom(draft, ownId);
  if (liveStores(draft, ownId).length > LIMITS.stores) throw new Problem('too-many-stores');
}
