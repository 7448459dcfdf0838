import { replaceNotebook } from '../../local/device';
import { addNotebook, findShare, liveStores, openItems, sharedScope } from '../../local/places';
import type { Transaction } from '../../local/transaction';
import { scopeOf } from '../../model/scope';
import type { Changes, ListedShare } from '../../wire/types';
import { isDenial } from '../api';
import { applyReply, startRequest } from '../apply-reply';
import { repeatUntilApplied, type Sharing } from './context';

// For a token whose database was lost, as when a browser clears its storage or the app is installed again.

/** Makes the notebook that a first reply is about. If this person owns it, it becomes the phone's own again. */
export function addNotebookFor(tx: Transaction, notebookId: string, reply: Changes, memberId: string): void {
  const { ownId } = tx.device;
  const shares = reply.shares ?? [];
  const isOwner = shares.some(({ members }) => members.some(({ id, role }) => id === memberId && role === 'owner'));
  // A phone has one notebook of its own, so if that is shared by now, the old one stays beside it.
  if (!isOwner || sharedScope(tx, ownId).size > 0) return void addNotebook(tx, notebookId, 'joined', null);
  // What was written since the loss is private. It goes into a copy, or the recovered Share All would upload it.
  const hasLists = liveStores(tx, ownId).length + openItems(tx, ownId).length > 0;
  if (hasLists && scopeOf(shares).has(null)) replaceNotebook(tx, ownId, tx.newId(), 'copy');
  replaceNotebook(tx, ownId, notebookId, 'own');
}

export function dismissRecovery(tx: Transaction): void {
  tx.device = { ...tx.device, mayHaveLostShares: false };
}

/** Resolves to the number of shares that came back. */
export async function recoverShares(sharing: Sharing): Promise<number> {
  const { db, api, syncer, exits } = sharing;
  await sharing.tokenIsReady();
  await exits.sendNow(() => true);
  const { memberId, origin, shares } = await api.list();
  const isHeld = ({ id }: ListedShare): boolean => findShare(db.read(), id) !== undefined;
  const lost = shares.filter((share) => !isHeld(share) && !db.read().exits.get(share.id));

  for (const share of lost) {
    await repeatUntilApplied(async () => {
      if (isHeld(share)) return true;
      // The phone's own notebook has another id here than on the server.
      const sibling = shares.find((other) => other.notebookId === share.notebookId && isHeld(other));
      const notebookId = (sibling && findShare(db.read(), sibling.id)?.notebook.id) ?? share.notebookId;
      const sent = startRequest(db.read(), notebookId);
      const reply = await api.pull(share.id, sent.since);
      if (isDenial(reply)) return reply !== 'unauthorized';
      const isApplied = await db.transact((tx) => {
        tx.device = { ...tx.device, origin };
        if (!sent.since && !tx.notebooks.get(notebookId)) addNotebookFor(tx, notebookId, reply, memberId);
        return applyReply(tx, { ...sent, reply, granted: { shareId: share.id, memberId } });
      });
      if (reply.more) await syncer.pull(notebookId);
      return isApplied;
    });
  }
  await db.transact(dismissRecovery);
  return lost.filter(isHeld).length;
}
