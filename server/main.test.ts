import { spawnSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { Agent } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { version } from '../package.json';
import { Device, newToken } from './testing/device';
import { httpTo } from './testing/raw-request';
import { serverCommand, startServer } from './testing/start-server';

jest.setTimeout(25_000);

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

function run(args, env = {}) {
  const [node, main] = serverCommand();
  const settings = { PORT: '0', DATA_DIR: server.dataDir, LOG_LEVEL: 'error', ...env };
  return spawnSync(node, [main, ...args], { env: settings, encoding: 'utf8', timeout: 20_000 });
}

function expectOneLine({ status, stdout, stderr }, line) {
  expect([status, stdout, stderr.trimEnd().split('\n')]).toEqual([1, '', [expect.stringMatching(line)]]);
}

test('--version and --help', () => {
  expect(run(['--version'])).toMatchObject({ status: 0, stdout: `${version}\n` });
  expect(run(['--help'])).toMatchObject({ status: 0, stdout: expect.stringContaining('DATABASE_URL') });
});

test('on loopback, the start-up line says how to reach a phone', () => {
  expect(server.output()).toMatch(/is at http:\/\/127.0.0.1:\d+\nOnly this machine can open it.* --lan\n/);
});

test('a wrong option, a wrong setting, a busy port and an unwritable folder each get one line', () => {
  const file = path.join(server.dataDir, 'file');
  writeFileSync(file, '');
  expectOneLine(run(['--port']), /^Unknown option "--port"/);
  expectOneLine(run([], { PORT: 'eighty' }), /^PORT must be/);
  expectOneLine(run([], { PORT: new URL(server.url).port }), /^Port \d+ is already in use/);
  expectOneLine(run([], { DATA_DIR: path.join(file, 'data') }), /^Cannot write to DATA_DIR/);
});

test('a backup is private, and never replaces a file', () => {
  const copy = path.join(server.dataDir, 'copy');
  expect(run(['--backup', copy]).status).toBe(0);
  expect(statSync(copy).mode & 0o077).toBe(0);
  const bytes = readFileSync(copy);
  expectOneLine(run(['--backup', copy]), /already exists/);
  expect(readFileSync(copy).equals(bytes)).toBe(true);
});

test('a shutdown answers the waiting polls and exits cleanly', async () => {
  const agent = new Agent({ keepAlive: true });
  const owner = new Device(httpTo(server.url, newToken(), { agent }));
  await owner.create();
  const polls = Promise.all([owner.pull(30), owner.pull(30)]);
  // A later request's reply shows that the polls have arrived.
  await sleep(50).then(() => owner.list());
  expect(await server.kill('SIGTERM')).toBe(0);
  expect(await polls).toMatchObject([{ items: [] }, { items: [] }]);
  agent.destroy();
});
