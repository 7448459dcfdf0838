import type { Change } from '../model/changes';
import type { PackedItem } from '../model/packed';
import type { StoreRow } from '../model/rows';

/** The caller's cursor for this notebook, if it has one. */
interface Since {
  since?: string;
}

/** POST /shares */
export interface CreateRequest extends Since {
  /** The owner's own id for the notebook. It names a notebook only together with the owner's token. */
  notebookId: string;
  /** The store to share, or null for the whole notebook. */
  store: StoreRow | null;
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
  changes: readonly Change[];
}

/** DELETE /shares/:id. Without `erase` it answers with the final `Changes`, as often as it is asked. */
export interface StopQuery extends Since {
  /** The owner has the final state, so the server forgets the share and what no other share covers. */
  erase?: boolean;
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
  itemCount: number;
}

export type Refusal = 'invalid' | 'not-allowed' | 'too-many-items' | 'too-many-stores';
export type ChangeResult = 'ok' | Refusal;

export interface PushReply extends Changes {
  /** One for each change, in order. Empty after a `reset`, when nothing was applied. */
  results: readonly ChangeResult[];
}

/** The reply to a leave and to an erase. */
export interface DoneReply {
  /** False if a leave did nothing because its cursor was unknown: the caller should first send the ticks that it holds. */
  ok: boolean;
}
