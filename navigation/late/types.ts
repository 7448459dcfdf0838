import type * as Screens from './screens';

/** All that an invitee can do without until they have seen the invite: the other screens, and the parser. */
export interface LateParts {
  screens: typeof Screens | null;
  hasFailed: boolean;
  load(): Promise<void>;
}
