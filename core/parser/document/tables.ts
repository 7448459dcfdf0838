import Papa from 'papaparse';
import { COLUMNS, DONE_CELLS, OPEN_CELLS } from '../vocabulary/documents';
import { entries, listsByWord } from '../vocabulary/format';
import { SPREADSHEET_NUMBERS } from '../vocabulary/notations';
import { storeNamed } from '../words/store-names';
import { hasWords, rewrite, withoutNoise, type Row } from './decoration';
import { readInline, type Table } from './markdown';
import { asAmount, headingKind, isFact, namesProduct, wordsOf } from './wording';

type Column = keyof typeof COLUMNS;

const ERROR_CELL = /^#[A-Z]/;
const TITLES = listsByWord(COLUMNS);
const [DONE, OPEN] = [entries(DONE_CELLS), entries(OPEN_CELLS)];
const isIn = (list: string[], cell: string): boolean => list.includes(cell.toLowerCase().replace('\ufe0f', ''));
const isBox = (cell: string): boolean => isIn(DONE, cell) || isIn(OPEN, cell);

function columnTitled(title: string): Column | undefined {
  const words = wordsOf(title.replaceAll('_', ' '));
  if (words.length > 6 || /\d/.test(title) || (words.product(0)?.end ?? 0) > 1) return undefined;
  const named = words.list.flatMap(({ lower }) => TITLES.get(lower) ?? []);
  return (Object.keys(COLUMNS) as Column[]).find((column) => named.includes(column));
}

/** What a column with no known title holds, by most of its cells. */
function columnHolding(cells: string[], stores: readonly string[]): Column {
  const mostly = (test: (cell: string) => unknown): boolean => cells.filter(test).length > cells.length / 2;
  if (mostly(isBox)) return 'done';
  const isNumbering = cells.length > 2 && cells.every((cell, at) => parseInt(cell) === at + 1);
  if (isNumbering || mostly((cell) => !hasWords(withoutNoise(` ${cell}`)))) return 'unused';
  if (mostly(asAmount)) return 'amount';
  if (mostly((cell) => asAmount(`2 ${cell}`))) return 'unit';
  if (mostly((cell) => storeNamed(cell, stores))) return 'store';
  return mostly(namesProduct) && !mostly(headingKind) ? 'name' : 'unused';
}

function isTitleRow(cells: string[]): boolean {
  const titled = cells.filter(columnTitled).length;
  const isTitle = (cell: string): unknown =>
    storeNamed(cell, []) ?? headingKind(cell) ?? (titled > 0 && (columnTitled(cell) ?? !namesProduct(cell)));
  return cells.filter(Boolean).length > 1 && !cells.some(asAmount) && (titled > 1 || cells.every(isTitle));
}

