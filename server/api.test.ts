import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import Sqlite from 'better-sqlite3';

import { LIMITS } from '../core/model/limits';
import { add, Device, newId, newToken, secretOf, tick } from './testing/device';
import { httpTo, rawRequest } from './testing/raw-request';
import { startServer } from './testing/start-server';

jest.setTimeout(30_000);

const token = newToken();
const authorization = `Bearer ${token}`;
const refusal = ({ status, text }) => [status, JSON.parse(text).error.code];

async function linkFrom({ url }, headers) {
  const body = JSON.stringify({ notebookId: newId(), store: null });
  const reply = await rawRequest(url, '/shares', { method: 'POST', headers: { authorization, ...headers }, body });
  return JSON.parse(reply.text).inviteLink?.split('/join/')[0] ?? refusal(reply);
}

describe('with default settings', () => {
  let server;
  let owner;
  let share;
  const pushRaw = (body, headers = { authorization }) =>
    rawRequest(server.url, `/shares/${owner.shareId}/changes`, { method: 'POST', headers, body });

  beforeAll(async () => {
    server = await startServer({ env: { LOG_LEVEL: 'debug' } });
    owner = new Device(httpTo(server.url, token));
    share = await owner.create();
  });
  afterAll(() => server.stop());

  test.each([
    ['cut-off JSON', '{"changes":['],
    ['no body', ''],
    ['the wrong shape', '[]'],
    ['bytes that are not text', Buffer.from([0xff, 0xfe, 0])],
    ['a prototype key', '{"changes":[],"__proto__":{"a":1}}'],
    ['deep arrays', `{"changes":${'['.repeat(200_000)}${']'.repeat(200_000)}}`],
    ['deep objects', `{"changes":[${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}]}`],
  ])('refuses %s, and from a stranger does not even read it', async (_kind, body) => {
    expect(refusal(await pushRaw(body))).toEqual([400, 'invalid']);
    expect(refusal(await pushRaw(body, { authorization: `Bearer ${newToken()}` }))).toEqual([403, 'forbidden']);
  });

  test('refuses an oversized body, or one with no token, before it has arrived', async () => {
    const length = { 'content-length': String(LIMITS.pushBytes + 1) };
    expect(refusal(await pushRaw('{', { authorization, ...length }))).toEqual([413, 'too-large']);
    expect(refusal(await pushRaw('{', length))).toEqual([401, 'unauthorized']);
  });

  test.each(['wait=soon', 'wait=-1', 'since=a&since=b'])('refuses the query %s', async (query) => {
    await expect(owner.ok('GET', `/shares/${owner.shareId}/changes?${query}`)).rejects.toThrow(/^400.*invalid/);
  });

  test('takes an empty POST however it is labelled', async () => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const member = new Device(httpTo(server.url, newToken()));
    const leaver = newToken();
    await member.accept(share);
    await new Device(httpTo(server.url, leaver)).accept(share);
    const leave = { method: 'POST', path: `/shares/${share.shareId}/leave` } as const;
    expect((await member.http(leave)).status).toBe(200);
    expect((await httpTo(server.url, leaver, { headers })(leave)).status).toBe(200);
  });

  test('compresses a list, and keeps a tick under 1 KB and out of caches', async () => {
    const ids = Array.from({ length: 300 }, newId);
    await owner.push(...ids.map((id) => add(id, 'rice')));
    const headers = { authorization, 'accept-encoding': 'gzip' };
    const list = await rawRequest(server.url, `/shares/${owner.shareId}/changes`, { headers });
    expect(JSON.parse(gunzipSync(list.bytes).toString()).items).toHaveLength(300);

    const body = JSON.stringify({ since: owner.cursor, changes: [tick(ids[0])] });
    const reply = await pushRaw(body, headers);
    expect(JSON.parse(reply.text).results).toEqual(['ok']);
    expect(body.length + reply.bytes.length).toBeLessThan(1000);
    expect(reply.headers['cache-control']).toBe('no-store');
  });

  test('an invite starts with the address that its maker used, and no proxy header is believed', async () => {
    expect(await linkFrom(server, {})).toBe(server.url);
    expect(await linkFrom(server, { host: 'kitchen.example:8080' })).toBe('http://kitchen.example:8080');
    expect(await linkFrom(server, { origin: 'https://list.example' })).toBe('https://list.example');
    expect(await linkFrom(server, { 'x-forwarded-host': 'other.example' })).toBe(server.url);
    expect(await linkFrom(server, { host: 'other.example/path' })).toEqual([400, 'invalid']);
  });

  test('keeps an install id with the day and nothing else', async () => {
    const id = randomUUID();
    const pullAs = (installId) =>
      httpTo(server.url, token, { headers: { 'x-install-id': installId } })({
        method: 'GET',
        path: `/shares/${owner.shareId}/changes`,
      });
    for (const installId of [id, id, 'not an id']) await pullAs(installId);
    const database = new Sqlite(path.join(server.dataDir, 'lists.sqlite'), { readonly: true });
    expect(database.prepare('select * from installs').all()).toEqual([
      { day: expect.stringMatching(/^\d{4}-\d\d-\d\d$/), id },
    ]);
    database.close();
    expect(server.output()).not.toContain(id);
  });

  test('logs hold no token, secret or item text; the disk holds no token or secret, nor text once erased', async () => {
    const stored = () =>
      readdirSync(server.dataDir)
        .map((file) => readFileSync(path.join(server.dataDir, file)))
        .join();
    await owner.push(add(newId(), 'surprise present'), { op: 'surprise' });
    await pushRaw('{"changes": [surprise');
    for (const address of ['/add?text=surprise', '/surprise', '/%surprise']) await rawRequest(server.url, address);
    expect(stored()).toContain('surprise');
    for (const secret of [token, secretOf(share)]) expect(stored()).not.toContain(secret);

    await owner.ok('DELETE', `/shares/${share.shareId}?erase=true`);
    expect(stored()).not.toContain('surprise');
    await server.kill('SIGTERM');
    expect(server.output()).toContain('"route":"/shares/:id/changes"');
    for (const secret of [token, secretOf(share), 'surprise']) expect(server.output()).not.toContain(secret);
  });
});

