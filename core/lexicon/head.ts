import { keySet } from './keys';
import { CLAUSE_BREAK, isShort, type Mention } from './mentions';
import type { Entry } from './phrase-tree';
import { baseWeight, isFlavourOf, WEIGHT } from './weights';

/** Added to the last thing in the main clause: English puts the head noun there, most surely in a short name. */
const LAST_IN_SHORT_NAME = 2.6;
const LAST_IN_LONG_NAME = 1.4;
/** The share that a mention gets of another one's score when both point to the same aisle. */
const AGREEMENT = 0.35;
/** The share of its weight that is left to a mention which only describes the product. */
const ASIDE = 0.2;

/** At the end of a long name these say how a thing is sold. In a short one they can be the thing ("bread bags"). */
const PACKAGING = keySet(`bags boxes jars cans tins cups trays bottles pots bowls containers baskets sacks jugs rolls
  sheets refills fillets filets cocktails leaves tablets plates dishes pouches loads`);

const OPENS_ASIDE = keySet('for with in without by from featuring plus');
/** "Bone in", "2 in 1" and the like open no aside. */
const BEFORE_PLAIN_IN = keySet('bone all 2 3 4 5 leave plug built stir mix');
const DESCRIBES_PREVIOUS = keySet(`flavor flavored flavour flavoured scent scented free style infused filled stuffed
  based fed smoked roasted glazed of added`);
const DENIES_NEXT = keySet('no non not zero low reduced less without added');

function isDescription({ start, end }: Mention, keys: string[]): boolean {
  return DESCRIBES_PREVIOUS.has(keys[end] ?? '') || DENIES_NEXT.has(keys[start - 1] ?? '');
}

function opensAside(keys: string[], at: number): boolean {
  return OPENS_ASIDE.has(keys[at]!) && !(keys[at] === 'in' && BEFORE_PLAIN_IN.has(keys[at - 1]!));
}

/** Each mention's claim to be the head of the name. */
function scoreMentions(mentions: Mention[], keys: string[]): number[] {
  const scores: number[] = [];
  const short = isShort(keys);
  let last = -1;
  let inAside = false;
  let mainClauseOver = false;
  let at = 0;
  for (const [index, mention] of mentions.entries()) {
    for (; at < mention.start; at++) {
      if (keys[at] === CLAUSE_BREAK) inAside = false;
      else if (last >= 0 && opensAside(keys, at)) inAside = true;
      mainClauseOver ||= last >= 0 && (inAside || keys[at] === CLAUSE_BREAK);
    }
    at = mention.end;
    const aside = mention.kind !== 'brand' && (inAside || isDescription(mention, keys));
    scores.push(baseWeight(mention, keys) * (aside ? ASIDE : 1));
    const packaging = !short && mention.end === mention.start + 1 && PACKAGING.has(keys[mention.start]!);
    if (aside || packaging || mainClauseOver || mention.kind === 'brand') continue;
    if (!isFlavourOf(mentions[last], mention, keys)) last = index;
  }
  if (last >= 0) scores[last]! += short ? LAST_IN_SHORT_NAME : LAST_IN_LONG_NAME;
  return scores;
}

/** The entry that a name is about, of those that it mentions. */
export function chooseHead(all: Mention[], keys: string[]): Entry | undefined {
  const mentions = all.filter(({ start, end }) => !(PACKAGING.has(keys[start]!) && keys[end] === 'of'));
  const scores = scoreMentions(mentions, keys);
  const strongest = (among: (mention: Mention) => boolean, score = (index: number) => scores[index]!): number =>
    mentions.reduce((best, mention, at) => (among(mention) && (best < 0 || score(at) >= score(best)) ? at : best), -1);
  const withAgreement = (index: number): number => {
    const own = mentions[index]!;
    const ally = strongest((other) => other !== own && other.entry.category === own.entry.category);
    return scores[index]! + AGREEMENT * (scores[ally] ?? 0);
  };

  const head = mentions[strongest(() => true, withAgreement)];
  if (!head || head.kind === 'product') return head?.entry;
  // A brand or a clue settles the aisle, but a product named beside it has the truer picture.
  const product = strongest(({ kind, entry }) => kind === 'product' && entry.category === head.entry.category);
  return (scores[product] ?? 0) >= WEIGHT.ingredient ? mentions[product]?.entry : head.entry;
}
