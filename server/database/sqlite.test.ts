import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { add, Device, newId, newStore, newToken, tick } from '../testing/device';
import { httpTo } from '../testing/raw-request';
import { startServer } from '../testing/start-server';
import { createRepository } from './repository';
import { openSqlite } from './sqlite';

jest.setTimeout(25_000);

const FIXTURES = path.join(__dirname, '../testing/fixtures');
const fixture = (name) => readFileSync(path.join(FIXTURES, name), 'utf8');

const open = () => openSqlite(dataDir, Infinity, console);

let dataDir;
let file;
beforeEach(() => {
  dataDir = mkdtempSync(path.join(tmpdir(), 'sqlite-'));
  file = path.join(dataDir, 'lists.sqlite');
});
afterEach(() => rmSync(dataDir, { recursive: true }));

// A fixture is never edited: it is what a released version left on somebody's disk, and what their phone holds.
test.each(readdirSync(FIXTURES).filter((name) => name.endsWith('.sql')))('opens the data of %s', async (name) => {
  new Sqlite(file).exec(fixture(name)).close();
  const { token, shareId, secret, cursor, itemsSinceCursor, openList } = JSON.parse(
    fixture(name.replace(/sql$/, 'json')),
  );
  const server = await startServer({ env: { DATA_DIR: dataDir } });
  try {
    const member = Object.assign(new Device(httpTo(server.url, token)), { shareId, cursor });
    expect(await member.list()).toMatchObject(openList);
    expect(await member.pull()).toMatchObject({ reset: false, items: itemsSinceCursor });
    expect(await member.ok('POST', `/shares/${shareId}/accept`, { secret })).toMatchObject(openList);
    expect((await member.push(add(newId(), 'tea'))).results).toEqual(['ok']);
  } finally {
    await server.stop();
  }
});

test("a stopped share's text leaves every file, though its rows were moved among another household's", async () => {
  const server = await startServer({ env: { DATA_DIR: dataDir } });
  const found = (text) => readdirSync(dataDir).filter((name) => readFileSync(path.join(dataDir, name)).includes(text));
  try {
    const [ann, bob] = [1, 2].map(() => new Device(httpTo(server.url, newToken())));
    const store = newStore('surprise shop');
    await ann.create(store, 'surprise guest');
    await bob.create();
    const ticks = { ann: [], bob: [] };
    for (let round = 0; round < 120; round += 1) {
      const [hers, his] = [1, 2].map(() => Array.from({ length: 8 }, newId));
      // A tick makes its row longer, so that SQLite moves its neighbours to other pages.
      await ann.push(...ticks.ann.splice(0, round % 15), ...hers.map((id) => add(id, `surprise ${round}`, store.id)));
      await bob.push(...ticks.bob.splice(0, round % 13), ...his.map((id) => add(id, 'rice'.repeat(1 + (round % 9)))));
      ticks.ann.push(...hers.map(tick));
      ticks.bob.push(...his.map(tick));
    }
    expect(found('surprise')).toContain('lists.sqlite-wal');

    await ann.ok('DELETE', `/shares/${ann.shareId}?erase=true`);
    expect(found('surprise')).toEqual([]);
    expect(found('rice')).toEqual(['lists.sqlite']);
  } finally {
    await server.stop();
  }
}, 120_000);

test('a database from a newer version is refused untouched', async () => {
  new Sqlite(file).exec(fixture('schema-1.sql')).exec('insert into schema_version values (1000)').close();
  const bytes = readFileSync(file);
  await expect(open()).rejects.toThrow(/^The database is from a newer version/);
  expect(readFileSync(file).equals(bytes)).toBe(true);
  expect(readdirSync(dataDir)).toEqual(['lists.sqlite']);
});

test('a file that is no database is refused untouched', async () => {
  writeFileSync(file, 'milk, eggs'.repeat(100));
  await expect(open()).rejects.toThrow(/^Cannot open .*not a database$/);
  expect(readFileSync(file, 'utf8')).toBe('milk, eggs'.repeat(100));
});

test('commits wait for the disk, and "disk full" undoes the whole write and spoils no later one', async () => {
  const engine = await open();
  const pragma = async (text) => (await sql.raw(`pragma ${text}`).execute(engine.db)).rows[0];
  const repository = createRepository(engine);
  const write = (version, count) =>
    repository.write('notebook', async (writer) => {
      await writer.putNotebook({ version, rosterVersion: 1, epoch: 'first', pastEpochs: [], itemRows: 0 });
      const item = { version, storeId: null, isOpen: true, data: 'x'.repeat(500), notes: null };
      await writer.putItems(Array.from({ length: count }, () => ({ ...item, id: newId() })));
    });
  const state = () =>
    repository.read('notebook', async (reader) => [
      (await reader.head()).notebook.version,
      (await reader.items({ after: 0, onlyOpen: true, limit: 5000 })).length,
    ]);

  expect(await pragma('synchronous')).toEqual({ synchronous: 2 });
  await write(1, 10);
  await pragma('max_page_count = 60');
  await expect(write(2, 1000)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await state()).toEqual([1, 10]);
  await pragma('max_page_count = 100000');
  await write(2, 1000);
  expect(await state()).toEqual([2, 1010]);
  await engine.close();
});

test('of writes that share a commit, one that fails is undone alone', async () => {
  const engine = await open();
  const repository = createRepository(engine);
  const ids = ['first', 'failing', 'last'];
  const writes = ids.map((id) =>
    repository.write(id, async (writer) => {
      await writer.putNotebook({ version: 1, rosterVersion: 1, epoch: id, pastEpochs: [], itemRows: 0 });
      if (id === 'failing') throw new Error('refused');
    }),
  );
  expect((await Promise.allSettled(writes)).map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  const heads = await Promise.all(ids.map((id) => repository.read(id, (reader) => reader.head())));
  expect(heads.map(({ notebook }) => notebook?.epoch)).toEqual(['first', undefined, 'last']);
  await engine.close();
});

test('a read that meets a write still sees one state', async () => {
  const engine = await open();
  const repository = createRepository(engine);
  const write = (version) =>
    repository.write('notebook', async (writer) => {
      await writer.putNotebook({ version, rosterVersion: 1, epoch: 'first', pastEpochs: [], itemRows: 0 });
      await writer.putStores([{ id: 'grocer', version, data: '{}', notes: null }]);
    });
  await write(1);
  let interruption;
  const versions = await repository.read('notebook', async (reader) => {
    const { notebook } = await reader.head();
    interruption = write(2);
    await sleep(20);
    return [notebook.version, (await reader.storesSince(0))[0].version];
  });
  expect(versions).toEqual([1, 1]);
  await interruption;
  await engine.close();
});
