import type { MarketActivity } from './types';

/** The web has no Lock Screen. The phones' versions are `index.ios.ts` and `index.android.ts`. */
export const marketActivity: MarketActivity = {
  show: async () => false,
  end: async () => {},
  onGotIt: () => {},
};
