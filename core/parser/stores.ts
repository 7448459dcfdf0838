import { lazy, remembered } from '../lexicon/memo';
import { keySet, wordKeys } from '../lexicon/keys';
import { entries, type Match } from './phrases';
import { productAt } from './products';
import { closestSound, soundOf, voice } from './sounds';
import { talkAt } from './talk';
import { claim, isNamePart, startsNumber, textOf, wordAt, type Token } from './tokens';
import type { ParseOptions } from './types';
import { GIVEN } from './words/notes';
import { CHAINS, KINDS_OF_SHOP, NOT_STORES, SHOP_WORDS } from './words/stores';
import { GENERAL_LISTS, LIST_NOUNS, LIST_PREPOSITIONS, OWNERS } from './words/talk';

const MAX_WORDS = 6;
const NOUNS = new Set(entries(LIST_NOUNS));
const PREPOSITIONS = new Set(entries(LIST_PREPOSITIONS));
const DETERMINERS = new Set(entries(OWNERS));
const GENERAL = new Set(entries(GENERAL_LISTS));
const PLACES = new Set(entries(NOT_STORES));
const shopWords = lazy(() => keySet(entries(SHOP_WORDS).join(' ')));
const givenWords = lazy(() => keySet(entries(GIVEN).join(' ')));
const wellKnown = lazy(() => voice([...entries(KINDS_OF_SHOP), ...entries(CHAINS)]));

/** Spaces don't count in a store's name, so that "wal mart" is Walmart. */
const storeKey = remembered((name) =>
  wordKeys(name)
    .filter((key, at) => at > 0 || key !== 'the')
    .join('')
    .replace(/s$/, ''),
);
const chainsByKey = lazy(() => new Map(entries(CHAINS).map((name) => [storeKey(name), name])));

/** An existing store or a chain, by the longest name that fits. */
function knownStore(tokens: readonly Token[], at: number, { stores = [] }: ParseOptions): Match<string> | undefined {
  let match: Match<string> | undefined;
  for (let end = at + 1; end <= at + MAX_WORDS && isNamePart(tokens[end - 1]) && tokens[end - 1]!.key !== ')'; end++) {
    const key = storeKey(textOf(tokens, at, end));
    const value = key && (stores.find((name) => storeKey(name) === key) ?? chainsByKey().get(key));
    if (value) match = { value, end };
  }
  return match && /^(?:store|wholesale)$/.test(wordAt(tokens, match.end)) ? { ...match, end: match.end + 1 } : match;
}

/** How far a name may be from a tab's and from a well-known store's, in edits for each sound. */
const NEAR = { tab: 0.3, wellKnown: 0.2, same: 0.07 };

function misheardStore(
  tokens: readonly Token[],
  at: number,
  { stores = [] }: ParseOptions,
  limit = 1,
): Match<string> | undefined {
  const tabs = voice(stores);
  const words: string[] = [];
  let best: (Match<string> & { distance: number }) | undefined;
  // A recognizer may put a comma inside a name that it doesn't know.
  for (let end = at + 1; end <= at + 4 && (isNamePart(tokens[end - 1]) || tokens[end - 1]?.lower === ','); end++) {
    words.push(tokens[end - 1]!.lower);
    const sound = soundOf(words);
    const close = closestSound(sound, tabs, NEAR.tab) ?? closestSound(sound, wellKnown(), NEAR.wellKnown);
    if (close && close.distance < (best?.distance ?? limit))
      best = { value: close.phrase, end, distance: close.distance };
  }
  return best;
}

/** A new store's name runs to its shop word, or else to the end of its segment or, in speech, the next product. */
function newStore(
  tokens: readonly Token[],
  at: number,
  spoken: boolean,
): (Match<string> & { isShop: boolean }) | undefined {
  if (PLACES.has(wordAt(tokens, at)) || startsNumber(tokens, at)) return undefined;
  let end = at;
  while (isNamePart(tokens[end]) && !talkAt(tokens, end) && !startsNumber(tokens, end)) {
    if (tokens[end]!.traits.glue && (spoken || end === at || tokens[end]!.key !== 'of')) break;
    end++;
  }
  if (end === at) return undefined;
  // "Juice from lemons" names a product, and so does "at toothpaste", a misheard "add".
  const isProduct = productAt(tokens, at)?.end === end && !shopWords().has(tokens[end - 1]!.key);
  if (isProduct && (at === 1 || tokens[end - 1]!.traits.plural)) return undefined;
  let shop = at;
  while (shop < end && !shopWords().has(tokens[shop]!.key)) shop++;
  const isShop = shop < end && shop < at + 4;
  while (isShop && shop + 1 < end && shopWords().has(tokens[shop + 1]!.key)) shop++;
  if (isShop && (spoken || productAt(tokens, shop + 1))) end = shop + 1;
  else if (spoken) for (let next = end - 1; next > at; next--) if (productAt(tokens, next)) end = next;
  return { value: textOf(tokens, at, end), end, isShop };
}

