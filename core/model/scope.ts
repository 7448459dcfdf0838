/** What some shares cover: a set of store ids, in which null stands for the whole notebook. */
export type Scope = ReadonlySet<string | null>;

export function scopeOf(shares: readonly { storeId: string | null }[]): Scope {
  return new Set(shares.map((share) => share.storeId));
}

export function covers(scope: Scope, storeId: string | null): boolean {
  return scope.has(null) || scope.has(storeId);
}

/** The stores that are shared on their own. */
export function storesOf(scope: Scope): string[] {
  return [...scope].filter((storeId) => storeId !== null);
}
