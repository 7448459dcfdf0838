import { SERVER_LIMITS } from '../core/hub/limits';
import { LIMITS } from '../core/model/limits';
import { unpackItem } from '../core/model/packed';
import { isOpen } from '../core/model/rows';
import { ENGINES, startBackend } from './testing/backends';
import { add, Device, newId, newStore, newToken, tick } from './testing/device';
import { httpTo, rawRequest } from './testing/raw-request';
import { names, openTarget, TARGETS } from './testing/targets';

jest.setTimeout(120_000);

const newIds = (count) => Array.from({ length: count }, newId);
const longId = () => newId().repeat(3).slice(0, 64);
/** About 3,000 characters, so that a few hundred fill a reply. */
const addLong = (id) => ({ op: 'add-item', item: [...add(id, 'rice').item, Array.from({ length: 43 }, longId)] });
const marks = (id, ticks) => ({ op: 'restore-item', item: [id, [0, ''], ticks, false] });

/** What a phone shows after these replies. */
function openIds(replies) {
  const rows = new Map(replies.flatMap(({ items }) => items).map((item) => [item[0], unpackItem(item)]));
  return new Set([...rows.values()].filter(isOpen).map(({ id }) => id));
}

describe.each(TARGETS)('on %s', (target) => {
  let device, household, stop;
  beforeAll(async () => ({ device, household, stop } = await openTarget(target)));
  afterAll(() => stop());

  test('a long list comes in pages that miss no change made between them, and Stop shows on the last', async () => {
    const [owner, writer, joiner] = [device(), device(), device()];
    const [all, ids, late] = [await owner.create(), newIds(1100), newId()];
    await writer.accept(all);
    await writer.pushAll(ids.map(addLong), 70);

    const first = await joiner.accept(all);
    const [sent, unsent] = [ids.shift(), ids.pop()];
    await writer.push(tick(sent), tick(unsent), add(late, 'late'));
    const pages = await joiner.pagesFrom(first);
    expect(pages.length).toBeGreaterThan(2);
    for (const page of pages) expect(JSON.stringify(page).length).toBeLessThan(1.3 * SERVER_LIMITS.replyLength);
    expect(openIds(pages)).toEqual(new Set([...ids, late]));

    const final = [await owner.ok('DELETE', `/shares/${all.shareId}?since=${all.cursor}`)];
    while (final.at(-1).more)
      final.push(await owner.ok('DELETE', `/shares/${all.shareId}?since=${final.at(-1).cursor}`));
    expect(final.map(({ shares }) => shares[0].stopped)).toEqual([...final.slice(1).map(() => false), true]);
    expect(openIds(final)).toEqual(openIds(pages));
  });

  test('reopening counts against the limit on open items', async () => {
    const { owner, store, milk, share } = await household();
    const [theTick, ids] = [tick(milk), newIds(LIMITS.openItems)];
    await owner.pushAll([theTick, ...ids.map((id) => add(id, 'rice', store.id))]);
    const untick = { ...theTick, op: 'untick' };
    const reopenings = [untick, marks(milk, [[share.memberId, theTick.at, true]]), add(newId(), 'tea', store.id)];
    expect((await owner.push(...reopenings)).results).toEqual(reopenings.map(() => 'too-many-items'));
    expect((await owner.push(tick(ids[0]), untick)).results).toEqual(['ok', 'ok']);
    expect((await owner.list()).items).toHaveLength(LIMITS.openItems);
  });

  test('a row cannot grow without end', async () => {
    const { member, milk } = await household();
    const ticks = (from) => Array.from({ length: 100 }, (_, index) => [`member${from + index}`, Date.now(), false]);
    expect((await member.push(marks(milk, ticks(0)), marks(milk, ticks(100)))).results).toEqual(['ok', 'not-allowed']);
  });

  test("deleted stores count against a notebook's rows", async () => {
    const owner = device();
    await owner.create();
    const deleted = () => ({ op: 'add-store', store: { ...newStore('closed'), deleted: true } });
    await owner.pushAll(Array.from({ length: SERVER_LIMITS.storeRows - 1 }, deleted));
    expect((await owner.push(deleted(), deleted())).results).toEqual(['ok', 'notebook-full']);
    await expect(owner.create(newStore('grocer'))).rejects.toThrow(/^409.*notebook-full/);
  });
});

