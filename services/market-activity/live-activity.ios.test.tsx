import { createIntentQueue } from '../intent-queue/testing/queue';
import { launchRuntime, settle } from '../mailbox/testing/phone';
import { eggs, milk } from './testing/cards';

// The layout is a string by now, and `npm run check:phones` renders it.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

let phone;
beforeEach(() => {
  phone = { intents: createIntentQueue(), enabled: true, activities: [] };
});

/** Stands in for ActivityKit, whose activities outlive the app. */
const factory = {
  getInstances: () => phone.activities,
  start(props) {
    if (!phone.enabled) throw new Error('Live Activities are not supported');
    const activity = {
      props,
      async update(next) {
        await settle();
        activity.props = next;
      },
      async end(policy) {
        if (policy === 'immediate') phone.activities = phone.activities.filter((other) => other !== activity);
      },
    };
    phone.activities.push(activity);
  },
};
const cards = () => phone.activities.map(({ props }) => props.card);

function launch() {
  phone.intents.kill();
  launchRuntime();
  jest.doMock('expo-app-intents', () => phone.intents.library);
  jest.doMock('expo-widgets', () => ({ createLiveActivity: () => factory }));
  return require('.').marketActivity;
}

test('one activity serves the whole trip, also across a kill', async () => {
  expect(await launch().show(milk)).toBe(true);
  expect(cards()).toEqual([milk]);
  expect(await launch().show(eggs)).toBe(true);
  expect(cards()).toEqual([eggs]);
  await launch().end();
  expect(cards()).toEqual([]);
});

test('switched off, show resolves to false, and works once they are on again', async () => {
  const activity = launch();
  phone.enabled = false;
  expect(await activity.show(milk)).toBe(false);
  phone.enabled = true;
  expect(await activity.show(milk)).toBe(true);
});

test('calls that are not awaited take effect in order', async () => {
  const activity = launch();
  await Promise.all([activity.show(milk), activity.show(eggs), activity.end(), activity.show(milk)]);
  expect(cards()).toEqual([milk]);
});

test('a tap made while the app was dead arrives, and stays queued until it has been handled', async () => {
  phone.intents.dispatch('gotIt', { token: milk.token });
  const activity = launch();
  await settle();
  let finish;
  const handler = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  activity.onGotIt(handler);
  await settle();
  expect(handler.mock.calls).toEqual([[milk.token]]);
  expect(phone.intents.pending).toHaveLength(1);
  finish();
  await settle();
  expect(phone.intents.pending).toEqual([]);
});

test('a tap does not wait for the one before to finish syncing', async () => {
  const handler = jest.fn(() => new Promise(() => {}));
  launch().onGotIt(handler);
  phone.intents.dispatch('gotIt', { token: milk.token });
  phone.intents.dispatch('gotIt', { token: eggs.token });
  await settle();
  expect(handler.mock.calls).toEqual([[milk.token], [eggs.token]]);
});
