import type { FastifyInstance } from 'fastify';

import type { Db } from './database/tables';

const INSTALL_ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const MAX_REMEMBERED = 50_000;
const DAY_MS = 86_400_000;

/** Keeps each `X-Install-Id` with the day (UTC) and nothing else. It is written after the reply, which never waits for it. */
export function recordInstalls(api: FastifyInstance, db: Db): void {
  const dayRecorded = new Map<string, number>();
  api.addHook('onResponse', async (request, reply) => {
    const id = request.headers['x-install-id'];
    if (reply.statusCode !== 200 || typeof id !== 'string' || !INSTALL_ID.test(id)) return;
    const today = Math.floor(Date.now() / DAY_MS);
    if (dayRecorded.get(id) === today) return;
    if (dayRecorded.size >= MAX_REMEMBERED) dayRecorded.clear();
    dayRecorded.set(id, today);
    await db
      .insertInto('installs')
      .values({ day: new Date(today * DAY_MS).toISOString().slice(0, 10), id })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
      .catch((err: unknown) => request.log.warn({ err }, 'could not record an install'));
  });
}
