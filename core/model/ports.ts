// What the core needs from its platform, so that it runs the same on a phone, in a browser and in the simulation.

export type SqlValue = string | number | null;

/** One SQLite connection. The caller serialises its use and writes its own BEGIN and COMMIT. */
export interface Sql {
  /** Runs one or more statements that take no parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, params: readonly SqlValue[]): Promise<void>;
  all<Row>(query: string, params: readonly SqlValue[]): Promise<Row[]>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  /** With its query string, such as `/shares/abc/changes?wait=5`. */
  path: string;
  body?: unknown;
  signal?: AbortSignal;
}

export interface HttpReply {
  status: number;
  /** Parsed JSON, or whatever else came back, such as a captive portal's page. */
  body: unknown;
}

/** Adds the bearer token. Resolves for any status, and rejects when no reply came in time. */
export type Http = (request: HttpRequest) => Promise<HttpReply>;

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
}

export type RandomBytes = (count: number) => Uint8Array;

/** What the replica may know and do about the member token. The token itself stays with `Http`. */
export interface Identity {
  /** A hash of the token that is no secret, or null if the token could not be read just now. */
  fingerprint: string | null;
  /** Whether the token has ever been sent to a server. */
  wasUsed: boolean;
  /** Makes and stores a new token, and resolves to its fingerprint. */
  replace(): Promise<string>;
}

const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** Six random bits a character, so the default has a UUID's randomness in 22 characters instead of 36. */
export function randomId(randomBytes: RandomBytes, length = 22): string {
  return Array.from(randomBytes(length), (byte) => ID_ALPHABET.charAt(byte % ID_ALPHABET.length)).join('');
}
