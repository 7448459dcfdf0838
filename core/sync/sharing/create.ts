import { findShare, givenName, isShared } from '../../local/places';
import { writableStore } from '../../local/stores';
import type { Transaction } from '../../local/transaction';
import { viewShare } from '../../local/view';
import { LIMITS } from '../../model/limits';
import { Problem } from '../../model/problem';
import { optionalText } from '../../model/text';
import type { Share } from '../../model/types';
import { applyReply, startRequest } from '../apply-reply';
import { recordExit, repeatExits } from '../exits';
import { repeatingExitsIfRefused, repeatUntilApplied, type Sharing } from './context';
import { renameMe } from './members';

function ownShare(tx: Transaction, storeId: string | null): Share | undefined {
  const { ownId } = tx.device;
  const store = storeId === null ? null : writableStore(tx, storeId);
  if (store && store.notebookId !== ownId) throw new Problem('not-allowed');
  const share = tx.notebooks.get(ownId)?.shares.find((held) => held.storeId === (store?.row.id ?? null));
  return share && viewShare(tx, ownId, share);
}

async function tryCreate(
  sharing: Sharing,
  notebookId: string,
  storeId: string | null,
  name: string | null,
  isStillWanted: (saved: Transaction) => boolean,
): Promise<Share | undefined> {
  const { db, api, syncer, exits } = sharing;
  await sharing.tokenIsReady();
  // Unsent Stops go first, so that their rows are erased. So does the queue, as it may merge this store into another.
  await exits.sendNow((exit) => exit.notebookId === notebookId);
  if (isShared(db.read(), { notebookId, storeId })) await syncer.sendNow(notebookId);
  const saved = db.read();
  if (saved.device.ownId !== notebookId || !isStillWanted(saved)) throw new Problem('not-allowed');
  const existing = ownShare(saved, storeId);
  if (existing && existing.condition !== 'unknown') return existing;

  const lost = existing && findShare(saved, existing.id)?.share;
  const removals = lost && [...(lost.removals ?? []), ...(lost.lostRemovals ?? [])];
  const store = storeId === null ? null : writableStore(saved, storeId).row;
  const sent = startRequest(saved, notebookId);
  const request = { notebookId, store, name, since: sent.since, shareId: lost?.id, removals };
  const reply = await repeatingExitsIfRefused(sharing, api.create(request));
  return db.transact(async (tx) => {
    const { shareId } = reply;
    // The server answers with any share that it has of this store. After a restore, that may be one that was stopped,
    // or one that is in the way of the lost share whose link the members hold. The store may also be gone by now.
    const isWrongShare = tx.exits.get(shareId) !== undefined || (lost !== undefined && lost.id !== shareId);
    if (!findShare(tx, shareId) && (isWrongShare || (store && !tx.stores.get(store.id)))) {
      recordExit(tx, { shareId, notebookId, kind: 'stop', since: null, isDue: true, mayBeLive: true });
      return undefined;
    }
    if (!(await applyReply(tx, { ...sent, reply, granted: reply }))) return undefined;
    const held = findShare(tx, shareId);
    return held && viewShare(tx, notebookId, held.share);
  });
}

export async function createShare(sharing: Sharing, storeId: string | null, typedName: string | null): Promise<Share> {
  const name = optionalText(typedName, LIMITS.memberName);
  const saved = sharing.db.read();
  const { ownId } = saved.device;
  // If the person deletes the store while the request waits, a store that it was merged into must not take its place.
  const isKept = (now: Transaction): boolean => storeId === null || !now.stores.get(storeId)?.row.deleted;
  const share =
    ownShare(saved, storeId) ?? (await repeatUntilApplied(() => tryCreate(sharing, ownId, storeId, name, isKept)));
  if (name === null) return share;
  return sharing.db.transact((tx) => {
    renameMe(tx, name);
    return ownShare(tx, storeId) ?? share;
  });
}

/** Makes a share that the server has lost again under its old id, so that its link works and its members come back. */
export async function shareAfresh(sharing: Sharing, shareId: string): Promise<Share> {
  const saved = sharing.db.read();
  const { ownId } = saved.device;
  const held = findShare(saved, shareId);
  if (held?.notebook.id !== ownId) throw new Problem('not-allowed');
  // Whatever lost this share may also have revived stopped ones, whose old rows would be in the way.
  await sharing.db.transact(repeatExits);
  const isHeld = (now: Transaction): boolean => findShare(now, shareId) !== undefined;
  return repeatUntilApplied(() => tryCreate(sharing, ownId, held.share.storeId, givenName(saved, ownId), isHeld));
}
