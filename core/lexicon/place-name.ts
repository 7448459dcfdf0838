import { chooseHead } from './head';
import { clauseKeys, covers, findMentions, isShort, longestAt } from './mentions';
import { applyModifiers } from './modifiers';
import { products, type Entry, type Placement } from './phrase-tree';
import { respell } from './spelling';

/** No real name runs longer, and what follows wouldn't change the aisle. */
const MAX_CHARACTERS = 200;
const UNKNOWN: Placement = { category: 'other', iconKey: 'aisle-other' };
const PEPPER: Placement = { category: 'baking', iconKey: 'spice' };

/** The entry for the whole name, even when a word of it was split in two ("pop corn"). */
function exactEntry(keys: string[]): Entry | undefined {
  const whole = longestAt(products(), keys, 0, 'product');
  return whole?.end === keys.length ? whole.entry : products().branch(keys.join(''))?.value;
}

function place(name: string): Placement | Entry {
  const keys = clauseKeys(name);
  const exact = exactEntry(keys);
  if (exact) return exact;

  let words = keys;
  let mentions = findMentions(name, words);
  // Guessing at spellings is slow and can be wrong, so it is kept for short names with no known product.
  if (isShort(keys) && mentions.every(({ kind }) => kind === 'clue')) {
    const clues = mentions;
    words = keys.flatMap((key, at) => (clues.some((clue) => covers(clue, at)) ? [key] : respell(key)));
    mentions = findMentions(name, words);
  }
  return applyModifiers(chooseHead(mentions, words) ?? UNKNOWN, words, mentions);
}

/** The aisle and picture for any name: its own entry, or else that of its head word, moved by its modifiers. */
export function placeName(name: string): Placement {
  const placed = place(name.slice(0, MAX_CHARACTERS));
  // The one product whose plural, which keys fold away, is sold in another aisle.
  const isSpice = 'phrase' in placed && placed.phrase === 'peppers' && !/peppers|fresh/i.test(name);
  const { category, iconKey } = isSpice ? PEPPER : placed;
  return { category, iconKey };
}
