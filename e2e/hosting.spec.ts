import { test as base, chromium, expect, type BrowserContext } from '@playwright/test';
import { homeAddress } from '../server/lan/address';
import { serverCommand, startServer, type TestServer } from '../server/testing/start-server';
import { CADDY, startRecipe } from './support/caddy';
import { chromiumLaunch, microphoneArgs } from './support/chromium';
import { Phone, PHONE } from './support/phone';
import { need, untilKeptOffline } from './support/test';

interface Fixtures {
  lan: TestServer;
  recipe: Awaited<ReturnType<typeof startRecipe>>;
  /** Two browsers, each with a profile and a microphone of its own, that have opened nothing yet. */
  twoPhones(browserArgs?: string[]): Promise<[Phone, Phone]>;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its pattern */
const test = base.extend<Fixtures>({
  lan: async ({}, provide) => {
    need(homeAddress(), 'This test needs the machine to be on a network.');
    const server = await startServer({ command: [...serverCommand(), '--lan'] });
    await provide(server);
    await server.stop();
  },
  recipe: async ({}, provide) => {
    need(CADDY, 'This test needs Caddy. Install it (apt-get install caddy), or set CADDY to its path.');
    const recipe = await startRecipe();
    await provide(recipe);
    await recipe.stop();
  },
  twoPhones: async ({}, provide) => {
    const opened: BrowserContext[] = [];
    async function open(hears: string, browserArgs: string[]) {
      const launch = chromiumLaunch(['--no-proxy-server', ...microphoneArgs(hears), ...browserArgs]);
      const context = await chromium.launchPersistentContext('', { ...launch, ...PHONE, serviceWorkers: 'allow' });
      opened.push(context);
      return new Phone(await context.newPage());
    }
    await provide((browserArgs = []) =>
      Promise.all([
        open('two-lemons-from-grocer.wav', browserArgs),
        open('two-avocados-four-tomatoes-and-eight-bananas.wav', browserArgs),
      ]),
    );
    await Promise.all(opened.map((context) => context.close()));
  },
});
test.slow();

async function speak(phone: Phone, line: string) {
  await phone.button('Hold to speak').tap();
  await phone.line(line).waitFor({ timeout: 90_000 });
}

/** Each speaks, and ticks what the other said. */
async function shopTogether(owner: Phone, partner: Phone) {
  await Promise.all([speak(owner, 'lemons, 2'), speak(partner, 'avocados, 2')]);
  await partner.line('lemons, 2').press('Space');
  await owner.line('avocados, 2').press('Space');
  for (const phone of [owner, partner]) await phone.expectLines(['tomatoes, 4', 'bananas, 8']);
}

async function acceptWarning({ page }: Phone, url: string) {
  await expect(page.goto(url)).rejects.toThrow('ERR_CERT_AUTHORITY_INVALID');
  await page.locator('#details-button').click();
  await page.locator('#proceed-link').click();
}

test('with --lan, two phones get past the warning, then share, speak and tick', async ({ lan, twoPhones }) => {
  const [owner, partner] = await twoPhones();
  await acceptWarning(owner, lan.url.replace('https:', 'http:'));
  const link = await owner.share('All');
  expect(new URL(link).origin).toBe(lan.url);
  await acceptWarning(partner, link);
  await partner.button('Accept').click();
  await shopTogether(owner, partner);

  // The same certificate comes back, so there is no second warning.
  await lan.restart();
  await partner.restart();
  await partner.expectLines(['tomatoes, 4', 'bananas, 8']);

  // As docs/hosting.md says: away from the server an open page goes on, but a closed one cannot be opened.
  await lan.kill();
  await partner.line('tomatoes, 4').press('Space');
  await partner.expectLines(['bananas, 8']);
  await expect(partner.page.reload()).rejects.toThrow('ERR_CONNECTION_REFUSED');
});

test('behind Caddy, two phones share, speak and tick, and the app opens offline', async ({ recipe, twoPhones }) => {
  const [owner, partner] = await twoPhones(recipe.browserArgs);
  await owner.open(recipe.url);
  const link = await owner.share('All');
  expect(new URL(link).origin).toBe(recipe.url);
  await partner.join(link);
  await shopTogether(owner, partner);

  await untilKeptOffline(partner.page);
  await recipe.server.kill();
  await partner.restart();
  await partner.expectLines(['tomatoes, 4', 'bananas, 8']);

  await expect.poll(recipe.log).toContain('"status":502');
  expect(recipe.log()).not.toContain('/shares');
});
