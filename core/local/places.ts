import { LIMITS } from '../model/limits';
import { Problem } from '../model/problem';
import { isLive, isOpen, type StoreRow } from '../model/rows';
import { covers, scopeOf, type Scope } from '../model/scope';
import type { Place, UnsentChange } from '../model/types';
import type { HeldShare, ItemRecord, NotebookRecord } from './records';
import type { Transaction } from './transaction';

export function sharedScope(tx: Transaction, notebookId: string): Scope {
  return scopeOf(tx.notebooks.get(notebookId)?.shares ?? []);
}

export function isShared(tx: Transaction, { notebookId, storeId }: Place): boolean {
  return covers(sharedScope(tx, notebookId), storeId);
}

export function isWritable(tx: Transaction, place: Place): boolean {
  return place.notebookId === tx.device.ownId || isShared(tx, place);
}

export function requireWritable(tx: Transaction, place: Place): void {
  if (!isWritable(tx, place)) throw new Problem('not-allowed');
}

/** A store that was merged into another keeps its id as an alias of that one. */
export function unalias(tx: Transaction, storeId: string | null): string | null {
  return storeId && (tx.stores.get(storeId)?.row.mergedInto ?? storeId);
}

/**
 * Where something filed under a store shows: an alias leads on, and a store that is gone leaves it in All.
 * Deleting a store therefore rewrites no item, and an add that arrives late needs no special care.
 */
export function resolvePlace(tx: Transaction, notebookId: string, storeId: string | null): Place {
  const target = unalias(tx, storeId);
  const store = target === null ? undefined : tx.stores.get(target);
  return { notebookId, storeId: store?.notebookId === notebookId && isLive(store.row) ? target : null };
}

export function placeOf(tx: Transaction, { notebookId, row }: ItemRecord): Place {
  return resolvePlace(tx, notebookId, row.fields.storeId);
}

/** A notebook's stores in tab order, without deleted and merged ones. */
export function liveStores(tx: Transaction, notebookId: string): StoreRow[] {
  return tx.stores
    .values()
    .filter((store) => store.notebookId === notebookId && isLive(store.row))
    .map((store) => store.row)
    .sort((a, b) => a.fields.position - b.fields.position || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
}

export function openItems(tx: Transaction, notebookId: string): ItemRecord[] {
  return tx.items.values().filter((item) => item.notebookId === notebookId && isOpen(item.row));
}

export function itemsIn(tx: Transaction, { notebookId, storeId }: Place): ItemRecord[] {
  return openItems(tx, notebookId).filter((item) => placeOf(tx, item).storeId === storeId);
}

export function memberName(tx: Transaction, notebookId: string, memberId: string): string | null {
  const members = tx.notebooks.get(notebookId)?.shares.flatMap((share) => share.members);
  return members?.find(({ id }) => id === memberId)?.name ?? null;
}

/** The name that this person gave in a notebook, or null if the server made one up, such as "Member 2". */
export function givenName(tx: Transaction, notebookId: string): string | null {
  const name = memberName(tx, notebookId, tx.device.memberId);
  return /^Member \d+$/.test(name ?? '') ? null : name;
}

/** Deleted items whose Undo has not expired. */
export function hiddenIds(tx: Transaction): Set<string> {
  return new Set(tx.undos.values().flatMap((undo) => undo.itemIds));
}

export function findShare(
  tx: Transaction,
  shareId: string,
): { notebook: NotebookRecord; share: HeldShare } | undefined {
  for (const notebook of tx.notebooks.values()) {
    const share = notebook.shares.find(({ id }) => id === shareId);
    if (share) return { notebook, share };
  }
  return undefined;
}

/** Whether the share is of a store that has been deleted or merged. */
export function isStoreGone(tx: Transaction, notebookId: string, { storeId }: HeldShare): boolean {
  return resolvePlace(tx, notebookId, storeId).storeId !== storeId;
}

export function ownsShare(tx: Transaction, share: HeldShare): boolean {
  return share.members.some((member) => member.id === tx.device.memberId && member.role === 'owner');
}

export function addNotebook(
  tx: Transaction,
  id: string,
  kind: NotebookRecord['kind'],
  ownerName: string | null,
  unsent?: readonly UnsentChange[],
): string {
  const position = kind === 'own' ? 0 : Math.max(0, ...tx.notebooks.values().map((other) => other.position)) + 1;
  tx.notebooks.set(id, { id, kind, ownerName, position, cursor: null, shares: [], unsent });
  return id;
}

/** What a phone wrote before it first shared anything has an empty member id. */
export function isMe(tx: Transaction, memberId: string): boolean {
  return memberId === '' || memberId === tx.device.memberId;
}

export function requireRoom(tx: Transaction, notebookId: string): void {
  if (openItems(tx, notebookId).length > LIMITS.openItems) throw new Problem('too-many-items');
}
