import type { Clause } from '../clauses/split';
import { readAmount } from '../phrases/amounts';
import { isAmount, isName, type Phrase } from '../phrases/phrase';
import type { Span, Words } from '../words';
import { isOneProduct } from './boundaries';
import { isRemark, splitNames, writeName } from './names';

/** An item as it was said, before repeats are merged and limits applied. Its span is that of its name's words. */
export interface Mention extends Span, Pick<Clause, 'store' | 'intent'> {
  name: string;
  amounts: string[];
  more: boolean;
  /** Its store is its own, and not that of its clause. */
  isPlaced: boolean;
  /** Where all that was said about it starts and ends in the line. */
  start: number;
  end: number;
}

function newMention(words: Words, from: number, to: number, { store, intent }: Omit<Clause, 'phrases'>): Mention {
  const [{ start }, { end }] = [words.at(from), words.at(to - 1)];
  const name = writeName(words, from, to);
  return { name, amounts: [], more: false, store, intent, start, end, from, to, isPlaced: false };
}

/** Whether an amount belongs to the name just before it, as in "flour 2 kg sugar 1 kg". */
function trails(words: Words, phrases: readonly Phrase[], at: number, { amounts, end }: Mention): boolean {
  const [{ from, to, text }, next] = [phrases[at]!, phrases[at + 1]?.kind];
  if (end !== words.at(from - 1).end || words.lower(to) === 'of') return false;
  if (!isName(next)) return !isAmount(next) || amounts.length === 0;
  if (words.is(from).times || words.lower(from) === '(') return true;
  if (text.endsWith('%')) return words.is(from - 1).takesPercent;
  let last = at;
  while (isName(phrases[last + 1]?.kind) || isAmount(phrases[last + 1]?.kind)) last++;
  return amounts.length === 0 && isAmount(phrases[last]!.kind);
}

/** Reads clauses from left to right, and holds an amount until the item that it is about turns up. */
class Collector {
  readonly mentions: Mention[] = [];
  private previous: Mention | undefined;
  private held: Phrase[] = [];
  private revising: Phrase['kind'] | undefined;
  /** The phrases since the last name. */
  private gap: Phrase[] = [];

  constructor(private readonly words: Words) {}

  read(clause: Clause): void {
    if (clause.intent === 'cancel') this.previous = this.mentions.pop() && this.mentions.at(-1);
    clause.phrases.forEach((phrase, at) => {
      this.take(clause, phrase, at);
      if (isName(phrase.kind)) this.gap = [];
      else this.gap.push(phrase);
    });
    this.settle(clause);
  }

  private take(clause: Clause, phrase: Phrase, at: number): void {
    const { words, previous, gap } = this;
    const { kind, from, to } = phrase;
    if (kind === 'name') return this.takeNames(clause, phrase);
    if (kind === 'title') return this.add(clause, from, to);
    if (isAmount(kind) || kind === 'note') this.held.push(phrase);
    if (isAmount(kind) && !(previous && trails(words, clause.phrases, at, previous))) return;
    // "And if it's on sale get salmon" is about what follows.
    if (kind === 'note' && words.detail(from)?.value === 'condition' && gap.at(-1)?.kind === 'and') return;
    const revises = kind === 'correction' || kind === 'doubt';
    // In "milk and two no three lemons", it is the amount that is taken back.
    if (revises && this.held.length > 0 && !(previous && isAmount(gap[0]?.kind))) return void (this.held = []);
    if (revises || /amount|more|note|tail|store|list|and|break/.test(kind)) this.settle(clause);
    if (!this.previous) return;
    if (kind === 'tail') this.extend(this.previous, phrase);
    if (kind === 'store' || kind === 'list') this.takeStore(clause, phrase, this.previous);
    if (revises && this.revising !== 'correction') this.revising = kind;
    // After "sorry, also…" or a whole sentence that starts with "sorry", nothing is being taken back.
    const endsSentence = /^[.?]$/.test(words.lower(from)) && gap.at(-1)?.kind !== this.revising;
    if (kind === 'and' || kind === 'store' || endsSentence) this.revising = undefined;
  }

  private takeNames(clause: Clause, phrase: Phrase): void {
    const { words, previous, gap } = this;
    // "Red (or green) peppers" and "1 small (14 oz) can" go on after their bracket.
    const goesOn = previous && gap.length === 1 && words.lower(previous.to) === '(';
    if (goesOn && !words.hasProduct(previous.from, previous.to)) return this.extend(previous, phrase);
    if (previous && isRemark(words, phrase, previous, gap)) {
      this.held.push({ ...phrase, text: words.text(phrase.from, phrase.to) });
      return this.settle(clause);
    }
    splitNames(words, phrase.from, phrase.to).forEach((first, index, starts) => {
      const end = starts[index + 1] ?? phrase.to;
      this.add(clause, index > 0 ? words.find(first, end - 1, ({ is }) => !is.glue) : first, end);
    });
  }

