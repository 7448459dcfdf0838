import type { Clock } from '../model/ports';
import { parseCursor } from '../wire/cursor';
import { accessTo, requireShare, type ShareRequest } from './access';
import { knownPage, readPage } from './pages';
import { buildReply, type Outgoing } from './reply';
import type { Commit, Head, Repository } from './repository';
import type { Wakeups } from './wakeups';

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

/** Nearly every poll lacks nothing, or only the push that woke it. Neither opens a transaction or reads a row. */
async function readOnce({ repository, clock }: Parts, pull: Pull, latest?: Commit): Promise<Outgoing> {
  const admit = (stored: Head) => {
    const { head } = requireShare(stored, pull);
    return { head, access: accessTo(head, head.notebook, pull) };
  };
  // Wake-ups can arrive late, and against an older head the cursor would pass for one from before a restore.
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
    // After two wake-ups, one commit is not all the news.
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
