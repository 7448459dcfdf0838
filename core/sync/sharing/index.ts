import { bringOwnLists } from '../../local/copies';
import type { Database } from '../../local/database';
import { addNotebook, findShare, ownsShare } from '../../local/places';
import { writableStore } from '../../local/stores';
import type { Transaction } from '../../local/transaction';
import type { InvitePreview } from '../../local/types';
import { viewShare } from '../../local/view';
import { LIMITS } from '../../model/limits';
import { Problem } from '../../model/problem';
import { covers, scopeOf } from '../../model/scope';
import { optionalText } from '../../model/text';
import type { Invite, Place, Share } from '../../model/types';
import { inviteLink } from '../../wire/invite';
import type { Api } from '../api';
import { applyReply, receive } from '../apply-reply';
import { endShares } from '../end-shares';
import { recordExit, repeatExits, sendExit } from '../exits';
import type { Syncer } from '../syncer';

/** A request is made again when the phone's cursor moved too far while it was under way. */
const ATTEMPTS = 8;

async function repeatUntilApplied<Result>(attempt: () => Promise<Result | undefined>): Promise<Result> {
  for (let count = 0; count < ATTEMPTS; count += 1) {
    const result = await attempt();
    if (result !== undefined) return result;
  }
  throw new Problem('offline');
}

/** Queues the name for each notebook that shows another. Without a name, only the server knows what to show. */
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

function ownShare(tx: Transaction, storeId: string | null): Share | undefined {
  const { ownId } = tx.device;
  const store = storeId === null ? null : writableStore(tx, storeId);
  if (store && store.notebookId !== ownId) throw new Problem('not-allowed');
  const share = tx.notebooks.get(ownId)?.shares.find((held) => held.storeId === (store?.row.id ?? null));
  return share && viewShare(tx, ownId, share);
}

function placeOfShare(tx: Transaction, shareId: string): Place | undefined {
  const held = findShare(tx, shareId);
  return held && { notebookId: held.notebook.id, storeId: held.share.storeId };
}

/** Making, joining and ending shares. */
export class Sharing {
  constructor(
    private readonly db: Database,
    private readonly api: Api,
    private readonly syncer: Syncer,
  ) {}

  async share(storeId: string | null, typedName: string | null): Promise<Share> {
    const name = optionalText(typedName, LIMITS.memberName);
    const share =
      ownShare(this.db.read(), storeId) ??
      (await this.syncer.alone(() => repeatUntilApplied(() => this.create(storeId, name))));
    if (name === null) return share;
    return this.db.transact((tx) => {
      renameMe(tx, name);
      return ownShare(tx, storeId) ?? share;
    });
  }

  async previewInvite(invite: Invite): Promise<InvitePreview> {
    const { items, outline } = this.db.snapshot();
    const share = outline.shares.find(({ id }) => id === invite.shareId);
    if (!share) return { ...(await this.ask(this.api.preview(invite))), held: null };

    const { notebookId, storeId } = share;
    const isIn = (place: Place): boolean => place.notebookId === notebookId && covers(scopeOf([share]), place.storeId);
    const storeNames = outline.stores.filter((store) => isIn({ ...store, storeId: store.id })).map(({ name }) => name);
    return {
      storeName: storeId === null ? null : (storeNames[0] ?? null),
      ownerName: share.members.find(({ role }) => role === 'owner')?.name ?? '',
      storeNames,
      itemCount: items.filter(isIn).length,
      held: { notebookId, storeId },
    };
  }

