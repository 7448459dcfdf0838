import { accessSync, constants, existsSync, mkdirSync, statfsSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import type { FastifyBaseLogger } from 'fastify';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';

import { localWakeups } from '../../core/hub/long-poll';
import { orStartupError, StartupError } from '../startup-error';
import type { Engine } from './engine';
import { groupCommit } from './group-commit';
import { migrate } from './migrations';
import { scrubber } from './sqlite-scrub';
import type { Tables } from './tables';

const FILE_NAME = 'lists.sqlite';
/** With less free disk than this the server counts as full, which leaves room for ticks and for stopping shares. */
const RESERVED_BYTES = 32e6;
/** Lists of ids give statements of many lengths, so the cache needs a bound. */
const CACHED_STATEMENTS = 200;

/** Kysely prepares a statement anew for each query, which makes a push or a pull a fifth slower. */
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

async function open(file: string, maxBytes: number, log: FastifyBaseLogger): Promise<Engine> {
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
  // This changes the file, so it comes after the check that the file is not from a newer version.
  connection.pragma('journal_mode = WAL');

  const used = connection
    .prepare<[], number>(
      'select (page_count - freelist_count) * page_size from pragma_page_count, pragma_freelist_count, pragma_page_size',
    )
    .pluck();
  const { scrub, finish } = scrubber(db, log);
  // The last run may have been killed between erasing a share and scrubbing.
  await scrub();

  return {
    db,
    exclusively: groupCommit(db),
    async isFull() {
      const { bavail, bsize } = statfsSync(file);
      return (used.get() ?? 0) >= maxBytes || bavail * bsize < RESERVED_BYTES;
    },
    scrub,
    wakeups: localWakeups(),
    async close() {
      await finish();
      connection.close();
    },
  };
}

export async function openSqlite(dataDir: string, maxBytes: number, log: FastifyBaseLogger): Promise<Engine> {
  await orStartupError(`Cannot write to DATA_DIR, ${dataDir}`, () => {
    mkdirSync(dataDir, { recursive: true });
    accessSync(dataDir, constants.W_OK);
  });
  const file = path.join(dataDir, FILE_NAME);
  return orStartupError(`Cannot open ${file}`, () => open(file, maxBytes, log));
}

/** Safe while a server is running, unlike a copy of the file, which would miss its write-ahead log. */
export async function backUpSqlite(dataDir: string, target: string): Promise<void> {
  const file = path.join(dataDir, FILE_NAME);
  if (!existsSync(file)) throw new StartupError(`There is no database in ${dataDir}. Set DATA_DIR as for the server.`);
  if (existsSync(target)) throw new StartupError(`${target} already exists.`);
  await orStartupError(`Cannot back up to ${target}`, () => {
    const connection = new Sqlite(file, { readonly: true });
    connection.prepare('vacuum into ?').run(path.resolve(target));
    connection.close();
  });
}
