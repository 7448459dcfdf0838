import type { Words } from '../words';
import { NUMBER_WORDS, PARTS, SCALES } from '../vocabulary/numbers';

export interface Quantity {
  value: number;
  /** In digits. */
  text: string;
  end: number;
}

const DECIMAL = /^(?:0|[1-9]\d*)?(?:[.,]\d+)?\+?$/;
const FRACTION = /^(\d+)[/⁄](\d+)$/;

const plain = (value: number, end: number): Quantity => ({ value, text: String(value), end });

function readFraction(words: Words, at: number): Quantity | undefined {
  const word = words.lower(at);
  if (!words.is(at).number) return undefined;
  const [, top, bottom] = FRACTION.exec(word < '¼' ? word : word.normalize('NFKC')) ?? [];
  // "80/20" is a kind of beef.
  if (!(Number(top) < Number(bottom))) return undefined;
  return { value: Number(top) / Number(bottom), text: `${top}/${bottom}`, end: at + 1 };
}

function readDigits(words: Words, at: number): Quantity | undefined {
  const word = words.lower(at);
  const text = word.includes(',') ? word.replace(/,(?=\d{3}(?!\d))/g, '').replace(',', '.') : word;
  if (!text || !DECIMAL.test(text)) return readFraction(words, at);
  const part = readFraction(words, words.lower(at + 1) === 'and' ? at + 2 : at + 1);
  if (part) return { value: Number(text) + part.value, text: `${text} ${part.text}`, end: part.end };
  return { value: parseFloat(text), text: text[0] === '.' ? `0${text}` : text, end: at + 1 };
}

function readSpelled(words: Words, at: number): Quantity | undefined {
  const first = words.lower(at);
  let value = words.is(at).article && SCALES.has(words.lower(at + 1)) ? 1 : NUMBER_WORDS.get(first);
  if (value === undefined) return undefined;
  let end = at + 1;
  const ones = NUMBER_WORDS.get(words.lower(end)) ?? 10;
  if (value >= 20 && ones < 10) [value, end] = [value + ones, end + 1];
  const scale = SCALES.get(words.lower(end));
  if (scale) {
    const rest = readSpelled(words, words.lower(end + 1) === 'and' ? end + 2 : end + 1);
    return rest && rest.value < scale ? plain(value * scale + rest.value, rest.end) : plain(value * scale, end + 1);
  }
  const tenths = words.lower(end) === 'point' ? readSpelled(words, end + 1) : undefined;
  return tenths ? plain(Number(`${value}.${tenths.text}`), tenths.end) : plain(value, end);
}

/** Adds "and a half" or "and a quarter", if it comes next. */
export function withPart(words: Words, whole: Quantity, at: number): Quantity | undefined {
  const part = words.lower(at) === 'and' && words.lower(at + 1) === 'a' && PARTS.get(words.lower(at + 2));
  return part && part !== 3 ? plain(whole.value + 1 / part, at + 3) : undefined;
}

function readOne(words: Words, at: number): Quantity | undefined {
  const first = words.is(at).article ? at + 1 : at;
  if (!words.is(first).number && !SCALES.has(words.lower(first))) return undefined;
  const whole = readDigits(words, at) ?? readSpelled(words, at);
  const next = whole?.end ?? first;
  const word = words.lower(next);
  const part = words.is(next).number && PARTS.get(word);
  const top = whole?.value ?? 1;
  // Alone, "quarters" are a cut of chicken.
  if (part && top < part && (whole || !word.endsWith('s')))
    return { value: top / part, text: `${top}/${part}`, end: next + 1 };
  if (whole) return withPart(words, whole, next) ?? whole;
  return word === 'couple' ? plain(2, words.skip(next + 1, 'of')) : undefined;
}

/** A number or a range of two, in digits or in words. */
export function readNumber(words: Words, at: number): Quantity | undefined {
  const low = readOne(words, at);
  const link = low && words.at(low.end);
  if (!low || !link) return low;
  const linked = link.lower === 'to' || link.lower === 'or' || link.lower === '-';
  const high = linked || link.lead === '-' ? readOne(words, linked ? low.end + 1 : low.end) : undefined;
  return high && high.value > low.value ? { ...high, text: `${low.text}-${high.text}` } : low;
}
