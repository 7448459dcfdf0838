/** Words that start something said about an item, as opposed to the next item. */
export const NOTE_CUES = {
  /** What follows is not wanted: "eggs but not the brown ones". */
  denial: 'not, no, without, except, excluding',
  swap: 'instead, rather',
  /** They stand for a product that has no name to hand: "something for dinner". */
  vague: "something, anything, what, whatever, whatever's, thing, things, thingy, thingies, stuff, bits",
  relative: 'that, which',
  purpose: 'for',
  use: 'put',
  condition: 'if, unless, whichever',
  bracket: '(',
  /** They close a variant: "the ripe ones". */
  variant: 'one, ones, 1, kind, type, sort, variety, version',
};

/** After "not" or "no", these go on with the sentence: "not sure", "no more". */
export const NOT_DENIED = `
sure, much, many, enough, more, only, to, forgetting, yet, now, really, that, that's, worries, rush, hurry, problem, left`;

/** They tie a description to a vague word: "stuff that kills ants", "the one in the red bag". */
export const DESCRIPTION_LINKS = 'for, to, that, which, with, in, you, we, as, on, but';

/** Before a vague word, these announce the list instead of naming an item: "a few other things". */
export const ANNOUNCING = 'other, few, several, many, couple, these, same, only, important, extra, additional, sure';

export const LIST_PURPOSES = 'buy, get, add, order, pick, grab, purchase, remember';

/** One of these is from a person, so "from" names no store unless the store is known. */
export const GIVEN = 'gift, present, card, letter, note, parcel, invitation, message';

/** Words that describe the product before them, and are never an item: "nappies size 4", "soap family pack". */
export const SPECIFICS = `
size, age, ages, stage, spf, factor, pack, value, bulk, multipack, refill, flavor, flavour, scent, color, colour, xs, xl,
xxl, triple, mens, womens, boys, girls, matt, matte, gloss, satin, washable, either, any, or, and`;
