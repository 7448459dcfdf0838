import { wordKey } from '../../lexicon/keys';
import { lazy } from '../../lexicon/memo';
import { addPhrase, emptyNode, products, type PhraseNode } from '../../lexicon/phrase-tree';
import { CLASSES, CONTRACTIONS, NOUN_CLASSES } from '../words/classes';
import { CUES, DETAILS } from '../words/cues';
import { entries, singleWords } from '../words/format';
import { NUMBER_WORDS, PARTS } from '../words/numbers';
import { UNIT_SPELLINGS, type Unit } from '../words/units';

export type Cue = keyof typeof CUES;
export type Detail = keyof typeof DETAILS;

type Trait =
  | keyof typeof CLASSES
  | keyof typeof NOUN_CLASSES
  /** Punctuation, a bracket, or the edge of the text. */
  | 'break'
  | 'plural'
  /** A number can start with it. */
  | 'number'
  | 'modifier'
  /** A modifier that works from a distance too: "butter, unsalted". */
  | 'describing'
  /** A cue by itself, glue or loose. */
  | 'grammar'
  /** Neither grammar nor a break. */
  | 'content';

/** What the word lists say about a spelling, wherever it stands. */
export interface Spelling {
  text: string;
  lower: string;
  /** With accents and the plural folded away. */
  key: string;
  is: Partial<Record<Trait, boolean>>;
  unit: Unit | undefined;
  /** The products, cues and details that start with it. */
  products: PhraseNode | undefined;
  cues: PhraseNode<Cue> | undefined;
  details: PhraseNode<Detail> | undefined;
}

export interface Word extends Spelling {
  /** What joins it to the word before: a space, a hyphen or nothing. */
  lead: string;
  afterPause: boolean;
  start: number;
  end: number;
}

/** A tree in which each list's phrases lead, by their lower-case words, to the list's name. */
export function phraseTree<T extends string>(lists: Record<T, string>): () => PhraseNode<T> {
  return lazy(() => {
    const root = emptyNode<T>();
    for (const name in lists) for (const phrase of entries(lists[name])) addPhrase(root, phrase.split(' '), name);
    return root;
  });
}

function traitTable(lists: Record<string, string>, spell: (word: string) => string): Map<string, Spelling['is']> {
  const table = new Map<string, Spelling['is']>();
  for (const [trait, list] of Object.entries(lists)) {
    const only = { [trait]: true };
    for (const word of singleWords(list).map(spell))
      table.set(word, table.has(word) ? { ...table.get(word), ...only } : only);
  }
  return table;
}

const [cues, details] = [phraseTree(CUES), phraseTree(DETAILS)];
const bySpelling = lazy(() => traitTable(CLASSES, String));
const byKey = lazy(() => traitTable(NOUN_CLASSES, wordKey));
const WITH_APOSTROPHE = new Map(singleWords(CONTRACTIONS).map((word) => [word.replace("'", ''), word]));

export function lookUp(text: string): Spelling {
  const typed = text.toLowerCase().replace(/’/g, "'");
  const lower = WITH_APOSTROPHE.get(typed) ?? typed;
  const key = text === '&' ? 'and' : wordKey(text) || lower;
  const endsInS = lower.endsWith('s');
  const opens = cues().next!.get(lower);
  // A key has no accents, but it also makes "greens" into "green".
  const is = { ...(bySpelling().get(lower) ?? (endsInS ? {} : bySpelling().get(key))), ...byKey().get(key) };
  is.plural = endsInS && !/[sui']s$/.test(lower);
  is.number = NUMBER_WORDS.has(lower) || PARTS.has(lower) || /^(?:\.?[\d¼-¾⅓-⅞]|couple$)/.test(lower);
  is.quality ||= lower.length > 4 && /[^e]ed$|less$/.test(lower);
  is.describing = is.quality || is.sort;
  is.modifier = is.describing || is.variety;
  is.grammar = is.glue || is.loose || opens?.value !== undefined;
  is.content = !is.grammar;
  const unit = UNIT_SPELLINGS.get(lower);
  return {
    text,
    lower,
    key,
    is,
    unit,
    products: products().branch(key),
    cues: opens,
    details: details().next!.get(lower),
  };
}

const BREAK = { break: true };

/** Punctuation, whose `lower` is the plain `mark` that it stands for. */
export function punctuation(text: string, mark: string): Spelling {
  return {
    text,
    lower: mark,
    key: mark,
    is: BREAK,
    unit: undefined,
    products: undefined,
    cues: undefined,
    details: undefined,
  };
}

export function placed(spelling: Spelling, lead: string, start: number, end: number, afterPause = false): Word {
  // Written out, since a spread here would double the time of a short parse.
  const { text, lower, key, is, unit, products, cues, details } = spelling;
  return { text, lower, key, is, unit, products, cues, details, lead, afterPause, start, end };
}
