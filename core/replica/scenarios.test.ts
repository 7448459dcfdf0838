import { Household, newItem, sharedGrocer } from '../testing/household';
import { settle } from '../testing/virtual-time';

const DAY = 86_400_000;

test('a stale reply brings back none of three ticked items', async () => {
  const { home, ann, bob } = await sharedGrocer();
  await ann.add('grocer', 'a', 'b', 'c');
  await settle();
  let release;
  bob.intercept = (_, send) => send().then((reply) => new Promise((resolve) => (release = () => resolve(reply))));
  const stale = bob.pull();
  await settle();
  bob.intercept = null;
  await bob.pull();
  await bob.tick('a', 'b', 'c');
  await home.sync();
  bob.updates.length = 0;
  release();
  await stale;
  expect([bob.updates, bob.list]).toEqual([[], []]);
});

test('five offline ticks survive a kill', async () => {
  const { home, ann, bob } = await sharedGrocer(...'abcde');
  bob.offline = true;
  await bob.tick(...'abcde');
  await bob.start();
  expect(bob.status.pending).toBe(5);
  bob.offline = false;
  await home.sync();
  expect([ann.list, bob.list]).toEqual([[], []]);
});

test('a server that never answers leaves the list working, with changes pending', async () => {
  const { bob } = await sharedGrocer('milk', 'eggs');
  bob.intercept = () => new Promise(() => {});
  await bob.start();
  await bob.tick('milk');
  expect([bob.list, bob.status.pending]).toEqual([['grocer: eggs'], 1]);
});

test('edits from 30 days away survive beside those of others', async () => {
  const { home, ann, bob } = await sharedGrocer('a', 'b', 'c');
  bob.offline = true;
  for (const name of 'abc') await bob.replica.editItems(bob.ids(name), { amount: '2' });
  await bob.replica.close();
  await home.time.advance(30 * DAY);
  await ann.replica.editItems(ann.ids('a'), { name: 'apples' });
  bob.offline = false;
  await bob.start();
  await home.sync();
  for (const phone of [ann, bob])
    expect(['apples', 'b', 'c'].map((name) => phone.item(name).amount)).toEqual([...'222']);
});

test('backoff doubles up to 300 s, and the queue drains at once on reconnect', async () => {
  const { home, bob } = await sharedGrocer('milk');
  const tries = [];
  bob.intercept = async () => (tries.push(home.time.now()), { status: 429, body: '' });
  await bob.tick('milk');
  await home.time.advance(1_200_000);
  expect(tries.slice(1).map((at, index) => (at - tries[index]) / 1000)).toEqual([
    2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
  ]);
  expect(bob.status).toEqual({ pending: 1, failing: true });
  bob.intercept = null;
  await bob.replica.flush();
  expect(bob.status).toEqual({ pending: 0, failing: false });
});

test('two offline "limes" are rows of one place and name, and one tick clears them', async () => {
  const { home, ann, bob } = await sharedGrocer();
  ann.offline = bob.offline = true;
  for (const phone of [ann, bob]) await phone.add('grocer', 'limes');
  ann.offline = bob.offline = false;
  await home.sync();
  expect(ann.list).toEqual(['grocer: limes', 'grocer: limes']);
  await bob.tick('limes');
  await home.sync();
  expect([ann.list, bob.list]).toEqual([[], []]);
});

test('an old add that is replayed after its tick stays gone', async () => {
  const { home, ann, bob } = await sharedGrocer();
  await bob.add('grocer', 'milk');
  await settle();
  const add = bob.requests.at(-1);
  await home.sync();
  await ann.tick('milk');
  await home.sync();
  expect((await home.server.http(bob.token)(add)).body.results).toEqual(['ok']);
  await home.sync();
  expect([ann.list, bob.list]).toEqual([[], []]);
});

test.each([DAY / 24, -DAY / 24, 365 * DAY, -365 * DAY])('with a clock %d ms off, a correction wins', async (error) => {
  const { home, ann, bob } = await sharedGrocer('milk');
  bob.clockError = error;
  await bob.replica.editItems(bob.ids('milk'), { name: 'oat mlik' });
  await settle();
  const edit = bob.requests.at(-1);
  await home.sync();
  await ann.replica.editItems(ann.ids('oat mlik'), { name: 'oat milk' });
  await home.time.advance(1000);
  await home.server.http(bob.token)(edit);
  await home.sync();
  expect([ann.list, bob.list]).toEqual([['grocer: oat milk'], ['grocer: oat milk']]);
});

test('a member of "grocer" who joins All has one grocer tab, and each item once', async () => {
  const { ann, bob } = await sharedGrocer('milk');
  await ann.add('pharmacy', 'soap');
  await bob.join(await ann.share(null));
  expect([bob.tabs, bob.list]).toEqual([
    ['grocer', 'pharmacy'],
    ['grocer: milk', 'pharmacy: soap'],
  ]);
});

test("a member of one store never receives another store's text", async () => {
  const { home, ann, bob } = await sharedGrocer('milk');
  await ann.add('secret shop', 'secret ring');
  await ann.share(null);
  await ann.replica.editItems(ann.ids('milk'), { name: 'secret milk', place: ann.place('secret shop') });
  await settle();
  await bob.tick('milk');
  await home.sync();
  expect(JSON.stringify(bob.replies)).not.toContain('secret ');
  expect([ann.list, bob.list]).toEqual([['secret shop: secret ring'], []]);
});

test('sharing 3,000 items in 30 stores survives a lost reply and a kill halfway', async () => {
  const home = await Household.open();
  const [ann, bob] = [await home.phone(), await home.phone()];
  const item = (_, n) => newItem(`item ${n}`, { notebookId: ann.ownId, newStore: `store ${n % 30}` });
  await ann.replica.addItems(Array.from({ length: 3000 }, item));
  let calls = 0;
  ann.intercept = async (_, send) => {
    const reply = await send();
    if (++calls === 3) throw new Error('lost');
    return calls === 6 ? new Promise(() => {}) : reply;
  };
  const share = await ann.replica.share(null, null);
  await home.time.advance(5000);
  expect(ann.status.pending).toBe(1530);
  await ann.start();
  await ann.replica.flush();
  await bob.join(share);
  expect([bob.tabs, bob.list, bob.list.length]).toEqual([ann.tabs, ann.list, 3000]);
}, 60_000);
