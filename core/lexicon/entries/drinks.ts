export const DRINKS = `
water: water, bottled water, spring water, mineral water, still water, drinking water, distilled water, sparkling water,
  fizzy water, carbonated water, flavored water, flavoured water, alkaline water, seltzer, seltzer water, club soda,
  soda water, tonic, tonic water, coconut water, LaCroix, La Croix, Perrier, San Pellegrino, Pellegrino, Topo Chico,
  Evian, Volvic, Dasani, Aquafina, Smartwater, Spindrift, Bubly, Vitaminwater, Poland Spring, purified water,
  filtered water, table water, vitamin water, sparkling mineral water, slimline tonic, ice water, iced water
juice: juice, fruit juice, orange juice, oj, apple juice, grape juice, cranberry juice, grapefruit juice,
  pineapple juice, tomato juice, pomegranate juice, prune juice, mango juice, carrot juice, cherry juice,
  vegetable juice, green juice, juice boxes, juice pouches, apple cider, sparkling cider, nectar, lemonade,
  pink lemonade, limeade, fruit punch, smoothies, cordial, elderflower cordial, orange squash, blackcurrant squash,
  horchata, agua fresca, ginger shots, drink mix, grenadine, simple syrup, orgeat, margarita mix, bloody mary mix,
  sour mix, V8, Clamato, Tropicana, Minute Maid, Capri Sun, Kool-Aid, Crystal Light, SunnyD, Hi-C, Snapple, Ribena,
  Robinsons, Vimto, Fruit Shoots, protein shakes, protein drinks, blood orange juice, fresh orange juice,
  white grape juice, pear juice, peach juice, guava juice, beet juice, celery juice, passion fruit juice, aloe juice,
  peach nectar, mango nectar, apricot nectar, lime cordial, barley water, rose syrup, vanilla syrup, sugar syrup,
  mocktails, slushies, Tang, Appletiser, Shloer, J2O
soda: soda, soda pop, soft drinks, fizzy drinks, drinks, beverages, diet soda, cola, root beer, ginger ale, ginger beer,
  cream soda, orange soda, bitter lemon, dandelion and burdock, mixers, energy drinks, sports drinks,
  electrolyte drinks, kombucha, kvass, Coke, Diet Coke, Coke Zero, Cherry Coke, Coca-Cola, Pepsi, Diet Pepsi, Pepsi Max,
  Sprite, 7 Up, 7Up, Seven Up, Fanta, Dr Pepper, Doctor Pepper, Diet Dr Pepper, Mountain Dew, Mtn Dew, Canada Dry,
  Schweppes, Fresca, Sunkist, A&W, Jarritos, Orangina, Irn-Bru, Lucozade, Red Bull, Monster Energy, Celsius,
  5-hour Energy, Gatorade, Powerade, BodyArmor, Olipop, Poppi, Liquid I.V., lemon-lime soda, grape soda, birch beer,
  sarsaparilla, malta, ramune, Sprite Zero, Pepsi Zero, Squirt, Sierra Mist, Tizer, Lilt
coffee: coffee, ground coffee, coffee beans, coffee grounds, whole bean coffee, instant coffee, filter coffee, decaf,
  decaf coffee, dark roast coffee, espresso, espresso beans, instant espresso, coffee pods, coffee capsules, K-Cups,
  Keurig pods, Nespresso, Nespresso pods, Nespresso capsules, cold brew, cold brew coffee, iced coffee, lattes,
  cappuccino, mocha, Frappuccino, Nescafé, Folgers, Maxwell House, Lavazza, Kenco, hot chocolate, hot cocoa,
  drinking chocolate, Swiss Miss, Nesquik, Ovaltine, Horlicks, Milo, espresso pods, brewed coffee, strong coffee,
  black coffee, turkish coffee, chicory coffee, instant coffee granules, coffee granules, americano, macchiato,
  cocoa drink
tea: tea, tea bags, teabags, tea leaves, loose leaf tea, black tea, green tea, white tea, herbal tea, fruit tea,
  iced tea, ice tea, sweet tea, earl grey, earl grey tea, english breakfast tea, breakfast tea, chamomile,
  chamomile tea, camomile tea, peppermint tea, mint tea, ginger tea, jasmine tea, hibiscus tea, oolong, oolong tea,
  rooibos, rooibos tea, darjeeling, assam, sencha, genmaicha, lapsang souchong, matcha, matcha powder, chai, chai tea,
  chai latte, yerba mate, bubble tea, boba, Lipton, Twinings, Tetley, PG Tips, Yorkshire Tea, Sleepytime tea, peach tea,
  rosehip tea, fennel tea, nettle tea, barley tea, ceylon tea, decaf tea, redbush tea, pu-erh, hojicha, masala chai,
  loose tea, thai tea
`;
