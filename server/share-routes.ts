import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Hub, HubRequest } from '../core/hub/hub';
import { replyText } from '../core/hub/reply';
import { ApiError } from '../core/wire/errors';
import { readToken } from '../core/wire/requests';
import { bareOrigin } from './settings';

function tokenOf(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function toHubRequest(request: FastifyRequest): HubRequest {
  const { id = '' } = request.params as { id?: string };
  return { token: tokenOf(request), shareId: id, query: request.query, body: request.body as string | undefined };
}

/**
 * The address that the caller used. A browser names it in `Origin`, which is right even behind a proxy. The link goes
 * only to that caller and is never stored, so a forged header affects nobody else.
 */
function originOf({ headers, protocol, host }: FastifyRequest): string {
  const origin = bareOrigin(headers.origin ?? '') ?? bareOrigin(`${protocol}://${host}`);
  if (!origin) throw new ApiError('invalid', 'The Host header is not a host.');
  return origin;
}

/** Gives each poll a signal that ends its wait when the caller leaves or the server shuts down. */
function pollSignals(api: FastifyInstance): (reply: FastifyReply) => AbortSignal {
  const waiting = new Set<AbortController>();
  let isClosing = false;
  api.addHook('preClose', async () => {
    isClosing = true;
    for (const poll of waiting) poll.abort();
  });
  api.addHook('onSend', (_request, reply, payload, done) => {
    // A connection kept alive after its last reply would hold up the shutdown.
    if (isClosing) reply.header('connection', 'close');
    done(null, payload);
  });

  return ({ raw }) => {
    if (isClosing) return AbortSignal.abort();
    const poll = new AbortController();
    waiting.add(poll);
    raw.once('close', () => {
      waiting.delete(poll);
      if (!raw.writableEnded) poll.abort();
    });
    return poll.signal;
  };
}

export function routeShares(api: FastifyInstance, hub: Hub, publicUrl: () => string | null): void {
  const signalFor = pollSignals(api);
  // The hub parses a body, however it is labelled, once it knows that the caller is a member.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) => done(null, text));
  api.setReplySerializer(replyText);
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    // The hub checks it too, but only after the body has been read.
    readToken(tokenOf(request));
  });

  api.get('/shares', (request) => hub.list(toHubRequest(request), publicUrl() ?? originOf(request)));
  api.post('/shares', (request) => hub.create(toHubRequest(request), publicUrl() ?? originOf(request)));
  api.post('/shares/:id/accept', (request) => hub.accept(toHubRequest(request)));
  api.get('/shares/:id/changes', (request, reply) => hub.pull(toHubRequest(request), signalFor(reply)));
  api.post('/shares/:id/changes', (request) => hub.push(toHubRequest(request)));
  api.post('/shares/:id/leave', (request) => hub.leave(toHubRequest(request)));
  api.delete<{ Params: { memberId: string } }>('/shares/:id/members/:memberId', (request) =>
    hub.removeMember(toHubRequest(request), request.params.memberId),
  );
  api.delete('/shares/:id', (request) => hub.stop(toHubRequest(request)));
}
