import type { Clock } from '../model/ports';
import { isStub, stubOf } from '../model/rows';
import type { Database } from './database';
import type { Transaction } from './transaction';

/** Few enough that a tick hardly waits for a batch. */
const BATCH_ROWS = 250;
const PAUSE_MS = 20;

async function cleanBatch(tx: Transaction): Promise<void> {
  const { cleanedTo } = tx.device;
  if (cleanedTo === null) return;
  const { orphans, end } = await tx.readOrphans(cleanedTo, BATCH_ROWS);
  for (const item of orphans) if (!isStub(item.row)) tx.items.set(item.row.id, { ...item, row: stubOf(item.row) });
  tx.device = { ...tx.device, cleanedTo: end };
}

/**
 * Clears the text of the finished items of a notebook that has left the phone, a batch at a time. Their ticks stay,
 * so that none of them comes back if the person joins again.
 */
export class HistoryCleaner {
  private cancel: (() => void) | null = null;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * Called after every commit while work is left, so each batch starts the next, and any commit retries a failed one.
   */
  resume(): void {
    if (this.cancel) return;
    this.cancel = this.clock.after(PAUSE_MS, () => {
      this.cancel = null;
      this.db.transact(cleanBatch).catch(() => {});
    });
  }

  close(): void {
    this.cancel?.();
  }
}
