import type { Words } from '../tokens';
import { onlyDescribes } from '../tokens/descriptions';
import { narrows } from '../tokens/kinship';
import { readAmount } from './amounts';
import { isAmount, lastName, phrase, type Reader } from './phrase';

/** How a recipe goes on about an ingredient: "peeled and diced", "thinly sliced", "seeds removed". */
function isPreparation(words: Words, from: number, to: number): boolean {
  const isDone = (at: number): boolean =>
    /(?:[^e]ed|ly|^cut|^torn|^beaten|^broken)$/.test(words.lower(at)) && !words.product(at);
  return (
    isDone(to - 1) || (isDone(from) && (!words.lastProduct(from, to) || words.some(from, to, ({ is }) => is.grammar)))
  );
}

/** In a pasted list a line is one entry, so what follows its comma or dash is about it, unless that names another product. */
export const readRemark: Reader = (words, at, before) => {
  const mark = words.lower(at - 1);
  const item = words.source.style === 'entry' && /^[-,:.]$/.test(mark) ? lastName(before) : undefined;
  if (!item || readAmount(words, at)) return undefined;
  const to = words.nextBreak(at);
  const isSentence = mark !== ',' && words.some(at, to, ({ is, key }) => is.grammar && key !== 'and');
  // A line with several commas and no amount is a list of its own.
  const isAlone = mark !== ',' || isAmount(before[0]!.kind) || isAmount(before.at(-2)?.kind);
  const isRemark =
    isSentence || isPreparation(words, at, to) || (isAlone && words.lower(to) !== '-' && narrows(words, item, at, to));
  return isRemark && !onlyDescribes(words, item.from, item.to) ? phrase('note', at, to, words.text(at, to)) : undefined;
};

/** "Get Tom some socks". */
export const readRecipient: Reader = (words, at, before) => {
  const isArticle = words.is(at + 1).article || words.lower(at + 1) === 'some';
  const { is, products, text } = words.at(at);
  const isPerson =
    isArticle &&
    before.at(-1)?.kind === 'add' &&
    is.content &&
    !is.modifier &&
    !is.number &&
    !is.specific &&
    !products?.value;
  return isPerson && words.is(at + 2).content && !words.product(at)
    ? phrase('amount', at, at + 1, `for ${text}`)
    : undefined;
};
