export const BAKERY = `
bread: bread, loaves, white bread, brown bread, wheat bread, whole wheat bread, wholemeal bread, whole grain bread,
  wholegrain bread, multigrain bread, granary bread, seeded bread, sliced bread, sandwich bread, toast, texas toast,
  sourdough, sourdough bread, sourdough loaf, rye bread, marble rye, pumpernickel, pumpernickel bread, spelt bread,
  soda bread, irish soda bread, potato bread, raisin bread, cinnamon raisin bread, gluten-free bread, sprouted bread,
  Ezekiel bread, country bread, crusty bread, rustic bread, artisan bread, farmhouse loaf, bloomer, tiger bread, boule,
  challah, brioche, brioche loaf, cornbread, corn bread, shokupan, malt loaf, fruit loaf, Soreen, Wonder Bread, Hovis,
  Warburtons, Kingsmill, Dave's Killer Bread, bread bowls, white loaf, seeded loaf, wholemeal loaf,
  white sandwich bread, wholewheat bread, wholemeal toast, black bread, dark rye bread, brioche bread, challah bread,
  peasant bread, pullman loaf, pain de mie, pain de campagne, hard dough bread, keto bread, barmbrack, bannock,
  pane di casa, pugliese, pane carasau, pane toscano, miche, pain au levain, semolina bread, oatmeal bread, oat bread,
  anadama bread, boston brown bread, limpa, rugbrød, vollkornbrot, borodinsky bread, wheaten bread, tin loaf,
  cottage loaf, broa, agege bread, coco bread, damper, tsoureki, pan de muerto, portuguese sweet bread,
  japanese milk bread, toast points, country loaf, bread cubes, toasting bread
baguette: baguettes, french bread, french stick, italian bread, cuban bread, ciabatta, ciabatta rolls, focaccia,
  ficelle, batard, garlic bread, garlic knots, breadsticks, bread sticks, sub rolls, hoagie rolls, hoagie buns,
  hot dog buns, hot dog rolls, hotdog buns, finger rolls, bolillos, panini rolls, petit pain, part-baked baguettes,
  ciabatta bread, focaccia bread, french baguette, sourdough baguette, demi baguette, hero rolls, french rolls,
  pretzel bread, filone, fougasse, schiacciata, teleras, banh mi rolls, po' boy rolls, grinder rolls, torpedo rolls,
  submarine rolls, marraquetas, bolillo rolls
bun: buns, rolls, bread rolls, dinner rolls, hamburger buns, burger buns, brioche buns, slider buns, sandwich rolls,
  kaiser rolls, potato rolls, hawaiian rolls, King's Hawaiian, pretzel buns, pretzel rolls, crusty rolls, baps,
  barm cakes, hot cross buns, iced buns, chelsea buns, teacakes, english muffins, crumpets, pikelets, scones,
  buttermilk biscuits, conchas, pan dulce, pandesal, pão de queijo, sandwich thins, popovers, white rolls,
  wholemeal rolls, soft rolls, morning rolls, brioche rolls, hamburger rolls, potato buns, parker house rolls,
  telera rolls, currant buns, belgian buns, potato cakes, potato scones, soda farls, cheese scones, fruit scones,
  sesame seed buns, sesame buns, seeded buns, brioche hamburger buns, brioche burger buns, slider rolls, onion rolls,
  portuguese rolls, papo secos, bridge rolls, split-top buns, mantou, steamed buns, lotus buns, pav, ladi pav, youtiao,
  stotties, butteries, brötchen, bulkie rolls
bagel: bagels, everything bagels, sesame bagels, cinnamon raisin bagels, mini bagels, bagel thins, bialys, simit,
  soft pretzels
croissant: croissants, almond croissants, chocolate croissants, pain au chocolat, pain au raisin, pastries, danishes,
  danish pastries, cinnamon rolls, cinnamon buns, cinnamon swirls, sticky buns, bear claws, turnovers, apple turnovers,
  strudel, apple strudel, palmiers, kouign amann, rugelach, baklava, cannoli, éclairs, chocolate éclairs, profiteroles,
  cream puffs, kolaches, baked goods, butter croissants, morning buns, apple danish, cheese danish, yum yums,
  sfogliatelle, pastelitos
flatbread: tortillas, flour tortillas, corn tortillas, tortilla wraps, wraps, flatbread, flat bread, pita, pita bread,
  pita pockets, pitta, pitta bread, naan, naan bread, garlic naan, roti, chapatis, parathas, lavash, injera, arepas,
  piadina, lefse, khobz, pizza crust, pizza bases, crêpes, whole wheat tortillas, wheat tortillas, wholemeal wraps,
  naan flatbread, pocket bread, sangak, barbari, markook, kulcha, puri, dosa, thepla, sopes, gorditas, pupusas, blinis,
  yufka bread, pide, laffa, taboon bread, saj bread, barbari bread, taftoon, manakish, msemen, baghrir, lahoh, bazlama,
  lepinja, tunnbröd, roti canai, rumali roti, bhatura, phulka, appam, casabe, bammy, huaraches, tlayudas,
  blue corn tortillas, white corn tortillas, yellow corn tortillas, street taco tortillas, spinach wraps,
  scallion pancakes, fry bread, lavash bread, pizza shells
cake: cake, birthday cake, chocolate cake, carrot cake, coffee cake, pound cake, sponge cake, victoria sponge,
  angel food cake, red velvet cake, lemon drizzle cake, bundt cake, sheet cake, layer cake, madeira cake, marble cake,
  fruitcake, christmas cake, tres leches cake, black forest cake, gateau, torte, cheesecake, tiramisu, swiss roll,
  battenberg, yule log, banana bread, zucchini bread, pumpkin bread, gingerbread, panettone, pandoro, stollen, babka,
  brownies, blondies, flapjacks, lamingtons, mooncakes, pavlova, christmas pudding, shortcake, desserts, lemon cake,
  ginger cake, chiffon cake, plum cake, rum cake, king cake, simnel cake, wedding cake, caterpillar cake, cake slices,
  sticky toffee pudding, bread pudding, parkin, kuchen, gulab jamun, jalebi, ladoo, barfi, rasgulla, knafeh,
  devil's food cake, génoise, castella, kendal mint cake, dundee cake, honey cake, spice cake, pain d'épices,
  lardy cake, bara brith, kugelhopf, basbousa, bibingka, puto
muffin: muffins, blueberry muffins, bran muffins, chocolate chip muffins, mini muffins, cupcakes, fairy cakes,
  madeleines, macarons, macaroons, cake pops, welsh cakes, eccles cakes, petits fours
donut: donuts, doughnuts, donut holes, glazed donuts, jam doughnuts, jelly donuts, crullers, beignets, churros,
  fritters, apple fritters
pie: pies, apple pie, pumpkin pie, pecan pie, cherry pie, key lime pie, lemon meringue pie, sweet potato pie,
  banoffee pie, mince pies, tarts, fruit tart, lemon tart, custard tarts, jam tarts, bakewell tart, treacle tart,
  pastel de nata, galette, cobbler, apple crumble
`;
