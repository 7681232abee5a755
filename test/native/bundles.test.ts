import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

const { findProblems } = createRequire(import.meta.url)('../../scripts/checkPhoneBundles.js');

const app = ['/index.ts', '/src/native/platform.ts', '/node_modules/a-library/dev/index.js'];

test('a bundle of the app and its libraries may ship', () => {
  expect(findProblems(app)).toEqual([]);
});

test('a bundle with anything from dev/ or test/ may not', () => {
  expect(findProblems([...app, '/dev/tv/player.ts', '/test/fakes/memoryRepository.ts'])).toEqual([
    'it holds /dev/tv/player.ts',
    'it holds /test/fakes/memoryRepository.ts',
  ]);
});

test('a source map with paths of another form is not taken for clean', () => {
  expect(findProblems(['../src/native/platform.ts', '../dev/tv/player.ts'])).toHaveLength(1);
});
