import { entries } from './phrases';
import { productAt } from './products';
import { isGlue, isGrammarWord, isLoose, talkAt, type TalkKind } from './talk';
import { claim, isNamePart, wordAt, type Token } from './tokens';
import { HEADINGS, LIST_VERBS } from './words/talk';

const VERBS = new Set(entries(LIST_VERBS));
const HEADING_WORDS = new Set(entries(HEADINGS));

function markPhrases(tokens: Token[]): void {
  for (let at = 0; at < tokens.length; at++) {
    const match = talkAt(tokens, at);
    if (!match || tokens[at]!.lead === '-' || (isNamePart(tokens[match.end]) && tokens[match.end]!.lead === '-'))
      continue;
    const { value, end } = match;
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

/** Takes the small words off both ends of a run of words. */
function trim(tokens: Token[], from: number, to: number, chatty: boolean): [number, number] {
  const isSpare = (token: Token): boolean =>
    token.role === 'word' && (isGlue(token.key) || (chatty && isLoose(token.key)));
  let [start, end] = [from, to];
  // A lone letter can end a name: "vitamin A".
  while (end > start && isSpare(tokens[end - 1]!) && tokens[end - 1]!.lead !== '-') end--;
  if (end > start && end < to && !chatty && tokens[to]?.role !== 'amount') end = to;
  for (let at = start; at < end - 1 && isSpare(tokens[at]!); at++) {
    if (isGlue(tokens[at]!.key) && tokens[at + 1]!.lead !== '-') start = at + 1;
  }
  for (let at = from; at < to; at++) if (at < start || at >= end) tokens[at]!.role = 'talk';
  return [start, end];
}

function hasProduct(tokens: Token[], from: number, to: number): boolean {
  for (let at = from; at < to; at++) if (productAt(tokens, at)) return true;
  return false;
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
    const beside = [tokens[at - 1], tokens[to]];
    const chatty =
      beside.some((token) => token?.role === 'list' || (token?.role === 'talk' && token.key !== 'and')) ||
      (at > 0 && tokens[at - 1]!.role === 'rest' && to - at === 1 && tokens.some((token) => token.role === 'list'));
    const [start, end] = trim(tokens, at, to, chatty);
    at = to - 1;
    if (start === end) continue;
    if (mood === 'reason' || (mood === 'clause' && !hasProduct(tokens, start, end))) chatter.push([start, end]);
    else wanted = true;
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
    else if (VERBS.has(word)) markListVerb(tokens, at);
    else if (tokens[at + 1]?.lower === ':' && HEADING_WORDS.has(word) && !isNamePart(tokens[at - 1])) {
      if (tokens[at + 2]?.role !== 'amount' || isNamePart(tokens[at + 3])) claim(tokens, at, at + 1, 'talk');
    }
  }
  dropChatter(tokens);
}
