import type { Category } from './aisles';
import type { IconKey } from './icon-keys';
import { keySet } from './keys';
import { covers, type Mention } from './mentions';
import type { Placement } from './phrase-tree';
import { isFood } from './weights';

/** A word that moves a product to another aisle. `move` gives nothing for a product that the word leaves in place. */
interface Modifier {
  words: ReadonlySet<string>;
  move: (head: Placement) => Placement | undefined;
}

export const FRUIT: ReadonlySet<IconKey> = new Set([
  'apple',
  'pear',
  'banana',
  'orange',
  'lemon',
  'lime',
  'grapes',
  'strawberry',
  'blueberries',
  'cherries',
  'peach',
  'plum',
  'melon',
  'watermelon',
  'pineapple',
  'mango',
  'kiwi',
  'coconut',
]);
const SEASONING: ReadonlySet<IconKey> = new Set([
  'herbs',
  'chili',
  'ginger',
  'garlic',
  'onion',
  'bell-pepper',
  'spring-onion',
]);
const FRESH: ReadonlySet<Category> = new Set(['produce', 'meat', 'seafood', 'deli']);
/** Aisles where "baby" means small, or names a flavour. */
const NOT_FOR_BABIES: ReadonlySet<Category> = new Set([
  ...FRESH,
  'bakery',
  'dairy',
  'pantry',
  'alcohol',
  'pharmacy',
  'garden',
  'pets',
  'frozen',
  'stationery',
]);

const to = (category: Category, iconKey: IconKey): Placement => ({ category, iconKey });
const isSeasoning = ({ category, iconKey }: Placement): boolean => category === 'produce' && SEASONING.has(iconKey);

function forPets(words: string, iconKey: IconKey): Modifier {
  // "Pet stain remover" and "pet hair roller" clean the house.
  const cleansHouse = (head: Placement) => head.iconKey === 'broom' || head.iconKey === 'detergent';
  return { words: keySet(words), move: (head) => (cleansHouse(head) ? undefined : to('pets', iconKey)) };
}

/** What only a can's label says of fruit, vegetables or fish. */
const CANNED = /\bin (?:\S+ ){0,3}(?:brine|syrup|juice|water|oil|tomato sauce)\b|\bno salt added\b|\blow sodium\b/;

/** The first one that moves the product wins. */
const MODIFIERS: Modifier[] = [
  forPets('dog doggy puppy canine', 'dog-bone'),
  forPets('cat kitten kitty feline', 'cat'),
  forPets('pet hamster gerbil ferret guinea parakeet parrot budgie reptile aquarium', 'pet-bowl'),
  {
    words: keySet('infant toddler newborn'),
    move: ({ category, iconKey }) =>
      category === 'baby' || category === 'pharmacy' ? undefined : to('baby', isFood(category) ? 'jar' : iconKey),
  },
  {
    words: keySet('baby'),
    move: ({ category, iconKey }) => (NOT_FOR_BABIES.has(category) ? undefined : to('baby', iconKey)),
  },
  {
    words: keySet('frozen'),
    move: ({ category, iconKey }) => (isFood(category) ? to('frozen', iconKey) : undefined),
  },
  {
    words: keySet('canned tinned can tin'),
    move: ({ category }) => (FRESH.has(category) ? to('pantry', 'can') : undefined),
  },
  {
    words: keySet('pickled jarred jar marinated preserved fermented'),
    move: ({ category }) => (category === 'produce' || category === 'dairy' ? to('pantry', 'jar') : undefined),
  },
  {
    words: keySet('dried dehydrated sundried candied crystallized crystallised'),
    move: (head) => {
      if (isSeasoning(head)) return to('baking', head.iconKey === 'herbs' ? 'herbs' : 'spice');
      if (head.category !== 'produce' && head.category !== 'seafood') return undefined;
      return FRUIT.has(head.iconKey) ? to('snacks', 'dried-fruit') : to('pantry', head.iconKey);
    },
  },
  {
    words: keySet('ground powdered granulated rubbed'),
    move: (head) => (isSeasoning(head) || head.iconKey === 'nuts' ? to('baking', 'spice') : undefined),
  },
  {
    words: keySet('crushed cracked'),
    move: ({ iconKey }) => (iconKey === 'chili' ? to('baking', 'spice') : undefined),
  },
  {
    words: keySet('ground minced'),
    move: ({ category }) => (category === 'meat' ? to('meat', 'mince') : undefined),
  },
  {
    words: keySet('deli lunchmeat rotisserie'),
    move: ({ category }) => (category === 'meat' ? to('deli', 'ham') : undefined),
  },
  {
    words: keySet('breaded battered'),
    move: ({ category, iconKey }) => (FRESH.has(category) ? to('frozen', iconKey) : undefined),
  },
  {
    words: keySet('fresh'),
    move: ({ category, iconKey }) =>
      category === 'baking' && iconKey === 'herbs' ? to('produce', 'herbs') : undefined,
  },
];

/** The words that are free to modify: none from a brand or a longer phrase, like the dog of "hot dog", but "frozen". */
function looseKeys(keys: string[], mentions: Mention[]): string[] {
  const bound = mentions.filter(({ kind, start, end }) => kind === 'brand' || (kind === 'product' && end - start > 1));
  return keys.filter((key, at) => key === 'frozen' || !bound.some((mention) => covers(mention, at)));
}

const STARCHES: ReadonlySet<IconKey> = new Set(['rice', 'pasta', 'noodles']);

/** Meat with rice or pasta, or pasta with meat, is a ready meal. */
function isReadyMeal(head: Placement, keys: string[], mentions: Mention[]): boolean {
  const isMeat = ({ category }: Placement) => category === 'meat' || category === 'seafood';
  const isStarch = ({ iconKey }: Placement) => STARCHES.has(iconKey);
  const served = keys.indexOf('with');
  const sides = mentions.filter(({ start }) => served >= 0 && start > served).map(({ entry }) => entry);
  return isMeat(head) ? sides.some(isStarch) : head.category === 'pantry' && isStarch(head) && sides.some(isMeat);
}

/** Moves a product by the words around it: frozen peas, dog shampoo, peaches in syrup. */
export function applyModifiers(head: Placement, keys: string[], mentions: Mention[]): Placement {
  const loose = looseKeys(keys, mentions);
  for (const { words, move } of MODIFIERS) {
    const moved = loose.some((key) => words.has(key)) && move(head);
    if (moved) return moved;
  }
  if (isReadyMeal(head, keys, mentions)) return to('frozen', 'frozen-bag');
  const cannable = head.category === 'produce' || head.category === 'seafood';
  return cannable && CANNED.test(keys.join(' ')) ? to('pantry', 'can') : head;
}
