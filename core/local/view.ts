import { AISLES, CATEGORIES, type Aisle, type Category } from '../lexicon/aisles';
import { isOpen, standingTick, type StoreRow } from '../model/rows';
import type { Item, Share, Store } from '../model/types';
import { hiddenIds, isMe, isWritable, liveStores, ownsShare, placeOf, resolvePlace } from './places';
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
  };
}

export function viewClosed(tx: Transaction, id: string): ClosedItem {
  const record = tx.items.get(id);
  const tick = record && !record.row.deleted ? standingTick(record.row) : undefined;
  if (!record || !tick) return { id, tickedBy: null };
  const members = tx.notebooks.get(record.notebookId)?.shares.flatMap((share) => share.members);
  const name = members?.find((member) => member.id === tick[0])?.name ?? null;
  return { id, tickedBy: { isMe: isMe(tx, tick[0]), name } };
}

function viewStore(notebookId: string, { id, createdAt, fields }: StoreRow): Store {
  const chosen = fields.aisleOrder.filter((key): key is Aisle => key !== 'other' && KNOWN_CATEGORIES.has(key));
  const aisleOrder = chosen.length === 0 ? AISLES : [...new Set([...chosen, ...AISLES])];
  return { id, notebookId, name: fields.name, position: fields.position, aisleOrder, createdAt };
}

export function viewShare(tx: Transaction, notebookId: string, share: HeldShare): Share {
  return {
    id: share.id,
    notebookId,
    storeId: share.storeId,
    role: ownsShare(tx, share) ? 'owner' : 'member',
    inviteLink: share.inviteLink,
    members: share.members.map((member) => ({ ...member, isMe: isMe(tx, member.id) })),
  };
}

export function viewOutline(tx: Transaction): Outline {
  const { ownId, intakeId } = tx.device;
  const notebooks = tx.notebooks.values().sort((a, b) => a.position - b.position);
  return {
    notebooks: notebooks.map(({ id, kind, ownerName }) => ({ id, kind, ownerName })),
    stores: notebooks.flatMap(({ id }) => liveStores(tx, id).map((store) => viewStore(id, store))),
    // A deleted store's share is kept until the server has handed back its last adds.
    shares: notebooks.flatMap(({ id, shares }) =>
      shares
        .filter(({ storeId }) => resolvePlace(tx, id, storeId).storeId === storeId)
        .map((share) => viewShare(tx, id, share)),
    ),
    intakeId: isWritable(tx, { notebookId: intakeId, storeId: null }) ? intakeId : ownId,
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
    const closed: ClosedItem[] = [];
    for (const id of ids) {
      const record = tx.items.get(id);
      if (!record || !isOpen(record.row) || hidden.has(id)) {
        if (this.items.delete(id)) closed.push(viewClosed(tx, id));
        continue;
      }
      const item = viewItem(tx, record);
      const shown = this.items.get(id);
      if (shown && isSame(shown, item)) continue;
      this.items.set(id, item);
      items.push(item);
    }
    return { items, closed };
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
