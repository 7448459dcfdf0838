import { destinationKey } from '../core/model/destination';
import { LIMITS } from '../core/model/limits';
import type { AisleMemory } from './aisle-memory';
import { changeItems, type Addition, type Batch } from './batch';
import type { DestinationsState } from './destinations';
import { ItemForm } from './item-form';
import { TextField } from './text-field';

/** One chip of the review strip being edited. */
export class ChipEditor {
  readonly form: ItemForm;
  private readonly newStore: TextField | null;

  constructor(
    readonly item: Addition,
    aisles: AisleMemory,
    private readonly destinations: DestinationsState,
  ) {
    const { destination } = item;
    this.form = new ItemForm(item, aisles);
    const rule = { limit: LIMITS.storeName, required: true };
    this.newStore = 'newStore' in destination ? new TextField(destination.newStore, rule) : null;
  }

  /** The name of the store that adding this chip would make. */
  get storeName(): TextField | null {
    return 'newStore' in this.form.destination ? this.newStore : null;
  }

  get isValid(): boolean {
    return this.form.isValid && !this.storeName?.error;
  }

  /** An edit that is not valid leaves the chip as it was. A retyped store is retyped on every chip that has it. */
  applyTo(batch: Batch): Batch {
    if (!this.isValid) return batch;
    const { item, form, storeName } = this;
    const heardKey = destinationKey(item.destination);
    const isMoved = destinationKey(form.destination) !== heardKey;
    const move = isMoved && { destination: form.destination, isNamed: true, couldMean: undefined };
    const edited = changeItems(batch, (other) => other === item, { ...form.details, ...move, isDoubted: false });
    if (!storeName || ('newStore' in item.destination && storeName.value === item.destination.newStore)) return edited;
    const placing = this.destinations.place(storeName.value, batch.page);
    return changeItems(edited, ({ destination }) => destinationKey(destination) === heardKey, placing);
  }
}
