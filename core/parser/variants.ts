import { readAmount } from './amounts';
import { descriptionEnd, isContent } from './notes';
import { productAt } from './products';
import { talkAt } from './talk';
import { bind, claim, isNamePart, textOf, wordAt, type Token } from './tokens';
import { UNIT_SPELLINGS } from './words/units';

const MAX_WORDS = 5;

function followsItem(tokens: readonly Token[], at: number): boolean {
  return tokens.slice(0, at).some(isContent);
}

const hasAnd = (tokens: readonly Token[], from: number, to: number): boolean =>
  tokens.slice(from, to).some(({ key }) => key === 'and');

/** In "the bread one pound of ham", "one" starts an amount. */
const endsVariant = (tokens: readonly Token[], at: number): boolean =>
  wordAt(tokens, at) !== '' && tokens[at]!.traits.cue === 'variant' && !UNIT_SPELLINGS.has(wordAt(tokens, at + 1));

/** Claims "the … one", and what goes on to pick it out: "the one in the red bag". */
function markDefinite(tokens: Token[], at: number): void {
  for (let end = at + 1; end <= at + 1 + MAX_WORDS && tokens[end] && tokens[end - 1]!.role !== 'break'; end++) {
    if (tokens[end]!.lower === 'the') return;
    // "The salt and vinegar ones" is a variant, but not "the bread and one lemon".
    if (wordAt(tokens, end - 1) === 'and' || (hasAnd(tokens, at, end) && tokens[at - 1]!.role !== 'break')) continue;
    if (!endsVariant(tokens, end)) continue;
    const goesOn = /^(?:in|with|that|as)$/.test(wordAt(tokens, end + 1)) && talkAt(tokens, end + 1)?.value !== 'aside';
    const last =
      goesOn || (end === at + 1 && talkAt(tokens, end + 1)?.value === 'clause')
        ? descriptionEnd(tokens, end + 1)
        : end + 1;
    if (end === at + 1 && last <= end + 2) return;
    const amount = readAmount(tokens.slice(0, end), at + 1);
    const rest = amount?.end ?? at + 1;
    const words = [
      amount?.text,
      rest < end && textOf(tokens, rest, end),
      last > end + 1 && textOf(tokens, end + 1, last),
    ];
    return claim(tokens, at, last, 'variant', words.filter(Boolean).join(' '));
  }
}

/** Claims "ripe ones" and "any kind", which close at `at`. */
function markBare(tokens: Token[], at: number): void {
  const isAny = wordAt(tokens, at - 1) === 'any' && wordAt(tokens, at + 1) !== 'of';
  if (!isAny && (tokens[at]!.lower !== 'ones' || !isContent(tokens[at - 1]))) return;
  let from = at - 1;
  while (!isAny && wordAt(tokens, from - 1) && tokens[from - 1]!.traits.modifier && !productAt(tokens, from - 1))
    from--;
  if (followsItem(tokens, from)) claim(tokens, from, at + 1, 'variant', textOf(tokens, from, isAny ? at + 1 : at));
}

/** Claims the phrases that say which kind of the item before them is meant. */
export function markVariants(tokens: Token[]): void {
  for (let at = 1; at < tokens.length; at++) {
    const { role, lower, traits } = tokens[at]!;
    if (role === 'word' && lower === 'the' && followsItem(tokens, at)) markDefinite(tokens, at);
    else if (traits.cue === 'variant' && endsVariant(tokens, at)) markBare(tokens, at);
  }
}

/** Tidies a bracket that had an amount in it: "mince (500 g, lean)", "eggs (or 3 small)". */
export function closeBrackets(tokens: Token[]): void {
  let open = 0;
  for (let at = 1; at < tokens.length; at++) {
    const { lower, role } = tokens[at]!;
    if (lower === '(' || lower === '\n') open = lower === '(' ? at : 0;
    if (lower !== ')' || !open) continue;
    if (wordAt(tokens, open) && isNamePart(tokens[open - 1])) bind(tokens, open - 1, at + 1);
    else if (role === 'word' && !wordAt(tokens, open)) {
      let from = at;
      while (isNamePart(tokens[from - 1])) from--;
      claim(tokens, from, at + 1, from < at ? 'variant' : 'talk', from < at ? textOf(tokens, from, at) : '');
    }
    open = 0;
  }
}
