import { madeUpNames, Phone } from './support/phone';
import { expect, test } from './support/test';

test('unticking in time keeps the line', async ({ phone }) => {
  await phone.type('eggs');
  await phone.line('eggs').dblclick({ delay: 50 });
  await expect(phone.line('eggs')).toHaveAttribute('aria-checked', 'false');
  await phone.restart();
  await phone.expectLines(['eggs']);
});

test('the editor changes amount, store and aisle, and the aisle is remembered', async ({ phone }) => {
  await phone.type('zorblax, milk from grocer');
  await phone.button('Edit zorblax').click();
  await phone.field('Amount').fill('2 kg');
  await phone.choose('Store', 'grocer');
  await phone.choose('Aisle', 'Produce');
  await phone.button('Save').click();
  await phone.tab('grocer').click();
  await phone.expectLines(['zorblax, 2 kg', 'milk']);

  await phone.line('zorblax, 2 kg').click();
  await phone.expectLines(['milk']);
  await phone.restart();
  await phone.type('Zorblax from grocer');
  await phone.expectLines(['Zorblax', 'milk']);
});

test('a name that is empty or too long is refused beside its field', async ({ phone }) => {
  await phone.type('milk');
  await phone.rename('milk', '  ');
  await expect(phone.text('Enter a name.')).toBeVisible();
  await phone.field('Item name').fill('x'.repeat(61));
  await expect(phone.text('Use 60 characters or fewer.')).toBeVisible();
  await phone.page.keyboard.press('Escape');
  await phone.expectLines(['milk']);
});

test('a pasted list past the limit shows what was left out, and can add it', async ({ phone }) => {
  await phone.type(`${'- milk\r\n'.repeat(300)}- marmalade\r\n- eggs`);
  await expect(phone.page.getByRole('alert')).toContainText('marmalade');
  await phone.expectLines(['milk']);
  await phone.button('Add more').click();
  await expect(phone.line('marmalade')).toBeVisible();
});

test('typed text survives closing the sheet', async ({ phone }) => {
  await phone.button('Type items').click();
  await phone.field('Items').fill('bread');
  await phone.page.keyboard.press('Escape');
  await phone.button('Type items').click();
  await expect(phone.field('Items')).toHaveValue('bread');
});

test('markup in a name stays text', async ({ phone }) => {
  const name = '<img src=x onerror=alert(1)> {{x}} $t(appName)';
  await phone.type('milk');
  await phone.rename('milk', name);
  await expect(phone.button(`Edit ${name}`)).toHaveText(name);
  await expect(phone.page.locator('img')).toHaveCount(0);
});

test('a store is renamed and deleted from its tab, and its items move to All', async ({ phone }) => {
  await phone.type('lemons from grocer, soap from Target');
  await phone.storeMenu('grocer', 'Rename');
  await phone.field('Store name').fill('target');
  await phone.button('Save').click();
  await expect(phone.text('There is already a store with that name.')).toBeVisible();
  await phone.field('Store name').fill('market');
  await phone.button('Save').click();
  await phone.expectTabs(['All', 'market', 'Target']);

  await phone.storeMenu('market', 'Delete store');
  await expect(phone.text('Its items move to All.')).toBeVisible();
  await phone.button('Delete store').click();
  await phone.expectTabs(['All', 'Target']);
  await phone.expectLines(['lemons', 'soap']);
});

test('a tab’s menu stays open when the finger that held the tab lifts', async ({ phone }) => {
  await phone.type('lemons from grocer');
  const screen = await phone.page.context().newCDPSession(phone.page);
  const touchPoints = [await phone.pointAt(phone.tab('grocer'))];
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await phone.button('Rename').click({ trial: true });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await phone.button('Rename').tap();
  await expect(phone.field('Store name')).toHaveValue('grocer');
});

