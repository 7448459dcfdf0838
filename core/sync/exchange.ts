import type { NotebookRecord } from '../storage/records';
import type { Changes } from '../wire/types';
import { absorb, type Exchange } from './absorb';
import type { Draft } from './draft';
import { endShares } from './ending';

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
  draft: Draft,
  route: Route,
  reply: Changes | null,
  pushed?: Exchange['pushed'],
): Promise<void> {
  const { notebookId, shareId, since } = route;
  if (reply) await absorb(draft, { notebookId, since, reply, pushed });
  else if (draft.notebooks.get(notebookId)?.cursor === since) await endShares(draft, notebookId, [shareId], 'ended');
}