/** Finds the first spreadsheet or CSV rows among some lines. They need a title row, or a column of amounts or aisles. */
export function findDelimited(lines: readonly string[], first: number): (Table & { to: number }) | undefined {
  for (let from = 0, to = 1; to < lines.length; from = to++) {
    const delimiter = ['\t', '|', ';', ',', '  '].find((each) => lines[from]!.trim().includes(each));
    // A bullet before a tab is no cell.
    if (!delimiter || /^\s*(?:[-*+•◦▪o#]+|\w{1,2}[.)])\s/.test(lines[from]!)) continue;
    for (
      let isQuoted = false;
      to < lines.length && (isQuoted || lines[to]!.includes(delimiter) || !hasWords(lines[to]!));
    )
      isQuoted = isQuoted !== (lines[to++]!.split('"').length % 2 === 0);
    const block = lines.slice(from, to).map((line) => line.replace(/ {2,}/g, '  '));
    const { data } = Papa.parse<string[]>(block.join('\n'), { delimiter });
    const cells = data.map((row) => row.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1')));
    const rows = cells.filter((row) => row.some(hasWords));
    const isNoName = (cell = ''): unknown =>
      asAmount(cell) || headingKind(cell) || isBox(cell) || /^\W[\d.,]+$/.test(cell);
    const isEven = rows.every((row) => row.length === rows[0]!.length);
    const isGrid = isEven && delimiter !== '  ' && rows[0]?.some((_, at) => rows.every((row) => isNoName(row[at])));
    // A row that groups the columns has gaps, and the titles are under it.
    const groupsColumns = (at: number): boolean => cells[at]!.includes('') && isTitleRow(cells[at + 1] ?? []);
    const titles = cells
      .slice(0, 5)
      .findIndex(
        (row, at) =>
          isTitleRow(row) && !groupsColumns(at) && (delimiter !== '  ' || row.filter(Boolean).every(columnTitled)),
      );
    // A rule under the titles makes it a Markdown table.
    const isMarkdown = delimiter === '|' && block.some((line) => /^\s*\|(?=.*-)[\s|:-]*$/.test(line));
    if (!isMarkdown && rows.length > 1 && (titles >= 0 || isGrid))
      return { cells: cells.slice(Math.max(titles, 0)), line: first + from + Math.max(titles, 0), to };
  }
  return undefined;
}

/** What each column holds, by its title or else by its cells. */
function readColumns(titles: string[], body: Row[][], stores: readonly string[]): Column[] {
  const titled = titles.map(columnTitled);
  const columns = titled.map((column, at) => {
    const cells = body.flatMap((row) => row[at]?.text || []);
    const held = column ?? columnHolding(cells, stores);
    // "Item" and "Description" are one name, and a "Total" beside "Qty" is no second amount.
    return /name|amount/.test(held) && titled.includes(held) && titled.indexOf(held) !== at ? 'unused' : held;
  });
  const worded = columns.findIndex((column, at) => column === 'unused' && /[a-z]/i.test(body[0]?.[at]?.text ?? ''));
  if (!columns.includes('name')) columns[Math.max(0, worded)] = 'name';
  return columns;
}

/** One row for each item of a table. */
export function tableRows({ cells, line }: Table, stores: readonly string[]): Row[] {
  const grid = cells.map((row, at) => row.map((cell) => readInline(cell, line + at)));
  const top = grid[0]!.map(({ text }) => withoutNoise(text));
  const hasTitles =
    isTitleRow(top) || top.every((cell) => headingKind(cell) || !(namesProduct(cell) || /\d/.test(cell)));
  const titles = hasTitles ? top : top.map(() => '');
  const body = grid.slice(hasTitles ? 1 : 0).filter((row) => row.some(({ text }) => hasWords(text)));
  const columns = readColumns(titles, body, stores);
  // "Weight (g)".
  const titleUnit = /\(([km]?[gl]|lbs?|oz)\)/i.exec(titles[columns.indexOf('amount')] ?? '')?.[1] ?? '';

  function itemIn(row: Row[], nameAt: number): Row {
    // With several lists side by side, each name has the columns up to the next.
    const isOwn = (at: number): boolean =>
      Math.max(columns.lastIndexOf('name', at), columns.indexOf('name')) === nameAt;
    const under = (wanted: Column): string[] =>
      row.flatMap(({ text }, at) => (columns[at] === wanted && isOwn(at) && !ERROR_CELL.test(text) && text) || []);
    const [notes, store, count, unit] = (['note', 'store', 'amount', 'unit'] as const).map((column) =>
      withoutNoise(` ${under(column).filter(hasWords).join(', ')};`),
    );
    const name = row[nameAt] ?? row[0]!;
    const written = hasWords(count!) ? `${rewrite(count!, SPREADSHEET_NUMBERS)} ${unit || titleUnit}`.trim() : '';
    const isLabel = row.every((cell) => cell === name || !cell.text) && headingKind(name.text) && name.isEmphasized;
    const isDone = written === '0' || under('done').some((cell) => isIn(DONE, cell) || cell === '1');
    return {
      ...name,
      text: notes && name.text ? `${name.text} (${notes})` : name.text,
      marker: '|',
      isExcluded: name.isExcluded || isDone || isLabel || isFact(`${name.text}:`) || name.text === titles[nameAt],
      amount: written && (asAmount(written) ?? written),
      store: storeNamed(store || titles[nameAt]!, stores) ?? (/^(?:any|n\/a)/i.test(store!) ? '' : store),
    };
  }

  const rows = columns.flatMap((column, at) => (column === 'name' ? body.map((row) => itemIn(row, at)) : []));
  return [{ text: titles.filter(Boolean).join(', '), line, indent: 0, marker: '|', isExcluded: true }, ...rows];
}
