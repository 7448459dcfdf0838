import { remembered } from '../../lexicon/memo';
import { phraseTree } from '../vocabulary/format';
import { FLAVOUR_PAIRS } from '../vocabulary/kinship';
import { placed, Words, type Word } from '../words/sequence';
import { lookUp, NO_TRAITS } from '../words/spelling';

const flavourPairs = phraseTree({ pair: FLAVOUR_PAIRS });
/** Where a flavour such as "salt and vinegar" ends. */
export const flavourEnd = (words: Words, at: number): number | undefined => words.phrase(flavourPairs(), at)?.end;

/** Where a product, flavour or maker ends that starts at `at`. */
function nameEnd(words: Words, at: number): number {
  const isPaired = words.is(at + 1).and || words.is(at + 2).and;
  const pair = isPaired && flavourEnd(words, at);
  if (pair && words.is(pair).flavoured) return pair;
  const product = words.product(at)?.end ?? ((isPaired && words.is(at).content && words.brandEnd(at)) || 0);
  // In "chips and salsa verde", the two sides win over the product.
  const isParted = words.is(product - 2).and && words.is(at).plural && (words.product(product - 1)?.end ?? 0) > product;
  return isParted ? 0 : Math.max(product, words.modifierEnd(at) ?? 0);
}

const plainSpelling = remembered((text) => {
  const spelling = lookUp(text);
  const { modifier, describing, titled, specific } = spelling.is;
  const is = { ...NO_TRAITS, content: true, modifier, describing, titled, specific };
  return { ...spelling, is, unit: undefined, cues: undefined, details: undefined };
});

const asPlain = ({ text, lead, start, end, afterPause }: Word): Word =>
  placed(plainSpelling(text), lead, start, end, afterPause);

/** A copy in which the numbers and small words inside a name are plain words: "7 Up", "C batteries", "at-home", "for Will". */
export function withFixedNames(words: Words): Words {
  let list: Word[] | undefined;
  for (let at = 0, fixedFrom = 0, fixedTo = 0, cueTo = 0; at < words.length; at++) {
    const { is } = words.at(at);
    if (at >= fixedTo && at >= cueTo) {
      const [cue, end] = [words.cue(at), nameEnd(words, at)];
      fixedFrom = at;
      if (cue?.value === 'name') fixedTo = cue.end;
      else if (end > at + 1 && end >= (cue?.end ?? 0)) fixedTo = end;
      else cueTo = cue?.end ?? 0;
    }
    const isJoined = is.grammar && words.lower(at) !== '+' && (words.isAttached(at) || words.isAttached(at + 1));
    const isPerson = is.grammar && is.titled && !is.determiner && words.lower(at - 1) === 'for';
    const isLikeAmount = is.number || is.further || words.at(at).unit?.abbreviated;
    const isInName =
      at < fixedTo && (isLikeAmount || is.grammar || words.cue(at) || (at > fixedFrom && words.lower(at + 1) === 'of'));
    if (isJoined || isPerson || isInName) (list ??= [...words.list])[at] = asPlain(words.at(at));
  }
  return list ? new Words(list, words.source) : words;
}
