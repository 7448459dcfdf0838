import { isChange } from '../wire/change-schema';
import { ApiError } from '../wire/errors';
import { randomId } from '../model/ids';
import { inviteLink } from '../wire/invite';
import { isId, readAccept, readCreate, readLeave, readPull, readPush, readStop, readToken } from '../wire/requests';
import type { AcceptReply, Changes, CreateReply, DoneReply, PreviewReply, PushReply } from '../wire/types';
import {
  accessTo,
  isErased,
  isOwner,
  memberOf,
  requireShare,
  unknownShare,
  type Caller,
  type ExistingHead,
} from './access';
import { readChanges } from './changes';
import { Eraser } from './eraser';
import { longPoll } from './long-poll';
import { previewShare, saveShare, saveSharedStore, withMember, withoutMember } from './membership';
import { applyPush } from './push';
import type { Unsent } from './reply-text';
import type { Head, Hub, HubParts, NotebookWriter, ShareRecord } from './types';

// Short, because every cursor carries them. Neither grants anything.
const EPOCH_LENGTH = 8;
const SHARE_ID_LENGTH = 12;

const ROSTER_DELAY_MS = 20;

function invalidInvite(): ApiError {
  return new ApiError('invite-invalid', 'This invite is wrong, or its list is no longer shared.');
}

class Routes implements Hub {
  constructor(
    private readonly parts: HubParts,
    private readonly eraser: Eraser,
  ) {}

  async create(token: string | undefined, body: unknown, origin: string): Promise<Unsent<CreateReply>> {
    const { hash, clock, randomBytes } = this.parts;
    const caller = this.identify(token);
    const { store, name = null, since, ...request } = readCreate(body);
    const storeId = store?.id ?? null;
    // Derived from the owner's token, so nobody else can name this notebook or this secret, and neither is stored.
    const notebookId = hash(`notebook:${token}:${request.notebookId}`).slice(0, 32);
    const secretOf = (shareId: string): string => hash(`invite:${token}:${shareId}`).slice(0, 32);

    return this.writeOnceErased(notebookId, async (writer, before) => {
      const existing = before.shares.find((share) => share.storeId === storeId && !share.stopped);
      const shareId = existing?.id ?? randomId(randomBytes, SHARE_ID_LENGTH);
      const secret = secretOf(shareId);
      const empty = { id: shareId, storeId, secretHash: hash(secret), stopped: false, members: [] };
      const head = await this.admit(writer, before, existing ?? empty, caller, name);
      if (store) await saveSharedStore(writer, head.notebook.version, store, clock.now());
      const access = accessTo(head.shares, before.notebook, { caller, shareId, since });
      const changes = await readChanges(writer, head, access, clock.now());
      return {
        ...changes,
        shareId,
        notebookId,
        memberId: caller.memberId,
        inviteLink: inviteLink({ origin, shareId, secret }),
      };
    });
  }

  async accept(token: string | undefined, shareId: string, body: unknown): Promise<Unsent<AcceptReply> | PreviewReply> {
    const { repository, wakeups, hash, clock } = this.parts;
    const caller = this.identify(token);
    const { secret, preview, name = null, since } = readAccept(body);
    const notebookId = await this.notebookOf(shareId, invalidInvite);
    const invitedTo = (head: Head): ShareRecord => {
      const share = head.shares.find(({ id }) => id === shareId);
      if (!share || share.stopped || share.secretHash !== hash(secret)) throw invalidInvite();
      return share;
    };

    if (preview)
      return repository.read(notebookId, async (reader) => previewShare(reader, invitedTo(await reader.head())));
    const reply = await repository.write(notebookId, async (writer) => {
      const before = await writer.head();
      const head = await this.admit(writer, before, invitedTo(before), caller, name);
      const access = accessTo(head.shares, before.notebook, { caller, shareId, since });
      const changes = await readChanges(writer, head, access, clock.now());
      return { ...changes, shareId, notebookId, memberId: caller.memberId };
    });
    // The joiner is waiting for a list and the others only for a name, so their polls are answered afterwards.
    clock.after(ROSTER_DELAY_MS, () => wakeups.notify(notebookId));
    return reply;
  }

  async leave(token: string | undefined, shareId: string, body: unknown): Promise<DoneReply> {
    const caller = this.identify(token);
    const { since } = readLeave(body);
    return this.write(await this.notebookOf(shareId), async (writer, before) => {
      const { head, share } = requireShare(before, shareId, caller);
      const left = withoutMember(share, caller);
      if (accessTo(head.shares, head.notebook, { caller, shareId, since }).reset) return { ok: false };
      await saveShare(writer, head, left);
      return { ok: true };
    });
  }

