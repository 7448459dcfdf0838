import type { PackedChange, PackedItem } from '../model/packed';
import type { StoreRow } from '../model/rows';
import type { Removal } from '../model/types';
import type { ShareDenial } from './errors';

/** The caller's cursor for this notebook, if it has one. */
interface Since {
  since?: string;
}

/** POST /shares */
export interface CreateRequest extends Since {
  /**
   * The owner's own id for the notebook, or the one in `ListedShare`. It names a notebook only together with the
   * owner's token.
   */
  notebookId: string;
  /** The store to share, or null for the whole notebook. */
  store: StoreRow | null;
  /** With `removals`, makes a share that the server has lost again, with the same link. Ignored if the id is known. */
  shareId?: string;
  removals?: readonly Removal[];
  name?: string | null;
}

/** POST /shares/:id/accept */
export interface AcceptRequest extends Since {
  secret: string;
  name?: string | null;
  preview?: boolean;
}

/** POST /shares/:id/leave */
export type LeaveRequest = Since;

/** GET /shares/:id/changes */
export interface PullQuery extends Since {
  /** Seconds to hold the request open while nothing changes. */
  wait?: number;
}

/** POST /shares/:id/changes */
export interface PushRequest extends Since {
  changes: readonly PackedChange[];
}

/** DELETE /shares/:id. Without `erase` it answers with the final `Changes`, as often as it is asked. */
export interface StopQuery extends Since {
  /** The owner has the final state, so the server forgets the share and what no other share covers. */
  erase?: boolean;
}

/** DELETE /shares/:id/members/:memberId. It answers with `Changes`. */
export interface RemoveQuery extends Since {
  /** The removal's time and id. Repeating it does nothing, even if the person has been invited back. */
  at?: number;
}

export interface MemberInfo {
  id: string;
  name: string;
  role: 'owner' | 'member';
  joinedAt: number;
}

export interface ShareInfo {
  id: string;
  storeId: string | null;
  /** Only its owner still sees a stopped share, until it is erased. */
  stopped: boolean;
  /** The invite's current secret. Null for a member while the first link stands: the server keeps only its hash. */
  secret: string | null;
  /** Only for the owner, whose phone repeats those that a restore loses. */
  removals?: readonly Removal[];
  members: readonly MemberInfo[];
}

/** What changed since the caller's cursor, or without a cursor that the server knows, the open list. */
export interface Changes {
  cursor: string;
  /** The server's time. */
  now: number;
  /** Differs after each start of the server. */
  epoch: string;
  /** The cursor was unknown: the server may have lost rows, and the caller should send all that it holds. */
  reset: boolean;
  /** Not every item fitted, so the caller should pull again with this cursor. */
  more?: true;
  /** Why each share that the cursor named, and that the reply does not cover, is not held. */
  missing?: Readonly<Record<string, ShareDenial>>;
  /** Every share that the reply covers, or null when they and their members are as the cursor left them. */
  shares: readonly ShareInfo[] | null;
  stores: readonly StoreRow[];
  items: readonly PackedItem[];
}

export interface AcceptReply extends Changes {
  shareId: string;
  notebookId: string;
  /** The caller's public id. */
  memberId: string;
}

export interface CreateReply extends AcceptReply {
  inviteLink: string;
}

export interface PreviewReply {
  storeName: string | null;
  storeNames: readonly string[];
  ownerName: string;
  /** Lines, as the page shows them. */
  itemCount: number;
}

export interface ListedShare extends PreviewReply, Pick<ShareInfo, 'id' | 'storeId' | 'stopped'> {
  notebookId: string;
  role: MemberInfo['role'];
}

/** GET /shares: what a token holds, for a phone that has lost its database. */
export interface ListReply {
  memberId: string;
  /** What invite links start with. */
  origin: string;
  shares: readonly ListedShare[];
}

export type Refusal =
  'invalid' | 'not-allowed' | 'too-many-items' | 'too-many-stores' | 'notebook-full' | 'server-full';
export type ChangeResult = 'ok' | Refusal;

export interface PushReply extends Changes {
  /** One for each change, in order. Empty after a `reset`, when nothing was applied. */
  results: readonly ChangeResult[];
}

/** The reply to a leave and to an erase. */
export interface DoneReply {
  /**
   * False if a leave did nothing because its cursor was unknown: the caller should first send the ticks that it holds.
   */
  ok: boolean;
}
