/**
 * Things that people seldom buy, and the lexicon therefore lacks. Speech takes them for real words, so that "poster"
 * does not become "toaster". They are not products, which would split "desk lamp" in two.
 */
export const RARE_THINGS = `
accordion album anorak antenna armchair arrow ashtray atlas awning badge ball bamboo bandana banjo barbecue barrel
baseball basin bat bathtub baton bed bedspread bell bench beret bike binoculars birdcage blackboard blade blazer blinds
blocks boat bobbin bonnet bookcase bookshelf boomerang bow briefcase brooch brush buckle buggy cabinet cable cage cane
canoe cap cape cardboard carpet cart cartridge cassette casserole cello chain chair chalkboard chandelier checkers chess
clarinet clay cleaver clip cloak clock clogs cloth compass computer cone console cord cork cot cotton couch cradle crate
crown cup cupboard darts denim desk dictionary dishwasher dollhouse door dough drawer dress dresser drone drum dryer
earmuffs easel elastic fabric fan feather felt fence fiddle file film filter flag flippers flute fountain frame freezer
fridge futon game garland gate glass glasses globe goggles gown granite grill guitar gutter handle harmonica harp
headlight heater holly hoop horn horseshoe hourglass jersey jigsaw jug juniper kayak key keychain kilt kimono knob lace
lampshade leather lens lid lilac linen lock locket map mask mat medal metronome microphone microscope modem monitor moss
mower needle net novel nozzle oar omelet ottoman outlet oven paddle pail painting palette paperback parka pearl pedal
pendant phone photo piano picture pin pipe pitcher platter playpen pole poppy poster pot projector puck pulley pullover
pump puppet racket radiator radio raft recorder refrigerator remote ring roast robe robot rod roller saddle sandbox
satchel satin saw saxophone scale scanner scoop screen shawl sheet shelf shell shutter sign silk sink ski slacks sled
sling smock snorkel snowboard sofa spool statue stereo stone stool stopwatch stove strap suit surfboard suspenders swing
switch sword table tack tambourine telephone telescope thimble tiara ticket tie timer tire trampoline trap tray tree
tricycle tripod trolley trombone trophy trumpet tunic turntable tutu tuxedo typewriter ukulele uniform veil velvet vest
violin visor volleyball wagon wand wardrobe watch wax weights wetsuit wheat wheel whistle wick wig wire wood wool
xylophone`;
