export const PERSONAL_CARE = `
shampoo: shampoo, conditioner, hair conditioner, dry shampoo, dandruff shampoo, purple shampoo, 2-in-1 shampoo,
  leave-in conditioner, hair mask, hair oil, argan oil, hair serum, hair spray, hairspray, hair gel, hair mousse,
  hair wax, hair cream, curl cream, styling gel, pomade, detangler, heat protectant, hair dye, hair color, hair colour,
  root touch-up, body wash, bodywash, shower gel, shower cream, bubble bath, bath foam, bath oil, toiletries,
  Head & Shoulders, Pantene, Herbal Essences, TRESemmé, Radox, anti-dandruff shampoo, kids shampoo, hair shampoo,
  hair products, hair treatment, hair clay, hair paste, hair bleach, hair tonic, styling cream, styling mousse,
  edge control, sea salt spray, henna, shower oil, bath gel, bath soak
soap: soap, bar soap, soap bars, hand soap, liquid soap, castile soap, hand wash, handwash, hand sanitizer,
  hand sanitiser, sanitizer, hand gel, bath bombs, bath salts, loofah, shower puff, pumice stone, Dove, Irish Spring,
  Softsoap, Carex
toothbrush: toothbrush, electric toothbrush, toothbrush heads, floss, dental floss, floss picks, flossers,
  water flosser, interdental brushes, tongue scraper, Oral-B, Sonicare, Waterpik
toothpaste: toothpaste, whitening toothpaste, mouthwash, mouth rinse, whitening strips, denture cream, denture adhesive,
  denture tablets, Colgate, Crest, Sensodyne, Aquafresh, Listerine, Corsodyl, Fixodent, Polident, kids toothpaste,
  sensitive toothpaste, denture cleaner, retainer cleaner, breath spray, mouth guard, night guard, dental wax
razor: razors, razor blades, disposable razors, razor cartridges, shaver, shaving cream, shave cream, shaving foam,
  shaving gel, shave gel, aftershave, after shave, beard oil, beard balm, beard trimmer, hair clippers, wax strips,
  hair removal cream, Gillette, Schick, Nair, Veet, shaving soap, shaving brush, electric razor, electric shaver,
  safety razor, razor refills, aftershave balm, beard wash, epilator
deodorant: deodorant, antiperspirant, roll-on deodorant, body spray, body mist, perfume, cologne, eau de toilette,
  eau de parfum, talc, talcum powder, body powder, Old Spice, Lynx, Speed Stick, deo
lotion: lotion, body lotion, hand lotion, hand cream, foot cream, face cream, eye cream, night cream, day cream,
  cold cream, body cream, body butter, body oil, body scrub, shea butter, cocoa butter, moisturizer, moisturiser,
  face wash, facial cleanser, cleanser, face scrub, exfoliator, face masks, sheet masks, toner, serum, vitamin c serum,
  retinol, hyaluronic acid, micellar water, makeup remover, pore strips, pimple patches, sunscreen, sunblock, sun cream,
  suncream, suntan lotion, sun lotion, after sun, aftersun, self tanner, fake tan, aloe vera, aloe vera gel,
  petroleum jelly, essential oils, tea tree oil, lavender oil, jojoba oil, massage oil, Vaseline, Aquaphor, Nivea,
  CeraVe, Cetaphil, Aveeno, Eucerin, Neutrogena, Olay, E45, face lotion, face oil, face serum, face moisturizer,
  face moisturiser, facial toner, face mist, facial cream, skin cream, body milk, body moisturizer, body moisturiser,
  moisturizing cream, moisturising cream, anti-wrinkle cream, anti-aging cream, acne cream, spot cream, acne patches,
  cleansing oil, cleansing balm, cleansing milk, clay mask, sugar scrub, make-up remover, eye makeup remover, sun block,
  sun spray, tanning oil, aloe gel, rosehip oil, eucalyptus oil, peppermint oil, niacinamide, kajal
lipstick: lipstick, lip balm, lip gloss, lip liner, ChapStick, Carmex, Blistex, makeup, cosmetics, mascara, eyeliner,
  eye liner, eyeshadow, eye shadow, eyebrow pencil, brow gel, false eyelashes, eyelash curler, foundation, concealer,
  blush, blusher, bronzer, face powder, setting powder, setting spray, bb cream, makeup brushes, makeup sponges,
  nail polish, nail varnish, nail polish remover, nail varnish remover, press-on nails, cuticle oil, acetone, make-up,
  lip salve, lipgloss, lip stick, chap stick, lip oil, brow pencil, eye pencil, false lashes, lash glue, face primer,
  makeup primer, pressed powder, tinted moisturizer, beauty blender, nail glue, top coat, base coat, false nails,
  fake nails
comb: comb, hairbrush, hair brush, hair ties, hair bands, hair elastics, hair bobbles, hair clips, hair pins,
  bobby pins, kirby grips, barrettes, scrunchies, headbands, hair rollers, hair dryer, hairdryer, curling iron,
  hair straightener, shower cap, tweezers, nail clippers, nail scissors, nail file, emery boards, hairbands, hair grips,
  hair net, hair extensions, claw clips, ponytail holders, curlers, flat iron, nail brush, foot file, sleep mask,
  eye mask, toiletry bag, bobbles
cotton-swab: cotton swabs, cotton buds, Q-tips, qtips, cotton balls, cotton pads, cotton rounds, cotton wool,
  cotton wool pads
wipes: makeup wipes, makeup remover wipes, face wipes, facial wipes, flushable wipes, hand wipes
pads: pads, tampons, sanitary pads, sanitary towels, sanitary napkins, maxi pads, period pads, panty liners,
  pantyliners, pantiliners, menstrual cup, period underwear, feminine wash, feminine products, incontinence pads,
  adult diapers, Tampax, Kotex
`;
