import type { Category } from './aisles';
import type { IconKey } from './icon-keys';
import { keySet } from './keys';
import type { Mention } from './mentions';

/**
 * How likely a thing is to be what a name is about, and not its flavour, scent or packaging. Labels put the flavour on
 * either side ("Strawberry Yogurt", "Yogurt Strawberry"), so word order alone can't tell.
 */
export const WEIGHT = {
  vague: 0.6,
  flavour: 1,
  ingredient: 2,
  product: 3,
  brand: 3.8,
  dominant: 4,
  telling: 5,
  specialist: 6,
};
const PER_EXTRA_WORD = 0.4;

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
  electrolytes formula blush tablets charcoal gifts hay fruit desserts alcohol meat cooler rope bleach
  foil skewers toast wings ranch butterscotch caramels teriyaki mousse nectar cacao tumblers`);
/** The same, except as the last word: a muffin pan is a pan, but pan bread is bread. */
const VAGUE_UNLESS_LAST =
  keySet(`snacks drinks kettle pans mugs spoons forks pads paper cards labels plants nails hooks belt coat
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

export function isFood(category: Category): boolean {
  return !NON_FOOD.has(category);
}

function brandWeight(category: Category): number {
  if (SPECIALIST_AISLES.has(category)) return WEIGHT.specialist;
  // A soap maker's "Oatmeal Cookie" is soap, but a cereal maker's is a cookie.
  return isFood(category) ? WEIGHT.brand : WEIGHT.telling;
}

export function baseWeight({ entry: { category, iconKey }, kind, start, end }: Mention, keys: string[]): number {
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

/** Whether a mention only gives the flavour or scent of the product before it. */
export function isFlavourOf(product: Mention | undefined, { entry, start }: Mention, keys: string[]): boolean {
  if (product?.kind === 'product' && !isFood(product.entry.category) && product.end - product.start > 1) {
    return isFood(entry.category);
  }
  if (!product || !FLAVOURED.has(product.entry.iconKey) || FORMS.has(keys[start]!)) return false;
  return entry.category === 'produce'
    ? entry.iconKey !== 'lettuce'
    : FOOD_ICON_WEIGHTS.get(entry.iconKey) === WEIGHT.flavour;
}
