import type { MarketActivity } from './types';

/** Runs `show` and `end` one at a time, so that a slow `show` cannot leave an old card up, or one after the trip. */
export function inOrder({ show, end, onGotIt }: MarketActivity): MarketActivity {
  let last: Promise<unknown> = Promise.resolve();
  function next<Result>(call: () => Promise<Result>, onRefusal: Result): Promise<Result> {
    // The system refuses by throwing, and the trip goes on without the Lock Screen.
    const result = last.then(call).catch(() => onRefusal);
    last = result;
    return result;
  }
  return { show: (card) => next(() => show(card), false), end: () => next(end, undefined), onGotIt };
}
