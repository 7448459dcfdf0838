import { adoptCopy, discardCopy } from '../local/copies';
import { Database } from '../local/database';
import { checkIdentity } from '../local/device';
import { HistoryCleaner } from '../local/history-cleaner';
import { addItems, editItems, mergeStores, tick, untick } from '../local/items';
import { requireWritable } from '../local/places';
import { RecentNames } from '../local/recent-names';
import { addStore, deleteStore, editStore } from '../local/stores';
import { UndoableDeletes } from '../local/undo';
import type { Clock, Http, Identity, RandomBytes, Sql } from '../model/ports';
import { Api } from '../sync/api';
import { ExitSender } from '../sync/exits';
import { Clearing } from '../sync/sharing/clear';
import type { Sharing } from '../sync/sharing/context';
import { createShare, shareAfresh } from '../sync/sharing/create';
import { leaveShare, stopSharing } from '../sync/sharing/end';
import { acceptInvite, previewInvite } from '../sync/sharing/join';
import { removeMember, renameMe } from '../sync/sharing/members';
import { dismissRecovery, recoverShares } from '../sync/sharing/recover';
import { Syncer } from '../sync/syncer';
import type { Replica } from './types';

export type * from '../local/types';
export { UNDO_MS } from '../local/undo';
export { Problem, type ProblemCode } from '../model/problem';
export type { Destination, Invite } from '../model/types';
export type { Replica } from './types';

interface ReplicaParts {
  sql: Sql;
  http: Http;
  clock: Clock;
  randomBytes: RandomBytes;
  identity: Identity;
}

/** Rejects with `newer-database`, having changed nothing, if a later version of the app has used this database. */
export async function openReplica({ sql, http, clock, randomBytes, identity }: ReplicaParts): Promise<Replica> {
  const db = await Database.open({ sql, clock, randomBytes }, (tx) => checkIdentity(tx, identity));
  const deletes = new UndoableDeletes(db, clock);
  const cleaner = new HistoryCleaner(db, clock);
  const names = new RecentNames(db, clock);
  const api = new Api(http);
  const exits = new ExitSender(db, api, clock);
  const syncer = new Syncer(db, api, exits, clock);
  const clearing = new Clearing({ db, api, exits, names, identity, clock });
  const sharing: Sharing = { db, api, syncer, exits, deletes, tokenIsReady: () => clearing.tokenIsReady() };

  await deletes.expireAll();
  // The lists work without their suggestions, and a wipe that fails is repeated before the token is replaced.
  names.load().catch(() => {});
  if (db.read().device.isClearing) clearing.wipeFile().catch(() => {});

  db.onCommit = (tx, isNewOutline) => {
    if (tx.exits.writes.size > 0) exits.sendSoon();
    if (tx.queue.writes.size + tx.notebooks.writes.size > 0) syncer.sendSoon();
    if (tx.device.cleanedTo !== null) cleaner.resume();
    if (tx.device.isClearing) clearing.resume();
    names.follow(tx, isNewOutline);
  };
  db.onCommit(db.read(), false);
  void syncer.flush();

  return {
    snapshot: () => db.snapshot(),
    subscribe: (listener) => db.subscribe(listener),

    addItems: (items, onceKey) => db.transact((tx) => addItems(tx, items, onceKey)),
    editItems: (ids, changes) => db.transact((tx) => editItems(tx, ids, changes)),
    tick: (ids) => db.transact((tx) => tick(tx, ids)),
    untick: (ids) => db.transact((tx) => untick(tx, ids)),
    deleteItems: (ids) => deletes.hide(ids),
    undoDelete: (undoId) => deletes.undo(undoId),

    addStore: (notebookId, name) => db.transact((tx) => addStore(tx, notebookId, name)),
    editStore: (id, changes) => db.transact((tx) => editStore(tx, id, changes)),
    deleteStore: (id) => db.transact((tx) => deleteStore(tx, id)),
    mergeStores: (fromId, intoId) => db.transact((tx) => mergeStores(tx, fromId, intoId)),

    recentNames: () => names.list(),
    onRecentNames: (listener) => names.subscribe(listener),
    forgetName: (name) => names.forget(name),

    share: (storeId, memberName) => createShare(sharing, storeId, memberName),
    shareAfresh: (shareId) => shareAfresh(sharing, shareId),
    previewInvite: (invite) => previewInvite(sharing, invite),
    accept: (invite, options) => acceptInvite(sharing, invite, options),
    renameMe: (memberName) => db.transact((tx) => renameMe(tx, memberName)),
    removeMember: (shareId, memberId) => removeMember(sharing, shareId, memberId),
    leave: (shareId, options) => leaveShare(sharing, shareId, options?.keepCopy ?? false),
    stopSharing: (shareId) => stopSharing(sharing, shareId),
    recoverShares: () => recoverShares(sharing),
    dismissRecovery: () => db.transact(dismissRecovery),
    setIntake: (notebookId) =>
      db.transact((tx) => {
        requireWritable(tx, { notebookId, storeId: null });
        tx.device = { ...tx.device, intakeId: notebookId };
      }),
    adoptCopy: (notebookId) => db.transact((tx) => adoptCopy(tx, notebookId)),
    discardCopy: (notebookId) => db.transact((tx) => discardCopy(tx, notebookId)),

    pull: (notebookId, { wait, signal }) => syncer.pull(notebookId, wait, signal),
    flush: () => syncer.flush(),

    memo: (key) => db.read().memos.get(key),
    saveMemo: (key, value) => db.transact((tx) => tx.memos.set(key, value)),

    erase: () => clearing.clear(),
    close() {
      for (const part of [deletes, cleaner, clearing, syncer, exits, api]) part.close();
      names.save().catch(() => {});
      return db.close();
    },
  };
}
