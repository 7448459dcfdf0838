import { nameKey } from '../lexicon/keys';
import type { ItemChange, StoreChange } from './changes';
import { isFarFuture } from './future';
import { groupBy } from './group-by';
import { amountPart, lineAmount } from './line';
import { markDeleted, mergeFields, mergeItems, mergeTick, movedFrom } from './merge';
import { unpackItem } from './packed';
import {
  isOpen,
  isStub,
  standingTick,
  type ItemFields,
  type ItemRow,
  type Stamp,
  type StoreRow,
  type Tick,
} from './rows';

// The one reducer, for the phone and the server. Repeating a change does nothing, and only a whole row creates one.

function editItem(row: ItemRow, edit: Partial<ItemFields>, stamp: Stamp): ItemRow {
  const amountKind = edit.amount === undefined ? undefined : (edit.amountKind ?? 'total');
  const edited = mergeFields<ItemFields, ItemRow>(row, { ...edit, amountKind }, () => stamp);
  return movedFrom(edited, row);
}

export function reduceItem(row: ItemRow | undefined, change: ItemChange, by: string): ItemRow | undefined {
  if (!row) return 'item' in change ? unpackItem(change.item) : undefined;
  switch (change.op) {
    case 'add-item':
      return isStub(row) ? mergeItems(row, unpackItem(change.item)) : row;
    case 'restore-item':
      return mergeItems(row, unpackItem(change.item));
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

/**
 * A tick also covers the rows of its line that were added before it and ask for nothing new. Whichever of the two
 * reaches the server second is compared with what its sender had not seen, and the ticks returned here are applied in
 * that sender's name. A tick from a clock that is far ahead covers nothing, since nobody knows when it was made.
 */
export function ticksForRepeats(ticked: readonly ItemRow[], added: readonly ItemRow[], now: number): ItemChange[] {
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