  async accept(invite: Invite, options: { memberName: string | null; bringOwn: boolean }): Promise<Place> {
    const name = optionalText(options.memberName, LIMITS.memberName);
    const { shareId, secret } = invite;
    // Only the first reply says which notebook this is, so one that the phone already has is asked for again.
    let notebookId = '';
    const attempt = async (): Promise<Place | undefined> => {
      const saved = this.db.read();
      const held = placeOfShare(saved, shareId);
      if (held) return held;
      if (saved.exits.get(shareId)?.kind === 'stop') throw new Problem('invite-invalid');
      const since = saved.notebooks.get(notebookId)?.cursor ?? null;
      const reply = await this.ask(this.api.accept(shareId, { secret, name, since: since ?? undefined }));
      notebookId = reply.notebookId;

      return this.db.transact(async (tx) => {
        if (!since && !tx.notebooks.get(notebookId)) addNotebook(tx, notebookId, 'joined', null);
        const granted = { shareId, memberId: reply.memberId, inviteLink: inviteLink(invite) };
        if (!(await applyReply(tx, { notebookId, since, reply, granted }))) return undefined;
        if (tx.exits.get(shareId)) tx.exits.delete(shareId);
        if (name !== null) renameMe(tx, name);
        const place = placeOfShare(tx, shareId);
        if (place?.storeId !== null) return place;
        tx.device = { ...tx.device, intakeId: notebookId };
        if (options.bringOwn) bringOwnLists(tx, notebookId);
        return place;
      });
    };
    return placeOfShare(this.db.read(), shareId) ?? this.syncer.alone(() => repeatUntilApplied(attempt));
  }

  leave(shareId: string): Promise<void> {
    return this.end(shareId, 'member', (notebookId) =>
      this.db.transact((tx) => endShares(tx, notebookId, [shareId], 'left')),
    );
  }

  stop(shareId: string): Promise<void> {
    return this.end(shareId, 'owner', async (notebookId, since) => {
      const reply = await this.api.stop(shareId, since);
      await this.db.transact((tx) => receive(tx, { notebookId, shareId, since }, reply));
    });
  }

  /** A refusal does not say whether the server has been restored, and may be all that this phone hears from it. */
  private ask<Reply>(call: Promise<Reply>): Promise<Reply> {
    return call.catch(async (error: unknown) => {
      if (error instanceof Problem && error.code !== 'offline') await this.db.transact(repeatExits);
      throw error;
    });
  }

  private async create(storeId: string | null, name: string | null): Promise<Share | undefined> {
    // The server may yet merge this store into another, or still have rows of a share that was stopped.
    await this.syncer.deliver(this.db.read().device.ownId);
    const saved = this.db.read();
    const existing = ownShare(saved, storeId);
    if (existing) return existing;

    const notebookId = saved.device.ownId;
    const since = saved.notebooks.get(notebookId)?.cursor ?? null;
    const store = storeId === null ? null : writableStore(saved, storeId).row;
    const reply = await this.ask(this.api.create({ notebookId, store, name, since: since ?? undefined }));
    return this.db.transact(async (tx) => {
      const { shareId } = reply;
      // A restored server may offer a share that was stopped, with its old members. And the store may be gone by now.
      if (tx.exits.get(shareId) || (store && !tx.stores.get(store.id))) {
        recordExit(tx, { shareId, notebookId, kind: 'stop', since: null, isDue: true });
        return undefined;
      }
      await applyReply(tx, { notebookId, since, reply, granted: reply });
      const held = findShare(tx, shareId);
      return held && viewShare(tx, notebookId, held.share);
    });
  }

  /** Sends the queue, and then tries `end` until the phone no longer holds the share. */
  private end(
    shareId: string,
    role: Share['role'],
    end: (notebookId: string, since: string) => Promise<void>,
  ): Promise<void> {
    return this.syncer.alone(async () => {
      const saved = this.db.read();
      const held = findShare(saved, shareId);
      if (!held) return;
      if (ownsShare(saved, held.share) !== (role === 'owner')) throw new Problem('not-allowed');
      await repeatUntilApplied(async () => {
        await this.syncer.deliver(held.notebook.id);
        const since = findShare(this.db.read(), shareId)?.notebook.cursor;
        if (since) await end(held.notebook.id, since);
        return findShare(this.db.read(), shareId) ? undefined : true;
      });
      // It has ended on this phone. If the server cannot be told just now, the syncer keeps trying.
      await sendExit(this.db, this.api, shareId).catch(() => {});
    });
  }
}
