import type { Wakeups } from '../../core/hub/types';
import type { Db } from './tables';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  db: Db;
  /** A transaction that no other with this key overlaps, in any process. Resolves once it is on disk. */
  exclusively<Result>(key: string, work: (db: Db) => Promise<Result>): Promise<Result>;
  wakeups: Wakeups;
  close(): Promise<void>;
}
