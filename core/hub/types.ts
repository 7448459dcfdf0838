import type { Clock, RandomBytes } from '../model/ports';
import type { AcceptReply, Changes, CreateReply, DoneReply, PreviewReply, PushReply } from '../wire/types';
import type { Unsent } from './reply-text';

// Times are milliseconds and need 64 bits. `data` and `notes` are JSON text that a repository stores as it is.
// Store and item ids are unique only within their notebook. Any list passed to a repository may be empty.

export interface NotebookRecord {
  /** Rises by one with each write. Rows carry the version that last changed them. */
  version: number;
  /** The version at which a share or a member last changed. */
  rosterVersion: number;
  /** The epoch in which `version` was written. */
  epoch: string;
  /** The last version of each earlier epoch in which the notebook changed. Short, and read only as a whole. */
  pastEpochs: readonly (readonly [epoch: string, lastVersion: number])[];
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
}

export interface ShareRecord {
  /** Unique across notebooks. */
  id: string;
  storeId: string | null;
  secretHash: string;
  stopped: boolean;
  /** In any order. */
  members: readonly MemberRecord[];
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

/** What every request needs. */
export interface Head {
  /** The one last passed to `startEpoch`, by any process. */
  epoch: string;
  notebook: NotebookRecord | null;
  shares: readonly ShareRecord[];
}

/** One notebook. None of these may slow down as finished items pile up. Results come in any order. */
export interface NotebookReader {
  head(): Promise<Head>;
  /** Those with a greater version, so 0 gives all. */
  storesSince(version: number): Promise<StoreRecord[]>;
  itemsSince(version: number): Promise<ItemRecord[]>;
  /** At most 500 ids. Unknown ones are left out. */
  itemsById(ids: readonly string[]): Promise<ItemRecord[]>;
  /** The `data` of the open items in these stores, or with null, in the whole notebook, joined by commas. */
  openItemData(storeIds: readonly string[] | null): Promise<string>;
  /** In one store, or with null, in the whole notebook. */
  countOpenItems(storeId: string | null): Promise<number>;
}

/** Each `put` inserts or replaces. The notebook is always put before anything else that belongs to it. */
export interface NotebookWriter extends NotebookReader {
  putNotebook(notebook: NotebookRecord): Promise<void>;
  /** Its members become exactly those given. */
  putShare(share: ShareRecord): Promise<void>;
  putStores(stores: readonly StoreRecord[]): Promise<void>;
  /** May be given more than a statement has room for. */
  putItems(items: readonly ItemRecord[]): Promise<void>;
  /** With its members. */
  deleteShare(shareId: string): Promise<void>;
  deleteStores(ids: readonly string[]): Promise<void>;
  deleteItems(ids: readonly string[]): Promise<void>;
  /** The `count` items that come next after this version, and the rest of the last one's version. */
  itemBatch(version: number, count: number): Promise<ItemRecord[]>;
  /** With everything in it. */
  deleteNotebook(): Promise<void>;
}

export interface Repository {
  /** Makes this the epoch of every process that shares the database. */
  startEpoch(epoch: string): Promise<void>;
  notebookIdOf(shareId: string): Promise<string | null>;
  /** Called once, at the start. */
  sharesWithoutMembers(): Promise<{ notebookId: string; shareId: string }[]>;
  /** `work` sees one consistent state. */
  read<Result>(notebookId: string, work: (notebook: NotebookReader) => Promise<Result>): Promise<Result>;
  /**
   * Locks the notebook against other writers, in any process and even if it does not exist yet. Resolves once the
   * writes are on disk, and undoes them all if `work` rejects.
   */
  write<Result>(notebookId: string, work: (notebook: NotebookWriter) => Promise<Result>): Promise<Result>;
}

/** Wakes long polls. A lost wake-up only delays a change until the next poll. */
export interface Wakeups {
  /** Called after a commit. Reaches listeners in every process, this one included, and never throws. */
  notify(notebookId: string): void;
  /** Returns a function that stops listening. */
  listen(notebookId: string, wake: () => void): () => void;
}

export interface HubParts {
  repository: Repository;
  wakeups: Wakeups;
  /** SHA-256, in hex. */
  hash(text: string): string;
  clock: Clock;
  randomBytes: RandomBytes;
  /** Told of a failure that no request was waiting on. The work is tried again. */
  onBackgroundError(error: unknown): void;
}

type Token = string | undefined;

/**
 * The API, one method a route. Each takes the bearer token and the parsed body or query string as they came, checks
 * them, and resolves to what `replyText` makes a 200 of, or rejects with an `ApiError`.
 */
export interface Hub {
  /** `origin` is the public address that the invite link starts with. */
  create(token: Token, body: unknown, origin: string): Promise<Unsent<CreateReply>>;
  accept(token: Token, shareId: string, body: unknown): Promise<Unsent<AcceptReply> | PreviewReply>;
  leave(token: Token, shareId: string, body: unknown): Promise<DoneReply>;
  stop(token: Token, shareId: string, query: unknown): Promise<Unsent<Changes> | DoneReply>;
  /** Aborting `signal` makes a waiting poll answer at once, for a closed connection or a shutdown. */
  pull(token: Token, shareId: string, query: unknown, signal?: AbortSignal): Promise<Unsent<Changes>>;
  push(token: Token, shareId: string, body: unknown): Promise<Unsent<PushReply>>;
  /** Resolves once the erasing that is under way has ended. */
  close(): Promise<void>;
}
