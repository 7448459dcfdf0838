export type ProblemCode =
  | 'save-failed'
  | 'newer-database'
  | 'offline'
  | 'unauthorized'
  | 'invite-invalid'
  | 'not-allowed'
  | 'invalid'
  | 'store-exists'
  | 'too-many-items'
  | 'too-many-stores'
  | 'notebook-full'
  | 'server-full'
  | 'too-many-members';

/** A failure that the app can explain to a person by its code. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}
