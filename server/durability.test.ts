import { execFileSync } from 'node:child_process';
import { readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { newItem } from '../core/testing/household';
import { parseInvite } from '../core/wire/invite';
import { ENGINES, startBackend } from './testing/backends';
import { add, Device, newId, newToken } from './testing/device';
import { openPhone } from './testing/phone';
import { httpTo, rawRequest } from './testing/raw-request';
import { serverCommand, startServer } from './testing/start-server';

jest.setTimeout(60_000);

const BATCH = 20;
const newBatch = () => Array.from({ length: BATCH }, newId);
const heldIds = async (device) => (await device.list()).items.map(([id]) => id);

/** Each takes a backup as docs/hosting.md says, and returns what restores it once the servers are down. */
const backUp = {
  SQLite({ servers: [{ dataDir }] }) {
    const [node, main] = serverCommand();
    const copy = path.join(dataDir, 'backup');
    execFileSync(node, [main, '--backup', copy], { env: { DATA_DIR: dataDir } });
    return () => {
      for (const file of readdirSync(dataDir)) if (file !== 'backup') rmSync(path.join(dataDir, file));
      renameSync(copy, path.join(dataDir, 'lists.sqlite'));
    };
  },
  PostgreSQL({ database: { url } }) {
    const input = execFileSync('pg_dump', ['--format=custom', url]);
    return () => execFileSync('pg_restore', ['--clean', '--single-transaction', `--dbname=${url}`], { input });
  },
};

describe.each(ENGINES)('on %s', (engine) => {
  let backend;
  beforeEach(async () => (backend = await startBackend(engine)));
  afterEach(() => backend.stop());

  test('killing the server mid-push loses nothing acknowledged, and keeps no half of a push', async () => {
    const [server] = backend.servers;
    const owner = new Device(httpTo(server.url, newToken()));
    await owner.create();
    const batches = [];

    for (const killAfter of [3, 10]) {
      let acknowledged = 0;
      const pushUntilKilled = async () => {
        for (;;) {
          const batch = { ids: newBatch(), isAcknowledged: false };
          batches.push(batch);
          await owner.push(...batch.ids.map((id) => add(id, 'rice')));
          batch.isAcknowledged = true;
          if (++acknowledged === killAfter) await server.kill();
        }
      };
      await Promise.allSettled(Array.from({ length: 4 }, pushUntilKilled));
      expect(acknowledged).toBeGreaterThanOrEqual(killAfter);
      await server.restart();
    }

    const held = new Set(await heldIds(owner));
    for (const { ids, isAcknowledged } of batches) {
      expect(isAcknowledged ? [BATCH] : [0, BATCH]).toContain(ids.filter((id) => held.has(id)).length);
    }
    expect((await owner.pull()).reset).toBe(false);
  });

  test('after a restore from a real backup, the phones put back what it lost', async () => {
    const [ann, bob, cat] = await Promise.all([1, 2, 3].map(() => openPhone(backend.nextUrl())));
    const sync = async (...phones) => {
      for (const phone of [...phones, ...phones, ...phones]) {
        for (const { id, kind } of phone.snapshot().outline.notebooks) {
          if (phone === ann || kind === 'joined') await phone.pull(id, { wait: 0 });
        }
        await phone.flush();
      }
    };
    const addTo = (phone, ...names) => {
      const place = { notebookId: phone.snapshot().outline.intakeId, storeId: null };
      return phone.addItems(names.map((name) => newItem(name, place)));
    };
    const idOf = (phone, name) => phone.snapshot().items.find((item) => item.name === name).id;
    const list = (phone) =>
      phone
        .snapshot()
        .items.map(({ name }) => name)
        .sort();

    try {
      await addTo(ann, 'milk', 'eggs');
      const invite = parseInvite((await ann.share(null, 'Ann')).inviteLink);
      const join = (phone) => phone.accept(invite, { memberName: null, bringOwn: false });
      await ann.flush();
      await join(bob);
      const restore = backUp[engine](backend);

      await bob.tick([idOf(bob, 'milk')]);
      await addTo(bob, 'limes');
      await ann.editItems([idOf(ann, 'eggs')], { name: 'brown eggs' });
      await sync(ann, bob);

      await Promise.all(backend.servers.map((server) => server.kill()));
      restore();
      await Promise.all(backend.servers.map((server) => server.restart()));
      await join(cat);
      expect(list(cat)).toEqual(['eggs', 'milk']);
      // The restored notebook passes the version that the others hold, so only the epoch can give it away.
      for (const name of ['tea', 'jam', 'oats', 'figs']) await addTo(cat, name).then(cat.flush);

      const reopened = [];
      for (const phone of [ann, bob]) phone.subscribe(({ items }) => reopened.push(...items.map(({ name }) => name)));
      await sync(ann, bob, cat);
      for (const phone of [ann, bob, cat]) {
        expect(list(phone)).toEqual(['brown eggs', 'figs', 'jam', 'limes', 'oats', 'tea']);
      }
      expect(reopened).not.toContain('milk');
    } finally {
      await Promise.all([ann, bob, cat].map((phone) => phone.close()));
    }
  });
});

test('a server that cannot write any more says so, still answers pulls, and loses nothing acknowledged', async () => {
  // A limit on file size, which makes the system refuse writes as a full disk does.
  const full = await startServer({ command: ['sh', '-c', 'ulimit -f 800; exec "$@"', 'sh', ...serverCommand()] });
  let roomy;
  try {
    const token = newToken();
    const owner = new Device(httpTo(full.url, token));
    await owner.create();
    const acknowledged = [];
    const fill = async () => {
      for (;;) {
        const ids = newBatch();
        await owner.push(...ids.map((id) => add(id, 'surprise present')));
        acknowledged.push(...ids);
      }
    };
    await expect(fill()).rejects.toThrow(/^500.*internal/);
    expect(acknowledged.length).toBeGreaterThan(0);
    const health = async () => (await rawRequest(full.url, '/health')).status;
    expect([await health(), await health()]).toEqual([503, 503]);
    expect((await heldIds(owner)).sort()).toEqual(acknowledged.sort());
    expect(full.output()).toMatch(/SQLITE_(FULL|IOERR)/);
    expect(full.output()).not.toContain('surprise');

    await full.kill();
    roomy = await startServer({ env: { DATA_DIR: full.dataDir } });
    const later = Object.assign(new Device(httpTo(roomy.url, token)), { shareId: owner.shareId, cursor: owner.cursor });
    expect((await heldIds(later)).sort()).toEqual(acknowledged);
    expect((await later.push(add(newId(), 'rice'))).results).toEqual(['ok']);
  } finally {
    await roomy?.stop();
    await full.stop();
  }
});
