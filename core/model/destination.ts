import { storeKey } from './store-key';
import type { Destination, Store } from './types';

interface Surroundings {
  /** The stores that can take items. */
  stores: readonly Store[];
  /** The store whose tab is showing. */
  showingId: string | null;
  /** The notebook that takes new storeless items and new stores. */
  intakeId: string;
}

/** All is a tab, but no store. */
export function meansAll(name: string): boolean {
  return storeKey(name) === 'all';
}

/** Where a named store sends an item. Among stores of one name: the showing tab, then the intake's, then the oldest. */
export function destinationFor(storeName: string | null, { stores, showingId, intakeId }: Surroundings): Destination {
  if (storeName === null || meansAll(storeName)) return { notebookId: intakeId, storeId: null };
  const key = storeKey(storeName);
  const named = stores.filter((store) => storeKey(store.name) === key).sort((a, b) => a.createdAt - b.createdAt);
  const store =
    named.find(({ id }) => id === showingId) ?? named.find(({ notebookId }) => notebookId === intakeId) ?? named[0];
  return store ? { notebookId: store.notebookId, storeId: store.id } : { notebookId: intakeId, newStore: storeName };
}

export function destinationKey(destination: Destination): string {
  const store = 'newStore' in destination ? `+${storeKey(destination.newStore)}` : (destination.storeId ?? '');
  return `${destination.notebookId}/${store}`;
}

export function namesStore(destination: Destination): boolean {
  return 'newStore' in destination || destination.storeId !== null;
}
