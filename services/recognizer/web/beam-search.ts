import { withoutLoop } from './repetition';

const START = 1;
export const END = 2;

/** Guesses at the transcript that are followed together. One run of the model takes four nearly as fast as one. */
const WIDTH = 4;
/** A guess this far behind the best, in log probability, is dropped. */
const MARGIN = 4;
/** A token this far behind the likeliest is not considered. */
const TOKEN_MARGIN = 8;
const MOST_TOKENS_TRIED = 10;

export interface Guess {
  tokens: number[];
  /** Which guess of the step before this one grew from. */
  parent: number;
}

interface ScoredGuess extends Guess {
  logProbability: number;
  score: number;
}

interface Search {
  /** The model's scores for the next token of each guess, or null to give up. */
  predict(guesses: readonly Guess[]): Promise<Float32Array[] | null>;
  bias(tokens: number[], isComplete: boolean): number;
  mostTokens: number;
}

const isComplete = ({ tokens }: Guess): boolean => tokens.at(-1) === END;

function likelyTokens(scores: Float32Array): { token: number; logProbability: number }[] {
  let best = -Infinity;
  for (let token = 0; token < scores.length; token++) best = Math.max(best, scores[token]!);
  const likely: number[] = [];
  for (let token = 0; token < scores.length; token++) if (scores[token]! > best - TOKEN_MARGIN) likely.push(token);
  const total = Math.log(likely.reduce((sum, token) => sum + Math.exp(scores[token]! - best), 0));
  return (
    likely
      .sort((a, b) => scores[b]! - scores[a]!)
      // Ending early saves the cost of every later word, so only the model's first choice may end a guess.
      .filter((token, rank) => rank < MOST_TOKENS_TRIED && (token !== END || rank === 0))
      .map((token) => ({ token, logProbability: scores[token]! - best - total }))
  );
}

/** The tokens that the model and the bias like best together. `looped` means that the model never reached the end. */
export async function beamSearch({
  predict,
  bias,
  mostTokens,
}: Search): Promise<{ tokens: number[]; looped: boolean } | null> {
  let beam: ScoredGuess[] = [{ tokens: [START], parent: 0, logProbability: 0, score: 0 }];
  for (;;) {
    const best = beam[0]!;
    if (isComplete(best)) return { tokens: best.tokens.slice(0, -1), looped: false };
    const beforeLoop = withoutLoop(best.tokens);
    if (beforeLoop || best.tokens.length >= mostTokens) return { tokens: beforeLoop ?? best.tokens, looped: true };

    const growing = beam.filter((guess) => !isComplete(guess));
    const scores = await predict(growing);
    if (!scores) return null;
    const grown = growing.flatMap((guess, parent) =>
      likelyTokens(scores[parent]!).map((next): ScoredGuess => {
        const tokens = [...guess.tokens, next.token];
        const logProbability = guess.logProbability + next.logProbability;
        const score = logProbability + (next.token === END ? bias(guess.tokens, true) : bias(tokens, false));
        return { tokens, parent, logProbability, score };
      }),
    );
    const ranked = [...beam.filter(isComplete), ...grown].sort((a, b) => b.score - a.score);
    beam = ranked.slice(0, WIDTH).filter(({ score }) => score >= ranked[0]!.score - MARGIN);
  }
}
