import { isOpen, isStub, newStoreRow, stubOf, type ItemRow, type StoreRow } from '../model/rows';
import { covers, scopeOf, type Scope } from '../model/scope';
import { parseCursor, type Cursor } from '../wire/cursor';
import { shareDenial, type ShareDenial } from '../wire/errors';
import { readToken } from '../wire/requests';
import { itemJson, readItem, type Stored } from './records';
import type { ExistingHead, Head, ItemRecord, MemberRecord, NotebookRecord, ShareRecord } from './repository';

// Who the caller is, which shares they hold, and how much of each row they may see.

/** SHA-256, in hex. */
export type Hash = (text: string) => string;

export interface Caller {
  tokenHash: string;
  memberId: string;
  /** The server's id for the caller's own notebook. It depends on the token, so nobody else can name that notebook. */
  notebookId(ownId: string): string;
  /** An invite's secret. Without a seed it depends on the token, so only the share's owner gets the right one. */
  inviteSecret(shareId: string, seed: string | null): string;
  /** What an owner's share stores of its invite. The same removals give the same link, also on a restored server. */
  invite(share: Pick<ShareRecord, 'id' | 'removals'>): Pick<ShareRecord, 'secretHash' | 'secretSeed'>;
}

/** A request about one share. */
export interface ShareRequest {
  caller: Caller;
  shareId: string;
  since?: string;
  /** Without a cursor, the request covers every share that the caller holds in the notebook, and not just this one. */
  allHeld?: boolean;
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
  /** The shares that the cursor names and the caller does not hold. */
  missing: readonly (readonly [shareId: string, why: ShareDenial])[];
}

export function identify(token: string | undefined, hash: Hash): Caller {
  const tokenHash = hash(readToken(token));
  const inviteSecret: Caller['inviteSecret'] = (shareId, seed) =>
    hash(`invite:${seed ?? token}:${shareId}`).slice(0, 32);
  return {
    tokenHash,
    memberId: hash(`member:${tokenHash}`).slice(0, 16),
    notebookId: (ownId) => hash(`notebook:${token}:${ownId}`).slice(0, 32),
    inviteSecret,
    invite({ id, removals }) {
      const secretSeed = removals.length > 0 ? hash(`seed:${token}:${id}:${removals.map(String).sort()}`) : null;
      return { secretSeed, secretHash: hash(inviteSecret(id, secretSeed)) };
    },
  };
}

export function memberOf(share: ShareRecord, caller: Caller): MemberRecord | undefined {
  return share.members.find((member) => member.tokenHash === caller.tokenHash);
}

export function isOwner(member: MemberRecord | undefined): boolean {
  return member?.number === 1;
}

/** An owner holds a stopped share until it is erased, so as to fetch its final state. */
export function holds(share: ShareRecord, caller: Caller): boolean {
  const member = memberOf(share, caller);
  return share.stopped ? isOwner(member) : member !== undefined;
}

function whyNotHeld(share: ShareRecord | undefined, caller: Caller): ShareDenial {
  if (!share) return 'unknown-share';
  if (share.stopped) return 'share-stopped';
  return share.removals.some(([memberId]) => memberId === caller.memberId) ? 'removed' : 'forbidden';
}

export function requireShare(
  head: Head,
  { caller, shareId }: ShareRequest,
): { head: ExistingHead; share: ShareRecord } {
  const share = head.shares.find(({ id }) => id === shareId);
  if (!share || !head.notebook || !holds(share, caller)) throw shareDenial(whyNotHeld(share, caller));
  return { head: { ...head, notebook: head.notebook }, share };
}

function isInHistory(notebook: NotebookRecord | null, { epoch, version }: Cursor): boolean {
  if (!notebook) return false;
  if (epoch === notebook.epoch) return version <= notebook.version;
  return notebook.pastEpochs.some(([past, lastVersion]) => past === epoch && version <= lastVersion);
}

