import { type ColumnDefinitionBuilder, type CreateTableBuilder, sql } from 'kysely';

import { StartupError } from '../startup-error';
import type { Db } from './tables';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();

async function createTables(db: Db): Promise<void> {
  const rowTable = (name: string): CreateTableBuilder<string, string> =>
    db.schema
      .createTable(name)
      .addColumn('notebook_id', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('version', 'bigint', required)
      .addColumn('data', 'text', required)
      .addColumn('notes', 'text');

  const statements = [
    db.schema.createTable('current_epoch').addColumn('epoch', 'text', required),
    db.insertInto('current_epoch').values({ epoch: '' }),
    db.schema
      .createTable('notebooks')
      .addColumn('id', 'text', key)
      .addColumn('version', 'bigint', required)
      .addColumn('roster_version', 'bigint', required)
      .addColumn('epoch', 'text', required)
      .addColumn('past_epochs', 'text', required),
    db.schema
      .createTable('shares')
      .addColumn('id', 'text', key)
      .addColumn('notebook_id', 'text', required)
      .addColumn('store_id', 'text')
      .addColumn('secret_hash', 'text', required)
      .addColumn('stopped', 'integer', required)
      .addColumn('members', 'text', required),
    db.schema.createIndex('shares_by_notebook').on('shares').column('notebook_id'),
    rowTable('stores').addPrimaryKeyConstraint('stores_key', ['notebook_id', 'id']),
    db.schema.createIndex('stores_by_version').on('stores').columns(['notebook_id', 'version']),
    rowTable('items')
      .addColumn('store_id', 'text')
      .addColumn('is_open', 'integer', required)
      .addPrimaryKeyConstraint('items_key', ['id', 'notebook_id']),
    // Finished items are never removed, and PostgreSQL takes a notebook that it has no statistics on to be tiny. So
    // the key starts with the id and both indexes are partial: each query can use one only, and never scans history.
    db.schema
      .createIndex('items_by_version')
      .on('items')
      .columns(['notebook_id', 'version'])
      .where(sql<boolean>`version > 0`),
    db.schema
      .createIndex('open_items')
      .on('items')
      .columns(['notebook_id', 'store_id'])
      .where(sql<boolean>`is_open = 1`),
    db.schema
      .createTable('installs')
      .addColumn('day', 'text', required)
      .addColumn('id', 'text', required)
      .addPrimaryKeyConstraint('installs_key', ['day', 'id']),
  ];
  for (const statement of statements) await statement.execute();
}

/** Only ever added to. Each new one also gets a database in server/testing/fixtures. */
const MIGRATIONS = [createTables];

/** Takes a transaction. Kysely's own migrator uses none on SQLite, where a crash would leave half a schema. */
export async function migrate(db: Db): Promise<void> {
  await db.schema.createTable('schema_version').ifNotExists().addColumn('version', 'integer', key).execute();
  const applied = await db.selectFrom('schema_version').select('version').execute();
  const current = Math.max(0, ...applied.map(({ version }) => version));
  if (current > MIGRATIONS.length) {
    throw new StartupError('The database is from a newer version of Voice Shopping List. Upgrade to open it.');
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < current) continue;
    await migration(db);
    await db
      .insertInto('schema_version')
      .values({ version: index + 1 })
      .execute();
  }
}
