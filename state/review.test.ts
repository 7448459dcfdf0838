import { plainTranscript } from '../core/speech/transcript';
import { changeItems } from './batch';
import { freshAppForEachTest } from './testing/fresh-app';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const app = freshAppForEachTest();

const understand = (text) => app.state.intake.understandSpeech(plainTranscript(text), { onPage: true });
const hear = (text) => app.state.review.hear(understand(text));
const chips = () => app.state.review.batch.items.map(({ name }) => name);
const correct = (label) => app.state.review.correct(app.correction(app.state.review.batch, label));
const TWELVE = 'milk, eggs, bread, butter, rice, tea, jam, ham, soap, salt, limes, pears';

describe('time to read', () => {
  test('twelve chips get twice as long as six', async () => {
    hear(TWELVE);
    await pass(3999);
    expect(app.saved()).toEqual([]);
    await pass(1);
    expect(app.saved()).toHaveLength(12);
  });

  test('chips that are out of sight wait for a tap', async () => {
    hear(TWELVE);
    app.state.review.setOutOfSight(true);
    await pass(60_000);
    expect(app.saved()).toEqual([]);
    await app.state.review.commit();
    expect(app.saved()).toHaveLength(12);
  });
});

describe('a doubted chip', () => {
  beforeEach(() => {
    const { name, amount, category, iconKey } = understand('toaster').items[0];
    const doubt = { isDoubted: true, otherReadings: [{ name, amount, category, iconKey }] };
    app.state.review.hear(changeItems(understand('milk, poster'), (item) => item.name === 'poster', doubt));
  });

  test('is added as heard if it is left alone, after a longer wait', async () => {
    await pass(3999);
    expect(app.saved()).toEqual([]);
    await pass(1);
    expect(app.saved()).toEqual(['milk', 'poster']);
  });

  test('takes its other reading with one tap, and needs no second', async () => {
    correct('toaster');
    await pass(2000);
    expect(app.saved()).toEqual(['milk', 'toaster']);
  });
});

test('every chip can follow the one store that was named', async () => {
  hear('milk, eggs, and bread from Costco');
  correct('Send all to Costco');
  await pass(2000);
  expect(app.lines()).toEqual(['Costco: bread', 'Costco: eggs', 'Costco: milk']);
});

test('a misheard new store is retyped once for all its chips, and can turn out to be one that exists', async () => {
  await app.type('rice from Patel Brothers');
  const { review, outline } = app.state;
  hear('add okra and ghee to my Hotel list');
  review.edit(review.batch.items[0]);
  review.editor.storeName.set('patel brothers');
  await review.commit();
  expect(app.lines()).toEqual(['Patel Brothers: ghee', 'Patel Brothers: okra', 'Patel Brothers: rice']);
  expect(outline.stores).toHaveLength(1);
});

test('a struck chip takes its line off when the strip commits, unless it is tapped', async () => {
  await app.type('milk, eggs');
  const { review } = app.state;
  hear('I got the milk and the eggs');
  review.drop(review.batch.removals[0]);
  await review.commit();
  expect(app.saved()).toEqual(['milk']);
});

test('a question gets a word on what can be said, and no strip', () => {
  expect(hear('what’s on my list')).toBe(true);
  expect(app.state.review.isOpen).toBe(false);
  expect(app.notices()).toEqual([expect.stringContaining('Say or type what you need')]);
});

test('chips that cannot be saved stay in the strip', async () => {
  hear('milk');
  await app.setReadOnly(true);
  await pass(2000);
  expect(chips()).toEqual(['milk']);
  await app.setReadOnly(false);
  await app.state.review.commit();
  expect(app.saved()).toEqual(['milk']);
});

describe('when the app is killed', () => {
  async function restart() {
    await pass();
    await app.restart();
    await pass();
  }

  test('chips are added at the next start, and only once', async () => {
    hear('milk and eggs');
    for (let starts = 0; starts < 2; starts++) {
      await restart();
      expect(app.saved()).toEqual(['eggs', 'milk']);
    }
  });

  test.each(['saved', 'still being typed'])('a correction that was %s is what gets added', async (moment) => {
    const { review } = app.state;
    hear('poster');
    review.edit(review.batch.items[0]);
    review.form.name.set('toaster');
    if (moment === 'saved') review.saveEdit();
    await restart();
    expect(app.saved()).toEqual(['toaster']);
  });

  test('cancelled chips, and a link’s, are not added', async () => {
    hear('milk');
    app.state.review.cancel();
    await app.entryPoint.deliver({ kind: 'propose', text: 'eggs' });
    expect(chips()).toEqual(['eggs']);
    await restart();
    expect(app.saved()).toEqual([]);
  });

  test('chips kept by the first release are added too', async () => {
    const { name, amount, category, iconKey, destination } = understand('milk').items[0];
    const items = [{ name, amount, category, iconKey, destination }];
    await app.replica.saveMemo('heard', { items, leftOut: '', clipped: [] });
    await restart();
    expect(app.saved()).toEqual(['milk']);
  });
});
