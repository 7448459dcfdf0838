import fc from 'fast-check';
import { placeName } from '.';
import { CATEGORIES } from './aisles';
import { ENTRIES } from './entries';
import { readGroups } from './phrase-tree';

/** For each rule, lines of `name = aisle` or `name = aisle icon`. */
const RULES = {
  'the head word decides': `
    gooseberry juice = drinks juice
    rhubarb yogurt = dairy yogurt
    taco meat = meat
    tomato seedlings = garden plant
    dice game = other toy
    something = other
    walnut paste = pantry jar
    muffin pans = household pan`,
  'modifiers move a product': `
    frozen okra = frozen
    frozen blueberries = frozen
    dog conditioner = pets dog-bone
    hot dog relish = pantry
    canned carrots = pantry can
    tin of pears = pantry can
    dried chervil = baking herbs
    dried papaya = snacks dried-fruit
    ground sage = baking spice
    ground goat = meat mince
    pickled okra = pantry jar
    Grilled Chicken with Wild Rice = frozen frozen-bag
    baby conditioner = baby
    baby parsnips = produce carrot`,
  'for, with, in and of only describe': `
    treats for the cat = pets cat
    grapes for lunch boxes = produce grapes
    hummus with pine nuts = deli dip
    peaches in light syrup = pantry can
    bone in lamb steaks = meat
    bag of lemons = produce lemon`,
  'a label may put flavour, size and packaging last': `
    Sparkling Water Grapefruit = drinks water
    Ice Cream Salted Caramel Brownie = frozen ice-cream
    Hillside Farm Mandarins 3 lb Bag = produce orange
    Acme, Whole Milk, 1 Gallon = dairy milk
    Shea Sugar Scrub Moroccan Rose = personal-care
    Wild Flounder Fillets 16 oz = seafood`,
  'a brand or a telling word gives the aisle away': `
    Doritos Nacho Cheese = snacks chips
    Stouffer's Macaroni & Cheese = frozen
    Purina Chicken & Rice = pets
    Quaker Lightly Salted Rice Cakes = snacks crackers
    Arm & Hammer Pure Baking Soda = baking
    Children's Allergy Relief Liquid Cherry = pharmacy
    Stage 2 Apple Spinach Pouch = baby`,
  'a plain word is not taken for a brand': `
    young spinach = produce
    Young Green Jackfruit = produce
    native oysters = seafood
    wall clock = other`,
  'small slips are forgiven': `
    brocoli = produce broccoli
    avacado = produce avocado
    mozarella = dairy cheese
    shampooo = personal-care shampoo
    tomatoe = produce tomato
    peanutbutter = pantry nut-butter
    pop corn = snacks popcorn`,
  'a plural can be another product': `
    pepper = baking spice
    peppers = produce bell-pepper
    mint = produce herbs
    mints = snacks candy
    rosé = alcohol wine
    roses = garden flower`,
};

describe.each(Object.entries(RULES))('%s', (_rule, lines) => {
  test.each(lines.trim().split(/\n\s*/))('%s', (line) => {
    const [name, expected] = line.split(' = ');
    const [category, iconKey = expect.any(String)] = expected.split(' ');
    expect(placeName(name)).toEqual({ category, iconKey });
  });
});

test('places every entry where the lexicon has it, in any case', () => {
  const misplaced = readGroups(ENTRIES).flatMap(({ phrases, category, iconKey }) =>
    phrases.filter((phrase) =>
      [phrase, phrase.toUpperCase()].map(placeName).some((got) => got.category !== category || got.iconKey !== iconKey),
    ),
  );
  expect(misplaced).toEqual([]);
});

test.each(['', '  ', 'xyzzy', '🎈', '牛奶', ',,(', '__proto__', 'constructor', 'toString'])('%j is "other"', (name) => {
  expect(placeName(name)).toEqual({ category: 'other', iconKey: 'aisle-other' });
});

test('any text gets an aisle', () => {
  const word = fc.constantFrom('milk', 'for', 'in', 'of', 'dog', 'frozen', 'Dawn', ',', '(', '&', '2', 'bag', 'spf');
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(word).map((words) => words.join(' ')),
  );
  fc.assert(
    fc.property(text, (name) => CATEGORIES.includes(placeName(name).category)),
    { seed: 1, numRuns: 2000 },
  );
});
