import { isFood } from '../../lexicon/weights';
import { phraseTree } from '../vocabulary/format';
import { APPROXIMATIONS, UNITS_THAT_ARE_PRODUCTS, type Unit } from '../vocabulary/units';
import type { Word, Words } from '../words';
import { pattern } from '../words/pattern';
import { readNumber, withPart, type Quantity } from './numbers';
import { phrase, type Phrase } from './phrase';
import type { Rule } from './rule';

type Amount = Omit<Quantity, 'value'> & Partial<Pick<Unit, 'kind'>>;

const COUNTED_IN = new Map(Object.entries(UNITS_THAT_ARE_PRODUCTS));
const approximations = phraseTree({ approximate: APPROXIMATIONS });
const inLowerCase = ({ lower }: Word): string => (lower === 'fluid' ? 'fl' : lower);

/** The "more" of "two more apples". The "extra" of "two extra large eggs" is none. */
const isFurther = (words: Words, at: number): boolean =>
  words.is(at).further && (words.lower(at) !== 'extra' || !(words.is(at + 1).quality || words.isAttached(at + 1)));

function isFoodAt(words: Words, from: number): boolean {
  const product = words.product(words.find(from, words.length, ({ is }, at) => !is.modifier || words.product(at)));
  return !!product && isFood(product.value.category);
}

/** A unit with the sizes before it. A count of 0 stands for "a" or no number at all. */
function readUnit(words: Words, start: number, count: number): Amount | undefined {
  const from = isFurther(words, start) ? start + 1 : start;
  let at = from;
  while (words.is(at).size) at++;
  const { lower, unit, is } = words.at(at);
  if (!unit || (is.container && words.at(at + 1).lead === '-')) return undefined;
  // "2 can openers" and "a pound cake" have no unit, but "1 head lettuce" has.
  const mayBeProduct = !unit.abbreviated && (words.product(at)?.end ?? 0) > at + 1;
  if (mayBeProduct && (!count || (count > 1 ? !is.plural : !words.product(at + 1)))) return undefined;
  const isPortion = (): boolean => count > 1 === is.plural && isFoodAt(words, words.skip(at + 1, 'of'));
  if (unit.kind === 'portion' && !words.is(at + 1).break && !isPortion()) return undefined;
  const name = lower === unit.one || lower === unit.many ? lower : count > 1 && lower !== 'pk' ? unit.many : unit.one;
  return { text: at > from ? `${words.text(from, at, inLowerCase)} ${name}` : name, end: at + 1, kind: unit.kind };
}

/** A number with its measure, and the container of that size: "5-lb. bag", "(12-oz) jars", "six pack". */
function readMeasured(words: Words, number: Quantity, count = number.value): Amount | undefined {
  const article = words.skip(number.end, 'of');
  const unit = readUnit(words, number.value < 1 && words.is(article).article ? article + 1 : number.end, count);
  if (!unit) return undefined;
  const more = withPart(words, number, unit.end);
  const [text, end] = [`${(more ?? number).text} ${unit.text}`, more?.end ?? unit.end];
  if (unit.kind === 'container' || unit.kind === 'portion') return { text, end };
  const pack = readUnit(words, words.skip(end, ')'), 1);
  const isItem = pack && words.is(pack.end).break && COUNTED_IN.has(words.at(pack.end - 1).key);
  if (pack?.kind === 'container' && !isItem) return { text: `${text} ${pack.text}`, end: pack.end };
  return unit.kind === 'length' && !words.is(end).byLength ? undefined : { text, end };
}

/** "2 500g packs", "2 (12-oz) jars", "3 x 400g tins". */
function readPacks(words: Words, count: Quantity): Amount | undefined {
  const from = words.is(count.end).times ? count.end + 1 : count.end;
  const size = readNumber(words, words.skip(from, '('));
  const packs = size && readMeasured(words, size);
  if (!packs) return undefined;
  const end = words.lower(from) === '(' ? words.skip(packs.end, ')') : packs.end;
  return { text: count.text === '1' ? packs.text : `${count.text} × ${packs.text}`, end };
}

