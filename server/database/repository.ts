import { isDeepStrictEqual } from 'node:util';

import type { NotebookReader, Repository } from '../../core/hub/types';
import type { Engine } from './engine';
import { notebookReader } from './notebook-reader';
import { notebookWriter } from './notebook-writer';
import { sessionMaker } from './session';

const REMEMBERED_SHARES = 50_000;

export function createRepository({ db, exclusively }: Engine): Repository {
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
    sharesWithoutMembers: () =>
      db
        .selectFrom('shares')
        .select(['notebook_id as notebookId', 'id as shareId'])
        .where('members', '=', '[]')
        .execute(),
    // Most reads are polls that find nothing new, where a transaction would triple the round trips. Every write changes
    // the head, so rows read between two equal heads are of one state, and only a read that met a write needs one.
    async read(notebookId, work) {
      const reader = notebookReader(sessionOn(db), notebookId);
      const head = await reader.head();
      let hasReadRows = false;
      const watched = new Proxy(reader, {
        get(target, method: keyof NotebookReader) {
          if (method === 'head') return async () => head;
          hasReadRows = true;
          return target[method];
        },
      });
      const result = await work(watched);
      if (!hasReadRows || isDeepStrictEqual(head, await reader.head())) return result;
      return snapshot.execute((transaction) => work(notebookReader(sessionOn(transaction), notebookId)));
    },
    write: (notebookId, work) =>
      exclusively(notebookId, (transaction) => work(notebookWriter(sessionOn(transaction), notebookId))),
  };
}
