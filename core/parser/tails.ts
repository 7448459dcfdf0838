import { isBrand, type Entry } from '../lexicon/phrase-tree';
import { isFood } from '../lexicon/weights';
import { bondOf, isEveryday, modifierPhrases } from './kinship';
import { entries, matchPhrase } from './phrases';
import { hasProduct, productAt } from './products';
import type { Token } from './tokens';
import { SPECIFICS } from './words/notes';
import { NUMBER_SUBJECTS, UNIT_SIZES } from './words/units';

const SPECIFIC = new Set(entries(SPECIFICS));
const SIZES = new Set(entries(UNIT_SIZES));
const SUBJECTS = new Set(entries(NUMBER_SUBJECTS));
/** Of the pieces of a typed entry, this share must be plain products for it to be a list without commas. */
const MOSTLY = 0.7;

/** How the text was given. */
export interface Manner {
  spoken: boolean;
  /** It has commas or line ends. */
  separated: boolean;
}

/** Part of a figure such as "2x12", "size five", "sixty watt" or "big bottle". */
function isFigure(tokens: readonly Token[], at: number, from: number, to: number): boolean {
  const { lower, traits } = tokens[at]!;
  if (traits.startsNumber) return to > from + 1 || /^\d/.test(lower);
  if (at === from) return false;
  if (traits.unit?.kind === 'container') return !traits.plural && SIZES.has(tokens[at - 1]!.lower);
  return tokens[at - 1]!.traits.startsNumber && (SUBJECTS.has(lower) || traits.unit?.kind === 'length');
}

/** Whether some words say what a product is like without naming one: "free range", "size 4", "cut into wedges". */
export function onlyDescribes(tokens: readonly Token[], from: number, to: number): boolean {
  for (let at = from; at < to; at++) {
    const { lower, traits } = tokens[at]!;
    if (at > from && at < to - 1 && /^(?:into|in|to|for|at)$/.test(lower))
      return !productAt(tokens, from) && (lower === 'for' || !productAt(tokens, to - 1));
    if (traits.describes || lower === ',' || (at === to - 2 && tokens[at + 1]!.lower === 'free')) continue;
    const phrase = matchPhrase(modifierPhrases(), tokens, at);
    if (phrase && phrase.end <= to) at = phrase.end - 1;
    else if (!SPECIFIC.has(lower) && !isFigure(tokens, at, from, to)) return false;
  }
  const product = productAt(tokens, from);
  // Keys fold "crunchy" and "Crunchie" together.
  return product?.end !== to || (to === from + 1 && product.entry.phrase.toLowerCase() !== tokens[from]!.lower);
}

/** The product that some words end in, unless it is a brand. */
function plainProduct(tokens: readonly Token[], from: number, to: number): Entry | undefined {
  for (let at = from; at < to; at++) {
    const product = productAt(tokens, at, to);
    if (product?.end === to) return isBrand(product.entry) ? undefined : product.entry;
  }
  return undefined;
}

/** Whether the words from `at` say which kind of the product before them is meant: "yogurt strawberry", "ink Canon". */
function narrows(tokens: readonly Token[], name: readonly Token[], at: number, to: number): boolean {
  const head = name.at(-1)!;
  const entry = productAt(tokens, at, to)?.entry;
  if (!entry) return !hasProduct(tokens, at, to);
  if (isBrand(entry)) return entry.category === head.branch?.value?.category;
  const words = tokens.slice(at, to);
  if (words.some(({ traits }) => traits.plural)) return false;
  const turnsRound = (rest: readonly Token[]): boolean =>
    productAt([...words, ...rest], 0)?.end === words.length + rest.length;
  return turnsRound([head]) || turnsRound(name) || bondOf(entry, head.key) === 'likely';
}

/** A typed entry among others is one item, whatever follows its product, unless it is plainly several. */
function isOneEntry(tokens: readonly Token[], starts: number[], to: number, separated: boolean): boolean {
  const products = starts.map((from, index) => plainProduct(tokens, from, starts[index + 1] ?? to));
  const [first, second] = products;
  const next = starts[1]!;
  const last = tokens[to - 1]!;
  if (starts.length > 2) {
    const count = products.filter(Boolean).length;
    // "Razor blades Gillette Fusion" and "coin battery CR2032" show it even alone.
    const hasMaker = count === 1 && first && productAt(tokens, next)?.entry.iconKey === first.iconKey;
    return (separated || hasMaker || /\d/.test(last.key)) && count < MOSTLY * starts.length;
  }
  if (!separated && second && isEveryday(second)) return false;
  if ((next === to - 1 && last.traits.describes) || narrows(tokens, tokens.slice(starts[0], next), next, to))
    return true;
  if (!first || !second) return separated;
  // "Dog treats chicken".
  return separated && first.category === 'pets' && isFood(second.category) && !last.traits.plural;
}

/** Takes back the boundaries that would make an item of a size, a colour, a flavour or a maker after its product. */
export function joinTails(
  tokens: readonly Token[],
  starts: number[],
  to: number,
  { spoken, separated }: Manner,
): number[] {
  if (starts.length === 1) return starts;
  const kept = starts.filter((from, index) => index === 0 || !onlyDescribes(tokens, from, starts[index + 1] ?? to));
  return !spoken && kept.length > 1 && isOneEntry(tokens, kept, to, separated) ? kept.slice(0, 1) : kept;
}

const startsAnother = ({ lower, role, value }: Token): boolean =>
  /^(?:[\n;&+]|and|then|an?)$/.test(lower) || role === 'list' || value === 'ask';

/** Where the "for" or "for the" is that was set aside before `from`. */
function purposeBefore(tokens: readonly Token[], from: number): number | undefined {
  for (let at = from - 1; tokens[at]?.role === 'talk' && tokens[at]!.traits.glue; at--) {
    if (tokens[at]!.traits.cue === 'purpose') return at;
  }
  return undefined;
}

/**
 * Where a remark starts, if the words from `from` are more about the item before them and no item themselves:
 * "butter, unsalted", "eggs x12 large", "rice - basmati", "cake from Costco for Saturday".
 */
export function remarkStart(
  tokens: readonly Token[],
  item: { from: number; to: number },
  from: number,
  to: number,
  { spoken, separated }: Manner,
): number | undefined {
  const between = tokens.slice(item.to, from);
  if (between.some(startsAnother)) return undefined;
  const marks = between.map(({ role, lower }) => (role === 'break' ? lower : '')).join('');
  const purpose = purposeBefore(tokens, from);
  // In speech, "for" before a product may be "four".
  if (purpose !== undefined && (!spoken || (!marks && !hasProduct(tokens, from, to)))) return purpose;

  const amount = between.findIndex(({ role }) => role === 'amount');
  if (onlyDescribes(tokens, from, to)) return amount <= 0 || !spoken ? from : undefined;
  // A line with several dashes is a list.
  const isDashed = /^[-:]$/.test(marks) && tokens[to]?.lower !== marks && tokens[item.from - 1]?.lower !== marks;
  // In "milk 2 zorblax" the number counts what follows.
  const isCount = between.length === 1 && !hasProduct(tokens, from, to);
  const isSized =
    !marks && separated && amount === 0 && !isCount && (tokens[item.from - 1]?.role ?? 'break') === 'break';
  return !spoken && (isDashed || isSized) && narrows(tokens, tokens.slice(item.from, item.to), from, to)
    ? from
    : undefined;
}
