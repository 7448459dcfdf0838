// What a recognizer gets wrong. A pair reads `heard: meant`.

/** Words that sound exactly alike. Applied only where the heard word is a whole item. */
export const SOUND_ALIKES = `
serial: cereal, leaks: leeks, leak: leek, pairs: pears, pair: pear, time: thyme, meet: meat, stake: steak,
stakes: steaks, beats: beets, bred: bread, whine: wine, tee: tea, muscles: mussels, carats: carrots, karats: carrots,
chilly: chili, plumbs: plums, bury: berry, doe: dough, moose: mousse, currents: currants, source: sauce, peace: peas,
bear: beer, soul: sole, bree: brie, x: eggs, ex: eggs, serials: cereals`;

/** Applied before something that can be counted. */
export const NUMBER_ALIKES = `
for: four, fore: four, to: two, too: two, ate: eight, won: one, tree: three, free: three, sex: six`;

/** Applied at the very start. */
export const OPENING_ALIKES = `
by: buy, bye: buy, pickup: pick up, pick off: pick up, were out: we're out, wear out: we're out, where out: we're out,
without of: we're out of, i knead: i need, we knead: we need`;

/** At the very start, these are "add" when a list is named later. */
export const ADD_ALIKES = '(at|had|ad|as|that|bad|and): add';

/** Applied where an item starts. */
export const AMOUNT_ALIKES = `
ahead of: a head of, have a pound: half a pound, have a dozen: half a dozen, have a gallon: half a gallon,
have a kilo: half a kilo`;

/** What an odd word before "of" may have been: "a bank of rice". */
export const COMMON_UNITS = `
bag, bags, box, bottle, bottles, jar, can, cans, pack, bunch, head, loaf, carton, gallon, pound, pounds`;

/** `word: how it is said`, where the spelling misleads. */
export const RESPELLINGS = `
bread: bred, pears: pairs, steak: stake, honey: hunny, sugar: shuger, onions: unyuns, lettuce: letus, salmon: samun,
thyme: time, tortilla: torteeya, tortillas: torteeyas, croissants: kwasonts, quinoa: keenwa, tissues: tishoos,
mozzarella: motsarela, pizza: peetsa, zucchini: zookeeny, spinach: spinich, cucumbers: kyookumbers, oranges: orinjes,
sausages: sosijes, bandages: bandijes, sponges: spunjes, ginger: jinjer, detergent: deterjent, flour: flower,
dough: doe, cough: coff, whole: hole, juice: joos, lotion: loshun, conditioner: cundishuner, softener: sofener,
ibuprofen: eyebyooprofen, pharmacy: farmasy`;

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
