import {
  hasName,
  isPadding,
  isPlace,
  isSeparator,
  isVerb,
  kindIn,
  lastBut,
  lastOf,
  opensClause,
  type Phrase,
} from '../phrases/phrase';
import type { Words } from '../words';
import type { Intent } from './intent';

export interface Clause {
  phrases: Phrase[];
  intent: Intent;
  /** The store that was named before it. */
  store: string;
}

const isFiller = kindIn('filler');
const isGap = kindIn('filler', 'small', 'break');

/** Whether a store or list is named for the items after it: "at Costco we need eggs", unlike "eggs, from Costco". */
function leads(words: Words, { phrases, store }: Clause, place: Phrase, rest: readonly Phrase[]): boolean {
  if (!hasName(rest)) return false;
  if (words.lower(place.to) === ':') return true;
  // "Get it from Costco" and "all from Costco" point back.
  const pointsBack = ({ kind, from }: Phrase): unknown =>
    kind === 'small' && (words.is(from).pronoun || words.is(from).everything);
  if (!hasName(phrases)) return !phrases.some(pointsBack) || !words.hasProduct(0, place.from);
  const last = lastBut(phrases, isFiller)!;
  if (last.kind === 'and' || last.kind === 'turn' || /^[.;?]$/.test(words.lower(last.from)))
    return !isSeparator(rest.find(({ kind }) => !isGap(kind))?.kind);
  const runsOn = !isSeparator(rest[0]!.kind);
  // Someone who has put one store first does so again.
  return last.kind === 'break' ? runsOn || store !== '' : runsOn && store !== '' && place.kind === 'store';
}

/** Whether `next` is no part of the clause so far. */
function startsClause(words: Words, phrases: readonly Phrase[], next: Phrase): boolean {
  const last = phrases[phrases.length - 1];
  if (!last) return false;
  const endsSentence = last.kind === 'break' && /^[.?;]$/.test(words.lower(last.from));
  if (next.kind === 'turn' || next.kind === 'cancel' || last.kind === 'cancel') return next.kind !== 'list';
  if (endsSentence && next.kind !== 'and')
    return hasName(phrases) || words.lower(last.from) === '?' || !isVerb(phrases.at(-2)?.kind);
  if (last.kind === 'and' && words.detail(next.from)?.value === 'condition') return true;
  if (!opensClause(next.kind) && next.kind !== 'and') return false;
  if (hasName(phrases)) return next.kind !== 'and';
  // A clause with no name of its own is over after "add it", "clear the list" or a comma.
  const isComplete =
    words.is((lastBut(phrases, isSeparator)?.to ?? 0) - 1).pronoun ||
    last.kind === 'list' ||
    (next.kind !== 'and' && isSeparator(lastBut(phrases, isPadding)?.kind));
  return isComplete && (!!lastOf(phrases, isVerb) || last.kind === 'break' || next.kind === 'and');
}

/** Cuts a line where a new sentence, verb or leading store starts. Such a store holds until the next one. */
export function splitClauses(words: Words, all: readonly Phrase[]): Clause[] {
  let current: Clause = { phrases: [], intent: 'plain', store: '' };
  const clauses = [current];
  all.forEach((next, at) => {
    const isLeading = isPlace(next.kind) && next.text !== '' && leads(words, current, next, all.slice(at + 1));
    if (isLeading ? hasName(current.phrases) : startsClause(words, current.phrases, next))
      clauses.push((current = { ...current, phrases: [] }));
    if (isLeading) current.store = next.text;
    current.phrases.push(isLeading ? { ...next, text: '' } : next);
  });
  return clauses;
}
