import { ANIMALS, FLAVOURED_HEADS, FORMS, NEVER_ONE, TOOLS } from './kinship';
import { LINKS, QUALITIES, SORTS, VARIETIES } from './modifiers';
import { NOT_STORES, SHOP_WORDS } from './stores';
import { APPROXIMATIONS } from './units';

/** Single words by what they can do. The stages ask `word.is.glue`, and so on. */
export const CLASSES = {
  /** They stay inside a name ("cream of tartar"), and fall off its ends. */
  glue: `a an the some any more of for to on onto in into with at from my our your me us it them that this these those
there as or not up another about his her their anymore either lots plenty both already only even yet`,
  /** Talk on their own or at the end of a name, and part of a name before other words: "running shoes". */
  loose: `out off low left last down well like right can go going able willing mind sure help possible all shopping
groceries item items thing things stuff following new open set make create start check see good great nice done gone
instead first next here one ones time try trying use used running say said says tell told know think back no list still
bit very much many morning afternoon evening night everything else better cool fine perfect quick enough also over by
under after home way too stop look each other asked heading headed stopping swing gets sent
delivered shipped called named drank ate grocery`,
  /** In speech they open a sentence more often than a name. */
  opener: 'additional item well like right first next still better sure look see say go',
  /** Filler that opens a maker's name when both are typed with capitals: "Just Bare". */
  brandOpener:
    'for my um not just so now yes hello hey oh ok really almost totally plus today wow finally honestly seriously',
  /** After "not" or "no", these go on with the sentence: "not sure". */
  notDenied: "sure much many enough more only to yet now really that that's left on already",
  /** An item starts after one of these, and ends before one of those. */
  beforeItem: 'and then also need add buy get grab up of some dozen more',
  afterItem: 'and then from please to',
  /** They stand for something that was just named, so speech may go on to the next item after them. */
  object: 'it them one ones any',
  /** The name before one of these is the subject: "Mom wants apples", "the printer is out of ink". */
  ofSubject: `is are was were needs wants has asked said says likes ate drank used finished bought got picked
doesn't would`,
  /** After one of these, "no" says what the house lacks. */
  stock: "no have got there's",
  /** A person's name can follow. */
  relation: `aunt auntie uncle cousin grandma grandpa granny nana baby little miss mr mrs dr
mom mum dad kids children boys girls wife husband son daughter sister brother guests`,
  /** "A" after one of these is a letter. */
  lettered: 'double triple size type grade',
  clock: "am pm a.m. p.m. o'clock thirty fifteen 00 15 30 45",
  /** What a recipe has done to an ingredient, besides words that end in -ed. */
  prepared: 'cut torn beaten broken',
  /** In a chat, one of these asks even for something that the lexicon lacks. */
  buying: 'buy get grab add need pick',
  /** Nothing is flavoured with one of these, so a product after it is the next item. */
  staple: 'milk bread butter flour sugar pasta cereal juice yogurt soap shampoo toothpaste paper detergent jam oil',
  /** A pasted line that starts with one of these, and goes on as a sentence, is a step of a recipe. */
  instruction: `preheat heat boil fry whisk stir mix combine bake cook simmer pour chop dice melt beat fold serve drain rinse
marinate season sprinkle toss transfer knead saute sauté blend garnish reduce cover refrigerate let meanwhile`,
  endearment: 'honey dear love sweetie',
  /** Verbs that come after their subject, so they start nothing new: "if the price is right". */
  midSentence: 'is are was were has have will',
  article: 'a an',
  determiner: 'my the our a an your this that his her their',
  /** They point back at items. */
  pronoun: 'it that this one them those these some more any both',
  /** "All from Costco". */
  everything: "all everything them those these they they're each",

  /** Verbs only where the sentence shows it: "stick butter on the list", but "stick butter". */
  maybeVerb: `stick pop throw toss chuck place note slap mark enter drop pencil tack bung whack save log record list plop
shove take knock leave scratch strike cut pull wipe clear empty tick check cross skip scrap lose axe read show open close
share send sort print email text call play set turn move change display view reset make create start hear see review
edit amend modify pick snag score keep give`,
  /** Of those, the ones that a bare name can follow in speech: "call Sam". */
  commandVerb: 'tick skip scratch call text play move change show read share open drop snag',
  /** They complete such a verb later in the sentence. */
  particle: 'off out tab list lists up down as done',

  list: 'list lists checklist',
  listNoun: 'list lists checklist tab page cart basket trolley order groceries reminders notes shopping',
  listPreposition: 'to on onto in into for under from off',
  /** A list with only these words in its name is no store's. */
  generalList: `shopping shop grocery groceries grocery's do todo buy food weekly current main new all usual regular family
household shared things items item task reminder reminders store week's today's existing next supermarket monthly daily
weekend wish tomorrow's online master personal own latest other same running whole entire old last first previous home
house big little damn virtual digital saved active default purchase needs supply supplies errand errands`,
  /** They add nothing to a store's name: "Costco run". */
  afterStore: 'store wholesale run trip',
  notStore: NOT_STORES,
  /** Shop words that are more often somewhere else: "pens for the office". */
  room: 'office nursery farm stand station center centre outlet',

  quality: QUALITIES,
  sort: SORTS,
  variety: VARIETIES,
  neverOne: NEVER_ONE,
  animal: ANIMALS,
  /** They describe the product before them, and are never an item: "soap family pack". */
  specific: `size age ages stage spf factor pack value bulk multipack refill flavor flavour scent color colour xs xl xxl
triple mens womens boys girls matt matte gloss satin washable either any or and brand store usual same urgent important`,
  /** They close a variant: "the ripe ones". */
  variantEnd: 'one ones 1 kind type sort variety version brand flavor flavour size',
  /** They stand for a product that has no name to hand: "something for dinner". */
  vague: "something anything whatever whatever's",
  vagueNoun: 'thing things thingy thingies stuff bits',
  /** They tie a description to a vague word: "stuff that kills ants", "the one in the red bag". */
  describingLink: 'for to that which with without in you we i as on from',
  /** Before "things", these announce the list: "a few other things". */
  announcing: 'other few several many couple these same only important extra additional sure more two three',

  /** A full stop after one of these ends no sentence. */
  abbreviation: 'dr mt mr mrs st approx fl jr lg sm med ca choc veg asst bros',
  /** Between a number and its unit: "1 large tub". */
  size: `large small medium big little heaped heaping level rounded generous scant thin thick whole full extra family
size sized jumbo mini fat good huge tiny fl fluid lg sm med`,
  /** An amount can start with one of these, as with a number or a unit. */
  opensAmount: `another few several + / ${APPROXIMATIONS.replace(/[(|)]/g, ' ')}`,
  percent: '% percent cent',
  /** Before one of these, a length is an amount. */
  byLength: 'of ginger turmeric galangal',
  times: 'x × times',
  /** They follow a count and add nothing to it. */
  apiece: 'ea each unit units items nos qty total',
  /** After a count, they add it to what is listed. */
  further: 'more extra additional further second',
  /** The number after one of these is part of a name: "size 4 diapers". */
  numberLabel: 'size age ages series model number spf factor stage step type omega grade formula iphone #',
  /** So is the number before one of these: "9 volt battery". */
  rating: `volt v watt w amp ply hour day minute year month way grit gauge proof in prong tier pm am o'clock degree
person speed thread stroke cycle grain`,
  /** And before one of these, when the name is singular: "3 ring binder", "4 cheese pizza". */
  countedPart: `spice seed layer ring hole blade bean cheese berry meat subject pocket wick drawer outlet port
burner shelf door pin wheel season`,
};

/** The same, for words whose plural counts too. */
export const NOUN_CLASSES = {
  form: FORMS,
  tool: TOOLS,
  link: LINKS,
  flavoured: FLAVOURED_HEADS,
  shop: SHOP_WORDS,
  /** A percentage straight after one of these describes it, not the next item. */
  takesPercent: 'milk yogurt yoghurt cream beef mince chocolate',
  /** One of these is from a person, so "from" names no store unless the store is known. */
  gift: 'gift present card letter note parcel invitation message',
};

/** Each punctuation mark, and then all that stand for it. */
export const MARKS = [',、，،', ';；؛|•·\n\r', '.!…。', '?', ':：', '-‐‑–—→', '([', ')]'];

/** People type these without the apostrophe. */
export const CONTRACTIONS = `don't doesn't didn't can't won't isn't aren't haven't hasn't couldn't shouldn't wouldn't i'm
i've we've you're they're that's there's let's`;
