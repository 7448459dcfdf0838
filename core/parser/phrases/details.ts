import type { Detail, Words } from '../tokens';
import { onlyDescribes } from '../tokens/descriptions';
import { narrows } from '../tokens/kinship';
import { detailEnd, itemBefore } from './extent';
import { isVerb, lastName, opensClause, phrase, type Phrase, type Reader } from './phrase';
import { readPlace } from './stores';

/** A detail: its opening phrase runs from `at` to `from`, and its own words from there to `to`. */
interface Found {
  words: Words;
  at: number;
  from: number;
  to: number;
  before: readonly Phrase[];
  item: Phrase | undefined;
}

const asNote = ({ words, at, to }: Found): Phrase =>
  phrase('note', at, to, words.lower(at) + words.text(at, to).slice(words.at(at).text.length));
const leadsToRequest = ({ words, to }: Found): boolean => opensClause(words.cue(words.skip(to, ','))?.value);

function readReason(found: Found): Phrase | undefined {
  const { words, at, from, to, before } = found;
  // "Since we're out of eggs, get some" names its item, and "I need to make a list" has no reason in it.
  const asks = words.some(from, to, (_, index) => /^(?:short|add|verb)$/.test(words.cue(index)?.value ?? ''));
  const isOwnVerb =
    /^(?:sure|a note|an order)/.test(words.text(from, from + 2)) || readPlace(words, from)?.kind === 'list';
  return isOwnVerb || (asks && !lastName(before)) ? undefined : phrase('filler', at, to);
}

