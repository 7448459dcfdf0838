import { createPhone } from './testing/phone';

test('the link that launched the app waits until the app is active, and is delivered once', async () => {
  const phone = createPhone();
  phone.link = 'voiceshoppinglist://capture';
  const app = await phone.launch('background');
  expect(app.commands()).toEqual([]);
  await app.moveTo('active');
  expect(app.commands()).toEqual([{ kind: 'capture' }]);
});

test('an add link only proposes, each time that it is opened', async () => {
  const phone = createPhone();
  const app = await phone.launch();
  await phone.openLink('voiceshoppinglist://add?text=milk%2C+eggs');
  await app.moveTo('active');
  await phone.openLink('voiceshoppinglist://add?text=milk%2C+eggs');
  expect(app.commands()).toEqual(Array(2).fill({ kind: 'propose', text: 'milk, eggs' }));
});

test('a link that brings up a screen over running JavaScript, with no event, is delivered', async () => {
  const phone = createPhone();
  const app = await phone.launch();
  await app.moveTo('background');
  phone.link = 'voiceshoppinglist://capture';
  await app.moveTo('active');
  expect(app.commands()).toEqual([{ kind: 'capture' }]);
});

test('an invite is left for the navigator', async () => {
  const phone = createPhone();
  const app = await phone.launch();
  await phone.openLink('voiceshoppinglist://join?link=abc');
  expect(app.commands()).toEqual([]);
  expect(phone.link).toBe('voiceshoppinglist://join?link=abc');
});
