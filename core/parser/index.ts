import { placeName } from '../lexicon';
import { LIMITS } from '../model/limits';
import { markAmounts } from './amounts';
import { dropChatter } from './chatter';
import { draftItems, type Draft } from './drafts';
import { markFiller } from './filler';
import { finishItems } from './items';
import { withoutMarkup } from './markup';
import { repairMishearings } from './mishearings';
import { markNotes } from './notes';
import { fixProducts } from './products';
import { rejoinProducts } from './rejoin';
import { repairSlips } from './slips';
import { markStock } from './stock';
import { markStores } from './stores';
import { withoutTable } from './table';
import { tokenize, type Token } from './tokens';
import type { ParsedItem, ParsedList, ParseOptions } from './types';
import { closeBrackets, markVariants } from './variants';
import { keepWritten } from './written';

export type { OffItem, ParsedItem, ParsedList, ParseOptions } from './types';

/** Enough text past the limit to tell whether the item at the limit is whole. */
const LOOKAHEAD = 80;
/** Far past the limit, whatever share of it is markup. */
const READ_AT_MOST = 20 * LIMITS.transcript;

/** Where the first `count` characters end. A run of white space is one, so that line ends don't move the cut. */
function offsetAfter(text: string, count: number): number {
  if (text.length <= count) return text.length;
  const character = /\s+|[\ud800-\udbff][\udc00-\udfff]|[^]/y;
  for (let seen = 0; seen < count; seen++) if (!character.test(text)) return text.length;
  return character.lastIndex;
}

function read(text: string, options: ParseOptions): { tokens: Token[]; drafts: Draft[] } {
  const { spoken = false } = options;
  const tokens = tokenize(text);
  if (spoken) repairSlips(tokens);
  markStores(tokens, options);
  if (spoken) {
    rejoinProducts(tokens);
    repairMishearings(tokens);
  }
  fixProducts(tokens);
  markStock(tokens);
  markNotes(tokens, spoken);
  markVariants(tokens);
  markAmounts(tokens, spoken);
  closeBrackets(tokens);
  markFiller(tokens);
  if (!spoken) keepWritten(tokens);
  dropChatter(tokens);
  return { tokens, drafts: draftItems(tokens, spoken) };
}

/** Turns a spoken, typed or pasted list into items. */
export function parseList(input: string, options: ParseOptions = {}): ParsedList {
  const text = (withoutTable(withoutMarkup(input.slice(0, READ_AT_MOST))) + input.slice(READ_AT_MOST)).trim();
  let cut = offsetAfter(text, LIMITS.transcript);
  const truncated = cut < text.length;
  let { tokens, drafts } = read(
    truncated ? text.slice(0, offsetAfter(text, LIMITS.transcript + LOOKAHEAD)) : text,
    options,
  );
  const over = truncated ? drafts.findIndex(({ end }) => end > cut) : -1;
  if (over === 0) ({ tokens, drafts } = read(text.slice(0, cut), options));
  else if (over > 0) [cut, drafts] = [drafts[over]!.start, drafts.slice(0, over)];
  const clipped: string[] = [];
  const items = finishItems(tokens, drafts, options.spoken ?? false, clipped);
  return {
    items,
    off: [],
    skipped: [],
    isOtherRequest: false,
    truncated,
    leftOut: text.slice(cut).trimStart(),
    clipped,
  };
}

/** Makes at least one item of a line that `parseList` skipped. */
export function parseLine(text: string, options: ParseOptions = {}): ParsedItem[] {
  const { items } = parseList(text, options);
  if (items.length > 0) return items;
  const name = [...text.trim()].slice(0, LIMITS.itemName).join('');
  return [{ name, amount: null, store: null, ...placeName(name), span: { start: 0, end: text.length } }];
}
