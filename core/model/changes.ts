import type { ItemFields, ItemRow, StoreFields, StoreRow } from './rows';

/** `restore` merges a whole row into a server that may have lost it; `add` leaves an existing row alone. */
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

/** The items that changes of one kind name. */
export function targetsOf(changes: readonly Change[], op: ItemChange['op']): string[] {
  return changes
    .filter(isItemChange)
    .filter((change) => change.op === op)
    .map(targetOf);
}
