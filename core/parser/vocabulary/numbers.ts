import { entries } from './format';

const SMALL_NUMBERS = `zero, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`;
const TENS = 'twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety';

export const NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
  ...entries(SMALL_NUMBERS).map((word, at) => [word, at] as const),
  ...entries(TENS).map((word, at) => [word, 20 + at * 10] as const),
]);
export const SCALES: ReadonlyMap<string, number> = new Map(Object.entries({ hundred: 100, thousand: 1000 }));
export const PARTS: ReadonlyMap<string, number> = new Map(
  Object.entries({ half: 2, third: 3, thirds: 3, quarter: 4, quarters: 4 }),
);
