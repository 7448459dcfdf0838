import { packItem } from '../model/packed';
import { isOpen } from '../model/rows';
import type { Sql, SqlValue } from '../model/ports';
import { Problem } from '../sync/problem';
import { PLAIN_TABLES } from './read';
import type { ItemRecord, Writes } from './records';
import { inTransaction } from './transaction';

/** Each takes its rows as one JSON array, so a transaction costs the same few calls however many rows it has. */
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
  const plain = PLAIN_TABLES.filter((name) => tables[name].size > 0).flatMap((name) =>
    plainStatements(name, tables[name]),
  );
  return [...itemStatements(tables.items), ...plain].filter(({ rows }) => rows.length > 0);
}

/** All of it or, rejecting with `save-failed`, none. */
export async function save(sql: Sql, writes: Writes): Promise<void> {
  const statements = statementsFor(writes);
  const run = async (): Promise<void> => {
    if (writes.forgetsHistory) await sql.exec('DELETE FROM items WHERE is_open = 0');
    for (const { text, params = [], rows } of statements) await sql.run(text, [...params, JSON.stringify(rows)]);
  };
  if (statements.length > 1 || writes.forgetsHistory) return inTransaction(sql, run);
  // One statement is a transaction by itself.
  await run().catch((cause: unknown) => {
    throw new Problem('save-failed', { cause });
  });
}
