import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { LIMITS } from '../core/limits';
import { answerError } from './failures';
import { loggerOptions, logRequests } from './log';
import type { Settings } from './settings';
import { serveWeb } from './web';

export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: LIMITS.pushBytes,
    requestTimeout: 60_000,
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

  app.get('/health', (_request, reply) => reply.header('cache-control', 'no-store').send({ status: 'ok' }));
  await serveWeb(app, settings);
  return app;
}
