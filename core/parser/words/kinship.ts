/** Words that describe the product after them. Any unknown word that ends in -ed or -less is taken for one too. */
export const MODIFIERS = `fresh frozen dried dry canned tinned bottled raw ripe whole half organic large small medium big little mini
jumbo baby extra very super light lite dark heavy thick thin fine finely coarse coarsely freshly thinly roughly lightly firmly soft hard
firm silken smooth crunchy creamy chunky crispy crusty flaky hot cold warm cool mild sharp spicy sweet sour bitter  plain
pure natural wild lean fat low reduced full non nonfat lowfat skim semi free range gluten vegan vegetarian diet zero decaf instant quick
active fast regular original classic good best quality cheap nice new old long short round flat ground shredded grated sliced chopped
minced crushed smoked roasted roast toasted cooked salted unsalted sweetened unsweetened pickled boneless skinless seedless bone skin
red green yellow white black brown blue purple pink golden gold grey gray silver clear virgin kosher sea double single strong sparkling
still iced mature young ready homemade store bought sun all purpose self rising raising powdered granulated caster mixed assorted
italian french greek spanish mexican thai chinese japanese korean indian english swiss american asian irish german turkish persian
scottish danish dutch belgian russian polish cajun sichuan vietnamese moroccan mediterranean hawaiian kids kid's men's women's
disposable reusable liquid electric plastic paper wooden metal glass cotton rubber scented unscented sensitive antibacterial spare
blank family size sized fancy premium deluxe local heirloom unwaxed boiling cooking baking eating runny day stale leftover unripe
loose leaf vine rainbow tender streaky back wholemeal wholegrain wholewheat multigrain aa aaa no low-fat high waxy floury rechargeable`;

/** Heads that say what form the product before them takes. They follow nearly anything, and seldom stand alone. */
export const FORMS = `leaves fillets filets breasts thighs legs wings drumsticks chops cutlets loin tenderloin shoulder shanks belly ribs
bones livers kidneys mince powder extract essence paste puree purée zest peel rind wedges slices halves pieces chunks cubes strips
rings flakes crumbs sprigs stalks stems spears tips tops hearts florets cloves pods seeds kernels root bulb heads shoots sticks whites
yolks skin shells mix blend seasoning concentrate flavoring flavouring sheets wrappers spray refills cleaner remover liners filters
tablets capsules pills drops gel bags holder dispenser kit set supplies products substitute alternative bites balls crumbles shavings
meal bran starch fat drippings granules nibs curd threads blossoms caps tails claws spread cartridges pads polish food treats
pellets bedding giblets tidbits blades segments twist wheel wash brine papers fronds quarters necks feet cheeks knuckles
trimmings scraps carcass pulp flesh pith husks buds petals shards ribbons batons rounds spirals curls strands liquid topping filling
dough batter crust base rub jus reduction infusion pearls chunk medallions tentacles roe shank hock joint rack`;

/** Words that tie the product before them to the one after: "butter flavored shortening". */
export const LINKS =
  'flavored flavoured flavor flavour style scented based filled covered coated infused fed grade free';

/** What kind of thing a product is, by its picture. */
export const KINDS = {
  fruit: `apple pear banana orange lemon lime grapes strawberry blueberries cherries peach plum melon watermelon pineapple mango kiwi
coconut dried-fruit`,
  vegetable: `avocado tomato potato sweet-potato onion spring-onion garlic ginger carrot radish broccoli cauliflower cabbage lettuce
leafy-greens cucumber eggplant bell-pepper chili corn peas mushroom pumpkin celery asparagus beans olives aisle-produce`,
  herb: 'herbs spice garlic ginger chili',
  meat: 'steak chicken drumstick sausage bacon mince ham salami aisle-meat',
  fish: 'fish fish-fillet shrimp crab shellfish aisle-seafood',
  nut: 'nuts nut-butter coconut',
  sweet: 'chocolate extract honey candy',
  cheese: 'cheese',
  grain: 'rice oats flour corn',
  pasta: 'pasta noodles',
  wine: 'wine sparkling-wine spirits',
  chili: 'chili bell-pepper',
  mushroom: 'mushroom',
  leaf: 'lettuce leafy-greens cabbage',
};

/** `heads: the kinds of product that can come before them`, as in "strawberry yogurt". A ? marks a doubtful pair. */
export const HEADS = `
yogurt yoghurt smoothie sorbet gelato milkshake pudding custard gelatin jello frosting icing: fruit sweet
jam jelly preserves marmalade compote nectar cordial squash liqueur schnapps lemonade seltzer: fruit
juice: fruit vegetable
cake cheesecake muffins cookies biscuits scones tart pie donuts wafers bars loaf crumble: fruit sweet nut
syrup: fruit sweet
tea: fruit herb
soup broth stock bouillon chowder stew curry gravy consomme bisque: vegetable meat fish ?cheese
sauce dip chutney relish salsa pesto dressing vinaigrette marinade glaze: fruit vegetable herb ?fish ?cheese ?meat
salad: vegetable meat fish pasta fruit
sausages burgers meatballs nuggets jerky patties steaks roast pate tenders: meat fish
sandwich pizza ravioli tortellini dumplings quiche wraps: meat cheese vegetable
chips crisps crackers: vegetable grain ?cheese ?herb
oil: nut ?herb ?vegetable
flour: nut grain ?vegetable
milk: nut ?grain ?sweet
butter: nut ?herb
vinegar: wine ?fruit
bread bagels rolls buns tortillas: grain ?herb ?nut
noodles: grain
cereal: ?grain
sugar salt: ?herb ?sweet
mint sage basil thyme: ?fruit ?sweet
glace: meat
cheese: cheese
pasta: pasta
peppers chiles chilies chillies: chili ?fruit
mushrooms: mushroom
lettuce greens radicchio: leaf
beans berries: ?herb
wine: ?wine
water: ?fruit ?pasta
soap shampoo lotion candles: ?fruit ?herb`;

/** Flavours with "and" in them, which make one item with a head word that takes them: "ham and cheese sandwich". */
export const FLAVOUR_PAIRS = `ham and cheese, cheese and onion, salt and vinegar, salt and pepper, sour cream and onion, sour cream and chive,
spinach and ricotta, spinach and feta, spinach and artichoke, tomato and basil, leek and potato, carrot and coriander, garlic and herb,
lemon and ginger, honey and lemon, steak and kidney, steak and ale, chicken and mushroom, chicken and leek, pork and apple,
apple and cinnamon, apple and blackcurrant, fruit and nut, egg and cress, bean and cheese, broccoli and cheese, sage and onion`;

export const FLAVOURED_HEADS =
  'sandwich crisps soup pie quiche ravioli tortellini dip sauce stuffing seasoning burrito toastie squash tea';

/** In the lexicon, yet far more often two items when they are said without a comma. */
export const WEAK_PHRASES = `cheese bread, egg bread, milk bread, butter bread, bread butter, milk tea, milk coffee, coffee milk, rice beans,
salt pepper, chicken rice, butter chicken, butter cheese, coffee sugar, salt beef, beer bread, brandy butter,
beer cheese, coffee yogurt, butter milk, chicken eggs, butter sugar, garlic cheese, tomato basil, chicken pasta, beef sausage`;
