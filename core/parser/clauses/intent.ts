import { lazy, remembered } from '../../lexicon/memo';
import { isAmount, isName, isVerb, kindIn, type Phrase } from '../phrases/phrase';
import { INTENTS } from '../vocabulary/intents';
import type { Words } from '../words';

/**
 * `plain` is a list with no verb, and `have` a remark on what the house has. `cancel` takes back the item before it, and
 * the items of a `withdrawn` clause were taken back later in the line.
 */
export type Intent = (typeof INTENTS)[number][0] | 'plain' | 'withdrawn';

const patterns = lazy(() =>
  INTENTS.map(([, each]) => new RegExp(`(?:^| )(?:${each.replaceAll(' … ', ' (?:.* )?')})(?: |$)`)),
);
const match = remembered((outline) => INTENTS[patterns().findIndex((each) => each.test(outline))]?.[0] ?? 'plain');
const standsForItself = kindIn('small', 'subject', 'auxiliary', 'verb');

function outlineOf(words: Words, { kind, from, to }: Phrase): string | [] {
  if (standsForItself(kind)) return words.text(from, to, ({ lower }) => lower);
  if (isVerb(kind) || kind === 'question' || kind === 'store') return kind.toUpperCase();
  if (kind !== 'list') return isName(kind) ? 'X' : isAmount(kind) ? 'N' : [];
  const preposition = words.is(from).listPreposition || words.lower(from) === 'out' ? `${words.lower(from)} ` : '';
  return preposition + (/^in .*(?:cart|basket|trolley)$/i.test(words.text(from, to)) ? 'CART' : 'LIST');
}

/** What the phrases of one clause ask for. */
export const intentOf = (words: Words, phrases: readonly Phrase[]): Intent =>
  match(phrases.flatMap((each) => outlineOf(words, each)).join(' '));
