import { LIMITS } from '../model/limits';
import { reduceStore, targetOf, type StoreChange } from '../model/reducer';
import { isLive, pullBackRow, type StoreRow } from '../model/rows';
import { covers } from '../model/scope';
import { storeKey } from '../model/store-key';
import type { ChangeResult } from '../wire/types';
import { SERVER_LIMITS } from './limits';
import { needsNoRoom, type PendingWrite } from './pending-write';
import type { Stored } from './records';
import type { ShareRecord } from './repository';

function isTooLong(store: StoreRow): boolean {
  return JSON.stringify(store).length > SERVER_LIMITS.rowLength;
}

/** The limit that one more store would pass, if any. */
export function limitOnNewStore(
  stores: readonly StoreRow[],
  store: StoreRow,
): 'too-many-stores' | 'notebook-full' | 'not-allowed' | null {
  if (isLive(store) && stores.filter(isLive).length >= LIMITS.stores) return 'too-many-stores';
  if (stores.length >= SERVER_LIMITS.storeRows) return 'notebook-full';
  return isTooLong(store) ? 'not-allowed' : null;
}

function ownShareOf(write: PendingWrite, storeId: string): ShareRecord | undefined {
  return write.shares.find((share) => share.storeId === storeId && !share.stopped);
}

/**
 * The store of the same name that a new one merges into. Never one with its own share, whose members would see more.
 */
function twinOf(write: PendingWrite, store: StoreRow, live: readonly StoreRow[]): string | null {
  if (store.mergedInto && write.stores.has(store.mergedInto)) return write.unalias(store.mergedInto);
  if (store.deleted) return null;
  const key = storeKey(store.fields.name);
  return live.find(({ id, fields }) => storeKey(fields.name) === key && !ownShareOf(write, id))?.id ?? null;
}

function createStore(write: PendingWrite, store: StoreRow): ChangeResult {
  const stores = [...write.stores.values()].map(({ row }) => row);
  const row = { ...pullBackRow(store, write.now), mergedInto: twinOf(write, store, stores.filter(isLive)) };
  const refusal = write.isServerFull ? 'server-full' : limitOnNewStore(stores, row);
  if (refusal) return refusal;
  write.putStore({ row });
  return 'ok';
}

function writeStoreChange(write: PendingWrite, held: Stored<StoreRow>, change: StoreChange): ChangeResult {
  const row = reduceStore(held.row, change, write.access.caller.memberId);
  if (!row || row === held.row) return 'ok';
  if (write.isServerFull && !needsNoRoom(change)) return 'server-full';
  if (isTooLong(row)) return 'not-allowed';
  const endedShare = row.deleted ? ownShareOf(write, row.id) : undefined;
  if (endedShare && !write.access.isOwner) return 'not-allowed';
  if (endedShare) write.putShare({ ...endedShare, stopped: true });
  write.putStore({ ...held, row });
  return 'ok';
}

export function applyStoreChange(write: PendingWrite, change: StoreChange): ChangeResult {
  const id = targetOf(change);
  if (!covers(write.access.scope, id)) return 'not-allowed';
  if ('store' in change) {
    const existing = write.stores.get(id);
    if (!existing) return createStore(write, change.store);
    return writeStoreChange(write, existing, { ...change, store: pullBackRow(change.store, write.now) });
  }
  // Whoever deletes a store under its alias has not seen the store that it was merged into, and did not mean that one.
  const held = write.stores.get(change.op === 'delete-store' ? id : write.unalias(id));
  if (!held) return 'ok';
  if (change.op === 'delete-store') return writeStoreChange(write, held, change);
  const timed = write.timeEdit(held, change);
  return timed ? writeStoreChange(write, timed.held, { ...change, at: timed.at }) : 'ok';
}
