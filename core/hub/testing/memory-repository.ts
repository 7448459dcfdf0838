import { SerialQueue } from '../../model/serial-queue';
import type { ItemRecord, NotebookRecord, NotebookWriter, Repository, ShareRecord, StoreRecord } from '../types';

interface Tables {
  notebook: NotebookRecord | null;
  shares: Map<string, ShareRecord>;
  stores: Map<string, StoreRecord>;
  items: Map<string, ItemRecord>;
}

/** Tables are replaced and never changed once committed, so a copy of the outer map is a backup. */
export type Backup = ReadonlyMap<string, Tables>;

function copyOf(tables?: Tables): Tables {
  return {
    notebook: tables?.notebook ?? null,
    shares: new Map(tables?.shares),
    stores: new Map(tables?.stores),
    items: new Map(tables?.items),
  };
}

function writerOn(tables: Tables, epoch: string): NotebookWriter {
  const { shares, stores, items } = tables;
  const openIn = (storeIds: readonly (string | null)[] | null) =>
    [...items.values()].filter((item) => item.isOpen && (!storeIds || storeIds.includes(item.storeId)));
  return {
    head: async () => ({ epoch, notebook: tables.notebook, shares: [...shares.values()] }),
    storesSince: async (version) => [...stores.values()].filter((store) => store.version > version),
    itemsSince: async (version) => [...items.values()].filter((item) => item.version > version),
    itemsById: async (ids) => ids.flatMap((id) => items.get(id) ?? []),
    openItemData: async (storeIds) =>
      openIn(storeIds)
        .map((item) => item.data)
        .join(),
    countOpenItems: async (storeId) => openIn(storeId === null ? null : [storeId]).length,
    putNotebook: async (notebook) => void (tables.notebook = notebook),
    putShare: async (share) => void shares.set(share.id, share),
    putStores: async (records) => records.forEach((store) => stores.set(store.id, store)),
    putItems: async (records) => records.forEach((item) => items.set(item.id, item)),
    deleteShare: async (shareId) => void shares.delete(shareId),
    deleteStores: async (ids) => ids.forEach((id) => stores.delete(id)),
    deleteItems: async (ids) => ids.forEach((id) => items.delete(id)),
    async itemBatch(version, count) {
      const later = [...items.values()].filter((item) => item.version > version).sort((a, b) => a.version - b.version);
      return later.filter((item) => item.version <= (later[count - 1]?.version ?? Infinity));
    },
    deleteNotebook: async () => void (tables.notebook = null),
  };
}

export class MemoryRepository implements Repository {
  private notebooks = new Map<string, Tables>();
  private epoch = '';
  private readonly writes = new SerialQueue();

  async startEpoch(epoch: string): Promise<void> {
    this.epoch = epoch;
  }

  async notebookIdOf(shareId: string): Promise<string | null> {
    return [...this.notebooks].find(([, tables]) => tables.shares.has(shareId))?.[0] ?? null;
  }

  async sharesWithoutMembers() {
    return [...this.notebooks].flatMap(([notebookId, { shares }]) =>
      [...shares.values()].filter(({ members }) => members.length === 0).map(({ id }) => ({ notebookId, shareId: id })),
    );
  }

  read<Result>(notebookId: string, work: (notebook: NotebookWriter) => Promise<Result>): Promise<Result> {
    return work(writerOn(this.notebooks.get(notebookId) ?? copyOf(), this.epoch));
  }

  write<Result>(notebookId: string, work: (notebook: NotebookWriter) => Promise<Result>): Promise<Result> {
    return this.writes.run(async () => {
      const tables = copyOf(this.notebooks.get(notebookId));
      const result = await work(writerOn(tables, this.epoch));
      if (tables.notebook) this.notebooks.set(notebookId, tables);
      else this.notebooks.delete(notebookId);
      return result;
    });
  }

  backup(): Backup {
    return new Map(this.notebooks);
  }

  restore(backup: Backup): void {
    this.notebooks = new Map(backup);
  }

  /** Everything stored, as text to search. */
  dump(): string {
    return JSON.stringify([...this.notebooks], (_key, value) => (value instanceof Map ? [...value.values()] : value));
  }
}
