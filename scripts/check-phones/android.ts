import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { HOST, linked, prebuilt, read, ROOT } from './project';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const appFile = async (path: string): Promise<string> => join(await prebuilt, 'android/app/src/main', path);
const appManifest = async () => readAndroidManifestAsync(await appFile('AndroidManifest.xml'));

async function libraryManifests(): Promise<AndroidConfig.Manifest.AndroidManifest[]> {
  const paths = [...(await linked.android)].map((name) =>
    join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
  );
  const manifests = await Promise.all(paths.filter(existsSync).map((path) => XML.readXMLAsync({ path })));
  return (manifests as AndroidConfig.Manifest.AndroidManifest[]).filter(({ manifest }) => manifest);
}

test('Android: with the libraries merged in, these are the only permissions', async () => {
  const manifests = [await appManifest(), ...(await libraryManifests())];
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const permissions = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  assert.deepEqual(
    [...permissions].sort(),
    ['ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS', 'RECORD_AUDIO', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  );
});

test('Android: one activity is open to other apps, for the launcher, our scheme and the server’s invites', async () => {
  const app = await appManifest();
  const exported = [app, ...(await libraryManifests())]
    .flatMap(({ manifest }) => manifest.application ?? [])
    .flatMap(({ activity = [], service = [], receiver = [] }) => [...activity, ...service, ...receiver])
    .filter(({ $ }) => $['android:exported'] === 'true');
  assert.deepEqual(
    exported.map(({ $ }) => $['android:name']),
    ['.MainActivity'],
  );
  const filters = getMainActivityOrThrow(app)['intent-filter']?.map(({ $, action, data = [] }) => ({
    ...($?.['android:autoVerify'] === 'true' && { isVerified: true }),
    action: action?.[0]?.$['android:name'],
    data: data.map(({ $ }) => ({ ...$ })),
  }));
  assert.deepEqual(filters, [
    { action: 'android.intent.action.MAIN', data: [] },
    { action: 'android.intent.action.VIEW', data: [{ 'android:scheme': 'voiceshoppinglist' }] },
    {
      isVerified: true,
      action: 'android.intent.action.VIEW',
      data: [{ 'android:scheme': 'https', 'android:host': HOST, 'android:pathPrefix': '/join/' }],
    },
  ]);
});

test('Android: the launcher shortcut opens the capture link, and a restored activity forgets it', async () => {
  assert.match(
    read(await appFile('AndroidManifest.xml')),
    /"android.app.shortcuts" android:resource="@xml\/shortcuts"/,
  );
  const shortcuts = read(await appFile('res/xml/shortcuts.xml'));
  assert.match(shortcuts, /android:data="voiceshoppinglist:\/\/capture"/);
  const label = /"@string\/(\w+)"/.exec(shortcuts)?.[1];
  assert.match(read(await appFile('res/values/strings.xml')), new RegExp(`name="${label}">Speak items<`));
  const activity = /android:targetClass="([\w.]+)"/.exec(shortcuts)?.[1]?.replaceAll('.', '/');
  assert.match(read(await appFile(`java/${activity}.kt`)), /fun onCreate\([^}]*setData\(null\)[^}]*super\.onCreate/);
});

test('Android: backups hold the lists and settings, and no shared preferences, where the token is', async () => {
  const { $: application } = getMainApplicationOrThrow(await appManifest());
  assert.equal(application['android:allowBackup'], 'true');
  const rulesIn = async (attribute: string) =>
    read(await appFile(`res/${application[attribute]?.slice(1)}.xml`)).match(/<(in|ex)clude [^>]*>/g);
  const rules = ['<include domain="file" path="SQLite"/>', '<include domain="database" path="."/>'];
  assert.deepEqual(await rulesIn('android:fullBackupContent'), rules);
  // Once for the cloud and once for a move to a new phone.
  assert.deepEqual(await rulesIn('android:dataExtractionRules'), [...rules, ...rules]);
});

test('Android: no over-the-air updates', async () => {
  const enabled = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    await appManifest(),
    'expo.modules.updates.ENABLED',
  );
  assert.equal(enabled, 'false');
});
