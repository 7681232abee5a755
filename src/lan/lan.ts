import type { CastDrivers } from '../ports/castDriver';
import type { ServiceBrowser } from '../ports/serviceBrowser';
import { createDlnaDriver, type DlnaOptions } from './dlna/driver';
import { createGoogleCastDriver } from './googleCast/driver';

interface LanOptions extends DlnaOptions {
  serviceBrowser: ServiceBrowser;
  /** Where a Cast TV is looked for when an address is typed with no port. By default, 8009. */
  castPort?: number;
}

/** All that the app does on the local network, built from a platform's sockets. */
export function createLan({ castPort, ...options }: LanOptions): { drivers: CastDrivers } {
  return {
    drivers: {
      dlna: createDlnaDriver(options),
      cast: createGoogleCastDriver({ ...options, usualPort: castPort }),
    },
  };
}
