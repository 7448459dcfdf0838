import { Platform } from 'react-native';
import { settle } from '../mailbox/testing/phone';
import { eggs, milk } from './testing/cards';
import { createLiveActivityPhone } from './testing/live-activities';
import { createNotificationPhone } from './testing/notifications';

const createPhone = Platform.OS === 'ios' ? createLiveActivityPhone : createNotificationPhone;

let phone;
beforeEach(() => {
  phone = createPhone();
});

test('one card serves the whole trip, also across a kill', async () => {
  expect(await phone.launch().show(milk)).toBe(true);
  expect(phone.captions()).toEqual([milk.caption]);
  expect(await phone.launch().show(eggs)).toBe(true);
  expect(phone.captions()).toEqual([eggs.caption]);
  await phone.launch().end();
  expect(phone.captions()).toEqual([]);
});

test('switched off, show resolves to false, and works once the card is allowed again', async () => {
  const activity = phone.launch();
  phone.allowed = false;
  expect(await activity.show(milk)).toBe(false);
  expect(phone.captions()).toEqual([]);
  phone.allowed = true;
  expect(await activity.show(milk)).toBe(true);
});

test('calls that are not awaited take effect in order', async () => {
  const activity = phone.launch();
  await Promise.all([activity.show(milk), activity.show(eggs), activity.end()]);
  expect(phone.captions()).toEqual([]);
  await Promise.all([activity.show(eggs), activity.end(), activity.show(milk)]);
  expect(phone.captions()).toEqual([milk.caption]);
});

test('a tap after a kill is held until the app has subscribed and finished with it', async () => {
  await phone.launch().show(milk);
  const activity = phone.launch('background');
  const isHeld = phone.gotIt();
  await settle();
  let finish;
  const handler = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  activity.onGotIt(handler);
  await settle();
  expect(handler.mock.calls).toEqual([[milk.token]]);
  expect(isHeld()).toBe(true);
  finish();
  await settle();
  expect(isHeld()).toBe(false);
});

test('a tap does not wait for the one before to finish syncing', async () => {
  const activity = phone.launch();
  const handler = jest.fn(() => new Promise(() => {}));
  activity.onGotIt(handler);
  for (const card of [milk, eggs]) {
    await activity.show(card);
    phone.gotIt();
  }
  await settle();
  expect(handler.mock.calls).toEqual([[milk.token], [eggs.token]]);
});
