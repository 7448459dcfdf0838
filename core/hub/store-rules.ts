import { LIMITS } from '../model/limits';
import { targetOf, type StoreChange } from '../model/changes';
import { pullBackRow } from '../model/future';
import { reduceStore } from '../model/reducer';
import { isLive, type StoreRow } from '../model/rows';
import { covers } from '../model/scope';
import { storeKey } from '../model/store-key';
import type { ChangeResult } from '../wire/types';
import type { Batch } from './batch';
import { pullBackEdit } from './pull-back';
import type { Kept } from './records';
import type { ShareRecord } from './types';

function ownShareOf(batch: Batch, storeId: string): ShareRecord | undefined {
  return batch.shares.find((share) => share.storeId === storeId && !share.stopped);
}

/** The store that a new one becomes an alias of. One with its own share is never that: its members would see more. */
function twinOf(batch: Batch, store: StoreRow, live: readonly StoreRow[]): string | null {
  if (store.mergedInto && batch.stores.has(store.mergedInto)) return batch.unalias(store.mergedInto);
  if (store.deleted) return null;
  const key = storeKey(store.fields.name);
  return live.find(({ id, fields }) => storeKey(fields.name) === key && !ownShareOf(batch, id))?.id ?? null;
}

function createStore(batch: Batch, store: StoreRow): ChangeResult {
  const live = [...batch.stores.values()].map(({ row }) => row).filter(isLive);
  const row = { ...pullBackRow(store, batch.now), mergedInto: twinOf(batch, store, live) };
  if (isLive(row) && live.length >= LIMITS.stores) return 'too-many-stores';
  batch.putStore({ row, notes: {} });
  return 'ok';
}

function reduce(batch: Batch, held: Kept<StoreRow>, change: StoreChange, notes = held.notes): ChangeResult {
  const row = reduceStore(held.row, change, batch.access.caller.memberId);
  if (!row || row === held.row) return 'ok';
  const endedShare = row.deleted ? ownShareOf(batch, row.id) : undefined;
  if (endedShare && !batch.access.isOwner) return 'not-allowed';
  if (endedShare) batch.putShare({ ...endedShare, stopped: true });
  batch.putStore({ row, notes });
  return 'ok';
}

export function applyStoreChange(batch: Batch, change: StoreChange): ChangeResult {
  const id = targetOf(change);
  if (!covers(batch.access.scope, id)) return 'not-allowed';
  if ('store' in change) {
    const existing = batch.stores.get(id);
    if (!existing) return createStore(batch, change.store);
    return reduce(batch, existing, { ...change, store: pullBackRow(change.store, batch.now) });
  }
  const held = batch.stores.get(batch.unalias(id));
  if (!held) return 'ok';
  if (change.op === 'delete-store') return reduce(batch, held, change);
  const timed = pullBackEdit(held, change, batch.access.caller.memberId, batch.now);
  return timed ? reduce(batch, held, { ...change, at: timed.at }, timed.notes) : 'ok';
}
