import type { Database } from '../local/database';
import type { Clock } from '../model/ports';
import { Problem } from '../model/problem';
import { SerialQueue } from '../model/serial-queue';
import { batchLength, type Api } from './api';
import { receive, routeTo } from './apply-reply';
import { dueExits, sendExit } from './exits';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

/** A single failed poll is common on a mobile network, so it does not show the cloud-off icon. */
const FAILED_PULLS_TO_SHOW = 2;

/** Carries changes to and from the server: one push at a time, at once, and after a failure, with backoff. */
export class Syncer {
  private readonly tasks = new SerialQueue();
  private nextRun: Promise<void> | null = null;
  private cancelRetry: (() => void) | null = null;
  private skipsBackoff = false;
  private failedPushes = 0;
  private failedPulls = 0;
  private isClosed = false;

  constructor(
    private readonly db: Database,
    private readonly api: Api,
    private readonly clock: Clock,
  ) {}

  /** Sends whatever waits, unless a retry is already set. */
  sendSoon(): void {
    if (!this.cancelRetry && this.hasWork()) void this.schedule();
  }

  flush(): Promise<void> {
    this.skipsBackoff = true;
    return this.schedule();
  }

  /** Runs a task while no push is under way. It may call `deliver`. */
  alone<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.tasks.run(task);
  }

  /** Sends the Leaves and Stops that are due, and a notebook's queue. Rejects at the first failure. */
  async deliver(notebookId?: string): Promise<void> {
    for (;;) {
      // These go first: a share that a restored server has brought back must not get anything new.
      for (const { shareId } of dueExits(this.db.read())) await sendExit(this.db, this.api, shareId);
      const saved = this.db.read();
      const route = notebookId ? routeTo(saved.notebooks.get(notebookId)) : null;
      const queue = route ? saved.queued(route.notebookId) : [];
      if (!route || queue.length === 0) return;

      const changes = queue.map(({ change }) => change);
      const entries = queue.slice(0, batchLength(changes));
      const reply = await this.api.push(route.shareId, route.since, changes.slice(0, entries.length));
      if (reply && !reply.reset && reply.results.length !== entries.length) throw new Problem('offline');
      await this.db.transact((tx) => receive(tx, route, reply, { entries, results: reply?.results ?? [] }));
    }
  }

  async pull(notebookId: string, wait: number, signal?: AbortSignal): Promise<void> {
    const route = routeTo(this.db.read().notebooks.get(notebookId));
    if (!route) return;
    try {
      const reply = await this.api.pull(route.shareId, route.since, wait, signal);
      await this.db.transact((tx) => receive(tx, route, reply));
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
    return this.db.pending > 0 || dueExits(this.db.read()).length > 0;
  }

  private schedule(): Promise<void> {
    this.nextRun ??= this.tasks.run(() => {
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

    const pendingBefore = this.db.pending;
    const failed = this.hasWork() && !(await this.deliverAll());
    if (!failed || this.db.pending < pendingBefore) this.failedPushes = 0;
    if (!failed && pendingBefore > 0) this.failedPulls = 0;
    if (failed && !this.isClosed) {
      this.failedPushes += 1;
      const delay = Math.min(FIRST_RETRY_MS * 2 ** (this.failedPushes - 1), LONGEST_RETRY_MS);
      this.cancelRetry = this.clock.after(delay, () => {
        this.cancelRetry = null;
        void this.schedule();
      });
    }
    this.showHealth();
  }

  /** Resolves to whether everything went. One notebook's trouble does not hold up the others. */
  private async deliverAll(): Promise<boolean> {
    const { queue } = this.db.read();
    const notebookIds = new Set(queue.values().map(({ notebookId }) => notebookId));
    let delivered = true;
    for (const notebookId of notebookIds.size > 0 ? notebookIds : [undefined]) {
      await this.deliver(notebookId).catch(() => (delivered = false));
    }
    return delivered;
  }

  private showHealth(): void {
    this.db.setFailing(this.failedPushes > 0 || this.failedPulls >= FAILED_PULLS_TO_SHOW);
  }
}
