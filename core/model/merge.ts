import { LIMITS } from './limits';
import { isStub, type ItemRow, type Stamp, type Stamped, type Tick } from './rows';

// Each of these returns the very row that it was given when nothing changes, so callers can compare by identity.

function isLater(stamp: Stamp, than: Stamp): boolean {
  return stamp[0] > than[0] || (stamp[0] === than[0] && stamp[1] > than[1]);
}

/** Takes each offered field whose stamp is later than the row's. */
export function mergeFields<Fields extends object, Row extends Stamped<Fields>>(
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

export function withFormerStores(row: ItemRow, storeIds: readonly (string | null)[]): ItemRow {
  const news = storeIds.filter((id) => id !== null).filter((id) => !row.formerStoreIds.includes(id));
  if (news.length === 0) return row;
  return { ...row, formerStoreIds: [...new Set([...row.formerStoreIds, ...news])].slice(-LIMITS.stores) };
}

/** Notes the stores in which other versions of the row have it. */
export function movedFrom(row: ItemRow, ...versions: ItemRow[]): ItemRow {
  const elsewhere = versions.filter((other) => !isStub(other) && other.fields.storeId !== row.fields.storeId);
  return withFormerStores(
    row,
    elsewhere.map(({ fields }) => fields.storeId),
  );
}

export function mergeItems(row: ItemRow, other: ItemRow): ItemRow {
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
