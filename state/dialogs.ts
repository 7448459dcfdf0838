import { makeAutoObservable, observable, runInAction } from 'mobx';
import { explain } from './notices';

export interface DialogChoice {
  label: string;
  danger?: boolean;
  /** Is told the state of the dialog's checkbox. A promise keeps the dialog open until it resolves. */
  run(isChecked: boolean): unknown;
}

export interface DialogCheckbox {
  label: string;
  isChecked: boolean;
}

export interface ChoicesRequest {
  kind: 'choices';
  title: string;
  message?: string;
  checkbox?: DialogCheckbox;
  choices: readonly DialogChoice[];
}

export interface StoreNameRequest {
  kind: 'store-name';
  title: string;
  submitLabel: string;
  initial: string;
  save(name: string): Promise<void>;
}

export type DialogRequest = ChoicesRequest | StoreNameRequest;

/** The one dialog that is open. */
export class DialogsState {
  current: DialogRequest | null = null;
  isChecked = false;
  /** The choice whose work is under way. Until it ends, the dialog takes no other and cannot be cancelled. */
  running: DialogChoice | null = null;
  /** Why the last choice failed. */
  failure: string | null = null;

  constructor() {
    makeAutoObservable(this, { current: observable.ref, running: observable.ref }, { autoBind: true });
  }

  open(request: DialogRequest): void {
    this.close();
    this.current = request;
    this.isChecked = request.kind === 'choices' && !!request.checkbox?.isChecked;
  }

  /** Asks before something that cannot be undone. */
  confirm(title: string, message: string, answers: DialogChoice | DialogChoice[], checkbox?: DialogCheckbox): void {
    const choices = [answers].flat().map((answer) => ({ danger: true, ...answer }));
    this.open({ kind: 'choices', title, message, checkbox, choices });
  }

  setChecked(isChecked: boolean): void {
    this.isChecked = isChecked;
  }

  async choose(choice: DialogChoice): Promise<void> {
    const request = this.current;
    if (!request || this.running) return;
    this.running = choice;
    this.failure = null;
    try {
      const work = choice.run(this.isChecked);
      if (work instanceof Promise) await work;
      this.finish(request);
    } catch (error) {
      if (this.current !== request) return;
      runInAction(() => {
        this.running = null;
        this.failure = explain(error);
      });
    }
  }

  /** Closes a dialog whose work is done, unless that work has opened the next. */
  finish(request: DialogRequest): void {
    if (this.current === request) this.close();
  }

  cancel(): void {
    if (!this.running) this.close();
  }

  close(): void {
    this.current = null;
    this.running = null;
    this.failure = null;
  }
}
