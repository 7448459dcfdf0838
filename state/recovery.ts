import { makeAutoObservable, runInAction } from 'mobx';
import type { Replica } from '../core/replica';
import { t } from '../translations';
import type { DialogsState } from './dialogs';
import type { NoticesState } from './notices';

/** Brings back the shares of a device that lost its database but kept its token. */
export class RecoveryState {
  isRunning = false;

  constructor(
    private readonly replica: Replica,
    private readonly dialogs: DialogsState,
    private readonly notices: NoticesState,
  ) {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  async run(): Promise<void> {
    this.isRunning = true;
    const report = (count: number): void => this.notices.show({ text: t('recovery.done', { count }) });
    await this.notices.attempt(this.replica.recoverShares().then(report));
    runInAction(() => (this.isRunning = false));
  }

  /** Asks first, since this device could then never stop the shares that it owns. */
  askToDecline(): void {
    const run = (): Promise<void> => this.replica.dismissRecovery();
    this.dialogs.confirm(t('recovery.declineTitle'), t('recovery.declineEffect'), {
      label: t('recovery.declineConfirm'),
      run,
    });
  }
}
