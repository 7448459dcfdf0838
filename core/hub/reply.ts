import { stubOf, type ItemRow, type StoreRow } from '../model/rows';
import { covers, scopeOf, storesOf, type Scope } from '../model/scope';
import { formatCursor, type Backlog } from '../wire/cursor';
import type { Changes, MemberInfo, ShareInfo } from '../wire/types';
import { isOwner, visibleItem, visibleItemJson, visibleStore, type Access } from './access';
import { SERVER_LIMITS } from './limits';
import { itemJson, readBatches, readStore, type Stored } from './records';
import type { Commit, ExistingHead, ItemRecord, MemberRecord, NotebookReader, StoreRecord } from './repository';

/** The rows that a caller lacks, as many as fit in one reply. */
export interface Page {
  stores: readonly StoreRecord[];
  items: readonly ItemRecord[];
  /** What did not fit. */
  backlog?: Backlog;
}

/** The part of the caller's scope that its cursor did not cover. */
function newScope({ shares, scope, cursor }: Access): Scope {
  const known = scopeOf(shares.filter(({ id }) => cursor?.shareIds.includes(id)));
  return new Set([...scope].filter((storeId) => !covers(known, storeId)));
}

/** Whether the caller has every row as of exactly this version. */
function isAt(version: number, access: Access): boolean {
  return access.cursor?.version === version && !access.cursor.backlog && newScope(access).size === 0;
}

/** The page without reading the database, if the caller is up to date or lacks only the latest `commit`. */
export function knownPage({ notebook }: ExistingHead, access: Access, commit?: Commit): Page | null {
  if (isAt(notebook.version, access)) return { stores: [], items: [] };
  return commit && isAt(notebook.version - 1, access) ? commit : null;
}

/** Up to version `openUntil` the caller gets only open items, and after it every change. */
async function* backlogItems(
  reader: NotebookReader,
  { after, openUntil }: Backlog,
  latestVersion: number,
  openIn: Scope,
): AsyncGenerator<ItemRecord[]> {
  if (after < openUntil) {
    const storeIds = openIn.has(null) ? [] : storesOf(openIn);
    for await (const open of readBatches(reader, { after, onlyOpen: true, storeIds }))
      yield open.filter(({ version, storeId }) => version <= openUntil && covers(openIn, storeId));
  }
  if (openUntil < latestVersion) yield* readBatches(reader, { after: Math.max(after, openUntil), onlyOpen: false });
}

/** The changes since the caller's cursor, and the open list of whatever the cursor did not cover. */
export async function readPage(reader: NotebookReader, { notebook }: ExistingHead, access: Access): Promise<Page> {
  const { cursor, scope } = access;
  const fresh = newScope(access);
  const since = cursor?.version ?? notebook.version;
  const stores = (await reader.storesSince(fresh.size > 0 ? 0 : since)).filter(
    ({ id, version }) => version > since || covers(fresh, id),
  );

  // An owner keeps what a stopped share ends with, so if their cursor is no use they need its finished items too.
  const needsAll = (access.reset || (cursor && fresh.size > 0)) && access.shares.some(({ stopped }) => stopped);
  const held = needsAll ? { after: 0, openUntil: 0 } : (cursor?.backlog ?? { after: since, openUntil: since });
  const openUntil = Math.max(held.after, held.openUntil);
  let after = fresh.size > 0 ? 0 : held.after;
  const batches = backlogItems(reader, { after, openUntil }, notebook.version, cursor?.backlog ? scope : fresh);
  const items: ItemRecord[] = [];
  let length = 0;
  for await (const batch of batches) {
    for (const item of batch) {
      const isFull = length >= SERVER_LIMITS.replyLength;
      if (isFull && item.version > after) return { stores, items, backlog: { after, openUntil } };
      items.push(item);
      length += item.data.length + (item.notes?.length ?? 0);
      after = item.version;
    }
  }
  return { stores, items };
}

/** A reply whose items are JSON text already. Parsing a stored list only to send it would take a fifth longer. */
export type Outgoing<Reply extends Changes = Changes> = Omit<Reply, 'items'> & { itemsJson: readonly string[] };

/** Rows that a push named, as they are now. An id with no row maps to undefined. */
interface Named {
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
