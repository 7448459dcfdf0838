// The words of pasted notes, recipes and tables.

/** A column's title has one of these words. An earlier kind wins, so "Unit price" is unused and "Item count" an amount. */
export const COLUMNS = {
  unused: `price cost subtotal aisle category section department dept group link url id sku code date added priority
calories kcal protein carbs fat who by image photo expiry min # no used recipe recipes meal meals`,
  done: 'done bought got purchased checked complete completed status have ordered',
  amount: 'qty quantity quantities amount amt count many much weight pcs',
  unit: 'unit units measure uom',
  store: 'store shop where retailer vendor supplier supermarket',
  note: 'note notes comment comments brand size details remarks',
  name: 'item items product products name ingredient ingredients what food foods grocery groceries description thing things part component material article buy',
};

/** What a ticked cell holds. */
export const DONE_CELLS =
  'x, [x], y, yes, true, done, bought, got, got it, have, purchased, ordered, complete, completed, ✓, ✔, ✅, ☑';

export const OPEN_CELLS = '[ ], [], n, no, false, ☐, ⬜, ❌';

/** Words of a list's title: "Weekly shop", "Things to buy". */
const TITLE_WORDS = `list shopping shop groceries grocery ingredients checklist todo buy errands haul week weekly
weekend needed need items essentials`;

/** Headings that nobody buys. */
const AISLES = `produce dairy frozen freezer fridge refrigerated chilled pantry household misc miscellaneous other
others bakery deli aisle section department protein proteins grains carbs beverages condiments toiletries hygiene goods
perishables optional extras urgent priority breakfast lunch dinner supper meals cleaning baking personal health beauty
canned cupboard garnish toppings basics monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thurs
fri sat today tomorrow later january february march april june july august september october november december`;

/** Headings that can be an item too, so their place in the list decides. */
const BROAD_ITEMS = `fruit fruits veg vegetables veggies meat meats seafood fish poultry snacks drinks spices herbs
seasonings sweets desserts dessert alcohol bread breads sauces oils legumes nuts seeds staples supplies pets pet baby
hardware garden pharmacy medicine stationery clothes clothing electronics kitchen bathroom home office tools stuff things`;

/** Words that go with either kind: "Dairy & eggs", "Fresh produce". */
const HEADING_EXTRAS = `and or the my our for to of this next eggs cheese fresh dry dried cold food foods products
care baked paper non jarred packaged tinned high low general pasta alternatives get do whole lean healthy fats back wall bulk`;

export const HEADING_WORDS = { section: `${AISLES} ${TITLE_WORDS}`, broad: BROAD_ITEMS, extra: HEADING_EXTRAS };

/** Headings among a recipe's ingredients. */
export const RECIPE_PART =
  /^(?:marinade|sauce|dressing|topping|filling|crust|dough|glaze|frosting|icing|batter|base)$/i;

/** What a heading with one of these in it opens. An earlier kind wins, so "Shopping tips" is no list. */
export const SECTIONS = {
  /** Nothing under it is to be bought. */
  unwanted: `instructions, directions, method, steps, preparation, procedure, how to, tips, tip, nutrition,
nutritional, macros,
done, completed, bought, purchased, already, (we|i) have, have at, got it, in stock, on hand, checked, archive,
archived, avoid,
(don't|do not|not to) (buy|get|need), not needed, (in|from) (the|) (pantry|fridge|freezer|cupboard), inventory,
contents, links, references, sources, breakdown, comments, reviews, substitutions, strategy,
(shopping|storage|prep|budget|recipe) notes, legend, stocked, license, licence`,
  list: 'list, shopping, groceries, grocery, ingredients, to (buy|get|order|purchase), buy, need, needed',
  /** The same, unless the document has nothing else. */
  other: `notes, note, meal (plan|plans|ideas|prep|schedule), (planned|weekly|week's) meals,
meals (this|for|planned|covered), menu,
recipes, have, got, at home, summary, overview, budget, (estimated|total) cost, totals, equipment, tasks, chores,
errands, journal, log, schedule, why, about, reminders, storage, ideas for, goals, leftovers, related, see also,
(dinner|lunch|meal|recipe) (ideas|plan|plans), dinners, to do, to dos`,
};

/** A line that starts with one of these, and then a colon or a number, is about the list: "Total: $9", "Serves 4". */
export const FACTS = `(grand|estimated|est|approx|running|) total (cost|price|items|time|estimate|budget|spent|),
subtotal, sub total, sum, estimated,
(generated|created|updated|written|posted|adapted) (on|by|from|for|with|), used (in|for), see also, based on, closed,
scheduled, deadline, (weekly|estimated) (budget|spend), people, household size, period, duration, goal, diet, dietary,
tax, budget, (estimated|) cost, price, spent, balance, shipping, date, (last|) (updated|modified|edited), created,
due, author, source,
title, tags, status, note, notes, tip, nb, serves, servings, serving size, portions, yield, yields, makes, prep, cook,
(prep|preparation|cook|cooking|active|bake) time,
ready in, time, calories, course, cuisine, category, difficulty, rating, step, page, week, week of, day, link, url,
recipe, phone, address`;

/** What a web page, a mail or a chat puts among the lines. */
export const PAGE_TEXT = `advertisement, print, print recipe, pin recipe, save, save recipe, share, jump to recipe,
rate this recipe,
cook mode, (cook mode|) prevent your screen from going dark, add (all|) to (shopping|grocery|) (list|cart|basket),
(select|deselect) all, us customary, metric,
us customary metric, 1x 2x 3x, 1x, 2x, 3x, (media|image|video|audio|sticker|gif) omitted,
this message was (deleted|edited), you deleted this message,
sent from my (iphone|ipad|phone|galaxy|android|samsung) (device|phone|smartphone|), end (of list|of the list|), the end,
(qty|quantity) item, item (qty|quantity), delivered, seen, edited, forwarded, add item, list item, untitled, tbd, n a, empty,
(none|nothing) (needed|) (this week|yet|), link, links, here, click here, buy (here|now|), source, back to top,
that's (all|it), can wait, nice to have, must haves`;
