const { bundleInjected } = require('./scripts/bundleInjected');

bundleInjected();

/** Packages that need Expo's Babel preset, by the start of their name. */
const forBabel = ['@?react-native', '@?expo'];
/** These only ship ES modules, JSX or TypeScript, which esbuild compiles many times faster. */
const forEsbuild = [
  '@gluestack',
  '@legendapp',
  '@react-native-aria',
  '@react-navigation',
  'mime/',
  'nanoevents',
  'p-limit',
  'p-timeout',
  'pbf',
  'pretty-bytes',
  'react-native-reanimated',
  'react-native-svg',
  'standard-navigation',
  'yocto-queue',
];
const alreadyCompiled = '/node_modules/(react-native/Libraries/Renderer/implementations|expo/virtual/streams)';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.jest.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    [`/node_modules/(${forEsbuild.join('|')}).*\\.[jt]sx?$`]: '<rootDir>/test/phone/support/esbuildTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${[...forBabel, ...forEsbuild].join('|')})`, alreadyCompiled],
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
