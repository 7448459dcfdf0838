import { wordKey } from './keys';
import { remembered } from './memo';
import { products } from './phrase-tree';

const SHORTEST_TYPO = 5;
/** One changed letter turns too many short words into other real ones. */
const SHORTEST_WRONG_LETTER = 7;
const SHORTEST_START = 3;
const SHORTEST_ENDING = 4;

/** People seldom get the first letter wrong. */
const firstWords = remembered((letter) => products().alliterating(letter));

/** Whether one letter was left out, added, swapped with the next or mistyped. */
function isOneSlipFrom(typed: string, known: string): boolean {
  if (Math.abs(typed.length - known.length) > 1) return false;
  let start = 0;
  while (start < typed.length && typed[start] === known[start]) start++;
  let typedEnd = typed.length;
  let knownEnd = known.length;
  while (typedEnd > start && knownEnd > start && typed[typedEnd - 1] === known[knownEnd - 1]) {
    typedEnd--;
    knownEnd--;
  }
  if (typed.length !== known.length) return Math.min(typedEnd, knownEnd) === start;
  if (typedEnd - start === 1) return typed.length >= SHORTEST_WRONG_LETTER;
  return typedEnd - start === 2 && typed[start] === known[start + 1] && typed[start + 1] === known[start];
}

function isProduct(key: string): boolean {
  return products().branch(key)?.value !== undefined;
}

/** The known words that an unknown one stands for: a typo (brocoli), or words run together (peanutbutter). */
export function respell(key: string): string[] {
  if (key.length < SHORTEST_TYPO || isProduct(key)) return [key];
  const meant = firstWords(key.charAt(0)).find((known) => isOneSlipFrom(key, known) && isProduct(known));
  if (meant) return [meant];
  for (let at = SHORTEST_START; at <= key.length - SHORTEST_ENDING; at++) {
    // "Something" is no kind of hing, nor "watering" a ring.
    if (isProduct(key.slice(at)) && !/^.ing$/.test(key.slice(at))) return [wordKey(key.slice(0, at)), key.slice(at)];
  }
  return [key];
}
