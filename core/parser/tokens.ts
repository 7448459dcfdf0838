import { remembered } from '../lexicon/memo';
import { wordKey } from '../lexicon/keys';
import { products, type PhraseNode } from '../lexicon/phrase-tree';
import { entries } from './phrases';
import { traitsOf, type Traits } from './traits';
import { ABBREVIATED_TITLES, UNIT_SPELLINGS } from './words/units';

/**
 * What a token turned out to be. Each starts as a `word` or a `break`, and the stages claim words for other roles.
 * A claimed phrase has its role on its first token, and `rest` on the others. `fixed` words belong to a name.
 */
export type Role =
  | 'word'
  | 'fixed'
  | 'break'
  | 'talk'
  | 'rest'
  | 'amount'
  | 'variant'
  | 'store'
  | 'list'
  | 'doubt'
  | 'correction'
  | 'cancel';

export interface Token {
  text: string;
  lower: string;
  key: string;
  /** The lexicon's phrases that start with it. */
  branch: PhraseNode | undefined;
  traits: Traits;
  /** What joins it to the token before: a space, a hyphen or nothing. */
  lead: string;
  start: number;
  end: number;
  role: Role;
  /** The amount, variant or store that a claimed phrase stands for. */
  value: string;
  /** No item starts here: it goes on with the name before it. */
  bound: boolean;
}

