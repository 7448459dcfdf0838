import type { Clock } from '../model/ports';
import { parseCursor } from '../wire/cursor';
import { accessTo, requireShare, type ShareRequest } from './access';
import { buildReply, knownPage, readPage, type Outgoing } from './reply';
import type { Commit, Head, Repository } from './repository';

// A pull waits for news, and a write to its notebook wakes it.

type Wake = (commit?: Commit) => void;

/** Wakes long polls. A lost wake-up only delays a change until the next poll. */
export interface Wakeups {
  /** Called after a write, and never throws. It reaches every process, but only this one's listeners get `commit`. */
  notify(notebookId: string, commit?: Commit): void;
  /** Returns a function that stops listening. */
  listen(notebookId: string, wake: Wake): () => void;
}

/** Wake-ups within one process. */
export function localWakeups(): Wakeups {
  const listeners = new Map<string, Set<Wake>>();
  return {
    notify(notebookId, commit) {
      for (const wake of [...(listeners.get(notebookId) ?? [])]) wake(commit);
    },
    listen(notebookId, wake) {
      const waiting = listeners.get(notebookId) ?? new Set();
      listeners.set(notebookId, waiting.add(wake));
      return () => {
        if (waiting.delete(wake) && waiting.size === 0) listeners.delete(notebookId);
      };
    },
  };
}

interface Parts {
  repository: Repository;
  wakeups: Wakeups;
  clock: Clock;
}

interface Pull extends ShareRequest {
  notebookId: string;
  /** Seconds to wait for news. */
  wait: number;
  signal?: AbortSignal;
}

function hasNews({ shares, stores, itemsJson, more }: Outgoing): boolean {
  return shares !== null || stores.length > 0 || itemsJson.length > 0 || more === true;
}

/** Nearly every poll is up to date, or lacks only the push that woke it. Those are answered without reading a row. */
async function readOnce({ repository, clock }: Parts, pull: Pull, latest?: Commit): Promise<Outgoing> {
  const admit = (stored: Head) => {
    const { head } = requireShare(stored, pull);
    return { head, access: accessTo(head, head.notebook, pull) };
  };
  // A late wake-up carries an older version than the cursor, which would look like a restore, so it is not used.
  const isNext = latest && latest.head.notebook.version - 1 === parseCursor(pull.since ?? '')?.version;
  const commit = isNext ? latest : undefined;
  const known = admit(commit?.head ?? (await repository.head(pull.notebookId)));
  const page = knownPage(known.head, known.access, commit);
  if (page) return buildReply(known.head, known.access, page, clock.now());

  return repository.read(pull.notebookId, async (reader) => {
    const { head, access } = admit(await reader.head());
    return buildReply(head, access, await readPage(reader, head, access), clock.now());
  });
}

/** Reads, and reads again at each wake-up, until there is something to tell or the time is up. */
export async function answerPull(parts: Parts, pull: Pull): Promise<Outgoing> {
  const { notebookId, wait, signal } = pull;
  if (wait === 0 || signal?.aborted) return readOnce(parts, pull);

  let isStale = false;
  let isOver = false;
  let latest: Commit | undefined;
  let resume = (): void => {};
  const end = (): void => {
    isOver = true;
    resume();
  };
  // Listening starts before the first read, so that no commit can fall between the two.
  const stopListening = parts.wakeups.listen(notebookId, (commit) => {
    // After a second wake-up the caller lacks more than one commit, so the rows have to be read.
    latest = isStale ? undefined : commit;
    isStale = true;
    resume();
  });
  const cancelTimer = parts.clock.after(wait * 1000, end);
  signal?.addEventListener('abort', end);
  try {
    for (;;) {
      isStale = false;
      const reply = await readOnce(parts, pull, latest);
      if (hasNews(reply)) return reply;
      if (!isStale && !isOver) await new Promise<void>((resolve) => (resume = resolve));
      if (isOver) return { ...reply, now: parts.clock.now() };
    }
  } finally {
    stopListening();
    cancelTimer();
    signal?.removeEventListener('abort', end);
  }
}
