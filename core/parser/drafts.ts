import { itemStarts } from './boundaries';
import { entries } from './phrases';
import { joinTails, onlyDescribes, remarkStart, type Manner } from './tails';
import { isNamePart, textOf, type Token } from './tokens';
import { TAKES_PERCENT } from './words/units';

/** An item as it was said, before duplicates are merged and limits applied. */
export interface Draft {
  /** The tokens of its name. */
  from: number;
  to: number;
  amounts: string[];
  store: string;
  /** Where all that was said about it starts and ends in the text. */
  start: number;
  end: number;
}

const PERCENT_HEADS = new Set(entries(TAKES_PERCENT));

/** Someone who uses commas means them, and someone who types means them more than a recognizer does. */
function doubtOf(tokens: readonly Token[], { spoken, separated }: Manner): number {
  if (separated) return spoken ? 3.5 : 4.5;
  if (spoken) return 0.5;
  return tokens[0]?.role === 'amount' ? 4.5 : 2.5;
}

function endOf(tokens: readonly Token[], at: number): number {
  let end = at + 1;
  while (tokens[end]?.role === 'rest') end++;
  return end;
}

/** Whether the amount at `at` belongs to the name just before it, as in "flour 2 kg sugar 1 kg". */
function trails(tokens: readonly Token[], at: number, previous: Draft): boolean {
  const next = tokens[endOf(tokens, at)];
  if (next?.lower === 'of') return false;
  if (!isNamePart(next)) return next?.role !== 'amount' || previous.amounts.length === 0;
  const { lower, value } = tokens[at]!;
  if (lower === 'x' || lower === '×' || lower === '(') return true;
  if (value.endsWith('%')) return PERCENT_HEADS.has(tokens[at - 1]!.key);
  let last = at;
  while (/^(?:word|fixed|amount|rest)$/.test(tokens[last + 1]?.role ?? '')) last++;
  return previous.amounts.length === 0 && !isNamePart(tokens[last]);
}

/** "Red and green peppers" and "boneless, skinless thighs" are one name each, so the "and" or comma is a word. */
function nameEnd(tokens: Token[], from: number): number {
  let to = from + 1;
  while (isNamePart(tokens[to])) to++;
  const [link, next] = [tokens[to], tokens[to + 1]];
  if (!link || (link.key !== 'and' && link.key !== ',')) return to;
  if (!isNamePart(next) || !next.traits.describes) return to;
  // So is "folders red and blue".
  const isTail =
    link.key === 'and' &&
    tokens[to - 1]!.traits.describes &&
    !isNamePart(tokens[to + 2]) &&
    onlyDescribes(tokens, to + 1, to + 2);
  if (!isTail && !onlyDescribes(tokens, from, to)) return to;
  next.bound = isTail;
  if (link.key === ',') link.lead = '';
  link.role = 'word';
  return nameEnd(tokens, to + 1);
}

/** Reads claimed tokens from left to right, holding what has been said until the item that it is about turns up. */
class Drafter {
  private readonly drafts: Draft[] = [];
  private amounts: string[] = [];
  private store = '';
  private start: number | undefined;
  private cue: 'correction' | 'doubt' | 'cancel' | undefined;
  /** The store of a list that was named before its items, and the first of those items. */
  private list = { store: '', from: 0 };

  constructor(
    private readonly tokens: Token[],
    private readonly manner: Manner,
  ) {}

  read(): Draft[] {
    const { tokens } = this;
    for (let from = 0, to = 0; from < tokens.length; from = to) {
      to = isNamePart(tokens[from]) ? nameEnd(tokens, from) : endOf(tokens, from);
      this.take(tokens[from]!, from, to);
    }
    this.settleAmounts(tokens.length);
    this.fillList(this.list.store);
    return this.drafts;
  }

  private get previous(): Draft | undefined {
    return this.drafts.length > 0 ? this.drafts[this.drafts.length - 1] : undefined;
  }

