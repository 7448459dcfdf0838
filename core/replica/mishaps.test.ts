import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Household, sharedGrocer } from '../testing/household';
import { openNodeSql } from '../testing/node-sql';
import { settle } from '../testing/virtual-time';

const never = () => new Promise(() => {});

describe('against a server that hangs', () => {
  test('Clear empties the phone at once, and keeps what is added while it waits for the server', async () => {
    const { home, ann, bob } = await sharedGrocer('milk');
    const held = [];
    ann.intercept = (_, send) => new Promise((resolve) => held.push(resolve)).then(send);
    await ann.replica.erase();
    expect(ann.list).toEqual([]);
    await ann.add(null, 'tea');
    ann.intercept = null;
    for (const release of held) release();
    await home.sync();
    expect([ann.list, bob.list]).toEqual([['All: tea'], ['(copy) grocer: milk']]);
  });

  test.each([
    ['Share', ({ ann }) => ann.replica.share(ann.place('pharmacy').storeId, null)],
    ['Stop', ({ ann, other }) => ann.replica.stopSharing(other.id)],
  ])('a %s holds up no tick in another share', async (_, act) => {
    const { ann, bob } = await sharedGrocer('milk');
    await ann.add('pharmacy', 'soap');
    await ann.add('bakery', 'buns');
    const other = await ann.share('bakery');
    ann.intercept = ({ path }, send) => (path.includes('/changes') ? send() : never());
    void act({ ann, other });
    await settle();
    expect(ann.requests.at(-1).path).not.toContain('/changes');
    await ann.tick('milk');
    await settle();
    await bob.pull();
    expect(bob.list).toEqual([]);
  });
});

test.each(['online', 'offline'])("Clear leaves no text in the database's files, %s", async (network) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'phone-'));
  const sql = openNodeSql(path.join(folder, 'lists.db'));
  const bytes = () => readdirSync(folder).map((name) => readFileSync(path.join(folder, name), 'latin1'));
  try {
    await sql.exec('PRAGMA journal_mode = WAL');
    const { home, share } = await sharedGrocer('secret milk');
    const cat = await home.phone(sql);
    await cat.join(share, { memberName: 'secret name' });
    await cat.add('grocer', 'secret sent');
    await cat.add('secret shop', ...Array.from({ length: 300 }, (_, n) => `secret ${n}`));
    await cat.share('secret shop');
    await home.sync();
    cat.offline = network === 'offline';
    await cat.tick('secret 1', 'secret milk');
    await cat.replica.deleteItems(cat.ids('secret 2'));
    await cat.add('secret shop', 'secret unsent');
    await cat.replica.saveMemo('trip', 'secret trip');
    if (cat.offline) await cat.replica.flush();
    else await cat.replica.leave(share.id);
    await home.time.advance(1000);
    expect(bytes().join()).toContain('secret 299');

    await cat.replica.erase();
    expect(bytes().join()).not.toMatch(/secret[ "]|grocer|Ann/);
  } finally {
    sql.close();
    rmSync(folder, { recursive: true });
  }
});

test('Clear replaces the token of a phone that shares nothing, with no request', async () => {
  const ann = await (await Household.open()).phone();
  const { token } = ann;
  await ann.replica.erase();
  expect([ann.token === token, ann.requests]).toEqual([false, []]);
});

test('a store that is deleted while its share is refused stops that share once the server lets it in', async () => {
  const { home, ann, bob } = await sharedGrocer('milk');
  ann.intercept = async () => ({ status: 401, body: {} });
  await home.sync();
  await ann.replica.deleteStore(ann.place('grocer').storeId);
  await settle();
  ann.intercept = null;
  await home.time.advance(2000);
  await bob.pull();
  expect([ann.status.pending, ann.list, bob.list]).toEqual([0, ['All: milk'], ['(copy) grocer: milk']]);
});

