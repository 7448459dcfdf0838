import { lazy, remembered } from '../lexicon/memo';
import { isForm, modifies } from './kinship';
import { mayStartNumber } from './numbers';
import { entries } from './phrases';
import { isPlural, productAt } from './products';
import { closestSound, soundOf } from './sounds';
import { isGlue, isGrammarWord, isTalkWord } from './talk';
import { isNamePart, rewritten, wordAt, type Token } from './tokens';
import { EVERYDAY, NUMBER_ALIKES, SOUND_ALIKES } from './words/heard';
import { UNIT_SPELLINGS } from './words/units';

const pairs = (list: string): Map<string, string> =>
  new Map(entries(list).map((pair) => pair.split(': ') as [string, string]));
const ALIKES = pairs(SOUND_ALIKES);
const NUMBERS = pairs(NUMBER_ALIKES);
const everyday = lazy(() => entries(EVERYDAY));
const everydayWords = lazy(() => new Set(everyday()));

/** How far, per sound, a repair may go: further when a word of the phrase was heard right. */
const SAME = 0.07;
const NEAR_BEFORE_A_WORD = 0.11;
const NEAR = 0.2;
const NEAR_WITH_A_WORD = 0.42;

const closest = remembered((text) => closestSound(soundOf(text), everyday(), 0.27) ?? null);

function replace(tokens: Token[], from: number, to: number, phrase: string): void {
  const { end } = tokens[to - 1]!;
  const words = phrase.split(' ').map((word) => rewritten(tokens[from]!, word, end));
  tokens.splice(from, to - from, ...words);
}

const opensItem = (tokens: Token[], at: number): boolean =>
  !wordAt(tokens, at - 1) || /^(?:and|then|need|add)$/.test(wordAt(tokens, at - 1));

function repairAlike(tokens: Token[], at: number): void {
  const word = wordAt(tokens, at);
  const next = wordAt(tokens, at + 1);
  const number = NUMBERS.get(word);
  if (number && opensItem(tokens, at)) {
    const counted =
      productAt(tokens, modifies(tokens[at + 1]?.key ?? '') ? at + 2 : at + 1) ?? productAt(tokens, at + 1);
    if (UNIT_SPELLINGS.has(next) || (counted && isPlural(tokens[counted.end - 1]!)))
      replace(tokens, at, at + 1, number);
  }
  const before = wordAt(tokens, at - 1);
  const product = productAt(tokens, at);
  if (/^persons?$/.test(word) && mayStartNumber(before) && /^(?:one|1|milk)$/.test(next))
    replace(tokens, at, at + 1, 'percent');
  // People buy flowers, but hardly one flower.
  const isFlour = word === 'flower' && product?.end === at + 1 && (before === 'of' || opensItem(tokens, at));
  if (isFlour) replace(tokens, at, at + 1, 'flour');
  if (word.endsWith("'s") && product?.end === at + 1 && everydayWords().has(product.entry.phrase))
    replace(tokens, at, at + 1, product.entry.phrase);
  const meant = ALIKES.get(word);
  const alone =
    (opensItem(tokens, at) || mayStartNumber(before) || before === 'of') &&
    (!next || next === 'and' || next === 'from');
  if (meant && alone && !product) replace(tokens, at, at + 1, meant);
}

/** Which tokens are neither a product, a modifier, a number nor grammar. */
function strangers(tokens: Token[]): Set<Token> {
  const found = new Set<Token>();
  let knownUntil = 0;
  tokens.forEach((token, at) => {
    knownUntil = Math.max(knownUntil, productAt(tokens, at)?.end ?? 0);
    if (at < knownUntil || token.role !== 'word' || !/^[a-z']+$/.test(token.lower)) return;
    if (
      !isGrammarWord(token.key) &&
      !modifies(token.key) &&
      !isForm(token.key) &&
      !mayStartNumber(token.lower) &&
      !UNIT_SPELLINGS.has(token.lower)
    )
      found.add(token);
  });
  return found;
}

/** Replaces the one to three words around a stranger with the everyday product that sounds closest, if any does. */
function repairStranger(tokens: Token[], at: number): void {
  let best: { from: number; to: number; phrase: string; distance: number } | undefined;
  for (let from = Math.max(0, at - 2); from <= at; from++) {
    for (let to = at + 1; to <= from + 3; to++) {
      const span = tokens.slice(from, to);
      if (span.length < to - from || !span.every(isNamePart)) continue;
      const close = closest(span.map(({ lower }) => lower).join(' '));
      if (!close || close.distance >= (best?.distance ?? 1)) continue;
      const words = close.phrase.split(' ');
      const kept = span.filter(({ lower }) => words.includes(lower));
      // A stranger beside a product that was heard right is a kind of it, not a slip.
      if (kept.length === words.length) continue;
      const swallows = span.some(
        (token) => !kept.includes(token) && (isTalkWord(token.key) ? !isGlue(token.key) : token.branch?.value),
      );
      // The words that were heard right must not pay for the one that wasn't: "foam milk" is no "oat milk".
      const changed = 1 - soundOf(kept.map(({ lower }) => lower).join(' ')).length / soundOf(close.phrase).length;
      // A stranger before another word is more often a variety that the lexicon lacks.
      const near = isNamePart(tokens[to]) && !isTalkWord(tokens[to]!.key) ? NEAR_BEFORE_A_WORD : NEAR;
      const limit = swallows ? SAME : kept.length > 0 ? NEAR_WITH_A_WORD * changed : near;
      if (close.distance <= limit) best = { from, to, ...close };
    }
  }
  if (best) replace(tokens, best.from, best.to, best.phrase);
}

/** "Half in half", "mac, and cheese" and "straw berries": a product that the recognizer broke up. */
function rejoin(tokens: Token[], at: number): void {
  const [first, second, third] = [tokens[at]!, tokens[at + 1], tokens[at + 2]];
  if (first.role !== 'word' || !second) return;
  const joined = first.lower + second.lower;
  if (everydayWords().has(joined) && (productAt(tokens, at)?.end ?? 0) < at + 2)
    return replace(tokens, at, at + 2, joined);
  if (!third) return;
  const parted = second.lower === ',' && !everydayWords().has(first.lower) && opensItem(tokens, at);
  if (
    parted &&
    everydayWords().has(`${first.lower} ${third.lower}`) &&
    !productAt(tokens, at + 2)?.entry.phrase.includes(' ')
  ) {
    if (isPlural(third) || !productAt([first], 0)) tokens.splice(at + 1, 1);
    return;
  }
  const link = /^(?:in|n|'n'|an)$/.test(second.lower)
    ? [rewritten(second, 'and', second.end)]
    : second.lower === ',' && third.key === 'and'
      ? []
      : undefined;
  if (!link || (productAt(tokens, at)?.end ?? 0) > at + 2) return;
  const mended = [first, ...link, ...tokens.slice(at + 2, at + 6)];
  if ((productAt(mended, 0)?.end ?? 0) > 2 && (link.length > 0 || !productAt([first], 0)))
    tokens.splice(at + 1, 1, ...link);
}

/** Repairs what a recognizer is known to get wrong, and leaves a word alone when in doubt. */
export function repairMishearings(tokens: Token[]): void {
  for (let at = 0; at < tokens.length; at++) rejoin(tokens, at);
  for (let at = 0; at < tokens.length; at++) repairAlike(tokens, at);
  for (const stranger of strangers(tokens)) {
    const at = tokens.indexOf(stranger);
    if (at >= 0) repairStranger(tokens, at);
  }
}
