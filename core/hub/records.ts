import { packItem, unpackItem, type PackedItem } from '../model/packed';
import { isLive, isOpen, standingTick, type ItemRow, type StoreRow } from '../model/rows';
import type {
  Head,
  ItemQuery,
  ItemRecord,
  NotebookReader,
  NotebookRecord,
  ShareRecord,
  StoreRecord,
} from './repository';

/** A cursor older than this many restarts counts as unknown, which costs its phone one full exchange. */
const REMEMBERED_EPOCHS = 100;

/** No version has more items than this: a push names at most 500, and erasing writes one batch at a time. */
const BATCH_ITEMS = 1000;

/** What only the server knows of a row. */
interface Notes {
  /** Edits whose far-future time was pulled back, so that a repeat is not taken for a later edit. */
  pulledBack?: readonly string[];
  /** The version at which the row was ticked, deleted or merged. Later changes to a finished row leave it alone. */
  finishedVersion?: number;
}

export interface Stored<Row> extends Notes {
  row: Row;
}

function isFinished(row: ItemRow): boolean {
  return row.deleted || standingTick(row) !== undefined;
}

// Most finished rows never change again, so `finishedVersion` is stored only when it differs from the row's version.
function readNotes({ notes, version }: StoreRecord, finished: boolean): Notes {
  return { finishedVersion: finished ? version : undefined, ...(notes && (JSON.parse(notes) as Notes)) };
}

function writeNotes({ pulledBack, finishedVersion }: Notes, finished: boolean): string | null {
  const text = JSON.stringify({ pulledBack, finishedVersion: finished ? finishedVersion : undefined });
  return text === '{}' ? null : text;
}

export function itemJson(row: ItemRow): string {
  return JSON.stringify(packItem(row));
}

export function readItem(record: ItemRecord): Stored<ItemRow> {
  const row = unpackItem(JSON.parse(record.data) as PackedItem);
  return { row, ...readNotes(record, isFinished(row)) };
}

export function writeItem(item: Stored<ItemRow>, version: number): ItemRecord {
  const { row } = item;
  const notes = writeNotes(item, isFinished(row));
  return { id: row.id, version, storeId: row.fields.storeId, isOpen: isOpen(row), data: itemJson(row), notes };
}

export function readStore(record: StoreRecord): Stored<StoreRow> {
  const row = JSON.parse(record.data) as StoreRow;
  return { row, ...readNotes(record, !isLive(row)) };
}

export function writeStore(store: Stored<StoreRow>, version: number): StoreRecord {
  const { row } = store;
  return { id: row.id, version, data: JSON.stringify(row), notes: writeNotes(store, !isLive(row)) };
}

/** The next items by version, never part of a version. `next` is the `after` of the batch that follows, if any. */
export async function readBatch(
  reader: NotebookReader,
  query: Omit<ItemQuery, 'limit'>,
): Promise<{ items: ItemRecord[]; next: number | null }> {
  const items = await reader.items({ ...query, limit: BATCH_ITEMS + 1 });
  const cut = items[BATCH_ITEMS]?.version;
  return cut ? { items: items.filter(({ version }) => version < cut), next: cut - 1 } : { items, next: null };
}

export async function* readBatches(
  reader: NotebookReader,
  query: Omit<ItemQuery, 'limit'>,
): AsyncGenerator<ItemRecord[]> {
  for (let after: number | null = query.after; after !== null;) {
    const { items, next } = await readBatch(reader, { ...query, after });
    yield items;
    after = next;
  }
}

/** The notebook after one more write. The first write in a new epoch records where the last one ended. */
export function nextVersion({ epoch, notebook }: Head, changed: { roster: boolean }): NotebookRecord {
  if (!notebook) return { version: 1, rosterVersion: 1, epoch, pastEpochs: [], itemRows: 0 };
  const version = notebook.version + 1;
  const pastEpochs =
    notebook.epoch === epoch
      ? notebook.pastEpochs
      : [...notebook.pastEpochs, [notebook.epoch, notebook.version] as const].slice(-REMEMBERED_EPOCHS);
  return { ...notebook, version, rosterVersion: changed.roster ? version : notebook.rosterVersion, epoch, pastEpochs };
}

export function withShare(shares: readonly ShareRecord[], share: ShareRecord): ShareRecord[] {
  return [...shares.filter(({ id }) => id !== share.id), share];
}
