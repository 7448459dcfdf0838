import { lazy } from '../../lexicon/memo';
import { addPhrase, emptyNode, type PhraseNode } from '../../lexicon/phrase-tree';

/** Every way to fill in the brackets: "pick (me|) up" is "pick me up" and "pick up". */
function choicesOf(entry: string): string[] {
  const [, before, choices, after] = /^(.*?)\((.*?)\)(.*)$/.exec(entry) ?? [];
  if (choices === undefined) return [entry];
  return choices.split('|').flatMap((choice) => choicesOf(`${before}${choice}${after}`.replace('  ', ' ').trim()));
}

/** The entries of a list, which are separated by commas or line ends. */
export function entries(list: string): string[] {
  return list
    .trim()
    .split(/\s*[,\n]\s*/)
    .flatMap((entry) => (entry.includes('(') ? choicesOf(entry) : entry));
}

/** The entries of a list of single words. */
export const singleWords = (list: string): string[] => list.trim().split(/[\s,]+/);

/** The entries of a list of `key: value`. */
export const pairsOf = (list: string): Map<string, string> =>
  new Map(entries(list).map((pair) => pair.split(': ') as [string, string]));

/** For each word of some lists, the names of the lists that have it. */
export function listsByWord<T extends string>(
  lists: Record<T, string>,
  spell = (word: string) => word,
): Map<string, T[]> {
  const table = new Map<string, T[]>();
  for (const name in lists)
    for (const word of singleWords(lists[name]).map(spell)) if (!table.get(word)?.push(name)) table.set(word, [name]);
  return table;
}

/** A tree in which each list's phrases lead, word by word, to the list's name. It is built on first use. */
export function phraseTree<T extends string>(lists: Record<T, string>): () => PhraseNode<T> {
  return lazy(() => {
    const root = emptyNode<T>();
    for (const name in lists) for (const phrase of entries(lists[name])) addPhrase(root, phrase.split(' '), name);
    return root;
  });
}

/** A tree in which the key of each `key: value` leads, word by word, to its value. It is built on first use. */
export function pairTree(list: string): () => PhraseNode<string> {
  return lazy(() => {
    const root = emptyNode<string>();
    pairsOf(list).forEach((value, key) => addPhrase(root, key.split(' '), value));
    return root;
  });
}
