import type { Category } from '../core/lexicon/aisles';
import { nameKey } from '../core/lexicon/keys';
import type { ItemDetails } from '../core/model/types';
import type { Replica } from '../core/replica';
import { language } from '../services/language';

type Placement = Pick<ItemDetails, 'category' | 'iconKey'>;

/** The aisles that this person chose for names, which beat the lexicon's. */
export class AisleMemory {
  constructor(private readonly replica: Replica) {}

  place(name: string, guess: Placement = language().placeName(name)): Placement {
    const category = this.replica.memo(memoKey(name)) as Category | undefined;
    return category ? moveTo(category, guess) : { category: guess.category, iconKey: guess.iconKey };
  }

  remember(name: string, category: Category): Promise<void> {
    return this.replica.saveMemo(memoKey(name), category);
  }
}

function memoKey(name: string): string {
  return `aisle:${nameKey(name)}`;
}

/** An item keeps a picture of its own, but not the old aisle's stand-in. */
export function moveTo(category: Category, { iconKey }: Placement): Placement {
  return { category, iconKey: iconKey.startsWith('aisle-') ? `aisle-${category}` : iconKey };
}
