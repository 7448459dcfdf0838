import { beamSearch, END } from './beam-search';
import { biasTowards } from './vocabulary';

/** Searches a model given as the chances of each next piece after each text. '$' ends. */
async function hear(model, hints = [], mostTokens = 40) {
  const pieces = ['', '', '$'];
  const idOf = (piece) => (pieces.includes(piece) ? pieces.indexOf(piece) : pieces.push(piece) - 1);
  const textOf = (tokens) => tokens.map((token) => pieces[token]).join('');
  const bias = biasTowards(hints);
  const found = await beamSearch({
    predict: async (guesses) =>
      guesses.map(({ tokens }) => {
        const scores = new Float32Array(64).fill(-Infinity);
        const chances = typeof model === 'function' ? model(textOf(tokens)) : model[textOf(tokens)];
        for (const [piece, chance] of Object.entries(chances ?? { $: 1 })) scores[idOf(piece)] = Math.log(chance);
        return scores;
      }),
    bias: (tokens, isComplete) => bias(textOf(tokens), isComplete),
    mostTokens,
  });
  expect(found.tokens).not.toContain(END);
  return found.looped ? `${textOf(found.tokens)} (looped)` : textOf(found.tokens);
}

test('a product beats a word that only sounds a little likelier', async () => {
  expect(await hear({ '': { Bre: 1 }, Bre: { tt: 0.8, ad: 0.2 } })).toBe('Bread');
});

test('an unknown word stays when the model is sure of it', async () => {
  expect(await hear({ '': { Bre: 1 }, Bre: { tt: 0.98, ad: 0.02 } })).toBe('Brett');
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

test('a loop is cut back to its first turn', async () => {
  const model = (text) => (text === '' ? { 'eggs,': 1 } : text.endsWith(',') ? { ' milk': 1 } : { ',': 1 });
  expect(await hear(model)).toBe('eggs, milk, (looped)');
});

test('a repeated digit or word is no loop', async () => {
  const said = ['1', '0', '0', '0', '0', ' milk', ',', ' milk', ','];
  expect(await hear(Object.fromEntries(said.map((piece, i) => [said.slice(0, i).join(''), { [piece]: 1 }])))).toBe(
    '10000 milk, milk,',
  );
});

test('a model that rambles is stopped', async () => {
  expect(await hear((text) => ({ [` ${text.length}`]: 1 }), [], 4)).toBe(' 0 2 4 (looped)');
});

test('gives up when the model does', async () => {
  expect(await beamSearch({ predict: async () => null, bias: () => 0, mostTokens: 9 })).toBeNull();
});
