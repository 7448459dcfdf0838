import type { IconKey } from '../../../core/lexicon/icon-keys';
import type { Drawing } from '../paper/pieces';
import { AISLE_DRAWINGS } from './aisles';
import { BAKERY } from './bakery';
import { CARE } from './care';
import { CHILLED } from './chilled';
import { DRINKS } from './drinks';
import { FRUIT } from './fruit';
import { HOUSEHOLD } from './household';
import { MEAT_AND_FISH } from './meat-and-fish';
import { PANTRY } from './pantry';
import { SHED } from './shed';
import { SNACKS } from './snacks';
import { VEGETABLES } from './vegetables';

/** `npm run images` shows them all in docs/icons.png. */
export const DRAWINGS: Record<IconKey, Drawing> = {
  ...FRUIT,
  ...VEGETABLES,
  ...BAKERY,
  ...MEAT_AND_FISH,
  ...CHILLED,
  ...PANTRY,
  ...SNACKS,
  ...DRINKS,
  ...HOUSEHOLD,
  ...CARE,
  ...SHED,
  ...AISLE_DRAWINGS,
};
