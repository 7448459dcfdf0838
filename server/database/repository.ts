import type { Repository } from '../../core/hub/repository';
import type { Engine } from './engine';
import { notebookReader } from './notebook-reader';
import { notebookWriter } from './notebook-writer';
import { createQueryCache } from './query-cache';

const REMEMBERED_SHARES = 50_000;

export function createRepository({ db, exclusively, isFull, scrub }: Engine): Repository {
  const withCache = createQueryCache();
  // SQLite ignores the level: its transactions always see one state.
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  // Saves a query on each request, a tenth of the server's work on PostgreSQL. An entry is never wrong: a share
  // stays in its notebook, and whether it still exists is checked when the notebook is read.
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
    head: (notebookId) => notebookReader(withCache(db), notebookId).head(),
    read: (notebookId, work) =>
      snapshot.execute((transaction) => work(notebookReader(withCache(transaction), notebookId))),
    write: (notebookId, work) =>
      exclusively(notebookId, (transaction) =>
        work(notebookWriter(withCache(transaction), notebookId, () => isFull(transaction))),
      ),
    scrub,
  };
}
