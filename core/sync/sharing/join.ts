import { bringOwnLists } from '../../local/copies';
import { findShare } from '../../local/places';
import type { Transaction } from '../../local/transaction';
import type { InvitePreview } from '../../local/types';
import { LIMITS } from '../../model/limits';
import { lineKey } from '../../model/line';
import { Problem } from '../../model/problem';
import { covers, scopeOf } from '../../model/scope';
import { optionalText } from '../../model/text';
import type { Invite, Place } from '../../model/types';
import { inviteLink } from '../../wire/invite';
import { applyReply, startRequest } from '../apply-reply';
import { repeatExits } from '../exits';
import { repeatingExitsIfRefused, repeatUntilApplied, type Sharing } from './context';
import { renameMe } from './members';
import { addNotebookFor } from './recover';

/** Where a share in force is on this phone. A denied one does not count, so that a newer link can mend it. */
function placeOfShare(tx: Transaction, shareId: string): Place | undefined {
  const held = findShare(tx, shareId);
  return held && !held.share.denial ? { notebookId: held.notebook.id, storeId: held.share.storeId } : undefined;
}

export async function previewInvite(sharing: Sharing, invite: Invite): Promise<InvitePreview> {
  const { items, outline } = sharing.db.snapshot();
  const share = outline.shares.find(({ id, condition }) => id === invite.shareId && condition === 'in-force');
  if (!share) {
    await sharing.tokenIsReady();
    return { ...(await repeatingExitsIfRefused(sharing, sharing.api.preview(invite))), held: null };
  }

  const { notebookId, storeId } = share;
  const isIn = (place: Place): boolean => place.notebookId === notebookId && covers(scopeOf([share]), place.storeId);
  const storeNames = outline.stores.filter((store) => isIn({ ...store, storeId: store.id })).map(({ name }) => name);
  return {
    storeName: storeId === null ? null : (storeNames[0] ?? null),
    ownerName: share.members.find(({ role }) => role === 'owner')?.name ?? '',
    storeNames,
    itemCount: new Set(items.filter(isIn).map((item) => lineKey(item, item.name))).size,
    held: { notebookId, storeId },
  };
}

export async function acceptInvite(
  sharing: Sharing,
  invite: Invite,
  options: { memberName: string | null; bringOwn: boolean },
): Promise<Place> {
  const { db, api, syncer, exits } = sharing;
  const name = optionalText(options.memberName, LIMITS.memberName);
  const { shareId, secret } = invite;
  // Joining again forgets an earlier Leave, so a server that has been restored must first get the rows kept with it.
  if (db.read().exits.get(shareId)?.rows?.length) await db.transact(repeatExits);
  // The notebook is unknown until the first reply. If the phone holds it already, a second try carries its cursor.
  let notebookId = findShare(db.read(), shareId)?.notebook.id ?? '';

  return repeatUntilApplied(async () => {
    await sharing.tokenIsReady();
    await exits.sendNow((exit) => exit.shareId === shareId);
    const saved = db.read();
    const held = placeOfShare(saved, shareId);
    if (held) return held;
    if (saved.exits.get(shareId)?.kind === 'stop') throw new Problem('invite-invalid');
    const sent = startRequest(saved, notebookId);
    const reply = await repeatingExitsIfRefused(sharing, api.accept(shareId, { secret, name, since: sent.since }));
    notebookId ||= reply.notebookId;

    const joined = await db.transact(async (tx) => {
      if (!sent.since && !tx.notebooks.get(notebookId)) addNotebookFor(tx, notebookId, reply, reply.memberId);
      const granted = { shareId, memberId: reply.memberId, inviteLink: inviteLink(invite) };
      if (!(await applyReply(tx, { ...sent, notebookId, reply, granted }))) return undefined;
      if (tx.exits.get(shareId)) tx.exits.delete(shareId);
      if (name !== null) renameMe(tx, name);
      const place = placeOfShare(tx, shareId);
      if (place?.storeId !== null) return place;
      tx.device = { ...tx.device, intakeId: notebookId };
      if (options.bringOwn) bringOwnLists(tx, notebookId);
      return place;
    });
    // The person has joined by now, so if the rest of a long list fails to arrive, the next poll fetches it.
    if (joined && reply.more) await syncer.pull(notebookId).catch(() => {});
    return joined;
  });
}
