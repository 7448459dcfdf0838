import { isItemChange, isStoreChange, targetOf } from '../model/changes';
import { packItem } from '../model/packed';
import { isLive, isOpen, isStub, stubOf } from '../model/rows';
import { covers, scopeOf } from '../model/scope';
import type { HeldShare, ItemRecord, NotebookRecord, PendingChange } from '../storage/records';
import { formatCursor, parseCursor } from '../wire/cursor';
import { copyLists, keepPrivately } from './copies';
import type { Draft } from './draft';
import { noteFarewell, repeatFarewells } from './farewells';
import { copyItem, unshareItem } from './item-writes';
import { addNotebook, hiddenIds, openItems, ownsShare, unalias } from './places';

type How = 'ended' | 'left';

/** Whether a store, or with null All, is among what the phone no longer shares. */
type IsLost = (storeId: string | null) => boolean;

function noteFarewells(draft: Draft, notebook: NotebookRecord, ended: readonly HeldShare[], how: How): void {
  const { id: notebookId, cursor } = notebook;
  // This may be the last that the phone has to do with the server.
  repeatFarewells(draft);
  for (const share of ended) {
    const kind = ownsShare(draft, share) ? 'stop' : 'leave';
    // A member whose share has ended says nothing until the phone next hears from the server anyway.
    const isDue = kind === 'stop' || how === 'left';
    const since = how === 'left' && draft.queued(notebookId).length === 0 ? cursor : null;
    noteFarewell(draft, { shareId: share.id, notebookId, kind, since, isDue });
    if (!isDue) draft.device = { ...draft.device, serverEpoch: null };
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

/** Nothing of a lost place may still be sent. Its items' ticks may matter, since they could be elsewhere by now. */
function pruneQueue(draft: Draft, notebook: NotebookRecord, lostItemIds: ReadonlySet<string>, isLost: IsLost): void {
  const pruned = new Set<string>();
  for (const entry of draft.queued(notebook.id)) {
    const { change } = entry;
    const isOfLostItem = isItemChange(change) && lostItemIds.has(targetOf(change));
    if (isOfLostItem) pruned.add(targetOf(change));
    if (isOfLostItem || !notebook.cursor || (isStoreChange(change) && isLost(targetOf(change)))) draft.dequeue(entry);
  }
  if (!notebook.cursor) return;
  for (const { row } of [...pruned].flatMap((id) => draft.items.get(id) ?? [])) {
    draft.enqueue(notebook.id, { op: 'restore-item', item: packItem(stubOf(row)) });
  }
}

/** The shared items in lost places: the open ones, and the finished ones that the queue still speaks of. */
async function lostItems(draft: Draft, notebook: NotebookRecord, isLost: IsLost): Promise<ItemRecord[]> {
  const queue = draft.queued(notebook.id);
  const queued = [...queuedIds(queue, () => true)];
  await draft.recall(queued);
  // The server still has these in the lost place, and is about to erase them there.
  const movedOut = queuedIds(queue, ({ from }) => notebook.kind === 'own' && from !== undefined && isLost(from));
  const ids = new Set([...openItems(draft, notebook.id).map(({ row }) => row.id), ...queued]);
  return [...ids]
    .flatMap((id) => draft.items.get(id) ?? [])
    .filter(({ isShared, row }) => isShared && (isStub(row) || isLost(row.fields.storeId) || movedOut.has(row.id)));
}

function keepCopy(draft: Draft, { id, ownerName }: NotebookRecord, isLost: IsLost): void {
  const copyId = addNotebook(draft, draft.newId(), 'copy', ownerName);
  copyLists(draft, id, copyId, isLost);
  // The server erases these before it hears of their move, and after a restore the owner may never have had them.
  const movedOut = queuedIds(draft.queued(id), ({ from }) => from !== undefined && isLost(from));
  const hidden = hiddenIds(draft);
  for (const { row } of openItems(draft, id)) {
    if (!movedOut.has(row.id) || hidden.has(row.id) || isLost(row.fields.storeId)) continue;
    copyItem(draft, row, { notebookId: copyId, storeId: null });
  }
  draft.notices.push({ kind: 'share-ended', copyId });
}

/**
 * Lets go of shares. What no remaining share covers becomes private for its owner, and a read-only copy for a member,
 * unless the member left.
 */
export async function endShares(
  draft: Draft,
  notebookId: string,
  shareIds: readonly string[],
  how: How,
): Promise<void> {
  const before = draft.notebooks.get(notebookId);
  const position = before?.cursor && parseCursor(before.cursor);
  if (!before || !position) return;
  const ended = before.shares.filter(({ id }) => shareIds.includes(id));
  const shares = before.shares.filter(({ id }) => !shareIds.includes(id));
  const cursor = shares.length > 0 ? formatCursor({ ...position, shareIds: shares.map(({ id }) => id) }) : null;
  const notebook = { ...before, shares, cursor };
  draft.notebooks.set(notebookId, notebook);
  noteFarewells(draft, before, ended, how);

  const scope = scopeOf(shares);
  if (ended.every(({ storeId }) => covers(scope, storeId))) return;
  const isLost: IsLost = (storeId) => !covers(scope, unalias(draft, storeId));
  const lost = await lostItems(draft, notebook, isLost);
  const open = lost.filter(({ row }) => isOpen(row));
  const isOwn = notebook.kind === 'own';

  if (isOwn) {
    for (const item of open) unshareItem(draft, item);
  } else {
    const unsentIds = queuedIds(draft.queued(notebookId), ({ change }) => change.op === 'add-item');
    const unsent = open.filter(({ row }) => unsentIds.has(row.id));
    if (how === 'ended') keepCopy(draft, notebook, isLost);
    else keepPrivately(draft, unsent);
    if (!cursor) {
      draft.device = { ...draft.device, sweptTo: 0 };
      return draft.eraseNotebook(notebookId);
    }
    for (const item of open) draft.items.set(item.row.id, { ...item, row: stubOf(item.row) });
  }

  pruneQueue(draft, notebook, new Set(lost.map(({ row }) => row.id)), isLost);
  const stores = draft.stores.values().filter((store) => store.notebookId === notebookId && isLost(store.row.id));
  for (const { row } of stores) if (!isOwn || !isLive(row)) draft.stores.delete(row.id);
}
