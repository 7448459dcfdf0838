import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../core/wire/errors';
import { refuse } from './failures';
import type { Settings } from './settings';

/** The member token lives in the origin's storage, so no script but our own may run there. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Every file carries them, since a worker takes its policies from its own script's reply. */
const FILE_HEADERS = {
  'content-security-policy': CONTENT_SECURITY_POLICY,
  // These two isolate the page, which lets the recognizer share memory between threads.
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-embedder-policy': 'require-corp',
  'cross-origin-resource-policy': 'same-origin',
  'permissions-policy': 'microphone=(self), camera=(), geolocation=()',
  'referrer-policy': 'no-referrer',
  'x-frame-options': 'DENY',
};

const HASHED_FILE = /[.-][\da-f]{32}(@\dx)?\./;
const APP_ROUTE = /^\/(join\/[^/]+|capture|add|settings)?\/?$/;
const NEVER_A_PAGE = /^\/(shares|health|\.well-known|_expo|assets|speech)(\/|$)/;

function wantsPage(request: FastifyRequest): boolean {
  const [pathname = ''] = request.url.split('?');
  if (!['GET', 'HEAD'].includes(request.method) || NEVER_A_PAGE.test(pathname)) return false;
  return APP_ROUTE.test(pathname) || (request.headers.accept?.includes('text/html') ?? false);
}

/** Serves the web build's files, its page for the app's own routes, and a JSON 404 for the rest. */
export async function serveWeb(app: FastifyInstance, { webDir }: Settings): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, file) {
      const isHashed = HASHED_FILE.test(path.basename(file));
      reply
        .headers(FILE_HEADERS)
        .header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  const hasPage = (): boolean => existsSync(path.join(webDir, 'index.html'));
  if (!hasPage()) app.log.warn(`There is no web build in ${webDir}, so only the API is served.`);
  app.setNotFoundHandler((request, reply) =>
    wantsPage(request) && hasPage()
      ? reply.sendFile('index.html')
      : refuse(reply, new ApiError('not-found', 'There is nothing at this address.')),
  );
}
