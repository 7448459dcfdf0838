import type { Replica } from '../core/replica';
import { t } from '../translations';
import type { DestinationsState } from './destinations';
import type { DialogsState } from './dialogs';
import type { NoticesState } from './notices';
import type { SettingsState } from './settings';
import type { TypingState } from './typing';

/** Clear local data. */
export class Eraser {
  constructor(
    private readonly replica: Replica,
    private readonly typing: TypingState,
    private readonly destinations: DestinationsState,
    private readonly settings: SettingsState,
    private readonly dialogs: DialogsState,
    private readonly notices: NoticesState,
  ) {}

  ask(): void {
    const { outline, status } = this.replica.snapshot();
    const message = [
      t('clear.effect'),
      outline.shares.length > 0 && t('clear.shares'),
      status.pending > 0 && t('clear.unsent', { count: status.pending }),
    ];
    const run = (): Promise<void> => this.erase();
    this.dialogs.confirm(t('clear.title'), message.filter(Boolean).join(' '), { label: t('clear.confirm'), run });
  }

  private async erase(): Promise<void> {
    await this.replica.erase();
    this.typing.setText('');
    this.destinations.forgetAnswers();
    this.notices.clear();
    await this.settings.reset();
    this.notices.show({ text: t('clear.done') });
  }
}
