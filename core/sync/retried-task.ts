import { SerialQueue } from '../model/collections';
import type { Clock } from '../model/ports';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

/** Work that never overlaps itself, and after a failure is tried again in 2, 4, 8 … up to 300 seconds. */
export class RetriedTask {
  failures = 0;

  private readonly runs = new SerialQueue();
  private isWaiting = false;
  private isClosed = false;
  private cancelRetry: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    /** It calls `onProgress` when a part has succeeded, which starts the backoff afresh. */
    private readonly work: (onProgress: () => void) => Promise<void>,
    private readonly onSettled: () => void = () => {},
  ) {}

  /** Runs in the background, unless a retry is already set. */
  start(): void {
    if (this.isWaiting) return;
    this.isWaiting = true;
    void this.runs.run(async () => {
      this.isWaiting = false;
      if (!this.cancelRetry) await this.run().catch(() => {});
    });
  }

  /** Runs whatever the backoff, and rejects if this try fails. */
  runNow(): Promise<void> {
    return this.runs.run(() => {
      this.failures = 0;
      return this.run();
    });
  }

  close(): void {
    this.isClosed = true;
    this.cancelRetry?.();
  }

  private async run(): Promise<void> {
    this.cancelRetry?.();
    this.cancelRetry = null;
    try {
      await this.work(() => (this.failures = 0));
      this.failures = 0;
    } catch (error) {
      if (!this.isClosed) this.retryLater();
      throw error;
    } finally {
      this.onSettled();
    }
  }

  private retryLater(): void {
    this.cancelRetry = this.clock.after(Math.min(FIRST_RETRY_MS * 2 ** this.failures, LONGEST_RETRY_MS), () => {
      this.cancelRetry = null;
      this.start();
    });
    this.failures += 1;
  }
}
