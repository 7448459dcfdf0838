import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';

import type { Db } from './tables';

/** A rewrite holds up every request, for about 7 ms a megabyte. The next one waits this many times as long. */
const PAUSE_FACTOR = 50;
/** The rewrite of a database this small, 2 MB, is never put off. */
const SMALL_DATABASE_PAGES = 500;
const RETRY_MS = 60_000;

async function emptyLog(db: Db): Promise<void> {
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  if (rows[0]?.busy) throw new Error('Another process is reading the write-ahead log.');
}

/**
 * Takes erased text out of the files. `secure_delete` is not enough: the write-ahead log keeps old pages, and a page
 * keeps copies of rows that SQLite has moved to another. So the log is emptied and the database rewritten.
 */
export function scrubber(db: Db, log: FastifyBaseLogger): { scrub(): Promise<void>; finish(): Promise<void> } {
  let isDue = false;
  let pause: NodeJS.Timeout | undefined;

  function pauseFor(ms: number): void {
    clearTimeout(pause);
    pause = setTimeout(finish, ms).unref();
  }

  async function rewrite(): Promise<void> {
    const start = performance.now();
    isDue = false;
    await sql`vacuum`.execute(db);
    const { rows } = await sql<{ page_count: number }>`pragma page_count`.execute(db);
    if (rows.some(({ page_count: pages }) => pages > SMALL_DATABASE_PAGES))
      pauseFor((performance.now() - start) * PAUSE_FACTOR);
  }

  async function scrub(): Promise<void> {
    isDue = true;
    try {
      await (pause ? emptyLog(db) : rewrite().finally(() => emptyLog(db)));
    } catch (err) {
      log.warn({ err }, 'could not clear erased text from the files');
      isDue = true;
      pauseFor(RETRY_MS);
    }
  }

  /** Ends the pause, and runs the rewrite that was waiting for it, if any. */
  async function finish(): Promise<void> {
    clearTimeout(pause);
    pause = undefined;
    if (isDue) await scrub();
  }

  return { scrub, finish };
}
