import { scopeOf, type Scope } from '../model/scope';
import { parseCursor, type Cursor } from '../wire/cursor';
import { ApiError } from '../wire/errors';
import type { Head, MemberRecord, NotebookRecord, ShareRecord } from './types';

export interface Caller {
  tokenHash: string;
  memberId: string;
}

/** What one request may see and change. */
export interface Access {
  caller: Caller;
  isOwner: boolean;
  shares: readonly ShareRecord[];
  scope: Scope;
  /** Null when the caller sent none, or one that this notebook's history does not hold. */
  cursor: Cursor | null;
  reset: boolean;
}

export interface ExistingHead extends Head {
  notebook: NotebookRecord;
}

/** A cursor older than this many restarts counts as unknown, which costs its phone one full exchange. */
const REMEMBERED_EPOCHS = 100;

export function memberOf(share: ShareRecord, caller: Caller): MemberRecord | undefined {
  return share.members.find((member) => member.tokenHash === caller.tokenHash);
}

export function isOwner(member: MemberRecord | undefined): boolean {
  return member?.number === 1;
}

/** Such a share only marks that its rows are still being erased. */
export function isErased(share: ShareRecord): boolean {
  return share.members.length === 0;
}

function holds(share: ShareRecord, caller: Caller): boolean {
  const member = memberOf(share, caller);
  return share.stopped ? isOwner(member) : member !== undefined;
}

export function unknownShare(): ApiError {
  return new ApiError('unknown-share', 'There is no such share.');
}

export function requireShare(head: Head, shareId: string, caller: Caller): { head: ExistingHead; share: ShareRecord } {
  const share = head.shares.find(({ id }) => id === shareId);
  if (!share || isErased(share) || !head.notebook) throw unknownShare();
  if (!holds(share, caller)) throw new ApiError('forbidden', 'You are not a member of this share.');
  return { head: { ...head, notebook: head.notebook }, share };
}

function isInHistory(notebook: NotebookRecord | null, { epoch, version }: Cursor): boolean {
  if (!notebook) return false;
  if (epoch === notebook.epoch) return version <= notebook.version;
  return notebook.pastEpochs.some(([past, lastVersion]) => past === epoch && version <= lastVersion);
}

/**
 * Covers the share in the route and those that the cursor names, so a phone never gets rows of a share that it does
 * not know it holds. `history` is the notebook as it was before this request wrote anything.
 */
export function accessTo(
  shares: readonly ShareRecord[],
  history: NotebookRecord | null,
  request: { caller: Caller; shareId: string; since: string | undefined; allHeld?: boolean },
): Access {
  const { caller, shareId, since, allHeld = false } = request;
  const sent = since ? parseCursor(since) : null;
  const held = shares.filter(
    (share) => holds(share, caller) && (share.id === shareId || (sent ? sent.shareIds.includes(share.id) : allHeld)),
  );
  const cursor = sent && isInHistory(history, sent) ? sent : null;
  return {
    caller,
    isOwner: held.some((share) => isOwner(memberOf(share, caller))),
    shares: held,
    scope: scopeOf(held),
    cursor,
    reset: Boolean(since) && !cursor,
  };
}

/** The notebook after one more write. The first write in a new epoch records where the last one ended. */
export function nextVersion({ epoch, notebook }: Head, changed: { roster: boolean }): NotebookRecord {
  if (!notebook) return { version: 1, rosterVersion: 1, epoch, pastEpochs: [] };
  const version = notebook.version + 1;
  const pastEpochs =
    notebook.epoch === epoch
      ? notebook.pastEpochs
      : [...notebook.pastEpochs, [notebook.epoch, notebook.version] as const].slice(-REMEMBERED_EPOCHS);
  return { version, rosterVersion: changed.roster ? version : notebook.rosterVersion, epoch, pastEpochs };
}

export function withShare(shares: readonly ShareRecord[], share: ShareRecord): ShareRecord[] {
  return [...shares.filter(({ id }) => id !== share.id), share];
}
