import { LIMITS } from '../model/limits';
import { targetOf, type ItemChange } from '../model/changes';
import { pullBackRow } from '../model/future';
import { withFormerStores } from '../model/merge';
import { packItem, unpackItem } from '../model/packed';
import { reduceItem } from '../model/reducer';
import { isOpen, isStub, stubOf, type ItemRow } from '../model/rows';
import { covers, storesOf } from '../model/scope';
import type { ChangeResult } from '../wire/types';
import type { Batch } from './batch';
import { pullBackEdit } from './pull-back';
import { isWithin, wasWithin, type Kept } from './records';

type Held = Kept<ItemRow> | undefined;

/** Runs the reducer, and keeps the result unless it would leave the caller's shares or pass the limit. */
function reduce(batch: Batch, held: Held, change: ItemChange, notes = held?.notes ?? {}): ChangeResult {
  const { scope, caller } = batch.access;
  const before = held?.row;
  const row = reduceItem(before, change, caller.memberId);
  if (!row || row === before) return 'ok';

  const from = before && !isStub(before) ? before.fields.storeId : undefined;
  const isPlacedAnew = !isStub(row) && row.fields.storeId !== from;
  if (isPlacedAnew && !covers(scope, row.fields.storeId)) return 'not-allowed';
  if (from === undefined && isOpen(row) && batch.openItems >= LIMITS.openItems) return 'too-many-items';

  batch.openItems += Number(isOpen(row)) - Number(before !== undefined && isOpen(before));
  batch.putItem({ row, notes });
  return 'ok';
}

function putRow(batch: Batch, held: Held, change: Extract<ItemChange, { item: unknown }>): ChangeResult {
  const { scope } = batch.access;
  const offered = pullBackRow(unpackItem(change.item), batch.now);
  const restore = (row: ItemRow): ChangeResult => reduce(batch, held, { op: 'restore-item', item: packItem(row) });

  // Otherwise anyone who knew an item's id could move it into their own share, and read it.
  if (held && !isStub(held.row) && !isWithin(scope, held.row))
    return wasWithin(scope, held.row) ? restore(stubOf(offered)) : 'ok';
  if (isStub(offered)) {
    // After a restore the marks may arrive before their item, and then wait for it in a stub.
    const isWaiting = !held || isStub(held.row);
    return restore(withFormerStores(stubOf(offered), isWaiting ? storesOf(scope) : []));
  }
  const { storeId } = offered.fields;
  const fields = { ...offered.fields, storeId: storeId && batch.unalias(storeId) };
  const formerStoreIds = offered.formerStoreIds.map((id) => batch.unalias(id)).filter((id) => covers(scope, id));
  return reduce(batch, held, { op: change.op, item: packItem({ ...offered, fields, formerStoreIds }) });
}

function editRow(batch: Batch, held: Kept<ItemRow>, change: Extract<ItemChange, { op: 'edit-item' }>): ChangeResult {
  if (!isWithin(batch.access.scope, held.row)) return 'not-allowed';
  const timed = pullBackEdit(held, change, batch.access.caller.memberId, batch.now);
  if (!timed) return 'ok';
  const { storeId } = change.fields;
  const fields = storeId ? { ...change.fields, storeId: batch.unalias(storeId) } : change.fields;
  return reduce(batch, held, { ...change, fields, at: timed.at }, timed.notes);
}

export function applyItemChange(batch: Batch, change: ItemChange): ChangeResult {
  const held = batch.items.get(targetOf(change));
  if ('item' in change) return putRow(batch, held, change);
  // A tick or a delete follows an item out of the caller's share. An item that was never in it might as well not exist.
  if (!held || !wasWithin(batch.access.scope, held.row)) return 'ok';
  return change.op === 'edit-item' ? editRow(batch, held, change) : reduce(batch, held, change);
}
