import type { PhraseLists } from '../phrase-tree';

/** Words that are no product, but give the aisle away wherever they stand: nothing in the bakery has an SPF. */
export const TELLING_WORDS: PhraseLists = {
  produce: `
lettuce: chopped kit, salad blend
apple: cut fruit, fresh cut fruit`,
  deli: `
ham: deli sliced, deli fresh, wafer thin, oven roasted turkey, oven roasted chicken breast, smoked turkey breast,
  honey turkey, honey roasted turkey, thin sliced turkey, deli style turkey
sandwich: panino, sandwich wrap`,
  dairy: `
eggs: cage free, grade a, grade aa
milk: milkfat, ultra-filtered, ultra-pasteurized, dairy free milk, non-dairy beverage, soy beverage, almond beverage,
  oat beverage, coconut beverage, rice drink, almond drink, cream top
yogurt: on the bottom, yogurt alternative, nonfat greek, lowfat greek
cheese: cheese blend, cheese product, finely shredded`,
  pantry: `
can: chunk light, solid white, chili with beans, chili no beans, whole kernel, cream style, cut green beans,
  french style green beans, cling peaches, sliced peaches, peach halves, pear halves, french cut, pork n beans
soup: condensed soup, broth base, soup base, cream of potato, cream of broccoli, cream of asparagus, ready to serve
pasta: shells and cheese, pasta salad mix, dinner kit, pasta sides, macaroni product, enriched macaroni, bronze cut,
  durum wheat, spirals, al dente
rice: rice mix, rice sides
jar: cooking sauce, dipping sauce, spreadable fruit, pepper rings, dill spears, dill chips, kosher dills, baby dills,
  pouring sauce, finishing sauce
sauce-bottle: dressing and dip, dressing and marinade`,
  baking: `
spice: seasoning mix, seasoning blend, spice blend, garlic granules, onion granules, minced onion, spice mill
chocolate: baking bar, baking chips, baking cocoa, morsels
cake: decorating icing, gelatin dessert, scone mix, biscuit mix, cupcake mix, frosting mix, batter mix, crust mix,
  decors, jimmies, cake decorating, quick bread
extract: almond flavor, imitation vanilla`,
  snacks: `
chips: kettle cooked, flavored snacks, cheese snacks, corn snacks, corn puffs, potato crisps, tortilla rounds,
  nut thins, pretzel nuggets, pretzel bites, pita thins, party mix, popped, puffed snacks, chickpea snacks,
  roasted chickpeas, pea crisps
snack-bar: chewy bars, nutrition bars, oat bars, fruit and nut bars, cookie bars, meal bars, fiber bars,
  nut butter bars
candy: chewy candy, gummy candy, fun size, chocolate candy
chocolate: chocolate covered, chocolate coated, yogurt covered, peppermint bark, chocolate bark, chocolate squares,
  cocoa bar, cacao bar
dried-fruit: fruit flavored snacks, fruit strips, fruit twists, fruit rolls, freeze dried
nuts: nut mix, nut medley`,
  drinks: `
soda: thirst quencher
juice: juice drink, juice cocktail, juice blend, from concentrate, cold pressed juice, water enhancer, cocktail mix,
  cocktail mixer, pulp free, no pulp, with pulp, ready to drink, aloe vera drink, aloe drink, juice beverage,
  fruit drink, sparkling juice
water: water beverage, enhanced water, artesian
coffee: medium roast, dark roast, light roast, french roast, breakfast blend, arabica, hot cocoa mix, cocoa mix,
  whole bean, single serve cups
tea: tisane, caffeine free herbal, supplement tea`,
  alcohol: `
beer: brewery, brewing co, brewing company, malt beverage, abv
wine: red blend, cellars, winery, vineyards
sparkling-wine: brut
spirits: añejo, distillery`,
  frozen: `
frozen-bag: entrée, steamfresh, steamable, steam in bag, skillet meal, rice bowl, burrito bowl, breakfast bowl,
  power bowl, salisbury steak, orange chicken, sesame chicken, general tso's chicken, kung pao chicken,
  sweet and sour chicken, teriyaki chicken, butter chicken, chicken tikka masala, chicken alfredo, fettuccine alfredo,
  chicken parmesan, eggplant parmesan, swedish meatballs, beef stroganoff, palak paneer, saag paneer, mattar paneer,
  biscuit sandwiches, croissant sandwiches, muffin sandwiches, pocket sandwiches, veggie patties, noodle bowl,
  pasta bowl, pad thai bowl, cheesesteak, chik'n, meatless patties, meatless crumbles, egg and cheese,
  stuffed sandwiches, riced veggies, mini tacos, chicken tacos, beef tacos, suiza, cheddar bake, pasta bake,
  potato bake, ziti bake, stir fry meal, meal for two, family meal, stuffed shells, stuffed peppers, cordon bleu,
  pizza pockets, pizza snacks
fries: french fried potatoes, crinkle cut potatoes
fish-fillet: beer battered
ice-cream: dairy dessert, frozen dessert
ice-pop: fruit pops, frozen fruit bars, fudge pops, fudge bars, ice bars, juice pops, yogurt pops, cream pops,
  sorbet bars, gelato bars
pizza: rising crust, thin crust, stuffed crust`,
  household: `
spray-bottle: freshener, disinfecting, scented oil, plugins, automatic spray, air mist, multi-surface, odor eliminating,
  odor, odour, neutralizer, clean and shine, degreasing, limescale, mildew, soap scum, streak free, toilet bowl,
  room fragrance
detergent: laundry, softener, pacs, high efficiency, in-wash, fabric sheets, fabric care
dish-soap: dishwasher, dishwashing, dish spray
trash-bag: trash, garbage, tall kitchen, food scrap, compostable bags, flap tie
toilet-paper: toilet, ply, mega rolls, double rolls
pan: kitchenware, opener, slicer, cutter, timer, stopper, ice cream scoop, coffee grinder, spice grinder, juicer,
  zester, baster, trivet
cup: dinnerware, dispenser, organizer, organiser, party cups, hot cups, cold cups, airtight, microwave safe
light-bulb: watt
broom: mopping, sweeping, dusting, lint
sponge: scouring, non-scratch, microfiber, microfibre
candle: wick, soy wax`,
  'personal-care': `
shampoo: hair, styling, frizz, volumizing, scalp, keratin, clarifying, permanent color, permanent colour, color treated,
  sulfate free, extra hold, strong hold, curl defining, dandruff
lotion: skincare, skin care, sensitive skin, dry skin, skin oil, facial, spf, moisturizing, moisturising, anti-aging,
  anti-ageing, wrinkle, acne, cleansing, exfoliating, tanning, foot powder, foot scrub, hand and body, oily skin,
  normal skin, skin therapy, blemish, blackhead, pore, brightening, firming, broad spectrum, sunless
wipes: towelettes
soap: beauty bar, french milled, triple milled, foaming hand, bath bar, body bar
lipstick: lip, lash, eyelash, brow, eyebrow, manicure, cuticle, nail strengthener, nail color, nail colour, nail enamel,
  nail lacquer
toothpaste: denture, fluoride, whitening, anticavity, plaque, tartar control, cavity, gingivitis, oral rinse,
  enamel care
razor: shave, shaving, beard
deodorant: invisible solid, anti-perspirant, roll-on
pads: feminine, sanitary, menstrual, incontinence, ultra thin pads, overnight pads, daily liners, absorbency,
  flexi-wings
toothbrush: soft bristle, medium bristle`,
  pharmacy: `
pills: caplets, softgels, gelcaps, liqui-gels, veggie capsules, vegetarian capsules, chewable tablets, mcg, iu, relief,
  reliever, allergy, cough, flu, sinus, fever, heartburn, indigestion, headache, migraine, arthritis, nausea,
  constipation, diarrhea, diarrhoea, congestion, medicated, homeopathic, acid reducer, maximum strength, throat drops,
  thrush, liquid caps, liquicaps, liquid gels, severe cold, cold remedy, multi-symptom, non-drowsy, expectorant,
  analgesic, nsaid, coated tablets, effervescent tablets, pm tablets, stomach
vitamins: dietary supplement, multivitamin gummies, vitamin gummies, immune support, tincture, elderberry gummies,
  sleep gummies, probiotic gummies, vitamin c gummies, b-12, d3, sublingual, daily multi, multimineral, cfu,
  plant protein, plant based protein, protein supplement, joint support, joint health, amino acids,
  nutritional supplement
medicine-bottle: oral suspension, nasal, sore throat, itch, antifungal, eczema, hemorrhoid, verruca, ear wax, earwax
bandage: first aid, splint, wound, blister, adhesive bandages
thermometer: test kit`,
  baby: `
jar: stage 1, stage 2, stage 3, stage 4, 1st foods, 2nd foods, 3rd foods, 4 months, 6 months, 7 months, 4+ months,
  6+ months, 7+ months, 8+ months, 10+ months, 12+ months, for babies, for toddlers, 0-6 months, 0-12 months,
  6-12 months
pacifier: teething
diaper: little movers, little snugglers, swaddlers, baby dry, easy ups`,
  pets: `
pet-bowl: flea, hutch, rabbit pellets, rabbit treats, horse treats, adult formula, indoor formula, adult dry, dry food,
  wet food, feast in gravy, chunks in jelly, chunks in gravy, cuts in gravy, classic pâté, small breed, large breed,
  hairball
seeds: bird treats, wild bird
fish: for fish, tropical flakes, tropical fish, betta, koi`,
  hardware: `
hammer: galvanized, galvanised, sanding, pressure treated, zinc plated, carbide
screw: pvc, plumbing, fasteners, couplings, countersunk, npt, threaded, flange
screwdriver: hex, torx
paint: semi-gloss, low voc, primer sealer
plug: electrical, gfci, awg, detector`,
  garden: `
plant: gardening, lawn, potting, live plant
seeds: seeds for planting, for planting, for sowing
watering-can: pruning, slug, mower, grass killer, weed control
soil: cu ft, slow release`,
  stationery: `
notebook: college ruled, wide ruled, subject notebook, letter size, ream
pencil: ballpoint, rollerball, fine point, chisel tip, dry erase, medium point, washable markers, pre-sharpened`,
  other: `
plug: usb, bluetooth, wireless, iphone, ipad`,
};
