export const FROZEN = `
ice-cream: ice cream, icecream, vanilla ice cream, chocolate ice cream, strawberry ice cream,
  mint chocolate chip ice cream, cookies and cream ice cream, cookie dough ice cream, rocky road ice cream,
  neapolitan ice cream, ice cream cake, ice cream sandwiches, gelato, sorbet, sherbet, frozen yogurt, frozen yoghurt,
  froyo, frozen custard, kulfi, mochi, mochi ice cream, sundaes, italian ice, Ben & Jerry's, Häagen-Dazs, Breyers,
  Talenti, Halo Top, Cornettos, Viennetta, Cool Whip, whipped topping, coffee ice cream, pistachio ice cream,
  butter pecan ice cream, lemon sorbet, mango sorbet, raspberry sorbet, arctic roll, baked alaska, semifreddo, spumoni,
  vanilla bean ice cream, coconut ice cream, green tea ice cream, orange sherbet, granita
ice-pop: popsicles, ice pops, ice lollies, freezer pops, fudgsicles, creamsicles, paletas, ice cream bars, choc ices,
  Magnums, Klondike bars, Calippos
pizza: pizza, frozen pizza, pepperoni pizza, cheese pizza, margherita pizza, pizza rolls, pizza bites, calzones,
  Bagel Bites, Hot Pockets, DiGiorno, Totino's
fries: fries, french fries, sweet potato fries, curly fries, waffle fries, steak fries, oven chips, tater tots,
  hash browns, hashbrowns, potato wedges, potato waffles, potato skins, roast potatoes, croquettes, latkes, onion rings,
  mozzarella sticks, jalapeño poppers, hush puppies, frozen fries, frozen chips, home fries, shoestring fries,
  crinkle cut fries, potato smiles, rösti
ice: ice, ice cubes, crushed ice, dry ice, shaved ice, cracked ice, pebble ice
peas: frozen peas, garden peas, petits pois, edamame, petite peas, shelled edamame, edamame beans, mukimame
frozen-bag: frozen vegetables, frozen veg, frozen veggies, frozen corn, frozen spinach, frozen broccoli, frozen fruit,
  frozen berries, frozen food, frozen meals, frozen dinners, tv dinners, ready meals, microwave meals, dumplings,
  potstickers, pot stickers, gyoza, wontons, dim sum, bao, bao buns, mandu, momos, pierogi, pelmeni, blintzes,
  egg rolls, spring rolls, lumpia, burritos, breakfast burritos, taquitos, enchiladas, chimichangas, quesadillas,
  fried rice, lasagna, lasagne, moussaka, yorkshire puddings, breakfast sandwiches, Uncrustables, Lean Cuisine,
  Stouffer's, Quorn, Quorn mince, veggie burgers, black bean burgers, corn dogs, frozen mixed vegetables,
  frozen green beans, frozen sweetcorn, frozen strawberries, frozen blueberries, frozen raspberries, frozen mango,
  frozen cherries, frozen mixed berries, frozen dumplings, frozen meatballs, frozen burritos, soup dumplings,
  pork dumplings, shumai, manti, arancini, pad see ew, paella, biryani, chow mein, lo mein, jambalaya, smoothie mix,
  açaí packs
drumstick: chicken nuggets, nuggets, dino nuggets, chicken strips, chicken fingers, chicken goujons, chicken dippers,
  chicken patties, chicken kievs, popcorn chicken, buffalo wings, frozen chicken, turkey dinosaurs
fish-fillet: fish sticks, fish fingers, breaded fish, battered fish, scampi, popcorn shrimp, frozen fish, frozen shrimp,
  frozen prawns, coconut shrimp, fish and chips
pie: puff pastry, shortcrust pastry, filo, filo pastry, phyllo, phyllo dough, pot pies, chicken pot pie, shepherd's pie,
  cottage pie, fish pie, puff pastry sheets, phyllo pastry, filo dough, phyllo sheets, kataifi, vol-au-vents,
  chicken pie, meat pies, kadaif, kadayif, strudel dough, rough puff pastry, all-butter puff pastry, phyllo cups,
  phyllo shells, filo sheets
pancakes: waffles, frozen waffles, Eggos, Eggo waffles, Toaster Strudel, french toast sticks, toaster waffles,
  belgian waffles
`;
