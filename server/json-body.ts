import type { FastifyInstance } from 'fastify';

import { ApiError } from '../core/wire/errors';

/** About twice what the deepest valid push needs. */
const MAX_DEPTH = 12;

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner));
}

/** Reads any body as JSON and an empty one as none, since clients label a POST with no body in many ways. */
export function readBodiesAsJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'string' }, (request, text: string, done) => {
    if (text === '') return done(null, undefined);
    void parse(request, text, (error, body) => {
      if (error) return done(new ApiError('invalid', 'The body is not valid JSON.'));
      done(isDeeperThan(MAX_DEPTH, body) ? new ApiError('invalid', 'The body is nested too deeply.') : null, body);
    });
  });
}
