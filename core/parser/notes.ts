import { flavourPairs, modifierPhrases } from './kinship';
import { entries, matchPhrase } from './phrases';
import { hasProduct, productAt } from './products';
import { talkAt } from './talk';
import { bind, claim, isNamePart, startsNumber, textOf, wordAt, type Token } from './tokens';
import type { Cue } from './traits';
import { ANNOUNCING, DESCRIPTION_LINKS, LIST_PURPOSES, NOT_DENIED } from './words/notes';

const GOES_ON = new Set(entries(NOT_DENIED));
const LINKS = new Set(entries(DESCRIPTION_LINKS));
const LIST_IS_TO = new Set(entries(LIST_PURPOSES));
const ANNOUNCES = new Set(entries(ANNOUNCING));

export const isContent = (token: Token | undefined): boolean =>
  token?.role === 'fixed' || (token?.role === 'word' && !token.traits.grammar);

/** Whether an item, and no line end, comes before `at`. */
function followsItem(tokens: readonly Token[], at: number): boolean {
  let before = at - 1;
  while (/^(?:[,.-]|but|just|only|um|uh|er)$/.test(tokens[before]?.lower ?? '')) before--;
  return isContent(tokens[before]) || tokens[before]?.role === 'rest' || tokens[before]?.traits.cue === 'variant';
}

/** Where a description ends: at a break, or where the talk around the list picks up again. */
export function descriptionEnd(tokens: readonly Token[], from: number): number {
  let end = from;
  while (isNamePart(tokens[end])) {
    const talk = talkAt(tokens, end);
    const { lower, traits } = tokens[end]!;
    const isOwn = talk?.value === 'clause' || traits.glue || wordAt(tokens, end - 1) === 'to' || lower === 'too';
    // An ask with nothing after it is someone else's: "whatever Dan wants".
    if (talk?.value === 'ask' && isContent(tokens[end - 1]) && (tokens[talk.end]?.role ?? 'break') === 'break')
      return talk.end;
    if (talk && (!isOwn || (lower === 'too' && end > from))) break;
    end = matchPhrase(flavourPairs(), tokens, end)?.end ?? talk?.end ?? end + 1;
  }
  // The subject belongs to what follows: "something for dinner we need milk".
  while (end > from + 1 && talkAt(tokens, end)?.value === 'ask' && talkAt(tokens, end - 1)?.value === 'clause') end--;
  return end;
}

