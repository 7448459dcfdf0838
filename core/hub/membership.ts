import { LIMITS } from '../model/limits';
import { pullBackRow } from '../model/future';
import { isLive, type StoreRow } from '../model/rows';
import { covers, scopeOf } from '../model/scope';
import { ApiError } from '../wire/errors';
import type { PreviewReply } from '../wire/types';
import { isOwner, memberOf, nextVersion, withShare, type Caller, type ExistingHead } from './access';
import { displayName } from './changes';
import { readStore, writeStore } from './records';
import type { Head, NotebookReader, NotebookWriter, ShareRecord } from './types';

export async function saveShare(writer: NotebookWriter, head: Head, share: ShareRecord): Promise<ExistingHead> {
  const notebook = nextVersion(head, { roster: true });
  await writer.putNotebook(notebook);
  await writer.putShare(share);
  return { ...head, notebook, shares: withShare(head.shares, share) };
}

/** A person has one number in all of a notebook's shares, so that no two people are both "Member 2". */
function numberOf({ shares }: Head, caller: Caller): number {
  const members = shares.flatMap((share) => share.members);
  const known = members.find(({ tokenHash }) => tokenHash === caller.tokenHash);
  return known?.number ?? Math.max(0, ...members.map(({ number }) => number)) + 1;
}

export function withMember(
  head: Head,
  share: ShareRecord,
  caller: Caller,
  name: string | null,
  now: number,
): ShareRecord {
  if (share.members.length >= LIMITS.members) {
    throw new ApiError('too-many-members', `A share has at most ${LIMITS.members} members.`);
  }
  const number = numberOf(head, caller);
  const member = { tokenHash: caller.tokenHash, id: caller.memberId, number, name, namedAt: 0, joinedAt: now };
  return { ...share, members: [...share.members, member] };
}

export function withoutMember(share: ShareRecord, caller: Caller): ShareRecord {
  const member = memberOf(share, caller);
  if (isOwner(member)) throw new ApiError('not-allowed', 'The owner stops sharing instead of leaving.');
  return { ...share, members: share.members.filter((other) => other !== member) };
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
  if (stores.filter(isLive).length >= LIMITS.stores) {
    throw new ApiError('too-many-stores', `A notebook has at most ${LIMITS.stores} stores.`);
  }
  await writer.putStores([writeStore({ row: pullBackRow(store, now), notes: {} }, version)]);
}

export async function previewShare(reader: NotebookReader, share: ShareRecord): Promise<PreviewReply> {
  const scope = scopeOf([share]);
  const storeNames = (await reader.storesSince(0))
    .map((record) => readStore(record).row)
    .filter((store) => isLive(store) && covers(scope, store.id))
    .sort((a, b) => a.fields.position - b.fields.position || a.createdAt - b.createdAt)
    .map((store) => store.fields.name);
  return {
    storeName: share.storeId === null ? null : (storeNames[0] ?? null),
    storeNames,
    ownerName: share.members.filter(isOwner).map(displayName).join(),
    itemCount: await reader.countOpenItems(share.storeId),
  };
}
