import type { Place } from '../model/types';
import type { ItemChange } from '../model/changes';
import { packItem } from '../model/packed';
import { reduceItem } from '../model/reducer';
import { isOpen, newItemRow, stubOf, wasErased, type ItemRow } from '../model/rows';
import type { ItemRecord } from '../storage/records';
import type { Draft } from './draft';
import { isShared, placeOf, unalias } from './places';

/** Saves a row that the server does not have, and queues it if its place is shared. */
export function createItem(draft: Draft, notebookId: string, row: ItemRow): void {
  const shared = isShared(draft, { notebookId, storeId: row.fields.storeId });
  draft.items.set(row.id, { notebookId, isShared: shared, row });
  if (shared) draft.enqueue(notebookId, { op: 'add-item', item: packItem(row) });
}

export function changeItem(draft: Draft, record: ItemRecord, change: ItemChange): void {
  const { notebookId } = record;
  const row = reduceItem(record.row, change, draft.device.memberId);
  if (!row || row === record.row) return;
  if (row.deleted && !record.isShared) return draft.items.delete(row.id);
  draft.items.set(row.id, { ...record, row });
  if (!record.isShared || !draft.notebooks.get(notebookId)?.cursor) return;
  const from = record.row.fields.storeId;
  draft.enqueue(notebookId, change, row.fields.storeId === from ? undefined : { from });
}

export function deleteItem(draft: Draft, record: ItemRecord): void {
  changeItem(draft, record, { op: 'delete-item', id: record.row.id });
}

/** Makes a new item like this one. It takes along no tick and no member's id. */
export function copyItem(draft: Draft, row: ItemRow, { notebookId, storeId }: Place): void {
  const { memberId } = draft.device;
  const copy = newItemRow(draft.newId(), { ...row.fields, storeId }, [row.createdAt, memberId]);
  const stamps = { ...copy.stamps, amount: [row.stamps.amount[0], memberId] as const };
  createItem(draft, notebookId, { ...copy, stamps });
  for (const undo of draft.undos.values()) {
    if (undo.itemIds.includes(row.id)) draft.undos.set(undo.id, { ...undo, itemIds: [...undo.itemIds, copy.id] });
  }
}

/**
 * An item that stops being shared goes on under a new id. No private row then has a twin on the server or on another
 * phone, whose late changes could reach it.
 */
export function unshareItem(draft: Draft, record: ItemRecord): void {
  copyItem(draft, record.row, placeOf(draft, record));
  draft.items.set(record.row.id, { ...record, row: stubOf({ id: record.row.id, deleted: true }) });
}

export function shareItem(draft: Draft, record: ItemRecord): void {
  const place = placeOf(draft, record);
  if (record.isShared || !isShared(draft, place)) return;
  const fields = { ...record.row.fields, storeId: place.storeId };
  createItem(draft, record.notebookId, { ...record.row, fields, ticks: [], formerStoreIds: [] });
}

/** For an item that is back after an untick or an Undo: its place may have become shared or private meanwhile. */
export function settleItem(draft: Draft, id: string): void {
  const record = draft.items.get(id);
  if (!record || !isOpen(record.row)) return;
  if (!record.isShared) return shareItem(draft, record);
  const { notebookId, row } = record;
  if (!wasErased(row) && isShared(draft, { notebookId, storeId: unalias(draft, row.fields.storeId) })) return;
  if (notebookId === draft.device.ownId) unshareItem(draft, record);
  else draft.items.set(id, { ...record, row: stubOf(row) });
}

/** The server erased a finished item if its owner has since stopped sharing and shared again. Otherwise this does nothing. */
export function offerAgain(draft: Draft, id: string): void {
  const record = draft.items.get(id);
  if (record?.notebookId !== draft.device.ownId || !isOpen(record.row)) return;
  draft.enqueue(record.notebookId, { op: 'add-item', item: packItem(record.row) });
}
