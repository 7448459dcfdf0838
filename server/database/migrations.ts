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

async function addRemovalsAndLimits(db: Db): Promise<void> {
  const statements = [
    db.schema.alterTable('notebooks').addColumn('item_rows', 'bigint', (column) => required(column).defaultTo(0)),
    db
      .updateTable('notebooks')
      .set({ item_rows: sql`(select count(*) from items where notebook_id = notebooks.id and items.version > 0)` }),
    db.schema.alterTable('shares').addColumn('secret_seed', 'text'),
    db.schema.alterTable('shares').addColumn('removals', 'text', (column) => required(column).defaultTo('[]')),
    db.schema
      .createTable('memberships')
      .addColumn('share_id', 'text', required)
      .addColumn('token_hash', 'text', required)
      .addPrimaryKeyConstraint('memberships_key', ['share_id', 'token_hash']),
    db.schema.createIndex('memberships_by_token').on('memberships').column('token_hash'),
    db.schema.createTable('stopped_shares').addColumn('id', 'text', key),
    db.schema.createTable('write_probe').addColumn('filler', 'text', required),
    db.schema.dropIndex('open_items'),
    db.schema
      .createIndex('open_items')
      .on('items')
      .columns(['notebook_id', 'version'])
      .where(sql<boolean>`is_open = 1`),
  ];
  for (const statement of statements) await statement.execute();

  // When each member joined was not recorded, but it was no later than the last change to the notebook's members.
  const shares = await db
    .selectFrom('shares')
    .innerJoin('notebooks', 'notebooks.id', 'shares.notebook_id')
    .select(['shares.id', 'members', 'roster_version'])
    .where('members', '!=', '[]')
    .execute();
  for (const { id, members: json, roster_version: joinedVersion } of shares) {
    const members = (JSON.parse(json) as { tokenHash: string }[]).map((member) => ({ ...member, joinedVersion }));
    await db
      .updateTable('shares')
      .set({ members: JSON.stringify(members) })
      .where('id', '=', id)
      .execute();
    await db
      .insertInto('memberships')
      .values(members.map(({ tokenHash }) => ({ share_id: id, token_hash: tokenHash })))
      .execute();
  }
}

/** Only ever added to. Each new one also gets a database in server/testing/fixtures. */
const MIGRATIONS = [createTables, addRemovalsAndLimits];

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
