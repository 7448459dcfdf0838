import { isBrand, type Entry } from '../lexicon/phrase-tree';
import { isFood } from '../lexicon/weights';
import { bondOf, comesInNumbers, isAnimal, isCut, isEveryday, isHead, modifierPhrases } from './kinship';
import { matchPhrase } from './phrases';
import { brandEnd, productAt } from './products';
import type { Token } from './tokens';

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

/** An unknown word that has the shape of an adjective, or of a maker's name. */
const DESCRIBING_END = /(?:...(?:ly|ful|ous|[ai]ble|ish|ian|ese|ing|ic|ical|est|free)|'s|s')$/;

function newTerm(kind: Term['kind'], from: number, to: number, entry?: Entry): Term {
  const cost = TERM[kind];
  return { from, to, kind, entry, cost, unsplitCost: cost, previous: undefined, startsItem: false };
}

function termsAt(tokens: readonly Token[], from: number, limit: number): Term[] {
  const token = tokens[from]!;
  const terms: Term[] = [];
  for (let found = productAt(tokens, from, limit); found; found = productAt(tokens, from, found.end - 1)) {
    terms.push(newTerm('product', from, found.end, found.entry));
  }
  if (token.traits.glue || token.key === 'and' || token.key === '(' || token.key === '/') {
    terms.push(newTerm('glue', from, from + 1));
    return terms;
  }
  const phrase = matchPhrase(modifierPhrases(), tokens, from);
  if (phrase && phrase.end < limit && !tokens[phrase.end - 1]!.traits.plural)
    terms.push(newTerm('modifier', from, phrase.end));
  const describes = token.traits.modifier !== undefined || /^\d/.test(token.key);
  if (describes) terms.push(newTerm('modifier', from, from + 1));
  if (token.traits.form) terms.push(newTerm('form', from, from + 1));
  else if (!describes && !token.branch?.value) {
    terms.push(newTerm('unknown', from, from + 1));
    // A word that opens other phrases ("travel mug") can open this one too.
    const brand = brandEnd(tokens, from, limit - 1);
    const opener = brand ?? (token.branch && !token.traits.plural ? from + 1 : undefined);
    if (opener) terms.push(newTerm('modifier', from, opener));
  }
  return terms;
}

const isOneWord = ({ from, to }: Term): boolean => to === from + 1;

function afterProduct(tokens: readonly Token[], left: Term, right: Term): number {
  const [first, second] = [left.entry!, right.entry];
  if (right.kind === 'modifier') return JOIN.unlikely;
  const bond = bondOf(first, tokens[right.to - 1]!.key);
  if (bond === 'likely' && isOneWord(right)) return JOIN.likely;
  // An animal is followed by a cut.
  if (!second) return isAnimal(first) ? JOIN.leaning : JOIN.open;
  const alike = first.iconKey === second.iconKey;
  if (isBrand(first)) return isBrand(second) ? JOIN.unlikely : alike ? JOIN.leaning : JOIN.doubtful;
  if (alike && isAnimal(first) && isCut(second)) return JOIN.leaning;
  if (bond && isOneWord(left) && comesInNumbers(tokens[left.from]!.lower)) return JOIN.leaning;
  if (bond || (alike && isOneWord(right) && !isEveryday(first))) return JOIN.doubtful;
  // "Lime" for "limes" may be a flavour, but "milk" before "eggs" is an item.
  return isEveryday(first) && isEveryday(second) && !first.phrase.endsWith('s') ? JOIN.absurd : JOIN.unlikely;
}

/** An unknown word is a variety of the product after it, or else a product too rare for the lexicon. */
function afterUnknown(tokens: readonly Token[], left: Term, right: Term): number {
  const next = tokens[right.from]!;
  if (DESCRIBING_END.test(tokens[left.from]!.lower) || right.kind === 'unknown') return JOIN.likely;
  // Qualities come first in a name, so one of them starts the next.
  if (next.traits.modifier === 'quality') return JOIN.doubtful;
  return isOneWord(right) && isHead(next.key) ? JOIN.likely : JOIN.open;
}

/** The cost of `right` carrying on the same item as `left`. */
function joinCost(tokens: readonly Token[], left: Term, right: Term): number {
  const [last, next] = [tokens[left.to - 1]!, tokens[right.from]!];
  if (next.lead !== ' ' || next.bound || left.kind === 'glue' || right.kind === 'glue' || left.kind === 'modifier')
    return JOIN.sure;
  const mayBeMaker = isOneWord(left) && (left.entry ? isBrand(left.entry) : left.kind === 'unknown');
  if (last.traits.plural && !mayBeMaker) return right.kind === 'unknown' ? JOIN.unlikely : JOIN.absurd;
  if (last.traits.plural && !left.entry) return JOIN.doubtful;
  if (right.kind === 'form' && next.traits.form === 'tool' && left.entry && isFood(left.entry.category))
    return JOIN.doubtful;
  if (right.kind === 'form' || (next.traits.link && isOneWord(right))) return JOIN.likely;
  // Hyphens turn a product into a modifier: "sweet-potato noodles".
  if (last.lead === '-' && !/-| and /.test(left.entry?.phrase ?? '')) return JOIN.leaning;
  if (left.kind === 'unknown') return afterUnknown(tokens, left, right);
  return left.entry ? afterProduct(tokens, left, right) : JOIN.unlikely;
}

/** The cost of an item ending with this term. */
const endCost = ({ kind }: Term): number => (kind === 'glue' ? NEVER : kind === 'modifier' ? 4 : 0);

function boundaryCost(tokens: readonly Token[], left: Term, right: Term): number {
  const { lead, lower, traits, bound } = tokens[right.from]!;
  if (lead !== ' ' || bound) return NEVER;
  const cost = BOUNDARY + endCost(left);
  if (right.kind === 'glue') return /^(?:a|an|some)$/.test(lower) ? cost + ARTICLE_OPENS : NEVER;
  return right.kind === 'form' && traits.form === 'any' ? cost + FORM_OPENS : cost;
}

/**
 * Where each item starts in a run of words, by the cheapest reading of the whole run.
 * `doubt` is how much cheaper a reading with boundaries must be than the best without any.
 */
export function itemStarts(tokens: readonly Token[], from: number, to: number, doubt: number): number[] {
  if (to - from === 1) return [from];
  // Most names are a few qualities and one product.
  let head = from;
  while (
    head < to - 1 &&
    tokens[head]!.traits.describes &&
    !tokens[head]!.branch?.value &&
    productAt(tokens, head, to)?.end !== to
  )
    head++;
  if (productAt(tokens, head, to)?.end === to) return [from];

  const endingAt: Term[][] = [];
  for (let at = from; at < to; at++) {
    for (const term of termsAt(tokens, at, to)) {
      let cost = at === from ? 0 : Infinity;
      let unsplitCost = cost;
      for (const left of endingAt[at - from] ?? []) {
        const join = joinCost(tokens, left, term);
        const split = boundaryCost(tokens, left, term);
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
