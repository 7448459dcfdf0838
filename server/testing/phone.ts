import { randomBytes } from 'node:crypto';
import type { Agent } from 'node:http';

import { testIdentity } from '../../core/testing/identity';
import { openNodeSql } from '../../core/testing/node-sql';
import type { Sql } from '../../core/model/ports';
import { systemClock } from '../../core/model/system-clock';
import { openReplica, type Invite, type Replica } from '../../core/replica';
import { parseInvite } from '../../core/wire/invite';
import { newToken } from './device';
import { httpTo } from './raw-request';

/** The app's real sync code, on its own SQLite, talking to a real server. */
export function openPhone(url: string, options: { token?: string; sql?: Sql; agent?: Agent } = {}): Promise<Replica> {
  const { token = newToken(), sql = openNodeSql(), agent } = options;
  const http = httpTo(url, token, { agent });
  return openReplica({ sql, http, clock: systemClock, randomBytes, identity: testIdentity });
}

export async function shareAll(owner: Replica): Promise<Invite> {
  const invite = parseInvite((await owner.share(null, null)).inviteLink);
  if (!invite) throw new Error('The server gave no invite.');
  return invite;
}
