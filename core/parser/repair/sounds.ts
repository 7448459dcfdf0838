import { lazy, remembered } from '../../lexicon/memo';
import { pairsOf } from '../words/format';
import { RESPELLINGS } from '../words/heard';

/** English spelling to rough sounds, applied in order. Capitals are sounds that have no letter of their own. */
const SPELLINGS: [RegExp, string][] = [
  [/[^a-z \n]/g, ''],
  [/\b[kg](?=n)|\bw(?=r)|\Bgh\b|gh(?=t)/g, ''],
  [/wh/g, 'w'],
  [/ph/g, 'f'],
  [/t?ch/g, 'C'],
  [/sh/g, 'S'],
  [/th/g, 'T'],
  [/dg|g(?=e\b)/g, 'j'],
  [/c(?=[eiy])|z/g, 's'],
  [/qu/g, 'kw'],
  [/ck|c|q/g, 'k'],
  [/x/g, 'ks'],
  [/([^aeiouy \n])le(s?)\b/g, '$1el$2'],
  [/([aeiouy][^aeiouy \n]+)e\b|([aeiouy][^aeiouyCSsj \n]+)e(?=s\b)/g, '$1$2'],
  [/ee|ea|ie|ey\b|y\b/g, 'i'],
  [/oo|ou|ow|ew|ue/g, 'u'],
  [/ai|ay|ei/g, 'a'],
  [/oa|oe|au|aw/g, 'o'],
  [/[iu]r/g, 'er'],
];

const respellings = lazy(() => pairsOf(RESPELLINGS));

function pronounce(text: string): string {
  const spelled = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[a-z]+/g, (word) => respellings().get(word) ?? word);
  return SPELLINGS.reduce((sound, [spelling, as]) => sound.replace(spelling, as), spelled);
}

const runTogether = (sound: string): string => sound.replace(/ /g, '').replace(/(.)\1+/g, '$1');
const wordSound = remembered(pronounce);

export const soundOf = (words: readonly string[]): string => runTogether(words.map(wordSound).join(''));

/** Sounds in one group are easily taken for each other. The first are the vowels, which count least. */
const GROUPS = ['aeiouywh', 'pb', 'td', 'kg', 'fvT', 'sSCj', 'mn', 'lr'];
const VOWELS = 1;
const GROUP = new Uint8Array(128);
GROUPS.forEach((group, at) => group.split('').forEach((sound) => (GROUP[sound.charCodeAt(0)] = at + 1)));

const GROUP_SWAP = 0.4;
const VOWEL_DROP = 0.6;

const dropCost = (code: number): number => (GROUP[code] === VOWELS ? VOWEL_DROP : 1);
const row = new Float64Array(64);

/** An edit distance, or Infinity once it is past `budget`. */
function soundDistance(a: string, b: string, budget: number): number {
  row[0] = 0;
  for (let j = 0; j < b.length; j++) row[j + 1] = row[j]! + dropCost(b.charCodeAt(j));
  for (let i = 0; i < a.length; i++) {
    const x = a.charCodeAt(i);
    const drop = dropCost(x);
    let diagonal: number = row[0]!;
    let least = (row[0] = diagonal + drop);
    for (let j = 0; j < b.length; j++) {
      const y = b.charCodeAt(j);
      const swap = x === y ? 0 : GROUP[x] === GROUP[y] ? GROUP_SWAP : 1;
      const cost = Math.min(diagonal + swap, row[j + 1]! + drop, row[j]! + dropCost(y));
      diagonal = row[j + 1]!;
      least = Math.min(least, (row[j + 1] = cost));
    }
    if (least > budget) return Infinity;
  }
  return row[b.length]!;
}

/** Three bits for each group of consonants, set for its first, second and third sound. */
function consonantsOf(sound: string): number {
  let bits = 0;
  for (let at = 0; at < sound.length; at++) {
    const group = GROUP[sound.charCodeAt(at)]!;
    if (group <= VOWELS) continue;
    const shift = 3 * (group - 2);
    bits |= ((((bits >> shift) << 1) | 1) & 7) << shift;
  }
  return bits;
}

/** The groups of a sound's first and last consonants, as a bit in each of two bytes. */
function endsOf(sound: string): number {
  let [first, last] = [0, 0];
  for (let at = 0; at < sound.length; at++) {
    const group = GROUP[sound.charCodeAt(at)]!;
    if (group <= VOWELS) continue;
    last = 1 << (group - VOWELS);
    first ||= last;
  }
  return (first << 8) | last;
}

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest; rest &= rest - 1) count++;
  return count;
}

/** A phrase that a mishearing can be repaired to. */
export interface Voiced {
  phrase: string;
  sound: string;
  consonants: number;
  ends: number;
}

export function voice(phrases: readonly string[]): Voiced[] {
  // One pass over them all is far quicker than one each.
  const sounds = runTogether(pronounce(phrases.map((phrase) => phrase.replace(/\s/g, ' ')).join('\n'))).split('\n');
  return sounds
    .map((sound, at) => ({ phrase: phrases[at]!, sound, consonants: consonantsOf(sound), ends: endsOf(sound) }))
    .filter(({ sound }) => sound.length < row.length);
}

export interface Likeness extends Voiced {
  /** Edits for each sound of the longer phrase. */
  distance: number;
}

export function closestSound(sound: string, candidates: readonly Voiced[], limit: number): Likeness | undefined {
  let best: Likeness | undefined;
  if (!sound) return best;
  const consonants = consonantsOf(sound);
  const ends = endsOf(sound);
  for (let at = 0; at < candidates.length; at++) {
    const other = candidates[at]!;
    // A recognizer seldom gets both ends wrong.
    if (!(ends & other.ends)) continue;
    const length = Math.max(sound.length, other.sound.length);
    const budget = (best?.distance ?? limit) * length;
    if (Math.abs(sound.length - other.sound.length) * VOWEL_DROP > budget) continue;
    // A consonant that only one side has takes a whole edit, which rules out most pairs at once.
    if (countBits(consonants & ~other.consonants) > budget || countBits(other.consonants & ~consonants) > budget)
      continue;
    const distance = soundDistance(sound, other.sound, budget) / length;
    if (best ? distance < best.distance : distance <= limit) best = { ...other, distance };
  }
  return best;
}
