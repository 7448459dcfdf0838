import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../core/wire/errors';
import { isLoopback } from './lan/address';
import type { Settings } from './settings';

const MINUTE = 60_000;
/** A carrier or a campus puts many phones behind one address. */
const DEVICES_AN_ADDRESS = 5;
/** Creating and joining add rows that no notebook's limits bound. */
const REQUESTS_A_GRANT = 100;

/** Either the host's own programs, or a proxy that TRUST_PROXY does not name and that stands for everybody. */
function isLocal({ ip }: FastifyRequest): boolean {
  return isLoopback(ip);
}

/** Limits each token, and since anyone can make up tokens, each address too. Each process counts for itself. */
export async function limitRates(api: FastifyInstance, { rateLimit }: Settings): Promise<void> {
  await api.register(fastifyRateLimit, { global: false, timeWindow: MINUTE });
  const limiters = [
    api.createRateLimit({
      max: rateLimit,
      keyGenerator: ({ headers, ip }) => headers.authorization?.slice(0, 80) ?? ip,
    }),
    api.createRateLimit({ max: rateLimit * DEVICES_AN_ADDRESS, allowList: isLocal }),
    api.createRateLimit({
      max: Math.ceil(rateLimit / REQUESTS_A_GRANT),
      allowList: (request) => isLocal(request) || !/^\/shares(\/:id\/accept)?$/.test(request.routeOptions.url ?? ''),
    }),
  ];

  api.addHook('onRequest', async (request, reply) => {
    for (const count of limiters) {
      const result = await count(request);
      if (result.isAllowed || !result.isExceeded) continue;
      reply.header('retry-after', result.ttlInSeconds);
      throw new ApiError('rate-limited', 'Too many requests. Try again shortly.');
    }
  });
}
