import type { Match, Words } from '../tokens';
import { isPlainlyStore, knownStore } from '../tokens/store-names';
import { isSeparator, isVerb, opensClause, phrase, type Phrase } from './phrase';

const MOST_WORDS = 4;

/** A new store's name runs to its shop word, or else to the end of its segment or, in speech, the next product. */
export function newStore(words: Words, from: number): (Match<string> & { isShop: boolean }) | undefined {
  if (words.is(from).notStore && !words.is(from + 1).shop) return undefined;
  let end = words.find(from, words.length, ({ is, lower }, at) => {
    const isJoiningOf = lower === 'of' && at > from && !words.spoken;
    return is.break || is.number || words.cue(at) || (is.glue && !isJoiningOf && !words.isAttached(at));
  });
  if (end === from) return undefined;
  // "Juice from lemons" names a product, and so does "at toothpaste", a misheard "add".
  const isProduct = words.product(from)?.end === end && !words.is(end - 1).shop;
  if (isProduct && (from === 1 || words.is(end - 1).plural)) return undefined;
  const shop = words.find(from, end, ({ is }) => is.shop);
  const afterShop = words.find(shop, end, ({ is }) => !is.shop);
  const isShop = shop < Math.min(end, from + MOST_WORDS);
  if (isShop && words.lower(afterShop) !== 'counter' && (words.spoken || words.product(afterShop))) end = afterShop;
  else if (words.spoken) end = words.find(from + 1, end, (_, at) => words.product(at));
  return { value: words.text(from, end), end, isShop };
}

/** The store after a "from" or "at" that stands at `at`. */
function storeAfter(words: Words, at: number): Match<string> | undefined {
  const from = words.is(at + 1).determiner ? at + 2 : at + 1;
  const [known, fresh] = [knownStore(words, at + 1) ?? knownStore(words, from), newStore(words, from)];
  if (known) return fresh?.isShop && fresh.end > known.end + 1 && !words.product(known.end) ? fresh : known;
  return fresh?.isShop || !words.is(at - 1).gift ? fresh : undefined;
}

/** "To my shopping list", "off the Costco list", "my list for Target". Its text is the store that it names, if any. */
function readList(words: Words, from: number, opensSegment: boolean): Phrase | undefined {
  const hasOf = words.lower(from + 1) === 'of' && /^(?:off|out)$/.test(words.lower(from));
  const owner = hasOf ? from + 2 : words.is(from).listPreposition ? from + 1 : from;
  const name = words.is(owner).determiner ? owner + 1 : owner;
  if (name === from && !opensSegment && !words.is(from).generalList) return undefined;
  const isToDo = (at: number): boolean => words.lower(at) === 'to' && /^(?:do|buy|get)$/.test(words.lower(at + 1));
  const isGeneral = (at: number): unknown => words.is(at).generalList || isToDo(at) || isToDo(at - 1);
  const noun = words.find(
    name,
    name + MOST_WORDS + 2,
    ({ is }, at) => is.break || (is.listNoun && !words.is(at + 1).listNoun),
  );
  // A "shopping list pad" is a thing to buy.
  if (!words.is(noun).listNoun || (words.product(noun)?.end ?? 0) > noun + 1) return undefined;

  const nameEnd = words.find(name, noun, ({ lower }, at) => isGeneral(at) && (lower !== 'store' || at === name));
  const known = knownStore(words, name);
  if (words.some(known?.end ?? name, noun, ({ is }, at) => is.grammar && !isGeneral(at))) return undefined;
  const isNew = nameEnd > name && !known;
  if (isNew && name === from) return undefined;
  // "Basket" and "notes" are things to buy as well, and "to order" is a verb.
  const isOwned = owner > from && (name > owner || /^(?:cart|basket|groceries|shopping)$/.test(words.lower(noun)));
  if (!words.at(noun).key.endsWith('list') && (isNew || !isOwned || (words.lower(from) === 'for' && !known)))
    return undefined;

  if (!/^(?:for|of|at)$/.test(words.lower(noun + 1)))
    return phrase('list', from, noun + 1, known?.value ?? words.text(name, nameEnd));
  const after = knownStore(words, noun + 2);
  const end = after?.end ?? words.find(noun + 2, words.length, (_, at) => !isGeneral(at));
  return phrase('list', from, end > noun + 2 ? end : noun + 1, (after ?? known)?.value ?? words.text(name, nameEnd));
}

/** "Under Costco", "for Target", "to the hardware store". */
function readDestination(words: Words, at: number): Phrase | undefined {
  const from = words.skip(at + 1, 'the');
  if (!words.is(from).content && !words.is(from + 1).content) return undefined;
  const known = knownStore(words, from);
  const fresh = !known && from > at + 1 ? newStore(words, from) : undefined;
  const store =
    known && isPlainlyStore(words, from, known)
      ? known
      : fresh?.isShop && !words.is(fresh.end - 1).room
        ? fresh
        : undefined;
  // "For Costco muffins" and "for the deli meat" go on as a name.
  if (!store || (words.product(from)?.end ?? 0) > store.end) return undefined;
  return phrase(/^(?:on|in)$/.test(words.lower(at)) ? 'store' : 'list', at, store.end, store.value);
}

/** A store's name with nothing to introduce it: "Costco: eggs", "Target, I need socks", "milk - Aldi". */
function readBareStore(words: Words, at: number): Phrase | undefined {
  const store = knownStore(words, at);
  if (!store || (at === 0 && !words.some(store.end, words.length, ({ is }) => !is.break))) return undefined;
  if (words.lower(store.end) === ':') return phrase('list', at, store.end, store.value);
  const standsAlone = words.is(store.end).break || opensClause(words.cue(store.end)?.value);
  return standsAlone && isPlainlyStore(words, at, store) && !words.product(at, store.end)
    ? phrase('store', at, store.end, store.value)
    : undefined;
}

/** A phrase that names a store or the list. */
export function readPlace(words: Words, at: number, before?: readonly Phrase[]): Phrase | undefined {
  const { lower, is } = words.at(at);
  if (is.number || words.isAttached(at) || (lower !== '@' && is.glue && words.isAttached(at + 1))) return undefined;
  const last = before?.[before.length - 1]?.kind;
  const opensSegment = !!before && (!last || isSeparator(last) || last === 'filler');
  const list = readList(words, at, opensSegment || isVerb(last));
  if (list || words.cue(at)) return list;
  if (lower === 'from' || lower === 'at' || lower === '@') {
    const store = storeAfter(words, at);
    return store && phrase('store', at, store.end, store.value);
  }
  if (is.listPreposition || lower === 'by') return readDestination(words, at);
  return opensSegment ? readBareStore(words, at) : undefined;
}
