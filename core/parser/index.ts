import { LIMITS } from '../model/limits';
import { readClauses } from './clauses';
import { readDocument, type Line } from './document';
import { readMentions, type Mention } from './items';
import { isWanted, mergeMentions } from './items/merge';
import { readPhrases } from './phrases';
import { repairSpeech } from './repair';
import { readWords, type Source } from './tokens';
import { knownNames } from './tokens/known-names';
import type { ParsedItem, ParsedList, ParseOptions } from './types';

export type { OffItem, ParsedItem, ParsedList, ParseOptions } from './types';

/** Enough text past the limit to tell whether the item at the limit is whole. */
const LOOKAHEAD = 80;
const HAS_NAME = /[^!-/:-@[-`{-~ ]/;

interface Reading {
  mentions: Mention[];
  isOtherRequest: boolean;
}

/** The stages that every line goes through. */
function readText(text: string, source: Source, pauses?: readonly number[]): Reading {
  const heard = readWords(text, source, pauses);
  const words = heard.spoken ? repairSpeech(heard) : heard;
  const clauses = readClauses(words, readPhrases(words));
  const mentions = readMentions(words, clauses).filter(({ name }) => HAS_NAME.test(name));
  // "Delete everything" names no item, so it is not something that can be said.
  return {
    mentions,
    isOtherRequest: mentions.length === 0 && clauses.some(({ intent }) => /other|unwanted|got/.test(intent)),
  };
}

/** Where the first `count` characters end. A run of white space is one. */
function offsetAfter(text: string, count: number): number {
  if (text.length <= count) return text.length;
  const character = /\s+|[\ud800-\udbff][\udc00-\udfff]|[^]/y;
  for (let seen = 0; seen < count; seen++) if (!character.test(text)) return text.length;
  return character.lastIndex;
}

/** Reads a line up to the last whole item within the limit, and says where that is. */
function readWithinLimit(text: string, source: Source, pauses?: readonly number[]): [Reading, cut: number] {
  const limit = offsetAfter(text, LIMITS.transcript);
  if (limit === text.length) return [readText(text, source, pauses), limit];
  const reading = readText(text.slice(0, offsetAfter(text, LIMITS.transcript + LOOKAHEAD)), source, pauses);
  const over = reading.mentions.findIndex(({ end }) => end > limit);
  if (over === 0) return [readText(text.slice(0, limit), source, pauses), limit];
  return over < 0
    ? [reading, limit]
    : [{ ...reading, mentions: reading.mentions.slice(0, over) }, reading.mentions[over]!.start];
}

/** What a line's place in a pasted document says about its items. Pasted text takes nothing off the list. */
function inDocument(mention: Mention, { store, amount }: Line): Mention {
  const amounts = amount ? [amount, ...mention.amounts] : mention.amounts;
  return {
    ...mention,
    amounts,
    store: mention.store || store,
    intent: isWanted(mention) ? mention.intent : 'withdrawn',
  };
}

/** Turns a spoken, typed or pasted list into items. */
export function parseList(
  input: string,
  { spoken = false, stores = [], known, pauses }: ParseOptions = {},
): ParsedList {
  const { lines, textAfter } = readDocument(input, spoken, stores);
  const mentions: Mention[] = [];
  const skipped: string[] = [];
  let leftOut = textAfter();
  let isOtherRequest = false;
  for (const line of lines) {
    const { text, style } = line;
    if (style === 'skipped') {
      skipped.push(text);
      continue;
    }
    const [reading, cut] = readWithinLimit(text, { style, stores, known: known && knownNames(known) }, pauses);
    const isPasted = style === 'entry' || style === 'message';
    for (const mention of reading.mentions) mentions.push(isPasted ? inDocument(mention, line) : mention);
    if (!isPasted) isOtherRequest = reading.isOtherRequest;
    else if (!reading.mentions.some(isWanted)) skipped.push(text.slice(0, cut));
    if (cut === text.length) continue;
    leftOut = `${text.slice(cut)}\n${textAfter(line)}`.trim();
    break;
  }
  const { items, off, clipped } = mergeMentions(mentions);
  return { items, off, skipped, isOtherRequest, truncated: leftOut !== '', leftOut, clipped };
}

/** Makes at least one item of a line that `parseList` skipped. */
export function parseLine(text: string, { stores = [], known }: ParseOptions = {}): ParsedItem[] {
  const [{ mentions }] = readWithinLimit(text, { style: 'entry', stores, known: known && knownNames(known) });
  const whole: Mention = {
    name: text.trim(),
    amounts: [],
    more: false,
    store: '',
    intent: 'plain',
    start: 0,
    end: text.length,
  };
  return mergeMentions(mentions.some(isWanted) ? mentions.filter(isWanted) : [whole]).items;
}
