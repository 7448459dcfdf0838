import { adoptToken, resetDevice } from '../../local/device';
import { hiddenIds, ownsShare } from '../../local/places';
import type { RecentNames } from '../../local/recent-names';
import type { Exit } from '../../local/records';
import { wipeDeletedText } from '../../local/storage';
import type { Transaction } from '../../local/transaction';
import type { Clock, Identity } from '../../model/ports';
import { isItemChange, markDeleted, targetOf } from '../../model/reducer';
import { isStub, stubOf } from '../../model/rows';
import { recordExit } from '../exits';
import { RetriedTask } from '../retried-task';
import type { Sharing } from './context';
import { dismissRecovery } from './recover';

/** Empties the phone, keeping only what it takes to end its shares: their ids, and unsent ticks and deletes as ids. */
async function clearDevice(tx: Transaction): Promise<void> {
  const { fingerprint, mayHaveLostShares } = tx.device;
  const hidden = hiddenIds(tx);
  const queued = tx.queue.values().flatMap(({ change }) => (isItemChange(change) ? targetOf(change) : []));
  const unsentIds = [...new Set([...queued, ...hidden])];
  await tx.loadItems(unsentIds);
  const unsent = unsentIds.flatMap((id) => tx.items.get(id) ?? []).filter(({ isShared }) => isShared);

  const exits: Omit<Exit, 'at'>[] = tx.exits
    .values()
    .filter(({ isDue }) => isDue)
    .map((exit) => ({ ...exit, secret: undefined, rows: exit.rows?.filter(isStub) }));
  for (const { id: notebookId, cursor, shares } of tx.notebooks.values()) {
    const rows = unsent
      .filter((item) => item.notebookId === notebookId)
      .map(({ row }) => stubOf(hidden.has(row.id) ? markDeleted(row) : row))
      .filter(({ ticks, deleted }) => deleted || ticks.length > 0);
    const exit = { notebookId, rows, since: rows.length > 0 ? null : cursor, isDue: true };
    for (const share of shares)
      exits.push({ ...exit, shareId: share.id, kind: ownsShare(tx, share) ? 'stop' : 'leave' });
  }

  resetDevice(tx, fingerprint);
  tx.device = { ...tx.device, mayHaveLostShares, isClearing: true };
  for (const exit of exits) recordExit(tx, exit);
}

/**
 * Clear local data: the lists go at once, the shares end when the server is in reach, and then the token is replaced.
 */
export class Clearing {
  private readonly task: RetriedTask;

  constructor(
    private readonly parts: Pick<Sharing, 'db' | 'api' | 'exits'> & {
      names: RecentNames;
      identity: Identity;
      clock: Clock;
    },
  ) {
    this.task = new RetriedTask(parts.clock, () => this.finish());
  }

  async clear(): Promise<void> {
    const { db, api } = this.parts;
    await db.transact(clearDevice);
    api.abortAll();
    await this.wipeFile();
    if (!this.needsServer()) await this.task.runNow().catch(() => {});
  }

  /** Called at the start and after each commit, while a Clear is unfinished. */
  resume(): void {
    this.task.start();
  }

  /** Finishes an earlier Clear now, so that no new share is made with the token that it is about to replace. */
  async tokenIsReady(): Promise<void> {
    const { db, exits } = this.parts;
    if (!db.read().device.isClearing) return;
    await this.task.runNow();
    await exits.sendNow(() => true);
    // Any exit that is left is for a share that the server does not know. It is dropped, so the person can share again.
    await db.transact((tx) => tx.device.isClearing && tx.exits.clear());
    await this.task.runNow();
  }

  async wipeFile(): Promise<void> {
    await this.parts.names.save();
    await this.parts.db.withSql(wipeDeletedText);
  }

  close(): void {
    this.task.close();
  }

  private needsServer(): boolean {
    const { device, exits } = this.parts.db.read();
    return device.mayHaveLostShares || exits.values().some(({ isDue }) => isDue);
  }

  private async finish(): Promise<void> {
    const { db, identity } = this.parts;
    const { isClearing, mayHaveLostShares } = db.read().device;
    if (!isClearing) return;
    if (mayHaveLostShares) await this.endLostShares();
    if (this.needsServer()) return;
    // A restart repeats the wipe only while `isClearing` is set, so the wipe must succeed before that is cleared.
    await this.wipeFile();
    const fingerprint = await identity.replace();
    await db.transact((tx) => adoptToken(tx, fingerprint));
  }

  /** Once the token is gone, nobody could end the shares that it held before this database was made. */
  private async endLostShares(): Promise<void> {
    const { shares } = await this.parts.api.list();
    await this.parts.db.transact((tx) => {
      for (const { id: shareId, notebookId, role } of shares) {
        recordExit(tx, { shareId, notebookId, kind: role === 'owner' ? 'stop' : 'leave', since: null, isDue: true });
      }
      dismissRecovery(tx);
    });
  }
}
