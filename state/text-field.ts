import { makeAutoObservable } from 'mobx';
import { exceeds, tidy } from '../core/model/text';
import { t } from '../translations';

/** Text being typed, with what it will be stored as and why it cannot be. */
export class TextField {
  constructor(
    public text: string,
    private readonly rule: { limit: number; required: boolean; allowed?: string },
  ) {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  get value(): string {
    return tidy(this.text);
  }

  get error(): string | null {
    const { limit, required, allowed } = this.rule;
    if (this.value === allowed) return null;
    if (required && this.value === '') return t('field.empty');
    return exceeds(this.value, limit) ? t('field.tooLong', { limit }) : null;
  }

  set(text: string): void {
    this.text = text;
  }
}
