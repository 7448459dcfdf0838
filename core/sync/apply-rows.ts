import { changeItem, matchItemToPlace } from '../local/item-rows';
import { keepBothAmounts } from '../local/line-amounts';
import { isMe, memberName, resolvePlace } from '../local/places';
import type { ItemRecord, StoreRecord } from '../local/records';
import type { Transaction } from '../local/transaction';
import { groupBy } from '../model/collections';
import { unpackItem } from '../model/packed';
import {
  isItemChange,
  isStoreChange,
  mergeMarks,
  mergeTick,
  passedOnBy,
  reduceItem,
  reduceStore,
  targetOf,
  targetsOf,
  type Change,
  type ItemChange,
  type StoreChange,
} from '../model/reducer';
import { ticksForRepeats, unticksForRepeats } from '../model/repeats';
import { ERASED, isLive, isOpen, isStub, stubOf, wasErased, type ItemRow, type StoreRow } from '../model/rows';
import { storeKey } from '../model/store-key';
import type { Changes } from '../wire/types';

// Replies are taken only in order, so the server's fields can simply replace the phone's, with the queue replayed on
// top. An id that another notebook on this phone has is ignored: no member of one can reach into another.

function queuedByRow<Kind extends ItemChange | StoreChange>(
  tx: Transaction,
  notebookId: string,
  isKind: (change: Change) => change is Kind,
): Map<string, Kind[]> {
  return groupBy(
    tx
      .queued(notebookId)
      .map(({ change }) => change)
      .filter(isKind),
    targetOf,
  );
}

/** Tells the person if someone else has renamed the store. Returns the name that they knew, while it differs. */
function noteRename(tx: Transaction, held: StoreRecord, row: StoreRow): string | undefined {
  const [from, to, by] = [held.row.fields.name, row.fields.name, row.stamps.name[1]];
  if (storeKey(from) === storeKey(to) || isMe(tx, by) || !isLive(row)) return held.renamedFrom;
  tx.notices.push({ kind: 'store-renamed', storeId: row.id, from, to, by: memberName(tx, held.notebookId, by) });
  const known = held.renamedFrom ?? from;
  return storeKey(known) === storeKey(to) ? undefined : known;
}

function applyStores(
  tx: Transaction,
  notebookId: string,
  stores: readonly StoreRow[],
  pushed: readonly Change[],
): void {
  // A store that was sent and did not come back was refused.
  const returned = new Set(stores.map(({ id }) => id));
  for (const change of pushed) {
    const isRefused = 'store' in change && !returned.has(change.store.id);
    if (isRefused && notebookId !== tx.device.ownId) tx.stores.delete(change.store.id);
  }
  if (stores.length === 0) return;

  const queued = queuedByRow(tx, notebookId, isStoreChange);
  const { memberId } = tx.device;
  for (const incoming of stores) {
    const held = tx.stores.get(incoming.id);
    if (held && held.notebookId !== notebookId) continue;
    const changes = queued.get(incoming.id) ?? [];
    const row = changes.reduce((store, change) => reduceStore(store, change, memberId) ?? store, incoming);
    tx.stores.set(row.id, { notebookId, row, renamedFrom: held && noteRename(tx, held, row) });
    if (held && isLive(held.row) && row.mergedInto) {
      tx.notices.push({ kind: 'store-merged', fromId: row.id, intoId: row.mergedInto });
    }
  }
}

/** The server erased this item with its share, but the owner keeps the text, in case a late untick reopens it. */
function keepErased(tx: Transaction, held: ItemRecord, stub: ItemRow): void {
  const row = stub.ticks.reduce(mergeTick, held.row);
  tx.items.set(row.id, { ...held, row: { ...row, stamps: { ...row.stamps, storeId: ERASED } } });
  matchItemToPlace(tx, row.id);
}

function changeRow(tx: Transaction, change: ItemChange): void {
  const record = tx.items.get(targetOf(change));
  if (record) changeItem(tx, record, change);
}

/**
 * Extends queued ticks to adds of the same item that this phone had not seen (model/repeats.ts). The server cannot, as
 * it counts a row as seen once the cursor has passed it.
 */
