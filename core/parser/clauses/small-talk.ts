// Words that look like a name, but only belong to the sentence around the list.
import {
  hasName,
  isAmount,
  isName,
  isOnlyEntries,
  isPadding,
  isSentenceWord,
  isSeparator,
  lastBut,
  lastOf,
  opensClause,
  type Phrase,
} from '../phrases/phrase';
import type { Words } from '../words';
import { onlyDescribes } from '../words/kinds';
import type { Clause } from './split';

export const runsInto = (first: Clause, second: Clause): boolean =>
  !isSeparator(second.phrases[0]!.kind) && isName(lastBut(first.phrases, isPadding)?.kind);
const isGoods = (words: Words, { from, to }: Phrase): unknown => words.hasProduct(from, to) || words.knownEnd(from);

/** "Mom wants apples" and "the printer is out of ink": the name says who has the need. */
function isSpeaker(words: Words, name: Phrase, clause: Clause, next: Clause | undefined): boolean {
  if (!next || !runsInto(clause, next) || lastBut(clause.phrases, isPadding) !== name) return false;
  const object = next.phrases.find(({ kind }) => isName(kind) || isSeparator(kind) || kind === 'list');
  if (!isName(object?.kind)) return words.is(name.to - 1).relation;
  if (next.intent !== 'plain' && words.is(next.phrases[0]!.from).ofSubject) return true;
  const isPerson = (name.to === 1 && words.is(0).endearment) || !isGoods(words, name);
  return isPerson && (clause.intent === 'plain' || words.is(name.from - 1).determiner);
}

/** The headache in "I have a headache, add aspirin", and the last word of "add milk to the list, stat". */
function isTalk(words: Words, { phrases, intent }: Clause, at: number): unknown {
  const [name, before, next] = [phrases[at]!, phrases.slice(0, at), phrases[at + 1]?.kind];
  const last = lastBut(before, isPadding)?.kind;
  if (isGoods(words, name) || isAmount(last) || next === 'tail') return false;
  if (last === 'list' && hasName(before)) return true;
  if (intent !== 'plain' || isOnlyEntries(words)) return false;
  if (next === 'list' && !words.is(name.to).listPreposition) return true;
  const describes = !words.is(name.from - 1).article && onlyDescribes(words, name.from, name.to);
  return lastOf(before, isSentenceWord) && !hasName(before) && !isSeparator(last) && !describes;
}

export function withoutTalk(words: Words, clauses: Clause[]): Clause[] {
  const kept = clauses.map((clause, index) => {
    const isItem = (name: Phrase, at: number): boolean =>
      name.kind !== 'name' || !(isSpeaker(words, name, clause, clauses[index + 1]) || isTalk(words, clause, at));
    return { ...clause, phrases: clause.phrases.filter(isItem) };
  });
  // With nothing else to show for it, the talk may have been the item.
  return kept.some(({ phrases }) => hasName(phrases)) ? kept : clauses;
}

/** In a chat or a paragraph, only a request or a bare list of products is meant for the list. */
export function isSmallTalk(words: Words, { intent, phrases }: Clause, next: Clause | undefined): unknown {
  const hasGoods = phrases.some((each) =>
    isName(each.kind) ? isGoods(words, each) : isAmount(each.kind) && !each.from,
  );
  if (intent !== 'plain')
    return !hasGoods && !phrases.some(({ kind, from }) => kind === 'short' || words.is(from).buying);
  return (
    !hasGoods || lastOf([...phrases, ...(/plain|other/.test(next?.intent ?? '') ? next!.phrases : [])], opensClause)
  );
}
