import { makeAutoObservable, observable } from 'mobx';
import { TIMING } from '../consts/timing';
import { LIMITS } from '../core/model/limits';
import { Problem } from '../core/replica';
import { t } from '../translations';

export interface NoticeContent {
  text: string;
  /** The person's own words, shown under the text. */
  quote?: string;
  tone?: 'plain' | 'warning';
  action?: { label: string; run(): void };
  /** In milliseconds. Null keeps it until it is dismissed. */
  duration?: number | null;
}

export interface ShownNotice extends NoticeContent {
  id: number;
}

export function explain(error: unknown): string {
  return t(`problem.${error instanceof Problem ? error.code : 'unexpected'}`, LIMITS);
}

/** The toasts that are showing, oldest first. */
export class NoticesState {
  shown: readonly ShownNotice[] = [];
  private lastId = 0;

  constructor() {
    makeAutoObservable(this, { shown: observable.ref }, { autoBind: true });
  }

  show(content: NoticeContent): void {
    const id = ++this.lastId;
    const { duration = TIMING.notice } = content;
    // A notice that only informs gives way to the next; one that offers something waits out its time.
    const kept = this.shown.filter((old) => old.action || (old.duration === null && old.text !== content.text));
    this.shown = [...kept, { ...content, id }];
    if (duration !== null) setTimeout(() => this.dismiss(id), duration);
  }

  warn(text: string, more?: Partial<NoticeContent>): void {
    this.show({ text, tone: 'warning', duration: null, ...more });
  }

  dismiss(id: number): void {
    this.shown = this.shown.filter((notice) => notice.id !== id);
  }

  clear(): void {
    this.shown = [];
  }

  /** Tells the person if the work fails, and then rejects as it did. */
  async report(work: Promise<unknown>): Promise<void> {
    try {
      await work;
    } catch (error) {
      const isPassing = error instanceof Problem && error.code === 'offline';
      this.warn(explain(error), { duration: isPassing ? TIMING.passingWarning : null });
      throw error;
    }
  }

  /** Resolves to whether the work succeeded, having told the person if it did not. */
  attempt(work: Promise<unknown>): Promise<boolean> {
    return this.report(work).then(
      () => true,
      () => false,
    );
  }
}
