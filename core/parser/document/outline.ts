import { opensClause } from '../phrases/phrase';
import { RECIPE_PART } from '../vocabulary/documents';
import { onlyDescribes } from '../words/kinds';
import { pattern } from '../words/pattern';
import type { Row } from './decoration';
import { asAmount, headingKind, headingStore, isFact, namesProduct, sectionKind, wordsOf } from './wording';

/** A row with its part in the document. */
export type OutlineRow = Row & { role: 'heading' | 'entry' | 'message' | 'skipped' };

/** "== Dairy ==" and "[dairy]". */
const FRAMED = /^([=_*~-]{2,}|\[).*[=_*~\]-]$/;
const isShouted = (text: string): boolean => /[A-Z]{3}/.test(text) && !/[a-z]/.test(text);
const isCounted = (text: string): boolean => /^[\d¼-¾⅓-⅞]/.test(text);
const isStep = pattern('[#instruction] !of|for _* the|with|until|into|before|#number _');
const hasRequest = pattern('_|,* @add #article|#number|some|more? #content^generalList');
const isStatement = pattern('_+ #midSentence _');
const isFarewell = pattern('[thanks|thank|cheers|love|regards|best|sincerely|kind you|regards|wishes? ,?] #edge');

/** It has the small words of a sentence before any remark, unlike a long product name. */
function isSentence(text: string): boolean {
  const words = wordsOf(text.replace(/(?:\(| [-–—] ).*/, ''));
  const hasTalk = words.some(0, words.length, ({ is }, at) => is.determiner || opensClause(words.cue(at)?.value));
  return !isCounted(text) && words.length > (/[.!?]$/.test(text) ? (hasTalk ? 3 : 6) : hasTalk ? 6 : Infinity);
}

/** Whether a row only says more about the product that it is indented under: "2%", "the blue box", "Qty: 2". */
function isDetailOf(above: Row, { text, indent }: Row): boolean {
  if (indent <= above.indent || !namesProduct(above.text) || headingKind(above.text)) return false;
  const words = wordsOf(text);
  return !!words.detail(0) || words.is(0).determiner || !words.hasProduct() || onlyDescribes(words, 0, words.length);
}

/** Joins the rows that make one entry: a detail under its item, or an amount on a line of its own. */
function joinParts(rows: readonly Row[]): Row[] {
  const joined: Row[] = [];
  const amountsLead = !asAmount(rows.at(-1)?.text ?? '');
  for (const row of rows) {
    const last = joined.at(-1);
    const mayJoin = last && !last.level && !row.level && !row.isExcluded && !last.text.endsWith(':');
    const isAfter = mayJoin && (amountsLead ? asAmount(last.text) && !namesProduct(last.text) : asAmount(row.text));
    if (!(isAfter || (mayJoin && isDetailOf(last, row))) || isFact(row.text)) joined.push(row);
    else joined.splice(-1, 1, { ...last, line: row.line, text: last.text + (isAfter ? ' ' : ' - ') + row.text });
  }
  return joined;
}

/** Tells headings, entries and other text apart, by each row's form, its words and the rows around it. */
export function readOutline(all: readonly Row[], stores: readonly string[]): OutlineRow[] {
  const rows = joinParts(all);
  const [kinds, facts] = [rows.map(({ text }) => headingKind(text)), rows.map(({ text }) => isFact(text))];
  const senders = rows.flatMap(({ text, marker }, at) => (!marker && !facts[at] && /^\w+(?=: \D)/.exec(text)) || []);
  const isChat = rows.some(({ isMessage }) => isMessage) || new Set(senders).size < senders.length;
  const hasMarkers = rows.filter(({ marker }) => marker).length > 1;
  const follows = (at: number): boolean => at > 0 && rows[at]?.line === rows[at - 1]!.line + 1;
  const opensBlock = (at: number): boolean => !follows(at) && follows(at + 1);
  const hasBlocks = rows.some((_, at) => at > 1 && opensBlock(at));
  const hasHeadedBlocks = rows.filter(({ level }, at) => kinds[at] && !level && opensBlock(at)).length > 1;
  const hasSections = hasHeadedBlocks || kinds.filter((kind) => kind === 'section').length > 1;
  const opensWithCapital = (at: number): boolean =>
    opensBlock(at) && /^[A-Z]/.test(rows[at]!.text) && /^[a-z\d]/.test(rows[at + 1]!.text);
  const hasCapitalOpeners = rows.filter((_, at) => opensWithCapital(at)).length > 1;
  const ingredients = rows.findIndex(({ text }) => /^ingredients?\b/i.test(text));

  /** By what it is, wherever it stands. With no answer, its place decides. */
  function isHeadingByItself({ text, level, marker, indent, isMessage }: Row, at: number): boolean | undefined {
    const next = rows[at + 1];
    if (level || marker === '|') return !!level;
    if (text.endsWith(':')) return true;
    // "Buy eggs" and "- dinner for Friday" have only words that headings have.
    if (hasRequest(wordsOf(text), 0) && !headingStore(text, stores)) return false;
    if (marker && / for /.test(text) && next?.indent === indent) return false;
    if (kinds[at] === 'section' && (next || hasSections)) return true;
    if (!next || isMessage || isCounted(text)) return false;
    const store = headingStore(text, stores);
    if (store?.isWhole && (store.isSure || (opensBlock(at) && hasBlocks))) return true;
    if (facts[at] || isSentence(text)) return !marker && /^\w+$/.test(text) && !!sectionKind(text);
    return (next.indent > indent + 1 && !facts[at + 1]) || FRAMED.test(text) || undefined;
  }

  function isHeadingByPlace({ text, marker, isEmphasized }: Row, at: number): unknown {
    const [previous, next, kind] = [rows[at - 1], rows[at + 1]!, kinds[at]];
    const isLabel = kind || !namesProduct(text);
    // It is bold or in capitals, and the next row isn't.
    const standsOut = isEmphasized ? !next.isEmphasized : isShouted(text) && /[a-z]/.test(next.text);
    if (marker) return kind && (standsOut || (next.marker !== marker && previous?.marker !== marker));
    if (standsOut && (kind || (isEmphasized ? isLabel || opensBlock(at) : isLabel && opensBlock(at)))) return true;
    // Bullets start under it, and it is not the last of some products that have none.
    const opensBullets = next.marker && (next.marker !== '|' || next.isExcluded) && !text.includes(',');
    const isInRun = follows(at) && !previous!.marker && !previous!.level && !kinds[at - 1];
    if (opensBullets && (isLabel || !isInRun)) return true;
    // A recipe's "For the dough", "Method" and "Sauce".
    if (/^for (?:the )?\w+(?: \w+)?$/i.test(text) || (isLabel && !/ .* /.test(text) && sectionKind(text))) return true;
    if (ingredients >= 0 && isCounted(next.text) && RECIPE_PART.test(text)) return true;
    // It opens a block of lines, as other headings do.
    const isLikeOthers = kind ? hasSections || /^[A-Z].*s$/.test(text) : hasHeadedBlocks && isLabel;
    if ((hasBlocks && opensBlock(at) && isLikeOthers) || (hasCapitalOpeners && opensWithCapital(at))) return true;
    // "Fruit" among "Dairy" and "Frozen", in a list with no blank lines.
    if (kind && follows(at + 1))
      return hasSections && !hasBlocks && /^[A-Z]/.test(text) && !kinds[at + 1] && kinds[at - 1] !== 'section';
    // A first line that stands apart, or calls itself a list, is the title.
    const standsApart = opensBlock(1) && (isLabel || headingKind(text.replace(/.* /, '')));
    return at === 0 && (sectionKind(text) === 'list' || (facts[1] && rows.length > 3) || standsApart);
  }

  function roleOf(row: Row, at: number): OutlineRow['role'] {
    const { text, marker } = row;
    if (!row.isExcluded && (isHeadingByItself(row, at) ?? isHeadingByPlace(row, at))) return 'heading';
    const isMethod = isStep(wordsOf(text), 0) && !wordsOf(text).product(0);
    const isSignature = at > 0 && isFarewell(wordsOf(rows[at - 1]!.text), 0) && !namesProduct(text);
    if (row.isExcluded || facts[at] || isMethod || isSignature || (!marker && at < ingredients)) return 'skipped';
    if (marker) return 'entry';
    const isApart = !follows(at) && !follows(at + 1) && isStatement(wordsOf(text), 0);
    if (isChat || !hasMarkers)
      return isChat || isApart || (/[.!?]$/.test(text) && isSentence(text)) ? 'message' : 'entry';
    // Among bullets, a line without one is more likely about the list than on it.
    const isItem = isCounted(text) || namesProduct(text) || (follows(at) && namesProduct(rows[at - 1]!.text));
    return isItem && !isSentence(text) ? 'entry' : 'skipped';
  }

  return rows.map((row, at) => ({ ...row, role: roleOf(row, at) }));
}
