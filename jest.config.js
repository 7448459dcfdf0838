const ignored = ['/node_modules/', '/dist/', '/.cache/', '/e2e/'];

/** `*.test.tsx` runs under both phone presets; `*.ios.test.tsx` and `*.android.test.tsx` under one. */
const phone = (platform, other) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  testPathIgnorePatterns: [...ignored, `\\.${other}\\.test\\.tsx$`],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/testing/phone-setup.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|@?expo|@react-navigation|standard-navigation|i18next|react-i18next))',
  ],
});

module.exports = {
  // The first test of a file also pays for compiling what it imports, which is slow on a cold cache.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ignored,
      modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { platform: 'web', isServer: true } }] },
    },
    phone('ios', 'android'),
    phone('android', 'ios'),
  ],
};
