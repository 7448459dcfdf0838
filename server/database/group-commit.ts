import { setImmediate as endOfTurn } from 'node:timers/promises';

import { CompiledQuery } from 'kysely';

import type { Engine } from './engine';
import type { Db } from './tables';

interface Write {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Deletes nothing, but takes the file's write lock at the start, in case another process has the file open too. */
const LOCK = CompiledQuery.raw('delete from current_epoch where 0');
const SAVE = CompiledQuery.raw('savepoint write');
const UNDO = CompiledQuery.raw('rollback to write');
const KEEP = CompiledQuery.raw('release write');

/** Undoes only this write if it fails. Resolves to a function that answers its caller, to run after the commit. */
async function attempt(transaction: Db, { work, resolve, reject }: Write): Promise<() => void> {
  await transaction.executeQuery(SAVE);
  let settle: () => void;
  try {
    const result = await work(transaction);
    settle = () => resolve(result);
  } catch (error) {
    // A full disk may have ended the whole transaction, and then the whole group fails with its error.
    await transaction.executeQuery(UNDO).catch(() => Promise.reject(error));
    settle = () => reject(error);
  }
  await transaction.executeQuery(KEEP);
  return settle;
}

/**
 * SQLite holds up the whole process while it waits for the disk. So the writes that arrive in one turn of the event
 * loop share a commit: the slower the disk or the busier the server, the more of them each wait serves.
 */
export function groupCommit(db: Db): Engine['exclusively'] {
  const queue: Write[] = [];

  async function commitQueue(): Promise<void> {
    await endOfTurn();
    const group = queue.splice(0);
    const outcomes: (() => void)[] = [];
    try {
      await db.transaction().execute(async (transaction) => {
        await transaction.executeQuery(LOCK);
        for (const write of group) outcomes.push(await attempt(transaction, write));
      });
      for (const settle of outcomes) settle();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  return (_key, work) =>
    new Promise((resolve, reject) => {
      if (queue.push({ work, resolve, reject }) === 1) void commitQueue();
    });
}
