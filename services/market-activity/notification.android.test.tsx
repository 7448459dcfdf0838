import { settle } from '../mailbox/testing/phone';
import { eggs, milk } from './testing/cards';
import { createNotificationPhone } from './testing/notifications';

let phone;
beforeEach(() => {
  phone = createNotificationPhone();
});

test('shows one quiet, sticky card whose button leaves the app closed', async () => {
  const activity = phone.launch();
  expect(await activity.show(milk)).toBe(true);
  expect(phone.cards()).toMatchObject([
    {
      request: { content: { title: 'milk (2%)', body: milk.caption, sticky: true, autoDismiss: false, sound: false } },
      actions: [{ buttonTitle: 'Got it', options: { opensAppToForeground: false } }],
    },
  ]);
  expect(await phone.inFrontBehaviour()).toMatchObject({ shouldShowList: true, shouldPlaySound: false });
  expect(phone.prompts).toBe(0);
});

test.each([[['listener']], [['listener', 'task']]])('a tap that reaches %j is delivered once', async (to) => {
  const activity = phone.launch();
  const handler = jest.fn(settle);
  activity.onGotIt(handler);
  await activity.show(milk);
  await phone.tap(phone.cards()[0], { to });
  expect(handler.mock.calls).toEqual([[milk.token]]);
});

test('a tap that woke a killed app is delivered before its task runs, and the task waits for it', async () => {
  await phone.launch().show(milk);
  const [card] = phone.cards();
  let finishSaving;
  const handler = jest.fn(() => new Promise((resolve) => (finishSaving = resolve)));
  phone.launch('background', card).onGotIt(handler);
  await settle();
  expect(handler.mock.calls).toEqual([[milk.token]]);

  const isHeld = phone.gotIt();
  await settle();
  expect(isHeld()).toBe(true);
  finishSaving();
  await settle();
  expect(isHeld()).toBe(false);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a late tap names the item that was on the card, and a tap on the card itself ticks nothing', async () => {
  const activity = phone.launch();
  const handler = jest.fn(async () => {});
  activity.onGotIt(handler);
  await activity.show(milk);
  const [old] = phone.cards();
  await activity.show(eggs);
  const [current] = phone.cards();
  await phone.tap({ ...current, actions: old.actions }, { to: ['task'] });
  await phone.tap(current, { to: ['listener'], actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' });
  expect(handler.mock.calls).toEqual([[milk.token]]);
});

test('a refused permission is asked for once a trip and never from the background', async () => {
  phone.allowed = false;
  expect(await phone.launch('background').show(milk)).toBe(false);
  expect(phone.prompts).toBe(0);
  const activity = phone.launch();
  expect([await activity.show(milk), await activity.show(eggs)]).toEqual([false, false]);
  expect(phone.prompts).toBe(1);
  await activity.end();
  await activity.show(milk);
  expect(phone.prompts).toBe(2);
});

test('a blocked channel gives false', async () => {
  phone.channelBlocked = true;
  expect(await phone.launch().show(milk)).toBe(false);
});
