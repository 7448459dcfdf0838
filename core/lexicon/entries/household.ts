export const HOUSEHOLD = `
toilet-paper: toilet paper, toilet rolls, toilet tissue, bath tissue, bathroom tissue, loo roll, loo paper, tp, Charmin,
  Cottonelle, Andrex, Angel Soft, Quilted Northern
paper-towel: paper towels, kitchen roll, kitchen paper, kitchen towels, Bounty, napkins, paper napkins, serviettes,
  coffee filters, doilies
tissues: tissues, facial tissues, pocket tissues, Kleenex, hankies, handkerchiefs
spray-bottle: cleaner, cleaning supplies, cleaning products, cleaning spray, all-purpose cleaner, multi-purpose cleaner,
  multi-surface cleaner, surface cleaner, surface spray, glass cleaner, window cleaner, bathroom cleaner,
  bathroom spray, kitchen cleaner, kitchen spray, shower cleaner, oven cleaner, floor cleaner, carpet cleaner,
  tile cleaner, grout cleaner, toilet cleaner, toilet bowl cleaner, drain cleaner, drain unblocker, dishwasher cleaner,
  washing machine cleaner, stainless steel cleaner, cream cleaner, cleaning vinegar, disinfectant, disinfectant spray,
  antibacterial spray, degreaser, descaler, limescale remover, mold remover, mould remover, mildew remover, ammonia,
  polish, furniture polish, silver polish, shoe polish, floor wax, air freshener, room spray, fabric refresher,
  odor eliminator, deodorizer, spray bottles, spray starch, fly spray, insect killer, ant killer, roach killer,
  wasp spray, toilet blocks, rim blocks, Windex, Lysol, Clorox, Febreze, Glade, Air Wick, Pledge, Pine-Sol, Fabuloso,
  Mr Clean, Mr Muscle, Formula 409, Scrubbing Bubbles, Soft Scrub, Comet, Ajax, Bar Keepers Friend, Drano, Liquid-Plumr,
  Easy-Off, Goo Gone, Raid, Dettol, Domestos, Harpic, Cif, Zoflora, Viakal, Cillit Bang, Toilet Duck,
  multipurpose cleaner, household cleaner, toilet bleach, wood cleaner, leather cleaner, upholstery cleaner,
  hob cleaner, cooktop cleaner, grill cleaner, screen cleaner, jewelry cleaner, carpet shampoo, carpet powder,
  floor polish, wood polish, brass polish, metal polish, drain opener, scouring powder, sugar soap, oil soap,
  mold spray, mould spray, linen spray, ant spray, ant powder, bug killer, plug-in air freshener, car air freshener,
  dehumidifier, moisture absorber, septic treatment, compressed air, stovetop cleaner, granite cleaner,
  abrasive cleaner, Lizol
detergent: detergent, laundry detergent, laundry soap, laundry pods, laundry liquid, laundry powder, laundry sheets,
  washing powder, washing liquid, washing capsules, washing pods, fabric softener, fabric conditioner, dryer sheets,
  Bounce,
  dryer balls, scent booster, scent beads, stain remover, bleach, borax, washing soda, soda crystals, color catchers,
  colour catchers, fabric dye, Tide, Tide Pods, Persil, Ariel, Downy, Lenor, Woolite, OxiClean, Calgon,
  liquid detergent, powder detergent, detergent pods, laundry capsules, laundry tablets, laundry bleach,
  laundry booster, laundry sanitizer, washing detergent, washing tablets, washing gel, non-bio, wool wash,
  oxygen bleach, stain stick, stain spray, soap flakes, soap powder, ironing water, starch spray
dish-soap: dish soap, dish detergent, dish liquid, dishwashing liquid, dishwashing soap, dishwashing detergent,
  washing-up liquid, dishwasher detergent, dishwasher soap, dishwasher pods, dishwasher tablets, dishwasher tabs,
  dishwasher salt, rinse aid, Fairy Liquid, Cascade, Palmolive, Jet-Dry, dishwash gel, dishwash bar, dishwashing gel,
  dish cleaner, dw tabs
sponge: sponges, dish sponges, kitchen sponges, scourers, scouring pads, scrubbers, scrub brush, scrubbing brush,
  dish brush, steel wool, Brillo pads, Magic Erasers, Scrub Daddy, dishcloths, dish cloths, dish towels, tea towels,
  cleaning cloths, microfiber cloths, microfibre cloths, J-cloths, rags, rubber gloves, dish gloves, cleaning gloves,
  washing-up gloves, Marigolds
wipes: disinfecting wipes, disinfectant wipes, cleaning wipes, antibacterial wipes, surface wipes, floor wipes,
  Clorox wipes, Lysol wipes, window wipes, glass wipes, kitchen wipes, bathroom wipes, screen wipes, furniture wipes
trash-bag: trash bags, garbage bags, bin bags, bin liners, rubbish bags, refuse sacks, trash can liners, recycling bags,
  compost bags, food waste bags, leaf bags, kitchen bags, vacuum bags, hoover bags, plastic bags, paper bags,
  carrier bags, grocery bags, reusable bags, trash can, garbage can, wastebasket, dustbin, bins
foil: foil, aluminum foil, aluminium foil, tin foil, tinfoil, kitchen foil, Reynolds Wrap, plastic wrap, cling film,
  clingfilm, cling wrap, Saran Wrap, beeswax wraps, parchment, parchment paper, baking paper, baking parchment,
  greaseproof paper, wax paper, waxed paper, butcher paper, freezer paper, sandwich bags, freezer bags, storage bags,
  snack bags, food bags, zipper bags, zip lock bags, Ziplocs, Ziploc bags, ziplock bags, baggies, oven bags, lunch bags,
  slow cooker liners, air fryer liners, foil pans, foil trays, cheesecloth, kitchen twine, toothpicks, cocktail sticks,
  skewers, bamboo skewers, twist ties, chip clips, heavy duty foil, press and seal, food wrap, ziplock, zip top bags,
  quart bags, gallon bags, resealable bags, vacuum seal bags, ice cube bags, roasting bags, butcher's twine,
  kitchen string, wooden skewers, metal skewers, tooth picks, aluminum pans, deli containers, takeout containers,
  popsicle sticks, lollipop sticks, cedar planks, preserving jars
broom: broom, mop, mop heads, mop refills, dustpan, dustpan and brush, dusters, feather duster, Swiffer, Swiffer pads,
  Swiffer refills, squeegee, bucket, toilet brush, plunger, lint roller, vacuum, vacuum cleaner, fly swatter, flypaper,
  mouse traps, mousetraps, rat traps, rat poison, ant traps, ant bait, roach bait, moth balls, mothballs, clothespins,
  clothes pegs, pegs, hangers, coat hangers, clothes hangers, clothesline, washing line, drying rack, laundry basket,
  hamper, ironing board, doormat, steam mop, sponge mop, carpet sweeper, lint brush, clothes brush, shoe brush,
  shoe horn, laundry bag, clothes airer, clothes pins, fruit fly traps, moth traps, fly traps, glue traps, mouse poison,
  drawer liners, shelf liner, shower caddy, soap dish, soap dispenser, toothbrush holder, toilet roll holder,
  paper towel holder, door mat, step stool
candle: candles, scented candles, birthday candles, tea lights, tealights, votives, wax melts, incense, incense sticks,
  reed diffuser, diffuser, potpourri, matches, lighters, firelighters, pillar candles, taper candles, dinner candles,
  tea light candles, candle holders, candlesticks, matchsticks
battery: batteries, aa batteries, aaa batteries, double a batteries, triple a batteries, c batteries, d batteries,
  9 volt batteries, nine volt batteries, 9v batteries, button batteries, coin cell batteries, watch battery,
  rechargeable batteries, lithium batteries, Duracell, Energizer, cr2032, aa, aaa, alkaline batteries,
  smoke alarm batteries
light-bulb: light bulbs, lightbulbs, bulbs, led bulbs, led light bulbs, halogen bulbs, fluorescent tubes, night light,
  nightlight
pan: pans, frying pan, saucepan, skillet, cast iron skillet, wok, dutch oven, stockpot, pots and pans, cookware,
  bakeware, baking sheet, baking tray, baking dish, cookie sheet, sheet pan, cake pan, cake tin, loaf pan, loaf tin,
  muffin tin, roasting tin, roasting pan, pie dish, casserole dish, ramekins, cooling rack, mixing bowl, colander,
  sieve, strainer, funnel, grater, cheese grater, peeler, potato peeler, vegetable peeler, potato masher, garlic press,
  whisk, spatula, ladle, tongs, wooden spoon, rolling pin, cookie cutters, pizza cutter, can opener, tin opener,
  bottle opener, corkscrew, cutting board, chopping board, knives, kitchen knife, bread knife, measuring cups,
  measuring spoons, measuring jug, kitchen scale, meat thermometer, salad spinner, pepper grinder, oven mitts,
  oven gloves, pot holders, apron, dish rack, utensils, kettle, teapot, french press, cafetière, frypan, griddle,
  grill pan, sauce pan, baking pan, baking tin, springform pan, bundt pan, pie pan, pie plate, tart pan, muffin pan,
  pizza stone, pizza pan, baking mat, pastry brush, basting brush, steamer basket, pressure cooker, mortar and pestle,
  pestle and mortar, mandoline, microplane, nutcracker, lemon squeezer, kitchen timer, egg timer, kitchen shears,
  kitchen scissors, knife sharpener, chef's knife, paring knife, steak knives, slotted spoon, fish slice,
  oven thermometer, pepper mill, salt shaker, tea strainer, tea infuser, tea kettle, coffee pot, moka pot,
  cocktail shaker, wine opener, bread bin, bread box, butter dish, spice rack, cake stand, salt cellar, ricer,
  bench scraper, piping nozzles, tagine, bamboo steamer, sushi mat, tortilla press, candy thermometer, turkey baster,
  jigger
cup: paper cups, plastic cups, disposable cups, Solo cups, coffee cups, mugs, coffee mugs, tumblers, wine glasses,
  drinking glasses, plates, paper plates, plastic plates, bowls, paper bowls, cutlery, plastic cutlery, silverware,
  flatware, forks, plastic forks, spoons, plastic spoons, plastic knives, chopsticks, straws, paper straws,
  drinking straws, coasters, placemats, tablecloth, Tupperware, food containers, storage containers, storage bins,
  storage boxes, mason jars, canning jars, canning lids, ice cube tray, lunch box, lunchbox, thermos, water bottle,
  water filters, Brita filters, vase, teacups, egg cups, saucers, dinner plates, cereal bowls, salad bowl,
  serving platter, serving tray, gravy boat, champagne flutes, shot glasses, pint glasses, beer glasses, carafe,
  travel mug, flask, disposable plates, disposable cutlery, plastic utensils, dishes, crockery, cookie jar, jam jars,
  ice trays, table cloth, table runner, coffee stirrers
clothes: towels, bath towels, hand towels, washcloths, flannels, bath mat, shower curtain, shower curtain liner,
  bed sheets, fitted sheet, pillows, pillowcases, duvet, duvet cover, comforter, blankets, bedding, beach towels,
  face cloths, bedsheets, pillow cases, mattress protector, quilt, throw blanket
`;
