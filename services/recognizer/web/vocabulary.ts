import { ENTRIES } from '../../../core/lexicon/entries';
import { CHAINS, SHOP_WORDS } from '../../../core/parser/words/stores';

/** What people say around the products. */
const LIST_TALK = `a an the and then also plus or but some more another of from at to for on in with without my our
  we we're we've we'll i i'm i'll i'd it it's is are have has can could you that this those these all about like just
  need want get got buy add put pick up grab out ran running low don't forget remember list shopping grocery please
  um uh oh okay hey yeah no not wait actually sorry mean make maybe something new kind least each
  today tomorrow tonight
  one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen
  nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred dozen half third quarter couple few percent
  pound lb ounce oz gallon quart pint liter litre milliliter ml kilo kilogram kg gram cup teaspoon tablespoon inch
  tin jar bag box boxes bottle pack packet package carton bunch bunches head loaf loaves roll tub tube case slice piece
  big small little large medium extra organic fresh ripe hardware`;

/** An unknown word is chosen only if the model finds it about twenty (e³) times as likely as a known one. */
const UNKNOWN_WORD = 3;
/** A hint that is heard whole beats words that merely sound like it. */
const WHOLE_HINT = 2;

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/['’\p{M}]/gu, '')
    .toLowerCase()
    .match(/[a-z]+/g) ?? [];

interface Known {
  words: Set<string>;
  beginnings: Set<string>;
}

function learn(text: string): Known {
  // The letters of "vitamin D" and "Q-tips" would let any sound be spelled out at no cost.
  const words = wordsOf(text).filter((word) => /^(a|i|..+)$/.test(word));
  const forms = words.flatMap((word) => (word.length > 2 ? [word, word.replace(/s$/, ''), `${word}s`] : [word]));
  const beginnings = forms.flatMap((form) => Array.from(form, (_, index) => form.slice(0, index + 1)));
  return { words: new Set(forms), beginnings: new Set(beginnings) };
}

const products = Object.values(ENTRIES).map((lines) => lines.replace(/^[\w-]+:/gm, ''));
const everyday = learn([...products, CHAINS, SHOP_WORDS, LIST_TALK].join(' '));

/** What to add to the log probability of a transcript. Until it is complete, its last word may still grow. */
export type Bias = (text: string, isComplete: boolean) => number;

/** Leans towards the words of a shopping list. The model knows general speech, where "Brett" is likelier than "bread". */
export function biasTowards(hints: readonly string[]): Bias {
  const known = [everyday, learn(hints.join(' '))];
  const spaced = (words: string[]): string => ` ${words.join(' ')} `;
  const phrases = hints
    .map(wordsOf)
    .filter((words) => words.length > 0)
    .map(spaced);
  return (text, isComplete) => {
    const words = wordsOf(text);
    const growing = !isComplete && /[\p{L}'’]$/u.test(text) ? words.length - 1 : -1;
    const unknown = words.filter(
      (word, index) => !known.some((each) => each[index === growing ? 'beginnings' : 'words'].has(word)),
    );
    const said = spaced(words);
    return WHOLE_HINT * phrases.filter((phrase) => said.includes(phrase)).length - UNKNOWN_WORD * unknown.length;
  };
}
