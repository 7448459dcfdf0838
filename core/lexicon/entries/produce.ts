export const PRODUCE = `
apple: apples, fruit, fresh fruit, green apples, red apples, gala apples, fuji apples, honeycrisp apples, honeycrisp,
  granny smith apples, granny smiths, pink lady apples, golden delicious apples, golden delicious, red delicious apples,
  braeburn apples, braeburns, bramley apples, bramleys, cox apples, mcintosh apples, cosmic crisp apples,
  cooking apples, eating apples, crab apples, apple slices, fruit salad, fruit tray, fruit platter, pomegranates,
  pomegranate seeds, pomegranate arils, custard apples, orchard fruit, jazz apples, envy apples, ambrosia apples,
  empire apples, cortland apples, russet apples, tart apples, rose apples, fruit and veg, fruits and vegetables,
  winesap apples, jonagold apples, macoun apples, baking apples, dessert apples, wax apples, wood apple, star apple,
  cashew apple, rosehips, rose hips, hawthorn berries, pomegranate kernels, seasonal fruit, pip fruit, pome fruit,
  fresh produce
pear: pears, bartlett pears, bosc pears, anjou pears, conference pears, comice pears, asian pears, nashi pears, quinces,
  prickly pears, guavas, feijoas, chayote, williams pears, red pears, medlars, seckel pears, korean pears,
  packham pears, cactus pears, cactus fruit, mirlitons, christophene, chokos, chayote squash, sapodilla, chikoo
banana: bananas, plantains, green plantains, green bananas, baby bananas, banana blossom, ripe plantains, saba bananas,
  banana stem, matoke, burro bananas, raw bananas
orange: oranges, navel oranges, blood oranges, valencia oranges, seville oranges, cara cara oranges, mandarins,
  mandarin oranges, clementines, tangerines, satsumas, tangelos, easy peelers, Cuties, Halos, grapefruit,
  pink grapefruit, ruby red grapefruit, pomelos, kumquats, citrus, citrus fruit, orange zest, orange peel, orange rind,
  orange slices, orange wedges, orange segments, persimmons, sharon fruit, kaki, juicing oranges, minneolas, ugli fruit,
  grapefruit zest, clementine zest, bitter oranges, sour oranges, sumo oranges, mandarin segments, calamondin,
  grapefruit peel, grapefruit segments, fuyu persimmons, hachiya persimmons, tangerine peel, naartjies, mosambi
lemon: lemons, meyer lemons, unwaxed lemons, lemon zest, lemon peel, lemon rind, lemon wedges, lemon slices,
  lemon juice, fresh lemon juice, yuzu, citron, bergamot, lemon twist, lemon wheels, buddha's hand, amalfi lemons,
  sudachi, kabosu, yuzu juice, yuzu zest, citrus zest, citrus juice
lime: limes, key limes, finger limes, lime zest, lime wedges, lime juice, fresh lime juice, calamansi, makrut limes,
  lime slices, lime peel, lime wheels, kaffir limes, persian limes, sweet limes, calamansi juice, key lime juice,
  lime rind, kalamansi
grapes: grapes, red grapes, green grapes, black grapes, white grapes, seedless grapes, concord grapes,
  cotton candy grapes, muscadines, muscat grapes, champagne grapes, table grapes, scuppernongs, sea grapes
strawberry: strawberries, wild strawberries, raspberries, lychees, rambutans, longans, loganberries, tayberries,
  cloudberries, alpine strawberries, golden raspberries, black raspberries, salmonberries, litchis, lanzones, salak,
  guinep, strawbs
blueberries: blueberries, berries, mixed berries, blackberries, cranberries, gooseberries, blackcurrants,
  black currants, redcurrants, red currants, elderberries, boysenberries, huckleberries, mulberries, lingonberries,
  bilberries, marionberries, physalis, cape gooseberries, acai, soft fruit, sea buckthorn, jostaberries, aronia berries,
  wild blueberries, fresh berries, whitecurrants, white currants, dewberries, saskatoon berries, serviceberries,
  chokecherries, golden berries, ground cherries, amla, indian gooseberries, jamun, summer berries, forest fruits,
  summer fruits, brambles, acerola, camu camu, jabuticaba
cherries: cherries, bing cherries, rainier cherries, sour cherries, tart cherries, sweet cherries, morello cherries
peach: peaches, white peaches, flat peaches, donut peaches, nectarines, apricots, loquats, stone fruit
plum: plums, damsons, greengages, pluots, mirabelles, figs, black mission figs, passion fruit, passionfruit,
  mangosteens, sloes, jujubes, italian plums, prune plums, victoria plums, sour plums, plumcots, apriums, ume,
  granadilla, maracuya, fresh figs, lucuma, naranjilla, lulo, cupuaçu, jocotes, ambarella, june plums, santol, bilimbi,
  kamias
melon: melon, cantaloupe, cantaloupe melon, honeydew, honeydew melon, galia melon, rockmelon, muskmelon, canary melon,
  winter melon, charentais melon, casaba melon, crenshaw melon, korean melon, hami melon, horned melon, kiwano, pepino,
  ash gourd, wax gourd, fuzzy melon
watermelon: watermelon, seedless watermelon, mini watermelon
pineapple: pineapple, jackfruit, durian, breadfruit, soursop, cherimoya, dragon fruit, dragonfruit, pitaya,
  exotic fruit, guanabana, atemoya, tropical fruit, green jackfruit, cempedak
mango: mangoes, green mangoes, alphonso mangoes, ataulfo mangoes, papayas, green papaya, pawpaws, star fruit, starfruit,
  carambola, tamarillos, sapote, mamey, raw mango, champagne mangoes, honey mangoes, kesar mangoes
kiwi: kiwis, kiwi fruit, kiwifruit, golden kiwis
coconut: coconuts, young coconut, chestnuts, fresh coconut, coconut meat, sweet chestnuts, ginkgo nuts, breadnut
avocado: avocados, hass avocados, avos
tomato: tomatoes, cherry tomatoes, grape tomatoes, roma tomatoes, plum tomatoes, baby plum tomatoes, vine tomatoes,
  tomatoes on the vine, vine-ripened tomatoes, beefsteak tomatoes, heirloom tomatoes, campari tomatoes, green tomatoes,
  sungold tomatoes, tomatillos, cocktail tomatoes, slicing tomatoes, yellow tomatoes, ripe tomatoes, beef tomatoes,
  salad tomatoes, cherry vine tomatoes, heritage tomatoes, kumatoes, piccolo tomatoes, datterini tomatoes,
  husk tomatoes, cherry toms
potato: potatoes, russet potatoes, russets, red potatoes, white potatoes, yellow potatoes, gold potatoes,
  yukon gold potatoes, yukon golds, idaho potatoes, baby potatoes, new potatoes, fingerling potatoes, fingerlings,
  baking potatoes, jacket potatoes, waxy potatoes, floury potatoes, purple potatoes, maris piper potatoes, maris pipers,
  king edward potatoes, charlotte potatoes, jersey royals, spuds, taro, taro root, cassava, yuca, malanga, jicama,
  eddoes, sunchokes, jerusalem artichokes, creamer potatoes, roasting potatoes, red bliss potatoes, desiree potatoes,
  rooster potatoes, starchy potatoes, manioc, cocoyam, arbi, salad potatoes, boiling potatoes, all-purpose potatoes,
  anya potatoes, ratte potatoes, kipfler potatoes, marble potatoes, peewee potatoes, tatties, taters, aloo, dasheen,
  yautia, ñame, yucca, yuca root, cassava root, yucca root, oca, olluco, crosnes, yacon, arracacha, nagaimo, yamaimo,
  mountain yam, satoimo, elephant foot yam, suran, colocasia, arrowhead root, kudzu root, jacket pots
sweet-potato: sweet potatoes, yams, japanese sweet potatoes, purple sweet potatoes, garnet yams, kumara, ube, boniato,
  purple yam, jewel yams, white yam, puna yam, batata, camote, satsumaimo, okinawan sweet potatoes, sweet pots
onion: onions, red onions, white onions, yellow onions, brown onions, sweet onions, spanish onions, vidalia onions,
  pearl onions, cipollini onions, shallots, banana shallots, fennel, fennel bulbs, baby onions, pickling onions,
  walla walla onions, echalion shallots, baby fennel, maui onions, boiling onions, button onions, silverskin onions,
  bermuda onions, purple onions, torpedo onions, sambar onions, eschalots, french shallots, asian shallots,
  thai shallots, cipollini, florence fennel, wild fennel, finocchio
spring-onion: spring onions, green onions, salad onions, scallions, leeks, baby leeks, ramps, garlic scapes,
  green garlic, lemongrass, lemon grass, lemongrass stalks, scallion greens, chinese chives, negi, scallion whites,
  welsh onions, tokyo negi, calçots, chinese leeks, wild leeks, garlic shoots, garlic stems, nira, buchu, yellow chives,
  flowering chives, spring garlic, ramsons
garlic: garlic, garlic cloves, garlic bulbs, black garlic, elephant garlic, peeled garlic, smoked garlic, garlic heads,
  garlic confit, roasted garlic, solo garlic, wet garlic
ginger: ginger, fresh ginger, ginger root, root ginger, gingerroot, galangal, turmeric root, fresh turmeric,
  horseradish root, fresh horseradish, lotus root, burdock root, young ginger, galangal root, galanga, greater galangal,
  krachai, fingerroot, kencur, myoga, torch ginger, white turmeric, zedoary, wasabi root, burdock, gobo, renkon,
  lotus stem, ginseng root, adrak
carrot: carrots, baby carrots, baby cut carrots, rainbow carrots, shredded carrots, carrot sticks, carrot batons,
  chantenay carrots,
  parsnips, salsify, parsley root, vegetables, veggies, veg, fresh vegetables, mixed vegetables, root veg, veggie tray,
  crudités, mirepoix, stir-fry vegetables, soup greens, heirloom carrots, purple carrots, root vegetables,
  salad vegetables, green vegetables, stew pack, scorzonera, black salsify, skirret, baby parsnips, soup vegetables,
  winter vegetables, spring vegetables, seasonal vegetables, roasting vegetables, baby vegetables, soffritto,
  suppengrün, gajar
radish: radishes, daikon, daikon radish, mooli, watermelon radishes, beets, golden beets, red beets, beetroot, turnips,
  rutabaga, swede, celeriac, celery root, kohlrabi, red radishes, black radish, white radish, korean radish,
  breakfast radishes, baby beets, chioggia beets, baby turnips, cooked beetroot, neeps, french breakfast radishes,
  easter egg radishes, icicle radishes, lo bok, chinese radish, hakurei turnips, tokyo turnips, yellow turnips,
  candy cane beets, golden beetroot, sugar beets, muli
broccoli: broccoli, broccoli florets, broccoli crowns, broccolini, broccoli rabe, rapini, tenderstem,
  tenderstem broccoli, purple sprouting broccoli, chinese broccoli, gai lan, broccoli slaw, broccoli raab,
  sprouting broccoli, calabrese broccoli, kai lan, chinese kale, cime di rapa, friarielli, spigarello, broccoflower,
  broccoletti, broc
cauliflower: cauliflower, cauliflower florets, cauliflower rice, riced cauliflower, romanesco, caulilini,
  cauliflower steaks, romanesco broccoli, romanesco cauliflower, gobi, cauli
cabbage: cabbage, red cabbage, green cabbage, white cabbage, purple cabbage, savoy cabbage, napa cabbage,
  chinese cabbage, chinese leaf, pointed cabbage, sweetheart cabbage, hispi cabbage, brussels sprouts, sprouts,
  coleslaw mix, slaw mix, radicchio, artichokes, globe artichokes, baby artichokes, cabbage leaves, shredded cabbage,
  wombok, treviso, puntarelle, kalettes, nappa cabbage, taiwanese cabbage, january king cabbage, spring cabbage,
  cone cabbage, sprout tops, flower sprouts, radicchio di treviso, tardivo, castelfranco, sour cabbage,
  artichoke bottoms, baechu, repollo
lettuce: lettuce, romaine, romaine lettuce, romaine hearts, iceberg, iceberg lettuce, butter lettuce, bibb lettuce,
  boston lettuce, butterhead lettuce, cos lettuce, little gem, little gem lettuce, gem lettuce, red leaf lettuce,
  green leaf lettuce, lettuce leaves, lamb's lettuce, mâche, endive, belgian endive, curly endive, escarole, frisée,
  chicory, salad, salad mix, salad kit, salad greens, salad leaves, bagged salad, green salad, garden salad, side salad,
  caesar salad, caesar salad kit, chopped salad, spring mix, mixed greens, mixed leaves, mesclun, lollo rosso, baby gem,
  baby gem lettuce, round lettuce, leaf lettuce, oak leaf lettuce, shredded lettuce, baby romaine, celtuce,
  rocket salad, caesar kit, red oak lettuce, batavia, coral lettuce, lollo biondo, miner's lettuce, field greens,
  baby lettuces, mesclun greens, mesclun mix, lettuce cups, witloof, red chicory, red endive, frisée lettuce,
  stem lettuce, hearts of romaine, head lettuce, crisphead lettuce, baby leaf salad, herb salad, italian salad
leafy-greens: spinach, baby spinach, spinach leaves, water spinach, kale, baby kale, curly kale, lacinato kale,
  tuscan kale, cavolo nero, chard, swiss chard, rainbow chard, silverbeet, collards, collard greens, mustard greens,
  turnip greens, beet greens, dandelion greens, spring greens, leafy greens, baby greens, arugula, baby arugula, rocket,
  wild rocket, rocket leaves, watercress, cress, bok choy, baby bok choy, pak choi, choy sum, yu choy, tatsoi, mizuna,
  kangkong, callaloo, methi, fenugreek leaves, sorrel, purslane, nettles, microgreens, pea shoots, bean sprouts,
  beansprouts, mung bean sprouts, alfalfa sprouts, alfalfa, broccoli sprouts, wheatgrass, banana leaves, pandan,
  pandan leaves, wild garlic, samphire, nopales, red chard, red kale, dinosaur kale, kale leaves, baby leaf spinach,
  amaranth leaves, bitter leaf, bitter greens, molokhia, moringa leaves, cassava leaves, taro leaves, morning glory,
  pea tendrils, radish sprouts, soybean sprouts, sunflower sprouts, garden cress, chrysanthemum greens, komatsuna, saag,
  palak, wild arugula, roquette, rucola, upland cress, land cress, mustard cress, shiso cress, micro herbs,
  micro greens, micro basil, micro cilantro, pea sprouts, daikon sprouts, kaiware, lentil sprouts, fenugreek sprouts,
  sunflower shoots, black kale, russian kale, redbor kale, sea kale, ruby chard, malabar spinach, new zealand spinach,
  english spinach, chinese spinach, red spinach, ong choy, rau muong, gai choy, tong ho, shungiku, shanghai bok choy,
  bok choi, pak choy, pechay, choi sum, mibuna, minari, water dropwort, ssukgat, gosari, doraji, mugwort,
  shepherd's purse, sweet potato leaves, pumpkin leaves, ugu, ugu leaves, ukazi, afang leaves, utazi, uziza leaves,
  waterleaf, scent leaves, ewedu, jute leaves, mulukhiyah, sukuma wiki, managu, morogo, malunggay, drumstick leaves,
  gongura, bathua, sarson, methi leaves, chaya, quelites, verdolagas, huauzontle, romeritos, lamb's quarters, orach,
  stinging nettles, dandelion leaves, dandelions, chickweed, wood sorrel, red sorrel, sea beans, sea purslane,
  sea aster, glasswort, salicornia, agretti, monk's beard, ice plant, warrigal greens, saltbush, horta, vlita,
  braising greens, asian greens, cooking greens, power greens, carrot tops, turnip tops, radish greens, lotus leaves,
  bamboo leaves, fig leaves, ti leaves, plantain leaves, screwpine leaves, cactus paddles, nopalitos, aloe leaf,
  poke sallet, pennywort, gotu kola
herbs: herbs, fresh herbs, basil, fresh basil, basil leaves, thai basil, holy basil, parsley, fresh parsley,
  flat-leaf parsley, italian parsley, curly parsley, parsley leaves, cilantro, fresh cilantro, cilantro leaves,
  coriander, fresh coriander, coriander leaves, culantro, mint, fresh mint, mint leaves, mint sprigs, spearmint,
  peppermint, dill, fresh dill, dill sprigs, thyme, fresh thyme, thyme sprigs, thyme leaves, lemon thyme, rosemary,
  fresh rosemary, rosemary sprigs, sage, fresh sage, sage leaves, chives, fresh chives, garlic chives, tarragon,
  fresh tarragon, fresh oregano, oregano leaves, fresh marjoram, chervil, lovage, borage, lemon balm, lemon verbena,
  shiso, perilla leaves, epazote, curry leaves, lime leaves, kaffir lime leaves, makrut lime leaves, fennel fronds,
  edible flowers, purple basil, sweet basil, vietnamese mint, rau ram, parsley sprigs, cilantro sprigs, cilantro stems,
  coriander root, basil sprigs, oregano sprigs, tarragon leaves, tarragon sprigs, rosemary leaves, dill fronds, dhania,
  pudina, hoja santa, betel leaves, mitsuba, nasturtiums, flat parsley, flatleaf parsley, continental parsley,
  chinese parsley, coriander stalks, green coriander, sawtooth coriander, sawtooth herb, ngo gai, recao, shado beni,
  chadon beni, vietnamese coriander, laksa leaves, rice paddy herb, ngo om, opal basil, genovese basil, greek basil,
  thai basil leaves, tulsi, kemangi, french tarragon, garden mint, nepitella, calamint, hyssop, anise hyssop, angelica,
  sweet cicely, salad burnet, sweet woodruff, meadowsweet, huacatay, papalo, pipicha, hierba buena, yerba buena,
  chipilín, guascas, perilla, shiso leaves, sesame leaves, kkaennip, ooba, kinome, salam leaves, daun salam,
  turmeric leaves, la lot, kadi patta, kari leaves, makrut leaves, kaffir leaves, avocado leaves, chive blossoms,
  chive flowers, nasturtium flowers, borage flowers, elderflowers, elderflower heads, marigold petals, violas,
  soft herbs, green seasoning, spruce tips, pine needles
cucumber: cucumbers, english cucumbers, persian cucumbers, mini cucumbers, pickling cucumbers, kirby cucumbers, cukes,
  zucchini, zucchini noodles, zoodles, zucchini blossoms, squash blossoms, courgettes, marrow, yellow squash,
  summer squash, bitter melon, bitter gourd, karela, bottle gourd, okra, bhindi, baby cucumbers, lebanese cucumbers,
  seedless cucumbers, japanese cucumbers, hothouse cucumbers, courgette flowers, zucchini flowers, baby courgettes,
  ridge gourd, snake gourd, ivy gourd, tindora, lauki, dudhi, calabash, chow chow, european cucumbers,
  armenian cucumbers, korean cucumbers, garden cucumbers, cucamelons, gem squash, zucchini squash, golden zucchini,
  mexican squash, calabacitas, cousa, opo squash, luffa, chinese okra, angled luffa, sponge gourd, turai, parwal,
  pointed gourd, tinda, kantola, ampalaya, lady's fingers, drumstick pods, moringa pods, courgetti, pumpkin flowers,
  pumpkin blossoms, loroco, zukes
eggplant: eggplant, japanese eggplant, chinese eggplant, thai eggplant, baby eggplant, aubergines, brinjal,
  italian eggplant, globe eggplant, baby aubergines, garden eggs, pea eggplant, pea aubergines, thai aubergines,
  indian eggplant, asian eggplant, fairy tale eggplant, graffiti eggplant, white eggplant, baingan, makhuea
bell-pepper: peppers, bell peppers, red bell peppers, green bell peppers, yellow bell peppers, orange bell peppers,
  red peppers, green peppers, yellow peppers, orange peppers, sweet peppers, mini peppers, mixed peppers,
  romano peppers, pointed peppers, cubanelle peppers, capsicum, sweet red peppers, mini sweet peppers, red capsicum,
  green capsicum, snacking peppers, italian frying peppers, frying peppers, jimmy nardello peppers, ramiro peppers,
  gypsy peppers, corno di toro peppers, cubanelles, wax peppers, yellow capsicum, shimla mirch, biquinho peppers,
  cachucha peppers, seasoning peppers
chili: chillies, chilies, chiles, chili peppers, chilli peppers, chile peppers, hot peppers, red chillies,
  green chillies, red chilies, green chilies, red chiles, green chiles, jalapeños, jalapeño peppers, jalapeño chiles,
  serranos, serrano peppers, serrano chiles, habaneros, habanero peppers, habanero chiles, poblanos, poblano peppers,
  poblano chiles, anaheim peppers, anaheim chiles, fresno chiles, fresno peppers, hatch chiles, scotch bonnets,
  scotch bonnet peppers, scotch bonnet chillies, bird's eye chillies, bird's eye chilies, bird's eye chiles,
  thai chilies, thai chillies, thai chiles, shishito peppers, shishitos, padrón peppers, banana peppers, ghost peppers,
  red chili peppers, green chili peppers, red chile peppers, green chile peppers, red chilli peppers, long red chillies,
  finger chillies, thai chili peppers, serrano chilies, jalapeño chilies, hungarian wax peppers, ají dulce, rocoto,
  bird chiles, bird chillies, thai bird chiles, bird's eye peppers, bird peppers, chilli padi, cili padi, siling labuyo,
  holland chiles, long hot peppers, long green chillies, green finger chillies, fresno chilies, fresnos,
  poblano chilies, habanero chilies, anaheims, hatch green chiles, new mexico chiles, chilaca chiles, manzano chiles,
  güero chiles, rocoto peppers, ají limo, malagueta peppers, piri piri chillies, datil peppers, carolina reapers,
  naga chillies, cayenne chiles, korean green peppers, cheongyang peppers, hari mirch, tatashe, ata rodo, goat peppers,
  madame jeanette peppers, jalapeño chile peppers, serrano chile peppers, habanero chile peppers,
  poblano chile peppers
corn: corn, sweet corn, sweetcorn, corn on the cob, corn cobs, baby corn, corn kernels, maize, choclo, elote,
  white corn, yellow corn, corn niblets, babycorn, corn ears, ears of corn, huitlacoche, purple corn
peas: peas, snap peas, sugar snap peas, sugar snaps, snow peas, mangetout, english peas, green peas, green beans,
  string beans, french beans, fine beans, runner beans, haricots verts, wax beans, long beans, romano beans,
  broad beans, fava beans, shelling peas, pole beans, flat beans, yardlong beans, snake beans, cluster beans,
  winged beans, dwarf beans, cranberry beans, fresh peas, spring peas, pea pods, snow pea shoots, field peas,
  crowder peas, lady peas, purple hull peas, green chickpeas, favas, shell beans, bobby beans, stringless beans,
  helda beans, yellow beans, chinese long beans, sitaw, hyacinth beans, valor beans, guar beans, petai, stink beans
mushroom: mushrooms, button mushrooms, white mushrooms, cremini, cremini mushrooms, crimini mushrooms,
  baby bella mushrooms, baby bellas, portobellos, portobello mushrooms, portabella mushrooms, chestnut mushrooms,
  closed cup mushrooms, shiitake, shiitake mushrooms, oyster mushrooms, king oyster mushrooms, enoki, enoki mushrooms,
  maitake, maitake mushrooms, shimeji, hen of the woods, chanterelles, chanterelle mushrooms, morels, porcini,
  porcini mushrooms, ceps, wild mushrooms, champignons, black truffles, brown mushrooms, field mushrooms,
  flat mushrooms, mixed mushrooms, sliced mushrooms, straw mushrooms, beech mushrooms, morel mushrooms,
  king trumpet mushrooms, lion's mane mushrooms, matsutake, girolles, shiitake mushroom caps, portobello mushroom caps,
  trumpet mushrooms, black trumpet mushrooms, trompettes, hedgehog mushrooms, lobster mushrooms, pioppini mushrooms,
  nameko, eryngii, enokitake, shimeji mushrooms, buna shimeji, matsutake mushrooms, cloud ear mushrooms, black fungus,
  snow fungus, kikurage, wood ears, chicken of the woods, cèpes, boletes, blewits, puffballs, swiss brown mushrooms,
  paris mushrooms, portobello caps, exotic mushrooms, forest mushrooms, white button mushrooms, baby button mushrooms,
  white truffles, summer truffles, crimini, portabellas, shrooms
pumpkin: pumpkins, sugar pumpkins, squash, butternut, butternut squash, acorn squash, spaghetti squash, delicata squash,
  kabocha, kabocha squash, winter squash, pattypan squash, hubbard squash, calabaza, gourds, hokkaido pumpkin,
  red kuri squash, honeynut squash, buttercup squash, crookneck squash, pie pumpkins, carving pumpkins, kuri squash,
  crown prince squash, carnival squash, turban squash, sweet dumpling squash, kent pumpkin, japanese pumpkin, auyama,
  zapallo, patty pans
celery: celery, celery stalks, celery sticks, celery ribs, celery hearts, celery leaves, rhubarb, cardoons, sugar cane,
  chinese celery, leaf celery, forced rhubarb, sugarcane, fresh bamboo shoots, kohlrabi greens
asparagus: asparagus, asparagus spears, asparagus tips, white asparagus, fiddleheads, green asparagus, fiddlehead ferns,
  wild asparagus, purple asparagus, hop shoots, bracken
`;
