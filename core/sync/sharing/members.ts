import { findShare, isMe, ownsShare } from '../../local/places';
import type { Transaction } from '../../local/transaction';
import { LIMITS } from '../../model/limits';
import { Problem } from '../../model/problem';
import { optionalText } from '../../model/text';
import { isDenial } from '../api';
import { repeatUntilApplied, type Sharing } from './context';

/**
 * Queues the name for each notebook that shows another. A null name changes on screen once the server sends "Member 2".
 */
export function renameMe(tx: Transaction, typedName: string | null): void {
  const name = optionalText(typedName, LIMITS.memberName);
  const { memberId, namedAt } = tx.device;
  const at = Math.max(tx.now(), namedAt + 1);
  for (const notebook of tx.notebooks.values()) {
    const mine = notebook.shares.flatMap(({ members }) => members).filter(({ id }) => id === memberId);
    if (mine.every((member) => member.name === name)) continue;
    const shares = notebook.shares.map((share) => ({
      ...share,
      members: share.members.map((member) => (name && member.id === memberId ? { ...member, name } : member)),
    }));
    tx.notebooks.set(notebook.id, { ...notebook, shares });
    tx.enqueue(notebook.id, { op: 'rename-member', name, at });
    tx.device = { ...tx.device, namedAt: at };
  }
}

export async function removeMember({ db, api, syncer }: Sharing, shareId: string, memberId: string): Promise<void> {
  const saved = db.read();
  const held = findShare(saved, shareId);
  if (!held || !ownsShare(saved, held.share) || isMe(saved, memberId)) throw new Problem('not-allowed');
  if (!held.share.members.some(({ id }) => id === memberId)) return;
  // A removal's time is its id, so it must differ from those of earlier removals.
  const at = Math.max(saved.now(), ...(held.share.removals ?? []).map((removal) => removal[1] + 1));
  await repeatUntilApplied(async () => {
    const answer = await syncer.exchange(held.notebook.id, shareId, (since) =>
      api.remove(shareId, [memberId, at], since),
    );
    if (isDenial(answer)) throw new Problem(answer === 'unauthorized' ? answer : 'not-allowed');
    const share = findShare(db.read(), shareId)?.share;
    return !share || share.removals?.some((removal) => removal[0] === memberId && removal[1] === at);
  });
}
