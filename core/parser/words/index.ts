import { remembered } from '../../lexicon/memo';
import { UNIT_SPELLINGS } from '../vocabulary/units';
import { placed, Words, type Source, type Word } from './sequence';
import { lookUp } from './spelling';

export type { Match, Source, Span, Word, Words } from './sequence';

const INVISIBLE = String.raw`\s\u0000-\u001f\u0085\u200b\u200e\u200f\u2060`;
const LETTER = String.raw`[^${INVISIBLE},;:!?.…()[\]{}"“”„«»|•·*&×%/⁄~≈=\-‐‑–—→、，。；：،؛¼-¾⅓-⅞]`;
const NUMBER = String.raw`[$£€]?(?:\d+(?:,\d{3}(?!\d))+|\d*\.\d+|\d+[,/⁄]\d+|\d+)`;
const WORD = String.raw`${NUMBER}${LETTER}*|(?:\d\.\d|${LETTER})+(?:\.com\b)?`;
const TOKEN = new RegExp(String.raw`https?://\S+|[a-z]\.(?:[a-z\d]\.)+|\+(?=\d)|@|${WORD}|[^ ]`, 'gi');
const IGNORED = new RegExp(`^(?![\n\r])[${INVISIBLE}"“”„«»*{}'‘’]$`);
const DIMENSIONS = /^[\d.]+(?:x[\d.]+)+(?:[cm]?m|in|ft)?$/i;

/** "500g", "x4" and "2x500g" are several words, while "7up", "B12" and "4x40mm" are one. */
function splitNumber(text: string): string[] {
  if (/^x\d/i.test(text)) return [text[0]!, ...splitNumber(text.slice(1))];
  const [, number, rest] = /^([\d.,/]*\d)(\D.*)$/.exec(text) ?? [];
  if (!number || !rest || DIMENSIONS.test(text)) return [text];
  // "2x4s" is timber.
  const splits = /^(?:x(?!\ds?$)(?:\d|$)|fl$|ea$)/i.test(rest) || UNIT_SPELLINGS.has(rest.toLowerCase());
  return splits ? [number, ...splitNumber(rest)] : [text];
}

const spellingsOf = remembered((token) =>
  IGNORED.test(token) ? [] : splitNumber(token.normalize('NFC').replace(/^['‘](.{2,})['’]$/, '$1')).map(lookUp),
);

/** Splits a line into words and punctuation, and looks each word up. */
export function readWords(text: string, source: Source, pauses?: readonly number[]): Words {
  const list: Word[] = [];
  let last: Word | undefined;
  let [readTo, hyphen] = [0, false];
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    let start = match.index;
    const spellings = spellingsOf(match[0]);
    for (const spelling of spellings) {
      const touches = start === readTo && last !== undefined;
      readTo = start + (spellings.length > 1 ? spelling.text : match[0]).length;
      if (last && touches && spelling.is.break && !last.is.break) {
        hyphen = /[-‐‑–]/.test(spelling.text) && /\w|[^\0-\x7f\s]/.test(text[readTo] ?? '');
        const closesWord = spelling.text === '.' && (last.is.abbreviation || last.unit?.abbreviated);
        if (closesWord && !last.unit) last.text += '.';
        if (hyphen || closesWord) continue;
      }
      const afterPause = pauses?.some((offset) => offset >= (last?.end ?? Infinity) && offset <= start);
      list.push((last = placed(spelling, hyphen ? '-' : touches ? '' : ' ', start, readTo, afterPause)));
      hyphen = false;
      start = readTo;
    }
  }
  return new Words(list, source);
}
