import { lazy, remembered } from '../../lexicon/memo';
import { storeKey } from '../../model/store-key';
import { entries } from '../words/format';
import { CHAINS } from '../words/stores';
import type { Match, Words } from './words';

const MOST_WORDS = 6;
const keyOf = remembered(storeKey);
const chains = lazy(() => new Map(entries(CHAINS).map((name) => [keyOf(name), name])));

/** The household's store or the chain of this name, as its tab reads. */
export function storeNamed(name: string, stores: readonly string[]): string | undefined {
  const key = keyOf(name);
  return stores.find((store) => keyOf(store) === key) ?? chains().get(key);
}

/** The household's store or the chain that starts at `from`, by the longest name that fits. */
export function knownStore(words: Words, from: number): Match<string> | undefined {
  for (let end = words.find(from, from + MOST_WORDS, ({ is }) => is.break); end > from; end--) {
    const value = storeNamed(words.text(from, end), words.source.stores);
    if (value && !words.isAttached(end))
      return { value, end: /^(?:store|wholesale|run|trip)$/.test(words.lower(end)) ? end + 1 : end };
  }
  return undefined;
}

/** Whether a store's name means the store with no "from" before it. Staples, Boots and Giant need a tab for that. */
export const isPlainlyStore = (words: Words, from: number, { value, end }: Match<string>): boolean =>
  words.source.stores.includes(value) ||
  !(words.product(from)?.end === end || (end === from + 1 && words.is(from).modifier));
