import { randomBytes } from 'node:crypto';

import { openNodeSql } from '../../core/storage/testing/node-sql';
import { openReplica } from '../../core/sync/replica';
import { systemClock } from '../../core/sync/testing/system-clock';
import type { Replica } from '../../core/sync/types';
import { newToken } from './device';
import { httpTo } from './raw-request';

/** The app's real sync code, on its own SQLite, talking to a real server. */
export function openPhone(url: string): Promise<Replica> {
  const http = httpTo(url, newToken());
  return openReplica({ sql: openNodeSql(), http, clock: systemClock, randomBytes, identity: { fingerprint: 'test' } });
}
