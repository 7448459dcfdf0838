import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** Starts `app-intents/LockScreenRelay.swift` at launch, before the tap that caused the launch is performed. */
export const withLockScreenRelay: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    LockScreenRelay.start()',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: 'lock-screen-relay',
      comment: '//',
    }).contents;
    return mod;
  });
