import { makeAutoObservable, observable } from 'mobx';
import type { Category } from '../core/lexicon/aisles';
import { destinationKey } from '../core/model/destination';
import { LIMITS } from '../core/model/limits';
import type { ItemDetails, Place } from '../core/model/types';
import type { Destination, NewItem } from '../core/replica';
import { moveTo, type AisleMemory } from './aisle-memory';
import { TextField } from './text-field';

/** An item being edited, on its line or on its chip. */
export class ItemForm {
  readonly name: TextField;
  readonly amount: TextField;
  destination: Destination;
  private chosenAisle: Category | null = null;

  constructor(
    readonly original: NewItem,
    private readonly aisles: AisleMemory,
  ) {
    this.name = new TextField(original.name, { limit: LIMITS.itemName, required: true });
    // Merged lines show both amounts, which together may be over the limit.
    const amount = original.amount ?? '';
    this.amount = new TextField(amount, { limit: LIMITS.amount, required: false, allowed: amount });
    this.destination = original.destination;
    makeAutoObservable(this, { original: false, destination: observable.ref }, { autoBind: true });
  }

  get error(): string | null {
    return this.name.error ?? this.amount.error;
  }

  get isValid(): boolean {
    return !this.error;
  }

  /** A new name picks its aisle and picture afresh, unless an aisle was chosen. */
  get details(): ItemDetails {
    const name = this.name.value;
    const { category, iconKey } = name === this.original.name ? this.original : this.aisles.place(name);
    const placement = this.chosenAisle ? moveTo(this.chosenAisle, { category, iconKey }) : { category, iconKey };
    return { name, amount: this.amount.value || null, ...placement };
  }

  get category(): Category {
    return this.details.category;
  }

  /** Only what this person changed, so that a partner's edit of another field stands. */
  get changes(): Partial<ItemDetails> & { place?: Place } {
    const { destination, original } = this;
    const fields = Object.entries(this.details) as [keyof ItemDetails, unknown][];
    const isMoved = 'storeId' in destination && destinationKey(destination) !== destinationKey(original.destination);
    const changed = Object.fromEntries(fields.filter(([field, value]) => value !== original[field]));
    return { ...changed, ...(isMoved && { place: destination }) };
  }

  get isChanged(): boolean {
    return Object.keys(this.changes).length > 0;
  }

  sendTo(destination: Destination): void {
    this.destination = destination;
  }

  chooseAisle(category: Category): void {
    this.chosenAisle = category;
  }

  async rememberAisle(): Promise<void> {
    if (this.chosenAisle) await this.aisles.remember(this.name.value, this.chosenAisle);
  }
}