/**
 * Covers the share in the route and those that the cursor names, so a phone never gets rows of a share that it does
 * not know it holds. `before` is the notebook as it was before this request wrote anything.
 */
export function accessTo({ shares, epoch }: Head, before: NotebookRecord | null, asked: ShareRequest): Access {
  const { caller, shareId, since, allHeld = false } = asked;
  const sent = since ? parseCursor(since) : null;
  const held = shares.filter(
    (share) => holds(share, caller) && (share.id === shareId || (sent ? sent.shareIds.includes(share.id) : allHeld)),
  );
  // A notebook that is erased and shared again counts from 1, so after a restore a version alone may look familiar.
  const isFromBeforeJoining = (share: ShareRecord): boolean =>
    !!sent?.shareIds.includes(share.id) &&
    sent.epoch !== epoch &&
    sent.version < (memberOf(share, caller)?.joinedVersion ?? 0);
  const cursor = sent && isInHistory(before, sent) && !held.some(isFromBeforeJoining) ? sent : null;
  const withId = (among: readonly ShareRecord[], id: string) => among.find((share) => share.id === id);
  return {
    caller,
    isOwner: held.some((share) => isOwner(memberOf(share, caller))),
    shares: held,
    scope: scopeOf(held),
    cursor,
    reset: Boolean(since) && !cursor,
    missing: (sent?.shareIds ?? [])
      .filter((id) => !withId(held, id))
      .map((id) => [id, whyNotHeld(withId(shares, id), caller)]),
  };
}

/**
 * Replaces the name of a store that was gone before the caller joined. It is valid, so a phone can send the row back.
 */
const WITHHELD_NAME = '-';

/** Whether the row is on the list now, or was at some time since the caller joined a share that covers it. */
function wasListedForCaller(access: Access, storeId: string | null, finishedVersion: number | undefined): boolean {
  if (finishedVersion === undefined || access.isOwner) return covers(access.scope, storeId);
  return access.shares
    .filter((share) => share.storeId === null || share.storeId === storeId)
    .some((share) => (memberOf(share, access.caller)?.joinedVersion ?? Infinity) < finishedVersion);
}

export function canRead(access: Access, { row, finishedVersion }: Stored<ItemRow>): boolean {
  // A row that the current push has reopened still carries the version at which it was finished.
  return !isStub(row) && wasListedForCaller(access, row.fields.storeId, isOpen(row) ? undefined : finishedVersion);
}

export function wasWithin(scope: Scope, row: ItemRow): boolean {
  return covers(scope, row.fields.storeId) || row.formerStoreIds.some((id) => scope.has(id));
}

/** The whole item if the caller may read it, a stub if it is or was in their shares, and otherwise nothing. */
export function visibleItem(access: Access, item: Stored<ItemRow>): ItemRow | null {
  const { scope } = access;
  const { row } = item;
  if (canRead(access, item)) return { ...row, formerStoreIds: row.formerStoreIds.filter((id) => covers(scope, id)) };
  return wasWithin(scope, row) ? stubOf(row, row.stamps.storeId) : null;
}

/** `visibleItem` as JSON. A member of the whole notebook sees an open item as it is stored, so that is not parsed. */
export function visibleItemJson(access: Access, record: ItemRecord): string | null {
  if (record.isOpen && access.scope.has(null)) return record.data;
  const row = visibleItem(access, readItem(record));
  return row && itemJson(row);
}

/** For a store in the caller's shares. A phone needs deleted and merged ones too, to know where their items go. */
export function visibleStore(access: Access, { row, finishedVersion }: Stored<StoreRow>): StoreRow {
  if (wasListedForCaller(access, row.id, finishedVersion)) return row;
  const { fields, stamps } = newStoreRow(row.id, { name: WITHHELD_NAME, position: 0, aisleOrder: [] }, [0, '']);
  return { ...row, fields, stamps };
}
