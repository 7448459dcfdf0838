import type { Words } from '../tokens';
import { onlyDescribes } from '../tokens/descriptions';
import { narrows } from '../tokens/kinship';
import { knownStore } from '../tokens/store-names';
import { quantityAt, readAmount } from './amounts';
import { detailEnd, itemBefore } from './extent';
import { lastName, phrase, type Phrase, type Reader } from './phrase';
import { readPlace } from './stores';

const MOST_WORDS = 6;

/** In "the bread one pound of ham", "one" starts an amount. */
const endsVariant = (words: Words, at: number): boolean | undefined =>
  words.is(at).variantEnd &&
  !words.at(at + 1).unit &&
  !/^(?:of|%|percent)$/.test(words.lower(at + 1)) &&
  !words.is(at + 1).variantEnd;

/** Some words with the quantity that opens them in digits. */
function inDigits(words: Words, from: number, to: number): string {
  const amount = words.is(from).number ? quantityAt(words.replace(to, words.length, ''), from) : undefined;
  return `${amount?.text ?? ''} ${words.text(amount?.end ?? from, to)}`.trim();
}

/** "The 2% one", and what goes on to pick it out: "the one in the red bag". */
function readTheOne(words: Words, at: number): Phrase | undefined {
  const close = words.find(
    at + 1,
    at + MOST_WORDS,
    ({ is, lower }, index) => is.break || lower === 'the' || endsVariant(words, index),
  );
  // "The salt and vinegar ones" is a variant, but not "the bread and one lemon".
  const hasAnd = words.some(words.is(at - 1).break ? close - 1 : at, close, ({ key }) => key === 'and');
  if (!endsVariant(words, close) || hasAnd) return undefined;
  if (words.is(close).vagueNoun && !onlyDescribes(words, at + 1, Math.max(close, at + 2))) return undefined;
  const isBare = close === at + 1;
  const goesOn = isBare || (/^(?:in|with|that|as)$/.test(words.lower(close + 1)) && !words.cue(close + 1));
  const to = goesOn ? detailEnd(words, close + 1) : close + 1;
  if (isBare && to <= close + 2) return undefined;
  const kind = inDigits(words, at + 1, /^(?:brand|size|stuff)$/.test(words.lower(close)) ? close + 1 : close);
  return phrase('note', at, to, `${kind} ${words.text(close + 1, to)}`.trim());
}

/** "Pasta, the blue box" and "bread, the sourdough", unlike "the milk, the eggs". */
function readTheKind(words: Words, at: number, before: readonly Phrase[]): Phrase | undefined {
  const item = itemBefore(before.at(-1)?.kind === 'add' ? before.slice(0, -1) : before);
  const to = words.find(
    at + 1,
    words.length,
    ({ is }, index) => index > at + 1 && (!is.content || words.at(index - 1).unit?.kind === 'container'),
  );
  if (!item || words.is(at + 1).break || /^(?:is|are|was|were|needs?|wants?|has)$/.test(words.lower(to)))
    return undefined;
  const product = words.lastProduct(at + 1, to);
  const isPack =
    words.at(to - 1).unit &&
    !product?.phrase.includes(' ') &&
    (to > at + 2 || !words.is(at + 1).plural) &&
    words.lower(to) !== 'of';
  const isAlike = product && product.iconKey === words.lastProduct(item.from, item.to)?.iconKey;
  const isKind =
    words.is(at - 1).break &&
    words.lower(item.from - 1) !== 'the' &&
    !words.is(to).glue &&
    !words.is(at + 1).loose &&
    (isAlike || narrows(words, item, at + 1, to));
  return isPack || isKind || onlyDescribes(words, at + 1, to)
    ? phrase('note', at, to, inDigits(words, at + 1, to))
    : undefined;
}

/** A phrase that says which kind of the item before it is meant. */
export const readVariant: Reader = (words, at, before) => {
  const { lower, is } = words.at(at);
  if (lower === 'the') return lastName(before) && (readTheOne(words, at) ?? readTheKind(words, at, before));
  // "Ripe ones" and "a big one".
  const from = is.article ? at + 1 : at;
  let close = from + 1;
  while (words.is(close - 1).modifier && words.is(close).modifier && !words.product(close - 1)) close++;
  const closes =
    words.lower(close) === (is.article ? 'one' : 'ones') && (words.is(from).content || words.is(from).modifier);
  const isVariant =
    closes && endsVariant(words, close) && (!is.article || !words.is(close + 1).content) && lastName(before);
  return isVariant ? phrase('note', at, close + 1, words.text(from, close)) : undefined;
};

/** "That thing for the sink", "something sweet" and "lunch stuff" are items. */
export const readVague: Reader = (words, at, before) => {
  const { is } = words.at(at);
  if (!(is.vague || is.vagueNoun) || words.is(at - 1).announcing || words.cue(at)) return undefined;
  const kind = is.vagueNoun && before.at(-1)?.kind === 'name' && words.is(at - 1).content ? 'tail' : 'title';
  const next = words.at(at + 1);
  // "Things to buy" and "stuff we need" are what the list is called.
  if (is.vagueNoun && words.cue(at + 2)?.value === 'add' && words.lower(at + 2) !== 'put') return undefined;
  const goesOn = next.is.describingLink || (is.vague && (next.is.content || next.is.modifier));
  const opener =
    /^(?:to|that|which)$/.test(next.lower) && !words.is(at + 2).break
      ? at + 3
      : next.is.describingLink
        ? at + 2
        : at + 1;
  const to = goesOn && !readPlace(words, at + 1) ? detailEnd(words, opener) : at + 1;
  if (words.lower(to) === ':') return undefined;
  if (words.some(at + 1, to, (word) => word.is.content)) return phrase(kind, at, to);
  return kind === 'tail' && next.lower !== 'of' ? phrase(kind, at, at + 1) : undefined;
};

/** A bracket stays in the name before it, with its commas, unless it gives a store or starts with an amount. */
export const readBracket: Reader = (words, at, before) => {
  let depth = 0;
  const close = words.find(
    at,
    words.length,
    ({ lower }) => (depth += Number(lower === '(') - Number(lower === ')')) === 0,
  );
  if (close === words.length || close === at + 1) return undefined;
  const store = knownStore(words, at + 1);
  if (store?.end === close) return phrase('store', at, close + 1, store.value);
  const place = readPlace(words, at + 1);
  if (place?.kind === 'store' && place.to === close) return phrase('store', at, close + 1, place.text);
  const amount = readAmount(words, at + 1);
  if (!amount) return phrase(lastName(before) ? 'tail' : 'note', at, close + 1, words.text(at + 1, close));
  const rest = words.text(words.is(amount.to).break ? amount.to + 1 : amount.to, close);
  return phrase(
    amount.kind,
    at,
    close + 1,
    rest ? `${amount.text}${words.is(amount.to).break ? ',' : ''} ${rest}` : amount.text,
  );
};
