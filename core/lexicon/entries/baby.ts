export const BABY = `
diaper: diapers, nappies, newborn diapers, overnight diapers, swim diapers, swim nappies, cloth diapers, training pants, nappy pants, Pull-Ups, Pampers, Huggies, Luvs, Goodnites, diaper bag, nappy bags, nappy sacks, diaper pail, Diaper Genie refills, changing pad, changing mat, potty
wipes: wipes, baby wipes, wet wipes, diaper wipes, WaterWipes, nursing pads, breast pads
baby-bottle: formula, baby formula, infant formula, toddler formula, formula milk, baby milk, follow-on milk, toddler milk, baby bottles, bottle nipples, teats, bottle brush, bottle warmer, sterilizer, sterilising tablets, sippy cups, breast pump, breast milk bags, gripe water, gas drops, colic drops, Enfamil, Similac, Aptamil, Cow & Gate, Kendamil, PediaSure, Infacol
jar: baby food, baby food pouches, baby cereal, baby rice, baby porridge, baby oatmeal, baby snacks, baby puffs, toddler snacks, yogurt melts, teething biscuits, teething wafers, rusks, Gerber, Ella's Kitchen
lotion: diaper cream, diaper rash cream, nappy cream, nappy rash cream, nipple cream, baby lotion, baby oil, baby powder, baby shampoo, baby wash, baby soap, baby bath, baby sunscreen, teething gel, Desitin, Sudocrem, Bepanthen, Butt Paste, Dreft
pacifier: pacifiers, dummies, soothers, binkies, teethers, teething rings, rattle, nasal aspirator, baby monitor, baby gate, stroller, pushchair, pram, car seat, high chair, crib, crib sheets, bassinet
clothes: bibs, burp cloths, muslins, muslin squares, swaddles, onesies, babygrows, sleepsuits, sleep sack, baby clothes
`;
