const NEEDS_FOLDING = /[^a-zA-Z0-9]/;
const APOSTROPHES = /['`´‘’ʼ′]/g;
const INVISIBLE = /[\u00ad\u200b\u2060\ufe0f\ufeff]/g;
// Only on Latin letters: in other scripts a mark makes a different letter.
const LATIN_ACCENTS = /([a-z])[\u0300-\u036f]+/g;
const SPECIAL_LETTERS = /[ßæœøłđı]/g;
const SPELLED_OUT: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Words that only look plural, or whose singular means something else. */
const NOT_PLURAL = [
  'molasses',
  'sweets',
  'bitters',
  'shorts',
  'tights',
  'news',
  'lens',
  'canvas',
  'mars',
  'always',
  'mints',
  'roses',
];
/** Singulars whose plural the rules below would cut too short, or not at all. */
const PLURAL_IN_S = ['quiche', 'brioche', 'ganache', 'ceviche', 'cloche', 'mousse', 'axe', 'tofu', 'tiramisu', 'yuzu'];
const PLURAL_IN_ES = ['chili', 'chilli', 'octopus', 'cactus', 'citrus', 'crocus', 'lens', 'canvas', 'thermos', 'gas'];

const IRREGULAR = new Map<string, string>([
  ...NOT_PLURAL.map((word) => [word, word] as const),
  ...PLURAL_IN_S.map((word) => [`${word}s`, word] as const),
  ...PLURAL_IN_ES.flatMap((word) => [[word, word] as const, [`${word}es`, word] as const]),
  ...Object.entries({
    loaves: 'loaf',
    meatloaves: 'meatloaf',
    leaves: 'leaf',
    halves: 'half',
    knives: 'knife',
    shelves: 'shelf',
    scarves: 'scarf',
    calves: 'calf',
    hooves: 'hoof',
    geese: 'goose',
    mice: 'mouse',
    cacti: 'cactus',
    gateaux: 'gateau',
    pierogies: 'pierogi',
    ms: 'm',
  }),
]);

function singular(word: string): string {
  const irregular = IRREGULAR.get(word);
  if (irregular !== undefined) return irregular;
  const { length } = word;
  if (length < 4) return word;
  // "Cookies" and "berries" end alike, so "cookie" has to end like "berry".
  if (word[length - 1] === 'e') return word[length - 2] === 'i' ? `${word.slice(0, -2)}y` : word;
  if (word[length - 1] !== 's') return word;
  const before = word[length - 2];
  if (before === 's' || before === 'u') return word;
  if (before !== 'e') return word.slice(0, -1);
  if (length > 4 && word[length - 3] === 'i') return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:ch|sh|ss|x|...o)es$/.test(word) ? -2 : -1);
}

function foldLetters(word: string): string {
  return word
    .replace(APOSTROPHES, '')
    .replace(INVISIBLE, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '$1')
    .replace(SPECIAL_LETTERS, (letter) => SPELLED_OUT[letter] ?? letter);
}

/** One word with case, accents, apostrophes and plural folded away. A key is for comparing, not for showing. */
export function wordKey(word: string): string {
  return singular(NEEDS_FOLDING.test(word) ? foldLetters(word) : word.toLowerCase());
}

// A full stop or a comma before a digit is part of a number, and 1.5 must not become 1 5.
const BETWEEN_WORDS = /(?:[\s\-‐-―_;:!?"“”()[\]{}*…®™]|[.,](?!\d))+/;

const PLAIN_WORDS = /^[a-z]+(?: [a-z]+)*$/;

/** The keys of a name's words, in order. */
export function wordKeys(name: string): string[] {
  if (PLAIN_WORDS.test(name)) return name.split(' ').map(singular);
  return name.replace(/&/g, ' and ').split(BETWEEN_WORDS).map(wordKey).filter(Boolean);
}

/** Two names with the same key are the same item, whatever their case, spacing and plural. */
export function nameKey(name: string): string {
  const key = wordKeys(name).join(' ');
  // Pepper is a spice and peppers are vegetables: adding one must not swallow the other.
  if (key === 'pepper' && /peppers/i.test(name)) return 'peppers';
  return key || name.replace(/\s+/g, '');
}

/** The keys of some space-separated words, for matching against the keys of a name. */
export function keySet(words: string): ReadonlySet<string> {
  return new Set(wordKeys(words));
}
