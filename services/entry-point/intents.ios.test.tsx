import { settle } from '../mailbox/testing/phone';
import { createPhone } from './testing/phone';

test('intents from before and after the launch arrive once each, in order, and leave the queue', async () => {
  const phone = createPhone();
  const id = phone.intents.dispatch('add', { text: 'milk and eggs' });
  const app = await phone.launch();
  phone.intents.dispatch('capture');
  await app.moveTo('active');
  expect(app.commands()).toEqual([{ kind: 'add', id, text: 'milk and eggs' }, { kind: 'capture' }]);
  expect(phone.intents.pending).toEqual([]);
});

test('an add that the app could not save is tried again when the app comes to the front', async () => {
  const phone = createPhone();
  const app = await phone.launch();
  app.handler.mockRejectedValueOnce(new Error('disk full'));
  const id = phone.intents.dispatch('add', { text: 'milk' });
  await settle();
  expect(phone.intents.pending).toHaveLength(1);
  await app.moveTo('active');
  expect(app.commands()).toEqual(Array(2).fill({ kind: 'add', id, text: 'milk' }));
  expect(phone.intents.pending).toEqual([]);
});

test('an add that a kill cut short comes again under the same id', async () => {
  const phone = createPhone();
  const killed = await phone.launch();
  killed.handler.mockReturnValue(new Promise(() => {}));
  const id = phone.intents.dispatch('add', { text: 'milk' });
  await settle();
  expect((await phone.launch()).commands()).toEqual([{ kind: 'add', id, text: 'milk' }]);
});

test('an old capture request is dropped, and an old add is not', async () => {
  const phone = createPhone();
  const yesterday = Date.now() - 86_400_000;
  phone.intents.dispatch('capture', {}, yesterday);
  const id = phone.intents.dispatch('add', { text: 'rice' }, yesterday);
  expect((await phone.launch()).commands()).toEqual([{ kind: 'add', id, text: 'rice' }]);
  expect(phone.intents.pending).toEqual([]);
});

test('a Lock Screen tap is left in the queue for market mode', async () => {
  const phone = createPhone();
  phone.intents.dispatch('gotIt', { token: 'line-1' });
  expect((await phone.launch()).commands()).toEqual([]);
  expect(phone.intents.pending).toHaveLength(1);
});

test('capture waits until Siri has left the screen, and an add does not', async () => {
  const phone = createPhone();
  phone.intents.dispatch('capture');
  const id = phone.intents.dispatch('add', { text: 'rice' });
  const app = await phone.launch('background');
  await app.moveTo('inactive');
  expect(app.commands()).toEqual([{ kind: 'add', id, text: 'rice' }]);
  for (const state of ['active', 'inactive', 'active']) await app.moveTo(state);
  expect(app.commands().slice(1)).toEqual([{ kind: 'capture' }]);
  expect(phone.intents.pending).toEqual([]);
});

test('a press of the action button on a phone that stayed locked does not open the microphone later', async () => {
  const phone = createPhone();
  phone.intents.dispatch('capture');
  const app = await phone.launch('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 600_000);
  await app.moveTo('active');
  clock.mockRestore();
  expect(app.commands()).toEqual([]);
  expect(phone.intents.pending).toEqual([]);
});
