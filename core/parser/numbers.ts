import { startsNumber, wordAt, type Token } from './tokens';
import { NUMBER_WORDS, PARTS, SCALES } from './words/numbers';

export interface Quantity {
  value: number;
  /** In digits. */
  text: string;
  end: number;
}

const DECIMAL = /^(?:0|[1-9]\d*)?(?:[.,]\d+)?$/;
const FRACTION = /^(\d+)[/⁄](\d+)$/;

export const isArticle = (word: string): boolean => word === 'a' || word === 'an';

const plain = (value: number, end: number): Quantity => ({ value, text: String(value), end });

function readFraction(tokens: readonly Token[], at: number): Quantity | undefined {
  const word = wordAt(tokens, at);
  if (!startsNumber(tokens, at)) return undefined;
  const [, top, bottom] = FRACTION.exec(word < '¼' ? word : word.normalize('NFKC')) ?? [];
  // "80/20" is a kind of beef.
  if (!(Number(top) < Number(bottom))) return undefined;
  return { value: Number(top) / Number(bottom), text: `${top}/${bottom}`, end: at + 1 };
}

function readDigits(tokens: readonly Token[], at: number): Quantity | undefined {
  const word = wordAt(tokens, at);
  const text = word.includes(',') ? word.replace(/,(?=\d{3}(?!\d))/g, '').replace(',', '.') : word;
  if (!text || !DECIMAL.test(text)) return readFraction(tokens, at);
  const part = readFraction(tokens, wordAt(tokens, at + 1) === 'and' ? at + 2 : at + 1);
  if (part) return { value: Number(text) + part.value, text: `${text} ${part.text}`, end: part.end };
  return { value: Number(text), text: text[0] === '.' ? `0${text}` : text, end: at + 1 };
}

function readWords(tokens: readonly Token[], at: number): Quantity | undefined {
  const first = wordAt(tokens, at);
  let value = isArticle(first) && SCALES.has(wordAt(tokens, at + 1)) ? 1 : NUMBER_WORDS.get(first);
  if (value === undefined) return undefined;
  let end = at + 1;
  const ones = NUMBER_WORDS.get(wordAt(tokens, end)) ?? 10;
  if (value >= 20 && ones < 10) [value, end] = [value + ones, end + 1];
  const scale = SCALES.get(wordAt(tokens, end));
  if (scale) {
    const rest = readWords(tokens, wordAt(tokens, end + 1) === 'and' ? end + 2 : end + 1);
    return rest && rest.value < scale ? plain(value * scale + rest.value, rest.end) : plain(value * scale, end + 1);
  }
  const tenths = wordAt(tokens, end) === 'point' ? readWords(tokens, end + 1) : undefined;
  return tenths ? plain(Number(`${value}.${tenths.text}`), tenths.end) : plain(value, end);
}

/** Adds "and a half" or "and a quarter", if it comes next. */
export function withPart(tokens: readonly Token[], whole: Quantity, at: number): Quantity | undefined {
  const part = wordAt(tokens, at) === 'and' && wordAt(tokens, at + 1) === 'a' && PARTS.get(wordAt(tokens, at + 2));
  return part && part !== 3 ? plain(whole.value + 1 / part, at + 3) : undefined;
}

function readOne(tokens: readonly Token[], at: number): Quantity | undefined {
  if (!startsNumber(tokens, at)) return undefined;
  const whole = readDigits(tokens, at) ?? readWords(tokens, at);
  const next = whole?.end ?? (isArticle(wordAt(tokens, at)) ? at + 1 : at);
  const word = wordAt(tokens, next);
  const part = PARTS.get(word);
  const top = whole?.value ?? 1;
  // Alone, "quarters" are a cut of chicken.
  if (part && top < part && (whole || !word.endsWith('s')))
    return { value: top / part, text: `${top}/${part}`, end: next + 1 };
  if (whole) return withPart(tokens, whole, next) ?? whole;
  return word === 'couple' ? plain(2, next + 1) : undefined;
}

/** A number or a range of two, in digits or in words. */
export function readNumber(tokens: readonly Token[], at: number): Quantity | undefined {
  const low = readOne(tokens, at);
  const link = low && tokens[low.end];
  if (!low || !link) return low;
  const linked = link.lower === 'to' || link.lower === 'or' || link.lower === '-';
  const high = linked || link.lead === '-' ? readOne(tokens, linked ? low.end + 1 : low.end) : undefined;
  return high && high.value > low.value ? { ...high, text: `${low.text}-${high.text}` } : low;
}
