import { hash, randomBytes } from 'node:crypto';
import { constants } from 'node:zlib';

import fastifyCompress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

import { Hub } from '../core/hub/hub';
import { systemClock } from '../core/model/system-clock';
import type { Engine } from './database/engine';
import { createRepository } from './database/repository';
import { recordInstalls } from './installs';
import { refusingOverload } from './overload';
import { limitRates } from './rate-limits';
import type { Settings } from './settings';
import { routeShares } from './share-routes';
import { orStartupError } from './startup-error';

/** The routes under /shares, in a scope of their own so that the web app's files are not limited or recompressed. */
export async function serveApi(
  app: FastifyInstance,
  engine: Engine,
  settings: Settings,
  publicUrl: () => string | null,
): Promise<void> {
  const repository = refusingOverload(createRepository(engine));
  const hub = await orStartupError('Cannot write to the database', () =>
    Hub.open({
      repository,
      wakeups: engine.wakeups,
      hash: (text) => hash('sha256', text),
      clock: systemClock,
      randomBytes,
      onBackgroundError: (err) => app.log.warn({ err }, 'could not finish erasing a share'),
    }),
  );
  // Close hooks run in reverse order, so the database is still open for this one.
  app.addHook('onClose', () => hub.close());

  await app.register(async (api) => {
    // A tick's reply is below the plugin's 1 KB threshold, so only lists are compressed.
    await api.register(fastifyCompress, {
      globalDecompression: false,
      encodings: ['br', 'gzip'],
      // Ids are random, so the default level saves no bytes, and makes a long list a tenth slower.
      brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
      zlibOptions: { level: 1 },
      // At these levels, streaming a long list through the thread pool would make it a tenth slower.
      syncThreshold: 1_000_000,
    });
    await limitRates(api, settings);
    recordInstalls(api, engine.db);
    routeShares(api, hub, publicUrl);
  });
}
