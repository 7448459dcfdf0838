import { deleteHiddenItems, hideItems, unhideItems } from './item-actions';
import type { Ledger } from './ledger';
import type { Clock } from '../model/ports';
import { UNDO_MS } from './timing';

/** Deleted items wait here, hidden on this phone only, until their Undo expires. */
export class Trash {
  private readonly timers = new Map<string, () => void>();
  private isClosed = false;

  constructor(
    private readonly ledger: Ledger,
    private readonly clock: Clock,
  ) {}

  async put(ids: readonly string[]): Promise<string> {
    const undoId = await this.ledger.transact((draft) => hideItems(draft, ids));
    this.expireLater(undoId);
    return undoId;
  }

  async undo(undoId: string): Promise<void> {
    await this.ledger.transact((draft) => unhideItems(draft, undoId));
    this.timers.get(undoId)?.();
    this.timers.delete(undoId);
  }

  /** For what was left when the app was killed. */
  async empty(): Promise<void> {
    for (const { id } of this.ledger.read().undos.values()) await this.expire(id);
  }

  close(): void {
    this.isClosed = true;
    for (const cancel of this.timers.values()) cancel();
  }

  private expireLater(undoId: string): void {
    if (this.isClosed) return;
    const cancel = this.clock.after(UNDO_MS, () => void this.expire(undoId));
    this.timers.set(undoId, cancel);
  }

  /** If the disk is full, the items stay hidden and it is tried again. */
  private async expire(undoId: string): Promise<void> {
    this.timers.delete(undoId);
    await this.ledger.transact((draft) => deleteHiddenItems(draft, undoId)).catch(() => this.expireLater(undoId));
  }
}
