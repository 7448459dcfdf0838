const MAY_HAVE_MARKUP = /[\u001b"`~_&=:\u0300-\uffff]/;

/** What comes with a list copied from a terminal, a chat, a web page or a spreadsheet, and what replaces it. */
const MARKUP: [RegExp, string][] = [
  [/\u001b\[[\d;]*[a-z]/gi, ''],
  [/^[^\S\n]*(?:```\w*|sep=.)[^\S\n]*$/gm, ''],
  // "[6/1/27, 10:15] Sam:" and "6/1/27, 10:15 - Sam:".
  [/^\u200e?\[?[\d/.-]{0,10},? ?\d\d?:\d\d[\d:\s/.,apm]{0,20}(?:\]|-) [^:\n]{1,30}:/gim, ''],
  [/(^|\s)(~~?|[_`])([^\s_~`](?:[^\n_~`]{0,80}[^\s_~`])?)\2(?!\w)/g, '$1$3'],
  [/(\d)["”″] ?x ?(?=[\d.]+["”″])/g, '$1x'],
  // An inch mark, unless it closes a quotation.
  [/(\d)["”″](?!\w)(?<!(?:^|[\s,;:|([{])["“][^"“”]+.)/g, '$1-inch'],
  [/&amp;/g, '&'],
  [/&nbsp;/g, ' '],
  [/&(?:#39|apos|rsquo);/g, "'"],
];
const FULL_WIDTH = /[０-９Ａ-Ｚａ-ｚ％／]/g;

/** Text as it would have been typed. */
export function withoutMarkup(text: string): string {
  if (!MAY_HAVE_MARKUP.test(text)) return text;
  const plain = text.normalize('NFC').replace(FULL_WIDTH, (letter) => letter.normalize('NFKC'));
  return MARKUP.reduce((rest, [markup, as]) => rest.replace(markup, as), plain);
}
