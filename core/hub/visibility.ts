// How much of a row a caller may see. Every row in a reply is decided here.
import { isStub, newStoreRow, stubOf, type ItemRow, type StoreRow } from '../model/rows';
import { covers, type Scope } from '../model/scope';
import { memberOf, type Access } from './access';
import { itemJson, readItem, type Stored } from './records';
import type { ItemRecord } from './repository';

/** A valid name, so that a phone can send the row back to a restored server. */
const WITHHELD_NAME = '-';

/** Whether the row is on the list now, or was at some time since the caller joined a share that covers it. */
function wasListedForCaller(access: Access, storeId: string | null, finishedVersion: number | undefined): boolean {
  if (finishedVersion === undefined || access.isOwner) return covers(access.scope, storeId);
  return access.shares
    .filter((share) => share.storeId === null || share.storeId === storeId)
    .some((share) => (memberOf(share, access.caller)?.joinedVersion ?? Infinity) < finishedVersion);
}

export function canRead(access: Access, { row, finishedVersion }: Stored<ItemRow>): boolean {
  return !isStub(row) && wasListedForCaller(access, row.fields.storeId, finishedVersion);
}

export function wasWithin(scope: Scope, row: ItemRow): boolean {
  return covers(scope, row.fields.storeId) || row.formerStoreIds.some((id) => scope.has(id));
}

/** The whole item if the caller may read it, a stub if it is or was in their shares, and otherwise nothing. */
export function visibleItem(access: Access, item: Stored<ItemRow>): ItemRow | null {
  const { scope } = access;
  const { row } = item;
  if (canRead(access, item)) return { ...row, formerStoreIds: row.formerStoreIds.filter((id) => covers(scope, id)) };
  return wasWithin(scope, row) ? stubOf(row, row.stamps.storeId) : null;
}

/** `visibleItem` as JSON. A member of the whole notebook sees an open item as it is stored, so that is not parsed. */
export function visibleItemJson(access: Access, record: ItemRecord): string | null {
  if (record.isOpen && access.scope.has(null)) return record.data;
  const row = visibleItem(access, readItem(record));
  return row && itemJson(row);
}

/** For a store in the caller's shares. A phone needs deleted and merged ones too, to know where their items go. */
export function visibleStore(access: Access, { row, finishedVersion }: Stored<StoreRow>): StoreRow {
  if (wasListedForCaller(access, row.id, finishedVersion)) return row;
  const { fields, stamps } = newStoreRow(row.id, { name: WITHHELD_NAME, position: 0, aisleOrder: [] }, [0, '']);
  return { ...row, fields, stamps };
}
