export const BABY = `
diaper: diapers, nappies, newborn diapers, overnight diapers, swim diapers, swim nappies, cloth diapers, training pants,
  nappy pants, Pull-Ups, Pampers, Huggies, Luvs, Goodnites, diaper bag, nappy bags, nappy sacks, diaper pail,
  Diaper Genie refills, changing pad, changing mat, potty, nappy liners, diaper liners, pull-up diapers, changing bag,
  potty seat
wipes: wipes, baby wipes, wet wipes, diaper wipes, WaterWipes, nursing pads, breast pads
baby-bottle: formula, baby formula, infant formula, toddler formula, formula milk, baby milk, follow-on milk,
  toddler milk, baby bottles, bottle nipples, teats, bottle brush, bottle warmer, sterilizer, sterilising tablets,
  sippy cups, breast pump, breast milk bags, gripe water, gas drops, colic drops, Enfamil, Similac, Aptamil, Cow & Gate,
  Kendamil, PediaSure, Infacol, follow-on formula, growing up milk, bottle teats, bottle steriliser, sterilising fluid,
  nipple shields, baby spoons, weaning spoons
jar: baby food, baby food pouches, baby cereal, baby rice, baby purée, baby yogurt, baby porridge, baby oatmeal,
  baby snacks, baby puffs, toddler snacks, yogurt melts, teething biscuits, teething wafers, rusks, Gerber,
  Ella's Kitchen, baby food jars, baby pouches, baby biscuits, baby juice, infant cereal, toddler meals
lotion: diaper cream, diaper rash cream, nappy cream, nappy rash cream, nipple cream, baby lotion, baby oil,
  baby powder, baby shampoo, baby wash, baby soap, baby bath, baby sunscreen, teething gel, Desitin, Sudocrem,
  Bepanthen, Butt Paste, Dreft, baby body wash, baby bubble bath, baby cream, baby laundry detergent, baby toothpaste,
  baby toothbrush, barrier cream, teething tablets, teething powder, cradle cap shampoo
pacifier: pacifiers, dummies, soothers, binkies, teethers, teething rings, rattle, nasal aspirator, baby monitor,
  baby gate, stroller, pushchair, pram, car seat, high chair, crib, crib sheets, bassinet
clothes: bibs, burp cloths, muslins, muslin squares, swaddles, onesies, babygrows, sleepsuits, sleep sack,
  baby clothes
`;
