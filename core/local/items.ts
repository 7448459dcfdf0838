import { LIMITS } from '../model/limits';
import { amountPart, lineAmount, lineKey } from '../model/line';
import { Problem } from '../model/problem';
import { reduceItem, timeToBeat } from '../model/reducer';
import { isOpen, newItemRow, withAmountStamp, type ItemFields } from '../model/rows';
import { optionalText, requiredText } from '../model/text';
import type { Destination, ItemDetails, Place } from '../model/types';
import { changeItem, copyItem, createItem, deleteItem, matchItemToPlace, sendWholeAgain } from './item-rows';
import { keepBothAmounts, statedLines } from './line-amounts';
import { hiddenIds, isMe, isShared, itemsIn, placeOf, requireRoom, requireWritable, resolvePlace } from './places';
import type { ItemRecord } from './records';
import { addStore, deleteStore, placeOfStore, writableStore } from './stores';
import type { Transaction } from './transaction';
import type { NewItem } from './types';

const REMEMBERED_ONCE_KEYS = 200;

function writablePlace(tx: Transaction, destination: Destination): Place {
  const { notebookId } = destination;
  if ('newStore' in destination) return { notebookId, storeId: addStore(tx, notebookId, destination.newStore) };
  const place = resolvePlace(tx, notebookId, destination.storeId);
  requireWritable(tx, place);
  return place;
}

/** The items that are still open. Someone else may have finished the rest a moment ago, which is no error. */
export function stillOpen(tx: Transaction, ids: readonly string[]): ItemRecord[] {
  const records = [...new Set(ids)].flatMap((id) => tx.items.get(id) ?? []).filter(({ row }) => isOpen(row));
  if (records.some(({ notebookId }) => tx.notebooks.get(notebookId)?.kind === 'copy')) throw new Problem('not-allowed');
  return records;
}

function addItem(tx: Transaction, item: NewItem, listed: ReadonlyMap<string, ItemRecord[]>): void {
  const name = requiredText(item.name, LIMITS.itemName);
  const amount = optionalText(item.amount, LIMITS.amount);
  const amountKind = item.more ? 'more' : item.keepBoth ? 'beside' : 'total';
  const { category, iconKey } = item;
  const place = writablePlace(tx, item.destination);
  const [at, by] = tx.newStamp();
  const row = newItemRow(tx.newId(), { storeId: place.storeId, name, amount, amountKind, category, iconKey }, [at, by]);
  // The amount must come after those that the person saw on its line, however wrong anyone's clock is.
  const seen = (amount !== null && listed.get(lineKey(place, name))) || [];
  const amountAt = Math.max(at, ...seen.map((other) => other.row.stamps.amount[0] + 1));
  createItem(tx, place.notebookId, withAmountStamp(row, [amountAt, by]));
}

export function addItems(tx: Transaction, items: readonly NewItem[], onceKey?: string): void {
  if (onceKey !== undefined) {
    const { onceKeys } = tx.device;
    if (onceKeys.includes(onceKey)) return;
    tx.device = { ...tx.device, onceKeys: [...onceKeys, onceKey].slice(-REMEMBERED_ONCE_KEYS) };
  }
  if (items.length > LIMITS.openItems) throw new Problem('too-many-items');
  const listed = statedLines(tx, items);
  for (const item of items) addItem(tx, item, listed);
  for (const notebookId of new Set(items.map((item) => item.destination.notebookId))) requireRoom(tx, notebookId);
}

/**
 * An edit names only the fields that differ, so that saving an editor does not undo a partner's change to another
 * field.
 */
function differences(held: ItemFields, wanted: Partial<ItemDetails>): Partial<ItemFields> {
  const fields: Partial<ItemFields> = {};
  const name = wanted.name === undefined ? held.name : requiredText(wanted.name, LIMITS.itemName);
  const amount = wanted.amount === undefined ? held.amount : optionalText(wanted.amount, LIMITS.amount);
  if (name !== held.name) fields.name = name;
  if (amount !== held.amount || (wanted.amount && held.amountKind !== 'total')) fields.amount = amount;
  // A rename carries its aisle and picture even if unchanged, so that two renames never mix one's name with the
  // other's.
  for (const key of ['category', 'iconKey'] as const) {
    if (wanted[key] !== undefined && (fields.name || wanted[key] !== held[key])) fields[key] = wanted[key];
  }
  return fields;
}

