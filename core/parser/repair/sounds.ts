import { lazy, remembered } from '../../lexicon/memo';
import { pairsOf } from '../vocabulary/format';
import { RESPELLINGS } from '../vocabulary/heard';
import { DROPS, FAMILIES, SPELLINGS, SWAPS } from '../vocabulary/sounds';
import type { Span, Words } from '../words';

/** Some words were `phrase` when they were said. Of two repairs that overlap, the one with more `gain` is made. */
export type Repair = Span & { phrase: string; gain: number };

const { abs, min } = Math;
const MOST_LOST_SOUNDS = 2;
const respellings = lazy(() => pairsOf(RESPELLINGS));

function pronounce(text: string): string {
  const spelled = text.toLowerCase().replace(/[a-z]+/g, (word) => respellings().get(word) ?? word);
  return SPELLINGS.reduce((sound, [spelling, as]) => sound.replace(spelling, as), spelled.normalize('NFD'));
}

const runTogether = (sound: string): string => sound.replace(/ /g, '').replace(/(.)\1+/g, '$1');
export const wordSound = remembered(pronounce);
export const soundOf = (words: Words, from: number, to: number): string =>
  runTogether(words.list.slice(from, to).reduce((sound, { lower }) => sound + wordSound(lower), ''));

/** Costs by the codes of two sounds, where 0 is silence. */
const costs = lazy(() => {
  const table = new Float64Array(128 * 128).fill(1);
  const set = (a: string, b: string, cost: number): number => (table[a.charCodeAt(0) * 128 + b.charCodeAt(0)] = cost);
  for (const [sounds, cost] of DROPS) for (const a of sounds) set('\0', a, cost);
  for (const [groups, cost] of SWAPS)
    for (const group of groups.split(' ')) for (const a of group) for (const b of group) set(a, b, a === b ? 0 : cost);
  return table;
});
const row = new Float64Array(64);

/** An edit distance, or `limit` once it is past that. */
function editsBetween(a: string, b: string, limit: number, cost: Float64Array): number {
  row[0] = 0;
  for (let j = 0; j < b.length; j++) row[j + 1] = row[j]! + cost[b.charCodeAt(j)]!;
  for (let i = 0; i < a.length; i++) {
    const x = a.charCodeAt(i);
    let diagonal: number = row[0]!;
    let least = (row[0] = diagonal + cost[x]!);
    for (let j = 0; j < b.length; j++) {
      const y = b.charCodeAt(j);
      const edits = min(diagonal + cost[x * 128 + y]!, row[j + 1]! + cost[x]!, row[j]! + cost[y]!);
      diagonal = row[j + 1]!;
      least = min(least, (row[j + 1] = edits));
    }
    if (least > limit) return limit;
  }
  return row[b.length] ?? limit;
}

/** A phrase that a mishearing can be repaired to. */
type Voiced = { phrase: string; sound: string; families: number };

/** A bit for each family of consonants that a sound has. */
const familiesOf = (sound: string): number =>
  FAMILIES.reduce((bits, family, at) => (family.test(sound) ? bits | (1 << at) : bits), 0);
const hasTwoBits = (bits: number): boolean => (bits & (bits - 1)) !== 0;

export function voice(phrases: readonly string[]): Voiced[] {
  // One pass over them all is far quicker than one each.
  const sounds = runTogether(pronounce(phrases.map((phrase) => phrase.replace(/\s/g, ' ')).join('\n'))).split('\n');
  return sounds.map((sound, at) => ({ phrase: phrases[at]!, sound, families: familiesOf(sound) }));
}

/** The phrase that takes the fewest edits, if that is fewer than `limit`. */
export function closest(sound: string, phrases: readonly Voiced[], limit: number): { phrase?: string; edits: number } {
  const best = { phrase: undefined as string | undefined, edits: limit };
  const [cost, families] = [costs(), familiesOf(sound)];
  for (const other of phrases) {
    // These two tests rule out most phrases at once.
    if (abs(sound.length - other.sound.length) > MOST_LOST_SOUNDS) continue;
    if (hasTwoBits(families & ~other.families) || hasTwoBits(other.families & ~families)) continue;
    const edits = editsBetween(sound, other.sound, best.edits, cost);
    if (edits < best.edits) [best.phrase, best.edits] = [other.phrase, edits];
  }
  return best;
}
