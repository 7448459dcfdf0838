import { wordKeys } from '../lexicon/keys';

const AND = ' + ';

/** A number, the words of its unit, and a note after a comma: "1 1/2 large tubs, plain". */
const QUANTITY = /^(?:(?:(\d+) )?(\d+)\/([1-9]\d*)|(\d*\.?\d+))( ?[\p{L}×][^,]*)?(, .+)?$/u;

/** Words that have no plural: abbreviations, and sizes that stand in for a unit. */
const INVARIANT = /^(?:[^aeiou]*|oz|iu|doz|dozen|count|large|medium|small|big)$/i;

/** Metric units, each with the one that is a thousand times larger. */
const THOUSANDTHS = new Map(Object.entries({ g: 'kg', ml: 'l' }));

interface Quantity {
  count: number;
  isFraction: boolean;
  /** As it was written, with the space before it. */
  unit: string;
  unitKey: string;
  note: string;
}

function lacksPlural(unit: string): boolean {
  return !INVARIANT.test(unit.split(' ').at(-1) ?? '') && !/s\b/i.test(unit);
}

function plural(unit: string): string {
  if (!lacksPlural(unit)) return unit;
  return /(?:ch|sh|x)$/.test(unit) ? `${unit}es` : `${unit.replace(/af$/, 'ave')}s`;
}

/** Null for what cannot be added up: "2%", "3-4", and the size of one thing, such as "6 pack" or "1 lb bag". */
function readQuantity(text: string): Quantity | null {
  const match = QUANTITY.exec(text);
  if (!match) return null;
  const [, whole = 0, over, under, decimal, unit = '', note = ''] = match;
  const count = decimal ? Number(decimal) : Number(whole) + Number(over) / Number(under);
  const isSize = lacksPlural(unit) && (count > 1 || /^ ?(?:[^aeiou ]+|oz|gallon|quart|pint) /i.test(unit));
  return isSize ? null : { count, isFraction: !decimal, unit, unitKey: wordKeys(unit).join(' '), note };
}

function writeCount(count: number, asFraction: boolean): string {
  const rounded = Number(count.toFixed(4));
  const under = [2, 3, 4, 6, 8].find((parts) => Math.abs(count * parts - Math.round(count * parts)) < 1e-9);
  if (!asFraction || !under || Number.isInteger(rounded)) return String(rounded);
  const whole = Math.floor(count);
  return `${whole || ''} ${Math.round((count - whole) * under)}/${under}`.trim();
}

/** Null unless both are quantities of the same thing. */
function sum(first: string, second: string): string | null {
  const [a, b] = [readQuantity(first), readQuantity(second)];
  if (!a || !b || (b.note !== '' && a.note !== b.note)) return null;
  const [large, small] = THOUSANDTHS.get(a.unitKey) === b.unitKey ? [b, a] : [a, b];
  const isSameUnit = a.unitKey === b.unitKey;
  if (!isSameUnit && THOUSANDTHS.get(small.unitKey) !== large.unitKey) return null;
  const count = large.count + small.count / (isSameUnit ? 1 : 1000);
  return writeCount(count, a.isFraction || b.isFraction) + (count > 1 ? plural(large.unit) : large.unit) + a.note;
}

/** Two amounts side by side: "500 g + 200 g". A description that both give, such as "2%" or "ripe", is said once. */
export function bothAmounts(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  const isDescription = !/^[\d.]+(?![\d.%])/.test(second);
  const isSaid = isDescription && first.toLowerCase().split(AND).includes(second.toLowerCase());
  return isSaid ? first : first + AND + second;
}

/** The total: 3 and 2 give "5", 500 g and 200 g give "700 g". Unlike things are both kept: "2 bags + 500 g". */
export function addAmounts(listed: string | null, more: string | null): string | null {
  if (listed === null || more === null) return listed ?? more;
  return more.split(AND).reduce((total, extra) => {
    const terms = total.split(AND);
    const like = terms.findIndex((term) => sum(term, extra) !== null);
    if (like < 0) return bothAmounts(total, extra) ?? total;
    return terms.map((term, index) => (index === like ? sum(term, extra) : term)).join(AND);
  }, listed);
}
