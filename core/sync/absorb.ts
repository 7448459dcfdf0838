import { targetOf } from '../model/changes';
import { isOpen } from '../model/rows';
import { scopeOf } from '../model/scope';
import type { ItemRecord, NotebookRecord, PendingChange } from '../storage/records';
import { parseCursor } from '../wire/cursor';
import type { ChangeResult, Changes, Refusal } from '../wire/types';
import { absorbItems, absorbStores } from './absorb-rows';
import { keepPrivately } from './copies';
import type { Draft } from './draft';
import { endShares } from './ending';
import { repeatFarewells } from './farewells';
import { uploadEverything, uploadNewlyShared } from './uploads';

/** Below this, the difference is only the time that a reply takes. */
const CLOCK_SLACK_MS = 2000;

export interface Exchange {
  notebookId: string;
  /** The cursor that the request carried. */
  since: string | null;
  reply: Changes;
  pushed?: { entries: readonly PendingChange[]; results: readonly ChangeResult[] };
  granted?: { shareId: string; memberId: string; inviteLink: string };
}

/** A poll and a push overlap, so the cursor may have moved since the request. Its reply must not take it back. */
function isInOrder(heldCursor: string | null, { since, reply }: Exchange): boolean {
  if (heldCursor === since) return true;
  const [sent, held, next] = [since, heldCursor, reply.cursor].map((cursor) => parseCursor(cursor ?? ''));
  if (!sent || !held || !next || reply.reset) return false;
  const isOneHistory = sent.epoch === held.epoch && held.epoch === next.epoch;
  const hasSameShares = sent.shareIds.join() === held.shareIds.join();
  return isOneHistory && hasSameShares && sent.version <= held.version && held.version <= next.version;
}

function noteServer(draft: Draft, { now, epoch }: Changes): void {
  if (Math.abs(now - draft.now()) > CLOCK_SLACK_MS) draft.setServerTime(now);
  if (epoch === draft.device.serverEpoch) return;
  draft.device = { ...draft.device, serverEpoch: epoch };
  repeatFarewells(draft);
}

function noteShares(draft: Draft, notebook: NotebookRecord, { reply, granted }: Exchange): void {
  if (granted) draft.device = { ...draft.device, memberId: granted.memberId };
  if (!reply.shares && reply.cursor === notebook.cursor) return;
  const linkOf = (id: string): string =>
    notebook.shares.find((held) => held.id === id)?.inviteLink ?? granted?.inviteLink ?? '';
  const shares = (
    reply.shares?.map((share) => ({ ...share, inviteLink: linkOf(share.id) })) ?? [...notebook.shares]
  ).sort((a, b) => (a.id < b.id ? -1 : 1));
  const owner = shares.flatMap(({ members }) => members).find(({ role }) => role === 'owner');
  const ownerName = notebook.kind === 'own' ? null : (owner?.name ?? null);
  draft.notebooks.set(notebook.id, { ...notebook, cursor: reply.cursor, shares, ownerName });
}

/** Takes a push off the queue, and tells the person what was refused. A refused add is kept where nobody else sees it. */
function settlePush(draft: Draft, { entries, results }: NonNullable<Exchange['pushed']>): void {
  const refused = new Map<Refusal, Set<ItemRecord>>();
  entries.forEach((entry, index) => {
    const result = results[index];
    if (!result) return;
    draft.dequeue(entry);
    if (result === 'ok') return;
    const items = refused.get(result) ?? new Set();
    const item = 'item' in entry.change ? draft.items.get(targetOf(entry.change)) : undefined;
    refused.set(result, item && isOpen(item.row) ? items.add(item) : items);
  });
  for (const [code, items] of refused) {
    keepPrivately(draft, [...items]);
    draft.notices.push({ kind: 'refused', code, kept: [...items].map(({ row }) => row.fields.name) });
  }
}

/** Applies a reply, moves the cursor and trims the queue. Resolves to false if the request has to be made again. */
export async function absorb(draft: Draft, exchange: Exchange): Promise<boolean> {
  const { notebookId, reply, pushed, granted } = exchange;
  const notebook = draft.notebooks.get(notebookId);
  if (!notebook || !isInOrder(notebook.cursor, exchange)) return false;

  // First and by itself, so that the copy is made while it still has the adds that the server has just refused.
  const gone = notebook.shares.map(({ id }) => id).filter((held) => reply.shares?.every(({ id }) => id !== held));
  if (gone.length > 0) {
    await endShares(draft, notebookId, gone, 'ended');
    return false;
  }

  if (reply.reset) await uploadEverything(draft, notebookId);
  noteServer(draft, reply);
  noteShares(draft, notebook, exchange);
  if (granted && notebook.kind === 'own') uploadNewlyShared(draft, notebookId, scopeOf(notebook.shares));
  if (pushed) settlePush(draft, pushed);

  const sent = reply.reset ? [] : (pushed?.entries.map(({ change }) => change) ?? []);
  absorbStores(draft, notebookId, reply.stores, sent);
  await absorbItems(draft, notebookId, reply.items, sent);

  // Only an owner is sent these. The reply had their final state, so they can now become private.
  const stopped = reply.shares?.filter((share) => share.stopped).map(({ id }) => id) ?? [];
  if (stopped.length > 0) await endShares(draft, notebookId, stopped, 'ended');
  return true;
}
