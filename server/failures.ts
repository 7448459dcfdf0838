import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { LIMITS } from '../core/model/limits';
import { ApiError } from '../core/wire/errors';

const RETRY_SECONDS = 2;

export function refuse(reply: FastifyReply, error: ApiError): FastifyReply {
  if (error.code === 'unavailable') reply.header('retry-after', RETRY_SECONDS);
  return reply.code(error.status).header('cache-control', 'no-store').send(error.body);
}

/** A 401 or 403 from a library becomes a 400, because a phone takes those two to mean that it is not a member. */
export function answerError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof ApiError) return refuse(reply, error);
  const status = error.statusCode ?? 500;
  if (status === 413)
    return refuse(reply, new ApiError('too-large', `A body takes at most ${LIMITS.pushBytes} bytes.`));
  if (status < 500) return refuse(reply, new ApiError('invalid', 'The request is malformed.'));
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return refuse(reply, new ApiError('internal', 'The server could not do that. Try again.'));
}
