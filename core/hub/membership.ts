// Writes to shares and their members.
import { LIMITS } from '../model/limits';
import { isLive, pullBackRow, type StoreRow } from '../model/rows';
import { ApiError } from '../wire/errors';
import { MAX_REMOVALS } from '../wire/requests';
import { isOwner, memberOf, type Caller } from './access';
import { SERVER_LIMITS } from './limits';
import { nextVersion, readStore, withShare, writeStore } from './records';
import type { ExistingHead, Head, NotebookWriter, ShareRecord } from './repository';
import { limitOnNewStore } from './store-rules';

const STORE_REFUSALS = {
  'too-many-stores': `A notebook has at most ${LIMITS.stores} stores.`,
  'notebook-full': `A notebook has at most ${SERVER_LIMITS.storeRows} stores, deleted ones included.`,
  'not-allowed': `A store takes at most ${SERVER_LIMITS.rowLength} characters.`,
};

export async function saveShare(writer: NotebookWriter, head: Head, share: ShareRecord): Promise<ExistingHead> {
  const shares = withShare(head.shares, share);
  if (shares.length > Math.max(head.shares.length, SERVER_LIMITS.shares)) {
    throw new ApiError('notebook-full', `A notebook has at most ${SERVER_LIMITS.shares} shares.`);
  }
  const notebook = nextVersion(head, { roster: true });
  await writer.putNotebook(notebook);
  await writer.putShare(share);
  return { ...head, notebook, shares };
}

/** A person has one number in all of a notebook's shares, so that no two people are both "Member 2". */
function numberOf({ shares }: Head, caller: Caller): number {
  const members = shares.flatMap((share) => share.members);
  const known = members.find(({ tokenHash }) => tokenHash === caller.tokenHash);
  return known?.number ?? Math.max(0, ...members.map(({ number }) => number)) + 1;
}

/** Adds the caller to a share, unless they are in it already. */
export async function addMember(
  writer: NotebookWriter,
  head: Head,
  share: ShareRecord,
  { caller, name, now }: { caller: Caller; name: string | null; now: number },
): Promise<ExistingHead> {
  const { notebook } = head;
  if (notebook && memberOf(share, caller)) return { ...head, notebook };
  if (share.members.length >= LIMITS.members) {
    throw new ApiError('too-many-members', `A share has at most ${LIMITS.members} members.`);
  }
  if (await writer.isServerFull()) throw new ApiError('server-full', 'The server has no room for more.');
  const member = {
    tokenHash: caller.tokenHash,
    id: caller.memberId,
    number: numberOf(head, caller),
    name,
    namedAt: 0,
    joinedAt: now,
    joinedVersion: notebook?.version ?? 0,
  };
  return saveShare(writer, head, { ...share, members: [...share.members, member] });
}

export function withoutMember(share: ShareRecord, memberId: string): ShareRecord {
  const members = share.members.filter(({ id }) => id !== memberId);
  if (!members.some(isOwner)) throw new ApiError('not-allowed', 'The owner stops sharing instead of leaving.');
  return { ...share, members };
}

/**
 * Null if this removal was made before. One is recorded even for someone who is not a member: after a restore from a
 * backup, they may still have a link that works.
 */
export function withRemoval(share: ShareRecord, memberId: string, at: number): ShareRecord | null {
  if (share.removals.some((removal) => removal[0] === memberId && removal[1] === at)) return null;
  const removals = [...share.removals, [memberId, at] as const].slice(-MAX_REMOVALS);
  return { ...withoutMember(share, memberId), removals };
}

/** A store's row arrives with its share, so that no invite ever leads to a nameless list. */
export async function saveSharedStore(
  writer: NotebookWriter,
  version: number,
  store: StoreRow,
  now: number,
): Promise<void> {
  const stores = (await writer.storesSince(0)).map((record) => readStore(record).row);
  const held = stores.find(({ id }) => id === store.id);
  if (!isLive(held ?? store)) throw new ApiError('not-allowed', 'This store no longer exists.');
  if (held) return;
  const refusal = limitOnNewStore(stores, store);
  if (refusal) throw new ApiError(refusal, STORE_REFUSALS[refusal]);
  await writer.putStores([writeStore({ row: pullBackRow(store, now) }, version)]);
}
