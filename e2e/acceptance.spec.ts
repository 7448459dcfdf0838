import { expect, test } from './support/test';

const HINT = 'Hold the bag and say what you need.';

test('check 1: voice add with amount and store', async ({ newPhone, server }) => {
  const phone = await newPhone({ hears: 'milk-the-2-percent-one-eggs-and-shampoo-from-the-pharmacy.wav' });
  const requests: { url: string; method: string }[] = [];
  phone.page.context().on('request', (request) => requests.push({ url: request.url(), method: request.method() }));
  await phone.restart();

  await phone.pointAt(phone.button('Hold to speak'));
  await phone.page.mouse.down();
  await expect(phone.text('Listening…')).toBeVisible();
  await expect(phone.text(/percent.*from the pharmacy/i)).toBeVisible({ timeout: 60_000 });
  await phone.page.mouse.up();

  await phone.expectTabs(['All', 'pharmacy']);
  await phone.expectLines(['milk, 2%', 'eggs', 'shampoo']);
  await phone.tab('pharmacy').click();
  await phone.expectLines(['shampoo']);
  expect(requests.some(({ url }) => url.includes('/speech/'))).toBe(true);
  expect(requests.filter(({ url, method }) => method !== 'GET' || !url.includes(server.url))).toEqual([]);
});

test('check 2: empty state', async ({ phone }) => {
  await phone.expectTabs(['All']);
  await expect(phone.text(HINT)).toBeVisible();
  await phone.expectLines([]);
});

test('check 3: tick removes the item', async ({ phone }) => {
  await phone.type('eggs');
  const box = await phone.line('eggs').elementHandle();
  await box!.click();
  expect(await box!.getAttribute('aria-checked')).toBe('true');
  await expect(phone.page.getByTestId('strike-through')).toBeVisible();
  await phone.expectLines([]);
  await phone.restart();
  await expect(phone.text(HINT)).toBeVisible();
});

test('check 4: rename', async ({ phone, newPhone }) => {
  await phone.type('milk from grocer');
  const partner = await newPhone();
  await partner.join(await phone.share('grocer'));
  await phone.rename('milk', 'oat milk');
  await phone.expectLines(['oat milk']);
  await partner.expectLines(['oat milk']);
});

test('check 5: delete with Undo', async ({ phone }) => {
  const trash = async () => {
    await phone.button('Edit bread').click();
    await phone.button('Delete item').click();
    await phone.expectLines([]);
  };
  await phone.type('bread');
  await trash();
  await phone.button('Undo').click();
  await phone.expectLines(['bread']);

  await trash();
  await expect(phone.button('Undo')).toBeHidden();
  await phone.restart();
  await expect(phone.text(HINT)).toBeVisible();
});

test('check 6: typed entry', async ({ phone }) => {
  await phone.type('2 lemons from grocer');
  await phone.expectTabs(['All', 'grocer']);
  await phone.tab('grocer').click();
  await phone.expectLines(['lemons, 2']);
});

// A browser has no Lock Screen. That tap is made in screens/app.test.tsx, through the recording MarketActivity.
test('check 7: market mode, on screen', async ({ phone }) => {
  await phone.type('add milk, bread and apples to my grocer list');
  await phone.tab('grocer').click();
  await phone.button('Start shopping').click();
  await expect(phone.text('grocer · remaining 3')).toBeVisible();
  await expect(phone.text('apples')).toBeVisible();
  await expect(phone.text(/Lock Screen card isn’t available/)).toBeVisible();

  await phone.button('Got it').click();
  await expect(phone.text('grocer · remaining 2')).toBeVisible();
  await expect(phone.text('bread')).toBeVisible();

  await phone.restart();
  await phone.button('Skip').click();
  await expect(phone.text('milk')).toBeVisible();
  await phone.button('End').click();
  await phone.expectLines(['bread', 'milk']);
});

test('check 8: shared ticks', async ({ phone, newPhone }) => {
  await phone.type('eggs from grocer, milk from grocer');
  const partner = await newPhone();
  await partner.join(await phone.share('grocer', 'Sam'));
  await partner.expectLines(['eggs', 'milk']);

  const struck = partner.page.waitForFunction(
    () => document.querySelector('[aria-checked=true]')?.parentElement?.textContent,
  );
  await phone.line('eggs').click();
  expect(await (await struck).jsonValue()).toBe('eggsSam');
  await partner.expectLines(['milk']);
});

test('check 9: Share All', async ({ phone, newPhone }) => {
  await phone.type('bread, lemons from grocer, shampoo from the pharmacy');
  await phone.button('New store').click();
  await phone.field('Store name').fill('Costco');
  await phone.field('Store name').press('Enter');
  const partner = await newPhone();
  await partner.page.goto(await phone.share('All', 'Sam'));
  await expect(partner.text('It has 3 items')).toBeVisible();
  await partner.button('Accept').click();
  await partner.expectTabs(['All', 'grocer', 'pharmacy', 'Costco']);
  await partner.expectLines(['bread', 'lemons', 'shampoo']);
});

test('check 10: offline queue', async ({ phone, newPhone }) => {
  await phone.type('eggs from grocer');
  const partner = await newPhone();
  await partner.join(await phone.share('grocer'));
  await expect(phone.pendingMark()).toBeHidden();

  await phone.page.context().setOffline(true);
  await phone.type('limes from grocer');
  await expect(phone.pendingMark()).toBeVisible();
  await partner.expectLines(['eggs']);

  await phone.page.context().setOffline(false);
  await partner.expectLines(['limes', 'eggs']);
  await expect(phone.pendingMark()).toBeHidden();
});

test('check 11: permission denied', async ({ newPhone }) => {
  const phone = await newPhone({ permissions: [] });
  await phone.button('Hold to speak').click({ delay: 500 });
  await expect(phone.text('The microphone is off')).toBeVisible();
  await phone.button('Type instead').click();
  await expect(phone.field('Items')).toBeFocused();
});

test('check 12: walking order', async ({ phone }) => {
  await phone.type('yogurt from grocer');
  await phone.type('apples from grocer');
  await phone.tab('grocer').click();
  await phone.expectLines(['apples', 'yogurt']);
  await expect(phone.page.getByRole('button', { name: /^Edit / })).toHaveText(['apples', 'yogurt']);
});
