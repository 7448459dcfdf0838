import { makeAutoObservable, observable, runInAction } from 'mobx';
import { Problem, type Invite, type InvitePreview, type Replica } from '../core/replica';
import { parseInvite } from '../core/wire/invite';
import { t } from '../translations';
import { explain } from './notices';
import type { PagesState } from './pages';
import type { SettingsState } from './settings';
import type { TextField } from './text-field';

export type InvitationStep =
  | { kind: 'empty' | 'loading' | 'joined' }
  | { kind: 'failed'; message: string; canRetry: boolean }
  | { kind: 'preview'; invite: Invite; preview: InvitePreview };

/** One pass through the Join screen. */
export class Invitation {
  link = '';
  step: InvitationStep = { kind: 'empty' };
  readonly memberName: TextField;
  bringsOwn = false;
  isAccepting = false;
  acceptError: string | null = null;

  constructor(
    private readonly replica: Replica,
    private readonly server: string | null,
    private readonly pages: PagesState,
    private readonly settings: SettingsState,
  ) {
    this.memberName = settings.newNameField();
    makeAutoObservable(this, { step: observable.ref }, { autoBind: true });
  }

  async open(link: string): Promise<void> {
    this.link = link;
    const invite = parseInvite(link);
    if (link.trim() === '') this.step = { kind: 'empty' };
    else if (!this.server) this.refuse(t('share.noServer'));
    else if (!invite) this.refuse(t('join.notALink'));
    // The token goes to one server only.
    else if (invite.origin !== this.server) this.refuse(t('join.otherServer', { server: invite.origin }));
    else await this.preview(link, invite);
  }

  setBringsOwn(bringsOwn: boolean): void {
    this.bringsOwn = bringsOwn;
  }

  async accept(): Promise<void> {
    if (this.step.kind !== 'preview' || this.isAccepting || this.memberName.error) return;
    const memberName = this.memberName.value || null;
    this.isAccepting = true;
    this.acceptError = null;
    try {
      const place = await this.replica.accept(this.step.invite, { memberName, bringOwn: this.bringsOwn });
      this.arrive(place.storeId);
      await this.settings.change({ memberName });
    } catch (error) {
      runInAction(() => (this.acceptError = explain(error)));
    }
    runInAction(() => (this.isAccepting = false));
  }

  private async preview(link: string, invite: Invite): Promise<void> {
    this.step = { kind: 'loading' };
    try {
      const preview = await this.replica.previewInvite(invite);
      if (link !== this.link) return;
      if (preview.held) this.arrive(preview.held.storeId);
      else runInAction(() => (this.step = { kind: 'preview', invite, preview }));
    } catch (error) {
      if (link === this.link) this.refuse(explain(error), error instanceof Problem && error.code === 'offline');
    }
  }

  private refuse(message: string, canRetry = false): void {
    this.step = { kind: 'failed', message, canRetry };
  }

  private arrive(storeId: string | null): void {
    this.pages.show(storeId);
    this.step = { kind: 'joined' };
  }
}
