import type { Words } from '../tokens';
import { fixedNameEnd } from './names';
import { isAmount, isName, kindIn, lastBut, lastName, opensClause, type Phrase } from './phrase';
import { readPlace } from './stores';

const isPause = kindIn('break', 'filler', 'turn', 'small');
const isAboutItem = kindIn('tail', 'note', 'store');
const endsDetail = kindIn('and', 'turn', 'correction', 'doubt', 'cancel');

/** The name that a detail at this point would be about. */
export function itemBefore(before: readonly Phrase[]): Phrase | undefined {
  const kind = lastBut(before, isPause)?.kind;
  return isName(kind) || isAmount(kind) || isAboutItem(kind) ? lastName(before) : undefined;
}

/** Whether speech has run on into the next item at `at`: "shoes for Tom milk". */
function startsNextItem(words: Words, at: number): boolean | undefined {
  const [last, { is }] = [words.at(at - 1), words.at(at)];
  const product = words.product(at);
  if (!product && (!is.number || is.variantEnd) && !is.article) return false;
  if (last.is.modifier && !last.products?.value) return product && !!words.product(product.end);
  const isNoun = last.products?.value || words.is(at - 2).glue || words.detail(at - 2)?.end === at - 1;
  return (
    (isNoun && last.is.content && !last.is.number && !last.lower.endsWith("'s")) ||
    /^(?:it|them|ones?)$/.test(last.lower)
  );
}

/** Where a detail ends whose own words start at `from`: at punctuation, or where the talk around the list picks up. */
export function detailEnd(words: Words, from: number): number {
  let end = from;
  let hasContent = false;
  while (!words.is(end).break) {
    const fixed = fixedNameEnd(words, end) ?? words.flavourPairEnd(end);
    const cue = fixed ? undefined : words.cue(end);
    if (endsDetail(cue?.value) || readPlace(words, end)) break;
    if (hasContent) {
      // A verb with nothing after it is someone else's: "whatever Dan wants".
      const opens = cue && opensClause(cue.value) && !words.is(end).midSentence && !words.is(cue.end).break;
      if (opens || cue?.value === 'filler' || (words.spoken && startsNextItem(words, end))) break;
    }
    hasContent ||=
      !!fixed || !!words.is(end).content || cue?.value === 'short' || /^(?:it|them|any)$/.test(words.lower(end));
    end = fixed ?? cue?.end ?? words.product(end)?.end ?? end + 1;
  }
  return end;
}
