import type { Category } from '../../core/lexicon/aisles';
import { FRUIT } from './drawings/fruit';
import { toIcon, type Picture } from './paper/picture';

export function iconPicture(_iconKey: string, _category: Category): Picture {
  return toIcon(FRUIT.apple());
}
