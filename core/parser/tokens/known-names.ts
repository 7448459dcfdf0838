import { wordKeys } from '../../lexicon/keys';
import { addPhrase, emptyNode, type PhraseNode } from '../../lexicon/phrase-tree';

const trees = new WeakMap<readonly string[], PhraseNode<true>>();

/** The household's names by their words' keys, built once for each array. */
export function knownNames(names: readonly string[]): PhraseNode<true> {
  let tree = trees.get(names);
  if (tree) return tree;
  trees.set(names, (tree = emptyNode()));
  for (const name of names) addPhrase(tree, wordKeys(name), true);
  return tree;
}
