import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Prebuild runs expo-task-manager's plugin for iOS too, where the app does not link it. */
export const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });
