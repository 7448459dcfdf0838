import type { Entry } from '../lexicon/phrase-tree';
import { bondOf, isEveryday, isForm, isLink, isWeak, modifies } from './kinship';
import { isPlural, productAt } from './products';
import { isGlue } from './talk';
import type { Token } from './tokens';

/** One reading of a few words: as a product of the lexicon, or as a single word of another kind. */
interface Term {
  from: number;
  to: number;
  kind: 'product' | 'modifier' | 'form' | 'glue' | 'unknown';
  entry?: Entry;
  /** The cheapest way to read everything up to this term's end, and the cheapest with no boundary in it. */
  cost: number;
  unsplitCost: number;
  previous?: Term;
  startsItem: boolean;
}

/** Costs are like negative log odds. Only their order and rough size matter. */
const TERM = { product: 2, modifier: 1.9, form: 2.1, glue: 1, unknown: 3.5, weakPhrase: 5.5 };
const BOUNDARY = 1;
const NEVER = 20;

function newTerm(kind: Term['kind'], from: number, to: number, entry?: Entry): Term {
  const cost = entry && isWeak(entry) ? TERM.weakPhrase : TERM[kind];
  return { from, to, kind, entry, cost, unsplitCost: cost, previous: undefined, startsItem: false };
}

function termsAt(tokens: readonly Token[], from: number, limit: number): Term[] {
  const token = tokens[from]!;
  const terms: Term[] = [];
  for (let found = productAt(tokens, from, limit); found; found = productAt(tokens, from, found.end - 1)) {
    terms.push(newTerm('product', from, found.end, found.entry));
  }
  const isProduct = token.branch?.value !== undefined;
  if (isGlue(token.key) || token.key === 'and' || /^[(/]$/.test(token.key))
    return [...terms, newTerm('glue', from, from + 1)];
  const describes = modifies(token.key) && !(isPlural(token) && (isProduct || isForm(token.key)));
  if (describes || /^\d/.test(token.key)) terms.push(newTerm('modifier', from, from + 1));
  else if (isForm(token.key)) terms.push(newTerm('form', from, from + 1));
  else if (!isProduct) terms.push(newTerm('unknown', from, from + 1));
  return terms;
}

const keyOf = (tokens: readonly Token[], { from, to }: Term): string =>
  to - from === 1
    ? tokens[from]!.key
    : tokens
        .slice(from, to)
        .map(({ key }) => key)
        .join(' ');

const isBrand = (entry: Entry): boolean => entry.phrase[0] !== entry.phrase[0]!.toLowerCase();

function productsJoinCost(tokens: readonly Token[], left: Term, right: Term): number {
  const [first, second] = [left.entry!, right.entry!];
  const single = right.to - right.from === 1;
  const bond = bondOf(first, tokens[right.to - 1]!.key);
  const everyday = isEveryday(keyOf(tokens, left));
  if (bond === 'likely' && single) return 0.5;
  if (single && isBrand(first) && first.iconKey === second.iconKey) return 0.7;
  if (single && !everyday && first.iconKey === second.iconKey && isEveryday(keyOf(tokens, right))) return 1.3;

  if (bond) return single ? 1.4 : 2;
  if (isBrand(first)) return 2;
  return everyday && isEveryday(keyOf(tokens, right)) ? 6 : 3;
}

/** The cost of `right` carrying on the same item as `left`. */
function joinCost(tokens: readonly Token[], left: Term, right: Term): number {
  if (tokens[right.from]!.lead !== ' ' || left.kind === 'glue' || right.kind === 'glue') return 0;
  if (left.kind === 'modifier') return 0;
  const plural = isPlural(tokens[left.to - 1]!);
  if (left.kind === 'unknown') return plural ? 2 : right.kind === 'modifier' ? 1.1 : 0.3;
  if (plural && !(left.entry && isBrand(left.entry) && left.to - left.from === 1))
    return right.kind === 'unknown' ? 3 : 6;
  const { key } = tokens[right.from]!;
  if (right.kind === 'form' || (isLink(key) && right.to === right.from + 1 && tokens[right.to]?.key !== 'range'))
    return 0.3;
  if (right.kind === 'unknown') return isPlural(tokens[right.from]!) && !isEveryday(keyOf(tokens, left)) ? 0.9 : 1.2;
  return left.entry && right.entry ? productsJoinCost(tokens, left, right) : 3;
}

/** The cost of an item ending with this term. */
const endCost = ({ kind }: Term): number => (kind === 'glue' ? NEVER : kind === 'modifier' ? 4 : 0);

function boundaryCost(tokens: readonly Token[], left: Term, right: Term): number {
  const { lead, lower } = tokens[right.from]!;
  if (lead !== ' ') return NEVER;
  const opens = right.kind === 'glue' ? (/^(?:a|an|some)$/.test(lower) ? -1.5 : NEVER) : right.kind === 'form' ? 2 : 0;
  return BOUNDARY + endCost(left) + opens;
}

/**
 * Where each item starts in a run of words, by the cheapest reading of the whole run.
 * `doubt` is how much cheaper a reading with boundaries must be than the best without any.
 */
export function itemStarts(tokens: readonly Token[], from: number, to: number, doubt: number): number[] {
  if (to - from === 1) return [from];
  const whole = productAt(tokens, from, to);
  if (whole?.end === to && !isWeak(whole.entry)) return [from];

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
