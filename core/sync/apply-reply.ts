import { keepPrivately } from '../local/copies';
import { findShare } from '../local/places';
import type { HeldShare, NotebookRecord, PendingChange } from '../local/records';
import type { Transaction } from '../local/transaction';
import { groupBy } from '../model/collections';
import { Problem } from '../model/problem';
import { targetOf } from '../model/reducer';
import { isOpen } from '../model/rows';
import { scopeOf } from '../model/scope';
import { cursorWithout, parseCursor } from '../wire/cursor';
import { inviteLink, parseInvite } from '../wire/invite';
import type { ChangeResult, Changes, PushReply, ShareInfo } from '../wire/types';
import type { Denial } from './api';
import { applyRows } from './apply-rows';
import { endShares, endStorelessShares } from './end-shares';
import { expireExits, repeatExits } from './exits';
import { uploadEverything, uploadNewlyShared } from './uploads';

/** What the phone knew when it made a request about a notebook. */
interface SentRequest {
  notebookId: string;
  /** The cursor that the request carried. */
  since: string | undefined;
  /** By the phone's own clock. */
  sentAt: number;
}

interface Exchange extends SentRequest {
  reply: Changes | PushReply;
  /** The queue from which a push was taken. The reply's results say how much of it went. */
  pushed?: readonly PendingChange[];
  /** The share that the request made, joined or brought back. */
  granted?: { shareId: string; memberId: string; inviteLink?: string };
}

export function startRequest(tx: Transaction, notebookId: string): SentRequest {
  return { notebookId, since: tx.notebooks.get(notebookId)?.cursor ?? undefined, sentAt: tx.clockTime() };
}

/** A poll and a push overlap, so the cursor may have moved since the request. Its reply must not take it back. */
function isInOrder(heldCursor: string | null, { since, reply, granted }: Exchange): boolean {
  if (heldCursor === null) return !since && granted !== undefined;
  if (heldCursor === since) return true;
  const [sent, held, next] = [since, heldCursor, reply.cursor].map((cursor) => parseCursor(cursor ?? ''));
  if (!sent || !held || !next || reply.reset) return false;
  const isOneHistory = sent.epoch === held.epoch && held.epoch === next.epoch;
  const hasSameShares = sent.shareIds.join() === held.shareIds.join();
  return isOneHistory && hasSameShares && sent.version <= held.version && held.version <= next.version;
}

function noteServer(tx: Transaction, { reply: { now, epoch }, sentAt, granted }: Exchange): void {
  if (granted) tx.device = { ...tx.device, memberId: granted.memberId };
  tx.noteServerTime(now, sentAt);
  if (epoch === tx.device.serverEpoch) return;
  tx.device = { ...tx.device, serverEpoch: epoch };
  expireExits(tx);
  repeatExits(tx);
}

/** Only "stopped" and "removed" end a share. After any other answer the phone keeps it, with its queue. */
async function deny(tx: Transaction, shareId: string, denial: Denial): Promise<void> {
  const { notebook, share } = findShare(tx, shareId) ?? {};
  if (!notebook || !share || share.denial === denial) return;
  if (denial === 'share-stopped') return endShares(tx, notebook.id, [shareId], 'stopped');
  if (denial === 'removed') return endShares(tx, notebook.id, [shareId], 'removed');
  const shares = notebook.shares.map((held) => (held === share ? { ...share, denial } : held));
  tx.notebooks.set(notebook.id, { ...notebook, shares });
  if (denial !== 'unauthorized') repeatExits(tx);
}

/** Takes in the server's refusal of a share, unless the phone has heard more since it asked. */
export async function applyDenial(tx: Transaction, sent: SentRequest, shareId: string, denial: Denial): Promise<void> {
  if (tx.notebooks.get(sent.notebookId)?.cursor === sent.since) await deny(tx, shareId, denial);
}

function updatedShare(tx: Transaction, info: ShareInfo, { granted }: Exchange, mayHaveLostRows: boolean): HeldShare {
  const { id, storeId, members, secret, removals = [] } = info;
  const held = findShare(tx, id)?.share;
  const knownLink = (granted?.shareId === id && granted.inviteLink) || (held?.inviteLink ?? '');
  const origin = parseInvite(knownLink)?.origin ?? tx.device.origin;
  const lostRemovals = [...(held?.lostRemovals ?? []), ...((mayHaveLostRows && held?.removals) || [])].filter(
    (lost) => !removals.some((known) => known.join() === lost.join()),
  );
  const link = secret && origin ? inviteLink({ origin, shareId: id, secret }) : knownLink;
  return { id, storeId, members, inviteLink: link, removals, lostRemovals };
}

