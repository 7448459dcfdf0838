import { lazy } from '../../lexicon/memo';
import { newStore } from '../phrases/stores';
import { knownStore } from '../tokens/store-names';
import { entries } from '../words/format';
import { CHAINS, KINDS_OF_SHOP } from '../words/stores';
import type { Repair, Rule } from './rule';
import { closestSound, soundOf, voice } from './sounds';

/** How far a name may be from a tab's and from a well-known store's, in edits for each sound. */
const NEAR = { tab: 0.3, wellKnown: 0.2, same: 0.07 };
const MOST_WORDS = 4;
const wellKnown = lazy(() => voice([...entries(KINDS_OF_SHOP), ...entries(CHAINS)]));

/** "From cost go" and "on my tar get list". */
export const repairStoreName: Rule = (words, at) => {
  const { lower, is } = words.at(at);
  const list = is.determiner
    ? words.find(at + 1, at + MOST_WORDS, (word) => word.is.listNoun || word.is.generalList)
    : at;
  const isList = words.lower(list) === 'list' && list > at + 1;
  if (lower !== 'from' && lower !== 'at' && !isList) return undefined;
  const from = words.is(at + 1).determiner ? at + 2 : at + 1;
  const heard = words.cue(at) || knownStore(words, from) ? undefined : newStore(words, from);
  if (!heard || (heard.isShop && heard.end === from + 1) || words.is(from).generalList) return undefined;

  const tabs = voice(words.source.stores);
  let best: Repair | undefined;
  let least = heard.isShop ? NEAR.same : 1;
  // A recognizer may put a comma inside a name that it doesn't know.
  const limit = isList ? list : words.find(from, from + MOST_WORDS, (word) => word.is.break && word.lower !== ',');
  for (let to = from + 1; to <= limit; to++) {
    const sound = soundOf(words.text(from, to).split(' '));
    const close = closestSound(sound, tabs, NEAR.tab) ?? closestSound(sound, wellKnown(), NEAR.wellKnown);
    if (close && close.distance < least) [best, least] = [{ from, to, phrase: close.phrase }, close.distance];
  }
  return best;
};
