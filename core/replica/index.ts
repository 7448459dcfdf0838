import { adoptCopy, discardCopy } from '../local/copies';
import { Database } from '../local/database';
import { checkIdentity, resetDevice } from '../local/device';
import { HistoryCleaner } from '../local/history-cleaner';
import { addItems, editItems, mergeStores, tick, untick } from '../local/items';
import { requireWritable } from '../local/places';
import { RecentNames } from '../local/recent-names';
import { addStore, confirmStoreName, deleteStore, editStore } from '../local/stores';
import { UndoableDeletes } from '../local/undo';
import type { Clock, Http, RandomBytes, Sql } from '../model/ports';
import { Api } from '../sync/api';
import { renameMe, Sharing } from '../sync/sharing/index';
import { Syncer } from '../sync/syncer';
import type { Replica } from './types';

export type * from '../local/types';
export { UNDO_MS } from '../local/undo';
export { hasLists } from '../local/migrations';
export { Problem, type ProblemCode } from '../model/problem';
export type { Destination, Invite } from '../model/types';
export type { Replica } from './types';

interface ReplicaParts {
  sql: Sql;
  http: Http;
  clock: Clock;
  randomBytes: RandomBytes;
  /** A hash of the member token that is no secret, or null if the token could not be read just now. */
  identity: { fingerprint: string | null };
}

/** Rejects with `newer-database`, having changed nothing, if a later version of the app has used this database. */
export async function openReplica({ sql, http, clock, randomBytes, identity }: ReplicaParts): Promise<Replica> {
  const db = await Database.open({ sql, clock, randomBytes }, (tx) => checkIdentity(tx, identity.fingerprint));
  const api = new Api(http);
  const syncer = new Syncer(db, api, clock);
  const sharing = new Sharing(db, api, syncer);
  const deletes = new UndoableDeletes(db, clock);
  const cleaner = new HistoryCleaner(db, clock);
  const names = new RecentNames(db, clock);

  await deletes.expireAll();
  db.onCommit = (tx, isNewOutline) => {
    syncer.sendSoon();
    names.follow(tx, isNewOutline);
    if (tx.device.sweptTo !== null) cleaner.resume();
  };
  db.onCommit(db.read(), false);
  // The lists work without their suggestions.
  names.load().catch(() => {});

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
    confirmStoreName: (id) => db.transact((tx) => confirmStoreName(tx, id)),

    recentNames: () => names.list(),
    onRecentNames: (listener) => names.subscribe(listener),
    forgetName: (name) => names.forget(name),

    share: (storeId, memberName) => sharing.share(storeId, memberName),
    previewInvite: (invite) => sharing.previewInvite(invite),
    accept: (invite, options) => sharing.accept(invite, options),
    renameMe: (memberName) => db.transact((tx) => renameMe(tx, memberName)),
    leave: (shareId) => sharing.leave(shareId),
    stopSharing: (shareId) => sharing.stop(shareId),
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

    // With no fingerprint, the next start adopts whichever token the app has by then.
    erase: () => db.transact((tx) => resetDevice(tx, null)),
    close() {
      deletes.close();
      cleaner.close();
      syncer.close();
      api.close();
      names.save().catch(() => {});
      return db.close();
    },
  };
}
