import type { Merged } from './items/merge';

export type { OffItem, ParsedItem } from './items/merge';

export interface ParseOptions {
  /** Names of the stores that exist. A match is returned in this spelling. */
  stores?: readonly string[];
  /** The text came from a recognizer, so its capitals mean little and mishearings may be repaired. */
  spoken?: boolean;
  /** Offsets in spoken text before which the speaker paused. A pause is evidence for a boundary, not a rule. */
  pauses?: readonly number[];
  /** The household's own item names, which are never repaired. Pass the same array until it changes. */
  known?: readonly string[];
}

export interface ParsedList extends Merged {
  /** Pasted lines that have words but made no item, without their markup. `parseLine` makes items of one. */
  skipped: string[];
  /** The text was a question or a command that is not about adding or removing items. */
  isOtherRequest: boolean;
  /** The text was over the limit for a line or for the number of lines. */
  truncated: boolean;
  /** The text after the last whole item that fitted; empty unless `truncated`. */
  leftOut: string;
}
