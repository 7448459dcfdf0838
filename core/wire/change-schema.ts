import * as yup from 'yup';
import { LIMITS } from '../model/limits';
import type { PackedChange } from '../model/packed';
import { AMOUNT_KINDS } from '../model/rows';
import * as v from './values';

const MAX_AISLES = 64;
/** Members come and go, so an item may carry more ticks than a share has members. */
const MAX_TICKS = 200;

/** Empty for what was written before its phone first shared anything. */
const author = v.string.matches(/^\w{0,32}$/);
const stamp = v.tuple(v.time.min(0), author);
const ticks = v.listOf(v.tuple(author, v.time, v.flag), MAX_TICKS);
const fieldStamps = v.tuple(stamp, stamp, stamp, stamp, stamp);
const aisleOrder = v.listOf(v.key, MAX_AISLES);

const stub = v.tuple(v.id, stamp, ticks, v.flag);
const wholeEntries = [
  v.id,
  v.id.nullable(),
  v.itemName,
  v.amount,
  v.key,
  v.key,
  v.time,
  yup.lazy((value) => (typeof value === 'string' ? author : fieldStamps)),
  ticks,
  v.flag,
] as const;
const unmoved = v.tuple(...wholeEntries);
const formerStoreIds = v.listOf(v.id, LIMITS.stores);
const amountKind = v.string.oneOf(AMOUNT_KINDS);
const longer = [
  unmoved,
  v.tuple(...wholeEntries, formerStoreIds),
  v.tuple(...wholeEntries, formerStoreIds, amountKind),
];

function whole(item: unknown): yup.Schema {
  return (Array.isArray(item) && longer[item.length - wholeEntries.length]) || unmoved;
}

export const storeRow = v.exactRecord({
  id: v.id,
  createdAt: v.time,
  fields: v.exactRecord({ name: v.storeName, position: v.position, aisleOrder }),
  stamps: v.exactRecord({ name: stamp, position: stamp, aisleOrder: stamp }),
  deleted: v.flag,
  mergedInto: v.id.nullable(),
});

const itemEdit = v.exactRecord({
  storeId: v.id.nullable().optional(),
  name: v.itemName.optional(),
  amount: v.amount.optional(),
  amountKind: amountKind.optional(),
  category: v.key.optional(),
  iconKey: v.key.optional(),
});

const storeEdit = v.exactRecord({
  name: v.storeName.optional(),
  position: v.position.optional(),
  aisleOrder: aisleOrder.optional(),
});

const byOp = {
  'add-item': v.record({ item: yup.lazy(whole) }),
  'restore-item': v.record({
    item: yup.lazy((item) => (Array.isArray(item) && item.length === 4 ? stub : whole(item))),
  }),
  'edit-item': v.record({ id: v.id, fields: itemEdit, at: v.time }),
  tick: v.record({ id: v.id, at: v.time }),
  untick: v.record({ id: v.id, at: v.time }),
  'delete-item': v.record({ id: v.id }),
  'add-store': v.record({ store: storeRow }),
  'restore-store': v.record({ store: storeRow }),
  'edit-store': v.record({ id: v.id, fields: storeEdit, at: v.time }),
  'delete-store': v.record({ id: v.id }),
  'rename-member': v.record({ name: v.memberName, at: v.time }),
} satisfies Record<PackedChange['op'], yup.AnyObjectSchema>;

// Changes are told apart by their keys, so a key of another kind of change must not slip through.
const schemas = new Map<unknown, yup.AnyObjectSchema>(
  Object.entries(byOp).map(([op, schema]) => [op, schema.shape({ op: v.string }).noUnknown()]),
);

export function isChange(value: unknown): value is PackedChange {
  const schema = schemas.get((value as { op?: unknown } | null)?.op);
  return schema?.isValidSync(value, { strict: true, disableStackTrace: true }) ?? false;
}
