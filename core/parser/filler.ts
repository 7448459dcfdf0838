import { entries } from './phrases';
import { modifierKind } from './kinship';
import { productAt } from './products';
import { isGlue, isGrammarWord, isLoose, talkAt, type TalkKind } from './talk';
import { claim, isNamePart, wordAt, type Token } from './tokens';
import { HEADINGS, LIST_VERBS, NOT_VERBS } from './words/talk';

const VERBS = new Set(entries(LIST_VERBS));
const SUBJECT = /^(?:i|we|you|he|she|they|someone|somebody)(?:'|$)/;
const PLURAL_NOUNS = new Set(entries(NOT_VERBS));
const CLOCK = new Set(['pm', "o'clock"]);
const HEADING_WORDS = new Set(entries(HEADINGS));

function markPhrases(tokens: Token[]): void {
  for (let at = 0; at < tokens.length; at++) {
    const match = talkAt(tokens, at);
    if (!match || tokens[at]!.lead === '-' || (isNamePart(tokens[match.end]) && tokens[match.end]!.lead === '-'))
      continue;
    const { value, end } = match;
    // Keys fold plurals, but "gel inserts" ends in a noun.
    if (PLURAL_NOUNS.has(tokens[at]!.lower)) continue;
    claim(tokens, at, end, value === 'correction' || value === 'doubt' || value === 'cancel' ? value : 'talk', value);
    at = end - 1;
  }
}

/** "No" takes something back after an item, but not in "we have no milk" or "no pulp orange juice". */
function markNo(tokens: Token[], at: number): void {
  const [before, after] = [tokens[at - 1], tokens[at + 1]];
  if (!before || !after || after.lead === '-') return;
  if (!isNamePart(after) || isGlue(after.key)) return claim(tokens, at, at + 1, 'correction');
  const item = isNamePart(before) ? before : tokens[at - 2];
  const repeats = tokens.slice(at + 1, at + 5).some((token) => isNamePart(token) && token.key === item?.key);
  if (repeats) claim(tokens, at, at + 1, 'correction');
}

/** "Stick" is the verb in "stick butter on the list", unless there is another. */
function markListVerb(tokens: Token[], at: number): void {
  const before = tokens[at - 1];
  if (isNamePart(before) && !isGrammarWord(before.key)) return;
  let end = at + 1;
  if (!isNamePart(tokens[end]) && tokens[end]?.role !== 'amount') return;
  while (tokens[end] && tokens[end]!.role !== 'list') end++;
  const pronoun = /^(?:it|them|that|those|some)$/.test(wordAt(tokens, at + 1));
  const asked = before?.value === 'ask' && before.role === 'talk';
  if (
    pronoun ||
    (tokens[end] && !asked && before?.key !== 'and' && (before?.lower !== ',' || tokens[at - 2]?.role === 'talk'))
  ) {
    claim(tokens, at, at + 1, 'talk', 'ask');
  }
}

const isSpare = ({ role, key }: Token, chatty: boolean): boolean =>
  role === 'word' && (isGlue(key) || (chatty && isLoose(key)));

/** Takes the small words off both ends of a run of words. */
function trim(tokens: Token[], from: number, to: number, chatty: boolean): [number, number] {
  let [start, end] = [from, to];
  while (end > start && isSpare(tokens[end - 1]!, chatty) && tokens[end - 1]!.lead !== '-') end--;
  // Outside a sentence, a small word can end a name: "vitamin A".
  if (end > start && end < to && !chatty && tokens[to]?.role !== 'amount') end = to;
  for (let at = start; at < end - 1 && isSpare(tokens[at]!, chatty); at++) {
    if (isGlue(tokens[at]!.key) && tokens[at + 1]!.lead !== '-') start = at + 1;
  }
  for (let at = from; at < to; at++) if (at < start || at >= end) tokens[at]!.role = 'talk';
  return [start, end];
}

const isChat = (token: Token | undefined): boolean =>
  token?.role === 'list' || (token?.role === 'talk' && token.key !== 'and');

/** The first token of the phrase that `at` is in. */
function openerOf(tokens: Token[], at: number): Token | undefined {
  return at < 0 ? undefined : tokens[at]!.role === 'rest' ? openerOf(tokens, at - 1) : tokens[at];
}

function hasProduct(tokens: Token[], from: number, to: number): boolean {
  for (let at = from; at < to; at++) if (productAt(tokens, at)) return true;
  return false;
}

const isSubject = (token: Token | undefined): boolean => token?.role === 'talk' && SUBJECT.test(token.lower);

/** "Edit my list to include rice": the words before the list are how the command starts. */
function leadsToCommand(tokens: Token[], at: number): boolean {
  const owned = tokens[at]?.role === 'list' && /^(?:my|the|our)$/.test(tokens[at]!.lower);
  return owned && tokens.slice(at).some(({ value }) => value === 'ask');
}

/** Drops the verb before a product, as in "somebody ate all the cookies". */
function dropVerb(tokens: Token[], from: number, to: number): void {
  if (productAt(tokens, from) || modifierKind(tokens[from]!)) return;
  let end = from + 1;
  while (end < to && isGrammarWord(tokens[end]!.key)) end++;
  if (end < to && (end > from + 1 || isSubject(tokens[from - 1]))) claim(tokens, from, end, 'talk');
}

/** "Google add milk", "mom wants apples" and "the printer is out of ink": who is told, or who has the need. */
function isSpeaker(tokens: Token[], from: number, to: number): boolean {
  let next = to;
  let asks = false;
  for (; tokens[next]?.role === 'talk' && tokens[next]!.key !== 'and'; next++) asks ||= tokens[next]!.value === 'ask';
  if (!asks || tokens[to]!.value === 'aside' || !tokens[next] || tokens[next]!.role === 'break') return false;
  if (!hasProduct(tokens, from, to)) return !tokens.slice(0, from).some(({ value }) => value === 'ask');
  return (
    /^(?:needs|wants|is|are)$/.test(tokens[to]!.lower) &&
    /^(?:needs|wants|of|on)$/.test(tokens[next - 1]!.lower) &&
    !/^(?:to|added)$/.test(tokens[next]!.lower)
  );
}

/** Drops what a sentence says besides its items: the verb in "may I suggest", the cake in "because I'm baking a cake". */
function dropChatter(tokens: Token[]): void {
  const chatter: [number, number][] = [];
  let mood: TalkKind = 'aside';
  let wanted = false;
  for (let at = 0; at < tokens.length; at++) {
    const { role, value } = tokens[at]!;
    if (role === 'break' || role === 'amount') mood = 'aside';
    if (role === 'talk' && (value === 'ask' || value === 'reason' || (value === 'clause' && mood !== 'reason')))
      mood = value;
    if (!isNamePart(tokens[at])) continue;
    let to = at + 1;
    while (isNamePart(tokens[to])) to++;
    const opener = openerOf(tokens, at - 1);
    const [start, end] = trim(tokens, at, to, isChat(tokens[to]) || isChat(opener));
    at = to - 1;
    if (start === end) continue;
    const inClause = mood === 'clause' || (mood !== 'ask' && (isSubject(tokens[to]) || leadsToCommand(tokens, to)));
    // "Add milk to the list pronto": the command was complete.
    const isAfterthought = wanted && opener?.role === 'list' && !tokens[to] && tokens[start - 1]!.lower !== ':';
    const isTalk = (inClause || isAfterthought) && !hasProduct(tokens, start, end);
    if (mood === 'reason' || isTalk || (!wanted && isSpeaker(tokens, start, to))) chatter.push([start, end]);
    else {
      wanted = true;
      if (mood === 'clause') dropVerb(tokens, start, end);
    }
    if (mood === 'clause') mood = 'aside';
  }
  if (wanted) for (const [start, end] of chatter) claim(tokens, start, end, 'talk');
}

/** Claims commands, filler and the cues of a correction. */
export function markFiller(tokens: Token[]): void {
  markPhrases(tokens);
  for (let at = 0; at < tokens.length; at++) {
    const word = wordAt(tokens, at);
    if (word === 'no' || word === 'nope') markNo(tokens, at);
    else if (CLOCK.has(word) && /^(?:at|by)$/.test(wordAt(tokens, at - 2))) claim(tokens, at - 2, at + 1, 'talk');
    else if (VERBS.has(word)) markListVerb(tokens, at);
    else if (tokens[at + 1]?.lower === ':' && HEADING_WORDS.has(word) && !isNamePart(tokens[at - 1])) {
      if (tokens[at + 2]?.role !== 'amount' || isNamePart(tokens[at + 3])) claim(tokens, at, at + 1, 'talk');
    }
  }
  dropChatter(tokens);
}
