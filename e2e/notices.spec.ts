import { Finger } from './support/finger';
import { madeUpNames, type Phone } from './support/phone';
import { expect, test } from './support/test';

/** The controls of which a part that should show lies under a notice. */
async function covered({ page }: Phone) {
  await page.locator('[role=status], [role=alert]').last().hover();
  return page.evaluate(() => {
    const shownPart = (node: Element) => {
      let { top, bottom } = node.getBoundingClientRect();
      for (let parent = node.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowY === 'visible') continue;
        top = Math.max(top, parent.getBoundingClientRect().top);
        bottom = Math.min(bottom, parent.getBoundingClientRect().bottom);
      }
      return { ...node.getBoundingClientRect().toJSON(), top, bottom };
    };
    const overlap = (a, b) =>
      Math.min(a.right, b.right) > Math.max(a.left, b.left) && Math.min(a.bottom, b.bottom) > Math.max(a.top, b.top);
    const all = (selector: string) =>
      [...document.querySelectorAll(selector)].filter((node) => !node.closest('[inert]'));
    const notices = all('[role=status], [role=alert]');
    return all('button, input, textarea, [role=checkbox], [role=tab], [role=radio]')
      .filter((node) => notices.some((notice) => !notice.contains(node) && overlap(shownPart(notice), shownPart(node))))
      .map((node) => node.getAttribute('aria-label'));
  });
}

test('“no longer shared” covers no control on any screen, and goes by itself', async ({ phone, newPhone }) => {
  const owner = await newPhone();
  await owner.type('tea from Aldi, jam from Costco');
  const nextLink = await owner.share('Costco');
  await phone.type(madeUpNames(20).join(', '));
  await phone.join(await owner.share('Aldi'));
  const finger = await Finger.on(phone);
  await finger.stopClock();
  await owner.endShare('Aldi', 'Stop sharing');
  const warning = phone.page.getByRole('alert').filter({ has: phone.button('Dismiss') });
  await finger.waitUntil(() => warning.isVisible());

  const visit = async (opener: string, sign: string) => {
    await phone.button(opener).press('Enter');
    await finger.waitUntil(() => phone.button(sign).isVisible());
    await finger.settle();
    await expect(warning).toBeInViewport({ ratio: 0.9 });
    expect(await covered(phone), opener).toEqual([]);
  };
  await visit('Start shopping', 'Got it');
  await visit('End', 'Settings');
  await visit('Settings', 'Join a list');
  await visit('Back', 'Type items');
  await visit('Type items', 'Add');
  await phone.field('Items').fill(nextLink);
  await visit('Open invite', 'Accept');
  await finger.wait(30_000);
  await expect(warning).toBeHidden();
});

test('each of eight quick deletes has an Undo within reach', async ({ phone }) => {
  const names = madeUpNames(9);
  await phone.type(names.join(', '));
  await phone.expectLines(names);
  const finger = await Finger.on(phone);
  await finger.stopClock();
  const undoOf = (name: string) => phone.page.getByRole('status').filter({ hasText: name }).getByRole('button');
  for (const name of names.slice(0, 8)) {
    await phone.button(`Edit ${name}`).press('Enter');
    await phone.button('Delete item').press('Enter');
    await finger.waitUntil(() => undoOf(name).isVisible());
  }
  await finger.settle();
  expect(await covered(phone)).toEqual([]);
  for (const name of names.slice(3, 8)) await expect(undoOf(name)).toBeInViewport({ ratio: 0.9 });
  for (const name of [names[7], names[3], names[0]]) {
    await undoOf(name).tap();
    await finger.settle();
  }
  await phone.expectLines([0, 3, 7, 8].map((index) => names[index]));
});

test('a double tap on Undo undoes one delete', async ({ phone }) => {
  await phone.type('bread, milk');
  await phone.expectLines(['bread', 'milk']);
  const finger = await Finger.on(phone);
  await finger.stopClock();
  for (const name of ['bread', 'milk']) {
    await finger.press(phone.button(`Edit ${name}`));
    await finger.press(phone.button('Delete item'));
  }
  const point = await finger.press(phone.button('Undo').nth(1));
  await finger.wait(200);
  await finger.tap(point);
  await phone.expectLines(['milk']);
  await expect(phone.text('Deleted bread')).toBeVisible();
});
