import { copyLists, copyPrivately, keepPrivately } from '../local/copies';
import { copyItem, unshareItem } from '../local/item-rows';
import { addNotebook, hiddenIds, isStoreGone, openItems, ownsShare, unalias } from '../local/places';
import type { HeldShare, ItemRecord, NotebookRecord, PendingChange } from '../local/records';
import type { Transaction } from '../local/transaction';
import { isItemChange, isStoreChange, targetOf } from '../model/reducer';
import { isLive, isOpen, isStub, stubOf, type ItemRow } from '../model/rows';
import { covers, scopeOf } from '../model/scope';
import type { UnsentChange } from '../model/types';
import { cursorWithout } from '../wire/cursor';
import { parseInvite } from '../wire/invite';
import { recordExit, repeatExits } from './exits';

/** `abandoned` is a Stop that the server has not confirmed, because it does not know the share. */
type How = 'stopped' | 'abandoned' | 'removed' | 'left' | 'left-with-copy';

/** Whether a store, or with null All, is among what the phone no longer shares. */
type IsLost = (storeId: string | null) => boolean;

/** The open rows of a share that this person wrote or unticked, and that the server has acknowledged. */
function ownRows(tx: Transaction, notebookId: string, share: HeldShare): ItemRow[] {
  const unsent = queuedIds(tx.queued(notebookId), ({ change }) => change.op === 'add-item');
  const scope = scopeOf([share]);
  const { memberId } = tx.device;
  return openItems(tx, notebookId)
    .map(({ row }) => row)
    .filter(
      ({ stamps, ticks }) =>
        Object.values(stamps).some(([, by]) => by === memberId) || ticks.some(([by]) => by === memberId),
    )
    .filter(({ id, fields }) => !unsent.has(id) && covers(scope, unalias(tx, fields.storeId)));
}

function recordExits(tx: Transaction, notebook: NotebookRecord, ended: readonly HeldShare[], how: How): void {
  const { id: notebookId, cursor } = notebook;
  // A phone with no share left never learns of a restore, so this may be the last chance to repeat earlier exits.
  repeatExits(tx);
  for (const share of ended) {
    const exit = { shareId: share.id, notebookId, since: null, isDue: true };
    const secret = how === 'removed' ? undefined : parseInvite(share.inviteLink)?.secret;
    if (ownsShare(tx, share)) {
      recordExit(tx, { ...exit, kind: 'stop', mayBeLive: how === 'abandoned' });
    } else if (how === 'left' || how === 'left-with-copy') {
      const since = !share.denial && tx.queued(notebookId).length === 0 ? cursor : null;
      recordExit(tx, { ...exit, kind: 'leave', since, secret, rows: ownRows(tx, notebookId, share) });
    } else {
      // Nothing is sent now. Forgetting the epoch makes it due at the next reply, in case a restore revived the share.
      recordExit(tx, { ...exit, kind: 'leave', secret, isDue: false });
      tx.device = { ...tx.device, serverEpoch: null };
    }
  }
}

function queuedIds(queue: readonly PendingChange[], picks: (entry: PendingChange) => boolean): Set<string> {
  return new Set(
    queue
      .filter(picks)
      .map(({ change }) => change)
      .filter(isItemChange)
      .map(targetOf),
  );
}

/**
 * Drops the changes to places that are no longer shared. Items go as stubs, since they may have moved to one that is.
 */
function pruneQueue(tx: Transaction, notebook: NotebookRecord, lostItemIds: ReadonlySet<string>, isLost: IsLost): void {
  const pruned = new Set<string>();
  for (const entry of tx.queued(notebook.id)) {
    const { change } = entry;
    const isOfLostItem = isItemChange(change) && lostItemIds.has(targetOf(change));
    if (isOfLostItem) pruned.add(targetOf(change));
    if (isOfLostItem || !notebook.cursor || (isStoreChange(change) && isLost(targetOf(change)))) tx.dequeue(entry);
  }
  if (!notebook.cursor) return;
  for (const { row } of [...pruned].flatMap((id) => tx.items.get(id) ?? [])) {
    tx.enqueue(notebook.id, { op: 'restore-item', item: stubOf(row) });
  }
}

/** The shared items in lost places: the open ones, and the finished ones that the queue still speaks of. */
async function lostItems(tx: Transaction, notebook: NotebookRecord, isLost: IsLost): Promise<ItemRecord[]> {
  const queue = tx.queued(notebook.id);
  const queued = [...queuedIds(queue, () => true)];
  await tx.loadItems(queued);
  // The server still has an item whose move out of a lost place is queued in that place, so it is lost as well.
  const movedOut = queuedIds(queue, ({ from }) => from !== undefined && isLost(from));
  const ids = new Set([...openItems(tx, notebook.id).map(({ row }) => row.id), ...queued]);
  return [...ids]
    .flatMap((id) => tx.items.get(id) ?? [])
    .filter(({ isShared, row }) => isShared && (isStub(row) || isLost(row.fields.storeId) || movedOut.has(row.id)));
}

