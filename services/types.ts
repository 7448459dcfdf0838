import type { Replica } from '../core/replica';
import type { EntryPoint } from './entry-point/types';
import type { MarketActivity } from './market-activity/types';
import type { Preferences, PreferenceStorage } from './preferences/types';
import type { Presence } from './presence/types';
import type { Recognizer } from './recognizer/types';

/** The edges that the state is built on. */
export interface Services {
  replica: Replica;
  recognizer: Recognizer;
  marketActivity: MarketActivity;
  entryPoint: EntryPoint;
  presence: Presence;
  preferences: Preferences;
  preferenceStorage: PreferenceStorage;
  /** The server's origin, or null in a build without one. */
  server: string | null;
}
