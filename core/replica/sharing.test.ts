import { LIMITS } from '../model/limits';
import { Household, sharedGrocer } from '../testing/household';
import { UNDO_MS } from '.';

test('a phone that shares nothing makes no request, and keeps order, once-keys and Undo over a restart', async () => {
  const home = await Household.open();
  const ann = await home.phone();
  await ann.add(null, 'b', 'a', 'c');
  expect(ann.item('b').createdAt).toBeLessThan(ann.item('a').createdAt);
  await ann.replica.undoDelete(await ann.replica.deleteItems(ann.ids('a')));
  await ann.replica.addItems([], 'key');
  await ann.replica.deleteItems(ann.ids('b'));
  await ann.start();
  await ann.replica.addItems([{ ...ann.item('a'), destination: ann.item('a') }], 'key');
  await home.sync();
  expect([ann.list, ann.requests]).toEqual([['All: a', 'All: c'], []]);
});

test('the stores that an item was in while it was private are not uploaded', async () => {
  const { home, ann } = await sharedGrocer();
  await ann.add('jeweller', 'ring');
  await ann.add('pharmacy', 'soap');
  await ann.replica.editItems(ann.ids('ring'), { place: ann.place('pharmacy') });
  await ann.share('pharmacy');
  await home.sync();
  expect(JSON.stringify(ann.requests)).not.toContain(ann.place('jeweller').storeId);
});

test('a delete travels only once its Undo has expired', async () => {
  const { home, ann, bob } = await sharedGrocer('milk');
  await ann.replica.deleteItems(ann.ids('milk'));
  await home.sync();
  expect(bob.list).toEqual(['grocer: milk']);
  await home.time.advance(UNDO_MS);
  await home.sync();
  expect(bob.list).toEqual([]);
});

test('stopping keeps last adds, leaves a copy with unsent ones, and empties the server', async () => {
  const { home, ann, bob, share } = await sharedGrocer();
  await bob.add('grocer', 'sent');
  await bob.replica.flush();
  bob.offline = true;
  await bob.add('grocer', 'unsent');
  await ann.replica.stopSharing(share.id);
  bob.offline = false;
  await home.sync();
  expect([ann.list, bob.list]).toEqual([['grocer: sent'], ['(copy) grocer: sent', '(copy) grocer: unsent']]);
  expect(home.server.repository.dump()).toBe('[]');
});

test('an item that its owner unticks after stopping and sharing again reaches the new share', async () => {
  const { home, ann, bob, share } = await sharedGrocer('milk');
  const milk = ann.ids('milk');
  await ann.replica.tick(milk);
  await home.sync();
  await ann.replica.stopSharing(share.id);
  await home.sync();
  await bob.join(await ann.share('grocer'));
  await ann.replica.untick(milk);
  await home.sync();
  expect([ann.list, bob.list]).toEqual([['grocer: milk'], ['grocer: milk']]);
});

test('an item that a member moves out of a share that has ended stays in their copy', async () => {
  const { home, ann, bob } = await sharedGrocer();
  await ann.add(null, 'soap');
  const all = await ann.share(null);
  await bob.join(all);
  bob.offline = true;
  await bob.replica.editItems(bob.ids('soap'), { place: bob.place('grocer') });
  await ann.replica.stopSharing(all.id);
  bob.offline = false;
  await home.sync();
  expect([ann.list, bob.list]).toEqual([['All: soap'], ['(copy) All: soap']]);
});

test.each([
  ['its member', false],
  ['its member', true],
  ['the owner', true],
])(
  'an item that left a store and was erased as ticked is back when %s unticks it (shared again: %s)',
  async (who, isSharedAgain) => {
    const { home, ann, bob } = await sharedGrocer('milk');
    const [all, milk, ticker] = [await ann.share(null), ann.ids('milk'), who === 'the owner' ? ann : bob];
    await ann.replica.editItems(milk, { place: { notebookId: ann.ownId, storeId: null } });
    await ticker.replica.tick(milk);
    await ticker.replica.flush();
    await ann.replica.stopSharing(all.id);
    if (isSharedAgain) await ann.share(null);
    await ticker.replica.untick(milk);
    await home.sync();
    expect([ann.list, bob.list]).toEqual([['All: milk'], []]);
  },
);

test("a captive portal's 403 is only being offline", async () => {
  const { bob } = await sharedGrocer('milk');
  bob.intercept = async () => ({ status: 403, body: '<h1>Log in</h1>' });
  await expect(bob.pull()).rejects.toMatchObject({ code: 'offline' });
  expect(bob.list).toEqual(['grocer: milk']);
});

test.each([false, true])("accepting uploads the joiner's lists only if asked (%s)", async (bringOwn) => {
  const { home, ann, bob } = await sharedGrocer();
  await bob.add('Costco', 'present');
  await bob.join(await ann.share(null), { bringOwn });
  await home.sync();
  expect(JSON.stringify(bob.requests).includes('present')).toBe(bringOwn);
  expect([bob.list, ann.list]).toEqual([['Costco: present'], bringOwn ? ['Costco: present'] : []]);
});

test('two offline stores of one name merge, and a rename onto another name is refused', async () => {
  const { home, ann, bob } = await sharedGrocer();
  await bob.join(await ann.share(null));
  bob.offline = true;
  await ann.add('Stop & Shop', 'soap');
  await bob.add('stop and shop', 'tea');
  bob.offline = false;
  await home.sync();
  expect(bob.list).toEqual(['Stop & Shop: soap', 'Stop & Shop: tea']);
  const rename = ann.replica.editStore(ann.place('grocer').storeId, { name: 'STOP AND SHOP' });
  await expect(rename).rejects.toMatchObject({ code: 'store-exists' });
});

test('an add past the limit is refused and kept privately', async () => {
  const { home, ann, bob } = await sharedGrocer();
  await ann.add('grocer', ...Array.from({ length: LIMITS.openItems }, (_, n) => `item ${n}`));
  await expect(ann.add('grocer', 'more')).rejects.toMatchObject({ code: 'too-many-items' });
  await ann.replica.flush();
  await bob.add('grocer', 'extra');
  await home.sync();
  expect(bob.notices).toEqual([{ kind: 'refused', code: 'too-many-items', kept: ['extra'] }]);
  expect(bob.list.filter((line) => line.includes('extra'))).toEqual(['All: extra']);
}, 60_000);

test('leaving clears the text of finished items from the phone, also over a restart', async () => {
  const names = Array.from({ length: 600 }, (_, n) => `secret ${n}`);
  const { home, bob, share } = await sharedGrocer(...names);
  await bob.add(null, 'mine');
  await bob.tick('mine', ...names.slice(1));
  await bob.replica.leave(share.id);
  await home.time.advance(20);
  await bob.start();
  await home.time.advance(1000);
  const stored = JSON.stringify(await bob.sql.all('SELECT data FROM items', []));
  expect([stored.includes('secret'), stored.includes('mine')]).toEqual([false, true]);
});

test('a database without its token keeps the lists, and an unreadable token changes nothing', async () => {
  const { ann, bob } = await sharedGrocer('milk');
  await bob.start(null);
  expect(bob.outline.shares).toHaveLength(1);
  for (const phone of [ann, bob]) await phone.start('another');
  expect([ann.list, ann.outline.shares, bob.list]).toEqual([['grocer: milk'], [], ['(copy) grocer: milk']]);
  expect(bob.notices).toContainEqual({ kind: 'identity-lost' });
});
