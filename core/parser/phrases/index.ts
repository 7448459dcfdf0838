import type { Words } from '../tokens';
import { onlyDescribes } from '../tokens/descriptions';
import { readAmount } from './amounts';
import { readCue, readLink } from './cues';
import { readDetail } from './details';
import { readFixedName, readTitle, readWord, trimmedEnd } from './names';
import { phrase, type Phrase } from './phrase';
import { readRecipient, readRemark } from './remarks';
import { readPlace } from './stores';
import { readBracket, readVague, readVariant } from './variants';

/** "Red and green peppers", "boneless, skinless thighs" and "folders red and blue" are one name each. */
function joinsModifiers(words: Words, at: number, name: Phrase | undefined): boolean {
  const { key } = words.at(at);
  if (
    (key !== 'and' && key !== ',') ||
    name?.kind !== 'name' ||
    !(words.is(at + 1).describing || words.modifierEnd(at + 1))
  )
    return false;
  const closes =
    key === 'and' && words.is(at - 1).describing && !words.is(at + 2).content && onlyDescribes(words, at + 1, at + 2);
  return closes || onlyDescribes(words, name.from, at);
}

/** The first reader that finds a phrase at `at` has it. */
function readPhrase(words: Words, at: number, before: readonly Phrase[]): Phrase {
  if (joinsModifiers(words, at, before[before.length - 1])) return phrase('name', at, at + 1);
  if (words.is(at).break)
    return (words.lower(at) === '(' && readBracket(words, at, before)) || phrase('break', at, at + 1);
  return (
    readFixedName(words, at, before) ??
    readLink(words, at, before) ??
    readPlace(words, at, before) ??
    readVariant(words, at, before) ??
    readDetail(words, at, before) ??
    readRemark(words, at, before) ??
    readVague(words, at, before) ??
    readTitle(words, at, before) ??
    // "One more thing" counts nothing.
    ((words.cue(at)?.end ?? 0) > at + 1 ? undefined : readAmount(words, at)) ??
    readCue(words, at, before) ??
    readRecipient(words, at, before) ??
    readWord(words, at, before)
  );
}

/** Groups the words of a line, from left to right, into names, amounts, stores, details and the talk around them. */
export function readPhrases(words: Words): Phrase[] {
  const phrases: Phrase[] = [];
  let name: Phrase | undefined;
  for (let at = 0; at <= words.length;) {
    const next = at < words.length ? readPhrase(words, at, phrases) : undefined;
    if (name && next?.kind === 'name') name.to = next.to;
    else {
      if (name) {
        name.to = trimmedEnd(words, name, next);
        if (name.to === name.from) phrases.pop();
        for (let small = name.to; small < at; small++) phrases.push(phrase('small', small, small + 1));
      }
      if (next) phrases.push(next);
      name = next?.kind === 'name' ? next : undefined;
    }
    at = next?.to ?? Infinity;
  }
  return phrases;
}
