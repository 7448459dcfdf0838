import type { Database } from '../../local/database';
import type { UndoableDeletes } from '../../local/undo';
import { Problem } from '../../model/problem';
import type { Api } from '../api';
import { repeatExits, type ExitSender } from '../exits';
import type { Syncer } from '../syncer';

/** What the actions in this folder work with. None of them holds up a push, or an action on another share. */
export interface Sharing {
  db: Database;
  api: Api;
  syncer: Syncer;
  exits: ExitSender;
  deletes: UndoableDeletes;
  /** Resolves once the token is not one that Clear is about to replace. */
  tokenIsReady(): Promise<void>;
}

const ATTEMPTS = 8;

/** A request is made again when the phone's cursor moved too far while it was under way. */
export async function repeatUntilApplied<Result>(attempt: () => Promise<Result | undefined | false>): Promise<Result> {
  for (let count = 0; count < ATTEMPTS; count += 1) {
    const result = await attempt();
    if (result) return result;
  }
  throw new Problem('offline');
}

/** An error carries no epoch that would reveal a restore, so after one the phone repeats its exits to be safe. */
export function repeatingExitsIfRefused<Reply>({ db }: Sharing, call: Promise<Reply>): Promise<Reply> {
  return call.catch(async (error: unknown) => {
    if (error instanceof Problem && error.code !== 'offline') await db.transact(repeatExits);
    throw error;
  });
}
