import type { Item, Place } from '../../model/types';
import type { Outline } from '../../replica';
import type { Phone } from './phone';

// What people did and saw in one run. The checks use only this, the screens and the traffic, never a replica's insides.

/** Each add has a picture of its own, which follows it through renames and new ids. */
export function keyOf(item: Item): string {
  return item.iconKey;
}

export function isIn(share: Place, place: Place): boolean {
  return place.notebookId === share.notebookId && (share.storeId === null || share.storeId === place.storeId);
}

export function sharesOver({ shares }: Outline, place: Place): string[] {
  return shares.filter((share) => isIn(share, place)).map(({ id }) => id);
}

export function kindOf(outline: Outline, notebookId: string) {
  return outline.notebooks.find(({ id }) => id === notebookId)?.kind;
}

/** The true time, and how often the server had lost data by then. */
export interface Moment {
  at: number;
  losses: number;
}

/** One add, under all the ids that it has had. */
export class Add {
  readonly ids = new Set<string>();
  readonly names = new Set<string>();
  /** The amounts that it has shown, other than as "two more". */
  readonly totals = new Set<string | null>();
  readonly shareIds = new Set<string>();
  /** The ticks and deletes of it that stand. */
  finishes = 0;
  /** When someone last ticked or deleted it, by the true time. */
  finishedAt = 0;
  wasEdited = false;
  /** Someone moved or copied it, and it went on under a second id. */
  wasCopied = false;
  /** It went from a phone whose owner left its share. */
  wasLeft = false;

  constructor(
    readonly first: Item,
    /** By the true time. */
    readonly at: number,
  ) {}
}

/** One person's tick of one row. */
export interface Tick {
  by: Phone;
  item: Item;
  /** What the line showed. */
  amount: string | null;
  /** By the true time. */
  at: number;
  shareIds: readonly string[];
  isWithdrawn: boolean;
}

export interface Removal {
  shareId: string;
  member: Phone;
  /** The links that it puts an end to. */
  oldLinks: ReadonlySet<string>;
  /** How often the server had lost data when the owner asked for it. */
  losses: number;
  isConfirmed: boolean;
  wasTold: boolean;
}

/** What one person did and saw. */
export class Person {
  /** Texts that this phone may send: it has shown them in a shared place, or the server sent them. */
  readonly releasedTexts = new Set<string>();
  readonly privateTexts = new Set<string>();
  /** Stores that the person asked to share, and null for their notebook. */
  readonly offeredStoreIds = new Set<string | null>();
  readonly movedKeys = new Set<string>();
  wantsToBringOwn = false;
  readonly openedLinks = new Set<string>();
  readonly leftShareIds = new Set<string>();
  /** By id, with the ticker if the screen named them. */
  readonly seenTicked = new Map<string, { key: string; by: Phone | undefined }>();
  /** The names that a copy listed as not sent. */
  readonly toldUnsent = new Set<string>();
}
