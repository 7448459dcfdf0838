import { ENTRIES } from '../../lexicon/entries';
import { ITEM_ICON_KEYS } from '../../lexicon/icon-keys';
import { readGroups } from '../../lexicon/phrase-tree';
import { entries, singleWords } from './format';
import { EVERYDAY } from './heard';
import { ANIMALS, HEADS, KINDS } from './kinship';

test('lists of products spell them as the lexicon does', () => {
  const known = new Set(readGroups(ENTRIES).flatMap(({ phrases }) => phrases));
  const listed = [...entries(EVERYDAY), ...singleWords(ANIMALS)];
  // The spice shares its entry with "peppers".
  expect(listed.filter((phrase) => !known.has(phrase))).toEqual(['pepper']);
});

test('heads and kinds name only kinds and pictures that exist', () => {
  const known = new Set([...ITEM_ICON_KEYS, ...Object.keys(KINDS), 'any']);
  const named = [...entries(HEADS).map((line) => line.split(':')[1]), ...Object.values(KINDS)].flatMap(singleWords);
  expect(named.filter((kind) => !known.has(kind.replace('?', '')))).toEqual([]);
});
