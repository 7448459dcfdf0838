import { AndroidConfig, withAndroidManifest, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import { withXmlResource } from './with-xml-resource';

// Android backs up only what is included. The secure store is a shared preference, so the token stays on the phone.
const rules = {
  include: [
    { $: { domain: 'file', path: 'SQLite' } },
    // AsyncStorage, which holds the settings.
    { $: { domain: 'database', path: '.' } },
  ],
};

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

/** Puts the lists in Android's backups, in the format up to Android 11 and the one since. */
export const withListBackup: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withXmlResource, { name: 'backup_rules', xml: { 'full-backup-content': rules } }],
    [
      withXmlResource,
      {
        name: 'data_extraction_rules',
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      },
    ],
    withRulesInManifest,
  ]);
