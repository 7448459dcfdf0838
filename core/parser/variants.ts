import { readAmount } from './amounts';
import { entries } from './phrases';
import { claim, textOf, wordAt, type Token } from './tokens';
import { VARIANT_ENDS } from './words/talk';
import { UNIT_SPELLINGS } from './words/units';

const ENDS = new Set(entries(VARIANT_ENDS));
const MAX_WORDS = 5;

function followsItem(tokens: readonly Token[], at: number): boolean {
  return tokens.slice(0, at).some(({ role, traits }) => role === 'fixed' || (role === 'word' && !traits.grammar));
}

const hasAnd = (tokens: readonly Token[], from: number, to: number): boolean =>
  tokens.slice(from, to).some(({ key }) => key === 'and');

/** Claims "the … one", which describes the item before it. */
export function markVariants(tokens: Token[]): void {
  for (let at = 1; at < tokens.length - 2; at++) {
    if (wordAt(tokens, at) !== 'the' || !followsItem(tokens, at)) continue;
    for (let end = at + 2; end <= at + 1 + MAX_WORDS && tokens[end] && tokens[end - 1]!.role !== 'break'; end++) {
      if (tokens[end]!.lower === 'the') break;
      // "The salt and vinegar ones" is a variant, but not "the bread and one lemon".
      if (wordAt(tokens, end - 1) === 'and' || (hasAnd(tokens, at, end) && tokens[at - 1]!.role !== 'break')) continue;
      // In "the bread one pound of ham", "one" starts an amount.
      if (!ENDS.has(wordAt(tokens, end)) || UNIT_SPELLINGS.has(wordAt(tokens, end + 1))) continue;
      const amount = readAmount(tokens.slice(0, end), at + 1);
      const rest = amount?.end ?? at + 1;
      const words = [amount?.text, rest < end && textOf(tokens, rest, end)];
      claim(tokens, at, end + 1, 'variant', words.filter(Boolean).join(' '));
      break;
    }
  }
}
