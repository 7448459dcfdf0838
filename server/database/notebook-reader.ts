import { type NotNull, type Selectable, sql } from 'kysely';

import type { Head, ItemRecord, NotebookReader } from '../../core/hub/repository';
import type { CachingDb } from './query-cache';
import type { Tables } from './tables';

export const ITEM_COLUMNS = ['id', 'version', 'data', 'notes', 'store_id', 'is_open'] as const;

// Written out, since a database uses a partial index only when it can see that the condition holds.
export const IS_OPEN = sql<boolean>`is_open = 1`;
/** True of every item, but the partial index `items_by_version` is used only by a query that says it. */
const BY_VERSION = sql<boolean>`version > 0`;

export function toItem(row: Omit<Selectable<Tables['items']>, 'notebook_id'>): ItemRecord {
  const { id, version, data, notes } = row;
  return { id, version, data, notes, storeId: row.store_id, isOpen: row.is_open === 1 };
}

/** A single query, because every request needs it. */
async function readHead({ db, cached }: CachingDb, notebookId: string): Promise<Head> {
  const rows = await cached('head', [notebookId], ([notebook]) =>
    db
      .selectFrom('current_epoch')
      .leftJoin('notebooks as n', (join) => join.on('n.id', '=', notebook))
      .leftJoin('shares as s', 's.notebook_id', 'n.id')
      .select([
        'current_epoch.epoch as current',
        'n.version',
        'n.roster_version',
        'n.epoch',
        'n.past_epochs',
        'n.item_rows',
      ])
      .select(['s.id', 's.store_id', 's.secret_hash', 's.secret_seed', 's.stopped', 's.members', 's.removals'])
      .$narrowType<
        Record<'version' | 'roster_version' | 'epoch' | 'item_rows' | 'secret_hash' | 'members' | 'removals', NotNull>
      >(),
  );
  const [first] = rows;
  if (!first) throw new Error('The table current_epoch is empty.');

  const { current, version, roster_version: rosterVersion, epoch, past_epochs: past, item_rows: itemRows } = first;
  return {
    epoch: current,
    notebook: past === null ? null : { version, rosterVersion, epoch, pastEpochs: JSON.parse(past), itemRows },
    shares: rows.flatMap(
      ({ id, store_id: storeId, secret_hash: secretHash, secret_seed: secretSeed, stopped, members, removals }) =>
        id === null
          ? []
          : {
              id,
              storeId,
              secretHash,
              secretSeed,
              stopped: stopped === 1,
              members: JSON.parse(members),
              removals: JSON.parse(removals),
            },
    ),
  };
}

export function notebookReader(cachingDb: CachingDb, notebookId: string): NotebookReader {
  const { db, cached } = cachingDb;
  return {
    head: () => readHead(cachingDb, notebookId),
    storesSince: (version) =>
      cached('stores since', [notebookId, version], ([notebook, since]) =>
        db
          .selectFrom('stores')
          .select(['id', 'version', 'data', 'notes'])
          .where('notebook_id', '=', notebook)
          .where('version', '>', since),
      ),
    async items({ after, onlyOpen, storeIds = [], limit }) {
      const rows = await cached(
        onlyOpen ? 'open items' : 'items',
        [notebookId, after, limit, ...storeIds],
        ([notebook, since, count, ...stores]) =>
          db
            .selectFrom('items')
            .select(ITEM_COLUMNS)
            .where('notebook_id', '=', notebook)
            .where('version', '>', since)
            .where(onlyOpen ? IS_OPEN : BY_VERSION)
            .$if(stores.length > 0, (query) => query.where('store_id', 'in', stores))
            .orderBy('version')
            .limit(count),
      );
      return rows.map(toItem);
    },
  };
}
