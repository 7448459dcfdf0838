import { TIMING } from '../consts/timing';
import { expect, test } from './support/test';

test('a store’s trip offers to go on with the items that have no store', async ({ phone }) => {
  await phone.type('bread, tea, milk from Costco, soap from Target');
  await phone.tab('Costco').click();
  await phone.button('Start shopping').click();
  await phone.button('Got it').click();
  await expect(phone.text('2 more items have no store.')).toBeVisible();
  await phone.button('Go on with them').click();
  await expect(phone.text('Costco · remaining 2')).toBeVisible();
  await phone.button('Got it').click();
  await expect(phone.text('Costco · remaining 1')).toBeVisible();
  await phone.button('Got it').click();
  await phone.tab('All').click();
  await phone.expectLines(['soap']);
});

test('a trip from All is counted as All, and names each item’s store', async ({ phone }) => {
  await phone.type('milk from Costco, soap from Target');
  await phone.expectLines(['milk', 'soap']);
  await phone.button('Start shopping').click();
  await expect(phone.text('All · remaining 2')).toBeVisible();
  await expect(phone.text('from Costco')).toBeVisible();
});

test('“Put milk back” mends the last “Got it”, even one that ended the trip', async ({ phone }) => {
  await phone.type('2 l milk, tea');
  await phone.expectLines(['milk, 2 l', 'tea']);
  await phone.button('Start shopping').click();
  await phone.button('Got it').click();
  await phone.page.waitForTimeout(TIMING.strike);
  await phone.button('Put milk back').click();
  await expect(phone.text('remaining 2')).toBeVisible();
  await expect(phone.text('2 l')).toBeVisible();
  await expect(phone.button('Put milk back')).toBeHidden();

  await phone.button('Got it').click();
  await expect(phone.text('remaining 1')).toBeVisible();
  await phone.button('Got it').click();
  await expect(phone.text('That’s everything.')).toBeVisible();
  await phone.button('Put tea back').click();
  await phone.button('End').click();
  await phone.restart();
  await phone.expectLines(['tea']);
});

test('Skip on the last item says that it is the last', async ({ phone }) => {
  await phone.type('milk');
  await phone.expectLines(['milk']);
  await phone.button('Start shopping').click();
  await phone.button('Skip').click();
  await expect(phone.text('This is the last item. End leaves it on the list.')).toBeVisible();
});

test('a trip whose store is deleted says where its items went', async ({ phone, newPhone }) => {
  await phone.type('milk from Costco');
  const shopper = await newPhone();
  await shopper.join(await phone.share('All'));
  await shopper.tab('Costco').click();
  await shopper.button('Start shopping').click();
  await phone.storeMenu('Costco', 'Delete store');
  await phone.text('Its items move to All.').waitFor();
  await phone.button('Delete store').click();
  await expect(shopper.text('Costco was deleted, so this trip has ended. Its items are in All.')).toBeVisible();
  await shopper.expectLines(['milk']);
});

test('a long name fits a small phone with no word broken', async ({ newPhone }) => {
  const phone = await newPhone({ viewport: { width: 320, height: 640 } });
  await phone.type('milk');
  let name = 'milk';
  for (const next of [
    'Worcestershire sauce',
    'WATERMELON',
    'unsweetened vanilla almondmilk in the refrigerated cardboard',
  ]) {
    await phone.rename(name, next);
    name = next;
    await phone.button('Start shopping').click();
    const poster = phone.page.getByText(name, { exact: true });
    await expect(poster).toBeInViewport({ ratio: 1 });
    const broken = await poster.evaluate(({ firstChild: text }) =>
      [...text.textContent.matchAll(/\S+/g)].filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return range.getClientRects().length > 1;
      }),
    );
    expect(broken).toEqual([]);
    await phone.button('End').click();
  }
});
