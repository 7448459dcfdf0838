import Fastify, { type FastifyInstance } from 'fastify';

import { LIMITS } from '../core/model/limits';
import { ApiError } from '../core/wire/errors';
import { serveApi } from './api';
import { openPostgres } from './database/postgres';
import { openSqlite } from './database/sqlite';
import { answerError } from './failures';
import { logOptions, logRequests } from './log';
import type { Settings } from './settings';
import { serveWeb } from './web';

export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    ...logOptions(settings),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: LIMITS.pushBytes,
    requestTimeout: 60_000,
    // Requests that arrive during a shutdown are still answered, and their connections closed.
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  logRequests(app);

  const isHttps = settings.publicUrl?.startsWith('https:');
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    if (isHttps) reply.header('strict-transport-security', 'max-age=31536000');
    done();
  });

  const { databaseUrl, dataDir } = settings;
  const engine = await (databaseUrl ? openPostgres(databaseUrl, app.log) : openSqlite(dataDir));
  app.addHook('onClose', engine.close);

  app.get('/health', async (_request, reply) => {
    await engine.db
      .selectFrom('current_epoch')
      .select('epoch')
      .execute()
      .catch(() => {
        throw new ApiError('unavailable', 'The database cannot be reached.');
      });
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
  await serveApi(app, engine, settings);
  await serveWeb(app, settings);
  return app;
}
