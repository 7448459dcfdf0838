import { nameKey } from '../lexicon/keys';
import type { ItemChange, StoreChange } from './changes';
import { isFarFuture } from './future';
import { groupBy } from './group-by';
import { LIMITS } from './limits';
import { amountPart, lineAmount } from './line';
import {
  isOpen,
  isStub,
  standingTick,
  type ItemFields,
  type ItemRow,
  type Stamp,
  type Stamped,
  type StoreRow,
  type Tick,
} from './rows';

// The one reducer, for the phone and the server. Repeating a change does nothing, and only a whole row creates one.
// A merge that changes nothing returns the very row that it was given, so callers can compare by identity.

function isLater(stamp: Stamp, than: Stamp): boolean {
  return stamp[0] > than[0] || (stamp[0] === than[0] && stamp[1] > than[1]);
}

/** Takes each offered field whose stamp is later than the row's. */
function mergeFields<Fields extends object, Row extends Stamped<Fields>>(
  row: Row,
  offered: Partial<Fields>,
  stampOf: (field: keyof Fields) => Stamp,
): Row {
  const won = (Object.keys(row.fields) as (keyof Fields)[]).filter(
    (field) => offered[field] !== undefined && isLater(stampOf(field), row.stamps[field]),
  );
  if (won.length === 0) return row;
  return {
    ...row,
    fields: { ...row.fields, ...Object.fromEntries(won.map((field) => [field, offered[field]])) },
    stamps: { ...row.stamps, ...Object.fromEntries(won.map((field) => [field, stampOf(field)])) },
  };
}

export function mergeTick(row: ItemRow, tick: Tick): ItemRow {
  const [by, at, withdrawn] = tick;
  const held = row.ticks.find(([member]) => member === by);
  const isNews = !held || at > held[1] || (at === held[1] && withdrawn && !held[2]);
  if (!isNews) return row;
  const ticks = [...row.ticks.filter((other) => other !== held), tick];
  return { ...row, ticks: ticks.sort((a, b) => (a[0] < b[0] ? -1 : 1)) };
}

export function markDeleted<Row extends { deleted: boolean }>(row: Row): Row {
  return row.deleted ? row : { ...row, deleted: true };
}

/** Ticks, withdrawals and deletion only ever accumulate. */
export function mergeMarks(row: ItemRow, other: ItemRow): ItemRow {
  const ticked = other.ticks.reduce(mergeTick, row);
  return other.deleted ? markDeleted(ticked) : ticked;
}

/** After a restore anyone may pass on the ticks that they saw, but only a tick's maker withdraws it. */
export function passedOnBy(memberId: string, row: ItemRow): ItemRow {
  return { ...row, ticks: row.ticks.filter(([by, , withdrawn]) => !withdrawn || by === memberId) };
}

export function withFormerStores(row: ItemRow, storeIds: readonly (string | null)[]): ItemRow {
  const news = storeIds.filter((id) => id !== null).filter((id) => !row.formerStoreIds.includes(id));
  if (news.length === 0) return row;
  return { ...row, formerStoreIds: [...new Set([...row.formerStoreIds, ...news])].slice(-LIMITS.stores) };
}

/** Notes the stores in which other versions of the row have it. */
function movedFrom(row: ItemRow, ...versions: ItemRow[]): ItemRow {
  const elsewhere = versions.filter((other) => !isStub(other) && other.fields.storeId !== row.fields.storeId);
  return withFormerStores(
    row,
    elsewhere.map(({ fields }) => fields.storeId),
  );
}

function mergeItems(row: ItemRow, other: ItemRow): ItemRow {
  const marked = withFormerStores(mergeMarks(row, other), other.formerStoreIds);
  if (isStub(other)) return marked;
  const dated = isStub(row) ? { ...marked, createdAt: other.createdAt } : marked;
  return movedFrom(
    mergeFields(dated, other.fields, (field) => other.stamps[field]),
    row,
    other,
  );
}

