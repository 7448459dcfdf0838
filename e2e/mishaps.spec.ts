import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { startServer } from '../server/testing/start-server';
import { test as base, expect } from './support/test';

/** A server of its own, since a test here takes its data away. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  site: async ({}, provide) => {
    const site = await startServer();
    await provide(site);
    await site.stop();
  },
});

test('a server started on an empty data folder pauses sharing, which goes on once that is put right', async ({
  site,
  newPhone,
}) => {
  const [owner, partner] = [await newPhone({ isBlank: true }), await newPhone({ isBlank: true })];
  await owner.open(site.url);
  await owner.type('milk, bread');
  await partner.join(await owner.share('All'));
  await partner.expectLines(['bread', 'milk']);

  await site.kill('SIGTERM');
  renameSync(site.dataDir, `${site.dataDir}-good`);
  mkdirSync(site.dataDir);
  await site.restart();
  for (const phone of [owner, partner]) {
    await phone.restart();
    await expect(phone.text('The server has no record')).toBeVisible();
  }
  await owner.type('apples');
  await partner.line('milk').click();
  await partner.expectLines(['bread']);

  await site.kill('SIGTERM');
  rmSync(site.dataDir, { recursive: true });
  renameSync(`${site.dataDir}-good`, site.dataDir);
  await site.restart();
  for (const phone of [owner, partner]) await phone.restart();
  for (const phone of [owner, partner]) {
    await phone.expectLines(['apples', 'bread']);
    await expect(phone.text('Sharing is paused')).toBeHidden();
  }
});

test('a proxy that drops the token makes a member’s list read-only only until it is mended', async ({
  phone: owner,
  newPhone,
}) => {
  const partner = await newPhone();
  await owner.type('milk');
  await partner.join(await owner.share('All', 'Sam'));
  await partner.expectLines(['milk']);
  await partner.page.context().route('**/shares/**', (route) => {
    const { authorization: _, ...headers } = route.request().headers();
    return route.continue({ headers });
  });
  await partner.restart();
  await partner.tab('Sam’s notebook').click();
  await expect(partner.page.getByRole('heading', { name: 'No longer shared' })).toBeVisible();

  await owner.type('apples');
  await partner.unblockApi();
  await partner.restart();
  await partner.expectTabs(['All']);
  await partner.expectLines(['apples', 'milk']);
});

test('the share sheet shows a QR code, and says that a loopback link opens only on this machine', async ({ phone }) => {
  await phone.button('Share').click();
  await expect(phone.page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  await expect(phone.text('This link opens only on this machine.')).toBeVisible();
});
