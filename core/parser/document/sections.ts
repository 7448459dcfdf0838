import type { Source } from '../tokens';
import { headingKind, headingStore, namesProduct, opensOtherSection } from './labels';
import type { OutlineRow } from './outline';

/** A line for the later stages to read, or to show as skipped. */
export interface Line {
  text: string;
  style: Source['style'] | 'skipped';
  /** From the heading above it, or the columns beside it. */
  store: string;
  amount: string;
  /** Its number among the document's lines. */
  line: number;
}

interface Section {
  /** A heading closes the sections of its own rank and higher. */
  rank: number;
  /** A row that is indented less is outside it. */
  indent: number;
  store: string;
  isSkipped: boolean;
}

const BELOW_MARKDOWN = 7;
const rankOf = ({ level, indent }: OutlineRow): number => level || BELOW_MARKDOWN + indent;

/** Without a heading or a sender on the same line: "Dairy - milk", "Tacos: beef, salsa", "Sam: eggs". */
export function withoutLabel(text: string, stores: readonly string[]): string {
  const [, label, mark, rest] = /^([^:,(]{1,30}?)(:| [-–—]) (.+)$/.exec(text) ?? [];
  if (!label || !rest || !namesProduct(rest.replace(/^[\d./]+ ?\w+$/, '')) || headingStore(label, stores)?.isSure)
    return text;
  const isList = rest.split(',').filter(namesProduct).length > 1;
  return headingKind(label) === 'section' ||
    (mark === ':'
      ? isList ||
        headingKind(label) ||
        (!namesProduct(label) && !/\b(?:remove|delete|got|bought|have|need)\b/i.test(label))
      : headingKind(label) && isList)
    ? rest
    : text;
}

/** Gives each entry the store of the heading above it, and skips what stands under "Method" or "Already have". */
export function readSections(rows: readonly OutlineRow[], stores: readonly string[]): Line[] {
  const named = rows.map(({ role, text }) => (role === 'heading' ? headingStore(text, stores) : undefined));
  const storeRanks = new Set(rows.filter((_, at) => named[at]?.isSure && rows[at + 1]?.role !== 'heading').map(rankOf));
  let open: Section[] = [];
  return rows.map((row, at): Line => {
    const { role, text, amount, line, indent } = row;
    open = open.filter((section) => indent >= section.indent && (role !== 'heading' || section.rank < rankOf(row)));
    if (role === 'heading') {
      const [store, next] = [named[at], rows[at + 1]];
      // "Pharmacy" is a store among stores, and an aisle among aisles.
      const name = store && (store.isSure || storeRanks.has(rankOf(row))) ? store.name : '';
      // Aisles that come straight under a store stay in it, though they look the same.
      const holdsAisles = name && !row.level && next?.role === 'heading';
      open.push({
        rank: rankOf(row) - (holdsAisles ? 0.5 : 0),
        indent: next && next.indent > indent && !row.level ? indent + 1 : 0,
        store: name,
        isSkipped: opensOtherSection(text),
      });
    }
    const isSkipped = role === 'heading' || role === 'skipped' || open.some((section) => section.isSkipped);
    if (isSkipped)
      return { text: `${amount} ${text.replace(/:$/, '')}`.trim(), style: 'skipped', store: '', amount: '', line };
    const store = row.store || (open.findLast((section) => section.store)?.store ?? '');
    return { text: withoutLabel(text, stores), style: role, store, amount, line };
  });
}