describe('behind a proxy', () => {
  let server;
  const from = (address, caller = newToken()) =>
    httpTo(server.url, caller, { headers: { 'x-forwarded-for': address } });
  const pull = { method: 'GET', path: `/shares/${newId()}/changes` } as const;
  const countAllowed = async (tries, send) => {
    const replies = await Promise.all(Array.from({ length: tries }, send));
    return replies.filter(({ status }) => status !== 429).length;
  };

  beforeAll(async () => {
    server = await startServer({
      env: { PUBLIC_URL: 'https://list.example', TRUST_PROXY: 'loopback', RATE_LIMIT: '4' },
    });
  });
  afterAll(() => server.stop());

  test('PUBLIC_URL decides invite links, and https is made to stick', async () => {
    expect(await linkFrom(server, { host: 'other.example', origin: 'https://other.example' })).toBe(
      'https://list.example',
    );
    const health = await rawRequest(server.url, '/health');
    expect([health.status, health.headers['strict-transport-security']]).toEqual([200, 'max-age=31536000']);
  });

  test('a device past its rate is told when to return, and its neighbour is served', async () => {
    const busy = newToken();
    expect(await countAllowed(6, () => from('192.0.2.1', busy)(pull))).toBe(4);
    const reply = await rawRequest(server.url, pull.path, { headers: { authorization: `Bearer ${busy}` } });
    expect(refusal(reply)).toEqual([429, 'rate-limited']);
    expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0);
    expect((await from('192.0.2.1')(pull)).status).toBe(404);
  });

  test('new tokens do not lift the limits of an address', async () => {
    const create = { method: 'POST', path: '/shares', body: { notebookId: newId(), store: null } } as const;
    expect(await countAllowed(25, () => from('192.0.2.2')(pull))).toBe(20);
    expect(await countAllowed(3, () => from('192.0.2.3')(create))).toBe(1);
  });
});
