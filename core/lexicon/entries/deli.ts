export const DELI = `
ham: ham, sliced ham, deli ham, cooked ham, smoked ham, honey ham, honey roast ham, black forest ham, parma ham,
  serrano ham, iberico ham, jamón, prosciutto, prosciutto di parma, speck, bresaola, coppa, capicola, pancetta,
  guanciale, deli meat, lunch meat, lunchmeat, luncheon meat, sandwich meat, cold cuts, cooked meats, cured meats,
  sliced turkey, deli turkey, smoked turkey, turkey slices, sliced chicken, chicken slices, roast beef, pastrami,
  corned beef, charcuterie, Boar's Head, sliced roast beef, sliced prosciutto, prosciutto cotto, prosciutto crudo,
  virginia ham, wiltshire ham, country ham, breaded ham, boiled ham, tasso, lardo, lomo, pastirma, salt beef, haslet,
  sliced meats, pork roll, tasso ham, bayonne ham, jambon, jambon de bayonne, jamón serrano, jamón ibérico,
  san daniele ham, westphalian ham, york ham, culatello, capocollo, capicollo, gabagool, lonza, basturma,
  bündnerfleisch, chipped beef, dried beef, montreal smoked meat, turkey pastrami, cha lua, leberkäse, brawn, souse
salami: salami, genoa salami, hard salami, pepperoni, turkey pepperoni, soppressata, mortadella, bologna, baloney,
  summer sausage, saucisson, 'nduja, liverwurst, braunschweiger, head cheese, pâté, chicken liver pâté, terrine,
  rillettes, foie gras, Peperami, cabanossi, kabanos, salame, pepperoni slices, sliced pepperoni, milano salami,
  finocchiona, fuet, sobrasada, liver sausage, landjäger, duck pâté, sopressata, calabrese salami, fennel salami,
  cacciatore salami, saucisson sec, salchichón, cured chorizo, lebanon bologna, olive loaf, teewurst, jagdwurst,
  devon sausage, polony, pâté de campagne, brussels pâté, mackerel pâté
dip: hummus, houmous, red pepper hummus, dip, guacamole, guac, tzatziki, baba ganoush, taramasalata, pico de gallo,
  fresh salsa, spinach dip, artichoke dip, onion dip, french onion dip, ranch dip, bean dip, seven layer dip, queso dip,
  pimento cheese, raita, muhammara, toum, coleslaw, cole slaw, slaw, potato salad, macaroni salad, pasta salad,
  egg salad, chicken salad, tuna salad, greek salad, cobb salad, tabbouleh, sandwich filler, kimchi, humus, hommus,
  queso fundido, artichoke spread, sour cream dip, buffalo chicken dip, seafood salad, bean salad, three bean salad,
  caprese salad, waldorf salad, seaweed salad, couscous salad, deviled eggs, ceviche, baba ghanoush, moutabal,
  tirokafteri, htipiti, cacik, ezme, fattoush, tabouli, obatzda, liptauer, whitefish salad, russian salad,
  celeriac remoulade, cabbage kimchi, napa kimchi, kkakdugi, kimchee, kimchi juice, banchan
sandwich: sandwiches, subs, hoagies, paninis, meal deal, Lunchables, sushi, california rolls, sashimi, poke, onigiri,
  summer rolls, party tray, deli tray, club sandwich, ham sandwich, chicken sandwich, turkey sandwich, tuna sandwich,
  egg sandwich, gyros, shawarma, banh mi, kimbap, sushi rolls
pie: quiche, quiche lorraine, pork pies, sausage rolls, scotch eggs, pasties, cornish pasties, steak pie,
  steak and kidney pie, samosas, pakoras, onion bhajis, empanadas, tamales, knishes, spanakopita, frittata, börek,
  falafel
chicken: rotisserie chicken, roast chicken, fried chicken, cooked chicken
olives: antipasto, antipasti, marinated olives, dolmas, dolmades, stuffed grape leaves, stuffed vine leaves
tofu: tofu, firm tofu, extra firm tofu, silken tofu, soft tofu, smoked tofu, tofu puffs, bean curd, tempeh, seitan,
  natto, yuba, Tofurky, meat substitute, medium firm tofu, fried tofu, baked tofu, pressed tofu, tofu skin, aburaage,
  vegan meat, regular tofu, medium tofu, super firm tofu, five spice tofu, dried tofu, tofu sheets, tofu knots, tau pok,
  taukwa, atsuage, inari, koyadofu, okara, soon tofu, tempe, mock duck, soy protein
pasta: fresh pasta, tortellini, tortelloni, ravioli, cappelletti, agnolotti, pizza dough, wonton wrappers,
  dumpling wrappers, egg roll wrappers, gyoza wrappers, cheese tortellini, cheese ravioli, spinach ravioli,
  wonton skins, mezzelune, cappellacci, raviolini, fresh lasagne sheets, potsticker wrappers, gyoza skins,
  dumpling skins, mandarin pancakes, chinese pancakes, bread dough, dosa batter, idli batter
`;
