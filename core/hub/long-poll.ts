import type { Changes } from '../wire/types';
import type { Unsent } from './reply-text';
import type { HubParts } from './types';

function hasNews(changes: Unsent<Changes>): boolean {
  return changes.shares !== null || changes.stores.length > 0 || changes.itemsJson !== '';
}

/** Reads, and reads again at each wake-up, until there is something to tell or the time is up. */
export async function longPoll(
  { wakeups, clock }: HubParts,
  poll: { notebookId: string; seconds: number; signal?: AbortSignal },
  read: () => Promise<Unsent<Changes>>,
): Promise<Unsent<Changes>> {
  if (poll.seconds === 0 || poll.signal?.aborted) return read();

  let isStale = false;
  let isOver = false;
  let resume = (): void => {};
  const end = (): void => {
    isOver = true;
    resume();
  };
  // Listening starts before the first read, so that no commit can fall between the two.
  const stopListening = wakeups.listen(poll.notebookId, () => {
    isStale = true;
    resume();
  });
  const cancelTimer = clock.after(poll.seconds * 1000, end);
  poll.signal?.addEventListener('abort', end);
  try {
    for (;;) {
      isStale = false;
      const changes = await read();
      if (hasNews(changes)) return changes;
      if (!isStale && !isOver) await new Promise<void>((resolve) => (resume = resolve));
      if (isOver) return { ...changes, now: clock.now() };
    }
  } finally {
    stopListening();
    cancelTimer();
    poll.signal?.removeEventListener('abort', end);
  }
}
