import { wordKeys } from '../lexicon/keys';
import { addPhrase, emptyNode, type PhraseNode } from '../lexicon/phrase-tree';
import type { Token } from './tokens';

export interface Match<T> {
  value: T;
  end: number;
}

/** The entries of a word list, which are separated by commas or line ends. */
export function entries(list: string): string[] {
  return list.trim().split(/\s*[,\n]\s*/);
}

export function words(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** The entries of a list of `key: value`. */
export function pairsOf(list: string): Map<string, string> {
  return new Map(entries(list).map((pair) => pair.split(': ') as [string, string]));
}

/** For each entry, the name of its list. */
export function listNamesOf<T extends string>(lists: Record<T, string>): Map<string, T> {
  const names = new Map<string, T>();
  for (const name in lists) for (const entry of entries(lists[name])) names.set(entry, name);
  return names;
}

/** Each list's phrases mean the list's name. */
export function phrasesOf<T extends string>(lists: Record<T, string>): PhraseNode<T> {
  const root = emptyNode<T>();
  for (const name in lists) for (const phrase of entries(lists[name])) addPhrase(root, wordKeys(phrase), name);
  return root;
}

/** The longest phrase at `at`, among tokens that no stage has claimed. */
export function matchPhrase<T>(root: PhraseNode<T>, tokens: readonly Token[], at: number): Match<T> | undefined {
  let match: Match<T> | undefined;
  let node: PhraseNode<T> | undefined = root;
  for (let end = at; node && end < tokens.length && tokens[end]!.role === 'word'; end++) {
    node = node.next?.get(tokens[end]!.key);
    if (node?.value !== undefined) match = { value: node.value, end: end + 1 };
  }
  return match;
}
