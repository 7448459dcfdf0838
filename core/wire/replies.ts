import type * as yup from 'yup';
import { parseCursor } from './cursor';
import { ERROR_STATUS, type ErrorBody, type ErrorCode } from './errors';
import * as v from './values';

// These tell the API's replies from whatever else may answer, such as a captive portal. The server checked each row
// when it came in, so the rows are not checked again.

const changes = v.record({
  cursor: v.string.test('cursor', (cursor) => parseCursor(cursor ?? '') !== null),
  now: v.number,
  epoch: v.string,
  reset: v.flag,
  shares: v.list.nullable(),
  stores: v.list,
  items: v.list,
});
const accept = changes.shape({ shareId: v.id, notebookId: v.id, memberId: v.id });

const REPLIES = {
  changes,
  accept,
  create: accept.shape({ inviteLink: v.string }),
  push: changes.shape({ results: v.list }),
  preview: v.record({ storeName: v.string.nullable(), storeNames: v.list, ownerName: v.string, itemCount: v.number }),
  list: v.record({ memberId: v.id, shares: v.list }),
  done: v.record({ ok: v.flag }),
} satisfies Record<string, yup.AnyObjectSchema>;

export type ReplyKind = keyof typeof REPLIES;

export function isReply(kind: ReplyKind, body: unknown): boolean {
  return REPLIES[kind].isValidSync(body, { strict: true });
}

/** The code of an error that the API itself sent. */
export function errorCodeOf(status: number, body: unknown): ErrorCode | null {
  const code = (body as Partial<ErrorBody> | null | undefined)?.error?.code;
  return code && ERROR_STATUS[code] === status ? code : null;
}
