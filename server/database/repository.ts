import type { Repository } from '../../core/hub/repository';
import type { Engine } from './engine';
import { notebookReader } from './notebook-reader';
import { notebookWriter } from './notebook-writer';
import { sessionMaker } from './session';

const REMEMBERED_SHARES = 50_000;

export function createRepository({ db, exclusively, isFull, scrub }: Engine): Repository {
  const sessionOn = sessionMaker();
  // SQLite ignores the level: its transactions always see one state.
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  // A share never changes notebook, and one that has been erased is found missing when its notebook is read.
  const notebookIds = new Map<string, string>();

  return {
    async startEpoch(epoch) {
      await db.updateTable('current_epoch').set({ epoch }).execute();
    },
    async notebookIdOf(shareId) {
      const known = notebookIds.get(shareId);
      if (known) return known;
      const share = await db.selectFrom('shares').select('notebook_id').where('id', '=', shareId).executeTakeFirst();
      if (!share) return null;
      if (notebookIds.size >= REMEMBERED_SHARES) notebookIds.clear();
      notebookIds.set(shareId, share.notebook_id);
      return share.notebook_id;
    },
    async notebookIdsHeldBy(tokenHash) {
      const held = await db
        .selectFrom('memberships')
        .innerJoin('shares', 'shares.id', 'share_id')
        .select('notebook_id')
        .distinct()
        .where('token_hash', '=', tokenHash)
        .execute();
      return held.map((share) => share.notebook_id);
    },
    async stoppedAmong(shareIds) {
      const stopped = await db.selectFrom('stopped_shares').select('id').where('id', 'in', shareIds).execute();
      return stopped.map(({ id }) => id);
    },
    sharesWithoutMembers: () =>
      db
        .selectFrom('shares')
        .select(['notebook_id as notebookId', 'id as shareId'])
        .where('members', '=', '[]')
        .execute(),
    head: (notebookId) => notebookReader(sessionOn(db), notebookId).head(),
    read: (notebookId, work) =>
      snapshot.execute((transaction) => work(notebookReader(sessionOn(transaction), notebookId))),
    write: (notebookId, work) =>
      exclusively(notebookId, (transaction) =>
        work(notebookWriter(sessionOn(transaction), notebookId, () => isFull(transaction))),
      ),
    scrub,
  };
}
