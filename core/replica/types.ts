import type { Aisle } from '../lexicon/aisles';
import type { InvitePreview, NewItem, RecentName, Snapshot, Update } from '../local/types';
import type { Invite, ItemDetails, Place, Share } from '../model/types';

/**
 * One phone's lists. Every action resolves once it is on disk and its update has been announced, and otherwise rejects
 * with a `Problem`, having changed nothing.
 */
export interface Replica {
  snapshot(): Snapshot;
  subscribe(listener: (update: Update) => void): () => void;

  /** With `onceKey`, a repeat of the same key adds nothing, also after a restart. */
  addItems(items: readonly NewItem[], onceKey?: string): Promise<void>;
  editItems(ids: readonly string[], changes: Partial<ItemDetails> & { place?: Place }): Promise<void>;
  tick(ids: readonly string[]): Promise<void>;
  /** Withdraws this person's own ticks. */
  untick(ids: readonly string[]): Promise<void>;
  /** Hides the items now and deletes them when the Undo expires. Resolves to the id that `undoDelete` takes. */
  deleteItems(ids: readonly string[]): Promise<string>;
  undoDelete(undoId: string): Promise<void>;

  /** Resolves to the new store's id. */
  addStore(notebookId: string, name: string): Promise<string>;
  editStore(id: string, changes: { name?: string; position?: number; aisleOrder?: readonly Aisle[] }): Promise<void>;
  deleteStore(id: string): Promise<void>;
  /** Moves a store's items into another store, in any notebook, and deletes it. */
  mergeStores(fromId: string, intoId: string): Promise<void>;

  /** The names last ticked by anyone, latest first. They arrive just after opening. Read from memory. */
  recentNames(): readonly RecentName[];
  onRecentNames(listener: () => void): () => void;
  forgetName(name: string): Promise<void>;

  /** Creates or reuses the share of one of the phone's own stores, or with null, of its own notebook. */
  share(storeId: string | null, memberName: string | null): Promise<Share>;
  /** Puts a share that the server does not know back on it, with the same link. Its members rejoin by themselves. */
  shareAfresh(shareId: string): Promise<Share>;
  previewInvite(invite: Invite): Promise<InvitePreview>;
  /**
   * Resolves, once the list has arrived, to where it is. `bringOwn` moves the phone's unshared lists into a joined
   * notebook.
   */
  accept(invite: Invite, options: { memberName: string | null; bringOwn: boolean }): Promise<Place>;
  /** Changes the name that others see in every share held. */
  renameMe(memberName: string | null): Promise<void>;
  /** Also replaces the share's link. */
  removeMember(shareId: string, memberId: string): Promise<void>;
  /** Leave and Stop first send the queue, deletes that wait for Undo included. `keepCopy` keeps the lists privately. */
  leave(shareId: string, options?: { keepCopy: boolean }): Promise<void>;
  stopSharing(shareId: string): Promise<void>;
  /** Fetches the shares that the token held before its database was lost, and resolves to their number. */
  recoverShares(): Promise<number>;
  dismissRecovery(): Promise<void>;
  setIntake(notebookId: string): Promise<void>;
  /** Moves a read-only copy's stores and items into the phone's own notebook. */
  adoptCopy(notebookId: string): Promise<void>;
  discardCopy(notebookId: string): Promise<void>;

  /**
   * One pull for a shared notebook, held open by the server for up to `wait` seconds. It also asks again about refused
   * and unknown shares. Rejects if it failed, or if none of the notebook's shares is in force.
   */
  pull(notebookId: string, options: { wait: number; signal?: AbortSignal }): Promise<void>;
  /** Resets the backoff and pushes what is queued. Resolves when that try has ended, well or not. */
  flush(): Promise<void>;

  /** Small private values kept beside the lists, such as the shopping trip. Read from memory. */
  memo(key: string): unknown;
  saveMemo(key: string, value: unknown): Promise<void>;

  /** Empties the database at once. Its shares are stopped or left in the background, and then the token is replaced. */
  erase(): Promise<void>;
  /** Stops timers and requests, and resolves when the last write has ended. */
  close(): Promise<void>;
}
