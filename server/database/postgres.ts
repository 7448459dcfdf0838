import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient, sql } from 'kysely';
import pg from 'pg';

import { overloaded } from '../overload';
import { orStartupError } from '../startup-error';
import type { Engine } from './engine';
import { migrate } from './migrations';
import { postgresWakeups } from './postgres-wakeups';
import { MAX_CACHED_VALUES } from './query-cache';
import type { Tables } from './tables';

const POOL_SIZE = 10;

const TABLES_SIZE = sql<{ bytes: number }>`select sum(pg_total_relation_size(name))::bigint as bytes
  from unnest('{notebooks,shares,memberships,stopped_shares,stores,items,installs}'::regclass[]) as name`;

function takeConnection(pool: pg.Pool): Promise<pg.PoolClient> {
  return pool.connect().catch((error: Error) => {
    // The pool has no error code for a wait in which every connection stayed busy.
    throw error.message.startsWith('timeout exceeded') ? overloaded() : error;
  });
}

/** Without a name, PostgreSQL plans a statement anew each time, which nearly doubles its work for a tick. */
function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  function nameOf(text: string): string | undefined {
    if (!names.has(text)) names.set(text, `statement ${names.size}`);
    return names.get(text);
  }
  return {
    end: () => pool.end(),
    async connect() {
      const client = await takeConnection(pool);
      const query = (text: string, values: unknown[]) =>
        values.length > 0 && values.length <= MAX_CACHED_VALUES
          ? client.query({ name: nameOf(text), text, values })
          : client.query(text, values);
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
  };
}

async function open(connectionString: string, maxBytes: number, log: FastifyBaseLogger): Promise<Engine> {
  const types = new pg.TypeOverrides();
  // Versions and counts stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config: pg.ClientConfig = {
    connectionString,
    types,
    application_name: 'voice-shopping-list',
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that vanishes must not keep a notebook locked.
    idle_in_transaction_session_timeout: 15_000,
  };

  const pool = new pg.Pool({ ...config, max: POOL_SIZE });
  // A lost connection emits an error event, which would end the process if nothing listened for it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'lost a database connection')));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }) });
  const exclusively: Engine['exclusively'] = (key, work) =>
    db
      .transaction()
      // At a stricter level, the snapshot would date from before the wait for the lock.
      .setIsolationLevel('read committed')
      .execute(async (transaction) => {
        await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
        return work(transaction);
      });

  await exclusively('migrations', migrate);
  const wakeups = await postgresWakeups(config, pool, log);
  return {
    db,
    exclusively,
    async isFull(on) {
      const { rows } = await TABLES_SIZE.execute(on);
      return rows.some(({ bytes }) => bytes >= maxBytes);
    },
    // PostgreSQL gives a client no way to overwrite its files.
    scrub: async () => undefined,
    wakeups,
    async close() {
      await wakeups.close();
      await db.destroy();
    },
  };
}

export function openPostgres(url: string, maxBytes: number, log: FastifyBaseLogger): Promise<Engine> {
  return orStartupError('Cannot use the database at DATABASE_URL', () => open(url, maxBytes, log));
}
