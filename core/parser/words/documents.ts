// The words of pasted notes, recipes and tables.

/** A column's title has one of these words. An earlier kind wins, so "Unit price" is unused and "Item count" an amount. */
export const COLUMNS = {
  unused: `price cost subtotal aisle category section department dept group link url id sku code date added priority
calories kcal protein carbs fat who by image photo expiry min`,
  done: 'done bought got purchased checked complete completed status have ordered',
  amount: 'qty quantity quantities amount amt count many much weight pcs',
  unit: 'unit units measure uom',
  store: 'store shop where retailer vendor supplier supermarket',
  note: 'note notes comment comments brand size details remarks',
  name: 'item items product products name ingredient ingredients what food foods grocery groceries description thing things part component material article buy',
};

/** What a ticked cell holds. */
export const DONE_CELLS =
  'x, [x], y, yes, true, 1, done, bought, got, got it, have, purchased, ordered, complete, completed, ✓, ✔, ✅, ☑';

/** Words of a list's title: "Weekly shop", "Things to buy". */
export const TITLE_WORDS = `list shopping shop groceries grocery ingredients checklist todo buy errands haul week weekly
weekend needed need items essentials`;

/** Headings that nobody buys. */
export const SECTIONS = `produce dairy frozen freezer fridge refrigerated chilled pantry household misc miscellaneous other
others bakery deli aisle section department protein proteins grains carbs beverages condiments toiletries hygiene goods
perishables optional extras urgent priority breakfast lunch dinner supper meals cleaning baking personal health beauty
canned cupboard garnish toppings basics monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thurs
fri sat today tomorrow later january february march april june july august september october november december`;

/** Headings that can be an item too, so their place in the list decides. */
export const BROAD_ITEMS = `fruit fruits veg vegetables veggies meat meats seafood fish poultry snacks drinks spices herbs
seasonings sweets desserts dessert alcohol bread breads sauces oils legumes nuts seeds staples supplies pets pet baby
hardware garden pharmacy medicine stationery clothes clothing electronics kitchen bathroom home office tools stuff things`;

/** Words that go with either kind: "Dairy & eggs", "Fresh produce". */
export const HEADING_EXTRAS = `and or the my our for to of this next eggs cheese fresh dry dried cold food foods products
care baked paper non jarred packaged tinned high low general pasta alternatives get do`;

/** Nothing under one of these headings is to be bought. */
export const OTHER_SECTIONS = `instructions, directions, method, steps, preparation, procedure, how to make, notes, note,
(recipe|cook's|shopping|storage|prep) (notes|tips), tips, nutrition, nutrition facts, nutritional information, (weekly|) meal plan, menu,
done, completed, bought, purchased, already (have|bought|got|purchased), have, we have, got, got it, in stock, on hand, at home,
checked items, completed items, archive, links, references, sources, summary, budget, comments, reviews, equipment, don't buy, do not buy`;

/** A line that starts with one of these, and then a colon or a number, is about the list: "Total: $9", "Serves 4". */
export const FACTS = `(grand|estimated|est|approx|running|) total (cost|price|items|time|estimate|budget|spent|), subtotal, sub total, sum,
tax, budget, (estimated|) cost, price, spent, balance, shipping, date, (last|) (updated|modified|edited), created, due, author, source,
title, tags, status, note, notes, tip, nb, serves, servings, serving size, portions, yield, yields, makes, prep, cook, (prep|preparation|cook|cooking|active|bake) time,
ready in, time, calories, course, cuisine, category, difficulty, rating, step, page, week, week of, day, link, url, recipe, phone, address`;

/** What a web page, a mail or a chat puts among the lines. */
export const PAGE_TEXT = `advertisement, print, print recipe, pin recipe, save, save recipe, share, jump to recipe, rate this recipe,
cook mode, (cook mode|) prevent your screen from going dark, add (all|) to (shopping|grocery|) (list|cart|basket), (select|deselect) all, us customary, metric,
us customary metric, 1x 2x 3x, 1x, 2x, 3x, (media|image|video|audio|sticker|gif) omitted, this message was (deleted|edited), you deleted this message,
sent from my (iphone|ipad|phone), delivered, seen, edited, forwarded, add item, list item, untitled, none, tbd, n/a, empty, nothing`;
