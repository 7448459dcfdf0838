import { CATEGORIES, type Category } from './aisles';
import { ENTRIES } from './entries';
import type { IconKey } from './icon-keys';
import { wordKey, wordKeys } from './keys';
import { lazy } from './memo';

export interface Placement {
  category: Category;
  iconKey: IconKey;
}

export interface Entry extends Placement {
  phrase: string;
}

/** Only brands are written with a capital. */
export const isBrand = ({ phrase }: Entry): boolean => phrase[0]! >= 'A' && phrase[0]! <= 'Z';

/** Phrases, word by word: `next` is keyed by `wordKey`, and `value` is set where a whole phrase ends. */
export interface PhraseNode<T = Entry> {
  next: Map<string, PhraseNode<T>> | undefined;
  value: T | undefined;
}

export const emptyNode = <T>(): PhraseNode<T> => ({ next: undefined, value: undefined });

export function addPhrase<T>(root: PhraseNode<T>, keys: readonly string[], value: T): void {
  let node = root;
  for (let at = 0; at < keys.length; at++) {
    node.next ??= new Map();
    let child = node.next.get(keys[at]!);
    if (!child) node.next.set(keys[at]!, (child = emptyNode()));
    node = child;
  }
  node.value = value;
}

/**
 * For each aisle, groups of `icon-key: phrase, phrase`, which carry on in indented lines. The icon `aisle` is the
 * aisle's own picture.
 */
export type PhraseLists = Partial<Record<Category, string>>;

export function readEntries(lists: PhraseLists): Entry[] {
  const entries: Entry[] = [];
  for (const category of CATEGORIES) {
    for (const group of lists[category]?.trim().split(/\n(?! )/) ?? []) {
      const [icon = '', phrases = ''] = group.split(': ');
      const iconKey = (icon === 'aisle' ? `aisle-${category}` : icon) as IconKey;
      phrases.split(/,\s+/).forEach((phrase) => entries.push({ phrase, category, iconKey }));
    }
  }
  return entries;
}

const FIRST_WORD = /^[^ \-&.!]+/;

function pushTo<K>(groups: Map<K, Entry[]>, key: K, entry: Entry): void {
  const group = groups.get(key);
  if (group) group.push(entry);
  else groups.set(key, [entry]);
}

/**
 * Finds phrases by their first word. A list asks for a few words in thousands, so phrases wait by their first letter,
 * then by their first word, and are taken apart only when that word turns up.
 */
export class PhraseTree {
  private readonly byLetter = new Map<string, Entry[]>();
  private readonly byWord = new Map<string, Map<string, Entry[]>>();
  private readonly root = emptyNode<Entry>();

  constructor(lists: PhraseLists) {
    readEntries(lists).forEach((entry) => {
      const letter = entry.phrase[0]!;
      pushTo(this.byLetter, letter >= 'a' && letter <= 'z' ? letter : wordKey(entry.phrase.slice(0, 2))[0]!, entry);
    });
  }

  /** The phrases that start with a letter, by the key of their first word. */
  shelf(letter: string): ReadonlyMap<string, Entry[]> | undefined {
    const entries = this.byLetter.get(letter);
    if (!entries || this.byWord.has(letter)) return this.byWord.get(letter);
    const shelf = new Map<string, Entry[]>();
    entries.forEach((entry) => pushTo(shelf, wordKey(FIRST_WORD.exec(entry.phrase)![0]), entry));
    this.byWord.set(letter, shelf);
    return shelf;
  }

  /** All that can follow a first word. */
  branch(key: string): PhraseNode | undefined {
    if (!this.root.next?.has(key)) {
      const entries = this.shelf(key.charAt(0))?.get(key);
      entries?.forEach((entry) => addPhrase(this.root, wordKeys(entry.phrase), entry));
    }
    return this.root.next?.get(key);
  }
}

/** Every product in the lexicon. */
export const products = lazy(() => new PhraseTree(ENTRIES));
