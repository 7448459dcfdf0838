import { withoutLoop } from './repetition';
import { Rivals } from './rivals';
import type { Bias } from './vocabulary';

const START = 1;
const END = 2;

/** A guess this far behind the best, in log probability, is dropped. */
const MARGIN = 7;
/** Once a guess is complete, only those this close to it are worth more steps. */
const LAST_MARGIN = 5;
/** A token this far behind the likeliest is not considered. */
const TOKEN_MARGIN = 13;
/** Tokens at each step, over all guesses. */
const MOST_TRIED = 120;

export interface Guess {
  tokens: number[];
  /** Which guess of the step before this one grew from. */
  parent: number;
}

export interface Reading extends Guess {
  text: string;
  /** By the sound alone. */
  logProbability: number;
  /** With the bias. */
  score: number;
  /** What it was one token earlier. */
  before?: Reading;
}

interface Search {
  /** The model's scores for the next token of each guess, or null to give up. */
  predict(guesses: readonly Guess[]): Promise<Float32Array[] | null>;
  textOf(token: number): string;
  bias: Bias;
  /** How many guesses are followed together. */
  width: number;
  mostTokens: number;
}

const isComplete = ({ tokens }: Guess): boolean => tokens.at(-1) === END;
const byScore = (a: { score: number }, b: { score: number }): number => b.score - a.score;

/** In lower case. The last is empty if the text ends in punctuation. */
const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/^[^\p{L}\d]+/u, '')
    .split(/[^\p{L}\d]+/u);

/** At most `most` of them. */
function likelyTokens(scores: Float32Array, most: number): { token: number; logProbability: number }[] {
  let best = -Infinity;
  for (let token = 0; token < scores.length; token++) if (scores[token]! > best) best = scores[token]!;
  const likely: number[] = [];
  let total = 0;
  for (let token = 0; token < scores.length; token++) {
    if (!(scores[token]! > best - TOKEN_MARGIN)) continue;
    total += Math.exp(scores[token]! - best);
    // Ending early saves the cost of every later word, so only the model's first choice may end a guess.
    if (token !== END || scores[token] === best) likely.push(token);
  }
  const least =
    Float32Array.from(likely, (token) => scores[token]!)
      .sort()
      .at(-most) ?? -Infinity;
  return likely
    .filter((token) => scores[token]! >= least)
    .map((token) => ({ token, logProbability: scores[token]! - best - Math.log(total) }));
}

/** Guesses that differ only in capitals and punctuation pool their chances, and leave room for other words. */
function merge(guesses: Reading[]): Reading[] {
  const byWords = new Map<string, Reading>();
  for (const guess of guesses.sort(byScore)) {
    const words = wordsOf(guess.text).join(' ');
    const key = isComplete(guess) ? `${words.trim()}.` : words;
    const first = byWords.get(key);
    const gain = first ? Math.log1p(Math.exp(guess.score - first.score)) : 0;
    const kept = first ?? guess;
    byWords.set(key, { ...kept, logProbability: kept.logProbability + gain, score: kept.score + gain });
  }
  return [...byWords.values()].sort(byScore);
}

/** The readings that the model and the bias like best together, best first. There is always one, and it has words. */
export async function beamSearch({ predict, textOf, bias, width, mostTokens }: Search): Promise<Reading[] | null> {
  let growing: Reading[] = [{ tokens: [START], parent: 0, text: '', logProbability: 0, score: 0 }];
  let complete: Reading[] = [];
  const rivals = new Rivals();

  function grow(parent: number, token: number, step: number): Reading {
    const guess = growing[parent]!;
    const text = token === END ? guess.text : guess.text + textOf(token);
    const logProbability = guess.logProbability + step;
    const score = logProbability + bias(text, token === END);
    return { tokens: [...guess.tokens, token], parent, text, logProbability, score, before: guess };
  }

  /** Ends a guess in which the model is stuck or rambles. The others go on. */
  function endIfStuck(guess: Reading): Reading {
    if (isComplete(guess)) return guess;
    const said = guess.tokens.slice(1);
    const kept = withoutLoop(said) ?? (said.length >= mostTokens ? said : null);
    if (!kept) return guess;
    const text = kept.map(textOf).join('');
    return { ...guess, tokens: [START, ...kept, END], text, score: guess.logProbability + bias(text, true) };
  }

  while (growing.length > 0) {
    const scores = await predict(growing);
    if (!scores) return null;
    const tried = growing.flatMap(({ text, score }, parent) => {
      // On people's voices the model often ends at once. The voice detector has already said that there are words.
      if (!/[\p{L}\d]/u.test(text)) scores[parent]![END] = -Infinity;
      return likelyTokens(scores[parent]!, MOST_TRIED).map((next) => ({
        ...next,
        parent,
        score: score + next.logProbability,
      }));
    });
    const grown: Reading[] = [];
    let leading = complete[0]?.score ?? -Infinity;
    for (const { parent, token, logProbability, score } of tried.sort(byScore).slice(0, MOST_TRIED)) {
      // The bias is the dear part, and it hardly ever rises with another token.
      if (score < leading - MARGIN) break;
      grown.push(grow(parent, token, logProbability));
      leading = Math.max(leading, grown.at(-1)!.score);
    }
    const ranked = merge([...complete, ...grown.map(endIfStuck)]);
    complete = ranked.filter(isComplete);
    const open = ranked.filter((guess) => !isComplete(guess));
    for (const guess of open) rivals.meet(guess, wordsOf(guess.text));
    const alive = open.filter((guess) => guess === ranked[0] || !rivals.isBeaten(guess));
    const least = Math.max((alive[0]?.score ?? -Infinity) - MARGIN, (complete[0]?.score ?? -Infinity) - LAST_MARGIN);
    growing = alive.filter(({ score }) => score >= least).slice(0, width);
    // An unusual word pays its whole cost at its first odd letter, before the sound has had its say.
    const asHeard = [...complete, ...alive].reduce((a, b) => (b.logProbability > a.logProbability ? b : a));
    if (!isComplete(asHeard) && !growing.includes(asHeard)) growing.push(asHeard);
  }
  return [...complete, ...rivals.of(complete[0]!)];
}
