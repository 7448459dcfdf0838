import { makeAutoObservable, observable, reaction, runInAction } from 'mobx';
import { TIMING } from '../consts/timing';
import type { Replica } from '../core/replica';
import { t } from '../translations';
import type { AisleMemory } from './aisle-memory';
import { changesList, EMPTY_BATCH, hasQuestion, joinBatches, type Addition, type Batch } from './batch';
import type { BatchWriter } from './batch-writer';
import { ChipEditor } from './chip-editor';
import type { Correction } from './corrections';
import type { DestinationsState } from './destinations';
import type { ItemForm } from './item-form';
import type { NoticesState } from './notices';

const HEARD_MEMO = 'heard';
/** How many chips can be read in `TIMING.review`. */
const CHIPS_AT_A_GLANCE = 6;

/** The strip of chips between hearing a list and saving it. */
export class ReviewState {
  batch: Batch;
  editor: ChipEditor | null = null;
  /** Set while the strip is going to commit by itself. */
  countdown: { ms: number } | null = null;
  /** The person said these, so they are kept on disk in case the app ends first. A link's items are not. */
  private wasHeard: boolean;
  private isOutOfSight = false;
  private timer: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(
    replica: Replica,
    private readonly writer: BatchWriter,
    private readonly destinations: DestinationsState,
    private readonly aisles: AisleMemory,
    private readonly notices: NoticesState,
  ) {
    this.batch = { ...EMPTY_BATCH, ...(replica.memo(HEARD_MEMO) as Partial<Batch> | null) };
    this.wasHeard = changesList(this.batch);
    makeAutoObservable<this, 'timer'>(
      this,
      { batch: observable.ref, editor: observable.ref, countdown: observable.ref, timer: false },
      { autoBind: true },
    );
    // If this fails, so does the commit, which says so.
    const keep = (batch: Batch | null): Promise<void> => replica.saveMemo(HEARD_MEMO, batch).catch(() => {});
    reaction(() => (this.wasHeard ? this.edited : null), keep);
  }

  get isOpen(): boolean {
    return changesList(this.batch) || hasQuestion(this.batch) || this.batch.skipped.length > 0;
  }

  get isCountingDown(): boolean {
    return this.countdown !== null;
  }

  get form(): ItemForm | null {
    return this.editor?.form ?? null;
  }

  /** Shows what was said, to be saved unless the person steps in. False if there was nothing to show or to answer. */
  hear(batch: Batch): boolean {
    if (changesList(batch) || hasQuestion(batch)) {
      this.offer(batch);
      this.wasHeard = true;
      this.countDown();
    } else if (batch.removals.length > 0) void this.notices.attempt(this.writer.save(batch));
    else if (batch.isOtherRequest) this.notices.warn(t('add.whatToSay'));
    else return false;
    return true;
  }

  /** Shows items that wait for a tap. Chips that could not be saved are still here, and stay ahead of the new ones. */
  offer(batch: Batch): void {
    this.pause();
    this.batch = joinBatches(this.batch, batch);
  }

  pause(): void {
    clearTimeout(this.timer);
    this.countdown = null;
  }

  /** Nothing is added unseen: the strip waits while some of it is scrolled away. */
  setOutOfSight(isOutOfSight: boolean): void {
    this.isOutOfSight = isOutOfSight;
    if (isOutOfSight) this.pause();
  }

  /** The countdown starts again, so that the correction is the only tap needed. */
  correct({ apply, remember }: Correction): void {
    remember?.();
    this.batch = apply(this.batch);
    this.editor = null;
    this.countDown();
  }

  edit(item: Addition): void {
    this.pause();
    this.editor = new ChipEditor(item, this.aisles, this.destinations);
  }

  saveEdit(): void {
    if (!this.editor?.isValid) return;
    void this.notices.attempt(this.editor.form.rememberAisle());
    this.batch = this.edited;
    this.editor = null;
  }

  cancelEdit(): void {
    this.editor = null;
  }

  /** Takes a chip out: an item is not added, and a struck line stays on its list. */
  drop(chip: Batch['items' | 'removals'][number]): void {
    const { items, removals } = this.batch;
    const without = <Chip>(chips: readonly Chip[]): Chip[] => chips.filter((other) => other !== chip);
    this.batch = { ...this.batch, items: without(items), removals: without(removals) };
    this.editor = null;
    if (!this.isOpen) this.cancel();
  }

  async commit(): Promise<void> {
    if (!this.isOpen) return;
    this.saveEdit();
    const { batch, wasHeard } = this;
    // The items reach the disk before the strip's own copy leaves it.
    const saving = this.notices.attempt(this.writer.save(batch));
    this.cancel();
    if (await saving) return;
    runInAction(() => {
      this.offer(batch);
      this.wasHeard ||= wasHeard;
    });
  }

  cancel(): void {
    this.pause();
    this.batch = EMPTY_BATCH;
    this.wasHeard = false;
    this.isOutOfSight = false;
    this.editor = null;
  }

  /** The batch with what is being typed into a chip, which a restart must not lose. */
  private get edited(): Batch {
    return this.editor?.applyTo(this.batch) ?? this.batch;
  }

  private countDown(): void {
    this.pause();
    if (!this.wasHeard || this.isOutOfSight || hasQuestion(this.batch)) return;
    const { items, removals } = this.batch;
    const glances = Math.max(1, (items.length + removals.length) / CHIPS_AT_A_GLANCE);
    const ms = TIMING.review * (glances + Number(items.some(({ isDoubted }) => isDoubted)));
    this.countdown = { ms };
    this.timer = setTimeout(() => void this.commit(), ms);
  }
}
