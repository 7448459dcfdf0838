export const SNACKS = `
chips: chips, potato chips, tortilla chips, corn chips, pita chips, kettle chips, veggie chips, kale chips,
  plantain chips, bagel chips, barbecue chips, bbq chips, sour cream and onion chips, salt and vinegar chips, crisps,
  salt and vinegar crisps, cheese and onion crisps, ready salted crisps, prawn cocktail crisps, nachos, cheese puffs,
  cheese balls, veggie straws, pork rinds, pork scratchings, chicharrones, prawn crackers, seaweed snacks, snacks,
  nibbles, snack mix, bombay mix, Chex Mix, Doritos, Cheetos, Hot Cheetos, Fritos, Lay's, Ruffles, Pringles, Tostitos,
  Takis, Funyuns, Sun Chips, SunChips, Bugles, PopCorners, Pirate's Booty, Walkers, Hula Hoops, Wotsits, Quavers,
  Monster Munch, Twiglets, Pom-Bears, Bamba, salty snacks, savory snacks, savoury snacks, nacho chips, lentil chips,
  sweet potato chips, coconut chips, apple straws, potato sticks, vegetable crisps, pita crisps, shrimp chips, sev,
  chevda, murukku, Nik Naks, Frazzles
cookie: cookies, chocolate chip cookies, oatmeal cookies, oatmeal raisin cookies, sugar cookies, peanut butter cookies,
  butter cookies, sandwich cookies, fortune cookies, biscuits, chocolate biscuits, digestives, digestive biscuits,
  chocolate digestives, rich tea, rich tea biscuits, custard creams, bourbon biscuits, ginger nuts, gingersnaps,
  ginger snaps, snickerdoodles, shortbread, biscotti, amaretti, speculoos, stroopwafels, wafers, vanilla wafers,
  Nilla Wafers, fig rolls, fig bars, Fig Newtons, Oreos, Chips Ahoy, Nutter Butters, Milanos, Biscoff, Hobnobs,
  Jaffa Cakes, Jammie Dodgers, Tim Tams, Pocky, Teddy Grahams, snack cakes, Twinkies, Ding Dongs, Little Debbies,
  honey buns, ice cream cones, waffle cones, shortbread cookies, gingerbread men, gingerbread cookies, ginger biscuits,
  gingersnap cookies, wafer cookies, Oreo cookies, marie biscuits, malted milk biscuits, garibaldi biscuits,
  pink wafers, florentines, lebkuchen, alfajores, pizzelle, Penguin bars, Wagon Wheels, Girl Scout cookies, Thin Mints,
  Moon Pies
crackers: crackers, saltines, saltine crackers, graham crackers, animal crackers, water crackers, cream crackers,
  oyster crackers, rice crackers, cheese straws, rice cakes, corn cakes, oatcakes, crispbread, Ryvita, Wasa,
  melba toast, crostini, grissini, taralli, matzo, matzah, zwieback, pretzels, pretzel sticks, pretzel crisps, Ritz,
  Ritz crackers, Triscuits, Wheat Thins, Cheez-Its, Goldfish, Goldfish crackers, Mini Cheddars, water biscuits,
  whole wheat crackers, club crackers, rye crackers, seed crackers, peanut butter crackers, senbei
chocolate: chocolate, chocolate bars, dark chocolate, milk chocolate, white chocolate, chocolate truffles, truffles,
  pralines, chocolate buttons, chocolate coins, easter eggs, peanut butter cups, fudge, Reese's, Reese's Pieces,
  Hershey's, Hershey's Kisses, Kit Kats, KitKats, Snickers, Twix, Mars bars, Milky Way, 3 Musketeers, Three Musketeers,
  Butterfinger, Almond Joy, Baby Ruth, M&M's, peanut M&M's, Maltesers, Dairy Milk, Cadbury, Toblerone, Lindt, Lindor,
  Ferrero Rocher, Kinder eggs, Kinder Bueno, Milka, Twirl, Wispa, Aero, Quality Street, After Eights, Creme Eggs,
  Mini Eggs, chocolate bunnies, Crunchie, Yorkie, Revels, Rolos, Milkybar, Milk Duds, Whoppers, Junior Mints,
  York Peppermint Patties, Raisinets
candy: candy, candy bars, sweets, hard candy, halloween candy, candy canes, candy corn, cotton candy, candy floss,
  confectionery, gummies, gummy bears, gummi bears, gummy worms, jelly beans, jelly babies, wine gums, fruit pastilles,
  gumdrops, lollipops, lollies, licorice, liquorice, toffee, caramels, butterscotch, taffy, nougat, peanut brittle,
  turkish delight, halva, bonbons, marshmallows, gum, chewing gum, bubble gum, mints, breath mints, Skittles, Starburst,
  Twizzlers, Red Vines, Haribo, Sour Patch Kids, Swedish Fish, Jolly Ranchers, Life Savers, Nerds, Airheads, Smarties,
  Tootsie Rolls, Mike and Ike, Werther's, Mentos, Tic Tacs, Altoids, Percy Pigs, sour candy, fruit gums, pick and mix,
  boiled sweets, pear drops, mint imperials, Polo mints, Peeps, Dum Dums, Laffy Taffy, Hot Tamales, Pez, Pop Rocks,
  Chupa Chups
nuts: nuts, mixed nuts, almonds, roasted almonds, marcona almonds, peanuts, roasted peanuts, salted peanuts,
  dry roasted peanuts, cashews, cashew nuts, walnuts, walnut halves, pecans, pecan halves, pecan nuts, pistachios,
  pistachio nuts, hazelnuts, filberts, macadamias, macadamia nuts, brazil nuts, monkey nuts, corn nuts, wasabi peas,
  trail mix, sunflower seeds, pumpkin seeds, pepitas, mixed seeds, raw almonds, whole almonds, smoked almonds,
  raw cashews, roasted cashews, unsalted peanuts, honey roasted peanuts, toasted almonds, toasted pecans,
  toasted walnuts, candied pecans, walnut pieces, shelled pistachios, groundnuts, soy nuts, tiger nuts, cobnuts,
  makhana
popcorn: popcorn, microwave popcorn, popcorn kernels, popping corn, kettle corn, caramel corn, SkinnyPop, Smartfood,
  Cracker Jack
snack-bar: granola bars, protein bars, energy bars, snack bars, muesli bars, nut bars, Clif Bars, Kind bars, Lärabars,
  RXBARs, Quest bars, Nature Valley, Rice Krispies Treats, jerky, beef jerky, turkey jerky, biltong, meat sticks,
  beef sticks, Slim Jims
dried-fruit: dried fruit, raisins, golden raisins, sultanas, prunes, dates, medjool dates, dried apricots,
  dried cranberries, Craisins, dried mango, dried figs, dried cherries, goji berries, banana chips, apple chips,
  fruit snacks, fruit leather, Fruit Roll-Ups, Gushers, fruit cups, applesauce pouches, dried blueberries, dried apples,
  dried pineapple, dried plums, pitted dates, deglet noor dates, mixed dried fruit
`;
