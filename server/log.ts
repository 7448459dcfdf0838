import { type FastifyInstance, type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify';

import type { Settings } from './settings';

/** An error's message can quote a request or a row, so only its kind and its place in the code are logged. */
function describeError(error: Error & { code?: string }): { type: string; message: string; stack: string } {
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length) ?? '';
  return { type: error.name, message: error.code ?? '', stack: frames.match(/^\s+at .*$/gm)?.join('\n') ?? '' };
}

function noteFailedReply(err: Error, request: FastifyRequest): void {
  request.log.warn({ err, route: request.routeOptions.url }, 'could not send a reply');
}

/** Fastify's own lines for these two quote the URL, even with request logging off. */
class LogsWithoutUrls extends LogController {
  override replyAlreadySent = noteFailedReply;
  override headersAlreadySent = noteFailedReply;
}

export function logOptions({ logLevel }: Settings): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { level: logLevel, stream: process.stderr, serializers: { err: describeError } },
    logController: new LogsWithoutUrls({ disableRequestLogging: true }),
  };
}

/** Logs the route's pattern, never the address asked for: `/add?text=` carries item text. */
export function logRequests(app: FastifyInstance): void {
  if (app.log.level !== 'debug') return;
  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    request.log.debug({ method, route: routeOptions.url, status: reply.statusCode, ms: reply.elapsedTime }, 'request');
  });
}
