import type { Replica } from '../core/replica';
import { t } from '../translations';
import type { DialogsState } from './dialogs';
import type { LabelsState } from './labels';
import type { NoticesState } from './notices';
import type { OutlineState } from './outline';

/** The read-only pages of shares that have ended, or that the server refuses. */
export class CopiesState {
  constructor(
    private readonly replica: Replica,
    private readonly outline: OutlineState,
    private readonly labels: LabelsState,
    private readonly dialogs: DialogsState,
    private readonly notices: NoticesState,
  ) {}

  describe(notebookId: string): { title: string; text: string } {
    const notebook = this.outline.notebook(notebookId);
    if (notebook?.holdsUnsentItems) return { title: t('copy.notSent'), text: t('copy.notSentDetail') };
    const title = t('copy.banner');
    if (notebook?.kind !== 'copy') return { title, text: t('copy.mayReturn') };
    const changes = notebook.unsent.map(({ kind, name }) => t(`copy.change.${kind}`, { name })).join(', ');
    return { title, text: `${t('copy.readOnly')} ${changes && t('copy.unsent', { changes })}`.trim() };
  }

  adopt(notebookId: string): void {
    const run = async (): Promise<void> => {
      await this.end(notebookId, { keepCopy: true });
      this.notices.show({ text: t('copy.adopted') });
    };
    const { shares, ownId } = this.outline;
    if (!shares.some((share) => share.notebookId === ownId)) return void this.notices.attempt(run());
    this.dialogs.confirm(t('copy.adopt'), t('copy.adoptShared'), { label: t('copy.adopt'), danger: false, run });
  }

  askToDiscard(notebookId: string): void {
    const title = t('store.deleteTitle', { name: this.labels.copy(notebookId) });
    const run = (): Promise<void> => this.end(notebookId, { keepCopy: false });
    this.dialogs.confirm(title, t('copy.discardEffect'), { label: t('common.delete'), run });
  }

  private async end(notebookId: string, { keepCopy }: { keepCopy: boolean }): Promise<void> {
    const refused = this.outline.shares.filter((share) => share.notebookId === notebookId);
    if (refused.length === 0)
      return keepCopy ? this.replica.adoptCopy(notebookId) : this.replica.discardCopy(notebookId);
    for (const { id } of refused) await this.replica.leave(id, { keepCopy });
  }
}
