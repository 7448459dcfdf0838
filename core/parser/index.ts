import { wordKeys } from '../lexicon/keys';
import { addPhrase, emptyNode } from '../lexicon/phrase-tree';
import { LIMITS } from '../model/limits';
import { readClauses } from './clauses';
import { readDocument } from './document';
import { readMentions, readPlainLine, type Mention } from './items';
import { isWanted, mergeMentions } from './items/merge';
import { readPhrases } from './phrases';
import { withFixedNames } from './phrases/fixed-names';
import { repairSpeech } from './repair';
import type { ParsedItem, ParsedList, ParseOptions } from './types';
import { readWords, type Source } from './words';

export type { OffItem, ParsedItem, ParsedList, ParseOptions } from './types';

/** Enough text past the limit to tell whether the item at the limit is whole. */
const LOOKAHEAD = 80;
const HAS_NAME = /[^!-/:-@[-`{-~ ]/;
const knownTrees = new WeakMap<readonly string[], Source['known']>();

function sourceOf(style: Source['style'], { stores = [], known }: ParseOptions): Source {
  if (known && !knownTrees.has(known)) {
    knownTrees.set(known, emptyNode());
    for (const name of known) addPhrase(knownTrees.get(known)!, wordKeys(name), true);
  }
  return { style, stores, known: known && knownTrees.get(known) };
}

/** What a line says, as far as the offset `cut`. */
type Reading = { mentions: Mention[]; isOtherRequest: boolean; cut: number };

/** The stages that every line goes through. */
function readText(text: string, source: Source, pauses?: readonly number[]): Reading {
  const heard = readWords(text, source, pauses);
  const plain = readPlainLine(heard);
  if (plain) return { mentions: [plain], isOtherRequest: false, cut: text.length };
  const words = withFixedNames(heard.spoken ? repairSpeech(heard) : heard);
  const clauses = readClauses(words, readPhrases(words));
  const mentions = readMentions(words, clauses).filter(({ name }) => HAS_NAME.test(name));
  // "Delete everything" names no item, so it is not something that can be said.
  const isOtherRequest = mentions.length === 0 && clauses.some(({ intent }) => /other|unwanted|got/.test(intent));
  return { mentions, isOtherRequest, cut: text.length };
}

/** Where the first `count` characters end. A run of white space is one. */
function offsetAfter(text: string, count: number): number {
  if (text.length <= count) return text.length;
  return new RegExp(String.raw`(?:\s+|[^]){0,${count}}`, 'u').exec(text)![0].length;
}

/** Reads a line up to the last whole item within the limit. */
function readWithinLimit(text: string, source: Source, pauses?: readonly number[]): Reading {
  const limit = offsetAfter(text, LIMITS.transcript);
  const reading = readText(text.slice(0, offsetAfter(text, LIMITS.transcript + LOOKAHEAD)), source, pauses);
  if (limit === text.length) return reading;
  const over = reading.mentions.findIndex(({ end }) => end > limit);
  if (over <= 0) return readText(text.slice(0, limit), source, pauses);
  return { ...reading, mentions: reading.mentions.slice(0, over), cut: reading.mentions[over]!.start };
}

/** Turns a spoken, typed or pasted list into items. */
export function parseList(input: string, options: ParseOptions = {}): ParsedList {
  const { lines, textAfter } = readDocument(input, options.spoken ?? false, options.stores ?? []);
  const [all, skipped]: [Mention[], string[]] = [[], []];
  let [leftOut, isOtherRequest] = [textAfter(), false];
  for (const { text, style, store = '', amount, line } of lines) {
    const reading = style === 'skipped' ? undefined : readWithinLimit(text, sourceOf(style, options), options.pauses);
    const { mentions = [], cut = text.length } = reading ?? {};
    // Pasted text takes nothing off the list.
    const isPasted = style !== 'spoken' && style !== 'typed';
    for (const mention of mentions) {
      if (isPasted && !isWanted(mention)) mention.intent = 'withdrawn';
      if (amount) mention.amounts.unshift(amount);
      mention.store ||= store;
      all.push(mention);
    }
    if (!isPasted) isOtherRequest = reading!.isOtherRequest;
    else if (!mentions.some(isWanted)) skipped.push(text.slice(0, cut));
    if (cut === text.length) continue;
    leftOut = `${text.slice(cut)}\n${textAfter(line)}`.trim();
    break;
  }
  const { items, off, clipped } = mergeMentions(all);
  return { items, off, skipped, isOtherRequest, truncated: leftOut !== '', leftOut, clipped };
}

/** Makes at least one item of a line that `parseList` skipped. */
export function parseLine(text: string, options: ParseOptions = {}): ParsedItem[] {
  const wanted = readWithinLimit(text, sourceOf('entry', options)).mentions.filter(isWanted);
  const whole = { name: text.trim(), amounts: [], more: false, store: '', start: 0, end: text.length };
  return mergeMentions(wanted.length > 0 ? wanted : [{ ...whole, intent: 'plain' }]).items;
}
