import { parseSpeech } from '../../../core/speech';
import { beamSearch } from './beam-search';
import { forSentence } from './lean';
import { transcriptOf } from './readings';
import { biasTowards } from './vocabulary';

/** Searches a model given as the chances of each next piece after each text. '$' ends. */
async function listen(model, hints = [], mostTokens = 40, adapt = (bias) => bias) {
  const pieces = ['', '', '$'];
  const idOf = (piece) => (pieces.includes(piece) ? pieces.indexOf(piece) : pieces.push(piece) - 1);
  const textOf = (tokens) => tokens.map((token) => pieces[token]).join('');
  const bias = adapt(biasTowards(hints));
  const found = await beamSearch({
    predict: async (guesses) =>
      guesses.map(({ tokens }) => {
        const scores = new Float32Array(64).fill(-Infinity);
        const chances = typeof model === 'function' ? model(textOf(tokens)) : model[textOf(tokens)];
        for (const [piece, chance] of Object.entries(chances ?? { $: 1 })) scores[idOf(piece)] = Math.log(chance);
        return scores;
      }),
    textOf: (token) => pieces[token],
    bias,
    width: 4,
    mostTokens,
  });
  return transcriptOf(found);
}

const hear = async (...search) => (await listen(...search)).text;
const chipsFor = async (model) => parseSpeech(await listen(model)).items;

test('a product beats a word that only sounds a little likelier', async () => {
  expect(await hear({ '': { Bre: 1 }, Bre: { tt: 0.8, ad: 0.2 } })).toBe('Bread');
});

test('an unknown word stays when the model is sure of it', async () => {
  expect(await hear({ '': { Bre: 1 }, Bre: { tt: 0.999, ad: 0.001 } })).toBe('Brett');
});

test('a likely start gives way to a likelier whole', async () => {
  const model = { '': { milk: 0.6, eggs: 0.4 }, milk: { ' tea': 0.4, ' jam': 0.3, ' ham': 0.3 } };
  expect(await hear(model)).toBe('eggs');
});

test("a store's name is heard once it has a tab", async () => {
  const model = { '': { 'from Mr ': 1 }, 'from Mr ': { Peas: 0.7, Piez: 0.3 } };
  expect(await hear(model)).toBe('from Mr Peas');
  expect(await hear(model, ['Mr Píez', '🛒'])).toBe('from Mr Piez');
});

test('the last word is not dropped to save its cost', async () => {
  expect(await hear({ '': { milk: 1 }, milk: { ' zorb': 0.7, $: 0.3 } })).toBe('milk zorb');
});

test('speech never comes out empty', async () => {
  expect(await hear({ '': { $: 0.99, '.': 0.01 }, '.': { $: 0.999, ' jam': 0.001 } })).toBe('jam');
});

test('one word spelled in several ways pools its chances', async () => {
  expect(await hear({ '': { jam: 0.3, Jam: 0.3, ham: 0.4 } })).toBe('jam');
});

test("the household's own word beats a product that sounds like it", async () => {
  const model = { '': { lentils: 0.6, lintels: 0.4 } };
  expect([await hear(model), await hear(model, ['lintel'])]).toEqual(['lentils', 'lintels']);
});

test('a close call is marked and offers the other reading, and its neighbour is not', async () => {
  expect(await chipsFor({ '': { 'milk and': 1 }, 'milk and': { ' jam': 0.6, ' ham': 0.4 } })).toMatchObject([
    { name: 'milk', isDoubted: false },
    { name: 'jam', isDoubted: true, otherReadings: [{ name: 'ham' }] },
  ]);
});

test('a rare word that loses to a product is one tap away', async () => {
  expect(await chipsFor({ '': { mandolin: 0.98, macaroni: 0.02 } })).toMatchObject([
    { name: 'macaroni', isDoubted: true, otherReadings: [{ name: 'mandolin' }] },
  ]);
});

test('a comma does not split a product that was said in one breath', async () => {
  expect(await hear({ '': { 'milk, cream, cheese': 1 } })).toBe('milk, cream cheese');
});

test('a plural takes a number and not an article', async () => {
  const model = (noun) => ({ '': { a: 0.7, eight: 0.3 }, a: { [noun]: 1 }, eight: { [noun]: 1 } });
  expect([await hear(model(' limes')), await hear(model(' lime'))]).toEqual(['eight limes', 'a lime']);
});

