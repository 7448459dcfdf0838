import { isFood } from '../lexicon/weights';
import { isArticle, readNumber, withPart, type Quantity } from './numbers';
import { entries, matchPhrase, phrasesOf } from './phrases';
import { brandEnd, productAt } from './products';
import { talkAt } from './talk';
import { bind, claim, isNamePart, textOf, wordAt, type Token } from './tokens';
import {
  APPROXIMATIONS,
  NUMBER_LABELS,
  NUMBER_SUBJECTS,
  UNIT_SIZES,
  UNITS_THAT_ARE_PRODUCTS,
  UNIT_SPELLINGS,
  type Unit,
} from './words/units';

interface Amount {
  text: string;
  end: number;
}

const SIZES = new Set(entries(UNIT_SIZES));
const LABELS = new Set(entries(NUMBER_LABELS));
const SUBJECTS = new Set(entries(NUMBER_SUBJECTS));
const COUNTED_IN = new Map(Object.entries(UNITS_THAT_ARE_PRODUCTS));
const APPROXIMATE = phrasesOf({ approximate: APPROXIMATIONS });

const isTimes = (word: string): boolean => word === 'x' || word === '×' || word === 'times';
const skip = (tokens: readonly Token[], at: number, word: string): number =>
  wordAt(tokens, at) === word ? at + 1 : at;

/** "2 can openers" and "a pound cake" have no unit, but "1 head lettuce" has. */
function startsProduct(tokens: readonly Token[], at: number, count: number, counted: boolean): boolean {
  if ((productAt(tokens, at)?.end ?? 0) < at + 2 || wordAt(tokens, at + 1) === 'of') return false;
  return !counted || (count > 1 ? !tokens[at]!.traits.plural : !productAt(tokens, at + 1));
}

function isPortion(tokens: readonly Token[], at: number, count: number): boolean {
  let food = skip(tokens, at + 1, 'of');
  while (!productAt(tokens, food) && isNamePart(tokens[food]) && tokens[food]!.traits.modifier) food++;
  const product = productAt(tokens, food);
  return !!product && isFood(product.entry.category) && count > 1 === tokens[at]!.traits.plural;
}

function readUnit(
  tokens: readonly Token[],
  from: number,
  count: number,
  counted = true,
): (Amount & Pick<Unit, 'kind'>) | undefined {
  let at = from;
  while (SIZES.has(wordAt(tokens, at))) at++;
  const word = wordAt(tokens, at);
  const unit = UNIT_SPELLINGS.get(word);
  if (!unit || (!unit.abbreviated && startsProduct(tokens, at, count, counted))) return undefined;
  if (unit.kind === 'container' && wordAt(tokens, at + 1) && tokens[at + 1]!.lead === '-') return undefined;
  if (unit.kind === 'portion' && !isPortion(tokens, at, count)) return undefined;
  const asWritten = word === unit.one || word === unit.many;
  const name = asWritten ? word : count > 1 && word !== 'pk' ? unit.many : unit.one;
  const sizes = at > from ? `${textOf(tokens, from, at, ({ lower }) => lower.replace(/^fluid$|^fl\.$/, 'fl'))} ` : '';
  return { text: sizes + name, end: at + 1, kind: unit.kind };
}

/** A number with its measure, and the container of that size: "5-lb. bag", "(12-oz) jars", "six pack". */
function readMeasured(tokens: readonly Token[], number: Quantity, counted = true): Amount | undefined {
  let at = number.end;
  if (number.value < 1 && isArticle(wordAt(tokens, skip(tokens, at, 'of')))) at = skip(tokens, at, 'of') + 1;
  const unit = readUnit(tokens, at, number.value, counted);
  if (!unit) return undefined;
  const more = withPart(tokens, number, unit.end);
  const text = `${(more ?? number).text} ${unit.text}`;
  const end = more?.end ?? unit.end;
  if (unit.kind === 'container' || unit.kind === 'portion') return { text, end };
  const container = readUnit(tokens, skip(tokens, end, ')'), 1);
  const holds = container?.kind === 'container' || container?.text.startsWith('cup');
  if (container && holds && isNamePart(tokens[container.end]))
    return { text: `${text} ${container.text}`, end: container.end };
  return unit.kind === 'length' && wordAt(tokens, end) !== 'of' ? undefined : { text, end };
}

/** "2 500g packs", "2 (12-oz) jars", "3 x 400g tins". */
function readPacks(tokens: readonly Token[], count: Quantity): Amount | undefined {
  const from = isTimes(wordAt(tokens, count.end)) ? count.end + 1 : count.end;
  const size = readNumber(tokens, skip(tokens, from, '('));
  const packs = size && readMeasured(tokens, size);
  return packs && count.text !== '1' ? { text: `${count.text} × ${packs.text}`, end: packs.end } : packs;
}

function readPercent(tokens: readonly Token[], number: Quantity): Amount | undefined {
  const word = wordAt(tokens, number.end);
  if (word === '%' || word === 'percent') return { text: `${number.text}%`, end: number.end + 1 };
  if (word !== 'per' || wordAt(tokens, number.end + 1) !== 'cent') return undefined;
  return { text: `${number.text}%`, end: number.end + 2 };
}

