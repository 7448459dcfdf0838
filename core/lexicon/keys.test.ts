import { nameKey, wordKey } from './keys';

describe('wordKey', () => {
  test.each([
    ['tomatoes', 'tomato'],
    ['berries', 'berry'],
    ['cookies', 'cookie'],
    ['loaves', 'loaf'],
    ['chilies', 'chili'],
    ['chillies', 'chilli'],
    ['peaches', 'peach'],
    ['quiches', 'quiche'],
    ['boxes', 'box'],
    ['pies', 'pie'],
    ['fries', 'fry'],
    ['kiwis', 'kiwi'],
    ['shoes', 'shoe'],
    ['cheeses', 'cheese'],
    ['olives', 'olive'],
    ['mangos', 'mangoes'],
    ['JALAPEÑOS', 'jalapeno'],
    ['cre\u0300me', 'crème'],
    ['Reese’s', "reese's"],
    ['Weißwurst', 'weisswurst'],
    ['МОЛОКО', 'молоко'],
  ])('folds %s and %s together', (one, other) => {
    expect(wordKey(one)).toBe(wordKey(other));
  });

  test.each(['hummus', 'asparagus', 'molasses', 'couscous', 'swiss', 'gas', 'lens'])('leaves %s whole', (word) => {
    expect(wordKey(word)).toBe(word);
  });
});

describe('nameKey', () => {
  test.each([
    ['  Cherry   Tomatoes ', 'cherry tomato'],
    ['half-and-half', 'Half & Half'],
    ["M&M's", 'm and ms'],
    ['Dr. Pepper', 'dr pepper'],
    ['oat\u00a0milk', 'oat milk'],
    ['mi\u200blk.', 'milk'],
    ['red peppers', 'red pepper'],
    ['❤️', '❤'],
  ])('takes %j and %j for the same item', (one, other) => {
    expect(nameKey(one)).toBe(nameKey(other));
  });

  test.each([
    ['1% milk', '2% milk'],
    ['1.5 l water', '15 l water'],
    ['chocolate milk', 'milk chocolate'],
    ['pepper', 'peppers'],
    ['rosé', 'roses'],
    ['mint', 'mints'],
    ['pâté', 'pats'],
    ['🍎', '🍌'],
    ['???', '!!!'],
    ['牛奶', '鸡蛋'],
    ['パン', 'バン'],
    ['мой', 'мои'],
    ['दाल', 'दिल'],
  ])('keeps %j and %j apart', (one, other) => {
    expect(nameKey(one)).not.toBe(nameKey(other));
  });
});
