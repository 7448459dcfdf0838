import { randomBytes } from 'node:crypto';
import { createAppState } from '..';
import { openStandIn, STAND_IN_ORIGIN } from '../../core/hub/testing/stand-in';
import { testIdentity } from '../../core/testing/identity';
import { openNodeSql } from '../../core/testing/node-sql';
import { openReplica } from '../../core/replica';
import { systemClock } from '../../core/model/system-clock';
import { createRecordingEntryPoint } from '../../services/entry-point/testing/recording';
import { createRecordingMarketActivity } from '../../services/market-activity/testing/recording';
import type { Preferences } from '../../services/preferences/types';
import { createScriptedRecognizer } from '../../services/recognizer/testing/scripted';

const defaults = (): Preferences => ({ font: 'script', analyticsEnabled: false, installId: 'test', memberName: null });

function createPresence() {
  const listeners = new Set<(inFront: boolean) => void>();
  let isInFront = true;
  return {
    inFront: () => isInFront,
    onFrontChange(listener: (inFront: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    onReconnect: () => () => {},
    setInFront(inFront: boolean) {
      isInFront = inFront;
      listeners.forEach((listener) => listener(inFront));
    },
  };
}

/** The app's state on real SQLite, with stand-ins for the phone. */
async function openApp(sql = openNodeSql()) {
  const server = await openStandIn();
  const replica = await openReplica({
    sql,
    http: server.http(randomBytes(32).toString('base64url')),
    clock: systemClock,
    randomBytes,
    identity: testIdentity,
  });
  const services = {
    replica,
    recognizer: createScriptedRecognizer(),
    marketActivity: createRecordingMarketActivity(),
    entryPoint: createRecordingEntryPoint(),
    presence: createPresence(),
    preferences: defaults(),
    preferenceStorage: { defaults, load: async () => defaults(), save: async () => {} },
    server: STAND_IN_ORIGIN,
  };
  const state = createAppState(services);
  return {
    ...services,
    state,
    /** The names of the open items on disk, sorted. */
    saved: () =>
      replica
        .snapshot()
        .items.map(({ name }) => name)
        .sort(),
    /** Adds items to the page that shows. */
    type(text: string) {
      const batch = state.intake.understand(text, { spoken: false });
      const destination = { notebookId: state.outline.intakeId, storeId: state.pages.showingStoreId };
      return state.intake.add({ ...batch, items: batch.items.map((item) => ({ ...item, destination })) });
    },
    /** Adds a store and turns to its page. */
    async openStore(name: string) {
      await replica.addStore(state.outline.intakeId, name);
      state.pages.show(state.outline.stores.find((store) => store.name === name)!.id);
    },
    /** Makes SQLite refuse writes, or take them again. */
    setReadOnly: (isReadOnly: boolean) => sql.exec(`PRAGMA query_only = ${isReadOnly}`),
    sql,
  };
}

/** Holds a fresh install in each test of the file, on fake timers, since notices and strikes set some. */
export function freshAppForEachTest() {
  const app = {} as Awaited<ReturnType<typeof openApp>>;
  beforeEach(async () => {
    jest.useFakeTimers();
    Object.assign(app, await openApp());
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
    app.sql.close();
  });
  /** Ends the app with no warning, and starts it on the same database. */
  async function restart() {
    jest.clearAllTimers();
    Object.assign(app, await openApp(app.sql));
  }
  return Object.assign(app, { restart });
}
