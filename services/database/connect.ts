import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../../core/sync/ports';

// A write-ahead log syncs once for each commit, where the default journal syncs three times. It is kept short, since
// the app is never closed in good order and so reads it through at each start.
const JOURNAL = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA wal_autocheckpoint = 100;';

export async function connect(locking: 'NORMAL' | 'EXCLUSIVE'): Promise<Sql> {
  const database = await openDatabaseAsync('lists.db');
  await database.execAsync(`PRAGMA locking_mode = ${locking}; ${JOURNAL}`);
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, params) => void (await database.runAsync(statement, [...params])),
    all: (query, params) => database.getAllAsync(query, [...params]),
  };
}
