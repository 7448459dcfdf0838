export const PRODUCE = `
apple: apples, fruit, fresh fruit, green apples, red apples, gala apples, fuji apples, honeycrisp apples, honeycrisp,
  granny smith apples, granny smiths, pink lady apples, golden delicious apples, golden delicious, red delicious apples,
  braeburn apples, braeburns, bramley apples, bramleys, cox apples, mcintosh apples, cosmic crisp apples,
  cooking apples, eating apples, crab apples, apple slices, fruit salad, fruit tray, fruit platter, pomegranates,
  pomegranate seeds, pomegranate arils, custard apples, orchard fruit, jazz apples, envy apples, ambrosia apples,
  empire apples, cortland apples, russet apples, tart apples, rose apples, fruit and veg, fruits and vegetables
pear: pears, bartlett pears, bosc pears, anjou pears, conference pears, comice pears, asian pears, nashi pears, quinces,
  prickly pears, guavas, feijoas, chayote, williams pears, red pears, medlars
banana: bananas, plantains, green plantains, green bananas, baby bananas, banana blossom
orange: oranges, navel oranges, blood oranges, valencia oranges, seville oranges, cara cara oranges, mandarins,
  mandarin oranges, clementines, tangerines, satsumas, tangelos, easy peelers, Cuties, Halos, grapefruit,
  pink grapefruit, ruby red grapefruit, pomelos, kumquats, citrus, citrus fruit, orange zest, orange peel, orange rind,
  orange slices, orange wedges, orange segments, persimmons, sharon fruit, kaki, juicing oranges, minneolas, ugli fruit,
  grapefruit zest, clementine zest
lemon: lemons, meyer lemons, unwaxed lemons, lemon zest, lemon peel, lemon rind, lemon wedges, lemon slices,
  lemon juice, fresh lemon juice, yuzu, citron, bergamot, lemon twist, lemon wheels
lime: limes, key limes, finger limes, lime zest, lime wedges, lime juice, fresh lime juice, calamansi, makrut limes,
  lime slices, lime peel, lime wheels, kaffir limes
grapes: grapes, red grapes, green grapes, black grapes, white grapes, seedless grapes, concord grapes,
  cotton candy grapes, muscadines
strawberry: strawberries, wild strawberries, raspberries, lychees, rambutans, longans, loganberries, tayberries,
  cloudberries
blueberries: blueberries, berries, mixed berries, blackberries, cranberries, gooseberries, blackcurrants,
  black currants, redcurrants, red currants, elderberries, boysenberries, huckleberries, mulberries, lingonberries,
  bilberries, marionberries, physalis, cape gooseberries, acai, soft fruit, sea buckthorn, jostaberries, aronia berries,
  wild blueberries, fresh berries
cherries: cherries, bing cherries, rainier cherries, sour cherries, tart cherries, sweet cherries, morello cherries
peach: peaches, white peaches, flat peaches, donut peaches, nectarines, apricots, loquats, stone fruit
plum: plums, damsons, greengages, pluots, mirabelles, figs, black mission figs, passion fruit, passionfruit,
  mangosteens, sloes, jujubes
melon: melons, cantaloupe, cantaloupe melon, honeydew, honeydew melon, galia melon, rockmelon, muskmelon, canary melon,
  winter melon
watermelon: watermelon, seedless watermelon, mini watermelon
pineapple: pineapple, jackfruit, durian, breadfruit, soursop, cherimoya, dragon fruit, dragonfruit, pitaya,
  exotic fruit
mango: mangoes, green mangoes, alphonso mangoes, ataulfo mangoes, papayas, green papaya, pawpaws, star fruit, starfruit,
  carambola, tamarillos, sapote, mamey
kiwi: kiwis, kiwi fruit, kiwifruit, golden kiwis
coconut: coconuts, young coconut, chestnuts
avocado: avocados, hass avocados, avos
tomato: tomatoes, cherry tomatoes, grape tomatoes, roma tomatoes, plum tomatoes, baby plum tomatoes, vine tomatoes,
  tomatoes on the vine, vine-ripened tomatoes, beefsteak tomatoes, heirloom tomatoes, campari tomatoes, green tomatoes,
  sungold tomatoes, tomatillos, cocktail tomatoes, slicing tomatoes, yellow tomatoes, ripe tomatoes
potato: potatoes, russet potatoes, russets, red potatoes, white potatoes, yellow potatoes, gold potatoes,
  yukon gold potatoes, yukon golds, idaho potatoes, baby potatoes, new potatoes, fingerling potatoes, fingerlings,
  baking potatoes, jacket potatoes, waxy potatoes, floury potatoes, purple potatoes, maris piper potatoes, maris pipers,
  king edward potatoes, charlotte potatoes, jersey royals, spuds, taro, taro root, cassava, yuca, malanga, jicama,
  eddoes, sunchokes, jerusalem artichokes, creamer potatoes, roasting potatoes, red bliss potatoes, desiree potatoes,
  rooster potatoes, starchy potatoes, manioc, cocoyam, arbi
sweet-potato: sweet potatoes, yams, japanese sweet potatoes, purple sweet potatoes, garnet yams, kumara, ube, boniato
onion: onions, red onions, white onions, yellow onions, brown onions, sweet onions, spanish onions, vidalia onions,
  pearl onions, cipollini onions, shallots, banana shallots, fennel, fennel bulbs, baby onions, pickling onions,
  walla walla onions, echalion shallots, baby fennel
spring-onion: spring onions, green onions, salad onions, scallions, leeks, baby leeks, ramps, garlic scapes,
  green garlic, lemongrass, lemon grass, lemongrass stalks, scallion greens, chinese chives, negi
garlic: garlic, garlic cloves, garlic bulbs, black garlic, elephant garlic, peeled garlic
ginger: ginger, fresh ginger, ginger root, root ginger, gingerroot, galangal, turmeric root, fresh turmeric,
  horseradish root, fresh horseradish, lotus root, burdock root
carrot: carrots, baby carrots, rainbow carrots, shredded carrots, carrot sticks, carrot batons, chantenay carrots,
  parsnips, salsify, parsley root, vegetables, veggies, veg, fresh vegetables, mixed vegetables, root veg, veggie tray,
  crudités, mirepoix, stir-fry vegetables, soup greens, heirloom carrots, purple carrots, root vegetables,
  salad vegetables, green vegetables, stew pack
radish: radishes, daikon, daikon radish, mooli, watermelon radishes, beets, golden beets, red beets, beetroot, turnips,
  rutabaga, swede, celeriac, celery root, kohlrabi, red radishes, black radish, white radish, korean radish,
  breakfast radishes, baby beets, chioggia beets, baby turnips, cooked beetroot, neeps
broccoli: broccoli, broccoli florets, broccoli crowns, broccolini, broccoli rabe, rapini, tenderstem,
  tenderstem broccoli, purple sprouting broccoli, chinese broccoli, gai lan, broccoli slaw
cauliflower: cauliflower, cauliflower florets, cauliflower rice, riced cauliflower, romanesco
cabbage: cabbage, red cabbage, green cabbage, white cabbage, purple cabbage, savoy cabbage, napa cabbage,
  chinese cabbage, chinese leaf, pointed cabbage, sweetheart cabbage, hispi cabbage, brussels sprouts, sprouts,
  coleslaw mix, slaw mix, radicchio, artichokes, globe artichokes, baby artichokes, cabbage leaves, shredded cabbage,
  wombok, treviso, puntarelle, kalettes
lettuce: lettuce, romaine, romaine lettuce, romaine hearts, iceberg, iceberg lettuce, butter lettuce, bibb lettuce,
  boston lettuce, butterhead lettuce, cos lettuce, little gem, little gem lettuce, gem lettuce, red leaf lettuce,
  green leaf lettuce, lettuce leaves, lamb's lettuce, mâche, endive, belgian endive, curly endive, escarole, frisée,
  chicory, salad, salad mix, salad kit, salad greens, salad leaves, bagged salad, green salad, garden salad, side salad,
  caesar salad, caesar salad kit, chopped salad, spring mix, mixed greens, mixed leaves, mesclun, lollo rosso, baby gem,
  baby gem lettuce, round lettuce, leaf lettuce, oak leaf lettuce, shredded lettuce, baby romaine, celtuce,
  rocket salad, caesar kit
leafy-greens: spinach, baby spinach, spinach leaves, water spinach, kale, baby kale, curly kale, lacinato kale,
  tuscan kale, cavolo nero, chard, swiss chard, rainbow chard, silverbeet, collards, collard greens, mustard greens,
  turnip greens, beet greens, dandelion greens, spring greens, leafy greens, baby greens, arugula, baby arugula, rocket,
  wild rocket, rocket leaves, watercress, cress, bok choy, baby bok choy, pak choi, choy sum, yu choy, tatsoi, mizuna,
  kangkong, callaloo, methi, fenugreek leaves, sorrel, purslane, nettles, microgreens, pea shoots, bean sprouts,
  beansprouts, mung bean sprouts, alfalfa sprouts, alfalfa, broccoli sprouts, wheatgrass, banana leaves, pandan,
  pandan leaves, wild garlic, samphire, nopales, red chard, red kale, dinosaur kale, kale leaves, baby leaf spinach,
  amaranth leaves, bitter leaf, bitter greens, molokhia, moringa leaves, cassava leaves, taro leaves, morning glory,
  pea tendrils, radish sprouts, soybean sprouts, sunflower sprouts, garden cress, chrysanthemum greens, komatsuna, saag,
  palak
herbs: herbs, fresh herbs, basil, fresh basil, basil leaves, thai basil, holy basil, parsley, fresh parsley,
  flat-leaf parsley, italian parsley, curly parsley, parsley leaves, cilantro, fresh cilantro, cilantro leaves,
  coriander, fresh coriander, coriander leaves, culantro, mint, fresh mint, mint leaves, mint sprigs, spearmint,
  peppermint, dill, fresh dill, dill sprigs, thyme, fresh thyme, thyme sprigs, thyme leaves, lemon thyme, rosemary,
  fresh rosemary, rosemary sprigs, sage, fresh sage, sage leaves, chives, fresh chives, garlic chives, tarragon,
  fresh tarragon, fresh oregano, oregano leaves, fresh marjoram, chervil, lovage, borage, lemon balm, lemon verbena,
  shiso, perilla leaves, epazote, curry leaves, lime leaves, kaffir lime leaves, makrut lime leaves, fennel fronds,
  edible flowers, purple basil, sweet basil, vietnamese mint, rau ram, parsley sprigs, cilantro sprigs, cilantro stems,
  coriander root, basil sprigs, oregano sprigs, tarragon leaves, tarragon sprigs, rosemary leaves, dill fronds, dhania,
  pudina, hoja santa, betel leaves, mitsuba, nasturtiums
cucumber: cucumbers, english cucumbers, persian cucumbers, mini cucumbers, pickling cucumbers, kirby cucumbers, cukes,
  zucchini, zucchini noodles, zoodles, zucchini blossoms, squash blossoms, courgettes, marrow, yellow squash,
  summer squash, bitter melon, bitter gourd, karela, bottle gourd, okra, bhindi, baby cucumbers, lebanese cucumbers,
  seedless cucumbers, japanese cucumbers, hothouse cucumbers, courgette flowers, zucchini flowers, baby courgettes,
  ridge gourd, snake gourd, ivy gourd, tindora, lauki, dudhi, calabash, chow chow
eggplant: eggplant, japanese eggplant, chinese eggplant, thai eggplant, baby eggplant, aubergines, brinjal,
  italian eggplant, globe eggplant, baby aubergines, garden eggs
bell-pepper: peppers, bell peppers, red bell peppers, green bell peppers, yellow bell peppers, orange bell peppers,
  red peppers, green peppers, yellow peppers, orange peppers, sweet peppers, mini peppers, mixed peppers,
  romano peppers, pointed peppers, cubanelle peppers, capsicum, sweet red peppers, mini sweet peppers, red capsicum,
  green capsicum, snacking peppers
chili: chillies, chilies, chiles, chili peppers, chilli peppers, chile peppers, hot peppers, red chillies,
  green chillies, red chilies, green chilies, red chiles, green chiles, jalapeños, jalapeño peppers, jalapeño chiles,
  serranos, serrano peppers, serrano chiles, habaneros, habanero peppers, habanero chiles, poblanos, poblano peppers,
  poblano chiles, anaheim peppers, anaheim chiles, fresno chiles, fresno peppers, hatch chiles, scotch bonnets,
  scotch bonnet peppers, scotch bonnet chillies, bird's eye chillies, bird's eye chilies, bird's eye chiles,
  thai chilies, thai chillies, thai chiles, shishito peppers, shishitos, padrón peppers, banana peppers, ghost peppers,
  red chili peppers, green chili peppers, red chile peppers, green chile peppers, red chilli peppers, long red chillies,
  finger chillies, thai chili peppers, serrano chilies, jalapeño chilies, hungarian wax peppers, ají dulce, rocoto
corn: corn, sweet corn, sweetcorn, corn on the cob, corn cobs, baby corn, corn kernels, maize
peas: peas, snap peas, sugar snap peas, sugar snaps, snow peas, mangetout, english peas, green peas, green beans,
  string beans, french beans, fine beans, runner beans, haricots verts, wax beans, long beans, romano beans,
  broad beans, fava beans, shelling peas, pole beans, flat beans, yardlong beans, snake beans, cluster beans,
  winged beans, dwarf beans, cranberry beans
mushroom: mushrooms, button mushrooms, white mushrooms, cremini, cremini mushrooms, crimini mushrooms,
  baby bella mushrooms, baby bellas, portobellos, portobello mushrooms, portabella mushrooms, chestnut mushrooms,
  closed cup mushrooms, shiitake, shiitake mushrooms, oyster mushrooms, king oyster mushrooms, enoki, enoki mushrooms,
  maitake, maitake mushrooms, shimeji, hen of the woods, chanterelles, chanterelle mushrooms, morels, porcini,
  porcini mushrooms, ceps, wild mushrooms, champignons, black truffles, brown mushrooms, field mushrooms,
  flat mushrooms, mixed mushrooms, sliced mushrooms, straw mushrooms, beech mushrooms, morel mushrooms,
  king trumpet mushrooms, lion's mane mushrooms, matsutake, girolles, shiitake mushroom caps, portobello mushroom caps
pumpkin: pumpkins, sugar pumpkins, squash, butternut, butternut squash, acorn squash, spaghetti squash, delicata squash,
  kabocha, kabocha squash, winter squash, pattypan squash, hubbard squash, calabaza, gourds, hokkaido pumpkin,
  red kuri squash, honeynut squash, buttercup squash, crookneck squash, pie pumpkins, carving pumpkins
celery: celery, celery stalks, celery sticks, celery ribs, celery hearts, celery leaves, rhubarb, cardoons, sugar cane
asparagus: asparagus, asparagus spears, asparagus tips, white asparagus, fiddleheads, green asparagus
`;
