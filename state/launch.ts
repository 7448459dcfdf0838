import { makeAutoObservable, observable } from 'mobx';
import type { AppState } from '.';

export type LaunchStep =
  | { kind: 'opening' }
  | { kind: 'ready'; state: AppState }
  /** The lists are open in another browser tab. */
  | { kind: 'parked'; resume(): void }
  | { kind: 'failed'; message: string; retry(): void };

/** How far the app has got with opening its lists. */
export class LaunchState {
  step: LaunchStep = { kind: 'opening' };

  constructor() {
    makeAutoObservable(this, { step: observable.ref });
  }

  reach(step: LaunchStep): void {
    this.step = step;
  }
}
