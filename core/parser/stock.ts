import { lazy } from '../lexicon/memo';
import { itemStarts } from './boundaries';
import { isContent } from './notes';
import { entries, matchPhrase, phrasesOf } from './phrases';
import { talkAt } from './talk';
import { claim, isNamePart, startsNumber, wordAt, type Token } from './tokens';
import { ASKING, IN_STOCK, SHORT, TURNS } from './words/stock';

const openers = lazy(() => phrasesOf({ stock: IN_STOCK }));
const ASKS = new Set(entries(ASKING));
const LACKS = new Set(entries(SHORT));
const TURN = new Set(entries(TURNS));

const opensRemark = (tokens: readonly Token[], at: number): number | undefined =>
  tokens[at]!.traits.opensTalk ? matchPhrase(openers(), tokens, at)?.end : undefined;

/** Whether the next thing named from `at` on is asked for. In "but we need more", nothing new is. */
function isRequest(tokens: readonly Token[], at: number): boolean {
  let asked = false;
  for (let next = at; next < tokens.length; next++) {
    const { role, lower } = tokens[next]!;
    const remark = opensRemark(tokens, next);
    if (remark !== undefined && !LACKS.has(wordAt(tokens, remark))) return false;
    if (asked && (role === 'break' || lower === 'and')) return false;
    const talk = talkAt(tokens, next);
    asked ||= talk?.value === 'ask' || (lower === 'no' && wordAt(tokens, next - 1) === 'but');
    if (talk) next = talk.end - 1;
    else if (isContent(tokens[next])) return asked;
  }
  return false;
}

/** Where the things named from `from` end, unless any of them may be wanted. */
function remarkEnd(tokens: readonly Token[], from: number): number | undefined {
  let end = from;
  for (; isNamePart(tokens[end]) || tokens[end]?.lower === ','; end++) {
    const kind = talkAt(tokens, end)?.value;
    if (TURN.has(wordAt(tokens, end)) || kind === 'ask' || kind === 'clause') break;
    // "We have one egg" is a shortage.
    if (LACKS.has(wordAt(tokens, end)) || (startsNumber(tokens, end) && !tokens[end]!.traits.glue)) return undefined;
  }
  if (TURN.has(wordAt(tokens, end))) return end;
  if (/^(?:store|list)$/.test(tokens[end]?.role ?? '')) return undefined;
  while (end > from && !isContent(tokens[end - 1])) end--;
  // With no word to close the remark, a second thing may be the start of the list.
  const isOneThing = end > from && !tokens.slice(from, end).some(({ role, key }) => role === 'break' || key === 'and');
  return isOneThing && itemStarts(tokens, from, end, 0).length === 1 ? end : undefined;
}

/** Sets aside the bread in "we have bread but we need butter". With no request beside it, it stays an item. */
export function markStock(tokens: Token[]): void {
  // From the end, so that one remark can lead to the request through another.
  for (let at = tokens.length - 3; at >= 0; at--) {
    const from = opensRemark(tokens, at);
    if (from === undefined || ASKS.has(wordAt(tokens, at - 1))) continue;
    const end = remarkEnd(tokens, from);
    if (end === undefined) continue;
    const closesText = tokens.slice(end).every(({ role }) => role === 'break' || role === 'talk');
    if (!isRequest(tokens, closesText ? 0 : end)) continue;
    const isShortage = wordAt(tokens, end) === 'but' && wordAt(tokens, end + 1) === 'no';
    claim(tokens, at, isShortage ? end + 2 : end, 'talk', 'aside');
  }
}
