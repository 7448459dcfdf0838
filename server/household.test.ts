// Real phones against the real server, through the mishaps and endings that a household meets.
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { Household, shareGrocerIn } from '../core/testing/household';
import { openNodeSql } from '../core/testing/node-sql';
import { parseInvite } from '../core/wire/invite';
import { httpTo } from './testing/raw-request';
import { startServer } from './testing/start-server';

jest.setTimeout(60_000);

let server;
let home;
let dropsTokens;

beforeEach(async () => {
  server = await startServer();
  dropsTokens = false;
  home = new Household({ http: (token) => httpTo(server.url, dropsTokens ? undefined : token) });
});
afterEach(() => server.stop());

const conditions = (...phones) => phones.flatMap(({ outline }) => outline.shares.map(({ condition }) => condition));
const memberNames = ({ outline }) => outline.shares.map(({ members }) => members.map(({ name }) => name));
const dataFiles = (folder) => readdirSync(folder).filter((name) => name.startsWith('lists.sqlite'));

async function restartOn(changeData) {
  await server.kill('SIGTERM');
  for (const name of dataFiles(server.dataDir)) rmSync(path.join(server.dataDir, name));
  changeData?.();
  await server.restart();
}

/** Starts the server on an empty data folder, and returns what puts the right one back. */
async function loseDataFolder() {
  await server.kill('SIGTERM');
  const aside = path.join(server.dataDir, 'aside');
  const move = (from, to) => dataFiles(from).forEach((name) => renameSync(path.join(from, name), path.join(to, name)));
  mkdirSync(aside);
  move(server.dataDir, aside);
  await server.restart();
  return () => restartOn(() => move(aside, server.dataDir));
}

async function breakProxy() {
  dropsTokens = true;
  return async () => void (dropsTokens = false);
}

test.each([
  ['an empty data folder', loseDataFolder, 'unknown'],
  ['a proxy that drops Authorization', breakProxy, 'refused'],
])('sharing goes on after %s is put right, with all that was done meanwhile', async (_, begin, condition) => {
  const { ann, bob, share } = await shareGrocerIn(home, 'milk', 'eggs');
  const putRight = await begin();
  await home.sync();
  expect(conditions(ann, bob)).toEqual([condition, condition]);
  await bob.tick('milk');
  await bob.add('grocer', 'tea');
  await ann.add('grocer', 'jam');
  for (const phone of [ann, bob]) await phone.start();
  await home.sync();

  await putRight();
  await home.sync();
  const cat = await home.phone();
  await cat.join(share);
  for (const phone of [ann, bob, cat]) expect(phone.list).toEqual(['grocer: eggs', 'grocer: jam', 'grocer: tea']);
  expect(conditions(ann, bob)).toEqual(['in-force', 'in-force']);
  expect(ann.requests.filter(({ method }) => method === 'DELETE')).toEqual([]);
});

test('after the data is lost for good, the owner shares afresh and members come back by themselves', async () => {
  const { ann, bob, share } = await shareGrocerIn(home, 'milk', 'eggs');
  await restartOn();
  await bob.tick('milk');
  await bob.add('grocer', 'tea');
  await home.sync();
  expect((await ann.replica.shareAfresh(share.id)).inviteLink).toBe(share.inviteLink);
  await home.sync();
  for (const phone of [ann, bob]) expect(phone.list).toEqual(['grocer: eggs', 'grocer: tea']);
  expect(memberNames(ann)).toEqual([['Ann', 'Bob']]);
});

test('a removed member keeps a copy that names what never arrived, and the others get a new link', async () => {
  const { ann, bob, share } = await shareGrocerIn(home, 'milk', 'eggs', 'rice', 'oats');
  const cat = await home.phone();
  await cat.join(share, { memberName: 'Cat' });
  bob.offline = true;
  await bob.replica.deleteItems(bob.ids('oats'));
  await home.time.advance(5000);
  await bob.tick('milk');
  await bob.replica.editItems(bob.ids('eggs'), { amount: '6' });
  await bob.add('grocer', 'tea');
  await ann.replica.removeMember(share.id, ann.outline.shares[0].members[1].id);
  await ann.add('grocer', 'surprise');
  bob.offline = false;
  await home.sync();

  expect(bob.notices).toContainEqual(expect.objectContaining({ kind: 'share-ended', why: 'removed' }));
  expect(bob.list).toEqual(['(copy) grocer: eggs', '(copy) grocer: rice', '(copy) grocer: tea']);
  const unsent = bob.outline.notebooks[1].unsent.map(({ name, kind }) => `${name} ${kind}`);
  expect(unsent.sort()).toEqual(['eggs changed', 'milk ticked', 'oats deleted', 'tea added']);
  expect(JSON.stringify(bob.replies)).not.toContain('surprise');
  expect([cat.list, memberNames(cat)]).toEqual([ann.list, [['Ann', 'Cat']]]);

  await expect(bob.join(share)).rejects.toMatchObject({ code: 'invite-invalid' });
  expect(cat.outline.shares[0].inviteLink).toBe(ann.outline.shares[0].inviteLink);
  await bob.join(cat.outline.shares[0]);
  expect(bob.list).toContain('grocer: surprise');
});

