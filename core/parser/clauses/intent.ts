import { lazy, remembered } from '../../lexicon/memo';
import { isAmount, isName, isVerb, kindIn, type Phrase } from '../phrases/phrase';
import type { Words } from '../tokens';
import { INTENTS } from '../words/intents';

/**
 * `plain` is a list with no verb, and `have` a remark on what the house has. `cancel` takes back the item before it, and
 * the items of a `withdrawn` clause were taken back later in the line.
 */
export type Intent = (typeof INTENTS)[number][0] | 'plain' | 'withdrawn';

const patterns = lazy(() =>
  INTENTS.map(([intent, pattern]) => ({
    intent,
    pattern: new RegExp(`(?:^| )(?:${pattern.replaceAll(' … ', ' (?:.* )?')})(?: |$)`),
  })),
);
const match = remembered(
  (outline): Intent => patterns().find(({ pattern }) => pattern.test(outline))?.intent ?? 'plain',
);
const standsForItself = kindIn('small', 'subject', 'auxiliary', 'verb');

function outlineOf(words: Words, { kind, from, to }: Phrase): string {
  if (standsForItself(kind)) return words.text(from, to, ({ lower }) => lower);
  if (isVerb(kind) || kind === 'question' || kind === 'store') return kind.toUpperCase();
  if (kind !== 'list') return isName(kind) ? 'X' : isAmount(kind) ? 'N' : '';
  const noun = /^(?:cart|basket|trolley)$/.test(words.lower(to - 1)) ? 'CART' : 'LIST';
  if (/^(?:off|out|from)$/.test(words.lower(from))) return words.lower(from) === 'from' ? 'from LIST' : 'off LIST';
  return words.is(from).listPreposition ? `${words.lower(from)} ${noun}` : 'LIST';
}

/** What the phrases of one clause ask for. */
export function intentOf(words: Words, phrases: readonly Phrase[]): Intent {
  return match(
    phrases
      .map((each) => outlineOf(words, each))
      .filter(Boolean)
      .join(' '),
  );
}
