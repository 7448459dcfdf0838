import { detailEnd } from '../phrases/rule';
import { readPlace } from '../phrases/stores';
import type { Words } from '../words';
import { pattern } from '../words/pattern';
import { repairProduct, repairSpelling } from './products';
import { repairSmallWord } from './small-words';
import type { Repair } from './sounds';
import { repairStore } from './stores';

/** Places where a word makes sense, whatever it sounds like. */
const SENSIBLE = [
  '[#content] #ofSubject|some',
  'the [_] #variantEnd',
  'i|we|you [#content]',
  '[#unit] of',
  '#number [#unit|#size|#rating]',
  '[x] #number',
  '#number [to|or] #number',
  'at [least|most]',
  'for #titled #and [#titled]',
  '#edge [#commandVerb]',
  '#specific^grammar|#ofSubject|#relation',
].map((each) => pattern(each));
const opensDescription = pattern('#vague|#vagueNoun [#describingLink]');

function productEnd(words: Words, at: number): number {
  const end = words.product(at)?.end ?? 0;
  return end > at + 1 ? end : 0;
}

/** Where words end that make sense as they stand: a store, a person, a reason, a verb after its subject. */
function senseEnd(words: Words, at: number): number {
  const [detail, cue] = [words.detail(at), words.cue(at)];
  if (detail && (detail.value === 'purpose' ? words.is(at - 1).content : detail.value !== 'link'))
    return detailEnd(words, detail.end);
  if (opensDescription(words, at)) return detailEnd(words, at + 1);
  const brand = words.brandEnd(at) ?? 0;
  if (productEnd(words, at)) return productEnd(words, at);
  if (brand > at + 1 || (brand && words.is(brand).content)) return brand;
  const isOwner = words.lower(at).endsWith("'s") && !words.is(at).product && words.product(at + 1);
  if (isOwner || SENSIBLE.some((fits) => fits(words, at))) return at + 1;
  return readPlace(words, at)?.to ?? (cue && (cue.end > at + 1 || !words.is(at).and) ? cue.end : 0);
}

/** Makes the best of the repairs that a rule offers, but none to the words that `keptEnd` covers. */
function apply(words: Words, rule: (words: Words, at: number) => Repair[], keptEnd?: typeof senseEnd): Words {
  const isTaken = words.list.map(() => false);
  const repairs: Repair[] = [];
  words.list.forEach(({ is }, at) => {
    const end = words.knownEnd(at) ?? keptEnd?.(words, at);
    if (end) isTaken.fill(true, at, end);
    if (!is.break && !isTaken[at]) repairs.push(...rule(words, at));
  });
  return repairs
    .sort((a, b) => b.gain - a.gain)
    .filter(({ from, to }) => !isTaken.slice(from, to).includes(true) && isTaken.fill(true, from, to))
    .sort((a, b) => b.from - a.from)
    .reduce((repaired, { from, to, phrase }) => repaired.replace(from, to, phrase), words);
}

/** Puts right what a recognizer misheard. The household's own names are left as they are. */
export function repairSpeech(heard: Words): Words {
  const placed = apply(apply(heard, repairSmallWord, productEnd), repairStore);
  const named = apply(apply(placed, repairSpelling, productEnd), repairProduct, senseEnd);
  // A number shows by the product after it.
  return named === placed ? placed : apply(named, repairSmallWord, productEnd);
}
