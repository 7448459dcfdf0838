import MarkdownIt, { type Token } from 'markdown-it';
import { lazy } from '../../lexicon/memo';
import { hasWords } from './decoration';
import { plainRow, type Row } from './row';

// People indent lists freely and start lines with brackets, so neither makes code or a link definition here.
const markdown = lazy(() => new MarkdownIt({ html: true }).disable(['code', 'reference', 'html_block']));
const MAY_HAVE_MARKUP = /[*_`\\<]|~~|&#?\w+;|\]\(/;

/** A line without its inline Markdown. One that was typed alone keeps what may be part of a name: <b>, __init__. */
export function readInline(source: string, line: number, isAlone = false): Row {
  // Chat apps strike through with one tilde.
  const content = source.replace(/^~([^~\d][^~]*)~$/, '~~$1~~').trim();
  if (!MAY_HAVE_MARKUP.test(content)) return plainRow(content, line);
  const parts = { all: '', unstruck: '', plain: '' };
  const depth = { s: 0, emphasis: 0 };
  for (const { type, tag, nesting, markup, content: written } of markdown().parseInline(content, {})[0]?.children ??
    []) {
    if (tag === 's' || tag === 'em' || tag === 'strong') depth[tag === 's' ? 's' : 'emphasis'] += nesting;
    if (type === 'html_inline' && /^<\/?(?:s|del|strike)>/.test(written)) depth.s += written[1] === '/' ? -1 : 1;
    const isHidden = type === 'image' || (type === 'html_inline' && !isAlone);
    const text = isHidden ? ' ' : isAlone && markup === '__' ? markup : written;
    parts.all += text;
    if (depth.s === 0) parts.unstruck += text;
    if (depth.emphasis === 0) parts.plain += text;
  }
  // "~~milk~~ oat milk" leaves an item, and "~~milk~~ (got it)" none.
  const isExcluded =
    parts.all !== parts.unstruck && !hasWords(parts.unstruck.replace(/^\W*\[.?\]|[-(–—:].*|\bx?\d.*/g, ''));
  const isEmphasized = parts.all !== parts.plain && !hasWords(parts.plain.replace(/\(.*\)/, ''));
  return { ...plainRow((isExcluded ? parts.all : parts.unstruck).trim(), line), isExcluded, isEmphasized };
}

/** A table's rows of cells, which start at a line of the document. */
export interface Table {
  cells: string[][];
  line: number;
}

/** Reads lines as Markdown. `first` is the number of the first in the document. */
export function readMarkdown(lines: readonly string[], first: number, isAlone: boolean): (Row | Table)[] {
  const tokens: Token[] = [];
  markdown().block.parse(lines.join('\n'), markdown(), {}, tokens);
  const blocks: (Row | Table)[] = [];
  let table: Table | undefined;
  let marker = '';
  tokens.forEach(({ type, map, markup, content }, index) => {
    const start = map?.[0] ?? 0;
    if (type === 'table_open') blocks.push((table = { cells: [], line: first + start + 1 }));
    else if (type === 'table_close') table = undefined;
    else if (type === 'tr_open') table?.cells.push([]);
    else if (type === 'list_item_open') marker = markup;
    else if (type === 'list_item_close') marker = '';
    else if (type === 'fence') blocks.push(...readMarkdown(content.split('\n'), first + start + 1, false));
    else if (type === 'inline' && table) table.cells.at(-1)!.push(content);
    else if (type === 'inline') {
      const texts = content.split('\n');
      // A rule under several lines divides a list, and makes no heading of them.
      const level = texts.length === 1 ? Number(tokens[index - 1]!.tag.slice(1)) : 0;
      texts.forEach((text, at) => {
        const indent = /^\s*/.exec(lines[start + at]!)![0].replaceAll('\t', '    ').length;
        blocks.push({
          ...readInline(text, first + start + at, isAlone),
          level,
          indent,
          marker: at === 0 ? marker : '',
        });
      });
    }
  });
  return blocks;
}
