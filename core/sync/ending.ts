import { isItemChange, isStoreChange, targetOf } from '../merge/changes';
import { packItem } from '../merge/packed';
import { isLive, isOpen, isStub, stubOf } from '../merge/rows';
import { covers, scopeOf } from '../merge/scope';
import type { Farewell, ItemRecord, NotebookRecord, PendingChange } from '../storage/records';
import { formatCursor, parseCursor } from '../wire/cursor';
import { copyLists, keepPrivately } from './copies';
import type { Draft } from './draft';
import { copyItem, unshareItem } from './item-writes';
import { addNotebook, hiddenIds, openItems, ownsShare, unalias } from './places';

/** Whether a store, or with null All, is among what the phone no longer shares. */
type IsLost = (storeId: string | null) => boolean;

function noteFarewell(draft: Draft, shareId: string, kind: Farewell['kind']): void {
  draft.farewells.set(shareId, { shareId, kind, at: draft.now(), isDue: true });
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
  how: 'ended' | 'left',
): Promise<void> {
  const before = draft.notebooks.get(notebookId);
  const position = before?.cursor && parseCursor(before.cursor);
  if (!before || !position) return;
  const ended = before.shares.filter(({ id }) => shareIds.includes(id));
  const shares = before.shares.filter(({ id }) => !shareIds.includes(id));
  const cursor = shares.length > 0 ? formatCursor({ ...position, shareIds: shares.map(({ id }) => id) }) : null;
  const notebook = { ...before, shares, cursor };
  draft.notebooks.set(notebookId, notebook);
  for (const share of ended) {
    if (ownsShare(draft, share)) noteFarewell(draft, share.id, 'stop');
    else if (how === 'left') noteFarewell(draft, share.id, 'leave');
  }

  const scope = scopeOf(shares);
  if (ended.every(({ storeId }) => covers(scope, storeId))) return;
  const isLost: IsLost = (storeId) => !covers(scope, unalias(draft, storeId));
  const lost = await lostItems(draft, notebook, isLost);
  const open = lost.filter(({ row }) => isOpen(row));
  const isOwn = notebook.kind === 'own';

  if (isOwn) {
    for (const item of open) unshareItem(draft, item);
  } else {
    const unsent = queuedIds(draft.queued(notebookId), ({ change }) => change.op === 'add-item');
    if (how === 'ended') keepCopy(draft, notebook, isLost);
    else
      keepPrivately(
        draft,
        open.filter(({ row }) => unsent.has(row.id)),
      );
    if (!cursor) return draft.eraseNotebook(notebookId);
    for (const item of open) draft.items.set(item.row.id, { ...item, row: stubOf(item.row) });
  }

  pruneQueue(draft, notebook, new Set(lost.map(({ row }) => row.id)), isLost);
  const stores = draft.stores.values().filter((store) => store.notebookId === notebookId && isLost(store.row.id));
  for (const { row } of stores) if (!isOwn || !isLive(row)) draft.stores.delete(row.id);
}
