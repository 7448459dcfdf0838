import { devices, type Page } from '@playwright/test';
import { expect, test } from './support/test';

const IPHONE = {
  userAgent: devices['iPhone 15'].userAgent,
  isBlank: true,
  permissions: ['clipboard-read', 'clipboard-write'],
};
const tokenOf = (page: Page) => page.evaluate(() => localStorage.getItem('member-token')!);

/** The bytes of the site's files, and its local storage, as one text. */
const everythingStored = (page: Page) =>
  page.evaluate(async () => {
    async function read(entry) {
      if (entry.kind === 'file') return (await entry.getFile()).text();
      return (await Array.fromAsync(entry.values(), read)).join();
    }
    return JSON.stringify(localStorage) + (await read(await navigator.storage.getDirectory()));
  });

test('Clear local data leaves no text in the browser’s files, and not the token', async ({ newPhone }) => {
  const phone = await newPhone({ keepsProfile: true });
  await phone.type('quinces, marzipan, and saffron from the souk');
  await phone.share('souk', 'Wilhelmina');
  await phone.line('saffron').click();
  await phone.expectLines([]);
  const secrets = ['quinces', 'saffron', 'souk', 'Wilhelmina', await tokenOf(phone.page)];
  const expectStored = (expected) =>
    expect(async () => {
      const stored = await everythingStored(phone.page);
      expect(secrets.filter((secret) => stored.includes(secret))).toEqual(expected);
    }).toPass({ timeout: 15_000 });
  await expectStored(secrets);

  for (const name of ['Settings', 'Clear local data', 'Clear everything']) await phone.button(name).click();
  await expectStored([]);
});

test('a browser that lost its database keeps its token, and gets its shares back', async ({ phone, server }) => {
  await phone.type('limes from grocer');
  await phone.share('grocer');
  await expect(phone.pendingMark()).toBeHidden();
  const token = await tokenOf(phone.page);
  await phone.page.goto(`${server.url}/manifest.webmanifest`);
  const removeFiles = async () => (await navigator.storage.getDirectory()).remove({ recursive: true });
  await expect(() => phone.page.evaluate(removeFiles)).toPass();

  await phone.open(server.url);
  await phone.expectTabs(['All']);
  await phone.button('Bring them back').click();
  await phone.expectLines(['limes']);
  expect(await tokenOf(phone.page)).toBe(token);
});

test('file storage that fails where it has worked is not taken for a private window', async ({ phone }) => {
  await phone.type('limes');
  await phone.page.addInitScript(() => (navigator.storage.getDirectory = () => Promise.reject(new Error('Busy'))));
  await phone.restart();
  await phone.expectLines(['limes']);
});

test('an iPhone is led to the Home Screen before it has lists, and Settings goes on saying so', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone(IPHONE);
  await phone.open(server.url);
  await expect(phone.text(/Add to Home Screen.*Do that first/)).toBeVisible();
  await phone.button('Hide this advice').click();
  await phone.restart();
  await expect(phone.text('Add to Home Screen')).toBeHidden();
  await phone.button('Settings').click();
  await expect(phone.text('Add to Home Screen')).toBeVisible();
});

test('an iPhone’s invite is carried to the Home Screen app, which has storage of its own', async ({
  phone: owner,
  newPhone,
  server,
}) => {
  await owner.type('limes');
  const inSafari = await newPhone(IPHONE);
  await inSafari.page.goto(await owner.share('All'));
  await inSafari.button('Copy invite').click();
  await inSafari.button('Invite copied').waitFor();
  const copied = await inSafari.page.evaluate(() => navigator.clipboard.readText());

  const app = await newPhone(IPHONE);
  await app.page.addInitScript(() => (navigator.standalone = true));
  await app.open(server.url);
  await app.button('Paste an invite').click();
  await app.page.getByRole('textbox').fill(copied);
  await app.button('Accept').click();
  await app.expectLines(['limes']);
  await expect(app.page.getByRole('note')).toBeHidden();
});
