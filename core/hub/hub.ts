import { randomId, type Clock, type RandomBytes } from '../model/ports';
import { ApiError, shareDenial } from '../wire/errors';
import { inviteLink } from '../wire/invite';
import { isId, readAccept, readCreate, readLeave, readPull, readPush, readRemove, readStop } from '../wire/requests';
import type {
  AcceptReply,
  CreateReply,
  DoneReply,
  ListedShare,
  ListReply,
  PreviewReply,
  PushReply,
} from '../wire/types';
import {
  accessTo,
  holds,
  identify,
  isOwner,
  memberOf,
  requireShare,
  type Caller,
  type Hash,
  type ShareRequest,
} from './access';
import { Eraser, isBeingErased } from './eraser';
import { SERVER_LIMITS } from './limits';
import { answerPull, type Wakeups } from './long-poll';
import { addMember, saveShare, saveSharedStore, withoutMember, withRemoval } from './membership';
import { readPreviews } from './preview';
import { applyPush } from './push';
import { buildReply, readPage, type Outgoing } from './reply';
import type { ExistingHead, Head, NotebookWriter, Repository, ShareRecord } from './repository';

// These ids are short because every cursor carries them. They need not be secret, as neither grants anything.
const EPOCH_LENGTH = 8;
const SHARE_ID_LENGTH = 12;

/** How long the others' polls wait after a join, so that the joiner's list is sent first. */
const JOIN_WAKEUP_DELAY_MS = 20;

interface HubParts {
  repository: Repository;
  wakeups: Wakeups;
  hash: Hash;
  clock: Clock;
  randomBytes: RandomBytes;
  /** Told of a failure that no request was waiting on. The work is tried again. */
  onBackgroundError(error: unknown): void;
}

/** A request as it came, with nothing checked yet. */
export interface HubRequest {
  token: string | undefined;
  /** Empty on the two routes that name no share. */
  shareId: string;
  query: unknown;
  /** Still text, so that a push is parsed only once its sender is known to be a member. */
  body: string | undefined;
}

function invalidInvite(): ApiError {
  return new ApiError('invite-invalid', 'This invite is wrong or was replaced, or its list is no longer shared.');
}

function requireOwner(stored: Head, asked: ShareRequest): { head: ExistingHead; share: ShareRecord } {
  const held = requireShare(stored, asked);
  if (!isOwner(memberOf(held.share, asked.caller))) throw new ApiError('forbidden', 'Only the owner may do that.');
  return held;
}

/** The API, one method a route. Each resolves to what `replyText` makes a 200 of, or rejects with an `ApiError`. */
export class Hub {
  private readonly eraser: Eraser;

  private constructor(private readonly parts: HubParts) {
    this.eraser = new Eraser(parts);
  }

  /** Starts a new epoch, by which phones notice a database that was restored from a backup. */
  static async open(parts: HubParts): Promise<Hub> {
    const hub = new Hub(parts);
    await parts.repository.startEpoch(randomId(parts.randomBytes, EPOCH_LENGTH));
    for (const { notebookId, shareId } of await parts.repository.sharesWithoutMembers())
      hub.eraser.finishInBackground(notebookId, shareId);
    return hub;
  }

  async list({ token }: HubRequest, origin: string): Promise<ListReply> {
    const { repository, hash } = this.parts;
    const caller = identify(token, hash);
    const notebookIds = await repository.notebookIdsHeldBy(caller.tokenHash);
    const shares: ListedShare[] = [];
    for (const notebookId of notebookIds.slice(0, SERVER_LIMITS.listedNotebooks)) {
      await repository.read(notebookId, async (reader) => {
        const preview = await readPreviews(reader);
        for (const share of (await reader.head()).shares.filter((one) => holds(one, caller))) {
          const { id, storeId, stopped } = share;
          const role = isOwner(memberOf(share, caller)) ? 'owner' : 'member';
          shares.push({ id, notebookId, storeId, role, stopped, ...preview(share) });
        }
      });
    }
    return { memberId: caller.memberId, origin, shares };
  }

  /** `origin` is the public address that the invite link starts with. */
  async create({ token, body }: HubRequest, origin: string): Promise<Outgoing<CreateReply>> {
    const { hash, clock } = this.parts;
    const caller = identify(token, hash);
    const { store, name = null, since, removals = [], ...wanted } = readCreate(body);
    const storeId = store?.id ?? null;
    const notebookId = await this.notebookOwnedBy(caller, wanted.notebookId);
    const id = await this.newShareId(wanted.shareId);
    const empty = { id, storeId, stopped: false, members: [], removals, ...caller.invite({ id, removals }) };

    const reply = await this.writeOnceErased(notebookId, async (writer, before) => {
      const share = before.shares.find((held) => held.storeId === storeId && !held.stopped) ?? empty;
      const shareId = share.id;
      const head = await addMember(writer, before, share, { caller, name, now: clock.now() });
      if (store) await saveSharedStore(writer, head.notebook.version, store, clock.now());
      const changes = await this.readChanges(writer, before, head, { caller, shareId, since });
      const secret = caller.inviteSecret(shareId, share.secretSeed);
      return { ...changes, shareId, inviteLink: inviteLink({ origin, shareId, secret }) };
    });
    return this.markStopped({ ...reply, notebookId, memberId: caller.memberId });
  }

  async accept({ token, shareId, body }: HubRequest): Promise<Outgoing<AcceptReply> | PreviewReply> {
    const { repository, hash, clock } = this.parts;
    const caller = identify(token, hash);
    const { secret, preview, name = null, since } = readAccept(body);
    const notebookId = isId(shareId) && (await repository.notebookIdOf(shareId));
    if (!notebookId) throw invalidInvite();
    const invitedTo = (head: Head): ShareRecord => {
      const share = head.shares.find(({ id }) => id === shareId);
      if (!share || share.stopped || share.secretHash !== hash(secret)) throw invalidInvite();
      return share;
    };

    if (preview) {
      return repository.read(notebookId, async (reader) => {
        const share = invitedTo(await reader.head());
        return (await readPreviews(reader))(share);
      });
    }
    const changes = await repository.write(notebookId, async (writer) => {
      const before = await writer.head();
      const head = await addMember(writer, before, invitedTo(before), { caller, name, now: clock.now() });
      return this.readChanges(writer, before, head, { caller, shareId, since });
    });
    clock.after(JOIN_WAKEUP_DELAY_MS, () => this.parts.wakeups.notify(notebookId));
    return this.markStopped({ ...changes, shareId, notebookId, memberId: caller.memberId });
  }

  /** Aborting `signal` makes a waiting poll answer at once, for a closed connection or a shutdown. */
  pull(request: HubRequest, signal?: AbortSignal): Promise<Outgoing> {
    return this.onShare(request, (notebookId, asked) => {
      const { since, wait = 0 } = readPull(request.query);
      // The spread goes last here and in a push, because Node 20 takes 2 µs for each new key that follows one.
      return answerPull(this.parts, { since, allHeld: true, notebookId, wait, signal, ...asked });
    });
  }

  push(request: HubRequest): Promise<Outgoing<PushReply>> {
    const { repository, wakeups, clock } = this.parts;
    return this.onShare(request, async (notebookId, asked) => {
      const { reply, commit } = await repository.write(notebookId, async (writer) => {
        const { head } = requireShare(await writer.head(), asked);
        const { since, changes } = readPush(request.body);
        const access = accessTo(head, head.notebook, { since, allHeld: true, ...asked });
        return applyPush(writer, head, access, changes, clock.now());
      });
      if (commit) wakeups.notify(notebookId, commit);
      return reply;
    });
  }

  leave(request: HubRequest): Promise<DoneReply> {
    return this.onShare(request, (notebookId, asked) =>
      this.write(notebookId, async (writer, stored) => {
        // The cursor is checked before membership, because a restore may have lost both the member and their changes.
        const { since } = readLeave(request.body);
        if (accessTo(stored, stored.notebook, { ...asked, since }).reset) return { ok: false };
        const { head, share } = requireShare(stored, asked);
        await saveShare(writer, head, withoutMember(share, asked.caller.memberId));
        return { ok: true };
      }),
    );
  }

