import type { PhraseLists } from '../phrase-tree';

/**
 * Words and phrases that say what kind of thing a name is, but that the parser must not take for an item: they are
 * adjectives too, or say too little alone. Same format as the entries.
 */
export const CLUE_WORDS: PhraseLists = {
  produce: `
leafy-greens: greens, leaves, shoots, produce
carrot: roots, stir fry, florets
herbs: sprigs`,
  bakery: `
bread: bakery, batch, cob, thins, toastie, rye, multigrain
cake: bakes, traybake, loaf cake, sponge pudding, mini rolls`,
  deli: `
ham: deli
dip: spread`,
  meat: `
steak: roast, loin, shank, shoulder, joint, rump, chuck, fillets, filets, wild game, bones, hocks, belly, butcher
chicken: breasts, tenders, hens, fryer
sausage: links, wurst`,
  seafood: `
fish: wild caught, sushi grade`,
  dairy: `
aisle: dairy
cheese: swiss, singles, shreds, curd
cream: creme
milk: shakes`,
  pantry: `
jar: paste, purée, glaze, concentrate
can: canned, tinned, cans, tins
oil: fat, drippings
pasta: shells, elbows
rice: pilaf, wheat, crumbs, mashed potatoes, mash, groats
soup: chicken noodle`,
  baking: `
flour: mix, powder, meal, batter, coating, dough, baking
spice: rub, grinder, ground spice
extract: essence, coloring, colouring
cake: topping, filling`,
  breakfast: `
cereal: flakes, clusters, loops, hoops, krispies, breakfast, hot cereal, oat cereal, o's`,
  snacks: `
snack-bar: bars, bites, fruit bars
chips: puffs, twists, curls
candy: treats, chews, drops, gummi, sours, suckers, sugar free gum
crackers: sandwich crackers, snack crackers, cheese crackers, grahams`,
  drinks: `
soda: pop, sparkling, fizz, energy, zero sugar soda
juice: punch
coffee: house blend, brew
tea: infusion`,
  alcohol: `
beer: brewing, draught, bitter, tripel, kölsch, bock
wine: blanc, noir, rouge, rosso, vino, reserva, grenache
spirits: proof`,
  frozen: `
frozen-bag: frozen, dinner, pockets
ice-cream: cones`,
  household: `
spray-bottle: spray, cleaning, remover, repellent, household
detergent: loads, fabric
trash-bag: bags, sacks, liners, drawstring
sponge: cloths, brushes, scrubs
cup: cups, glasses, containers, jars, bottles, lids, trays, baskets, boxes, holders, racks, jugs, pitcher, mats,
  filters
pan: pots, press, mold, mould, kitchen
broom: traps, sweeper, sink, refills
clothes: sheets
battery: alkaline, volt
light-bulb: led`,
  'personal-care': `
shampoo: wash, gel, bath, shower, rinse, tea tree
lotion: skin, face, body, balm, mask, mist, beauty, hygiene
lipstick: palette
toothpaste: dental, teeth, tooth
razor: blades, trimmer
deodorant: fragrance
cotton-swab: swabs`,
  pharmacy: `
pills: capsules, chewables, mg, pain, remedy, extra strength, sleep
vitamins: herbal supplement, immune, whey
medicine-bottle: solution, eye, ear, throat
bandage: patches, brace
thermometer: test, monitor`,
  baby: `
aisle: baby, infant, toddler, newborn, nursing`,
  pets: `
pet-bowl: pet, tick, cage, feed
dog-bone: dog, puppy
cat: cat, kitten`,
  hardware: `
hammer: saw, wood, boards, steel, hardware
screwdriver: bits, cordless, phillips
screw: pipe, fittings, locks, keys, chain, knobs, handles, tacks, springs
paint: stain, enamel, satin, rollers
glue: adhesive, filler, sealer, silicone
plug: wire, cord, switch, outlet, alarm
spray-bottle: car, auto, tires, tyres`,
  garden: `
plant: garden, trees, bushes, grass, patio, outdoor, potted, stakes, pond
flower: blooms, blossoms
watering-can: weeds, watering, pool
soil: pellets`,
  stationery: `
notebook: ruled, notes, files, dividers, office, school
pencil: cartridges, art, craft
scissors: clips, pins
envelope: mailers, postage
gift: bows`,
  other: `
clothes: dress, vest, tops, tees, suit, men's, women's, watch
toy: games, balls, figures, plush, party
plug: cables, adapter, phone, tv, machine, fan, heater, clock
aisle: tickets`,
};
