import { FRUIT } from '../../lexicon/modifiers';

/** Heads that say what form the product before them takes. They follow nearly anything, and seldom stand alone. */
export const FORMS = `
leaves fillets filets breasts legs loin shoulder shanks belly bones powder extract essence paste puree zest peel rind
wedges slices halves pieces chunks cubes strips rings flakes crumbs sprigs stalks stems spears tips tops hearts florets
pods seeds kernels root bulb heads shoots sticks whites yolks skin shells mix blend seasoning concentrate flavoring
flavouring sheets wrappers spray refills liners filters tablets capsules pills drops gel bags kit set supplies products
substitute alternative bites balls crumbles shavings meal bran starch fat drippings granules nibs curd threads blossoms
caps tails claws spread food treats pellets tidbits blades segments twist wheel wash brine papers fronds quarters necks
feet cheeks knuckles trimmings scraps carcass pulp flesh pith husks buds petals shards ribbons batons rounds spirals
curls strands liquid topping filling dough batter crust base rub jus reduction infusion pearls medallions tentacles hock
joint rack bits morsels coins discs disks squares triangles sections slivers shreds matchsticks crowns bottoms ends
cores pits stones hulls branches twigs bark quills dust crystals pollen arils tendrils nests fingers thins puffs
portions parts collars frames confit mash foam emulsion mixture replacer flavor flavour solids grounds lees dripping
grease feed cutlet pouches sachets flats`;

/** Heads that follow other goods ("razor holder"). After a food, they are more often an item of their own. */
export const TOOLS = `
cleaner remover holder dispenser polish cartridges pads bedding brush tray board cloth mask fluid case killer pins cable
clips traps mat lights treatment cutter balm opener ties protector patches repellent wax container bait scraper bands
needles freshener roller cover nozzle rinse adhesive guard scrub solution support booster catcher timer stand trimmer
clippers mist warmer pump carrier rod cord feeder maker connector attachment replacement stirrers descaler`;

/** A word after one of these is most likely a cut. */
export const ANIMALS = 'beef pork lamb veal mutton venison goat rabbit chicken turkey duck goose';

/** Nobody buys one of these, so the singular is a flavour: "blueberry bagels". */
export const NEVER_ONE = `
strawberry blueberry raspberry blackberry cranberry berry cherry grape raisin date almond hazelnut walnut pecan peanut
cashew pistachio nut olive bean pea lentil chickpea oat noodle herb chive vegetable veggie vanilla`;

/** What kind of thing a product is, by its picture. */
export const KINDS = {
  fruit: [...FRUIT, 'dried-fruit'].join(' '),
  vegetable: `avocado tomato potato sweet-potato onion spring-onion garlic ginger carrot radish broccoli cauliflower
cabbage lettuce leafy-greens cucumber eggplant bell-pepper chili corn peas mushroom pumpkin celery asparagus beans
olives`,
  herb: 'herbs spice garlic ginger chili',
  meat: 'steak chicken drumstick bacon mince ham',
  sausage: 'sausage salami',
  fish: 'fish fish-fillet shrimp crab shellfish',
  nut: 'nuts nut-butter coconut seeds',
  sweet: 'chocolate extract honey candy coffee',
  grain: 'rice oats flour corn',
  starch: 'potato sweet-potato beans',
  pasta: 'pasta noodles',
  wine: 'wine sparkling-wine spirits',
  sauce: 'sauce-bottle ketchup jar',
  leaf: 'lettuce leafy-greens cabbage',
  bread: 'bread baguette flatbread bun',
};

/**
 * `heads: what can come before them`, as in "strawberry yogurt": kinds from above, single pictures or `any`. A ?
 * marks a pair that is more often two items, mostly because the head is often bought alone.
 */
