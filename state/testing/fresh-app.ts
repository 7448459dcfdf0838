import { randomBytes } from 'node:crypto';
import { createAppState } from '..';
import { openStandIn, STAND_IN_ORIGIN, type StandIn } from '../../core/hub/testing/stand-in';
import { testIdentity } from '../../core/testing/identity';
import { openNodeSql } from '../../core/testing/node-sql';
import { spokenLabel } from '../../core/model/line';
import { openReplica, type Replica } from '../../core/replica';
import { parseInvite } from '../../core/wire/invite';
import { systemClock } from '../../core/model/system-clock';
import { createRecordingEntryPoint } from '../../services/entry-point/testing/recording';
import { createRecordingMarketActivity } from '../../services/market-activity/testing/recording';
import type { Preferences } from '../../services/preferences/types';
import { createScriptedRecognizer } from '../../services/recognizer/testing/scripted';
import type { Batch } from '../batch';
import type { ChoicesRequest } from '../dialogs';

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

const settle = () => jest.advanceTimersByTimeAsync(0);

/** The app's state on real SQLite, with stand-ins for the phone. */
async function openApp(server: StandIn, sql = openNodeSql(), token = randomBytes(32).toString('base64url')) {
  const replica = await openReplica({
    sql,
    http: server.http(token),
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
  const { lists, labels, outline, notices, dialogs, destinations } = state;
  const storeId = (name: string) => outline.storesNamed(name)[0]!.id;
  return {
    ...services,
    ...{ state, sql, token },
    /** The names of the open items on disk, sorted. */
    saved: () =>
      replica
        .snapshot()
        .items.map(({ name }) => name)
        .sort(),
    /** The open lines, as "Costco: eggs, 6", sorted. */
    lines: () =>
      destinations.all
        .flatMap((place) => lists.linesAt(place))
        .flatMap(({ face, strike }) => (strike ? [] : `${labels.name(face)}: ${spokenLabel(face)}`))
        .sort(),
    notices: () => notices.shown.map(({ text }) => text),
    correction: (batch: Batch, label: string | RegExp) =>
      state.corrections
        .for(batch)
        .flatMap(({ corrections }) => corrections)
        .find((correction) => correction.label.match(label))!,
    /** Adds items to the page that shows. */
    type: (text: string) => state.writer.save(state.intake.understand(text, { page: destinations.page })),
    /** Taps the button of the latest notice that has it. */
    async takeOffer(label: string) {
      notices.shown.findLast(({ action }) => action?.label === label)!.action!.run();
      await settle();
    },
    confirm: () => dialogs.choose((dialogs.current as ChoicesRequest).choices[0]!),
    /** Adds a store and turns to its page. */
    async openStore(name: string) {
      state.pages.show(await replica.addStore(outline.intakeId, name));
    },
    /** Shares a store, or with null All, and has the other phone accept. */
    async shareWith(other: { replica: Replica }, store: string | null, options = {}) {
      const share = await replica.share(store && storeId(store), null);
      await replica.flush();
      await other.replica.accept(parseInvite(share.inviteLink)!, { memberName: null, bringOwn: false, ...options });
      await replica.pull(share.notebookId, { wait: 0 });
      return share;
    },
    /** Makes SQLite refuse writes, or take them again. */
    setReadOnly: (isReadOnly: boolean) => sql.exec(`PRAGMA query_only = ${isReadOnly}`),
  };
}

/** Holds a fresh install in each test of the file, on fake timers, since notices and strikes set some. */
export function freshAppForEachTest() {
  const app = {} as Awaited<ReturnType<typeof openApp>>;
  let server: StandIn;
  let phones: (typeof app)[];
  beforeEach(async () => {
    jest.useFakeTimers();
    server = await openStandIn();
    phones = [Object.assign(app, await openApp(server))];
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
    phones.forEach(({ sql }) => sql.close());
  });
  return Object.assign(app, {
    /** Ends the app with no warning, and starts it on the same database. */
    async restart() {
      jest.clearAllTimers();
      Object.assign(app, await openApp(server, app.sql, app.token));
    },
    /** Makes the server refuse whatever needs room. */
    fillServer: () => void (server.repository.isFull = true),
    /** Another fresh install, on the same server. */
    async newPhone() {
      phones.push(await openApp(server));
      return phones.at(-1)!;
    },
    /** Every phone pushes, and then every phone pulls. */
    async syncAll() {
      await settle();
      for (const { replica } of phones) await replica.flush();
      for (const { replica, state } of phones) {
        for (const { notebookId } of state.outline.shares) await replica.pull(notebookId, { wait: 0 });
      }
    },
  });
}
