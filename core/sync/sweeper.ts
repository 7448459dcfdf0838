import { isStub, stubOf } from '../model/rows';
import type { Draft } from './draft';
import type { Ledger } from './ledger';
import type { Clock } from '../model/ports';

/** Few enough that a tick hardly waits for a batch. */
const BATCH_ROWS = 250;
const PAUSE_MS = 20;

async function sweepBatch(draft: Draft): Promise<void> {
  const { sweptTo } = draft.device;
  if (sweptTo === null) return;
  const { orphans, end } = await draft.readOrphans(sweptTo, BATCH_ROWS);
  for (const item of orphans) if (!isStub(item.row)) draft.items.set(item.row.id, { ...item, row: stubOf(item.row) });
  draft.device = { ...draft.device, sweptTo: end };
}

/**
 * Clears the text of the finished items of a notebook that has left the phone, a batch at a time. Their ticks stay,
 * so that none of them comes back if the person joins again.
 */
export class Sweeper {
  private cancel: (() => void) | null = null;

  constructor(
    private readonly ledger: Ledger,
    private readonly clock: Clock,
  ) {}

  /** Called after every commit, a batch's own included. A batch that fails waits for the next. */
  nudge(): void {
    if (this.cancel || this.ledger.read().device.sweptTo === null) return;
    this.cancel = this.clock.after(PAUSE_MS, () => {
      this.cancel = null;
      this.ledger.transact(sweepBatch).catch(() => {});
    });
  }

  close(): void {
    this.cancel?.();
  }
}
