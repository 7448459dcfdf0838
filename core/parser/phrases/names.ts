import type { Words } from '../tokens';
import { isEveryday } from '../tokens/kinship';
import { isName, isPadding, isSeparator, isVerb, kindIn, lastBut, phrase, type Phrase, type Reader } from './phrase';

/** Where a product, flavour or maker ends that has a number or a word of grammar in it: "7 Up", "Tate and Lyle". */
export function fixedNameEnd(words: Words, at: number): number | undefined {
  const { is, cues } = words.at(at);
  const cue = cues && words.cue(at);
  if (cue?.value === 'name') return cue.end;
  const isPaired = words.at(at + 1).key === 'and' || words.at(at + 2).key === 'and';
  const pair = isPaired ? words.flavourPairEnd(at) : undefined;
  if (pair && words.is(pair).flavoured) return pair + 1;
  const end = Math.max(
    words.product(at)?.end ?? (isPaired && is.content ? words.brandEnd(at) : 0) ?? 0,
    words.modifierEnd(at) ?? 0,
  );
  if (end < at + 2 || (cue && cue.end > end) || !words.some(at, end, (word) => word.is.number || word.is.grammar))
    return undefined;
  // In "chips and salsa verde", the two sides win over the product.
  return words.at(end - 2).key === 'and' && is.plural && (words.product(end - 1)?.end ?? 0) > end ? undefined : end;
}

/** A name that no other reader may take apart. */
export const readFixedName: Reader = (words, at, before) => {
  const known = words.source.known && words.knownEnd(at);
  // A run of everyday products may be known only because it was once misread.
  const isOwn =
    known &&
    known > Math.max(at + 1, words.product(at)?.end ?? 0) &&
    !words.is(known).content &&
    !words.is(at - 1).modifier;
  if (isOwn && !words.is(at).number && !words.cue(at) && !isPlainList(words, at, known))
    return phrase('title', at, known);
  // "Lunchables Turkey & Cheddar Stackers" is one label.
  const name = words.lower(at) === '&' && !words.spoken ? before.at(-1) : undefined;
  if (name?.kind === 'name' && at > name.from + 1 && words.is(at + 2).content && words.isMaker(name.from))
    return phrase('name', at, at + 1);
  const pair = words.is(at - 1).flavoured && before.at(-1)?.kind === 'name' ? words.flavourPairEnd(at) : undefined;
  if (pair && words.is(pair).break) return phrase('tail', at, pair);
  const end = fixedNameEnd(words, at);
  return end ? phrase('name', at, end) : undefined;
};

/** Whether some words are everyday products and nothing else. */
export function isPlainList(words: Words, from: number, to: number): boolean {
  if (from >= to) return true;
  const product = words.product(from, to);
  if (!product) return words.at(from).key === 'and' && isPlainList(words, from + 1, to);
  return isEveryday(product.value) && isPlainList(words, product.end, to);
}

/** Someone who types a line with no request in it is writing entries, not talking, so none of its words may be lost. */
export const isOnlyEntries = (words: Words): boolean =>
  !words.spoken &&
  words.source.style !== 'message' &&
  !words.some(0, words.length, ({ key }, at) => key === 'list' || isVerb(words.cue(at)?.value));

const isSentenceWord = kindIn('subject', 'auxiliary', 'question');

/** A typed entry that reads like talk but asks for nothing is a title: "we are the champions cd". */
export const readTitle: Reader = (words, at, before) => {
  const { style } = words.source;
  if (words.spoken || !words.is(at - 1).break || words.is(at).number) return undefined;
  let end = at;
  while (!words.is(end).break && words.at(end).key !== 'and') end = fixedNameEnd(words, end) ?? end + 1;
  const talk = words.find(at, end, ({ cues }, index) => cues && isSentenceWord(words.cue(index)?.value));
  if (talk === end || words.lower(end) === '?' || words.some(at + 1, talk + 1, (_, index) => words.detail(index)))
    return undefined;

  const isQuestion = style === 'typed' && before.length === 0 && talk === at && !words.hasProduct(at, words.length);
  // "The ketchup is awful" is about the ketchup.
  const isRemark = /^(?:is|are|was)/.test(words.lower(talk)) && words.hasProduct(at, talk);
  const hasStranger = words.some(at, end, ({ is, products }) => is.content && !is.modifier && !products);
  return hasStranger && isOnlyEntries(words) && !isQuestion && !isRemark ? phrase('title', at, end) : undefined;
};

/** The word after "we" or "could" that is no product is a verb that the lists lack: "may I suggest". */
function isUnlistedVerb(words: Words, at: number, before: readonly Phrase[]): boolean {
  const { is } = words.at(at);
  const last = lastBut(before, isPadding);
  if (!last || is.number || (words.is(at - 1).glue && !/^(?:to|not|already|even)$/.test(words.lower(at - 1))))
    return false;
  const followsTo = words.lower(at - 1) === 'to' && isVerb(last.kind) && !words.is(at + 1).break;
  if ((last.kind !== 'subject' && last.kind !== 'auxiliary' && !followsTo) || isOnlyEntries(words)) return false;
  return words.product(at) || is.modifier
    ? !!words.is(at + 1).determiner
    : !/^(?:is|are|if|there's)$/.test(words.lower(at - 1));
}

/** Any word that no reader wanted: a word of a name, or a small word before one. */
export function readWord(words: Words, at: number, before: readonly Phrase[]): Phrase {
  const { is } = words.at(at);
  const last = before[before.length - 1]?.kind;
  if (last === 'name' || words.isAttached(at + 1)) return phrase('name', at, at + 1);
  if (is.content) return phrase(isUnlistedVerb(words, at, before) ? 'small' : 'name', at, at + 1);
  const next = words.is(at + 1);
  const opensName = next.content && !next.number && !(is.opener && (words.spoken || (last && !isSeparator(last))));
  return phrase(is.glue || (!opensName && isChatty(words)) ? 'small' : 'name', at, at + 1);
}

/** Whether a line is a sentence, in which a loose word is talk. */
const isChatty = (words: Words): boolean =>
  words.spoken ||
  words.source.style === 'message' ||
  words.some(0, words.length, ({ key }, at) => key === 'list' || (key !== 'and' && words.cue(at)));

/** Where a name ends without the small words after it, given the phrase that comes next. */
export function trimmedEnd(words: Words, { from, to }: Phrase, next: Phrase | undefined): number {
  if (words.is(to - 1).content || next?.kind === 'tail') return to;
  const chatty = isChatty(words);
  // Outside a sentence, a small word can end a name: "plan A".
  if (!chatty && (!next || isSeparator(next.kind)) && !isName(next?.kind)) return to;
  let end = to;
  for (; end > from && !words.isAttached(end - 1); end--) {
    const { is, lower } = words.at(end - 1);
    const isLetter = lower === 'a' && /^(?:double|triple|size|type|grade)$/.test(words.lower(end - 2));
    const isFixed = words.some(from, end - 1, (_, at) => fixedNameEnd(words, at) === end);
    if (isLetter || isFixed || !(is.glue || (chatty && is.loose))) break;
  }
  return end;
}
