import type { Change } from './reducer';
import { isStub, itemStamps, stubOf, type AmountKind, type ItemRow, type Stamp, type Tick } from './rows';

type FieldStamps = readonly [storeId: Stamp, name: Stamp, amount: Stamp, category: Stamp, iconKey: Stamp];

type PackedWhole = readonly [
  id: string,
  storeId: string | null,
  name: string,
  amount: string | null,
  category: string,
  iconKey: string,
  createdAt: number,
  /** Only the author, for an item that was never edited. */
  stamps: string | FieldStamps,
  ticks: readonly Tick[],
  deleted: boolean,
  formerStoreIds?: readonly string[],
  amountKind?: AmountKind,
];

type PackedStub = readonly [
  id: string,
  moved: Stamp,
  ticks: readonly Tick[],
  deleted: boolean,
  /** Only in the server's database. */
  formerStoreIds?: readonly string[],
];

/** An item as it travels and as it is stored: about a third of the size of its JSON with names. */
export type PackedItem = PackedWhole | PackedStub;

function isPackedStub(packed: PackedItem): packed is PackedStub {
  return Array.isArray(packed[1]);
}

function packStamps({ createdAt, stamps }: ItemRow): string | FieldStamps {
  const each: FieldStamps = [stamps.storeId, stamps.name, stamps.amount, stamps.category, stamps.iconKey];
  const author = stamps.name[1];
  return each.every((stamp) => stamp[0] === createdAt && stamp[1] === author) ? author : each;
}

export function packItem(row: ItemRow): PackedItem {
  const { id, createdAt, ticks, deleted, formerStoreIds } = row;
  const { storeId, name, amount, amountKind, category, iconKey } = row.fields;
  const packed = isStub(row)
    ? ([id, row.stamps.storeId, ticks, deleted] as const)
    : ([id, storeId, name, amount, category, iconKey, createdAt, packStamps(row), ticks, deleted] as const);
  if (packed.length !== 4 && amountKind !== 'total') return [...packed, formerStoreIds, amountKind];
  return formerStoreIds.length === 0 ? packed : [...packed, formerStoreIds];
}

export function unpackItem(packed: PackedItem): ItemRow {
  if (isPackedStub(packed)) {
    const [id, moved, ticks, deleted, formerStoreIds = []] = packed;
    return { ...stubOf({ id, ticks, deleted }, moved), formerStoreIds };
  }
  // Indexed, because destructuring an array goes through its iterator, and a join does this thousands of times.
  const each = packed[7];
  return {
    id: packed[0],
    createdAt: packed[6],
    fields: {
      storeId: packed[1],
      name: packed[2],
      amount: packed[3],
      amountKind: packed[11] ?? 'total',
      category: packed[4],
      iconKey: packed[5],
    },
    stamps:
      typeof each === 'string'
        ? itemStamps([packed[6], each])
        : {
            storeId: each[0],
            name: each[1],
            amount: each[2],
            amountKind: each[2],
            category: each[3],
            iconKey: each[4],
          },
    ticks: packed[8],
    deleted: packed[9],
    formerStoreIds: packed[10] ?? [],
  };
}

export type PackedChange = Exclude<Change, { item: ItemRow }> | { op: 'add-item' | 'restore-item'; item: PackedItem };

export function packChange(change: Change): PackedChange {
  return 'item' in change ? { op: change.op, item: packItem(change.item) } : change;
}

export function unpackChange(change: PackedChange): Change {
  return 'item' in change ? { op: change.op, item: unpackItem(change.item) } : change;
}
