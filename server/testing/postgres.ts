import { randomBytes } from 'node:crypto';

import pg from 'pg';

/** Set by .ci/with-postgres. Without it, nothing runs on PostgreSQL. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export interface TestDatabase {
  url: string;
  query(text: string): Promise<Record<string, unknown>[]>;
  drop(): Promise<void>;
}

async function query(url: string, text: string): Promise<Record<string, unknown>[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database on the test cluster. */
export async function createDatabase(): Promise<TestDatabase> {
  if (!TEST_DATABASE_URL) throw new Error('TEST_DATABASE_URL is not set. Run this under .ci/with-postgres.');
  const cluster = TEST_DATABASE_URL;
  const name = `lists_${randomBytes(6).toString('hex')}`;
  await query(cluster, `create database ${name}`);
  const url = Object.assign(new URL(cluster), { pathname: `/${name}` }).href;
  return {
    url,
    query: (text) => query(url, text),
    drop: async () => void (await query(cluster, `drop database ${name} with (force)`)),
  };
}
