// What a recognizer gets wrong. A pair reads `heard: meant`.

/** repair/small-words.ts says where each list applies. */
export const ALIKES = {
  add: '(at|had|ad|as|that|bad|and): add',
  opening: `(by|bye): buy, (pickup|pickup's|pickups|pick off): pick up, (were|wear|where) out: we're out,
without of: we're out of,
i knead: i need, we (knead|neat|named|knee|meet): we need, (weenie|weeny): we need, (ad|gad): add,
(we|we're) round of: we're out of, we round (off|out of): we ran out of, (where|were) (how|at) of: we're out of`,
  amount: `ahead of: a head of, (have|hef|haff) a pound: half a pound, have a dozen: half a dozen,
have a gallon: half a gallon, have a kilo: half a kilo, (a|the|it) (doesn't|dosen|does in) (exist|x): a dozen eggs,
(a|the) (doesn't|dosen|does in): a dozen, half the pound: half a pound, half the dozen: half a dozen`,
  and: '(in|an|n|end|on): and',
  unit: `(rams|brams|brands|grands|grants|graham's): grams, (leaders|laters|litters|letters): liters,
(leader|later|litter): liter,
(cons|cams|hands): cans, (cotton|cartoon|curtain|garden): carton, pond: pound, ponds: pounds,
(gill|keel|killer): kilo, (low|love|lobe): loaf`,
  product: `flower: flour, stake: steak, (pairs|paris): pears, leaks: leeks, beats: beets, muscles: mussels,
(meet|mete): meat, (jamb|gem): jam, t: tea, catch up: ketchup, let us: lettuce`,
  kind: `(insulted|assaulted|unsolved|unsorted): unsalted, (brow|frown): brown, (creek|geek|greet): greek`,
  percent: '(person|persons): percent',
  number:
    '(for|fore|fur): four, (to|too): two, (ate|aid|hate): eight, won: one, (tree|free): three, (sex|sick|zix): six, (tan|den|tin|tend): ten, (whale|elve|welve): twelve',
};

/** What an odd word before "of" may have been: "a bank of rice". */
export const COMMON_UNITS = `
bag, bags, box, bottle, bottles, jar, can, cans, pack, bunch, head, loaf, carton, gallon, pound, pounds,
kilo, grams, liters, packs`;

/** `word: how it is said`, where the spelling misleads. */
export const RESPELLINGS = `
bread: bred, pears: pairs, steak: stake, honey: hunny, sugar: shuger, onions: unyuns, lettuce: letus, salmon: samun,
thyme: time, tortilla: torteeya, tortillas: torteeyas, croissants: kwasonts, quinoa: keenwa, tissues: tishoos,
mozzarella: motsarela, pizza: peetsa, zucchini: zookeeny, spinach: spinich, cucumbers: kyookumbers, oranges: orinjes,
sausages: sosijes, bandages: bandijes, sponges: spunjes, ginger: jinjer, detergent: deterjent, flour: flower,
dough: doe, cough: coff, whole: hole, juice: joos, lotion: loshun, conditioner: cundishuner, softener: sofener,
ibuprofen: eyebyooprofen, pharmacy: farmasy, pear: pair, x: egs, ex: egs, muscles: mussels, plumbs: plums, bury: berry,
source: sauce, bear: beer, soul: sole, bagels: baygels, baguettes: bagets, almonds: aamunds, yogurt: yogert, penne: penay,
mayonnaise: mayonase, parmesan: parmezon, biscuits: biskits, breasts: brests, breadcrumbs: bredcrums, heavy: hevy,
sourdough: sourdoe, fillets: filits, thighs: thize, rye: rie, oil: oyl, vegetable: vejtabel, vegetables: vejtabels,
jalapenos: halapenyos, gnocchi: nyoki, courgettes: korjets, aubergine: oberjeen, allergy: alerjy, cauliflower: coliflower,
chocolate: choklit, cabbage: cabij, cottage: cotij, garbage: garbij, kiwis: keewees, hummus: humus, barbecue: barbikyoo`;

