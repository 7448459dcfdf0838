import { QueryClient, QueryObserver } from '@tanstack/react-query';
import type { Outline, Replica } from '../../core/replica';
import type { Presence } from '../presence/types';

const WAIT_SECONDS = 5;
const FIRST_RETRY_MS = 500;

/** Keeps one long poll going for each shared notebook while the app is in front. Returns a function that stops it. */
export function startPolling(replica: Replica, presence: Presence): () => void {
  const client = new QueryClient();
  const polls = new Map<string, () => void>();

  function poll(notebookId: string): () => void {
    const observer = new QueryObserver(client, {
      queryKey: ['changes', notebookId],
      queryFn: async ({ signal }) => (await replica.pull(notebookId, { wait: WAIT_SECONDS, signal }), null),
      refetchInterval: (query) => query.state.fetchStatus === 'idle' && 1,
      retry: true,
      retryDelay: (failures) => Math.min(FIRST_RETRY_MS * 2 ** failures, WAIT_SECONDS * 1000),
      // A home server can be in reach when the system reports no internet.
      networkMode: 'always',
      gcTime: 0,
    });
    return observer.subscribe(() => {});
  }

  function keepOnly(notebookIds: readonly string[]): void {
    for (const [id, stop] of polls) {
      if (notebookIds.includes(id)) continue;
      stop();
      polls.delete(id);
    }
    for (const id of notebookIds) if (!polls.has(id)) polls.set(id, poll(id));
  }

  function follow({ shares }: Outline): void {
    keepOnly(presence.inFront() ? shares.map((share) => share.notebookId) : []);
  }

  function restart(): void {
    keepOnly([]);
    client.clear();
    follow(replica.snapshot().outline);
    void replica.flush();
  }

  const stops = [
    replica.subscribe(({ outline }) => outline && follow(outline)),
    presence.onFrontChange(restart),
    presence.onReconnect(restart),
    () => keepOnly([]),
  ];
  restart();
  return () => stops.forEach((stop) => stop());
}
