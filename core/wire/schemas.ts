import * as yup from 'yup';
import { LIMITS } from '../model/limits';
import type { PackedChange } from '../model/packed';
import { AMOUNT_KINDS } from '../model/rows';
import { exceeds } from '../model/text';
import { parseCursor } from './cursor';

// The shapes of what travels between a phone and the server: single values, then changes, then replies.

// yup's own type errors print the value, which would repeat a caller's text and be slow for a deeply nested one.
const WRONG_TYPE = '${path} has the wrong type';

/** The last millisecond that a JavaScript date can hold, which leaves room to count upwards. */
const MAX_TIME = 8.64e15;

export const string = yup.string().typeError(WRONG_TYPE).defined();
const number = yup.number().typeError(WRONG_TYPE).defined();
export const flag = yup.boolean().typeError(WRONG_TYPE).defined();
export const list = yup.array().typeError(WRONG_TYPE).defined();

export const ID = /^[\w-]{8,64}$/;
export const id = string.matches(ID, '${path} is not an id');
export const time = number.integer().min(1).max(MAX_TIME);

/** An aisle or a picture. */
const key = string.max(64);

function text(limit: number): yup.StringSchema<string> {
  return string.test(
    'text',
    `\${path} must be 1 to ${limit} characters on one line`,
    (value: string | null | undefined) =>
      typeof value !== 'string' || (!exceeds(value, limit) && value.trim() !== '' && !/\p{Cc}/u.test(value)),
  );
}

const itemName = text(LIMITS.itemName);
const amount = text(LIMITS.amount).nullable();
const storeName = text(LIMITS.storeName);
export const memberName = text(LIMITS.memberName).nullable();

const position = number.min(-MAX_TIME).max(MAX_TIME);

/** Checks the length before the entries, so that an oversized list is refused quickly. */
function listOf(entry: yup.Schema, limit: number): yup.Lazy<unknown> {
  const bounded = list.max(limit);
  const checked = bounded.of(entry);
  return yup.lazy((value) => (Array.isArray(value) && value.length <= limit ? checked : bounded));
}

export function record(shape: yup.ObjectShape): yup.AnyObjectSchema {
  return yup.object(shape).typeError(WRONG_TYPE).defined();
}

/** For what is stored as it comes, where an unknown key would be passed on to other phones. */
function exactRecord(shape: yup.ObjectShape): yup.AnyObjectSchema {
  return record(shape).noUnknown('${path} has an unknown key');
}

export function tuple(...entries: [yup.ISchema<unknown>, ...yup.ISchema<unknown>[]]): yup.Schema {
  return yup.tuple(entries).typeError(WRONG_TYPE).defined();
}

const MAX_AISLES = 64;
/** Members come and go, so an item may carry more ticks than a share has members. */
const MAX_TICKS = 200;

/** A member id, or empty for what a phone wrote before it first shared anything. */
const author = string.matches(/^\w{0,32}$/);
const stamp = tuple(time.min(0), author);
const ticks = listOf(tuple(author, time, flag), MAX_TICKS);
const fieldStamps = tuple(stamp, stamp, stamp, stamp, stamp);
const aisleOrder = listOf(key, MAX_AISLES);

const stubItem = tuple(id, stamp, ticks, flag);
const wholeEntries = [
  id,
  id.nullable(),
  itemName,
  amount,
  key,
  key,
  time,
  yup.lazy((value) => (typeof value === 'string' ? author : fieldStamps)),
  ticks,
  flag,
] as const;
const shortestItem = tuple(...wholeEntries);
const formerStoreIds = listOf(id, LIMITS.stores);
const amountKind = string.oneOf(AMOUNT_KINDS);
const wholeItems = [
  shortestItem,
  tuple(...wholeEntries, formerStoreIds),
  tuple(...wholeEntries, formerStoreIds, amountKind),
];

function wholeItem(item: unknown): yup.Schema {
  return (Array.isArray(item) && wholeItems[item.length - wholeEntries.length]) || shortestItem;
}

export const storeRow = exactRecord({
  id: id,
  createdAt: time,
  fields: exactRecord({ name: storeName, position: position, aisleOrder }),
  stamps: exactRecord({ name: stamp, position: stamp, aisleOrder: stamp }),
  deleted: flag,
  mergedInto: id.nullable(),
});

const itemEdit = exactRecord({
  storeId: id.nullable().optional(),
  name: itemName.optional(),
  amount: amount.optional(),
  amountKind: amountKind.optional(),
  category: key.optional(),
  iconKey: key.optional(),
});

const storeEdit = exactRecord({
  name: storeName.optional(),
  position: position.optional(),
  aisleOrder: aisleOrder.optional(),
});

const byOp = {
  'add-item': record({ item: yup.lazy(wholeItem) }),
  'restore-item': record({
    item: yup.lazy((item) => (Array.isArray(item) && item.length === 4 ? stubItem : wholeItem(item))),
  }),
  'edit-item': record({ id: id, fields: itemEdit, at: time }),
  tick: record({ id: id, at: time }),
  untick: record({ id: id, at: time }),
  'delete-item': record({ id: id }),
  'add-store': record({ store: storeRow }),
  'restore-store': record({ store: storeRow }),
  'edit-store': record({ id: id, fields: storeEdit, at: time }),
  'delete-store': record({ id: id }),
  'rename-member': record({ name: memberName, at: time }),
} satisfies Record<PackedChange['op'], yup.AnyObjectSchema>;

// Changes are told apart by their keys, so a key of another kind of change must not slip through.
const changeSchemas = new Map<unknown, yup.AnyObjectSchema>(
  Object.entries(byOp).map(([op, schema]) => [op, schema.shape({ op: string }).noUnknown()]),
);

export function isChange(value: unknown): value is PackedChange {
  const schema = changeSchemas.get((value as { op?: unknown } | null)?.op);
  return schema?.isValidSync(value, { strict: true, disableStackTrace: true }) ?? false;
}

// A phone checks a reply only enough to tell it from a captive portal's. The server checked each row when it came in.

const changesReply = record({
  cursor: string.test('cursor', (cursor) => parseCursor(cursor ?? '') !== null),
  now: number,
  epoch: string,
  reset: flag,
  shares: list.nullable(),
  stores: list,
  items: list,
});
const acceptReply = changesReply.shape({ shareId: id, notebookId: id, memberId: id });

const REPLIES = {
  changes: changesReply,
  accept: acceptReply,
  create: acceptReply.shape({ inviteLink: string }),
  push: changesReply.shape({ results: list }),
  preview: record({ storeName: string.nullable(), storeNames: list, ownerName: string, itemCount: number }),
  list: record({ memberId: id, shares: list }),
  done: record({ ok: flag }),
} satisfies Record<string, yup.AnyObjectSchema>;

export type ReplyKind = keyof typeof REPLIES;

export function isReply(kind: ReplyKind, body: unknown): boolean {
  return REPLIES[kind].isValidSync(body, { strict: true });
}
