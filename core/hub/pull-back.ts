import { isFarFuture } from '../model/future';
import { timeToBeat } from '../model/merge';
import type { Stamped } from '../model/rows';
import type { Kept, Notes } from './records';

const REMEMBERED_EDITS = 50;

/** The time that an edit gets, or null if it was pulled back before, and so must not be applied again. */
export function pullBackEdit<Fields extends object>(
  { row, notes }: Kept<Stamped<Fields>>,
  edit: { fields: Partial<Fields>; at: number },
  by: string,
  now: number,
): { at: number; notes: Notes } | null {
  const key = [by, edit.at, ...Object.keys(edit.fields)].join();
  const { pulledBack = [] } = notes;
  if (pulledBack.includes(key)) return null;
  if (!isFarFuture(edit.at, now)) return { at: edit.at, notes };
  return {
    at: timeToBeat(row, edit.fields, now),
    notes: { ...notes, pulledBack: [...pulledBack, key].slice(-REMEMBERED_EDITS) },
  };
}
