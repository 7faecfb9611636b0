/** Published only as ES modules or as source, so Jest has to compile them. */
const compiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nanoid',
  'react-error-boundary',
];

module.exports = {
  testTimeout: 60_000,
  globalSetup: '../test/phone/global-setup.mjs',
  globalTeardown: '../test/phone/global-teardown.mjs',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['<rootDir>', '<rootDir>/../test/phone'],
    setupFiles: ['./test/native-modules.ts', './test/hermes-globals.ts', './test/query-timers.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/no-styles.ts' },
    transformIgnorePatterns: [
      `/node_modules/(?!${compiled.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  })),
};
