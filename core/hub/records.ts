import { packItem, unpackItem, type PackedItem } from '../model/packed';
import { isOpen, isStub, stubOf, type ItemRow, type StoreRow } from '../model/rows';
import { covers, type Scope } from '../model/scope';
import type { ItemRecord, StoreRecord } from './types';

/** What only the server knows of a row. */
export interface Notes {
  /** Edits whose far-future time was pulled back, so that a repeat is not taken for a later edit. */
  pulledBack?: readonly string[];
}

export interface Kept<Row> {
  row: Row;
  notes: Notes;
}

function readNotes(record: StoreRecord): Notes {
  return record.notes === null ? {} : (JSON.parse(record.notes) as Notes);
}

function writeNotes(notes: Notes): string | null {
  return Object.keys(notes).length > 0 ? JSON.stringify(notes) : null;
}

export function readItem(record: ItemRecord): Kept<ItemRow> {
  return { row: unpackItem(JSON.parse(record.data) as PackedItem), notes: readNotes(record) };
}

export function writeItem({ row, notes }: Kept<ItemRow>, version: number): ItemRecord {
  const data = JSON.stringify(packItem(row));
  return { id: row.id, version, storeId: row.fields.storeId, isOpen: isOpen(row), data, notes: writeNotes(notes) };
}

export function readStore(record: StoreRecord): Kept<StoreRow> {
  return { row: JSON.parse(record.data) as StoreRow, notes: readNotes(record) };
}

export function writeStore({ row, notes }: Kept<StoreRow>, version: number): StoreRecord {
  return { id: row.id, version, data: JSON.stringify(row), notes: writeNotes(notes) };
}

export function isWithin(scope: Scope, row: ItemRow): boolean {
  return !isStub(row) && covers(scope, row.fields.storeId);
}

export function wasWithin(scope: Scope, row: ItemRow): boolean {
  return covers(scope, row.fields.storeId) || row.formerStoreIds.some((id) => scope.has(id));
}

/** The one gate that items leave by: whole inside the scope, a stub once they have left it, else nothing. */
export function seenThrough(scope: Scope, row: ItemRow): ItemRow | null {
  if (isWithin(scope, row)) return { ...row, formerStoreIds: row.formerStoreIds.filter((id) => covers(scope, id)) };
  return wasWithin(scope, row) ? stubOf(row, row.stamps.storeId) : null;
}
