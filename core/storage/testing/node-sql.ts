import Database from 'better-sqlite3';
import type { Sql, SqlValue } from '../../sync/ports';

/** Real SQLite behind the phone's port. */
export function openNodeSql(path = ':memory:'): Sql & { close(): void } {
  const database = new Database(path);
  return {
    exec: async (script) => void database.exec(script),
    run: async (statement, params) => void database.prepare(statement).run(...params),
    all: async <Row>(query: string, params: readonly SqlValue[]) => database.prepare(query).all(...params) as Row[],
    close: () => void database.close(),
  };
}
