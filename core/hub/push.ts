import { LIMITS } from '../model/limits';
import {
  isStoreChange,
  passedOnBy,
  reduceItem,
  targetOf,
  targetsOf,
  withFormerStores,
  type Change,
  type ItemChange,
  type NameChange,
} from '../model/reducer';
import { ticksForRepeats } from '../model/repeats';
import { isOpen, isStub, stubOf, type ItemRow } from '../model/rows';
import { covers, storesOf } from '../model/scope';
import type { ChangeResult, PushReply, Refusal } from '../wire/types';
import { canRead, memberOf, wasWithin, type Access } from './access';
import { SERVER_LIMITS } from './limits';
import { needsNoRoom, PendingWrite } from './pending-write';
import { itemJson, readItem, type Stored } from './records';
import { buildReply, knownPage, readPage, type Outgoing, type Page } from './reply';
import type { Commit, ExistingHead, NotebookWriter } from './repository';
import { applyStoreChange } from './store-rules';

// Applies a push: the rules for each change to an item, then the push as a whole. Stores have store-rules.ts.

type HeldItem = Stored<ItemRow> | undefined;

/** The most that one tick adds to a row's JSON. */
const TICK_LENGTH = 64;

function exceededLimit(
  write: PendingWrite,
  before: ItemRow | undefined,
  row: ItemRow,
  change: ItemChange,
): Refusal | null {
  const wasOpen = before !== undefined && isOpen(before);
  const { length } = itemJson(row);
  // A change that only takes an item off the list is never refused, even a tick sent as `restore-item`.
  if (wasOpen && !isOpen(row) && length <= itemJson(before).length + TICK_LENGTH) return null;
  if (write.isServerFull && !needsNoRoom(change)) return 'server-full';
  if (!before && write.itemRows >= SERVER_LIMITS.itemRows) return 'notebook-full';
  if (!wasOpen && isOpen(row) && write.openItems >= LIMITS.openItems) return 'too-many-items';
  return length > SERVER_LIMITS.rowLength ? 'not-allowed' : null;
}

/** Runs the reducer, and keeps the result unless it would leave the caller's shares or pass a limit. */
function writeItemChange(write: PendingWrite, held: HeldItem, change: ItemChange): ChangeResult {
  const { scope, caller } = write.access;
  const before = held?.row;
  const row = reduceItem(before, change, caller.memberId);
  if (!row || row === before) return 'ok';

  const isPlacedAnew = !isStub(row) && row.fields.storeId !== before?.fields.storeId;
  if (isPlacedAnew && !covers(scope, row.fields.storeId)) return 'not-allowed';
  const refusal = exceededLimit(write, before, row, change);
  if (refusal) return refusal;

  write.openItems += Number(isOpen(row)) - Number(before !== undefined && isOpen(before));
  write.putItem({ ...held, row });
  return 'ok';
}

/** The part of a whole row, added or restored, that its sender has the right to write. */
function allowedPart(write: PendingWrite, held: HeldItem, sent: ItemRow): ItemRow {
  const { scope, caller, isOwner } = write.access;
  const row = passedOnBy(caller.memberId, write.pullBackItem(sent));
  const isHeldWhole = held !== undefined && !isStub(held.row);

  // Otherwise any member who knew an item's id could move it into their own share, and read it.
  if (isHeldWhole && !isOwner && !canRead(write.access, held)) return stubOf(row);
  // After a restore the ticks may arrive before their item, and then wait for it in a stub.
  if (isStub(row)) return withFormerStores(stubOf(row), isHeldWhole ? [] : storesOf(scope));
  const { storeId } = row.fields;
  return {
    ...row,
    fields: { ...row.fields, storeId: storeId && write.unalias(storeId) },
    formerStoreIds: row.formerStoreIds.map((id) => write.unalias(id)).filter((id) => covers(scope, id)),
  };
}

function editItem(write: PendingWrite, held: Stored<ItemRow>, change: ItemChange & { op: 'edit-item' }): ChangeResult {
  const { access } = write;
  if (isStub(held.row) || !covers(access.scope, held.row.fields.storeId)) return 'not-allowed';
  // Editing an item that the caller may not read does nothing, or they could move it to where they can read it.
  const timed = canRead(access, held) && write.timeEdit(held, change);
  if (!timed) return 'ok';
  const { storeId } = change.fields;
  const fields = storeId ? { ...change.fields, storeId: write.unalias(storeId) } : change.fields;
  return writeItemChange(write, timed.held, { ...change, fields, at: timed.at });
}

