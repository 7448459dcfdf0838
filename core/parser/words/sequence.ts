import { brands, generalBrands } from '../../lexicon/mentions';
import type { Entry, PhraseNode } from '../../lexicon/phrase-tree';
import { phraseTree } from '../vocabulary/format';
import { MODIFIER_PHRASES } from '../vocabulary/modifiers';
import { lookUp, NO_TRAITS, type Cue, type Detail, type Spelling } from './spelling';

export interface Word extends Spelling {
  /** What joins it to the word before: a space, a hyphen or nothing. */
  lead: string;
  afterPause: boolean;
  start: number;
  end: number;
}

/** Some words of a line, up to but not including `to`. */
export interface Span {
  from: number;
  to: number;
}

export type Match<T> = { value: T; end: number } | undefined;

/** How a line was given, and what the household calls things. */
export interface Source {
  /** An `entry` is a line of a pasted list, and a `message` one of a pasted chat. */
  style: 'spoken' | 'typed' | 'entry' | 'message';
  stores: readonly string[];
  /** The household's own item names, by their words' keys. */
  known?: PhraseNode<true>;
}

export function placed(spelling: Spelling, lead: string, start: number, end: number, afterPause = false): Word {
  // Written out, since a spread here would double the time of a short parse.
  const { text, lower, key, is, unit, products, cues, details } = spelling;
  return { text, lower, key, is, unit, products, cues, details, lead, afterPause, start, end };
}

const NOTHING = { text: '', lower: '', key: '', is: { ...NO_TRAITS, break: true, edge: true } };
const EDGE = placed(NOTHING as Spelling, ' ', 0, 0);
const modifierPhrases = phraseTree({ modifier: MODIFIER_PHRASES });

/** The words of a line, which never change, and the phrases that the vocabulary and the lexicon find among them. */
export class Words {
  readonly length: number;
  readonly spoken: boolean;

  constructor(
    readonly list: readonly Word[],
    readonly source: Source,
  ) {
    this.length = list.length;
    this.spoken = source.style === 'spoken';
  }

  /** Beyond either end there is a break. */
  at(index: number): Word {
    return index >= 0 && index < this.length ? this.list[index]! : EDGE;
  }

  lower(index: number): string {
    return this.at(index).lower;
  }

  is(index: number): Word['is'] {
    return this.at(index).is;
  }

  /** The place after `word` if it stands at `index`, and otherwise `index`. */
  skip(index: number, word: string): number {
    return this.lower(index) === word ? index + 1 : index;
  }

  /** The first place in a range that passes the test, or else `to`. */
  find(from: number, to: number, test: (word: Word, index: number) => unknown): number {
    let at = from;
    while (at < to && !test(this.at(at), at)) at++;
    return at;
  }

  some(from: number, to: number, test: (word: Word, index: number) => unknown): boolean {
    return this.find(from, to, test) < to;
  }

  /** Whether the word is written onto the one before: the "home" of "at-home", the "/" of "A/C". */
  isAttached(index: number): boolean {
    return this.at(index).lead !== ' ' && !this.is(index).break && !this.is(index - 1).break;
  }

  text(from: number, to: number, write = (word: Word): string => word.text): string {
    let text = from < to ? write(this.at(from)) : '';
    for (let at = from + 1; at < to; at++) text += this.at(at).lead + write(this.at(at));
    return text;
  }

  /** A copy with `phrase` in the place of some words. */
  replace(from: number, to: number, phrase: string): Words {
    const [{ start, afterPause }, { end }] = [this.at(from), this.at(to - 1)];
    const words = phrase.split(/[ -]/).map((text, at) => placed(lookUp(text), ' ', start, end, afterPause && !at));
    return new Words([...this.list.slice(0, from), ...words, ...this.list.slice(to)], this.source);
  }

  /** The longest phrase that goes on from `first`, the node of the word at `from`. */
  private follow<T>(first: PhraseNode<T> | undefined, from: number, byKey: boolean, limit = this.length): Match<T> {
    let match: Match<T>;
    for (let node = first, end = from + 1; node && end <= limit; end++) {
      if (node.value !== undefined) match = { value: node.value, end };
      node = node.next?.get(byKey ? this.at(end).key : this.at(end).lower);
    }
    return match;
  }

  phrase<T>(tree: PhraseNode<T>, from: number): Match<T> {
    return this.follow(tree.next!.get(this.lower(from)), from, false);
  }

  cue(from: number): Match<Cue> {
    return this.follow(this.at(from).cues, from, false);
  }

  /** A longer cue wins ("for now", "no wait"), but an entry keeps its "for dinner". */
  detail(from: number): Match<Detail> {
    const detail = this.follow(this.at(from).details, from, false);
    const isKept = detail?.value === 'purpose' && this.source.style === 'entry';
    return detail && (isKept || detail.end >= (this.cue(from)?.end ?? 0)) ? detail : undefined;
  }

  /** The lexicon's longest product that starts at `from` and ends by `limit`. */
  product(from: number, limit = this.length): Match<Entry> {
    const match = this.follow(this.at(from).products, from, true, limit);
    if (!match || match.end === from + 1) return match;
    // Keys fold plurals, but "strawberries yogurt" is not "strawberry yogurt".
    const disagrees = this.some(from, match.end - 1, ({ is }) => is.plural) && !/s'? /i.test(match.value.phrase);
    return disagrees ? this.product(from, match.end - 1) : match;
  }

  hasProduct(from = 0, to = this.length): boolean {
    return this.some(from, to, (_, at) => this.product(at, to));
  }

  /** The longest product that a range ends in. */
  lastProduct(from: number, to: number): Entry | undefined {
    const start = this.find(from, to, (_, at) => this.product(at, to)?.end === to);
    return this.product(start, to)?.value;
  }

  /** Where a maker's name ends: "Pillsbury", "Hidden Valley". */
  brandEnd(from: number, limit = this.length): number | undefined {
    const [own, general] = [brands(), generalBrands()].map((tree) => tree.branch(this.at(from).key));
    return (this.follow(own, from, true, limit) ?? this.follow(general, from, true, limit))?.end;
  }

  /** Where one of the household's own names ends. */
  knownEnd(from: number): number | undefined {
    return this.follow(this.source.known?.next?.get(this.at(from).key), from, true)?.end;
  }

  /** Where a modifier of several words ends: "free range". */
  modifierEnd(from: number): number | undefined {
    return this.phrase(modifierPhrases(), from)?.end;
  }
}
