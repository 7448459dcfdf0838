import { LIMITS } from '../../model/limits';
import { HIDDEN, PLAIN_LINE, TYPOGRAPHY } from '../vocabulary/notations';
import { hasWords, rewrite, undecorated, withoutNumbering, type Row } from './decoration';
import { readMarkdown, type Table } from './markdown';
import { readOutline } from './outline';
import { readSections, withoutLabel, type Line } from './sections';
import { findDelimited, tableRows } from './tables';

export interface Document {
  lines: Line[];
  /** The given text after the line of this number, or after all the lines that were read. */
  textAfter: (line?: number) => string;
}

/** Far past the limit of a line, whatever share of it is markup. Reading stops within a longer one. */
const LONGEST_LINE = 4 * LIMITS.transcript;
const LINE_END = String.raw`\n\r\v\f\u0085\u2028\u2029`;
/** A line, and the line ends and blank lines after it. */
const LINE = new RegExp(
  String.raw`([^${LINE_END}]{0,${LONGEST_LINE}})(\r\n|[${LINE_END}])?([\s\u0085]*[${LINE_END}])?`,
  'y',
);

/** The lines within the limits, and where each ends. A run of blank lines is kept as one. */
function splitLines(text: string): { lines: string[]; ends: number[] } {
  const [lines, ends]: [string[], number[]] = [[], []];
  LINE.lastIndex = 0;
  for (let count = 0; count < LIMITS.lines;) {
    const [, line = '', lineEnd, blanks] = LINE.exec(text)!;
    if (line.trim()) count++;
    for (const each of blanks ? [line, ''] : [line]) ends[lines.push(each) - 1] = LINE.lastIndex;
    if (!lineEnd) break;
  }
  return { lines, ends };
}

function readBlocks(lines: readonly string[], first: number, isAlone = false): (Row | Table)[] {
  const table = findDelimited(lines, first);
  if (!table) return readMarkdown(lines, first, isAlone);
  const [before, after] = [lines.slice(0, table.line - first), lines.slice(table.to)];
  return [...readMarkdown(before, first), table, ...readBlocks(after, first + table.to)];
}

/** Takes text apart into lines, and finds which of them are the list. Speech is one line, as it is. */
export function readDocument(text: string, spoken: boolean, stores: readonly string[]): Document {
  if (spoken || (text.length < LONGEST_LINE && PLAIN_LINE.test(text)))
    return { lines: [{ text: text.trimEnd(), style: spoken ? 'spoken' : 'typed', line: 0 }], textAfter: () => '' };
  const { lines, ends } = splitLines(text);
  const textAfter = (line = ends.length - 1): string => text.slice(ends[line]).trim();
  const isAlone = lines.filter((line) => line.trim()).length === 1;
  const shown = rewrite(lines.join('\n'), TYPOGRAPHY).replace(HIDDEN, (all) =>
    isAlone ? all : all.replace(/.+/g, ''),
  );
  const rows = readBlocks(shown.split('\n'), 0, isAlone)
    .flatMap((block) => ('cells' in block ? tableRows(block, stores) : block))
    .map((row) => undecorated(row, isAlone));
  const only = isAlone ? rows[0] : undefined;
  if (only && !only.isExcluded && !only.level)
    return { lines: [{ text: withoutLabel(only.text, stores), style: 'typed', line: only.line }], textAfter };
  const worded = withoutNumbering(rows.filter((row) => hasWords(row.text)));
  return { lines: readSections(readOutline(worded, stores), stores), textAfter };
}
