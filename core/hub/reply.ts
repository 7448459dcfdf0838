import { stubOf, type ItemRow, type StoreRow } from '../model/rows';
import { covers } from '../model/scope';
import { formatCursor } from '../wire/cursor';
import type { Changes, MemberInfo, ShareInfo } from '../wire/types';
import { isOwner, type Access } from './access';
import type { Page } from './pages';
import { itemJson, readStore, type Stored } from './records';
import type { ExistingHead, MemberRecord } from './repository';
import { visibleItem, visibleItemJson, visibleStore } from './visibility';

/** A reply whose items are JSON text already. Parsing a stored list only to send it would take half as long again. */
export type Outgoing<Reply extends Changes = Changes> = Omit<Reply, 'items'> & { itemsJson: readonly string[] };

/** Rows that a push named, as they are now. An id with no row maps to undefined. */
export interface Named {
  items: ReadonlyMap<string, Stored<ItemRow> | undefined>;
  stores: readonly Stored<StoreRow>[];
}

const NOTHING_NAMED: Named = { items: new Map(), stores: [] };

/** The JSON body of anything that the hub resolves to. */
export function replyText(reply: unknown): string {
  const { itemsJson, ...rest } = reply as Partial<Outgoing>;
  const text = JSON.stringify(rest);
  return itemsJson ? `${text.slice(0, -1)},"items":[${itemsJson.join()}]}` : text;
}

export function displayName(member: MemberRecord): string {
  return member.name ?? `Member ${member.number}`;
}

function describeMember(member: MemberRecord): MemberInfo {
  const { id, joinedAt } = member;
  return { id, name: displayName(member), role: isOwner(member) ? 'owner' : 'member', joinedAt };
}

/** Null if the shares and their members are as the caller's cursor left them. */
function describeShares({ notebook }: ExistingHead, access: Access, page: Page): ShareInfo[] | null {
  const { cursor, shares, missing } = access;
  const isCurrent = cursor && !cursor.backlog && cursor.version >= notebook.rosterVersion;
  if (isCurrent && missing.length === 0 && shares.every(({ id }) => cursor.shareIds.includes(id))) return null;
  return shares.map(({ id, storeId, stopped, secretSeed, members, removals }) => ({
    id,
    storeId,
    // An owner's phone lets go of a stopped share, so it is told only once it has every row.
    stopped: stopped && !page.backlog,
    secret: secretSeed || access.isOwner ? access.caller.inviteSecret(id, secretSeed) : null,
    removals: access.isOwner && removals.length > 0 ? removals : undefined,
    members: [...members].sort((a, b) => a.number - b.number).map(describeMember),
  }));
}

export function buildReply(
  head: ExistingHead,
  access: Access,
  page: Page,
  now: number,
  named = NOTHING_NAMED,
): Outgoing {
  const { epoch, version } = head.notebook;
  const { backlog } = page;
  const stores = new Map([...page.stores.map(readStore), ...named.stores].map((store) => [store.row.id, store]));
  const itemsJson = page.items
    .map((record) => (named.items.has(record.id) ? null : visibleItemJson(access, record)))
    .filter((json) => json !== null);
  // An id outside the caller's shares gets the same answer as one that does not exist.
  for (const [id, item] of named.items) itemsJson.push(itemJson((item && visibleItem(access, item)) ?? stubOf({ id })));

  return {
    cursor: formatCursor({ epoch, version, backlog, shareIds: access.shares.map(({ id }) => id) }),
    now,
    epoch: head.epoch,
    reset: access.reset,
    more: backlog && true,
    missing: access.missing.length > 0 ? Object.fromEntries(access.missing) : undefined,
    shares: describeShares(head, access, page),
    stores: [...stores.values()]
      .filter(({ row }) => covers(access.scope, row.id))
      .map((store) => visibleStore(access, store)),
    itemsJson,
  };
}
