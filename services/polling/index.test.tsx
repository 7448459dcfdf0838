import { sharedGrocer } from '../../core/testing/household';
import { launchRuntime } from '../mailbox/testing/phone';

const pass = (ms = 50) => jest.advanceTimersByTimeAsync(ms);
const polls = (phone) => phone.requests.filter(({ path }) => path.includes('wait=5'));

/** Polls for a phone, through the real presence service and NetInfo's own JavaScript. */
async function openApp(phone, state = 'active') {
  const moveTo = launchRuntime(state);
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const network = (type) => ({ type, isConnected: type !== 'none', details: {} });
  NativeModules.RNCNetInfo.getCurrentState = async () => network('wifi');
  require('.').startPolling(phone.replica, require('../presence').presence);
  await pass();
  return {
    moveTo: (next) => Promise.all([moveTo(next), pass()]),
    connectBy: (type) => (DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network(type)), pass()),
  };
}

let home, ann, bob, share;
beforeEach(async () => {
  ({ home, ann, bob, share } = await sharedGrocer('eggs', 'milk'));
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  globalThis.fetch = jest.fn();
});
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('in front, one poll is held open, and the next follows each change', async () => {
  await openApp(bob);
  await pass(4000);
  expect(polls(bob)).toHaveLength(1);
  for (const [name, left] of [
    ['eggs', ['grocer: milk']],
    ['milk', []],
  ]) {
    await ann.tick(name);
    await pass();
    expect(bob.list).toEqual(left);
  }
});

test('the background ends the poll, a system prompt does not, and returning catches up', async () => {
  const app = await openApp(bob);
  const areEnded = () => polls(bob).map(({ signal }) => signal.aborted);
  await app.moveTo('inactive');
  expect(areEnded()).toEqual([false]);
  await app.moveTo('background');
  await ann.tick('eggs');
  await app.connectBy('cellular');
  await pass(60_000);
  expect(areEnded()).toEqual([true]);
  expect(bob.list).toHaveLength(2);
  await app.moveTo('active');
  expect(bob.list).toEqual(['grocer: milk']);
});

test('an app that was started with no screen does not poll until it is opened', async () => {
  const app = await openApp(bob, 'background');
  expect(polls(bob)).toEqual([]);
  await app.moveTo('active');
  expect(polls(bob)).toHaveLength(1);
});

test('when the network returns, ticks go both ways at once', async () => {
  bob.offline = true;
  const app = await openApp(bob);
  await app.connectBy('none');
  await Promise.all([bob.tick('milk'), ann.tick('eggs')]);
  await pass(60_000);
  bob.offline = false;
  await app.connectBy('wifi');
  await ann.pull();
  expect([ann.list, bob.list]).toEqual([[], []]);
});

test('leaving the Wi-Fi replaces the poll that it stranded', async () => {
  bob.intercept = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const app = await openApp(bob);
  bob.intercept = null;
  await ann.tick('eggs');
  await app.connectBy('cellular');
  expect(bob.list).toEqual(['grocer: milk']);
});

test('a phone that shares nothing makes no request, NetInfo included, until it joins', async () => {
  const phone = await home.phone();
  const app = await openApp(phone);
  await app.connectBy('cellular');
  await pass(60_000);
  expect(phone.requests).toEqual([]);
  expect(fetch).not.toHaveBeenCalled();
  await phone.join(share);
  await pass();
  expect(polls(phone)).toHaveLength(1);
});
