import type { Aisle, Category } from '../lexicon/aisles';
import type { AmountKind } from './rows';

// The lists as the app sees them. What is stored and synced for an item is `ItemFields`, in rows.ts.

/** What a person can change on an item, its store aside. */
export interface ItemDetails {
  name: string;
  amount: string | null;
  category: Category;
  /** A plain string, since a newer phone may send a picture that this one lacks. */
  iconKey: string;
}

/** A page to put things on: a store, or with no store, a notebook's own part of All. */
export interface Place {
  notebookId: string;
  storeId: string | null;
}

/** A place, or a store to be made in a notebook when the item is saved. */
export type Destination = Place | { notebookId: string; newStore: string };

/** An open row. Rows of one place and name show as one line. */
export interface Item extends ItemDetails, Place {
  id: string;
  createdAt: number;
  /** When the amount was last set, so that a line can show the newest. */
  amountAt: number;
  amountKind: AmountKind;
}

export interface Store {
  id: string;
  notebookId: string;
  name: string;
  /** The name that this person knew, if someone else has renamed the store since. */
  renamedFrom: string | null;
  /** Tab order within its notebook; may be fractional. */
  position: number;
  aisleOrder: readonly Aisle[];
  createdAt: number;
}

/** A change that the server had not acknowledged when its share ended. */
export interface UnsentChange {
  name: string;
  kind: 'added' | 'changed' | 'ticked' | 'deleted';
}

export interface Notebook {
  id: string;
  /** A `copy` is read-only: what is left of a share that has ended, or the items that no server would take. */
  kind: 'own' | 'joined' | 'copy';
  ownerName: string | null;
  /** The person moved their own lists into this joined notebook. */
  broughtOwn: boolean;
  /** This copy is the one for items that no server would take. */
  holdsUnsentItems: boolean;
  /** Empty except in a copy. */
  unsent: readonly UnsentChange[];
}

export interface Member {
  id: string;
  /** The name they gave, or "Member 2". */
  name: string;
  role: 'owner' | 'member';
  joinedAt: number;
  isMe: boolean;
}

/** An owner's removal of a member. Its time is its id, so that a repeated request does nothing. */
export type Removal = readonly [memberId: string, at: number];

/** A grant on one store, or with no store, on the whole notebook. */
export interface Share extends Place {
  id: string;
  role: Member['role'];
  /**
   * `refused`: the server turns this phone away for now. `unknown`: it has never heard of the share, so it runs on
   * wrong or lost data. Either way the phone keeps the list and its queue, and goes on asking.
   */
  condition: 'in-force' | 'refused' | 'unknown';
  /** Empty for a member whose database was lost, until the link is replaced. */
  inviteLink: string;
  members: readonly Member[];
}

/** The parts of an invite link. */
export interface Invite {
  origin: string;
  shareId: string;
  secret: string;
}
