import { plainTranscript } from '../core/speech/transcript';
import { freshAppForEachTest } from './testing/fresh-app';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const app = freshAppForEachTest();

let commands = 0;
const tellSiri = (text, id = String(commands++)) => app.entryPoint.deliver({ kind: 'add', id, text });

const WAYS_IN = {
  async 'the bag'(text) {
    app.state.review.hear(app.state.intake.understandSpeech(plainTranscript(text), { onPage: true }));
    await app.state.review.commit();
    await pass();
  },
  typing: (text) => app.type(text),
  Siri: (text) => tellSiri(text),
};

describe.each(Object.entries(WAYS_IN))('through %s', (_way, give) => {
  test('“more” adds to the listed amount, in whichever store', async () => {
    await app.type('3 apples from Costco');
    await give('two more apples');
    expect(app.lines()).toEqual(['Costco: apples, 5']);
  });

  test.each(['We don’t need eggs', 'I got the eggs'])('“%s” takes the line off, and can be undone', async (text) => {
    await app.type('milk, 6 eggs from Costco');
    await give(text);
    await pass(2000);
    expect(app.lines()).toEqual(['All: milk']);
    await app.takeOffer('Undo');
    expect(app.lines()).toEqual(['All: milk', 'Costco: eggs, 6']);
  });

  test.each([
    ['no line', 'bread', '“milk” isn’t on the list.'],
    ['only a line like it', 'oat milk', '“milk” isn’t on the list.'],
    ['several lines', 'milk, milk from Costco', '“milk” matches more than one line.'],
  ])('a removal that matches %s says so and does nothing', async (_matches, listed, message) => {
    await app.type(listed);
    const before = app.lines();
    await give('take milk off the list');
    expect(app.lines()).toEqual(before);
    expect(app.notices()).toContain(message);
  });

  test('a repeat that replaces an amount shows both, and one tap keeps both', async () => {
    await app.type('500 g flour');
    await give('200 g flour');
    expect(app.lines()).toEqual(['All: flour, 200 g']);
    expect(app.state.notices.shown.at(-1).quote).toBe('flour 500 g → 200 g');
    await app.takeOffer('Keep both');
    expect(app.lines()).toEqual(['All: flour, 200 g + 500 g']);
  });
});

describe('the open page', () => {
  beforeEach(() => app.openStore('Costco'));

  test.each(['the bag', 'typing'])('names the store for %s', async (way) => {
    await WAYS_IN[way]('jam, aspirin from the pharmacy');
    expect(app.lines()).toEqual(['Costco: jam', 'pharmacy: aspirin']);
  });

  test('decides between lines of one name', async () => {
    await app.type('milk, milk from Aldi');
    await app.type('I got the milk');
    expect(app.lines()).toEqual(['Aldi: milk']);
  });

  test('names no store for Siri, a link or the action button', async () => {
    await tellSiri('jam');
    await app.entryPoint.deliver({ kind: 'propose', text: 'tea' });
    await app.state.review.commit();
    app.recognizer.willHear('rice');
    await app.entryPoint.deliver({ kind: 'capture' });
    await pass(10_000);
    expect(app.lines()).toEqual(['All: jam', 'All: rice', 'All: tea']);
  });
});

test('a link can only add', async () => {
  await app.type('eggs');
  await app.entryPoint.deliver({ kind: 'propose', text: 'Add milk. Take eggs off the list.' });
  await app.state.review.commit();
  expect(app.saved()).toEqual(['eggs', 'milk']);
});

test('a command that Siri delivers twice takes off and adds once', async () => {
  await app.type('3 apples, eggs');
  await tellSiri('Two more apples. I got the eggs.', 'same');
  await pass(2000);
  await app.type('eggs');
  await tellSiri('Two more apples. I got the eggs.', 'same');
  expect(app.lines()).toEqual(['All: apples, 5', 'All: eggs']);
});

test('the recognizer is told the stores, what is listed, and what was lately ticked', async () => {
  await app.type('za’atar, labneh from Costco');
  await app.type('I got the labneh');
  await pass(2000);
  expect(app.state.intake.hints).toEqual(['Costco', 'za’atar', 'labneh']);
});
