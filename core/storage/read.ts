import { unpackItem, type PackedItem } from '../model/packed';
import type { Sql, SqlValue } from '../model/ports';
import type { ItemRecord, TableName, Tables } from './records';

// In a browser each call, and each row of its result, crosses to a worker. So a read is one call that gives one text.

type StoredItem = [notebookId: string, isShared: 0 | 1, item: PackedItem];

export const PLAIN_TABLES = [
  'device',
  'notebooks',
  'stores',
  'pending_changes',
  'undo_entries',
  'farewells',
  'memos',
] as const satisfies readonly TableName[];

function itemsWhere(condition: string): string {
  const item = `'[' || json_quote(notebook_id) || ',' || is_shared || ',' || data || ']'`;
  return `SELECT '[' || coalesce(group_concat(${item}), '') || ']' AS json FROM items WHERE ${condition}`;
}

function wholeTable(name: string): string {
  return `SELECT '[' || coalesce(group_concat('[' || json_quote(id) || ',' || data || ']'), '') || ']' FROM ${name}`;
}

function parseItems(json = '[]'): ItemRecord[] {
  return (JSON.parse(json) as StoredItem[]).map((stored) => ({
    notebookId: stored[0],
    isShared: stored[1] === 1,
    row: unpackItem(stored[2]),
  }));
}

export async function readTables(sql: Sql): Promise<Tables> {
  const columns = PLAIN_TABLES.map((name) => `(${wholeTable(name)}) AS ${name}`);
  const query = `SELECT ${columns.join()}, (${itemsWhere('is_open = 1')}) AS items`;
  const [row] = await sql.all<Record<TableName, string>>(query, []);
  const plain = PLAIN_TABLES.map((name) => [name, new Map(JSON.parse(row?.[name] ?? '[]') as [string, unknown][])]);
  const items = new Map(parseItems(row?.items).map((item) => [item.row.id, item]));
  return { ...(Object.fromEntries(plain) as Omit<Tables, 'items'>), items };
}

async function readItems(sql: Sql, condition: string, ...params: SqlValue[]): Promise<ItemRecord[]> {
  const [row] = await sql.all<{ json: string }>(itemsWhere(condition), params);
  return parseItems(row?.json);
}

export function readItemsById(sql: Sql, ids: readonly string[]): Promise<ItemRecord[]> {
  return readItems(sql, 'id IN (SELECT value FROM json_each(?))', JSON.stringify(ids));
}

/** Finished ones too, so this reads the whole table. */
export function readSharedItems(sql: Sql, notebookId: string): Promise<ItemRecord[]> {
  return readItems(sql, 'notebook_id = ? AND is_shared = 1', notebookId);
}

/** Looks at the next `count` rows for those whose notebook has gone. `end` is where to go on from, if anywhere. */
export async function readOrphans(
  sql: Sql,
  after: number,
  count: number,
): Promise<{ orphans: ItemRecord[]; end: number | null }> {
  const [last] = await sql.all<{ n: number }>(
    'SELECT rowid AS n FROM items WHERE rowid > ? ORDER BY rowid LIMIT 1 OFFSET ?',
    [after, count - 1],
  );
  const condition = 'rowid > ? AND rowid <= ? AND notebook_id NOT IN (SELECT id FROM notebooks)';
  return { orphans: await readItems(sql, condition, after, last?.n ?? Number.MAX_SAFE_INTEGER), end: last?.n ?? null };
}
