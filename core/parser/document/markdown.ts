import MarkdownIt, { type Token } from 'markdown-it';
import { lazy } from '../../lexicon/memo';
import { hasWords, type Row } from './decoration';
import { isPageText } from './wording';

// People indent lists freely and start lines with brackets, so neither makes code or a link definition here.
const markdown = lazy(() => new MarkdownIt({ html: true }).disable(['code', 'reference', 'html_block']));
const MAY_HAVE_MARKUP = /[*_`\\<]|~~|&#?\w+;|\]\(/;

/** A line without its inline Markdown. One that was typed alone keeps what may be part of a name: <b>, __init__. */
export function readInline(source: string, line: number, isAlone = false): Row {
  // Chat apps strike through with one tilde.
  const written = source.replace(/^~([^~\d][^~]*)~$/, '~~$1~~').trim();
  if (!MAY_HAVE_MARKUP.test(written)) return { text: written, line, indent: 0 };
  let [all, unstruck, plain, struck, emphasis] = ['', '', '', 0, 0];
  const tokens = markdown().parseInline(written, {})[0]?.children ?? [];
  tokens.forEach(({ type, tag, nesting, markup, content }, at) => {
    if (tag === 'em' || tag === 'strong') emphasis += nesting;
    if (tag === 's' || /^<\/?(?:s|del|strike)>/.test(content)) struck += nesting || (content[1] === '/' ? -1 : 1);
    const isBareLink = tokens[at - 1]?.type === 'link_open' && isPageText(content);
    const isHidden = type === 'image' || isBareLink || (type === 'html_inline' && !isAlone);
    const text = isHidden ? ' ' : isAlone && markup === '__' ? markup : content;
    all += text;
    if (!struck) unstruck += text;
    if (!emphasis) plain += text;
  });
  // "~~milk~~ oat milk" leaves an item, and "~~milk~~ (got it)" none.
  const isExcluded = all !== unstruck && !hasWords(unstruck.replace(/^\W*\[.?\]|[-(–—:].*|\bx?\d.*/g, ''));
  const isEmphasized = all !== plain && !hasWords(plain.replace(/\(.*/, ''));
  return { text: (isExcluded ? all : unstruck).trim(), line, indent: 0, isExcluded, isEmphasized };
}

/** A table's rows of cells, which start at a line of the document. */
export type Table = { cells: string[][]; line: number };

/** Reads lines as Markdown. `first` is the number of the first in the document. */
export function readMarkdown(lines: readonly string[], first: number, isAlone = false): (Row | Table)[] {
  const [tokens, blocks]: [Token[], (Row | Table)[]] = [[], []];
  markdown().block.parse(lines.join('\n'), markdown(), {}, tokens);
  let table: Table | undefined;
  tokens.forEach(({ type, map, content }, index) => {
    const start = map?.[0] ?? 0;
    if (type === 'table_open') blocks.push((table = { cells: [], line: first + start + 1 }));
    else if (type === 'table_close') table = undefined;
    else if (type === 'tr_open') table?.cells.push([]);
    else if (type === 'fence') blocks.push(...readMarkdown(content.split('\n'), first + start + 1));
    else if (type === 'inline' && table) table.cells.at(-1)!.push(content);
    else if (type === 'inline')
      content.split('\n').forEach((text, at, texts) => {
        const [item, row] = [tokens[index - 2], readInline(text, first + start + at, isAlone)];
        row.indent = lines[start + at]!.replaceAll('\t', '    ').search(/\S/);
        if (at === 0 && item?.type === 'list_item_open') row.marker = item.markup;
        // A rule under several lines divides a list, and makes no heading of them.
        if (texts.length === 1) row.level = Number(tokens[index - 1]!.tag.slice(1));
        blocks.push(row);
      });
  });
  return blocks;
}