describe.each(ENGINES)('on %s', (engine) => {
  let backend;
  const device = () => new Device(httpTo(backend.nextUrl(), newToken()));
  beforeEach(async () => (backend = await startBackend(engine, { env: { STORE_LIMIT_MB: '1' } })));
  afterEach(() => backend.stop());

  // bench/limits.ts fills a notebook for real.
  test("items that arrive deleted count against a notebook's rows, and erased ones no longer do", async () => {
    const [owner, store, milk] = [device(), newStore('grocer'), newId()];
    const grocer = await owner.create(store);
    const all = await owner.create();
    await owner.push(add(milk, 'milk', store.id));
    await backend.run(`update notebooks set item_rows = item_rows + ${SERVER_LIMITS.itemRows - 2}`);
    const deleted = () => ({ op: 'add-item', item: add(newId(), 'rice').item.with(9, true) });
    const { results } = await owner.push(deleted(), deleted(), marks(newId(), []), add(newId(), 'tea'), tick(milk));
    expect(results).toEqual(['ok', 'notebook-full', 'notebook-full', 'notebook-full', 'ok']);

    await owner.ok('DELETE', `/shares/${all.shareId}?erase=true`);
    owner.shareId = grocer.shareId;
    const adds = newIds(2).map((id) => add(id, 'tea', store.id));
    expect((await owner.push(...adds)).results).toEqual(['ok', 'notebook-full']);
  });

  test('a full server says so and takes nothing new, while ticks, Leave, Remove and Stop still work', async () => {
    const health = async () => JSON.parse((await rawRequest(backend.nextUrl(), '/health')).text).status;
    const [owner, member, guest, milk, eggs, jam] = [device(), device(), device(), ...newIds(3)];
    const share = await owner.create();
    await member.accept(share);
    const { memberId } = await guest.accept(share);
    await owner.push(add(milk, 'milk'), add(eggs, 'eggs'), add(jam, 'jam'), add(newId(), 'tea'));
    expect(await health()).toBe('ok');

    const filler = device();
    await filler.create();
    await filler.pushAll(newIds(500).map(addLong), 50);
    expect(await health()).toBe('full');
    await expect(device().create()).rejects.toThrow(/^507.*server-full/);
    await expect(device().accept(share)).rejects.toThrow(/^507.*server-full/);
    const growing = [
      add(newId(), 'limes'),
      { op: 'add-store', store: newStore('grocer') },
      { op: 'edit-item', id: milk, fields: { name: 'oat milk' }, at: Date.now() + 1000 },
    ];
    expect((await member.push(...growing)).results).toEqual(growing.map(() => 'server-full'));
    const finishing = [
      add(milk, 'milk'),
      tick(milk),
      { op: 'delete-item', id: eggs },
      marks(jam, [[memberId, 1, false]]),
    ];
    expect((await member.push(...finishing)).results).toEqual(finishing.map(() => 'ok'));

    await member.ok('POST', `/shares/${share.shareId}/leave`);
    await owner.ok('DELETE', `/shares/${share.shareId}/members/${memberId}`);
    expect(names(await owner.ok('DELETE', `/shares/${share.shareId}`))).toEqual(['tea']);
    for (const caller of [owner, filler]) await caller.ok('DELETE', `/shares/${caller.shareId}?erase=true`);
    if (engine === 'PostgreSQL') await backend.run('vacuum full');
    expect(await health()).toBe('ok');
  });
});
