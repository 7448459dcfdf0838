import { remembered } from '../lexicon/memo';
import { nameKey, placeName } from '../lexicon';
import { LIMITS } from '../model/limits';
import type { Draft } from './drafts';
import { productAt } from './products';
import { textOf, type Token } from './tokens';
import type { ParsedItem } from './types';

const ONLY_PUNCTUATION = /^[!-/:-@[-`{-~ ]*$/;
const keyOf = remembered(nameKey);
const placementOf = remembered(placeName);

/** A recognizer's capitals go, but not those of a brand, an abbreviation, or an unknown word in mid-sentence. */
function spokenName(tokens: readonly Token[], { from, to }: Draft): string {
  const product = productAt(tokens, from);
  const known = product?.end === to ? product.entry.phrase : '';
  return textOf(tokens, from, to, ({ text, lower }) => {
    const titled = text.slice(1) === text.slice(1).toLowerCase() && text.length > 1;
    return titled && !known.includes(text) ? lower : text;
  });
}

function clip(text: string, limit: number, clipped: string[]): string {
  if (text.length <= limit) return text;
  const characters = [...text];
  if (characters.length <= limit) return text;
  const space = characters.lastIndexOf(' ', limit);
  const end = space > limit / 2 ? space : limit;
  clipped.push(characters.slice(end).join('').trim());
  return characters.slice(0, end).join('').trim();
}

/** One line for each name and store, within the limits. What they cut off is added to `clipped`. */
export function finishItems(
  tokens: readonly Token[],
  drafts: Draft[],
  spoken: boolean,
  clipped: string[],
): ParsedItem[] {
  const items: ParsedItem[] = [];
  const keys: string[] = [];
  for (const draft of drafts) {
    const written = spoken ? spokenName(tokens, draft) : textOf(tokens, draft.from, draft.to);
    if (ONLY_PUNCTUATION.test(written)) continue;
    const name = clip(written, LIMITS.itemName, clipped);
    const store = clip(draft.store, LIMITS.storeName, clipped) || null;
    const amount = draft.amounts.join(', ') || null;
    const key = drafts.length > 1 ? `${keyOf(name)}\n${keyOf(store ?? '')}` : '';
    const line = keys.includes(key) ? items[keys.indexOf(key)] : undefined;
    if (line) line.amount = line.amount && amount ? `${line.amount} + ${amount}` : (line.amount ?? amount);
    else {
      const { category, iconKey } = placementOf(name);
      keys.push(key);
      items.push({ name, amount, store, category, iconKey, span: { start: draft.start, end: draft.end } });
    }
  }

  for (const item of items) item.amount &&= clip(item.amount, LIMITS.amount, clipped);
  return items;
}
