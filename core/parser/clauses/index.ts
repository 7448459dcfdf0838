import { hasName, isName, isOnlyEntries, isPlace, isSeparator, opensClause, type Phrase } from '../phrases/phrase';
import type { Words } from '../words';
import { intentOf } from './intent';
import { isSmallTalk, runsInto, withoutTalk } from './small-talk';
import { splitClauses, type Clause } from './split';

/** A clause with no name is about the names before it: "eggs, we don't need them", "we have bread but it's stale". */
function referBack(words: Words, earlier: Clause[], clause: Clause): Clause[] {
  const { intent, phrases } = clause;
  const at = earlier.findLastIndex((each) => hasName(each.phrases));
  const named = earlier[at];
  if (!named || hasName(phrases) || /plain|other|cancel/.test(intent)) return earlier;
  const isSubject = at === earlier.length - 1 && runsInto(named, clause);
  const points = phrases.some(
    ({ kind, to }) => /short|enough|list|more/.test(kind) || words.is(to - 1).pronoun || to >= words.length - 1,
  );
  const overrules =
    intent === 'add' ? !isSubject : named.intent === 'add' || (intent !== 'have' && named.intent !== 'got');
  if (!(points || isSubject) || named.intent === 'unwanted' || (named.intent !== 'plain' && !overrules)) return earlier;

  // "We need milk, and the eggs are done" is about the eggs alone.
  const [from, to] = [phrases[0]!.from, phrases.at(-1)!.to];
  const isPlural = words.some(from, to, ({ is, lower }) => is.everything || lower === 'are' || lower === 'both');
  const isWhole = isPlural || named.intent !== 'plain' || (isSubject && !words.some(0, from, ({ is }) => is.break));
  const lastName = named.phrases.findLastIndex(({ kind }) => isName(kind));
  const lastItem = named.phrases.slice(0, lastName).findLastIndex(({ kind }) => isSeparator(kind)) + 1;
  const cut = intent === 'add' || (named.intent !== 'add' && isWhole) ? 0 : lastItem;
  // What was asked for a moment ago is taken back, and is not on the list to come off.
  const isWithdrawn = named.intent === 'add' && intent !== 'add' && !isSubject;
  const meant: Clause = { ...named, phrases: named.phrases.slice(cut), intent: isWithdrawn ? 'withdrawn' : intent };
  return [...earlier.slice(0, at), { ...named, phrases: named.phrases.slice(0, cut) }, meant, ...earlier.slice(at + 1)];
}

/** Groups a line's phrases into clauses, each with what it asks for and the store that was named before it. */
export function readClauses(words: Words, phrases: Phrase[]): Clause[] {
  const isMessage = words.source.style === 'message';
  if (!isMessage && !phrases.some(({ kind }) => opensClause(kind) || isPlace(kind)))
    return [{ phrases, store: '', intent: 'plain' }];
  const clauses = splitClauses(words, phrases).map((clause, at, all): Clause => {
    const [intent, previous] = [intentOf(words, clause.phrases), all[at - 1]];
    // "Which store has tofu" is one question.
    if (intent === 'plain' && previous?.phrases[0]!.kind === 'question' && runsInto(previous, clause) && words.spoken)
      return { ...clause, intent: 'other' };
    // No question starts among entries, or straight after a name or the list.
    const goesOn = previous && (runsInto(previous, clause) || previous.phrases.at(-1)!.kind === 'list');
    const isInList = previous && (isOnlyEntries(words) || (goesOn && clause.phrases[0]!.kind === 'auxiliary'));
    return intent === 'other' && isInList ? clause : { ...clause, intent };
  });
  const resolved = withoutTalk(words, clauses).reduce<Clause[]>(
    (all, each) => [...referBack(words, all, each), each],
    [],
  );
  return isMessage ? resolved.filter((clause, at) => !isSmallTalk(words, clause, resolved[at + 1])) : resolved;
}
