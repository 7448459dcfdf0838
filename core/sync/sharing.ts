import { LIMITS } from '../model/limits';
import type { Place, Share } from '../model/types';
import { covers, scopeOf } from '../model/scope';
import { inviteLink } from '../wire/invite';
import { absorb } from './absorb';
import type { Api } from './api';
import { bringOwnLists } from './copies';
import type { Courier } from './courier';
import type { Draft } from './draft';
import { endShares } from './ending';
import { receive } from './exchange';
import { noteFarewell, repeatFarewells, sayFarewell } from './farewells';
import type { Ledger } from './ledger';
import { addNotebook, findShare, ownsShare } from './places';
import { Problem } from './problem';
import { writableStore } from './store-actions';
import { optionalText } from './text';
import type { Invite, InvitePreview } from './types';
import { viewShare } from './view';

/** A request is made again when the phone's cursor moved too far while it was under way. */
const ATTEMPTS = 8;

async function untilTaken<Result>(attempt: () => Promise<Result | undefined>): Promise<Result> {
  for (let count = 0; count < ATTEMPTS; count += 1) {
    const result = await attempt();
    if (result !== undefined) return result;
  }
  throw new Problem('offline');
}

/** Queues the name for each notebook that shows another. Without a name, only the server knows what to show. */
export function renameMe(draft: Draft, typedName: string | null): void {
  const name = optionalText(typedName, LIMITS.memberName);
  const { memberId, namedAt } = draft.device;
  const at = Math.max(draft.now(), namedAt + 1);
  for (const notebook of draft.notebooks.values()) {
    const mine = notebook.shares.flatMap(({ members }) => members).filter(({ id }) => id === memberId);
    if (mine.every((member) => member.name === name)) continue;
    const shares = notebook.shares.map((share) => ({
      ...share,
      members: share.members.map((member) => (name && member.id === memberId ? { ...member, name } : member)),
    }));
    draft.notebooks.set(notebook.id, { ...notebook, shares });
    draft.enqueue(notebook.id, { op: 'rename-member', name, at });
    draft.device = { ...draft.device, namedAt: at };
  }
}

function ownShare(draft: Draft, storeId: string | null): Share | undefined {
  const { ownId } = draft.device;
  const store = storeId === null ? null : writableStore(draft, storeId);
  if (store && store.notebookId !== ownId) throw new Problem('not-allowed');
  const share = draft.notebooks.get(ownId)?.shares.find((held) => held.storeId === (store?.row.id ?? null));
  return share && viewShare(draft, ownId, share);
}

function placeOfShare(draft: Draft, shareId: string): Place | undefined {
  const held = findShare(draft, shareId);
  return held && { notebookId: held.notebook.id, storeId: held.share.storeId };
}

/** Making, joining and ending shares. */
export class Sharing {
  constructor(
    private readonly ledger: Ledger,
    private readonly api: Api,
    private readonly courier: Courier,
  ) {}

  async share(storeId: string | null, typedName: string | null): Promise<Share> {
    const name = optionalText(typedName, LIMITS.memberName);
    const share =
      ownShare(this.ledger.read(), storeId) ??
      (await this.courier.alone(() => untilTaken(() => this.create(storeId, name))));
    if (name === null) return share;
    return this.ledger.transact((draft) => {
      renameMe(draft, name);
      return ownShare(draft, storeId) ?? share;
    });
  }

  async previewInvite(invite: Invite): Promise<InvitePreview> {
    const { items, outline } = this.ledger.snapshot();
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
      const saved = this.ledger.read();
      const held = placeOfShare(saved, shareId);
      if (held) return held;
      if (saved.farewells.get(shareId)?.kind === 'stop') throw new Problem('invite-invalid');
      const since = saved.notebooks.get(notebookId)?.cursor ?? null;
      const reply = await this.ask(this.api.accept(shareId, { secret, name, since: since ?? undefined }));
      notebookId = reply.notebookId;

      return this.ledger.transact(async (draft) => {
        if (!since && !draft.notebooks.get(notebookId)) addNotebook(draft, notebookId, 'joined', null);
        const granted = { shareId, memberId: reply.memberId, inviteLink: inviteLink(invite) };
        if (!(await absorb(draft, { notebookId, since, reply, granted }))) return undefined;
        if (draft.farewells.get(shareId)) draft.farewells.delete(shareId);
        if (name !== null) renameMe(draft, name);
        const place = placeOfShare(draft, shareId);
        if (place?.storeId !== null) return place;
        draft.device = { ...draft.device, intakeId: notebookId };
        if (options.bringOwn) bringOwnLists(draft, notebookId);
        return place;
      });
    };
    return placeOfShare(this.ledger.read(), shareId) ?? this.courier.alone(() => untilTaken(attempt));
  }

  leave(shareId: string): Promise<void> {
    return this.end(shareId, 'member', (notebookId) =>
      this.ledger.transact((draft) => endShares(draft, notebookId, [shareId], 'left')),
    );
  }

  stop(shareId: string): Promise<void> {
    return this.end(shareId, 'owner', async (notebookId, since) => {
      const reply = await this.api.stop(shareId, since);
      await this.ledger.transact((draft) => receive(draft, { notebookId, shareId, since }, reply));
    });
  }

  /** A refusal does not say whether the server has been restored, and may be all that this phone hears from it. */
  private ask<Reply>(call: Promise<Reply>): Promise<Reply> {
    return call.catch(async (error: unknown) => {
      if (error instanceof Problem && error.code !== 'offline') await this.ledger.transact(repeatFarewells);
      throw error;
    });
  }

  private async create(storeId: string | null, name: string | null): Promise<Share | undefined> {
    // The server may yet merge this store into another, or still have rows of a share that was stopped.
    await this.courier.deliver(this.ledger.read().device.ownId);
    const saved = this.ledger.read();
    const existing = ownShare(saved, storeId);
    if (existing) return existing;

    const notebookId = saved.device.ownId;
    const since = saved.notebooks.get(notebookId)?.cursor ?? null;
    const store = storeId === null ? null : writableStore(saved, storeId).row;
    const reply = await this.ask(this.api.create({ notebookId, store, name, since: since ?? undefined }));
    return this.ledger.transact(async (draft) => {
      const { shareId } = reply;
      // A restored server may offer a share that was stopped, with its old members. And the store may be gone by now.
      if (draft.farewells.get(shareId) || (store && !draft.stores.get(store.id))) {
        noteFarewell(draft, { shareId, notebookId, kind: 'stop', since: null, isDue: true });
        return undefined;
      }
      await absorb(draft, { notebookId, since, reply, granted: reply });
      const held = findShare(draft, shareId);
      return held && viewShare(draft, notebookId, held.share);
    });
  }

  /** Sends the queue, and then tries `end` until the phone no longer holds the share. */
  private end(
    shareId: string,
    role: Share['role'],
    end: (notebookId: string, since: string) => Promise<void>,
  ): Promise<void> {
    return this.courier.alone(async () => {
      const saved = this.ledger.read();
      const held = findShare(saved, shareId);
      if (!held) return;
      if (ownsShare(saved, held.share) !== (role === 'owner')) throw new Problem('not-allowed');
      await untilTaken(async () => {
        await this.courier.deliver(held.notebook.id);
        const since = findShare(this.ledger.read(), shareId)?.notebook.cursor;
        if (since) await end(held.notebook.id, since);
        return findShare(this.ledger.read(), shareId) ? undefined : true;
      });
      // It has ended on this phone. If the server cannot be told just now, the courier keeps trying.
      await sayFarewell(this.ledger, this.api, shareId).catch(() => {});
    });
  }
}
