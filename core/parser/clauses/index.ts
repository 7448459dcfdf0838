import { isOnlyEntries } from '../phrases/names';
import { isAmount, isName, isPadding, isSeparator, kindIn, lastBut, opensClause, type Phrase } from '../phrases/phrase';
import type { Words } from '../tokens';
import { onlyDescribes } from '../tokens/descriptions';
import { intentOf, type Intent } from './intent';
import { hasName, isPlace, splitClauses, type Stretch } from './split';

export type { Intent } from './intent';

export interface Clause extends Stretch {
  intent: Intent;
}

const isSentenceWord = kindIn('subject', 'auxiliary');
const runsInto = (first: Clause, second: Clause): boolean =>
  !isSeparator(second.phrases[0]!.kind) && isName(lastBut(first.phrases, isPadding)?.kind);

/** "Mom wants apples" and "the printer is out of ink": the name says who has the need. */
function isSpeaker(words: Words, name: Phrase, clause: Clause, next: Clause | undefined): boolean {
  if (!next || !hasName(next.phrases) || !runsInto(clause, next) || lastBut(clause.phrases, isPadding) !== name)
    return false;
  const verb = words.lower(next.phrases[0]!.from);
  const object = next.phrases.findIndex(({ kind }) => isName(kind));
  const isDirect = !next.phrases.slice(0, object).some(({ kind }) => isSeparator(kind) || kind === 'list');
  if (
    isDirect &&
    next.intent !== 'plain' &&
    /^(?:needs|wants|is|are|has|asked|ate|drank|used|finished|bought|got|picked|doesn't|would)$/.test(verb)
  )
    return true;
  const isAddress = name.to === 1 && words.is(0).endearment;
  return (
    isDirect &&
    (isAddress || !words.hasProduct(name.from, name.to)) &&
    (clause.intent === 'plain' || !!words.is(name.from - 1).determiner)
  );
}

/** Whether a name is only talk that no list knows: the headache in "I have a headache, add aspirin". */
function isTalk(words: Words, clause: Clause, at: number): boolean {
  const { phrases, intent } = clause;
  const { from, to } = phrases[at]!;
  const before = phrases.slice(0, at);
  const last = lastBut(before, isPadding)?.kind;
  if (words.hasProduct(from, to) || words.knownEnd(from) || isAmount(last) || phrases[at + 1]?.kind === 'tail')
    return false;
  // "Add milk to the list, stat" was complete before its last word.
  if (last === 'list' && hasName(before)) return true;
  if (intent !== 'plain' || isOnlyEntries(words)) return false;
  if (phrases[at + 1]?.kind === 'list' && !words.is(to).listPreposition) return true;
  return (
    before.some(({ kind }) => isSentenceWord(kind)) &&
    !hasName(before) &&
    !isSeparator(last) &&
    !onlyDescribes(words, from, to)
  );
}

function withoutTalk(words: Words, clauses: Clause[]): Clause[] {
  const kept = clauses.map((clause, index) => ({
    ...clause,
    phrases: clause.phrases.filter(
      (each, at) =>
        each.kind !== 'name' || !(isSpeaker(words, each, clause, clauses[index + 1]) || isTalk(words, clause, at)),
    ),
  }));
  // With nothing else to show for it, the talk may have been the item.
  return kept.some(({ phrases }) => hasName(phrases)) ? kept : clauses;
}

/** A clause with no name is about the names before it: "eggs, we don't need them", "we have bread but it's stale". */
function referBack(words: Words, earlier: Clause[], clause: Clause): Clause[] {
  const { intent, phrases } = clause;
  const at = earlier.findLastIndex((each) => hasName(each.phrases));
  const named = earlier[at];
  if (!named || hasName(phrases) || intent === 'plain' || intent === 'other' || intent === 'cancel')
    return [...earlier, clause];
  const isSubject = at === earlier.length - 1 && runsInto(named, clause);
  const has = (test: (phrase: Phrase) => unknown): boolean => phrases.some(test);
  const points =
    has(({ kind, to }) => /^(?:short|enough|list|more)$/.test(kind) || words.is(to - 1).pronoun) ||
    phrases.at(-1)!.to >= words.length - 1;
  const overrules =
    intent === 'add'
      ? named.intent !== 'unwanted' && !isSubject
      : named.intent === 'add' || (named.intent !== 'unwanted' && intent !== 'have' && named.intent !== 'got');
  if (!(points || isSubject) || (named.intent !== 'plain' && !overrules)) return [...earlier, clause];

  // "We need milk, and the eggs are done" is about the eggs alone.
  const isPlural = has(({ from, to }) =>
    words.some(from, to, ({ is, lower }) => is.everything || lower === 'are' || lower === 'both'),
  );
  const lastName = named.phrases.findLastIndex(({ kind }) => isName(kind));
  const coversAll =
    intent === 'add' ||
    (named.intent !== 'add' &&
      (isPlural || named.intent !== 'plain' || (isSubject && !words.some(0, phrases[0]!.from, ({ is }) => is.break))));
  const cut = coversAll ? 0 : named.phrases.slice(0, lastName).findLastIndex(({ kind }) => isSeparator(kind)) + 1;
  const parts = [
    { ...named, phrases: named.phrases.slice(0, cut) },
    // What was asked for a moment ago is taken back, and is not on the list to come off.
    {
      ...named,
      phrases: named.phrases.slice(cut),
      intent: named.intent === 'add' && intent !== 'add' && !isSubject ? ('withdrawn' as const) : intent,
    },
  ];
  return [...earlier.slice(0, at), ...parts, ...earlier.slice(at + 1), clause];
}

/** In a chat or a paragraph, only a request or a bare list of products is meant for the list. */
function isSmallTalk(words: Words, { intent, phrases }: Clause, next: Clause | undefined): boolean {
  const hasProduct = phrases.some(
    ({ kind, from, to }) =>
      (isAmount(kind) && from === 0) || (isName(kind) && (words.hasProduct(from, to) || words.knownEnd(from))),
  );
  if (intent === 'plain')
    return (
      !hasProduct ||
      [...phrases, ...(next?.intent === 'plain' || next?.intent === 'other' ? next.phrases : [])].some(({ kind }) =>
        opensClause(kind),
      )
    );
  return (
    !hasProduct &&
    !phrases.some(({ kind, from }) => kind === 'short' || /^(?:buy|get|grab|add|need|pick)$/.test(words.lower(from)))
  );
}

/** Groups a line's phrases into clauses, each with what it asks for and the store that was named before it. */
export function readClauses(words: Words, phrases: Phrase[]): Clause[] {
  const isMessage = words.source.style === 'message';
  if (!isMessage && !phrases.some(({ kind }) => opensClause(kind) || isPlace(kind)))
    return [{ phrases, store: '', intent: 'plain' }];
  const clauses = splitClauses(words, phrases).map((each, at): Clause => {
    const intent = intentOf(words, each.phrases);
    return { ...each, intent: intent === 'other' && at > 0 && isOnlyEntries(words) ? 'plain' : intent };
  });
  const resolved = withoutTalk(words, clauses).reduce<Clause[]>(
    (earlier, clause) => referBack(words, earlier, clause),
    [],
  );
  return isMessage ? resolved.filter((clause, at) => !isSmallTalk(words, clause, resolved[at + 1])) : resolved;
}
