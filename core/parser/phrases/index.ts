import { lazy } from '../../lexicon/memo';
import type { Words } from '../words';
import { pattern, wordTests } from '../words/pattern';
import type { Spelling } from '../words/spelling';
import { AMOUNT_RULE } from './amounts';
import { DETAIL_RULES } from './details';
import { JOINING_RULES, ownNameEnd, SMALL_WORD_RULES, TITLE_RULES, trimmedEnd } from './names';
import { isName, lastOf, phrase, type Phrase } from './phrase';
import { STEPS, type Rule } from './rule';
import { LINK_RULES, PLACE_RULES, TALK_RULES } from './talk';
import { readBracket, REMARK_RULE, VARIANT_RULES } from './variants';

/** At each word, the first rule that fits makes the phrase. */
const RULES: Rule[] = [
  ...JOINING_RULES,
  ['(', readBracket],
  ['#break', 'break'],
  ...LINK_RULES,
  ...PLACE_RULES,
  ...VARIANT_RULES,
  ...DETAIL_RULES,
  REMARK_RULE,
  ...TITLE_RULES,
  AMOUNT_RULE,
  ...TALK_RULES,
  ...SMALL_WORD_RULES,
];

const rules = lazy(() =>
  RULES.map(([source, kind, check], index) => ({
    index,
    kind,
    check,
    find: pattern(source, STEPS),
    ...wordTests(source),
  })),
);
type WordRules = { starting: ReturnType<typeof rules>; canFollow: boolean[] };
const rulesByWord = new WeakMap<Spelling['is'], WordRules>();

/** The few rules that can start at a word, and which can start after it. They are found once for each spelling. */
function rulesOf(word: Spelling): WordRules {
  let found = rulesByWord.get(word.is);
  if (found) return found;
  found = {
    starting: rules().filter(({ starts }) => starts(word)),
    canFollow: rules().map(({ follows }) => follows(word)),
  };
  rulesByWord.set(word.is, found);
  return found;
}

function readPhrase(words: Words, at: number, before: readonly Phrase[]): Phrase {
  const own = ownNameEnd(words, at);
  if (own) return phrase('title', at, own);
  const word = words.at(at);
  if (word.lead === '-' && word.is.content && before.at(-1)?.kind === 'name') return phrase('name', at, at + 1);
  const { canFollow } = rulesOf(words.at(at - 1));
  for (const { index, find, kind, check } of rulesOf(word).starting) {
    const found = canFollow[index] && find(words, at, before);
    if (!found) continue;
    const { to, part } = found;
    const context = { from: at, to, part, words, before, item: lastOf(before, isName)! };
    const result = typeof kind === 'function' ? kind(context) : !check || check(context);
    if (result && typeof kind === 'function') return result as Phrase;
    const text = typeof result === 'string' ? result : word.lower + words.text(at, to).slice(word.text.length);
    if (result) return phrase(kind as Phrase['kind'], at, to, text);
  }
  return phrase('name', at, at + 1);
}

/** Groups the words of a line, from left to right, into names, amounts, stores, details and the talk around them. */
export function readPhrases(words: Words): Phrase[] {
  const phrases: Phrase[] = [];
  let name: Phrase | undefined;
  for (let at = 0; at <= words.length;) {
    const next = at < words.length ? readPhrase(words, at, phrases) : undefined;
    if (name && next?.kind === 'name') name.to = next.to;
    else {
      if (name && next?.kind !== 'tail') {
        name.to = trimmedEnd(words, name);
        if (name.to === name.from) phrases.pop();
        for (let small = name.to; small < at; small++) phrases.push(phrase('small', small, small + 1));
      }
      if (next) phrases.push(next);
      name = next?.kind === 'name' ? next : undefined;
    }
    at = next?.to ?? Infinity;
  }
  return phrases;
}