/** What most lists are made of. A mishearing is repaired towards these, and two of them side by side are two items. */
export const EVERYDAY = `
milk, eggs, bread, butter, cheese, yogurt, cream, sour cream, cream cheese, heavy cream, half and half, cottage cheese,
cheddar, mozzarella, parmesan, margarine, oat milk, almond milk, whole milk, greek yogurt, apples, bananas, oranges,
lemons, limes, grapes, strawberries, blueberries, raspberries, peaches, pears, watermelon, pineapple, avocados,
tomatoes, potatoes, sweet potatoes, onions, garlic, ginger, carrots, celery, lettuce, spinach, kale, broccoli,
cauliflower, cabbage, cucumbers, zucchini, mushrooms, bell peppers, green beans, asparagus, peas, corn, cilantro,
parsley, basil, chicken, chicken breasts, chicken thighs, beef, ground beef, ground turkey, pork, pork chops, steak,
bacon, ham, turkey, sausages, hot dogs, salmon, shrimp, tuna, tofu, hummus, rice, pasta, spaghetti, noodles, flour,
sugar, brown sugar, salt, pepper, black pepper, cinnamon, baking soda, baking powder, olive oil, vinegar, ketchup,
mustard, mayonnaise, mayo, soy sauce, hot sauce, pasta sauce, tomato sauce, salsa, pickles, olives, black beans,
chickpeas, lentils, chicken broth, peanut butter, jelly, jam, honey, maple syrup, cereal, oatmeal, granola,
granola bars, bagels, tortillas, muffins, croissants, whole wheat bread, mac and cheese, chips, tortilla chips,
salt and vinegar chips, crackers, cookies, pretzels, popcorn, almonds, chocolate, ice cream, frozen peas, frozen pizza,
coffee, tea, orange juice, apple juice, soda, sparkling water, beer, wine, red wine, white wine, toilet paper,
paper towels, napkins, tissues, trash bags, aluminum foil, dish soap, laundry detergent, detergent, bleach, sponges,
batteries, light bulbs, shampoo, conditioner, soap, hand soap, body wash, toothpaste, toothbrush, deodorant, razors,
floss, mouthwash, sunscreen, ibuprofen, aspirin, vitamins, diapers, baby wipes, dog food, cat food, cat litter,
chocolate chips, vanilla extract, tea bags, smoked salmon, notebook, pencils, glue sticks, duct tape, plums, cherries,
mangoes, kiwis, melon, leeks, shallots, scallions, red onions, green onions, peppers, radishes, beets, eggplant,
arugula, rosemary, thyme, mint, oregano, cumin, paprika, vanilla, yeast, chili powder, feta, brie, cheddar cheese,
swiss cheese, whipped cream, croissants, english muffins, hot dog buns, hamburger buns, pita bread, white bread,
waffles, pancake mix, french fries, fish sticks, pizza, pizza dough, salami, pepperoni, chicken wings, brown rice,
quinoa, beans, soup, tomato paste, coconut milk, vegetable oil, salad dressing, potato chips, peanuts, walnuts, cashews,
raisins, dark chocolate, lemonade, juice, water, green tea, coffee filters, paper plates, plastic wrap, fabric softener,
dryer sheets, shaving cream, lotion, cotton balls, bandages, cough drops, cough syrup, dog treats, envelopes, stamps,
candles`;

