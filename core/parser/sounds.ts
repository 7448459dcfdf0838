import { remembered } from '../lexicon/memo';

/** English spelling to rough sounds, applied in order. Capitals are sounds that have no letter of their own. */
const SPELLINGS: [RegExp, string][] = [
  [/[^a-z ]/g, ''],
  [/\b(?:kn|gn)/g, 'n'],
  [/\bwr/g, 'r'],
  [/wh/g, 'w'],
  [/ph/g, 'f'],
  [/t?ch/g, 'C'],
  [/sh/g, 'S'],
  [/th/g, 'T'],
  [/igh/g, 'i'],
  [/([aeiou])gh/g, '$1'],
  [/c(?=[eiy])|z/g, 's'],
  [/ck|c|q/g, 'k'],
  [/x/g, 'ks'],
  [/([aeiouy][^aeiouy ]+)e(s?)\b/g, '$1$2'],
  [/ee|ea|ie|ey\b|y\b/g, 'i'],
  [/oo|ou|ow|ew|ue/g, 'u'],
  [/ai|ay|ei/g, 'a'],
  [/oa|oe|au|aw/g, 'o'],
  [/[eiu]r/g, 'er'],
  [/ /g, ''],
  [/(.)\1+/g, '$1'],
];

export const soundOf = remembered((text) =>
  SPELLINGS.reduce((sound, [spelling, as]) => sound.replace(spelling, as), text.normalize('NFD').toLowerCase()),
);

/** Sounds in one group are easily taken for each other. */
const GROUPS = ['aeiouyw', 'pb', 'td', 'kg', 'fvT', 'sSCj', 'mn', 'lr'];
const GROUP = new Uint8Array(128);
GROUPS.forEach((group, at) => [...group].forEach((sound) => (GROUP[sound.charCodeAt(0)] = at + 1)));

const dropCost = (code: number): number => (GROUP[code] === 1 || code === 104 ? 0.6 : 1);

/** An edit distance for each sound of the longer word, or Infinity once it is past `limit`. */
function soundDistance(a: string, b: string, limit: number): number {
  const length = Math.max(a.length, b.length);
  const budget = limit * length;
  if (Math.abs(a.length - b.length) * 0.6 > budget) return Infinity;
  const row = [0];
  for (let j = 0; j < b.length; j++) row.push(row[j]! + dropCost(b.charCodeAt(j)));
  for (let i = 0; i < a.length; i++) {
    const x = a.charCodeAt(i);
    let diagonal = row[0]!;
    let least = (row[0] = diagonal + dropCost(x));
    for (let j = 0; j < b.length; j++) {
      const y = b.charCodeAt(j);
      const swap = x === y ? 0 : GROUP[x] && GROUP[x] === GROUP[y] ? 0.5 : 1;
      const cost = Math.min(diagonal + swap, row[j + 1]! + dropCost(x), row[j]! + dropCost(y));
      diagonal = row[j + 1]!;
      least = Math.min(least, (row[j + 1] = cost));
    }
    if (least > budget) return Infinity;
  }
  return row[b.length]! > budget ? Infinity : row[b.length]! / length;
}

/** Which groups of consonants a sound has, as bits. */
const groupsOf = (sound: string): number =>
  [...sound].reduce((bits, letter) => bits | (1 << GROUP[letter.charCodeAt(0)]!), 3);

/** Each group that `a` has and `b` lacks takes a whole edit, which rules out most pairs at once. */
function missing(a: number, b: number): number {
  let count = 0;
  for (let bits = a & ~b; bits; bits &= bits - 1) count++;
  return count;
}

const voiced = remembered((phrase) => ({ sound: soundOf(phrase), groups: groupsOf(soundOf(phrase)) }));

interface Likeness {
  phrase: string;
  distance: number;
}

export function closestSound(sound: string, phrases: readonly string[], limit: number): Likeness | undefined {
  let best: Likeness | undefined;
  if (!sound) return best;
  const groups = groupsOf(sound);
  for (const phrase of phrases) {
    const other = voiced(phrase);
    const edits = Math.max(missing(groups, other.groups), missing(other.groups, groups));
    if (edits > limit * Math.max(sound.length, other.sound.length)) continue;
    const distance = soundDistance(sound, other.sound, best?.distance ?? limit);
    if (distance < (best?.distance ?? Infinity)) best = { phrase, distance };
  }
  return best;
}
