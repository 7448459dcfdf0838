import Papa from 'papaparse';
import { readAmount } from '../phrases/amounts';
import { storeNamed } from '../tokens/store-names';
import { COLUMNS, DONE_CELLS } from '../words/documents';
import { entries, singleWords } from '../words/format';
import { hasWords, withoutNoise } from './decoration';
import { headingKind, isAmountOnly, isFact, namesProduct, wordsOf } from './labels';
import { readInline, type Table } from './markdown';
import { plainRow, type Row } from './row';

type Column = keyof typeof COLUMNS;

const TITLES = Object.entries(COLUMNS).map(([column, list]) => ({
  column: column as Column,
  words: singleWords(list),
}));
const DONE = new Set(entries(DONE_CELLS));
const DELIMITERS = ['\t', '|', ';', ','];

function columnTitled(title: string): Column | undefined {
  const said: string[] = title.toLowerCase().match(/[a-z]+|\d/g) ?? [];
  if (said.length > 5 || /\d/.test(title) || (said.length > 1 && wordsOf(title).product(0)?.end === said.length))
    return undefined;
  return TITLES.find(({ words }) => words.some((word) => said.includes(word)))?.column;
}

/** What a column with no known title holds, by most of its cells. */
function columnHolding(cells: string[], stores: readonly string[]): Column {
  const filled = cells.filter(Boolean);
  const mostly = (test: (cell: string) => unknown): boolean => filled.filter(test).length > filled.length / 2;
  if (mostly((cell) => /^(?:true|false|yes|no|x|\[.?\]|[☐☑✓✔✅⬜❌]\ufe0f?)$/i.test(cell))) return 'done';
  const isNumbering = cells.length > 2 && cells.every((cell, at) => parseInt(cell) === at + 1);
  if (isNumbering || mostly((cell) => /^\d+[.,]\d\d$/.test(cell) || !hasWords(withoutNoise(cell)))) return 'unused';
  if (mostly(isAmountOnly)) return 'amount';
  if (mostly((cell) => isAmountOnly(`2 ${cell}`))) return 'unit';
  if (mostly((cell) => storeNamed(cell, stores))) return 'store';
  return mostly(namesProduct) && !mostly(headingKind) ? 'name' : 'unused';
}

function isTitleRow(cells: string[]): boolean {
  const titled = cells.filter(columnTitled).length;
  return (
    cells.length > 1 &&
    !cells.some(isAmountOnly) &&
    (titled > 1 ||
      cells.every((cell) => storeNamed(cell, []) ?? headingKind(cell)) ||
      (titled > 0 && cells.every((cell) => columnTitled(cell) || !namesProduct(cell))))
  );
}

const isNoName = (cell: string): unknown =>
  isAmountOnly(cell) || headingKind(cell) || /^(?:true|false|\W?[\d.,]+)$/i.test(cell);

/** Finds the first spreadsheet or CSV rows among some lines. They need a title row, or a column of amounts or aisles. */
export function findDelimited(
  lines: readonly string[],
  first: number,
): (Table & { from: number; to: number }) | undefined {
  for (let from = 0; from < lines.length - 1; from++) {
    const delimiter = DELIMITERS.find((each) => lines[from]!.trim().includes(each));
    // A rule under the titles makes it a Markdown table, and a bullet before a tab is no cell.
    if (!delimiter || /^\s*(?:[-*+•◦▪o]|\w{1,2}[.)])\s/.test(lines[from]!)) continue;
    let to = from + 1;
    const isInQuotes = (): boolean => lines.slice(from, to).join('').split('"').length % 2 === 0;
    while (to < lines.length && (lines[to]!.includes(delimiter) || !lines[to]!.trim() || isInQuotes())) to++;
    const block = lines.slice(from, to);
    const cells = Papa.parse<string[]>(block.join('\n'), { delimiter }).data.map((row) =>
      row.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1')),
    );
    const rows = cells.filter((row) => row.some(Boolean));
    const isEven = rows.length > 1 && rows.every((row) => row.length === rows[0]!.length);
    const isGrid = isEven && rows[0]!.some((_, at) => rows.every((row) => isNoName(row[at]!)));
    const titles = cells.slice(0, 5).findIndex((row) => row.filter(Boolean).length > 1 && isTitleRow(row));
    const isMarkdown = delimiter === '|' && block.some((line) => /^[\s|:]*-[\s|:-]*$/.test(line));
    if (!isMarkdown && (titles >= 0 ? rows.length > 1 : isGrid)) {
      const start = from + Math.max(titles, 0);
      return { cells: cells.slice(start - from), line: first + start, from: start, to };
    }
    from = to - 1;
  }
  return undefined;
}

