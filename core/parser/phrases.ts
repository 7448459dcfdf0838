import { wordKeys } from '../lexicon/keys';
import type { Token } from './tokens';

/** Phrases, word by word, each with what it means. */
export interface Phrases<T> {
  next?: Map<string, Phrases<T>>;
  value?: T;
}

export interface Match<T> {
  value: T;
  end: number;
}

/** The entries of a word list, which are separated by commas or line ends. */
export function entries(list: string): string[] {
  return list.trim().split(/\s*[,\n]\s*/);
}

export function addPhrase<T>(root: Phrases<T>, keys: readonly string[], value: T): void {
  let node = root;
  for (const key of keys) {
    node.next ??= new Map();
    let child = node.next.get(key);
    if (!child) node.next.set(key, (child = { next: undefined, value: undefined }));
    node = child;
  }
  node.value = value;
}

/** Each list's phrases mean the list's name. */
export function phrasesOf<T extends string>(lists: Record<T, string>): Phrases<T> {
  const root: Phrases<T> = {};
  for (const name in lists) for (const phrase of entries(lists[name])) addPhrase(root, wordKeys(phrase), name);
  return root;
}

/** The longest phrase at `at`, among tokens that no stage has claimed. */
export function matchPhrase<T>(root: Phrases<T>, tokens: readonly Token[], at: number): Match<T> | undefined {
  let match: Match<T> | undefined;
  let node: Phrases<T> | undefined = root;
  for (let end = at; node && tokens[end]?.role === 'word'; end++) {
    node = node.next?.get(tokens[end]!.key);
    if (node?.value !== undefined) match = { value: node.value, end: end + 1 };
  }
  return match;
}

/** Tables are built on first use, so that they cost nothing at start-up. */
export function lazy<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

/** Remembers a function's recent answers: every partial transcript repeats the words of the one before. */
export function remembered<T>(compute: (text: string) => T): (text: string) => T {
  const answers = new Map<string, T>();
  return (text) => {
    let answer = answers.get(text);
    if (answer !== undefined) return answer;
    if (answers.size >= 4096) answers.clear();
    answers.set(text, (answer = compute(text)));
    return answer;
  };
}
