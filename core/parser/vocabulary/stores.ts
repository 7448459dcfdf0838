/** Chains that are known before they have a tab, as their tabs will read. */
export const CHAINS = `
Costco, Target, Walmart, Kroger, Safeway, Publix, Aldi, Lidl, Trader Joe's, Whole Foods, Wegmans, Albertsons, Meijer,
H-E-B, Hy-Vee, Food Lion, Giant, Giant Eagle, Stop and Shop, ShopRite, Sprouts, Ralphs, Vons, Fred Meyer, WinCo,
Winn-Dixie, Harris Teeter, Hannaford, Market Basket, Piggly Wiggly, King Soopers, Jewel-Osco, Smart and Final,
Save A Lot, Grocery Outlet, H Mart, 99 Ranch, Sam's Club, BJ's, CVS, Walgreens, Rite Aid, Dollar General, Dollar Tree,
Family Dollar, Five Below, 7-Eleven, Home Depot, Lowe's, Ace Hardware, Menards, Harbor Freight, Tractor Supply, IKEA,
Best Buy, Staples, Office Depot, Michaels, Hobby Lobby, Petco, PetSmart, Chewy, Amazon, Sephora, Ulta, Macy's, Kohl's,
TJ Maxx, Bed Bath and Beyond, Bath and Body Works, Barnes and Noble, Total Wine, Starbucks, Tesco, Sainsbury's, Asda,
Morrisons, Waitrose, Marks and Spencer, M&S, Co-op, Iceland, Ocado, Boots, Superdrug, B&Q, B&M, Wickes, Screwfix,
Homebase, Argos, Poundland, Home Bargains, Holland and Barrett, Pets at Home, Greggs, Spar, Dunnes, SuperValu, Loblaws,
Sobeys, No Frills, Shoppers Drug Mart, Canadian Tire, Woolworths, Coles, Bunnings, Kmart, IGA, Chemist Warehouse,
Carrefour, Fresh Market, Fresh Thyme, Natural Grocers, Food 4 Less, Stater Bros, Price Chopper, Acme, Weis, Ingles,
Schnucks, Cub Foods, Fry's, Smith's, QFC, Raley's, Save Mart, Big Y, Shaw's, Key Food, Patel Brothers, Mitsuwa, Daiso,
Restaurant Depot, World Market, Big Lots, HomeGoods, Marshalls, Old Navy, Nordstrom, REI, AutoZone, Micro Center, BevMo,
Duane Reade, eBay, AliExpress, Instacart, Farmfoods, Wilko, Dunelm, Halfords, Primark, John Lewis, Toolstation,
Superstore, FreshCo, Food Basics, Farm Boy, Dollarama, LCBO, Woolies, Big W, Officeworks, Pak'nSave, Countdown, Rewe,
Edeka, Kaufland, Netto, Rossmann, Albert Heijn, Mercadona, Migros, Auchan, Decathlon, FairPrice, DMart`;

export const KINDS_OF_SHOP = 'pharmacy, bakery, deli, pet store, hardware store, liquor store, farmers market';

/** A store's name can end in one of these, whatever comes before it: "the fish market". */
export const SHOP_WORDS = `
store, shop, market, supermarket, mart, pharmacy, chemist, drugstore, bakery, butcher, grocer, greengrocer, fishmonger,
deli, nursery, center, centre, stand, stall, station, outlet, warehouse, bodega, mall, newsagent, depot, office, farm,
superstore, hypermarket, licence, cheesemonger, bookstore, bookshop, petshop`;

/** After "from" or "at", these name no store. */
export const NOT_STORES = `
scratch, concentrate, room, least, most, home, once, night, noon, last, yesterday, work, school, fridge, freezer,
pantry, list, recipe, top, bottom, back, front, half, same, best, end, italy, france, spain, mexico, greece, japan,
china, india, christmas, easter, thanksgiving, lunch, dinner, weekend, moment, point, time, rate, price, earlier, before,
today, tomorrow, monday, tuesday, wednesday, thursday, friday, saturday, sunday, garden, cupboard, jar, can, tin, bottle,
box, tap, shelf, midnight, breakfast, party, above, below, step`;
