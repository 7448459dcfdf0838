import { AISLES, type Aisle, type Category } from '../lexicon/aisles';
import { nameKey } from '../lexicon/keys';
import { addAmounts, bothAmounts } from './amounts';
import type { ItemRow } from './rows';
import type { Item, ItemDetails, Place, Store } from './types';

export function placeOf({ notebookId, id }: Store): Place {
  return { notebookId, storeId: id };
}

export function placeKey({ notebookId, storeId }: Place): string {
  return `${notebookId}/${storeId ?? ''}`;
}

/** Open rows with the same key show as one line. */
export function lineKey(place: Place, name: string): string {
  return `${placeKey(place)}/${nameKey(name)}`;
}

/** What one row contributes to its line's amount. */
export type AmountPart = Pick<Item, 'id' | 'createdAt' | 'amount' | 'amountKind' | 'amountAt'>;

export function amountPart({ id, createdAt, fields, stamps }: ItemRow): AmountPart {
  return { id, createdAt, amount: fields.amount, amountKind: fields.amountKind, amountAt: stamps.amount[0] };
}

export function byAge(a: Pick<Item, 'id' | 'createdAt'>, b: typeof a): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}

/** The parts that make up a line's amount, in order: the newest total, and whatever was added to it since. */
export function countedParts(rows: readonly AmountPart[]): AmountPart[] {
  const stated = rows.filter(({ amount }) => amount !== null).sort((a, b) => a.amountAt - b.amountAt || byAge(a, b));
  return stated.slice(Math.max(0, stated.map(({ amountKind }) => amountKind).lastIndexOf('total')));
}

export function lineAmount(rows: readonly AmountPart[]): string | null {
  const parts = countedParts(rows);
  // "Two more" may be stamped before the amount that it adds to, if that was moved here later.
  const base = parts.find(({ amountKind }) => amountKind !== 'more');
  return parts
    .filter((part) => part !== base)
    .reduce<string | null>(
      (total, { amount, amountKind }) => (amountKind === 'more' ? addAmounts : bothAmounts)(total, amount),
      base?.amount ?? null,
    );
}

/** What a line shows for its rows: the oldest one, with the amount that they come to. */
export function faceOf(rows: readonly Item[]): Item {
  const oldest = rows.reduce((best, row) => (byAge(row, best) < 0 ? row : best));
  const amount = rows.length === 1 ? oldest.amount : lineAmount(rows);
  return amount === oldest.amount ? oldest : { ...oldest, amount };
}

/** Compares items by aisle, then by age. Aisles that the order lacks come last. */
export function byWalkingOrder(order: readonly Aisle[] = AISLES): (a: Item, b: Item) => number {
  const steps = new Map<Category, number>(order.map((aisle, step) => [aisle, step]));
  const stepOf = (item: Item): number => steps.get(item.category) ?? order.length;
  return (a, b) => stepOf(a) - stepOf(b) || byAge(a, b);
}

/** How a line is read out: "milk, 2%". */
export function spokenLabel({ name, amount }: Pick<ItemDetails, 'name' | 'amount'>): string {
  return amount ? `${name}, ${amount}` : name;
}
