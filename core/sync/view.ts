import { AISLES, CATEGORIES, type Aisle, type Category } from '../lexicon/aisles';
import type { Item, Share, Store } from '../model/types';
import { standingTick, type StoreRow } from '../model/rows';
import type { HeldShare, ItemRecord } from '../storage/records';
import type { Draft } from './draft';
import { isWritable, liveStores, ownsShare, placeOf, resolvePlace } from './places';
import type { ClosedItem, Outline } from './types';

const KNOWN_CATEGORIES = new Set<string>(CATEGORIES);

export function viewItem(draft: Draft, record: ItemRecord): Item {
  const { id, createdAt, fields, stamps } = record.row;
  return {
    id,
    notebookId: record.notebookId,
    storeId: placeOf(draft, record).storeId,
    name: fields.name,
    amount: fields.amount,
    category: KNOWN_CATEGORIES.has(fields.category) ? (fields.category as Category) : 'other',
    iconKey: fields.iconKey,
    createdAt,
    amountAt: stamps.amount[0],
  };
}

export function isMe(draft: Draft, memberId: string): boolean {
  return memberId === '' || memberId === draft.device.memberId;
}

export function viewClosed(draft: Draft, id: string): ClosedItem {
  const record = draft.items.get(id);
  const tick = record && !record.row.deleted ? standingTick(record.row) : undefined;
  if (!record || !tick) return { id, tickedBy: null };
  const members = draft.notebooks.get(record.notebookId)?.shares.flatMap((share) => share.members);
  const name = members?.find((member) => member.id === tick[0])?.name ?? null;
  return { id, tickedBy: { isMe: isMe(draft, tick[0]), name } };
}

function viewStore(notebookId: string, { id, createdAt, fields }: StoreRow): Store {
  const chosen = fields.aisleOrder.filter((key): key is Aisle => key !== 'other' && KNOWN_CATEGORIES.has(key));
  const aisleOrder = chosen.length === 0 ? AISLES : [...new Set([...chosen, ...AISLES])];
  return { id, notebookId, name: fields.name, position: fields.position, aisleOrder, createdAt };
}

export function viewShare(draft: Draft, notebookId: string, share: HeldShare): Share {
  return {
    id: share.id,
    notebookId,
    storeId: share.storeId,
    role: ownsShare(draft, share) ? 'owner' : 'member',
    inviteLink: share.inviteLink,
    members: share.members.map((member) => ({ ...member, isMe: isMe(draft, member.id) })),
  };
}

export function viewOutline(draft: Draft): Outline {
  const { ownId, intakeId } = draft.device;
  const notebooks = draft.notebooks.values().sort((a, b) => a.position - b.position);
  return {
    notebooks: notebooks.map(({ id, kind, ownerName }) => ({ id, kind, ownerName })),
    stores: notebooks.flatMap(({ id }) => liveStores(draft, id).map((store) => viewStore(id, store))),
    // A deleted store's share is kept until the server has handed back its last adds.
    shares: notebooks.flatMap(({ id, shares }) =>
      shares
        .filter(({ storeId }) => resolvePlace(draft, id, storeId).storeId === storeId)
        .map((share) => viewShare(draft, id, share)),
    ),
    intakeId: isWritable(draft, { notebookId: intakeId, storeId: null }) ? intakeId : ownId,
  };
}