test.each([
  [true, ['Costco: nuts', 'grocer: milk']],
  [false, []],
])('someone who brought their lists in leaves, keeping a copy: %s', async (keepCopy, kept) => {
  const [ann, bob] = [await home.phone(), await home.phone()];
  await ann.add('grocer', 'milk');
  await bob.add('Costco', 'nuts');
  const all = await ann.share(null, 'Ann');
  await bob.join(all, { bringOwn: true });
  expect(bob.outline.notebooks[1].broughtOwn).toBe(true);
  await bob.replica.leave(all.id, { keepCopy });
  await home.sync();
  expect([bob.list, bob.outline.notebooks.length]).toEqual([kept, 1]);
  expect([ann.list, memberNames(ann)]).toEqual([['Costco: nuts', 'grocer: milk'], [['Ann']]]);
});

test('with only their tokens, an owner and a member get their shares back, and the owner can stop them', async () => {
  const lost = await shareGrocerIn(home, 'milk');
  lost.ann.offline = lost.bob.offline = true;
  const [ann, bob] = [await home.phone(undefined, lost.ann.token), await home.phone(undefined, lost.bob.token)];
  await ann.add('jeweller', 'ring');
  for (const phone of [ann, bob]) {
    expect([phone.outline.canRecover, phone.requests]).toEqual([true, []]);
    expect(await phone.replica.recoverShares()).toBe(1);
    expect(phone.outline.canRecover).toBe(false);
  }
  await ann.add('grocer', 'tea');
  await home.sync();
  expect(bob.list).toEqual(['grocer: milk', 'grocer: tea']);
  expect(ann.outline.shares).toMatchObject([{ role: 'owner', inviteLink: lost.share.inviteLink }]);

  await ann.replica.stopSharing(lost.share.id);
  await home.sync();
  expect(ann.list).toEqual(['grocer: milk', 'grocer: tea', 'jeweller: ring']);
  expect(bob.list).toEqual(['(copy) grocer: milk', '(copy) grocer: tea']);
  expect(JSON.stringify(ann.requests)).not.toContain('"ring"');
});

test('a delete that still waits for its Undo is sent before a Leave', async () => {
  const { ann, bob, share } = await shareGrocerIn(home, 'milk', 'eggs');
  await bob.replica.deleteItems(bob.ids('milk'));
  await bob.replica.leave(share.id);
  await home.sync();
  expect(ann.list).toEqual(['grocer: eggs']);
});

test('a delete that still waits for its Undo is sent before a Stop', async () => {
  const { ann, bob, share } = await shareGrocerIn(home, 'milk', 'eggs');
  await ann.replica.deleteItems(ann.ids('milk'));
  ann.intercept = async (request, send) => (request.method === 'DELETE' && (await bob.pull().catch(() => {})), send());
  await ann.replica.stopSharing(share.id);
  await home.sync();
  expect([ann.list, bob.list]).toEqual([['grocer: eggs'], ['(copy) grocer: eggs']]);
});

test("a member's Clear while offline sends their ticks and Leave later, and only then replaces the token", async () => {
  const { ann, bob } = await shareGrocerIn(home, 'milk', 'eggs');
  const { token } = bob;
  bob.offline = true;
  await bob.tick('milk');
  await bob.replica.erase();
  await bob.start();
  expect([bob.list, bob.token]).toEqual([[], token]);
  bob.offline = false;
  await home.sync();
  expect([ann.list, memberNames(ann)]).toEqual([['grocer: eggs'], [['Ann']]]);
  expect(bob.token).not.toBe(token);
});

test("an owner's Clear stops their shares, also those of a database that was lost", async () => {
  const lost = await shareGrocerIn(home, 'milk');
  lost.ann.offline = true;
  const ann = await home.phone(undefined, lost.ann.token);
  await ann.replica.erase();
  await ann.share(null);
  await home.sync();
  expect(lost.bob.list).toEqual(['(copy) grocer: milk']);
  expect(ann.token).not.toBe(lost.ann.token);
});

test('an invite counts lines, for a newcomer and for a member', async () => {
  const { ann, bob, share } = await shareGrocerIn(home, 'milk', 'limes', 'lime');
  const invite = parseInvite(share.inviteLink);
  for (const phone of [await home.phone(), bob, ann]) {
    expect(await phone.replica.previewInvite(invite)).toMatchObject({ itemCount: 2 });
  }
});

// Ann shares All with Bob, and grocer with Cat. All three went offline: Ann and Bob with queues, Cat with a Leave.
test('a household that version 0.1.0 left with unsent changes opens whole and goes on sharing', async () => {
  const fixture = (name) => readFileSync(path.join(__dirname, `testing/fixtures/household-1/${name}.sql`), 'utf8');
  await restartOn(() => new Sqlite(path.join(server.dataDir, 'lists.sqlite')).exec(fixture('server')).close());
  const phones = [];
  for (const name of ['ann', 'bob', 'cat']) {
    const sql = openNodeSql();
    await sql.exec(fixture(name));
    phones.push(await home.phone(sql, name[0].repeat(64)));
  }
  const [ann, bob, cat] = phones;
  await home.sync();
  const shared = ['All: bread', 'All: tea', 'bakery: buns', 'chemist: soap', 'grocer: eggs, 12'];
  expect([ann.lines, bob.lines, cat.lines]).toEqual([shared, [...shared, 'jeweller: ring'], []]);
  expect(memberNames(ann).sort()).toEqual([['Ann'], ['Ann', 'Robert']]);
  expect(phones.flatMap(({ notices }) => notices.map(({ kind }) => kind))).toEqual(['store-renamed']);

  await cat.join(bob.outline.shares[0]);
  await cat.tick('tea');
  await home.sync();
  expect(ann.lines).toEqual(shared.filter((line) => line !== 'All: tea'));
});
