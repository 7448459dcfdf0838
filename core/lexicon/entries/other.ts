export const OTHER = `
clothes: clothes, socks, underwear, underpants, knickers, panties, boxers, briefs, bras, tights, pantyhose, stockings,
  leggings, t-shirts, tshirts, shirts, undershirts, blouse, sweater, jumper, cardigan, hoodie, sweatshirt, sweatpants,
  jacket, coat, raincoat, jeans, pants, trousers, shorts, skirt, pajamas, pyjamas, bathrobe, swimsuit, swim trunks,
  school uniform, hats, beanie, scarf, gloves, mittens, belt, necktie, shoes, sneakers, trainers, boots, wellies,
  sandals, flip flops, slippers, shoelaces, shoe laces, sunglasses, umbrella, backpack, rucksack, handbag, purse,
  wallet, suitcase, tote bag, yarn, thread, sewing kit, sewing needles, safety pins, earrings, necklace, bracelet,
  dress shirt, polo shirt, tank tops, sports bra, boxer shorts, nightgown, dressing gown, fleece, overalls, dungarees,
  baseball cap, sun hat, rain boots, running shoes, school shoes, swimming costume, swim goggles, bikini, poncho,
  knitting needles, knitting wool, crochet hook, zippers, sewing thread, jewelry, jewellery, luggage, lanyard, pe kit,
  school bag, swim cap, leotard, football boots, beads, buttons
toy: toys, Lego, dolls, Barbie, teddy bear, stuffed animals, action figures, Hot Wheels, Play-Doh, playdough, slime,
  puzzles, jigsaw puzzle, board games, playing cards, Pokémon cards, video games, kite, frisbee, football, soccer ball,
  basketball, tennis balls, golf balls, beach ball, jump rope, water guns, pool noodles, yoga mat, dumbbells,
  building blocks, toy cars, train set, bubble mix, water balloons, yo-yo, marbles, dice, dominoes, skateboard, scooter,
  bicycle, tennis racket, fishing line, fishing rod, resistance bands, card games, party games, Uno, Monopoly,
  Scrabble, Jenga, What Do You Meme, Guess Who, Sorry board game, trading cards, fidget toys, water pistols,
  shin pads, shin guards, Switch games, Xbox games, bubbles, bean bags
gift: gifts, presents, birthday present, gift cards, gift vouchers, balloons, streamers, confetti, bunting, piñata,
  party hats, party favors, party bags, party supplies, decorations, christmas decorations, ornaments, baubles, tinsel,
  christmas lights, fairy lights, christmas crackers, advent calendar, costume, fireworks, sparklers, picture frames,
  photo frames, banner
newspaper: newspapers, magazines, books, cookbook, comics, lottery tickets, scratch cards, scratchcards
plug: charger, phone charger, charging cable, usb cable, usb-c cable, lightning cable, hdmi cable, ethernet cable,
  power bank, headphones, earbuds, earphones, AirPods, speakers, keyboard, computer mouse, laptop, printer, usb stick,
  flash drive, memory card, sd card, sim card, phone case, screen protector, remote control, television, camera,
  alarm clock, lamp, toaster, blender, air fryer, coffee maker, coffee machine, slow cooker, rice cooker,
  food processor, space heater, humidifier, phone cable, car charger, laptop charger, ear buds, headset, mouse pad,
  webcam, hard drive, router, game controller, dvds, cds, microwave, waffle maker, hand mixer, stand mixer, steam iron,
  electric blanket, air purifier, phone stand, mouse
aisle: cigarettes, cigars, tobacco, rolling papers, vapes, tent, sleeping bag, cooler, bike lock, bike pump, inner tube,
  helmet, cushions, curtains, rug, mirror, mattress, furniture, bike light, bus pass, rosin, reeds
`;
