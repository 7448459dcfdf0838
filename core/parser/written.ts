import { isContent } from './notes';
import { hasProduct, productAt } from './products';
import { bind, isNamePart, type Token } from './tokens';

const isCommand = ({ role, value }: Token): boolean =>
  role === 'list' || (role === 'talk' && (value === 'ask' || value === 'reason'));

function hasStranger(tokens: readonly Token[], from: number, to: number): boolean {
  for (let at = from; at < to; at++) {
    const product = productAt(tokens, at, to);
    if (product) at = product.end - 1;
    else if (isContent(tokens[at]) && !tokens[at]!.traits.modifier) return true;
  }
  return false;
}

/** Gives back the talk that is part of one entry: a title ("what do you meme") or a purpose ("for the kids"). */
function keepEntry(tokens: Token[], from: number, to: number): void {
  let [start, end] = [from, to];
  while (start < end && tokens[start]!.value === 'aside') start += 1 + restOf(tokens, start);
  const purpose = tokens.findIndex(
    ({ lower }, at) => lower === 'for' && at > start && at < end - 1 && isContent(tokens[at - 1]),
  );
  if (purpose >= 0 && !/^(?:me|us|now)$/.test(tokens[purpose + 1]!.lower)) {
    for (end = purpose + 1 + restOf(tokens, purpose); end < to && tokens[end]!.value !== 'aside';) end++;
    return bind(tokens, purpose - 1, end);
  }
  const clause = tokens.findIndex(({ value }, at) => value === 'clause' && at >= start && at < end);
  // "The ketchup is empty" is about the ketchup.
  if (clause < 0 || (/^(?:is|are|was)/.test(tokens[clause]!.lower) && hasProduct(tokens, start, clause))) return;
  if (!hasStranger(tokens, start, end) || !tokens.slice(clause, end).some(isContent)) return;
  while (end > start && tokens[end - 1]!.role === 'talk') end--;
  bind(tokens, start, end);
}

/** How many more words the talk at `at` has. */
function restOf(tokens: readonly Token[], at: number): number {
  let count = 0;
  while (tokens[at]!.role === 'talk' && tokens[at + count + 1]?.role === 'talk' && !tokens[at + count + 1]!.value)
    count++;
  return count;
}

/** Someone who types a line with no command in it is writing entries, not chatting, so none of them may be lost. */
export function keepWritten(tokens: Token[]): void {
  if (!tokens.some(({ role, lower, value }) => value === 'clause' || (role === 'talk' && lower === 'for'))) return;
  for (let from = 0, end = 0; from < tokens.length; from = ++end) {
    while (end < tokens.length && tokens[end]!.lower !== '\n') end++;
    if (tokens.slice(from, end).some(isCommand)) continue;
    for (let start = from, to = from; start < end; start = ++to) {
      while (isNamePart(tokens[to]) || (tokens[to]?.role === 'talk' && !/^(?:and|then)$/.test(tokens[to]!.key))) to++;
      if (tokens[to]?.lower !== ':') keepEntry(tokens, start, to);
    }
  }
}
