import { keepPrivately } from '../local/copies';
import type { ItemRecord, NotebookRecord, PendingChange } from '../local/records';
import type { Transaction } from '../local/transaction';
import { targetOf } from '../model/changes';
import { isOpen } from '../model/rows';
import { scopeOf } from '../model/scope';
import { parseCursor } from '../wire/cursor';
import type { ChangeResult, Changes, Refusal } from '../wire/types';
import { applyItems, applyStores } from './apply-rows';
import { endShares } from './end-shares';
import { repeatExits } from './exits';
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

function noteServer(tx: Transaction, { now, epoch }: Changes): void {
  if (Math.abs(now - tx.now()) > CLOCK_SLACK_MS) tx.setServerTime(now);
  if (epoch === tx.device.serverEpoch) return;
  tx.device = { ...tx.device, serverEpoch: epoch };
  repeatExits(tx);
}

function noteShares(tx: Transaction, notebook: NotebookRecord, { reply, granted }: Exchange): void {
  if (granted) tx.device = { ...tx.device, memberId: granted.memberId };
  if (!reply.shares && reply.cursor === notebook.cursor) return;
  const linkOf = (id: string): string =>
    notebook.shares.find((held) => held.id === id)?.inviteLink ?? granted?.inviteLink ?? '';
  const shares = (
    reply.shares?.map((share) => ({ ...share, inviteLink: linkOf(share.id) })) ?? [...notebook.shares]
  ).sort((a, b) => (a.id < b.id ? -1 : 1));
  const owner = shares.flatMap(({ members }) => members).find(({ role }) => role === 'owner');
  const ownerName = notebook.kind === 'own' ? null : (owner?.name ?? null);
  tx.notebooks.set(notebook.id, { ...notebook, cursor: reply.cursor, shares, ownerName });
}

/** Takes a push off the queue, and tells the person what was refused. A refused add is kept where nobody else sees it. */
function finishPush(tx: Transaction, { entries, results }: NonNullable<Exchange['pushed']>): void {
  const refused = new Map<Refusal, Set<ItemRecord>>();
  entries.forEach((entry, index) => {
    const result = results[index];
    if (!result) return;
    tx.dequeue(entry);
    if (result === 'ok') return;
    const items = refused.get(result) ?? new Set();
    const item = 'item' in entry.change ? tx.items.get(targetOf(entry.change)) : undefined;
    refused.set(result, item && isOpen(item.row) ? items.add(item) : items);
  });
  for (const [code, items] of refused) {
    keepPrivately(tx, [...items]);
    tx.notices.push({ kind: 'refused', code, kept: [...items].map(({ row }) => row.fields.name) });
  }
}

/** Applies a reply, moves the cursor and trims the queue. Resolves to false if the request has to be made again. */
export async function applyReply(tx: Transaction, exchange: Exchange): Promise<boolean> {
  const { notebookId, reply, pushed, granted } = exchange;
  const notebook = tx.notebooks.get(notebookId);
  if (!notebook || !isInOrder(notebook.cursor, exchange)) return false;

  // First and by itself, so that the copy is made while it still has the adds that the server has just refused.
  const gone = notebook.shares.map(({ id }) => id).filter((held) => reply.shares?.every(({ id }) => id !== held));
  if (gone.length > 0) {
    await endShares(tx, notebookId, gone, 'ended');
    return false;
  }

  if (reply.reset) await uploadEverything(tx, notebookId);
  noteServer(tx, reply);
  noteShares(tx, notebook, exchange);
  if (granted && notebook.kind === 'own') uploadNewlyShared(tx, notebookId, scopeOf(notebook.shares));
  if (pushed) finishPush(tx, pushed);

  const sent = reply.reset ? [] : (pushed?.entries.map(({ change }) => change) ?? []);
  applyStores(tx, notebookId, reply.stores, sent);
  await applyItems(tx, notebookId, reply.items, sent);

  // Only an owner is sent these. The reply had their final state, so they can now become private.
  const stopped = reply.shares?.filter((share) => share.stopped).map(({ id }) => id) ?? [];
  if (stopped.length > 0) await endShares(tx, notebookId, stopped, 'ended');
  return true;
}

/** What a request about a notebook carries. */
interface Route {
  notebookId: string;
  shareId: string;
  since: string;
}

/** Null if nothing in the notebook is shared. */
export function routeTo(notebook: NotebookRecord | undefined): Route | null {
  // Should every share turn out to have ended, ending the stores' first leaves one copy instead of several.
  const share = notebook?.shares.find(({ storeId }) => storeId !== null) ?? notebook?.shares[0];
  return notebook?.cursor && share ? { notebookId: notebook.id, shareId: share.id, since: notebook.cursor } : null;
}

/** Takes in a reply, or with null, the news that the route's share is gone, unless the phone has heard more since. */
export async function receive(
  tx: Transaction,
  route: Route,
  reply: Changes | null,
  pushed?: Exchange['pushed'],
): Promise<void> {
  const { notebookId, shareId, since } = route;
  if (reply) await applyReply(tx, { notebookId, since, reply, pushed });
  else if (tx.notebooks.get(notebookId)?.cursor === since) await endShares(tx, notebookId, [shareId], 'ended');
}
