import type { Category } from '../aisles';
import { ALCOHOL } from './alcohol';
import { BABY } from './baby';
import { BAKERY } from './bakery';
import { BAKING } from './baking';
import { BREAKFAST } from './breakfast';
import { DAIRY } from './dairy';
import { DELI } from './deli';
import { DRINKS } from './drinks';
import { FROZEN } from './frozen';
import { GARDEN } from './garden';
import { HARDWARE } from './hardware';
import { HOUSEHOLD } from './household';
import { MEAT } from './meat';
import { OTHER } from './other';
import { PANTRY } from './pantry';
import { PERSONAL_CARE } from './personal-care';
import { PETS } from './pets';
import { PHARMACY } from './pharmacy';
import { PRODUCE } from './produce';
import { SEAFOOD } from './seafood';
import { SNACKS } from './snacks';
import { STATIONERY } from './stationery';

/**
 * The products that the app knows by name. A file has groups of `icon-key: phrase, phrase`, which carry on in indented
 * lines. The icon `aisle` is the aisle's own picture.
 *
 * Write a phrase once, as people say it: case, accents, hyphens and plurals are folded. Only brands take capitals.
 * The parser finds the items in unpunctuated speech from these phrases, so add one only if it nearly always means a
 * single product ("peanut butter", but not "bread and butter"). Words that merely suggest an aisle go in ../clues/.
 */
export const ENTRIES: Record<Category, string> = {
  produce: PRODUCE,
  bakery: BAKERY,
  deli: DELI,
  meat: MEAT,
  seafood: SEAFOOD,
  dairy: DAIRY,
  pantry: PANTRY,
  baking: BAKING,
  breakfast: BREAKFAST,
  snacks: SNACKS,
  drinks: DRINKS,
  alcohol: ALCOHOL,
  frozen: FROZEN,
  household: HOUSEHOLD,
  'personal-care': PERSONAL_CARE,
  pharmacy: PHARMACY,
  baby: BABY,
  pets: PETS,
  hardware: HARDWARE,
  garden: GARDEN,
  stationery: STATIONERY,
  other: OTHER,
};
