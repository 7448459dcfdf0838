/** "Milk, milk" and the zeros of 1000 are speech. More, and longer, than this is the model stuck. */
const FEWEST_REPEATS = 3;
const FEWEST_TOKENS = 8;

/** If the tokens end in a loop, the tokens up to the end of its first turn. */
export function withoutLoop(tokens: readonly number[]): number[] | null {
  for (let period = 1; period * FEWEST_REPEATS <= tokens.length; period++) {
    let start = tokens.length - period;
    while (start > 0 && tokens[start - 1] === tokens[start - 1 + period]) start--;
    const looping = tokens.length - start;
    if (looping >= Math.max(FEWEST_TOKENS, period * FEWEST_REPEATS)) return tokens.slice(0, start + period);
  }
  return null;
}