/** Amounts with no number in them: "a few", "a dozen", "a large tub of", "bag of". */
function readUncounted(tokens: readonly Token[], at: number): Amount | undefined {
  const from = isArticle(wordAt(tokens, at)) ? at + 1 : at;
  const word = wordAt(tokens, from);
  if (word === 'few' || word === 'several') {
    if (/^(?:things|items|more)$/.test(wordAt(tokens, from + 1))) return undefined;
    const unit = readUnit(tokens, from + 1, 2);
    const end = unit?.end ?? from + 1;
    return { text: textOf(tokens, at, end, ({ lower }) => lower), end };
  }
  const amount = readMeasured(tokens, { value: 1, text: '1', end: from }, false);
  if (!amount) return undefined;
  const measured = from > at && UNIT_SPELLINGS.get(word)?.kind === 'measure';
  const closes = from > at && at > 0 && tokens[at - 1]!.lower === ',' && !isNamePart(tokens[amount.end]);
  if (!measured && !closes && word !== 'dozen' && wordAt(tokens, amount.end) !== 'of') return undefined;
  return tokens[amount.end - 1]!.traits.plural ? { ...amount, text: amount.text.slice(2) } : amount;
}

export function readAmount(tokens: readonly Token[], at: number): Amount | undefined {
  const number = readNumber(tokens, at);
  if (!number) return readUncounted(tokens, at);
  const afterOf =
    wordAt(tokens, number.end - 1) === 'couple' ? { ...number, end: skip(tokens, number.end, 'of') } : number;
  const amount = readPercent(tokens, number) ?? readMeasured(tokens, afterOf) ?? readPacks(tokens, number);
  if (amount) return amount;
  const next = wordAt(tokens, number.end);
  if (isTimes(next)) return { text: number.text, end: number.end + 1 };
  const describes =
    (SUBJECTS.has(next) &&
      (!productAt(tokens, number.end) || (number.value > 1 && !isNamePart(tokens[number.end + 1])))) ||
    UNIT_SPELLINGS.get(next)?.kind === 'length';
  return describes || (next && tokens[number.end]!.lead === '-') ? undefined : number;
}

function mayStartAmount(tokens: readonly Token[], at: number): boolean {
  const word = wordAt(tokens, at);
  if (!word) return false;
  const { startsNumber, unit } = tokens[at]!.traits;
  return startsNumber || unit !== undefined || SIZES.has(word) || word === 'few' || word === 'several';
}

/** "6 rolls" is an item after "milk", and an amount after "toilet paper". */
function isOwnItem(tokens: readonly Token[], from: number, end: number): boolean {
  const unit = tokens[end - 1]!;
  if (isNamePart(tokens[end]) && !tokens[end]!.traits.talk) return false;
  if (wordAt(tokens, end) === 'of' || !unit.traits.unit) return false;
  const before = tokens.slice(Math.max(0, from - 3), from);
  const counted = COUNTED_IN.get(unit.key);
  if (counted) return !before.some(({ key }) => counted.includes(key));
  return unit.traits.unit.kind === 'container' && !isNamePart(tokens[end]) && from === 0;
}

/** A bare number after a maker is a model: "HP 305 ink", "Similac 360". */
function isModel(tokens: readonly Token[], at: number, end: number): boolean {
  const before = tokens[at - 1]!;
  if (end > at + 1 || before.role !== 'word' || before.traits.grammar || !/^\d+$/.test(tokens[at]!.lower)) return false;
  if (Number(tokens[at]!.lower) >= 100 && !before.branch?.value) return true;
  const isMaker = [at - 2, at - 1].some((from) => from >= 0 && brandEnd(tokens, from, at) === at);
  return isMaker && !before.branch?.value && isNamePart(tokens[end]) && !tokens[end]!.traits.talk;
}

/** Claims every amount, with the brackets and the "about" or "x" around it. */
export function markAmounts(tokens: Token[], spoken: boolean): void {
  for (let from = 0; from < tokens.length; from++) {
    const first = wordAt(tokens, from);
    if (!first || tokens[from]!.lead === '-') continue;
    // "One more thing" counts nothing.
    const talk = talkAt(tokens, from);
    if (talk && talk.end > from + 2) {
      from = talk.end - 1;
      continue;
    }
    let at = first === '(' || first === '/' || isTimes(first) ? from + 1 : from;
    at = matchPhrase(APPROXIMATE, tokens, at)?.end ?? at;
    if (!mayStartAmount(tokens, at) || LABELS.has(wordAt(tokens, from - 1))) continue;
    const amount = readAmount(tokens, at);
    if (!amount) continue;
    if (!spoken && at === from && at > 0 && isModel(tokens, at, amount.end)) {
      bind(tokens, at - 1, isNamePart(tokens[at + 1]) && !tokens[at + 1]!.traits.talk ? at + 2 : at + 1);
      continue;
    }
    const end = skip(tokens, skip(tokens, skip(tokens, amount.end, 'ea'), 'each'), ')');
    // "Remind me at 5 to buy eggs" gives a time.
    if (wordAt(tokens, from - 1) === 'at' && wordAt(tokens, end) === 'to') {
      claim(tokens, from, end, 'talk');
      continue;
    }
    const count = isOwnItem(tokens, from, end) ? readNumber(tokens, at) : undefined;
    if (count) claim(tokens, from, count.end, 'amount', count.text);
    else claim(tokens, from, end, 'amount', amount.text);
    from = end - 1;
  }
}