function applyItemChange(write: PendingWrite, change: ItemChange): ChangeResult {
  const held = write.items.get(targetOf(change));
  // The caller may still tick or delete an item that has left their share. One that was never in it is ignored.
  const isKnown = held !== undefined && wasWithin(write.access.scope, held.row);
  if ('item' in change) {
    // A restored server may have an owner's item in a place whose share has just been stopped.
    if (held && !isStub(held.row) && !isKnown && !write.access.isOwner) return 'ok';
    const row = allowedPart(write, held, change.item);
    return writeItemChange(write, held, { op: isStub(row) ? 'restore-item' : change.op, item: row });
  }
  if (!isKnown) return 'ok';
  return change.op === 'edit-item' ? editItem(write, held, change) : writeItemChange(write, held, change);
}

function renameCaller(write: PendingWrite, { name, at }: NameChange): ChangeResult {
  for (const share of write.shares) {
    const member = memberOf(share, write.access.caller);
    if (!member || at <= member.namedAt) continue;
    const members = share.members.map((other) => (other === member ? { ...member, name, namedAt: at } : other));
    write.putShare({ ...share, members });
  }
  return 'ok';
}

function apply(write: PendingWrite, change: Change | null): ChangeResult {
  if (!change) return 'invalid';
  if (change.op === 'rename-member') return renameCaller(write, change);
  return isStoreChange(change) ? applyStoreChange(write, change) : applyItemChange(write, change);
}

/** Extends ticks to adds of the same item that the ticker had not seen (model/repeats.ts), before anyone pulls them. */
async function tickRepeats(
  write: PendingWrite,
  changes: readonly Change[],
  before: PendingWrite['items'],
  readMissed: () => Promise<Page>,
): Promise<void> {
  const readable = (item?: Stored<ItemRow>): ItemRow[] => (item && canRead(write.access, item) ? [item.row] : []);
  const changedBy = (op: ItemChange['op']): ItemRow[] =>
    targetsOf(changes, op)
      .filter((id) => write.items.get(id) !== before.get(id))
      .flatMap((id) => readable(write.items.get(id)));
  const mine = { ticked: changedBy('tick'), added: changedBy('add-item') };
  if (mine.ticked.length + mine.added.length === 0) return;

  const { items } = await readMissed();
  const missed = new Map(items.map((record) => [record.id, write.items.get(record.id) ?? readItem(record)]));
  for (const change of ticksForRepeats(mine, [...missed.values()].flatMap(readable), write.now)) {
    const id = targetOf(change);
    write.items.set(id, write.items.get(id) ?? missed.get(id));
    applyItemChange(write, change);
  }
}

/** Applies the changes in order, or none if the cursor is unknown. A null stands for one that was malformed. */
export async function applyPush(
  writer: NotebookWriter,
  before: ExistingHead,
  access: Access,
  sent: readonly (Change | null)[],
  now: number,
): Promise<{ reply: Outgoing<PushReply>; commit: Commit | undefined }> {
  const changes = access.reset ? [] : sent;
  const valid = changes.filter((change) => change !== null);
  const write = new PendingWrite(writer, before, access, now);
  await write.load(valid);
  const rowsBefore = new Map(write.items);
  const results = changes.map((change) => apply(write, change));
  const isBehind = access.cursor !== null && !knownPage(before, access);
  if (isBehind) await tickRepeats(write, valid, rowsBefore, () => readPage(writer, before, access));
  const commit = await write.save();

  const head = commit?.head ?? before;
  const shares = head.shares.filter((share) => access.shares.some(({ id }) => id === share.id));
  const stores = valid
    .filter(isStoreChange)
    .map(targetOf)
    .flatMap((id) => [id, write.unalias(id)])
    .flatMap((id) => write.stores.get(id) ?? []);
  const page = knownPage(head, access, commit) ?? (await readPage(writer, head, access));
  const reply = buildReply(head, { ...access, shares }, page, now, { items: write.items, stores });
  return { reply: { results, ...reply }, commit };
}
