import type { ItemChange, StoreChange } from './changes';
import { markDeleted, mergeFields, mergeItems, mergeTick, movedFrom } from './merge';
import { unpackItem } from './packed';
import { isStub, type ItemRow, type StoreRow } from './rows';

// The one reducer, for the phone and the server. Repeating a change does nothing, and only a whole row creates one.

export function reduceItem(row: ItemRow | undefined, change: ItemChange, by: string): ItemRow | undefined {
  if (!row) return 'item' in change ? unpackItem(change.item) : undefined;
  switch (change.op) {
    case 'add-item':
      return isStub(row) ? mergeItems(row, unpackItem(change.item)) : row;
    case 'restore-item':
      return mergeItems(row, unpackItem(change.item));
    case 'edit-item':
      return isStub(row)
        ? row
        : movedFrom(
            mergeFields(row, change.fields, () => [change.at, by]),
            row,
          );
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
