import Fastify, { type FastifyInstance } from 'fastify';

import { LIMITS } from '../core/model/limits';
import { serveApi } from './api';
import { serveAppLinks } from './app-links';
import { openPostgres } from './database/postgres';
import { openSqlite } from './database/sqlite';
import { answerError } from './failures';
import { serveHealth } from './health';
import { serveHttps } from './lan/https';
import { logOptions, logRequests } from './log';
import type { Settings } from './settings';
import { serveWeb } from './web';

/** `publicUrl` gives the address that other people's phones use, if the server knows it. */
export async function createApp(settings: Settings): Promise<{ app: FastifyInstance; publicUrl(): string | null }> {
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

  const publicUrl = settings.lan ? await serveHttps(app, settings) : () => settings.publicUrl;
  // Under HSTS a browser offers no way past its warning about a self-signed certificate.
  const usesHsts = !settings.lan && settings.publicUrl?.startsWith('https:');
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    if (usesHsts) reply.header('strict-transport-security', 'max-age=31536000');
    done();
  });

  const { databaseUrl, dataDir, storeLimit } = settings;
  const engine = await (databaseUrl
    ? openPostgres(databaseUrl, storeLimit, app.log)
    : openSqlite(dataDir, storeLimit, app.log));
  app.addHook('onClose', engine.close);

  serveHealth(app, engine);
  serveAppLinks(app, settings);
  await serveApi(app, engine, settings, publicUrl);
  await serveWeb(app, settings);
  return { app, publicUrl };
}
