import { narrows, onlyDescribes } from '../words/kinds';
import { Words } from '../words/sequence';
import { knownStore } from '../words/store-names';
import { quantityAt, readAmount } from './amounts';
import { phrase, type Phrase } from './phrase';
import type { Context, Rule } from './rule';
import { readPlace } from './stores';

/** The part in braces, with the quantity that opens it in digits. */
function inDigits({ words, part: { from, to } }: Context): string {
  const amount = words.is(from).number && quantityAt(new Words(words.list.slice(0, to), words.source), from);
  return amount ? `${amount.text} ${words.text(amount.end, to)}`.trim() : words.text(from, to);
}

/** "Pasta, the blue box" and "bread, the sourdough", unlike "the milk, the eggs". */
function isKind({ words, part: { from, to }, item }: Context): boolean {
  const product = words.lastProduct(from, to);
  const isApart = words.is(from - 2).break && words.lower(item.from - 1) !== 'the' && !words.is(to).glue;
  const isOwnItem =
    product &&
    (product.phrase.includes(' ') || (to === from + 1 && words.is(from).plural && words.lower(to) !== 'not'));
  const isPack = words.is(to - 1).unit && !isOwnItem;
  const isAlike = product && product.iconKey === words.lastProduct(item.from, item.to)?.iconKey;
  return isPack || (isApart && (isAlike || narrows(words, item, from, to))) || onlyDescribes(words, from, to);
}

/** In "the bread one pound of ham", "one" starts an amount. */
const NO_AMOUNT = '!#unit|#variantEnd|of|%|percent';
const KIND = '^break^and^determiner^variantEnd|#number|FLAVOUR';
const THE_KIND = `AFTER_ANY_ITEM [the {${KIND} ${'^break^and^determiner^variantEnd? '.repeat(3)}`;

/** Phrases that say which kind of the item before them is meant. */
export const VARIANT_RULES = [
  // "The usual brand", "the 2% one" and "the one in the red bag".
  [`${THE_KIND} brand|size}] ${NO_AMOUNT}`, 'note', inDigits],
  ['AFTER_ANY_ITEM [the {size #number} #variantEnd]', 'note', inDigits],
  ['AFTER_ANY_ITEM [the {#describing+ stuff}]', 'note', inDigits],
  [
    `${THE_KIND}} #variantEnd !@cue in|with|that|as REST]`,
    'note',
    (f) => `${inDigits(f)} ${f.words.text(f.part.to + 1, f.to)}`,
  ],
  [`${THE_KIND}} #variantEnd] ${NO_AMOUNT}`, 'note', inDigits],
  [`${THE_KIND}} , one] ^content`, 'note', inDigits],
  [`AFTER_ANY_ITEM [the #variantEnd ${NO_AMOUNT} {^break^and REST}]`, 'note', inDigits],
  [
    'AFTER_ITEM [get? the {#content|#modifier #content^container* #container?}] !of|#ofSubject',
    'note',
    (f) => isKind(f) && inDigits(f),
  ],
  // "Ripe ones" and "a big one".
  ['AFTER_ANY_ITEM [{#modifier^product+ #modifier} ones]', 'note', inDigits],
  ['AFTER_ANY_ITEM [{#content|#modifier} ones]', 'note', inDigits],
  ['AFTER_ANY_ITEM [#article {#modifier* #content|#modifier} one] !of ^content', 'note', inDigits],
] satisfies Rule[];

/** How a recipe goes on about an ingredient: "peeled and diced", "thinly sliced", "seeds removed". */
function isRemark({ words, from, to, item }: Context): boolean {
  const isDone = (at: number): boolean =>
    (words.is(at).prepared || /[^e]ed$|ly$/.test(words.lower(at))) && !words.product(at);
  const isSentence = words.some(from, to, ({ is }) => is.grammar && !is.and);
  const isAbout = isDone(from)
    ? isSentence || !words.lastProduct(from, to)
    : isSentence && words.lower(from - 1) !== ',';
  return (isAbout || isDone(to - 1)) && !readAmount(words, from) && !onlyDescribes(words, item.from, item.to);
}

/** In a pasted list a line is one entry, so talk after its comma or dash is about it. */
export const REMARK_RULE = ['-|,|:|. ENTRY AFTER_ANY_ITEM [_+]', 'note', isRemark] satisfies Rule;

/** A bracket stays in the name before it, with its commas, unless it gives a store or starts with an amount. */
export function readBracket({ words, from, item }: Context): Phrase | undefined {
  let depth = 0;
  const close = words.find(from, words.length, ({ lower }) => (depth += +(lower === '(') - +(lower === ')')) === 0);
  if (close === words.length || close === from + 1 || (!item && close === words.length - 1)) return undefined;
  const [store, place, amount] = [knownStore(words, from + 1), readPlace(words, from + 1), readAmount(words, from + 1)];
  if (store?.end === close) return phrase('store', from, close + 1, store.value);
  if (place?.kind === 'store' && place.to === close) return phrase('store', from, close + 1, place.text);
  if (!amount) return phrase(item ? 'tail' : 'note', from, close + 1, words.text(from + 1, close));
  const rest = amount.to < close ? words.at(amount.to).lead + words.text(amount.to, close) : '';
  return phrase(amount.kind, from, close + 1, amount.text + rest);
}
