// The phone's side of the private network. `besideRenderer` starts it.
import assert from 'node:assert/strict';
import { pathToFileURL } from 'node:url';
import { retry } from 'es-toolkit';
import { createLanDrivers, scanFor } from '../../../dev/node/lanDrivers';
import { groupIntoTvs } from '../../../src/features/devices/tvs';
import { startCasting } from '../../support/casting';
import { witness } from './rig';
import { startSite } from './site';

const PATIENCE_MS = 25_000;

/** Waits until each field of what `read` gives equals the expected value, or passes it if that is a function. */
function waitFor(read, expected) {
  const giveUpAt = Date.now() + PATIENCE_MS;
  async function check() {
    const actual = await read();
    for (const [field, wanted] of Object.entries(expected)) {
      const holds = typeof wanted === 'function' ? wanted(actual[field]) : actual[field] === wanted;
      assert.ok(holds, `${field} should be ${wanted} in ${JSON.stringify({ ...actual, tv: undefined })}`);
    }
    return actual;
  }
  return retry(check, { delay: 100, shouldRetry: () => Date.now() < giveUpAt });
}

async function openRoom(renderer) {
  const address = process.env.PHONE_IP;
  assert.ok(address, 'Scenarios multicast, so they run only inside with-renderer');
  const drivers = createLanDrivers(address);
  const [site, device] = await Promise.all([startSite(address), scanFor([drivers.dlna])]);
  assert.ok(device, 'The scan found no renderer');

  /** The app's casting services, connected to the renderer. Pass `shareFile` to cast a file served from `address`. */
  async function openApp(options = {}) {
    const app = await startCasting({ drivers: createLanDrivers(address), fetch, ...options });
    if (!options.repository) assert.ok(await app.session.connect(groupIntoTvs([device])[0]));
    return { ...app, shows: (expected) => waitFor(app.now, expected) };
  }

  const tvShows = (expected) => waitFor(() => witness(device.descriptionUrl), expected);
  return { ...site, renderer, address, device, driver: drivers.dlna, openApp, tvShows };
}

async function main([renderer, file, name]) {
  const { scenarios } = await import(pathToFileURL(file).href);
  const result = await scenarios[name](await openRoom(renderer));
  process.stdout.write(JSON.stringify(result ?? null), () => process.exit());
}

main(process.argv.slice(2));
