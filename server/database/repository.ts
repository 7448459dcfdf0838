import type { Repository } from '../../core/hub/types';
import type { Engine } from './engine';
import { notebookReader } from './notebook-reader';
import { notebookWriter } from './notebook-writer';

export function createRepository({ db, exclusively }: Engine): Repository {
  // SQLite ignores the level: its transactions always see one state.
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return {
    async startEpoch(epoch) {
      await db.updateTable('current_epoch').set({ epoch }).execute();
    },
    async notebookIdOf(shareId) {
      const share = await db.selectFrom('shares').select('notebook_id').where('id', '=', shareId).executeTakeFirst();
      return share?.notebook_id ?? null;
    },
    read: (notebookId, work) => snapshot.execute((transaction) => work(notebookReader(transaction, notebookId))),
    write: (notebookId, work) =>
      exclusively(notebookId, (transaction) => work(notebookWriter(transaction, notebookId))),
  };
}
