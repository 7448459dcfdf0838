import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseList } from '.';
import { scoreLists } from '../../bench/support/score';
import { summary } from './testing/summary';

const read = (path) => readFileSync(join(__dirname, path), 'utf8');
const rowsOf = (name) =>
  read(`testing/${name}.jsonl`)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test.each(rowsOf('parser'))('$kind: $text', (row) => {
  expect(scoreLists([row]).misses).toEqual([]);
});

test('finds most items in what a recognizer heard', () => {
  expect(scoreLists(rowsOf('heard')).found).toBeGreaterThan(0.8);
});

describe('docs/what-you-can-say.md', () => {
  const examples = read('../../docs/what-you-can-say.md')
    .split(/\r?\n\r?\n/)
    .filter((block) => /^\| (Say|Type) /.test(block))
    .flatMap((table) =>
      table
        .split('\n')
        .slice(2)
        .map((row) => {
          const [, text, result] = row.split('|').map((cell) => cell.trim());
          return { text: text.replaceAll('⏎', '\n'), result, spoken: table.startsWith('| Say') };
        }),
    );

  test.each(examples)('$text', ({ text, result, spoken }) => {
    expect(summary(text, { spoken, stores: ['Costco', "Trader Joe's"] })).toBe(result);
  });
});

test.each([
  ['edit my shopping list to include rice', 'rice'],
  ['somebody ate all the oreos, add them to my list', 'oreos'],
  ['remind me to buy cheese tomorrow at 5 pm', 'cheese'],
  ['stick butter on the list', 'butter'],
  ['I need running shoes and gel inserts', 'running shoes; gel inserts'],
  ['toilet paper, 6 rolls', 'toilet paper (6 rolls)'],
  ['6 whole cloves', 'whole cloves (6)'],
  ['2 can openers', 'can openers (2)'],
  ['8 6-inch corn tortillas', '6-inch corn tortillas (8)'],
  ['milk (2%), eggs (12), soap (Costco)', 'milk (2%); eggs (12); soap @Costco'],
  ['Dr. Pepper. 1 1/2 lb. ham', 'Dr. Pepper; ham (1 1/2 lb)'],
  ['boneless, skinless chicken thighs', 'boneless, skinless chicken thighs'],
  ['tape from Target, no, from Costco', 'tape @Costco'],
  ['ham and cheese sandwich, ham and cheese', 'ham and cheese sandwich; ham; cheese'],
  ['chips, the salt and vinegar ones', 'chips (salt and vinegar)'],
  ["don't get milk, get juice", 'juice'],
  ['no pulp orange juice', 'no pulp orange juice'],
  ['serial, ground geef', 'serial; ground geef'],
  ['\ufeff“milk”,\u00a0eggs\u200b', 'milk; eggs'],
  ['milk\teggs\t2 limes', 'milk; eggs; limes (2)'],
])('typed: %s', (text, result) => {
  expect(summary(text)).toBe(result);
});

describe('limits', () => {
  test('cuts at the last whole item and hands back the rest', () => {
    const first = `${'milk, '.repeat(82)}`;
    const { items, truncated, leftOut } = parseList(`${first}2 jars of peanut butter, eggs`);
    expect([items.map(({ name }) => name), truncated, leftOut]).toEqual([
      ['milk'],
      true,
      '2 jars of peanut butter, eggs',
    ]);
  });

  test('takes exactly 500 characters', () => {
    expect(parseList(`${'milk, '.repeat(82)}tomatoes`).truncated).toBe(false);
  });

  test('shows what it cut from one endless word', () => {
    const { items, clipped, leftOut } = parseList('🥑'.repeat(600));
    expect([items[0].name, ...clipped, leftOut]).toEqual([60, 440, 100].map((count) => '🥑'.repeat(count)));
  });
});
