/** A point in one notebook's history, as seen through some of its shares. Opaque outside this project. */
export interface Cursor {
  epoch: string;
  version: number;
  shareIds: readonly string[];
}

const CURSOR = /^([\w-]+)\.(\d{1,15})((?:\.[\w-]+)+)$/;

export function formatCursor({ epoch, version, shareIds }: Cursor): string {
  return [epoch, version, ...[...shareIds].sort()].join('.');
}

export function parseCursor(text: string): Cursor | null {
  const [, epoch, version, shares] = CURSOR.exec(text) ?? [];
  if (!epoch || !shares) return null;
  return { epoch, version: Number(version), shareIds: shares.slice(1).split('.') };
}
