import { lineKey } from '../model/line';
import { isLive } from '../model/rows';
import type { PreviewReply } from '../wire/types';
import { isOwner } from './access';
import { readBatches, readItem, readStore } from './records';
import { displayName } from './reply';
import type { NotebookReader, ShareRecord } from './repository';

/** Reads a notebook once, and resolves to a function that sums up any of its shares as an invite shows it. */
export async function readPreviews(reader: NotebookReader): Promise<(share: ShareRecord) => PreviewReply> {
  const stores = (await reader.storesSince(0))
    .map((record) => readStore(record).row)
    .filter(isLive)
    .sort((a, b) => a.fields.position - b.fields.position || a.createdAt - b.createdAt);
  const liveIds = new Set<string | null>(stores.map(({ id }) => id));

  // Rows of one place and name are one line, and those of a deleted store are on All.
  const storeOfLine = new Map<string, string | null>();
  for await (const records of readBatches(reader, { after: 0, onlyOpen: true })) {
    for (const record of records) {
      const storeId = liveIds.has(record.storeId) ? record.storeId : null;
      storeOfLine.set(lineKey({ notebookId: '', storeId }, readItem(record).row.fields.name), storeId);
    }
  }

  return ({ storeId, members }) => {
    const isCovered = (id: string | null): boolean => storeId === null || id === storeId;
    const storeNames = stores.filter(({ id }) => isCovered(id)).map(({ fields }) => fields.name);
    return {
      storeName: storeId === null ? null : (storeNames[0] ?? null),
      storeNames,
      ownerName: members.filter(isOwner).map(displayName).join(),
      itemCount: [...storeOfLine.values()].filter(isCovered).length,
    };
  };
}
