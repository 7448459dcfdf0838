import { nameKey, placeName } from '../../lexicon';
import type { Category } from '../../lexicon/aisles';
import type { IconKey } from '../../lexicon/icon-keys';
import { remembered } from '../../lexicon/memo';
import { addAmounts, bothAmounts } from '../../model/amounts';
import { LIMITS } from '../../model/limits';
import { storeKey } from '../../model/store-key';
import type { Mention as InLine } from '.';

type Mention = Omit<InLine, 'from' | 'to' | 'isPlaced'>;

export interface ParsedItem {
  name: string;
  amount: string | null;
  store: string | null;
  category: Category;
  iconKey: IconKey;
  /** The amount adds to the one that is listed: "two more apples". */
  more?: true;
  /** Where all that was said about the item starts and ends in spoken text. For other text, in its line without markup. */
  span: { start: number; end: number };
}

/** Something that is to come off the list. */
export interface OffItem {
  name: string;
  as: 'got' | 'unwanted';
  store: string | null;
}

export interface Merged {
  items: ParsedItem[];
  off: OffItem[];
  /** The ends cut from names, amounts and store names that were over their limits. */
  clipped: string[];
}

const keyOf = remembered(nameKey);
const placementOf = remembered(placeName);

export const isWanted = ({ intent }: Mention): boolean => intent === 'plain' || intent === 'add';

function clip(text: string, limit: number, clipped: string[]): string {
  if (text.length <= limit) return text;
  const characters = [...text];
  if (characters.length <= limit) return text;
  const space = characters.lastIndexOf(' ', limit);
  const end = space > limit / 2 ? space : limit;
  clipped.push(characters.slice(end).join('').trim());
  return characters.slice(0, end).join('').trim();
}

/** The name and the amount. A detail that makes the amount too long goes after the name, which has more room. */
function withRoomForDetails({ name, amounts }: Mention): [name: string, amount: string | null] {
  const amount = amounts.length === 1 ? amounts[0]! : amounts.join(', ');
  const named = amount.length > LIMITS.amount && `${name} (${amounts.at(-1)})`;
  if (!named || named.length > LIMITS.itemName) return [name, amount || null];
  return [named, amounts.slice(0, -1).join(', ') || null];
}

/** Leaves out what was asked for and then taken back: "milk, eggs, never mind the milk". */
function withoutWithdrawn(mentions: readonly Mention[]): Mention[] {
  const kept: Mention[] = [];
  for (const mention of mentions) {
    const isMeant = (each: Mention): boolean =>
      isWanted(each) &&
      (!mention.store || mention.store === each.store) &&
      (keyOf(each.name) === keyOf(mention.name) ||
        (mention.intent === 'retract' && keyOf(each.name).endsWith(` ${keyOf(mention.name)}`)));
    const earlier = isWanted(mention) ? -1 : kept.findLastIndex(isMeant);
    if (earlier >= 0) kept.splice(earlier, 1);
    else if (mention.intent !== 'withdrawn') kept.push(mention);
  }
  return kept;
}

/** One item for each name and store, within the limits, and what is to come off the list. */
export function mergeMentions(all: readonly Mention[]): Merged {
  const [items, off, clipped]: [ParsedItem[], OffItem[], string[]] = [[], [], []];
  const mentions = all.every(isWanted) ? all : withoutWithdrawn(all);
  const byKey = mentions.length > 1 ? new Map<string, ParsedItem>() : undefined;
  for (const mention of mentions) {
    const { intent, more, start, end } = mention;
    const [fullName, amount] = withRoomForDetails(mention);
    const name = clip(isWanted(mention) ? fullName : mention.name, LIMITS.itemName, clipped);
    const store = clip(mention.store, LIMITS.storeName, clipped) || null;
    if (!isWanted(mention)) {
      // Beside a request, what the house has is only a remark: "we have bread but we need butter".
      const isRemark = intent === 'have' && mentions.some(isWanted);
      if (!isRemark && !off.some((each) => each.name === name && each.store === store))
        off.push({ name, as: intent === 'got' ? 'got' : 'unwanted', store });
      continue;
    }
    const key = byKey ? `${keyOf(name)}\n${store ? storeKey(store) : ''}` : '';
    const same = byKey?.get(key);
    if (same) {
      same.amount = (more ? addAmounts : bothAmounts)(same.amount, amount);
      continue;
    }
    const { category, iconKey } = placementOf(name);
    const item: ParsedItem = { name, amount, store, category, iconKey, span: { start, end } };
    if (more) item.more = true;
    byKey?.set(key, item);
    items.push(item);
  }
  for (const item of items) item.amount &&= clip(item.amount, LIMITS.amount, clipped);
  return { items, off, clipped };
}
