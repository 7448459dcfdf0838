import { LIMITS } from '../model/limits';
import type { Place } from '../model/types';
import type { StoreChange } from '../model/changes';
import { timeToBeat } from '../model/merge';
import { reduceStore } from '../model/reducer';
import { newStoreRow, type StoreFields, type StoreRow } from '../model/rows';
import { storeKey } from '../model/store-key';
import type { StoreRecord } from '../storage/records';
import type { Draft } from './draft';
import { isShared, liveStores, requireWritable, resolvePlace, sharedScope } from './places';
import { Problem } from './problem';
import { requiredText } from './text';

function storeNamed(stores: readonly StoreRow[], name: string): StoreRow | undefined {
  const key = storeKey(name);
  return stores.find((store) => storeKey(store.fields.name) === key);
}

/** The id of the notebook's store with this name, which is made if there is none. */
export function ensureStore(
  draft: Draft,
  notebookId: string,
  name: string,
  aisleOrder: readonly string[] = [],
): string {
  const stores = liveStores(draft, notebookId);
  const existing = storeNamed(stores, name);
  if (existing) return existing.id;
  const position = (stores.at(-1)?.fields.position ?? 0) + 1;
  const row = newStoreRow(draft.newId(), { name, position, aisleOrder }, draft.newStamp());
  draft.stores.set(row.id, { notebookId, row });
  if (isShared(draft, { notebookId, storeId: null })) draft.enqueue(notebookId, { op: 'add-store', store: row });
  return row.id;
}

export function addStore(draft: Draft, notebookId: string, typedName: string): string {
  const name = requiredText(typedName, LIMITS.storeName);
  const stores = liveStores(draft, notebookId);
  const existing = storeNamed(stores, name);
  requireWritable(draft, { notebookId, storeId: existing?.id ?? null });
  if (!existing && stores.length >= LIMITS.stores) throw new Problem('too-many-stores');
  return ensureStore(draft, notebookId, name);
}

/** The store that an id stands for, if it is still there and may be changed. */
export function writableStore(draft: Draft, id: string): StoreRecord {
  const notebookId = draft.stores.get(id)?.notebookId;
  const storeId = notebookId && resolvePlace(draft, notebookId, id).storeId;
  const record = storeId ? draft.stores.get(storeId) : undefined;
  if (!record) throw new Problem('not-allowed');
  requireWritable(draft, placeOfStore(record));
  return record;
}

function placeOfStore({ notebookId, row }: StoreRecord): Place {
  return { notebookId, storeId: row.id };
}

function changeStore(draft: Draft, record: StoreRecord, change: StoreChange): void {
  const row = reduceStore(record.row, change, draft.device.memberId);
  if (!row || row === record.row) return;
  const shared = isShared(draft, placeOfStore(record));
  if (row.deleted && !shared) return draft.stores.delete(row.id);
  draft.stores.set(row.id, { ...record, row });
  if (shared) draft.enqueue(record.notebookId, change);
}

export function editStore(draft: Draft, id: string, { name, position, aisleOrder }: Partial<StoreFields>): void {
  const record = writableStore(draft, id);
  const { row } = record;
  const fields: Partial<StoreFields> = {};
  if (name !== undefined) {
    fields.name = requiredText(name, LIMITS.storeName);
    const isNewKey = storeKey(fields.name) !== storeKey(row.fields.name);
    if (isNewKey && storeNamed(liveStores(draft, record.notebookId), fields.name)) throw new Problem('store-exists');
  }
  if (position !== undefined) {
    if (!Number.isFinite(position)) throw new Problem('invalid');
    fields.position = position;
  }
  if (aisleOrder) fields.aisleOrder = [...new Set(aisleOrder)];
  changeStore(draft, record, { op: 'edit-store', id: row.id, fields, at: timeToBeat(row, fields, draft.now()) });
}

export function deleteStore(draft: Draft, id: string): void {
  const record = writableStore(draft, id);
  const { notebookId, row } = record;
  if (notebookId !== draft.device.ownId && sharedScope(draft, notebookId).has(row.id)) throw new Problem('not-allowed');
  changeStore(draft, record, { op: 'delete-store', id: row.id });
}
