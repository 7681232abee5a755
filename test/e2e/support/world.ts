import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { homeTvs, startHome } from '../../../dev/home';
import { permissionKinds } from '../../../dev/host/phoneState';
import { driveApp } from './app';
import { bundleRoutes } from './bundle';

const allGranted = Object.fromEntries(permissionKinds.map((kind) => [kind, 'granted']));

/**
 * Surrounds a page with a host, TVs, a site and a data folder of its own. It needs no test runner, only
 * `buildBundle()` first. Other options go to `startHome`: `timings`, `repository`, `canRunInBackground`, `bookmarks`.
 */
export async function startWorld(page, options = {}) {
  const { tvs = [homeTvs.livingRoom], permissions = {}, hasWifi = true, ...homeOptions } = options;
  const dataFolder = await mkdtemp(path.join(tmpdir(), 'sofabeam-'));
  const home = await startHome({
    tvs,
    dataFolder,
    appUrl: '/app/',
    appRoutes: bundleRoutes(),
    phone: { hasWifi, permissions: { ...allGranted, ...permissions } },
    chromium: async () => page.context().browser(),
    ...homeOptions,
  });

  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack || String(error)));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
  });

  return {
    ...home,
    page,
    errors,
    tv: home.tvs[0],
    phone: home.host.controls.phone,
    app: driveApp(page, home),
    async close() {
      await home.close();
      await rm(dataFolder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
