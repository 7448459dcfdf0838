/** `heard: meant`, for words that sound exactly alike. Applied only where the heard word is a whole item. */
export const SOUND_ALIKES = `serial: cereal, leaks: leeks, leak: leek, pairs: pears, pair: pear, time: thyme, meet: meat, stake: steak,
stakes: steaks, beats: beets, bred: bread, whine: wine, tee: tea, muscles: mussels, carats: carrots, karats: carrots, chilly: chili,
plumbs: plums, bury: berry, doe: dough, moose: mousse, currents: currants, source: sauce, peace: peas, bear: beer, soul: sole`;

export const NUMBER_ALIKES = 'for: four, fore: four, to: two, too: two, ate: eight, won: one, tree: three, sex: six';

/** What most lists are made of. A mishearing is repaired towards these, and two of them side by side are two items. */
export const EVERYDAY = `milk, eggs, bread, butter, cheese, yogurt, cream, sour cream, cream cheese, heavy cream, half and half,
cottage cheese, cheddar, mozzarella, parmesan, margarine, oat milk, almond milk, whole milk, greek yogurt, apples, bananas, oranges,
lemons, limes, grapes, strawberries, blueberries, raspberries, peaches, pears, watermelon, pineapple, avocados, tomatoes, potatoes,
sweet potatoes, onions, garlic, ginger, carrots, celery, lettuce, spinach, kale, broccoli, cauliflower, cabbage, cucumbers, zucchini,
mushrooms, bell peppers, green beans, asparagus, peas, corn, cilantro, parsley, basil, chicken, chicken breasts, chicken thighs, beef,
ground beef, ground turkey, pork, pork chops, steak, bacon, ham, turkey, sausages, hot dogs, salmon, shrimp, tuna, tofu, hummus, rice,
pasta, spaghetti, noodles, flour, sugar, brown sugar, salt, pepper, black pepper, cinnamon, baking soda, baking powder, olive oil,
vinegar, ketchup, mustard, mayonnaise, mayo, soy sauce, hot sauce, pasta sauce, tomato sauce, salsa, pickles, olives, black beans,
chickpeas, lentils, chicken broth, peanut butter, jelly, jam, honey, maple syrup, cereal, oatmeal, granola, granola bars, bagels,
tortillas, muffins, croissants, whole wheat bread, mac and cheese, chips, tortilla chips, salt and vinegar chips, crackers, cookies,
pretzels, popcorn, almonds, chocolate, ice cream, frozen peas, frozen pizza, coffee, tea, orange juice, apple juice, soda,
sparkling water, beer, wine, red wine, white wine, toilet paper, paper towels, napkins, tissues, trash bags, aluminum foil, dish soap,
laundry detergent, detergent, bleach, sponges, batteries, light bulbs, shampoo, conditioner, soap, hand soap, body wash, toothpaste,
toothbrush, deodorant, razors, floss, mouthwash, sunscreen, ibuprofen, aspirin, vitamins, band aids, diapers, baby wipes, dog food,
cat food, cat litter, chocolate chips, vanilla extract, tea bags, smoked salmon, notebook, pencils, glue sticks, duct tape`;
