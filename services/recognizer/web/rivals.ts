import type { Reading } from './beam-search';

/** Guesses that end in this many of the same words, the last of which may be unfinished, will go on alike. */
const SHARED_WORDS = 2;
/** Guesses that are further apart than this many tokens are at different places in the speech. */
const MOST_APART = 3;

/** A guess, and each one that it grew from. */
const lineOf = (guess: Reading | undefined): Reading[] => (guess ? [guess, ...lineOf(guess.before)] : []);

/**
 * Once two guesses have come to the same words, only the better need be followed. The other is kept as its rival, so
 * that doubt about an early word neither fills the search nor is forgotten.
 */
export class Rivals {
  private readonly byEnding = new Map<string, Reading[]>();
  private readonly beatenBy = new Map<Reading, Reading[]>();
  private readonly beaten = new Set<Reading>();

  /** `words` are the guess's, in lower case. */
  meet(guess: Reading, words: readonly string[]): void {
    if (words.length <= SHARED_WORDS) return;
    const ending = words.slice(-SHARED_WORDS).join(' ');
    const leaders = this.byEnding.get(ending) ?? [];
    const line = lineOf(guess);
    const other = leaders.find((met) => guess.tokens.length - met.tokens.length <= MOST_APART && !line.includes(met));
    if (!other) return void this.byEnding.set(ending, [...leaders, guess]);
    const [winner, loser] = guess.score > other.score ? [guess, other] : [other, guess];
    this.byEnding.set(ending, [...leaders.filter((met) => met !== other), winner]);
    this.beaten.add(loser);
    this.beatenBy.set(winner, [...this.losersTo(winner), loser, ...this.losersTo(loser)]);
  }

  isBeaten(guess: Reading): boolean {
    return lineOf(guess).some((step) => this.beaten.has(step));
  }

  /** The guesses that lost to `best` on its way, each finished with the rest of its words. */
  of(best: Reading): Reading[] {
    return lineOf(best).flatMap((step) =>
      this.losersTo(step).map((loser) => ({
        ...loser,
        text: loser.text + best.text.slice(step.text.length),
        logProbability: loser.logProbability + best.logProbability - step.logProbability,
        score: loser.score + best.score - step.score,
      })),
    );
  }

  private losersTo(guess: Reading): Reading[] {
    return this.beatenBy.get(guess) ?? [];
  }
}
