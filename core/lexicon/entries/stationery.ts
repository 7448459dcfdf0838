export const STATIONERY = `
pencil: pencils, colored pencils, coloured pencils, colouring pencils, mechanical pencils, pencil lead,
  pencil sharpener, sharpener, pencil case, pens, ballpoint pens, gel pens, fountain pen, biros, felt tips,
  felt tip pens, markers, marker pens, permanent markers, dry erase markers, whiteboard markers, Sharpies, highlighters,
  crayons, Crayola, chalk, sidewalk chalk, pastels, watercolors, watercolours, acrylic paint, poster paint,
  finger paint, erasers, rubbers, correction fluid, correction tape, Wite-Out, white out, Tipp-Ex, ink, printer ink,
  ink cartridges, toner cartridge, printer toner, school supplies, office supplies, stationery, black pens, blue pens,
  red pens, highlighter pens, fineliners, paint pens, paint markers, coloring pencils, oil pastels, charcoal pencils,
  paint set, pen refills, ink pad, rubber stamp, pencil erasers, art supplies, craft supplies, modeling clay,
  plasticine, Tippex
notebook: notebook, spiral notebook, composition book, exercise books, notepads, note pads, legal pads, sketchbook,
  sketch pad, journal, diary, planner, calendar, address book, paper, printer paper, copy paper, a4 paper, lined paper,
  graph paper, notebook paper, construction paper, tracing paper, photo paper, crepe paper, cardstock, card stock,
  poster board, index cards, flash cards, sticky notes, Post-its, Post-it notes, folders, file folders, binders,
  ring binder, binder dividers, sheet protectors, plastic wallets, laminating pouches, clipboard, whiteboard, corkboard,
  coloring book, colouring book, bookmarks, note books, writing pad, writing paper, drawing paper, colored paper,
  coloured paper, origami paper, loose leaf paper, filler paper, foam board, contact paper, memo pad, flashcards,
  note cards, manila folders, lever arch file, hanging files, page protectors, scrapbook, photo album, receipt book,
  canvas, list pad, to do list pad, shopping list pad, book covers, reading log
scissors: scissors, stapler, staples, staple remover, hole punch, hole puncher, paper clips, paperclips, binder clips,
  bulldog clips, push pins, pushpins, drawing pins, thumbtacks, thumb tacks, rubber bands, elastic bands, ruler,
  protractor, calculator, craft knife, pipe cleaners, glitter, googly eyes, craft sticks, maths set,
  geometry set, treasury tags
envelope: envelopes, padded envelopes, manila envelopes, bubble mailers, Jiffy bags, stamps, postage stamps,
  first class stamps, second class stamps, labels, address labels, shipping labels, stickers, name tags, cards,
  greeting cards, birthday cards, christmas cards, thank you cards, thank you notes, sympathy card, anniversary card,
  wedding card, get well card, mother's day card, father's day card, valentine's card, postcards, invitations,
  bubble wrap, shipping boxes, moving boxes, cardboard boxes, mailing labels, mailing tube, packing peanuts,
  packing paper, condolence card, congratulations card, graduation card, business cards
tape: tape, Scotch tape, Sellotape, sticky tape, clear tape, packing tape, parcel tape, shipping tape,
  double-sided tape, washi tape, tape dispenser, string
glue: glue, glue sticks, school glue, pva glue, craft glue, hot glue, glue gun, rubber cement, Elmer's glue,
  Pritt Stick, Mod Podge, Blu Tack, poster putty
gift: wrapping paper, gift wrap, gift bags, gift tags, gift boxes, tissue paper, ribbon, gift bows
`;
