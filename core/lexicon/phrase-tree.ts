import { CATEGORIES, type Category } from './aisles';
import { ENTRIES } from './entries';
import type { IconKey } from './icon-keys';
import { wordKey, wordKeys } from './keys';

export interface Placement {
  category: Category;
  iconKey: IconKey;
}

export interface Entry extends Placement {
  phrase: string;
}

/** `next` is keyed by `wordKey`; `entry` is set where a whole phrase ends. */
export interface PhraseNode {
  next?: Map<string, PhraseNode>;
  entry?: Entry;
}

/** For each aisle, lines of `icon-key: phrase, phrase`. The icon `aisle` is the aisle's own picture. */
export type PhraseLists = Partial<Record<Category, string>>;

export function readEntries(lists: PhraseLists): Entry[] {
  const entries: Entry[] = [];
  for (const category of CATEGORIES) {
    for (const line of lists[category]?.split('\n') ?? []) {
      const colon = line.indexOf(': ');
      if (colon < 0) continue;
      const icon = line.slice(0, colon);
      const iconKey = (icon === 'aisle' ? `aisle-${category}` : icon) as IconKey;
      for (const phrase of line.slice(colon + 2).split(', ')) entries.push({ phrase, category, iconKey });
    }
  }
  return entries;
}

const NEEDS_FULL_SPLIT = /[-&.!]/;

export function buildTree(lists: PhraseLists): PhraseNode {
  const root: PhraseNode = {};
  for (const entry of readEntries(lists)) {
    const keys = NEEDS_FULL_SPLIT.test(entry.phrase) ? wordKeys(entry.phrase) : entry.phrase.split(' ').map(wordKey);
    let node = root;
    for (const key of keys) {
      node.next ??= new Map();
      let child = node.next.get(key);
      if (!child) node.next.set(key, (child = { next: undefined, entry: undefined }));
      node = child;
    }
    node.entry = entry;
  }
  return root;
}

let tree: PhraseNode | undefined;

/** Every product in the lexicon, word by word. Built on first use, so that it costs nothing at start-up. */
export function phraseTree(): PhraseNode {
  return (tree ??= buildTree(ENTRIES));
}
