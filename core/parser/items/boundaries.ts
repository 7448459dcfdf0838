import { isBrand, type Entry } from '../../lexicon/phrase-tree';
import { isFood } from '../../lexicon/weights';
import type { Words } from '../words';
import { bondOf, heads, isCommon, isEveryday } from '../words/kinds';

/** One reading of a few words: as a product of the lexicon, or as words of another kind. */
interface Term {
  from: number;
  to: number;
  kind: 'product' | 'modifier' | 'form' | 'glue' | 'unknown';
  entry: Entry | undefined;
  /** The cheapest way to read everything up to this term's end, and the cheapest with no boundary in it. */
  cost: number;
  unsplitCost: number;
  previous: Term | undefined;
  startsItem: boolean;
}

/** Costs are like negative log odds. Only their order and rough size matter. */
const TERM = { product: 2, modifier: 2.05, form: 2.1, glue: 1, unknown: 3.5 };
const BOUNDARY = 1;
const ARTICLE_OPENS = -1.5;
const FORM_OPENS = 2;
/** Two terms in one item, from a pair that stays together to one that parts even in a list that has commas. */
const JOIN = { sure: 0, likely: 0.4, leaning: 0.8, open: 1.15, doubtful: 1.5, unlikely: 3, absurd: 6 };
const NEVER = 20;
/** For running on through a pause. It parts two products that make a rarer third, but not a product from a word that is none. */
const PAUSE = 4;

/** An unknown word that has the shape of an adjective, or of a maker's name. */
const DESCRIBING_END = /(?:...(?:ly|ful|ous|[ai]ble|ish|ian|ese|ing|ic|ical|est|free)|'s|s')$/;

function newTerm(kind: Term['kind'], from: number, to: number, entry?: Entry): Term {
  const cost = TERM[kind];
  return { from, to, kind, entry, cost, unsplitCost: cost, previous: undefined, startsItem: false };
}

function termsAt(words: Words, from: number, limit: number): Term[] {
  const token = words.at(from);
  const terms: Term[] = [];
  for (let found = words.product(from, limit); found; found = words.product(from, found.end - 1)) {
    const term = newTerm('product', from, found.end, found.value);
    const isBroken = !isEveryday(found.value) && words.some(from + 1, found.end, ({ afterPause }) => afterPause);
    if (isBroken) term.cost = term.unsplitCost += PAUSE;
    terms.push(term);
  }
  if (token.is.glue || token.key === 'and' || token.is.break || token.key === '/') {
    terms.push(newTerm('glue', from, from + 1));
    return terms;
  }
  const end = words.modifierEnd(from) ?? limit;
  if (end < limit && !words.is(end - 1).plural) terms.push(newTerm('modifier', from, end));
  const describes = token.is.modifier || /^\d/.test(token.key);
  if (describes) terms.push(newTerm('modifier', from, from + 1));
  if (token.is.form || token.is.tool) terms.push(newTerm('form', from, from + 1));
  else if (!describes && !token.products?.value) {
    terms.push(newTerm('unknown', from, from + 1));
    // A word that opens other phrases ("travel mug") can open this one too, unless a pause follows it.
    const brand = words.brandEnd(from, limit - 1);
    const opener =
      brand ?? (token.products && !token.is.plural && !words.at(from + 1).afterPause ? from + 1 : undefined);
    if (opener) terms.push(newTerm('modifier', from, opener));
  }
  return terms;
}

const isOneWord = ({ from, to }: Term): boolean => to === from + 1;

function afterProduct(words: Words, left: Term, right: Term): number {
  const [first, second] = [left.entry!, right.entry];
  if (right.kind === 'modifier') return JOIN.unlikely;
  const bond = bondOf(first, words.at(right.to - 1).key);
  if (bond === 'likely' && isOneWord(right)) return JOIN.likely;
  // An animal is followed by a cut.
  const isAnimal = isOneWord(left) && words.is(left.from).animal;
  if (!second) return isAnimal ? JOIN.leaning : JOIN.open;
  const alike = first.iconKey === second.iconKey;
  if (isBrand(first)) return isBrand(second) ? JOIN.unlikely : alike ? JOIN.leaning : JOIN.doubtful;
  const isCut = !isEveryday(second) && !isOneWord(right) && !words.some(right.from, right.to, ({ is }) => is.animal);
  if (alike && isAnimal && isCut) return JOIN.leaning;
  if (bond && isOneWord(left) && words.is(left.from).neverOne) return JOIN.leaning;
  // "Lime" for "limes" may be a flavour, but "milk" before "eggs" is an item.
  const areItems = isCommon(first) && isCommon(second) && !first.phrase.endsWith('s');
  if (bond || (alike && isOneWord(right) && !isEveryday(first)))
    return areItems && !isOneWord(left) ? JOIN.absurd : JOIN.doubtful;
  return areItems ? JOIN.absurd : JOIN.unlikely;
}

