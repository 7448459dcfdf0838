// Faults that the simulation finds in about one seed of ten thousand, so that its sample in CI would miss them.
import { Household, newItem, sharedGrocer } from '../testing/household';
import { settle } from '../testing/virtual-time';

const say = (phone, name, amount = null, options = {}) =>
  phone.replica.addItems([{ ...newItem(name, phone.place('grocer'), amount), ...options }]);
const unsent = (phone) => phone.outline.notebooks.flatMap((notebook) => notebook.unsent);

/** Holds back the requests that `picks` chooses, until the returned function is called. */
function holdRequests(phone, picks) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.intercept = (request, send) => (picks(request) ? released.then(send) : send());
  return () => ((phone.intercept = null), release());
}

/** Ann shares "grocer" and All, and Bob holds both. */
async function sharedTwice(...names) {
  const shared = await sharedGrocer(...names);
  const all = await shared.ann.share(null);
  await shared.bob.join(all);
  await shared.home.sync();
  return { ...shared, all };
}

describe('repeats', () => {
  test.each(['deleteItems', 'tick'])("an untick brings back a covered repeat after a partner's %s", async (finish) => {
    const { home, ann, bob } = await sharedGrocer('milk');
    const ids = bob.ids('milk');
    await ann.replica[finish](ids);
    await home.time.advance(5000);
    await say(ann, 'milk');
    await home.time.advance(1000);
    await bob.replica.tick(ids);
    await home.sync();
    expect(ann.list).toEqual([]);
    await bob.replica.untick(ids);
    await home.sync();
    expect([ann.list, bob.list]).toEqual([['grocer: milk'], ['grocer: milk']]);
  });

  test('an untick leaves alone another line that was ticked at the same time', async () => {
    const { home, ann, bob } = await sharedGrocer('milk', 'eggs');
    await ann.replica.deleteItems(ann.ids('milk'));
    await home.time.advance(5000);
    const milk = bob.ids('milk');
    await bob.tick('milk', 'eggs');
    await bob.replica.untick(milk);
    await home.sync();
    expect([ann.list, bob.list]).toEqual([[], []]);
  });

  test('a line that is ticked, unticked and ticked again covers no larger amount', async () => {
    const { home, ann, bob } = await sharedGrocer();
    await say(ann, 'limes', '3');
    await say(ann, 'limes', '2', { more: true });
    await home.sync();
    bob.offline = true;
    await home.time.advance(1000);
    await say(ann, 'limes', '7');
    await home.time.advance(1000);
    const ids = bob.ids('limes');
    for (const action of ['tick', 'untick', 'tick']) await bob.replica[action](ids);
    bob.offline = false;
    await home.sync();
    expect([ann.lines, bob.lines]).toEqual([['grocer: limes, 7'], ['grocer: limes, 7']]);
  });

  test('"two more" adds to an amount that reaches its line later', async () => {
    const { ann } = await sharedGrocer();
    await ann.replica.addItems([newItem('limes', { notebookId: ann.ownId, storeId: null }, '3')]);
    const moved = ann.ids('limes');
    await say(ann, 'limes', '2', { more: true });
    await ann.replica.editItems(moved, { place: ann.place('grocer') });
    expect(ann.lines).toEqual(['grocer: limes, 5']);
  });
});

describe('when a share ends', () => {
  test("a copy names an unsent tick of an item that had left the member's sight", async () => {
    const { home, ann, bob, share } = await sharedGrocer('milk');
    await ann.share(null);
    bob.intercept = (request, send) => (request.method === 'GET' ? send() : Promise.reject(new Error('lost')));
    await bob.tick('milk');
    await ann.replica.editItems(ann.ids('milk'), { place: { notebookId: ann.ownId, storeId: null } });
    await home.sync();
    await ann.replica.stopSharing(share.id);
    await home.sync();
    expect(unsent(bob)).toEqual([{ name: 'milk', kind: 'ticked' }]);
  });

  test('an item whose move out of it never arrived leaves the page that is still shared', async () => {
    const { home, ann, bob, all } = await sharedTwice();
    await ann.add(null, 'milk');
    await home.sync();
    bob.intercept = (request, send) => (request.method === 'GET' ? send() : Promise.reject(new Error('lost')));
    await bob.replica.editItems(bob.ids('milk'), { place: bob.place('grocer') });
    await ann.replica.stopSharing(all.id);
    await home.sync();
    expect([bob.list, unsent(bob)]).toEqual([['(copy) All: milk'], [{ name: 'milk', kind: 'changed' }]]);
  });
});

