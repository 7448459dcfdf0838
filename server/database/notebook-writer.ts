import { type Insertable, sql } from 'kysely';

import type { NotebookWriter } from '../../core/hub/types';
import { ITEM_COLUMNS, notebookReader, toItem } from './notebook-reader';
import type { Db, Tables } from './tables';

const ROWS_A_STATEMENT = 100;

const KEYS = {
  notebooks: ['id'],
  shares: ['id'],
  stores: ['notebook_id', 'id'],
  items: ['notebook_id', 'id'],
} as const;

async function put<Table extends keyof typeof KEYS>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const key: readonly string[] = KEYS[table];
  const columns = Object.keys(rows[0] ?? {}).filter((column) => !key.includes(column));
  const replacements = Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_A_STATEMENT))
      .onConflict((conflict) => conflict.columns(key as never).doUpdateSet(replacements as never))
      .execute();
  }
}

export function notebookWriter(db: Db, notebookId: string): NotebookWriter {
  const owned = { notebook_id: notebookId };
  const deleteFrom = (table: 'shares' | 'stores' | 'items') =>
    db.deleteFrom(table).where('notebook_id', '=', notebookId);

  return {
    ...notebookReader(db, notebookId),
    putNotebook: ({ version, rosterVersion, epoch, pastEpochs }) =>
      put(db, 'notebooks', [
        { id: notebookId, version, roster_version: rosterVersion, epoch, past_epochs: JSON.stringify(pastEpochs) },
      ]),
    putShare: ({ id, storeId, secretHash, stopped, members }) =>
      put(db, 'shares', [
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
        db,
        'stores',
        stores.map(({ id, version, data, notes }) => ({ ...owned, id, version, data, notes })),
      ),
    putItems: (items) =>
      put(
        db,
        'items',
        items.map(({ id, version, data, notes, storeId, isOpen }) => {
          return { ...owned, id, version, data, notes, store_id: storeId, is_open: isOpen ? 1 : 0 } as const;
        }),
      ),
    async deleteShare(shareId) {
      await deleteFrom('shares').where('id', '=', shareId).execute();
    },
    async keepOnlyStores(storeIds) {
      const keepsSome = storeIds.length > 0;
      await deleteFrom('stores')
        .$if(keepsSome, (query) => query.where('id', 'not in', storeIds))
        .execute();
      const others = db
        .deleteFrom('items')
        .where('notebook_id', '=', notebookId)
        .where((eb) => (keepsSome ? eb('store_id', 'is', null).or('store_id', 'not in', storeIds) : eb.lit(true)));
      const noted = await others.where('notes', 'is not', null).returning(ITEM_COLUMNS).execute();
      await others.execute();
      return noted.map(toItem);
    },
    async deleteNotebook() {
      for (const table of ['items', 'stores', 'shares'] as const) await deleteFrom(table).execute();
      await db.deleteFrom('notebooks').where('id', '=', notebookId).execute();
    },
  };
}
