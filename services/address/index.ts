import * as Linking from 'expo-linking';
import { readServerSetting } from './server-setting';
import type { Address } from './types';

export const address: Address = {
  server: readServerSetting(process.env.EXPO_PUBLIC_SERVER_URL),
  openedAt: null,
  openInApp: null,
  openSettings: Linking.openSettings,
};
