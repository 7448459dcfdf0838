// What the words of one line or cell say about it, whatever its place.
import { lazy, remembered } from '../../lexicon/memo';
import { readAmount } from '../phrases/amounts';
import { FACTS, HEADING_WORDS, PAGE_TEXT, SECTIONS } from '../vocabulary/documents';
import { listsByWord, phraseTree } from '../vocabulary/format';
import { DATE_OR_COUNT } from '../vocabulary/notations';
import { readWords } from '../words';
import { Words } from '../words/sequence';
import { knownStore, plainStore } from '../words/store-names';

const [facts, pageText, sections] = [phraseTree({ FACTS }), phraseTree({ PAGE_TEXT }), phraseTree(SECTIONS)];
const headingWords = lazy(() => listsByWord(HEADING_WORDS));

/** The first words of a line, which are enough to tell what it is. */
export const wordsOf = remembered((text) => readWords(text.slice(0, 120), { style: 'entry', stores: [] }));

/** The same without punctuation, and up to the first bracket. */
const bareWordsOf = remembered((text) => {
  const { list, source } = wordsOf(text.replace(/(.)\(.*/, '$1'));
  return new Words(
    list.filter(({ key }) => /\w/.test(key)),
    source,
  );
});

export const namesProduct = (text: string): boolean => wordsOf(text).hasProduct();

/** Text that is an amount and nothing else, as the app writes it. */
export function asAmount(text: string): string | undefined {
  // With "of" after it, "2 cans" is an amount and not two of the product "cans".
  const words = /^[~x]?[\d¼-¾⅓-⅞].{0,20}$/.test(text) && wordsOf(`${text} of`);
  const amount = words && readAmount(words, 0);
  return amount && amount.to >= words.length - 1 ? amount.text : undefined;
}

/** A `section` is a heading wherever it stands ("Dairy & eggs"), and a `broad` one can be an item too ("Fruit"). */
export function headingKind(text: string): 'section' | 'broad' | undefined {
  const words = bareWordsOf(text);
  const kinds = words.list.map(({ key, lower, is }, at) =>
    at && is.number ? 'extra' : headingWords().get(is.and ? key : lower)?.[0],
  );
  if (kinds.includes(undefined) || /(?::| -) [a-z]/.test(text) || kinds.every((kind) => kind === 'extra'))
    return undefined;
  // "Frozen vegetables" and "lunch stuff" are things to buy.
  const isProduct = (words.product(0)?.end ?? 0) > 1 || words.is(words.length - 1).vagueNoun;
  return kinds.includes('section') && !isProduct ? 'section' : 'broad';
}

/** "Print recipe", "Sent from my iPhone" and a link's "here". */
export const isPageText = (text: string): boolean =>
  bareWordsOf(text).phrase(pageText(), 0)?.end === bareWordsOf(text).length;

/** "Total: $9", "Serves 4" and "6/1/27". */
export function isFact(text: string): boolean {
  const words = wordsOf(text);
  const end = words.phrase(facts(), 0)?.end;
  if (end && (words.is(end).break || words.is(end).number || words.is(end - 1).glue))
    return words.lower(end) === ':' || words.product(0, end)?.end !== end;
  return DATE_OR_COUNT.test(text) || isPageText(text);
}

/** Whether a heading opens the list itself ("To buy") or something else ("Method", "Already have"). */
export function sectionKind(heading: string): keyof typeof SECTIONS | undefined {
  const words = bareWordsOf(heading);
  const kinds = words.list.map(
    (_, at) => !words.lastProduct(at - 1, at + 1)?.phrase.includes(' ') && words.phrase(sections(), at)?.value,
  );
  return (['unwanted', 'list', 'other'] as const).find((kind) => kinds.includes(kind));
}

/** The store that a heading names: "Costco", "To buy at Aldi (Friday)", "Hardware store". */
export function headingStore(
  text: string,
  stores: readonly string[],
): { name: string; isSure: boolean; isWhole: boolean } | undefined {
  const words = new Words(bareWordsOf(text).list, { style: 'entry', stores });
  const isSpare = (from: number, to = words.length): boolean =>
    !words.some(
      from,
      to,
      ({ is, lower }) => is.content && !is.generalList && !is.number && headingKind(lower) !== 'section',
    );
  for (let at = 0; at < words.length && isSpare(0, at); at++) {
    const [store, isSure] = [knownStore(words, at), !!plainStore(words, at)];
    if (store && (at === 0 || isSure)) return { name: store.value, isSure, isWhole: isSpare(store.end) };
  }
  const from = words.find(0, words.length, ({ is }) => is.content && !is.number);
  const to = words.find(from, words.length, ({ is }) => !is.content && !is.shop);
  const { is, lower } = words.at(to - 1);
  // "Bakery" and "Pharmacy" are aisles too.
  const isShop = is.shop && !is.room && isSpare(to) && !isSpare(from, to);
  return isShop
    ? { name: words.text(from, to), isSure: !headingKind(lower) || lower === 'shop', isWhole: true }
    : undefined;
}
