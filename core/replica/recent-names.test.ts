import { Household, newItem, sharedGrocer } from '../testing/household';
import { settle } from '../testing/virtual-time';

const names = (phone) => phone.replica.recentNames().map(({ name }) => name);
const restarted = (phone) =>
  phone
    .start()
    .then(settle)
    .then(() => phone);

test("remembers anyone's ticks with the line's amount and place, latest first, over a restart", async () => {
  const { home, ann, bob } = await sharedGrocer('eggs');
  const place = ann.place('grocer');
  const listener = jest.fn();
  bob.replica.onRecentNames(listener);
  await bob.tick('eggs');
  expect(listener).toHaveBeenCalledTimes(1);
  await ann.replica.addItems([newItem('limes', place, '3'), { ...newItem('lime', place, '2'), more: true }]);
  await ann.tick('limes', 'lime');
  await home.sync();
  expect((await restarted(bob)).replica.recentNames()).toEqual([
    { name: 'limes', amount: '5', category: 'other', iconKey: 'bag', place: bob.place('grocer') },
    expect.objectContaining({ name: 'eggs' }),
  ]);
});

test('an untick puts back what was remembered before', async () => {
  const ann = await (await Household.open()).phone();
  for (const name of ['milk', 'tea']) await ann.add(null, name).then(() => ann.tick(name));
  await ann.add(null, 'Milk', 'slip');
  const ids = ann.ids('Milk', 'slip');
  await ann.replica.tick(ids);
  expect(names(ann)).toEqual(['slip', 'Milk', 'tea']);
  await ann.replica.untick(ids);
  expect(names(await restarted(ann))).toEqual(['tea', 'milk']);
});

test('keeps the last 500, and sends none when the list is shared', async () => {
  const ann = await (await Household.open()).phone();
  const all = Array.from({ length: 510 }, (_, n) => `secret ${n}`);
  await ann.add(null, ...all);
  await ann.tick(...all);
  await ann.share(null);
  expect(names(await restarted(ann))).toEqual(all.slice(10).reverse());
  expect(JSON.stringify(ann.requests)).not.toContain('secret');
});

test('a forgotten name stays forgotten when its tick comes back from the server', async () => {
  const { home, bob } = await sharedGrocer('milk');
  bob.offline = true;
  await bob.tick('milk');
  await bob.replica.forgetName('Milk');
  bob.offline = false;
  await home.sync();
  expect(names(await restarted(bob))).toEqual([]);
});

test('names follow a merged or deleted store, and go with their list on Leave and Clear', async () => {
  const { bob, share } = await sharedGrocer('milk');
  await bob.add('chemist', 'soap');
  await bob.tick('milk', 'soap');
  await bob.replica.leave(share.id);
  const pharmacy = await bob.replica.addStore(bob.ownId, 'pharmacy');
  await bob.replica.mergeStores(bob.place('chemist').storeId, pharmacy);
  expect((await restarted(bob)).replica.recentNames()).toMatchObject([{ name: 'soap', place: { storeId: pharmacy } }]);
  await bob.replica.deleteStore(pharmacy);
  expect(bob.replica.recentNames()).toMatchObject([{ place: { storeId: null } }]);
  await bob.replica.erase();
  expect(names(await restarted(bob))).toEqual([]);
});
