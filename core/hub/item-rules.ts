import { targetOf, type ItemChange } from '../model/changes';
import { pullBackRow } from '../model/future';
import { LIMITS } from '../model/limits';
import { passedOnBy, reduceItem, withFormerStores } from '../model/reducer';
import { isOpen, isStub, stubOf, type ItemRow } from '../model/rows';
import { covers, storesOf } from '../model/scope';
import type { ChangeResult, Refusal } from '../wire/types';
import { SERVER_LIMITS } from './limits';
import { needsNoRoom, type PendingWrite } from './pending-write';
import { itemJson, type Stored } from './records';
import { canRead, wasWithin } from './visibility';

type Held = Stored<ItemRow> | undefined;

/** The most that one tick adds to a row's JSON. */
const TICK_LENGTH = 64;

function passedLimit(
  write: PendingWrite,
  before: ItemRow | undefined,
  row: ItemRow,
  change: ItemChange,
): Refusal | null {
  const wasOpen = before !== undefined && isOpen(before);
  const { length } = itemJson(row);
  // No limit keeps an item on the list, also when its tick comes back after a restore.
  if (wasOpen && !isOpen(row) && length <= itemJson(before).length + TICK_LENGTH) return null;
  if (write.isServerFull && !needsNoRoom(change)) return 'server-full';
  if (!before && write.itemRows >= SERVER_LIMITS.itemRows) return 'notebook-full';
  if (!wasOpen && isOpen(row) && write.openItems >= LIMITS.openItems) return 'too-many-items';
  return length > SERVER_LIMITS.rowLength ? 'not-allowed' : null;
}

/** Runs the reducer, and keeps the result unless it would leave the caller's shares or pass a limit. */
function reduce(write: PendingWrite, held: Held, change: ItemChange): ChangeResult {
  const { scope, caller } = write.access;
  const before = held?.row;
  const row = reduceItem(before, change, caller.memberId);
  if (!row || row === before) return 'ok';

  const isPlacedAnew = !isStub(row) && row.fields.storeId !== before?.fields.storeId;
  if (isPlacedAnew && !covers(scope, row.fields.storeId)) return 'not-allowed';
  const refusal = passedLimit(write, before, row, change);
  if (refusal) return refusal;

  write.openItems += Number(isOpen(row)) - Number(before !== undefined && isOpen(before));
  write.putItem({ ...held, row });
  return 'ok';
}

/** The part of a whole row, added or restored, that its sender has the right to write. */
function allowedPart(write: PendingWrite, held: Held, sent: ItemRow): ItemRow {
  const { scope, caller } = write.access;
  const row = passedOnBy(caller.memberId, pullBackRow(sent, write.now));
  const isHeldWhole = held !== undefined && !isStub(held.row);

  // Otherwise anyone who knew an item's id could move it into their own share, and read it.
  if (isHeldWhole && !canRead(write.access, held)) return stubOf(row);
  // After a restore the ticks may arrive before their item, and then wait for it in a stub.
  if (isStub(row)) return withFormerStores(stubOf(row), isHeldWhole ? [] : storesOf(scope));
  const { storeId } = row.fields;
  return {
    ...row,
    fields: { ...row.fields, storeId: storeId && write.unalias(storeId) },
    formerStoreIds: row.formerStoreIds.map((id) => write.unalias(id)).filter((id) => covers(scope, id)),
  };
}

function edit(write: PendingWrite, held: Stored<ItemRow>, change: ItemChange & { op: 'edit-item' }): ChangeResult {
  const { access } = write;
  if (isStub(held.row) || !covers(access.scope, held.row.fields.storeId)) return 'not-allowed';
  // Moving an item from before one joined into a store that one had joined earlier would reveal it.
  const timed = canRead(access, held) && write.timeEdit(held, change);
  if (!timed) return 'ok';
  const { storeId } = change.fields;
  const fields = storeId ? { ...change.fields, storeId: write.unalias(storeId) } : change.fields;
  return reduce(write, timed.held, { ...change, fields, at: timed.at });
}

export function applyItemChange(write: PendingWrite, change: ItemChange): ChangeResult {
  const held = write.items.get(targetOf(change));
  // A tick or a delete follows an item out of the caller's share. An item that was never in it might as well not exist.
  const isKnown = held !== undefined && wasWithin(write.access.scope, held.row);
  if ('item' in change) {
    if (held && !isStub(held.row) && !isKnown) return 'ok';
    const row = allowedPart(write, held, change.item);
    return reduce(write, held, { op: isStub(row) ? 'restore-item' : change.op, item: row });
  }
  if (!isKnown) return 'ok';
  return change.op === 'edit-item' ? edit(write, held, change) : reduce(write, held, change);
}
