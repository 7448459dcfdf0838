import type { Commit } from './repository';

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
