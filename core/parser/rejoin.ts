import { everydayNames, isEveryday } from './kinship';
import { productAt } from './products';
import { opensItem } from './slips';
import { rewrite, type Token } from './tokens';

const LONGEST_PHRASE = 6;

/** "Half in half". */
function mendAnd(tokens: Token[], at: number): void {
  const mended = tokens.slice(at, at + LONGEST_PHRASE);
  rewrite(mended, 1, 2, 'and');
  if ((productAt(mended, 0)?.end ?? 0) > 2) rewrite(tokens, at + 1, at + 2, 'and');
}

/** "Mac, and cheese" and "tortilla, chips". Two products stay two, unless the first is seldom bought alone. */
function isStrayComma(tokens: readonly Token[], comma: number): boolean {
  const [first, next] = [tokens[comma - 1]!, tokens[comma + 1]!];
  const product = productAt([first, ...tokens.slice(comma + 1, comma + LONGEST_PHRASE)], 0);
  if (!product || product.end < 2) return false;
  const isProduct = first.branch?.value !== undefined;
  if (next.key === 'and') return !isProduct;
  const seldomAlone = !isProduct || (!everydayNames().has(first.lower) && !first.traits.plural && next.traits.plural);
  const startsAnother = (productAt(tokens, comma + 1)?.end ?? 0) > comma + 2;
  return seldomAlone && isEveryday(product.entry) && !startsAnother && opensItem(tokens, comma - 1);
}

/** Puts together the products that a recognizer broke up, such as "straw berries". */
export function rejoinProducts(tokens: Token[]): void {
  for (let at = 0; at < tokens.length - 1; at++) {
    if (tokens[at]!.role !== 'word') continue;
    const known = (productAt(tokens, at)?.end ?? at) - at;
    const next = tokens[at + 1]!.lower;
    const joined = tokens[at]!.lower + next;
    if (known < 2 && everydayNames().has(joined)) rewrite(tokens, at, at + 2, joined);
    else if (known > 2 || !tokens[at + 2]) continue;
    else if (/^(?:in|n|'n'|an)$/.test(next)) mendAnd(tokens, at);
    else if (next === ',' && isStrayComma(tokens, at + 1)) tokens.splice(at + 1, 1);
  }
}