/** A time for an edit that beats whatever its author saw in those fields, however wrong the author's clock is. */
export function timeToBeat<Fields extends object>(row: Stamped<Fields>, edit: Partial<Fields>, now: number): number {
  const edited = (Object.keys(row.fields) as (keyof Fields)[]).filter((field) => edit[field] !== undefined);
  return Math.max(now, ...edited.map((field) => row.stamps[field][0] + 1));
}

function editItem(row: ItemRow, edit: Partial<ItemFields>, stamp: Stamp): ItemRow {
  const amountKind = edit.amount === undefined ? undefined : (edit.amountKind ?? 'total');
  const edited = mergeFields<ItemFields, ItemRow>(row, { ...edit, amountKind }, () => stamp);
  return movedFrom(edited, row);
}

export function reduceItem(row: ItemRow | undefined, change: ItemChange, by: string): ItemRow | undefined {
  if (!row) return 'item' in change ? change.item : undefined;
  switch (change.op) {
    case 'add-item':
      return isStub(row) ? mergeItems(row, change.item) : row;
    case 'restore-item':
      return mergeItems(row, change.item);
    case 'edit-item':
      return isStub(row) ? row : editItem(row, change.fields, [change.at, by]);
    case 'tick':
    case 'untick':
      return mergeTick(row, [by, change.at, change.op === 'untick']);
    case 'delete-item':
      return markDeleted(row);
  }
}

export function reduceStore(row: StoreRow | undefined, change: StoreChange, by: string): StoreRow | undefined {
  if (!row) return 'store' in change ? change.store : undefined;
  switch (change.op) {
    case 'add-store':
      return row;
    case 'restore-store': {
      const merged = mergeFields(row, change.store.fields, (field) => change.store.stamps[field]);
      return change.store.deleted ? markDeleted(merged) : merged;
    }
    case 'edit-store':
      return mergeFields(row, change.fields, () => [change.at, by]);
    case 'delete-store':
      return markDeleted(row);
  }
}

function lineOf({ fields }: ItemRow): string {
  return `${fields.storeId}/${nameKey(fields.name)}`;
}

/** Whether others had finished writing the row before this tick. What the ticker wrote, they saw or added afterwards. */
function wasMissedBy([ticker, tickedAt]: Tick, row: ItemRow): boolean {
  return row.ticks.length === 0 && Object.values(row.stamps).every(([at, by]) => at < tickedAt && by !== ticker);
}

/** A tick from a clock that is far ahead covers nothing, since nobody knows when it was made. */
function coveringTicks(ticked: readonly ItemRow[], added: readonly ItemRow[], now: number): ItemChange[] {
  const done = ticked.filter((row) => !isStub(row) && !row.deleted && standingTick(row));
  if (done.length === 0 || added.length === 0) return [];
  const lines = groupBy(done, lineOf);
  return added.filter(isOpen).flatMap((row) => {
    const line = lines.get(lineOf(row)) ?? [];
    const { amount, amountKind } = row.fields;
    const amountTicked = ([, at]: Tick): string | null =>
      lineAmount(line.filter((other) => standingTick(other)?.[1] === at).map(amountPart));
    const covering = line
      .flatMap((other) => other.ticks)
      .filter((tick) => !tick[2] && !isFarFuture(tick[1], now) && wasMissedBy(tick, row))
      .find((tick) => amount === null || (amountKind === 'total' && amount === amountTicked(tick)));
    return covering ? [{ op: 'tick', id: row.id, at: covering[1] }] : [];
  });
}

/**
 * A tick also covers the rows of its line that were added before it and ask for nothing new. Whichever of the two
 * reaches the server second is compared with the rows that its sender had not seen, by the server and by that phone.
 * The ticks that this returns are applied in the sender's name.
 */
export function ticksForRepeats(
  mine: { ticked: readonly ItemRow[]; added: readonly ItemRow[] },
  unseen: readonly ItemRow[],
  now: number,
): ItemChange[] {
  return [...coveringTicks(mine.ticked, unseen, now), ...coveringTicks(unseen, mine.added, now)];
}
