import { makeAutoObservable, observable, reaction, runInAction } from 'mobx';
import { TIMING } from '../consts/timing';
import { destinationKey, namesStore } from '../core/model/destination';
import type { Destination, NewItem, Replica } from '../core/replica';
import type { AisleMemory } from './aisle-memory';
import { EMPTY_BATCH, type Batch, type IntakeState } from './intake';
import { ItemForm } from './item-form';
import type { NoticesState } from './notices';

const HEARD_MEMO = 'heard';

/** The strip of chips between hearing a list and saving it. */
export class ReviewState {
  batch: Batch;
  /** The person said these, so they are kept on disk in case the app ends first. A link's items are not. */
  private wasHeard: boolean;
  /** The strip will commit by itself. */
  isCountingDown = false;
  form: ItemForm | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(
    replica: Replica,
    private readonly intake: IntakeState,
    private readonly aisles: AisleMemory,
    private readonly notices: NoticesState,
  ) {
    this.batch = (replica.memo(HEARD_MEMO) ?? EMPTY_BATCH) as Batch;
    this.wasHeard = this.batch.items.length > 0;
    makeAutoObservable<this, 'timer'>(
      this,
      { batch: observable.ref, form: observable.ref, timer: false },
      { autoBind: true },
    );
    // If this fails, so does the commit, which says so.
    const keep = (batch: Batch | null): Promise<void> => replica.saveMemo(HEARD_MEMO, batch).catch(() => {});
    reaction(() => (this.wasHeard ? this.batch : null), keep);
  }

  get isOpen(): boolean {
    return this.batch.items.length > 0;
  }

  /** The one store that was named, when other items could follow it there. */
  get soleStore(): Destination | null {
    const named = this.batch.items.map(({ destination }) => destination).filter(namesStore);
    const isSole = new Set(named.map(destinationKey)).size === 1 && named.length < this.batch.items.length;
    return isSole ? named[0]! : null;
  }

  /** Shows what was said, to be added unless the person steps in. */
  hear(batch: Batch): void {
    this.offer(batch);
    this.wasHeard = true;
    this.countDown();
  }

  /** Shows items that wait for a tap. Chips that could not be saved are still here, and stay ahead of the new ones. */
  offer(batch: Batch): void {
    const { items, leftOut, clipped } = this.batch;
    this.pause();
    this.batch = {
      items: [...items, ...batch.items],
      leftOut: `${leftOut}\n${batch.leftOut}`.trim(),
      clipped: [...clipped, ...batch.clipped],
    };
  }

  pause(): void {
    clearTimeout(this.timer);
    this.isCountingDown = false;
  }

  edit(item: NewItem): void {
    this.pause();
    if (this.form?.original !== item && this.saveEdit()) this.form = new ItemForm(item, this.aisles);
  }

  /** Returns whether no chip is left open. */
  saveEdit(): boolean {
    const { form } = this;
    if (!form?.isValid) return !form;
    const edited = { ...form.details, destination: form.destination };
    this.setItems(this.batch.items.map((item) => (item === form.original ? edited : item)));
    void this.notices.attempt(form.rememberAisle());
    return true;
  }

  cancelEdit(): void {
    this.form = null;
  }

  removeEdited(): void {
    this.setItems(this.batch.items.filter((item) => item !== this.form?.original));
    if (!this.isOpen) this.cancel();
  }

  sendAllTo(destination: Destination): void {
    if (!this.saveEdit()) return;
    this.setItems(this.batch.items.map((item) => ({ ...item, destination })));
    if (this.isCountingDown) this.countDown();
  }

  /** A chip whose edit is not valid is saved as it was heard. */
  async commit(): Promise<void> {
    if (!this.isOpen) return;
    this.saveEdit();
    const { batch, wasHeard } = this;
    // The items reach the disk before the strip's own copy leaves it.
    const saving = this.notices.attempt(this.intake.add(batch));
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
    this.form = null;
  }

  private countDown(): void {
    this.pause();
    this.isCountingDown = true;
    this.timer = setTimeout(() => void this.commit(), TIMING.review);
  }

  private setItems(items: readonly NewItem[]): void {
    this.batch = { ...this.batch, items };
    this.form = null;
  }
}
