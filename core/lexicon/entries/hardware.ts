export const HARDWARE = `
hammer: hammer, mallet, sledgehammer, crowbar, pry bar, hatchet, axe, chisel, saw blades, handsaw, hacksaw,
  jigsaw blades, circular saw, utility knife, Stanley knife, box cutter, staple gun, nail gun, clamps, vise, tools,
  toolbox, tool box, tool kit, ladder, step ladder, stepladder, spirit level, stud finder, work gloves, safety glasses,
  safety goggles, dust masks, knee pads, lumber, timber, plywood, mdf, two by fours, 2x4s, planks, dowels, shims,
  drywall, plasterboard, baseboard, skirting board, insulation, cement, concrete, concrete mix, mortar, bricks, tiles,
  tile spacers, shingles, rebar, tarp, tarpaulin, claw hammer, rubber mallet, coping saw, miter saw, table saw,
  chainsaw, tin snips, bolt cutters, pipe cutter, wood plane, rasp, chalk line, carpenter's pencil, laser level,
  speed square, sawhorse, workbench, utility blades, ear defenders, respirator, hard hat, deck boards, fence posts,
  fence panels, crown molding, laminate flooring, underlay, plaster of paris, thinset, window screen, wire mesh,
  sheet metal, gutter guards, mailbox, house numbers
screwdriver: screwdriver, phillips screwdriver, flathead screwdriver, drill, cordless drill, drill bits,
  screwdriver bits, wrench, adjustable wrench, socket set, spanner, ratchet, allen keys, allen wrench, hex keys, pliers,
  needle-nose pliers, wire cutters, wire strippers, soldering iron, solder, sander, multimeter, Dremel, screwdriver set,
  pipe wrench, torque wrench, socket wrench, impact driver, power drill, hole saw, masonry bits, angle grinder,
  heat gun, vise grips
screw: screws, wood screws, drywall screws, deck screws, machine screws, nails, finishing nails, brad nails, bolts,
  nuts and bolts, wing nuts, washers, rivets, anchors, wall anchors, drywall anchors, wall plugs, rawl plugs, hooks,
  picture hooks, cup hooks, picture wire, Command strips, Command hooks, brackets, shelf brackets, hinges, door hinges,
  door knob, doorknob, door handle, door stop, latch, deadbolt, padlock, spare key, casters, felt pads, carabiners,
  o-rings, gaskets, hose clamps, pvc pipe, pipe fittings, faucet, tap washers, shower head, showerhead, toilet seat,
  toilet flapper, drain snake, sink strainer, valves, self-tapping screws, lag bolts, carriage bolts, toggle bolts,
  hex nuts, lock nuts, eye bolts, roofing nails, panel pins, screw eyes, s hooks, coat hooks, picture hangers,
  l brackets, cabinet knobs, drawer pulls, drawer slides, door lock, key ring, keyring, curtain rod, curtain rail,
  curtain hooks, towel bar, copper pipe, p-trap, fill valve, wax ring, radiator key, sink plug, bath plug, magnets
paint: paint, spray paint, wall paint, ceiling paint, gloss paint, emulsion, primer, undercoat, varnish, wood stain,
  deck stain, polyurethane, lacquer, shellac, linseed oil, paint thinner, paint stripper, mineral spirits, white spirit,
  turpentine, paintbrushes, paint brushes, paint rollers, roller covers, paint tray, drop cloth, dust sheets, sandpaper,
  sanding block, wire brush, putty knife, paint scraper, wallpaper, wallpaper paste, Rust-Oleum, white paint,
  interior paint, exterior paint, fence paint, masonry paint, chalk paint, touch-up paint, emulsion paint, wood oil,
  teak oil, danish oil, wood preserver, brush cleaner, methylated spirits, denatured alcohol, sanding discs
glue: caulk, caulking, caulk gun, sealant, silicone sealant, grout, spackle, wood filler, Polyfilla, joint compound,
  putty, plumber's putty, expanding foam, epoxy, wood glue, super glue, superglue, Gorilla Glue, Krazy Glue,
  construction adhesive, tile adhesive, contact cement, Liquid Nails, No More Nails, Loctite
tape: duct tape, duck tape, gaffer tape, electrical tape, masking tape, painter's tape, plumber's tape, teflon tape,
  ptfe tape, mounting tape, tape measure, measuring tape, weather stripping, weatherstripping, draught excluder,
  zip ties, cable ties, bungee cords, ratchet straps, rope, paracord, Velcro
plug: extension cord, extension lead, power strip, surge protector, plugs, plug adapter, fuses, circuit breaker,
  light switch, dimmer switch, outlet covers, wall plates, sockets, electrical wire, wire nuts, cable clips,
  junction box, smoke detector, smoke alarm, carbon monoxide detector, carbon monoxide alarm, fire extinguisher,
  thermostat, doorbell, air filters, furnace filter
light-bulb: flashlight, torch, headlamp, lantern, work light, headlight bulbs
spray-bottle: WD-40, WD40, 3-in-1 oil, penetrating oil, grease, rust remover, motor oil, engine oil, oil filter,
  antifreeze, coolant, brake fluid, transmission fluid, windshield washer fluid, washer fluid, wiper fluid, screenwash,
  screen wash, de-icer, ice melt, ice scraper, wiper blades, windshield wipers, spark plugs, jumper cables, car wax,
  water softener salt, butane, kerosene, silicone spray, silicone lubricant, graphite, chain lube, power steering fluid,
  fuel stabilizer, car wash soap, car battery, tire gauge, tire sealant, puncture repair kit, road salt, gas can
`;
