// Reads the rows that a caller lacks, one reply's worth at a time.
import { covers, scopeOf, type Scope } from '../model/scope';
import type { Backlog } from '../wire/cursor';
import type { Access } from './access';
import { SERVER_LIMITS } from './limits';
import type { Commit, ExistingHead, ItemQuery, ItemRecord, NotebookReader, StoreRecord } from './repository';

/** No version has more items than this: a push names at most 500, and erasing writes one batch at a time. */
const BATCH_ITEMS = 1000;

export interface Page {
  stores: readonly StoreRecord[];
  items: readonly ItemRecord[];
  /** What did not fit. */
  backlog?: Backlog;
}

/** The next items by version, never part of a version. `next` is the `after` of the batch that follows, if any. */
export async function readBatch(
  reader: NotebookReader,
  query: Omit<ItemQuery, 'limit'>,
): Promise<{ items: ItemRecord[]; next: number | null }> {
  const items = await reader.items({ ...query, limit: BATCH_ITEMS + 1 });
  const cut = items[BATCH_ITEMS]?.version;
  return cut ? { items: items.filter(({ version }) => version < cut), next: cut - 1 } : { items, next: null };
}

export async function* readBatches(
  reader: NotebookReader,
  query: Omit<ItemQuery, 'limit'>,
): AsyncGenerator<ItemRecord[]> {
  for (let after: number | null = query.after; after !== null;) {
    const { items, next } = await readBatch(reader, { ...query, after });
    yield items;
    after = next;
  }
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

/** The page, if it takes no reading: the caller lacks nothing, or only `commit`, which led to `head`. */
export function knownPage({ notebook }: ExistingHead, access: Access, commit?: Commit): Page | null {
  if (isAt(notebook.version, access)) return { stores: [], items: [] };
  return commit && isAt(notebook.version - 1, access) ? commit : null;
}

async function* backlogItems(
  reader: NotebookReader,
  { after, openUntil }: Backlog,
  latestVersion: number,
  openIn: Scope,
): AsyncGenerator<ItemRecord[]> {
  if (after < openUntil) {
    for await (const open of readBatches(reader, { after, onlyOpen: true }))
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

  const held = cursor?.backlog ?? { after: since, openUntil: since };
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
