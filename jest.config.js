const { bundleInjected } = require('./scripts/bundleInjected');

bundleInjected();

/** Packages that ship ES modules, JSX or Flow, by the start of their name. */
const untranspiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gluestack',
  '@legendapp',
  'mime/',
  'nanoevents',
  'p-limit',
  'p-timeout',
  'pbf',
  'pretty-bytes',
  'yocto-queue',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.jest.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // A first run compiles the whole app once for each system, and on two cores Jest would do them in turn.
  maxWorkers: 2,
  testTimeout: 120_000,
};