test('packs take a number, and a rare number will do', async () => {
  const packs = (counts) =>
    hear((text) => (text === '' ? counts : text in counts ? { ' packs of tea': 1 } : undefined));
  expect(await packs({ date: 0.7, eight: 0.3 })).toBe('eight packs of tea');
  expect(await packs({ fourteen: 0.9, forty: 0.1 })).toBe('fourteen packs of tea');
});

test('a loop is cut back to its first turn', async () => {
  const model = (text) => (text === '' ? { 'eggs,': 1 } : text.endsWith(',') ? { ' milk': 1 } : { ',': 1 });
  expect(await hear(model)).toBe('eggs, milk');
});

test('a guess that gets stuck does not end the search', async () => {
  const said = 'three limes, four figs, five eggs, six leeks and jam'.split(' ');
  const model = (text) => {
    const next = said[text.split(' ').length - 1];
    if (text === '') return { ' three': 0.9, 3: 0.1 };
    return text.startsWith('3') ? { ',3': 0.99, $: 0.01 } : next && { [` ${next}`]: 1 };
  };
  expect(await hear(model, [], 40, forSentence)).toBe(said.join(' '));
});

test('a long clip is not read as one short word to save the cost of the rest', async () => {
  const sentence = 'three cans of black beans, tortillas and sour cream';
  expect(await hear({ '': { [sentence]: 0.9, tea: 0.1 } }, [], 40, forSentence)).toBe(sentence);
});

test('a repeated digit or word is no loop', async () => {
  const said = ['1', '0', '0', '0', '0', ' milk', ',', ' milk', ','];
  expect(await hear(Object.fromEntries(said.map((piece, i) => [said.slice(0, i).join(''), { [piece]: 1 }])))).toBe(
    '10000 milk, milk',
  );
});

test('a model that rambles is stopped', async () => {
  expect(await hear((text) => ({ [` ${text.length}`]: 1 }), [], 4)).toBe('0 2 4 6');
});

test('gives up when the model does', async () => {
  expect(await beamSearch({ predict: async () => null, bias: () => 0, width: 4, mostTokens: 9 })).toBeNull();
});

describe('in a long sentence', () => {
  const STEPS = [
    { jam: 0.6, ham: 0.4 },
    ' and',
    ' rice',
    ' and',
    { ' beans': 0.6, ' beets': 0.4 },
    ' and',
    ' tea',
    ' and',
  ];
  const model = (text) => {
    const step = [...STEPS, { ' cod': 0.5, ' corn': 0.3, ' cola': 0.2 }][text.split(' ').filter(Boolean).length];
    return typeof step === 'string' ? { [step]: 1 } : step;
  };

  test('every close call is marked, though the search is too narrow for all their combinations', async () => {
    const chips = await chipsFor(model);
    expect(
      chips.map(({ name, isDoubted, otherReadings }) => [name, isDoubted, otherReadings.map((other) => other.name)]),
    ).toEqual([
      ['jam', true, ['ham']],
      ['rice', false, []],
      ['beans', true, ['beets']],
      ['tea', false, []],
      ['cod', true, ['corn', 'cola']],
    ]);
  });

  test('guesses that have come to the same words are followed once', async () => {
    const asked = [];
    await listen((text) => (asked.push(text), model(text)));
    expect(asked.filter((text) => text.endsWith('tea'))).toEqual(['jam and rice and beans and tea']);
  });

  test('words that are said twice are both kept', async () => {
    const said = 'get milk milk milk from Costco and milk from Costco'.split(' ');
    const next = (text) => said[text.split(' ').length - 1];
    expect(await hear((text) => next(text) && { [` ${next(text)}`]: 1 })).toBe(said.join(' '));
  });
});

test('a thing that is seldom bought comes through if it was clearly said', async () => {
  const chips = await chipsFor({ '': { poster: 0.97, toaster: 0.03 } });
  expect(chips).toMatchObject([{ name: 'poster', otherReadings: [{ name: 'toaster' }] }]);
});

test('one long product beats two short ones that sound a little likelier', async () => {
  expect(await hear({ '': { 'olive water': 0.75, cauliflower: 0.25 } })).toBe('cauliflower');
});
