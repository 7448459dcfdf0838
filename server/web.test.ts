import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';

import { rawRequest } from './testing/raw-request';
import { startServer } from './testing/start-server';

const HASH = '0123456789abcdef0123456789abcdef';
const PAGE = '<!doctype html><title>list</title>';
const SCRIPT = `/_expo/static/js/web/index-${HASH}.js`;
const APP_LINK_FILES = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];
const scratch = mkdtempSync(path.join(tmpdir(), 'web-'));
let server;
const get = (address, headers = {}) => rawRequest(server.url, address, { headers });

beforeAll(async () => {
  const files = {
    '/index.html': PAGE,
    '/service-worker.js': 'worker',
    [SCRIPT]: 'script',
    [`${SCRIPT}.br`]: brotliCompressSync('script'),
    [`${SCRIPT}.gz`]: gzipSync('script'),
    [`/speech/runtime.${HASH}.wasm`]: 'wasm',
    [`/speech/runtime.${HASH}.mjs`]: 'module',
    '/../beside.txt': 'not for the web',
  };
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(scratch, 'web', name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
  }
  server = await startServer({ env: { WEB_DIR: path.join(scratch, 'web') } });
});

afterAll(async () => {
  await server.stop();
  rmSync(scratch, { recursive: true });
});

test.each(['/', '/index.html', '/join/abc', '/capture', '/add?text=milk', '/settings'])(
  '%s is the app',
  async (route) => {
    const reply = await get(route);
    expect(reply).toMatchObject({ status: 200, text: PAGE, headers: { 'cache-control': 'no-cache' } });
    expect(reply.headers['content-type']).toMatch(/^text\/html/);
  },
);

test('any other address is the app only to a navigation', async () => {
  expect((await get('/elsewhere', { accept: 'text/html,*/*' })).text).toBe(PAGE);
  expect((await get('/elsewhere')).status).toBe(404);
  expect((await rawRequest(server.url, '/settings', { method: 'POST' })).status).toBe(404);
});

test.each(['/shares/abc/other', '/speech/gone.wasm', '/assets/gone.png', '/_expo/static/gone.js', ...APP_LINK_FILES])(
  '%s is a JSON 404, even to a navigation',
  async (address) => {
    const reply = await get(address, { accept: 'text/html' });
    expect([reply.status, JSON.parse(reply.text).error.code]).toEqual([404, 'not-found']);
  },
);

test('told the ids of the phone apps, it lets them open invites', async () => {
  const told = await startServer({
    env: {
      IOS_APP_ID: 'ABCDE12345.org.example.lists',
      ANDROID_APP_ID: 'org.example.lists',
      ANDROID_CERT_SHA256: `${'ab'.repeat(32)}, ${'0F:'.repeat(31)}0F`,
    },
  });
  const replies = await Promise.all(APP_LINK_FILES.map((file) => rawRequest(told.url, file))).finally(told.stop);
  for (const { headers } of replies) expect(headers['content-type']).toMatch(/^application\/json/);
  const [apple, android] = replies.map(({ text }) => JSON.parse(text));
  expect(apple.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.org.example.lists'], components: [{ '/': '/join/*' }] },
  ]);
  expect(android).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.lists',
        sha256_cert_fingerprints: [`${'AB:'.repeat(31)}AB`, `${'0F:'.repeat(31)}0F`],
      },
    },
  ]);
});

test('sends the precompressed copy that the browser accepts', async () => {
  const brotli = await get(SCRIPT, { 'accept-encoding': 'br, gzip' });
  expect(brotli.headers).toMatchObject({ 'content-encoding': 'br', vary: 'accept-encoding' });
  expect(brotliDecompressSync(brotli.bytes).toString()).toBe('script');
  expect(gunzipSync((await get(SCRIPT, { 'accept-encoding': 'gzip' })).bytes).toString()).toBe('script');
  expect((await get(SCRIPT)).text).toBe('script');
});

test('hashed files are cached for good, and the rest are checked each time', async () => {
  expect((await get(SCRIPT)).headers['cache-control']).toContain('immutable');
  const { headers } = await get('/service-worker.js');
  expect(headers['cache-control']).toBe('no-cache');
  expect((await get('/service-worker.js', { 'if-none-match': headers.etag })).status).toBe(304);
});

test('the recognizer gets the types that browsers insist on', async () => {
  expect((await get(`/speech/runtime.${HASH}.wasm`)).headers['content-type']).toBe('application/wasm');
  expect((await get(`/speech/runtime.${HASH}.mjs`)).headers['content-type']).toMatch(/^\w+\/javascript/);
});

test.each(['/join/abc', '/service-worker.js'])('%s is isolated and runs only our own scripts', async (address) => {
  const { headers } = await get(address);
  expect(headers['content-security-policy']).toContain("default-src 'self'; script-src 'self' 'wasm-unsafe-eval';");
  expect(headers).toMatchObject({
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-embedder-policy': 'require-corp',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
});

test.each(['/../beside.txt', '/%2e%2e/beside.txt', '/%zz', '/%00'])('%s is refused', async (address) => {
  const reply = await get(address);
  expect([reply.status, JSON.parse(reply.text).error.code]).toEqual([400, 'invalid']);
});
