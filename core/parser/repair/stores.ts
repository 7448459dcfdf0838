import { lazy } from '../../lexicon/memo';
import { readPlace } from '../phrases/stores';
import { entries } from '../vocabulary/format';
import { CHAINS, KINDS_OF_SHOP } from '../vocabulary/stores';
import type { Words } from '../words';
import { knownStore } from '../words/store-names';
import { closest, soundOf, voice, type Repair } from './sounds';

/** How far a name may be from a tab's, from a well-known store's, and from either if it ends in "store" or the like. */
const EDITS_PER_SOUND = { tab: 0.33, wellKnown: 0.2, shop: 0.07 };
const wellKnown = lazy(() => voice([...entries(KINDS_OF_SHOP), ...entries(CHAINS)]));

/** "From cost go" and "on my tar get list". */
export function repairStore(words: Words, at: number): Repair[] {
  const place = words.is(at).glue && readPlace(words, at);
  const from = words.is(at + 1).determiner ? at + 2 : at + 1;
  if (!place || !place.text || words.is(from).shop || knownStore(words, from)) return [];
  const { tab, shop } = EDITS_PER_SOUND;
  const limits = words.is(place.to - 1).shop ? [shop, shop] : [tab, EDITS_PER_SOUND.wellKnown];
  // A recognizer may put a comma inside a name that it doesn't know.
  const end = words.find(from, from + 4, ({ is, lower }) => (is.break && lower !== ',') || is.list || is.generalList);
  return [voice(words.source.stores), wellKnown()].flatMap((names, index) =>
    words.list.slice(from, end).flatMap(({ is }, last) => {
      const sound = soundOf(words, from, from + last + 1);
      const limit = sound.length * limits[index]!;
      const { phrase, edits } = closest(sound, names, limit);
      return phrase && !is.break ? { from, to: from + last + 1, phrase, gain: limit - edits } : [];
    }),
  );
}
