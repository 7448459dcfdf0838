import { isStoreChange, targetOf, targetsOf, type Change, type ItemChange, type NameChange } from '../model/changes';
import { ticksForRepeats } from '../model/reducer';
import type { ItemRow } from '../model/rows';
import type { ChangeResult, PushReply } from '../wire/types';
import { memberOf, type Access } from './access';
import { applyItemChange } from './item-rules';
import { knownPage, readPage, type Page } from './pages';
import { PendingWrite } from './pending-write';
import { readItem, type Stored } from './records';
import { buildReply, type Outgoing } from './reply';
import type { Commit, ExistingHead, NotebookWriter } from './repository';
import { applyStoreChange } from './store-rules';
import { canRead } from './visibility';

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

/** Compares a push's new ticks and adds with the rows that its sender had not seen, so no covered repeat ever shows. */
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
  return { reply: { ...reply, results }, commit };
}
