import { siriReply } from './siri-reply';

test.each([
  ['Milk the two percent one eggs and shampoo from the pharmacy', 'Added 3 items.'],
  ['Mac and cheese', 'Added 1 item.'],
  ['Add jam. I got the eggs.', "Added 1 item. I'll take eggs off if it matches one line on your list."],
  ["What's on my list", 'I can add items or take them off. Open the app to see your list.'],
  [' ', "I didn't hear any items, so nothing was added."],
])('%j', (text, reply) => expect(siriReply(text)).toBe(reply));

test('says when the end of a long list was left out', () => {
  expect(siriReply('milk, eggs, '.repeat(60))).toBe('Added 2 items. The list was too long, so the rest was left out.');
});
