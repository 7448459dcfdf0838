import type { Words } from '../words';
import { isEveryday, onlyDescribes } from '../words/kinds';
import { isOnlyEntries, isSentenceWord, type Phrase } from './phrase';
import type { Context, Rule } from './rule';

/** Whether some words are everyday products and nothing else. */
export function isPlainList(words: Words, from: number, to: number): boolean {
  if (from >= to) return true;
  const product = words.product(words.is(from).and ? from + 1 : from, to);
  return !!product && isEveryday(product.value) && isPlainList(words, product.end, to);
}

/** One of the household's own names. A run of everyday products may be known only because it was once misread. */
export function ownNameEnd(words: Words, at: number): number | false | undefined {
  const end = words.knownEnd(at);
  if (!end || end <= (words.product(at)?.end ?? at + 1) || words.is(end).content) return false;
  return !(words.is(at - 1).modifier || words.is(at).number || words.cue(at) || isPlainList(words, at, end)) && end;
}

const hasMaker = ({ words, item }: Context): unknown =>
  item.to > item.from + 1 &&
  /^[A-Z]/.test(words.product(item.from)?.value.phrase ?? (words.brandEnd(item.from) ? 'A' : ''));

/** An "and" or a comma inside one name. */
export const JOINING_RULES = [
  // "Red and green peppers", "boneless, skinless thighs" and "folders red and blue".
  ['AFTER_NAME [#and|,] #describing|MODIFIER', 'name', ({ words, item }) => onlyDescribes(words, item.from, item.to)],
  ['AFTER_NAME #describing [#and] #describing ^content', 'name', (f) => onlyDescribes(f.words, f.to, f.to + 1)],
  // "Lunchables Turkey & Cheddar Stackers" and "crisps cheese and onion".
  ['WRITTEN AFTER_NAME [&] _ #content', 'name', hasMaker],
  ['WRITTEN #titled#stranger AFTER_NAME [&] #titled#stranger #content', 'name'],
  ['#flavoured AFTER_NAME [FLAVOUR] #break', 'tail'],
] satisfies Rule[];

/** A typed entry that reads like talk but asks for nothing is a title: "we are the champions cd". */
function isTitle({ words, from, to }: Context): boolean {
  const talk = words.find(from, to, (_, at) => isSentenceWord(words.cue(at)?.value));
  if (talk === to || words.some(from + 1, talk + 1, (_, at) => words.detail(at))) return false;
  const isQuestion = words.source.style === 'typed' && talk === 0 && !words.hasProduct();
  // "The ketchup is awful" is about the ketchup.
  const isRemark = words.is(talk).midSentence && words.hasProduct(from, talk);
  return words.some(from, to, ({ is }) => is.stranger) && isOnlyEntries(words) && !isQuestion && !isRemark;
}

const LINK = '!PLACE #describingLink !buy|get|need|add|pick|order';

/** Items that have no plain name. */
export const TITLE_RULES = [
  // "Lunch stuff", "that thing for the sink" and "something sweet". "Things to buy" is what the list is called.
  [`AFTER_NAME #content^announcing [#vagueNoun ${LINK} TOPIC]`, 'tail'],
  ['AFTER_NAME #content^announcing [#vagueNoun] !of|:', 'tail'],
  ['^announcing [#vagueNoun|#vague !PLACE to|that|which !buy|get|add|pick|order|we|i _ TOPIC]', 'title'],
  [`^announcing [!@cue #vagueNoun|#vague ${LINK} TOPIC] !:`, 'title'],
  ['!@cue #vague !#glue TOPIC', 'title'],
  ['WRITTEN #break [^break^number ^break^and*] !? #break|#and', 'title', isTitle],
] satisfies Rule[];

/** Small words before a name. Any word that no rule takes is a word of a name. */
export const SMALL_WORD_RULES = [
  ['!AFTER_NAME #glue', 'small'],
  ['!AFTER_NAME [#opener]', 'small', ({ words, from }) => words.spoken || !words.is(from - 1).break],
  ['!AFTER_NAME [#loose] ^content|#number', 'small', ({ words }) => !isOnlyEntries(words)],
] satisfies Rule[];

/** Where a name ends without the small words after it. In an entry, one can end a name: "plan A". */
export function trimmedEnd(words: Words, { from, to }: Phrase): number {
  if (words.is(to - 1).content) return to;
  const isEntry = isOnlyEntries(words);
  if (isEntry && (words.is(to).break || words.is(to).and)) return to;
  const isSmall = (at: number): boolean =>
    (words.is(at).glue || (!isEntry && words.is(at).loose)) && !(words.is(at).article && words.is(at - 1).lettered);
  let end = to;
  while (end > from && isSmall(end - 1)) end--;
  return end;
}
