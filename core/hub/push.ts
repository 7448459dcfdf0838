import { isStoreChange, targetOf, type Change, type NameChange } from '../model/changes';
import type { ChangeResult, PushReply } from '../wire/types';
import { memberOf, type Access, type ExistingHead } from './access';
import { Batch } from './batch';
import { readChanges } from './changes';
import { applyItemChange } from './item-rules';
import { applyStoreChange } from './store-rules';
import type { Unsent } from './reply-text';
import type { NotebookWriter } from './types';

function renameCaller(batch: Batch, { name, at }: NameChange): ChangeResult {
  for (const share of batch.shares) {
    const member = memberOf(share, batch.access.caller);
    if (!member || at <= member.namedAt) continue;
    const members = share.members.map((other) => (other === member ? { ...member, name, namedAt: at } : other));
    batch.putShare({ ...share, members });
  }
  return 'ok';
}

function apply(batch: Batch, change: Change | null): ChangeResult {
  if (!change) return 'invalid';
  if (change.op === 'rename-member') return renameCaller(batch, change);
  return isStoreChange(change) ? applyStoreChange(batch, change) : applyItemChange(batch, change);
}

/** Applies the changes in order. A null stands for one that was malformed. */
export async function applyPush(
  writer: NotebookWriter,
  head: ExistingHead,
  access: Access,
  changes: readonly (Change | null)[],
  now: number,
): Promise<{ reply: Unsent<PushReply>; changed: boolean }> {
  if (access.reset)
    return { reply: { ...(await readChanges(writer, head, access, now)), results: [] }, changed: false };

  const valid = changes.filter((change) => change !== null);
  const batch = new Batch(writer, head, access, now);
  await batch.load(valid);
  const results = changes.map((change) => apply(batch, change));
  const saved = await batch.save();

  const shares = saved.shares.filter((share) => access.shares.some(({ id }) => id === share.id));
  const storeIds = valid.filter(isStoreChange).map(targetOf);
  const named = { items: batch.items, storeIds: new Set([...storeIds, ...storeIds.map((id) => batch.unalias(id))]) };
  const reply = await readChanges(writer, saved, { ...access, shares }, now, named);
  return { reply: { ...reply, results }, changed: saved !== head };
}
