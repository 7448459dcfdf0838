import { AISLES, type Aisle, type Category } from '../lexicon/aisles';
import { nameKey } from '../lexicon/keys';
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

export function byAge(a: Item, b: Item): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}

/** What a line shows for its rows: the oldest one, with the newest stated amount. */
export function faceOf(rows: readonly Item[]): Item {
  const oldest = rows.reduce((best, row) => (byAge(row, best) < 0 ? row : best));
  const stated = rows.filter((row) => row.amount !== null).sort((a, b) => b.amountAt - a.amountAt || byAge(b, a))[0];
  return stated && stated !== oldest ? { ...oldest, amount: stated.amount } : oldest;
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
