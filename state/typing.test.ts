import { freshAppForEachTest } from './testing/fresh-app';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const app = freshAppForEachTest();

const suggested = () => app.state.typing.suggestions.map(({ name }) => name);
const correct = (label) => app.state.typing.correct(app.correction(app.state.typing.batch, label));

async function submit(text = app.state.typing.text) {
  if (text !== app.state.typing.text) app.state.typing.setText(text);
  const isDone = app.state.typing.submit();
  await pass();
  return isDone;
}

describe('what was lately ticked', () => {
  beforeEach(async () => {
    await app.type('2 l oat milk from Costco, mint, tomatoes');
    for (const { id } of app.replica.snapshot().items) {
      await app.replica.tick([id]);
      await pass(2000);
    }
  });

  test('is offered latest first, also after a restart', async () => {
    await app.restart();
    await pass();
    expect(suggested()).toEqual(['tomatoes', 'mint', 'oat milk']);
  });

  test.each([
    ['mi', ['mint', 'oat milk']],
    ['bread, MIL', ['oat milk']],
    ['bread and tomato', ['tomatoes']],
    ['ilk', []],
  ])('is narrowed by %j', (text, names) => {
    app.state.typing.setText(text);
    expect(suggested()).toEqual(names);
  });

  test('comes back with its amount and store, in place of the letters that found it', async () => {
    const { typing } = app.state;
    typing.setText('bread, oat');
    await typing.addAgain(typing.suggestions[0]);
    expect(app.lines()).toEqual(['Costco: oat milk, 2 l']);
    expect(typing.text).toBe('bread, ');
  });

  test('is not offered while it is listed, or once it is forgotten', async () => {
    await app.type('mint');
    await app.state.typing.forget(app.state.typing.suggestions[0]);
    expect(suggested()).toEqual(['oat milk']);
  });
});

describe('a skipped line', () => {
  const PASTED = '## Cold stuff\n- [ ] kefir\n- [x] 2 limes';

  test('is one tap from being added, also after more typing', async () => {
    app.state.typing.setText(PASTED);
    correct(/limes/);
    await submit(`${PASTED}\n- [ ] feta`);
    expect(app.lines()).toEqual(['All: feta', 'All: kefir', 'All: limes, 2']);
  });

  test('can still be added after a hurried Enter', async () => {
    const { review } = app.state;
    await submit(PASTED);
    await app.takeOffer('Show');
    review.correct(app.correction(review.batch, /limes/));
    await review.commit();
    expect(app.saved()).toEqual(['kefir', 'limes']);
  });
});

test('one tap sends what was typed on a store’s page to All instead', async () => {
  await app.openStore('Costco');
  app.state.typing.setText('jam');
  correct('Send to All instead');
  await submit();
  expect(app.lines()).toEqual(['All: jam']);
});

test('a removal that matches several lines keeps the sheet open until one is chosen', async () => {
  await app.type('milk from Aldi, milk from Costco');
  expect(await submit('I got the milk')).toBe(false);
  correct('Tick milk in Costco');
  expect(await submit()).toBe(true);
  expect(app.lines()).toEqual(['Aldi: milk']);
});

test('text that cannot be saved is kept', async () => {
  await app.setReadOnly(true);
  await submit('milk');
  expect(app.state.typing.text).toBe('milk');
  expect(app.notices()).toEqual([expect.stringContaining('wasn’t saved')]);
});
