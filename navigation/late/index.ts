import * as screens from './screens';
import type { LateParts } from './types';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** A phone app is installed whole. */
export const late: LateParts = { screens, hasFailed: false, load: async () => {} };
