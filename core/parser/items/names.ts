import { isBrand } from '../../lexicon/phrase-tree';
import { isFood } from '../../lexicon/weights';
import { isPlainList } from '../phrases/names';
import type { Words } from '../tokens';
import { onlyDescribes } from '../tokens/descriptions';
import { bondOf, isEveryday, narrows } from '../tokens/kinship';
import { itemStarts } from './boundaries';

/** Of the pieces of a typed entry, this share must be plain products for it to be a list without commas. */
const MOSTLY = 0.7;

/** A name as a label prints it, with a maker first or flavours before its head: "chocolate peanut butter protein bars". */
function isLabel(words: Words, starts: number[], to: number): boolean {
  const from = starts[0]!;
  if (isPlainList(words, from, to)) return false;
  const first = words.product(from, to)?.value;
  const hasMaker = first
    ? isBrand(first) && first.category === words.lastProduct(starts.at(-1)!, to)?.category && to > from + 2
    : words.brandEnd(from, to);
  const isTitled =
    to > from + 2 &&
    !words.some(from, to, ({ is, text }) => is.content && /^[a-z]/.test(text)) &&
    /[a-z]/.test(words.text(from, to));
  const isFlavour = (start: number, index: number): unknown => {
    const end = starts[index + 1]!;
    const product = words.lastProduct(start, end);
    return !words.is(end - 1).plural && (!product || bondOf(product, words.at(to - 1).key) === 'likely');
  };
  return !!hasMaker || isTitled || starts.slice(0, -1).every(isFlavour);
}

/** A typed entry is one item, whatever follows its product, unless it is plainly several. */
function isOneEntry(words: Words, starts: number[], to: number, separated: boolean): boolean {
  const products = starts
    .map((from, index) => words.lastProduct(from, starts[index + 1] ?? to))
    .map((entry) => (entry && !isBrand(entry) ? entry : undefined));
  const [first, second] = products;
  const [from, next] = starts as [number, number];
  const last = words.at(to - 1);
  if (starts.length > 2) {
    const count = products.filter(Boolean).length;
    // "Razor blades Gillette Fusion" and "coin battery CR2032" show it even alone.
    const hasMaker = count === 1 && first && words.product(next)?.value.iconKey === first.iconKey;
    return (separated || hasMaker || /\d/.test(last.key)) && count < MOSTLY * starts.length;
  }
  const isKind = narrows(words, { from, to: next }, next, to);
  if (!separated && second && isEveryday(second))
    return isKind && (next > from + 1 || !!last.is.neverOne || last.lower === 'vanilla');
  if (isKind || (next === to - 1 && last.is.describing)) return true;
  if (!first || !second) return separated;
  // "Dog treats chicken".
  return separated && first.category === 'pets' && isFood(second.category) && !last.is.plural;
}

/** Where each item starts in a run of words. */
export function splitNames(words: Words, from: number, to: number): number[] {
  if (to === from + 1) return [from];
  const { spoken } = words;
  const separated = words.source.style === 'entry' || words.some(1, words.length - 1, ({ is }) => is.break);
  // Someone who uses commas means them, and someone who types means them more than a recognizer does.
  const doubt = spoken ? (separated ? 3.5 : 0.5) : separated || words.is(0).number ? 4.5 : 2.5;
  const found = itemStarts(words, from, to, doubt);
  if (found.length === 1) return found;
  // A size or a colour after its product is no item.
  const starts = found.filter((start, index) => index === 0 || !onlyDescribes(words, start, found[index + 1] ?? to));
  const isOne =
    !spoken && starts.length > 1 && (isLabel(words, starts, to) || isOneEntry(words, starts, to, separated));
  return isOne ? [from] : starts;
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
