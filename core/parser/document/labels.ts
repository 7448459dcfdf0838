// What the words of one line or cell say about it, whatever its place.
import { lazy } from '../../lexicon/memo';
import { readAmount } from '../phrases/amounts';
import { phraseTree, readWords, type Words } from '../tokens';
import { isPlainlyStore, knownStore } from '../tokens/store-names';
import {
  BROAD_ITEMS,
  FACTS,
  HEADING_EXTRAS,
  OTHER_SECTIONS,
  PAGE_TEXT,
  SECTIONS,
  TITLE_WORDS,
} from '../words/documents';
import { entries, singleWords } from '../words/format';

const facts = phraseTree({ fact: FACTS });
const otherSections = lazy(() => new Set(entries(OTHER_SECTIONS)));
const pageText = lazy(() => new Set(entries(PAGE_TEXT)));
const HEADING_WORDS = { extra: HEADING_EXTRAS, broad: BROAD_ITEMS, section: `${SECTIONS} ${TITLE_WORDS}` };
const headingWords = lazy(
  () => new Map(Object.entries(HEADING_WORDS).flatMap(([kind, list]) => singleWords(list).map((word) => [word, kind]))),
);

export const wordsOf = (text: string, stores: readonly string[] = []): Words =>
  readWords(text, { style: 'entry', stores, known: undefined });

/** In lower case, without punctuation or anything in brackets. */
const bare = (text: string): string =>
  text
    .toLowerCase()
    .replace(/\(.*\)|[\s!-&(-.:-@[-`]+/g, ' ')
    .trim();

export function namesProduct(text: string): boolean {
  const words = wordsOf(text);
  return words.hasProduct(0, words.length);
}

export function isAmountOnly(text: string): boolean {
  if (text.length > 20 || !/^[~x]?[\d¼-¾⅓-⅞]/.test(text)) return false;
  // With "of" after it, "2 cans" is an amount and not two of the product "cans".
  const words = wordsOf(`${text} of`);
  return readAmount(words, 0)?.to === words.length - 1;
}

/** A `section` is a heading wherever it stands ("Dairy & eggs"), and a `broad` one can be an item too ("Fruit"). */
export function headingKind(text: string): 'section' | 'broad' | undefined {
  const kinds = bare(text)
    .split(/[ /]+/)
    .map((word, at) => (at > 0 && /^\d+(?:st|nd|rd|th)?$/.test(word) ? 'extra' : headingWords().get(word)));
  if (kinds.includes(undefined) || /(?::| -) [a-z]/.test(text)) return undefined;
  // "Frozen vegetables" and "baking paper" are things to buy.
  const isProduct = kinds.length > 1 && ((wordsOf(text).product(0)?.end ?? 0) > 1 || / (?:stuff|things)$/i.test(text));
  return kinds.includes('section') && !isProduct
    ? 'section'
    : kinds.includes('broad') || (isProduct && kinds.includes('section'))
      ? 'broad'
      : undefined;
}

/** "Total: $9", "Serves 4", "6/1/27" and "Print recipe". */
export function isFact(text: string): boolean {
  const words = wordsOf(text.slice(0, 40));
  const end = words.phrase(facts(), 0)?.end;
  if (end && (words.is(end).break || words.is(end).number || words.lower(end - 1) === 'of'))
    return words.lower(end) === ':' || !words.product(0, end);
  return (
    /^\d+[/.-]\d+[/.-]\d+$|^\d+ (?:servings?|mins?|minutes|hours?|(?:checked |ticked |completed )?items|people|reviews|ratings|votes)$/i.test(
      text,
    ) || pageText().has(bare(text))
  );
}

export const opensOtherSection = (heading: string): boolean => otherSections().has(bare(heading));

/** The store that a heading names: "Costco", "To buy at Aldi (Friday)", "Hardware store". */
export function headingStore(
  text: string,
  stores: readonly string[],
): { name: string; isSure: boolean; isWhole: boolean } | undefined {
  const words = wordsOf(text.replace(/\(.*\)/, '').slice(0, 80), stores);
  const isSpare = (from: number, to: number): boolean =>
    !words.some(
      from,
      to,
      ({ is, lower }) => is.content && !is.generalList && !/^\d/.test(lower) && headingWords().get(lower) !== 'section',
    );
  for (let at = 0; at < words.length && isSpare(0, at); at++) {
    const store = knownStore(words, at);
    if (store && (at === 0 || isPlainlyStore(words, at, store)))
      return { name: store.value, isSure: isPlainlyStore(words, at, store), isWhole: isSpare(store.end, words.length) };
  }
  const from = words.find(0, words.length, ({ is }) => is.content);
  const to = words.find(from, words.length, ({ is }) => !is.content);
  if (!words.is(to - 1).shop || words.is(to - 1).room || !isSpare(to, words.length) || isSpare(from, to))
    return undefined;
  // "Bakery" and "Pharmacy" are aisles too.
  return {
    name: words.text(from, to),
    isSure: !headingKind(words.lower(to - 1)) || words.lower(to - 1) === 'shop',
    isWhole: true,
  };
}
