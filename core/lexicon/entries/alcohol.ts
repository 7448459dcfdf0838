export const ALCOHOL = `
beer: beer, lager, ale, pale ale, india pale ale, ipa, stout, porter, pilsner, wheat beer, craft beer, light beer,
  non-alcoholic beer, hefeweizen, saison, shandy, radler, cider, hard cider, perry, hard seltzer, hard lemonade,
  malt liquor, alcopops, Guinness, Budweiser, Bud Light, Coors, Coors Light, Miller Lite, Michelob Ultra, Corona,
  Modelo, Pacifico, Dos Equis, Heineken, Stella, Stella Artois, Peroni, Carlsberg, Carling, Blue Moon, Sam Adams,
  Yuengling, Pabst Blue Ribbon, Asahi, Sapporo, Strongbow, Magners, Angry Orchard, White Claw, Twisted Tea, dark beer,
  amber ale, brown ale, golden ale, real ale, lager beer, stout beer, dry cider, pear cider, alcohol-free beer, keg
wine: wine, red wine, white wine, dry white wine, dry red wine, rosé, rosé wine, dessert wine, mulled wine, boxed wine,
  plum wine, rice wine, cabernet, cabernet sauvignon, cabernet franc, merlot, pinot, pinot noir, pinot grigio,
  pinot gris, chardonnay, sauvignon blanc, riesling, malbec, shiraz, syrah, zinfandel, tempranillo, rioja, chianti,
  barolo, sangiovese, montepulciano, primitivo, bordeaux, beaujolais, côtes du rhône, chablis, sancerre, chenin blanc,
  viognier, albariño, gewürztraminer, grüner veltliner, vinho verde, moscato, sauternes, sangria, port, port wine,
  tawny port, ruby port, sherry, dry sherry, marsala, marsala wine, madeira, vermouth, dry vermouth, sweet vermouth,
  sake, mead, Lillet, sweet white wine, sweet wine, fortified wine, table wine, ginger wine, madeira wine, sweet sherry,
  cream sherry, fino sherry, amontillado, oloroso, white port, burgundy, claret, muscadet, gamay, barbera, nebbiolo,
  valpolicella, soave, pinotage, carménère, verdejo, sémillon, vin santo, makgeolli, umeshu
sparkling-wine: champagne, prosecco, cava, sparkling wine, crémant, lambrusco, spumante, buck's fizz, Moët,
  Veuve Clicquot
spirits: liquor, spirits, alcohol, booze, vodka, gin, sloe gin, rum, white rum, dark rum, light rum, spiced rum,
  coconut rum, whiskey, whisky, bourbon, bourbon whiskey, rye whiskey, irish whiskey, scotch, scotch whisky,
  single malt, tequila, blanco tequila, reposado, mezcal, brandy, cognac, armagnac, calvados, grappa, pisco, cachaça,
  soju, shochu, baijiu, ouzo, raki, arak, aquavit, absinthe, pastis, schnapps, peach schnapps, kirsch, moonshine,
  liqueur, orange liqueur, coffee liqueur, elderflower liqueur, irish cream, amaretto, amaro, limoncello, sambuca,
  triple sec, curaçao, blue curaçao, crème de cassis, crème de menthe, crème de cacao, advocaat, bitters,
  Angostura bitters, orange bitters, cocktails, margaritas, gin and tonic, Cointreau, Grand Marnier, Kahlúa, Baileys,
  Campari, Aperol, Pimm's, Pernod, Chartreuse, Chambord, Frangelico, Drambuie, Disaronno, St-Germain, Jägermeister,
  Malibu, Bacardi, Captain Morgan, Smirnoff, Absolut, Tito's, Grey Goose, Tanqueray, Bombay Sapphire, Hendrick's,
  Jack Daniel's, Jim Beam, Jameson, Maker's Mark, Johnnie Walker, Crown Royal, Fireball, Southern Comfort, Hennessy,
  Patrón, Jose Cuervo, Don Julio, london dry gin, pink gin, gold rum, aged rum, silver tequila, canadian whisky,
  apple brandy, cherry brandy, apricot brandy, applejack, eau de vie, slivovitz, genever, cherry liqueur,
  maraschino liqueur, raspberry liqueur, chocolate liqueur, almond liqueur, hazelnut liqueur, cream liqueur, anisette,
  Bénédictine, Fernet, Galliano, Midori, Tia Maria, Peychaud's bitters, aperitif, martini, negroni, mojito,
  piña colada
`;
