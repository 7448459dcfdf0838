import type { Category } from './aisles';
import type { IconKey } from './icon-keys';
import { keySet } from './keys';
import { CLAUSE_BREAK, type Mention } from './mentions';
import type { Entry } from './phrase-tree';

/**
 * How likely a thing is to be what a name is about, and not its flavour, scent or packaging. Labels put the flavour on
 * either side ("Strawberry Yogurt", "Yogurt Strawberry"), so word order alone can't tell.
 */
const WEIGHT = {
  vague: 0.6,
  flavour: 1,
  ingredient: 2,
  product: 3,
  brand: 3.8,
  dominant: 4,
  telling: 5,
  specialist: 6,
};
/** Added to the last thing in the main clause: English puts the head noun there, most surely in a short name. */
const LAST_IN_SHORT_NAME = 2.6;
const LAST_IN_LONG_NAME = 1.4;
const SHORT_NAME_WORDS = 3;
const PER_EXTRA_WORD = 0.4;
/** The share that a mention gets of another one's score when both point to the same aisle. */
const AGREEMENT = 0.35;
/** The share of its weight that is left to a mention which only describes the product. */
const ASIDE = 0.2;

const iconWeights = (weight: number, icons: IconKey[]) => icons.map((icon) => [icon, weight] as const);

const FOOD_ICON_WEIGHTS = new Map<IconKey, number>([
  ...iconWeights(WEIGHT.flavour, ['spice', 'herbs', 'extract', 'salt', 'sugar', 'honey', 'seeds', 'coconut', 'ice']),
  ...iconWeights(WEIGHT.ingredient, [
    'nuts',
    'dried-fruit',
    'chocolate',
    'milk',
    'eggs',
    'cheese',
    'butter',
    'cream',
    'rice',
    'beans',
    'oil',
    'oats',
    'olives',
    'nut-butter',
    'water',
    'ham',
    'salami',
    'spirits',
    'sandwich',
  ]),
  ...iconWeights(WEIGHT.dominant, [
    'ice-pop',
    'yogurt',
    'cereal',
    'soup',
    'pizza',
    'snack-bar',
    'chips',
    'crackers',
    'tea',
    'beer',
  ]),
  ['ice-cream', WEIGHT.telling],
]);

const AISLE_WEIGHTS: Partial<Record<Category, number>> = {
  produce: WEIGHT.flavour,
  meat: WEIGHT.ingredient,
  seafood: WEIGHT.ingredient,
  baby: WEIGHT.telling,
  pets: WEIGHT.telling,
};

const NON_FOOD: ReadonlySet<Category> = new Set([
  'household',
  'personal-care',
  'pharmacy',
  'baby',
  'pets',
  'hardware',
  'garden',
  'stationery',
  'other',
]);

/** Aisles whose brands sell nothing elsewhere, whatever the label goes on to say. */
const SPECIALIST_AISLES: ReadonlySet<Category> = new Set(['frozen', 'alcohol', 'baby', 'pets']);

/** Products whose names are as often packaging, a shape or a selling point of something else. */
const VAGUE =
  keySet(`rolls wraps loaves bowls plates dishes bucket skillet straws string ribbon flowers lavender sunflowers
  roses cocktails seeds sand pebbles logs bricks calcium zinc magnesium potassium vitamins probiotics collagen
  electrolytes formula blush tablets charcoal gifts hay fruit snacks drinks desserts alcohol meat cooler rope bleach
  foil skewers toast wings ranch butterscotch caramels teriyaki mousse nectar cacao tumblers`);
/** The same, except as the last word: a muffin pan is a pan, but pan bread is bread. */
const VAGUE_UNLESS_LAST = keySet(`kettle pans mugs spoons forks pads paper cards labels plants nails hooks belt coat
  jacket skirt foundation polish bulbs bins glitter books matches tools chalk clothes boots pens markers hammer`);
/** What a product is made into. Whatever comes before one of these is only what it is made of. */
const FORMS = keySet('seasoning extract rub powder paste purée puffs bars salt sugar honey');

/** Things that come in flavours, so that a fruit or a spice after one is not the head. */
const FLAVOURED: ReadonlySet<IconKey> = new Set([
  'water',
  'juice',
  'soda',
  'tea',
  'coffee',
  'chocolate',
  'yogurt',
  'ice-cream',
  'chips',
  'snack-bar',
  'candy',
  'popcorn',
  'crackers',
  'cookie',
  'cereal',
  'oats',
  'jam',
  'spirits',
  'nuts',
  'milk',
  'cheese',
]);

/** At the end of a long name these say how a thing is sold. In a short one they can be the thing ("bread bags"). */
const PACKAGING = keySet(`bags boxes jars cans tins cups trays bottles pots bowls containers baskets sacks jugs rolls
  sheets refills fillets filets cocktails leaves tablets plates dishes pouches loads`);

const OPENS_ASIDE = keySet('for with in without by from featuring plus');
/** "Bone in", "2 in 1" and the like open no aside. */
const BEFORE_PLAIN_IN = keySet('bone all 2 3 4 5 leave plug built stir mix');
const DESCRIBES_PREVIOUS = keySet(`flavor flavored flavour flavoured scent scented free style infused filled stuffed
  based fed smoked roasted glazed of added`);