function readStore(tokens: readonly Token[], from: number, options: ParseOptions): Match<string> | undefined {
  const at = DETERMINERS.has(wordAt(tokens, from)) ? from + 1 : from;
  const known = knownStore(tokens, at, options);
  const fresh = newStore(tokens, at, options.spoken ?? false);
  if (known) return fresh?.isShop && fresh.end > known.end + 1 && !productAt(tokens, known.end) ? fresh : known;
  if (fresh && !fresh.isShop && givenWords().has(tokens[from - 2]?.key ?? '')) return undefined;
  if (!options.spoken || !fresh || (fresh.isShop && fresh.end === at + 1)) return fresh;
  const meant = misheardStore(tokens, at, options, fresh.isShop ? NEAR.same : 1);
  return meant && storeKey(meant.value) !== storeKey(fresh.value) ? meant : fresh;
}

/** Claims the phrase that ends in the word "list" at `noun`. Its value is the store that it names, if any. */
function markList(tokens: Token[], noun: number, options: ParseOptions): void {
  // A "shopping list pad" is a thing to buy.
  if ((productAt(tokens, noun)?.end ?? 0) > noun + 1) return;
  let name = noun;
  while (GENERAL.has(wordAt(tokens, name - 1))) name--;
  let start = name;
  const opens = (at: number): boolean => DETERMINERS.has(wordAt(tokens, at)) || PREPOSITIONS.has(wordAt(tokens, at));
  while (start > name - 4 && isNamePart(tokens[start - 1]) && !opens(start - 1)) start--;
  const general = PREPOSITIONS.has(wordAt(tokens, name)) && wordAt(tokens, name + 1) !== 'do';
  const known = general || start === name ? undefined : knownStore(tokens, start, options);
  if (general || !(opens(start - 1) || known) || (!known && talkAt(tokens, start))) start = name;
  if (wordAt(tokens, name) === 'store') name++;
  let store = '';
  if (start < name && !GENERAL.has(wordAt(tokens, start))) {
    store =
      (known ?? (options.spoken ? misheardStore(tokens, start, options) : undefined))?.value ??
      textOf(tokens, start, name);
  }
  if (DETERMINERS.has(wordAt(tokens, start - 1))) start--;
  if (PREPOSITIONS.has(wordAt(tokens, start - 1))) start--;
  // "Basket" and "cart" are things to buy as well.
  if (tokens[noun]!.key !== 'list' && ((store && !known) || !PREPOSITIONS.has(wordAt(tokens, start)))) return;
  let end = noun + 1;
  if (/^(?:for|of|at)$/.test(wordAt(tokens, end))) {
    const named = knownStore(tokens, DETERMINERS.has(wordAt(tokens, end + 1)) ? end + 2 : end + 1, options);
    if (named) [store, end] = [named.value, named.end];
    else while (GENERAL.has(wordAt(tokens, end + 1))) end += GENERAL.has(wordAt(tokens, end + 2)) ? 1 : 2;
  }
  claim(tokens, start, end, 'list', store);
}

/** Claims "to my … list", "from …", "at …" and a store's name as a heading. */
export function markStores(tokens: Token[], options: ParseOptions): void {
  for (let at = 0; at < tokens.length; at++) if (NOUNS.has(wordAt(tokens, at))) markList(tokens, at, options);
  for (let at = 0; at < tokens.length; at++) {
    const word = wordAt(tokens, at);
    if (word === 'from' || word === 'at' || word === '@') {
      const store = talkAt(tokens, at) ? undefined : readStore(tokens, at + 1, options);
      if (store) claim(tokens, at, store.end, 'store', store.value);
    } else if (word === 'to' || word === 'on' || word === '(') {
      const store = tokens[at + 1]?.traits.grammar ? undefined : knownStore(tokens, at + 1, options);
      if (store && word === 'to') claim(tokens, at, store.end, 'list', store.value);
      else if (store && word === 'on' && !isNamePart(tokens[store.end]))
        claim(tokens, at, store.end, 'store', store.value);
      else if (store && wordAt(tokens, store.end) === ')') claim(tokens, at, store.end + 1, 'store', store.value);
    } else if (tokens[at]!.lower === ':') {
      let start = at;
      while (isNamePart(tokens[start - 1])) start--;
      const store = knownStore(tokens, start, options);
      if (store?.end === at) claim(tokens, start, at + 1, 'list', store.value);
    }
  }
}
