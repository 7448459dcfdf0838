import type { Change } from '../model/reducer';
import type { ItemRow, StoreRow } from '../model/rows';
import type { Member, Removal, UnsentChange } from '../model/types';
import type { RecentName } from './types';

// These are stored as JSON, so a change to their shape needs a migration.

export interface DeviceRecord {
  /** The phone's own notebook. */
  ownId: string;
  /** The notebook that takes new storeless items and new stores. */
  intakeId: string;
  /** A hash of the member token, by which a database that was restored without it is noticed. */
  fingerprint: string | null;
  /** Empty until the phone first shares or joins. */
  memberId: string;
  /** When the person last changed their name. */
  namedAt: number;
  /** The server's time less the phone's. */
  clockOffset: number;
  serverEpoch: string | null;
  /** The rowid up to which `HistoryCleaner` has got, or null when it has nothing to do. */
  cleanedTo: number | null;
  /** The keys of the latest adds, so that an add that is delivered twice is made once. */
  onceKeys: readonly string[];
  /** The token was used before this database was made, so it may hold shares that the phone does not know of. */
  mayHaveLostShares?: boolean;
  /** The server's public address, for the links of shares that were brought back. */
  origin?: string;
  /** Set by Clear, until the token has ended its shares and been replaced. */
  isClearing?: boolean;
}

export interface HeldShare {
  id: string;
  storeId: string | null;
  members: readonly Omit<Member, 'isMe'>[];
  inviteLink: string;
  /** The server's last answer about this share, if that was a refusal. */
  denial?: 'unauthorized' | 'forbidden' | 'unknown-share';
  /** Only the owner has these: the removals that the server knows, and those that a restore made it forget. */
  removals?: readonly Removal[];
  lostRemovals?: readonly Removal[];
}

export interface NotebookRecord {
  id: string;
  kind: 'own' | 'joined' | 'copy';
  ownerName: string | null;
  position: number;
  /** Null exactly when there are no shares. */
  cursor: string | null;
  shares: readonly HeldShare[];
  broughtOwn?: boolean;
  holdsUnsentItems?: boolean;
  unsent?: readonly UnsentChange[];
}

export interface StoreRecord {
  notebookId: string;
  row: StoreRow;
  /** The name that this person knew, if someone else has changed it since. */
  renamedFrom?: string;
}

/** A shared row is the server's last state with the queue replayed on top. */
export interface ItemRecord {
  notebookId: string;
  /** Whether the server has, or is about to get, a row with this id. */
  isShared: boolean;
  row: ItemRow;
}

export interface PendingChange {
  seq: number;
  notebookId: string;
  change: Change;
  /** For a move, where the item was. */
  from?: string | null;
}

interface UndoEntry {
  id: string;
  itemIds: readonly string[];
}

/** A Leave or a Stop for the server. It is kept after it is sent, because a restore from a backup undoes it. */
export interface Exit {
  shareId: string;
  notebookId: string;
  kind: 'leave' | 'stop';
  /** A cursor at which the server had all that this phone knew. With null, the phone first sends its ticks again. */
  since: string | null;
  at: number;
  /** Whether it is waiting to be sent. */
  isDue: boolean;
  /** The share may still be in force on the server, so a Stop must go before any push that its members would see. */
  mayBeLive?: boolean;
  /** Rows that only this phone may have if the server is restored: those that the person wrote and left open. */
  rows?: readonly ItemRow[];
  /** The invite's secret, for handing rows to a server that was restored to before the person joined. */
  secret?: string;
}

/** A name that was ticked, stored under its key. */
export interface RecentNameRecord extends RecentName {
  /** Rises with each name remembered. */
  order: number;
  tickedAt: number;
}

/** Each table's record, by the table's name. */
export interface Records {
  device: DeviceRecord;
  notebooks: NotebookRecord;
  stores: StoreRecord;
  items: ItemRecord;
  pending_changes: PendingChange;
  undo_entries: UndoEntry;
  exits: Exit;
  memos: unknown;
}

export type TableName = keyof Records;

/** Everything in the database but the finished items. */
export type Tables = { [Name in TableName]: Map<string, Records[Name]> };

export interface Writes {
  /** Whether to delete every finished item, before the other writes. */
  forgetsHistory: boolean;
  /** A record, or undefined to delete it. */
  tables: { [Name in TableName]: ReadonlyMap<string, Records[Name] | undefined> };
}
