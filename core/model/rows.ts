/** When a field was set, and by which member. The later time wins, and the member id breaks a tie. */
export type Stamp = readonly [at: number, by: string];

/** A member's latest tick on an item. Its time is its id, and only that member replaces or withdraws it. */
export type Tick = readonly [by: string, at: number, withdrawn: boolean];

export interface Stamped<Fields> {
  fields: Fields;
  stamps: Record<keyof Fields, Stamp>;
}

/** What a row's amount does to the earlier amounts of its line: replaces them, adds to them or stands beside them. */
export const AMOUNT_KINDS = ['total', 'more', 'beside'] as const;
export type AmountKind = (typeof AMOUNT_KINDS)[number];

/** Aisles and pictures are plain strings here, since a newer phone may know more of them. */
export interface ItemFields {
  storeId: string | null;
  name: string;
  amount: string | null;
  /** It is always set together with the amount, so the two have one stamp. */
  amountKind: AmountKind;
  category: string;
  iconKey: string;
}

export interface ItemRow extends Stamped<ItemFields> {
  id: string;
  createdAt: number;
  ticks: readonly Tick[];
  deleted: boolean;
  /**
   * Shared stores that the item has left. Their members may still hold it, so they may tick it and are told of ticks.
   */
  formerStoreIds: readonly string[];
}

export interface StoreFields {
  name: string;
  position: number;
  /** Aisles that it leaves out follow in the default order. */
  aisleOrder: readonly string[];
}

export interface StoreRow extends Stamped<StoreFields> {
  id: string;
  createdAt: number;
  deleted: boolean;
  /** Set by the server when this id became an alias of an earlier store with the same name. */
  mergedInto: string | null;
}

/** The stamp of a field that was never set. It loses to every real stamp. */
const NEVER: Stamp = [0, ''];

/** As an item's `storeId` stamp, marks it as erased by the server when its share ended, not deleted by a person. */
export const ERASED: Stamp = [0, 'erased'];

/** The store of a row that is somewhere its holder may not see. No real id looks like this. */
const AWAY = '-';

export function itemStamps(stamp: Stamp): ItemRow['stamps'] {
  return { storeId: stamp, name: stamp, amount: stamp, amountKind: stamp, category: stamp, iconKey: stamp };
}

export function newItemRow(
  id: string,
  given: Omit<ItemFields, 'amountKind'> & Partial<ItemFields>,
  stamp: Stamp,
): ItemRow {
  const fields: ItemFields = { amountKind: 'total', ...given };
  return { id, createdAt: stamp[0], fields, stamps: itemStamps(stamp), ticks: [], deleted: false, formerStoreIds: [] };
}

export function withAmountStamp(row: ItemRow, stamp: Stamp): ItemRow {
  return { ...row, stamps: { ...row.stamps, amount: stamp, amountKind: stamp } };
}

export function newStoreRow(id: string, fields: StoreFields, stamp: Stamp): StoreRow {
  const stamps = { name: stamp, position: stamp, aisleOrder: stamp };
  return { id, createdAt: stamp[0], fields, stamps, deleted: false, mergedInto: null };
}

/**
 * A stub is an item's id, ticks and deletion without its text or place: all that someone outside its share may know.
 */
export function stubOf(row: Pick<ItemRow, 'id'> & Partial<ItemRow>, moved: Stamp = NEVER): ItemRow {
  return {
    id: row.id,
    createdAt: 0,
    fields: { storeId: AWAY, name: '', amount: null, amountKind: 'total', category: '', iconKey: '' },
    stamps: { ...itemStamps(NEVER), storeId: moved },
    ticks: row.ticks ?? [],
    deleted: row.deleted ?? false,
    formerStoreIds: [],
  };
}

export function isStub(row: ItemRow): boolean {
  return row.fields.storeId === AWAY;
}

export function wasErased(row: ItemRow): boolean {
  return row.stamps.storeId[1] === ERASED[1];
}

export function standingTick(row: ItemRow): Tick | undefined {
  return row.ticks.find(([, , withdrawn]) => !withdrawn);
}

export function isOpen(row: ItemRow): boolean {
  return !row.deleted && !isStub(row) && !standingTick(row);
}

export function isLive(store: StoreRow): boolean {
  return !store.deleted && store.mergedInto === null;
}

/** How far a stamp may be ahead of the server's clock. */
const TOLERANCE_MS = 60_000;

export function isFarFuture(at: number, now: number): boolean {
  return at > now + TOLERANCE_MS;
}

/** Replaces far-future stamps with `now`, or a phone whose clock is ahead would win every later conflict. */
export function pullBackRow<Row extends { stamps: Record<string, Stamp> }>(row: Row, now: number): Row {
  const stamps = Object.entries(row.stamps);
  if (!stamps.some(([, [at]]) => isFarFuture(at, now))) return row;
  const pulled = stamps.map(([field, [at, by]]) => [field, [isFarFuture(at, now) ? now : at, by]]);
  return { ...row, stamps: Object.fromEntries(pulled) as Row['stamps'] };
}
