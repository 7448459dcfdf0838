import type { Clock } from '../model/ports';

/** Lets every promise chain that needs no timer run to its end. */
export function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock that moves only when told to. */
export class VirtualTime implements Clock {
  private time = Date.UTC(2027, 0, 1);
  /** In the order in which they are due. */
  private readonly timers: { at: number; run: () => void }[] = [];

  now(): number {
    return this.time;
  }

  after(ms: number, run: () => void): () => void {
    const timer = { at: this.time + ms, run };
    const later = this.timers.findIndex(({ at }) => at > timer.at);
    this.timers.splice(later < 0 ? this.timers.length : later, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  async advance(ms: number): Promise<void> {
    const end = this.time + ms;
    await settle();
    while (this.timers[0] && this.timers[0].at <= end) {
      const [timer] = this.timers.splice(0, 1);
      this.time = timer!.at;
      timer!.run();
      await settle();
    }
    this.time = end;
  }
}
