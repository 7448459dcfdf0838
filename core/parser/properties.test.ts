import fc from 'fast-check';
import { parseList } from '.';
import { nameKey } from '../lexicon';
import { wordKeys } from '../lexicon/keys';
import { LIMITS } from '../model/limits';
import { anything, check, phrases, pick, product } from './testing/arbitraries';
import { summary } from './testing/summary';

// Unlike any product in sound, or speech would rightly be repaired.
const unknown = fc.stringMatching(/^zq[a-z]{3,6}vk$/);
const item = fc.tuple(
  pick('|||2 |a bag of |500 g |organic '),
  fc.oneof(product, product, unknown),
  pick('||| from Costco,'),
);
const list = fc.tuple(
  pick('||um, we need |add '),
  fc.array(item, { minLength: 1, maxLength: 6 }),
  pick(', | and |\n| then | '),
);
const write = ([opening, items, separator]) => opening + items.map((parts) => parts.join('')).join(separator);

test('no input throws, and the limits hold', () => {
  check(
    fc.property(anything, fc.boolean(), fc.array(fc.string(), { maxLength: 2 }), (text, spoken, stores) => {
      for (const { name, amount, store } of parseList(text, { spoken, stores }).items) {
        expect(name.trim()).not.toBe('');
        expect([...name].length).toBeLessThanOrEqual(LIMITS.itemName);
        expect([...(amount ?? '')].length).toBeLessThanOrEqual(LIMITS.amount);
        expect([...(store ?? '')].length).toBeLessThanOrEqual(LIMITS.storeName);
      }
    }),
  );
});

test('no product word is lost', () => {
  check(
    fc.property(list, (parts) => {
      const { items, clipped, leftOut } = parseList(write(parts));
      const shown = wordKeys([...items.flatMap(({ name, amount }) => [name, amount]), ...clipped, leftOut].join(' '));
      expect(shown).toEqual(expect.arrayContaining(parts[1].flatMap(([, name]) => wordKeys(name))));
    }),
  );
});

// Entries as a household writes them: unknown and vague words, with small words before, between and after them.
const word = fc.oneof(unknown, unknown, product);
const entry = fc.oneof(
  fc.tuple(pick('|that |the |some |those '), pick('thing|stuff|something'), pick(' for | for the | to | that '), word),
  fc.tuple(pick('that |this |those |the other '), unknown),
  fc.tuple(word, pick(' for | for the | but not the | not | without | - not |, no | size 4 | x2 for '), unknown),
);
const title = fc.tuple(
  pick("|what |we are the |it's a |do you |if you "),
  unknown,
  pick(' | do you | is | we | will | for Will '),
  word,
);

test.each([
  ['typed', false, fc.oneof(entry, title)],
  ['spoken', true, entry],
])('no entry among others is lost, nor any of its words (%s)', (_, spoken, entries) => {
  check(
    fc.property(fc.array(entries, { minLength: 1, maxLength: 3 }), pick(', |\n'), (written, separator) => {
      const text = ['milk', ...written.map((parts) => parts.join('')), 'eggs'].join(separator);
      const shown = summary(text, { spoken }) + ' ' + parseList(text, { spoken }).clipped.join(' ');
      const wanted = text.match(/\bzq\w+|\b(?:thing|stuff|something|not|without|no|milk|eggs)\b/g);
      expect(wordKeys(shown)).toEqual(expect.arrayContaining(wanted.flatMap(wordKeys)));
      expect(wordKeys(shown)).toEqual(expect.arrayContaining(written.flatMap((parts) => wordKeys(parts.at(-1)))));
    }),
  );
});

test('case, spacing and line ends change nothing', () => {
  check(
    fc.property(list, fc.boolean(), pick('  |\u00a0| \t'), pick('\r\n|\r|\n\n'), (parts, spoken, space, lineEnd) => {
      const text = write(parts);
      const messy = ` ${text.toUpperCase().replaceAll(' ', space).replaceAll('\n', lineEnd)} `;
      expect(summary(messy, { spoken }).toUpperCase()).toBe(summary(text, { spoken }).toUpperCase());
    }),
  );
});

test.each([false, true])('every product of the lexicon stays whole between commas (spoken: %s)', (spoken) => {
  const broken = phrases.filter((phrase) => {
    const { items } = parseList(`zqa, ${phrase}, zqb`, { spoken });
    return items.length !== 3 || nameKey(items[1].name) !== nameKey(phrase);
  });
  expect(broken).toEqual([]);
});
