import { lazy, remembered } from '../../lexicon/memo';
import { storeKey } from '../../model/store-key';
import { entries } from '../vocabulary/format';
import { CHAINS } from '../vocabulary/stores';
import type { Match, Words } from './sequence';

const MOST_WORDS = 6;
const keyOf = remembered(storeKey);
const chains = lazy(() => new Map(entries(CHAINS).map((name) => [keyOf(name), name])));

/** The household's store or the chain of this name, as its tab reads. */
export function storeNamed(name: string, stores: readonly string[]): string | undefined {
  const key = keyOf(name);
  return stores.find((store) => keyOf(store) === key) ?? chains().get(key);
}

/** The household's store or the chain that starts at `from`, by the longest name that fits. */
export function knownStore(words: Words, from: number): Match<string> {
  for (let end = words.find(from, from + MOST_WORDS, ({ is }) => is.break); end > from; end--) {
    const value = storeNamed(words.text(from, end), words.source.stores);
    if (value && !words.isAttached(end)) return { value, end: words.is(end).afterStore ? end + 1 : end };
  }
  return undefined;
}

/** The same, if the name means the store with no "from" before it. Staples, Boots and Giant need a tab for that. */
export function plainStore(words: Words, from: number): Match<string> {
  const store = knownStore(words, from);
  const isWord = store && (words.product(from)?.end ?? (words.is(from).modifier ? from + 1 : 0)) >= store.end;
  return isWord && !words.source.stores.includes(store.value) ? undefined : store;
}
