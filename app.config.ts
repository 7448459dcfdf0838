import type { ExpoConfig } from 'expo/config';

const LIME = '#C1E300';
const PLUM = '#4E2E53';
const GROUND = '#F6F8FA';
const APP_ID = 'app.voiceshoppinglist';

const config: ExpoConfig = {
  name: 'Voice Shopping List',
  slug: 'voice-shopping-list',
  version: '0.1.0',
  scheme: 'voiceshoppinglist',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: LIME },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: PLUM },
  plugins: [['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: GROUND }]],
};

export default config;
