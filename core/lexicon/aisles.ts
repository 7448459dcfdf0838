/** Aisle keys in the default walking order. `other` is not among them: it always comes last. */
export const AISLES = [
  'produce',
  'bakery',
  'deli',
  'meat',
  'seafood',
  'dairy',
  'pantry',
  'baking',
  'breakfast',
  'snacks',
  'drinks',
  'alcohol',
  'frozen',
  'household',
  'personal-care',
  'pharmacy',
  'baby',
  'pets',
  'hardware',
  'garden',
  'stationery',
] as const;

export type Aisle = (typeof AISLES)[number];
export type Category = Aisle | 'other';

export const CATEGORIES: readonly Category[] = [...AISLES, 'other'];
