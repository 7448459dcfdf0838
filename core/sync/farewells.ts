import type { Change } from '../model/changes';
import { packItem } from '../model/packed';
import { stubOf } from '../model/rows';
import type { Farewell } from '../storage/records';
import type { Api } from './api';
import { batchLength } from './batches';
import type { Draft } from './draft';
import type { Ledger } from './ledger';
import { Problem } from './problem';

const MEMORY_MS = 365 * 24 * 3600 * 1000;

export function noteFarewell(draft: Draft, farewell: Omit<Farewell, 'at'>): void {
  draft.farewells.set(farewell.shareId, { ...farewell, at: draft.now() });
}

export function dueFarewells(draft: Draft): Farewell[] {
  return draft.farewells.values().filter(({ isDue }) => isDue);
}

/** For a server that may have been restored from a backup in which these shares still stand. */
export function repeatFarewells(draft: Draft): void {
  for (const farewell of draft.farewells.values()) {
    if (!farewell.isDue && draft.now() - farewell.at > MEMORY_MS) draft.farewells.delete(farewell.shareId);
    else draft.farewells.set(farewell.shareId, { ...farewell, isDue: true });
  }
}

/** Resolves to the cursor that they led to, or null if the phone has no such share. */
async function sendMarks(ledger: Ledger, api: Api, { shareId, notebookId }: Farewell): Promise<string | null> {
  let reply = await api.pull(shareId, null, 0);
  if (!reply) return null;
  const rows = await ledger.transact((draft) => draft.recallShared(notebookId));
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
async function leave(ledger: Ledger, api: Api, farewell: Farewell): Promise<void> {
  const { shareId, since } = farewell;
  if (since && (await api.leave(shareId, since))) return;
  const cursor = await sendMarks(ledger, api, farewell);
  if (cursor && !(await api.leave(shareId, cursor))) throw new Problem('offline');
}

export async function sayFarewell(ledger: Ledger, api: Api, shareId: string): Promise<void> {
  const farewell = ledger.read().farewells.get(shareId);
  if (!farewell?.isDue) return;
  await (farewell.kind === 'stop' ? api.erase(shareId) : leave(ledger, api, farewell));
  await ledger.transact((draft) => {
    // If it was set again meanwhile, the server has been restarted, and must hear it again.
    if (draft.farewells.get(shareId) === farewell) draft.farewells.set(shareId, { ...farewell, isDue: false });
  });
}
