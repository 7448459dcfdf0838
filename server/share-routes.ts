import type { Socket } from 'node:net';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Hub, HubRequest } from '../core/hub/hub';
import { replyText } from '../core/hub/reply';
import { ApiError } from '../core/wire/errors';
import { readToken } from '../core/wire/requests';
import { bareOrigin } from './settings';

function tokenOf(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function forHub(request: FastifyRequest): HubRequest {
  const { id = '' } = request.params as { id?: string };
  return { token: tokenOf(request), shareId: id, query: request.query, body: request.body as string | undefined };
}

/**
 * The address that the caller used. A browser names it in `Origin`, which is right even behind a proxy. The link goes
 * only to that caller and is never stored, so a false header misleads nobody else.
 */
function originOf({ headers, protocol, host }: FastifyRequest): string {
  const origin = bareOrigin(headers.origin ?? '') ?? bareOrigin(`${protocol}://${host}`);
  if (!origin) throw new ApiError('invalid', 'The Host header is not a host.');
  return origin;
}

/**
 * Gives a poll the signal that ends its wait when its connection closes or the server shuts down. Making a signal is
 * slow, so the polls of one connection share it.
 */
function pollSignals(api: FastifyInstance): (request: FastifyRequest) => AbortSignal {
  const connections = new Map<Socket, AbortController>();
  let isClosing = false;
  api.addHook('preClose', async () => {
    isClosing = true;
    for (const connection of connections.values()) connection.abort();
  });
  api.addHook('onSend', (_request, reply, payload, done) => {
    // A connection kept alive after its last reply would hold up the shutdown.
    if (isClosing) reply.header('connection', 'close');
    done(null, payload);
  });

  return ({ socket }) => {
    if (isClosing || socket.destroyed) return AbortSignal.abort();
    const known = connections.get(socket);
    if (known) return known.signal;
    const connection = new AbortController();
    connections.set(socket, connection);
    socket.once('close', () => {
      connections.delete(socket);
      connection.abort();
    });
    return connection.signal;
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

  api.get('/shares', (request) => hub.list(forHub(request), publicUrl() ?? originOf(request)));
  api.post('/shares', (request) => hub.create(forHub(request), publicUrl() ?? originOf(request)));
  api.post('/shares/:id/accept', (request) => hub.accept(forHub(request)));
  api.get('/shares/:id/changes', (request) => hub.pull(forHub(request), signalFor(request)));
  api.post('/shares/:id/changes', (request) => hub.push(forHub(request)));
  api.post('/shares/:id/leave', (request) => hub.leave(forHub(request)));
  api.delete<{ Params: { memberId: string } }>('/shares/:id/members/:memberId', (request) =>
    hub.removeMember(forHub(request), request.params.memberId),
  );
  api.delete('/shares/:id', (request) => hub.stop(forHub(request)));
}
