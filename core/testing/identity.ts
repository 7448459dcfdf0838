import type { Identity } from '../model/ports';

/** For tests and benchmarks in which the token is neither lost nor replaced. */
export const testIdentity: Identity = { fingerprint: 'test', wasUsed: false, replace: async () => 'test' };
