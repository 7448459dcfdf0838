import Database from 'better-sqlite3';
import type { Sql, SqlValue } from '../model/ports';

/** Real SQLite behind the phone's port. */
export function openNodeSql(path = ':memory:'): Sql & { close(): void } {
  const database = new Database(path);
  const statements = new Map<string, Database.Statement>();
  const prepared = (text: string) => statements.get(text) ?? statements.set(text, database.prepare(text)).get(text)!;
  return {
    exec: async (script) => void database.exec(script),
    run: async (statement, params) => void prepared(statement).run(...params),
    all: async <Row>(query: string, params: readonly SqlValue[]) => prepared(query).all(...params) as Row[],
    close: () => void database.close(),
  };
}
