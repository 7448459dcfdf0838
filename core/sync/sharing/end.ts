import { findShare, ownsShare } from '../../local/places';
import type { HeldShare } from '../../local/records';
import { Problem } from '../../model/problem';
import type { Share } from '../../model/types';
import { isDenial } from '../api';
import { endShares } from '../end-shares';
import { repeatUntilApplied, type Sharing } from './context';

/** Sends waiting deletes and the queue, and then tries `end`, until the phone no longer holds the share. */
async function sendAndEnd(
  { db, syncer, exits, deletes }: Sharing,
  shareId: string,
  role: Share['role'],
  end: (notebookId: string) => Promise<void>,
): Promise<void> {
  const held = (): HeldShare | undefined => findShare(db.read(), shareId)?.share;
  const { notebook, share } = findShare(db.read(), shareId) ?? {};
  if (!notebook || !share) return;
  if (ownsShare(db.read(), share) !== (role === 'owner')) throw new Problem('not-allowed');
  await repeatUntilApplied(async () => {
    await deletes.expireAll(notebook.id);
    await syncer.sendNow(notebook.id);
    if (held()) await end(notebook.id);
    return !held();
  });
  // It has ended on this phone. If the server cannot be told just now, it is told later.
  await exits.sendNow((exit) => exit.shareId === shareId).catch(() => {});
}

export function leaveShare(sharing: Sharing, shareId: string, keepCopy: boolean): Promise<void> {
  return sendAndEnd(sharing, shareId, 'member', (notebookId) =>
    sharing.db.transact((tx) => endShares(tx, notebookId, [shareId], keepCopy ? 'left-with-copy' : 'left')),
  );
}

export function stopSharing(sharing: Sharing, shareId: string): Promise<void> {
  const { db, api, syncer } = sharing;
  return sendAndEnd(sharing, shareId, 'owner', async (notebookId) => {
    const answer = await syncer.exchange(notebookId, shareId, (since) => api.stop(shareId, since));
    if (answer === 'unauthorized') throw new Problem(answer);
    if (answer === 'unknown-share') await db.transact((tx) => endShares(tx, notebookId, [shareId], 'abandoned'));
    if (!isDenial(answer) && answer.more) await syncer.pull(notebookId);
  });
}
