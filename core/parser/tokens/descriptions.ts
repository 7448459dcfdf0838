import type { Words } from './words';

/** Part of a figure such as "2x12", "size five", "sixty watt" or "big bottle". */
function isFigure(words: Words, at: number, from: number, to: number): boolean | undefined {
  const { lower, is, unit } = words.at(at);
  if (is.number) return to > from + 1 || /^\d/.test(lower);
  if (at === from) return false;
  if (unit?.kind === 'container') return !is.plural && words.is(at - 1).modifier;
  return is.article || (words.is(at - 1).number && (is.rating || unit !== undefined));
}

/** Whether some words say what a product is like without naming one: "free range", "size 4", "cut into wedges". */
export function onlyDescribes(words: Words, from: number, to: number): boolean {
  for (let at = from; at < to; at++) {
    const { lower, is } = words.at(at);
    if (at > from && at < to - 1 && /^(?:into|in|to|at)$/.test(lower))
      return !words.product(from) && !words.product(to - 1);
    if (is.describing || lower === ',' || (at === to - 2 && words.lower(at + 1) === 'free')) continue;
    const end = words.modifierEnd(at) ?? Infinity;
    if (end <= to) at = end - 1;
    else if (!is.specific && !isFigure(words, at, from, to)) return false;
  }
  const product = words.product(from, to);
  // Keys fold "crunchy" and "Crunchie" together.
  return product?.end !== to || (to === from + 1 && product.value.phrase.toLowerCase() !== words.lower(from));
}
