import {
  test as base,
  chromium,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startServer } from '../../server/testing/start-server';
import { chromiumLaunch, microphoneArgs } from './chromium';
import { Phone, PHONE } from './phone';

interface PhoneOptions extends BrowserContextOptions {
  /** A file in e2e/audio that its microphone hears. */
  hears?: string;
  /** Stores its data in files, as an ordinary window does, and not in memory, as a private one does. */
  keepsProfile?: boolean;
  /** Has not been to the site yet. */
  isBlank?: boolean;
}

interface Fixtures {
  /** Opens a fresh install. */
  newPhone(options?: PhoneOptions): Promise<Phone>;
  phone: Phone;
}

export const test = base.extend<Fixtures, { server: Awaited<ReturnType<typeof startServer>> }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  newPhone: async ({ browser, server }, provide) => {
    const opened: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async ({ hears, keepsProfile, isBlank, ...options } = {}) => {
      const launch = chromiumLaunch(hears ? microphoneArgs(hears) : []);
      const context =
        hears || keepsProfile
          ? await chromium.launchPersistentContext('', { ...launch, ...PHONE, ...options })
          : await browser.newContext({ ...PHONE, ...options });
      opened.push(context);
      // Loading the speech model would only slow the flows that do not speak.
      if (!hears) await context.addInitScript(withoutSpeechWorker);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => errors.push(String(error)));
      if (!isBlank) await phone.open(server.url);
      return phone;
    });
    await Promise.all(opened.map((part) => part.close()));
    expect(errors).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});

function withoutSpeechWorker() {
  window.Worker = new Proxy(Worker, {
    construct: (Real, [url, options]) =>
      String(url).includes('/speech/')
        ? Object.assign(new EventTarget(), { postMessage() {}, terminate() {} })
        : new Real(url, options),
  });
}

/** Skips the test, with a message, if what it needs is missing. In CI it fails instead. */
export function need(isThere: unknown, otherwise: string) {
  if (!isThere && process.env.CI) throw new Error(otherwise);
  if (!isThere) console.warn(`Skipped. ${otherwise}`);
  base.skip(!isThere, otherwise);
}

/** Waits until the service worker holds the whole app. */
export const untilKeptOffline = (page: Page) =>
  expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);

export { expect };
