export const BREAKFAST = `
cereal: cereal, breakfast cereal, granola, muesli, corn flakes, cornflakes, bran flakes, bran, wheat bran, wheat germ,
  puffed rice, puffed wheat, shredded wheat, raisin bran, Cheerios, Honey Nut Cheerios, Frosted Flakes, Frosties,
  Froot Loops, Fruit Loops, Lucky Charms, Cinnamon Toast Crunch, Rice Krispies, Special K, Cap'n Crunch, Captain Crunch,
  Cocoa Puffs, Coco Pops, Cocoa Pebbles, Fruity Pebbles, Corn Pops, Apple Jacks, Chex, Rice Chex, Kix, Trix, Wheaties,
  Grape-Nuts, Honey Bunches of Oats, Mini-Wheats, Frosted Mini-Wheats, Golden Grahams, Reese's Puffs, All-Bran,
  Weetabix, Weet-Bix, Shreddies, Crunchy Nut, Alpen, Kashi, Fruit and Fibre, kids cereal, oat bran cereal, bran cereal,
  Corn Chex, Honey Smacks, Honeycomb cereal, Cookie Crisp, Life cereal, Puffins, Krave, Oatibix, Sugar Puffs,
  Rice Bubbles, Golden Nuggets
oats: oats, oatmeal, rolled oats, old-fashioned oats, quick oats, steel-cut oats, jumbo oats, instant oats,
  instant oatmeal, overnight oats, porridge, porridge oats, oat bran, oat flakes, Quaker Oats, Ready Brek,
  Cream of Wheat, farina, grits, congee, old-fashioned rolled oats, quick-cooking oats, pinhead oats, oat groats,
  barley flakes, rye flakes, spelt flakes, stone-ground grits
pancakes: pancakes, pancake mix, waffle mix, scotch pancakes, french toast, Pop-Tarts, poptarts, toaster pastries,
  Kodiak Cakes
honey: syrup, maple syrup, pure maple syrup, pancake syrup
snack-bar: breakfast bars, cereal bars, breakfast biscuits, Belvita, Nutri-Grain bars, Carnation Instant Breakfast
`;
