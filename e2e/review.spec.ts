import type { Phone } from './support/phone';
import { expect, test } from './support/test';

const hears = 'two-lemons-from-grocer.wav';
/** Longer than the strip's countdown, also for a doubted chip. */
const PAST_COUNTDOWN = 4500;

async function holdUntilHeard(phone: Phone) {
  await phone.pointAt(phone.button('Hold to speak'));
  await phone.page.mouse.down();
  await phone.page.getByText('grocer · new').waitFor({ timeout: 60_000 });
}

test('scrolling stops the countdown, and a retyped store and name survive a restart', async ({ newPhone }) => {
  const phone = await newPhone({ hears });
  await holdUntilHeard(phone);
  await phone.page.mouse.up();
  await phone.page.mouse.move(200, 300);
  await phone.button('Add item').waitFor();
  await phone.page.mouse.wheel(0, 20);
  await phone.page.waitForTimeout(PAST_COUNTDOWN);

  await phone.page.getByRole('button', { name: 'Change lemons' }).click();
  await expect(phone.button('Cancel')).toHaveCount(1);
  await phone.field('Item name').fill('limes');
  await phone.field('Store name').fill('Kroger');
  await phone.button('Save').click();
  await phone.button('Change limes, 2, Kroger · new').click({ trial: true });
  await phone.restart();
  await phone.expectTabs(['All', 'Kroger']);
  await phone.expectLines(['limes, 2']);
});

test('the strip waits while it does not fit on the screen', async ({ newPhone }) => {
  const phone = await newPhone({ hears, viewport: { width: 640, height: 360 } });
  await holdUntilHeard(phone);
  await phone.page.mouse.up();
  await phone.button('Add item').waitFor();
  await phone.page.waitForTimeout(PAST_COUNTDOWN);
  await phone.button('Add item').click();
  await phone.expectLines(['lemons, 2']);
});