  private extend(mention: Mention, { from, to }: Phrase): void {
    mention.name += (this.words.at(from).lead && ' ') + this.words.text(from, to);
    mention.end = this.words.at(to - 1).end;
  }

  private add(clause: Clause, from: number, to: number): void {
    const { words, previous, held, revising } = this;
    const [mention, { intent }] = [newMention(words, from, to, clause), clause];
    if (held[0]) mention.start = words.at(held[0].from).start;
    const isSame = previous && words.at(previous.to - 1).key === words.at(to - 1).key;
    // "Milk, sorry, we don't need eggs" corrects nothing.
    const isAlike = intent === 'plain' || intent === 'add' || intent === previous?.intent;
    if (previous && isAlike && (revising === 'correction' || (revising && isSame))) {
      this.mentions.pop();
      mention.store ||= previous.store;
      if (intent === 'plain') mention.intent = previous.intent;
      if (isSame) [mention.amounts, mention.more] = [previous.amounts, previous.more];
    }
    this.mentions.push((this.previous = mention));
    this.give(mention);
  }

  /** A store after an item is that item's. "Both from", "all from" and a list cover more. */
  private takeStore({ phrases }: Clause, { kind, from, to, text }: Phrase, previous: Mention): void {
    const { words, mentions } = this;
    const inClause = mentions.filter((each) => each.from >= phrases[0]!.from).length;
    const coversAll = kind === 'list' || words.some(previous.to, from, ({ is }) => is.everything);
    const count = words.some(previous.to, from, ({ lower }) => lower === 'both') ? 2 : coversAll ? inClause : 1;
    // With none in its own clause, it covers those of the whole line.
    for (const mention of mentions.slice(-count)) {
      if (text && (!mention.isPlaced || mention === previous)) mention.store = text;
      mention.isPlaced = true;
    }
    if (!coversAll) previous.end = words.at(to - 1).end;
  }

  /** Gives the amounts that no name followed to the item before them. */
  private settle(clause: Clause): void {
    const { previous, held, revising, gap } = this;
    if (!previous || held.length === 0) return;
    // "Two apples from Costco and three from Target" names the apples again.
    const isAgain = !revising && previous.amounts.length > 0 && previous.store && isAmount(held[0]!.kind);
    if (isAgain && gap.some(({ kind }) => kind === 'and' || kind === 'store'))
      this.add(clause, previous.from, previous.to);
    else this.give(previous);
  }

  private give(mention: Mention): void {
    if (this.revising && this.held.length > 0) mention.amounts = [];
    for (const { kind, text, to } of this.held) {
      mention.amounts.push(text);
      mention.more ||= kind === 'more';
      mention.end = Math.max(mention.end, this.words.at(to - 1).end);
    }
    this.held = [];
    this.revising = undefined;
  }
}

/** A short cut for the most common written line, a product with an amount, where the stages have nothing to decide. */
export function readPlainLine(words: Words): Mention | undefined {
  if (words.spoken) return undefined;
  const leading = words.is(0).number || words.is(0).article ? readAmount(words, 0) : undefined;
  const from = leading ? words.skip(leading.to, 'of') : 0;
  const to = words.find(from, words.length, ({ is, details }, at) =>
    is.content ? is.number || is.times || details : !(is.and || words.isAttached(at) || words.isAttached(at + 1)),
  );
  const amount = leading ?? (to < words.length ? readAmount(words, words.skip(to, ',')) : undefined);
  if (Math.max(to, amount?.to ?? 0) < words.length || amount?.kind === 'more' || !isOneProduct(words, from, to))
    return undefined;
  // The number may be part of a product: "7 Up", "omega 3".
  if (words.some(0, to, (_, at) => (words.product(at)?.end ?? 0) > (at < from ? from : to))) return undefined;
  const mention = newMention(words, from, to, { store: '', intent: 'plain' });
  [mention.start, mention.end] = [words.at(0).start, words.at(words.length - 1).end];
  if (amount) mention.amounts.push(amount.text);
  return mention;
}

/** The items of a line's clauses, each with the amounts, details and store that were said about it. */
export function readMentions(words: Words, clauses: readonly Clause[]): Mention[] {
  const collector = new Collector(words);
  for (const clause of clauses) if (clause.intent !== 'other') collector.read(clause);
  return collector.mentions;
}
