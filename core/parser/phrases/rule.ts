import type { Words } from '../words';
import type { Found, Step } from '../words/pattern';
import { flavourEnd } from './fixed-names';
import { hasName, isName, kindIn, lastBut, lastOf, opensClause, type Phrase, type PhraseKind } from './phrase';
import { readPlace } from './stores';

export interface Context extends Found {
  words: Words;
  before: readonly Phrase[];
  /** The last name so far. It is there if the pattern has a step that starts with AFTER. */
  item: Phrase;
}

/** What a pattern finds is a phrase of one kind, if a check allows it or gives its text. Or a function reads it. */
export type Rule =
  | [pattern: string, kind: PhraseKind, check?: (found: Context) => unknown]
  | [pattern: string, read: (found: Context) => Phrase | undefined];

const isPause = kindIn('break', 'filler', 'turn', 'small');
const isAboutItem = kindIn('name', 'title', 'amount', 'more', 'tail', 'note', 'store');
const endsDetail = kindIn('and', 'turn', 'correction', 'doubt', 'cancel');

/** Whether speech has run on into the next item at `at`: "shoes for Tom milk". */
function startsNextItem(words: Words, at: number): unknown {
  const [last, is, product] = [words.at(at - 1), words.is(at), words.product(at)];
  if ((!product && (!is.number || is.variantEnd) && !is.article) || (last.is.relation && is.titled)) return false;
  if (last.is.modifier && !last.is.product) return product && words.product(product.end);
  const isNoun = last.is.product || words.is(at - 2).glue || words.detail(at - 2)?.end === at - 1;
  return (isNoun && last.is.content && !last.is.number && !last.lower.endsWith("'s")) || last.is.object;
}

/** Where a detail ends whose own words start at `from`: at punctuation, or where the talk around the list picks up. */
export function detailEnd(words: Words, from: number): number {
  let [end, hasContent] = [from, false];
  while (!words.is(end).break) {
    const [is, cue] = [words.is(end), words.cue(end)];
    if (endsDetail(cue?.value) || readPlace(words, end)) break;
    // A verb with nothing after it is someone else's: "whatever Dan wants".
    const opens = cue && opensClause(cue.value) && !is.midSentence && !words.is(cue.end).break;
    if (hasContent && (opens || cue?.value === 'filler' || (words.spoken && startsNextItem(words, end)))) break;
    hasContent ||= is.content || is.object || cue?.value === 'short';
    end = flavourEnd(words, end) ?? cue?.end ?? words.product(end)?.end ?? end + 1;
  }
  return end;
}

/** A step over the rest of a detail, if one of its words passes a test. */
const restWith =
  (test: Parameters<Words['some']>[2]): Step<unknown> =>
  (words, at) => {
    const end = detailEnd(words, at);
    return words.some(at, end, test) && end;
  };

/** The steps that rules can use besides those of words/pattern.ts. They see the phrases so far. */
export const STEPS: Record<string, Step<readonly Phrase[]>> = {
  AFTER_NAME: (_words, _at, before) => before[before.length - 1]?.kind === 'name',
  AFTER_PRODUCT: (words, at, before) => !!words.lastProduct(lastOf(before, isName)?.from ?? at, at),
  AFTER_ITEM: (_words, _at, before) => isAboutItem(lastBut(before, isPause)?.kind) && hasName(before),
  AFTER_ANY_ITEM: (_words, _at, before) => hasName(before),
  REQUEST: (words, at) => opensClause(words.cue(at)?.value),
  PLACE: (words, at) => readPlace(words, at)?.to,
  FLAVOUR: flavourEnd,
  REST: restWith(() => true),
  TOPIC: restWith(({ is }) => is.content),
};
