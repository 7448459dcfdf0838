import { makeAutoObservable, observable } from 'mobx';
import type { Category } from '../core/lexicon/aisles';
import { LIMITS } from '../core/model/limits';
import type { ItemDetails } from '../core/model/types';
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
    this.amount = new TextField(original.amount ?? '', { limit: LIMITS.amount, required: false });
    this.destination = original.destination;
    makeAutoObservable(this, { original: false, destination: observable.ref }, { autoBind: true });
  }

  get isValid(): boolean {
    return !this.name.error && !this.amount.error;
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
  get changes(): Partial<ItemDetails> {
    const fields = Object.entries(this.details) as [keyof ItemDetails, unknown][];
    return Object.fromEntries(fields.filter(([field, value]) => value !== this.original[field]));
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
