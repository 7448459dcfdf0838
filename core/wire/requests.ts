import * as yup from 'yup';
import { LIMITS } from '../model/limits';
import { unpackChange } from '../model/packed';
import type { Change } from '../model/reducer';
import { ApiError } from './errors';
import type { AcceptRequest, CreateRequest, LeaveRequest, PullQuery, RemoveQuery, StopQuery } from './types';
import * as v from './schemas';

const MAX_WAIT_SECONDS = 30;
/** How many of its latest removals a share remembers. */
export const MAX_REMOVALS = 100;
/** About twice what the deepest valid push needs. */
const MAX_DEPTH = 12;
/** Anyone may create or accept a share, so those bodies are not parsed unless they are short. */
const MAX_OPEN_BODY = 20_000;

/** 256 bits, in hex or in base64url. */
const TOKEN = /^(?:[\da-f]{64}|[\w-]{43}=?)$/i;

const MAX_CURSOR = 8192;
const SECONDS = /^\d{1,4}(\.\d{1,3})?$/;

const since = v.string.max(MAX_CURSOR).optional();
const name = v.memberName.optional();
const removals = v.list.max(MAX_REMOVALS).of(v.tuple(v.id, v.time)).optional();

const create = v
  .record({ notebookId: v.id, store: v.storeRow.nullable(), shareId: v.id.optional(), removals, name, since })
  .label('The body');
const accept = v.record({ secret: v.string.max(64), preview: v.flag.optional(), name, since }).label('The body');
const leave = v.record({ since }).label('The body');
const push = v.record({ changes: v.list, since }).label('The body');
const stop = v.record({ erase: v.string.oneOf(['true', 'false']).optional(), since });
const remove = v.record({ memberId: v.id, at: v.string.matches(/^\d{1,16}$/, 'at is not a time').optional(), since });

function check<Valid>(schema: yup.AnyObjectSchema, value: unknown): Valid {
  try {
    return schema.validateSync(value, { strict: true, disableStackTrace: true }) as Valid;
  } catch (error) {
    throw yup.ValidationError.isError(error) ? new ApiError('invalid', error.message) : error;
  }
}

function isPlain(value: unknown, levels = MAX_DEPTH): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (levels === 0 || Object.hasOwn(value, '__proto__')) return false;
  return Object.values(value).every((inner) => isPlain(inner, levels - 1));
}

function parse(text: string | undefined, maxLength: number = LIMITS.pushBytes): unknown {
  if (!text) return undefined;
  if (text.length > maxLength) throw new ApiError('too-large', `This body takes at most ${maxLength} bytes.`);
  let body: unknown;
  try {
    body = JSON.parse(text.trim());
  } catch {
    throw new ApiError('invalid', 'The body is not valid JSON.');
  }
  if (!isPlain(body)) throw new ApiError('invalid', 'The body is nested too deeply, or has a __proto__ key.');
  return body;
}

export function readToken(token: string | undefined): string {
  if (!token || !TOKEN.test(token)) throw new ApiError('unauthorized', 'Send a 256-bit bearer token.');
  return token;
}

export function isId(value: string): boolean {
  return v.ID.test(value);
}

export function readCreate(body: string | undefined): CreateRequest {
  return check(create, parse(body, MAX_OPEN_BODY));
}

export function readAccept(body: string | undefined): AcceptRequest {
  return check(accept, parse(body, MAX_OPEN_BODY));
}

export function readLeave(body: string | undefined): LeaveRequest {
  return check(leave, parse(body, MAX_OPEN_BODY) ?? {});
}

/** A malformed change becomes null, so that it does not block the rest. */
export function readPush(body: string | undefined): { since?: string; changes: (Change | null)[] } {
  const request = check<{ since?: string; changes: unknown[] }>(push, parse(body));
  if (request.changes.length > LIMITS.pushChanges) {
    throw new ApiError('too-large', `A push takes at most ${LIMITS.pushChanges} changes.`);
  }
  return {
    since: request.since,
    changes: request.changes.map((change) => (v.isChange(change) ? unpackChange(change) : null)),
  };
}

/** Most requests are polls, so these two values are checked without the cost of a schema. */
export function readPull(query: unknown): PullQuery {
  const { since = '', wait = '0' } = query as Record<string, unknown>;
  if (typeof since !== 'string' || since.length > MAX_CURSOR) throw new ApiError('invalid', 'since is not a cursor');
  if (typeof wait !== 'string' || !SECONDS.test(wait)) throw new ApiError('invalid', 'wait is not in seconds');
  return { since, wait: Math.min(Number(wait), MAX_WAIT_SECONDS) };
}

export function readStop(query: unknown): StopQuery {
  const valid = check<{ since?: string; erase?: string }>(stop, query);
  return { since: valid.since, erase: valid.erase === 'true' };
}

export function readRemove(query: unknown, memberId: string): RemoveQuery {
  const valid = check<{ since?: string; at?: string }>(remove, { ...(query as object), memberId });
  return { since: valid.since, at: valid.at === undefined ? undefined : Number(valid.at) };
}
