import { Api } from '../sync/api';
import { adoptCopy, discardCopy } from '../sync/copies';
import { Courier } from '../sync/courier';
import { checkIdentity, startAfresh } from '../sync/identity';
import { addItems, editItems, tick, untick } from '../sync/item-actions';
import { Ledger } from '../sync/ledger';
import { requireWritable } from '../sync/places';
import type { Clock, Http, RandomBytes, Sql } from '../model/ports';
import { renameMe, Sharing } from '../sync/sharing';
import { addStore, deleteStore, editStore } from '../sync/store-actions';
import { Sweeper } from '../sync/sweeper';
import { Trash } from '../sync/trash';
import type { Replica } from '../sync/types';

export { hasLists } from '../storage/migrations';
export { Problem } from '../sync/problem';
export { UNDO_MS } from '../sync/timing';
export type * from '../sync/types';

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
  const ledger = await Ledger.open({ sql, clock, randomBytes }, (draft) => checkIdentity(draft, identity.fingerprint));
  const api = new Api(http);
  const courier = new Courier(ledger, api, clock);
  const sharing = new Sharing(ledger, api, courier);
  const trash = new Trash(ledger, clock);
  const sweeper = new Sweeper(ledger, clock);

  await trash.empty();
  ledger.onCommit = () => {
    courier.nudge();
    sweeper.nudge();
  };
  ledger.onCommit();

  return {
    snapshot: () => ledger.snapshot(),
    subscribe: (listener) => ledger.subscribe(listener),

    addItems: (items, onceKey) => ledger.transact((draft) => addItems(draft, items, onceKey)),
    editItems: (ids, changes) => ledger.transact((draft) => editItems(draft, ids, changes)),
    tick: (ids) => ledger.transact((draft) => tick(draft, ids)),
    untick: (ids) => ledger.transact((draft) => untick(draft, ids)),
    deleteItems: (ids) => trash.put(ids),
    undoDelete: (undoId) => trash.undo(undoId),

    addStore: (notebookId, name) => ledger.transact((draft) => addStore(draft, notebookId, name)),
    editStore: (id, changes) => ledger.transact((draft) => editStore(draft, id, changes)),
    deleteStore: (id) => ledger.transact((draft) => deleteStore(draft, id)),

    share: (storeId, memberName) => sharing.share(storeId, memberName),
    previewInvite: (invite) => sharing.previewInvite(invite),
    accept: (invite, options) => sharing.accept(invite, options),
    renameMe: (memberName) => ledger.transact((draft) => renameMe(draft, memberName)),
    leave: (shareId) => sharing.leave(shareId),
    stopSharing: (shareId) => sharing.stop(shareId),
    setIntake: (notebookId) =>
      ledger.transact((draft) => {
        requireWritable(draft, { notebookId, storeId: null });
        draft.device = { ...draft.device, intakeId: notebookId };
      }),
    adoptCopy: (notebookId) => ledger.transact((draft) => adoptCopy(draft, notebookId)),
    discardCopy: (notebookId) => ledger.transact((draft) => discardCopy(draft, notebookId)),

    pull: (notebookId, { wait, signal }) => courier.pull(notebookId, wait, signal),
    flush: () => courier.flush(),

    memo: (key) => ledger.read().memos.get(key),
    saveMemo: (key, value) => ledger.transact((draft) => draft.memos.set(key, value)),

    // With no fingerprint, the next start adopts whichever token the app has by then.
    erase: () => ledger.transact((draft) => startAfresh(draft, null)),
    close() {
      trash.close();
      sweeper.close();
      courier.close();
      api.close();
      return ledger.close();
    },
  };
}
