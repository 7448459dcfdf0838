import { openLink } from './support/link';
import { expect, test, untilKeptOffline } from './support/test';

const LATER_SCRIPTS = /\/_expo\/.*\/(?!index-|worker-|__)[^/]+\.js$/;
const isSpeech = (worker) => worker.url().includes('/speech/');
const NEWCOMER = { isBlank: true, hears: 'two-lemons-from-grocer.wav', serviceWorkers: 'allow' } as const;

test('an invitee loads 900 KB before Accept and 3 MB in all, and the speech model at the first touch of the bag', async ({
  phone: owner,
  newPhone,
  server,
}) => {
  await owner.type('milk, jalapeños');
  const link = await openLink(server.url);
  const invitee = await newPhone(NEWCOMER);
  // These start on a timer, which a slow machine could reach before it has drawn Accept.
  const counted = invitee.button('Accept').waitFor().then(link.bytes);
  await invitee.page.route(LATER_SCRIPTS, (route) => counted.then(() => route.continue()));
  await invitee.page.goto(link.to(await owner.share('All')));
  expect(await counted).toBeLessThan(900_000);
  // Routing switches the browser's cache off.
  await invitee.page.unrouteAll({ behavior: 'wait' });

  await invitee.button('Accept').click();
  await invitee.expectLines(['jalapeños', 'milk']);
  await untilKeptOffline(invitee.page);
  expect(invitee.page.workers().filter(isSpeech)).toEqual([]);
  expect(link.bytes()).toBeLessThan(3_000_000);

  await invitee.button('Hold to speak').tap();
  await expect.poll(link.bytes).toBeGreaterThan(4_000_000);
  link.close();
  await invitee.restart();
  await invitee.line('milk').click();
  await invitee.expectLines(['jalapeños']);
});

test('anyone else gets the speech model ahead, unless they are saving data', async ({ newPhone, server }) => {
  const phone = await newPhone(NEWCOMER);
  const devtools = await phone.page.context().newCDPSession(phone.page);
  await devtools.send('Emulation.setDataSaverOverride', { dataSaverEnabled: true });
  await phone.open(server.url);
  await untilKeptOffline(phone.page);
  expect(phone.page.workers().filter(isSpeech)).toEqual([]);

  await devtools.send('Emulation.setDataSaverOverride', { dataSaverEnabled: false });
  await Promise.all([phone.page.waitForEvent('worker', isSpeech), phone.restart()]);
});

test('a signal that fails halfway through a first visit is explained, and can be tried again', async ({
  phone: owner,
  newPhone,
  server,
}) => {
  await owner.type('milk');
  for (const address of [server.url, await owner.share('All')]) {
    const phone = await newPhone({ isBlank: true });
    await phone.page.route(LATER_SCRIPTS, (route) => route.abort());
    await phone.page.goto(address);
    if (address !== server.url) await phone.button('Accept').click();
    await expect(phone.text('Part of the app has not arrived')).toBeVisible();
    await phone.page.unrouteAll();
    await phone.button('Try again').click();
    await phone.type('bread');
    await expect(phone.line('bread')).toBeVisible();
  }
});
