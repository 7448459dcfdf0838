import { makeAutoObservable, observable, when } from 'mobx';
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
  /** For an offer that events can overtake: the notice goes once this is true. */
  isOutdated?(): boolean;
  /** For an offer that runs out: how long it lasts, in milliseconds, whether or not it is seen. */
  duration?: number;
}

export interface ShownNotice extends NoticeContent {
  id: number;
}

export function explain(error: unknown): string {
  return t(`problem.${error instanceof Problem ? error.code : 'unexpected'}`, LIMITS);
}

export function onlyInforms({ action, tone }: NoticeContent): boolean {
  return !action && tone !== 'warning';
}

function readingTime(notice: NoticeContent): number {
  if (onlyInforms(notice)) return Math.max(TIMING.notice, notice.text.length * TIMING.perLetter);
  return notice.quote ? TIMING.lastChance : TIMING.longNotice;
}

/** The notices that are showing, oldest first. */
export class NoticesState {
  shown: readonly ShownNotice[] = [];
  private lastId = 0;
  private readonly seen = new WeakSet<ShownNotice>();

  constructor() {
    makeAutoObservable(this, { shown: observable.ref }, { autoBind: true });
  }

  show(content: NoticeContent): void {
    const id = ++this.lastId;
    // A notice that only informs gives way to the next, and any other to its own repeat.
    const isRepeated = (old: ShownNotice): boolean =>
      old.text === content.text && old.quote === content.quote && old.action?.run === content.action?.run;
    const kept = this.shown.filter((old) => !onlyInforms(old) && !isRepeated(old));
    this.shown = [...kept, { ...content, id }];
    if (content.tone !== 'warning') setTimeout(() => this.dismiss(id), content.duration ?? readingTime(content));
    const { isOutdated } = content;
    if (isOutdated)
      when(
        () => isOutdated() || !this.shown.some((notice) => notice.id === id),
        () => this.dismiss(id),
      );
  }

  /** A warning's time starts here, so that one raised in a pocket is still read. Returns whether this was the first sight. */
  markSeen(notice: ShownNotice): boolean {
    if (this.seen.has(notice)) return false;
    this.seen.add(notice);
    if (notice.tone === 'warning') setTimeout(() => this.dismiss(notice.id), readingTime(notice));
    return true;
  }

  warn(text: string, more?: Pick<NoticeContent, 'quote' | 'action'>): void {
    this.show({ text, tone: 'warning', ...more });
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
      this.warn(explain(error));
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