export function editItems(
  tx: Transaction,
  ids: readonly string[],
  wanted: Partial<ItemDetails> & { place?: Place },
): void {
  const target = wanted.place && writablePlace(tx, wanted.place);
  const records = stillOpen(tx, ids);
  const isSameAmount = wanted.amount === lineAmount(records.map(({ row }) => amountPart(row)));
  const arrived: string[] = [];
  for (const record of records) {
    const { row } = record;
    const from = placeOf(tx, record);
    const to = target ?? from;
    const fields = differences(row.fields, isSameAmount ? { ...wanted, amount: undefined } : wanted);
    if (to.storeId !== from.storeId) fields.storeId = to.storeId;
    const edit = { op: 'edit-item', id: row.id, fields, at: timeToBeat(row, fields, tx.now()) } as const;

    if (to.notebookId === from.notebookId && isShared(tx, to) === record.isShared) {
      changeItem(tx, record, edit);
      if (lineKey(to, fields.name ?? row.fields.name) !== lineKey(from, row.fields.name)) arrived.push(row.id);
    } else {
      // The old place has another audience, who must not see the edit, so the item is deleted there and added here.
      arrived.push(copyItem(tx, reduceItem(row, edit, tx.device.memberId) ?? row, to));
      deleteItem(tx, record);
    }
  }
  keepBothAmounts(tx, arrived);
  if (target && records.some(({ notebookId }) => notebookId !== target.notebookId)) requireRoom(tx, target.notebookId);
}

/** A row of a deleted store shows on All. Saying so lets its tick cover the repeats that others made there. */
function noteMoveToAll(tx: Transaction, record: ItemRecord): void {
  const { row } = record;
  const place = placeOf(tx, record);
  if (row.fields.storeId === null || place.storeId !== null || !isShared(tx, place)) return;
  const fields = { storeId: null };
  changeItem(tx, record, { op: 'edit-item', id: row.id, fields, at: timeToBeat(row, fields, tx.now()) });
}

export function tick(tx: Transaction, ids: readonly string[]): void {
  const records = stillOpen(tx, ids);
  const [now, me] = tx.newStamp();
  // All rows get the same time, so that the rule for repeats can tell which rows, and so what amount, one tick was for.
  const earlier = records.flatMap(({ row }) => row.ticks).filter(([by]) => by === me);
  const at = Math.max(now, ...earlier.map(([, tickedAt]) => tickedAt + 1));
  for (const record of records) {
    noteMoveToAll(tx, record);
    changeItem(tx, tx.items.get(record.row.id)!, { op: 'tick', id: record.row.id, at });
  }
}

export async function untick(tx: Transaction, ids: readonly string[]): Promise<void> {
  await tx.loadItems(ids);
  for (const id of ids) {
    const record = tx.items.get(id);
    const mine = record?.row.ticks.find(([by, , withdrawn]) => isMe(tx, by) && !withdrawn);
    if (!record || !mine) continue;
    // Nobody else knows of a private tick, which may date from before the phone had a member id.
    if (record.isShared) changeItem(tx, record, { op: 'untick', id, at: mine[1] });
    else tx.items.set(id, { ...record, row: { ...record.row, ticks: [] } });
    matchItemToPlace(tx, id);
    if (record.isShared) sendWholeAgain(tx, id);
  }
}

/** Moves a store's items into another store, in any notebook, and deletes it. */
export function mergeStores(tx: Transaction, fromId: string, intoId: string): void {
  const [from, into] = [writableStore(tx, fromId), writableStore(tx, intoId)];
  if (from === into) return;
  const ids = itemsIn(tx, placeOfStore(from)).map(({ row }) => row.id);
  // A deleted item that waits for its Undo must not reach the other store's members.
  const hidden = hiddenIds(tx);
  editItems(
    tx,
    ids.filter((id) => !hidden.has(id)),
    { place: placeOfStore(into) },
  );
  deleteStore(tx, from.row.id);
  tx.notices.push({ kind: 'store-merged', fromId: from.row.id, intoId: into.row.id });
}
