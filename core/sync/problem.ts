import type { ProblemCode } from './types';

/** A failure that the app can explain to a person by its code. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