  async stop(token: string | undefined, shareId: string, query: unknown): Promise<Unsent<Changes> | DoneReply> {
    const caller = this.identify(token);
    const { since, erase } = readStop(query);
    const notebookId = await this.notebookOf(shareId);
    const owned = (stored: Head): { head: ExistingHead; share: ShareRecord } => {
      const held = requireShare(stored, shareId, caller);
      if (!isOwner(memberOf(held.share, caller))) throw new ApiError('forbidden', 'Only the owner stops sharing.');
      return held;
    };

    if (erase) {
      const progress = await this.write(notebookId, (writer, stored) => {
        const { head, share } = owned(stored);
        return this.eraser.begin(writer, head, share);
      });
      this.eraser.finishInBackground(notebookId, shareId, progress);
      return { ok: true };
    }
    return this.write(notebookId, async (writer, stored) => {
      const { head: before, share } = owned(stored);
      const head = share.stopped ? before : await saveShare(writer, before, { ...share, stopped: true });
      const access = accessTo(head.shares, before.notebook, { caller, shareId, since });
      return readChanges(writer, head, access, this.parts.clock.now());
    });
  }

  async pull(
    token: string | undefined,
    shareId: string,
    query: unknown,
    signal?: AbortSignal,
  ): Promise<Unsent<Changes>> {
    const { repository, clock } = this.parts;
    const caller = this.identify(token);
    const { since, wait = 0 } = readPull(query);
    const notebookId = await this.notebookOf(shareId);
    return longPoll(this.parts, { notebookId, seconds: wait, signal }, () =>
      repository.read(notebookId, async (reader) => {
        const { head } = requireShare(await reader.head(), shareId, caller);
        const access = accessTo(head.shares, head.notebook, { caller, shareId, since, allHeld: true });
        return readChanges(reader, head, access, clock.now());
      }),
    );
  }

  async push(token: string | undefined, shareId: string, body: unknown): Promise<Unsent<PushReply>> {
    const { repository, wakeups, clock } = this.parts;
    const caller = this.identify(token);
    const { since, changes } = readPush(body);
    const notebookId = await this.notebookOf(shareId);
    const checked = changes.map((change) => (isChange(change) ? change : null));
    const { reply, changed } = await repository.write(notebookId, async (writer) => {
      const { head } = requireShare(await writer.head(), shareId, caller);
      const access = accessTo(head.shares, head.notebook, { caller, shareId, since, allHeld: true });
      return applyPush(writer, head, access, checked, clock.now());
    });
    if (changed) wakeups.notify(notebookId);
    return reply;
  }

  close(): Promise<void> {
    return this.eraser.close();
  }

  private identify(token: string | undefined): Caller {
    const tokenHash = this.parts.hash(readToken(token));
    return { tokenHash, memberId: this.parts.hash(`member:${tokenHash}`).slice(0, 16) };
  }

  private async notebookOf(shareId: string, refusal = unknownShare): Promise<string> {
    const notebookId = isId(shareId) ? await this.parts.repository.notebookIdOf(shareId) : null;
    if (!notebookId) throw refusal();
    return notebookId;
  }

  private async write<Result>(
    notebookId: string,
    work: (writer: NotebookWriter, head: Head) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.parts.repository.write(notebookId, async (writer) => work(writer, await writer.head()));
    this.parts.wakeups.notify(notebookId);
    return result;
  }

  /** A new share must not take over the rows of one that is still being erased. */
  private async writeOnceErased<Result>(
    notebookId: string,
    work: (writer: NotebookWriter, head: Head) => Promise<Result>,
  ): Promise<Result> {
    for (;;) {
      const outcome = await this.write(notebookId, async (writer, head) => {
        const erased = head.shares.find(isErased);
        return erased ? { erased } : { result: await work(writer, head) };
      });
      if (!outcome.erased) return outcome.result;
      await this.eraser.finish(notebookId, outcome.erased.id);
    }
  }

  /** Adds the caller to a share, unless it is in it already. */
  private async admit(
    writer: NotebookWriter,
    head: Head,
    share: ShareRecord,
    caller: Caller,
    name: string | null,
  ): Promise<ExistingHead> {
    if (memberOf(share, caller)) return requireShare(head, share.id, caller).head;
    return saveShare(writer, head, withMember(head, share, caller, name, this.parts.clock.now()));
  }
}

/** Starts a new epoch, by which phones notice a database that was restored from a backup. */
export async function openHub(parts: HubParts): Promise<Hub> {
  await parts.repository.startEpoch(randomId(parts.randomBytes, EPOCH_LENGTH));
  const eraser = new Eraser(parts);
  for (const { notebookId, shareId } of await parts.repository.sharesWithoutMembers())
    eraser.finishInBackground(notebookId, shareId);
  return new Routes(parts, eraser);
}
