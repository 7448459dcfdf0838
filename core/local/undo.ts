import type { Clock } from '../model/ports';
import { Problem } from '../model/problem';
import type { Database } from './database';
import { deleteItem, matchItemToPlace } from './item-rows';
import { stillOpen } from './items';
import type { ItemRecord } from './records';
import type { Transaction } from './transaction';

/** How long a delete can be undone. */
export const UNDO_MS = 5000;

/** Returns the id of the Undo. */
function hideItems(tx: Transaction, ids: readonly string[]): string {
  const id = tx.newId();
  tx.undos.set(id, { id, itemIds: stillOpen(tx, ids).map(({ row }) => row.id) });
  return id;
}

function unhideItems(tx: Transaction, undoId: string): void {
  const undo = tx.undos.get(undoId);
  if (!undo) throw new Problem('not-allowed');
  tx.undos.delete(undoId);
  for (const id of undo.itemIds) matchItemToPlace(tx, id);
}

async function deleteHiddenItems(tx: Transaction, undoId: string): Promise<void> {
  const undo = tx.undos.get(undoId);
  if (!undo) return;
  tx.undos.delete(undoId);
  await tx.loadItems(undo.itemIds);
  for (const record of undo.itemIds.flatMap((id) => tx.items.get(id) ?? [])) deleteItem(tx, record);
}

/** Deleted items wait here, hidden on this phone only, until their Undo expires. */
export class UndoableDeletes {
  private readonly timers = new Map<string, () => void>();
  private isClosed = false;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async hide(ids: readonly string[]): Promise<string> {
    const undoId = await this.db.transact((tx) => hideItems(tx, ids));
    this.expireLater(undoId);
    return undoId;
  }

  async undo(undoId: string): Promise<void> {
    await this.db.transact((tx) => unhideItems(tx, undoId));
    this.stopTimer(undoId);
  }

  /** Ends every Undo now, or only those of one notebook's shared items. */
  async expireAll(notebookId?: string): Promise<void> {
    const saved = this.db.read();
    const isThere = (item?: ItemRecord): boolean => item?.isShared === true && item.notebookId === notebookId;
    for (const { id, itemIds } of saved.undos.values()) {
      if (!notebookId || itemIds.some((itemId) => isThere(saved.items.get(itemId)))) await this.expire(id);
    }
  }

  close(): void {
    this.isClosed = true;
    for (const cancel of this.timers.values()) cancel();
  }

  private stopTimer(undoId: string): void {
    this.timers.get(undoId)?.();
    this.timers.delete(undoId);
  }

  private expireLater(undoId: string): void {
    if (this.isClosed) return;
    const cancel = this.clock.after(UNDO_MS, () => void this.expire(undoId));
    this.timers.set(undoId, cancel);
  }

  /** If the disk is full, the items stay hidden and it is tried again. */
  private async expire(undoId: string): Promise<void> {
    this.stopTimer(undoId);
    await this.db.transact((tx) => deleteHiddenItems(tx, undoId)).catch(() => this.expireLater(undoId));
  }
}
