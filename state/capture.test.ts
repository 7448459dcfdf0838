import { freshAppForEachTest } from './testing/fresh-app';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const app = freshAppForEachTest();

const chips = () => app.state.review.batch.items.map(({ name }) => name);

async function hold(script, ms = 1000) {
  app.recognizer.willHear(script);
  app.state.capture.press();
  await pass(ms);
}

async function speak(script) {
  await hold(script);
  app.state.capture.release();
  await pass(300);
}

test('the microphone stays open for 300 ms after release, and catches the last word', async () => {
  await hold('milk and');
  app.state.capture.release();
  await pass(299);
  expect(app.recognizer.isListening).toBe(true);
  app.recognizer.say('eggs');
  await pass(1);
  expect(app.recognizer.isListening).toBe(false);
  expect(chips()).toEqual(['milk', 'eggs']);
});

test('the chips commit by themselves after 2 s', async () => {
  await speak('milk and eggs');
  await pass(1999);
  expect(app.saved()).toEqual([]);
  await pass(1);
  expect(app.saved()).toEqual(['eggs', 'milk']);
  expect(app.state.capture.isOpen).toBe(false);
});

test('a tap listens hands-free until the speaker falls silent', async () => {
  const { capture } = app.state;
  await hold('milk', 100);
  capture.release();
  await pass(2000);
  app.recognizer.say('and eggs');
  await pass(2499);
  expect(capture).toMatchObject({ phase: 'listening', isHandsFree: true });
  await pass(400);
  expect(capture).toMatchObject({ phase: 'idle', isHandsFree: false });
  expect(chips()).toEqual(['milk', 'eggs']);
});

test('a double tap starts one capture, and another ends it', async () => {
  const { capture } = app.state;
  async function doubleTap() {
    for (const gesture of [capture.press, capture.release, capture.press, capture.release]) {
      gesture();
      await pass(80);
    }
    await pass(500);
  }
  app.recognizer.willHear('milk');
  await doubleTap();
  expect(capture).toMatchObject({ phase: 'listening', isHandsFree: true });
  await doubleTap();
  expect([capture.phase, chips(), app.recognizer.hints.length]).toEqual(['idle', ['milk'], 1]);
});

test('a tap and then a hold listens until the release', async () => {
  const { capture } = app.state;
  await hold('milk', 80);
  capture.release();
  await pass(80);
  capture.press();
  await pass(5000);
  expect(capture).toMatchObject({ phase: 'listening', isHandsFree: false });
  capture.release();
  await pass(300);
  expect(chips()).toEqual(['milk']);
});

test('pauses and doubts reach the chips', async () => {
  const doubts = [{ start: 10, end: 15, instead: 'salt', chance: 0.4 }];
  await speak({ said: 'chocolate sauce', final: { text: 'chocolate sauce', pauses: [10], doubts } });
  expect(app.state.review.batch.items).toMatchObject([
    { name: 'chocolate', isDoubted: false },
    { name: 'sauce', isDoubted: true, otherReadings: [{ name: 'salt' }] },
  ]);
});

test('a microphone that another app holds is not taken for silence', async () => {
  await speak({ said: '', fault: 'interrupted' });
  expect(app.state.capture.blocker).toBe('interrupted');
});

test.each(['cuts the touch short', 'swallows the release'])(
  'a permission prompt that %s does not leave the bag stuck',
  async (effect) => {
    await hold({ said: 'milk', waitsToOpen: true }, 500);
    app.presence.setInFront(false);
    if (effect === 'cuts the touch short') app.state.capture.release();
    await pass(4000);
    app.presence.setInFront(true);
    app.recognizer.open();
    await pass(5000);
    expect(app.state.capture.isOpen).toBe(false);
    expect(app.saved()).toEqual(['milk']);
  },
);

test('a fault after some words commits them', async () => {
  await hold('milk and eggs');
  app.recognizer.fail('interrupted');
  await pass(2000);
  expect(app.saved()).toEqual(['eggs', 'milk']);
  expect(app.state.capture.isOpen).toBe(false);
});

test.each([
  ['holding', hold],
  ['reviewing', speak],
])('leaving the app while %s saves what was heard at once', async (_moment, reach) => {
  await reach('milk and eggs');
  app.presence.setInFront(false);
  await pass();
  expect(app.saved()).toEqual(['eggs', 'milk']);
  expect(app.recognizer.isListening).toBe(false);
});

test('holding again commits the strip first', async () => {
  await speak('milk');
  await hold('eggs', 0);
  expect(app.saved()).toEqual(['milk']);
  expect(chips()).toEqual([]);
  expect(app.state.capture.transcript.text).toBe('eggs');
});
