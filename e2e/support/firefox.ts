import { expect } from '@playwright/test';
import { launch } from 'puppeteer-core';
import { findProgram } from './find-program';
import { PHONE } from './phone';

/** The system's Firefox: FIREFOX, or the first one on PATH. */
export const firefoxPath = findProgram(process.env.FIREFOX, ['firefox-esr', 'firefox']);

/** Runs in the page: the middle of a control, once it is at rest and nothing covers it. */
async function middleOf(name: string) {
  for (const control of document.querySelectorAll(`[aria-label="${name}"]`)) {
    const { x, y, width, height } = control.getBoundingClientRect();
    await new Promise((resolve) => setTimeout(resolve, 100));
    const middle = { x: x + width / 2, y: y + height / 2 };
    const isAtRest = control.getBoundingClientRect().y === y;
    if (isAtRest && control.contains(document.elementFromPoint(middle.x, middle.y))) return middle;
  }
}

/** One person's Firefox. Playwright drives only a build of its own, so this goes through Puppeteer. */
export async function openFirefox({ isPrivate = false, env = process.env } = {}) {
  const browser = await launch({
    browser: 'firefox',
    executablePath: firefoxPath,
    defaultViewport: PHONE.viewport,
    env,
    timeout: 60_000,
    extraPrefsFirefox: {
      'browser.privatebrowsing.autostart': isPrivate,
      'media.navigator.permission.disabled': true,
      // The tests use only addresses on loopback, and Firefox would call its maker's services.
      'network.dns.disabled': true,
      'network.proxy.type': 0,
    },
  });
  const [page] = await browser.pages();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(String(error)));

  async function pressOn(name: string) {
    const { x, y } = await (await page.waitForFunction(middleOf, {}, name)).jsonValue();
    await page.mouse.move(x, y);
    await page.mouse.down();
  }
  const tap = (name: string) => pressOn(name).then(() => page.mouse.up());
  const lines = () => page.$$eval('[role=checkbox]', (boxes) => boxes.map((box) => box.ariaLabel));

  return {
    page,
    errors,
    pressOn,
    tap,
    async write(field: string, text: string) {
      await page.waitForFunction((name) => document.activeElement.ariaLabel === name, {}, field);
      await page.evaluate(() => document.activeElement.select());
      await page.keyboard.type(`${text}\n`);
    },
    expectLines: (names: string[]) => expect.poll(lines).toEqual(names),
    expectText: (text: RegExp, timeout?: number) =>
      expect.poll(() => page.evaluate(() => document.body.innerText), { timeout }).toMatch(text),
    close: () => browser.close(),
  };
}