/** An unknown word is a variety of the product after it, or else a product too rare for the lexicon. */
function afterUnknown(words: Words, left: Term, right: Term): number {
  const next = words.at(right.from);
  if (DESCRIBING_END.test(words.lower(left.from)) || right.kind === 'unknown') return JOIN.likely;
  // Qualities come first in a name, so one of them starts the next.
  if (next.is.quality) return JOIN.doubtful;
  return isOneWord(right) && heads().has(next.key) ? JOIN.likely : JOIN.open;
}

/** The cost of `right` carrying on the same item as `left`. */
function joinCost(words: Words, left: Term, right: Term): number {
  const [last, next] = [words.at(left.to - 1), words.at(right.from)];
  if (next.lead !== ' ' || left.kind === 'glue' || right.kind === 'glue') return JOIN.sure;
  // "Large … eggs" is one item, but "paper" before a pause is an item too.
  if (left.kind === 'modifier' && !(next.afterPause && last.products?.value)) return JOIN.sure;
  if (next.afterPause) return PAUSE + JOIN.open;
  const mayBeMaker = isOneWord(left) && (left.entry ? isBrand(left.entry) : left.kind === 'unknown');
  if (last.is.plural && !mayBeMaker) return right.kind === 'unknown' ? JOIN.unlikely : JOIN.absurd;
  if (last.is.plural && !left.entry) return JOIN.doubtful;
  if (right.kind === 'form' && !next.is.form && left.entry && isFood(left.entry.category)) return JOIN.doubtful;
  if (right.kind === 'form' || (next.is.link && isOneWord(right))) return JOIN.likely;
  // Hyphens turn a product into a modifier: "sweet-potato noodles".
  if (last.lead === '-' && !/-| and /.test(left.entry?.phrase ?? '')) return JOIN.leaning;
  if (left.kind === 'unknown') return afterUnknown(words, left, right);
  return left.entry ? afterProduct(words, left, right) : JOIN.unlikely;
}

/** The cost of an item ending with this term. */
const endCost = ({ kind }: Term): number => (kind === 'glue' ? NEVER : kind === 'modifier' ? 4 : 0);

function boundaryCost(words: Words, left: Term, right: Term): number {
  const { lower, is } = words.at(right.from);
  const cost = BOUNDARY + endCost(left);
  if (right.kind === 'glue') return /^(?:a|an|some|the|more)$/.test(lower) ? cost + ARTICLE_OPENS : NEVER;
  return right.kind === 'form' && is.form ? cost + FORM_OPENS : cost;
}

/** Most names are a few modifiers and one product. */
export function isOneProduct(words: Words, from: number, to: number): boolean {
  if (from >= to) return false;
  if (words.product(from, to)?.end === to) return true;
  const { is } = words.at(from);
  return isOneProduct(words, words.modifierEnd(from) ?? (is.modifier && !is.product ? from + 1 : to), to);
}

/**
 * Where each item starts in a run of words, by the cheapest reading of the whole run.
 * `doubt` is how much cheaper a reading with boundaries must be than the best without any.
 */
export function itemStarts(words: Words, from: number, to: number, doubt: number): number[] {
  if (isOneProduct(words, from, to) && !words.some(from + 1, to, ({ afterPause }) => afterPause)) return [from];

  const endingAt: Term[][] = [];
  for (let at = from; at < to; at++) {
    for (const term of termsAt(words, at, to)) {
      let cost = at === from ? 0 : Infinity;
      let unsplitCost = cost;
      for (const left of endingAt[at - from] ?? []) {
        const join = joinCost(words, left, term);
        const split = boundaryCost(words, left, term);
        unsplitCost = Math.min(unsplitCost, left.unsplitCost + join);
        if (left.cost + Math.min(join, split) >= cost) continue;
        cost = left.cost + Math.min(join, split);
        term.previous = left;
        term.startsItem = split < join;
      }
      term.cost += cost;
      term.unsplitCost += unsplitCost;
      (endingAt[term.to - from] ??= []).push(term);
    }
  }

  const last = endingAt[to - from]!;
  const best = last.reduce((a, b) => (b.cost + endCost(b) < a.cost + endCost(a) ? b : a));
  const unsplit = Math.min(...last.map((term) => term.unsplitCost + endCost(term)));
  const starts: number[] = [];
  if (unsplit - best.cost - endCost(best) > doubt) {
    for (let term: Term | undefined = best; term; term = term.previous) if (term.startsItem) starts.unshift(term.from);
  }
  return [from, ...starts];
}
