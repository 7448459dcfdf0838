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

interface Group extends Placement {
  phrases: string[];
}

export function readGroups(lists: PhraseLists): Group[] {
  return CATEGORIES.flatMap((category) =>
    (lists[category]?.trim().replace(/\n +/g, ' ').split('\n') ?? []).map((group) => {
      const [icon = '', phrases = ''] = group.split(': ');
      const iconKey = (icon === 'aisle' ? `aisle-${category}` : icon) as IconKey;
      return { category, iconKey, phrases: phrases.split(', ') };
    }),
  );
}

const firstKey = (phrase: string): string => wordKey(/^[^ \-&.!]+/.exec(phrase)![0]);
const LETTERS = 27;

/** 1 to 26 for a to z in either case, and 0 for anything else. */
function letterAt(text: string, at: number): number {
  const letter = (text.charCodeAt(at) | 32) - 96;
  return letter > 0 && letter < LETTERS ? letter : 0;
}

const shelfOf = (key: string): number => letterAt(key, 0) * LETTERS + letterAt(key, 1);

/**
 * Finds phrases by their first word. A list asks for a few words in thousands, so phrases wait on shelves by their
 * first two letters, then by their first word, and are taken apart only when that word turns up.
 */
export class PhraseTree {
  /** Pairs of a group's number and a phrase's place in it. */
  private readonly shelves = Array.from({ length: LETTERS ** 2 }, () => [] as number[]);
  private readonly groups: Group[];
  private readonly sorted = new Map<number, Map<string, Entry[]>>();
  private readonly root = emptyNode<Entry>();

  constructor(lists: PhraseLists) {
    const { shelves } = this;
    this.groups = readGroups(lists);
    this.groups.forEach(({ phrases }, group) => {
      // Unrolled, since this runs for every phrase before the engine has warmed up.
      for (let at = 0; at < phrases.length; at++) {
        const phrase = phrases[at]!;
        const first = (phrase.charCodeAt(0) | 32) - 96;
        const second = (phrase.charCodeAt(1) | 32) - 96;
        const plain = first > 0 && first < LETTERS && second > 0 && second < LETTERS;
        shelves[plain ? first * LETTERS + second : shelfOf(firstKey(phrase))]!.push(group, at);
      }
    });
  }

  private byFirstWord(shelf: number): Map<string, Entry[]> {
    let words = this.sorted.get(shelf);
    if (words) return words;
    this.sorted.set(shelf, (words = new Map()));
    const places = this.shelves[shelf]!;
    for (let at = 0; at < places.length; at += 2) {
      const { category, iconKey, phrases } = this.groups[places[at]!]!;
      const entry = { phrase: phrases[places[at + 1]!]!, category, iconKey };
      const key = firstKey(entry.phrase);
      if (!words.get(key)?.push(entry)) words.set(key, [entry]);
    }
    return words;
  }

  /** The keys of the first words that start with the same letter as `key`. */
  alliterating(key: string): string[] {
    const first = letterAt(key, 0) * LETTERS;
    return Array.from({ length: LETTERS }, (_, second) => Array.from(this.byFirstWord(first + second).keys())).flat();
  }

  /** All that can follow a first word. */
  branch(key: string): PhraseNode | undefined {
    if (!this.root.next?.has(key)) {
      const entries = this.byFirstWord(shelfOf(key)).get(key);
      entries?.forEach((entry) => addPhrase(this.root, wordKeys(entry.phrase), entry));
    }
    return this.root.next?.get(key);
  }
}

/** Every product in the lexicon. */
export const products = lazy(() => new PhraseTree(ENTRIES));
