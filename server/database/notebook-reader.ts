import { type Selectable, sql } from 'kysely';

import type { Head, ItemRecord, NotebookReader } from '../../core/hub/types';
import type { Session } from './session';
import type { Tables } from './tables';

export const ITEM_COLUMNS = ['id', 'version', 'data', 'notes', 'store_id', 'is_open'] as const;

// Written out, since a database uses a partial index only when it can see that the condition holds.
const IS_OPEN = sql<boolean>`is_open = 1`;
/** True of every item. It opens the index by notebook and version. */
export const BY_VERSION = sql<boolean>`version > 0`;

export function toItem(row: Omit<Selectable<Tables['items']>, 'notebook_id'>): ItemRecord {
  const { id, version, data, notes } = row;
  return { id, version, data, notes, storeId: row.store_id, isOpen: row.is_open === 1 };
}

/** One statement, since every request starts with it. */
async function readHead({ db, cached }: Session, notebookId: string): Promise<Head> {
  const rows = await cached('head', [notebookId], ([notebook]) =>
    db
      .selectFrom('current_epoch')
      .leftJoin('notebooks as n', (join) => join.on('n.id', '=', notebook))
      .leftJoin('shares as s', 's.notebook_id', 'n.id')
      .select(['current_epoch.epoch as current', 'n.version', 'n.roster_version', 'n.epoch', 'n.past_epochs'])
      .select(['s.id', 's.store_id', 's.secret_hash', 's.stopped', 's.members'])
      .$narrowType<{ version: number; roster_version: number; epoch: string; secret_hash: string; members: string }>(),
  );
  const [first] = rows;
  if (!first) throw new Error('The table current_epoch is empty.');

  const { current, version, roster_version: rosterVersion, epoch, past_epochs: past } = first;
  return {
    epoch: current,
    notebook: past === null ? null : { version, rosterVersion, epoch, pastEpochs: JSON.parse(past) },
    shares: rows.flatMap(({ id, store_id: storeId, secret_hash: secretHash, stopped, members }) =>
      id === null ? [] : { id, storeId, secretHash, stopped: stopped === 1, members: JSON.parse(members) },
    ),
  };
}

export function notebookReader(session: Session, notebookId: string): NotebookReader {
  const { db, cached } = session;
  const items = (notebook: string) => db.selectFrom('items').where('notebook_id', '=', notebook);
  /** With no stores, in the whole notebook. */
  const openItems = (notebook: string, storeIds: readonly string[]) => {
    const open = items(notebook).where(IS_OPEN);
    return storeIds.length > 0 ? open.where('store_id', 'in', storeIds) : open;
  };

  return {
    head: () => readHead(session, notebookId),
    storesSince: (version) =>
      cached('stores since', [notebookId, version], ([notebook, since]) =>
        db
          .selectFrom('stores')
          .select(['id', 'version', 'data', 'notes'])
          .where('notebook_id', '=', notebook)
          .where('version', '>', since),
      ),
    async itemsSince(version) {
      const rows = await cached('items since', [notebookId, version], ([notebook, since]) =>
        items(notebook).select(ITEM_COLUMNS).where('version', '>', since).where(BY_VERSION),
      );
      return rows.map(toItem);
    },
    async itemsById(ids) {
      if (ids.length === 0) return [];
      const rows = await cached('items by id', [notebookId, ...ids], ([notebook, ...wanted]) =>
        items(notebook).select(ITEM_COLUMNS).where('id', 'in', wanted),
      );
      return rows.map(toItem);
    },
    async openItemData(storeIds) {
      if (storeIds?.length === 0) return '';
      const [row] = await cached('open items', [notebookId, ...(storeIds ?? [])], ([notebook, ...stores]) =>
        openItems(notebook, stores).select(sql<string | null>`string_agg(data, ',')`.as('data')),
      );
      return row?.data ?? '';
    },
    async countOpenItems(storeId) {
      const [row] = await cached(
        'open count',
        [notebookId, ...(storeId === null ? [] : [storeId])],
        ([notebook, ...stores]) => openItems(notebook, stores).select(({ fn }) => fn.countAll<number>().as('count')),
      );
      return row?.count ?? 0;
    },
  };
}
