import { ENTRIES } from '../../../core/lexicon/entries';
import { wordKey } from '../../../core/lexicon/keys';
import { readGroups } from '../../../core/lexicon/phrase-tree';
import { entries, singleWords } from '../../../core/parser/vocabulary/format';
import { EVERYDAY } from '../../../core/parser/vocabulary/heard';
import { QUALITIES, SORTS } from '../../../core/parser/vocabulary/modifiers';
import { CHAINS, KINDS_OF_SHOP, SHOP_WORDS } from '../../../core/parser/vocabulary/stores';
import { RARE_THINGS } from '../../../core/parser/vocabulary/things';

const NUMBERS = singleWords(`
0 one two three four five six seven eight nine ten eleven twelve fifteen sixteen eighteen twenty thirty forty fifty
hundred dozen half`);
const RARER_NUMBERS = singleWords('thirteen fourteen seventeen nineteen sixty seventy eighty ninety');
const UNITS = singleWords(`
pound ounce gallon quart pint liter litre kilo kilogram gram cup can tin jar bag box bottle pack packet package carton
bunch head loaf loaves roll tub tube case slice piece bar stick block container`);
const UNIT_KEYS = UNITS.map(wordKey);
/** What may come before "bags of". */
const COUNTS = [...NUMBERS, ...RARER_NUMBERS, ...singleWords('some more few of big large small for to')];

/** What people say around the products. */
const TALK = entries(`
and, and then, then, also, plus, or, a, an, the, some, more, another, from, at, from the, at the, for, please, um, uh
(i|we) (also|) (need|want) (to get|to buy|), (we're|we are|i'm|we ran) out of, (we're|) (running|) low on
(can you|could you|) (get|buy|add|put|pick up|grab), don't forget, remember, (i|we) (got|bought), take, remove
(to|on|off|from) (the|my|our) (shopping|grocery|) list, (to|on) (the|my|our), list, no, wait, actually, i mean, make that
${NUMBERS.join()}, a dozen, half a, a couple of, a few, percent, (a|) (${UNITS.join('|')}) of`);
const SMALL_WORDS = singleWords(`
but of to on in with without my our we we've we'll i i'm i'll i'd it it's is are have has can could you that this those
these all both about like just need want got up out ran running low don't forget shopping grocery oh okay hey yeah not
sorry mean make maybe something kind least each today tomorrow tonight what what's ${RARER_NUMBERS.join()}
third quarter pound lb ounce oz gallon quart pint liter litre milliliter ml kilo kilogram kg
gram teaspoon tablespoon inch pack bag box bottle`);
const PRODUCTS = readGroups(ENTRIES).flatMap(({ phrases }) => phrases);

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/['’\p{M}]/gu, '')
    .replace(/\d+/g, ' 0 ')
    .toLowerCase()
    .match(/[a-z0]+/g) ?? [];

/** Phrases that are about as likely as each other to be said to a shopping list. */
class Tier {
  private readonly keys: Set<string>;
  private readonly sorted: string[];

  constructor(
    phrases: readonly string[],
    /** In log probability. */
    readonly cost: number,
    readonly namesItems: boolean,
  ) {
    const split = phrases.map(wordsOf);
    this.keys = new Set(split.map((words) => words.map(wordKey).join(' ')));
    this.sorted = split.map((words) => words.join(' ')).sort();
  }

  has(key: string): boolean {
    return this.keys.has(key);
  }

  hasBeginning(text: string): boolean {
    let [low, high] = [0, this.sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.sorted[middle]! < text) low = middle + 1;
      else high = middle;
    }
    return this.sorted[low]?.startsWith(text) ?? false;
  }
}

