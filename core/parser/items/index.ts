import type { Clause, Intent } from '../clauses';
import { isAmount, isName, kindIn, type Phrase } from '../phrases/phrase';
import type { Words } from '../tokens';
import { onlyDescribes } from '../tokens/descriptions';
import { narrows } from '../tokens/kinship';
import { splitNames, writeName } from './names';

/** An item as it was said, before repeats are merged and limits applied. */
export interface Mention {
  name: string;
  amounts: string[];
  more: boolean;
  store: string;
  intent: Intent;
  /** Where all that was said about it starts and ends in the line. */
  start: number;
  end: number;
}

interface OpenMention extends Mention {
  /** The words of its name. */
  from: number;
  to: number;
  /** Its store is its own, and not that of its clause. */
  isPlaced: boolean;
}

const isInRun = kindIn('name', 'title', 'amount', 'more');

/** Reads clauses from left to right, and holds an amount until the item that it is about turns up. */
class Collector {
  readonly mentions: OpenMention[] = [];
  private held: Phrase[] = [];
  private revising: 'correction' | 'doubt' | undefined;
  /** The phrases since the last name. */
  private gap: Phrase[] = [];
  private clause!: Clause;

  constructor(private readonly words: Words) {}

  read(clause: Clause): void {
    this.clause = clause;
    if (clause.intent === 'cancel') this.mentions.pop();
    clause.phrases.forEach((phrase, at) => {
      this.take(phrase, at);
      if (isName(phrase.kind)) this.gap = [];
      else this.gap.push(phrase);
    });
    this.settle();
  }

  private get previous(): OpenMention | undefined {
    return this.mentions.length > 0 ? this.mentions[this.mentions.length - 1] : undefined;
  }

  private take(phrase: Phrase, at: number): void {
    const { words, previous } = this;
    switch (phrase.kind) {
      case 'name':
        return this.takeNames(phrase);
      case 'title':
        return this.add(phrase.from, phrase.to);
      case 'tail':
        this.settle();
        return previous && this.extend(previous, phrase);
      case 'amount':
      case 'more':
        this.held.push(phrase);
        if (previous?.end === words.at(phrase.from - 1).end && this.trails(at, previous)) this.settle();
        return;
      case 'note':
        this.held.push(phrase);
        // "And if it's on sale get salmon" is about what follows.
        if (words.detail(phrase.from)?.value !== 'condition' || this.gap.at(-1)?.kind !== 'and') this.settle();
        return;
      case 'store':
      case 'list':
        return this.takeStore(phrase);
      case 'correction':
      case 'doubt':
        // In "milk and two no three lemons", it is the amount that is taken back.
        if (this.held.length > 0 && !(previous && isAmount(this.gap[0]?.kind))) this.held = [];
        else if (previous) {
          this.settle();
          if (this.revising !== 'correction') this.revising = phrase.kind;
        }
        return;
      case 'and':
      case 'break':
        this.settle();
        // After "sorry, also…" or a whole sentence that starts with "sorry", nothing is being taken back.
        if (
          phrase.kind === 'and' ||
          (/^[.?]$/.test(words.lower(phrase.from)) && this.gap.at(-1)?.kind !== this.revising)
        )
          this.revising = undefined;
    }
  }

  /** Whether an amount belongs to the name just before it, as in "flour 2 kg sugar 1 kg". */
  private trails(at: number, previous: Mention): boolean | undefined {
    const { words } = this;
    const { phrases } = this.clause;
    const { from, to, text } = phrases[at]!;
    const next = phrases[at + 1]?.kind;
    if (words.lower(to) === 'of') return false;
    if (!isName(next)) return !isAmount(next) || previous.amounts.length === 0;
    if (words.is(from).times || words.lower(from) === '(') return true;
    if (text.endsWith('%')) return words.is(from - 1).takesPercent;
    let last = at;
    while (isInRun(phrases[last + 1]?.kind)) last++;
    return previous.amounts.length === 0 && isAmount(phrases[last]!.kind);
  }

  /** Whether a name only says more about the item before it: "butter, unsalted", "eggs x12 large", "rice - basmati". */
  private isRemark({ from, to }: Phrase, item: OpenMention): boolean {
    const { words, gap } = this;
    const startsAnother = ({ kind, from: first }: Phrase): unknown =>
      kind === 'and' || kind === 'list' || words.lower(first) === ';' || (kind === 'small' && words.is(first).article);
    if (gap.some(startsAnother)) return false;
    const amount = gap.findIndex(({ kind }) => isAmount(kind));
    if (onlyDescribes(words, from, to)) return amount <= 0 || !words.spoken;
    if (words.spoken || this.revising) return false;
    const marks = gap.map(({ kind, from: first }) => (kind === 'break' ? words.lower(first) : '')).join('');
    // A line with several dashes is a list.
    const isDashed = /^[-:]$/.test(marks) && words.lower(to) !== marks && words.lower(item.from - 1) !== marks;
    // In "milk 2 zorblax" the number counts what follows.
    const isCount = from === item.to + 1 && !words.hasProduct(from, to);
    const isSized =
      amount >= 0 &&
      (words.source.style === 'entry'
        ? !marks || !words.hasProduct(from, to)
        : !marks && !isCount && !words.product(from));
    return (isDashed || isSized) && narrows(words, item, from, to);
  }