/** "Eggs but not the brown ones" and "juice, no pulp" keep the whole of what isn't wanted. */
function readDenial(found: Found): Phrase | undefined {
  const { words, at, from, to, item } = found;
  if (to === from || words.is(from).notDenied) return undefined;
  // "Not milk but oat milk" and "instead of butter get margarine" need no note.
  const leads =
    from > at + 1
      ? words.is(at - 1).break && leadsToRequest(found)
      : at === 0 && /^not (?:but|,)$/.test(`${words.lower(at)} ${words.lower(to)}`);
  if (leads || (!item && from > at + 1)) return phrase('filler', at, to);
  if (!item || opensClause(words.cue(from)?.value)) return undefined;
  if (words.lower(at) !== 'no') return asNote(found);
  // The others are a correction ("milk, no oat milk"), a shortage ("no milk, no eggs") or "no pulp orange juice".
  const repeats = words.some(from, to, ({ key }) => key === words.at(item.to - 1).key);
  const lacks = words.some(0, at, ({ lower }) => /^(?:no|have|got|there's)$/.test(lower));
  if (lacks && words.lower(at - 1) === 'but') return phrase('short', at, from);
  const isOneThing =
    (to === from + 1 && !words.product(to)) || words.product(from)?.end === to || onlyDescribes(words, from, to - 1);
  return repeats || lacks || !isOneThing || !words.is(from).content || words.is(from).number
    ? undefined
    : asNote(found);
}

/** "Milk, don't buy the 2% one", unlike "milk, don't buy eggs". */
function readRefusal({ words, from, to, item }: Found): Phrase | undefined {
  const first = words.find(from, to, ({ is }) => !is.glue);
  if (!item || first === to) return undefined;
  const last = words.at(to - 1);
  const isKind = last.is.variantEnd || last.unit || (last.key === words.at(item.to - 1).key && to > first + 1);
  return isKind || onlyDescribes(words, first, to) || narrows(words, item, first, to)
    ? phrase('note', from - 1, to, `not ${words.text(from, to)}`)
    : undefined;
}

/** "Salmon if it's on sale". A condition about the list itself, such as "unless it's already there", is only talk. */
function readCondition(found: Found): Phrase | undefined {
  const { words, at, from, to, item } = found;
  const said = words.text(from, to, ({ lower }) => lower);
  const isAboutList =
    readPlace(words, to)?.kind === 'list' || /\b(?:already|yet|there$|on it$|not$)|n't$|^(?:i|we)\b/.test(said);
  if (
    to === from ||
    (!item && (isAboutList || words.hasProduct(from, to) || !words.is(to - 1).content || /^you\b/.test(said)))
  )
    return undefined;
  return isAboutList ? (words.hasProduct(from, to) ? undefined : phrase('filler', at, to)) : asNote(found);
}

/** "Shoes for Tom and Ella" is a name, and "for the party we need…" a reason. */
function readPurpose(found: Found): Phrase | undefined {
  const { words, at, from, to, before, item } = found;
  const last = before.at(-1)?.kind;
  const isPerson = (index: number): unknown =>
    words.is(index).content && !words.is(index).number && !words.at(index).products?.value;
  if (!words.some(from, to, ({ is, text }) => is.content || /^[A-Z][a-z]/.test(text))) return undefined;
  const isPair =
    to === from + 1 && isPerson(from) && words.at(to).key === 'and' && isPerson(to + 1) && !words.is(to + 2).content;
  if (last === 'name') return phrase('tail', at, isPair ? to + 2 : to);
  const opens = !item || (last === 'break' && words.lower(at - 1) !== '-');
  if (opens && !isVerb(last) && (leadsToRequest(found) || words.lower(to) === ':')) return phrase('filler', at, to);
  // In speech, "for" before a product may be "four".
  if (words.spoken && words.product(from)) return undefined;
  if (item) return asNote(found);
  return !isVerb(last) && words.hasProduct(to, words.length) ? phrase('filler', at, to) : undefined;
}

/** "Tuna, in water" and "apples, preferably Gala". */
function readAside(found: Found): Phrase | undefined {
  const { words, at, from, to, before, item } = found;
  if (words.lower(at) === 'for') return readPurpose(found);
  const isInName =
    words.is(at).glue && from === at + 1 && before.at(-1)?.kind !== 'break' && !words.is(to - 1).variantEnd;
  const isItem =
    /^(?:any|whatever)$/.test(words.lower(at)) && (words.hasProduct(from, to) || /^[A-Z]/.test(words.at(from).text));
  const isEmpty = from === at + 1 && !words.some(from, to, ({ is }) => is.content);
  return item && !isInName && !isItem && !isEmpty ? asNote(found) : undefined;
}

/** "The cereal that Max likes" and "cream to put on scones". */
function readRelative({ words, at, from, before }: Found): Phrase | undefined {
  const name = before.at(-1);
  if (name?.kind !== 'name' || !words.lastProduct(name.from, at) || words.is(from).vagueNoun) return undefined;
  const isBare = from === at + 1;
  if (isBare && (words.is(from).break || words.product(from) || words.is(from).modifier)) return undefined;
  const to = detailEnd(words, isBare ? from + 1 : from);
  const saysNothing = (isBare || words.lower(at) === 'to') && !words.some(from, to, ({ is }) => is.content);
  return saysNothing ? undefined : phrase('tail', at, to);
}

const READERS: Record<Detail, (found: Found) => Phrase | undefined> = {
  reason: readReason,
  denial: readDenial,
  refusal: readRefusal,
  condition: readCondition,
  aside: readAside,
  relative: readRelative,
};

/** What is said about an item, by the phrase that opens it. */
export const readDetail: Reader = (words, at, before) => {
  const detail = words.detail(at);
  if (!detail) return undefined;
  // A longer cue wins ("for now", "no wait"), but an entry keeps its "for dinner".
  const isKept = words.source.style === 'entry' && words.lower(at) === 'for';
  if ((words.cue(at)?.end ?? 0) > detail.end && !isKept) return undefined;
  return READERS[detail.value]({
    words,
    at,
    from: detail.end,
    to: detailEnd(words, detail.end),
    before,
    item: itemBefore(before),
  });
};