function noteShares(tx: Transaction, notebook: NotebookRecord, exchange: Exchange, mayHaveLostRows: boolean): void {
  const { cursor, shares: described } = exchange.reply;
  if (!described && cursor === notebook.cursor && notebook.shares.every(({ denial }) => !denial)) return;
  const covered = shareIdsOf(cursor);
  const shares = [
    ...(described ?? []).map((info) => updatedShare(tx, info, exchange, mayHaveLostRows)),
    ...notebook.shares
      .filter((held) => !described?.some(({ id }) => id === held.id))
      .map((held) => (covered.includes(held.id) ? { ...held, denial: undefined } : held)),
  ].sort((a, b) => (a.id < b.id ? -1 : 1));
  const owner = shares.flatMap(({ members }) => members).find(({ role }) => role === 'owner');
  const ownerName = notebook.kind === 'own' ? null : (owner?.name ?? null);
  tx.notebooks.set(notebook.id, { ...notebook, cursor, shares, ownerName });
}

function shareIdsOf(cursor: string | null): readonly string[] {
  return parseCursor(cursor ?? '')?.shareIds ?? [];
}

/**
 * Takes a push off the queue, and tells the person what was refused. An item that the server would not add or reopen
 * is kept where nobody else sees it.
 */
function finishPush(tx: Transaction, entries: readonly PendingChange[], results: readonly ChangeResult[]): void {
  for (const entry of entries) tx.dequeue(entry);
  const answered = entries.map(({ change }, index) => ({ change, result: results[index] ?? 'ok' }));
  for (const [code, refused] of groupBy(answered, ({ result }) => result)) {
    if (code === 'ok') continue;
    const ids = refused.flatMap(({ change }) => ('item' in change || change.op === 'untick' ? targetOf(change) : []));
    const items = [...new Set(ids)].flatMap((id) => tx.items.get(id) ?? []).filter(({ row }) => isOpen(row));
    keepPrivately(tx, items);
    // Dropping the phone's ticks lets the reply's row stand. A refused untick would otherwise be merged into it.
    for (const item of items) tx.items.set(item.row.id, { ...item, row: { ...item.row, ticks: [] } });
    tx.notices.push({ kind: 'refused', code, kept: items.map(({ row }) => row.fields.name) });
  }
}

/** Applies a reply, moves the cursor and trims the queue. Resolves to false if the request has to be made again. */
export async function applyReply(tx: Transaction, exchange: Exchange): Promise<boolean> {
  const { notebookId, reply, granted } = exchange;
  // The request was made before Clear, with a token that is about to go.
  if (tx.device.isClearing) throw new Problem('offline');
  const notebook = tx.notebooks.get(notebookId);
  if (!notebook || !isInOrder(notebook.cursor, exchange)) return false;
  const heldIds = notebook.shares.map(({ id }) => id);
  const coveredBefore = shareIdsOf(notebook.cursor);
  const coveredAnew = shareIdsOf(reply.cursor).filter((id) => !coveredBefore.includes(id));
  if (!granted && coveredAnew.some((id) => !heldIds.includes(id))) return false;

  // The server has refused any pushed change to the missing shares. The reply is dropped, so that those stay queued.
  const missing = Object.entries(reply.missing ?? {}).filter(([id]) => heldIds.includes(id));
  if (missing.length > 0) {
    const cursor = cursorWithout(
      notebook.cursor,
      missing.map(([id]) => id),
    );
    tx.notebooks.set(notebookId, { ...notebook, cursor });
    for (const [shareId, denial] of missing) await deny(tx, shareId, denial);
    return false;
  }

  // A share that is back after being denied is treated like a restore: either side may lack the other's changes.
  const mayHaveLostRows = reply.reset || (coveredAnew.length > 0 && heldIds.some((id) => !coveredBefore.includes(id)));
  if (mayHaveLostRows) await uploadEverything(tx, notebookId);
  noteServer(tx, exchange);
  noteShares(tx, notebook, exchange, mayHaveLostRows);
  if (granted && notebook.kind === 'own') uploadNewlyShared(tx, notebookId, scopeOf(notebook.shares));

  const results = 'results' in reply ? reply.results : [];
  const pushed = exchange.pushed?.slice(0, results.length) ?? [];
  finishPush(tx, pushed, results);
  await applyRows(
    tx,
    notebookId,
    reply,
    pushed.map(({ change }) => change),
  );

  // Only an owner is sent stopped shares. This reply had their final state, so their lists can now become private.
  const stopped = reply.shares?.filter((share) => share.stopped).map(({ id }) => id) ?? [];
  if (stopped.length > 0) await endShares(tx, notebookId, stopped, 'stopped');
  if (reply.stores.length > 0) await endStorelessShares(tx, notebookId);
  return true;
}
