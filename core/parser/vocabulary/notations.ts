// How notes apps, chats and shops write the things that stand around an item. Every repeat is bounded or anchored, so no
// text makes one of these run long.

/** Words and plain amounts, with nothing that could be markup, a marker or a price. */
export const PLAIN_LINE =
  /^(?!\w{1,3}\.(?!\d)|[ox] |todo |done )(?!.*\d(?: ?(?:p|kr|usd|eur|gbp|dollars|euros?)\b|[.,]\d\d$))(?!.*\brs\b)\.?[a-z\d¼-¾⅓-⅞](?:[a-zà-ÿ\d¼-¾⅓-⅞ ,.'%/⁄×]|\b[-–]\b|\(\d[\w .-]*\)|(?<=\d) - (?=\d))*(?:(?::| -) \d+ ?\w{0,4})?$/i;

/** Front matter, comments, a note's properties and a spreadsheet's "sep=" line, which say nothing to a reader. */
export const HIDDEN =
  /^\n*(---|\+\+\+)\n+[\w -]+[:=][^]*?\n\1(?=\n|$)|<!--[^]{0,2000}?-->|%%[^%]{0,2000}%%|(?:^|\n)[ \t]*(?:sep=.|#\+\w+:.*|[\w-]+:: .*|:[A-Z_]+:.*)(?=\n|$)/g;

export type Rewrites = [notation: RegExp, plain: string | ((found: string) => string)][];

/** Text as it would have been typed. */
export const TYPOGRAPHY: Rewrites = [
  // A terminal's colours, invisible marks and wide letters.
  [/\u001b\[[\d;]*[a-z]|[\ufeff\u200b\u200e\u200f]/gi, ''],
  [/[０-９Ａ-Ｚａ-ｚ％．／（）\u00a0\u2000-\u200a\u202f\u3000]/g, (wide: string): string => wide.normalize('NFKC')],
  // An inch mark, unless it closes a quotation.
  [/(\d)["”″] ?x ?(?=[\d.]{1,6}["”″])/g, '$1x'],
  [/(\d)["”″](?!\w)(?<!(?:^|[\s,;:|([{])["“][^"“”]+.)/g, '$1-inch'],
  // Letters that are struck through one by one, and Markdown's links by reference.
  [/(?:.\u0336){2,80}/g, (struck: string): string => `~~${struck.replaceAll('\u0336', '')}~~`],
  [/\[([^[\]\n]{2,80})\]\[[\w -]{0,20}\]|^\[[\w -]{1,20}\]: http.*/gm, '$1'],
  // A heading between two rows of stars or the like.
  [/^([*=~-])\1+ +(\w[^\n]{0,60}?) +\1{2,}$/gm, '###### $2'],
  // A list in HTML, in LaTeX, or in a program.
  [/<h[1-6]>|<summary>|^\\(?:sub)*section\*?(?=\{)/gm, '# '],
  [/<li>|\\item\b|- (?:name|item):/g, '- '],
  [/^[ \t]*\\(?:begin|end|documentclass|usepackage)\b.*/gm, ''],
  [/^(?:(?:\w+ ){0,2}\w+ ?= ?)?\[(?=\s*["'])/, ''],
];

/** "2.00" and "1 000" in a table's cell. */
export const SPREADSHEET_NUMBERS: Rewrites = [
  [/(?<=\d)[ '’](?=\d{3}\b)/g, ''],
  [/^(\d+)[.,]0{1,2}\b/, '$1'],
];

const TIME = String.raw`\d\d?[:.]\d\d(?::\d\d)?(?:\s?[ap]\.?m\.?)?`;
const DATE = String.raw`\d{1,4}[/.-]\d\d?[/.-]\d{1,4}`;
const STAMP = String.raw`(?:(?:${DATE}|today|yesterday),? (?:at )?)?${TIME}(?:,? ${DATE})?`;
/** "[6/1/27, 10:15] Sam:", "6/1/27, 10:15 - Sam:" and "Sam (10:15):". */
export const SENDER = new RegExp(
  String.raw`^(?:\[${STAMP}\]|(?=\S*[:/]|${DATE})${STAMP}(?: -)?) (?:[^:<]{1,30}:(?!/)|<\w+>)?|^[^:\d]{1,30}[[(]${STAMP}[\])]:`,
  'i',
);
/** "Sam, [6/1/27 10:15]" and "Sam — Today at 10:15", on a line before the message. */
export const SENDER_LINE = new RegExp(String.raw`^(?=.*\d:\d)[^:]{0,40}?\[?${STAMP}\]?$`, 'i');

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
const DAY = String.raw`(?:${MONTH}\.? \d\d?(?:st|nd|rd|th|\d\d)?|\d\d?(?:st|nd|rd|th)? ${MONTH}\b(?! [a-z])|${DATE})\b`;
const COUNTED = String.raw`(?:servings?|mins?|minutes|hours?|days?|(?:\w+ )?items|people|persons|reviews|ratings|votes|meals)`;
/** "6/1/27", "Dates: March 3-9" and "yields 4 servings". */
export const DATE_OR_COUNT = new RegExp(
  String.raw`^(?:[a-z]+day,? |[a-z ]{1,20}: |(?:mon|tue|wed|thu|fri|sat|sun),? )?${DAY}|(?:^\(?|(?:yields?|makes|serves|from|^for:?) )\d+(?:-\d+)? ${COUNTED}(?: (?:in )?total)?\)?$`,
  'i',
);

const TICK = '[☑☒✅✓✔✗✘❌🗹]';
const BULLET = String.raw`[-*+>](?![\d>]|\w*>)|-(?=\d)|[-=]{1,4}>|[•‣⁃·∙–—←-⇿─-╿■-◿☐❏-❒➔-➿⬛⬜\uf0a7\uf0b7]`;
const NUMBERING = String.raw`\d{1,3}\)|\(?[a-z]\)|\d{1,3}\.(?!\d)\)?|(?:[a-z]|[ivx]+)\.(?=\s)|o(?=\s)|\d\ufe0f?\u20e3`;
/** Bullets, numbers and boxes before a line's words. */
export const MARKER = new RegExp(
  String.raw`^(?:(?:${BULLET}|${NUMBERING}|${TICK}|\[ ?[^\]\d]? ?\]|\( ?\)|(?:todo|done)(?= \w)|x(?= [a-z]| ${DATE}))\ufe0f?\s*)+`,
  'iu',
);
export const TICKED_MARKER = new RegExp(String.raw`${TICK}|\[ ?[x-] ?\]|\(x\)|done|^x `, 'iu');
export const TICKED_END = new RegExp(
  String.raw`${TICK}\ufe0f?[\s\d-]{0,12}$|(?:[-–—] |[([@]|${TICK} ?)(?:done|bought|got it|(?:already |we )?have(?: it)?|in stock|purchased|x)[)\]]?$`,
  'iu',
);

const FIGURE = String.raw`\d[\d,.]{0,12}`;
const MONEY = String.raw`(?:(?:[A-Z]{0,2}[$£€¥₹₱]|\bRs\.?) ?${FIGURE}(?: ?[-–] ?[$£€]${FIGURE}|[-–]${FIGURE})?|\b${FIGURE} ?(?:[$£€¢₹]|(?:p|kr|usd|eur|gbp|dollars|euros?)(?![\wà-ÿ])))`;
const ABOUT = String.raw`(?:(?:[@=~≈]|\b(?:at|for|about|approx|est|price|cost)\b[.:]?) ?){0,3}`;
const PRICE = String.raw`(?:(?:@ ?)?\b\d/|@ ?\d+ (?=for))?${ABOUT}${MONEY}\+?(?: ?(?:/|per )\w+| each\b| ea\b| total\b)?`;

/** What says nothing about what to buy. */
export const NOISE: Rewrites = [
  [/<?(?:https?:\/\/|www\.)[^\s)]+|<[^<>]* (?:omitted|edited)>/g, ''],
  // Tags, dates, block ids and emoji codes of notes apps.
  [
    /(?:^| )[#+][a-z][\w/-]+| @(?:store|shops?|errands|groceries)\b| \^\w+$|[📅⏳🛫➕] ?\d{4}-\d\d-\d\d|\[\w+:: [^[\]]*\]|\[[!^]\w+\]|(?:^| ):[a-z_]+:/giu,
    '',
  ],
  [/\[\[(?:[^[\]|]*\|)?([^[\]]*)\]\]/g, '$1'],
  // A price that a word follows or limits is part of the name: "$20 gift card", "wine under $15".
  [new RegExp(String.raw`^${MONEY} (?!gift|card|voucher|bill)`, 'i'), ''],
  [
    new RegExp(
      String.raw`(?<!(?:under|over|max|than|to|below|card) |[\d$£€.,])${PRICE}(?![\d,.]{0,12} ?(?!x ?\d|from |at )[a-z\d])`,
      'gi',
    ),
    '',
  ],
  [/(?: at| ?@)? \d{1,3}[.,]\d\d$| ?@ ?\d[\d.,]{0,5}c?(?: each| ea)?$/, ''],
  [/(?![©®™])[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u{1f3fb}-\u{1f3ff}✓★][\ufe0f\u200d]*/gu, ' '],
  [/[,;\s-]{1,9}(?=\))|(?<=\()[,;\s]+/g, ''],
  [/\(\)|\.{4,}/g, ' '],
  [/ (?:[-=]{1,2}>|<-|\/\/|#|--) /g, ' - '],
];
