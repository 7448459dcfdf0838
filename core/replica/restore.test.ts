import { sharedGrocer } from '../testing/household';
import { settle } from '../testing/virtual-time';

test('a restored server gets back adds, ticks and a Leave', async () => {
  const { home, ann, bob } = await sharedGrocer('milk');
  const all = await ann.share(null);
  await bob.join(all);
  const backup = home.server.repository.backup();
  await bob.replica.leave(all.id);
  await bob.tick('milk');
  await bob.add('grocer', 'tea');
  await home.sync();
  await home.server.restart(backup);
  await home.sync();
  expect([ann.list, bob.list]).toEqual([['grocer: tea'], ['grocer: tea']]);
  expect(ann.outline.shares.find(({ id }) => id === all.id).members).toHaveLength(1);
});

describe('when a restore revives a stopped share', () => {
  /** Ann ticked milk and stopped sharing after the backup. Bob saw both, and Cat was offline throughout. */
  async function revived() {
    const { home, ann, bob, share } = await sharedGrocer('milk', 'eggs');
    const cat = await home.phone();
    await cat.join(share);
    cat.offline = true;
    const backup = home.server.repository.backup();
    await ann.tick('milk');
    await home.sync();
    await ann.replica.stopSharing(share.id);
    await home.sync();
    await home.server.restart(backup);
    cat.offline = false;
    return { home, ann, bob, cat, share };
  }

  test('phones that share nothing stay silent', async () => {
    const { home, ann, bob } = await revived();
    for (const phone of [ann, bob]) {
      phone.requests.length = 0;
      await phone.start();
    }
    await home.sync();
    await home.time.advance(600_000);
    expect([ann.requests, bob.requests]).toEqual([[], []]);
  });

  test('a member who opens the old link never sees the ticked item, and passes the tick on', async () => {
    const { home, bob, cat, share } = await revived();
    bob.updates.length = 0;
    await bob.join(share);
    await home.sync();
    expect(bob.updates.flatMap(({ items }) => items.map(({ name }) => name))).toEqual(['eggs']);
    expect(cat.list).toEqual(['grocer: eggs']);
  });

  test('a member who shares something else passes the tick on, and leaves', async () => {
    const { home, bob, cat } = await revived();
    await bob.share(null);
    await home.sync();
    expect(cat.list).toEqual(['grocer: eggs']);
    expect(cat.outline.shares[0].members.map(({ name }) => name)).toEqual(['Ann', 'Member 3']);
  });

  test('an owner who tries an invite that is refused stops it again', async () => {
    const { home, ann, cat } = await revived();
    const invite = { origin: '', shareId: 'no-such-share', secret: '0'.repeat(32) };
    await expect(ann.replica.previewInvite(invite)).rejects.toMatchObject({ code: 'invite-invalid' });
    await home.sync();
    expect(cat.outline.shares).toEqual([]);
  });

  test('an owner who shares something else stops it again', async () => {
    const { home, ann, cat } = await revived();
    await ann.add('pharmacy', 'soap');
    await ann.share('pharmacy');
    await home.sync();
    expect(cat.outline.shares).toEqual([]);
  });
});

test('an owner whose only share was lost in a restore repeats an earlier Stop', async () => {
  const { home, ann, bob, share } = await sharedGrocer('milk');
  const backup = home.server.repository.backup();
  bob.offline = true;
  await ann.replica.stopSharing(share.id);
  await ann.share(null);
  await home.server.restart(backup);
  await home.sync();
  expect(home.server.repository.dump()).toBe('[]');
});

test('a member who leaves before hearing of a restore first sends the ticks that it lost', async () => {
  const { home, ann, bob, share } = await sharedGrocer('milk');
  const backup = home.server.repository.backup();
  await bob.tick('milk');
  await bob.replica.flush();
  await home.server.restart(backup);
  await bob.replica.leave(share.id);
  await home.sync();
  expect(ann.list).toEqual([]);
});

test('a late repeat of a Leave does not shut a member out of a restored server before their ticks are back', async () => {
  const { home, ann, bob, share } = await sharedGrocer('milk');
  const backup = home.server.repository.backup();
  await bob.tick('milk');
  await bob.replica.leave(share.id);
  await home.server.restart(backup);
  expect((await home.server.http(bob.token)(bob.requests.at(-1))).body).toEqual({ ok: false });
  await bob.share(null);
  await home.sync();
  expect([ann.list, ann.outline.shares[0].members.length]).toEqual([[], 1]);
});

test.each(['before', 'after'])(
  "a store member's tick follows an item that was added and moved out since the backup, sent %s the item",
  async (order) => {
    const { home, ann, bob } = await sharedGrocer();
    await ann.share(null);
    const backup = home.server.repository.backup();
    await ann.add('grocer', 'milk');
    await home.sync();
    bob.offline = true;
    await bob.tick('milk');
    await ann.replica.editItems(ann.ids('milk'), { place: { notebookId: ann.ownId, storeId: null } });
    await settle();
    await home.server.restart(backup);
    [ann.offline, bob.offline] = [order === 'before', order === 'after'];
    await home.sync();
    ann.offline = bob.offline = false;
    await home.sync();
    expect([ann.list, bob.list]).toEqual([[], []]);
  },
);
