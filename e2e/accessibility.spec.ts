import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Controls that are smaller than a thumb, and text or controls that stick out where no scrolling can reach them. */
function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (node: Element | null): boolean =>
      node !== null && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    const shown = (selector: string) =>
      [...document.querySelectorAll(selector)].filter(
        (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
      );
    const describe = (node: Element) => node.getAttribute('aria-label') ?? node.textContent;
    const controls = 'button, input, textarea, [role=checkbox], [role=tab], [role=radio]';
    const small = shown(controls).filter((node) => {
      const { width, height } = node.getBoundingClientRect();
      return Math.min(width, height) < 43.5;
    });
    const cut = shown(`${controls}, [dir=auto]`).filter((node) => {
      const { left, right } = node.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(node);
    });
    return [...small.map((node) => `small: ${describe(node)}`), ...cut.map((node) => `cut off: ${describe(node)}`)];
  });
}

test.describe.configure({ timeout: 240_000 });

test('every screen passes an automated accessibility check', async ({ newPhone }) => {
  const options = { reducedMotion: 'reduce' } as const;
  await tour(await newPhone(options), await newPhone(options), async (name, { page }) => {
    await page.waitForTimeout(300);
    const { violations } = await new AxeBuilder({ page }).withTags(STANDARDS).analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect.soft([...found, ...(await layoutFaults(page))], name).toEqual([]);
  });
});

test('every screen is usable at 200% text in a 320 pt viewport', async ({ newPhone }) => {
  const open = async () => {
    const phone = await newPhone({ viewport: { width: 320, height: 640 } });
    const browser = await phone.page.context().newCDPSession(phone.page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await phone.restart();
    await expect(phone.tab('All').getByText('All')).toHaveCSS('font-size', '46px');
    return phone;
  };
  await tour(await open(), await open(), async (name, { page }) => {
    await page.waitForTimeout(300);
    expect.soft(await layoutFaults(page), name).toEqual([]);
  });
});

test('the keyboard returns to the control that opened a sheet or a dialog', async ({ phone }) => {
  const { keyboard } = phone.page;
  await keyboard.press('Tab');
  await phone.button('Type items').press('Enter');
  await phone.field('Items').fill('milk from Costco');
  await keyboard.press('Enter');
  await expect(phone.button('Type items')).toBeFocused();

  await phone.tab('Costco').press('Enter');
  await phone.button('Store options').press('Enter');
  await phone.button('Rename').waitFor();
  await keyboard.press('Escape');
  await expect(phone.button('Store options')).toBeFocused();
});
