import { AndroidConfig, withAndroidManifest, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import { withXmlResource } from './with-xml-resource';

const META_DATA = { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } };

/** Android's launcher shortcut. It is a plain link, so it is there from installation and needs no code of its own. */
export const withCaptureShortcut: ConfigPlugin<{ link: string }> = (config, { link }) => {
  const appId = config.android?.package;
  const shortcut = {
    $: {
      'android:shortcutId': 'capture',
      'android:icon': '@mipmap/ic_launcher',
      'android:shortcutShortLabel': '@string/capture_shortcut',
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:data': link,
        'android:targetPackage': appId,
        'android:targetClass': `${appId}.MainActivity`,
      },
    },
  };
  const xml = { shortcuts: { $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' }, shortcut } };

  const labelled = withStringsXml(withXmlResource(config, { name: 'shortcuts', xml }), (mod) => {
    AndroidConfig.Strings.setStringItem([{ $: { name: 'capture_shortcut' }, _: 'Speak items' }], mod.modResults);
    return mod;
  });
  return withAndroidManifest(labelled, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), { 'meta-data': [META_DATA] });
    return mod;
  });
};
