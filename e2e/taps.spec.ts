import { TIMING } from '../consts/timing';
import { Finger } from './support/finger';
import { madeUpNames, type Phone } from './support/phone';
import { expect, test } from './support/test';

const NAMES = madeUpNames(20);
/** The middle of the checkboxes' column. */
const BOXES_X = 73;
const GAPS = [30, 150, 300];

async function withList(phone: Phone, names = NAMES) {
  await phone.type(names.join(', '));
  await phone.page.getByRole('checkbox').first().waitFor();
  const finger = await Finger.on(phone);
  await finger.stopClock();
  await finger.settle();
  return finger;
}

test('a double tap on Add neither ticks a line nor starts a capture', async ({ phone }) => {
  const finger = await withList(phone);
  for (const [gap, x] of GAPS.flatMap((gap) => [BOXES_X, 195].map((x) => [gap, x]))) {
    await finger.press(phone.button('Type items'));
    await phone.field('Items').fill(NAMES[0]);
    await finger.settle();
    const point = await finger.tap({ ...(await finger.aim(phone.button('Add'))), x });
    await expect(phone.field('Items')).toBeHidden();
    await finger.wait(gap);
    await finger.tap(point);
    expect(await phone.struck()).toEqual([]);
    await expect(phone.button('Cancel')).toBeHidden();
  }
});

test('a double tap beside a sheet only closes it', async ({ phone }) => {
  const finger = await withList(phone);
  const point = await finger.aim(phone.line(NAMES[1]));
  await finger.press(phone.button('Type items'));
  await finger.settle();
  await finger.tap(point);
  await expect(phone.field('Items')).toBeHidden();
  await finger.wait(200);
  await finger.tap(point);
  expect(await phone.struck()).toEqual([]);
});

test('a double tap on the keyboard button leaves the field ready to type in', async ({ phone }) => {
  await phone.button('Type items').dblclick();
  await expect(phone.field('Items')).toBeFocused();
});

test('a tap meant for a chip, just as the strip commits, does nothing', async ({ newPhone }) => {
  const phone = await newPhone({ hears: 'milk-the-2-percent-one-eggs-and-shampoo-from-the-pharmacy.wav' });
  const finger = await withList(phone);
  await finger.speak(/pharmacy/i);
  const { y } = await finger.aim(phone.page.getByRole('button', { name: /^Change / }).first());
  await finger.wait(TIMING.review + 100);
  await expect(phone.line('eggs')).toBeVisible();
  await finger.tap({ x: BOXES_X, y });
  await finger.tap({ x: 195, y });
  expect(await phone.struck()).toEqual([]);
  await expect(phone.button('Cancel')).toBeHidden();
});

for (const pace of [80, 700, 1600, 2200]) {
  test(`ticks down a list, ${pace} ms apart, all count and all hit their own line`, async ({ phone }) => {
    const finger = await withList(phone, NAMES.slice(0, 10));
    const points = await Promise.all([0, 1, 2, 4, 5, 7].map((index) => finger.aim(phone.line(NAMES[index]))));
    for (const point of points) {
      await finger.tap(point);
      await phone.page.waitForTimeout(100);
      await finger.wait(pace);
    }
    await finger.startClock();
    await phone.expectLines([3, 6, 8, 9].map((index) => NAMES[index]));
    await expect.poll(() => finger.aim(phone.line(NAMES[3]))).toEqual(points[0]);
  });
}

test('a ticked line is gone after 1.5 s, and its gap stays until the run of ticks is over', async ({ phone }) => {
  const finger = await withList(phone, NAMES.slice(0, 2));
  const second = await finger.aim(phone.line(NAMES[1]));
  const first = await finger.tap(phone.line(NAMES[0]));
  await expect(phone.line(NAMES[0])).toBeChecked();
  await finger.wait(TIMING.strike + 50);
  await phone.expectLines([NAMES[1]]);
  expect(await finger.aim(phone.line(NAMES[1]))).toEqual(second);
  await finger.wait(TIMING.run);
  await expect.poll(() => finger.aim(phone.line(NAMES[1]))).toEqual(first);
});

