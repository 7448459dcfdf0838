import { packItem } from '../merge/packed';
import { isOpen } from '../merge/rows';
import type { Sql } from '../sync/ports';
import { Problem } from '../sync/problem';
import { PLAIN_TABLES } from './read';
import type { ItemRecord, Writes } from './records';
import { inTransaction } from './transaction';

/** Each takes one parameter, a JSON array, so a transaction costs the same few calls however many rows it has. */
type Statement = readonly [text: string, rows: readonly unknown[]];

function deletions(name: string, records: ReadonlyMap<string, unknown>): Statement {
  const ids = [...records].filter(([, record]) => record === undefined).map(([id]) => id);
  return [`DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`, ids];
}

function plainPuts(name: string, records: ReadonlyMap<string, unknown>): Statement {
  const rows = [...records].filter(([, record]) => record !== undefined);
  return [`REPLACE INTO ${name} (id, data) SELECT value ->> 0, value -> 1 FROM json_each(?)`, rows];
}

function itemPuts(records: ReadonlyMap<string, ItemRecord | undefined>): Statement {
  const rows = [...records.values()]
    .filter((record) => record !== undefined)
    .map(({ notebookId, isShared, row }) => [notebookId, isShared, isOpen(row), packItem(row)]);
  const text = `REPLACE INTO items (id, notebook_id, is_shared, is_open, data)
    SELECT value ->> '$[3][0]', value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?)`;
  return [text, rows];
}

function statementsFor({ tables }: Writes): Statement[] {
  const statements: Statement[] = [
    deletions('items', tables.items),
    itemPuts(tables.items),
    ...PLAIN_TABLES.flatMap((name) => [deletions(name, tables[name]), plainPuts(name, tables[name])]),
  ];
  return statements.filter(([, rows]) => rows.length > 0);
}

/** All of it or, rejecting with `save-failed`, none. */
export async function save(sql: Sql, writes: Writes): Promise<void> {
  const statements = statementsFor(writes);
  const run = async (): Promise<void> => {
    if (writes.forgetsHistory) await sql.exec('DELETE FROM items WHERE is_open = 0');
    for (const [text, rows] of statements) await sql.run(text, [JSON.stringify(rows)]);
  };
  if (statements.length > 1 || writes.forgetsHistory) return inTransaction(sql, run);
  // One statement is a transaction by itself.
  await run().catch((cause: unknown) => {
    throw new Problem('save-failed', { cause });
  });
}