  private takeNames(phrase: Phrase): void {
    const { words, previous, gap } = this;
    const { from, to } = phrase;
    // "Red (or green) peppers" and "1 small (14 oz) can" go on after their bracket.
    if (
      previous &&
      gap.length === 1 &&
      words.lower(previous.to) === '(' &&
      !words.hasProduct(previous.from, previous.to)
    )
      return this.extend(previous, phrase);
    if (previous && this.isRemark(phrase, previous)) {
      this.held.push({ ...phrase, text: words.text(from, to) });
      return this.settle();
    }
    splitNames(words, from, to).forEach((first, index, starts) => {
      const end = starts[index + 1] ?? to;
      this.add(index > 0 ? words.find(first, end - 1, ({ is }) => !is.glue) : first, end);
    });
  }

  private extend(mention: Mention, { from, to }: Phrase): void {
    mention.name += (this.words.at(from).lead && ' ') + this.words.text(from, to);
    mention.end = this.words.at(to - 1).end;
  }

  private add(from: number, to: number): void {
    const { words, previous, held, revising } = this;
    const mention: OpenMention = {
      name: writeName(words, from, to),
      amounts: held.map(({ text }) => text),
      more: held.some(({ kind }) => kind === 'more'),
      store: this.clause.store,
      intent: this.clause.intent,
      start: words.at(held[0]?.from ?? from).start,
      end: words.at(Math.max(to, held.at(-1)?.to ?? 0) - 1).end,
      from,
      to,
      isPlaced: false,
    };
    const isSame = previous && words.at(previous.to - 1).key === words.at(to - 1).key;
    // "Milk, sorry, we don't need eggs" corrects nothing.
    const isAlike = mention.intent === 'plain' || mention.intent === 'add' || mention.intent === previous?.intent;
    if (previous && isAlike && (revising === 'correction' || (revising && isSame))) {
      this.mentions.pop();
      mention.store ||= previous.store;
      if (mention.intent === 'plain') mention.intent = previous.intent;
      if (isSame && held.length === 0) mention.amounts = previous.amounts;
      mention.more ||= !!isSame && previous.more;
    }
    this.mentions.push(mention);
    [this.held, this.revising] = [[], undefined];
  }

  /** A store after an item is that item's. "Both from", "all from" and a list cover more. */
  private takeStore({ kind, from, to, text }: Phrase): void {
    this.settle();
    const { words, previous, mentions } = this;
    if (!previous) return;
    const says = (test: (lower: string, isAll: unknown) => unknown): boolean =>
      words.some(previous.to, from, ({ lower, is }) => test(lower, is.everything));
    const inClause = mentions.filter((each) => each.from >= this.clause.phrases[0]!.from);
    const coversAll = kind === 'list' || says((_, isAll) => isAll);
    const covered = says((lower) => lower === 'both')
      ? mentions.slice(-2)
      : !coversAll
        ? [previous]
        : inClause.length > 0
          ? inClause
          : mentions;
    for (const mention of text ? covered : inClause) {
      if (text && (!mention.isPlaced || mention === previous)) mention.store = text;
      mention.isPlaced = true;
    }
    if (text && !coversAll) previous.end = words.at(to - 1).end;
    if (text) this.revising = undefined;
  }

  /** Gives the amounts that no name followed to the item before them. */
  private settle(): void {
    const { previous, held, revising } = this;
    if (!previous || held.length === 0) return;
    // "Two apples from Costco and three from Target" names the apples again.
    const isAgain =
      !revising &&
      previous.amounts.length > 0 &&
      previous.store &&
      isAmount(held[0]!.kind) &&
      this.gap.some(({ kind }) => kind === 'and' || kind === 'store');
    if (isAgain) return this.add(previous.from, previous.to);
    previous.amounts = [...(revising ? [] : previous.amounts), ...held.map(({ text }) => text)];
    previous.more ||= held.some(({ kind }) => kind === 'more');
    previous.end = this.words.at(held.at(-1)!.to - 1).end;
    [this.held, this.revising] = [[], undefined];
  }
}

/** The items of a line's clauses, each with the amounts, details and store that were said about it. */
export function readMentions(words: Words, clauses: readonly Clause[]): Mention[] {
  const collector = new Collector(words);
  for (const clause of clauses) if (clause.intent !== 'other') collector.read(clause);
  return collector.mentions;
}
