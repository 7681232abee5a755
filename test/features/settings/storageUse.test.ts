import { expect, test } from 'vitest';
import { storageUse } from '../../../src/features/settings/storageUse';

test('adds up each kind in a fixed order, and leaves out kinds with no files', () => {
  const files = [
    { kind: 'other', sizeBytes: 0 },
    { kind: 'video', sizeBytes: 4e9 },
    { kind: 'memo', sizeBytes: 7 },
    { kind: 'video', sizeBytes: 1e9 },
  ];
  expect(storageUse(files)).toEqual({
    totalBytes: 5e9 + 7,
    kinds: [
      { kind: 'video', count: 2, bytes: 5e9 },
      { kind: 'memo', count: 1, bytes: 7 },
      { kind: 'other', count: 1, bytes: 0 },
    ],
  });
});

test('no files take up nothing', () => {
  expect(storageUse([])).toEqual({ totalBytes: 0, kinds: [] });
});
