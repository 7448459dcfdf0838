import type { Replica } from '../core/replica';
import { t } from '../translations';
import type { DialogsState } from './dialogs';
import type { IntakeState } from './intake';
import type { NoticesState } from './notices';
import type { OutlineState } from './outline';
import type { SettingsState } from './settings';
import type { SharingState } from './sharing';
import type { SyncStatusState } from './sync-status';

/** Clears local data, after ending the shares that would otherwise be left with nobody behind them. */
export class Eraser {
  constructor(
    private readonly replica: Replica,
    private readonly outline: OutlineState,
    private readonly intake: IntakeState,
    private readonly sharing: SharingState,
    private readonly sync: SyncStatusState,
    private readonly settings: SettingsState,
    private readonly dialogs: DialogsState,
    private readonly notices: NoticesState,
  ) {}

  ask(): void {
    const message = [t('clear.effect'), this.outline.shares.length > 0 && t('clear.shares'), this.unsent];
    const run = (): Promise<void> => this.endSharesAndErase();
    this.dialogs.confirm(t('clear.title'), message.filter(Boolean).join(' '), { label: t('clear.confirm'), run });
  }

  private get unsent(): string {
    const count = this.sync.current.pending;
    return count > 0 ? t('clear.unsent', { count }) : '';
  }

  private async endSharesAndErase(): Promise<void> {
    try {
      for (const share of this.outline.shares) await this.sharing.end(share);
    } catch {
      const message = `${t('clear.sharesRemain')} ${this.unsent}`.trim();
      return this.dialogs.confirm(t('clear.offline'), message, { label: t('clear.anyway'), run: () => this.erase() });
    }
    await this.erase();
  }

  private async erase(): Promise<void> {
    if (!(await this.notices.attempt(this.replica.erase()))) return;
    this.intake.setTyped('');
    this.notices.clear();
    await this.settings.reset();
    this.notices.show({ text: t('clear.done') });
  }
}
