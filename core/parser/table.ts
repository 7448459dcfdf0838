import { listNamesOf } from './phrases';
import { COLUMNS } from './words/columns';

type Column = keyof typeof COLUMNS;

const COLUMN_OF = listNamesOf(COLUMNS);
const TITLE_ROW = /^\s*\|?[a-z "*#]{1,20}([\t,;|])[a-z "*#\t,;|]{1,120}[\r\n]/i;
const RULE = /^[\s|:-]*$/;

function cellsOf(row: string, divider: string): string[] {
  const cell = new RegExp(`[${divider}](?: *"((?:[^"]|"")*)" *(?![^${divider}])|([^${divider}]*))`, 'g');
  const cells = (divider + (divider === '|' ? row.replace(/^\s*\|/, '') : row)).matchAll(cell);
  return [...cells].map(([, quoted, plain]) => (quoted ?? plain!).trim());
}

function lineOf(cells: string[], titles: string[]): string {
  const under = (column: Column): string[] =>
    cells.flatMap((cell, at) => {
      const title = titles[at] ?? '';
      if (!cell || (COLUMN_OF.get(title) ?? 'titled') !== column) return [];
      return column === 'titled' ? `${title} ${cell}`.trim() : cell;
    });
  const name = [...under('amount'), ...under('unit'), ...under('name')].join(' ').replaceAll(', ', ' ');
  const notes = [...under('note'), ...under('titled')].join(', ');
  const store = under('store').join(' ');
  return [name, notes && `(${notes})`, store && `from ${store}`].filter(Boolean).join(' ');
}

/** Rewrites a pasted table, which its title row gives away, as one plain line for each item. */
export function withoutTable(text: string): string {
  const divider = TITLE_ROW.exec(text)?.[1];
  if (!divider) return text;
  const [first = '', ...rows] = text.split(/[\r\n]+/).filter((row) => !RULE.test(row));
  const titles = cellsOf(first.replaceAll('*', '').toLowerCase(), divider);
  const known = titles.flatMap((title) => COLUMN_OF.get(title) ?? []);
  if (known.length < 2 || !known.includes('name')) return text;
  return rows.map((row) => lineOf(cellsOf(row, divider), titles)).join('\n');
}
