import { LIMITS } from './limits';
import {
  isStub,
  type ItemFields,
  type ItemRow,
  type Stamp,
  type Stamped,
  type StoreFields,
  type StoreRow,
  type Tick,
} from './rows';

// The changes, and the one reducer that applies them on the phone and on the server. Repeating a change does nothing.
// A change with no effect returns the very row that it was given, so callers can compare by identity.

/**
 * `add` leaves an existing row alone. `restore` merges a whole row into it, for a server that may have lost changes.
 */
export type ItemChange =
  | { op: 'add-item' | 'restore-item'; item: ItemRow }
  | { op: 'edit-item'; id: string; fields: Partial<ItemFields>; at: number }
  | { op: 'tick' | 'untick'; id: string; at: number }
  | { op: 'delete-item'; id: string };

export type StoreChange =
  | { op: 'add-store' | 'restore-store'; store: StoreRow }
  | { op: 'edit-store'; id: string; fields: Partial<StoreFields>; at: number }
  | { op: 'delete-store'; id: string };

export interface NameChange {
  op: 'rename-member';
  name: string | null;
  at: number;
}

/** A change does not name its author: that is whoever sends it. */
export type Change = ItemChange | StoreChange | NameChange;

export function isStoreChange(change: Change): change is StoreChange {
  return change.op.endsWith('-store');
}

export function isItemChange(change: Change): change is ItemChange {
  return change.op !== 'rename-member' && !isStoreChange(change);
}

export function targetOf(change: ItemChange | StoreChange): string {
  if ('item' in change) return change.item.id;
  return 'store' in change ? change.store.id : change.id;
}

/** The ids of the items that the changes of one kind are about, each once. */
export function targetsOf(changes: readonly Change[], op: ItemChange['op']): string[] {
  const ofKind = changes.filter(isItemChange).filter((change) => change.op === op);
  return [...new Set(ofKind.map(targetOf))];
}

function isLater(stamp: Stamp, than: Stamp): boolean {
  return stamp[0] > than[0] || (stamp[0] === than[0] && stamp[1] > than[1]);
}

/** Takes each offered field whose stamp is later than the row's. */
function mergeFields<Fields extends object, Row extends Stamped<Fields>>(
  row: Row,
  offered: Partial<Fields>,
  stampOf: (field: keyof Fields) => Stamp,
): Row {
  const won = (Object.keys(row.fields) as (keyof Fields)[]).filter(
    (field) => offered[field] !== undefined && isLater(stampOf(field), row.stamps[field]),
  );
  if (won.length === 0) return row;
  return {
    ...row,
    fields: { ...row.fields, ...Object.fromEntries(won.map((field) => [field, offered[field]])) },
    stamps: { ...row.stamps, ...Object.fromEntries(won.map((field) => [field, stampOf(field)])) },
  };
}

export function mergeTick(row: ItemRow, tick: Tick): ItemRow {
  const [by, at, withdrawn] = tick;
  const held = row.ticks.find(([member]) => member === by);
  const isNews = !held || at > held[1] || (at === held[1] && withdrawn && !held[2]);
  if (!isNews) return row;
  const ticks = [...row.ticks.filter((other) => other !== held), tick];
  return { ...row, ticks: ticks.sort((a, b) => (a[0] < b[0] ? -1 : 1)) };
}

export function markDeleted<Row extends { deleted: boolean }>(row: Row): Row {
  return row.deleted ? row : { ...row, deleted: true };
}

/** Adds the other row's marks: its ticks, withdrawn ticks and deletion. A mark is never taken away. */
export function mergeMarks(row: ItemRow, other: ItemRow): ItemRow {
  const ticked = other.ticks.reduce(mergeTick, row);
  return other.deleted ? markDeleted(ticked) : ticked;
}

/** The row as this member may send it: with anyone's ticks, but only their own withdrawals. */
export function passedOnBy(memberId: string, row: ItemRow): ItemRow {
  return { ...row, ticks: row.ticks.filter(([by, , withdrawn]) => !withdrawn || by === memberId) };
}

export function withFormerStores(row: ItemRow, storeIds: readonly (string | null)[]): ItemRow {
  const news = storeIds.filter((id) => id !== null).filter((id) => !row.formerStoreIds.includes(id));
  if (news.length === 0) return row;
  return { ...row, formerStoreIds: [...new Set([...row.formerStoreIds, ...news])].slice(-LIMITS.stores) };
}

/** Adds the stores in which these other versions of the row were to its former stores. */
function movedFrom(row: ItemRow, ...versions: ItemRow[]): ItemRow {
  const elsewhere = versions.filter((other) => !isStub(other) && other.fields.storeId !== row.fields.storeId);
  return withFormerStores(
    row,
    elsewhere.map(({ fields }) => fields.storeId),
  );
}

function mergeItems(row: ItemRow, other: ItemRow): ItemRow {
  const marked = withFormerStores(mergeMarks(row, other), other.formerStoreIds);
  if (isStub(other)) return marked;
  const dated = isStub(row) ? { ...marked, createdAt: other.createdAt } : marked;
  return movedFrom(
    mergeFields(dated, other.fields, (field) => other.stamps[field]),
    row,
    other,
  );
}

/** A time for an edit that beats whatever its author saw in those fields, however wrong the author's clock is. */
export function timeToBeat<Fields extends object>(row: Stamped<Fields>, edit: Partial<Fields>, now: number): number {
  const edited = (Object.keys(row.fields) as (keyof Fields)[]).filter((field) => edit[field] !== undefined);
  return Math.max(now, ...edited.map((field) => row.stamps[field][0] + 1));
}

function editItem(row: ItemRow, edit: Partial<ItemFields>, stamp: Stamp): ItemRow {
  const amountKind = edit.amount === undefined ? undefined : (edit.amountKind ?? 'total');
  const edited = mergeFields<ItemFields, ItemRow>(row, { ...edit, amountKind }, () => stamp);
  return movedFrom(edited, row);
}

export function reduceItem(row: ItemRow | undefined, change: ItemChange, by: string): ItemRow | undefined {
  if (!row) return 'item' in change ? change.item : undefined;
  switch (change.op) {
    case 'add-item':
      return isStub(row) ? mergeItems(row, change.item) : row;
    case 'restore-item':
      return mergeItems(row, change.item);
    case 'edit-item':
      return isStub(row) ? row : editItem(row, change.fields, [change.at, by]);
    case 'tick':
    case 'untick':
      return mergeTick(row, [by, change.at, change.op === 'untick']);
    case 'delete-item':
      return markDeleted(row);
  }
}

export function reduceStore(row: StoreRow | undefined, change: StoreChange, by: string): StoreRow | undefined {
  if (!row) return 'store' in change ? change.store : undefined;
  switch (change.op) {
    case 'add-store':
      return row;
    case 'restore-store': {
      const merged = mergeFields(row, change.store.fields, (field) => change.store.stamps[field]);
      return change.store.deleted ? markDeleted(merged) : merged;
    }
    case 'edit-store':
      return mergeFields(row, change.fields, () => [change.at, by]);
    case 'delete-store':
      return markDeleted(row);
  }
}
