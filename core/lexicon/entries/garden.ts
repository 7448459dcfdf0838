export const GARDEN = `
flower: flowers, cut flowers, fresh flowers, bouquet, tulips, daffodils, lilies, orchids, sunflowers, carnations,
  chrysanthemums, peonies, daisies, dahlias, hydrangeas, geraniums, petunias, pansies, begonias, impatiens, fuchsias,
  hyacinths, crocuses, primroses, zinnias, lobelia, azaleas, poinsettias, lavender, roses, red roses, rose bush,
  flower bulbs, tulip bulbs, daffodil bulbs, hanging baskets, wreath, marigold plants, snapdragons, sweet peas,
  nasturtium seeds, gladioli, irises, freesias, gerberas, lupins, foxgloves, cyclamen, camellias, rhododendrons,
  wisteria, heather, hellebores, snowdrops, amaryllis, mistletoe, baby's breath, eucalyptus, spring bulbs, flower food,
  floral foam
plant: plants, houseplants, house plants, potted plants, bedding plants, tomato plants, herb plants, strawberry plants,
  seedlings, saplings, succulents, cactus, ferns, ivy, hostas, clematis, boxwood, shrubs, perennials, annuals, bonsai,
  fruit trees, christmas tree, sod, turf, plant pots, flower pots, flowerpots, terracotta pots, planters, window box,
  raised bed, trellis, tomato cages, garden stakes, bamboo canes, plant ties, plant labels, garden twine, twine,
  garden netting, chicken wire, landscape fabric, weed membrane, lawn edging, bird feeder, bird bath, birdhouse,
  solar lights, pot plants, indoor plants, basil plant, pepper plants, plug plants, snake plant, spider plant, pothos,
  monstera, apple tree, lemon tree, hedging, conifers, plant saucers, plant stand, plant supports, cloches, cold frame,
  frost cloth, garden fleece, burlap, compost bin, grow lights, garden gnome, hummingbird feeder, patio furniture,
  parasol, hammock
seeds: seeds, seed packets, grass seed, lawn seed, flower seeds, wildflower seeds, vegetable seeds, tomato seeds,
  herb seeds, seed potatoes, onion sets, seed trays, peat pots, propagator
watering-can: watering can, hose, garden hose, hosepipe, hose nozzle, hose reel, soaker hose, sprinkler, garden sprayer,
  rain barrel, water butt, trowel, spade, shovel, snow shovel, rake, hoe, garden fork, pitchfork, pruners,
  pruning shears, shears, secateurs, loppers, hedge trimmer, lawn mower, lawnmower, strimmer, trimmer line, leaf blower,
  wheelbarrow, gardening gloves, garden gloves, kneeling pad, weed killer, weedkiller, moss killer, herbicide,
  pesticide, insecticide, fungicide, neem oil, slug pellets, slug bait, deer repellent, Roundup, pool chlorine,
  chlorine tablets, pool shock, hose connector, spray nozzle, drip irrigation, hand trowel, hand fork, leaf rake,
  weeder, dibber, edger, weed whacker, weed eater, pressure washer, garden waste bags, yard waste bags, lawn bags,
  snail bait, grub killer, aphid spray, insecticidal soap, weed and grass killer
soil: soil, potting soil, potting mix, garden soil, topsoil, top soil, compost, potting compost, seed starting mix,
  mulch, bark mulch, bark chips, wood chips, peat, peat moss, coco coir, perlite, vermiculite, manure, fertilizer,
  fertiliser, lawn fertilizer, lawn feed, weed and feed, plant food, tomato feed, bone meal, blood meal,
  rooting hormone, grow bags, gravel, pea gravel, sand, play sand, pebbles, pavers, paving slabs, Miracle-Gro, Tomorite,
  cactus soil, orchid bark, ericaceous compost, multi-purpose compost, seed compost, lawn soil, garden lime, gypsum,
  worm castings, fish emulsion, plant feed, rose food, rose feed, lawn food, sphagnum moss, diatomaceous earth,
  river rocks, stepping stones
charcoal: charcoal, lump charcoal, briquettes, charcoal briquettes, lighter fluid, propane, propane tank, firewood,
  kindling, logs, fire logs, fire starters, coal, wood pellets, grill brush, disposable barbecue, citronella candles,
  tiki torches, Kingsford, hickory chips, mesquite chips, applewood chips, smoking chips, wood chunks
`;
