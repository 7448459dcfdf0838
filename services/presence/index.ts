import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Presence } from './types';

// Left on, the reachability check calls a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** iOS is "inactive" behind a system prompt, which is still in front. */
const inFront = (): boolean => AppState.currentState !== 'background';

export const presence: Presence = {
  inFront,
  onFrontChange(listener) {
    let was = inFront();
    const subscription = AppState.addEventListener('change', () => {
      if (was !== inFront()) listener((was = !was));
    });
    return () => subscription.remove();
  },
  onReconnect(listener) {
    let last: string | undefined;
    // Moving from Wi-Fi to mobile data counts too, since it strands requests in flight.
    return NetInfo.addEventListener(({ isConnected, type }) => {
      const now = isConnected ? type : 'offline';
      if (isConnected && last !== undefined && last !== now) listener();
      last = now;
    });
  },
};