/** "Eggs but not the brown ones" and "juice, no pulp" keep the whole of what isn't wanted. */
function markDenial(tokens: Token[], at: number, spoken: boolean): void {
  const next = wordAt(tokens, at + 1);
  const label = matchPhrase(modifierPhrases(), tokens, at);
  // "No added sugar" can come before its product as well.
  if (label) return bind(tokens, at, label.end);
  // "Not milk but oat milk".
  const refused = at === 0 && tokens[0]!.lower === 'not' ? productAt(tokens, 1)?.end : undefined;
  if (refused && /^(?:but|,)$/.test(tokens[refused]?.lower ?? '')) return claim(tokens, at, refused, 'talk');
  if (!followsItem(tokens, at) || !isNamePart(tokens[at + 1]) || GOES_ON.has(next) || tokens[at + 1]!.lead === '-')
    return;
  let end = descriptionEnd(tokens, at + 1);
  if (end === at + 1) return;
  if (tokens[at]!.lower === 'no') {
    // The others are a correction ("milk, no oat milk"), a shortage ("no milk, no eggs") or "no pulp orange juice".
    const item = tokens[isNamePart(tokens[at - 1]) ? at - 1 : at - 2];
    const repeats = tokens.slice(at + 1, end).some(({ key }) => key === item?.key);
    const lacks = tokens.slice(0, at).some(({ lower }) => /^(?:no|have|got|there's)$/.test(lower));
    const isOneThing = end === at + 2 || productAt(tokens, at + 1)?.end === end;
    if (repeats || lacks || !isOneThing || startsNumber(tokens, at + 1)) return;
  }
  const closer = tokens.findIndex(({ traits }, index) => index > at + 1 && index < end && traits.cue === 'variant');
  if (closer >= 0) end = closer + 1;
  else if (spoken) {
    // Speech may run on into the next item.
    let first = at + 1;
    while (first < end - 1 && (tokens[first]!.traits.grammar || tokens[first]!.lower === 'than')) first++;
    if (end - first > 2 || tokens[first]!.traits.plural) end = productAt(tokens, first)?.end ?? first + 1;
  }
  claim(tokens, at, end, 'variant', textOf(tokens, at, end).replace(/^\w+/, tokens[at]!.lower));
}

/** "Limes instead of lemons" keeps a note, and "instead of butter get margarine" needs none. */
function markSwap(tokens: Token[], at: number, spoken: boolean): void {
  if (!/^(?:of|than)$/.test(wordAt(tokens, at + 1))) return;
  const end = descriptionEnd(tokens, at + 2);
  const leads = followsItem(tokens, at)
    ? tokens[at - 1]!.role === 'break' && talkAt(tokens, end)?.value === 'ask'
    : talkAt(tokens, tokens[end]?.lower === ',' ? end + 1 : end);
  if (leads) claim(tokens, at, end, 'talk');
  else markDenial(tokens, at, spoken);
}

/** Makes one name of a description that starts at `from` and goes on after the word at `link`. */
function fixDescription(tokens: Token[], from: number, link: number, spoken: boolean): void {
  const end = descriptionEnd(tokens, link + 1);
  let first = link + 1;
  while (first < end && !isContent(tokens[first])) first++;
  if (first >= end || tokens[end]?.lower === ':') return;
  claim(tokens, from, end, 'fixed');
  // Speech may run on into the next item, so there the boundaries have a say.
  let last = end - 1;
  if (spoken && end - first > 2) while (last > first && !tokens[last - 1]!.traits.grammar) last--;
  bind(tokens, from, last + 1);
}

/** "That thing for the sink", "something sweet" and "scrubby things" are items. */
function fixVague(tokens: Token[], at: number, spoken: boolean): void {
  const [before, next] = [wordAt(tokens, at - 1), wordAt(tokens, at + 1)];
  if (ANNOUNCES.has(before) || tokens[at + 1]?.lower === ':' || talkAt(tokens, at)) return;
  const isNamed = isContent(tokens[at - 1]) && !startsNumber(tokens, at - 1);
  const from = isNamed ? at - 1 : at;
  // "Things to buy" is what the list is called.
  if (next === 'to' && !/^(?:some|any)/.test(tokens[at]!.lower) && LIST_IS_TO.has(wordAt(tokens, at + 2))) return;
  if (LINKS.has(next) && tokens[at]!.lower !== 'what') fixDescription(tokens, from, at + 1, spoken);
  else if (/^(?:some|any|wh)/.test(tokens[at]!.lower) && isContent(tokens[at + 1]) && next !== 'else')
    fixDescription(tokens, at, at, spoken);
  else if (isNamed && next !== 'of') bind(tokens, from, at + 1);
}

/** "The cereal that Max likes". */
function fixRelative(tokens: Token[], at: number, spoken: boolean): void {
  if (!isContent(tokens[at - 1]) || !hasProduct(tokens, at - 1, at) || (talkAt(tokens, at)?.end ?? 0) > at + 1) return;
  const end = descriptionEnd(tokens, at + 1);
  const isNextItem =
    tokens[at + 1]?.traits.cue === 'vague' || (productAt(tokens, end - 1) && !tokens[end - 2]!.traits.loose);
  if (!isNextItem && talkAt(tokens, end)?.value !== 'ask') fixDescription(tokens, at - 1, at, spoken);
}

/** "Present for Ella and Tom" has two people in it, not two items. */
function fixRecipients(tokens: Token[], at: number): void {
  const isPerson = (index: number): boolean => isContent(tokens[index]) && !tokens[index]!.branch?.value;
  const isPair = isContent(tokens[at - 1]) && isPerson(at + 1) && tokens[at + 2]?.key === 'and' && isPerson(at + 3);
  if (isPair && descriptionEnd(tokens, at + 3) === at + 4) bind(tokens, at - 1, at + 4);
}

/** "Cream to put on scones" asks for no scones. */
function fixUse(tokens: Token[], at: number, spoken: boolean): void {
  if (wordAt(tokens, at - 1) !== 'to' || !isContent(tokens[at - 2])) return;
  if (productAt(tokens, at - 2) || tokens[at - 2]!.traits.plural || /^(?:on|in)$/.test(wordAt(tokens, at + 1)))
    fixDescription(tokens, at - 2, at - 1, spoken);
}

/** "Rice, if cheap" as it is typed. */
function markCondition(tokens: Token[], at: number, spoken: boolean): void {
  if (spoken || !followsItem(tokens, at) || talkAt(tokens, at)?.value === 'aside') return;
  let end = at + 1;
  for (; isNamePart(tokens[end]); end++) {
    if (/^(?:you|and$)/.test(tokens[end]!.lower) || talkAt(tokens, end)?.value === 'ask') return;
  }
  if (tokens.slice(at + 1, end).some(isContent)) claim(tokens, at, end, 'variant', textOf(tokens, at, end));
}

/** Words in brackets stay with the name before them, with their commas and their "and". Amounts are read out of them. */
function fixBracket(tokens: Token[], at: number): void {
  let end = at + 1;
  for (; tokens[end]?.lower !== ')'; end++) {
    const token = tokens[end];
    if (!token || /^[\n(]$/.test(token.lower) || !(isNamePart(token) || token.role === 'break')) return;
    if (token.traits.startsNumber && !/^(?:an?|one)$/.test(token.lower)) return;
  }
  if (!isNamePart(tokens[at - 1]) || startsNumber(tokens, at + 1)) return;
  bind(tokens, at - 1, end + 1);
}

const RULES: Record<Cue, ((tokens: Token[], at: number, spoken: boolean) => void) | undefined> = {
  denial: markDenial,
  swap: markSwap,
  vague: fixVague,
  relative: fixRelative,
  purpose: fixRecipients,
  use: fixUse,
  condition: markCondition,
  bracket: fixBracket,
  variant: undefined,
};

/** Keeps what is said about an item with that item, before any stage can take it for talk or for more items. */
export function markNotes(tokens: Token[], spoken: boolean): void {
  for (let at = 0; at < tokens.length; at++) {
    const { role, traits } = tokens[at]!;
    if (traits.cue && role === 'word') RULES[traits.cue]?.(tokens, at, spoken);
  }
}
