// Verbs, numbers and units that a recognizer is known to take for other words, put right where their place shows it.
import { lazy, remembered } from '../../lexicon/memo';
import { entries, pairTree } from '../vocabulary/format';
import { ALIKES, COMMON_UNITS } from '../vocabulary/heard';
import type { Words } from '../words';
import { isEveryday } from '../words/kinds';
import { pattern, type Step } from '../words/pattern';
import { closest, soundOf, voice, type Repair } from './sounds';

const GOES_WITH_PRODUCE = ['dairy', 'deli', 'pantry', 'baking'];
const EDITS_PER_UNIT_SOUND = 0.36;

const STEPS: Record<string, Step<void>> = {
  OPENING: (words, at) => words.is(at - 1).break || words.is(at - 1).beforeItem || words.at(at).afterPause,
  PLURAL: (words, at) => words.is((words.product(at)?.end ?? 0) - 1).plural,
  PRODUCE: (words, at) => STEPS.PLURAL!(words, at) && words.product(at)!.value.category === 'produce',
  EVERYDAY: (words, at) => [words.product(at)].some((product) => product && isEveryday(product.value)),
  JOINING: (words, at) => (words.replace(at, at + 1, 'and').product(at - 1)?.end ?? 0) > at + 1,
  // In "beer for apples" the "for" is a number, but not in "dip for carrots".
  COUNTING: (words, at) =>
    words.some(0, at, ({ is }) => is.number) ||
    !GOES_WITH_PRODUCE.includes(words.at(at - 1).products?.value?.category ?? 'deli'),
};

/** Where each list of sound-alikes applies. */
const PLACES: [keyof typeof ALIKES, string][] = [
  ['add', '#edge [ALIKE] !the|@add ^edge+ to _+ #list'],
  ['add', '#edge [!that|and|had|bad ALIKE] !STORE #number|#article? #unit? of? PRODUCT !#shop'],
  ['opening', '#edge [ALIKE] !the'],
  ['amount', '[OPENING ALIKE]'],
  ['amount', '#product [ALIKE]'],
  ['and', '#content [JOINING ALIKE]'],
  ['unit', '#number|hundred|a [ALIKE] of PRODUCT'],
  ['product', '[OPENING ALIKE] #break|#afterItem|EVERYDAY'],
  ['product', '#number [!t ALIKE] #break|#afterItem'],
  ['kind', 'the [ALIKE] one'],
  ['percent', '#number [ALIKE] one|1|milk'],
  ['number', '[OPENING ALIKE] #unit'],
  ['number', '#content^number [ALIKE] #unit of'],
  // "For tacos we need…" gives a reason, and "free range eggs" has no number.
  ['number', '[OPENING !free ALIKE] #describing|#further? PLURAL PRODUCT ,? !,|@subject|@add'],
  ['number', '[OPENING ALIKE] PRODUCE'],
  ['number', '#content^number|one [to|too] #describing? PLURAL PRODUCT'],
  ['number', '#content^number [COUNTING !free ALIKE] #describing? PRODUCE'],
];

const rules = lazy(() =>
  PLACES.map(([list, source]) => {
    const alikes = pairTree(ALIKES[list])();
    return { alikes, fits: pattern(source, { ...STEPS, ALIKE: (words, at) => words.phrase(alikes, at)?.end }) };
  }),
);
const rulesAt = remembered((word) => rules().filter(({ alikes }) => alikes.next!.has(word)));
const mayBeUnit = pattern('a|the|#number [#stranger^form] of #modifier? EVERYDAY', STEPS);
const commonUnits = lazy(() => voice(entries(COMMON_UNITS)));

/** "By milk", "for tomatoes" and "a bank of rice". */
export function repairSmallWord(words: Words, at: number): Repair[] {
  const sound = mayBeUnit(words, at) && soundOf(words, at, at + 1);
  const unit = sound && closest(sound, commonUnits(), EDITS_PER_UNIT_SOUND * sound.length).phrase;
  if (unit) return [{ from: at, to: at + 1, phrase: unit, gain: 1 }];
  return rulesAt(words.lower(at)).flatMap(({ alikes, fits }) => {
    const heard = words.phrase(alikes, at);
    return heard && fits(words, at) ? { from: at, to: heard.end, phrase: heard.value, gain: 1 } : [];
  });
}
