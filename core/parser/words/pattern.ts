/**
 * A pattern describes a run of words, one step after another:
 *
 *   the|a             one of these words or marks
 *   _                 any word
 *   #content^number   a word with one trait and without another, as in ./spelling.ts and vocabulary/classes.ts
 *   @reason           a phrase of this kind in vocabulary/cues.ts
 *   PRODUCT           a named step, which takes some words or only tests something
 *   x?  x*  x+        a step at most once, any number of times, at least once
 *   !x                this step would fail here
 *   a [b] c           b is what is found, where a stands before it and c after it
 *   {b}               the part that matters
 */
import type { Span, Words } from './sequence';
import { NO_TRAITS, type Spelling, type Trait } from './spelling';
import { knownStore, plainStore } from './store-names';

/** Gives the place where it ends, or true to stay in place. Anything else fails. */
export type Step<Context> = (words: Words, at: number, context: Context) => number | boolean | undefined;
export type Found = Span & { part: Span };
export type Pattern<Context> = (words: Words, at: number, context: Context) => Found | undefined;
type Steps<Context> = Record<string, Step<Context>>;

const STEPS: Steps<unknown> = {
  SPOKEN: (words) => words.spoken,
  WRITTEN: (words) => !words.spoken,
  ENTRY: (words) => words.source.style === 'entry',
  ATTACHED: (words, at) => words.isAttached(at),
  PRODUCT: (words, at) => words.product(at)?.end,
  LONG_PRODUCT: (words, at) => (words.product(at)?.end ?? 0) > at + 1,
  MODIFIER: (words, at) => words.modifierEnd(at),
  STORE: (words, at) => knownStore(words, at)?.end,
  PLAIN_STORE: (words, at) => plainStore(words, at)?.end,
};

/** One step of a pattern, or one of its brackets. */
interface Link<Context> {
  bracket: number;
  isNegated: boolean;
  isOptional: boolean;
  repeats: boolean;
  /** Its choices: single words, sets of traits, and steps that look further. */
  spellings: string[];
  traits: { trait: Trait; value: boolean }[][];
  steps: Step<Context>[];
}

const BRACKETS = '[]{}';

function traitsOf(choice: string): { trait: Trait; value: boolean }[] {
  return choice.match(/[#^]\w+/g)!.map((each) => {
    if (!(each.slice(1) in NO_TRAITS)) throw new Error(`Unknown trait in ${choice}`);
    return { trait: each.slice(1) as Trait, value: each[0] === '#' };
  });
}

function cueStep(kind: string): Step<unknown> {
  return (words, at) => {
    const [detail, cue] = [words.detail(at), words.cue(at)];
    return detail?.value === kind ? detail.end : (kind === 'cue' || cue?.value === kind) && cue?.end;
  };
}

function linksOf<Context>(source: string, named: Steps<Context>): Link<Context>[] {
  return (source.includes('[') ? source : `[${source}]`).match(/[[\]{}]|[^\s[\]{}]+/g)!.map((step) => {
    const [, not, body, times] = /^(!?)(.+?)([?*+]?)$/.exec(step)!;
    const choices = body!.split('|').map((choice) => (choice === '_' ? '^break' : choice));
    return {
      bracket: BRACKETS.indexOf(step),
      isNegated: not === '!',
      isOptional: times === '?' || times === '*',
      repeats: times === '*' || times === '+',
      spellings: choices.filter((choice) => !/^(?:[A-Z]|[#^@]\w)/.test(choice)),
      traits: choices.filter((choice) => /^[#^]\w/.test(choice)).map(traitsOf),
      steps: choices
        .filter((choice) => /^(?:[A-Z]|@\w)/.test(choice))
        .map((name) => named[name] ?? STEPS[name] ?? cueStep(name.slice(1))),
    };
  });
}

function takesWord<Context>({ spellings, traits }: Link<Context>, { lower, is }: Spelling): boolean {
  for (const wanted of traits) {
    let count = 0;
    while (count < wanted.length && is[wanted[count]!.trait] === wanted[count]!.value) count++;
    if (count === wanted.length) return true;
  }
  return spellings.includes(lower);
}

export function pattern<Context = void>(source: string, named: Steps<Context> = {}): Pattern<Context> {
  const links = linksOf(source, named);
  const open = links.findIndex(({ bracket }) => bracket === 0);
  const wordsBefore = links.slice(0, open).filter(({ isNegated, steps }) => !isNegated && !steps.length).length;
  const places = [0, 0, -1, -1];

  /** Whether the links from `index` fit at `at`. A link gives back words until those after it fit. */
  function fits(words: Words, at: number, context: Context, index: number, isAgain = false): boolean {
    const link = links[index];
    if (!link) return true;
    if (link.bracket >= 0) return fits(words, (places[link.bracket] = at), context, index + 1);
    const next = link.repeats ? index : index + 1;
    for (let choice = -1; choice < link.steps.length && at <= words.length; choice++) {
      const end = choice < 0 ? takesWord(link, words.at(at)) && at + 1 : link.steps[choice]!(words, at, context);
      if (end === false || end === undefined) continue;
      if (link.isNegated) return false;
      if (fits(words, end === true ? at : end, context, next, link.repeats)) return true;
    }
    return (link.isNegated || link.isOptional || isAgain) && fits(words, at, context, index + 1);
  }

  return (words, from, context) => {
    if (!fits(words, from - wordsBefore, context, 0)) return undefined;
    const [, to, partFrom, partTo] = places as [number, number, number, number];
    return { from, to, part: partFrom < 0 ? { from, to } : { from: partFrom, to: partTo } };
  };
}

/** Quick tests of whether what a pattern finds could start with a word, and could come straight after one. */
export function wordTests(source: string): Record<'starts' | 'follows', (word: Spelling) => boolean> {
  const links = linksOf(source, {}).filter(({ isNegated }) => !isNegated);
  const open = links.findIndex(({ bracket }) => bracket === 0);
  const [first, second] = links.slice(open).filter(({ bracket }) => bracket < 0);
  const before = links.slice(0, open).findLast(({ steps }) => steps.length === 0);
  const isCue = /^(?:.*\[)?(?:!\w+ )?@/.test(source);
  const mayTake = (link: Link<unknown>, word: Spelling): boolean =>
    takesWord(link, word) || (link.steps.length > 0 && (!isCue || !!(word.cues ?? word.details)));
  return {
    starts: (word) => mayTake(first!, word) || (first!.isOptional && mayTake(second!, word)),
    follows: (word) => !before || takesWord(before, word),
  };
}