async function tickRepeats(tx: Transaction, unseen: readonly ItemRow[], queued: readonly Change[]): Promise<void> {
  if (unseen.length === 0 || queued.length === 0) return;
  await tx.loadItems(targetsOf(queued, 'tick'));
  const rowsOf = (op: ItemChange['op']): ItemRow[] =>
    targetsOf(queued, op).flatMap((id) => tx.items.get(id)?.row ?? []);
  const mine = { ticked: rowsOf('tick'), added: rowsOf('add-item') };
  for (const change of ticksForRepeats(mine, unseen, tx.now())) changeRow(tx, change);
}

function hasNewUntick(before: ItemRow, { ticks }: ItemRow): boolean {
  const stood = before.ticks.filter(([, , withdrawn]) => !withdrawn);
  return ticks.some(([by, at, withdrawn]) => withdrawn && stood.some((tick) => tick[0] === by && tick[1] === at));
}

/** An untick cannot bring back a row that someone else has finished, so the repeats that its tick covered come back. */
async function untickRepeats(tx: Transaction, notebookId: string, finished: readonly ItemRow[]): Promise<void> {
  if (finished.length === 0) return;
  const rows = await tx.loadSharedItems(notebookId);
  for (const change of unticksForRepeats(finished, rows, tx.device.memberId)) changeRow(tx, change);
}

async function applyItems(
  tx: Transaction,
  notebookId: string,
  items: readonly ItemRow[],
  pushed: readonly Change[],
): Promise<void> {
  if (items.length === 0) return;
  await tx.loadItems(items.map(({ id }) => id));
  const queued = queuedByRow(tx, notebookId, isItemChange);
  const justRestored = new Set(targetsOf(pushed, 'restore-item'));
  const unticked = new Set(targetsOf(pushed, 'untick'));
  const { memberId } = tx.device;
  const news: ItemRow[] = [];
  const untickedInVain: ItemRow[] = [];

  for (const incoming of items) {
    const held = tx.items.get(incoming.id);
    if (held && (held.notebookId !== notebookId || !held.isShared)) continue;
    if (held && wasErased(incoming) && notebookId === tx.device.ownId && !isStub(held.row)) {
      keepErased(tx, held, incoming);
      continue;
    }
    const changes = queued.get(incoming.id) ?? [];
    // An unsent tick keeps its item's text, so that a read-only copy can name it if the share ends first.
    const keepsText = held && isStub(incoming) && !isOpen(held.row) && changes.some(({ op }) => op === 'tick');
    const base = keepsText ? mergeMarks(held.row, incoming) : incoming;
    const replayed = changes.reduce((item, change) => reduceItem(item, change, memberId) ?? item, base);
    // The phone keeps every tick and delete that it has seen, and sends those that a restored server lacks again.
    const row = held ? mergeMarks(replayed, passedOnBy(memberId, held.row)) : replayed;
    tx.items.set(row.id, { notebookId, isShared: true, row });
    if (!held || isOpen(held.row)) news.push(row);
    const isUnticked = unticked.has(row.id) || (held && hasNewUntick(held.row, row));
    if (isUnticked && !isOpen(row)) untickedInVain.push(row);
    for (const [, at] of row.ticks) tx.stampAfter(at);
    if (row !== replayed && !justRestored.has(row.id)) {
      tx.enqueue(notebookId, { op: 'restore-item', item: stubOf(row) });
    }
  }
  await tickRepeats(tx, news, [...queued.values()].flat());
  await untickRepeats(tx, notebookId, untickedInVain);
}

export async function applyRows(
  tx: Transaction,
  notebookId: string,
  reply: Changes,
  pushed: readonly Change[],
): Promise<void> {
  const closing = reply.stores.filter(
    (store) => !isLive(store) && resolvePlace(tx, notebookId, store.id).storeId === store.id,
  );
  // This phone's latest adds to a deleted or merged store land on other lines. Only it can keep both amounts.
  const lateAdds = closing.map(({ id }) =>
    [...pushed, ...tx.queued(notebookId).map(({ change }) => change)].flatMap((change) =>
      change.op === 'add-item' && tx.items.get(change.item.id)?.row.fields.storeId === id ? change.item.id : [],
    ),
  );
  applyStores(tx, notebookId, reply.stores, pushed);
  await applyItems(tx, notebookId, reply.items.map(unpackItem), pushed);
  if (closing.length > 0) keepBothAmounts(tx, ...lateAdds);
}