/** Dashes, arrows, shapes, ticks and boxes. */
const BULLET = String.raw`#(?!\d)|[-*+>•‣⁃·–—←-⇿■-◿☐-☒✅✓-✘❌❏-❒➔-➿⬛⬜⭐\uf0a7\uf0b7]|🔲|🔳|🔘|🔸|🔹|👉`;
const NUMBERING = String.raw`\(?(?:\d{1,3}|[a-z])\)|\d{1,3}\.(?!\d)|[a-z]\.(?=\s)|o(?=\t)|\d\ufe0f?\u20e3`;
const LIST_MARKER = new RegExp(String.raw`(?:[^\S\n]*(?:(?:${BULLET})\ufe0f?|\[[ x✓]?\]|${NUMBERING}))+`, 'iy');
const LETTER = String.raw`[^\s,;:!?.…()[\]{}"“”„«»|•*&×%/⁄\-‐‑–—、，。；¼-¾⅓-⅞\u0000-\u001f\u200b\u200e\u200f\u2060]`;
const TOKEN = new RegExp(
  String.raw`https?://\S+|[a-z]\.(?:[a-z\d]\.)+|[$£€]?(?:\d+(?:,\d{3}(?!\d))+|\d*\.\d+|\d+[,/⁄]\d+|\d+)${LETTER}*|(?:\d\.\d|${LETTER})+(?:\.com\b)?|[^ ]`,
  'gi',
);
const SEPARATOR = /^[,;:!?.…|•、，。；]$/;
const IGNORED = /^[\s"“”„«»*{}[\]\u0000-\u001f\u200b\u200e\u200f\u2060'‘’]$/;
const DASH = /^[-‐‑–—]$/;
const LINE_END = /^[\n\r\v\f\u2028\u2029]$/;
const NUMBER_AND_REST = /^([\d.,/]*\d)(\D.*)$/;
const TIMES = /^x(?=\d)/i;
const DIMENSIONS = /^[\d.]+(?:x[\d.]+)+(?:[cm]?m|in|ft)?$/i;
const TITLES = new Set(entries(ABBREVIATED_TITLES));

/** "500g", "x4" and "2x500g" are several tokens, while "7up", "B12" and "4x40mm" are one. */
function splitNumber(text: string): string[] {
  if (TIMES.test(text)) return [text[0]!, ...splitNumber(text.slice(1))];
  const [, number, rest] = NUMBER_AND_REST.exec(text) ?? [];
  if (!number || !rest || DIMENSIONS.test(text)) return [text];
  // "2x4s" is timber.
  const isTimes = /^x(?!\ds?$)(?:\d|$)/i.test(rest);
  return isTimes || UNIT_SPELLINGS.has(rest.toLowerCase()) ? [number, ...splitNumber(rest)] : [text];
}

type Piece = Pick<Token, 'text' | 'lower' | 'key' | 'branch' | 'traits'> & {
  kind: 'word' | 'separator' | 'line' | 'dash' | 'ignored';
};

function kindOf(text: string): Piece['kind'] {
  if (LINE_END.test(text)) return 'line';
  if (SEPARATOR.test(text)) return 'separator';
  if (DASH.test(text)) return 'dash';
  return IGNORED.test(text) ? 'ignored' : 'word';
}

const piecesOf = remembered((written): Piece[] =>
  splitNumber(written).map((part) => {
    const text = part.replace(/^['‘](.{2,})['’]$/, '$1');
    const lower = text.toLowerCase().replace(/’/g, "'");
    const key = text === '&' ? 'and' : wordKey(text) || lower;
    return { text, lower, key, branch: products().branch(key), traits: traitsOf(lower, key), kind: kindOf(text) };
  }),
);

/** Puts the words of `phrase` in the place of some tokens. */
export function rewrite(tokens: Token[], from: number, to: number, phrase: string): void {
  const [{ start }, { end }] = [tokens[from]!, tokens[to - 1]!];
  const words = phrase.split(' ').map((text): Token => {
    const { lower, key, branch, traits } = piecesOf(text)[0]!;
    return { text, lower, key, branch, traits, lead: ' ', start, end, role: 'word', value: '', bound: false };
  });
  tokens.splice(from, to - from, ...words);
}

function afterMarker(text: string, at: number): number {
  LIST_MARKER.lastIndex = at;
  return LIST_MARKER.test(text) ? LIST_MARKER.lastIndex : at;
}

/** Whether a full stop closes an abbreviation ("Dr. Pepper", "5-lb. bag") rather than a sentence. */
function absorbStop(tokens: Token[]): boolean {
  const last = tokens[tokens.length - 1];
  if (last?.role !== 'word') return false;
  if (!TITLES.has(last.lower)) return last.traits.unit?.abbreviated === true;
  last.text += '.';
  return true;
}

/** Words and breaks, without bullets, numbering, checkboxes and quotation marks. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let from = afterMarker(text, 0);
  let hyphen = false;
  TOKEN.lastIndex = from;
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    let start = match.index;
    for (const { text: written, lower, key, branch, traits, kind } of piecesOf(match[0])) {
      if (kind === 'ignored') continue;
      const end = start + written.length;
      const touches = start === from && tokens.length > 0 && tokens[tokens.length - 1]!.role === 'word';
      from = end;
      if (kind === 'dash' && touches && /\w|[^\0-\x7f\s]/.test(text[end] ?? '')) {
        hyphen = true;
        continue;
      }
      if (written === '.' && touches && absorbStop(tokens)) continue;
      const lead = hyphen ? '-' : touches ? '' : ' ';
      const role = kind === 'word' ? 'word' : 'break';
      const mark = kind === 'line' ? '\n' : kind === 'dash' ? '-' : lower;
      tokens.push({ text: written, lower: mark, key, branch, traits, lead, start, end, role, value: '', bound: false });
      hyphen = false;
      start = end;
      if (kind === 'line') TOKEN.lastIndex = afterMarker(text, end);
    }
  }
  return tokens;
}

export function claim(tokens: readonly Token[], from: number, to: number, role: Role, value = ''): void {
  const span = role === 'fixed' || role === 'talk' ? role : 'rest';
  for (let at = from + 1; at < to; at++) tokens[at]!.role = span;
  tokens[from]!.role = role;
  tokens[from]!.value = value;
}

/** Fixes some words, whatever they were taken for, as parts of one name. */
export function bind(tokens: readonly Token[], from: number, to: number): void {
  for (let at = from; at < to; at++) {
    const token = tokens[at]!;
    token.role = 'fixed';
    token.value = '';
    token.bound ||= at > from;
  }
}

/** The lower-case word at `at`, or nothing when there is none or a stage has claimed it. */
export function wordAt(tokens: readonly Token[], at: number): string {
  const token = at >= 0 && at < tokens.length ? tokens[at] : undefined;
  return token?.role === 'word' ? token.lower : '';
}

export function startsNumber(tokens: readonly Token[], at: number): boolean {
  return wordAt(tokens, at) !== '' && tokens[at]!.traits.startsNumber;
}

export function isNamePart(token: Token | undefined): token is Token & { role: 'word' | 'fixed' } {
  return token?.role === 'word' || token?.role === 'fixed';
}

const asWritten = (token: Token): string => token.text;

export function textOf(tokens: readonly Token[], from: number, to: number, write = asWritten): string {
  let text = write(tokens[from]!);
  for (let at = from + 1; at < to; at++) text += tokens[at]!.lead + write(tokens[at]!);
  return text;
}