const PRODUCT_TIER = new Tier(PRODUCTS, 1, true);
const TIERS = [
  new Tier(entries(EVERYDAY), 0.7, true),
  new Tier(TALK, 1, false),
  PRODUCT_TIER,
  new Tier(
    [...entries(`${CHAINS}, ${KINDS_OF_SHOP}, ${SHOP_WORDS}`), ...SMALL_WORDS, ...singleWords(QUALITIES + SORTS)],
    2.5,
    false,
  ),
  new Tier(singleWords(RARE_THINGS), 3.5, true),
  new Tier(
    [...new Set(PRODUCTS.flatMap(wordsOf))].filter((word) => word.length > 2),
    4.5,
    false,
  ),
];
/** The household's own words cost less than none. */
const HINT = -0.5;
/** A word that is in no tier must sound 150 times as likely as a product. So must a reading with no item in it. */
const UNKNOWN = 6;
const ODDITY = 2;
/** Without it, one long word is too easily heard as two short ones: "olive water" for "cauliflower". */
const FURTHER_PHRASE = 0.7;
const LONGEST_PHRASE = 4;
const MOST_REMEMBERED = 10_000;

interface Cost {
  cost: number;
  hasItem: boolean;
}

/** What to add to the log probability of a transcript. Until it is complete, its last phrase may still grow. */
export type Bias = (text: string, isComplete: boolean) => number;

/** Marks with which the model spells its way round a word that it is not allowed, and the end of a long number. */
const ODD_MARKS = /(?<=\d{4})\d|(?<=\p{L})[-\d](?=\p{L})|[^\p{sc=Latin}\p{M}\d\s.,?!'’%&/-]/gu;

const isPlural = (word = ''): boolean => word.endsWith('s') && wordKey(word) !== word;

/** "A bananas" was "eight bananas", and "and date packs of" was "and eight packs of". */
function isAmiss(words: readonly string[]): boolean {
  const [before, unit, of] = words.slice(-3);
  const isUncounted = of === 'of' && isPlural(unit) && UNIT_KEYS.includes(wordKey(unit!)) && !COUNTS.includes(before!);
  return isUncounted || (words.at(-2) === 'a' && isPlural(words.at(-1)));
}

/** Leans towards the words of a shopping list. The model knows general speech, where "Brett" is likelier than "bread". */
export function biasTowards(hints: readonly string[]): Bias {
  const tiers = [new Tier(hints, HINT, true), ...TIERS];
  const known = new Map<string, Cost>();

  /** The cheapest way to read the words as phrases. `ending` is what follows the last, if its phrase may still grow. */
  function costOf(words: string[], ending?: string): Cost {
    if (words.length === 0) return { cost: -FURTHER_PHRASE, hasItem: false };
    const text = `${words.join(' ')}${ending ?? '.'}`;
    let least = known.get(text);
    if (least) return least;
    const before = costOf(words.slice(0, -1));
    least = { cost: before.cost + UNKNOWN, hasItem: before.hasItem };
    for (let length = 1; length <= Math.min(LONGEST_PHRASE, words.length); length++) {
      const phrase = words.slice(-length);
      const key = phrase.map(wordKey).join(' ');
      const beginning = ending !== undefined && phrase.join(' ') + ending;
      const tier = tiers.find((each) => each.has(key) || (beginning && each.hasBeginning(beginning)));
      if (!tier) continue;
      least.cost = Math.min(least.cost, costOf(words.slice(0, -length)).cost + tier.cost);
      least.hasItem ||= tier.namesItems;
    }
    least.cost += FURTHER_PHRASE + (isAmiss(words) ? ODDITY : 0);
    known.set(text, least);
    return least;
  }

  return (text, isComplete) => {
    if (known.size > MOST_REMEMBERED) known.clear();
    const { cost, hasItem } = costOf(wordsOf(text), isComplete ? undefined : /[\p{L}'’]$/u.test(text) ? '' : ' ');
    const oddMarks = text.match(ODD_MARKS)?.length ?? 0;
    return -Math.max(cost, isComplete && !hasItem ? UNKNOWN : -Infinity) - oddMarks * ODDITY;
  };
}

export const isProduct = (text: string): boolean => PRODUCT_TIER.has(wordsOf(text).map(wordKey).join(' '));
