import type { Place } from '../model/types';
import { isLive, isOpen, type StoreRow } from '../model/rows';
import { covers, scopeOf, type Scope } from '../model/scope';
import type { HeldShare, ItemRecord, NotebookRecord } from '../storage/records';
import type { Draft } from './draft';
import { Problem } from './problem';

export function sharedScope(draft: Draft, notebookId: string): Scope {
  return scopeOf(draft.notebooks.get(notebookId)?.shares ?? []);
}

export function isShared(draft: Draft, { notebookId, storeId }: Place): boolean {
  return covers(sharedScope(draft, notebookId), storeId);
}

export function isWritable(draft: Draft, place: Place): boolean {
  return place.notebookId === draft.device.ownId || isShared(draft, place);
}

export function requireWritable(draft: Draft, place: Place): void {
  if (!isWritable(draft, place)) throw new Problem('not-allowed');
}

export function unalias(draft: Draft, storeId: string | null): string | null {
  return storeId && (draft.stores.get(storeId)?.row.mergedInto ?? storeId);
}

/**
 * Where something filed under a store shows: an alias leads on, and a store that is gone leaves it in All.
 * Deleting a store therefore rewrites no item, and an add that arrives late needs no special care.
 */
export function resolvePlace(draft: Draft, notebookId: string, storeId: string | null): Place {
  const target = unalias(draft, storeId);
  const store = target === null ? undefined : draft.stores.get(target);
  return { notebookId, storeId: store?.notebookId === notebookId && isLive(store.row) ? target : null };
}

export function placeOf(draft: Draft, { notebookId, row }: ItemRecord): Place {
  return resolvePlace(draft, notebookId, row.fields.storeId);
}

/** In tab order. */
export function liveStores(draft: Draft, notebookId: string): StoreRow[] {
  return draft.stores
    .values()
    .filter((store) => store.notebookId === notebookId && isLive(store.row))
    .map((store) => store.row)
    .sort((a, b) => a.fields.position - b.fields.position || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
}

export function openItems(draft: Draft, notebookId: string): ItemRecord[] {
  return draft.items.values().filter((item) => item.notebookId === notebookId && isOpen(item.row));
}

/** Deleted items whose Undo has not expired. */
export function hiddenIds(draft: Draft): Set<string> {
  return new Set(draft.undos.values().flatMap((undo) => undo.itemIds));
}

export function findShare(draft: Draft, shareId: string): { notebook: NotebookRecord; share: HeldShare } | undefined {
  for (const notebook of draft.notebooks.values()) {
    const share = notebook.shares.find(({ id }) => id === shareId);
    if (share) return { notebook, share };
  }
  return undefined;
}

export function ownsShare(draft: Draft, share: HeldShare): boolean {
  return share.members.some((member) => member.id === draft.device.memberId && member.role === 'owner');
}

export function addNotebook(draft: Draft, id: string, kind: NotebookRecord['kind'], ownerName: string | null): string {
  const position = kind === 'own' ? 0 : Math.max(0, ...draft.notebooks.values().map((other) => other.position)) + 1;
  draft.notebooks.set(id, { id, kind, ownerName, position, cursor: null, shares: [] });
  return id;
}
