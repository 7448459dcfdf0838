import { packItem, unpackItem, type PackedItem } from '../model/packed';
import { stubOf, type ItemRow } from '../model/rows';
import { covers, scopeOf, storesOf, type Scope } from '../model/scope';
import { formatCursor } from '../wire/cursor';
import type { Changes, MemberInfo, ShareInfo } from '../wire/types';
import { isOwner, type Access, type ExistingHead } from './access';
import { readItem, readStore, seenThrough, type Kept } from './records';
import type { Unsent } from './reply-text';
import type { MemberRecord, NotebookReader, ShareRecord } from './types';

/** Rows that a push named, as they are now. An id with no row maps to undefined. */
export interface Named {
  items: ReadonlyMap<string, Kept<ItemRow> | undefined>;
  storeIds: ReadonlySet<string>;
}

const NOTHING_NAMED: Named = { items: new Map(), storeIds: new Set() };

export function displayName(member: MemberRecord): string {
  return member.name ?? `Member ${member.number}`;
}

function describeShare({ id, storeId, stopped, members }: ShareRecord): ShareInfo {
  const described = [...members]
    .sort((a, b) => a.number - b.number)
    .map((member): MemberInfo => {
      const role = isOwner(member) ? 'owner' : 'member';
      return { id: member.id, name: displayName(member), role, joinedAt: member.joinedAt };
    });
  return { id, storeId, stopped, members: described };
}

/** The part of the caller's scope that its cursor did not cover. */
function newScope({ shares, scope, cursor }: Access): Scope {
  const known = scopeOf(shares.filter(({ id }) => cursor?.shareIds.includes(id)));
  return new Set([...scope].filter((storeId) => !covers(known, storeId)));
}

/** The open items of `fresh`, and the changed ones. */
async function itemsJson(
  reader: NotebookReader,
  scope: Scope,
  fresh: Scope,
  changed: ReadonlyMap<string, PackedItem>,
): Promise<string> {
  const stored = fresh.size === 0 ? '' : await reader.openItemData(fresh.has(null) ? null : storesOf(fresh));
  if (scope.has(null) && changed.size === 0) return stored;
  const open = (JSON.parse(`[${stored}]`) as PackedItem[])
    .filter((item) => !changed.has(item[0]))
    .flatMap((item) => seenThrough(scope, unpackItem(item)) ?? []);
  return JSON.stringify([...open.map(packItem), ...changed.values()]).slice(1, -1);
}

async function changedItems(
  reader: NotebookReader,
  scope: Scope,
  since: number | null,
  named: Named,
): Promise<Map<string, PackedItem>> {
  const items = new Map<string, PackedItem>();
  for (const record of since === null ? [] : await reader.itemsSince(since)) {
    const row = seenThrough(scope, readItem(record).row);
    if (row) items.set(row.id, packItem(row));
  }
  // An id outside the caller's shares gets the same answer as one that does not exist.
  for (const [id, item] of named.items)
    items.set(id, packItem((item && seenThrough(scope, item.row)) ?? stubOf({ id })));
  return items;
}

/** What the caller lacks: the changes since its cursor, and the open list of whatever the cursor did not cover. */
export async function readChanges(
  reader: NotebookReader,
  head: ExistingHead,
  access: Access,
  now: number,
  named = NOTHING_NAMED,
): Promise<Unsent<Changes>> {
  const { notebook } = head;
  const { cursor, scope } = access;
  const fresh = newScope(access);
  const since = cursor && cursor.version < notebook.version ? cursor.version : null;

  const storesFrom = fresh.size > 0 || named.storeIds.size > 0 ? 0 : since;
  const stores = (storesFrom === null ? [] : await reader.storesSince(storesFrom))
    .filter(({ id }) => covers(scope, id))
    .filter(({ id, version }) => covers(fresh, id) || named.storeIds.has(id) || (since !== null && version > since));

  const changed = await changedItems(reader, scope, since, named);

  const shareIds = access.shares.map(({ id }) => id);
  const rosterStands =
    cursor !== null &&
    cursor.version >= notebook.rosterVersion &&
    cursor.shareIds.length === shareIds.length &&
    shareIds.every((id) => cursor.shareIds.includes(id));

  return {
    cursor: formatCursor({ epoch: notebook.epoch, version: notebook.version, shareIds }),
    now,
    epoch: head.epoch,
    reset: access.reset,
    shares: rosterStands ? null : access.shares.map(describeShare),
    stores: stores.map((record) => readStore(record).row),
    itemsJson: await itemsJson(reader, scope, fresh, changed),
  };
}
