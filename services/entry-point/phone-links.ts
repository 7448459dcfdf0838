import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState } from 'react-native';
import type { Mailbox } from '../mailbox';
import { commandForPath } from './links';
import type { EntryCommand } from './types';

/** Posts the capture and add links that open the app. Other links are left for the navigator. */
export function relayLinks(commands: Mailbox<EntryCommand>): void {
  // expo-linking keeps the latest link. Clearing it makes one command of a link that is announced twice.
  function takeLink(): void {
    const link = getLinkingURL();
    const command = link && commandForPath(link.slice(link.indexOf(':') + 1));
    if (!command) return;
    clearInitialURL();
    void commands.post(command);
  }

  addEventListener('url', takeLink);
  // Android sends no `url` event when a link starts a new activity under JavaScript that is already running.
  AppState.addEventListener('change', (state) => state === 'active' && takeLink());
  takeLink();
}
