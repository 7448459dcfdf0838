import { nameKey } from '../lexicon';
import { parseList, type ParsedItem, type ParsedList, type ParseOptions } from '../parser';
import { overlap, type Doubt, type Transcript } from './transcript';

export type { Transcript } from './transcript';

export interface HeardItem extends ParsedItem {
  isDoubted: boolean;
  /** At most three, the likeliest first. An item that is not doubted may have some too. */
  otherReadings: ParsedItem[];
}

export interface HeardList extends ParsedList {
  items: HeardItem[];
}

const MOST_READINGS = 3;
/** An item is marked when the chance that it was something else is at least this. */
const DOUBTED = 0.2;

const isSame = (a: ParsedItem, b: ParsedItem): boolean =>
  a.amount === b.amount &&
  a.store === b.store &&
  nameKey(a.name).replace(/ /g, '') === nameKey(b.name).replace(/ /g, '');

/** The items that would stand in the doubted words' place, or beside it, if the other words were the right ones. */
function itemsInstead(
  { text, pauses }: Transcript,
  { start, end, instead }: Doubt,
  options: ParseOptions,
): ParsedItem[] {
  if (instead === null) return [];
  const growth = instead.length - (end - start);
  const moved = pauses.flatMap((offset) => (offset <= start ? offset : offset >= end ? offset + growth : []));
  return parseList(text.slice(0, start) + instead + text.slice(end), { ...options, pauses: moved }).items;
}

/** Turns what a recognizer heard into items. A doubt counts only against the items that it would change. */
export function parseSpeech(transcript: Transcript, given: ParseOptions = {}): HeardList {
  const options = { ...given, spoken: true };
  const list = parseList(transcript.text, { ...options, pauses: transcript.pauses });
  const found = list.items.map((item) => ({ item, chance: 0, readings: [] as ParsedItem[] }));

  for (const doubt of [...transcript.doubts].sort((a, b) => b.chance - a.chance)) {
    const others = itemsInstead(transcript, doubt, options);
    const changed = found.filter(({ item }) => !others.some((other) => isSame(other, item)));
    const lost = changed.filter(({ item }) => overlap(item.span, doubt));
    // A reading that takes in a neighbour's words cannot stand in for one chip.
    const gained =
      lost.length < changed.length ? [] : others.filter((other) => !list.items.some((item) => isSame(other, item)));
    lost.forEach((each, index) => {
      each.chance += doubt.chance;
      const reading = gained[index];
      if (reading && !each.readings.some((other) => isSame(other, reading))) each.readings.push(reading);
    });
  }

  const items = found.map(({ item, chance, readings }) => ({
    ...item,
    isDoubted: chance >= DOUBTED,
    otherReadings: readings.slice(0, MOST_READINGS),
  }));
  return { ...list, items };
}
