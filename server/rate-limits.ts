import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../core/wire/errors';
import { isLoopback } from './lan/address';
import type { Settings } from './settings';

const MINUTE = 60_000;
/** A carrier or a campus puts many phones behind one address. */
const DEVICES_PER_ADDRESS = 5;
/** Anyone can create or accept a share, so those routes get this much less than the others. */
const OPEN_ROUTE_DIVISOR = 100;
const OPEN_ROUTE = /^\/shares(\/:id\/accept)?$/;

/** Limits each token, and since anyone can make up tokens, each address too. Each process counts for itself. */
export async function limitRates(api: FastifyInstance, { rateLimit }: Settings): Promise<void> {
  await api.register(fastifyRateLimit, { global: false, timeWindow: MINUTE });
  const byToken = api.createRateLimit({
    max: rateLimit,
    keyGenerator: ({ headers, ip }) => headers.authorization?.slice(0, 80) ?? ip,
  });
  const byAddress = api.createRateLimit({ max: rateLimit * DEVICES_PER_ADDRESS });
  const onOpenRoutes = api.createRateLimit({ max: Math.ceil(rateLimit / OPEN_ROUTE_DIVISOR) });

  function limitersFor(request: FastifyRequest): (typeof byToken)[] {
    // Loopback is either the host's own programs, or a proxy that TRUST_PROXY omits and that stands for everybody.
    if (isLoopback(request.ip)) return [byToken];
    return OPEN_ROUTE.test(request.routeOptions.url ?? '') ? [byToken, byAddress, onOpenRoutes] : [byToken, byAddress];
  }

  api.addHook('onRequest', async (request, reply) => {
    for (const count of limitersFor(request)) {
      const result = await count(request);
      if (result.isAllowed || !result.isExceeded) continue;
      reply.header('retry-after', result.ttlInSeconds);
      throw new ApiError('rate-limited', 'Too many requests. Try again shortly.');
    }
  });
}
