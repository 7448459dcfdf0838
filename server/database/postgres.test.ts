import { setTimeout as sleep } from 'node:timers/promises';

import { startBackend } from '../testing/backends';
import { add, Device, newId, newToken } from '../testing/device';
import { TEST_DATABASE_URL } from '../testing/postgres';
import { httpTo } from '../testing/raw-request';
import { startServer } from '../testing/start-server';

// Shorter than the polls' wait, so one that is not woken fails its test.
jest.setTimeout(25_000);

(TEST_DATABASE_URL ? describe : describe.skip)('two processes on PostgreSQL', () => {
  let backend;
  let owner;
  let member;
  const cutConnections = (condition) =>
    backend.database.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and ${condition}`);

  async function expectDelivery(meanwhile) {
    const waiting = member.pull(30);
    await sleep(100).then(meanwhile);
    const id = newId();
    await owner.push(add(id, 'milk'));
    expect((await waiting).items.map((item) => item[0])).toEqual([id]);
  }

  beforeAll(async () => {
    backend = await startBackend('PostgreSQL');
    [owner, member] = backend.servers.map(({ url }) => new Device(httpTo(url, newToken())));
    await member.accept(await owner.create());
  });
  afterAll(() => backend.stop());

  test('a change made while nobody was listening still wakes the poll, and so do later ones', async () => {
    await expectDelivery(async () => expect(await cutConnections("query like 'listen%'")).toHaveLength(2));
    await expectDelivery();
  });

  test('both outlive the loss of every connection', async () => {
    await cutConnections('true');
    await expectDelivery();
  });

  test('one restarts cleanly without resetting the cursors of the other', async () => {
    const [first] = backend.servers;
    expect(await first.kill('SIGTERM')).toBe(0);
    await first.restart();
    await expectDelivery();
  });

  test('a push that waits too long for a connection gets a 503, and the others go through', async () => {
    const lock = backend.database.query('begin; lock table notebooks in exclusive mode; select pg_sleep(6.5); commit');
    await sleep(300);
    // One more than the pool has connections.
    const pushes = await Promise.allSettled(Array.from({ length: 11 }, () => owner.push(add(newId(), 'rice'))));
    await lock;
    const refusals = pushes.flatMap(({ reason }) => reason?.message ?? []);
    expect(refusals).toEqual([expect.stringMatching(/^503/)]);
    expect((await member.pull()).items).toHaveLength(10);
  });

  test('a wrong password gets one line that does not repeat it', async () => {
    const { href } = Object.assign(new URL(backend.database.url), { password: 'hunter2' });
    const { message } = await startServer({ env: { DATABASE_URL: href } }).catch((error) => error);
    expect(message).toMatch(/exited with 1: Cannot use the database at DATABASE_URL: .+\n$/);
    expect(message).not.toContain('hunter2');
  });

  test('a database from a newer version is refused untouched', async () => {
    const { query, url } = backend.database;
    await query('insert into schema_version values (1000)');
    const epoch = await query('select * from current_epoch');
    await expect(startServer({ env: { DATABASE_URL: url } })).rejects.toThrow(/newer version/);
    expect(await query('select * from current_epoch')).toEqual(epoch);
  });
});
