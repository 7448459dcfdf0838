import type { Removal } from '../model/types';

// What the hub needs from a database.
// Times are milliseconds and need 64 bits. `data` and `notes` are JSON text that a repository stores as it is.
// Store and item ids are unique only within their notebook. Any list passed to a writer may be empty.

export interface NotebookRecord {
  /** Rises by one with each write. Rows carry the version that last changed them. */
  version: number;
  /** The version at which a share or a member last changed. */
  rosterVersion: number;
  /** The epoch in which `version` was written. */
  epoch: string;
  /** The last version of each earlier epoch in which the notebook changed. Short, and read only as a whole. */
  pastEpochs: readonly (readonly [epoch: string, lastVersion: number])[];
  /** Finished ones included. It is kept here because counting them would slow down as they pile up. */
  itemRows: number;
}

export interface MemberRecord {
  /** Unique within a share. */
  tokenHash: string;
  /** The public id, which others see. */
  id: string;
  /** The order of joining the notebook's shares, from 1, which is the owner. */
  number: number;
  name: string | null;
  namedAt: number;
  joinedAt: number;
  /** The notebook's version on joining. The member never gets the text of a row that was finished by then. */
  joinedVersion: number;
}

export interface ShareRecord {
  /** Unique across notebooks. */
  id: string;
  storeId: string | null;
  secretHash: string;
  /** What the invite's secret is derived from once a removal has replaced it. Until then, that is the owner's token. */
  secretSeed: string | null;
  stopped: boolean;
  /** In any order. A share with none only marks that its rows are still being erased. */
  members: readonly MemberRecord[];
  /** The latest `MAX_REMOVALS`. */
  removals: readonly Removal[];
}

export interface StoreRecord {
  id: string;
  version: number;
  data: string;
  notes: string | null;
}

export interface ItemRecord extends StoreRecord {
  storeId: string | null;
  isOpen: boolean;
}

/** A notebook without its rows: enough to decide who may do what, and whether anything has changed. */
export interface Head {
  /** The one last passed to `startEpoch`, by any process. */
  epoch: string;
  notebook: NotebookRecord | null;
  shares: readonly ShareRecord[];
}

export interface ExistingHead extends Head {
  notebook: NotebookRecord;
}

/** What one push wrote. */
export interface Commit {
  head: ExistingHead;
  stores: readonly StoreRecord[];
  items: readonly ItemRecord[];
}

export interface ItemQuery {
  /** Items with a greater version, so 0 gives all. */
  after: number;
  onlyOpen: boolean;
  /** Only the items in these stores. Without any, those of the whole notebook. */
  storeIds?: readonly string[];
  limit: number;
}

/** One notebook. None of these may slow down as finished items pile up. */
export interface NotebookReader {
  head(): Promise<Head>;
  /** Those with a greater version, so 0 gives all. */
  storesSince(version: number): Promise<StoreRecord[]>;
  /** Lowest version first. */
  items(query: ItemQuery): Promise<ItemRecord[]>;
}

/** Each `put` inserts or replaces. The notebook is always put before anything else that belongs to it. */
export interface NotebookWriter extends NotebookReader {
  /** At most 500 ids. Unknown ones are left out. */
  itemsById(ids: readonly string[]): Promise<ItemRecord[]>;
  countOpenItems(): Promise<number>;
  /** Whether the database as a whole has reached its limit, or is about to fill its disk. */
  isServerFull(): Promise<boolean>;
  putNotebook(notebook: NotebookRecord): Promise<void>;
  /** Rejects if another notebook has a share with this id. */
  putShare(share: ShareRecord): Promise<void>;
  putStores(stores: readonly StoreRecord[]): Promise<void>;
  /** May be given more than a statement has room for. */
  putItems(items: readonly ItemRecord[]): Promise<void>;
  /** Keeps only its id, for `stoppedAmong`. */
  deleteShare(shareId: string): Promise<void>;
  deleteStores(ids: readonly string[]): Promise<void>;
  deleteItems(ids: readonly string[]): Promise<void>;
  /** Called once nothing else of it is left. */
  deleteNotebook(): Promise<void>;
}

export interface Repository {
  /** Makes this the epoch of every process that shares the database. */
  startEpoch(epoch: string): Promise<void>;
  notebookIdOf(shareId: string): Promise<string | null>;
  /** The notebooks in which this token is a member of some share. */
  notebookIdsHeldBy(tokenHash: string): Promise<string[]>;
  /** Those that were deleted, of one share or more. */
  stoppedAmong(shareIds: readonly string[]): Promise<string[]>;
  /** Called once, at the start. */
  sharesWithoutMembers(): Promise<{ notebookId: string; shareId: string }[]>;
  /** Needs no transaction, and is all that a poll with no news reads. */
  head(notebookId: string): Promise<Head>;
  /** `work` sees one consistent state. */
  read<Result>(notebookId: string, work: (notebook: NotebookReader) => Promise<Result>): Promise<Result>;
  /**
   * Locks the notebook against other writers, in any process and even if it does not exist yet. Resolves once the
   * writes are on disk, and undoes them all if `work` rejects.
   */
  write<Result>(notebookId: string, work: (notebook: NotebookWriter) => Promise<Result>): Promise<Result>;
  /** Removes what deleted rows have left behind in the database's files. It never rejects, and retries by itself. */
  scrub(): Promise<void>;
}
