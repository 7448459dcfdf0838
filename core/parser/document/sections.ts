import { isVerb } from '../phrases/phrase';
import type { Source } from '../words';
import type { OutlineRow } from './outline';
import { asAmount, headingKind, headingStore, namesProduct, sectionKind, wordsOf } from './wording';

/** A line for the later stages to read, or to show as skipped. Its store may come from the heading above it. */
export type Line = Pick<OutlineRow, 'text' | 'line' | 'store' | 'amount'> & { style: Source['style'] | 'skipped' };

interface Section {
  /** A heading closes the sections of its own rank and higher. */
  rank: number;
  /** A row that is indented less is outside it. */
  indent: number;
  store: string;
  kind: ReturnType<typeof sectionKind>;
}

const BELOW_MARKDOWN = 7;
/** "Store: Aldi" holds for the whole list. */
const rankOf = ({ level, indent, text }: OutlineRow): number =>
  /^store:/i.test(text) ? 0 : level || BELOW_MARKDOWN + indent;

/** Without a heading or a sender on the same line: "Dairy - milk", "Tacos: beef, salsa", "Sam: eggs". */
export function withoutLabel(text: string, stores: readonly string[]): string {
  const [, label, mark, rest] = /^([^:,(]{1,30}?)(:| [-–—]) (.+)$/.exec(text) ?? [];
  if (
    !label ||
    !rest ||
    !namesProduct(rest.replace(/\(.*/, '')) ||
    asAmount(rest) ||
    headingStore(label, stores)?.isSure
  )
    return text;
  const [kind, isList] = [headingKind(label), rest.split(',').filter(namesProduct).length > 1];
  const isSender = !namesProduct(label) && !isVerb(wordsOf(label).cue(0)?.value);
  return kind === 'section' || (mark === ':' ? isList || kind || isSender : kind && isList) ? rest : text;
}

/** Gives each entry the store of the heading above it, and skips what stands under "Method" or "Already have". */
export function readSections(rows: readonly OutlineRow[], stores: readonly string[], skipsOther = true): Line[] {
  const named = rows.map(({ role, text }) => (role === 'heading' ? headingStore(text, stores) : undefined));
  const storeRanks = rows.filter((_, at) => named[at]?.isSure && rows[at + 1]?.role !== 'heading').map(rankOf);
  let open: Section[] = [];
  const lines = rows.map((row, at): Line => {
    const [{ role, text, amount = '', line, indent, level }, store, next] = [row, named[at], rows[at + 1]];
    open = open.filter((section) => indent >= section.indent && (role !== 'heading' || section.rank < rankOf(row)));
    if (role === 'heading') {
      // "Pharmacy" is a store among stores, and an aisle among aisles.
      const name = store && (store.isSure || storeRanks.includes(rankOf(row))) ? store.name : '';
      // Aisles that come straight under a store stay in it, though they look the same.
      const rank = rankOf(row) - (name && !level && next?.role === 'heading' ? 0.5 : 0);
      open.push({
        rank,
        indent: next && next.indent > indent && !level ? indent + 1 : 0,
        store: name,
        kind: sectionKind(text),
      });
    }
    const kind = open.findLast((section) => section.kind)?.kind;
    if (role === 'heading' || role === 'skipped' || kind === 'unwanted' || (kind === 'other' && skipsOther))
      return { text: `${amount} ${text.replace(/:$/, '')}`.trim(), style: 'skipped', line };
    const place = row.store || open.findLast((section) => section.store)?.store;
    return { text: withoutLabel(text, stores), style: role, store: place, amount, line };
  });
  // With no list anywhere else, what stands under "Notes" is the list.
  return skipsOther && lines.every(({ style }) => style === 'skipped') ? readSections(rows, stores, false) : lines;
}
