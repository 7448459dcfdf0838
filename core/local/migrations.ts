import type { Sql } from '../model/ports';
import { Problem } from '../model/problem';
import { inTransaction } from './storage';

/** The first script makes version 1, and so on. A released script is never changed. */
const MIGRATIONS = [
  `
  CREATE TABLE device (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE notebooks (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE stores (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE pending_changes (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE undo_entries (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE farewells (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE memos (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE items (
    id TEXT NOT NULL PRIMARY KEY,
    notebook_id TEXT NOT NULL,
    is_shared INTEGER NOT NULL,
    is_open INTEGER NOT NULL,
    data TEXT NOT NULL
  );
  -- The index holds whole rows, so opening the app reads none of the pages that finished items fill.
  CREATE INDEX open_items ON items (is_open, notebook_id, is_shared, data) WHERE is_open = 1;
  `,
  `
  ALTER TABLE farewells RENAME TO exits;
  UPDATE device SET data = json_remove(json_set(data, '$.cleanedTo', data -> '$.sweptTo'), '$.sweptTo');
  CREATE TABLE recent_names (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
  `,
];

export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Problem('newer-database');
  if (version === MIGRATIONS.length) return;
  const script = `${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length};`;
  await inTransaction(sql, () => sql.exec(script));
}
