import { wordKey } from '../../lexicon/keys';
import { lazy } from '../../lexicon/memo';
import { products, type PhraseNode } from '../../lexicon/phrase-tree';
import { CLASSES, CONTRACTIONS, MARKS, NOUN_CLASSES } from '../vocabulary/classes';
import { CUES, DETAILS } from '../vocabulary/cues';
import { listsByWord, phraseTree, singleWords } from '../vocabulary/format';
import { NUMBER_WORDS, PARTS } from '../vocabulary/numbers';
import { UNIT_SPELLINGS, type Unit } from '../vocabulary/units';

export type Cue = keyof typeof CUES;
export type Detail = keyof typeof DETAILS;

/** The traits that `lookUp` works out. The others are lists in vocabulary/classes.ts. */
const DERIVED = ['break', 'edge', 'and', 'plural', 'number', 'unit', 'container', 'titled', 'product'] as const;
const COMBINED = ['describing', 'modifier', 'grammar', 'content', 'stranger'] as const;
export type Trait = keyof typeof CLASSES | keyof typeof NOUN_CLASSES | (typeof DERIVED | typeof COMBINED)[number];

/** What the vocabulary says about a word or a punctuation mark, wherever it stands. */
export interface Spelling {
  text: string;
  /** For punctuation, the plain mark that it stands for. */
  lower: string;
  /** With accents and the plural folded away. */
  key: string;
  is: Record<Trait, boolean>;
  unit: Unit | undefined;
  /** The products, cues and details that start with it. */
  products: PhraseNode | undefined;
  cues: PhraseNode<Cue> | undefined;
  details: PhraseNode<Detail> | undefined;
}

const TRAITS = [...Object.keys({ ...CLASSES, ...NOUN_CLASSES }), ...DERIVED, ...COMBINED];
export const NO_TRAITS = Object.fromEntries(TRAITS.map((trait) => [trait, false])) as Spelling['is'];
const [cueTree, detailTree] = [phraseTree(CUES), phraseTree(DETAILS)];
const [bySpelling, byKey] = [lazy(() => listsByWord(CLASSES)), lazy(() => listsByWord(NOUN_CLASSES, wordKey))];
const WITH_APOSTROPHE = new Map(singleWords(CONTRACTIONS).map((word) => [word.replace("'", ''), word]));

export function lookUp(text: string): Spelling {
  const mark = text.length === 1 ? MARKS.find((forms) => forms.includes(text))?.[0] : undefined;
  const typed = text.toLowerCase().replace(/’/g, "'");
  const lower = mark ?? WITH_APOSTROPHE.get(typed) ?? typed;
  const key = mark ?? (text === '&' ? 'and' : wordKey(text) || lower);
  const [unit, cues, starts] = [UNIT_SPELLINGS.get(lower), cueTree().next!.get(lower), products().branch(key)];
  const is = { ...NO_TRAITS };
  // A key has no accents, but it also makes "greens" into "green".
  const listed = bySpelling().get(lower) ?? (lower.endsWith('s') ? undefined : bySpelling().get(key));
  for (const trait of [...(listed ?? []), ...(byKey().get(key) ?? [])]) is[trait] = true;
  is.break = !!mark;
  is.and = key === 'and';
  is.plural = /[^sui']s$/.test(lower) && lower !== 'gas';
  is.number = NUMBER_WORDS.has(lower) || PARTS.has(lower) || /^(?:\.?[\d¼-¾⅓-⅞]|couple$)/.test(lower);
  is.unit = !!unit;
  is.container = unit?.kind === 'container';
  is.titled = /^[A-Z][a-z]/.test(text);
  is.product = !!starts?.value;
  is.quality ||= lower.length > 4 && /[^e]ed$|less$/.test(lower);
  // A describing word works from a distance too: "butter, unsalted".
  is.describing = is.quality || is.sort;
  is.modifier = is.describing || is.variety;
  is.grammar = is.glue || is.loose || !!cues?.value;
  is.content = !is.grammar && !mark;
  is.stranger = is.content && !(is.product || is.modifier || is.number || is.unit);
  return { text, lower, key, is, unit, products: starts, cues, details: detailTree().next!.get(lower) };
}
