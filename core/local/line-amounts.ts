import { nameKey } from '../lexicon/keys';
import { groupBy } from '../model/collections';
import { amountPart, countedParts, lineKey, type AmountPart } from '../model/line';
import { isOpen, type ItemFields } from '../model/rows';
import { changeItem } from './item-rows';
import { hiddenIds, placeOf } from './places';
import type { ItemRecord } from './records';
import type { Transaction } from './transaction';

/** The open rows that have an amount and the same name as one of `wanted` that has an amount, grouped by line. */
export function statedLines(
  tx: Transaction,
  wanted: readonly Pick<ItemFields, 'name' | 'amount'>[],
): Map<string, ItemRecord[]> {
  const names = new Set(wanted.filter(({ amount }) => amount !== null).map(({ name }) => nameKey(name)));
  const stated = (names.size === 0 ? [] : tx.items.values()).filter(
    ({ row }) => row.fields.amount !== null && isOpen(row) && names.has(nameKey(row.fields.name)),
  );
  return groupBy(stated, (item) => lineKey(placeOf(tx, item), item.row.fields.name));
}

function partsOf(items: readonly ItemRecord[]): AmountPart[] {
  return countedParts(items.map(({ row }) => amountPart(row)));
}

function putBeside(tx: Transaction, arrived: readonly ItemRecord[], listed: readonly AmountPart[]): void {
  // A copy that lands on the line of its own original must not double the amount.
  const isCopy = (part: AmountPart): boolean =>
    listed.some(({ createdAt, amount }) => createdAt === part.createdAt && amount === part.amount);
  const parts = partsOf(arrived).filter((part) => !isCopy(part));
  const times = [...listed.map(({ amountAt }) => amountAt), ...arrived.map(({ row }) => row.stamps.amount[0])];
  const after = Math.max(tx.now(), ...times) + 1;
  for (const item of arrived) {
    const { id, fields } = item.row;
    // A repeated total doubles nothing, and the copy still needs it if someone has just ticked the original.
    if (fields.amountKind === 'total' && isCopy(amountPart(item.row))) continue;
    const index = parts.findIndex((part) => part.id === id);
    const amountKind = index === 0 && fields.amountKind === 'total' ? 'beside' : fields.amountKind;
    const edit = index < 0 ? { amount: null } : { amount: fields.amount, amountKind };
    changeItem(tx, item, { op: 'edit-item', id, fields: edit, at: after + Math.max(index, 0) });
  }
}

/** Where renamed or moved rows join a line, puts their amounts beside its own. Each array is the ids from one place. */
export function keepBothAmounts(tx: Transaction, ...arrivals: (readonly string[])[]): void {
  const sources = new Map(arrivals.flatMap((ids, source) => ids.map((id) => [id, source] as const)));
  const wanted = arrivals.flat().flatMap((id) => tx.items.get(id)?.row.fields ?? []);
  const hidden = hiddenIds(tx);
  for (const line of statedLines(tx, wanted).values()) {
    const shown = line.filter(({ row }) => !hidden.has(row.id));
    const met = [...groupBy(shown, ({ row }) => sources.get(row.id) ?? -1)].sort(([a], [b]) => a - b);
    const listed: ItemRecord[] = [];
    for (const [, arrived] of met) {
      if (listed.length > 0) putBeside(tx, arrived, partsOf(listed));
      listed.push(...arrived.flatMap(({ row }) => tx.items.get(row.id) ?? []));
    }
  }
}
