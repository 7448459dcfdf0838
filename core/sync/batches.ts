import { LIMITS } from '../model/limits';
import type { Change } from '../model/changes';

/** A character takes up to three bytes, and the cursor needs some room too. */
const BATCH_CHARACTERS = LIMITS.pushBytes / 4;

/** How many of these, from the first, fit in one push. */
export function batchLength(changes: readonly Change[]): number {
  let characters = 0;
  return changes.slice(0, LIMITS.pushChanges).filter((change) => {
    characters += JSON.stringify(change).length;
    return characters <= BATCH_CHARACTERS;
  }).length;
}
