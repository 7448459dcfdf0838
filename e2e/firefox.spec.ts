import { findProgram } from './support/find-program';
import { firefoxPath, openFirefox } from './support/firefox';
import { openLink } from './support/link';
import { startSoundServer } from './support/sound-server';
import { test as base, expect, need, untilKeptOffline } from './support/test';

const MISSING = 'These tests need Firefox and PulseAudio: apt-get install firefox-esr pulseaudio';

const test = base.extend({
  isPrivate: [false, { option: true }],
  firefox: async ({ isPrivate }, provide) => {
    need(firefoxPath && findProgram(undefined, ['pulseaudio']), MISSING);
    test.slow();
    const sound = await startSoundServer();
    const firefox = await openFirefox({ isPrivate, env: sound.env });
    await provide({ ...firefox, hear: sound.play });
    await firefox.close();
    await sound.stop();
    expect(firefox.errors).toEqual([]);
  },
});

test('Firefox hears a list, shares it, trades ticks with Chromium and shops offline', async ({
  firefox,
  newPhone,
  server,
}) => {
  const link = await openLink(server.url);
  await firefox.page.goto(link.to(server.url));
  await firefox.pressOn('Hold to speak');
  await firefox.expectText(/Listening…/);
  await firefox.hear('two-avocados-four-tomatoes-and-eight-bananas.wav');
  await firefox.expectText(/bananas/, 120_000);
  await firefox.page.mouse.up();
  await firefox.expectLines(['avocados, 2', 'tomatoes, 4', 'bananas, 8']);

  await firefox.tap('Type items');
  await firefox.write('Items', 'milk');
  await firefox.tap('Edit milk');
  await firefox.write('Item name', 'oat milk');
  await firefox.tap('Share');
  const field = await firefox.page.waitForSelector('[aria-label="Invite link"]');
  const partner = await newPhone({ isBlank: true });
  await partner.join(await field.evaluate((input) => input.value));
  await firefox.tap('Close');
  await firefox.tap('tomatoes, 4');
  await partner.line('bananas, 8').click();
  for (const phone of [firefox, partner]) await phone.expectLines(['avocados, 2', 'oat milk']);

  await untilKeptOffline(firefox.page);
  link.close();
  await firefox.page.reload();
  await firefox.tap('Start shopping');
  await firefox.tap('Got it');
  await firefox.expectText(/oat milk/);
});

test.describe(() => {
  test.use({ isPrivate: true });

  test('a private window joins and shops, and says that nothing is kept', async ({ firefox, phone: owner }) => {
    await owner.type('limes, milk');
    await firefox.page.goto(await owner.share('All'));
    await firefox.expectText(/Nothing is kept/);
    await firefox.tap('Accept');
    await firefox.tap('limes');
    await firefox.expectText(/Nothing is kept/);
    await owner.expectLines(['milk']);

    await firefox.page.reload();
    await firefox.tap('Bring them back');
    await firefox.expectLines(['milk']);
  });
});
