import { nameKey } from '../lexicon/keys';
import { groupBy } from './collections';
import { amountPart, lineAmount } from './line';
import type { ItemChange } from './reducer';
import { isFarFuture, isOpen, isStub, standingTick, type ItemRow, type Tick } from './rows';

// A tick also covers the rows of its line that were added before it and ask for nothing new. Otherwise "rice", said
// again while the shopper had no signal, would stay open after they bought it.

function lineOf({ fields }: ItemRow): string {
  return `${fields.storeId}/${nameKey(fields.name)}`;
}

/** Whether other people wrote all of the row before the tick. The ticker cannot have missed a row of their own. */
function wasMissedBy([ticker, tickedAt]: Tick, row: ItemRow): boolean {
  return row.ticks.length === 0 && Object.values(row.stamps).every(([at, by]) => at < tickedAt && by !== ticker);
}

/** A tick from a clock that is far ahead covers nothing, since nobody knows when it was made. */
function coveringTicks(ticked: readonly ItemRow[], added: readonly ItemRow[], now: number): ItemChange[] {
  const done = ticked.filter((row) => !isStub(row) && standingTick(row));
  if (done.length === 0 || added.length === 0) return [];
  const lines = groupBy(done, lineOf);
  return added.filter(isOpen).flatMap((row) => {
    const line = lines.get(lineOf(row)) ?? [];
    const { amount, amountKind } = row.fields;
    const amountTicked = ([, at]: Tick): string | null => {
      const parts = line.filter((other) => standingTick(other)?.[1] === at).map(amountPart);
      // "Two more" says nothing of the whole, if the row that it added to is not among these.
      return parts.some((part) => part.amount !== null && part.amountKind === 'total') ? lineAmount(parts) : null;
    };
    const covering = line
      .flatMap((other) => other.ticks)
      .filter(([, at, withdrawn]) => !withdrawn && !isFarFuture(at, now))
      .filter((tick) => wasMissedBy(tick, row))
      .find((tick) => amount === null || (amountKind === 'total' && amount === amountTicked(tick)));
    return covering ? [{ op: 'tick', id: row.id, at: covering[1] }] : [];
  });
}

/**
 * Compares one phone's new ticks and adds with the rows that it had not seen, and returns ticks for the repeats among
 * them, to be applied in that phone's name. The server calls it on a push, and the phone on a pull.
 */
export function ticksForRepeats(
  mine: { ticked: readonly ItemRow[]; added: readonly ItemRow[] },
  unseen: readonly ItemRow[],
  now: number,
): ItemChange[] {
  return [...coveringTicks(mine.ticked, unseen, now), ...coveringTicks(unseen, mine.added, now)];
}

/**
 * Whether `me` may have extended a tick of `ticked` to `row`: their own to another's add, or another's to their own.
 * Two ticks can have the same time, so the names must agree too, unless someone else has renamed the ticked row.
 */
function mayHaveCovered([ticker]: Tick, ticked: ItemRow, row: ItemRow, me: string): boolean {
  const [namedAt, namedBy] = ticked.stamps.name;
  const wasRenamed = namedAt > ticked.createdAt && namedBy !== ticker;
  const isAlike = wasRenamed || nameKey(ticked.fields.name) === nameKey(row.fields.name);
  return isAlike && (ticker === me) !== (row.stamps.name[1] === me);
}

/**
 * Withdraws the ticks that `me` gave to `rows` as repeats of rows that have since been unticked, unless another tick of
 * those came after the repeat.
 */
export function unticksForRepeats(unticked: readonly ItemRow[], rows: readonly ItemRow[], me: string): ItemChange[] {
  return rows.flatMap((row) => {
    const [, time] = row.ticks.find(([by, , withdrawn]) => by === me && !withdrawn) ?? [];
    const source = unticked.find((ticked) =>
      ticked.ticks.some((tick) => tick[2] && tick[1] === time && mayHaveCovered(tick, ticked, row, me)),
    );
    const isStillCovered = source?.ticks.some(([, at, withdrawn]) => !withdrawn && at > row.createdAt);
    return time && source && !isStillCovered ? [{ op: 'untick', id: row.id, at: time }] : [];
  });
}
