import { test as base, expect } from '@playwright/test';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { startWorld } from './world';

export { homeTvs } from '../../../dev/home';
export { expect };

const parts = ['app', 'host', 'network', 'phone', 'site', 'tv', 'tvs'];

/**
 * Each test starts on the Cast tab of a new install, in a world of its own. `test.use({ setup })` takes the options of
 * `startWorld`, `launch: false`, and `allowedErrors`: patterns for the console errors that the test provokes.
 * `seedsFirst` spares a launch in a test that opens with `app.seed`: the host then keeps its records.
 */
export const test = base.extend({
  setup: [{}, { option: true }],
  world: [
    async ({ page, setup }, run) => {
      const { seedsFirst = false, launch = !seedsFirst, allowedErrors = [], ...options } = setup;
      const world = await startWorld(page, seedsFirst ? { repository: createMemoryRepository(), ...options } : options);
      try {
        if (launch) await world.app.launch();
        await run(world);
      } finally {
        const errors = world.errors.filter((error) => !allowedErrors.some((pattern) => pattern.test(error)));
        await world.close();
        expect(errors, 'errors in the console').toEqual([]);
      }
    },
    { auto: true },
  ],
  ...Object.fromEntries(parts.map((name) => [name, ({ world }, run) => run(world[name])])),
});
