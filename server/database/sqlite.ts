import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';

import { localWakeups } from '../../core/hub/wakeups';
import { explained, StartupError } from '../startup-error';
import type { Engine } from './engine';
import { groupCommit } from './group-commit';
import { migrate } from './migrations';
import type { Tables } from './tables';

const FILE_NAME = 'lists.sqlite';
/** Lists of ids give statements of many lengths, so the cache needs a bound. */
const CACHED_STATEMENTS = 200;

/** Kysely prepares a statement anew for each query, which takes longer than running it. */
function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    get inTransaction() {
      return connection.inTransaction;
    },
    close: () => connection.close(),
    prepare(text) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(text) ?? connection.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

async function open(file: string): Promise<Engine> {
  const connection = new Sqlite(file);
  // Each commit reaches the disk before it returns, and what is erased is overwritten.
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: withStatementCache(connection) }) });
  try {
    await db.transaction().execute(migrate);
  } catch (error) {
    connection.close();
    throw error;
  }
  // Only now, so that a newer version's file is left as it was.
  connection.pragma('journal_mode = WAL');

  return {
    db,
    exclusively: groupCommit(db),
    wakeups: localWakeups(),
    close: async () => void connection.close(),
  };
}

export async function openSqlite(dataDir: string): Promise<Engine> {
  await explained(`Cannot write to DATA_DIR, ${dataDir}`, () => {
    mkdirSync(dataDir, { recursive: true });
    accessSync(dataDir, constants.W_OK);
  });
  const file = path.join(dataDir, FILE_NAME);
  return explained(`Cannot open ${file}`, () => open(file));
}

/** Safe while a server is running, unlike a copy of the file, which would miss its write-ahead log. */
export async function backUpSqlite(dataDir: string, target: string): Promise<void> {
  const file = path.join(dataDir, FILE_NAME);
  if (!existsSync(file)) throw new StartupError(`There is no database in ${dataDir}. Set DATA_DIR as for the server.`);
  if (existsSync(target)) throw new StartupError(`${target} already exists.`);
  await explained(`Cannot back up to ${target}`, () => {
    const connection = new Sqlite(file, { readonly: true });
    connection.prepare('vacuum into ?').run(path.resolve(target));
    connection.close();
  });
}
