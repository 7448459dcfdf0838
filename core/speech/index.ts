import { parseList, type ParsedItem, type ParsedList, type ParseOptions } from '../parser';
import type { Transcript } from './transcript';

export type { Transcript } from './transcript';

export interface HeardItem extends ParsedItem {
  isDoubted: boolean;
  /** At most three, the likeliest first. An item that is not doubted may have some too. */
  otherReadings: ParsedItem[];
}

export interface HeardList extends ParsedList {
  items: HeardItem[];
}

/** Turns what a recognizer heard into items. */
export function parseSpeech({ text }: Transcript, options: ParseOptions = {}): HeardList {
  const list = parseList(text, { ...options, spoken: true });
  return { ...list, items: list.items.map((item) => ({ ...item, isDoubted: false, otherReadings: [] })) };
}
