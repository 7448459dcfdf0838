import { type Insertable, sql } from 'kysely';

import type { NotebookWriter } from '../../core/hub/repository';
import { IS_OPEN, ITEM_COLUMNS, notebookReader, toItem } from './notebook-reader';
import type { CachingDb } from './query-cache';
import type { Tables } from './tables';

const ROWS_PER_STATEMENT = 100;

const KEYS = {
  notebooks: ['id'],
  stores: ['notebook_id', 'id'],
  items: ['id', 'notebook_id'],
} as const;

function chunks<Entry>(list: readonly Entry[], size: number): Entry[][] {
  return Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );
}

/** Inserts or replaces. Each table's rows must always list their columns in the same order. */
async function put<Table extends keyof typeof KEYS>(
  { db, cached }: CachingDb,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const key: readonly string[] = KEYS[table];
  const columns = Object.keys(rows[0] ?? {});
  const names = (list: readonly string[]) => sql.join(list.map((column) => sql.id(column)));
  const upsert = (values: unknown[]) => {
    const tuples = chunks(values, columns.length).map((row) => sql`(${sql.join(row)})`);
    const replaced = columns.filter((column) => !key.includes(column));
    const updates = replaced.map((column) => sql`${sql.id(column)} = excluded.${sql.id(column)}`);
    const statement = sql`insert into ${sql.id(table)} (${names(columns)}) values ${sql.join(tuples)}
      on conflict (${names(key)}) do update set ${sql.join(updates)}`;
    return { compile: () => statement.compile(db) };
  };
  for (const some of chunks(rows, ROWS_PER_STATEMENT))
    await cached(`put ${table}`, some.flatMap(Object.values), upsert);
}

export function notebookWriter(
  cachingDb: CachingDb,
  notebookId: string,
  isServerFull: () => Promise<boolean>,
): NotebookWriter {
  const { db, cached } = cachingDb;
  const deleteFrom = (table: 'shares' | 'stores' | 'items') =>
    db.deleteFrom(table).where('notebook_id', '=', notebookId);
  const deleteRows = async (table: 'stores' | 'items', ids: readonly string[]): Promise<void> => {
    for (const some of chunks(ids, ROWS_PER_STATEMENT)) await deleteFrom(table).where('id', 'in', some).execute();
  };

  return {
    isServerFull,
    async itemsById(ids) {
      if (ids.length === 0) return [];
      const rows = await cached('items by id', [notebookId, ...ids], ([notebook, ...wanted]) =>
        db.selectFrom('items').select(ITEM_COLUMNS).where('notebook_id', '=', notebook).where('id', 'in', wanted),
      );
      return rows.map(toItem);
    },
    async countOpenItems() {
      const [row] = await cached('open count', [notebookId], ([notebook]) =>
        db
          .selectFrom('items')
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .where('notebook_id', '=', notebook)
          .where(IS_OPEN),
      );
      return row?.count ?? 0;
    },
    putNotebook: ({ version, rosterVersion, epoch, pastEpochs, itemRows }) =>
      put(cachingDb, 'notebooks', [
        {
          id: notebookId,
          version,
          roster_version: rosterVersion,
          epoch,
          past_epochs: JSON.stringify(pastEpochs),
          item_rows: itemRows,
        },
      ]),
    async putShare({ id, storeId, secretHash, secretSeed, stopped, members, removals }) {
      const state = {
        secret_hash: secretHash,
        secret_seed: secretSeed,
        stopped: stopped ? 1 : 0,
        members: JSON.stringify(members),
        removals: JSON.stringify(removals),
      } as const;
      await db
        .insertInto('shares')
        .values({ notebook_id: notebookId, id, store_id: storeId, ...state })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(state).where('shares.notebook_id', '=', notebookId))
        .returning('id')
        .executeTakeFirstOrThrow();
      await db.deleteFrom('memberships').where('share_id', '=', id).execute();
      const memberships = members.map(({ tokenHash }) => ({ share_id: id, token_hash: tokenHash }));
      if (memberships.length > 0) await db.insertInto('memberships').values(memberships).execute();
    },
    putStores: (stores) =>
      put(
        cachingDb,
        'stores',
        stores.map(({ id, version, data, notes }) => ({ notebook_id: notebookId, id, version, data, notes })),
      ),
    putItems: (items) =>
      put(
        cachingDb,
        'items',
        items.map(({ id, version, data, notes, storeId, isOpen }) => {
          return {
            notebook_id: notebookId,
            id,
            version,
            data,
            notes,
            store_id: storeId,
            is_open: isOpen ? 1 : 0,
          } as const;
        }),
      ),
    async deleteShare(shareId) {
      await deleteFrom('shares').where('id', '=', shareId).execute();
      await db
        .insertInto('stopped_shares')
        .values({ id: shareId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
    deleteStores: (ids) => deleteRows('stores', ids),
    deleteItems: (ids) => deleteRows('items', ids),
    async deleteNotebook() {
      await db.deleteFrom('notebooks').where('id', '=', notebookId).execute();
    },
    ...notebookReader(cachingDb, notebookId),
  };
}
