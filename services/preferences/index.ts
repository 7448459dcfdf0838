import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { browser } from '../browser';
import type { Preferences, PreferenceStorage } from './types';

const KEY = 'settings';

export const preferenceStorage: PreferenceStorage = {
  defaults: () => ({
    font: 'script',
    analyticsEnabled: true,
    installId: randomUUID(),
    memberName: null,
    cameByInvite: browser.isAtInvite,
    hasSpoken: false,
    hidesAdvice: false,
  }),
  async load() {
    const saved = await AsyncStorage.getItem(KEY);
    const preferences = { ...this.defaults(), ...(JSON.parse(saved ?? '{}') as Partial<Preferences>) };
    if (saved === null) await this.save(preferences);
    return preferences;
  },
  save: (preferences) => AsyncStorage.setItem(KEY, JSON.stringify(preferences)),
};
