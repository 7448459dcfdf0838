import fc from 'fast-check';
import { ENTRIES } from '../../lexicon/entries';
import { readGroups } from '../../lexicon/phrase-tree';

export function check<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, { seed: 3, numRuns: 500, endOnFailure: true });
}

/** One of some texts that are separated by bars. */
export const pick = (list: string): fc.Arbitrary<string> => fc.constantFrom(...list.split('|'));

export const phrases = readGroups(ENTRIES).flatMap((group) => group.phrases);
export const product = fc.nat(phrases.length - 1).map((at) => phrases[at]!);

const fragment = pick(
  'the|one|from|at|to|my|list|no|and|a|half|of|2|1/2|x|(|)|%|-|,|.|:|\n|lb|cans|milk|Costco|scratch that|i|for|make that|\'|we have|but|need|instead of|"',
);

/** Any characters, or the parser's own words in any order. */
export const anything = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 700, size: 'max' }),
  fc
    .tuple(fc.array(fc.oneof(fragment, fragment, product), { maxLength: 150 }), pick(' | |'))
    .map(([words, gap]) => words.join(gap)),
);