test('the walking order is set by buttons and by dragging', async ({ phone }) => {
  await phone.type('add apples, bread and ham to my grocer list');
  await phone.storeMenu('grocer', 'Walking order');
  await phone.button('Move Bakery up').click();
  await expect(phone.button('Move Bakery up')).toBeDisabled();

  const { x, y } = await phone.pointAt(phone.page.getByTestId('drag-deli'));
  await phone.page.mouse.down();
  for (let lift = 10; lift <= 130; lift += 10) {
    await phone.page.waitForTimeout(50);
    await phone.page.mouse.move(x, y - lift);
  }
  await phone.page.mouse.up();
  await expect(phone.button('Move Deli up')).toBeDisabled();
  await phone.button('Back').click();
  await phone.expectLines(['ham', 'bread', 'apples']);
});

test('a swipe turns the page and ticks nothing, by mouse and by touch', async ({ phone }) => {
  await phone.type('milk, lemons from grocer');
  await phone.tab('grocer').click();
  const from = await phone.pointAt(phone.line('lemons'));
  await phone.page.mouse.down();
  await phone.page.mouse.move(from.x + 150, from.y, { steps: 8 });
  await phone.page.mouse.up();
  await expect(phone.tab('All')).toHaveAttribute('aria-selected', 'true');

  const screen = await phone.page.context().newCDPSession(phone.page);
  for (const [step, x] of [300, 280, 250, 200, 150, 100].entries()) {
    await screen.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: [{ x, y: from.y }],
    });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(phone.tab('grocer')).toHaveAttribute('aria-selected', 'true');
  await phone.restart();
  await phone.expectLines(['milk', 'lemons']);
});

test('a tick keeps the scroll position', async ({ phone }) => {
  const names = madeUpNames(60);
  await phone.type(names.join(', '));
  await phone.line(names[32]).evaluate((box) => box.scrollIntoView({ block: 'center' }));
  await expect(phone.line(names[30])).toBeInViewport();
  await phone.line(names[32]).click();
  const before = await phone.line(names[30]).boundingBox();
  await expect.poll(async () => (await phone.line(names[33]).boundingBox()).y).toBe(before.y + before.height * 2);
  expect(await phone.line(names[30]).boundingBox()).toEqual(before);
});

test('the end of a long page, with wrapped lines on it, is one scroll away', async ({ phone }) => {
  const names = madeUpNames(300);
  const long = 'zzaa zzbb zzcc zzdd zzee zzff zzgg zzhh zzii zzjj';
  await phone.type(long);
  for (let from = 0; from < names.length; from += 75) await phone.type(names.slice(from, from + 75).join(','));
  await phone.page.mouse.move(200, 400);
  await phone.page.mouse.wheel(0, 100_000);
  await expect(phone.button('Share')).toBeInViewport();
  await expect(phone.line(names.at(-1))).toBeInViewport();
  await phone.button(`Edit ${names.at(-1)}`).click();
  await expect(phone.button('Save')).toBeInViewport();
});

for (const keepsProfile of [true, false]) {
  const where = keepsProfile ? 'an ordinary window' : 'a private window';
  test(`in ${where}, a full disk says so and loses nothing that was shown as saved`, async ({ newPhone, server }) => {
    const phone = await newPhone({ keepsProfile });
    await phone.type('milk, eggs');
    await phone.expectLines(['milk', 'eggs']);
    const browser = await phone.page.context().newCDPSession(phone.page);
    await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
    // An open file keeps the room that it was given.
    await phone.restart();
    await phone.type('apples');
    await expect(phone.page.getByRole('alert')).toContainText('That wasn’t saved.');
    await phone.button('Dismiss').click();
    await phone.line('eggs').click();
    await expect(phone.page.getByRole('alert')).toContainText('That wasn’t saved.');
    await expect(phone.line('eggs')).not.toBeChecked();
    await phone.expectLines(['milk', 'eggs']);

    await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url });
    await phone.button('Type items').click();
    await expect(phone.field('Items')).toHaveValue('apples');
    await phone.field('Items').press('Enter');
    await phone.expectLines(['apples', 'milk', 'eggs']);
    await phone.restart();
    await phone.expectLines(['apples', 'milk', 'eggs']);
  });
}

