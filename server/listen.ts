import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { isEveryInterface, originAt } from './lan/address';
import type { Settings } from './settings';
import { StartupError } from './startup-error';

/** Room for every phone to reconnect at once after a restart. */
const BACKLOG = 4096;

function explain({ code }: NodeJS.ErrnoException, { host, port }: Settings): string | null {
  if (code === 'EADDRINUSE') return `Port ${port} is already in use. Set PORT to another.`;
  if (code === 'EACCES') return `This user may not listen on port ${port}. Set PORT to 1024 or higher.`;
  if (['EADDRNOTAVAIL', 'EAFNOSUPPORT', 'EINVAL', 'ENOTFOUND', 'EAI_AGAIN'].includes(code ?? '')) {
    return `HOST is ${host}, which is not an address of this machine.`;
  }
  return null;
}

/** Resolves to the address to open on this machine. */
export async function listen(app: FastifyInstance, settings: Settings): Promise<string> {
  const { host, port } = settings;
  try {
    // The address is printed once, in plain words, by the caller.
    app.log.level = 'warn';
    await app.listen({ host, port, backlog: BACKLOG });
    app.log.level = settings.logLevel;
  } catch (error) {
    const reason = explain(error as NodeJS.ErrnoException, settings);
    throw reason ? new StartupError(reason) : error;
  }
  return originAt('http', isEveryInterface(host) ? '127.0.0.1' : host, (app.server.address() as AddressInfo).port);
}