/** The other products that a mishearing can be repaired to, which takes a closer match. */
export const COMMON = `
apricots, nectarines, blackberries, cranberries, clementines, tangerines, grapefruit, cantaloupe, honeydew, pomegranate,
papaya, figs, coconut, artichokes, parsnips, turnips, fennel, pumpkin, okra, chard, bok choy, brussels sprouts,
butternut squash, cherry tomatoes, baby carrots, baby spinach, romaine lettuce, iceberg lettuce, mixed greens,
red peppers, green peppers, jalapenos, spring onions, courgettes, aubergine, sweetcorn, snap peas, bean sprouts, dill,
chives, sage, coriander, soy milk, skim milk, buttermilk, chocolate milk, coffee creamer, whipping cream, goat cheese,
feta cheese, string cheese, blue cheese, shredded cheese, parmesan cheese, ricotta, gouda, provolone, halloumi, kefir,
unsalted butter, plain yogurt, vanilla yogurt, egg whites, sourdough, sourdough bread, rye bread, brown bread, garlic bread,
baguettes, dinner rolls, burger buns, donuts, cupcakes, crumpets, biscuits, ciabatta, corn tortillas, flour tortillas,
chicken drumsticks, chicken nuggets, chicken legs, ground pork, roast beef, lamb chops, pork ribs, meatballs, burgers,
chorizo, prosciutto, sliced turkey, sliced ham, salmon fillets, cod, tilapia, prawns, scallops, mussels, sardines,
anchovies, penne, macaroni, linguine, lasagna, ravioli, tortellini, gnocchi, ramen, couscous, white rice, jasmine rice,
basmati rice, kidney beans, baked beans, pinto beans, refried beans, canned tomatoes, diced tomatoes, crushed tomatoes,
tomato soup, chicken soup, chicken noodle soup, chicken stock, beef broth, vegetable broth, canola oil, sesame oil,
coconut oil, sunflower oil, cooking spray, balsamic vinegar, apple cider vinegar, white vinegar, barbecue sauce,
fish sauce, worcestershire sauce, sriracha, ranch dressing, relish, capers, pesto, tahini, guacamole, applesauce,
almond butter, strawberry jam, grape jelly, marmalade, breadcrumbs, croutons, powdered sugar, cornstarch, cocoa powder,
cake mix, frosting, sprinkles, marshmallows, nutmeg, turmeric, curry powder, garlic powder, onion powder, bay leaves,
sea salt, sesame seeds, chia seeds, sunflower seeds, oats, rolled oats, corn flakes, muesli, pancakes, protein bars,
pistachios, pecans, hazelnuts, pine nuts, trail mix, rice cakes, graham crackers, chewing gum, candy, milk chocolate,
vanilla ice cream, frozen berries, frozen corn, frozen spinach, frozen vegetables, popsicles, dumplings, hash browns,
coffee beans, ground coffee, black tea, iced tea, hot chocolate, cranberry juice, grape juice, lemon juice, ginger ale,
root beer, club soda, tonic water, bottled water, coconut water, kombucha, cider, vodka, whiskey, tequila, champagne,
prosecco, garbage bags, bin bags, sandwich bags, freezer bags, parchment paper, tin foil, cling film, kitchen roll,
toilet roll, paper cups, dishwasher tablets, dishwasher detergent, washing up liquid, glass cleaner, toilet cleaner,
stain remover, air freshener, disinfectant, rubber gloves, matches, charcoal, toothpicks, hand sanitizer, dental floss,
lip balm, cotton swabs, shower gel, face wash, moisturizer, hair spray, hair ties, nail polish, razor blades, tampons,
contact solution, bug spray, allergy medicine, cold medicine, paracetamol, antacids, eye drops, thermometer, melatonin,
multivitamins, fish oil, baby formula, baby food, nappies, cat treats, bird seed, fish food, printer paper, printer ink,
wrapping paper, birthday card, masking tape, super glue, sticky notes, scissors, markers, crayons, pens, nails, screws,
sandpaper, extension cord, potting soil, fertilizer, nail clippers, glue sticks, rubber bands, flea collar, miso paste,
notebook, paper clips, index cards, highlighters, staples, coffee pods, ice cubes, ice, almond flour, bread flour,
maple bacon,
cream soda, pepper jack, egg noodles, rice noodles, rice vinegar, peanut oil, green olives, dill pickles, dijon mustard,
curry paste, chili powder, chili flakes, pumpkin seeds, dried fruit, fruit snacks, pop tarts, cheese sticks, hand cream,
body wash, body lotion, hair gel, cotton buds, makeup remover, nail file, cold brew, energy drinks, shoe polish,
oven cleaner,
drain cleaner, wood glue, paint brushes, light switch, grass seed, dog biscuits, pork belly, lamb mince, smoked salmon,
crab cakes, turkey bacon, sweet corn, snow peas, bread rolls, toothbrush, dishwasher pods, a dozen eggs,
a loaf of bread, a gallon of milk`;
