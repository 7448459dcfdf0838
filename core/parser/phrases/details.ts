import { narrows, onlyDescribes } from '../words/kinds';
import { kindIn } from './phrase';
import type { Context, Rule } from './rule';
import { readPlace } from './stores';
import { repeatsItem } from './talk';

const isRequest = kindIn('short', 'add', 'verb');
const namesNoProduct = ({ words, part }: Context): boolean => !words.hasProduct(part.from, part.to);
const followsHave = ({ words, from }: Context): boolean => words.some(0, from, ({ is }) => is.stock);

/** "Juice, no pulp", unlike a correction ("milk, no oat milk"), a shortage ("no milk, no eggs") or "no pulp juice". */
function isUnwantedKind(found: Context): boolean {
  const [{ words }, { from, to }] = [found, found.part];
  const isOneThing = to === from + 1 ? !words.product(to) : onlyDescribes(words, from, to - 1);
  return (isOneThing || words.product(from)?.end === to) && !repeatsItem(found) && !followsHave(found);
}

/** "Milk, don't buy the 2% one", unlike "milk, don't buy eggs". */
function refusedKind({ words, part, to, item }: Context): string | false {
  const [first, last] = [words.find(part.from, to, ({ is }) => !is.glue), words.at(to - 1)];
  const isKind =
    words.is(first).variantEnd ||
    last.is.variantEnd ||
    last.is.unit ||
    (last.key === words.at(item.to - 1).key && to > first + 1);
  const isRefused = first < to && (isKind || onlyDescribes(words, first, to) || narrows(words, item, first, to));
  return isRefused && `not ${words.text(part.from, to)}`;
}

/** A condition such as "unless it's already there" is only talk. */
const isAboutList = ({ words, part, to }: Context): boolean =>
  readPlace(words, to)?.kind === 'list' ||
  /\b(?:already|yet|there$|on it$|not$)|n['’]t$|^(?:i|we)\b/i.test(words.text(part.from, to));

/** What is said about an item, by the phrase of vocabulary/cues.ts that opens it. */
export const DETAIL_RULES = [
  // "Since we're out of eggs, get some" names its item in the reason.
  ['AFTER_ANY_ITEM [@reason !PLACE REST?]', 'filler'],
  [
    '@reason !PLACE {REST?}',
    'filler',
    ({ words, part, to }) => !words.some(part.from, to, (_, at) => isRequest(words.cue(at)?.value)),
  ],
  ["AFTER_ITEM [so #determiner? _ can|could|have|has|don't|doesn't|won't !to|@add REST]", 'filler'],
  ['SPOKEN AFTER_PRODUCT [@use TOPIC]', 'filler'],
  ['SPOKEN AFTER_PRODUCT [to !REQUEST #stranger #determiner TOPIC]', 'filler'],
  // "Cream to put on scones" and "the cereal that Max likes".
  ['AFTER_PRODUCT [@use TOPIC]', 'tail'],
  ['AFTER_PRODUCT [@relative REST?]', 'tail'],
  [
    'AFTER_PRODUCT [that|which !#vagueNoun|#modifier|PRODUCT _ REST?]',
    'tail',
    (f) => f.words.some(f.from, f.to, ({ is }) => is.content),
  ],

  // "Not milk but oat milk" and "instead of butter get margarine" need no note.
  ['#edge [not REST] ,? but|REQUEST', 'filler'],
  ['#break [instead|rather of|than REST] ,? REQUEST', 'filler'],
  ['AFTER_ITEM but [no]', 'short', followsHave],
  ['AFTER_ITEM [@denial {!#number|^content REST}]', 'note', (f) => f.words.lower(f.from) === 'no' && isUnwantedKind(f)],
  ['AFTER_ITEM [!no @denial !#notDenied|REQUEST REST]', 'note'],
  ['AFTER_ITEM [@refusal {REST}]', 'note', refusedKind],

  // "Salmon if it's on sale" and "if it's on sale, get salmon".
  ['AFTER_ITEM [@condition {REST}]', 'note', (found) => !isAboutList(found)],
  ['AFTER_ITEM [@condition {REST}]', 'filler', namesNoProduct],
  ["@condition !you|you're {TOPIC}", 'note', (found) => !isAboutList(found) && namesNoProduct(found)],

  // "Shoes for Tom and Ella" is a name, and "for the party we need…" a reason. In speech, "for" may be "four".
  ['AFTER_NAME [@purpose #stranger #and #stranger] ^content', 'tail'],
  ['AFTER_NAME [@purpose TOPIC]', 'tail'],
  ['!- #break|#and [@purpose TOPIC] ,? REQUEST|:', 'filler'],
  ['AFTER_ANY_ITEM it|them [@purpose TOPIC]', 'filler'],
  ['AFTER_ITEM [@purpose TOPIC]', 'note', ({ words, from }) => !(words.spoken && words.product(from + 1))],
  ['#break [@purpose !PRODUCT TOPIC]', 'filler', ({ words, to }) => words.hasProduct(to)],
  // "Get Tom some socks".
  ['get|buy|grab|order [#stranger^specific] #article|some #content', 'amount', (f) => `for ${f.words.at(f.from).text}`],

  // "Tuna, in water", "pasta, any kind" and "apples, preferably Gala".
  ['AFTER_ITEM #break [@link TOPIC]', 'note'],
  ['AFTER_ITEM [@link TOPIC]', 'note', ({ words, to }) => words.is(to - 1).variantEnd],
  ['AFTER_ITEM [@choice #variantEnd but !REQUEST REST]', 'note'],
  ['AFTER_ITEM [@choice !#titled {TOPIC}]', 'note', namesNoProduct],
  ['AFTER_ITEM [@aside REST?]', 'note'],
] satisfies Rule[];
