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

const FIRST_BREAK = /[ \-&.!]/;

/** A phrase's first word and all that can follow it. Most are never asked for, so each grows only when it is. */
class Branch implements PhraseNode {
  entry: Entry | undefined;
  waiting: Entry[] | undefined;
  private grown: PhraseNode | undefined;

  get next(): Map<string, PhraseNode> | undefined {
    if (!this.grown) {
      this.grown = {};
      for (const entry of this.waiting ?? []) insert(this.grown, wordKeys(entry.phrase).slice(1), entry);
    }
    return this.grown.next;
  }
}

function insert(root: PhraseNode, keys: string[], entry: Entry): void {
  let node = root;
  for (const key of keys) {
    node.next ??= new Map();
    let child = node.next.get(key);
    if (!child) node.next.set(key, (child = {}));
    node = child;
  }
  node.entry = entry;
}

export function buildTree(lists: PhraseLists): PhraseNode {
  const branches = new Map<string, Branch>();
  for (const entry of readEntries(lists)) {
    const end = entry.phrase.search(FIRST_BREAK);
    const key = wordKey(end < 0 ? entry.phrase : entry.phrase.slice(0, end));
    let branch = branches.get(key);
    if (!branch) branches.set(key, (branch = new Branch()));
    if (end < 0) branch.entry = entry;
    else (branch.waiting ??= []).push(entry);
  }
  return { next: branches };
}

let tree: PhraseNode | undefined;

/** Every product in the lexicon, word by word. Built on first use, so that it costs nothing at start-up. */
export function phraseTree(): PhraseNode {
  return (tree ??= buildTree(ENTRIES));
}
