import { makeAutoObservable, observable } from 'mobx';

export interface DialogChoice {
  label: string;
  danger?: boolean;
  run(): unknown;
}

export interface StoreNameRequest {
  kind: 'store-name';
  title: string;
  submitLabel: string;
  initial: string;
  save(name: string): Promise<void>;
}

export type DialogRequest =
  { kind: 'choices'; title: string; message?: string; choices: readonly DialogChoice[] } | StoreNameRequest;

/** The one dialog that is open. */
export class DialogsState {
  current: DialogRequest | null = null;

  constructor() {
    makeAutoObservable(this, { current: observable.ref }, { autoBind: true });
  }

  open(request: DialogRequest): void {
    this.current = request;
  }

  /** Asks before something that cannot be undone. */
  confirm(title: string, message: string, choice: DialogChoice): void {
    this.open({ kind: 'choices', title, message, choices: [{ danger: true, ...choice }] });
  }

  close(): void {
    this.current = null;
  }
}
