import type { PhraseLists } from '../phrase-tree';

/**
 * Makers that keep to one aisle but that people don't use as nouns. Many are also ordinary words (Dawn, Gain, Secret),
 * so they count only at the start of a name.
 */
export const BRANDS: PhraseLists = {
  produce: `
aisle: Driscoll's, Chiquita, Fresh Express, Earthbound Farm, Taylor Farms, Organic Girl, NatureSweet, Grimmway,
  Florette, Albert Bartlett`,
  bakery: `
bread: Nature's Own, Sara Lee, Arnold, Oroweat, Brownberry, Martin's, Bimbo, Sunbeam, Franz, Canyon Bakehouse, Schär,
  Udi's, Food for Life, La Brea, Allinson's, Jacksons, Brioche Pasquier, St Pierre
bagel: Thomas', Lender's, New York Bakery
flatbread: Mission, Guerrero, La Banderita, Stonefire, Toufayan, Joseph's
cake: Entenmann's, Mr Kipling, Krispy Kreme, Tastykake`,
  deli: `
ham: Buddig, Land O'Frost, Dietz & Watson, Columbus, Creminelli, Volpi, Fiorucci, Sara Lee Deli,
  Hillshire Farm Ultra Thin, Oscar Mayer Deli Fresh, Hormel Natural Choice, Hillshire Farm, Applegate, Plainville,
  Bernard Matthews, Mattessons, Gallo Salame
dip: Sabra, Cedar's, Wholly, Reser's, Tribe, Ithaca, Heluva Good
tofu: Nasoya, House Foods, Cauldron, Lightlife, Wildwood
pasta: Rana, Giovanni Rana, Buitoni
pie: Ginsters, Pukka, Higgidy`,
  meat: `
chicken: Tyson, Perdue, Foster Farms, Butterball, Jennie-O, Sanderson Farms, Bell & Evans
sausage: Johnsonville, Aidells, Ball Park, Hebrew National, Nathan's, Eckrich, Richmond, Bar-S, Jimmy Dean, Field Roast,
  Al Fresco, Farmer John, Heck
bacon: Smithfield, Farmland, Hatfield, Oscar Mayer, Wright Brand, Hormel Black Label`,
  seafood: `
fish: Mowi, Ducktrap, Echo Falls`,
  dairy: `
milk: Horizon, Organic Valley, Silk, Almond Breeze, Blue Diamond Almond Breeze, Califia, Califia Farms, Planet Oat,
  Ripple, TruMoo, Darigold, Arla, Lifeway, Straus, Clover Sonoma, Lactofree, a2 Milk, Nutpods, Elmhurst, Shamrock Farms,
  Prairie Farms, Hood
yogurt: Dannon, Danone, Stonyfield, Noosa, Müller, Yeo Valley, Onken, Oui, Two Good, Light + Fit, Kozy Shack, Wallaby,
  Brown Cow, Icelandic Provisions, Liberté, Kite Hill, Forager, YoCrunch, Snack Pack, Ambrosia, Benecol
cheese: Sargento, Cabot, BelGioioso, Galbani, Président, Athenos, Polly-O, Cracker Barrel, Pilgrims Choice, Violife,
  Daiya, Cacique, Good Culture, Tillamook, Frigo, Alouette, Castello, Sartori, Vermont Creamery, Miyoko's,
  Follow Your Heart, Borden, Kraft Shredded, Seriously Strong
butter: Anchor, Flora, Challenge, Blue Bonnet, Smart Balance, Plugrá
cream: International Delight, Breakstone's, Daisy Brand
eggs: Eggland's Best, Vital Farms, Pete and Gerry's, Happy Egg`,
  pantry: `
can: Bush's, Hunt's, Muir Glen, Cento, Mutti, Napolina, Contadina, Libby's, StarKist, Bumble Bee, Chicken of the Sea,
  Wild Planet, John West, Princes, Rosarita, Dinty Moore, Van Camp's, La Costeña, S&W, Eden, Westbrae, Red Gold,
  Tuttorosso, Pomì, Cirio, King Oscar, Armour, Wolf Brand, Hormel Chili, Le Sueur, Glory Foods, La Preferida,
  Native Forest, Fray Bentos
soup: Swanson, Pacific Foods, College Inn, Baxters, Knorr, Batchelors, Oxo Stock, Imagine, Kitchen Basics,
  Kettle & Fire, Wyler's, Herb-Ox, Kallo, Maggi
pasta: De Cecco, Ronzoni, Mueller's, Banza, Creamette, Pasta Roni, Annie's, San Giorgio, Garofalo, Tinkyada,
  Ancient Harvest, Suddenly Salad, Tuna Helper
noodles: Nissin, Nongshim, Samyang, Thai Kitchen, Annie Chun's
rice: Daawat, India Gate, Kohinoor, SunRice, Carolina, Success, Ben's Original, Tilda, Mahatma, Lundberg, Zatarain's,
  Near East, Nishiki, Idahoan
jar: Classico, Bertolli, Best Foods, Duke's, Vlasic, Mt Olive, Claussen, Mezzetta, Pace, Herdez, Old El Paso, Ortega,
  Patak's, Sharwood's, Loyd Grossman, Branston, Sacla, Tasty Bite, Frontera, La Victoria, Chi-Chi's, Bubbies, Grillo's,
  Lindsay, Homepride, Maya Kaimal
ketchup: Heinz, French's, Colman's, Maille, Sweet Baby Ray's, Stubb's, Hidden Valley, Ken's, Wish-Bone, Lee Kum Kee,
  Huy Fong, Blue Dragon, Nando's, Sir Kensington's, Primal Kitchen, Brianna's, Marzetti, Litehouse, San-J, Soy Vay,
  La Choy, Amoy, Gulden's, Texas Pete, KC Masterpiece, Sarson's
oil: Filippo Berio, Pompeian, Colavita, Mazola, Wesson, Bragg
jam: Bonne Maman, Hartley's, Peter Pan
nut-butter: Justin's, MaraNatha, Sun-Pat, Whole Earth`,
  baking: `
spice: MDH, Everest, Shan, MasterFoods, Club House, McCormick, Schwartz, Simply Organic, Badia, Spice Islands,
  Tony Chachere's, Morton, Diamond Crystal, Frontier Co-op, Morton & Bassett, Tone's, Penzeys, Saxa, Nielsen-Massey
flour: Aashirvaad, Robin Hood, Anthony's, King Arthur, Gold Medal, Argo, Clabber Girl, Fleischmann's, Red Star, Maseca,
  McDougalls, Pillsbury, Rumford, White Lily, Martha White, Doves Farm, Hodgson Mill, Arrowhead Mills
sugar: Domino, C&H, Tate & Lyle, Silver Spoon, Billington's
cake: Betty Crocker, Duncan Hines, Wilton, Jiffy, Toll House, Nestlé Toll House, Baker's, Eagle Brand
chocolate: Guittard`,
  breakfast: `
cereal: Kellogg's, General Mills, Post, Malt-O-Meal, Nature's Path, Cascadian Farm, Bear Naked, Jordans, Dorset Cereals,
  Magic Spoon, Purely Elizabeth, Barbara's, EnviroKidz, Three Wishes, Catalina Crunch
oats: Quaker, McCann's, Flahavan's
pancakes: Pearl Milling Company, Aunt Jemima, Mrs Butterworth's, Log Cabin, Hungry Jack`,
  snacks: `
chips: Haldiram's, Kurkure, Bingo, Calbee, Old Dutch, Smith's, Red Rock Deli, Kettle Brand, Cape Cod, Utz, Herr's,
  Miss Vickie's, Stacy's, Terra, Popchips, Frito-Lay, Tyrrells, McCoy's, Late July, Hippeas, Santitas, Garden of Eatin',
  Food Should Taste Good, Beanitos, Sensible Portions, Zapp's, Wise, Boulder Canyon, Snack Factory, Harvest Snaps,
  Gardetto's, Combos, Chester's, Sensations, Pipers
cookie: Arnott's, Britannia, Parle, Sunfeast, Dare, Christie, Nabisco, Keebler, McVitie's, Fox's, Tate's, Famous Amos,
  Lotus, Hostess, Tunnock's, LU, Loacker, Bahlsen, Voortman, Lenny & Larry's, Enjoy Life, Maryland, Annie's Bunny,
  Grandma's
crackers: Snyder's, Rold Gold, Dot's, Jacob's, Carr's, Lance, Town House, Mary's Gone Crackers, Crunchmaster,
  Back to Nature, Simple Mills, Cheddar Bunnies
chocolate: Ghirardelli, Godiva, Galaxy, Kinder, Green & Black's, Tony's Chocolonely, Ritter Sport, Russell Stover,
  Terry's, Dove Promises, Dove Chocolate, Endangered Species, Theo, Alter Eco, Chocolove, Lily's, Hu, Brookside,
  Thorntons, Celebrations
candy: Trolli, Brach's, Jelly Belly, Rowntree's, Maynards, Wrigley's, Trident, Orbit, Ice Breakers, Hi-Chew, YumEarth,
  Black Forest Gummy, Albanese, Swizzels, Dentyne, Trebor, Extra Gum
nuts: Planters, Blue Diamond, KP, Emerald, Wonderful Pistachios, Sahale, Fisher, David
popcorn: Orville Redenbacher's, Pop Secret, Act II, Boomchickapop, Butterkist
snack-bar: Kind, Clif, Quest, Luna, Nakd, Fiber One, Jack Link's, Chomps, Sun-Maid, Quaker Chewy, Pure Protein,
  ThinkThin, Think!, GoMacro, Perfect Bar, Zone Perfect, Balance Bar, PowerBar, Kashi Chewy, Bobo's, MadeGood,
  That's It, Epic, Krave Jerky, Oberto, Graze, Trek, Grenade
dried-fruit: Sunsweet, Stretch Island, Made in Nature, Bare`,
  drinks: `
coffee: Starbucks, Dunkin', Peet's, Green Mountain, Café Bustelo, Illy, Eight O'Clock, Gevalia, Douwe Egberts,
  Seattle's Best, Tassimo, Dunkin' Donuts, Stumptown, Blue Bottle, Intelligentsia, La Colombe, Chameleon,
  Community Coffee, Caribou, Death Wish, Chock Full o'Nuts, McCafé, Yuban, L'Or, Keurig
tea: Brooke Bond, Taj Mahal, Wagh Bakri, Dilmah, Barry's, Red Rose, Bigelow, Tazo, Celestial Seasonings, Yogi,
  Traditional Medicinals, Harney & Sons, Pure Leaf, Gold Peak, Arizona, Typhoo, Taylors of Harrogate, Clipper, Stash,
  Numi, Teavana, Honest Tea, Republic of Tea, Luzianne, Pukka Herbs, Guayakí, Ito En, Brisk, Teapigs
juice: Naked, Innocent, Florida's Natural, Juicy Juice, Apple & Eve, Honest Kids, Martinelli's, Bai, Country Time, Mio,
  Torani, Monin, Ocean Spray, Welch's, Simply Orange, Simply Apple, Simply Lemonade, Bolthouse Farms, Odwalla, Suja,
  Evolution Fresh, R.W. Knudsen, Lakewood, Langers, Old Orchard, Pom Wonderful, Hawaiian Punch, Jumex, Izze, Copella,
  Rubicon, Muscle Milk, Premier Protein, Soylent
water: Fiji, Deer Park, Ozarka, Essentia, Polar, Sparkling Ice, Waterloo, Vita Coco, Propel, Buxton, Highland Spring,
  Liquid Death, Hint, Voss, Arrowhead, Crystal Geyser, Ice Mountain, Zephyrhills, Pure Life, Gerolsteiner, Zico,
  Harmless Harvest
soda: Monster, Rockstar, Alani Nu, Barq's, Fever-Tree, Zevia, GT's, Health-Ade, Tango, Reed's, Virgil's, Hansen's,
  Boylan, Bang, Reign, KeVita, Prime Hydration`,
  alcohol: `
beer: Miller, Michelob, Busch, Sierra Nevada, Lagunitas, New Belgium, Samuel Adams, Goose Island, Dogfish Head, BrewDog,
  Foster's, Birra Moretti, San Miguel, Kopparberg, Thatchers, Truly, High Noon, Mike's Hard, Natural Light, Keystone,
  Leinenkugel's, Shock Top, Deschutes, Ballast Point, Bell's, Founders, Stone Brewing, Tecate, Beck's, Kronenbourg,
  Hoegaarden, Leffe, Tsingtao, Bulmers, Rekorderlig, Seagram's
wine: Barefoot, Yellow Tail, Josh Cellars, Kendall-Jackson, Sutter Home, Woodbridge, Robert Mondavi, Apothic, Meiomi,
  Kim Crawford, Oyster Bay, Franzia, Bota Box, 19 Crimes, Blossom Hill, Hardys, Jacob's Creek, Casillero del Diablo,
  Campo Viejo, Château, Cupcake Vineyards, Beringer, Bogle, La Crema, Ménage à Trois, Clos du Bois, Cavit,
  Santa Margherita, Black Box, Dark Horse, Gallo, Villa Maria, Wolf Blass, Whispering Angel, Stella Rosa
sparkling-wine: La Marca, Korbel, Freixenet
spirits: Gordon's, Beefeater, Ketel One, Svedka, Bulleit, Wild Turkey, Woodford Reserve, Buffalo Trace, Glenfiddich,
  Glenlivet, Famous Grouse, Casamigos, Espolòn, Skyy, Stolichnaya, Cîroc, Belvedere, New Amsterdam, Dewar's,
  Chivas Regal, Macallan, Evan Williams, Knob Creek, Sailor Jerry, Havana Club, Hornitos, Sauza, Rémy Martin,
  Courvoisier`,
  frozen: `
frozen-bag: Birds Eye, Marie Callender's, Healthy Choice, Banquet, Hungry-Man, Smart Ones, Michelina's, Devour,
  Kid Cuisine, El Monterey, José Olé, Bibigo, Ling Ling, PF Chang's, TGI Fridays, Farm Rich, MorningStar,
  MorningStar Farms, Gardein, Boca, Dr Praeger's, Linda McCartney, Aunt Bessie's, Mrs T's, Wyman's, Pictsweet,
  Green Giant Riced, Green Giant Steamers, Green Giant Simply Steam, Jimmy Dean Delights, Evol, Saffron Road,
  Sweet Earth, Luvo, Michael Angelo's, Boston Market, InnovAsian, Tai Pei, Pagoda, Delimex, White Castle, Lean Pockets,
  Hilary's, Kahiki, Deep Indian Kitchen, Bertolli Skillet
pizza: Red Baron, Tombstone, Freschetta, Celeste, Caulipower, California Pizza Kitchen, Goodfella's, Chicago Town,
  Tony's, Jack's, Screamin' Sicilian, Home Run Inn, Ristorante
fries: Ore-Ida, McCain, Alexia
fish-fillet: Gorton's, Van de Kamp's, Mrs Paul's, SeaPak, Young's
ice-cream: Blue Bell, Blue Bunny, Edy's, Dreyer's, Turkey Hill, Jeni's, Carte D'Or, Klondike, Good Humor, Outshine,
  Yasso, Van Leeuwen, Graeter's, Friendly's, Skinny Cow, Coconut Bliss, Wall's, My Mochi, Luigi's`,
  household: `
detergent: Gain, Purex, Xtra, Snuggle, Bounce, Suavitel, Shout, Vanish, Bold 2in1, Daz, Surf, Comfort, Ecover
dish-soap: Dawn, Fairy, Finish
spray-bottle: Method, Mrs Meyer's, Seventh Generation, Flash, Fantastik, Resolve, Simple Green, Weiman, CLR, Tilex,
  Renuzit, Affresh, Ecos, Bon Ami, Bona, Murphy, Kaboom, Lime-A-Way, Spic and Span, Old English, Endust, Astonish,
  Pink Stuff, Mr Sheen, Ambi Pur, Poo-Pourri, Hot Shot, Terro, d-CON, Tomcat, DampRid
toilet-paper: Scott, Brawny, Viva, Plenty, Cushelle, Regina
trash-bag: Glad, Hefty, Reynolds
sponge: Scotch-Brite, Brillo, O-Cedar, Libman, Vileda
candle: Yankee Candle
cup: Dixie, Chinet, Solo, Rubbermaid, Pyrex, Sterilite, Brita, OXO, Lodge, T-fal, Tefal
battery: Rayovac, Eveready`,
  'personal-care': `
shampoo: Suave, Garnier, L'Oréal, Aussie, OGX, John Frieda, SheaMoisture, Cantu, Nexxus, Redken, Clairol, Batiste,
  Just For Men, Selsun Blue, Sanex, Original Source, Alba Botanica, Avalon Organics, Giovanni, Not Your Mother's,
  Maui Moisture, Got2b, Schwarzkopf, Alberto Balsam, VO5, Paul Mitchell, Olaplex, Mielle, Rogaine
soap: Dial, Ivory, Caress, Imperial Leather, Dr Bronner's, Dr Teal's, Purell
deodorant: Secret, Degree, Sure, Axe Body, Native, Right Guard, Mitchum, Rexona, Schmidt's, Ban, Lume, Impulse
lotion: Jergens, Lubriderm, Palmer's, St Ives, Pond's, La Roche-Posay, The Ordinary, Bioré, Clean & Clear, Burt's Bees,
  Gold Bond, Coppertone, Banana Boat, Hawaiian Tropic, Sun Bum, Tree Hut, Yes To, Curél, Vanicream, Noxzema, Clearasil,
  Stridex, RoC, No7, Andalou, Acure, Thayers, Soap & Glory, Bulldog, Ambre Solaire
lipstick: Maybelline, CoverGirl, Revlon, Rimmel, NYX, e.l.f., Max Factor, Sally Hansen, Essie, OPI, eos
toothpaste: Tom's of Maine, TheraBreath, Biotène, Parodontax, Pronamel, Scope, Plackers, DenTek, Efferdent, Poligrip
razor: Venus, Harry's, Barbasol, Wilkinson Sword
comb: Conair, Goody, Scünci
pads: Always, Stayfree, Carefree, Playtex, Bodyform, Lil-Lets, Poise, Depend, Tena, Summer's Eve`,
  pharmacy: `
vitamins: Nature Made, Nature's Bounty, Spring Valley, Vitafusion, Olly, Natrol, Solgar, Garden of Life,
  Nordic Naturals, Vitabiotics, Seven Seas, Culturelle, Flintstones, Optimum Nutrition, Vital Proteins, Ensure,
  Nature's Way, NOW Foods, Gaia Herbs, Jarrow, New Chapter, Rainbow Light, MegaFood, SmartyPants, Sundown, Schiff,
  Osteo Bi-Flex, Citracal, Caltrate, Align, Benefiber, Sambucol, Haliborange, Wellwoman, Wellman, Vega, Glucerna,
  SlimFast
pills: Bayer, Zicam, Xyzal, Coricidin, Cepacol, Senokot, Colace, Azo, Zarbee's, Boiron, Hyland's, Cold-Eeze, Luden's,
  Chloraseptic, Zantac, Prevacid, Ex-Lax, Goody's Powder, Solpadeine, Covonia
medicine-bottle: Systane, Opti-Free, Biotrue, Bausch + Lomb, Clear Eyes, Cortizone, Lotrimin, Aspercreme, Salonpas
bandage: Nexcare, Curad, Dr Scholl's, Trojan, Clearblue, First Response`,
  baby: `
jar: Beech-Nut, Happy Baby, Happy Tot, Earth's Best, Plum Organics, HiPP, Organix, Kiddylicious
baby-bottle: Dr Brown's, Avent, Philips Avent, Tommee Tippee, NUK, MAM, Munchkin, Nuby, Medela, Lansinoh, SMA,
  Frida Baby
diaper: Hello Bello, Parent's Choice, Boudreaux's, Mustela`,
  pets: `
dog-bone: Cesar, Nutro, Eukanuba, Merrick, Nutrish, Rachael Ray Nutrish, Freshpet, Kibbles 'n Bits, Pup-Peroni, Ol' Roy,
  Taste of the Wild, Bakers Complete, Winalot, Harringtons, Chuckit, Blue Wilderness, Wellness Core, Wellness Complete,
  Natural Balance, Nature's Recipe, Canidae, Orijen, Acana, Instinct, Stella & Chewy's, Zuke's, Gravy Train,
  Moist & Meaty, Mighty Dog, DreamBone, Wagg, Pooch & Mutt, James Wellbeloved
pet-bowl: Hill's, Pro Plan, Lily's Kitchen, Seresto, Hartz, Nature's Miracle, Kaytee, Oxbow
cat: Go-Cat, Scoop Away, Dr Elsey's, Weruva, Tiki Cat, Applaws, Gourmet Perle, Special Kitty, Litter Genie
fish: Tetra, TetraMin, Aqueon`,
  hardware: `
screwdriver: DeWalt, Makita, Milwaukee, Ryobi, Craftsman, Irwin, Klein, Kobalt, Husky, Hillman, Everbilt, Master Lock,
  Kwikset, Schlage, Moen, Stanley, Bosch, Diablo, Channellock, Grip-Rite, Simpson Strong-Tie, Spax, SharkBite,
  Fluidmaster, Oatey, Frost King, ScotchBlue, FrogTape
paint: Behr, Valspar, Dulux, Krylon, Kilz, Minwax, Ronseal, Sherwin-Williams, Purdy, Wooster
glue: Gorilla, DAP, Titebond, J-B Weld, UniBond, Command
plug: Leviton, Kidde, First Alert, Filtrete
spray-bottle: Castrol, Mobil 1, Valvoline, Pennzoil, Prestone, Rain-X, Armor All`,
  garden: `
soil: Scotts Turf, Vigoro, Osmocote, Espoma, Jobe's, Westland, Levington, Baby Bio
seeds: Burpee, Ferry-Morse, Pennington, Suttons, Mr Fothergill's
watering-can: Ortho, Spectracide, Preen, Weedol, Hozelock, Gardena`,
  stationery: `
pencil: Bic, Paper Mate, Pilot, Pentel, Uni-ball, Ticonderoga, Staedtler, Stabilo, Faber-Castell, Expo, Prismacolor
notebook: Mead, Five Star, Moleskine, Avery, Hammermill, Pukka Pad, Swingline, Elmer's
envelope: Hallmark, American Greetings
tape: Scotch Magic, Scotch Thermal, Scotch Heavy Duty`,
  other: `
clothes: Hanes, Fruit of the Loom, Gildan, Nike, Adidas, Levi's
toy: Hasbro, Mattel, Nerf, Fisher-Price
plug: Samsung, Sony, Anker, Logitech, SanDisk, Apple iPhone, Apple iPad, Apple Watch
aisle: Marlboro`,
};

/** Makers of all sorts of things, whose names say nothing of the aisle or would mislead. They are read past. */
export const GENERAL_BRANDS: PhraseLists = {
  other: `
aisle: Arm & Hammer, Good & Gather, Bowl & Basket, Market Pantry, Pepperidge Farm, Honeysuckle White, Dr Oetker,
  Member's Mark, Bob's Red Mill, Black & Decker, Black + Decker, Up & Up, Green Giant, Food Club, Food Lion,
  Best Choice, Wild Harvest, Whole Foods, Sprouts Farmers Market, Kraft, Goya, Nestlé, Dole, Del Monte, Hormel,
  Kirkland, Kirkland Signature, Great Value, Trader Joe's, President's Choice, Signature Select, Simple Truth,
  Private Selection, Newman's Own, So Delicious, Amul, Patanjali, Tata`,
};
