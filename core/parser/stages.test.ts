import fc from 'fast-check';
import { parseList } from '.';
import { readClauses } from './clauses';
import { readMentions, readPlainLine } from './items';
import { readPhrases } from './phrases';
import { withFixedNames } from './phrases/fixed-names';
import { repairSpeech } from './repair';
import { anything, check, pick, product } from './testing/arbitraries';
import { summary } from './testing/summary';
import { entries } from './vocabulary/format';
import { EVERYDAY } from './vocabulary/heard';
import { readWords } from './words';

const everyday = fc.constantFrom(...entries(EVERYDAY).filter((name) => !name.includes(' and ')));
const names = fc.uniqueArray(everyday, { minLength: 2, maxLength: 6 });
const style = pick('spoken|typed|entry|message');
const wordsOf = (text, style) => readWords(text, { style, stores: [] });

describe('document', () => {
  test('only the open entries of a note are items, and the ticked ones are offered as skipped', () => {
    const above = pick(
      '|# Weekend shop\n|---\ntitle: Food\n---\n|**Taco night**\n|Groceries:\n|Shopping list\n====\n\n',
    );
    const marker = pick('- |* |1. |• |☐ |- [ ] |🛒 ');
    const after = pick('| $2.50| @ £0.30| 🍋| https://shop.example/1');
    const below = pick('|\nTotal: $9.40|\n\n---\nSent from my iPhone');
    check(
      fc.property(above, marker, after, below, names, (above, marker, after, below, [ticked, ...open]) => {
        const lines = [...open.map((name) => marker + name + after), `- [x] ${ticked}`];
        const { items, skipped } = parseList(above + [`${marker}zorblax`, ...lines].join('\n') + below);
        expect(items.map(({ name }) => name).slice(-open.length)).toEqual(open);
        expect(items.length).toBeLessThanOrEqual(open.length + 1);
        expect(skipped).toContain(ticked);
      }),
    );
  });

  test('a table reads the same with any delimiter and its columns in any order', () => {
    const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
    check(
      fc.property(names, order, fc.constantFrom(',', ';', '\t', ' | '), (names, order, delimiter) => {
        const rows = [['Item', 'Qty', 'Store', 'Price'], ...names.map((name) => [name, '3', 'Aldi', '2.49'])];
        const text = rows.map((row) => order.map((at) => row[at]).join(delimiter)).join('\n');
        expect(summary(text)).toBe(names.map((name) => `${name} (3) @Aldi`).join('; '));
      }),
    );
  });
});

test('words: they come in order, and hold every letter and digit', () => {
  check(
    fc.property(anything, style, (text, style) => {
      const { list } = wordsOf(text, style);
      const letters = (text) => text.replace(/[^a-z\d]/gi, '');
      expect(list.every(({ start }, at) => start >= (list[at - 1]?.end ?? 0))).toBe(true);
      expect(letters(list.map(({ start, end }) => text.slice(start, end)).join(''))).toBe(letters(text));
    }),
  );
});

test('repair: everyday products that were heard right stay as they are', () => {
  check(
    fc.property(names, pick(', | and '), (names, separator) => {
      const repaired = repairSpeech(wordsOf(names.join(separator), 'spoken'));
      expect(repaired.text(0, repaired.length)).toBe(names.join(separator));
    }),
  );
});

test('phrases and clauses: each word is in exactly one phrase, and clauses keep their order', () => {
  check(
    fc.property(anything, style, (text, style) => {
      const words = withFixedNames(wordsOf(text.slice(0, 500), style));
      const phrases = readPhrases(words);
      expect([...phrases.map(({ from }) => from), words.length]).toEqual([0, ...phrases.map(({ to }) => to)]);
      const starts = readClauses(words, phrases).flatMap((clause) => clause.phrases.map(({ from }) => from));
      expect(starts).toEqual([...new Set(starts)].sort((a, b) => a - b));
    }),
  );
});

test.each([
  ['unwanted: _', "we don't need _|take _ off the list|remove _|no need for _"],
  ['got: _', 'I got the _|tick off _|we already bought _'],
  ['_ @Aldi', 'from Aldi, _|at Aldi we need _|_, all from Aldi|add _ to my Aldi list'],
])('clauses: one request covers all its items (%s)', (result, requests) => {
  check(
    fc.property(pick(requests), names, (request, names) => {
      const said = request.replace('_', `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`);
      expect(summary(said, { spoken: true })).toBe(names.map((name) => result.replace('_', name)).join('; '));
    }),
  );
});

test('items: the short cut for a plain line gives what the stages give', () => {
  const line = fc.tuple(
    pick('||2 |1 1/2 cups |a bag of |500g |2 x 400g tins |7 '),
    pick('||organic |large red |low-fat '),
    product,
    pick('|||| x4| 2 kg|, 6 rolls| 3'),
  );
  check(
    fc.property(line, pick('typed|entry'), (parts, style) => {
      const words = wordsOf(parts.join(''), style);
      const [plain, fixed] = [readPlainLine(words), withFixedNames(words)];
      if (plain) expect([plain]).toEqual(readMentions(fixed, readClauses(fixed, readPhrases(fixed))));
    }),
  );
});
