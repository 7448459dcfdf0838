import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Failures of HTTP itself. Those about shares come from core/hub. */
const FAILURES = {
  invalid: { status: 400, message: 'The request is malformed.' },
  'not-found': { status: 404, message: 'There is nothing at this address.' },
  'too-large': { status: 413, message: 'The request is too large.' },
  'rate-limited': { status: 429, message: 'Too many requests. Try again shortly.' },
  unavailable: { status: 503, message: 'The server could not do that just now. Try again.' },
} as const;

export function fail(reply: FastifyReply, code: keyof typeof FAILURES): FastifyReply {
  const { status, message } = FAILURES[code];
  return reply.code(status).header('cache-control', 'no-store').send({ code, message });
}

/** Never answers 401 or 403, which a phone takes to mean that a share has ended. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const status = error.statusCode ?? 500;
  if (status === 413) return fail(reply, 'too-large');
  if (status < 500) return fail(reply, 'invalid');
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return fail(reply, 'unavailable');
}
