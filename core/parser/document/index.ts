import { LIMITS } from '../../model/limits';
import { asTyped, hasWords, undecorated } from './decoration';
import { readMarkdown, type Table } from './markdown';
import { readOutline } from './outline';
import { plainRow, type Row } from './row';
import { readSections, withoutLabel, type Line } from './sections';
import { findDelimited, tableRows } from './tables';

export type { Line } from './sections';

export interface Document {
  lines: Line[];
  /** The given text after a line, or after all the lines that were read. */
  textAfter: (line?: Line) => string;
}

/** Far past the limit of a line, whatever share of it is markup. Reading stops within a longer one. */
const LONGEST_LINE = 8 * LIMITS.transcript;
const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
/** Words and plain amounts, with nothing that could be markup, a marker or a price. */
const PLAIN =
  /^(?!\w{1,3}\.(?!\d)|o |todo |done )(?!.*\d ?(?:p|kr|usd|eur|gbp|dollars|euros?)\b)[a-z\d¼-¾][a-zà-ÿ\d¼-¾⅓-⅞ ,.'%/-]*$/i;
const nothing = (): string => '';

/** The lines within the limits, and where each ends. A run of blank lines is kept as one. */
function splitLines(text: string): { lines: string[]; ends: number[] } {
  const [lines, ends]: [string[], number[]] = [[], []];
  for (let start = 0, count = 0; start < text.length && count < LIMITS.lines;) {
    LINE_END.lastIndex = start;
    const found = LINE_END.exec(text);
    const end = Math.min(found?.index ?? text.length, start + LONGEST_LINE);
    const line = text.slice(start, end);
    const isBlank = line.trim() === '';
    if (!isBlank) count++;
    if (!isBlank || lines.at(-1)) {
      lines.push(isBlank ? '' : line);
      ends.push(end);
    }
    if (found?.index !== end) break;
    start = LINE_END.lastIndex;
  }
  return { lines, ends };
}

function readBlocks(lines: readonly string[], first: number, isAlone: boolean): (Row | Table)[] {
  const table = findDelimited(lines, first);
  if (!table) return readMarkdown(lines, first, isAlone);
  return [
    ...readMarkdown(lines.slice(0, table.from), first, false),
    table,
    ...readBlocks(lines.slice(table.to), first + table.to, false),
  ];
}

/** Front matter, comments and a spreadsheet's "sep=" line, which say nothing to a reader. */
const HIDDEN = /^(---|\+\+\+)\n[\w-]+ ?[:=][^]*?\n\1(?=\n|$)|<!--[^]*?-->|%%[^]*?%%|^sep=.(?=\n)/g;

/** Takes text apart into lines, and finds which of them are the list. Speech is one line, as it is. */
export function readDocument(text: string, spoken: boolean, stores: readonly string[]): Document {
  const alone = (line: string): Line[] => [
    { text: line, style: spoken ? 'spoken' : 'typed', store: '', amount: '', line: 0 },
  ];
  if (spoken || (text.length < LONGEST_LINE && PLAIN.test(text)))
    return { lines: alone(text.trimEnd()), textAfter: nothing };

  const { lines, ends } = splitLines(text);
  const textAfter = (line?: Line): string => text.slice(ends[line?.line ?? -1] ?? ends.at(-1) ?? text.length).trim();
  const isAlone = lines.filter(Boolean).length === 1;
  const shown = asTyped(lines.join('\n')).replace(HIDDEN, (hidden) => (isAlone ? hidden : hidden.replace(/.+/g, '')));
  const rows = readBlocks(shown.split('\n'), 0, isAlone)
    .flatMap((block) => ('cells' in block ? tableRows(block, stores) : block))
    .map((row) => undecorated(row, isAlone));
  const [only = plainRow('', 0)] = rows;
  if (isAlone && !only.isExcluded && !only.level) return { lines: alone(withoutLabel(only.text, stores)), textAfter };
  return {
    lines: readSections(
      readOutline(
        rows.filter((row) => hasWords(row.text)),
        stores,
      ),
      stores,
    ),
    textAfter,
  };
}
