import { isBrand } from '../../lexicon/phrase-tree';
import { isPlainList } from '../phrases/names';
import { isAmount, type Phrase } from '../phrases/phrase';
import type { Span, Words } from '../words';
import { bondOf, isEveryday, narrows, onlyDescribes } from '../words/kinds';
import { itemStarts } from './boundaries';

/** A name as a label prints it: with a maker first, or with a capital on every word. */
function isLabel(words: Words, from: number, to: number): unknown {
  const first = words.product(from, to)?.value;
  const hasMaker = first
    ? isBrand(first) && first.category === words.lastProduct(from, to)?.category
    : words.brandEnd(from, to);
  const isTitled = !words.some(from, to, ({ is }) => is.content && !is.titled);
  return (hasMaker || isTitled) && to > from + 2 && !isPlainList(words, from, to);
}

/** A typed entry is one item, whatever goes with its product, unless it is plainly several. */
function isOneEntry(words: Words, pieces: Span[], separated: boolean): unknown {
  const [first, last, leading] = [pieces[0]!, pieces.at(-1)!, pieces.slice(0, -1)];
  const products = pieces.map(({ from, to }) => words.lastProduct(from, to));
  const head = words.at(last.to - 1);
  // "Chocolate peanut butter protein bars" and, on a line of its own, "honey garlic chicken wings".
  const areFlavours = leading.every(({ to }, at) => {
    const [is, product] = [words.is(to - 1), products[at]];
    return (
      !is.plural &&
      (!product || bondOf(product, head.key) === 'likely' || (words.source.style === 'entry' && !is.staple))
    );
  });
  if (areFlavours || isLabel(words, first.from, last.to)) return true;
  // "Razor blades Gillette Fusion" and "coin battery CR2032" show it even alone.
  const hasMaker = products.some(
    (each) => each && isBrand(each) && each !== products[0] && each.iconKey === products[0]?.iconKey,
  );
  const strangers = products.filter((each) => !each || isBrand(each)).length;
  if (strangers > 0.3 * pieces.length && (separated || hasMaker || /\d/.test(head.key))) return true;
  // "Yogurt strawberry" is one, but alone in a line "soup chicken" is two.
  const isSure = separated || !products[1] || !isEveryday(products[1]) || first.to > first.from + 1 || head.is.neverOne;
  return pieces.length === 2 && isSure && (head.is.describing || narrows(words, first, last.from, last.to));
}

/** Where each item starts in a run of words. */
export function splitNames(words: Words, from: number, to: number): number[] {
  if (to === from + 1) return [from];
  const separated = words.source.style === 'entry' || words.some(1, words.length - 1, ({ is }) => is.break);
  // Someone who uses commas means them, and someone who types means them more than a recognizer does.
  const doubt = words.spoken ? (separated ? 3.5 : 0.5) : separated || words.is(0).number ? 4.5 : 2.5;
  // A size or a colour after its product is no item.
  const starts = itemStarts(words, from, to, doubt).filter(
    (start, at, all) => !at || !onlyDescribes(words, start, all[at + 1] ?? to),
  );
  if (words.spoken || starts.length === 1) return starts;
  const pieces = starts.map((start, at) => ({ from: start, to: starts[at + 1] ?? to }));
  return isOneEntry(words, pieces, separated) ? [from] : starts;
}

/** Whether a name only says more about the item before it: "butter, unsalted", "eggs x12 large", "rice - basmati". */
export function isRemark(words: Words, { from, to }: Span, item: Span, gap: readonly Phrase[]): boolean {
  const startsAnother = (each: Phrase): boolean =>
    /and|list/.test(each.kind) ||
    words.lower(each.from) === ';' ||
    (each.kind === 'small' && words.is(each.from).article);
  if (gap.some(startsAnother)) return false;
  const amount = gap.findIndex(({ kind }) => isAmount(kind));
  if (onlyDescribes(words, from, to)) return amount <= 0 || !words.spoken;
  if (words.spoken || gap.some(({ kind }) => kind === 'correction')) return false;
  const marks = gap.map((each) => (each.kind === 'break' ? words.lower(each.from) : '')).join('');
  const [isEntry, hasProduct] = [words.source.style === 'entry', words.hasProduct(from, to)];
  // A line with several dashes or commas is a list.
  const isOnly = words.lower(to) !== marks && words.lower(item.from - 1) !== marks;
  const isSetOff =
    (/^[-:]$/.test(marks) && isOnly) || (isEntry && marks === ',' && amount < 0 && (isOnly || words.is(0).number));
  // In "milk 2 zorblax" the number counts what follows.
  const isSized =
    amount >= 0 && (isEntry ? !marks || !hasProduct : !marks && !words.product(from) && from > item.to + 1);
  return (isSetOff || isSized) && narrows(words, item, from, to);
}

/** A typed name keeps its case. A recognizer's capitals go, but not those of a brand, an abbreviation or an owner. */
export function writeName(words: Words, from: number, to: number): string {
  if (!words.spoken) return words.text(from, to);
  const product = words.product(from, to);
  const known = product?.end === to ? product.value.phrase : '';
  return words.text(from, to, ({ text, products }) => {
    const isTitled = text.length > 1 && text.slice(1) === text.slice(1).toLowerCase();
    return isTitled && !known.includes(text) && (products || !/['’]s$/.test(text)) ? text.toLowerCase() : text;
  });
}