test('after a rest, the database leaves no log for the next start to read through', async ({ phone }) => {
  // Each file in the browser's pool has a header of 4 KB.
  const filesInUse = () =>
    phone.page.evaluate(async () => {
      const count = async (handle) => {
        if (handle.kind === 'file') return Number((await handle.getFile()).size > 4096);
        let files = 0;
        for await (const child of handle.values()) files += await count(child);
        return files;
      };
      return count(await navigator.storage.getDirectory());
    });
  await phone.type('milk, eggs');
  await phone.expectLines(['milk', 'eggs']);
  await expect.poll(filesInUse, { timeout: 30_000 }).toBe(1);
  await phone.restart();
  await phone.expectLines(['milk', 'eggs']);
});

test('a double tap does not act on what its first half brought under the finger', async ({ phone }) => {
  await phone.type('apples, bread, milk, rice, tea, soap, aspirin');
  await phone.line('apples').waitFor();
  await phone.button('Start shopping').dblclick();
  await expect(phone.text('remaining 7')).toBeVisible();
  await phone.button('Got it').dblclick();
  await expect(phone.text('remaining 6')).toBeVisible();
  await phone.button('End').click();
  await phone.button('Edit bread').click();
  const trash = await phone.pointAt(phone.button('Delete item'));
  await phone.page.mouse.dblclick(trash.x, trash.y);
  await phone.expectLines(['milk', 'rice', 'tea', 'soap', 'aspirin']);
  await phone.restart();
  await phone.expectLines(['milk', 'rice', 'tea', 'soap', 'aspirin']);
  await phone.button('New store').dblclick();
  await expect(phone.field('Store name')).toBeVisible();
});

test('long tab names that start alike show whole, and a mouse wheel moves the strip', async ({ phone }) => {
  const names = ['Neighbourhood market on Elm St', 'Neighbourhood market on Oak St'];
  for (const name of names) {
    await phone.button('New store').click();
    await phone.field('Store name').fill(name);
    await phone.field('Store name').press('Enter');
    const isCut = await phone
      .tab(name)
      .getByText(name)
      .evaluate((text) => text.scrollWidth > text.clientWidth);
    expect(isCut).toBe(false);
  }
  await phone.tab(names[1]).hover();
  await expect(phone.tab('All')).not.toBeInViewport();
  await phone.page.mouse.wheel(0, -1000);
  await expect(phone.tab('All')).toBeInViewport();
});

test('no store is called All', async ({ phone }) => {
  await phone.type('add milk to my All list');
  await phone.expectLines(['milk']);
  await phone.button('New store').click();
  await phone.field('Store name').fill('all');
  await phone.button('Add store').click();
  await expect(phone.text('There is already a store with that name.')).toBeVisible();
  await phone.button('Cancel').click();
  await phone.expectTabs(['All']);
});

test('a second tab takes the lists over, and the first can take them back', async ({ phone, server }) => {
  await phone.type('milk');
  await phone.expectLines(['milk']);
  const second = new Phone(await phone.page.context().newPage());
  await second.open(server.url);
  await second.type('eggs');
  await second.expectLines(['milk', 'eggs']);
  await phone.button('Use them here').click();
  await phone.expectLines(['milk', 'eggs']);
});

test('a link that adds items waits for a tap', async ({ phone, server }) => {
  await phone.page.goto(`${server.url}/add?text=milk,+2+limes`);
  await expect(phone.text('Tap an item to change it')).toBeVisible();
  await phone.button('Add 2 items').click();
  await phone.expectLines(['limes, 2', 'milk']);
});

test('a phone that shares nothing makes no API request', async ({ phone }) => {
  const traffic = phone.recordTraffic();
  await phone.type('milk, lemons from grocer');
  await phone.line('milk').click();
  await phone.restart();
  await phone.expectLines(['lemons']);
  expect(traffic.sent).toEqual([]);
});

test('the handwriting setting changes the page, and is kept', async ({ phone }) => {
  await phone.type('milk');
  await phone.button('Settings').click();
  await phone.choose('Handwriting', 'Print');
  await phone.restart();
  await expect(phone.button('Edit milk').getByText('milk')).toHaveCSS('font-family', /PatrickHand/);
});
