import { expect, test } from 'vitest';
import { phoneFamilies, phoneFamilyOf, stepsOf } from '../../../src/features/guides/guides';
import { guides } from '../../../src/i18n/en/guides';

test.each([
  ['ios', undefined, 'iphone'],
  ['android', 'samsung', 'samsung'],
  ['android', 'SAMSUNG', 'samsung'],
  ['android', 'Google', 'android'],
  ['android', undefined, 'android'],
])('%s by %s starts on the %s steps', (system, manufacturer, family) => {
  expect(phoneFamilyOf(system, manufacturer)).toBe(family);
});

test('every written step is on exactly one path', () => {
  const shown = [...stepsOf('connect', 'iphone'), ...phoneFamilies.flatMap((phone) => stepsOf('mirroring', phone))];
  expect(shown).toEqual(Object.keys(guides.steps));
});