test('when a partner’s tick closes a gap, only the rows that moved refuse a tap', async ({ phone, newPhone }) => {
  const partner = await newPhone();
  await partner.join(await phone.share('All'));
  const finger = await withList(phone, NAMES.slice(0, 6));
  const [above, below] = await Promise.all([0, 3].map((index) => finger.aim(phone.line(NAMES[index]))));
  await partner.line(NAMES[2]).click();
  await finger.waitUntil(() => phone.line(NAMES[2]).isHidden());
  await finger.wait(400);
  await finger.tap(below);
  await finger.tap(above);
  expect(await phone.struck()).toEqual([NAMES[0]]);
});

test('at the end of a long page, where the rows above slide down, those refuse a tap', async ({ phone }) => {
  const finger = await withList(phone);
  await phone.button('Share').evaluate((button) => button.scrollIntoView());
  await finger.press(phone.line(NAMES[17]));
  const point = await finger.aim(phone.line(NAMES[14]));
  await finger.waitUntil(async () => (await finger.aim(phone.line(NAMES[14]))).y !== point.y);
  await phone.page.screenshot();
  await finger.wait(200);
  await finger.tap(point);
  await finger.tap(phone.line(NAMES[19]));
  expect(await phone.struck()).toEqual([NAMES[19]]);
});

test('straight after Enter, a tap on anything that stayed in place counts', async ({ phone }) => {
  const finger = await withList(phone, ['apples', 'bread', 'soap from Target']);
  const tapAfterTyping = async (name: string, target) => {
    await finger.press(phone.button('Type items'));
    await finger.settle();
    await phone.field('Items').fill(`${name} from Target`);
    await phone.field('Items').press('Enter');
    await finger.tap(target);
  };
  await tapAfterTyping(NAMES[0], phone.line('bread'));
  expect(await phone.struck()).toEqual(['bread']);
  await tapAfterTyping(NAMES[1], phone.tab('Target'));
  await expect(phone.tab('Target')).toHaveAttribute('aria-selected', 'true');
  await tapAfterTyping(NAMES[2], phone.button('Start shopping'));
  await expect(phone.button('Got it')).toBeVisible();
});

test('the keyboard is never made to wait', async ({ phone }) => {
  await withList(phone, NAMES.slice(0, 4));
  await phone.button('Start shopping').press('Enter');
  await phone.button('Got it').focus();
  for (const left of [3, 2, 1]) {
    await phone.page.keyboard.press('Enter');
    await expect(phone.text(`remaining ${left}`)).toBeVisible();
  }
});

for (const button of ['Got it', 'End']) {
  test(`a double tap on the last “${button}” does nothing to the notebook`, async ({ phone }) => {
    const finger = await withList(phone, ['tea from Aldi', 'jam from Costco', 'soap from Target']);
    for (const [index, store] of ['Aldi', 'Costco', 'Target'].entries()) {
      await finger.press(phone.tab(store));
      await finger.press(phone.button('Start shopping'));
      const point = await finger.press(phone.button(button));
      await phone.tab(store).waitFor();
      await finger.wait(GAPS[index]);
      await finger.tap(point);
      // Where Skip was.
      await finger.tap(phone.button('Hold to speak'));
      await finger.settle();
      await expect(phone.tab(store)).toBeVisible();
      await expect(phone.button('Cancel')).toBeHidden();
    }
  });
}

test('a double tap on the bag starts a capture and does not end it', async ({ newPhone }) => {
  const phone = await newPhone({ hears: 'milk-the-2-percent-one-eggs-and-shampoo-from-the-pharmacy.wav' });
  const finger = await withList(phone, ['tea']);
  const point = await finger.tap(phone.button('Hold to speak'));
  await finger.wait(200);
  await finger.tap(point);
  await finger.startClock();
  await expect(phone.line('shampoo')).toBeVisible({ timeout: 60_000 });
});

test('a drag that ends on the checkbox where it began ticks nothing, and the next tap does', async ({ phone }) => {
  await phone.type('milk');
  await phone.line('milk').hover({ position: { x: 20, y: 6 } });
  await phone.page.mouse.down();
  const { x, y } = (await phone.line('milk').boundingBox())!;
  await phone.page.mouse.move(x + 20, y + 40, { steps: 4 });
  await phone.page.mouse.up();
  expect(await phone.struck()).toEqual([]);
  await phone.page.mouse.click(x + 20, y + 40);
  await phone.expectLines([]);
});
