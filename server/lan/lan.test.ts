import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { add, Device, newId, newToken } from '../testing/device';
import { httpTo, rawRequest } from '../testing/raw-request';
import { serverCommand, startServer } from '../testing/start-server';
import { homeAddress } from './address';
import { certificateFor } from './certificate';

jest.setTimeout(40_000);

const DAY = 86_400_000;
const FILE = 'lan-certificate.pem';

test.each([
  [{ docker0: '172.17.0.1', wlan0: '172.20.4.9' }, '172.20.4.9'],
  [{ virbr0: '192.168.122.1', utun3: '10.8.0.2', en0: '10.0.0.7' }, '10.0.0.7'],
  [{ 'vEthernet (WSL)': '192.168.80.1', 'Wi-Fi': '192.168.1.20' }, '192.168.1.20'],
  [{ eth0: '203.0.113.5', eth1: '192.168.1.1' }, '192.168.1.1'],
  [{ lo: '127.0.0.1', eth0: '169.254.3.4' }, undefined],
])('the home address among %j is %s', (addresses, expected) => {
  const interfaces = Object.entries(addresses).map(([name, address]) => [
    name,
    [
      { address: 'fe80::1', family: 'IPv6', internal: false },
      { address, family: 'IPv4', internal: name === 'lo' },
    ],
  ]);
  expect(homeAddress(Object.fromEntries(interfaces))).toBe(expected);
});

test('a certificate is kept until it nears its end, the address changes or its file is damaged', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'certificate-'));
  const at = async (name, days) => new X509Certificate(await certificateFor(name, folder, Date.now() + days * DAY));
  const first = await at('192.168.1.20', 0);
  expect([first.subjectAltName, first.ca]).toEqual(['IP Address:192.168.1.20', false]);
  expect(statSync(path.join(folder, FILE)).mode & 0o077).toBe(0);
  expect((await at('192.168.1.20', 760)).fingerprint).toBe(first.fingerprint);
  expect(Date.parse((await at('192.168.1.20', 780)).validTo)).toBeGreaterThan(Date.now() + 1500 * DAY);
  // That one is not yet valid once a clock that was ahead has been put right.
  expect(Date.parse((await at('192.168.1.20', 0)).validFrom)).toBeLessThan(Date.now());
  expect((await at('kitchen.local', 0)).subjectAltName).toBe('DNS:kitchen.local');
  writeFileSync(path.join(folder, FILE), readFileSync(path.join(folder, FILE), 'utf8').slice(0, -100));
  expect(await certificateFor('kitchen.local', folder)).toMatch(/END PRIVATE KEY/);
  rmSync(folder, { recursive: true });
});

describe('--lan', () => {
  let server, agent;
  async function start(env) {
    server = await startServer({ command: [...serverCommand(), '--lan'], env });
    agent = new Agent({ ca: readFileSync(path.join(server.dataDir, FILE)), keepAlive: true });
  }
  afterEach(() => (agent.destroy(), server.stop()));

  test("prints its address with a QR code, and names it in the invites of this machine's own browser", async () => {
    await start({ HOST: '127.0.0.1' });
    expect(server.output()).toMatch(/is at https:\/\/127.0.0.1:\d+\n\n(█[█▀▄ ]+\n){14}/);
    const owner = new Device(httpTo(server.url.replace('https:', 'http:'), newToken()));
    const share = await owner.create();
    expect(new URL(share.inviteLink).origin).toBe(server.url);

    const member = new Device(httpTo(server.url, newToken(), { agent }));
    await member.accept(share);
    await member.push(...Array.from({ length: 500 }, () => add(newId(), 'rice')));
    expect((await owner.pull()).items).toHaveLength(500);
  });

  test('outlives broken connections, and shuts down without waiting for silent ones', async () => {
    await start({ HOST: '127.0.0.1' });
    const open = async () => {
      const socket = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
      await once(socket.resume(), 'connect');
      return socket;
    };
    await expect(rawRequest(server.url, '/health')).rejects.toThrow(/self.signed certificate/);
    (await open()).resetAndDestroy();
    for (const bytes of ['', '\x16 is no handshake', 'milk']) await once((await open()).end(bytes), 'close');
    await open();
    (await open()).write('\x16');
    expect((await rawRequest(server.url, '/health', { agent })).status).toBe(200);
    expect(await server.kill('SIGTERM')).toBe(0);
  });
});
