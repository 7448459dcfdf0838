import { isFood } from '../../lexicon/weights';
import { phraseTree, type Word, type Words } from '../tokens';
import { APPROXIMATIONS, UNITS_THAT_ARE_PRODUCTS, type Unit } from '../words/units';
import { readNumber, withPart, type Quantity } from './numbers';
import { phrase, type Phrase } from './phrase';

interface Amount {
  text: string;
  end: number;
}

const COUNTED_IN = new Map(Object.entries(UNITS_THAT_ARE_PRODUCTS));
const approximations = phraseTree({ approximate: APPROXIMATIONS });
const inLowerCase = ({ lower }: Word): string => (lower === 'fluid' ? 'fl' : lower);

/** The "more" of "two more apples". The "extra" of "two extra large eggs" is none. */
const isFurther = (words: Words, at: number): boolean | undefined =>
  words.is(at).further && (words.lower(at) !== 'extra' || !(words.is(at + 1).quality || words.isAttached(at + 1)));

/** "2 can openers" and "a pound cake" have no unit, but "1 head lettuce" has. */
function startsProduct(words: Words, at: number, count: number, counted: boolean): boolean {
  if ((words.product(at)?.end ?? 0) < at + 2 || words.lower(at + 1) === 'of') return false;
  return !counted || (count > 1 ? !words.is(at).plural : !words.product(at + 1));
}

function isPortion(words: Words, at: number, count: number): boolean {
  const food = words.find(
    words.skip(at + 1, 'of'),
    words.length,
    ({ is }, next) => !is.modifier || words.product(next),
  );
  const product = words.product(food);
  return !!product && isFood(product.value.category) && count > 1 === words.is(at).plural;
}

function readUnit(
  words: Words,
  start: number,
  count: number,
  counted = true,
): (Amount & Pick<Unit, 'kind'>) | undefined {
  const from = isFurther(words, start) ? start + 1 : start;
  let at = from;
  while (words.is(at).size) at++;
  const { lower, unit } = words.at(at);
  if (!unit || (!unit.abbreviated && startsProduct(words, at, count, counted))) return undefined;
  if (unit.kind === 'container' && words.at(at + 1).lead === '-') return undefined;
  if (unit.kind === 'portion' && !words.is(at + 1).break && !isPortion(words, at, count)) return undefined;
  const name = lower === unit.one || lower === unit.many ? lower : count > 1 && lower !== 'pk' ? unit.many : unit.one;
  return { text: at > from ? `${words.text(from, at, inLowerCase)} ${name}` : name, end: at + 1, kind: unit.kind };
}

