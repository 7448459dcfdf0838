import type { Database } from '../local/database';
import type { Exit } from '../local/records';
import type { Transaction } from '../local/transaction';
import type { Change } from '../model/changes';
import { packItem } from '../model/packed';
import { Problem } from '../model/problem';
import { stubOf } from '../model/rows';
import { batchLength, type Api } from './api';

const MEMORY_MS = 365 * 24 * 3600 * 1000;

export function recordExit(tx: Transaction, exit: Omit<Exit, 'at'>): void {
  tx.exits.set(exit.shareId, { ...exit, at: tx.now() });
}

export function dueExits(tx: Transaction): Exit[] {
  return tx.exits.values().filter(({ isDue }) => isDue);
}

/** For a server that may have been restored from a backup in which these shares still stand. */
export function repeatExits(tx: Transaction): void {
  for (const exit of tx.exits.values()) {
    if (!exit.isDue && tx.now() - exit.at > MEMORY_MS) tx.exits.delete(exit.shareId);
    else tx.exits.set(exit.shareId, { ...exit, isDue: true });
  }
}

/** Resolves to the cursor that they led to, or null if the phone has no such share. */
async function sendMarks(db: Database, api: Api, { shareId, notebookId }: Exit): Promise<string | null> {
  let reply = await api.pull(shareId, null, 0);
  if (!reply) return null;
  const rows = await db.transact((tx) => tx.loadSharedItems(notebookId));
  const marks = rows
    .filter(({ ticks, deleted }) => deleted || ticks.length > 0)
    .map((row): Change => ({ op: 'restore-item', item: packItem(stubOf(row)) }));
  while (reply && marks.length > 0) {
    reply = await api.push(shareId, reply.cursor, marks.splice(0, batchLength(marks)));
    if (reply?.reset) throw new Problem('offline');
  }
  return reply?.cursor ?? null;
}

/** A restored server may hear of this phone's ticks from nobody else, since an owner who shares nothing is silent. */
async function leave(db: Database, api: Api, exit: Exit): Promise<void> {
  const { shareId, since } = exit;
  if (since && (await api.leave(shareId, since))) return;
  const cursor = await sendMarks(db, api, exit);
  if (cursor && !(await api.leave(shareId, cursor))) throw new Problem('offline');
}

export async function sendExit(db: Database, api: Api, shareId: string): Promise<void> {
  const exit = db.read().exits.get(shareId);
  if (!exit?.isDue) return;
  await (exit.kind === 'stop' ? api.erase(shareId) : leave(db, api, exit));
  await db.transact((tx) => {
    // If it was set again meanwhile, the server has been restarted, and must hear it again.
    if (tx.exits.get(shareId) === exit) tx.exits.set(shareId, { ...exit, isDue: false });
  });
}
