import { freshAppForEachTest } from './testing/fresh-app';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const app = freshAppForEachTest();

const lines = () => app.state.pages.rows.filter((row) => row.face);

test('duplicates make one line with the newest amount, and one tick closes them all', async () => {
  await app.type('2 apples');
  await pass(10);
  await app.type('6 apples');
  expect(lines().map(({ face }) => [face.name, face.amount])).toEqual([['apples', '6']]);
  await app.state.lists.tick(lines()[0]);
  expect(app.saved()).toEqual([]);
  await pass(1500);
  expect(lines()).toEqual([]);
});

test('a tick that cannot be saved is taken back with a warning', async () => {
  await app.type('milk');
  await app.setReadOnly(true);
  const ticking = app.state.lists.tick(lines()[0]);
  expect(lines()[0].strike).not.toBeNull();
  await ticking;
  await pass(10_000);
  expect(lines().map(({ face, strike }) => [face.name, strike])).toEqual([['milk', null]]);
  expect(app.state.notices.shown).toMatchObject([{ tone: 'warning' }]);
  expect(app.saved()).toEqual(['milk']);
});

test('each of several deletes has its own Undo', async () => {
  await app.type('milk, eggs, bread');
  for (const line of lines()) await app.state.lists.delete(line);
  expect(lines()).toEqual([]);
  const { shown } = app.state.notices;
  for (const name of ['milk', 'bread']) shown.find(({ text }) => text.includes(name)).action.run();
  await pass(10_000);
  expect(app.saved()).toEqual(['bread', 'milk']);
  expect(lines()).toHaveLength(2);
});

test('an assistant command that is delivered twice adds once', async () => {
  const command = { kind: 'add', id: 'request-1', text: 'milk and eggs' };
  await app.entryPoint.deliver(command);
  await app.entryPoint.deliver(command);
  expect(app.saved()).toEqual(['eggs', 'milk']);
  for (const line of lines()) await app.state.lists.tick(line);
  await app.entryPoint.deliver(command);
  expect(app.entryPoint.handled).toHaveLength(3);
  expect(app.saved()).toEqual([]);
});

test('an assistant command that cannot be saved says so', async () => {
  await app.setReadOnly(true);
  await app.entryPoint.deliver({ kind: 'add', id: 'request-1', text: 'milk' });
  expect(app.entryPoint.handled).toEqual([]);
  expect(app.state.notices.shown).toMatchObject([{ tone: 'warning' }]);
});

test.each([
  ['got', 1000],
  ['got', 3000],
  ['unwanted', 3000],
])('a line taken off as %s comes back by Undo after %i ms', async (reason, wait) => {
  await app.type('6 eggs');
  await app.state.lists.takeOff(lines()[0], reason);
  expect(app.saved()).toEqual([]);
  await pass(wait);
  app.state.notices.shown.at(-1).action.run();
  await pass(10_000);
  expect(lines().map(({ face, strike }) => [face.name, face.amount, strike])).toEqual([['eggs', '6', null]]);
});

test('a warning waits until it has been seen, and then goes', async () => {
  const { notices } = app.state;
  notices.warn('No longer shared');
  await pass(3_600_000);
  notices.markSeen(notices.shown[0]);
  await pass(5000);
  expect(notices.shown).toHaveLength(1);
  await pass(5000);
  expect(notices.shown).toEqual([]);
});

test('clearing local data leaves no typed text and no Undo', async () => {
  await app.type('milk');
  await app.state.lists.delete(lines()[0]);
  app.state.typing.setText('surprise');
  app.state.eraser.ask();
  await app.state.dialogs.current.choices[0].run();
  expect(app.state.typing.text).toBe('');
  expect(app.state.notices.shown.map(({ text }) => text)).toEqual(['Local data cleared']);
});
