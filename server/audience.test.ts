// Who gets what, and who may change what.
import { setTimeout as sleep } from 'node:timers/promises';

import { add, Device, newId, newStore, secretOf, tick } from './testing/device';
import { names, openTarget, TARGETS } from './testing/targets';

jest.setTimeout(25_000);
/** Longer than a test may take, so a poll that is not woken fails it. */
const LONG = 30;

const marks = (id, ticks) => ({ op: 'restore-item', item: [id, [0, ''], ticks, false] });
const edit = (id, fields) => ({ op: 'edit-item', id, fields, at: Date.now() + 1000 });
const fromTheStart = (cursor) => cursor.replace(/\.\d+\./, '.0.');
const withSecret = (share, secret) => ({ ...share, inviteLink: share.inviteLink.replace(/#.*/, `#${secret}`) });
const remove = (owner, memberId, at = 1) =>
  owner.ok('DELETE', `/shares/${owner.shareId}/members/${memberId}?at=${at}&since=${owner.cursor}`);

describe.each(TARGETS)('on %s', (target) => {
  let device, household, stop;
  beforeAll(async () => ({ device, household, stop } = await openTarget(target)));
  afterAll(() => stop());

  test('no cursor or change gets a newcomer the text of what left the list before they joined', async () => {
    const [owner, partner, newcomer] = [device(), device(), device()];
    const [ticked, deleted, jeweller, twin] = [newId(), newId(), newStore('secret shop'), newStore('Secret shop')];
    const all = await owner.create();
    await partner.accept(all);
    await owner.push(add(ticked, 'secret ring'), add(deleted, 'secret test'), add(newId(), 'milk'));
    await owner.push({ op: 'add-store', store: jeweller }, { op: 'add-store', store: twin });
    const theTick = tick(ticked);
    await owner.push(theTick, { op: 'delete-item', id: deleted }, { op: 'delete-store', id: jeweller.id });

    const replies = [await newcomer.accept(all)];
    await partner.push(tick(ticked), tick(deleted), edit(ticked, { amount: 'secret size' }));
    replies.push(await newcomer.pull());
    for (const id of [ticked, deleted]) {
      const old = { ...add(id, 'guess'), item: add(id, 'guess').item.with(6, 1) };
      const changes = [tick(id), edit(id, { category: 'dairy' }), old, { ...old, op: 'restore-item' }];
      for (const change of [marks(id, [[all.memberId, theTick.at, true]]), ...changes])
        replies.push(await newcomer.push(change));
    }
    replies.push(await newcomer.push({ op: 'edit-store', id: twin.id, fields: { position: 2 }, at: Date.now() + 1 }));
    const { cursor } = newcomer;
    for (const since of [fromTheStart(cursor), cursor.replace(/(\.\d+)\./, '$1~0~0.')])
      replies.push(await Object.assign(newcomer, { cursor: since }).pull());

    expect(names(replies.at(-1))).toEqual(['', '', 'milk']);
    expect(JSON.stringify(replies)).not.toMatch(/secret /i);
    partner.cursor = fromTheStart(partner.cursor);
    expect(names(await partner.pull())).toEqual(['milk', 'secret ring', 'secret test']);
  });

  test("a store's old member who joins All gets no other store's history, even by moving it to theirs", async () => {
    const { owner, member, store, milk } = await household();
    const [all, ring] = [await owner.create(), newId()];
    await owner.push(add(ring, 'ring'), tick(ring), tick(milk));
    await member.accept(all);
    member.cursor = fromTheStart((await member.list()).cursor);
    expect(names(await member.push(edit(ring, { storeId: store.id })))).toEqual(['', 'milk']);
  });

  test('an item that is unticked reaches a newcomer whole, also once it is ticked again', async () => {
    const { owner, milk, share } = await household();
    const [newcomer, first] = [device(), tick(milk)];
    await owner.push(first);
    await newcomer.accept(share);
    await owner.push({ ...first, op: 'untick' });
    await owner.push({ ...first, at: first.at + 1 });
    expect(names(await newcomer.pull())).toEqual(['milk']);
  });

  test("nobody withdraws another's tick, before or after it is made, and anyone withdraws their own", async () => {
    const { owner, member, store, milk, share } = await household();
    const [eggs, at] = [newId(), Date.now()];
    const withdrawn = (time) => [[share.memberId, time, true]];
    const whole = (id, ticks) => ({ op: 'restore-item', item: add(id, 'eggs', store.id).item.with(8, ticks) });
    await member.push(marks(milk, withdrawn(at + 9)), { ...whole(eggs, withdrawn(at + 9)), op: 'add-item' });
    await owner.push({ op: 'tick', id: milk, at }, { op: 'tick', id: eggs, at });
    await member.push(marks(milk, withdrawn(at)), whole(eggs, withdrawn(at + 9)), { op: 'untick', id: milk, at });
    expect(names(await member.list())).toEqual([]);
    await owner.push(marks(milk, withdrawn(at)));
    expect(names(await member.list())).toEqual(['milk']);
  });

  test('an invite counts lines', async () => {
    const { owner, store, share } = await household();
    const [all, closed] = [await owner.create(), newStore('closed')];
    await owner.push({ op: 'add-store', store: closed }, add(newId(), 'lime', closed.id), add(newId(), 'Limes'));
    await owner.push({ op: 'delete-store', id: closed.id }, add(newId(), 'Milk', store.id), add(newId(), 'milk'));
    const preview = (of) =>
      device().ok('POST', `/shares/${of.shareId}/accept`, { secret: secretOf(of), preview: true });
    expect([(await preview(share)).itemCount, (await preview(all)).itemCount]).toEqual([1, 3]);
  });

  test('removing a member tells them so, and gives the others a new link', async () => {
    const { owner, member, memberId, milk, share } = await household();
    const friend = device();
    expect((await friend.accept(share)).shares[0].secret).toBeNull();
    await member.pull();
    const ended = expect(member.pull(LONG)).rejects.toThrow(/^403.*"removed"/);
    const waiting = friend.pull(LONG);
    await sleep(50);

    const [{ secret, members }] = (await remove(owner, memberId)).shares;
    await ended;
    expect(members.map(({ name }) => name)).toEqual(['Ann', 'Member 3']);
    expect((await waiting).shares[0].secret).toBe(secret);
    await expect(member.push(tick(milk))).rejects.toThrow(/^403.*"removed"/);
    for (const caller of [member, device()]) await expect(caller.accept(share)).rejects.toThrow(/invite-invalid/);
    expect(names(await device().accept(withSecret(share, secret)))).toEqual(['milk']);
  });

  test('a repeated removal spares someone who was invited back, and a new one replaces the link again', async () => {
    const { owner, member, memberId, store, share } = await household();
    const [{ secret }] = (await remove(owner, memberId, 5)).shares;
    await member.accept(withSecret(share, secret));
    await remove(owner, memberId, 5);
    expect((await member.list()).shares[0].secret).toBe(secret);
    await remove(owner, memberId, 4);
    await expect(member.list()).rejects.toThrow(/"removed"/);
    expect([secret, secretOf(share)]).not.toContain(secretOf(await owner.create(store)));
  });

  test('only the owner removes, and never themselves', async () => {
    const { owner, member, share } = await household();
    await expect(remove(member, share.memberId)).rejects.toThrow(/^403.*forbidden/);
    await expect(remove(owner, share.memberId)).rejects.toThrow(/^409.*not-allowed/);
    expect((await member.pull()).shares).toBeNull();
  });

  test('a reply says why each share that the cursor named is missing from it', async () => {
    const { owner, member, memberId, share } = await household();
    const shares = [];
    for (const name of ['erased', 'stopped', 'left', 'removed']) shares.push(await owner.create(newStore(name)));
    for (const other of shares) await member.accept(other);
    const [erased, stopped, left, removed] = shares.map(({ shareId }) => shareId);
    Object.assign(member, { shareId: share.shareId, cursor: `${(await member.list()).cursor}.never-made` });

    await remove(owner, memberId);
    await owner.ok('DELETE', `/shares/${erased}?erase=true`);
    await owner.ok('DELETE', `/shares/${stopped}`);
    await member.ok('POST', `/shares/${left}/leave`);
    const reply = await member.pull(LONG);
    expect(reply.shares.map(({ id }) => id)).toEqual([share.shareId]);
    expect(reply.missing).toEqual({
      [erased]: 'share-stopped',
      [stopped]: 'share-stopped',
      [left]: 'forbidden',
      [removed]: 'removed',
      'never-made': 'unknown-share',
    });
  });

  test('a token alone finds its shares, reads them, shares more of its notebook and stops them', async () => {
    const { owner, member, share } = await household();
    const { shareId: id, notebookId, memberId } = share;
    const listOf = async (caller) => (await caller.ok('GET', '/shares')).shares;
    const wiped = Object.assign(new Device(owner.http), { shareId: id, notebookId });
    expect(await wiped.ok('GET', '/shares')).toMatchObject({
      memberId,
      shares: [{ id, notebookId, role: 'owner', stopped: false, storeName: 'grocer', itemCount: 1 }],
    });
    expect(names(await wiped.list())).toEqual(['milk']);
    expect(names(await wiped.create())).toEqual(['milk']);
    expect(await listOf(member)).toMatchObject([{ id, role: 'member', ownerName: 'Ann' }]);
    expect(names(await Object.assign(new Device(member.http), { notebookId }).create())).toEqual([]);
    expect(await listOf(device())).toEqual([]);

    for (const held of await listOf(wiped)) await wiped.ok('DELETE', `/shares/${held.id}?erase=true`);
    expect(await listOf(wiped)).toEqual([]);
    expect(await listOf(member)).toMatchObject([{ role: 'owner' }]);
  });

  test('a lost share is made again with its id and current link, but a known id is never taken', async () => {
    const { owner, member, memberId, store, share } = await household();
    const { shareId } = share;
    const create = (caller, more) => caller.ok('POST', '/shares', { notebookId: newId(), store, ...more });
    const again = await create(owner, { shareId: newId(), removals: [[memberId, 1]] });
    await expect(member.ok('GET', `/shares/${again.shareId}/changes`)).rejects.toThrow(/"removed"/);
    expect((await device().accept(again)).shares[0].secret).toBe(secretOf(again));
    expect((await create(owner, { shareId: `${shareId}-lost` })).shareId).toBe(`${shareId}-lost`);

    expect((await create(member, { shareId })).shareId).not.toBe(shareId);
    await owner.ok('DELETE', `/shares/${shareId}?erase=true`);
    expect((await create(owner, { shareId })).shareId).not.toBe(shareId);
  });
});