export const HEADS = `
yogurt yoghurt smoothie sorbet gelato milkshake pudding custard gelatin jello frosting icing mousse: fruit sweet
jam jelly preserves conserve marmalade compote coulis nectar cordial lemonade seltzer kombucha: fruit ?vegetable
liqueur schnapps bitters: fruit sweet nut herb
brandy vodka cider: ?fruit
juice: fruit vegetable
cake cheesecake muffins cookies biscuits scones tart pie donuts wafers bars loaf crumble brownies: fruit sweet nut
granola fudge brittle toffee macaroons biscotti shortbread pancakes: sweet nut ?fruit
syrup: fruit sweet herb nut
tea: fruit herb tea
soup broth stock bouillon chowder stew curry gravy consomme bisque casserole: vegetable meat fish pasta ?cheese
sauce vinaigrette marinade glaze: any
dressing: fruit herb sauce nut cheese ?vegetable
greens: radish ?vegetable
dip chutney relish: fruit vegetable herb sauce nut cheese
salsa pesto: fruit ?vegetable ?herb
aioli slaw: vegetable herb
hummus tapenade kimchi mayonnaise mayo mustard ketchup croutons pickles: ?herb ?vegetable
salad: vegetable meat fish pasta fruit
sausages burgers meatballs nuggets jerky patties steaks roast pate tenders kebabs skewers: meat fish
thighs wings drumsticks chops cutlets tenderloin ribs livers kidneys mince giblets gizzards tongue tripe: meat
sirloin brisket ribeye rump flank shin fatback trotters escalopes schnitzel suet tallow marrow: steak
meat: meat fish sausage
roe caviar: fish
ham: ham
salami: salami
sandwich pizza quiche wraps: meat cheese vegetable
ravioli tortellini dumplings gyoza samosas burrito lasagna risotto kofta: meat fish cheese vegetable
chips crisps crackers fries: vegetable grain seeds ?cheese ?herb ?fruit
oil: nut ?herb ?vegetable ?fruit
flour: nut grain starch ?vegetable
milk: nut ?grain ?sweet ?fruit
creamer popcorn: extract ?sweet ?nut ?cheese
soda gum: ?fruit ?herb
butter: nut ?herb
vinegar: wine ?fruit ?herb
bread bagels rolls buns tortillas baguette toast loaf: grain bread ?herb ?nut ?fruit ?vegetable ?cheese
noodles vermicelli: grain noodles starch
cereal oatmeal: ?grain ?fruit ?herb ?sweet
sugar salt: ?herb ?sweet
honey: ?herb
mint sage basil thyme: ?fruit ?sweet
glace: meat
cheese: cheese ?fruit ?herb
pasta: pasta
peppers chiles chilies chillies: chili bell-pepper ?fruit
mushrooms: mushroom
lettuce radicchio: leaf
squash: pumpkin ?fruit
melon: melon
apples: apple
pears: pear
oranges: ?orange
potatoes: ?potato
tomatoes: ?tomato
grapes plums cherries onions cabbage eggplants radishes olives clams oysters salmon rice lentils: ?any
breadcrumbs: bread rice
sprouts cress: vegetable herb
nuts: nuts
beans: beans ?herb
berries: ?herb
cloves: garlic
seaweed: flatbread
wine: wine
whiskey whisky: spirits
beer: beer
coffee: ?nut
water: ?fruit ?pasta
soap shampoo lotion candles toothpaste: ?fruit ?herb`;

/** Flavours with "and" in them, which make one item with a head word that takes them: "ham and cheese sandwich". */
export const FLAVOUR_PAIRS = `
ham and cheese, cheese and onion, salt and vinegar, salt and pepper, sour cream and onion, sour cream and chive,
spinach and ricotta, spinach and feta, spinach and artichoke, tomato and basil, leek and potato, carrot and coriander,
garlic and herb, lemon and ginger, honey and lemon, steak and kidney, steak and ale, chicken and mushroom,
chicken and leek, pork and apple, apple and cinnamon, apple and blackcurrant, fruit and nut, egg and cress,
bean and cheese, broccoli and cheese, sage and onion, feta and red pepper, lamb and mint, lamb and rice,
chicken and rice, chicken and bacon, tuna and sweetcorn, ham and pineapple, pork and leek, tomato and mozzarella,
cheese and tomato, cheese and bacon, oats and honey, maple and pecan, rum and raisin, orange and mango, lemon and lime`;

export const FLAVOURED_HEADS = `
sandwich crisps soup pie quiche ravioli tortellini dip sauce stuffing seasoning burrito toastie squash tea
pizza sausages chips pasty wrap granola formula mix bar`;
