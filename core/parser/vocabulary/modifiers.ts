// Words that come before a product and stay in its name. Write them in lower case, without accents.

/** A product's state, size or quality. These open a name. Any word that ends in -ed or -less is taken for one too. */
export const QUALITIES = `
fresh frozen dried dry canned tinned bottled raw ripe whole half organic large small medium big little mini jumbo baby
extra very super light lite dark heavy thick thin fine finely coarse coarsely freshly thinly roughly lightly firmly soft
hard firm silken smooth crunchy creamy chunky crispy crusty flaky hot cold warm cool mild sharp spicy sweet sour bitter
plain pure natural wild lean fat low reduced full non nonfat lowfat skim semi free vegan vegetarian diet zero decaf
instant quick active fast regular original classic good best quality cheap nice new old long short round flat ground
roast boneless skinless seedless virgin kosher double single strong sparkling still iced mature young ready homemade
assorted kids kid's men's women's disposable reusable liquid electric plastic wooden metal glass cotton rubber sensitive
antibacterial spare blank family size sized fancy premium deluxe local heirloom boiling runny stale leftover unripe
loose tender wholemeal wholegrain wholewheat multigrain aa aaa no high waxy floury rechargeable additional artificial
artisan artisanal bulk colossal commercial crisp delicate edible fatty fiery fizzy fluffy fragrant fruity giant halal
hearty huge jarred juicy larger lukewarm meaty miniature narrow neutral nonstick nondairy oily optional ordinary
overripe pale petite plump pungent rich robust rustic salty savory savoury seasonal skinny slender smaller smoky sticky
starchy sturdy sustainable tangy tepid thickly tiny torn traditional ultra underripe wide cut split blanched slightly
loosely tightly fully partially evenly preferably live uncut superfine keto paleo sugarless lesser milder mellow zesty
basic generic gourmet authentic genuine real imitation mock faux tart vintage cloudy other specialty speciality`;

/** Colours and cuisines, which come after the qualities: "large red onion". */
export const SORTS = `
red green yellow white black brown blue purple pink golden gold grey gray silver clear amber ruby rainbow tricolor
tricolour blond blonde italian french greek spanish mexican thai chinese japanese korean indian english swiss american
asian irish german turkish persian scottish danish dutch belgian russian polish cajun sichuan vietnamese moroccan
mediterranean hawaiian`;

/** Places, breeds, varieties and uses. They mean nothing alone, so "apples, gala" has no variant. */
export const VARIETIES = `
african alaskan algerian argentine argentinian armenian atlantic australian austrian balinese basque bavarian bengali
brazilian british bulgarian burmese calabrese calabrian california californian cambodian canadian cantonese caribbean
carolina catalan ceylon chilean colombian cornish creole cuban czech egyptian ethiopian european filipino finnish
florida genoa genovese georgia georgian goan guatemalan haitian himalayan hunan hungarian iberian icelandic idaho
indonesian iranian israeli jamaican jersey kansas kashmiri kentucky kenyan kerala lebanese ligurian louisiana madagascar
madras maine malay malaysian maryland milanese mongolian neapolitan nepali nigerian nordic normandy norwegian oaxacan
oriental pacific pakistani peking peruvian portuguese provencal punjabi roman romanian salvadoran shanghai sicilian
singapore sonoma southern southwest southwestern northern eastern western swedish syrian szechuan szechwan tahitian
taiwanese texas tibetan tunisian tuscan ukrainian valencia venetian venezuelan vermont viennese virginia welsh wisconsin
yorkshire yunnan alpine arctic bombay boston brittany chicago cumberland devon gulf kobe lincolnshire manila meyer napa
nashville parma seville toulouse vienna bayonne modena oaxaca angus berkshire bluefin yellowfin skipjack chinook coho
duroc kurobuta iberico muscovy pekin moulard rohan littleneck cherrystone belon kumamoto dungeness gala fuji braeburn
cox cortland empire jonagold macoun mcintosh pippin winesap gravenstein bartlett bosc anjou comice seckel forelle fuyu
hachiya bing rainier morello navel eureka concord thompson muscat hass medjool deglet calimyrna mission kadota alphonso
ataulfo kesar cavendish victoria yukon kennebec desiree charlotte vidalia maui bermuda cipollini roma beefsteak marzano
brandywine sungold kirby hothouse greenhouse savoy lacinato bibb butterhead cos treviso castelfranco chioggia chantenay
nantes globe bell holland fresno anaheim cascabel mulato pasilla morita arbol aleppo urfa marash espelette tellicherry
malabar kampot lampong cubanelle pequin piquin pimiento cerignola gaeta picholine nicoise kalamata manzanilla arbequina
taggiasca castelvetrano marcona calrose koshihikari calasparra durum hokkaido kewpie button crimini trumpet beech pearl
sea rock table mountain river garden field forest country farm farmhouse homestyle bush pole vine tree prairie desert
winter summer spring autumn fall king queen royal tiger dwarf heritage sun stone all purpose self rising raising range
gluten store bought day back streaky bone skin leaf paper caster cooking baking eating frying roasting stewing braising
pickling dipping drinking finishing grilling whipping pouring sprouting flowering stinging breakfast dinner lunch party
picnic cocktail deli bakery restaurant street holiday christmas easter halloween spiral shoestring crinkle curly
straight square oval broad deep shallow top bottom center centre middle prime choice select goats goats' ewes ewe's
sheeps cows movie camping office school kitchen bathroom bedroom outdoor indoor travel sports adult junior`;

/** Modifiers of several words, whatever each word is alone. */
export const MODIFIER_PHRASES = `
fat free, sugar free, gluten free, dairy free, grain free, nut free, egg free, salt free, lactose free, caffeine free,
alcohol free, cage free, free range, grass fed, corn fed, pasture raised, farm raised, wild caught, line caught,
low fat, full fat, reduced fat, part skim, low sodium, reduced sodium, less sodium, lower sodium, low salt,
no salt added, no sugar added, no added sugar, low carb, low calorie, low moisture, high protein, whole grain,
whole wheat, whole bean, stone ground, steel cut, thick cut, center cut, thin cut, bone in, skin on, shell on, head on, tail on,
oil packed, salt packed, water packed, vacuum packed, oil cured, salt cured, dry cured, brine cured, dry aged,
sun dried, air dried, freeze dried, oven dried, vine ripened, fire roasted, honey roasted, honey glazed, oven roasted,
dry roasted, slow roasted, hickory smoked, applewood smoked, oak smoked, cold pressed, cold smoked, hot smoked,
ice cold, room temperature, day old, good quality, high quality, best quality, top quality, store bought, shop bought,
home made, ready made, ready rolled, ready to eat, ready to use, oven ready, no boil, quick cooking, long grain,
short grain, medium grain, all purpose, all natural, all butter, all beef, self rising, self raising, old fashioned,
plant based, sushi grade, food grade, bite size, fun size, king size, family size, travel size, heavy duty,
chocolate covered, chocolate chip, sesame seed, poppy seed, middle eastern, new york, new england, new mexico,
new zealand, san marzano, san francisco, santa maria, sri lankan, west indian, puerto rican, hong kong, tex mex,
granny smith, yukon gold, maris piper, king edward, pink lady, bird's eye, dutch process, sheep's milk, goat's milk,
cow's milk, double acting, fast acting, fast action, full bodied, medium dry, off dry, grade a, grade b, deep dish`;

/** Words that tie the product before them to the one after: "butter flavored shortening". */
export const LINKS = `
flavored flavoured flavor flavour style scented based filled covered coated infused fed free type shaped crusted
striped soaked studded veined fleshed reared dusted topped laced`;
