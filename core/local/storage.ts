import { packChange, packItem, unpackChange, unpackItem, type PackedChange, type PackedItem } from '../model/packed';
import type { Sql, SqlValue } from '../model/ports';
import { Problem } from '../model/problem';
import { isOpen } from '../model/rows';
import type { Exit, ItemRecord, PendingChange, RecentNameRecord, TableName, Tables, Writes } from './records';

// All of the phone's SQL. In a browser, each call and each result row is a message to a worker, so every read is one
// query that returns one JSON text.

type StoredItem = [notebookId: string, isShared: 0 | 1, item: PackedItem];
type StoredChange = Omit<PendingChange, 'change'> & { change: PackedChange };
type StoredExit = Omit<Exit, 'rows'> & { rows?: readonly PackedItem[] };

const PLAIN_TABLES = [
  'device',
  'notebooks',
  'stores',
  'pending_changes',
  'undo_entries',
  'exits',
  'memos',
] as const satisfies readonly TableName[];

function mapTable<From, To>(table: ReadonlyMap<string, From>, convert: (record: From) => To): Map<string, To> {
  return new Map([...table].map(([id, record]) => [id, convert(record)]));
}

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
  const stored = Object.fromEntries(plain) as Omit<Tables, 'items' | 'pending_changes' | 'exits'> & {
    pending_changes: Map<string, StoredChange>;
    exits: Map<string, StoredExit>;
  };
  return {
    ...stored,
    items,
    pending_changes: mapTable(stored.pending_changes, (entry) => ({ ...entry, change: unpackChange(entry.change) })),
    exits: mapTable(stored.exits, (exit) => ({ ...exit, rows: exit.rows?.map(unpackItem) })),
  };
}

export async function readRecentNames(sql: Sql): Promise<[key: string, record: RecentNameRecord][]> {
  const [row] = await sql.all<{ json: string }>(`SELECT (${wholeTable('recent_names')}) AS json`, []);
  return JSON.parse(row?.json ?? '[]') as [string, RecentNameRecord][];
}

async function readItems(sql: Sql, condition: string, ...params: SqlValue[]): Promise<ItemRecord[]> {
  const [row] = await sql.all<{ json: string }>(itemsWhere(condition), params);
  return parseItems(row?.json);
}

export function readItemsById(sql: Sql, ids: readonly string[]): Promise<ItemRecord[]> {
  return readItems(sql, 'id IN (SELECT value FROM json_each(?))', JSON.stringify(ids));
}

/** Includes finished items, so it scans the whole table. */
export function readSharedItems(sql: Sql, notebookId: string): Promise<ItemRecord[]> {
  return readItems(sql, 'notebook_id = ? AND is_shared = 1', notebookId);
}

/**
 * Of the `count` rows after rowid `after`, those whose notebook is gone. `end` is the next `after`, or null at the end.
 */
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

function failSave(cause: unknown): never {
  throw new Problem('save-failed', { cause });
}

export async function inTransaction(sql: Sql, work: () => Promise<void>): Promise<void> {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    await work();
    await sql.exec('COMMIT');
  } catch (cause) {
    // After some errors, a full disk among them, SQLite has rolled back already and refuses to do it again.
    await sql.exec('ROLLBACK').catch(() => {});
    failSave(cause);
  }
}

/** A statement takes its rows as one JSON array, so a transaction costs the same few calls however many rows it has. */
interface Statement {
  text: string;
  params?: readonly SqlValue[];
  rows: unknown[];
}

const PUT_ITEMS = `REPLACE INTO items (notebook_id, is_shared, is_open, id, data)
  SELECT ?, ?, ?, value ->> 0, value FROM json_each(?)`;

function deletions(name: string): Statement {
  return { text: `DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`, rows: [] };
}

function plainStatements(name: string, records: ReadonlyMap<string, unknown>): Statement[] {
  const deleted = deletions(name);
  const put: Statement = {
    text: `REPLACE INTO ${name} (id, data) SELECT value ->> 0, value -> 1 FROM json_each(?)`,
    rows: [],
  };
  records.forEach((record, id) => (record === undefined ? deleted.rows.push(id) : put.rows.push([id, record])));
  return [deleted, put];
}

/** Items that agree in the other columns share a statement, which spares SQLite picking those out of each row. */
function itemStatements(records: ReadonlyMap<string, ItemRecord | undefined>): Statement[] {
  const deleted = deletions('items');
  const byNotebook = new Map<string, Statement[]>();
  records.forEach((record, id) => {
    if (!record) return deleted.rows.push(id);
    const { notebookId, isShared, row } = record;
    const puts = byNotebook.get(notebookId) ?? [];
    byNotebook.set(notebookId, puts);
    const shared = Number(isShared);
    const open = Number(isOpen(row));
    (puts[2 * shared + open] ??= { text: PUT_ITEMS, params: [notebookId, shared, open], rows: [] }).rows.push(
      packItem(row),
    );
  });
  return [deleted, ...[...byNotebook.values()].flat()];
}

function statementsFor({ tables }: Writes): Statement[] {
  const stored = {
    ...tables,
    pending_changes: mapTable(
      tables.pending_changes,
      (entry) => entry && { ...entry, change: packChange(entry.change) },
    ),
    exits: mapTable(tables.exits, (exit) => exit && { ...exit, rows: exit.rows?.map(packItem) }),
  };
  const plain = PLAIN_TABLES.filter((name) => tables[name].size > 0).flatMap((name) =>
    plainStatements(name, stored[name]),
  );
  return [...itemStatements(tables.items), ...plain];
}

async function runTogether(sql: Sql, all: readonly Statement[], firstScript?: string): Promise<void> {
  const statements = all.filter(({ rows }) => rows.length > 0);
  const run = async (): Promise<void> => {
    if (firstScript) await sql.exec(firstScript);
    for (const { text, params = [], rows } of statements) await sql.run(text, [...params, JSON.stringify(rows)]);
  };
  if (statements.length > 1 || firstScript) return inTransaction(sql, run);
  // One statement is a transaction by itself.
  await run().catch(failSave);
}

/** Writes everything, or rejects with `save-failed` having written nothing. */
export function save(sql: Sql, writes: Writes): Promise<void> {
  return runTogether(
    sql,
    statementsFor(writes),
    writes.forgetsHistory ? 'DELETE FROM items WHERE is_open = 0' : undefined,
  );
}

export function saveRecentNames(sql: Sql, records: ReadonlyMap<string, RecentNameRecord | undefined>): Promise<void> {
  return runTogether(sql, plainStatements('recent_names', records));
}

/** Deleted text lingers in free pages and in the write-ahead log until the file is rewritten and the log emptied. */
export async function wipeDeletedText(sql: Sql): Promise<void> {
  await sql.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)').catch(failSave);
}
