import { modifies } from './kinship';
import { mayStartNumber } from './numbers';
import { entries, lazy, remembered } from './phrases';
import { isPlural, productAt, productsAt } from './products';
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

/** How far, per sound, a repair may go: further when a word of the phrase was heard right. */
const NEAR = 0.16;
const NEAR_WITH_A_WORD = 0.27;

const closest = remembered((text) => closestSound(soundOf(text), everyday(), NEAR_WITH_A_WORD) ?? null);

function replace(tokens: Token[], from: number, to: number, phrase: string): void {
  const { end } = tokens[to - 1]!;
  const words = phrase.split(' ').map((word) => ({ ...rewritten(tokens[from]!, word, end), lead: ' ' }));
  tokens.splice(from, to - from, ...words);
}

const opensItem = (tokens: Token[], at: number): boolean =>
  !wordAt(tokens, at - 1) || /^(?:and|then|need|add)$/.test(wordAt(tokens, at - 1));

function repairAlike(tokens: Token[], at: number): void {
  const word = wordAt(tokens, at);
  const next = wordAt(tokens, at + 1);
  const number = NUMBERS.get(word);
  if (number && opensItem(tokens, at)) {
    const product =
      productAt(tokens, modifies(tokens[at + 1]?.key ?? '') ? at + 2 : at + 1) ?? productAt(tokens, at + 1);
    if (UNIT_SPELLINGS.has(next) || (product && isPlural(tokens[product.end - 1]!)))
      replace(tokens, at, at + 1, number);
  }
  const meant = word === 'flower' && wordAt(tokens, at - 1) === 'of' ? 'flour' : ALIKES.get(word);
  const before = wordAt(tokens, at - 1);
  const alone =
    (opensItem(tokens, at) || mayStartNumber(before) || before === 'of') &&
    (!next || next === 'and' || next === 'from');
  if (meant && alone && (word === 'flower' || !productAt(tokens, at))) replace(tokens, at, at + 1, meant);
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
        (token) =>
          !kept.includes(token) && (isTalkWord(token.key) ? !isGlue(token.key) : productsAt([token], 0).length > 0),
      );
      const limit = swallows ? 0.07 : kept.length > 0 ? NEAR_WITH_A_WORD : NEAR;
      if (close.distance <= limit) best = { from, to, ...close };
    }
  }
  if (best) replace(tokens, best.from, best.to, best.phrase);
}

/** "Half in half", "mac, and cheese" and "straw berries": a product that the recognizer broke up. */
function rejoin(tokens: Token[], at: number): void {
  const [first, second, third] = [tokens[at]!, tokens[at + 1], tokens[at + 2]];
  if (first.role !== 'word' || !second) return;
  if (second.role === 'word' && second.key.length > 2 && !productsAt(tokens, at).some(({ end }) => end > at + 1)) {
    const joined = first.lower + second.lower;
    if (everyday().includes(joined)) return replace(tokens, at, at + 2, joined);
  }
  if (!third) return;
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
