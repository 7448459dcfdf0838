import { CATEGORIES } from './aisles';
import { BRANDS } from './clues/brands';
import { TELLING_WORDS } from './clues/telling-words';
import { CLUE_WORDS } from './clues/words';
import { ENTRIES } from './entries';
import { ITEM_ICON_KEYS } from './icon-keys';
import { wordKey, wordKeys } from './keys';
import { products, readGroups } from './phrase-tree';

const readEntries = (lists) =>
  readGroups(lists).flatMap(({ phrases, ...placement }) => phrases.map((phrase) => ({ phrase, ...placement })));
const entries = readEntries(ENTRIES);
const keyOf = (phrase: string) => wordKeys(phrase).join(' ');
const find = (keys: string[]) =>
  keys.slice(1).reduce((node, key) => node?.next?.get(key), products().branch(keys[0]))?.value;

describe.each(Object.entries({ ENTRIES, BRANDS, TELLING_WORDS, CLUE_WORDS }))('%s', (_name, lists) => {
  test('has only groups of the form "icon: phrase, phrase", in lines of 120 characters at most', () => {
    const text = Object.values(lists)
      .map((list) => list.trim())
      .join('\n');
    const groups = text.replaceAll(',\n  ', ', ').split('\n');
    expect(groups.filter((group) => !/^[a-z-]+: [^\s,:]+(?:,? [^\s,:]+)*$/.test(group))).toEqual([]);
    expect(text.split('\n').filter((line) => line.length > 120)).toEqual([]);
  });

  test('has no phrase twice', () => {
    const seen = new Set();
    const repeats = readEntries(lists).filter(({ phrase }) => seen.size === seen.add(keyOf(phrase)).size);
    expect(repeats).toEqual([]);
  });

  test('names only icons that exist', () => {
    const icons = new Set<string>([...ITEM_ICON_KEYS, ...CATEGORIES.map((category) => `aisle-${category}`)]);
    expect(readEntries(lists).filter(({ iconKey }) => !icons.has(iconKey))).toEqual([]);
  });
});

test('no clue is hidden by an entry of the same words', () => {
  const clues = [...readEntries(TELLING_WORDS), ...readEntries(CLUE_WORDS)];
  expect(clues.filter(({ phrase }) => find(wordKeys(phrase))).map(({ phrase }) => phrase)).toEqual([]);
});

test('holds at least 11,000 entries, and 80 in every aisle', () => {
  expect(entries.length).toBeGreaterThanOrEqual(11_000);
  const thin = CATEGORIES.filter((aisle) => entries.filter(({ category }) => category === aisle).length < 80);
  expect(thin).toEqual([]);
});

test('uses every icon', () => {
  const used = new Set(entries.map(({ iconKey }) => iconKey));
  expect(ITEM_ICON_KEYS.filter((icon) => !used.has(icon))).toEqual([]);
});

test('reaches every entry by the keys of its words', () => {
  expect(entries.filter(({ phrase }) => find(wordKeys(phrase))?.phrase !== phrase)).toEqual([]);
});

test.each(['peanut butter', 'chicken noodle soup', 'mac and cheese', 'half and half', '7 Up', 'five spice powder'])(
  'knows %s as one product',
  (phrase) => {
    expect(find(phrase.split(' ').map(wordKey))?.phrase).toBe(phrase);
  },
);

test('takes no pair of products, bare adjective or filler word for a product', () => {
  const phrases = [
    ...['cheese bread', 'milk bread', 'salt and pepper', 'bread and butter', '__proto__', 'constructor'],
    ...'red green white sweet fresh frozen dried ground whole large baby organic light hot plain'.split(' '),
    ...'a the and some more also please need get add list one two can box bag pack bottle like well all'.split(' '),
  ];
  expect(phrases.filter((phrase) => find(wordKeys(phrase)))).toEqual([]);
});
