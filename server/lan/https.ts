import type { AddressInfo, Socket } from 'node:net';
import { createSecureContext, type SecureContext, TLSSocket } from 'node:tls';

import type { FastifyInstance } from 'fastify';

import { bareOrigin, type Settings } from '../settings';
import { orStartupError, StartupError } from '../startup-error';
import { homeAddress, isEveryInterface, isLoopback, originAt } from './address';
import { certificateFor } from './certificate';

/** The first byte of every TLS connection, and of no HTTP request. */
const TLS_HANDSHAKE = 0x16;
const SILENT_CONNECTION_MS = 60_000;
const RECHECK_MS = 30_000;

/** Lets one port take both https and http, told apart by a connection's first byte. */
function acceptTls(app: FastifyInstance, secureContext: () => SecureContext): void {
  const { server } = app;
  const httpListeners = server.listeners('connection');
  const silent = new Set<Socket>();

  server.removeAllListeners('connection').on('connection', (socket) => {
    const drop = (): void => void socket.destroy();
    silent.add(socket);
    socket.setTimeout(SILENT_CONNECTION_MS, drop).on('error', drop);
    socket.once('close', () => silent.delete(socket)).once('end', drop);
    socket.once('data', (first) => {
      silent.delete(socket);
      socket.setTimeout(0, drop).off('end', drop).pause().unshift(first);
      const isTls = first[0] === TLS_HANDSHAKE;
      const stream = isTls ? new TLSSocket(socket, { isServer: true, secureContext: secureContext() }) : socket;
      for (const listener of httpListeners) listener.call(server, stream);
      stream.resume();
    });
  });
  // Browsers open connections ahead of need, which would hold up a shutdown.
  app.addHook('preClose', async () => silent.forEach((socket) => socket.destroy()));
}

/** This machine's own browser stays on http, because the lists that it made there belong to that address. */
function redirectToHttps(app: FastifyInstance, origin: () => string): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (request.protocol === 'https' || isLoopback(request.ip)) return done();
    reply.redirect((bareOrigin(`https://${request.host}`) ?? origin()) + request.url, 307);
  });
}

/** The host name or address by which phones reach this machine. */
function nameFrom({ publicUrl, host }: Settings): string | undefined {
  if (publicUrl) return new URL(publicUrl).hostname.replace(/[[\]]/g, '');
  return isEveryInterface(host) ? homeAddress() : host;
}

/** Serves https with a self-signed certificate. The function that it resolves to gives the address for phones. */
export async function serveHttps(app: FastifyInstance, settings: Settings): Promise<() => string> {
  const { dataDir, publicUrl } = settings;
  async function identityFor(name: string): Promise<{ name: string; secureContext: SecureContext }> {
    const pem = await certificateFor(name, dataDir);
    return { name, secureContext: createSecureContext({ cert: pem, key: pem }) };
  }

  const firstName = nameFrom(settings);
  if (!firstName)
    throw new StartupError('--lan found no network. Connect this machine to the one that the phones use.');
  let current = await orStartupError(`Cannot write to DATA_DIR, ${dataDir}`, () => identityFor(firstName));
  const origin = (): string => publicUrl ?? originAt('https', current.name, (app.server.address() as AddressInfo).port);

  // A server that stays up can outlive both its address and its certificate.
  async function recheck(): Promise<void> {
    const { name } = current;
    current = await identityFor(nameFrom(settings) ?? name);
    if (current.name !== name) app.log.warn(`This machine's address has changed. Phones now find it at ${origin()}`);
  }
  const timer = setInterval(
    () => recheck().catch((err: unknown) => app.log.warn({ err }, 'could not renew the certificate')),
    RECHECK_MS,
  );
  app.addHook('preClose', async () => clearInterval(timer));

  acceptTls(app, () => current.secureContext);
  redirectToHttps(app, origin);
  return origin;
}
