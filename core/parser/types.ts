import type { Category } from '../lexicon/aisles';
import type { IconKey } from '../lexicon/icon-keys';

export interface ParseOptions {
  /** Names of the stores that exist. A match is returned in this spelling. */
  stores?: readonly string[];
  /** The text came from a recognizer, so its capitals mean little and mishearings may be repaired. */
  spoken?: boolean;
}

export interface ParsedItem {
  name: string;
  amount: string | null;
  store: string | null;
  category: Category;
  iconKey: IconKey;
}

export interface ParsedList {
  items: ParsedItem[];
  /** The text was longer than a transcript may be. */
  truncated: boolean;
  /** The text after the last whole item that fitted; empty unless `truncated`. */
  leftOut: string;
  /** The ends cut from names, amounts and store names that were over their limits. */
  clipped: string[];
}
