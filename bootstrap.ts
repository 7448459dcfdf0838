import { getRandomBytes } from 'expo-crypto';
import { when } from 'mobx';
import type { Sql } from './core/model/ports';
import { systemClock } from './core/model/system-clock';
import { Problem, openReplica, type Replica } from './core/replica';
import { late } from './navigation/late';
import { address } from './services/address';
import { createHttp } from './services/api';
import { browser } from './services/browser';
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
import { downloadAhead } from './state/download-ahead';
import { LaunchState } from './state/launch';
import { explain } from './state/notices';
import { t } from './translations';

export const launch = new LaunchState();

let sql: Sql | undefined;
let replica: Replica | undefined;
let state: AppState | undefined;

async function openState(): Promise<AppState> {
  // An invitee is shown the invite first. Anyone else may have come by a link that needs the parser at once.
  const loading = browser.isAtInvite ? null : late.load();
  sql ??= await openDatabase({
    onParked: (resume) => launch.reach({ kind: 'parked', resume }),
    beforeHandover: async () => replica?.close(),
  });
  const [preferences, identity] = await Promise.all([preferenceStorage.load(), openIdentity(vault)]);
  const { server } = address;
  const http = createHttp({ server, token: identity.token, installId: () => state?.settings.installId ?? null });
  replica ??= await openReplica({ sql, http, clock: systemClock, identity, randomBytes: getRandomBytes });
  await loading;
  if (late.hasFailed) throw new Error('Part of the app did not arrive');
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
  if (late.hasFailed) return t('launch.incomplete');
  return error instanceof Problem ? explain(error) : t('launch.failed');
}

/** Opens the lists with no screen needed, since the Lock Screen and the assistant can start the app without one. */
export async function bootstrap(): Promise<void> {
  launch.reach({ kind: 'opening' });
  try {
    const opened = await openState();
    launch.reach({ kind: 'ready', state: opened });
    void when(() => late.screens !== null).then(() => downloadAhead(opened));
  } catch (error) {
    launch.reach({ kind: 'failed', message: describe(error), retry: () => void bootstrap() });
  }
}
