import type { Wakeups } from './types';

/** Wake-ups within one process. */
export function localWakeups(): Wakeups {
  const listeners = new Map<string, Set<() => void>>();
  return {
    notify(notebookId) {
      for (const wake of [...(listeners.get(notebookId) ?? [])]) wake();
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
