/** Every error that the API answers with, and its HTTP status. */
const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  'share-stopped': 403,
  removed: 403,
  'invite-invalid': 403,
  'unknown-share': 404,
  'not-found': 404,
  'not-allowed': 409,
  'too-many-members': 409,
  'too-many-stores': 409,
  'notebook-full': 409,
  'too-large': 413,
  'rate-limited': 429,
  internal: 500,
  unavailable: 503,
  'server-full': 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

interface ErrorBody {
  error: { code: ErrorCode; message: string };
}

/** A refusal. Its message never repeats what the caller sent. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    return { error: { code: this.code, message: this.message } };
  }
}

const SHARE_DENIALS = {
  'share-stopped': 'The owner stopped sharing.',
  removed: 'The owner removed you from this share.',
  forbidden: 'You are not a member of this share.',
  'unknown-share': 'This server has never heard of that share.',
} satisfies Partial<Record<ErrorCode, string>>;

/**
 * Why a caller does not hold a share. Only `share-stopped` and `removed` are final: a server on old or wrong data gives
 * the other two.
 */
export type ShareDenial = keyof typeof SHARE_DENIALS;

export function shareDenial(code: ShareDenial): ApiError {
  return new ApiError(code, SHARE_DENIALS[code]);
}

/** The code of an error that the API itself sent. */
export function errorCodeOf(status: number, body: unknown): ErrorCode | null {
  const code = (body as Partial<ErrorBody> | null | undefined)?.error?.code;
  return code && ERROR_STATUS[code] === status ? code : null;
}
