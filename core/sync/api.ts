import { LIMITS } from '../model/limits';
import { packChange, type PackedChange } from '../model/packed';
import type { Http, HttpReply, HttpRequest } from '../model/ports';
import { Problem, type ProblemCode } from '../model/problem';
import type { Change } from '../model/reducer';
import type { Invite, Removal } from '../model/types';
import { errorCodeOf, type ErrorCode, type ShareDenial } from '../wire/errors';
import { isReply, type ReplyKind } from '../wire/schemas';
import type {
  AcceptReply,
  AcceptRequest,
  Changes,
  CreateReply,
  CreateRequest,
  DoneReply,
  LeaveRequest,
  ListReply,
  PreviewReply,
  PushReply,
  PushRequest,
} from '../wire/types';

/** Why the server does not let this phone into a share. */
export type Denial = ShareDenial | 'unauthorized';

const DENIALS: readonly unknown[] = [
  'unauthorized',
  'forbidden',
  'unknown-share',
  'share-stopped',
  'removed',
] satisfies Denial[];

/** The errors that a person is told of. Any other, a 429 or a 503 included, counts as being offline. */
const PROBLEMS: readonly (ErrorCode & ProblemCode)[] = [
  'invalid',
  'unauthorized',
  'invite-invalid',
  'not-allowed',
  'too-many-members',
  'too-many-stores',
  'notebook-full',
  'server-full',
];

/** A character takes up to three bytes, and the cursor needs some room too. */
const BATCH_CHARACTERS = LIMITS.pushBytes / 4;

export function isDenial(answer: unknown): answer is Denial {
  return DENIALS.includes(answer);
}

function orDenial<Reply>(call: Promise<Reply>): Promise<Reply | Denial> {
  return call.catch((error: unknown) => {
    if (error instanceof Problem && isDenial(error.cause)) return error.cause;
    throw error;
  });
}

function problemOf({ status, body }: HttpReply): Problem {
  // A gateway refuses in JSON of its own, whereas a captive portal sends a page.
  const isRefusal = (status === 401 || status === 403) && typeof body === 'object' && body !== null;
  const code = errorCodeOf(status, body) ?? (isRefusal ? 'unauthorized' : null);
  return new Problem(PROBLEMS.find((known) => known === code) ?? 'offline', { cause: code });
}

function firstBatch(changes: readonly Change[]): PackedChange[] {
  let characters = 0;
  return changes
    .slice(0, LIMITS.pushChanges)
    .map(packChange)
    .filter((change) => (characters += JSON.stringify(change).length) <= BATCH_CHARACTERS);
}

/** The server's routes. Each rejects with a `Problem`, but a member's routes resolve to a `Denial` if they get one. */
export class Api {
  private readonly inFlight = new Set<AbortController>();
  private isClosed = false;

  constructor(private readonly http: Http) {}

  list(): Promise<ListReply> {
    return this.call('list', { method: 'GET', path: '/shares' });
  }

  create(body: CreateRequest): Promise<CreateReply> {
    return this.call('create', { method: 'POST', path: '/shares', body });
  }

  preview({ shareId, secret }: Invite): Promise<PreviewReply> {
    const body: AcceptRequest = { secret, preview: true };
    return this.call('preview', { method: 'POST', path: `/shares/${shareId}/accept`, body });
  }

  accept(shareId: string, body: AcceptRequest): Promise<AcceptReply> {
    return this.call('accept', { method: 'POST', path: `/shares/${shareId}/accept`, body });
  }

  pull(shareId: string, since: string | undefined, wait = 0, signal?: AbortSignal): Promise<Changes | Denial> {
    const path = `/shares/${shareId}/changes?since=${since ?? ''}&wait=${wait}`;
    return orDenial(this.call('changes', { method: 'GET', path, signal }));
  }

  /** Sends as many of the changes as fit, from the first. The reply has a result for each, or none after a reset. */
  async push(shareId: string, since: string | undefined, changes: readonly Change[]): Promise<PushReply | Denial> {
    const body: PushRequest = { since, changes: firstBatch(changes) };
    const reply = await orDenial(
      this.call<PushReply>('push', { method: 'POST', path: `/shares/${shareId}/changes`, body }),
    );
    if (!isDenial(reply) && !reply.reset && reply.results.length !== body.changes.length) throw new Problem('offline');
    return reply;
  }

  remove(shareId: string, [memberId, at]: Removal, since = ''): Promise<Changes | Denial> {
    const path = `/shares/${shareId}/members/${memberId}?at=${at}&since=${since}`;
    return orDenial(this.call('changes', { method: 'DELETE', path }));
  }

  stop(shareId: string, since = ''): Promise<Changes | Denial> {
    return orDenial(this.call('changes', { method: 'DELETE', path: `/shares/${shareId}?since=${since}` }));
  }

  erase(shareId: string): Promise<DoneReply | Denial> {
    return orDenial(this.call('done', { method: 'DELETE', path: `/shares/${shareId}?erase=true` }));
  }

  leave(shareId: string, since: string): Promise<DoneReply | Denial> {
    const body: LeaveRequest = { since };
    return orDenial(this.call('done', { method: 'POST', path: `/shares/${shareId}/leave`, body }));
  }

  abortAll(): void {
    for (const controller of this.inFlight) controller.abort();
  }

  close(): void {
    this.isClosed = true;
    this.abortAll();
  }

  private async call<Reply>(kind: ReplyKind, request: HttpRequest): Promise<Reply> {
    if (this.isClosed || request.signal?.aborted) throw new Problem('offline');
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    request.signal?.addEventListener('abort', abort);
    this.inFlight.add(controller);
    try {
      const reply = await this.http({ ...request, signal: controller.signal });
      if (controller.signal.aborted) throw new Problem('offline');
      if (reply.status === 200 && isReply(kind, reply.body)) return reply.body as Reply;
      throw problemOf(reply);
    } catch (error) {
      throw error instanceof Problem ? error : new Problem('offline', { cause: error });
    } finally {
      this.inFlight.delete(controller);
      request.signal?.removeEventListener('abort', abort);
    }
  }
}
