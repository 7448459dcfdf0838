import type { Clock } from '../model/ports';
import { ERASED, isStub, stubOf } from '../model/rows';
import { covers, scopeOf, type Scope } from '../model/scope';
import { wasWithin } from './access';
import { saveShare } from './membership';
import { nextVersion, readBatch, readItem, writeItem } from './records';
import type { ExistingHead, ItemRecord, NotebookWriter, Repository, ShareRecord } from './repository';

const RETRY_MS = 60_000;

interface Parts {
  repository: Repository;
  clock: Clock;
  onBackgroundError(error: unknown): void;
}

/** The version up to which items have been erased, or null when all are. */
type Progress = number | null;

export function isBeingErased(share: ShareRecord): boolean {
  return share.members.length === 0;
}

function scopeLeft({ shares }: ExistingHead): Scope {
  return scopeOf(shares.filter((share) => !isBeingErased(share)));
}

async function eraseItems(writer: NotebookWriter, head: ExistingHead, records: readonly ItemRecord[]): Promise<void> {
  const scope = scopeLeft(head);
  const outside = records.filter(({ storeId }) => !covers(scope, storeId));
  if (outside.length === 0) return;
  // An item that came from a store that is still shared leaves a stub, so that its members learn that it is gone.
  const kept =
    scope.size === 0 ? [] : outside.map((record) => readItem(record).row).filter((row) => wasWithin(scope, row));
  const keptIds = new Set(kept.map(({ id }) => id));
  const goneIds = outside.map(({ id }) => id).filter((id) => !keptIds.has(id));
  // An existing stub holds ticks whose item is yet to be restored. Marking it deleted would delete that item.
  const stubs = kept
    .filter((row) => !isStub(row))
    .map((row) => ({ ...stubOf(row, ERASED), deleted: true, formerStoreIds: row.formerStoreIds }));

  const notebook = stubs.length > 0 ? nextVersion(head, { roster: false }) : head.notebook;
  await writer.putNotebook({ ...notebook, itemRows: notebook.itemRows - goneIds.length });
  await writer.deleteItems(goneIds);
  await writer.putItems(stubs.map((row) => writeItem({ row }, notebook.version)));
}

async function eraseBatch(
  writer: NotebookWriter,
  head: ExistingHead,
  shareId: string,
  after: number,
): Promise<Progress> {
  if (!scopeLeft(head).has(null)) {
    const { items, next } = await readBatch(writer, { after, onlyOpen: false });
    await eraseItems(writer, head, items);
    if (next !== null) return next;
  }
  await writer.deleteShare(shareId);
  if (head.shares.length === 1) await writer.deleteNotebook();
  return null;
}

/**
 * Forgets a share's members at once, and then, a batch at a time, every row that no other share covers. The share's
 * record goes last, so a restart finds what is left to do.
 */
export class Eraser {
  private readonly running = new Set<Promise<void>>();
  private readonly cancelRetries = new Set<() => void>();
  private isClosed = false;

  constructor(private readonly parts: Parts) {}

  /** Runs the first batch within the request's own write. A short history needs no more. */
  async begin(writer: NotebookWriter, before: ExistingHead, share: ShareRecord): Promise<Progress> {
    const head = await saveShare(writer, before, { ...share, stopped: true, members: [] });
    const scope = scopeLeft(head);
    await writer.deleteStores((await writer.storesSince(0)).map(({ id }) => id).filter((id) => !covers(scope, id)));
    return eraseBatch(writer, head, share.id, 0);
  }

  async finish(notebookId: string, shareId: string, from: Progress = 0): Promise<void> {
    const { repository } = this.parts;
    let progress = from;
    while (progress !== null) {
      const after = progress;
      progress = await repository.write(notebookId, async (writer) => {
        const { notebook, ...head } = await writer.head();
        const isLeft = notebook && head.shares.some((share) => share.id === shareId && isBeingErased(share));
        return isLeft ? eraseBatch(writer, { ...head, notebook }, shareId, after) : null;
      });
    }
    await repository.scrub();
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
