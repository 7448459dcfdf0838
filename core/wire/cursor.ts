/** The items that a reply had no room for: those above version `after`, leaving out finished ones up to `openUntil`. */
export interface Backlog {
  after: number;
  openUntil: number;
}

/** A point in one notebook's history, as seen through some of its shares. Opaque outside this project. */
export interface Cursor {
  epoch: string;
  /** The notebook's version at the reply, even with a backlog, so that a restore to any earlier one is noticed. */
  version: number;
  backlog?: Backlog;
  shareIds: readonly string[];
}

const CURSOR = /^([\w-]+)\.(\d{1,15})(?:~(\d{1,15})~(\d{1,15}))?((?:\.[\w-]+)+)$/;

export function formatCursor({ epoch, version, backlog, shareIds }: Cursor): string {
  const position = backlog ? [version, backlog.after, backlog.openUntil].join('~') : version;
  return [epoch, position, ...[...shareIds].sort()].join('.');
}

export function parseCursor(text: string): Cursor | null {
  const [, epoch, version, after, openUntil, shares] = CURSOR.exec(text) ?? [];
  if (!epoch || !shares) return null;
  const backlog = after ? { after: Number(after), openUntil: Number(openUntil) } : undefined;
  return { epoch, version: Number(version), backlog, shareIds: shares.slice(1).split('.') };
}

/** The same cursor without some shares. The format needs at least one id, so `none` stands in if no share is left. */
export function cursorWithout(text: string | null, dropped: readonly string[]): string | null {
  const cursor = parseCursor(text ?? '');
  const kept = cursor?.shareIds.filter((id) => !dropped.includes(id)) ?? [];
  return cursor && formatCursor({ ...cursor, shareIds: kept.length > 0 ? kept : ['none'] });
}
