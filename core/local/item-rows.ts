import { reduceItem, type ItemChange } from '../model/reducer';
import { isOpen, newItemRow, stubOf, wasErased, withAmountStamp, type ItemRow } from '../model/rows';
import type { Place } from '../model/types';
import { isShared, placeOf, unalias } from './places';
import type { ItemRecord } from './records';
import type { Transaction } from './transaction';

/** Saves a row that the server does not have, and queues it if its place is shared. */
export function createItem(tx: Transaction, notebookId: string, row: ItemRow): void {
  const shared = isShared(tx, { notebookId, storeId: row.fields.storeId });
  tx.items.set(row.id, { notebookId, isShared: shared, row });
  if (shared) tx.enqueue(notebookId, { op: 'add-item', item: row });
}

export function changeItem(tx: Transaction, record: ItemRecord, change: ItemChange): void {
  const { notebookId } = record;
  const row = reduceItem(record.row, change, tx.device.memberId);
  if (!row || row === record.row) return;
  if (row.deleted && !record.isShared) return tx.items.delete(row.id);
  tx.items.set(row.id, { ...record, row });
  if (!record.isShared || !tx.notebooks.get(notebookId)?.cursor) return;
  const from = record.row.fields.storeId;
  tx.enqueue(notebookId, change, row.fields.storeId === from ? undefined : { from });
}

export function deleteItem(tx: Transaction, record: ItemRecord): void {
  changeItem(tx, record, { op: 'delete-item', id: record.row.id });
}

/** Makes a new item like this one. It takes along no tick and no member's id. Returns the new id. */
export function copyItem(tx: Transaction, row: ItemRow, { notebookId, storeId }: Place): string {
  const { memberId } = tx.device;
  const copy = newItemRow(tx.newId(), { ...row.fields, storeId }, [row.createdAt, memberId]);
  // The move is stamped now, or a partner's earlier tick of that line would take the old item for a repeat.
  if (isShared(tx, { notebookId, storeId })) copy.stamps.storeId = [tx.now(), memberId];
  createItem(tx, notebookId, withAmountStamp(copy, [row.stamps.amount[0], memberId]));
  for (const undo of tx.undos.values()) {
    if (undo.itemIds.includes(row.id)) tx.undos.set(undo.id, { ...undo, itemIds: [...undo.itemIds, copy.id] });
  }
  return copy.id;
}

/**
 * An item that stops being shared goes on under a new id. No private row then has a twin on the server or on another
 * phone, whose late changes could reach it.
 */
export function unshareItem(tx: Transaction, record: ItemRecord): void {
  copyItem(tx, record.row, placeOf(tx, record));
  tx.items.set(record.row.id, { ...record, row: stubOf({ id: record.row.id, deleted: true }) });
}

export function shareItem(tx: Transaction, record: ItemRecord): void {
  const place = placeOf(tx, record);
  if (record.isShared || !isShared(tx, place)) return;
  const fields = { ...record.row.fields, storeId: place.storeId };
  createItem(tx, record.notebookId, { ...record.row, fields, ticks: [], formerStoreIds: [] });
}

/** Shares or unshares an item that is back after an untick or an Undo, since its place may have changed meanwhile. */
export function matchItemToPlace(tx: Transaction, id: string): void {
  const record = tx.items.get(id);
  if (!record || !isOpen(record.row)) return;
  if (!record.isShared) return shareItem(tx, record);
  const { notebookId, row } = record;
  if (!wasErased(row) && isShared(tx, { notebookId, storeId: unalias(tx, row.fields.storeId) })) return;
  if (notebookId === tx.device.ownId) unshareItem(tx, record);
  else tx.items.set(id, { ...record, row: stubOf(row) });
}

/** Queues an unticked item whole, since the server no longer has it if the owner stopped sharing and shared again. */
export function sendWholeAgain(tx: Transaction, id: string): void {
  const record = tx.items.get(id);
  if (record?.notebookId !== tx.device.ownId || !isOpen(record.row)) return;
  tx.enqueue(record.notebookId, { op: 'add-item', item: record.row });
}
