import { freshAppForEachTest } from './testing/fresh-app';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const app = freshAppForEachTest();

const queue = () => app.state.market.queue.map(({ face }) => face.name);
const said = () => app.state.notices.shown.map(({ text }) => text);
const gotIt = () => app.state.market.got(app.state.market.current);

async function shop(items, storeless = '') {
  await app.type(storeless);
  await app.openStore('Costco');
  await app.type(items);
  await app.state.market.start();
  app.state.notices.clear();
}

test('a skipped line goes last, and a new one follows it', async () => {
  await shop('milk, eggs, bread');
  const [first, second, third] = queue();
  await app.state.market.skip();
  await app.type('apples');
  expect(queue()).toEqual([second, third, first, 'apples']);
  expect(app.marketActivity.card).toMatchObject({ name: second, caption: 'Costco · remaining 4' });
});

test.each([
  ['its last item is ticked', gotIt, /everything/],
  ['its store is deleted', () => app.replica.deleteStore(app.state.pages.showingStoreId), /Costco was deleted/],
])('a trip ends, and says so, when %s', async (_cause, act, words) => {
  await shop('milk');
  await act();
  await pass();
  expect(app.marketActivity.card).toBeNull();
  expect(said()).toEqual([expect.stringMatching(words)]);
});

test('the Lock Screen offers the storeless items, also after a restart, and a repeated tap ticks none', async () => {
  await shop('milk', 'bread, tea');
  await app.marketActivity.tap(app.marketActivity.card.token);
  await app.restart();
  const { token, ...card } = app.marketActivity.card;
  expect(card).toMatchObject({ name: '2 more items have no store.', actionLabel: 'Go on with them' });
  await app.marketActivity.tap(token);
  await app.marketActivity.tap(token);
  expect(queue()).toEqual(['bread', 'tea']);
  expect(app.marketActivity.card).toMatchObject({ name: 'bread', amount: 'from any store' });
});

test('skipping the last item, however often, makes one offer of the storeless ones', async () => {
  await shop('milk', 'tea');
  await app.state.market.skip();
  await app.state.market.skip();
  expect(said()).toEqual(['This is the last item. 1 more item has no store.']);
  await app.state.notices.shown[0].action.run();
  expect(queue()).toEqual(['tea', 'milk']);
});

test.each([
  [1000, 'the same item', true],
  [2000, 'a new item', false],
])('putting back after %i ms makes %s the current one', async (wait, _which, isSame) => {
  await shop('6 apples, bread, milk');
  const { id } = app.state.market.current.face;
  await gotIt();
  await app.state.market.skip();
  await pass(wait);
  await app.state.market.putBack();
  await pass(10_000);
  expect(queue()).toEqual(['apples', 'milk', 'bread']);
  const { face } = app.state.market.current;
  expect([face.amount, face.id === id, app.state.market.lastGot]).toEqual(['6', isSame, null]);
});

test('a put-back that cannot be saved stays on offer', async () => {
  await shop('apples, milk');
  await gotIt();
  await pass(2000);
  await app.setReadOnly(true);
  await app.state.market.putBack();
  expect(app.state.notices.shown).toMatchObject([{ tone: 'warning' }]);
  expect(app.state.market.lastGot.face.name).toBe('apples');
});
