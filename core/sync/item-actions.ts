import { LIMITS } from '../model/limits';
import type { ItemDetails, Place } from '../model/types';
import { timeToBeat } from '../model/merge';
import { reduceItem } from '../model/reducer';
import { isOpen, newItemRow, type ItemFields } from '../model/rows';
import type { ItemRecord } from '../storage/records';
import type { Draft } from './draft';
import { changeItem, copyItem, createItem, deleteItem, offerAgain, settleItem } from './item-writes';
import { isShared, openItems, placeOf, requireWritable, resolvePlace } from './places';
import { Problem } from './problem';
import { addStore } from './store-actions';
import { optionalText, requiredText } from './text';
import type { Destination, NewItem } from './types';
import { isMe } from './view';

const REMEMBERED_ONCE_KEYS = 200;

function writablePlace(draft: Draft, destination: Destination): Place {
  const { notebookId } = destination;
  if ('newStore' in destination) return { notebookId, storeId: addStore(draft, notebookId, destination.newStore) };
  const place = resolvePlace(draft, notebookId, destination.storeId);
  requireWritable(draft, place);
  return place;
}

export function requireRoom(draft: Draft, notebookId: string): void {
  if (openItems(draft, notebookId).length > LIMITS.openItems) throw new Problem('too-many-items');
}

/** Those that are still open. Someone else may have finished the rest a moment ago, which is no error. */
function stillOpen(draft: Draft, ids: readonly string[]): ItemRecord[] {
  const records = [...new Set(ids)].flatMap((id) => draft.items.get(id) ?? []).filter(({ row }) => isOpen(row));
  if (records.some(({ notebookId }) => draft.notebooks.get(notebookId)?.kind === 'copy'))
    throw new Problem('not-allowed');
  return records;
}

export function addItems(draft: Draft, items: readonly NewItem[], onceKey?: string): void {
  if (onceKey !== undefined) {
    const { onceKeys } = draft.device;
    if (onceKeys.includes(onceKey)) return;
    draft.device = { ...draft.device, onceKeys: [...onceKeys, onceKey].slice(-REMEMBERED_ONCE_KEYS) };
  }
  if (items.length > LIMITS.openItems) throw new Problem('too-many-items');
  for (const { destination, category, iconKey, ...item } of items) {
    const name = requiredText(item.name, LIMITS.itemName);
    const amount = optionalText(item.amount, LIMITS.amount);
    const { notebookId, storeId } = writablePlace(draft, destination);
    createItem(
      draft,
      notebookId,
      newItemRow(draft.newId(), { storeId, name, amount, category, iconKey }, draft.newStamp()),
    );
  }
  for (const notebookId of new Set(items.map((item) => item.destination.notebookId))) requireRoom(draft, notebookId);
}

/** Only what differs, so that saving an editor does not undo a partner's change to another field. */
function differences(held: ItemFields, wanted: Partial<ItemDetails>): Partial<ItemFields> {
  const fields: Partial<ItemFields> = {};
  const name = wanted.name === undefined ? held.name : requiredText(wanted.name, LIMITS.itemName);
  const amount = wanted.amount === undefined ? held.amount : optionalText(wanted.amount, LIMITS.amount);
  if (name !== held.name) fields.name = name;
  if (amount !== held.amount) fields.amount = amount;
  // A new name's aisle and picture win or lose together with it.
  for (const key of ['category', 'iconKey'] as const) {
    if (wanted[key] !== undefined && (fields.name || wanted[key] !== held[key])) fields[key] = wanted[key];
  }
  return fields;
}

export function editItems(
  draft: Draft,
  ids: readonly string[],
  wanted: Partial<ItemDetails> & { place?: Place },
): void {
  const target = wanted.place && writablePlace(draft, wanted.place);
  const records = stillOpen(draft, ids);
  for (const record of records) {
    const { row } = record;
    const from = placeOf(draft, record);
    const to = target ?? from;
    const fields = differences(row.fields, wanted);
    if (to.storeId !== from.storeId) fields.storeId = to.storeId;
    const edit = { op: 'edit-item', id: row.id, fields, at: timeToBeat(row, fields, draft.now()) } as const;

    if (to.notebookId === from.notebookId && isShared(draft, to) === record.isShared) {
      changeItem(draft, record, edit);
    } else {
      // Across that line nothing of the edit may reach the old side, so the item is made anew.
      copyItem(draft, reduceItem(row, edit, draft.device.memberId) ?? row, to);
      deleteItem(draft, record);
    }
  }
  if (target && records.some(({ notebookId }) => notebookId !== target.notebookId))
    requireRoom(draft, target.notebookId);
}

export function tick(draft: Draft, ids: readonly string[]): void {
  for (const record of stillOpen(draft, ids)) {
    const earlier = record.row.ticks.find(([by]) => by === draft.device.memberId)?.[1] ?? 0;
    changeItem(draft, record, { op: 'tick', id: record.row.id, at: Math.max(draft.now(), earlier + 1) });
  }
}

export async function untick(draft: Draft, ids: readonly string[]): Promise<void> {
  await draft.recall(ids);
  for (const id of ids) {
    const record = draft.items.get(id);
    const mine = record?.row.ticks.find(([by, , withdrawn]) => isMe(draft, by) && !withdrawn);
    if (!record || !mine) continue;
    // Nobody else knows of a private tick, which may date from before the phone had a member id.
    if (record.isShared) changeItem(draft, record, { op: 'untick', id, at: mine[1] });
    else draft.items.set(id, { ...record, row: { ...record.row, ticks: [] } });
    settleItem(draft, id);
    if (record.isShared) offerAgain(draft, id);
  }
}

/** Returns the id of the Undo. */
export function hideItems(draft: Draft, ids: readonly string[]): string {
  const id = draft.newId();
  draft.undos.set(id, { id, itemIds: stillOpen(draft, ids).map(({ row }) => row.id) });
  return id;
}

export function unhideItems(draft: Draft, undoId: string): void {
  const undo = draft.undos.get(undoId);
  if (!undo) throw new Problem('not-allowed');
  draft.undos.delete(undoId);
  for (const id of undo.itemIds) settleItem(draft, id);
}

export async function deleteHiddenItems(draft: Draft, undoId: string): Promise<void> {
  const undo = draft.undos.get(undoId);
  if (!undo) return;
  draft.undos.delete(undoId);
  await draft.recall(undo.itemIds);
  for (const record of undo.itemIds.flatMap((id) => draft.items.get(id) ?? [])) deleteItem(draft, record);
}
