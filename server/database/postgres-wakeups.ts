import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { localWakeups, type Wakeups } from '../../core/hub/long-poll';

const CHANNEL = 'notebook_changed';
const RETRY_MS = 500;

/** Wakes this process's polls directly, and those of the others through LISTEN and NOTIFY. */
export async function postgresWakeups(
  config: pg.ClientConfig,
  pool: pg.Pool,
  log: FastifyBaseLogger,
): Promise<Wakeups & { close(): Promise<void> }> {
  const self = randomUUID();
  const local = localWakeups();
  const waiting = new Set<() => void>();
  const closing = new AbortController();

  async function connect(): Promise<pg.Client> {
    const fresh = new pg.Client(config);
    fresh.on('error', () => undefined);
    fresh.on('notification', ({ payload = '' }) => {
      const [sender, notebookId = ''] = payload.split(' ');
      if (sender !== self) local.notify(notebookId);
    });
    try {
      await fresh.connect();
      await fresh.query(`listen ${CHANNEL}`);
      return fresh;
    } catch (error) {
      await fresh.end();
      throw error;
    }
  }

  async function stayConnected(first: pg.Client): Promise<void> {
    const { signal } = closing;
    let client: pg.Client | null = first;
    while (!signal.aborted) {
      if (client) {
        // Also ends on an error and on closing.
        await once(client, 'end', { signal }).catch(() => undefined);
        await client.end();
        if (signal.aborted) return;
        log.warn('Lost the connection that wakes polls. Reconnecting.');
      }
      await sleep(RETRY_MS);
      client = await connect().catch(() => null);
      // Notifications sent while disconnected are lost, so every poll checks the database again.
      if (client) for (const wake of [...waiting]) wake();
    }
    await client?.end();
  }

  const listening = stayConnected(await connect());
  return {
    notify(notebookId, commit) {
      local.notify(notebookId, commit);
      pool
        .query('select pg_notify($1, $2)', [CHANNEL, `${self} ${notebookId}`])
        .catch((err: unknown) => log.warn({ err }, 'could not wake the other processes'));
    },
    listen(notebookId, wake) {
      const stop = local.listen(notebookId, wake);
      waiting.add(wake);
      return () => {
        waiting.delete(wake);
        stop();
      };
    },
    close() {
      closing.abort();
      return listening;
    },
  };
}
