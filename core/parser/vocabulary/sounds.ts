/** English spelling to rough sounds, applied in order. Capitals are sounds that have no letter of their own. */
export const SPELLINGS: [RegExp, string][] = [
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

/** Consonants that sound alike. A mishearing seldom loses or gains more than one family. */
export const FAMILIES = [/[pb]/, /[td]/, /[kg]/, /[fvT]/, /[sSCj]/, /[mn]/, /l/, /r/];

/** The cost of taking a sound for another of its group, where any other swap costs 1. A later line wins. */
export const SWAPS: [groups: string, cost: number][] = [
  ['pbtdkg fvTsSh lrw bvm ndl tCj', 0.7],
  ['aeiouywh', 0.3],
  ['pb td kg fvT sSCj mn lr', 0.4],
];

/** The cost of missing a sound or of hearing one too many, where it is not 1. */
export const DROPS: [sounds: string, cost: number][] = [
  ['aeiouywh', 0.4],
  ['pbkgfvmn', 0.9],
  ['rltd', 0.65],
  ['s', 0.8],
];

/** How many edits a repair may take: the sum of what each of its words and each of its two ends allows. */
export const ALLOWANCE = {
  /** For each sound of a word that no list has, of one that is no product by itself, and of a word of grammar. */
  stranger: 0.2,
  known: 0.1,
  grammar: 0.1,
  /** For a whole word that is a product, an everyday product, "and" or a number, or a comma. */
  product: 0,
  everyday: -0.5,
  and: -1,
  comma: -0.8,
  /** For a word that was heard right. */
  kept: 0.35,
  /** For several words of which one is in no list: they seldom make a rare product. */
  pieces: 0.7,
  /** For an end that is the item's end too, one beside a product, and one beside any other word. */
  edge: 0.1,
  besideProduct: -0.1,
  besideWord: -0.4,
  /** For a repair to a product that is common, but not everyday. */
  lessCommon: -0.45,
  /** The most for each sound, whatever the sum. */
  most: 0.3,
  /** The same, for words that are all in some list. */
  mostIfKnown: 0.16,
};