  removeMember(request: HubRequest, memberId: string): Promise<Outgoing> {
    return this.onShare(request, (notebookId, asked) =>
      this.write(notebookId, async (writer, stored) => {
        const { head: before, share } = requireOwner(stored, asked);
        const { since, at = this.parts.clock.now() } = readRemove(request.query, memberId);
        const reduced = withRemoval(share, memberId, at);
        const head = reduced
          ? await saveShare(writer, before, { ...reduced, ...asked.caller.invite(reduced) })
          : before;
        return this.readChanges(writer, before, head, { ...asked, since });
      }),
    );
  }

  stop(request: HubRequest): Promise<Outgoing | DoneReply> {
    return this.onShare<Outgoing | DoneReply>(request, (notebookId, asked) => {
      const { since, erase } = readStop(request.query);
      if (erase) return this.erase(notebookId, asked);
      return this.write(notebookId, async (writer, stored) => {
        const { head: before, share } = requireOwner(stored, asked);
        const head = share.stopped ? before : await saveShare(writer, before, { ...share, stopped: true });
        return this.readChanges(writer, before, head, { ...asked, since });
      });
    });
  }

  /** Resolves once the erasing that is under way has ended. */
  close(): Promise<void> {
    return this.eraser.close();
  }

  private async erase(notebookId: string, asked: ShareRequest): Promise<DoneReply> {
    const progress = await this.write(notebookId, (writer, stored) => {
      const { head, share } = requireOwner(stored, asked);
      return this.eraser.begin(writer, head, share);
    });
    if (progress === null) await this.parts.repository.scrub();
    else this.eraser.finishInBackground(notebookId, asked.shareId, progress);
    return { ok: true };
  }

  /** An owner whose phone lost its database knows only the server's id for the notebook, from `list`. */
  private async notebookOwnedBy(caller: Caller, ownId: string): Promise<string> {
    const { repository } = this.parts;
    const derivedId = caller.notebookId(ownId);
    const isServerId = (await repository.head(ownId)).shares.some((share) => isOwner(memberOf(share, caller)));
    return isServerId && !(await repository.head(derivedId)).notebook ? ownId : derivedId;
  }

  /** An owner asks for a share's old id when the server has lost it, so that its link and its members' phones go on. */
  private async newShareId(wanted: string | undefined): Promise<string> {
    const { repository, randomBytes } = this.parts;
    const isFree =
      wanted && !(await repository.notebookIdOf(wanted)) && (await repository.stoppedAmong([wanted])).length === 0;
    return isFree ? wanted : randomId(randomBytes, SHARE_ID_LENGTH);
  }

  /** Runs a member's request. If its share is not found, says whether that is because it was stopped and erased. */
  private async onShare<Reply extends Outgoing | DoneReply>(
    { token, shareId }: HubRequest,
    work: (notebookId: string, asked: ShareRequest) => Promise<Reply>,
  ): Promise<Reply> {
    const { repository, hash } = this.parts;
    const caller = identify(token, hash);
    if (!isId(shareId)) throw shareDenial('unknown-share');
    try {
      const notebookId = await repository.notebookIdOf(shareId);
      if (!notebookId) throw shareDenial('unknown-share');
      return await this.markStopped(await work(notebookId, { caller, shareId }));
    } catch (error) {
      const isUnknown = error instanceof ApiError && error.code === 'unknown-share';
      throw isUnknown && (await repository.stoppedAmong([shareId])).length > 0 ? shareDenial('share-stopped') : error;
    }
  }

  /** Among the shares that a reply lists as missing, marks those that were stopped and erased. */
  private async markStopped<Reply extends Outgoing | DoneReply>(reply: Reply): Promise<Reply> {
    if (!('missing' in reply && reply.missing)) return reply;
    const missing = { ...reply.missing };
    for (const id of await this.parts.repository.stoppedAmong(Object.keys(missing))) missing[id] = 'share-stopped';
    return { ...reply, missing };
  }

  private async readChanges(
    writer: NotebookWriter,
    before: Head,
    head: ExistingHead,
    asked: ShareRequest,
  ): Promise<Outgoing> {
    const access = accessTo(head, before.notebook, asked);
    return buildReply(head, access, await readPage(writer, head, access), this.parts.clock.now());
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
        const erased = head.shares.find(isBeingErased);
        return erased ? { erased } : { result: await work(writer, head) };
      });
      if (!outcome.erased) return outcome.result;
      await this.eraser.finish(notebookId, outcome.erased.id);
    }
  }
}
