import { wordKeys } from '../core/lexicon/keys';
import type { Place } from '../core/model/types';
import type { OffItem } from '../core/parser/types';
import type { Removal } from './batch';
import type { LineIndex } from './line-index';

const MOST_CANDIDATES = 4;

/**
 * Finds the line that is to come off, in the first of `scopes` that has its name. A line that only resembles it ("oat
 * milk" for "milk") is offered and never taken, since a wrong tick costs the whole household.
 */
export function findRemoval({ name, as }: OffItem, scopes: readonly Place[][], index: LineIndex): Removal {
  const named = scopes
    .map((places) => places.flatMap((place) => index.openLine(place, name) ?? []))
    .find((lines) => lines.length > 0);
  if (named?.length === 1) return { name, as, itemId: named[0]!.face.id, candidateIds: [] };
  const lines = new Set(scopes.flat().flatMap((place) => index.linesAt(place)));
  const candidates = named ?? [...lines].filter(({ strike, face }) => !strike && resembles(name, face.name));
  return { name, as, itemId: null, candidateIds: candidates.slice(0, MOST_CANDIDATES).map(({ face }) => face.id) };
}

function resembles(name: string, other: string): boolean {
  const [a, b] = [wordKeys(name), wordKeys(other)];
  return a.every((word) => b.includes(word)) || b.every((word) => a.includes(word));
}
