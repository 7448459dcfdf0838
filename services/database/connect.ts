import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../../core/sync/ports';

export async function connect(): Promise<Sql> {
  const database = await openDatabaseAsync('lists.db');
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, params) => void (await database.runAsync(statement, [...params])),
    all: (query, params) => database.getAllAsync(query, [...params]),
  };
}
