import * as Linking from 'expo-linking';
import type { Address } from './types';

const server = process.env.EXPO_PUBLIC_SERVER_URL as string | undefined;

export const address: Address = {
  server: server ? new URL(server).origin : null,
  openedAt: null,
  openInApp: null,
  openSettings: Linking.openSettings,
};
