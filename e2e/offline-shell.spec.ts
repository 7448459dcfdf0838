import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test as base, type Page } from '@playwright/test';
import { startServer, type TestServer } from '../server/testing/start-server';
import { chromiumLaunch, microphoneArgs } from './support/chromium';
import { Phone, PHONE } from './support/phone';
import { untilKeptOffline } from './support/test';

/** A server of its own on a copy of the build, since these tests switch it off and change what it serves. */
const test = base.extend<{ site: TestServer & { folder: string } }>({
  site: async ({ context }, provide) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'site-'));
    cpSync(path.join(__dirname, '../dist/web'), folder, {
      recursive: true,
      filter: (file) => !/\.(br|gz)$/.test(file),
    });
    const server = await startServer({ env: { WEB_DIR: folder } });
    await provide({ ...server, folder });
    await context.close();
    await server.stop();
    rmSync(folder, { recursive: true });
  },
});
test.use({
  ...PHONE,
  serviceWorkers: 'allow',
  launchOptions: chromiumLaunch(microphoneArgs('two-lemons-from-grocer.wav')),
});

const entryScript = (page: Page) => page.locator('script[src*="/index-"]').getAttribute('src');
const statusOf = (page: Page, url: string) =>
  page.evaluate((url) => fetch(url, { cache: 'no-store' }).then(({ status }) => status, String), url);
const isKept = (page: Page, url: string) =>
  page.evaluate(async (url) => !!(await caches.match(url, { ignoreSearch: true })), url);

async function visit(page: Page, url: string): Promise<Phone> {
  const phone = new Phone(page);
  await phone.open(url);
  await untilKeptOffline(page);
  return phone;
}

const speechFiles = (folder: string) => readdirSync(path.join(folder, 'speech')).map((name) => `/speech/${name}`);

/** As a new build would: the app's script gets another name, and the old one is gone from the server. */
async function publishNewVersion(folder: string, script: string): Promise<string> {
  const renamed = script.replace(/[0-9a-f]{32}/, 'f'.repeat(32));
  renameSync(path.join(folder, script), path.join(folder, renamed));
  const index = path.join(folder, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace(script, renamed));
  const { buildServiceWorker } = await import('../scripts/web/service-worker.mjs');
  rmSync(path.join(folder, 'service-worker.js'));
  await buildServiceWorker(folder, speechFiles(folder));
  return renamed;
}

test('opens at any address with the server gone, and never answers for the API', async ({ page, site }) => {
  const phone = await visit(page, site.url);
  await phone.type('lemons');
  await phone.expectLines(['lemons']);
  expect(await statusOf(page, '/health')).toBe(200);
  await site.kill();

  await phone.restart();
  await phone.expectLines(['lemons']);
  await phone.type('bread');
  await phone.expectLines(['lemons', 'bread']);
  expect(await statusOf(page, '/health')).toContain('Failed to fetch');

  const invite = await page.goto(`${site.url}/join/abc`);
  expect(invite?.fromServiceWorker()).toBe(true);
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.goto(`${site.url}/shares/abc/changes`)).rejects.toThrow('ERR_CONNECTION_REFUSED');
});

test('hears speech with the server gone, once the model has arrived', async ({ page, context, site }) => {
  const phone = await visit(page, site.url);
  for (const file of speechFiles(site.folder)) await expect.poll(() => isKept(page, file)).toBe(true);
  await site.kill();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  await phone.restart();
  await phone.button('Hold to speak').click();
  await expect(phone.line('lemons, 2')).toBeVisible({ timeout: 40_000 });
});

test('takes a new version at the next load, and leaves an open page its files', async ({ page, context, site }) => {
  const phone = await visit(page, site.url);
  const oldScript = (await entryScript(page))!;
  const newScript = await publishNewVersion(site.folder, oldScript);
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        navigator.serviceWorker.addEventListener('controllerchange', () => resolve(null));
        document.dispatchEvent(new Event('visibilitychange'));
      }),
  );
  await phone.type('lemons');
  await phone.expectLines(['lemons']);
  expect([await entryScript(page), await statusOf(page, oldScript)]).toEqual([oldScript, 200]);

  await site.kill();
  await phone.restart();
  await phone.expectLines(['lemons']);
  expect(await entryScript(page)).toBe(newScript);

  await page.close();
  const reopened = await context.newPage();
  await visit(reopened, site.url);
  await expect.poll(() => isKept(reopened, oldScript)).toBe(false);
});

test('can be added to a home screen, and asks to keep its data', async ({ page, context, site }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (sessionStorage.setItem('asked', 'yes'), true);
  });
  await visit(page, site.url);
  expect(await page.evaluate(() => sessionStorage.getItem('asked'))).toBe('yes');
  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