const DENIES_NEXT = keySet('no non zero low reduced less without');

export function isFood(category: Category): boolean {
  return !NON_FOOD.has(category);
}

function brandWeight(category: Category): number {
  if (SPECIALIST_AISLES.has(category)) return WEIGHT.specialist;
  // A soap maker's "Oatmeal Cookie" is soap, but a cereal maker's is a cookie.
  return isFood(category) ? WEIGHT.brand : WEIGHT.telling;
}

function baseWeight({ entry: { category, iconKey }, kind, start, end }: Mention, keys: string[]): number {
  if (kind === 'brand') return brandWeight(category);
  if (kind === 'telling') return WEIGHT.telling;
  const word = end === start + 1 ? keys[start]! : '';
  if (FORMS.has(word) && kind === 'clue') return WEIGHT.ingredient;
  if (word && kind === 'clue') return WEIGHT.vague;
  if (VAGUE.has(word) || (VAGUE_UNLESS_LAST.has(word) && !endsClause(keys, end))) return WEIGHT.vague;
  if (iconKey === 'lettuce' && keys.includes('salad')) return WEIGHT.product;
  const usual = isFood(category) ? (FOOD_ICON_WEIGHTS.get(iconKey) ?? WEIGHT.product) : WEIGHT.dominant;
  return (AISLE_WEIGHTS[category] ?? usual) + (end - start - 1) * PER_EXTRA_WORD;
}

function endsClause(keys: string[], end: number): boolean {
  return /^(?:$|,|\d)/.test(keys[end] ?? '');
}

function isFlavourOf(product: Mention | undefined, { entry, start }: Mention, keys: string[]): boolean {
  if (product?.kind === 'product' && !isFood(product.entry.category) && product.end - product.start > 1) {
    return isFood(entry.category);
  }
  if (!product || !FLAVOURED.has(product.entry.iconKey) || FORMS.has(keys[start]!)) return false;
  return entry.category === 'produce'
    ? entry.iconKey !== 'lettuce'
    : FOOD_ICON_WEIGHTS.get(entry.iconKey) === WEIGHT.flavour;
}

function isDescription({ start, end }: Mention, keys: string[]): boolean {
  return DESCRIBES_PREVIOUS.has(keys[end] ?? '') || DENIES_NEXT.has(keys[start - 1] ?? '');
}

function opensAside(keys: string[], at: number): boolean {
  return OPENS_ASIDE.has(keys[at]!) && !(keys[at] === 'in' && BEFORE_PLAIN_IN.has(keys[at - 1]!));
}

/** Each mention's claim to be the head of the name. */
function scoreMentions(mentions: Mention[], keys: string[]): number[] {
  const scores: number[] = [];
  const short = keys.length <= SHORT_NAME_WORDS && !/\d/.test(keys.join(''));
  let last = -1;
  let inAside = false;
  let mainClauseOver = false;
  let at = 0;
  for (const [index, mention] of mentions.entries()) {
    for (; at < mention.start; at++) {
      if (keys[at] === CLAUSE_BREAK) inAside = false;
      else if (last >= 0 && opensAside(keys, at)) inAside = true;
      mainClauseOver ||= last >= 0 && (inAside || keys[at] === CLAUSE_BREAK);
    }
    at = mention.end;
    const aside = mention.kind !== 'brand' && (inAside || isDescription(mention, keys));
    scores.push(baseWeight(mention, keys) * (aside ? ASIDE : 1));
    const packaging = !short && mention.end === mention.start + 1 && PACKAGING.has(keys[mention.start]!);
    if (aside || packaging || mainClauseOver || mention.kind === 'brand') continue;
    if (!isFlavourOf(mentions[last], mention, keys)) last = index;
  }
  if (last >= 0) scores[last]! += short ? LAST_IN_SHORT_NAME : LAST_IN_LONG_NAME;
  return scores;
}

/** The entry that a name is about, of those that it mentions. */
export function chooseHead(all: Mention[], keys: string[]): Entry | undefined {
  const mentions = all.filter(({ start, end }) => !(PACKAGING.has(keys[start]!) && keys[end] === 'of'));
  const scores = scoreMentions(mentions, keys);
  const strongest = (among: (mention: Mention) => boolean, score = (index: number) => scores[index]!): number =>
    mentions.reduce((best, mention, at) => (among(mention) && (best < 0 || score(at) >= score(best)) ? at : best), -1);
  const withAgreement = (index: number): number => {
    const own = mentions[index]!;
    const ally = strongest((other) => other !== own && other.entry.category === own.entry.category);
    return scores[index]! + AGREEMENT * (scores[ally] ?? 0);
  };

  const head = mentions[strongest(() => true, withAgreement)];
  if (!head || head.kind === 'product') return head?.entry;
  // A brand or a clue settles the aisle, but a product named beside it has the truer picture.
  const product = strongest(({ kind, entry }) => kind === 'product' && entry.category === head.entry.category);
  return (scores[product] ?? 0) >= WEIGHT.ingredient ? mentions[product]?.entry : head.entry;
}
