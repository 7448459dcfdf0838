import type { Words } from '../tokens';
import { everydayNames, isEveryday } from '../tokens/kinship';
import { oneWord, opensItem, type Rule } from './rule';

/** "Mac, and cheese" and "tortilla, chips". Two products stay two, unless the first is seldom bought alone. */
function isStrayComma(words: Words, comma: number): boolean {
  const [first, next] = [words.at(comma - 1), words.at(comma + 1)];
  const product = first.products?.next?.has(next.key) && words.replace(comma, comma + 1, '').product(comma - 1);
  if (!product || product.end <= comma) return false;
  const isProduct = first.products?.value !== undefined;
  if (next.key === 'and') return !isProduct;
  const isSeldomAlone = !isProduct || (!everydayNames().has(first.lower) && !first.is.plural && !!next.is.plural);
  const startsAnother = (words.product(comma + 1)?.end ?? 0) > comma + 2;
  return isSeldomAlone && isEveryday(product.value) && !startsAnother && opensItem(words, comma - 1);
}

/** Puts together a product that a recognizer broke up: "straw berries", "half in half", "tortilla, chips". */
export const repairBrokenName: Rule = (words, at) => {
  const next = words.lower(at + 1);
  const length = (words.product(at)?.end ?? at) - at;
  const joined = words.lower(at) + next;
  if (next && length < 2 && everydayNames().has(joined)) return { from: at, to: at + 2, phrase: joined };
  if (length > 2) return undefined;
  if (next === ',') return isStrayComma(words, at + 1) ? { from: at + 1, to: at + 2, phrase: '' } : undefined;
  const mayBeAnd = words.at(at).products?.next?.has('and') && /^(?:in|n|'n'|an)$/.test(next);
  return oneWord(at + 1, mayBeAnd && (words.replace(at + 1, at + 2, 'and').product(at)?.end ?? 0) > at + 2 && 'and');
};
