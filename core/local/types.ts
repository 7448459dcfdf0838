import type { ProblemCode } from '../model/problem';
import type { Destination, Item, ItemDetails, Notebook, Place, Share, Store } from '../model/types';

export interface NewItem extends ItemDetails {
  destination: Destination;
  /** The amount is added to the line's: 3 and "2 more" give 5. */
  more?: boolean;
  /** The amount stands beside the line's: "500 g + 200 g". */
  keepBoth?: boolean;
}

/** A line as it was when someone ticked it. */
export interface RecentName extends ItemDetails {
  place: Place;
}

export interface SyncStatus {
  /** Shared changes that the server has not acknowledged. */
  pending: number;
  /** The last push failed, or pulls keep failing. */
  failing: boolean;
}

/** Everything but the items: small enough to be sent whole whenever any of it changes. */
export interface Outline {
  /** The phone's own first, then the others from the oldest. */
  notebooks: readonly Notebook[];
  stores: readonly Store[];
  /** Shares that have not ended, whatever their condition. */
  shares: readonly Share[];
  /** The notebook that takes new storeless items and new stores. */
  intakeId: string;
  /** The database is new but its token is not, so the server may have shares to bring back. */
  canRecover: boolean;
}

export interface ClosedItem {
  id: string;
  /** Null when it was deleted or moved away. */
  tickedBy: { isMe: boolean; name: string | null } | null;
}

export type Notice =
  /** The server refused a change. A refused add is kept in a private place; `kept` names those items. */
  | { kind: 'refused'; code: ProblemCode; kept: readonly string[] }
  | { kind: 'share-ended'; copyId: string; why: 'stopped' | 'removed' }
  /** Two stores became one, or an item's store got another id. */
  | { kind: 'store-merged'; fromId: string; intoId: string }
  /** Someone else gave a store another name. */
  | { kind: 'store-renamed'; storeId: string; from: string; to: string; by: string | null }
  /** The lists came back from a backup without their token, so shares must be joined or made again. */
  | { kind: 'identity-lost' };

/** What one saved transaction changed on screen. */
export interface Update {
  /** Open items that are new or different. */
  items: readonly Item[];
  closed: readonly ClosedItem[];
  outline: Outline | null;
  status: SyncStatus;
  notices: readonly Notice[];
}

export interface Snapshot {
  items: readonly Item[];
  outline: Outline;
  status: SyncStatus;
}

export interface InvitePreview {
  /** Null for a whole notebook. */
  storeName: string | null;
  ownerName: string;
  storeNames: readonly string[];
  itemCount: number;
  /** Where it already is on this phone, when the person is a member or the owner. */
  held: Place | null;
}
