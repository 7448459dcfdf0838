import type { FastifyInstance } from 'fastify';

import type { Db } from './database/tables';

const INSTALL_ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const REMEMBERED = 50_000;

/** Keeps each `X-Install-Id` with the day (UTC) and nothing else. It is written after the reply, which never waits for it. */
export function recordInstalls(api: FastifyInstance, db: Db): void {
  const written = new Set<string>();
  api.addHook('onResponse', async (request, reply) => {
    const id = request.headers['x-install-id'];
    if (reply.statusCode !== 200 || typeof id !== 'string' || !INSTALL_ID.test(id)) return;
    const day = new Date().toISOString().slice(0, 10);
    if (written.has(day + id)) return;
    if (written.size >= REMEMBERED) written.clear();
    written.add(day + id);
    await db
      .insertInto('installs')
      .values({ day, id })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
      .catch((err: unknown) => request.log.warn({ err }, 'could not record an install'));
  });
}
