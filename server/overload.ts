import type { Repository } from '../core/hub/repository';
import { ApiError } from '../core/wire/errors';

/** This many ticks take a few tenths of a second, so no request waits much longer than that. */
export const MAX_TRANSACTIONS = 200;

export function overloaded(): ApiError {
  return new ApiError('unavailable', 'The server is busy. Try again shortly.');
}

/** Refuses a transaction at once while too many are waiting. Most polls need none, and so are still answered. */
export function refusingOverload(repository: Repository): Repository {
  let waiting = 0;
  async function admit<Result>(transaction: () => Promise<Result>): Promise<Result> {
    if (waiting >= MAX_TRANSACTIONS) throw overloaded();
    waiting += 1;
    // A SQLite read ends at once but delays the requests behind it, so it counts until the event loop's turn ends.
    return transaction().finally(() => setImmediate(() => (waiting -= 1)));
  }

  return {
    ...repository,
    read: (notebookId, work) => admit(() => repository.read(notebookId, work)),
    write: (notebookId, work) => admit(() => repository.write(notebookId, work)),
  };
}
