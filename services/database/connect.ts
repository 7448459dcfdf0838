import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../../core/model/ports';

const SETTINGS = [
  // In a browser, each read or write of a page can be a call to another process.
  'page_size = 32768',
  // A write-ahead log syncs once for each commit, where the default journal syncs three times.
  'journal_mode = WAL',
  'synchronous = FULL',
  'wal_autocheckpoint = 32',
  // So that rewriting the file after Clear puts no copy of it anywhere else.
  'temp_store = MEMORY',
];

/** The app is never closed in good order, and a start reads the whole log, so it is emptied after this much rest. */
const REST_MS = 3000;

export async function connect(locking: 'NORMAL' | 'EXCLUSIVE', name = 'lists.db'): Promise<Sql> {
  const database = await openDatabaseAsync(name);
  await database.execAsync([`locking_mode = ${locking}`, ...SETTINGS].map((setting) => `PRAGMA ${setting};`).join(''));

  let resting: ReturnType<typeof setTimeout> | undefined;
  // A checkpoint that fails leaves the log as it was, with nothing lost.
  const emptyLog = (): void => void database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});
  const thenRest = <Result>(work: Promise<Result>): Promise<Result> =>
    work.finally(() => {
      clearTimeout(resting);
      resting = setTimeout(emptyLog, REST_MS);
    });
  return {
    exec: (script) => thenRest(database.execAsync(script)),
    run: async (statement, params) => void (await thenRest(database.runAsync(statement, [...params]))),
    all: (query, params) => thenRest(database.getAllAsync(query, [...params])),
  };
}
