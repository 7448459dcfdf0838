import { Household, newItem, sharedGrocer } from '../testing/household';

const HOUR = 3_600_000;

function say(phone, name, amount = null, options = {}) {
  return phone.replica.addItems([{ ...newItem(name, phone.place('grocer'), amount), ...options }]);
}

describe('amounts', () => {
  test('"more" adds up, "keep both" stands beside, and a plain repeat or an edit replaces them all', async () => {
    const { home, ann, bob } = await sharedGrocer();
    const shown = async () => (await home.sync(), await bob.start(), bob.lines);
    await say(ann, 'apples', '3');
    await say(ann, 'apple', '2', { more: true });
    expect(await shown()).toEqual(['grocer: apples, 5']);
    await say(ann, 'apples', '1 bag', { keepBoth: true });
    expect(await shown()).toEqual(['grocer: apples, 5 + 1 bag']);
    await ann.replica.editItems(ann.ids('apples', 'apple'), { amount: '2' });
    expect(await shown()).toEqual(['grocer: apples, 2']);
    await say(ann, 'apples', '1', { more: true });
    await say(ann, 'apples', '9');
    expect(await shown()).toEqual(['grocer: apples, 9']);
  });

  test.each([0, HOUR, -HOUR])('two people\'s "two more" both count, with a clock %d ms off', async (error) => {
    const { home, ann, bob } = await sharedGrocer();
    await say(ann, 'apples', '3');
    await home.sync();
    await home.time.advance(5000);
    bob.clockError = error;
    ann.offline = bob.offline = true;
    for (const phone of [ann, bob]) await say(phone, 'apples', '2', { more: true });
    ann.offline = bob.offline = false;
    await home.sync();
    expect([ann.lines, bob.lines]).toEqual([['grocer: apples, 7'], ['grocer: apples, 7']]);
  });

  const inGrocer = (ann) =>
    ann.replica
      .snapshot()
      .items.filter(({ storeId }) => storeId)
      .map(({ id }) => id);
  const all = (ann) => ({ notebookId: ann.ownId, storeId: null });
  describe.each(['nothing', 'the store', 'All'])('with %s shared', (shared) => {
    test.each([
      ['a deleted store', (ann) => ann.replica.deleteStore(ann.place('grocer').storeId)],
      ['a move', (ann) => ann.replica.editItems(inGrocer(ann), { place: all(ann) })],
      [
        'a rename',
        async (ann) => {
          await ann.replica.editItems(inGrocer(ann), { place: all(ann), name: 'limes' });
          await ann.replica.editItems(ann.ids('limes'), { name: 'lemons' });
        },
      ],
    ])('lines that meet through %s keep both', async (_, meet) => {
      const home = await Household.open();
      const ann = await home.phone();
      await ann.replica.addStore(ann.ownId, 'grocer');
      await say(ann, 'lemons', '9');
      await say(ann, 'lemons', '2');
      await ann.replica.addItems([newItem('lemons', all(ann), '3')]);
      if (shared !== 'nothing') await ann.share(shared === 'All' ? null : 'grocer');
      await meet(ann);
      expect(ann.lines).toEqual(['All: lemons, 3 + 2']);
      await home.sync();
      expect(ann.lines).toEqual(['All: lemons, 3 + 2']);
    });
  });

  test('a store merges into its twin in another notebook, with amounts too long for one row', async () => {
    const { home, ann, bob } = await sharedGrocer();
    const joined = bob.place('grocer').storeId;
    await say(ann, 'tea', 'the big box with the red lid');
    await home.sync();
    const mine = { notebookId: bob.ownId, newStore: 'grocer' };
    await bob.replica.addItems([newItem('tea', mine, 'loose leaf, if they have it'), newItem('jam', mine)]);
    await bob.replica.mergeStores(bob.place('grocer').storeId, joined);
    await home.sync();
    const lines = ['grocer: jam', 'grocer: tea, the big box with the red lid + loose leaf, if they have it'];
    expect([bob.tabs, bob.lines, ann.lines]).toEqual([['grocer'], lines, lines]);
  });
});

describe.each([
  ['the repeat', 'pull'],
  ['the repeat', 'push'],
  ['the tick', 'pull'],
  ['the tick', 'push'],
])('when %s arrives first, and the other phone comes back with a %s', (first, comeback) => {
  async function race({ amount = null, more = false, isAfter = false, clockError = 0 }) {
    const { home, ann, bob } = await sharedGrocer();
    await say(ann, 'rice', '1 kg');
    [ann.clockError, bob.clockError] = [clockError, -clockError];
    await home.sync();
    ann.offline = bob.offline = true;
    const steps = [() => say(ann, 'Rice', amount, { more }), () => bob.tick('rice')];
    for (const step of isAfter ? steps.reverse() : steps) await home.time.advance(10_000).then(step);
    for (const phone of first === 'the tick' ? [bob, ann] : [ann, bob]) {
      phone.offline = false;
      if (comeback === 'pull') await phone.pull();
      await phone.replica.flush();
    }
    await home.sync();
    expect(ann.lines).toEqual(bob.lines);
    return { ann, bob };
  }

  test.each([{}, { amount: '1 kg' }, { clockError: HOUR }, { clockError: -8760 * HOUR }])(
    'a tick covers an earlier repeat, which the shopper never sees: %j',
    async (options) => {
      const { ann, bob } = await race(options);
      expect(bob.lines).toEqual([]);
      expect(bob.updates.flatMap(({ items }) => items.map(({ name }) => name))).not.toContain('Rice');
      expect(ann.updates.flatMap(({ closed }) => closed.map(({ tickedBy }) => tickedBy.name))).toEqual(['Bob', 'Bob']);
    },
  );

  test.each([
    [{ isAfter: true }, 'grocer: Rice'],
    [{ isAfter: true, clockError: -HOUR }, 'grocer: Rice'],
    [{ amount: '2 kg' }, 'grocer: Rice, 2 kg'],
    [{ amount: '1 kg', more: true }, 'grocer: Rice, 1 kg'],
  ])('a later add, or one that asks for more, survives: %j', async (options, line) => {
    expect((await race(options)).bob.lines).toEqual([line]);
  });
});

