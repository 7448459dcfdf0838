import { ERASED, isStub, stubOf } from '../model/rows';
import { covers, scopeOf, type Scope } from '../model/scope';
import { isErased, nextVersion, type ExistingHead } from './access';
import { saveShare } from './membership';
import { readItem, wasWithin, writeItem } from './records';
import type { HubParts, ItemRecord, NotebookWriter, ShareRecord } from './types';

/** Few enough that other requests hardly wait for a batch. */
const BATCH_ROWS = 250;
const RETRY_MS = 60_000;

/** The version up to which items have been erased, or null when all are. */
type Progress = number | null;

function scopeLeft({ shares }: ExistingHead): Scope {
  return scopeOf(shares.filter((share) => !isErased(share)));
}

async function eraseItems(writer: NotebookWriter, head: ExistingHead, records: readonly ItemRecord[]): Promise<void> {
  const scope = scopeLeft(head);
  const outside = records.filter(({ storeId }) => !covers(scope, storeId));
  // A member who has not yet heard that an item left their store still has to, so that much of it stays.
  const awaited =
    scope.size === 0 ? [] : outside.map((record) => readItem(record).row).filter((row) => wasWithin(scope, row));
  const awaitedIds = new Set(awaited.map(({ id }) => id));
  await writer.deleteItems(outside.map(({ id }) => id).filter((id) => !awaitedIds.has(id)));

  // Marks that wait for their item after a restore are a stub already, and must not delete it when it comes.
  const stubs = awaited
    .filter((row) => !isStub(row))
    .map((row) => ({ ...stubOf(row, ERASED), deleted: true, formerStoreIds: row.formerStoreIds }));
  if (stubs.length === 0) return;
  const notebook = nextVersion(head, { roster: false });
  await writer.putNotebook(notebook);
  await writer.putItems(stubs.map((row) => writeItem({ row, notes: {} }, notebook.version)));
}

async function eraseBatch(
  writer: NotebookWriter,
  head: ExistingHead,
  shareId: string,
  after: number,
): Promise<Progress> {
  const records = scopeLeft(head).has(null) ? [] : await writer.itemBatch(after, BATCH_ROWS);
  await eraseItems(writer, head, records);
  if (records.length >= BATCH_ROWS) return Math.max(...records.map(({ version }) => version));
  await (head.shares.length === 1 ? writer.deleteNotebook() : writer.deleteShare(shareId));
  return null;
}

/**
 * Forgets a share at once, and then, a batch at a time, every row that no other share covers. The share's record goes
 * last, so a restart finds what is left to do.
 */
export class Eraser {
  private readonly running = new Set<Promise<void>>();
  private readonly cancelRetries = new Set<() => void>();
  private isClosed = false;

  constructor(private readonly parts: HubParts) {}

  /** Within the request's own write, which is all that a short history takes. */
  async begin(writer: NotebookWriter, before: ExistingHead, share: ShareRecord): Promise<Progress> {
    const head = await saveShare(writer, before, { ...share, stopped: true, members: [] });
    const scope = scopeLeft(head);
    await writer.deleteStores((await writer.storesSince(0)).map(({ id }) => id).filter((id) => !covers(scope, id)));
    return eraseBatch(writer, head, share.id, 0);
  }

  async finish(notebookId: string, shareId: string, from: Progress = 0): Promise<void> {
    let progress = from;
    while (progress !== null) {
      const after = progress;
      progress = await this.parts.repository.write(notebookId, async (writer) => {
        const { notebook, ...head } = await writer.head();
        const isLeft = notebook && head.shares.some((share) => share.id === shareId && isErased(share));
        return isLeft ? eraseBatch(writer, { ...head, notebook }, shareId, after) : null;
      });
    }
  }

  finishInBackground(notebookId: string, shareId: string, from?: Progress): void {
    const run = this.finish(notebookId, shareId, from)
      .catch((error: unknown) => {
        this.parts.onBackgroundError(error);
        this.retryLater(notebookId, shareId);
      })
      .finally(() => this.running.delete(run));
    this.running.add(run);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    for (const cancel of this.cancelRetries) cancel();
    await Promise.all(this.running);
  }

  private retryLater(notebookId: string, shareId: string): void {
    if (this.isClosed) return;
    const cancel = this.parts.clock.after(RETRY_MS, () => {
      this.cancelRetries.delete(cancel);
      this.finishInBackground(notebookId, shareId);
    });
    this.cancelRetries.add(cancel);
  }
}
