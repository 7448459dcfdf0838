import { type Insertable, sql } from 'kysely';

import type { NotebookWriter } from '../../core/hub/types';
import { BY_VERSION, ITEM_COLUMNS, notebookReader, toItem } from './notebook-reader';
import type { Session } from './session';
import type { Tables } from './tables';

const ROWS_A_STATEMENT = 100;

const KEYS = {
  notebooks: ['id'],
  shares: ['id'],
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
  { db, cached }: Session,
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
  for (const some of chunks(rows, ROWS_A_STATEMENT)) await cached(`put ${table}`, some.flatMap(Object.values), upsert);
}

export function notebookWriter(session: Session, notebookId: string): NotebookWriter {
  const { db } = session;
  const owned = { notebook_id: notebookId };
  const deleteFrom = (table: 'shares' | 'stores' | 'items') =>
    db.deleteFrom(table).where('notebook_id', '=', notebookId);
  const deleteRows = async (table: 'stores' | 'items', ids: readonly string[]): Promise<void> => {
    for (const some of chunks(ids, ROWS_A_STATEMENT)) await deleteFrom(table).where('id', 'in', some).execute();
  };

  return {
    ...notebookReader(session, notebookId),
    putNotebook: ({ version, rosterVersion, epoch, pastEpochs }) =>
      put(session, 'notebooks', [
        { id: notebookId, version, roster_version: rosterVersion, epoch, past_epochs: JSON.stringify(pastEpochs) },
      ]),
    putShare: ({ id, storeId, secretHash, stopped, members }) =>
      put(session, 'shares', [
        {
          ...owned,
          id,
          store_id: storeId,
          secret_hash: secretHash,
          stopped: stopped ? 1 : 0,
          members: JSON.stringify(members),
        },
      ]),
    putStores: (stores) =>
      put(
        session,
        'stores',
        stores.map(({ id, version, data, notes }) => ({ ...owned, id, version, data, notes })),
      ),
    putItems: (items) =>
      put(
        session,
        'items',
        items.map(({ id, version, data, notes, storeId, isOpen }) => {
          return { ...owned, id, version, data, notes, store_id: storeId, is_open: isOpen ? 1 : 0 } as const;
        }),
      ),
    async deleteShare(shareId) {
      await deleteFrom('shares').where('id', '=', shareId).execute();
    },
    deleteStores: (ids) => deleteRows('stores', ids),
    deleteItems: (ids) => deleteRows('items', ids),
    async itemBatch(version, count) {
      const later = db
        .selectFrom('items')
        .where('notebook_id', '=', notebookId)
        .where('version', '>', version)
        .where(BY_VERSION);
      const last = await later
        .select('version')
        .orderBy('version')
        .limit(1)
        .offset(count - 1)
        .executeTakeFirst();
      return (await (last ? later.where('version', '<=', last.version) : later).select(ITEM_COLUMNS).execute()).map(
        toItem,
      );
    },
    async deleteNotebook() {
      for (const query of [deleteFrom('items').where(BY_VERSION), deleteFrom('stores'), deleteFrom('shares')])
        await query.execute();
      await db.deleteFrom('notebooks').where('id', '=', notebookId).execute();
    },
  };
}
