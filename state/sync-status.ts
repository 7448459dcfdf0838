import { makeAutoObservable, observable } from 'mobx';
import { TIMING } from '../consts/timing';
import type { SyncStatus } from '../core/replica';

/** Decides when the cloud-off icon shows. */
export class SyncStatusState {
  current: SyncStatus = { pending: 0, failing: false };
  private isOverdue = false;
  private timer: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(status: SyncStatus) {
    makeAutoObservable<this, 'timer'>(this, { current: observable.struct, timer: false }, { autoBind: true });
    this.update(status);
  }

  get isStalled(): boolean {
    return this.current.failing || this.isOverdue;
  }

  update(status: SyncStatus): void {
    const wasWaiting = this.current.pending > 0;
    this.current = status;
    if (status.pending > 0 === wasWaiting) return;
    clearTimeout(this.timer);
    this.isOverdue = false;
    if (status.pending > 0) this.timer = setTimeout(this.markOverdue, TIMING.pendingGrace);
  }

  private markOverdue(): void {
    this.isOverdue = true;
  }
}
