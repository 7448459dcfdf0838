import { storeKey } from './store-key';
import type { Destination } from './types';

/** All is a tab, but no store. */
export function meansAll(name: string): boolean {
  return storeKey(name) === 'all';
}

export function destinationKey(destination: Destination): string {
  const store = 'newStore' in destination ? `+${storeKey(destination.newStore)}` : (destination.storeId ?? '');
  return `${destination.notebookId}/${store}`;
}

export function namesStore(destination: Destination): boolean {
  return 'newStore' in destination || destination.storeId !== null;
}