test('sharing afresh keeps the link, even if a restore has brought back an unused share of that store', async () => {
  const home = await Household.open();
  const [ann, bob] = [await home.phone(), await home.phone()];
  await ann.add('grocer', 'milk');
  const empty = home.server.repository.backup();
  ann.intercept = (_, send) => send().then(() => Promise.reject(new Error('The reply is lost.')));
  await expect(ann.share('grocer')).rejects.toMatchObject({ code: 'offline' });
  ann.intercept = null;
  const withUnused = home.server.repository.backup();
  await home.server.restart(empty);
  const share = await ann.share('grocer');
  await bob.join(share);
  await home.server.restart(withUnused);
  await home.sync();
  expect((await ann.replica.shareAfresh(share.id)).inviteLink).toBe(share.inviteLink);
  await bob.add('grocer', 'tea');
  await home.sync();
  expect(ann.list).toEqual(['grocer: milk', 'grocer: tea']);
});

test('an untick that is unsent when its maker leaves arrives once the server is back on its data', async () => {
  const { home, ann, bob, share } = await sharedGrocer('milk');
  const milk = bob.ids('milk');
  await bob.replica.tick(milk);
  await home.sync();
  const data = home.server.repository.backup();
  await home.server.restart(new Map());
  await bob.replica.untick(milk);
  await bob.replica.leave(share.id);
  await home.server.restart(data);
  await home.sync();
  expect(ann.list).toEqual(['grocer: milk']);
});

test('a member who has left and joined again sees the item that they untick', async () => {
  const { home, ann, bob, share } = await sharedGrocer('milk');
  const milk = bob.ids('milk');
  await bob.replica.tick(milk);
  await bob.replica.leave(share.id);
  await bob.join(share);
  await bob.replica.untick(milk);
  await home.sync();
  expect([ann.list, bob.list]).toEqual([['grocer: milk'], ['grocer: milk']]);
});

describe('a member who joined after the backup', () => {
  async function restored() {
    const { home, ann, share } = await sharedGrocer();
    const backup = home.server.repository.backup();
    const cat = await home.phone();
    await cat.join(share, { memberName: 'Cat' });
    ann.offline = true;
    await cat.add('grocer', 'tea');
    await cat.replica.flush();
    await home.server.restart(backup);
    ann.offline = false;
    return { home, ann, cat, share };
  }

  test('joins again by themselves, with their adds', async () => {
    const { home, ann, cat } = await restored();
    await home.sync();
    expect([ann.list, cat.list]).toEqual([['grocer: tea'], ['grocer: tea']]);
    expect(ann.outline.shares[0].members.map(({ name }) => name)).toEqual(['Ann', 'Bob', 'Cat']);
  });

  test('hands in their adds when they leave', async () => {
    const { home, ann, cat, share } = await restored();
    await cat.replica.leave(share.id);
    await home.sync();
    expect([ann.list, ann.outline.shares[0].members.length]).toEqual([['grocer: tea'], 2]);
  });
});

test('a removal that a restore undid is repeated before anything new is pushed', async () => {
  const { home, ann, bob, share } = await sharedGrocer('milk');
  const backup = home.server.repository.backup();
  await ann.replica.removeMember(share.id, ann.outline.shares[0].members[1].id);
  await home.server.restart(backup);
  ann.intercept = (_, send) => send().finally(() => bob.pull().catch(() => {}));
  await ann.add('grocer', 'surprise');
  await home.sync();
  expect([ann.status.pending, bob.list]).toEqual([0, ['(copy) grocer: milk']]);
});

test('a copy names the tick of an item whose add arrived without its reply', async () => {
  const { home, ann, bob, share } = await sharedGrocer();
  bob.intercept = (_, send) => send().then(() => Promise.reject(new Error('The reply is lost.')));
  await bob.add('grocer', 'milk');
  await settle();
  await bob.tick('milk');
  await ann.replica.stopSharing(share.id);
  bob.intercept = null;
  await home.sync();
  expect([ann.list, bob.outline.notebooks[1].unsent]).toEqual([['grocer: milk'], [{ name: 'milk', kind: 'ticked' }]]);
});

test('a copy names the tick of an item whose move into a store that is still shared never arrived', async () => {
  const { home, ann, bob } = await sharedGrocer();
  await ann.add(null, 'milk');
  const all = await ann.share(null);
  await bob.join(all);
  await home.sync();
  bob.offline = true;
  await bob.replica.editItems(bob.ids('milk'), { place: bob.place('grocer') });
  await bob.tick('milk');
  await ann.replica.stopSharing(all.id);
  bob.offline = false;
  await home.sync();
  expect(bob.outline.notebooks.flatMap(({ unsent }) => unsent)).toEqual([{ name: 'milk', kind: 'ticked' }]);
});
