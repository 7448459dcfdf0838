import { wordKey } from './keys';
import { phraseTree } from './phrase-tree';

const SHORTEST_TYPO = 5;
/** One changed letter turns too many short words into other real ones. */
const SHORTEST_WRONG_LETTER = 7;
const LONGEST_WORD = 24;
const SHORTEST_ENDING = 4;
const LETTERS = 'aeiouybcdfghjklmnpqrstvwxz';

function isProduct(key: string): boolean {
  return phraseTree().next?.get(key)?.entry !== undefined;
}

/** Every spelling one slip away, likeliest first. People seldom get the first letter wrong, so it stays. */
function* nearSpellings(key: string): Generator<string> {
  for (let at = 1; at < key.length; at++) {
    yield key.slice(0, at + 1) + key.slice(at);
    yield key.slice(0, at) + key.slice(at + 1);
    yield key.slice(0, at) + key.charAt(at + 1) + key.charAt(at) + key.slice(at + 2);
  }
  for (const letter of LETTERS) {
    for (let at = 1; at <= key.length; at++) {
      yield key.slice(0, at) + letter + key.slice(at);
      if (key.length >= SHORTEST_WRONG_LETTER) yield key.slice(0, at) + letter + key.slice(at + 1);
    }
  }
}

/** The known words that an unknown one stands for: a typo (brocoli), or words run together (peanutbutter). */
export function respell(key: string): string[] {
  if (key.length < SHORTEST_TYPO || key.length > LONGEST_WORD || isProduct(key)) return [key];
  for (const spelling of nearSpellings(key)) {
    if (isProduct(spelling)) return [spelling];
  }
  for (let at = 3; at <= key.length - SHORTEST_ENDING; at++) {
    if (isProduct(key.slice(at))) return [wordKey(key.slice(0, at)), key.slice(at)];
  }
  return [key];
}
