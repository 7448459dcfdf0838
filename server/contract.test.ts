import { setTimeout as sleep } from 'node:timers/promises';

import { LIMITS } from '../core/model/limits';
import { unpackItem } from '../core/model/packed';
import { isOpen } from '../core/model/rows';
import { add, newId, newStore, secretOf, tick } from './testing/device';
import { names, openTarget, TARGETS } from './testing/targets';

jest.setTimeout(25_000);
/** Longer than a test may take, so a poll that is not woken fails it. */
const LONG = 30;

const refusal = ({ status, body }) => [status, body.error?.code, Object.keys(body)];
const refused = (status, code) => [status, code, ['error']];
const stateOf = async (device) => ({ ...(await device.list()), now: 0 });

const memberRoutes = (id, changes = []) => [
  { method: 'GET', path: `/shares/${id}/changes` },
  { method: 'POST', path: `/shares/${id}/changes`, body: { changes } },
  { method: 'POST', path: `/shares/${id}/leave` },
  { method: 'DELETE', path: `/shares/${id}/members/somebody` },
  { method: 'DELETE', path: `/shares/${id}` },
  { method: 'DELETE', path: `/shares/${id}?erase=true` },
];

describe.each(TARGETS)('the API on %s', (target) => {
  let connect, device, household, stop;
  beforeAll(async () => ({ connect, device, household, stop } = await openTarget(target)));
  afterAll(() => stop());

  test('creating a share twice gives the same invite', async () => {
    const { owner, store, share } = await household();
    expect(share.inviteLink).toMatch(new RegExp(`/join/${share.shareId}#[\\da-f]{32}$`));
    expect((await owner.create(store)).inviteLink).toBe(share.inviteLink);
  });

  test('a preview joins nothing, and accepting twice joins once', async () => {
    const { owner, member, share } = await household();
    const body = { secret: secretOf(share), preview: true };
    const preview = await device().ok('POST', `/shares/${share.shareId}/accept`, body);
    expect(preview).toMatchObject({ storeName: 'grocer', ownerName: 'Ann', itemCount: 1 });
    expect(names(await member.accept(share))).toEqual(['milk']);
    expect((await owner.list()).shares[0].members.map(({ name }) => name)).toEqual(['Ann', 'Member 2']);
  });

  test("a person has one default name in all of a notebook's shares, and nobody else has it", async () => {
    const { owner, member } = await household();
    const all = await owner.create(null, 'Ann');
    await device().accept(all);
    await member.accept(all);
    const rosters = (await owner.list()).shares.map(({ members }) => members.map(({ name }) => name).join());
    expect(rosters.sort()).toEqual(['Ann,Member 2', 'Ann,Member 2,Member 3']);
  });

  test('a tick wakes the other poll with that row alone, and beats a later edit', async () => {
    const { owner, member, milk } = await household();
    const waiting = member.pull(LONG);
    await sleep(50);
    await owner.push(tick(milk));
    const news = await waiting;
    expect(news).toMatchObject({ reset: false, shares: null, stores: [] });
    expect(news.items.map(unpackItem).map(isOpen)).toEqual([false]);

    await member.push({ op: 'edit-item', id: milk, fields: { name: 'oat milk' }, at: Date.now() + 1000 });
    expect((await owner.list()).items).toEqual([]);
  });

  test('a poll with no news answers empty when its time is up', async () => {
    const { member } = await household();
    const { cursor } = member;
    expect(await member.pull(0.05)).toMatchObject({ cursor, items: [], stores: [], shares: null });
  });

  test('a repeated push does nothing, and one bad change blocks no other', async () => {
    const { owner, store } = await household();
    const changes = [add(newId(), 'eggs', store.id), { op: 'tick' }, add(newId(), 'x'.repeat(61), store.id)];
    const first = await owner.push(...changes);
    expect(first.results).toEqual(['ok', 'invalid', 'invalid']);
    expect((await owner.push(...changes)).cursor).toBe(first.cursor);
    expect(names(await owner.list())).toEqual(['eggs', 'milk']);
  });

  test('pushes made at the same moment are all kept, and a follower misses none', async () => {
    const { owner, member, store, share } = await household();
    const follower = device();
    await follower.accept(share);
    const added = Array.from({ length: 30 }, (_, index) => `item ${index}`);
    const pushes = added.map((name, index) => [owner, member][index % 2].push(add(newId(), name, store.id)));
    const seen = [];
    while (seen.length < added.length) seen.push(...names(await follower.pull(LONG)));
    await Promise.all(pushes);
    expect(seen.sort()).toEqual(added.sort());
  });

  test('text comes back as it was sent', async () => {
    const { owner, member, store } = await household();
    const texts = ["'); drop table items; --", '<img src=x onerror=alert(1)>', '$1 \\u0000 ?', '🥛 חלב 牛乳', '\ud83e'];
    await owner.push(...texts.map((text) => add(newId(), text, store.id)));
    expect(names(await member.pull())).toEqual(texts.sort());
  });

  test('a cursor that the server never made applies nothing and gets the open list', async () => {
    const { owner, milk, share } = await household();
    owner.cursor = `unknown.1.${share.shareId}`;
    const reply = await owner.push(tick(milk));
    expect([reply.reset, reply.results, names(reply)]).toEqual([true, [], ['milk']]);
  });

  test('stopping ends a waiting poll, gives the owner the last adds, and erases only what no share covers', async () => {
    const { owner, member: neighbour, store } = await household();
    const partner = device();
    const all = await owner.create(null);
    await partner.accept(all);
    await partner.push(add(newId(), 'present'), { op: 'add-store', store: newStore('jeweller') });
    const ended = expect(partner.pull(LONG)).rejects.toThrow(/^403/);
    await sleep(50);

    const stop = () => owner.ok('DELETE', `/shares/${all.shareId}?since=${all.cursor}`);
    expect([names(await stop()), names(await stop())]).toEqual([['present'], ['present']]);
    await ended;
    await owner.ok('DELETE', `/shares/${all.shareId}?erase=true`);
    await expect(owner.list()).rejects.toThrow(/share-stopped/);
    expect(names(await neighbour.list())).toEqual(['milk']);

    const again = await owner.create(null);
    expect(secretOf(again)).not.toBe(secretOf(all));
    expect([names(again), again.stores.map(({ id }) => id)]).toEqual([['milk'], [store.id]]);
  });

  test('erasing the last share leaves nothing', async () => {
    const { owner, share } = await household();
    await owner.ok('DELETE', `/shares/${share.shareId}?erase=true`);
    expect(await owner.create(null)).toMatchObject({ items: [], stores: [] });
  });

  test('a long history is erased in batches, around what stays shared, before the notebook is shared again', async () => {
    const { owner, member, store, milk } = await household();
    const all = await owner.create(null);
    for (let push = 0; push < 6; push += 1) {
      await owner.push(...Array.from({ length: 200 }, newId).flatMap((id) => [add(id, 'present'), tick(id)]));
    }
    await owner.push(add(newId(), 'eggs', store.id), {
      op: 'edit-item',
      id: milk,
      fields: { storeId: null },
      at: Date.now() + 1000,
    });
    await owner.ok('DELETE', `/shares/${all.shareId}?erase=true`);
    await expect(owner.list()).rejects.toThrow(/share-stopped/);

    const { cursor } = await owner.create(null);
    owner.cursor = cursor.replace(/\.\d+\./, '.0.');
    for (const caller of [owner, member]) expect(names(await caller.pull())).toEqual(['', 'eggs']);
  });

  test("a store's members are not told which other stores an item has been in", async () => {
    const { owner, member, store, share } = await household();
    const [jeweller, ring] = [newStore('jeweller'), newId()];
    await owner.create(null);
    const move = { op: 'edit-item', id: ring, fields: { storeId: store.id }, at: Date.now() + 1000 };
    const pushed = await owner.push({ op: 'add-store', store: jeweller }, add(ring, 'ring', jeweller.id), move);
    expect(unpackItem(pushed.items.find(([id]) => id === ring)).formerStoreIds).toEqual([jeweller.id]);
    expect(JSON.stringify([await member.pull(), await device().accept(share)])).not.toContain(jeweller.id);
  });

  test('erasing another share does not delete an item whose marks wait for it after a restore', async () => {
    const { owner, member, store } = await household();
    const [all, tea] = [await owner.create(null), newId()];
    await member.push({ op: 'restore-item', item: [tea, [0, ''], [['bob', 1, true]], false] });
    await owner.ok('DELETE', `/shares/${all.shareId}?erase=true`);
    await member.push({ ...add(tea, 'tea', store.id), op: 'restore-item' });
    expect(names(await member.list())).toEqual(['milk', 'tea']);
  });

  test('limits are refused clearly', async () => {
    const { owner, store, share } = await household();
    const adds = (count) => Array.from({ length: count }, () => add(newId(), 'rice', store.id));
    await expect(owner.push(...adds(LIMITS.pushChanges + 1))).rejects.toThrow(/^413.*too-large/);
    expect((await owner.push(...adds(LIMITS.pushChanges))).items).toHaveLength(LIMITS.pushChanges);
    await Promise.all(Array.from({ length: LIMITS.members - 2 }, () => device().accept(share)));
    await expect(device().accept(share)).rejects.toThrow(/^409.*too-many-members/);
  });

  test.each([undefined, 'short'])('every route refuses the token %s', async (token) => {
    const { owner, milk, share } = await household();
    const before = await stateOf(owner);
    const routes = [
      { method: 'GET', path: '/shares' },
      { method: 'POST', path: '/shares', body: { notebookId: newId(), store: null } },
      { method: 'POST', path: `/shares/${share.shareId}/accept`, body: { secret: secretOf(share) } },
      ...memberRoutes(share.shareId, [tick(milk)]),
    ];
    for (const route of routes) expect(refusal(await connect(token)(route))).toEqual(refused(401, 'unauthorized'));
    expect(await stateOf(owner)).toEqual(before);
  });

  test.each([false, true])("accept needs that share's own secret (preview: %s)", async (preview) => {
    const [{ owner, share }, other] = [await household(), await household()];
    const before = await stateOf(owner);
    const accept = (id, secret) =>
      device().http({ method: 'POST', path: `/shares/${id}/accept`, body: { secret, preview } });
    expect(refusal(await accept(share.shareId, undefined))).toEqual(refused(400, 'invalid'));
    expect(refusal(await accept(share.shareId, ''))).toEqual(refused(403, 'invite-invalid'));
    expect(refusal(await accept(share.shareId, secretOf(other.share)))).toEqual(refused(403, 'invite-invalid'));
    expect(refusal(await accept(newId(), secretOf(share)))).toEqual(refused(403, 'invite-invalid'));
    expect(await stateOf(owner)).toEqual(before);
  });

  test("a stranger, a former member and another share's members get nothing and change nothing", async () => {
    const [{ owner, member: former, milk, share }, other] = [await household(), await household()];
    await former.ok('POST', `/shares/${share.shareId}/leave`);
    const neighbour = device();
    await neighbour.accept(await owner.create(newStore('pharmacy')));
    const before = await stateOf(owner);
    for (const caller of [device(), former, other.owner, neighbour]) {
      for (const route of memberRoutes(share.shareId, [tick(milk)])) {
        expect(refusal(await caller.http(route))).toEqual(refused(403, 'forbidden'));
      }
    }
    expect(await stateOf(owner)).toEqual(before);
  });

  test("another share's ids and cursor get nothing and change nothing through one's own share", async () => {
    const [{ owner, member, store, milk }, other] = [await household(), await household()];
    const [neighbour, pharmacy] = [device(), newStore('pharmacy')];
    await neighbour.accept(await owner.create(pharmacy));
    const before = await stateOf(member);
    const at = Date.now() + 1000;
    const callers = [
      [neighbour, pharmacy.id],
      [other.owner, other.store.id],
    ];
    for (const [caller, storeId] of callers) {
      const pushed = await caller.push(
        tick(milk),
        { op: 'edit-item', id: milk, fields: { storeId }, at },
        { ...add(milk, 'mine', storeId), op: 'restore-item' },
        { op: 'delete-item', id: milk },
        add(newId(), 'planted', store.id),
        { op: 'edit-store', id: store.id, fields: { name: 'renamed' }, at },
        { op: 'delete-store', id: store.id },
      );
      caller.cursor = member.cursor;
      const pulled = await caller.pull();
      expect([pushed, pulled].flatMap((reply) => reply.items).filter(([id]) => id === milk)).not.toContainEqual(
        expect.arrayContaining(['milk']),
      );
      expect([...pushed.stores, ...pulled.stores].map(({ id }) => id)).not.toContain(store.id);
    }
    expect(await stateOf(member)).toEqual(before);
  });

  test("knowing an owner's notebook id opens nothing", async () => {
    const { owner, share } = await household();
    for (const notebookId of [owner.notebookId, share.notebookId]) {
      expect(await device().ok('POST', '/shares', { notebookId, store: null })).toMatchObject({
        items: [],
        stores: [],
      });
    }
  });

  test('only the owner stops sharing, and an unknown share is told from an unknown path', async () => {
    const { member, share } = await household();
    const stop = { method: 'DELETE', path: `/shares/${share.shareId}` };
    expect(refusal(await member.http(stop))).toEqual(refused(403, 'forbidden'));
    for (const route of [...memberRoutes(newId()), ...memberRoutes('a%00b')]) {
      expect(refusal(await member.http(route))).toEqual(refused(404, 'unknown-share'));
    }
    expect(refusal(await member.http({ method: 'GET', path: '/shares/a/b' }))).toEqual(refused(404, 'not-found'));
  });
});
