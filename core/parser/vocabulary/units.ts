import { entries } from './format';

/** A line is `how it is shown: other spellings`. `one/many` is for a unit that has a plural. */
const MEASURES = `
lb: lbs pound pounds #
oz: ozs ounce ounces
g: gr gm gms gram grams gramme grammes
kg: kgs kilo kilos kilogram kilograms
mg: milligram milligrams
l: ltr ltrs liter liters litre litres
ml: mls milliliter milliliters millilitre millilitres
cl: centilitre centilitres
dl: decilitre decilitres
tsp: tsps teaspoon teaspoons
tbsp: tbsps tbs tbl tbls tblsp tablespoon tablespoons
gallon/gallons: gal gals
quart/quarts: qt qts
pint/pints: pt pts
dsp: dessertspoon dessertspoons
cup/cups: c
mcg: microgram micrograms
iu:
count: ct
dozen: doz dozens`;

/** A length is more often part of a name ("9 inch pie crust") than an amount ("2 m of rope"). */
const LENGTHS = `
inch/inches:
cm: centimeter centimeters centimetre centimetres
mm:
m: meter meters metre metres
ft: foot feet
yard/yards: yd yds`;

const regular = (words: string): string => words.replace(/(\w+)\s*/g, '$1/$1s:\n');

const CONTAINERS = `
package/packages: pkg pkgs
packet/packets: pkt pkts
pack/packs: pk pks pck
piece/pieces: pc pcs
bottle/bottles: btl btls
loaf/loaves: loafs
box/boxes:
bunch/bunches:
pinch/pinches:
dash/dashes:
pouch/pouches:
splash/splashes:
${regular(`bag ball bar basket block bucket bulb bundle can canister carton case clove container crate cube drop ear
envelope handful head jar jug keg knob link log multipack pair pot punnet rack rasher ream rib roll sachet
sack scoop set sheet slab sleeve slice sprig stalk stem stick strip tin tray tub tube wedge wheel`)}`;

/** These count only before a food: "2 fillets salmon", but not "2 shot glasses". */
const PORTIONS = `
glass/glasses:
leaf/leaves:
${regular('blade bowl brick fillet ladle lobe mug pod shot spear spoon spoonful square tablet thumb')}`;

export interface Unit {
  kind: 'measure' | 'length' | 'container' | 'portion';
  one: string;
  many: string;
  /** A full stop after this spelling ends no sentence. */
  abbreviated: boolean;
}

function spellings(lines: string, kind: Unit['kind']): [string, Unit][] {
  return entries(lines).flatMap((line) => {
    const [shown = '', others = ''] = line.split(':');
    const [one = '', many = one] = shown.split('/');
    return [one, many, ...others.split(' ').filter(Boolean)].map((word): [string, Unit] => {
      const abbreviated = /^(?:[^aeiou]+|ozs?|gals?|doz)$/.test(word);
      return [word, { kind, one, many, abbreviated }];
    });
  });
}

export const UNIT_SPELLINGS: ReadonlyMap<string, Unit> = new Map([
  ...spellings(MEASURES, 'measure'),
  ...spellings(LENGTHS, 'length'),
  ...spellings(CONTAINERS, 'container'),
  ...spellings(PORTIONS, 'portion'),
]);

/** Units that are things to buy as well, and the products that are counted in them. */
export const UNITS_THAT_ARE_PRODUCTS = {
  roll: ['paper', 'towel', 'foil', 'tape', 'film', 'wrap', 'roll', 'bag'],
  clove: ['garlic'],
  rib: ['celery'],
  envelope: ['yeast', 'gelatin', 'mix'],
  sheet: ['pastry', 'nori', 'paper', 'gelatine', 'filo', 'phyllo'],
};

/** They fall away before a number. */
export const APPROXIMATIONS = `about, around, roughly, approx, approximately, at least, at most, up to, maybe, like, just,
only, ~, ≈, ca, circa, qty, quantity, a total of, a good, scant, heaping, generous, min, max,
(grated|finely grated|) (juice|zest|zest and juice|juice and zest) (of|from)`;