/** A number with its measure, and the container of that size: "5-lb. bag", "(12-oz) jars", "six pack". */
function readMeasured(words: Words, number: Quantity, counted = true): Amount | undefined {
  const article = words.skip(number.end, 'of');
  const unit = readUnit(
    words,
    number.value < 1 && words.is(article).article ? article + 1 : number.end,
    number.value,
    counted,
  );
  if (!unit) return undefined;
  const more = withPart(words, number, unit.end);
  const text = `${(more ?? number).text} ${unit.text}`;
  const end = more?.end ?? unit.end;
  if (unit.kind === 'container' || unit.kind === 'portion') return { text, end };
  const container = readUnit(words, words.skip(end, ')'), 1);
  const holds = container?.kind === 'container' || container?.text.startsWith('cup');
  if (container && holds && !(words.is(container.end).break && COUNTED_IN.has(words.at(container.end - 1).key)))
    return { text: `${text} ${container.text}`, end: container.end };
  return unit.kind === 'length' && words.lower(end) !== 'of' ? undefined : { text, end };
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

function readPercent(words: Words, { text, end }: Quantity): Amount | undefined {
  const sign = words.lower(end) === 'per' && words.lower(end + 1) === 'cent' ? end + 1 : end;
  return sign > end || words.lower(end) === '%' || words.lower(end) === 'percent'
    ? { text: `${text}%`, end: sign + 1 }
    : undefined;
}

/** Amounts with no number in them: "a few", "a dozen", "a large tub of", "bag of", "another". */
function readUncounted(words: Words, at: number): Amount | undefined {
  const isAnother = words.lower(at) === 'another';
  const from = isAnother || words.is(at).article ? at + 1 : at;
  const { lower, unit } = words.at(from);
  if (lower === 'few' || lower === 'several') {
    const counted = readUnit(words, from + 1, 2);
    return {
      text: `${words.text(at, from + 1, inLowerCase)} ${counted?.text ?? ''}`.trim(),
      end: counted?.end ?? from + 1,
    };
  }
  const amount = readMeasured(words, { value: 1, text: '1', end: from }, false);
  const closes = amount && at > 0 && words.is(at - 1).break && words.is(amount.end).break;
  // A recipe leaves out the "of": "small bunch coriander".
  const food =
    amount &&
    at === 0 &&
    words.source.style === 'entry' &&
    !words.product(0) &&
    words.lastProduct(amount.end, words.nextBreak(0));
  if (
    amount &&
    ((food && isFood(food.category)) ||
      lower === 'dozen' ||
      words.lower(amount.end) === 'of' ||
      (from > at && (closes || unit?.kind === 'measure')))
  )
    return words.is(amount.end - 1).plural ? { ...amount, text: amount.text.slice(2) } : amount;
  return isAnother || (from > at && isFurther(words, from)) ? { text: '1', end: from } : undefined;
}

/** Whether a number says what the product is like: "9 volt battery", "12-inch pizza", "3 ring binder". */
function describes(words: Words, { value, end }: Quantity): boolean | undefined {
  const { is, unit } = words.at(end);
  if (unit?.kind === 'length' || words.isAttached(end)) return true;
  if (!is.countedPart) return is.rating && (words.product(end)?.end ?? 0) <= end + 1;
  const last = words.find(end + 1, words.length, (word) => !word.is.content || word.is.number) - 1;
  return (
    !words.product(end) ||
    (value > 2 && last > end && !words.some(end, last + 1, (word) => word.is.plural) && words.lower(end) !== 'star')
  );
}

/** A count, a measure or a percentage. */
export function quantityAt(words: Words, at: number): Amount | undefined {
  const read = readNumber(words, at);
  if (!read) return readUncounted(words, at);
  const number = words.lower(read.end - 1) === 'couple' ? { ...read, end: words.skip(read.end, 'of') } : read;
  const amount = readPercent(words, number) ?? readMeasured(words, number) ?? readPacks(words, number);
  if (amount) return amount;
  if (words.is(number.end).times || words.is(number.end).apiece) return { text: number.text, end: number.end + 1 };
  return describes(words, number) ? undefined : number;
}

/** "6 rolls" is an item after "milk", and an amount after "toilet paper". */
function isOwnItem(words: Words, from: number, end: number): boolean {
  const { unit, key } = words.at(end - 1);
  if (!unit || words.is(end).content || words.is(end).loose || words.lower(end) === 'of') return false;
  const counted = COUNTED_IN.get(key);
  if (counted) return !words.some(from - 4, from, (word) => counted.includes(word.key));
  return (
    (unit.kind === 'container' || unit.kind === 'portion') &&
    from === 0 &&
    !words.some(end, words.length, ({ is }) => is.content)
  );
}

/** A bare number after a maker is a model: "HP 305 ink", "Similac 360". */
function isModel(words: Words, at: number): boolean {
  const before = words.at(at - 1);
  if (words.spoken || !before.is.content || before.products?.value || !/^\d+$/.test(words.lower(at))) return false;
  const isMaker = words.brandEnd(at - 1, at) === at || words.brandEnd(at - 2, at) === at;
  return Number(words.lower(at)) >= 100 || (isMaker && !!words.is(at + 1).content);
}

/** An amount with the "about", "x" or "more" around it. */
export function readAmount(words: Words, from: number): Phrase | undefined {
  const first = words.at(from);
  const isPlus = first.lower === '+' && words.isAttached(from + 1);
  const isAnother = first.lower === 'another' || (first.is.article && isFurther(words, from + 1));
  let at = isPlus || first.is.times || (first.lower === '/' && words.at(from - 1).unit) ? from + 1 : from;
  const afterAnother = first.is.article ? from + 2 : from + 1;
  if (isAnother && words.is(afterAnother).number) at = afterAnother;
  const roughly = words.phrase(approximations(), at);
  if (roughly) at = words.skip(roughly.end, ':');

  const { is, unit, lower } = words.at(at);
  const mayStart = is.number || is.article || is.size || unit || isAnother || lower === 'few' || lower === 'several';
  if (!mayStart || first.lead === '-' || words.is(from - 1).numberLabel || words.lower(from - 1) === '/')
    return undefined;
  const amount = quantityAt(words, at);
  if (!amount || (amount.end === from + 1 && isModel(words, at))) return undefined;
  const { text, end } = (isOwnItem(words, from, amount.end) && readNumber(words, at)) || amount;
  const to = words.is(end).apiece || (isFurther(words, end) && words.lower(end + 1) !== 'than') ? end + 1 : end;
  const isMore = isPlus || isAnother || words.some(at, to, (word, index) => word.is.further && isFurther(words, index));
  return phrase(isMore && words.source.style !== 'entry' ? 'more' : 'amount', from, to, text);
}
