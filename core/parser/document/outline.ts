import { onlyDescribes } from '../tokens/descriptions';
import { headingKind, headingStore, isAmountOnly, isFact, namesProduct, opensOtherSection, wordsOf } from './labels';
import type { Row } from './row';

/** A row with its part in the document. */
export interface OutlineRow extends Row {
  role: 'heading' | 'entry' | 'message' | 'skipped';
}

const isShouted = (text: string): boolean => /[A-Z]{3}/.test(text) && !/[a-z]|^\d/.test(text);
const isCounted = (text: string): boolean => /^[\d¼-¾⅓-⅞]/.test(text);

/** It has the small words of a sentence, unlike a long product name. */
function isSentence(text: string): boolean {
  const words = wordsOf(text.replace(/\(.*\)/, ''));
  const hasTalk = words.some(
    0,
    words.length,
    ({ is, key }, at) => is.determiner || (key !== 'and' && (words.cue(at)?.value ?? 'filler') !== 'filler'),
  );
  return !isCounted(text) && words.length > (/[.!?]$/.test(text) ? (hasTalk ? 3 : 6) : hasTalk ? 6 : Infinity);
}

/** Whether a row only says more about the one that it is indented under: "2%", "the blue box", "Qty: 2". */
function isDetail({ text }: Row): boolean {
  const words = wordsOf(text);
  const opens = words.detail(0) || /^(?:the|qty|quantity|brand|size|amount)$/.test(words.lower(0));
  return !!opens || isAmountOnly(text) || onlyDescribes(words, 0, words.length);
}

/** Joins the rows that make one entry: a detail under its item, or an amount on a line of its own. */
function joinParts(rows: readonly Row[]): Row[] {
  const joined: Row[] = [];
  const amountsLead = !isAmountOnly(rows.at(-1)?.text ?? '');
  for (const row of rows) {
    const last = joined.at(-1);
    const isUnder =
      last &&
      row.indent > last.indent &&
      namesProduct(last.text) &&
      headingKind(last.text) !== 'section' &&
      isDetail(row);
    if (!last || last.level || row.level || row.isExcluded) joined.push(row);
    else if (isUnder || (!amountsLead && isAmountOnly(row.text)))
      joined[joined.length - 1] = { ...last, line: row.line, text: `${last.text}, ${row.text}` };
    else if (isAmountOnly(last.text) && !namesProduct(last.text) && !isFact(last.text))
      joined[joined.length - 1] = { ...last, line: row.line, text: `${last.text} ${row.text}` };
    else joined.push(row);
  }
  return joined;
}

/** Tells headings, entries and other text apart, by each row's form, its words and the rows around it. */
export function readOutline(all: readonly Row[], stores: readonly string[]): OutlineRow[] {
  const rows = joinParts(all);
  const senders = rows.flatMap(({ text, marker }) =>
    marker || isFact(text) ? [] : (/^\w+: \D/.exec(text)?.[0].slice(0, -1) ?? []),
  );
  const isChat = rows.some(({ isMessage }) => isMessage) || new Set(senders).size < senders.length;
  const hasMarkers = rows.filter(({ marker }) => marker).length > 1;
  const kinds = rows.map(({ text }) => headingKind(text));
  const follows = (at: number): boolean => at > 0 && rows[at]?.line === rows[at - 1]!.line + 1;
  const opensBlock = (at: number): boolean => !follows(at) && follows(at + 1);
  const hasSections =
    rows.filter((_, at) => kinds[at] && opensBlock(at)).length > 1 ||
    kinds.filter((kind) => kind === 'section').length > 1;
  const hasBlocks = rows.some((_, at) => at > 1 && opensBlock(at));
  const ingredients = rows.findIndex(({ text }) => /^ingredients?\b/i.test(text));

  function isHeading({ text, level, marker, indent, isEmphasized, isMessage }: Row, at: number): boolean | undefined {
    const next = rows[at + 1];
    if (level || !next || marker === '|')
      return level > 0 || (marker !== '|' && (text.endsWith(':') || (kinds[at] === 'section' && hasSections)));
    if (text.endsWith(':') || kinds[at] === 'section' || /^([=_*~-]{2,}|\[).*[=_*~\]-]$/.test(text)) return true;
    const store = /^\d/.test(text) ? undefined : headingStore(text, stores);
    if (store?.isWhole && (store.isSure || (opensBlock(at) && hasBlocks))) return true;
    if (isMessage || isCounted(text) || isSentence(text)) return false;
    const standsOut =
      (isEmphasized && !next.isEmphasized && (!!kinds[at] || !namesProduct(text) || opensBlock(at))) ||
      (isShouted(text) && /[a-z]/.test(next.text) && (!!kinds[at] || (opensBlock(at) && !namesProduct(text))));
    if (next.indent > indent + 1 && !isFact(next.text)) return true;
    if (marker) return !!kinds[at] && (standsOut || (next.marker !== marker && rows[at - 1]?.marker !== marker));
    if (
      standsOut ||
      opensOtherSection(text) ||
      (next.marker && !text.includes(',') && (next.marker !== '|' || next.isExcluded))
    )
      return true;
    if (kinds[at])
      return (
        hasSections &&
        (hasBlocks ? opensBlock(at) : /^[A-Z]/.test(text) && !kinds[at + 1] && kinds[at - 1] !== 'section')
      );
    // A first line that stands apart, or calls itself a list, is the title.
    return (
      at === 0 &&
      (/\b(?:list|shopping|groceries)\b(?! bag)/i.test(text) || (!follows(1) && follows(2) && !namesProduct(text)))
    );
  }

  function roleOf(row: Row, at: number): OutlineRow['role'] {
    const { text, marker } = row;
    if (row.isExcluded) return 'skipped';
    if (isHeading(row, at)) return 'heading';
    if (isFact(text) || (!marker && at < ingredients)) return 'skipped';
    if (marker) return 'entry';
    if (isChat || !hasMarkers) return isChat || (/[.!?]$/.test(text) && isSentence(text)) ? 'message' : 'entry';
    // Among bullets, a line without one is more likely about the list than on it.
    const isItem = isCounted(text) || namesProduct(text) || (follows(at) && namesProduct(rows[at - 1]!.text));
    return isItem && !isSentence(text) ? 'entry' : 'skipped';
  }

  return rows.map((row, at) => ({ ...row, role: roleOf(row, at) }));
}
