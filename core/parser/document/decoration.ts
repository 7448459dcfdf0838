import { MARKER, NOISE, SENDER, SENDER_LINE, TICKED_END, TICKED_MARKER, type Rewrites } from '../vocabulary/notations';

/** A line of a document as it looks, before anything is known about what it means. */
export interface Row {
  /** Without markup. */
  text: string;
  /** Its number among the document's lines. */
  line: number;
  indent: number;
  /** The bullet, number or box before it, or "|" in a table. */
  marker?: string;
  /** 1 to 6 for a Markdown heading. */
  level?: number;
  /** All of it is bold or italic. */
  isEmphasized?: boolean;
  /** It is ticked, struck through, or no part of the list by its form, as a table's titles are. */
  isExcluded?: boolean;
  /** It had a chat's time stamp. */
  isMessage?: boolean;
  /** From the other columns of a table. */
  amount?: string;
  store?: string;
}

export const rewrite = (text: string, rewrites: Rewrites): string =>
  rewrites.reduce((rest, [notation, plain]) => rest.replace(notation, plain as string), text);

export const hasWords = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);

/** Without links, tags, prices and emoji. */
export function withoutNoise(text: string): string {
  const quiet = (/[^a-z ]/i.test(text) ? rewrite(text, NOISE) : text).replace(/\s+/g, ' ');
  const trimmed = quiet.replace(/^[ ,;:|–—]+|[ ,;:|@=–—-]{1,20}$/g, '');
  return text.endsWith(':') ? `${trimmed}:` : trimmed;
}

/** Moves what stands around a row's words into its fields: a time stamp, a bullet, a tick. */
export function undecorated(row: Row, isAlone: boolean): Row {
  const sender = SENDER.exec(row.text)?.[0] ?? '';
  if (!sender && !isAlone && SENDER_LINE.test(row.text)) return { ...row, isMessage: !row.marker, isExcluded: true };
  const said = row.text.slice(sender.length).trim();
  const marker = MARKER.exec(said)?.[0] ?? '';
  const rest = said.slice(marker.length);
  const [text, isTicked] = [withoutNoise(rest), TICKED_MARKER.test(marker) || TICKED_END.test(rest)];
  return {
    ...row,
    // Someone who types only an emoji or a link means it.
    text: isAlone && !hasWords(text) ? rest : text,
    marker: row.marker || (isTicked ? '' : marker.replace(/\w+/, '1').trim()),
    isExcluded: row.isExcluded || isTicked,
    isMessage: sender !== '',
  };
}

/** Numbers that run 1, 2, 3, 4 down a list count its lines, even with no full stop after them. */
export function withoutNumbering(rows: Row[]): Row[] {
  const numbered = rows.filter(({ text, marker }) => !marker && /^\d+ /.test(text));
  if (numbered.length < 4 || numbered.some(({ text }, at) => parseInt(text) !== at + 1)) return rows;
  return rows.map((row) =>
    numbered.includes(row) ? { ...row, text: row.text.replace(/^\d+[ :–-]+/, ''), marker: '1.' } : row,
  );
}
