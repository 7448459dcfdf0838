import { getRandomBytes } from 'expo-crypto';
import type { Sql } from './core/model/ports';
import { systemClock } from './core/model/system-clock';
import { hasLists, Problem, openReplica, type Replica } from './core/replica';
import { address } from './services/address';
import { createHttp } from './services/api';
import { openDatabase } from './services/database';
import { InsecurePageError } from './services/database/types';
import { entryPoint } from './services/entry-point';
import { openIdentity } from './services/identity';
import { marketActivity } from './services/market-activity';
import { startPolling } from './services/polling';
import { preferenceStorage } from './services/preferences';
import { presence } from './services/presence';
import { recognizer } from './services/recognizer';
import { vault } from './services/vault';
import { createAppState, type AppState } from './state';
import { LaunchState } from './state/launch';
import { explain } from './state/notices';
import { t } from './translations';

export const launch = new LaunchState();

let sql: Sql | undefined;
let replica: Replica | undefined;

async function openState(): Promise<AppState> {
  sql ??= await openDatabase({
    onParked: (resume) => launch.reach({ kind: 'parked', resume }),
    beforeHandover: async () => replica?.close(),
  });
  const [preferences, isKnown] = await Promise.all([preferenceStorage.load(), hasLists(sql)]);
  const identity = await openIdentity(vault, { isNewInstall: !isKnown });
  const { server } = address;
  let state: AppState | null = null;
  const http = createHttp({ server, token: identity.token, installId: () => state?.settings.installId ?? null });
  replica = await openReplica({ sql, http, clock: systemClock, identity, randomBytes: getRandomBytes });
  state = createAppState({
    replica,
    recognizer,
    marketActivity,
    entryPoint,
    presence,
    preferences,
    preferenceStorage,
    server,
  });
  startPolling(replica, presence);
  return state;
}

function describe(error: unknown): string {
  if (error instanceof InsecurePageError) return t('launch.insecure');
  return error instanceof Problem ? explain(error) : t('launch.failed');
}

/** Opens the lists with no screen needed, since the Lock Screen and the assistant can start the app without one. */
export async function bootstrap(): Promise<void> {
  launch.reach({ kind: 'opening' });
  try {
    launch.reach({ kind: 'ready', state: await openState() });
  } catch (error) {
    launch.reach({ kind: 'failed', message: describe(error), retry: () => void bootstrap() });
  }
}
