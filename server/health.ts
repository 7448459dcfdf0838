import { randomBytes } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { LIMITS } from '../core/model/limits';
import { ApiError } from '../core/wire/errors';
import type { Engine } from './database/engine';

/** Writes as much as the largest push, since a nearly full disk may still take something small. */
async function tryWriting({ exclusively }: Engine): Promise<void> {
  const filler = randomBytes(LIMITS.pushBytes / 2).toString('hex');
  await exclusively('health', (db) => db.insertInto('write_probe').values({ filler }).execute());
  await exclusively('health', (db) => db.deleteFrom('write_probe').execute());
}

/** Once a request has failed, /health says ok only after a trial write has worked. */
export function serveHealth(app: FastifyInstance, engine: Engine): void {
  let hasFailed = false;
  app.addHook('onError', async (_request, _reply, error) => {
    if (!(error instanceof ApiError) && (error.statusCode ?? 500) >= 500) hasFailed = true;
  });

  app.get('/health', async (_request, reply) => {
    try {
      if (hasFailed) await tryWriting(engine);
      hasFailed = false;
      // A full server still takes ticks, so it answers 200, and a load balancer keeps it.
      const status = (await engine.isFull(engine.db)) ? 'full' : 'ok';
      return reply.header('cache-control', 'no-store').send({ status });
    } catch {
      throw new ApiError('unavailable', 'The database cannot be reached, or cannot be written to.');
    }
  });
}
