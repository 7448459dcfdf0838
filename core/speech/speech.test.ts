import { parseSpeech } from '.';
import { doubtsFrom, joinTranscripts, plainTranscript } from './transcript';

/** `others` gives each other reading's chance. */
const heard = (text, others = {}) => ({
  ...plainTranscript(text),
  doubts: doubtsFrom(
    text,
    Object.entries(others).map(([other, chance]) => ({ text: other, chance })),
  ),
});
const chips = (transcript) =>
  parseSpeech(transcript).items.map(({ name, isDoubted, otherReadings }) =>
    [name + (isDoubted ? '?' : ''), ...otherReadings.map((other) => other.name)].join(' / '),
  );

test.each([
  ['a close call', 'milk and jam', { 'Milk, and ham.': 0.3 }, ['milk', 'jam? / ham']],
  ['a long shot', 'milk and jam', { 'milk and ham': 0.05 }, ['milk', 'jam / ham']],
  ['long shots that add up', 'jam', { ham: 0.08, lamb: 0.09, yams: 0.06, clams: 0.01 }, ['jam? / lamb / ham / yams']],
  ['another spelling of the same item', 'four limes', { '4 limes': 0.4, 'four lime': 0.1 }, ['limes']],
  ['another amount', 'four limes and tea', { 'fourteen limes and tea': 0.4 }, ['limes? / limes', 'tea']],
  ['a reading that would swallow its neighbour', 'leeks rice', { 'brown rice': 0.4 }, ['leeks?', 'rice']],
])('%s', (_, text, others, expected) => {
  expect(chips(heard(text, others))).toEqual(expected);
});

test('a doubt in a later piece stays with its own word', () => {
  const joined = joinTranscripts(heard('chocolate'), heard('sauce', { salt: 0.5 }));
  expect(chips(joined)).toEqual(['chocolate', 'sauce? / salt']);
});

test.each([
  ['spaghetti … water', ['spaghetti', 'water']],
  ['peanut … butter', ['peanut butter']],
  ['large … eggs', ['large eggs']],
  ['paper … whisk', ['paper', 'whisk']],
  ['dishwasher … kiwi', ['dishwasher', 'kiwi']],
  ['dishwasher … tablets', ['dishwasher tablets']],
  ['paper … towels', ['paper towels']],
  ['candle … plume … ice', ['candle', expect.stringMatching(/^plum/), 'ice']],
])('%s', (said, expected) => {
  const pieces = said.split(' … ').map(plainTranscript);
  expect(chips(pieces.reduce((joined, piece) => joinTranscripts(joined, piece)))).toEqual(expected);
});
