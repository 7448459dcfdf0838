import { wordKeys } from './keys';
import { phraseTree, type PhraseNode, type Placement } from './phrase-tree';

export function placeName(name: string): Placement {
  const keys = wordKeys(name);
  for (let end = keys.length; end > 0; end--) {
    for (let start = 0; start < end; start++) {
      let node: PhraseNode | undefined = phraseTree();
      for (let at = start; node && at < end; at++) node = node.next?.get(keys[at]!);
      if (node?.entry) return { category: node.entry.category, iconKey: node.entry.iconKey };
    }
  }
  return { category: 'other', iconKey: 'aisle-other' };
}
