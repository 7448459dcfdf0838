import type { Category } from '../../core/lexicon/aisles';
import type { IconKey } from '../../core/lexicon/icon-keys';
import { DRAWINGS } from './drawings';
import { toIcon, type Picture } from './paper/picture';

const drawn = new Map<IconKey, Picture>();

const isIconKey = (key: string): key is IconKey => Object.hasOwn(DRAWINGS, key);

/** Keys and aisles arrive from other people's phones, which may know some that this version does not. */
export function iconPicture(iconKey: string, category: Category): Picture {
  const key = [iconKey, `aisle-${category}`].find(isIconKey) ?? 'aisle-other';
  const picture = drawn.get(key) ?? toIcon(DRAWINGS[key]());
  drawn.set(key, picture);
  return picture;
}
