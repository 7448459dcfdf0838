import { hash, randomBytes as systemRandomBytes } from 'node:crypto';
import { LIMITS } from '../../model/limits';
import type { Clock, Http, HttpRequest, RandomBytes } from '../../model/ports';
import { systemClock } from '../../model/system-clock';
import { ApiError } from '../../wire/errors';
import { Hub } from '../hub';
import { localWakeups } from '../long-poll';
import { replyText } from '../reply';
import { MemoryRepository, type Backup } from './memory-repository';

export const STAND_IN_ORIGIN = 'https://lists.example';

export const sha256 = (text: string): string => hash('sha256', text);

/** The server's routes and rules in memory. */
export interface StandIn {
  repository: MemoryRepository;
  backgroundErrors: unknown[];
  http(token: string | undefined): Http;
  /** Starts the server again, from a backup if one is given. */
  restart(backup?: Backup): Promise<void>;
}

function route(hub: Hub, token: string | undefined, { method, path, body, signal }: HttpRequest): Promise<unknown> {
  const json = JSON.stringify(body);
  if (json && Buffer.byteLength(json) > LIMITS.pushBytes) throw new ApiError('too-large', 'The body is too large.');
  const url = new URL(path, STAND_IN_ORIGIN);
  const [, , shareId = '', , memberId = ''] = url.pathname.split('/');
  const request = { token, shareId, query: Object.fromEntries(url.searchParams), body: json };
  const pattern = url.pathname
    .replace(/^\/shares\/[^/]+/, '/shares/:id')
    .replace(/members\/[^/]+$/, 'members/:memberId');
  switch (`${method} ${pattern}`) {
    case 'GET /shares':
      return hub.list(request, STAND_IN_ORIGIN);
    case 'POST /shares':
      return hub.create(request, STAND_IN_ORIGIN);
    case 'POST /shares/:id/accept':
      return hub.accept(request);
    case 'POST /shares/:id/leave':
      return hub.leave(request);
    case 'DELETE /shares/:id/members/:memberId':
      return hub.removeMember(request, memberId);
    case 'DELETE /shares/:id':
      return hub.stop(request);
    case 'GET /shares/:id/changes':
      return hub.pull(request, signal);
    case 'POST /shares/:id/changes':
      return hub.push(request);
    default:
      throw new ApiError('not-found', 'There is no such route.');
  }
}

export async function openStandIn(options: { clock?: Clock; randomBytes?: RandomBytes } = {}): Promise<StandIn> {
  const { clock = systemClock, randomBytes = systemRandomBytes } = options;
  const repository = new MemoryRepository();
  const backgroundErrors: unknown[] = [];
  const onBackgroundError = (error: unknown) => void backgroundErrors.push(error);
  const parts = { repository, wakeups: localWakeups(), hash: sha256, clock, randomBytes, onBackgroundError };
  let hub = await Hub.open(parts);

  return {
    repository,
    backgroundErrors,
    http: (token) => async (request) => {
      try {
        return { status: 200, body: JSON.parse(replyText(await route(hub, token, request))) };
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return { status: error.status, body: error.body };
      }
    },
    async restart(backup) {
      void hub.close();
      if (backup) repository.restore(backup);
      hub = await Hub.open(parts);
    },
  };
}
