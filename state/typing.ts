import { makeAutoObservable, observable, runInAction } from 'mobx';
import type { NewItem, RecentName, Replica } from '../core/replica';
import { t } from '../translations';
import { changesList, EMPTY_BATCH, hasQuestion, type Batch } from './batch';
import type { BatchWriter } from './batch-writer';
import type { Correction } from './corrections';
import type { DestinationsState } from './destinations';
import type { IntakeState } from './intake';
import type { KnownNames } from './known-names';
import type { NoticesState } from './notices';
import type { ReviewState } from './review';

const MOST_SUGGESTIONS = 10;
/** Longer than any name, so that a huge paste is not searched for its last item. */
const END_LENGTH = 100;
const SEPARATOR = /[,;\n]|\sand\s/;

const asNewItem = ({ place, ...details }: RecentName): NewItem => ({ ...details, destination: place });

/** The typing sheet. Its text stays when the sheet is closed without adding. */
export class TypingState {
  text = '';
  /** Why Add did nothing. */
  error: string | null = null;
  private corrections: readonly Correction[] = [];
  /** Suggestions that were taken since the sheet opened. They keep their place, so the others do not move. */
  private taken: readonly string[] = [];

  constructor(
    private readonly replica: Replica,
    private readonly intake: IntakeState,
    private readonly writer: BatchWriter,
    private readonly destinations: DestinationsState,
    private readonly names: KnownNames,
    private readonly review: ReviewState,
    private readonly notices: NoticesState,
  ) {
    makeAutoObservable<this, 'corrections' | 'taken'>(
      this,
      { corrections: observable.ref, taken: observable.ref },
      { autoBind: true },
    );
  }

  get batch(): Batch {
    const understood = this.intake.understand(this.text, { page: this.destinations.page });
    return this.corrections.reduce((batch, { apply }) => apply(batch), understood);
  }

  /** What was lately ticked and is not listed now, narrowed by the item that is being typed. */
  get suggestions(): RecentName[] {
    const found: RecentName[] = [];
    for (const ticked of this.names.completing(this.lastItem)) {
      if (this.isTaken(ticked) || !this.writer.repeatOf(asNewItem(ticked))) found.push(ticked);
      if (found.length === MOST_SUGGESTIONS) break;
    }
    return found;
  }

  isTaken({ name }: RecentName): boolean {
    return this.taken.includes(name);
  }

  setText(text: string): void {
    this.text = text;
    this.error = null;
    if (text.trim() === '') this.corrections = [];
  }

  correct(correction: Correction): void {
    correction.remember?.();
    this.corrections = [...this.corrections, correction];
    this.error = null;
  }

  /** Corrections belong to the page that they were made on. */
  close(): void {
    this.corrections = [];
    this.taken = [];
    this.error = null;
  }

  /** Adds it at once, in place of the letters that found it. */
  async addAgain(ticked: RecentName): Promise<void> {
    this.taken = [...this.taken, ticked.name];
    this.setText(this.text.slice(0, this.text.length - this.lastItem.trimStart().length));
    if (await this.notices.attempt(this.replica.addItems([asNewItem(ticked)]))) return;
    runInAction(() => (this.taken = this.taken.filter((name) => name !== ticked.name)));
  }

  forget({ name }: RecentName): Promise<boolean> {
    return this.notices.attempt(this.names.forget(name));
  }

  /** Returns whether the sheet is done. An open question holds it up once; after that the cautious answer stands. */
  submit(): boolean {
    const { batch } = this;
    if (this.text.trim() === '' && this.taken.length > 0) return true;
    if (changesList(batch) && (this.error !== null || !hasQuestion(batch))) {
      void this.save(batch);
      return true;
    }
    if (hasQuestion(batch)) this.error = t('add.chooseFirst');
    else if (batch.removals.length > 0) this.error = t('add.nothingChanged');
    else this.error = t(batch.isOtherRequest ? 'add.whatToSay' : 'add.nothing');
    return false;
  }

  private get lastItem(): string {
    return this.text.slice(-END_LENGTH).split(SEPARATOR).at(-1) ?? '';
  }

  private async save(batch: Batch): Promise<void> {
    const { text } = this;
    const { skipped, page } = batch;
    this.setText('');
    if (!(await this.notices.attempt(this.writer.save(batch)))) return this.setText(text);
    if (skipped.length === 0) return;
    this.notices.show({
      text: t('add.someSkipped', { count: skipped.length }),
      quote: skipped.slice(0, 3).join(' · '),
      action: { label: t('add.showSkipped'), run: () => this.review.offer({ ...EMPTY_BATCH, skipped, page }) },
    });
  }
}
