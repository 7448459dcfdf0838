import { keySet } from '../lexicon/keys';
import { lazy } from '../lexicon/memo';
import { entries, listNamesOf, words } from './phrases';
import { talkPhrases } from './talk';
import { FORMS, TOOLS } from './words/kinship';
import { LINKS, QUALITIES, SORTS, VARIETIES } from './words/modifiers';
import { NOTE_CUES } from './words/notes';
import { NUMBER_WORDS, PARTS } from './words/numbers';
import { GLUE, LOOSE } from './words/talk';
import { UNIT_SPELLINGS, type Unit } from './words/units';

export type Cue = keyof typeof NOTE_CUES;

/** What the word lists say about a word, wherever it stands. The stages ask often, so it is looked up once. */
export interface Traits {
  plural: boolean;
  startsNumber: boolean;
  unit: Unit | undefined;
  modifier: 'quality' | 'sort' | 'variety' | undefined;
  /** It describes a product well enough to do so from a distance: "butter, unsalted". */
  describes: boolean;
  form: 'any' | 'tool' | undefined;
  cue: Cue | undefined;
  link: boolean;
  glue: boolean;
  loose: boolean;
  /** It is talk, or joins talk. */
  talk: boolean;
  /** Some phrase of talk starts with it. */
  opensTalk: boolean;
  /** It is talk or loose. */
  grammar: boolean;
}

const lists = lazy(() => ({
  qualities: new Set(words(QUALITIES)),
  sorts: new Set(words(SORTS)),
  varieties: new Set(words(VARIETIES)),
  cues: listNamesOf(NOTE_CUES),
  links: new Set(words(LINKS)),
  forms: keySet(words(FORMS).join(' ')),
  tools: keySet(words(TOOLS).join(' ')),
  glue: keySet(entries(GLUE).join(' ')),
  loose: keySet(entries(LOOSE).join(' ')),
}));

function modifierKind(word: string): Traits['modifier'] {
  const { qualities, sorts, varieties } = lists();
  if (qualities.has(word) || (word.length > 4 && /[^e]ed$|less$/.test(word))) return 'quality';
  if (sorts.has(word)) return 'sort';
  return varieties.has(word) ? 'variety' : undefined;
}

export function traitsOf(lower: string, key: string): Traits {
  const endsInS = lower.endsWith('s');
  // A key has no accents, but it also makes "greens" into "green".
  const modifier = modifierKind(endsInS ? lower : key);
  const glue = lists().glue.has(key);
  const loose = lists().loose.has(key);
  const phrases = talkPhrases().next!.get(key);
  const talk = glue || phrases?.value !== undefined;
  return {
    plural: endsInS && !/[sui']s$/.test(lower),
    startsNumber: NUMBER_WORDS.has(lower) || PARTS.has(lower) || /^(?:[./\d¼-¾⅓-⅞]|(?:an?|couple)$)/.test(lower),
    unit: UNIT_SPELLINGS.get(lower),
    modifier,
    describes: modifier === 'quality' || modifier === 'sort',
    form: lists().forms.has(key) ? 'any' : lists().tools.has(key) ? 'tool' : undefined,
    cue: lists().cues.get(lower),
    link: lists().links.has(key),
    glue,
    loose,
    talk,
    opensTalk: phrases !== undefined,
    grammar: talk || loose,
  };
}
