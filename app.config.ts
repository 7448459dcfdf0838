// Lets this file import the project's TypeScript.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';
import { version } from './package.json';
import { BLOCKED_PERMISSIONS } from './plugins/blocked-permissions';
import { withCaptureShortcut } from './plugins/with-capture-shortcut';
import { withFreshLinks } from './plugins/with-fresh-links';
import { withInviteLinks } from './plugins/with-invite-links';
import { withListBackup } from './plugins/with-list-backup';
import { withLockScreenRelay } from './plugins/with-lock-screen-relay';
import { withSiriParser } from './plugins/with-siri-parser';
import { withoutBackgroundFetch } from './plugins/without-background-fetch';
import { readServerSetting } from './services/address/server-setting';
import { color } from './styles/theme';

/** The iOS bundle identifier and Android package. A publisher changes it to one under their own domain. */
const APP_ID = 'app.voiceshoppinglist';
const SCHEME = 'voiceshoppinglist';

const app: ExpoConfig = {
  name: 'Voice Shopping List',
  slug: 'voice-shopping-list',
  version,
  scheme: SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: color.ground,
  icon: './assets/icon.png',
  updates: { enabled: false },
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: color.plum },
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: color.plum },
  plugins: [
    'expo-app-intents',
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: color.plum, enableRemoteNotifications: false },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'To hear your list while you speak it. The sound never leaves this phone.',
        // Never shown. The App Store wants it because the library links the call that would ask.
        speechRecognitionPermission: 'To turn what you say into items, on this phone only.',
      },
    ],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: color.ground }],
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.lockscreen`, groupIdentifier: `group.${APP_ID}` }],
  ],
};

export default ({ config }: ConfigContext): ExpoConfig =>
  withPlugins({ ...config, ...app }, [
    [withCaptureShortcut, { link: `${SCHEME}://capture` }],
    withFreshLinks,
    [withInviteLinks, { server: readServerSetting(process.env.EXPO_PUBLIC_SERVER_URL) }],
    withListBackup,
    withLockScreenRelay,
    withSiriParser,
    withoutBackgroundFetch,
  ]);
