import type { Row } from './row';

const TIME = String.raw`\d\d?[:.]\d\d(?::\d\d)?(?:\s?[ap]\.?m\.?)?`;
const DATE = String.raw`\d{1,4}[/.-]\d\d?[/.-]\d{1,4}`;
const STAMP = String.raw`(?:(?:${DATE}|today|yesterday),? (?:at )?)?${TIME}(?:,? ${DATE})?`;
/** "[6/1/27, 10:15] Sam:", "6/1/27, 10:15 - Sam:" and "Sam (10:15):". */
const SENDER = new RegExp(
  String.raw`^(?:\[${STAMP}\]|(?=\S*[:/]|${DATE})${STAMP}(?: -)?) (?:[^:<]{1,30}:(?!/)|<\w+>)?|^[^:\d]{1,30}[[(]${STAMP}[\])]:`,
  'i',
);
/** "Sam, [6/1/27 10:15]" and "Sam — Today at 10:15", on a line before the message. */
const SENDER_LINE = new RegExp(String.raw`^(?=.*\d:\d)[^:]{0,40}?\[?${STAMP}\]?$`, 'i');

const TICK = '[☑☒✅✓✔✗✘❌🗹]';
const BULLET = String.raw`[-*+>](?![\d>]|\w*>)|-(?=\d)|[-=]+>|[•‣⁃·∙–—←-⇿■-◿☐❏-❒➔-➿⬛⬜\uf0a7\uf0b7]`;
const NUMBERING = String.raw`\d{1,3}\)|\(?[a-z]\)|\d{1,3}\.(?!\d)|(?:[a-z]|[ivx]+)\.(?=\s)|o(?=\s)|\d\ufe0f?\u20e3`;
const MARKER = new RegExp(
  String.raw`^(?:(?:${BULLET}|${NUMBERING}|${TICK}|\[[^\]\d]?\]|\( ?\)|(?:todo|done)(?= \w))\ufe0f?\s*)+`,
  'iu',
);
const TICKED = new RegExp(String.raw`${TICK}|\[[x-]\]|\(x\)|done`, 'iu');
const TICKED_AFTER = new RegExp(
  String.raw`${TICK}\ufe0f?[\s\d-]*$|(?:[-–—] |[([@])(?:done|bought|got it|have it|already have|purchased|x)[)\]]?$`,
  'iu',
);

const MONEY = String.raw`(?:(?:[A-Z]{0,2}[$£€¥₹₱]|\bRs\.?) ?\d[\d,.]*(?:[-–][$£€]?\d[\d,.]*)?|\b\d[\d,.]* ?(?:[$£€¢₹]|(?:p|kr|usd|eur|gbp|dollars|euros?)\b))`;
const PRICE = String.raw`(?:(?:[@=~≈]|\b(?:at|for|about|approx|est|price|cost)\b[.:]?) ?)*${MONEY}(?: ?(?:/|per )\w+| each\b| ea\b| total\b)?`;
/** What says nothing about what to buy, and what replaces it. */
const NOISE: [RegExp, string][] = [
  [/<?(?:https?:\/\/|www\.)[^\s)]+|<[^>]* (?:omitted|edited)>/g, ''],
  // Tags, dates and block ids of notes apps.
  [/(?:^| )#[a-z][\w/-]+| \^\w+$|[📅⏳🛫➕] ?\d{4}-\d\d-\d\d|\[\w+:: [^\]]*\]|\[[!^]\w+\]/giu, ''],
  [/\[\[(?:[^\]|]*\|)?([^\]]*)\]\]/g, '$1'],
  // A price that a word follows or limits is part of the name: "$20 gift card", "wine under $15".
  [
    new RegExp(
      String.raw`(?<!(?:under|over|max|than|to|below|card) |[\d$£€.,])${PRICE}(?![\d,.]* ?(?!x ?\d|from |at )[a-z\d])`,
      'gi',
    ),
    '',
  ],
  [/(?![©®™])[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u{1f3fb}-\u{1f3ff}✓][\ufe0f\u200d]*/gu, ' '],
  [/[,;\s-]+(?=\))|(?<=\()[,;\s]+/g, ''],
  [/\(\)|\.{4,}/g, ' '],
];
const INCHES: [RegExp, string][] = [
  [/(\d)["”″] ?x ?(?=[\d.]+["”″])/g, '$1x'],
  // An inch mark, unless it closes a quotation.
  [/(\d)["”″](?!\w)(?<!(?:^|[\s,;:|([{])["“][^"“”]+.)/g, '$1-inch'],
];

const replaceAll = (text: string, pairs: [RegExp, string][]): string =>
  pairs.reduce((rest, [from, to]) => rest.replace(from, to), text);

/** Text as it would have been typed: without a terminal's colours, wide letters and inch marks. */
export function asTyped(text: string): string {
  const plain = text
    .replace(/\u001b\[[\d;]*[a-z]|[\ufeff\u200b\u200e\u200f]/gi, '')
    .replace(/[０-９Ａ-Ｚａ-ｚ％／（）\u00a0\u2000-\u200a\u202f\u3000]/g, (wide) => wide.normalize('NFKC'));
  return replaceAll(plain, INCHES);
}

export const hasWords = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);

/** Without links, tags, prices and emoji. */
export function withoutNoise(text: string): string {
  const quiet = /[^a-z ]/i.test(text) ? replaceAll(text, NOISE) : text;
  return quiet.replace(/\s+/g, ' ').replace(/^[ ,;:|–—]+|[ ,;|@=–—-]+$/g, '');
}

/** Moves what stands around a row's words into its fields: a time stamp, a bullet, a tick. */
export function undecorated(row: Row, isAlone: boolean): Row {
  const sender = SENDER.exec(row.text)?.[0] ?? '';
  if (!sender && !isAlone && SENDER_LINE.test(row.text)) return { ...row, isMessage: !row.marker, isExcluded: true };
  const said = row.text.slice(sender.length).trim();
  const marker = MARKER.exec(said)?.[0] ?? '';
  const rest = said.slice(marker.length);
  const text = withoutNoise(rest);
  const isTicked = TICKED.test(marker) || TICKED_AFTER.test(rest);
  return {
    ...row,
    // Someone who types only an emoji or a link means it.
    text: isAlone && !hasWords(text) ? rest : text,
    marker: row.marker || (isTicked ? '' : marker.replace(/\w+/, '1').trim()),
    isExcluded: row.isExcluded || isTicked,
    isMessage: sender !== '',
  };
}
