import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { HOST, prebuilt, read } from './project';

const APP = 'VoiceShoppingList';
const EXTENSION = 'ExpoWidgetsTarget';

const readPlist = async (path: string) => structuredClone(plist.parse(read(await prebuilt, 'ios', path)));
const keysMatching = (info: object, pattern: RegExp): string[] =>
  Object.keys(info)
    .filter((key) => pattern.test(key))
    .sort();

test('iOS: these are the only usage texts, and there is no background mode', async () => {
  const info = await readPlist(`${APP}/Info.plist`);
  assert.deepEqual(keysMatching(info, /UsageDescription$|^UIBackgroundModes$|^UIFileSharingEnabled$/), [
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]);
  // The first is the development launcher's, and a build phase takes it out of release builds.
  assert.match(read(await prebuilt, `ios/${APP}.xcodeproj/project.pbxproj`), /Strip Local Network Keys for Release/);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(info.NSSupportsLiveActivities, true);
});

test('iOS: the only entitlements are the server’s links and the group that the app shares with its Live Activity', async () => {
  const { ExpoWidgetsAppGroupIdentifier: group } = await readPlist(`${APP}/Info.plist`);
  const shared = { 'com.apple.security.application-groups': [group] };
  assert.deepEqual(await readPlist(`${EXTENSION}/${EXTENSION}.entitlements`), shared);
  assert.deepEqual(await readPlist(`${APP}/${APP}.entitlements`), {
    ...shared,
    'com.apple.developer.associated-domains': [`applinks:${HOST}`],
  });
});

test('iOS: the only schemes are ours and the bundle identifier that Expo adds', async () => {
  const { CFBundleURLTypes } = await readPlist(`${APP}/Info.plist`);
  const appId = IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(await prebuilt);
  assert.deepEqual(CFBundleURLTypes, [{ CFBundleURLSchemes: ['voiceshoppinglist', appId] }]);
});

test('iOS: there are two targets, and the app has our Swift, the tap relay and the parser for Siri', async () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(await prebuilt);
  const targets = IOSConfig.Target.getNativeTargets(project).map(([, target]) => {
    const { fileSystemSynchronizedGroups: folders = [] } = target as {
      fileSystemSynchronizedGroups?: { comment: string }[];
    };
    return [target.name, target.productType, folders.map(({ comment }) => comment)];
  });
  assert.deepEqual(targets, [
    [APP, '"com.apple.product-type.application"', ['app-intents']],
    [EXTENSION, '"com.apple.product-type.app-extension"', []],
  ]);
  const { files }: { files: { comment: string }[] } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
  assert.ok(files.some(({ comment }) => comment === 'SiriParser.js in Resources'));
  assert.match(
    read(join(await prebuilt, 'ios', APP, 'AppDelegate.swift')),
    /didFinishLaunchingWithOptions[^}]*LockScreenRelay\.start\(\)/,
  );
});

test('iOS: no over-the-air updates', async () => {
  assert.equal((await readPlist(`${APP}/Supporting/Expo.plist`)).EXUpdatesEnabled, false);
});