  private take({ role, key, value, start }: Token, from: number, to: number): void {
    switch (role) {
      case 'word':
      case 'fixed':
        return this.takeWords(from, to);
      case 'amount':
      case 'variant':
        this.start ??= start;
        this.amounts.push(value);
        if (role === 'variant' || (this.previous?.to === from && trails(this.tokens, from, this.previous)))
          this.settleAmounts(to);
        return;
      case 'store':
        return this.takeStore(value, from, to);
      case 'list':
        return this.takeList(value, to);
      case 'correction':
      case 'doubt':
        this.settleAmounts(from);
        this.amounts = [];
        // A new line takes back the one before it only by naming the same thing.
        if (this.previous && this.cue !== 'correction')
          this.cue = this.tokens[from - 1]?.lower === '\n' ? 'doubt' : role;
        return;
      case 'cancel':
        this.cue = this.tokens[to]?.lower === 'the' ? role : undefined;
        if (!this.cue) this.drafts.pop();
        return;
      default:
        if (role === 'break' || key === 'and') this.settleAmounts(from);
        // After "sorry, also…" or a whole sentence that starts with "sorry", nothing is being taken back.
        if (/^(?:and|also|plus)$/.test(key) || (/^[.?!]$/.test(key) && this.tokens[from - 1]?.role === 'talk'))
          this.cue = undefined;
    }
  }

  private takeWords(from: number, to: number): void {
    const { tokens, previous, manner } = this;
    const remark = previous && !this.cue ? remarkStart(tokens, previous, from, to, manner) : undefined;
    if (remark !== undefined) {
      this.amounts.push(textOf(tokens, remark, to));
      return this.settleAmounts(to);
    }
    const starts = joinTails(tokens, itemStarts(tokens, from, to, doubtOf(tokens, manner)), to, manner);
    starts.forEach((first, index) => {
      const end = starts[index + 1] ?? to;
      const hasArticle = index > 0 && first < end - 1 && tokens[first]!.traits.glue;
      this.addItem(hasArticle ? first + 1 : first, end);
    });
  }

  private addItem(from: number, to: number): void {
    const { tokens, previous, amounts, store, cue } = this;
    const draft = { from, to, amounts, store, start: this.start ?? tokens[from]!.start, end: tokens[to - 1]!.end };
    // "Never mind the milk" takes back the item that it names.
    const named =
      cue === 'cancel' ? this.drafts.findIndex((each) => tokens[each.to - 1]!.key === tokens[to - 1]!.key) : -1;
    if (named >= 0) {
      this.drafts.splice(named, 1);
      return this.release();
    }
    const same = previous && tokens[previous.to - 1]!.key === tokens[to - 1]!.key;
    if (previous && (cue === 'correction' || (cue && same))) {
      this.drafts.pop();
      draft.store ||= previous.store;
      if (same && amounts.length === 0) draft.amounts = previous.amounts;
    }
    this.drafts.push(draft);
    this.store = '';
    this.release();
  }

  private takeStore(name: string, from: number, to: number): void {
    this.settleAmounts(from);
    const { previous, tokens } = this;
    // One that ends an item's own segment beats one that came before the item.
    const endsSegment = previous?.end === tokens[from - 1]?.end && (tokens[to]?.role ?? 'break') === 'break';
    if (!previous || (previous.store && !this.cue && !endsSegment)) {
      this.store = name;
      return;
    }
    previous.store = name;
    previous.end = tokens[to - 1]!.end;
    this.cue = undefined;
  }

  private takeList(store: string, to: number): void {
    const leads = this.list.from === this.drafts.length || this.tokens[to - 1]!.lower === ':';
    this.fillList(leads ? this.list.store : store || this.list.store);
    this.list = { store: leads ? store : '', from: this.drafts.length };
  }

  private fillList(store: string): void {
    if (store) for (const draft of this.drafts.slice(this.list.from)) draft.store ||= store;
  }

  /** Gives the amounts that no name followed to the item before them. */
  private settleAmounts(to: number): void {
    const { previous, amounts } = this;
    if (!previous || amounts.length === 0) return;
    previous.amounts = this.cue ? amounts : [...previous.amounts, ...amounts];
    previous.end = this.tokens[to - 1]!.end;
    this.release();
  }

  private release(): void {
    this.amounts = [];
    this.start = undefined;
    this.cue = undefined;
  }
}

/** Gathers names, and gives each the amounts, variants and stores that were said about it. */
export function draftItems(tokens: Token[], spoken: boolean): Draft[] {
  const separated = tokens.some(({ role }, at) => role === 'break' && at > 0 && at < tokens.length - 1);
  return new Drafter(tokens, { spoken, separated }).read();
}
