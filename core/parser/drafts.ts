import { itemStarts } from './boundaries';
import { modifies } from './kinship';
import { entries } from './phrases';
import { productAt } from './products';
import { isGlue } from './talk';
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
function doubtOf(tokens: readonly Token[], spoken: boolean): number {
  let separated = false;
  for (let at = 1; at < tokens.length - 1; at++) separated ||= tokens[at]!.role === 'break';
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

function onlyDescribes(tokens: readonly Token[], from: number, to: number): boolean {
  for (let at = from; at < to; at++) if (!modifies(tokens[at]!.key)) return false;
  return productAt(tokens, from)?.end !== to;
}

/** Gathers names, and gives each the amounts, variants and stores that were said about it. */
export function draftItems(tokens: Token[], spoken: boolean): Draft[] {
  const drafts: Draft[] = [];
  const doubt = doubtOf(tokens, spoken);
  let amounts: string[] = [];
  let store = '';
  let listStore = '';
  let listFrom = 0;
  let start = -1;
  let cue: Token['role'] | undefined;

  const settleAmounts = (at: number): void => {
    const previous = drafts[drafts.length - 1];
    if (!previous || amounts.length === 0) return;
    previous.amounts = cue ? amounts : [...previous.amounts, ...amounts];
    previous.end = tokens[at - 1]!.end;
    [amounts, start, cue] = [[], -1, undefined];
  };

  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at]!;
    const previous = drafts[drafts.length - 1];
    switch (token.role) {
      case 'word':
      case 'fixed': {
        let to = at + 1;
        while (isNamePart(tokens[to])) to++;
        // "Red and green peppers" and "boneless, skinless thighs" are one name each.
        while (
          /^(?:and|,)$/.test(tokens[to]?.key ?? '') &&
          isNamePart(tokens[to + 1]) &&
          modifies(tokens[to + 1]!.key) &&
          onlyDescribes(tokens, at, to)
        ) {
          if (tokens[to]!.key === ',') tokens[to]!.lead = '';
          tokens[to++]!.role = 'word';
          while (isNamePart(tokens[to])) to++;
        }
        if (previous && amounts.length === 0 && /^[,-]$/.test(tokens[at - 1]!.lower) && onlyDescribes(tokens, at, to)) {
          previous.amounts.push(textOf(tokens, at, to));
          previous.end = tokens[to - 1]!.end;
          at = to - 1;
          break;
        }
        const starts = itemStarts(tokens, at, to, doubt);
        starts.forEach((first, index) => {
          const end = starts[index + 1] ?? to;
          const from = index > 0 && first < end - 1 && isGlue(tokens[first]!.key) ? first + 1 : first;
          const draft = {
            from,
            to: end,
            amounts,
            store,
            start: start < 0 ? tokens[first]!.start : start,
            end: tokens[end - 1]!.end,
          };
          const same = previous && tokens[previous.to - 1]!.key === tokens[end - 1]!.key;
          if (previous && (cue === 'correction' || (cue && same))) {
            drafts.pop();
            draft.store ||= previous.store;
            if (same && amounts.length === 0) draft.amounts = previous.amounts;
          }
          drafts.push(draft);
          [amounts, store, start, cue] = [[], '', -1, undefined];
        });
        at = to - 1;
        break;
      }
      case 'amount':
        if (start < 0) start = token.start;
        amounts.push(token.value);
        if (previous?.to === at && trails(tokens, at, previous)) settleAmounts(endOf(tokens, at));
        break;
      case 'variant':
        amounts.push(token.value);
        settleAmounts(endOf(tokens, at));
        break;
      case 'store':
        settleAmounts(at);
        if (previous && (!previous.store || cue)) {
          [previous.store, previous.end, cue] = [token.value, tokens[endOf(tokens, at) - 1]!.end, undefined];
        } else store = token.value;
        break;
      case 'list': {
        const leads = listFrom === drafts.length || tokens[endOf(tokens, at) - 1]!.lower === ':';
        for (const draft of drafts.slice(listFrom)) draft.store ||= leads ? listStore : token.value || listStore;
        [listStore, listFrom] = [leads ? token.value : '', drafts.length];
        break;
      }
      case 'correction':
      case 'doubt':
        if (drafts.length === 0) amounts = [];
        settleAmounts(at);
        if (previous && cue !== 'correction') cue = token.role;
        break;
      case 'cancel':
        drafts.pop();
        cue = undefined;
        break;
      default:
        if (token.role === 'break' || token.key === 'and') settleAmounts(at);
        // After "no, and…" or "sorry, also…" nothing is being taken back.
        if (/^(?:and|also|plus)$/.test(token.key) && token.role === 'talk') cue = undefined;
    }
  }
  settleAmounts(tokens.length);
  for (const draft of drafts.slice(listFrom)) draft.store ||= listStore;
  return drafts;
}
