import { hasProduct, productAt } from './products';
import type { TalkKind } from './talk';
import { claim, isNamePart, type Token } from './tokens';

const SUBJECT = /^(?:i|we|you|he|she|they|someone|somebody)(?:'|$)/;

const isSpare = ({ role, traits }: Token, chatty: boolean): boolean =>
  role === 'word' && (traits.glue || (chatty && traits.loose));

/** Takes the small words off both ends of a run of words. */
function trim(tokens: Token[], from: number, to: number, chatty: boolean): [number, number] {
  let [start, end] = [from, to];
  while (end > start && isSpare(tokens[end - 1]!, chatty) && tokens[end - 1]!.lead !== '-') end--;
  if (
    end < to &&
    tokens[end]!.lower === 'a' &&
    /^(?:double|triple|size|type|grade)$/.test(tokens[end - 1]?.lower ?? '')
  )
    end++;
  // Outside a sentence, a small word can end a name: "vitamin A".
  if (end > start && end < to && !chatty && tokens[to]?.role !== 'amount') end = to;
  for (let at = start; at < end - 1 && isSpare(tokens[at]!, chatty); at++) {
    if (tokens[at]!.traits.glue && tokens[at + 1]!.lead !== '-') start = at + 1;
  }
  for (let at = from; at < to; at++) if (at < start || at >= end) tokens[at]!.role = 'talk';
  return [start, end];
}

const isChat = (token: Token | undefined): boolean =>
  token?.role === 'list' || (token?.role === 'talk' && token.key !== 'and');

/** "Right, we need…" and "Morning! Can you…": a loose word that opens a request. */
const isGreeting = (tokens: Token[], from: number, to: number): boolean =>
  from === 0 &&
  to === 1 &&
  tokens[0]!.traits.loose &&
  !tokens[0]!.traits.cue &&
  tokens.some(({ value }) => value === 'ask');

/** "We have two eggs left" and "no, limes instead". */
function endsInRemark(tokens: Token[], from: number, to: number): boolean {
  const last = tokens[to - 1]!.lower;
  if (last !== 'left') return last === 'instead';
  return tokens.slice(0, from).some(({ lower }) => /^(?:have|got|there's|only)$/.test(lower));
}

/** The first token of the phrase that `at` is in. */
function openerOf(tokens: Token[], at: number): Token | undefined {
  return at < 0 ? undefined : tokens[at]!.role === 'rest' ? openerOf(tokens, at - 1) : tokens[at];
}

/** A product, or a description that stands for one. */
const namesItem = (tokens: Token[], from: number, to: number): boolean =>
  hasProduct(tokens, from, to) || tokens.slice(from, to).some(({ bound }) => bound);

const isSubject = (token: Token | undefined): boolean => token?.role === 'talk' && SUBJECT.test(token.lower);

/** "Edit my list to include rice": the words before the list are how the command starts. */
function leadsToCommand(tokens: Token[], at: number): boolean {
  const owned = tokens[at]?.role === 'list' && /^(?:my|the|our)$/.test(tokens[at]!.lower);
  return owned && tokens.slice(at).some(({ value }) => value === 'ask');
}

/** Drops the verb before a product, as in "somebody ate all the cookies". */
function dropVerb(tokens: Token[], from: number, to: number): void {
  if (productAt(tokens, from) || tokens[from]!.role === 'fixed' || tokens[from]!.traits.modifier) return;
  let end = from + 1;
  while (end < to && tokens[end]!.traits.grammar) end++;
  if (end < to && (end > from + 1 || isSubject(tokens[from - 1]))) claim(tokens, from, end, 'talk');
}

/** "Google add milk", "mom wants apples" and "the printer is out of ink": who is told, or who has the need. */
function isSpeaker(tokens: Token[], from: number, to: number): boolean {
  let next = to;
  let asks = false;
  for (; tokens[next]?.role === 'talk' && tokens[next]!.key !== 'and'; next++) asks ||= tokens[next]!.value === 'ask';
  if (!asks || tokens[to]!.value === 'aside' || !tokens[next] || tokens[next]!.role === 'break') return false;
  if (!namesItem(tokens, from, to)) return !tokens.slice(0, from).some(({ value }) => value === 'ask');
  return (
    /^(?:needs|wants|is|are)$/.test(tokens[to]!.lower) &&
    /^(?:needs|wants|of|on)$/.test(tokens[next - 1]!.lower) &&
    !/^(?:to|added)$/.test(tokens[next]!.lower)
  );
}

/** Drops what is said besides the items: the verb in "may I suggest", the cake in "because I'm baking a cake". */
export function dropChatter(tokens: Token[]): void {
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
    const [start, end] = trim(
      tokens,
      at,
      to,
      isChat(tokens[to]) || isChat(opener) || endsInRemark(tokens, at, to) || isGreeting(tokens, at, to),
    );
    at = to - 1;
    if (start === end) continue;
    const inClause = mood === 'clause' || (mood !== 'ask' && (isSubject(tokens[to]) || leadsToCommand(tokens, to)));
    // "Add milk to the list pronto": the command was complete.
    const isAfterthought = wanted && opener?.role === 'list' && !tokens[to] && tokens[start - 1]!.lower !== ':';
    const isTalk = (inClause || isAfterthought) && !namesItem(tokens, start, end);
    if (mood === 'reason' || isTalk || (!wanted && isSpeaker(tokens, start, to))) chatter.push([start, end]);
    else {
      wanted = true;
      if (mood === 'clause') dropVerb(tokens, start, end);
    }
    if (mood === 'clause') mood = 'aside';
  }
  if (wanted) for (const [start, end] of chatter) claim(tokens, start, end, 'talk');
}