/** An amount as the app writes it, or else as the cell has it. */
function writeAmount(cell: string): string {
  const words = wordsOf(`${cell.replace(/^(\d+)[.,]0{1,2}\b/, '$1')} of`);
  const amount = readAmount(words, 0);
  return amount && amount.to >= words.length - 1 ? amount.text : hasWords(cell) ? cell : '';
}

/** One row for each item of a table. Its titles say what the columns are, or else their cells do. */
export function tableRows({ cells: written, line }: Table, stores: readonly string[]): Row[] {
  const grid = written.map((row, at) => row.map((cell) => readInline(cell, line + at)));
  const top = grid[0]!.map(({ text }) => withoutNoise(text));
  const hasTitles =
    isTitleRow(top) ||
    top.every((cell) => headingKind(cell) || storeNamed(cell, stores) || !(namesProduct(cell) || /\d/.test(cell)));
  const body = grid.slice(hasTitles ? 1 : 0).filter((row) => row.some(({ text }) => text));
  const titled = top.map((title) =>
    !hasTitles ? undefined : /^(?:#|no\.?)$/i.test(title) ? 'unused' : columnTitled(title),
  );
  const columns = titled.map((column, at) => {
    const held =
      column ??
      columnHolding(
        body.map((row) => row[at]?.text ?? ''),
        stores,
      );
    // "Item" and "Description" are one name, and a "Total" beside "Qty" is no second amount.
    return (held === 'name' || held === 'amount') && titled.includes(held) && titled.indexOf(held) !== at
      ? 'unused'
      : held;
  });
  if (!columns.includes('name'))
    columns[
      Math.max(
        0,
        columns.findIndex((column, at) => column === 'unused' && /[a-z]/i.test(body[0]?.[at]?.text ?? '')),
      )
    ] = 'name';

  const rows = columns.flatMap((column, nameAt) => {
    if (column !== 'name') return [];
    // With several lists side by side, each name has the columns up to the next.
    const isOwn = (at: number): boolean =>
      Math.max(columns.lastIndexOf('name', at), columns.indexOf('name')) === nameAt;
    return body.map((row): Row => {
      const under = (wanted: Column): string[] =>
        row.flatMap(({ text }, at) => (columns[at] === wanted && isOwn(at) && text ? text : []));
      const name = row[nameAt] ?? row[0]!;
      const notes = withoutNoise(under('note').filter(hasWords).join(', '));
      const amount =
        under('amount').length > 0 ? writeAmount(withoutNoise([...under('amount'), ...under('unit')].join(' '))) : '';
      const store = withoutNoise(under('store')[0] ?? '');
      const isDone = under('done').some((cell) => DONE.has(cell.toLowerCase().replace('\ufe0f', '')));
      const isLabel =
        !amount &&
        (name.isEmphasized || !row[nameAt]) &&
        row.filter(({ text }) => text).length === 1 &&
        headingKind(name.text);
      return {
        ...plainRow(notes && name.text ? `${name.text} (${notes})` : name.text, name.line),
        marker: '|',
        isExcluded:
          name.isExcluded ||
          isDone ||
          amount === '0' ||
          !!isLabel ||
          isFact(`${name.text}:`) ||
          (hasTitles && name.text === top[nameAt]),
        amount,
        store:
          storeNamed(store || (hasTitles ? top[nameAt]! : ''), stores) ??
          (hasWords(store) && !/^(?:any|n\/a)/i.test(store) ? store : ''),
      };
    });
  });
  return hasTitles
    ? [{ ...plainRow(top.filter(Boolean).join(', '), line), marker: '|', isExcluded: true }, ...rows]
    : rows;
}
