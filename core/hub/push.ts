import { isStoreChange, targetOf, type Change, type NameChange } from '../model/changes';
import type { ChangeResult, PushReply } from '../wire/types';
import { memberOf, type Access } from './access';
import { applyItemChange } from './item-rules';
import { knownPage, readPage } from './pages';
import { PendingWrite } from './pending-write';
import { buildReply, type Outgoing } from './reply';
import type { Commit, ExistingHead, NotebookWriter } from './repository';
import { applyStoreChange } from './store-rules';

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
  const results = changes.map((change) => apply(write, change));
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
