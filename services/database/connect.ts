import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../../core/sync/ports';

const SETTINGS = [
  // In a browser, each read or write of a page can be a call to another process.
  'page_size = 32768',
  // A write-ahead log syncs once for each commit, where the default journal syncs three times.
  'journal_mode = WAL',
  'synchronous = FULL',
  // The app is never closed in good order, so each start reads the log through.
  'wal_autocheckpoint = 32',
];

export async function connect(locking: 'NORMAL' | 'EXCLUSIVE'): Promise<Sql> {
  const database = await openDatabaseAsync('lists.db');
  await database.execAsync([`locking_mode = ${locking}`, ...SETTINGS].map((setting) => `PRAGMA ${setting};`).join(''));
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, params) => void (await database.runAsync(statement, [...params])),
    all: (query, params) => database.getAllAsync(query, [...params]),
  };
}
