import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { createDatabase, TEST_DATABASE_URL, type TestDatabase } from './postgres';
import { startServer, type TestServer } from './start-server';

type EngineName = 'SQLite' | 'PostgreSQL';

export const ENGINES: readonly EngineName[] = TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export interface Backend {
  servers: TestServer[];
  /** Each call gives the next process's address, so that two devices made in turn never share one. */
  nextUrl(): string;
  database: TestDatabase | null;
  /** Runs a statement on the database, behind the server's back. */
  run(statement: string): Promise<void>;
  stop(): Promise<void>;
}

/** The real server on a new database: one process on SQLite, and by default two on PostgreSQL. */
export async function startBackend(
  engine: EngineName,
  { processes = 2, env = {} }: { processes?: number; env?: Record<string, string> } = {},
): Promise<Backend> {
  const database = engine === 'PostgreSQL' ? await createDatabase() : null;
  const start = () => startServer({ env: { ...env, DATABASE_URL: database?.url ?? '' } });
  // Started together, so that they race to make the tables.
  const servers = await Promise.all(Array.from({ length: database ? processes : 1 }, start));
  let turn = 0;
  return {
    servers,
    nextUrl: () => servers[turn++ % servers.length]?.url ?? '',
    database,
    async run(statement) {
      if (database) await database.query(statement);
      else new Sqlite(path.join(servers[0]?.dataDir ?? '', 'lists.sqlite')).exec(statement).close();
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await database?.drop();
    },
  };
}
