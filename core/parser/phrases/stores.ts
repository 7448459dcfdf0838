import type { Words } from '../words';
import { pattern, type Found, type Pattern } from '../words/pattern';
import { knownStore } from '../words/store-names';
import { phrase, type Phrase } from './phrase';

const MOST_WORDS = 4;

/** A new store's name runs to its shop word, or else to the end of its segment or, in speech, the next product. */
function newStoreEnd(words: Words, from: number): number | false {
  const end = words.find(from, words.length, ({ is, lower }, at) => {
    const isJoiningOf = lower === 'of' && at > from && !words.spoken;
    return is.break || is.number || words.cue(at) || (is.glue && !isJoiningOf);
  });
  const shop = words.find(from, end, ({ is }) => is.shop);
  const afterShop = words.find(shop, end, ({ is, lower }) => !is.shop && lower !== 'counter');
  if (shop < Math.min(end, from + MOST_WORDS)) return words.spoken || words.product(afterShop) ? afterShop : end;
  // "Juice from lemons" names a product, and so does "at toothpaste", a misheard "add".
  const isProduct = words.product(from)?.end === end && (from === 1 || words.is(end - 1).plural);
  if (end === from || isProduct || words.is(from).notStore || words.is(from - 2).gift) return false;
  return words.spoken ? words.find(from + 1, end, (_, at) => words.product(at)) : end;
}

/** The first of some patterns that fits. The part in braces names the store. */
function firstOf(...sources: string[]): Pattern<void> {
  const patterns = sources.map((source) => pattern(source, { NEW_STORE: newStoreEnd }));
  return (words, at) => patterns.reduce<Found | undefined>((found, each) => found ?? each(words, at), undefined);
}

const listAt = firstOf(
  '#listPreposition|#determiner|out of? #determiner? {STORE?} #generalList|to|get* #list !pad|pads',
  '#listPreposition|#determiner of? #determiner? {#content^generalList^list+ store?} #generalList* #list',
  '{} #generalList+ #list !pad|pads',
  '^content [{} #list]',
  // "Basket" and "notes" are things to buy as well, and "to order" is a verb.
  '!for #listPreposition of? #determiner {STORE?} #generalList* #listNoun',
  '#listPreposition {} cart|basket|groceries|shopping',
);
const listEndAt = firstOf('for|of|at {STORE}', 'for|of {} #generalList|to|get+');
const storeAt = firstOf('from|at|@ #determiner? {STORE|NEW_STORE}', 'on|in|off {PLAIN_STORE}');
const destinationAt = firstOf(
  '#listPreposition|by the? {PLAIN_STORE}',
  '[#listPreposition|by the {#content^shop? #content^shop? !LONG_PRODUCT #shop^room+}] !meat|counter',
);

const storeIn = (words: Words, { part }: Found): string =>
  (part.to > part.from && knownStore(words, part.from)?.value) || words.text(part.from, part.to);

/** A phrase that names a store or the list: "from Aldi", "to my shopping list", "under Costco". */
export function readPlace(words: Words, at: number): Phrase | undefined {
  if (words.is(at).content && !words.is(at).generalList && words.lower(at) !== '@') return undefined;
  const list = listAt(words, at);
  const end = list && (listEndAt(words, list.to) ?? list);
  if (list && end) return phrase('list', at, end.to, storeIn(words, end) || storeIn(words, list));
  const store = storeAt(words, at);
  const found = store ?? destinationAt(words, at);
  // "At home" is filler, and "at Home Depot" a store.
  if (!found || (words.cue(at) && (words.cue(at)!.end >= found.to || !knownStore(words, found.part.from))))
    return undefined;
  return phrase(store ? 'store' : 'list', at, found.to, storeIn(words, found));
}
