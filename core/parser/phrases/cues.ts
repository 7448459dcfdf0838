import type { Words } from '../tokens';
import { isAmount, isName, isPadding, isVerb, lastBut, lastName, phrase, type Phrase, type Reader } from './phrase';

const isTitled = (text: string): boolean => /^[A-Z][a-z]/.test(text);

/** "No" takes something back after an item, but not in "no pulp orange juice". */
function isCorrectingNo(words: Words, at: number): boolean {
  if (at === 0 || at === words.length - 1 || words.isAttached(at + 1)) return false;
  if (!words.is(at + 1).content || words.is(at + 1).number) return true;
  const { key } = words.at(words.is(at - 1).break ? at - 2 : at - 1);
  return words.some(at + 1, at + 5, (word) => word.key === key);
}

/** "Stick" is the verb in "stick butter on the list", and "clear" in "clear my list". */
function actsAsVerb(words: Words, at: number, before: readonly Phrase[]): boolean | undefined {
  const last = lastBut(before, isPadding)?.kind;
  const next = words.at(at + 1);
  if (words.isAttached(at) || words.isAttached(at + 1) || (words.product(at)?.end ?? 0) > at + 1) return false;
  if (next.is.break || next.key === 'and' || isAmount(last) || words.is(at - 1).determiner) return false;
  if (next.is.determiner || next.is.pronoun || /^(?:me|us|everything|all)$/.test(next.lower))
    return last !== 'name' || !words.lastProduct(at - 1, at + 1);
  if (isName(last) || next.lower === 'of' || (isVerb(last) && words.lower(at - 1) !== 'to')) return false;
  if (
    last === 'subject' ||
    last === 'auxiliary' ||
    (words.spoken && words.is(at).commandVerb && !lastName(before) && !next.is.tool)
  )
    return true;
  // After "add milk and", the list at the end belongs to "add".
  const mayTakeList = !before.some(({ kind }) => kind === 'add');
  return words.some(at + 1, words.nextBreak(at), ({ is, key }) => is.particle && (key !== 'list' || mayTakeList));
}

/** Verbs, filler and the other phrases of words/cues.ts. */
export const readCue: Reader = (words, at, before) => {
  const { is, lower, text, unit } = words.at(at);
  const cue = words.cue(at);
  if (cue) {
    const next = words.at(cue.end);
    // Typed capitals show a brand: "Hello Toothpaste". Nor is "40 mm" a hum.
    const isBrand =
      !words.spoken && is.brandOpener && cue.end === at + 1 && isTitled(text) && isTitled(next.text) && next.is.content;
    if (isBrand || (unit && words.is(at - 1).number)) return phrase('name', at, at + 1);
    const greets =
      /^(?:hey|hi|hello)$/.test(lower) && next.is.content && !next.products && !next.is.modifier && !next.is.number;
    return phrase(cue.value, at, greets ? cue.end + 1 : cue.end);
  }
  if (lower === 'no' && isCorrectingNo(words, at)) return phrase('correction', at, at + 1);
  if (is.maybeVerb && actsAsVerb(words, at, before)) return phrase('verb', at, at + 1);
  // "At 5" and "by 6 pm" give a time.
  if (
    (lower === 'at' || lower === 'by') &&
    words.is(at + 1).number &&
    !words.is(at - 1).number &&
    !words.product(at + 2)
  )
    return phrase(
      'filler',
      at,
      words.find(at + 2, words.length, (word) => !/^(?::|\d\d|[ap]\.?m\.?|o'clock|thirty)$/.test(word.lower)),
    );
  // One slash offers a choice, and several with spaces around them make a list.
  const isSlash = (index: number): boolean => words.lower(index) === '/' && !words.isAttached(index);
  const separates =
    lower === '='
      ? !words.isAttached(at)
      : isSlash(at) && words.some(0, words.length, (_, index) => index !== at && isSlash(index));
  return separates ? phrase('break', at, at + 1) : undefined;
};

/** The "with" of "replace milk with oat milk" asks for what follows, and the "or" of "don't get milk or eggs" is "and". */
export const readLink: Reader = (words, at, before) => {
  const word = words.lower(at);
  const isDenied = (): boolean => before.some(({ from }) => /^(?:don't|no|not)$/.test(words.lower(from)));
  if (word === 'or' || word === 'nor') return isDenied() ? phrase('and', at, at + 1) : undefined;
  const isSwap = (word === 'with' || word === 'for') && before.findLast(({ kind }) => isVerb(kind))?.kind === 'replace';
  return isSwap ? phrase('add', at, at + 1) : undefined;
};
