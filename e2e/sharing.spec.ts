import type { Phone } from './support/phone';
import { expect, test } from './support/test';

/** Two phones on one store. */
async function shareGrocer(phone: Phone, partner: Phone, items: string) {
  await phone.type(`add ${items} to my grocer list`);
  const link = await phone.share('grocer', 'Sam');
  await partner.join(link);
  return link;
}

test('ticks made offline survive a restart and reach the other phone', async ({ phone, newPhone }) => {
  const partner = await newPhone();
  await shareGrocer(phone, partner, 'apples, bread, ham, milk, rice, tea');
  await phone.blockApi();
  for (const name of ['tea', 'rice', 'milk', 'ham', 'bread']) await phone.line(name).press('Space');
  await phone.expectLines(['apples']);
  await phone.restart();
  await phone.expectLines(['apples']);
  await expect(phone.pendingMark()).toBeVisible();
  await phone.unblockApi();
  await phone.restart();
  await partner.expectLines(['apples']);
});

test('a tick made with no signal covers the repeat that a partner made before it', async ({ phone, newPhone }) => {
  const partner = await newPhone();
  await shareGrocer(phone, partner, 'apples, rice');
  await partner.expectLines(['apples', 'rice']);
  await phone.page.context().setOffline(true);
  await partner.button('Type items').click();
  await partner.field('Items').fill('rice');
  await expect(partner.text('already listed')).toBeVisible();
  await partner.button('Add').click();
  await partner.type('bread');

  await phone.line('rice').click();
  await phone.page.context().setOffline(false);
  for (const one of [phone, partner]) await one.expectLines(['apples', 'bread']);
});

test('a server that never answers leaves the list working', async ({ phone, newPhone }) => {
  await shareGrocer(phone, await newPhone(), 'apples, bread');
  await phone.page.route('**/shares/**', () => {});
  await phone.restart();
  await phone.line('apples').click();
  await phone.expectLines(['bread']);
  await expect(phone.pendingMark()).toBeVisible();
});

test('a remote add does not move the row under a finger', async ({ phone, newPhone }) => {
  const partner = await newPhone();
  await shareGrocer(phone, partner, 'eggs');
  await phone.pointAt(phone.line('eggs'));
  await phone.page.mouse.down();
  const arrived = phone.page.waitForResponse(async (reply) => (await reply.text().catch(() => '')).includes('apples'));
  await partner.type('apples from grocer');
  await arrived;
  await phone.page.waitForTimeout(300);
  expect(await phone.lines()).toEqual(['eggs']);
  await phone.page.mouse.up();
  await phone.expectLines(['apples']);
  await partner.expectLines(['apples']);
});

test('a remote change keeps an open editor, and both edits stand', async ({ phone, newPhone }) => {
  const partner = await newPhone();
  await shareGrocer(phone, partner, 'milk');
  await phone.button('Edit milk').click();
  await phone.field('Amount').fill('2 l');
  await partner.rename('milk', 'oat milk');
  await partner.type('apples from grocer');
  await expect(phone.line('apples')).toBeVisible();
  await expect(phone.field('Amount')).toBeFocused();
  await phone.field('Amount').press('Enter');
  await partner.expectLines(['apples', 'oat milk, 2 l']);
});

test('stopping leaves the member a read-only copy that they can keep', async ({ phone, newPhone }) => {
  const partner = await newPhone();
  const link = await shareGrocer(phone, partner, 'milk');
  await partner.type('apples from grocer');
  await phone.expectLines(['apples', 'milk']);
  await phone.endShare('grocer', 'Stop sharing');
  await phone.expectLines(['apples', 'milk']);

  await partner.tab('grocer · Sam').click();
  await expect(partner.page.getByRole('heading', { name: 'No longer shared' })).toBeVisible();
  await expect(partner.text('apples')).toBeVisible();
  await partner.expectLines([]);
  await partner.button('Copy to my notebook').click();
  await partner.expectTabs(['All', 'grocer']);
  await partner.expectLines(['apples', 'milk']);

  await partner.page.goto(link);
  await expect(partner.text('This invite no longer works.')).toBeVisible();
  expect(await phone.share('grocer')).not.toBe(link);
});

test('an invite can be pasted, declined, or opened twice; one for another server gets no request', async ({
  phone,
  newPhone,
}) => {
  await phone.type('milk from grocer');
  const link = await phone.share('grocer');
  const partner = await newPhone();
  await partner.type(`Join my shopping list: ${link}.`);
  await partner.button('Decline').click();
  await partner.expectTabs(['All']);

  const traffic = partner.recordTraffic();
  await partner.button('Settings').click();
  await partner.button('Join a list').click();
  await partner.field('Paste the invite link').fill(link.replace(new URL(link).origin, 'https://lists.example'));
  await expect(partner.text('That invite is for another server')).toBeVisible();
  expect(traffic.sent).toEqual([]);
  await partner.field('Paste the invite link').fill(link);
  await partner.button('Accept').click();
  await partner.expectLines(['milk']);

  for (const holder of [partner, phone]) {
    await holder.page.goto(link);
    await expect(holder.tab('grocer')).toHaveAttribute('aria-selected', 'true');
  }
});

test('an invite that was cut short can be given again, in the sheet or in the address bar', async ({
  phone,
  newPhone,
}) => {
  await phone.type('milk from grocer');
  const link = await phone.share('grocer');
  const partner = await newPhone();
  await partner.page.goto(link.split('#')[0]);
  await expect(partner.text('That isn’t a whole invite link.')).toBeVisible();
  await expect(partner.field('Paste the invite link')).toBeVisible();
  await partner.page.goto(link);
  await partner.button('Accept').click();
  await partner.expectLines(['milk']);
});

test('going forward in the browser after Stop sharing does not share again', async ({ phone }) => {
  await phone.type('milk');
  await phone.share('All');
  await phone.endShare('All', 'Stop sharing');
  const traffic = phone.recordTraffic();
  await phone.page.goForward();
  await phone.type('eggs');
  await phone.expectLines(['milk', 'eggs']);
  expect(traffic.sent.join()).not.toMatch(/milk|eggs/);
});

test('a refused token asks the person to sign in, and the list stays', async ({ phone }) => {
  await phone.type('milk');
  await phone.page.route('**/shares', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer x' } }),
  );
  await phone.button('Share').click();
  await expect(phone.text('Sign in to your device cloud to share.')).toBeVisible();
  await phone.button('Close').click();
  await phone.expectLines(['milk']);
});

test('the install id goes along only while analytics is on', async ({ phone }) => {
  const nextId = async () => (await phone.page.waitForRequest('**/changes*')).headers()['x-install-id'];
  await phone.share('All');
  expect(await nextId()).toMatch(/^[\da-f-]{36}$/);
  await phone.button('Settings').click();
  await phone.line('Count this install anonymously').click();
  expect(await nextId()).toBeUndefined();
});

test('clearing local data stops sharing first', async ({ phone, newPhone }) => {
  const partner = await newPhone();
  await shareGrocer(phone, partner, 'milk');
  await phone.button('Settings').click();
  await phone.button('Clear local data').click();
  await phone.button('Clear everything').click();
  await expect(phone.text('Local data cleared')).toBeVisible();
  await phone.restart();
  await phone.expectTabs(['All']);
  await phone.expectLines([]);
  await partner.expectTabs(['All', 'grocer · Sam']);
});
