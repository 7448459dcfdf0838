import { AISLES, CATEGORIES, type Aisle, type Category } from '../lexicon/aisles';
import { isOpen, standingTick, type StoreRow } from '../model/rows';
import type { Item, Share, Store } from '../model/types';
import { hiddenIds, isMe, isStoreGone, isWritable, liveStores, memberName, ownsShare, placeOf } from './places';
import type { HeldShare, ItemRecord } from './records';
import type { Transaction } from './transaction';
import type { ClosedItem, Outline, Update } from './types';

const KNOWN_CATEGORIES = new Set<string>(CATEGORIES);

export function viewItem(tx: Transaction, record: ItemRecord): Item {
  const { id, createdAt, fields, stamps } = record.row;
  return {
    id,
    notebookId: record.notebookId,
    storeId: placeOf(tx, record).storeId,
    name: fields.name,
    amount: fields.amount,
    category: KNOWN_CATEGORIES.has(fields.category) ? (fields.category as Category) : 'other',
    iconKey: fields.iconKey,
    createdAt,
    amountAt: stamps.amount[0],
    amountKind: fields.amountKind,
  };
}

function viewClosed(tx: Transaction, ids: readonly string[]): ClosedItem[] {
  const records = ids.map((id) => tx.items.get(id));
  const ticks = records.map((record) => (record && !record.row.deleted ? standingTick(record.row) : undefined));
  // When a partner's tick covers this phone's repeat, this phone ticks it with the same time. The partner gets the
  // credit.
  const others = new Map(ticks.flatMap((made) => (made && !isMe(tx, made[0]) ? [[made[1], made[0]]] : [])));
  return ids.map((id, index) => {
    const [record, made] = [records[index], ticks[index]];
    if (!record || !made) return { id, tickedBy: null };
    const by = (isMe(tx, made[0]) && others.get(made[1])) || made[0];
    return { id, tickedBy: { isMe: isMe(tx, by), name: memberName(tx, record.notebookId, by) } };
  });
}

function viewStore(tx: Transaction, notebookId: string, { id, createdAt, fields }: StoreRow): Store {
  const chosen = fields.aisleOrder.filter((key): key is Aisle => key !== 'other' && KNOWN_CATEGORIES.has(key));
  const aisleOrder = chosen.length === 0 ? AISLES : [...new Set([...chosen, ...AISLES])];
  const renamedFrom = tx.stores.get(id)?.renamedFrom ?? null;
  return { id, notebookId, name: fields.name, renamedFrom, position: fields.position, aisleOrder, createdAt };
}

export function viewShare(tx: Transaction, notebookId: string, share: HeldShare): Share {
  return {
    id: share.id,
    notebookId,
    storeId: share.storeId,
    role: ownsShare(tx, share) ? 'owner' : 'member',
    condition: !share.denial ? 'in-force' : share.denial === 'unknown-share' ? 'unknown' : 'refused',
    inviteLink: share.inviteLink,
    members: share.members.map((member) => ({ ...member, isMe: isMe(tx, member.id) })),
  };
}

function viewOutline(tx: Transaction): Outline {
  const { ownId, intakeId, mayHaveLostShares = false, isClearing } = tx.device;
  const notebooks = tx.notebooks.values().sort((a, b) => a.position - b.position);
  return {
    notebooks: notebooks.map(({ id, kind, ownerName, broughtOwn = false, holdsUnsentItems = false, unsent = [] }) => ({
      id,
      kind,
      ownerName,
      broughtOwn,
      holdsUnsentItems,
      unsent,
    })),
    stores: notebooks.flatMap(({ id }) => liveStores(tx, id).map((store) => viewStore(tx, id, store))),
    // A deleted store's share is held until the server has sent its members' last adds, but is no longer shown.
    shares: notebooks.flatMap(({ id, shares }) =>
      shares.filter((share) => !isStoreGone(tx, id, share)).map((share) => viewShare(tx, id, share)),
    ),
    intakeId: isWritable(tx, { notebookId: intakeId, storeId: null }) ? intakeId : ownId,
    canRecover: mayHaveLostShares && !isClearing,
  };
}

function isSame(a: Item, b: Item): boolean {
  return (Object.keys(a) as (keyof Item)[]).every((key) => a[key] === b[key]);
}

/** What subscribers have been shown, so that they are told only the difference. */
export class View {
  readonly items = new Map<string, Item>();
  outline: Outline;

  constructor(tx: Transaction) {
    this.outline = viewOutline(tx);
    this.refreshItems(tx, this.allIds(tx));
  }

  /** Returns what a committed transaction changed for subscribers. */
  refresh(tx: Transaction): Pick<Update, 'items' | 'closed' | 'outline'> {
    const touchesAnyItem = tx.stores.writes.size > 0 || tx.undos.writes.size > 0;
    const ids = touchesAnyItem ? this.allIds(tx) : tx.items.writes.keys();
    return { ...this.refreshItems(tx, ids), outline: this.refreshOutline(tx) };
  }

  private allIds(tx: Transaction): Set<string> {
    const ids = new Set(this.items.keys());
    for (const { row } of tx.items.values()) ids.add(row.id);
    return ids;
  }

  private refreshItems(tx: Transaction, ids: Iterable<string>): Pick<Update, 'items' | 'closed'> {
    const hidden = hiddenIds(tx);
    const items: Item[] = [];
    const closedIds: string[] = [];
    for (const id of ids) {
      const record = tx.items.get(id);
      if (!record || !isOpen(record.row) || hidden.has(id)) {
        if (this.items.delete(id)) closedIds.push(id);
        continue;
      }
      const item = viewItem(tx, record);
      const shown = this.items.get(id);
      if (shown && isSame(shown, item)) continue;
      this.items.set(id, item);
      items.push(item);
    }
    return { items, closed: viewClosed(tx, closedIds) };
  }

  private refreshOutline(tx: Transaction): Outline | null {
    const { device, notebooks, stores } = tx.writes().tables;
    if (device.size + notebooks.size + stores.size === 0) return null;
    const outline = viewOutline(tx);
    const hasAsManyStores = outline.stores.length === this.outline.stores.length;
    if (hasAsManyStores && JSON.stringify(outline) === JSON.stringify(this.outline)) return null;
    this.outline = outline;
    return outline;
  }
}
