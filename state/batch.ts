import type { Destination, ItemDetails, Place } from '../core/model/types';
import type { OffItem, ParsedList } from '../core/parser/types';
import type { NewItem } from '../core/replica';

/** Where an item will go, and why. */
export interface Placing {
  destination: Destination;
  /** The person named the store. Otherwise the open page did, or nothing. */
  isNamed?: boolean;
  /** The places that the store's name could mean, while the person has yet to say which. */
  couldMean?: readonly Destination[];
}

export interface Addition extends NewItem, Placing {
  /** The recognizer may have misheard it. */
  isDoubted?: boolean;
  otherReadings?: readonly ItemDetails[];
}

/** "I got the eggs", or "we don't need eggs". A line goes by the id of one of its rows. */
export interface Removal extends Pick<OffItem, 'name' | 'as'> {
  /** Null unless exactly one line has that name. */
  itemId: string | null;
  /** Otherwise, the lines that it might mean. */
  candidateIds: readonly string[];
}

/** What was said, typed or pasted at one time: understood, but not yet saved. */
export interface Batch extends Pick<ParsedList, 'skipped' | 'isOtherRequest' | 'leftOut' | 'clipped'> {
  /** The store's page that it was given on. */
  page: Place | null;
  items: readonly Addition[];
  removals: readonly Removal[];
}

export const EMPTY_BATCH: Batch = {
  page: null,
  items: [],
  removals: [],
  skipped: [],
  isOtherRequest: false,
  leftOut: '',
  clipped: [],
};

export function joinBatches(first: Batch, second: Batch): Batch {
  return {
    page: second.page,
    items: [...first.items, ...second.items],
    removals: [...first.removals, ...second.removals],
    skipped: [...first.skipped, ...second.skipped],
    isOtherRequest: first.isOtherRequest || second.isOtherRequest,
    leftOut: `${first.leftOut}\n${second.leftOut}`.trim(),
    clipped: [...first.clipped, ...second.clipped],
  };
}

export function changeItems(batch: Batch, which: (item: Addition) => unknown, changes: Partial<Addition>): Batch {
  return { ...batch, items: batch.items.map((item) => (which(item) ? { ...item, ...changes } : item)) };
}

export function changesList({ items, removals }: Batch): boolean {
  return items.length > 0 || removals.some(({ itemId }) => itemId !== null);
}

/** Whether the person has a store or a line to choose. */
export function hasQuestion({ items, removals }: Batch): boolean {
  return items.some(({ couldMean }) => couldMean) || removals.some(({ candidateIds }) => candidateIds.length > 0);
}