/** Amounts with no number in them: "a few", "a dozen", "a large tub of", "bag of", "another". */
function readUncounted(words: Words, at: number): Amount | undefined {
  const isAnother = words.lower(at) === 'another';
  const from = isAnother || words.is(at).article ? at + 1 : at;
  const { lower, unit } = words.at(from > at && isFurther(words, from) ? from + 1 : from);
  if (lower === 'few' || lower === 'several') {
    const few = { value: 2, text: words.text(at, from + 1, inLowerCase), end: from + 1 };
    return readMeasured(words, few) ?? few;
  }
  const amount = readMeasured(words, { value: 1, text: '1', end: from }, 0);
  const closes = amount && (isAnother || words.is(at - 1).break) && at > 0 && words.is(amount.end).break;
  // A recipe leaves out the "of": "small bunch coriander".
  const isRecipe = amount && !at && words.source.style === 'entry' && !words.product(0) && isFoodAt(words, amount.end);
  const isWhole = isRecipe || lower === 'dozen' || (from > at && (closes || unit?.kind === 'measure'));
  if (amount && (isWhole || words.lower(amount.end) === 'of'))
    return words.is(amount.end - 1).plural ? { ...amount, text: amount.text.slice(2) } : amount;
  return isAnother || (from > at && isFurther(words, from)) ? { text: '1', end: from } : undefined;
}

/** Whether a number says what the product is like: "9 volt battery", "12-inch pizza", "3 ring binder". */
function describes(words: Words, { value, end }: Quantity): boolean {
  const { is, unit } = words.at(end);
  if (unit?.kind === 'length' || words.isAttached(end)) return true;
  if (!is.countedPart) return is.rating && (words.product(end)?.end ?? 0) <= end + 1;
  const to = words.find(end + 1, words.length, (word) => !word.is.content || word.is.number);
  return !words.product(end) || (value > 2 && to > end + 1 && !words.some(end, to, (word) => word.is.plural));
}

/** A count, a measure or a percentage. */
export function quantityAt(words: Words, at: number): Amount | undefined {
  const number = readNumber(words, at);
  if (!number) return readUncounted(words, at);
  const sign = words.skip(number.end, 'per');
  if (words.is(sign).percent) return { text: `${number.text}%`, end: sign + 1 };
  const amount = readMeasured(words, number) ?? readPacks(words, number);
  if (amount || words.is(number.end).times) return amount ?? { text: number.text, end: number.end + 1 };
  return !words.is(number.end).apiece && describes(words, number) ? undefined : number;
}

/** "6 rolls" is an item after "milk", and an amount after "toilet paper". */
function isOwnItem(words: Words, from: number, end: number): boolean {
  const { unit, key } = words.at(end - 1);
  if (!unit || words.is(end).content || words.is(end).loose || words.lower(end) === 'of') return false;
  const counted = COUNTED_IN.get(key);
  if (counted) return !words.some(from - 4, from, (word) => counted.includes(word.key));
  return unit.kind !== 'measure' && from === 0 && !words.some(end, words.length, ({ is }) => is.content);
}

/** A bare number after a maker is a model: "HP 305 ink", "Raspberry Pi 4". */
const afterModelName = pattern('WRITTEN #titled #titled#stranger [_] #break');
const isModel = (words: Words, at: number): unknown =>
  !words.spoken &&
  words.is(at - 1).stranger &&
  !words.lastProduct(at - 3, at) &&
  (Number(words.lower(at)) >= 100 ||
    afterModelName(words, at) ||
    (words.brandEnd(at - 1, at) && words.is(at + 1).content));

/** An amount with the "about", "x" or "more" around it. */
export function readAmount(words: Words, from: number): Phrase | undefined {
  const { is, lower, lead } = words.at(from);
  if (lead === '-' || words.is(from - 1).numberLabel || words.lower(from - 1) === '/') return undefined;
  const isPlus = (lower === '+' && words.isAttached(from + 1)) || (lower === 'another' && words.is(from + 1).number);
  const start = isPlus || is.times || (lower === '/' && words.is(from - 1).unit) ? from + 1 : from;
  const at = is.number ? from : words.skip(words.phrase(approximations(), start)?.end ?? start, ':');
  const amount = quantityAt(words, at);
  if (!amount || (amount.end === from + 1 && isModel(words, at))) return undefined;
  const { text, end } = (isOwnItem(words, from, amount.end) && readNumber(words, at)) || amount;
  const to = words.is(end).apiece || isFurther(words, end) ? end + 1 : end;
  const isMore = isPlus || lower === 'another' || words.some(at, to, (_, index) => isFurther(words, index));
  return phrase(isMore && words.source.style !== 'entry' ? 'more' : 'amount', from, to, text);
}

export const AMOUNT_RULE = [
  '#number|#article|#size|#unit|#times|#opensAmount',
  // "One more thing" counts nothing.
  ({ words, from }) => ((words.cue(from)?.end ?? 0) > from + 1 ? undefined : readAmount(words, from)),
] satisfies Rule;