test("another person's rename of a store is marked until this person renames it, also over a restart", async () => {
  const { home, ann, bob } = await sharedGrocer();
  const { storeId } = ann.place('grocer');
  for (const name of ['chemist', 'pharmacy']) await bob.replica.editStore(storeId, { name }).then(() => home.sync());
  expect(ann.notices[0]).toEqual({ kind: 'store-renamed', storeId, from: 'grocer', to: 'chemist', by: 'Bob' });
  await ann.start();
  expect([ann, bob].map(({ outline }) => outline.stores[0].renamedFrom)).toEqual(['grocer', null]);
  await ann.replica.editStore(storeId, { name: 'Pharmacy' });
  expect(ann.outline.stores[0].renamedFrom).toBeNull();
});

test('"two more" still adds up when its store is deleted before it arrives', async () => {
  const { home, ann, bob } = await sharedGrocer();
  await bob.join(await ann.share(null));
  await say(ann, 'apples', '3');
  await home.sync();
  bob.offline = true;
  await say(bob, 'apples', '2', { more: true });
  await ann.replica.deleteStore(ann.place('grocer').storeId);
  bob.offline = false;
  await home.sync();
  expect([ann.lines, bob.lines]).toEqual([['All: apples, 5'], ['All: apples, 5']]);
});

test('a tick covers a repeat even if the ticked row was also deleted', async () => {
  const { home, ann, bob } = await sharedGrocer('rice');
  bob.offline = true;
  await ann.replica.deleteItems(ann.ids('rice'));
  await say(ann, 'Rice');
  await home.time.advance(10_000);
  await bob.tick('rice');
  bob.offline = false;
  await home.sync();
  expect([ann.list, bob.list]).toEqual([[], []]);
});

test('"two more" adds to an amount from a clock that was a year ahead, when both arrive together', async () => {
  const { home, ann, bob } = await sharedGrocer();
  [bob.offline, bob.clockError] = [true, 8760 * HOUR];
  await say(bob, 'apples', '3');
  bob.clockError = 0;
  await bob.start();
  await say(bob, 'apples', '2', { more: true });
  bob.offline = false;
  await home.sync();
  expect([ann.lines, bob.lines]).toEqual([['grocer: apples, 5'], ['grocer: apples, 5']]);
});

test('a copy that is brought back onto its own line doubles no amount, and keeps it if the original goes', async () => {
  const { home, ann, bob } = await sharedGrocer();
  const all = await ann.share(null);
  await ann.replica.addItems([newItem('apples', { notebookId: ann.ownId, storeId: null }, '3')]);
  await home.sync();
  await bob.join(all);
  await bob.replica.leave(all.id, { keepCopy: true });
  const original = ann.ids('apples');
  await bob.join(all, { bringOwn: true });
  await home.sync();
  expect(ann.lines).toEqual(['All: apples, 3']);
  await ann.replica.tick(original);
  expect(ann.lines).toEqual(['All: apples, 3']);
});

test('a tick covers a repeat on All of an item that got there because its store was deleted', async () => {
  const home = await Household.open();
  const [ann, bob] = [await home.phone(), await home.phone()];
  await ann.add('grocer', 'rice');
  await bob.join(await ann.share(null));
  await ann.replica.deleteStore(ann.place('grocer').storeId);
  await home.sync();
  bob.offline = true;
  await ann.add(null, 'rice');
  await home.time.advance(10_000);
  await bob.tick('rice');
  bob.offline = false;
  await home.sync();
  expect([ann.list, bob.list]).toEqual([[], []]);
});

test("making and deleting a store offline leaves a partner's store of that name alone", async () => {
  const home = await Household.open();
  const [ann, bob] = [await home.phone(), await home.phone()];
  await bob.join(await ann.share(null));
  bob.offline = true;
  await ann.add('pharmacy', 'floss');
  await home.sync();
  await bob.replica.deleteStore(await bob.replica.addStore(bob.outline.intakeId, 'pharmacy'));
  bob.offline = false;
  await home.sync();
  expect([ann.list, bob.list]).toEqual([['pharmacy: floss'], ['pharmacy: floss']]);
});
