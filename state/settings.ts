import { makeAutoObservable, observable, runInAction } from 'mobx';
import { LIMITS } from '../core/model/limits';
import type { Preferences, PreferenceStorage } from '../services/preferences/types';
import type { NoticesState } from './notices';
import { TextField } from './text-field';

export class SettingsState {
  constructor(
    public current: Preferences,
    private readonly storage: PreferenceStorage,
    private readonly notices: NoticesState,
  ) {
    makeAutoObservable(this, { current: observable.ref }, { autoBind: true });
  }

  /** What requests carry: nothing while analytics is off. */
  get installId(): string | null {
    return this.current.analyticsEnabled ? this.current.installId : null;
  }

  newNameField(): TextField {
    return new TextField(this.current.memberName ?? '', { limit: LIMITS.memberName, required: false });
  }

  async change(changes: Partial<Preferences>): Promise<void> {
    const before = this.current;
    this.current = { ...before, ...changes };
    if (!(await this.notices.attempt(this.storage.save(this.current)))) runInAction(() => (this.current = before));
  }

  /** An opt-out of analytics outlives this, and so does what keeps the speech model from downloading unasked. */
  reset(): Promise<void> {
    const { analyticsEnabled, cameByInvite, hasSpoken } = this.current;
    return this.change({ ...this.storage.defaults(), analyticsEnabled, cameByInvite, hasSpoken });
  }
}
