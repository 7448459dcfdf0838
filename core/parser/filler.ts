import { entries } from './phrases';
import { hasProduct, productAt } from './products';
import { talkAt } from './talk';
import { claim, isNamePart, startsNumber, wordAt, type Token } from './tokens';
import { HEADINGS, LIST_VERBS, NOT_VERBS, SECTIONS } from './words/talk';

const VERBS = new Set(entries(LIST_VERBS));
const PLURAL_NOUNS = new Set(entries(NOT_VERBS));
const CLOCK = new Set(['pm', "o'clock"]);
const EMOJI = /^[\u2600-\u27bf\ud800-\udfff\ufe0f]+$/;
const HEADING_WORDS = new Set(entries(HEADINGS));
const SECTION_WORDS = new Set(entries(SECTIONS));

function markPhrases(tokens: Token[]): void {
  for (let at = 0; at < tokens.length; at++) {
    const match = talkAt(tokens, at);
    if (!match || tokens[at]!.lead === '-' || (isNamePart(tokens[match.end]) && tokens[match.end]!.lead === '-'))
      continue;
    const { value, end } = match;
    // Keys fold plurals, but "gel inserts" ends in a noun.
    if (PLURAL_NOUNS.has(tokens[at]!.lower)) continue;
    // Nor is "that zorblax" "that's zorblax", or "40 mm" a hum.
    if (end === at + 1 && (tokens[at]!.lower === 'that' || (tokens[at]!.traits.unit && startsNumber(tokens, at - 1))))
      continue;
    claim(tokens, at, end, value === 'correction' || value === 'doubt' || value === 'cancel' ? value : 'talk', value);
    at = end - 1;
  }
}

/** "No" takes something back after an item, but not in "we have no milk" or "no pulp orange juice". */
function markNo(tokens: Token[], at: number): void {
  const [before, after] = [tokens[at - 1], tokens[at + 1]];
  if (!before || !after || after.lead === '-') return;
  if (!isNamePart(after) || after.traits.glue) return claim(tokens, at, at + 1, 'correction');
  const item = isNamePart(before) ? before : tokens[at - 2];
  const repeats = tokens.slice(at + 1, at + 5).some((token) => isNamePart(token) && token.key === item?.key);
  if (repeats) claim(tokens, at, at + 1, 'correction');
}

/** "Stick" is the verb in "stick butter on the list", unless there is another. */
function markListVerb(tokens: Token[], at: number): void {
  const before = tokens[at - 1];
  if (isNamePart(before) && !before.traits.grammar) return;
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

/** "Fruit: apples" and "Dairy - milk", but not "fruit: 2 kg" or "snacks - for the car". */
function isHeading(tokens: readonly Token[], at: number): boolean {
  const mark = tokens[at + 1]?.lower;
  if (isNamePart(tokens[at - 1])) return false;
  if (mark === '-') return productAt(tokens, at + 2) !== undefined;
  return mark === ':' && (tokens[at + 2]?.role !== 'amount' || isNamePart(tokens[at + 3]));
}

/** One slash offers a choice, and several with spaces around them make a list. */
const isSeparatingSlash = (tokens: readonly Token[], at: number): boolean =>
  tokens[at]!.lead === ' ' && tokens.filter(({ lower, lead }) => lower === '/' && lead === ' ').length > 1;

/** A line of its own that introduces others: "Groceries", "For the party:". */
function markHeadings(tokens: Token[]): void {
  for (let from = 0, end = 0; end < tokens.length - 1; end++) {
    if (tokens[end]!.lower !== '\n') continue;
    const line = tokens.slice(from, end);
    const titled = line.length > 1 && tokens[end - 1]!.lower === ':' && !hasProduct(tokens, from, end);
    if (titled || (line.length === 1 && SECTION_WORDS.has(line[0]!.lower)))
      for (let at = from; at < end; at++) if (isNamePart(tokens[at])) claim(tokens, at, at + 1, 'talk');
    from = end + 1;
  }
}

/** Claims commands, filler and the cues of a correction. */
export function markFiller(tokens: Token[]): void {
  markPhrases(tokens);
  markHeadings(tokens);
  for (let at = 0; at < tokens.length; at++) {
    const word = wordAt(tokens, at);
    if (!word) continue;
    if (word === 'no' || word === 'nope') markNo(tokens, at);
    else if (at > 0 && tokens[at - 1]!.role === 'break' && /[!?]/.test(tokens[at - 1]!.lower) && EMOJI.test(word))
      claim(tokens, at, at + 1, 'talk');
    else if (CLOCK.has(word) && /^(?:at|by)$/.test(wordAt(tokens, at - 2))) claim(tokens, at - 2, at + 1, 'talk');
    else if (VERBS.has(word)) markListVerb(tokens, at);
    else if (HEADING_WORDS.has(word) ? isHeading(tokens, at) : word === '/' && isSeparatingSlash(tokens, at))
      claim(tokens, at, at + 1, 'talk');
  }
}