test('a store that is deleted while its Share waits is not replaced by its twin', async () => {
  const { home, ann, bob } = await sharedTwice();
  const release = holdRequests(ann, () => true);
  await bob.replica.addStore(bob.outline.intakeId, 'Costco');
  await bob.replica.flush();
  await ann.replica.addStore(ann.ownId, 'costco');
  const { storeId } = ann.place('costco');
  const sharing = ann.replica.share(storeId, null).catch(({ code }) => code);
  await settle();
  await ann.replica.deleteStore(storeId);
  release();
  expect(await sharing).toBe('not-allowed');
  await home.sync();
  expect([ann.tabs, ann.outline.shares.length]).toEqual([['grocer', 'Costco'], 2]);
});

describe('after a restore', () => {
  test('an owner who stops sharing at once still gets the last ticks', async () => {
    const { home, ann, bob, share } = await sharedGrocer('milk', 'eggs');
    const backup = home.server.repository.backup();
    await ann.add('grocer', 'tea');
    await home.sync();
    await home.server.restart(backup);
    await bob.tick('milk');
    await bob.replica.flush();
    await ann.replica.stopSharing(share.id);
    expect(ann.list).toEqual(['grocer: eggs', 'grocer: tea']);
  });

  test('an owner who stops sharing All at once keeps an item whose move into a shared store was lost', async () => {
    const { home, ann, bob, all } = await sharedTwice();
    await ann.add(null, 'milk');
    await home.sync();
    bob.offline = true;
    const backup = home.server.repository.backup();
    await ann.replica.editItems(ann.ids('milk'), { place: ann.place('grocer') });
    await home.sync();
    await home.server.restart(backup);
    const release = holdRequests(ann, ({ path }) => path.includes('erase'));
    const stopping = ann.replica.stopSharing(all.id);
    await settle();
    release();
    await stopping;
    await home.sync();
    expect(ann.list).toEqual(['grocer: milk']);
  });

  test("an owner's move that waits for a lost share does not hide a member's tick", async () => {
    const { home, ann, bob } = await sharedGrocer('milk');
    const backup = home.server.repository.backup();
    const all = await ann.share(null);
    ann.offline = true;
    await home.server.restart(backup);
    await bob.tick('milk');
    await home.sync();
    await ann.replica.editItems(ann.ids('milk'), { place: { notebookId: ann.ownId, storeId: null } });
    ann.offline = false;
    await home.sync();
    expect([ann.list, ann.outline.shares.find(({ id }) => id === all.id).condition]).toEqual([[], 'unknown']);
  });

  test('a notebook that was erased and shared again is not taken for the one in the backup', async () => {
    const home = await Household.open();
    const ann = await home.phone();
    await ann.add('grocer', 'milk');
    await ann.add('pharmacy', 'soap');
    await ann.share('pharmacy');
    for (const name of ['floss', 'gauze', 'aspirin']) await ann.add('pharmacy', name).then(() => home.sync());
    const backup = home.server.repository.backup();
    await ann.replica.stopSharing(ann.outline.shares[0].id);
    const share = await ann.share('grocer');
    await home.server.restart(backup);
    // The repeated Stop goes astray, so the old notebook is still there when the lost share is made afresh.
    ann.intercept = (request, send) =>
      request.path.includes('erase') ? Promise.resolve({ status: 200, body: { ok: true } }) : send();
    await home.sync();
    await ann.replica.shareAfresh(share.id);
    const bob = await home.phone();
    await bob.join(share);
    await home.sync();
    expect(bob.list).toEqual(['grocer: milk']);
  });

  test('a late answer to sharing afresh never stops a share that was made since', async () => {
    const home = await Household.open();
    const ann = await home.phone();
    const backup = home.server.repository.backup();
    const lost = await ann.share(null);
    await home.server.restart(backup);
    await home.sync();
    const release = holdRequests(ann, ({ body }) => body?.shareId === lost.id);
    const afresh = ann.replica.shareAfresh(lost.id).catch(({ code }) => code);
    await settle();
    await ann.replica.stopSharing(lost.id);
    const { id } = await ann.share(null);
    release();
    await afresh;
    await home.sync();
    expect(ann.outline.shares).toMatchObject([{ id, condition: 'in-force' }]);
  });
});
