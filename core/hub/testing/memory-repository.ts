import { SerialQueue } from '../../model/collections';
import type {
  Head,
  ItemRecord,
  NotebookRecord,
  NotebookWriter,
  Repository,
  ShareRecord,
  StoreRecord,
} from '../repository';

interface Tables {
  notebook: NotebookRecord | null;
  shares: Map<string, ShareRecord>;
  stores: Map<string, StoreRecord>;
  items: Map<string, ItemRecord>;
  /** These outlive the notebook. */
  stoppedShareIds: readonly string[];
}

/** Tables are replaced and never changed once committed, so a copy of the outer map is a backup. */
export type Backup = ReadonlyMap<string, Tables>;

function copyOf(tables?: Tables): Tables {
  return {
    notebook: tables?.notebook ?? null,
    shares: new Map(tables?.shares),
    stores: new Map(tables?.stores),
    items: new Map(tables?.items),
    stoppedShareIds: tables?.stoppedShareIds ?? [],
  };
}

function writerOn(tables: Tables, epoch: string, isFull = false): NotebookWriter {
  const { shares, stores, items } = tables;
  return {
    head: async () => ({ epoch, notebook: tables.notebook, shares: [...shares.values()] }),
    storesSince: async (version) => [...stores.values()].filter((store) => store.version > version),
    items: async ({ after, onlyOpen, storeIds = [], limit }) =>
      [...items.values()]
        .filter((item) => item.version > after && (item.isOpen || !onlyOpen))
        .filter((item) => storeIds.length === 0 || storeIds.some((id) => id === item.storeId))
        .sort((a, b) => a.version - b.version)
        .slice(0, limit),
    itemsById: async (ids) => ids.flatMap((id) => items.get(id) ?? []),
    countOpenItems: async () => [...items.values()].filter((item) => item.isOpen).length,
    isServerFull: async () => isFull,
    putNotebook: async (notebook) => void (tables.notebook = notebook),
    putShare: async (share) => void shares.set(share.id, share),
    putStores: async (records) => records.forEach((store) => stores.set(store.id, store)),
    putItems: async (records) => records.forEach((item) => items.set(item.id, item)),
    async deleteShare(shareId) {
      shares.delete(shareId);
      tables.stoppedShareIds = [...tables.stoppedShareIds, shareId];
    },
    deleteStores: async (ids) => ids.forEach((id) => stores.delete(id)),
    deleteItems: async (ids) => ids.forEach((id) => items.delete(id)),
    deleteNotebook: async () => void (tables.notebook = null),
  };
}

export class MemoryRepository implements Repository {
  /** Set by a test, to stand for a database at its limit. */
  isFull = false;
  private notebooks = new Map<string, Tables>();
  private epoch = '';
  private readonly writes = new SerialQueue();

  async startEpoch(epoch: string): Promise<void> {
    this.epoch = epoch;
  }

  async notebookIdOf(shareId: string): Promise<string | null> {
    return [...this.notebooks].find(([, tables]) => tables.shares.has(shareId))?.[0] ?? null;
  }

  async notebookIdsHeldBy(tokenHash: string): Promise<string[]> {
    const isHeld = ({ members }: ShareRecord) => members.some((member) => member.tokenHash === tokenHash);
    return [...this.notebooks].filter(([, { shares }]) => [...shares.values()].some(isHeld)).map(([id]) => id);
  }

  async stoppedAmong(shareIds: readonly string[]): Promise<string[]> {
    return [...this.notebooks.values()]
      .flatMap((tables) => tables.stoppedShareIds)
      .filter((id) => shareIds.includes(id));
  }

  async sharesWithoutMembers() {
    return [...this.notebooks].flatMap(([notebookId, { shares }]) =>
      [...shares.values()].filter(({ members }) => members.length === 0).map(({ id }) => ({ notebookId, shareId: id })),
    );
  }

  head(notebookId: string): Promise<Head> {
    return this.read(notebookId, (notebook) => notebook.head());
  }

  read<Result>(notebookId: string, work: (notebook: NotebookWriter) => Promise<Result>): Promise<Result> {
    return work(writerOn(this.notebooks.get(notebookId) ?? copyOf(), this.epoch));
  }

  write<Result>(notebookId: string, work: (notebook: NotebookWriter) => Promise<Result>): Promise<Result> {
    return this.writes.run(async () => {
      const tables = copyOf(this.notebooks.get(notebookId));
      const result = await work(writerOn(tables, this.epoch, this.isFull));
      this.notebooks.set(notebookId, tables);
      return result;
    });
  }

  async scrub(): Promise<void> {}

  backup(): Backup {
    return new Map(this.notebooks);
  }

  restore(backup: Backup): void {
    this.notebooks = new Map(backup);
  }

  /** Everything stored but the ids of erased notebooks' shares, as text to search. */
  dump(): string {
    const existing = [...this.notebooks].filter(
      ([, { notebook, stores, items }]) => notebook || stores.size + items.size > 0,
    );
    return JSON.stringify(existing, (_key, value) => (value instanceof Map ? [...value.values()] : value));
  }
}
