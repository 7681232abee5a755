const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const base = ['ports', 'theme', 'i18n', 'shared'];
const mayImport = {
  app: ['screens', 'components', 'features', ...base],
  screens: ['components', 'features', ...base],
  components: ['features', ...base],
  features: ['injected', ...base],
  native: ['lan', 'ports', 'shared'],
  lan: ['injected', 'ports', 'shared'],
  injected: ['shared'],
  ports: ['shared'],
  theme: ['shared'],
  i18n: ['shared'],
  shared: ['ports'],
};
const layers = Object.keys(mayImport);
const importZones = [
  ...layers.map((layer) => ({
    target: `./src/${layer}`,
    from: layers
      .filter((other) => other !== layer && !mayImport[layer].includes(other))
      .map((other) => `./src/${other}`),
    message: `${layer}/ may import only ${mayImport[layer].join(', ')}.`,
  })),
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test'], message: 'The app ships without these.' },
  { target: './App.tsx', from: './src/native', message: 'The entry point hands the platform in.' },
  { target: './dev', from: ['./test', './src/native', './src/app', './src/screens', './src/components'] },
];

const phoneOnlyModules = [
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-file-system',
  'expo-media-library',
  'expo-network',
  'react-native-background-actions',
  'react-native-quick-base64',
  'react-native-tcp-socket',
  'react-native-udp',
  'react-native-webview',
  'react-native-zeroconf',
];
const noNode = { group: ['node:*'], message: 'A phone has no Node.' };
const noPhoneOnly = { group: phoneOnlyModules, message: 'Reach it through a port.' };
const noPageCode = {
  regex: '/injected/(?!bundled/|\\w+/messages$)',
  message: 'Take only the bundled string or its messages.',
};
const noFramework = { regex: '^(react|expo|@react-|@expo/)', message: 'lan/ is plain TypeScript over ports.' };
const noWholeLibrary = {
  regex: '^(date-fns|es-toolkit(/\\w+)?)$',
  allowTypeImports: true,
  message: 'Metro would ship all of it. Import the one function, as from es-toolkit/array/chunk.',
};
const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [noWholeLibrary, ...patterns] }],
});
const missingOnHermes = 'Hermes does not have it.';

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'dev/.data',
    'src/injected/bundled',
    'ios',
    'android',
    'test-results',
  ]),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones, basePath: __dirname }],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Services are closures, so their methods have no `this` to lose.
      '@typescript-eslint/unbound-method': 'off',
      // `async` turns a throw into the rejection that a port promises.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/injected/**'],
    rules: {
      ...forbidImports(noNode, noPhoneOnly, noPageCode),
      'no-restricted-globals': ['error', ...['Buffer', 'crypto'].map((name) => ({ name, message: missingOnHermes }))],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'throwIfAborted', 'toSorted'].map((property) => ({
          property,
          message: missingOnHermes,
        })),
      ],
    },
  },
  { files: ['src/native/**'], rules: forbidImports(noNode, noPageCode) },
  { files: ['src/lan/**'], rules: forbidImports(noNode, noFramework, noPageCode) },
  prettier,
]);
