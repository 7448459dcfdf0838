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
