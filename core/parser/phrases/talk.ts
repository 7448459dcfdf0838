import { pattern } from '../words/pattern';
import { knownStore } from '../words/store-names';
import { isName, isOnlyEntries, isPadding, isSentenceWord, isVerb, lastBut, lastOf, phrase } from './phrase';
import type { Context, Rule } from './rule';
import { readPlace } from './stores';

const storeName = ({ words, from }: Context): unknown => knownStore(words, from)?.value;
const standsAlone = pattern('[_+] #list|#break^edge|@cue');

export const PLACE_RULES = [
  [
    'from|at the? there|same place|store|shop?',
    'store',
    ({ before }) => before.findLast(({ kind }) => kind === 'store')?.text,
  ],
  ['#listPreposition|#determiner|#generalList|#list|out|at|by|@', ({ words, from }) => readPlace(words, from)],
  // A store's name with nothing to introduce it: "Costco: eggs", "Target, I need socks", "milk - Aldi".
  ['^content [!#number STORE #generalList* #list|stuff|things|items]', 'list', storeName],
  [
    '^content^glue [!#number PLAIN_STORE] #break|REQUEST',
    'store',
    (f) => (f.from > 0 || standsAlone(f.words, 0)) && storeName(f),
  ],
  [
    '#edge [{#content^product? #shop^room} #list|SPOKEN] ,|: #content',
    'store',
    ({ words, part }) => words.text(part.from, part.to),
  ],
  ['ENTRY AFTER_NAME [#titled] #edge', 'store', (found) => !found.words.is(found.from).product && storeName(found)],
] satisfies Rule[];

const takesObject = pattern('_ #determiner|#pronoun|me|us|everything|all');
const hasParticle = pattern('_ !of _|,+ #particle');

/** "Stick" is the verb in "stick butter on the list", and "clear" in "clear my list". */
function actsAsVerb({ words, from, before, item }: Context): unknown {
  const last = lastBut(before, isPadding)?.kind;
  if ((words.product(from)?.end ?? 0) > from + 1) return false;
  if (takesObject(words, from)) return last !== 'name' || !words.lastProduct(from - 1, from + 1);
  if (isName(last) || (isVerb(last) && words.lower(from - 1) !== 'to')) return false;
  const isCommand = words.spoken && words.is(from).commandVerb && !item && !words.is(from + 1).tool;
  // After "add milk and", the list at the end belongs to "add".
  return isSentenceWord(last) || isCommand || (hasParticle(words, from) && !(item && lastOf(before, isVerb)));
}

/** The word after "we" or "could" that is no product is a verb that the vocabulary lacks: "may I suggest". */
function isUnlistedVerb({ words, from, before }: Context): boolean {
  const last = lastBut(before, isPadding)?.kind;
  const followsTo = words.lower(from - 1) === 'to' && isVerb(last) && !words.is(from + 1).break;
  const mayBeName = words.product(from) ?? words.is(from).modifier;
  return (isSentenceWord(last) || followsTo) && (!mayBeName || words.is(from + 1).determiner) && !isOnlyEntries(words);
}

const isFirstVerb = ({ words, from }: Context): boolean =>
  !words.brandEnd(from) &&
  !words.product(from) &&
  !words.some(0, words.length, (_, at) => isVerb(words.cue(at)?.value));

/** Whether the words after "no" say the item again: "milk, no, oat milk". */
export const repeatsItem = ({ words, from, item }: Context): boolean =>
  words.some(from + 1, from + 5, ({ key }) => key === words.at(item.to - 1).key);

/** Small words that a verb earlier in the line gives another sense. */
export const LINK_RULES = [
  // "Don't get milk or eggs" and "replace milk with oat milk".
  ['or|nor', 'and', ({ words, before }) => before.some(({ from }) => /^(?:don't|no|not)$/.test(words.lower(from)))],
  ['with|for|to', 'add', ({ before }) => lastOf(before, isVerb)?.kind === 'replace'],
  // With nothing in its place, "replace the sponges" asks for new ones.
  ['@replace', 'add', ({ words, to }) => !words.some(to, words.length, ({ lower }) => /^(?:with|for|to)$/.test(lower))],
  ['#list [called|named|item]', 'small'],
  ['[all #number] from|at', 'small'],
] satisfies Rule[];

/** Verbs, filler and the other phrases of vocabulary/cues.ts. */
export const TALK_RULES = [
  // Typed capitals show a brand: "Hello Toothpaste". Nor is "40 mm" a hum.
  ['WRITTEN [#brandOpener#titled] #titled#content|#titled#loose', 'name'],
  ['WRITTEN #edge [not] #content', 'name'],
  ['WRITTEN _|, [#brandOpener#titled] #content', 'name'],
  ['#number [mm]', 'name'],
  ['hey|hi|hello !PRODUCT #stranger', 'filler', ({ words, from }) => words.cue(from)],
  // The "new" of "a New York strip" is no filler.
  ['[a] LONG_PRODUCT', 'small', ({ words, from }) => words.cue(from)],
  ['@cue', ({ words, from, to }) => phrase(words.cue(from)!.value, from, to)],
  // "No" takes something back after an item, but not in "no pulp orange juice".
  ['^edge [no] ^content^edge|#number', 'correction'],
  ['AFTER_ANY_ITEM [no]', 'correction', repeatsItem],
  ['^determiner [!ATTACHED #maybeVerb] !ATTACHED ^break^and', 'verb', actsAsVerb],
  // "Attach milk to the list" has a verb that the vocabulary lacks, or that was misheard.
  [
    'SPOKEN #edge|please [#stranger] PRODUCT|#determiner|some _* to|on|onto #determiner #generalList* #list',
    'add',
    isFirstVerb,
  ],
  ['^number [at|by #number !PRODUCT #clock|:*]', 'filler'],
  // One slash offers a choice, and several with spaces around them make a list.
  ['!ATTACHED /', 'break', ({ words }) => words.text(0, words.length).split(' / ').length > 2],
  ['!ATTACHED =', 'break'],
  ["!is|are|if|there's #grammar^glue|to|not|already|even [#content^number]", 'small', isUnlistedVerb],
] satisfies Rule[];
