import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { dependencies } from '../../../package.json';
import { credits } from '../../../src/features/settings/credits';

const packages = credits.filter(({ url }) => url.includes('/package/'));

test('the credits name every dependency, and no other package', () => {
  expect(packages.map(({ name }) => name)).toEqual(Object.keys(dependencies).sort());
});

test('each is credited with the licence that it declares', () => {
  const declaredElsewhere = { '@gluestack-style/react': 'MIT' };
  for (const { name, licence } of packages) {
    const { license = declaredElsewhere[name] } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
    expect(licence, name).toBe(license);
  }
});