function unsentChanges(queue: readonly PendingChange[], lost: readonly ItemRecord[]): UnsentChange[] {
  const changed = queuedIds(queue, ({ change }) => change.op !== 'restore-item');
  const added = queuedIds(queue, ({ change }) => change.op === 'add-item');
  return lost.flatMap(({ row }): UnsentChange[] => {
    const { name } = row.fields;
    if (!changed.has(row.id) || isStub(row)) return [];
    // A queued add may have arrived with its reply lost, so a tick or a delete of that item is named as well.
    if (added.has(row.id) && isOpen(row)) return [{ name, kind: 'added' }];
    return [{ name, kind: row.deleted ? 'deleted' : isOpen(row) ? 'changed' : 'ticked' }];
  });
}

/** Gives a member who did not choose to go a read-only copy, and returns its id. */
function keepCopy(
  tx: Transaction,
  { id, ownerName }: NotebookRecord,
  lost: readonly ItemRecord[],
  isLost: IsLost,
): string {
  const copyId = addNotebook(tx, tx.newId(), 'copy', ownerName, unsentChanges(tx.queued(id), lost));
  copyLists(tx, id, copyId, isLost);
  const hidden = hiddenIds(tx);
  const movedOut = lost.filter(({ row }) => isOpen(row) && !hidden.has(row.id) && !isLost(row.fields.storeId));
  for (const { row } of movedOut) copyItem(tx, row, { notebookId: copyId, storeId: null });
  return copyId;
}

/**
 * Lets go of shares. What no remaining share covers becomes private for its owner, and a read-only copy for a member,
 * unless the member left.
 */
export async function endShares(
  tx: Transaction,
  notebookId: string,
  shareIds: readonly string[],
  how: How,
): Promise<void> {
  const before = tx.notebooks.get(notebookId);
  if (!before?.cursor) return;
  const ended = before.shares.filter(({ id }) => shareIds.includes(id));
  const shares = before.shares.filter(({ id }) => !shareIds.includes(id));
  const cursor = shares.length > 0 ? cursorWithout(before.cursor, shareIds) : null;
  const notebook = { ...before, shares, cursor };
  tx.notebooks.set(notebookId, notebook);
  recordExits(tx, before, ended, how);

  const scope = scopeOf(shares);
  if (ended.every(({ storeId }) => covers(scope, storeId))) return;
  const isLost: IsLost = (storeId) => !covers(scope, unalias(tx, storeId));
  const lost = await lostItems(tx, notebook, isLost);
  const open = lost.filter(({ row }) => isOpen(row));
  const isOwn = notebook.kind === 'own';

  if (isOwn) {
    for (const item of open) unshareItem(tx, item);
  } else {
    const unsentIds = queuedIds(tx.queued(notebookId), ({ change }) => change.op === 'add-item');
    const unsent = open.filter(({ row }) => unsentIds.has(row.id));
    const why = how === 'removed' ? how : 'stopped';
    if (how === 'left') keepPrivately(tx, unsent);
    else if (how === 'left-with-copy') {
      copyPrivately(tx, notebook, isLost);
      keepPrivately(
        tx,
        unsent.filter(({ row }) => !isLost(row.fields.storeId)),
      );
    } else tx.notices.push({ kind: 'share-ended', why, copyId: keepCopy(tx, notebook, lost, isLost) });
    if (!cursor) {
      tx.device = { ...tx.device, cleanedTo: 0 };
      return tx.eraseNotebook(notebookId);
    }
    for (const item of open) tx.items.set(item.row.id, { ...item, row: stubOf(item.row) });
  }

  pruneQueue(tx, notebook, new Set(lost.map(({ row }) => row.id)), isLost);
  const stores = tx.stores.values().filter((store) => store.notebookId === notebookId && isLost(store.row.id));
  for (const { row } of stores) if (!isOwn || !isLive(row)) tx.stores.delete(row.id);
}

/** Deleting a store stops its share. A server that does not know the share will never say so, so it ends here. */
export async function endStorelessShares(tx: Transaction, notebookId: string): Promise<void> {
  const ids = (tx.notebooks.get(notebookId)?.shares ?? [])
    .filter((share) => share.denial === 'unknown-share' && isStoreGone(tx, notebookId, share))
    .map(({ id }) => id);
  if (ids.length > 0) await endShares(tx, notebookId, ids, 'abandoned');
}
