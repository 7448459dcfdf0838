import * as yup from 'yup';
import { LIMITS } from '../model/limits';
import { storeRow } from './change-schema';
import { ApiError } from './errors';
import type { AcceptRequest, CreateRequest, LeaveRequest, PullQuery, StopQuery } from './types';
import * as v from './values';

const MAX_WAIT_SECONDS = 30;

/** 256 bits, in hex or in base64url. */
const TOKEN = /^(?:[\da-f]{64}|[\w-]{43}=?)$/i;

const since = v.string.max(8192).optional();
const name = v.memberName.optional();

const create = v.record({ notebookId: v.id, store: storeRow.nullable(), name, since }).label('The body');
const accept = v.record({ secret: v.string.max(64), preview: v.flag.optional(), name, since }).label('The body');
const leave = v.record({ since }).label('The body');
const push = v.record({ changes: v.list, since }).label('The body');
const pull = v.record({ wait: v.string.matches(/^\d{1,4}(\.\d{1,3})?$/, 'wait is not in seconds').optional(), since });
const stop = v.record({ erase: v.string.oneOf(['true', 'false']).optional(), since });

function check<Valid>(schema: yup.AnyObjectSchema, value: unknown): Valid {
  try {
    return schema.validateSync(value, { strict: true, disableStackTrace: true }) as Valid;
  } catch (error) {
    throw yup.ValidationError.isError(error) ? new ApiError('invalid', error.message) : error;
  }
}

export function readToken(token: string | undefined): string {
  if (!token || !TOKEN.test(token)) throw new ApiError('unauthorized', 'Send a 256-bit bearer token.');
  return token;
}

export function isId(value: string): boolean {
  return v.id.isValidSync(value, { strict: true });
}

export function readCreate(body: unknown): CreateRequest {
  return check(create, body);
}

export function readAccept(body: unknown): AcceptRequest {
  return check(accept, body);
}

export function readLeave(body: unknown): LeaveRequest {
  return check(leave, body ?? {});
}

/** The changes are left to `isChange`, one by one, so that a bad one does not block the rest. */
export function readPush(body: unknown): { since?: string; changes: readonly unknown[] } {
  const request = check<{ since?: string; changes: unknown[] }>(push, body);
  if (request.changes.length > LIMITS.pushChanges) {
    throw new ApiError('too-large', `A push takes at most ${LIMITS.pushChanges} changes.`);
  }
  return request;
}

export function readPull(query: unknown): PullQuery {
  const valid = check<{ since?: string; wait?: string }>(pull, query);
  return { since: valid.since, wait: Math.min(Number(valid.wait ?? 0), MAX_WAIT_SECONDS) };
}

export function readStop(query: unknown): StopQuery {
  const valid = check<{ since?: string; erase?: string }>(stop, query);
  return { since: valid.since, erase: valid.erase === 'true' };
}
