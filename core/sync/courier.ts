import type { Api } from './api';
import { batchLength } from './batches';
import { receive, routeTo } from './exchange';
import { dueFarewells, sayFarewell } from './farewells';
import { Lane } from './lane';
import type { Ledger } from './ledger';
import type { Clock } from '../model/ports';
import { Problem } from './problem';
import { retryDelay } from './timing';

/** One lost poll is no news. */
const FAILED_PULLS_TO_SHOW = 2;

/** Carries changes to and from the server: one push at a time, at once, and after a failure, with backoff. */
export class Courier {
  private readonly lane = new Lane();
  private nextRun: Promise<void> | null = null;
  private cancelRetry: (() => void) | null = null;
  private skipsBackoff = false;
  private failedPushes = 0;
  private failedPulls = 0;
  private isClosed = false;

  constructor(
    private readonly ledger: Ledger,
    private readonly api: Api,
    private readonly clock: Clock,
  ) {}

  /** Sends whatever waits, unless a retry is already set. */
  nudge(): void {
    if (!this.cancelRetry && this.hasWork()) void this.schedule();
  }

  flush(): Promise<void> {
    this.skipsBackoff = true;
    return this.schedule();
  }

  /** Runs a task while no push is under way. It may call `deliver`. */
  alone<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.lane.run(task);
  }

  /** Sends the farewells that are due, and a notebook's queue. Rejects at the first failure. */
  async deliver(notebookId?: string): Promise<void> {
    for (;;) {
      // These go first: a share that a restored server has brought back must not get anything new.
      for (const { shareId } of dueFarewells(this.ledger.read())) await sayFarewell(this.ledger, this.api, shareId);
      const saved = this.ledger.read();
      const route = notebookId ? routeTo(saved.notebooks.get(notebookId)) : null;
      const queue = route ? saved.queued(route.notebookId) : [];
      if (!route || queue.length === 0) return;

      const changes = queue.map(({ change }) => change);
      const entries = queue.slice(0, batchLength(changes));
      const reply = await this.api.push(route.shareId, route.since, changes.slice(0, entries.length));
      if (reply && !reply.reset && reply.results.length !== entries.length) throw new Problem('offline');
      await this.ledger.transact((draft) => receive(draft, route, reply, { entries, results: reply?.results ?? [] }));
    }
  }

  async pull(notebookId: string, wait: number, signal?: AbortSignal): Promise<void> {
    const route = routeTo(this.ledger.read().notebooks.get(notebookId));
    if (!route) return;
    try {
      const reply = await this.api.pull(route.shareId, route.since, wait, signal);
      await this.ledger.transact((draft) => receive(draft, route, reply));
      this.failedPulls = 0;
      if (this.cancelRetry) void this.flush();
    } catch (error) {
      if (!signal?.aborted) this.failedPulls += 1;
      throw error;
    } finally {
      this.showHealth();
    }
  }

  close(): void {
    this.isClosed = true;
    this.cancelRetry?.();
  }

  private hasWork(): boolean {
    return this.ledger.pending > 0 || dueFarewells(this.ledger.read()).length > 0;
  }

  private schedule(): Promise<void> {
    this.nextRun ??= this.lane.run(() => {
      this.nextRun = null;
      return this.run();
    });
    return this.nextRun;
  }

  private async run(): Promise<void> {
    if (this.skipsBackoff) {
      this.cancelRetry?.();
      this.cancelRetry = null;
      this.skipsBackoff = false;
      this.failedPushes = 0;
    }
    if (this.cancelRetry || this.isClosed) return;

    const pendingBefore = this.ledger.pending;
    const failed = this.hasWork() && !(await this.deliverAll());
    if (!failed || this.ledger.pending < pendingBefore) this.failedPushes = 0;
    if (!failed && pendingBefore > 0) this.failedPulls = 0;
    if (failed && !this.isClosed) {
      this.failedPushes += 1;
      this.cancelRetry = this.clock.after(retryDelay(this.failedPushes), () => {
        this.cancelRetry = null;
        void this.schedule();
      });
    }
    this.showHealth();
  }

  /** Resolves to whether everything went. One notebook's trouble does not hold up the others. */
  private async deliverAll(): Promise<boolean> {
    const { queue } = this.ledger.read();
    const notebookIds = new Set(queue.values().map(({ notebookId }) => notebookId));
    let delivered = true;
    for (const notebookId of notebookIds.size > 0 ? notebookIds : [undefined]) {
      await this.deliver(notebookId).catch(() => (delivered = false));
    }
    return delivered;
  }

  private showHealth(): void {
    this.ledger.setFailing(this.failedPushes > 0 || this.failedPulls >= FAILED_PULLS_TO_SHOW);
  }
}
