import type { Wakeups } from '../../core/hub/long-poll';
import type { Db } from './tables';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  db: Db;
  /** A transaction that no other with this key overlaps, in any process. Resolves once it is on disk. */
  exclusively<Result>(key: string, work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Whether the database has reached its limit, or is about to fill its disk. Pass the open transaction, if any. */
  isFull(db: Db): Promise<boolean>;
  /** Removes what deleted rows have left behind in the database's files. */
  scrub(): Promise<void>;
  wakeups: Wakeups;
  close(): Promise<void>;
}
