import { brands, generalBrands } from '../../lexicon/mentions';
import { isBrand, type Entry, type PhraseNode } from '../../lexicon/phrase-tree';
import { FLAVOUR_PAIRS } from '../words/kinship';
import { MODIFIER_PHRASES } from '../words/modifiers';
import { lookUp, phraseTree, placed, punctuation, type Cue, type Detail, type Word } from './word';

export interface Match<T> {
  value: T;
  end: number;
}

/** How a line was given, and what the household calls things. */
export interface Source {
  /** An `entry` is a line of a pasted list, and a `message` one of a pasted chat. */
  style: 'spoken' | 'typed' | 'entry' | 'message';
  stores: readonly string[];
  /** The household's own item names, by their words' keys. */
  known: PhraseNode<true> | undefined;
}

const EDGE = placed(punctuation('', ''), ' ', 0, 0);
const flavourPairs = phraseTree({ pair: FLAVOUR_PAIRS });
const modifierPhrases = phraseTree({ modifier: MODIFIER_PHRASES });

/** The words of a line, which never change, and what the word lists find among them. Ranges leave out `to`. */
export class Words {
  readonly length: number;
  readonly spoken: boolean;

  constructor(
    private readonly list: readonly Word[],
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

  nextBreak(from: number): number {
    return this.find(from, this.length, ({ is }) => is.break);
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
    const words = (phrase.match(/[^ -]+/g) ?? []).map((text, at) =>
      placed(lookUp(text), ' ', start, end, afterPause && at === 0),
    );
    return new Words([...this.list.slice(0, from), ...words, ...this.list.slice(to)], this.source);
  }

  /** The longest phrase that goes on from `first`, the node of the word at `from`. */
  private follow<T>(
    first: PhraseNode<T> | undefined,
    from: number,
    by: 'key' | 'lower',
    limit = this.length,
  ): Match<T> | undefined {
    let match: Match<T> | undefined;
    for (let node = first, end = from + 1; node && end <= limit; end++) {
      if (node.value !== undefined) match = { value: node.value, end };
      node = node.next?.get(by === 'key' ? this.at(end).key : this.at(end).lower);
    }
    return match;
  }

  phrase<T>(tree: PhraseNode<T>, from: number): Match<T> | undefined {
    return this.follow(tree.next!.get(this.lower(from)), from, 'lower');
  }

  /** A word of a longer name ("at-home", "J&J") is no cue, nor is the person in "for Will". */
  cue(from: number): Match<Cue> | undefined {
    const cue = this.follow(this.at(from).cues, from, 'lower');
    if (!cue || this.isAttached(from) || this.isAttached(cue.end) || (cue.value !== 'add' && this.isAttached(from + 1)))
      return undefined;
    return this.lower(from - 1) === 'for' && /^[A-Z][a-z]/.test(this.at(from).text) ? undefined : cue;
  }

  detail(from: number): Match<Detail> | undefined {
    const detail = this.follow(this.at(from).details, from, 'lower');
    return detail && !this.isAttached(from) && !this.isAttached(detail.end) ? detail : undefined;
  }

  /** The lexicon's longest product that starts at `from` and ends by `limit`. */
  product(from: number, limit = this.length): Match<Entry> | undefined {
    const match = this.follow(this.at(from).products, from, 'key', limit);
    if (!match || match.end === from + 1) return match;
    // Keys fold plurals, but "strawberries yogurt" is not "strawberry yogurt".
    const disagrees = this.some(from, match.end - 1, ({ is }) => is.plural) && !/s'? /i.test(match.value.phrase);
    return disagrees ? this.product(from, match.end - 1) : match;
  }

  hasProduct(from: number, to: number): boolean {
    return this.some(from, to, (_, at) => this.product(at, to));
  }

  /** The longest product that a range ends in. */
  lastProduct(from: number, to: number): Entry | undefined {
    return this.product(
      this.find(from, to, (_, at) => this.product(at, to)?.end === to),
      to,
    )?.value;
  }

  /** Where a maker's name ends: "Pillsbury", "Hidden Valley". */
  brandEnd(from: number, limit = this.length): number | undefined {
    const { key } = this.at(from);
    return (
      this.follow(brands().branch(key), from, 'key', limit) ??
      this.follow(generalBrands().branch(key), from, 'key', limit)
    )?.end;
  }

  isMaker(from: number): boolean {
    const product = this.product(from);
    return product ? isBrand(product.value) : this.brandEnd(from) !== undefined;
  }

  /** Where one of the household's own names ends. */
  knownEnd(from: number): number | undefined {
    return this.follow(this.source.known?.next?.get(this.at(from).key), from, 'key')?.end;
  }

  /** Where a flavour such as "salt and vinegar" ends. */
  flavourPairEnd(from: number): number | undefined {
    return this.phrase(flavourPairs(), from)?.end;
  }

  /** Where a modifier of several words ends: "free range". */
  modifierEnd(from: number): number | undefined {
    return this.phrase(modifierPhrases(), from)?.end;
  }
}
