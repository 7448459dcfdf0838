import { LIMITS } from '../model/limits';
import { Problem } from '../model/problem';
import { reduceStore, timeToBeat, type StoreChange } from '../model/reducer';
import { newStoreRow, type StoreFields, type StoreRow } from '../model/rows';
import { storeKey } from '../model/store-key';
import { requiredText } from '../model/text';
import type { Place } from '../model/types';
import { keepBothAmounts } from './line-amounts';
import { isShared, itemsIn, liveStores, requireWritable, resolvePlace, sharedScope } from './places';
import type { StoreRecord } from './records';
import type { Transaction } from './transaction';

export function storeNamed(stores: readonly StoreRow[], name: string): StoreRow | undefined {
  const key = storeKey(name);
  return stores.find((store) => storeKey(store.fields.name) === key);
}

/** The id of the notebook's store with this name, which is made if there is none. */
export function ensureStore(
  tx: Transaction,
  notebookId: string,
  name: string,
  aisleOrder: readonly string[] = [],
): string {
  const stores = liveStores(tx, notebookId);
  const existing = storeNamed(stores, name);
  if (existing) return existing.id;
  const position = (stores.at(-1)?.fields.position ?? 0) + 1;
  const row = newStoreRow(tx.newId(), { name, position, aisleOrder }, tx.newStamp());
  tx.stores.set(row.id, { notebookId, row });
  if (isShared(tx, { notebookId, storeId: null })) tx.enqueue(notebookId, { op: 'add-store', store: row });
  return row.id;
}

export function addStore(tx: Transaction, notebookId: string, typedName: string): string {
  const name = requiredText(typedName, LIMITS.storeName);
  const stores = liveStores(tx, notebookId);
  const existing = storeNamed(stores, name);
  requireWritable(tx, { notebookId, storeId: existing?.id ?? null });
  if (!existing && stores.length >= LIMITS.stores) throw new Problem('too-many-stores');
  return ensureStore(tx, notebookId, name);
}

/** The store that an id or its alias stands for, if it is still there and may be changed. */
export function writableStore(tx: Transaction, id: string): StoreRecord {
  const notebookId = tx.stores.get(id)?.notebookId;
  const storeId = notebookId && resolvePlace(tx, notebookId, id).storeId;
  const record = storeId ? tx.stores.get(storeId) : undefined;
  if (!record) throw new Problem('not-allowed');
  requireWritable(tx, placeOfStore(record));
  return record;
}

export function placeOfStore({ notebookId, row }: StoreRecord): Place {
  return { notebookId, storeId: row.id };
}

function changeStore(tx: Transaction, record: StoreRecord, change: StoreChange): void {
  const row = reduceStore(record.row, change, tx.device.memberId);
  if (!row || row === record.row) return;
  const shared = isShared(tx, placeOfStore(record));
  if (row.deleted && !shared) return tx.stores.delete(row.id);
  tx.stores.set(row.id, { ...record, row });
  if (shared) tx.enqueue(record.notebookId, change);
}

export function editStore(tx: Transaction, id: string, { name, position, aisleOrder }: Partial<StoreFields>): void {
  const record = writableStore(tx, id);
  const { row } = record;
  const fields: Partial<StoreFields> = {};
  if (name !== undefined) {
    fields.name = requiredText(name, LIMITS.storeName);
    const isNewKey = storeKey(fields.name) !== storeKey(row.fields.name);
    if (isNewKey && storeNamed(liveStores(tx, record.notebookId), fields.name)) throw new Problem('store-exists');
  }
  if (position !== undefined) {
    if (!Number.isFinite(position)) throw new Problem('invalid');
    fields.position = position;
  }
  if (aisleOrder) fields.aisleOrder = [...new Set(aisleOrder)];
  const known = name === undefined ? record : { ...record, renamedFrom: undefined };
  changeStore(tx, known, { op: 'edit-store', id: row.id, fields, at: timeToBeat(row, fields, tx.now()) });
}

export function deleteStore(tx: Transaction, id: string): void {
  const record = writableStore(tx, id);
  const { notebookId, row } = record;
  if (notebookId !== tx.device.ownId && sharedScope(tx, notebookId).has(row.id)) throw new Problem('not-allowed');
  const itemIds = itemsIn(tx, placeOfStore(record)).map((item) => item.row.id);
  changeStore(tx, record, { op: 'delete-store', id: row.id });
  keepBothAmounts(tx, itemIds);
}
