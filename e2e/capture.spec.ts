import { expect, test } from './support/test';

test('a tap listens hands-free until silence', async ({ newPhone }) => {
  const phone = await newPhone({ hears: 'two-avocados-four-tomatoes-and-eight-bananas.wav' });
  await phone.button('Hold to speak').tap();
  await expect(phone.text('Tap the bag when you’re done')).toBeVisible();
  await phone.line('avocados, 2').waitFor({ timeout: 60_000 });
  await phone.expectLines(['avocados, 2', 'tomatoes, 4', 'bananas, 8']);
});

test('a chip can be corrected, and a store that was not kept leaves no tab', async ({ newPhone }) => {
  const phone = await newPhone({ hears: 'two-lemons-from-grocer.wav' });
  await phone.pointAt(phone.button('Hold to speak'));
  await phone.page.mouse.down();
  await expect(phone.text('grocer · new')).toBeVisible({ timeout: 60_000 });
  await phone.page.mouse.up();

  await phone.button('Change lemons, 2, grocer · new').click();
  await phone.field('Item name').fill('limes');
  await phone.choose('Store', 'All');
  await phone.button('Save').click();
  await phone.button('Add item').click();
  await phone.expectLines(['limes, 2']);
  await phone.expectTabs(['All']);
});

test('a double tap starts one hands-free capture', async ({ newPhone }) => {
  const phone = await newPhone({ hears: 'two-lemons-from-grocer.wav' });
  await phone.button('Hold to speak').dblclick({ delay: 60 });
  await expect(phone.text('Tap the bag when you’re done')).toBeVisible();
  await phone.line('lemons, 2').waitFor({ timeout: 60_000 });
});

test('a pause parts two items, even where they could be one', async ({ newPhone }) => {
  const phone = await newPhone({ hears: 'chocolate-pause-sauce-pause-peanut-pause-butter.wav' });
  await phone.button('Hold to speak').tap();
  await phone.line('peanut butter').waitFor({ timeout: 60_000 });
  expect((await phone.lines()).sort()).toEqual(['chocolate', 'peanut butter', 'sauce']);
});

test('clatter adds nothing', async ({ newPhone }) => {
  const phone = await newPhone({ hears: 'kitchen.wav' });
  await phone.button('Hold to speak').click({ delay: 3500 });
  await expect(phone.text('Didn’t hear anything')).toBeVisible({ timeout: 60_000 });
  await phone.expectLines([]);
});

test('a microphone that another app holds is not taken for silence', async ({ newPhone }) => {
  const phone = await newPhone({ hears: 'kitchen.wav' });
  await phone.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await phone.button('Hold to speak').click({ delay: 500 });
  await expect(phone.text('The microphone is busy')).toBeVisible();
  await phone.button('Type instead').click();
  await expect(phone.field('Items')).toBeVisible();
});

test('a slow download shows its progress, offers typing, and loses no words', async ({ newPhone }) => {
  const phone = await newPhone({ hears: 'two-lemons-from-grocer.wav' });
  let letThrough!: () => void;
  const isLetThrough = new Promise<void>((resolve) => (letThrough = resolve));
  await phone.page.context().route('**/speech/decoder-*', (route) => isLetThrough.then(() => route.continue()));
  await phone.page.evaluate(() => caches.delete('speech-model'));
  await phone.restart();

  await phone.button('Hold to speak').click({ delay: 500 });
  await expect(phone.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d$/);
  await phone.button('Type instead').click();
  await phone.field('Items').fill('milk');
  await phone.field('Items').press('Enter');
  await phone.expectLines(['milk']);

  await phone.button('Hold to speak').click({ delay: 3500 });
  letThrough();
  await phone.line('lemons, 2').waitFor({ timeout: 60_000 });
});
