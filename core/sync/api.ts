import type { Change } from '../model/changes';
import { LIMITS } from '../model/limits';
import type { Http, HttpRequest } from '../model/ports';
import { Problem, type ProblemCode } from '../model/problem';
import type { Invite } from '../model/types';
import type { ErrorCode } from '../wire/errors';
import { errorCodeOf, isReply, type ReplyKind } from '../wire/replies';
import type {
  AcceptReply,
  AcceptRequest,
  Changes,
  CreateReply,
  CreateRequest,
  DoneReply,
  LeaveRequest,
  PreviewReply,
  PushReply,
  PushRequest,
} from '../wire/types';

/** The errors that a person is told of. Any other, a 429 or a 5xx included, counts as being offline. */
const PROBLEMS: Partial<Record<ErrorCode, ProblemCode>> = {
  invalid: 'invalid',
  unauthorized: 'unauthorized',
  'invite-invalid': 'invite-invalid',
  'not-allowed': 'not-allowed',
  'too-many-members': 'too-many-members',
  'too-many-stores': 'too-many-stores',
};

const MEANS_GONE: readonly unknown[] = [
  'unauthorized',
  'forbidden',
  'unknown-share',
  'share-stopped',
  'removed',
] satisfies ErrorCode[];

/** Resolves to null if the API itself says that the caller has no such share. */
function unlessGone<Reply>(call: Promise<Reply>): Promise<Reply | null> {
  return call.catch((error: unknown) => {
    if (error instanceof Problem && MEANS_GONE.includes(error.cause)) return null;
    throw error;
  });
}

/** The server's routes. Each rejects with a `Problem`. */
export class Api {
  private readonly inFlight = new Set<AbortController>();
  private isClosed = false;

  constructor(private readonly http: Http) {}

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

  pull(shareId: string, since: string | null, wait: number, signal?: AbortSignal): Promise<Changes | null> {
    const path = `/shares/${shareId}/changes?since=${since ?? ''}&wait=${wait}`;
    return unlessGone(this.call<Changes>('changes', { method: 'GET', path, signal }));
  }

  push(shareId: string, since: string, changes: readonly Change[]): Promise<PushReply | null> {
    const body: PushRequest = { since, changes };
    return unlessGone(this.call<PushReply>('push', { method: 'POST', path: `/shares/${shareId}/changes`, body }));
  }

  stop(shareId: string, since: string): Promise<Changes | null> {
    return unlessGone(this.call<Changes>('changes', { method: 'DELETE', path: `/shares/${shareId}?since=${since}` }));
  }

  async erase(shareId: string): Promise<void> {
    await unlessGone(this.call('done', { method: 'DELETE', path: `/shares/${shareId}?erase=true` }));
  }

  /** Resolves to false, the phone still being a member, if the server does not know the cursor. */
  async leave(shareId: string, since: string): Promise<boolean> {
    const body: LeaveRequest = { since };
    const reply = await unlessGone(
      this.call<DoneReply>('done', { method: 'POST', path: `/shares/${shareId}/leave`, body }),
    );
    return reply?.ok ?? true;
  }

  close(): void {
    this.isClosed = true;
    for (const controller of this.inFlight) controller.abort();
  }

  private async call<Reply>(kind: ReplyKind, request: HttpRequest): Promise<Reply> {
    if (this.isClosed || request.signal?.aborted) throw new Problem('offline');
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    request.signal?.addEventListener('abort', abort);
    this.inFlight.add(controller);
    try {
      const { status, body } = await this.http({ ...request, signal: controller.signal });
      if (status === 200 && isReply(kind, body)) return body as Reply;
      const code = errorCodeOf(status, body);
      throw new Problem((code && PROBLEMS[code]) ?? 'offline', { cause: code });
    } catch (error) {
      throw error instanceof Problem ? error : new Problem('offline', { cause: error });
    } finally {
      this.inFlight.delete(controller);
      request.signal?.removeEventListener('abort', abort);
    }
  }
}

/** A character takes up to three bytes, and the cursor needs some room too. */
const BATCH_CHARACTERS = LIMITS.pushBytes / 4;

/** How many of these changes, from the first, fit in one push. */
export function batchLength(changes: readonly Change[]): number {
  let characters = 0;
  return changes.slice(0, LIMITS.pushChanges).filter((change) => {
    characters += JSON.stringify(change).length;
    return characters <= BATCH_CHARACTERS;
  }).length;
}
